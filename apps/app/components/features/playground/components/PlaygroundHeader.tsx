import { labLanguageSchema } from '@datacairn/core/check';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { IconButton } from '@/components/ui/IconButton';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import { useIsWide } from '@/src/hooks/use-breakpoint';

import type { Work } from '../desk';
import type { DeskState } from '../hooks/use-desk';
import { HistoryList } from './HistoryList';
import { SnippetList } from './SnippetList';

const SHELVES = [
  { shelf: 'snippets', icon: 'folder' },
  { shelf: 'history', icon: 'clock' },
] as const;

export function PlaygroundHeader({ desk }: { desk: DeskState }): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const stack = useNavigation().getParent();
  // Opened over a lesson or a review. Asked again on each focus, since the stack may have changed.
  const canReturn = useIsFocused() && stack !== undefined && stack.canGoBack();
  const [openShelf, setOpenShelf] = useState<(typeof SHELVES)[number]['shelf']>();

  function open(work: Work): void {
    desk.open(work);
    setOpenShelf(undefined);
  }

  const languages = (
    <Segments
      label={t('playground.language')}
      options={labLanguageSchema.options.map((value) => ({
        value,
        label: t(`editor.language.${value}`),
      }))}
      value={desk.work.language}
      onChange={desk.switchLanguage}
      className="lg:me-2 lg:min-w-52"
    />
  );
  return (
    <>
      <View className="flex-row flex-wrap items-center gap-2">
        {canReturn && (
          <IconButton icon="arrow-left" label={t('common.back')} onPress={() => stack.goBack()} />
        )}
        <Text variant={canReturn ? 'card' : 'hero'} heading={1} className="shrink grow">
          {t('playground.title')}
        </Text>
        {isWide && languages}
        {SHELVES.map(({ shelf, icon }) => {
          const label = t(`playground.shelf.${shelf}`);
          const button = { icon, label, onPress: () => setOpenShelf(shelf) };
          return isWide ? (
            <Button key={shelf} size="small" variant="secondary" {...button} />
          ) : (
            <IconButton key={shelf} {...button} />
          );
        })}
      </View>
      {!isWide && languages}
      {openShelf && (
        <Dialog title={t(`playground.shelf.${openShelf}`)} onClose={() => setOpenShelf(undefined)}>
          {openShelf === 'snippets' ? (
            <SnippetList onOpen={open} />
          ) : (
            <HistoryList history={desk.history} onOpen={open} />
          )}
        </Dialog>
      )}
    </>
  );
}
