import type { CatalogueCourse } from '@datacairn/core/api';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CourseCover } from '@/components/brand/cover/CourseCover';
import { useCoursePercent } from '@/components/features/course/use-course-percent';
import { RESUME_STEP } from '@/components/features/lesson/steps';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ContentText } from '@/components/ui/ContentText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useBreakpoint } from '@/src/hooks/use-breakpoint';

import { useOpenCourse } from '../hooks/use-open-course';
import type { NextUp } from '../next-up';

interface NextUpCardProps {
  next: NextUp;
  /** Offered beside a suggestion that needs Pro. */
  freeCourse: CatalogueCourse | undefined;
}

export function NextUpCard({ next, freeCourse }: NextUpCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openCourse = useOpenCourse();
  const isPhone = useBreakpoint() === 'phone';
  const { course, kind } = next;
  const percent = useCoursePercent(course);

  function open(): void {
    if (next.kind === 'lesson')
      navigation.navigate('Lesson', {
        course: course.slug,
        lesson: next.lesson.slug,
        step: RESUME_STEP,
      });
    else if (kind === 'exam') navigation.navigate('Exam', { course: course.slug });
    else openCourse(course);
  }

  return (
    <Card className="flex-row gap-6">
      {!isPhone && (
        <View className="min-h-44 w-[272px] overflow-hidden rounded-input">
          <CourseCover area={course.area} seed={course.order} />
        </View>
      )}
      <View className="flex-1 justify-center gap-3">
        <View className="items-start gap-1">
          <Text variant="eyebrow" heading={2} className="pb-1 text-brand">
            {t(`catalogue.eyebrow.${kind}`)}
          </Text>
          <ContentText
            variant="title"
            className="max-w-full"
            text={next.kind === 'lesson' ? next.lesson.title : course.title}
          />
          <ContentText
            variant="small"
            className="text-ink-muted"
            text={kind === 'lesson' ? course.title : course.summary}
          />
        </View>
        {kind !== 'suggestion' && (
          <ProgressBar hero percent={percent} label={t('course.progress')} />
        )}
        <View className={isPhone ? 'gap-1' : 'flex-row flex-wrap items-center gap-2'}>
          <Button
            label={t(`catalogue.action.${kind}`)}
            trailingIcon={course.locked ? 'lock' : 'arrow-right'}
            onPress={open}
          />
          {course.locked && freeCourse && (
            <Button
              variant="ghost"
              size="small"
              label={t('catalogue.startFree')}
              onPress={() => openCourse(freeCourse)}
            />
          )}
        </View>
      </View>
    </Card>
  );
}
