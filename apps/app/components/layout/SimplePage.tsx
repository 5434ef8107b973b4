import type { ReactNode } from 'react';

import { Header } from './Header';
import { Screen } from './Screen';
import { ScrollArea } from './ScrollArea';

/** A screen of one text column under a back button. */
export function SimplePage({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Screen>
      <Header title={title} width="text" />
      <ScrollArea width="text">{children}</ScrollArea>
    </Screen>
  );
}
