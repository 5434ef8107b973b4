import type { LocalisedText } from '@datacairn/core/locale';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Column } from '@/components/layout/Column';
import { Header } from '@/components/layout/Header';
import { ContentText } from '@/components/ui/ContentText';
import { Dialog } from '@/components/ui/Dialog';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useIsWide } from '@/src/hooks/use-breakpoint';
import { useIsKeyboardOpen } from '@/src/hooks/use-is-keyboard-open';

import type { StepPosition } from '../types';
import { Outline } from './Outline';
import { StepPills } from './StepPills';

/** On a lower screen, a row of pills would take room that the editor needs. */
const HEIGHT_FOR_PILLS = 700;

interface LessonHeaderProps extends StepPosition {
  title: LocalisedText;
  onBack: () => void;
}

export function LessonHeader({ title, onBack, ...position }: LessonHeaderProps): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { height } = useWindowDimensions();
  const isKeyboardOpen = useIsKeyboardOpen();
  const [isOutlineOpen, setIsOutlineOpen] = useState(false);
  const { steps, current, onOpen } = position;
  const step = steps.indexOf(current) + 1;

  if (isKeyboardOpen && !isWide) return <View className="h-2" />;
  return (
    <>
      <Header onBack={onBack}>
        <View className="flex-1 gap-0.5">
          <ContentText
            text={title}
            typeface="heavy"
            heading={1}
            numberOfLines={1}
            className="max-w-full self-start"
          />
          <ProgressBar
            percent={(100 * step) / steps.length}
            label={t('lesson.progress')}
            figure={t('common.step', { step, total: steps.length })}
            className="max-w-md"
          />
        </View>
        {!isWide && (
          <IconButton
            icon="list"
            label={t('lesson.outline')}
            onPress={() => setIsOutlineOpen(true)}
          />
        )}
        {isWide && current.kind !== 'text' && <StepPills {...position} />}
      </Header>
      {!isWide && current.kind === 'lab' && height >= HEIGHT_FOR_PILLS && (
        <Column className="-mt-1 pb-1">
          <StepPills {...position} />
        </Column>
      )}
      {isOutlineOpen && (
        <Dialog title={t('lesson.outline')} onClose={() => setIsOutlineOpen(false)}>
          <Outline
            {...position}
            onOpen={(chosen) => {
              setIsOutlineOpen(false);
              onOpen(chosen);
            }}
          />
        </Dialog>
      )}
    </>
  );
}
