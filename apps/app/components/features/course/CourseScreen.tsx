import type { Course } from '@datacairn/core/api';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CourseCover } from '@/components/brand/cover/CourseCover';
import { DownloadCourse } from '@/components/features/downloads/DownloadCourse';
import { RESUME_STEP } from '@/components/features/lesson/steps';
import { Header } from '@/components/layout/Header';
import { PinnedBar } from '@/components/layout/PinnedBar';
import { Screen } from '@/components/layout/Screen';
import { ScrollArea } from '@/components/layout/ScrollArea';
import { SplitView } from '@/components/layout/SplitView';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ContentText } from '@/components/ui/ContentText';
import { EmptyState } from '@/components/ui/EmptyState';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useIsWide } from '@/src/hooks/use-breakpoint';
import { useGoHome } from '@/src/hooks/use-go-back';
import { usePageTitle } from '@/src/hooks/use-page-title';
import { useCourseCertificate } from '@/src/queries/certificates';
import { useLastLessonId, useProgress } from '@/src/sync/progress';

import { ExamCard } from './components/ExamCard';
import { LessonRow } from './components/LessonRow';
import { Outcomes } from './components/Outcomes';
import { useCoursePercent } from './use-course-percent';

export function CourseScreen({ course }: { course: Course }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goHome = useGoHome();
  const isWide = useIsWide();
  const progress = useProgress();
  const lastLessonId = useLastLessonId();
  const percent = useCoursePercent(course);
  const certificate = useCourseCertificate(course.id);
  usePageTitle(course.title);

  const { lessons } = course;
  const unfinished = lessons.filter(({ id }) => progress[id]?.status !== 'done');
  const nextLesson = unfinished.find(({ id }) => id === lastLessonId) ?? unfinished[0];
  const extent = [
    t('course.lessons', { count: lessons.length }),
    t('course.labs', { count: lessons.flatMap(({ labs }) => labs).length }),
  ];
  const cover = (
    <View className="h-[224px] overflow-hidden rounded-cover">
      <CourseCover area={course.area} seed={course.order} />
    </View>
  );
  const exam = lessons.length > 0 && <ExamCard course={course} lessonsLeft={unfinished.length} />;
  // With every lesson done the exam is the next thing, so a phone shows it without scrolling.
  const isExamFirst = !isWide && !nextLesson;
  const aside = (
    <>
      {isWide && cover}
      {!isExamFirst && exam}
      {lessons.length > 0 && <DownloadCourse course={course} />}
    </>
  );

  return (
    <Screen>
      <Header />
      <ScrollArea className="pt-1">
        <SplitView aside={aside} asideWidth={360}>
          <View className="items-start gap-3">
            <Text variant="eyebrow" className="text-brand">
              {t(`area.${course.area}`)}
            </Text>
            <ContentText
              text={course.title}
              variant={isWide ? 'display' : 'hero'}
              heading={1}
              className="max-w-full"
            />
            <View className="max-w-full flex-row flex-wrap gap-2">
              {certificate && <Badge icon="award" label={t('course.certified')} />}
              {course.is_free && <Badge icon="gift" label={t('course.free')} />}
              <Badge tone="neutral" icon="bar-chart" label={t(`level.${course.level}`)} />
              <Badge tone="neutral" icon="book-open" label={extent.join(' · ')} />
            </View>
          </View>
          {isExamFirst && exam}
          <View className="gap-6 md:flex-row md:items-center">
            {!isWide && <View className="md:flex-1">{cover}</View>}
            <ContentText
              text={course.summary}
              variant="lead"
              className="text-ink-muted md:flex-1"
            />
          </View>
          <Card className="gap-1 p-3">
            {lessons.map((lesson) => (
              <LessonRow key={lesson.id} courseSlug={course.slug} lesson={lesson} />
            ))}
            {lessons.length === 0 && (
              <EmptyState
                icon="book-open"
                message={t('course.empty')}
                action={{ label: t('common.home'), onPress: goHome }}
              />
            )}
          </Card>
          {isWide && <Outcomes outcomes={course.outcomes} />}
        </SplitView>
        {!isWide && <Outcomes outcomes={course.outcomes} />}
      </ScrollArea>
      {nextLesson && (
        <PinnedBar className="justify-end gap-x-5">
          <ProgressBar percent={percent} label={t('course.progress')} className="min-w-20 flex-1" />
          <Button
            label={
              lessons.some(({ id }) => id in progress) ? t('common.continue') : t('course.start')
            }
            trailingIcon="arrow-right"
            onPress={() =>
              navigation.navigate('Lesson', {
                course: course.slug,
                lesson: nextLesson.slug,
                step: RESUME_STEP,
              })
            }
          />
        </PinnedBar>
      )}
    </Screen>
  );
}
