import type { CatalogueCourse } from '@datacairn/core/api';
import { localise } from '@datacairn/core/locale';
import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CourseCover } from '@/components/brand/cover/CourseCover';
import { useCoursePercent } from '@/components/features/course/use-course-percent';
import { Badge } from '@/components/ui/Badge';
import { ContentText } from '@/components/ui/ContentText';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat } from '@/src/i18n/use-format';
import { useLocale } from '@/src/i18n/use-locale';
import { useFloatingShadow } from '@/src/theme/shadows';

import { useOpenCourse } from '../hooks/use-open-course';

const SCRIM = ['rgba(0,0,0,0)', 'rgba(0,0,0,0.6)', 'rgba(0,0,0,0.7)'] as const;

interface CourseTileProps {
  course: CatalogueCourse;
  isCertified: boolean;
}

export const CourseTile = memo(function CourseTile({
  course,
  isCertified,
}: CourseTileProps): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const shadow = useFloatingShadow();
  const openCourse = useOpenCourse();
  const percent = useFormat().percent(useCoursePercent(course));
  const facts = [t(`level.${course.level}`), t('course.lessons', { count: course.lesson_count })];
  const spoken = [
    localise(course.title, locale),
    ...facts,
    t('catalogue.percentDone', { percent }),
    course.is_free && t('course.free'),
    course.locked && t('catalogue.locked'),
    isCertified && t('course.certified'),
  ];

  return (
    <Touchable
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={() => openCourse(course)}
      className="grow rounded-cover web:hover:brightness-110"
      style={shadow}
    >
      <View className="min-h-[220px] grow justify-between overflow-hidden rounded-cover">
        <CourseCover area={course.area} seed={course.order} />
        <View className="flex-row flex-wrap gap-2 p-4">
          {course.is_free && <Badge tone="onArtwork" icon="gift" label={t('course.free')} />}
          {course.locked && <Badge tone="onArtwork" icon="lock" label={t('plan.pro')} />}
          <Badge
            tone="onArtwork"
            className="ms-auto"
            icon={isCertified ? 'award' : undefined}
            label={isCertified ? t('course.certified') : percent}
          />
        </View>
        <View className="flex-row items-end gap-3 px-5 pb-4 pt-10">
          <LinearGradient colors={SCRIM} locations={[0, 0.45, 1]} style={StyleSheet.absoluteFill} />
          <View className="flex-1 items-start gap-0.5">
            <ContentText text={course.title} variant="card" className="max-w-full text-white" />
            <Text variant="small" className="text-white">
              {facts.join(' · ')}
            </Text>
          </View>
          <View className="h-9 w-9 items-center justify-center rounded-full bg-white/20">
            <Icon name="arrow-right" size={18} colour="white" />
          </View>
        </View>
      </View>
    </Touchable>
  );
});
