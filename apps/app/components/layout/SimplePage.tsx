import type { ReactNode } from 'react';

import { Header } from './Header';
import { Screen } from './Screen';
import { ScrollArea } from './ScrollArea';

interface SimplePageProps {
  title?: string;
  onBack?: () => void;
  children: ReactNode;
}

/** A screen of one text column under a back button. */
export function SimplePage({ title, onBack, children }: SimplePageProps): ReactNode {
  return (
    <Screen>
      <Header title={title} width="text" onBack={onBack} />
      <ScrollArea width="text">{children}</ScrollArea>
    </Screen>
  );
}
