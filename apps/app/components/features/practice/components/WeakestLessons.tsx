import type { WeakLesson } from '@datacairn/core/practice';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { ContentText } from '@/components/ui/ContentText';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useOpenLesson } from '../hooks/use-open-lesson';
import type { Place, Practice } from '../types';

function LessonRow({ place, known, cards }: WeakLesson & { place: Place }): ReactNode {
  const { t } = useTranslation();
  const openLesson = useOpenLesson(place);
  return (
    <Touchable
      onPress={openLesson}
      className="flex-row items-center gap-3 rounded-input p-3 web:hover:bg-sunken"
    >
      <View className="flex-1 gap-1">
        <ContentText text={place.lesson.title} typeface="bold" />
        <ContentText text={place.course.title} variant="small" className="text-ink-muted" />
        <Badge tone="warning" label={t('practice.known', { known, total: cards })} />
      </View>
      <Icon name="chevron-right" size={20} colour="ink-muted" />
    </Touchable>
  );
}

export function WeakestLessons({ plan, places }: Pick<Practice, 'plan' | 'places'>): ReactNode {
  const { t } = useTranslation();
  if (plan.weakest.length === 0) return null;
  return (
    <View className="gap-3">
      <Text variant="section" heading={2}>
        {t('practice.weakest')}
      </Text>
      <Card className="gap-0 p-3">
        {plan.weakest.map((lesson) => {
          const place = places.get(lesson.lessonId);
          return place && <LessonRow key={lesson.lessonId} place={place} {...lesson} />;
        })}
      </Card>
    </View>
  );
}
