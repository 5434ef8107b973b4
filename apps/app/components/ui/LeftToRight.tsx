import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';

import { Directed } from './Directed';

/** For code, grids, axes and codes, which never mirror. */
export function LeftToRight(props: ViewProps): ReactNode {
  return <Directed direction="ltr" {...props} />;
}
