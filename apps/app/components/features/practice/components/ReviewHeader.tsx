import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Header } from '@/components/layout/Header';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useOpenLesson } from '../hooks/use-open-lesson';
import type { Place } from '../types';

interface ReviewHeaderProps {
  index: number;
  total: number;
  place: Place;
  isLab: boolean;
  onSkip: () => void;
}

export function ReviewHeader({ index, total, place, isLab, onSkip }: ReviewHeaderProps): ReactNode {
  const { t } = useTranslation();
  const openLesson = useOpenLesson(place);
  const isNarrow = useWindowDimensions().width < 360;
  return (
    <Header width={isLab ? 'page' : 'text'}>
      <View className="flex-1 gap-0.5">
        <Text typeface="heavy" heading={1} aria-live="polite">
          {t('review.position', { position: index + 1, total })}
        </Text>
        <ProgressBar label={t('practice.today')} percent={(100 * index) / total} />
      </View>
      {isLab && <IconButton icon="book-open" label={t('review.openLesson')} onPress={openLesson} />}
      {isNarrow ? (
        <IconButton icon="chevrons-right" label={t('review.skip')} onPress={onSkip} />
      ) : (
        <Button variant="ghost" size="small" label={t('review.skip')} onPress={onSkip} />
      )}
    </Header>
  );
}
