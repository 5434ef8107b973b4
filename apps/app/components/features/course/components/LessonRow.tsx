import type { CourseLesson } from '@datacairn/core/api';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RESUME_STEP } from '@/components/features/lesson/steps';
import { ContentText } from '@/components/ui/ContentText';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { classes } from '@/src/lib/classes';
import { useLessonProgress } from '@/src/sync/progress';

const TILES = {
  not_started: 'bg-sunken',
  in_progress: 'border-2 border-brand bg-brand-tint',
  done: 'bg-action',
};

interface LessonRowProps {
  courseSlug: string;
  lesson: CourseLesson;
  /** Offers the lesson afresh, where a tick and "Done" would say the opposite. */
  toRevisit?: boolean;
}

export function LessonRow({ courseSlug, lesson, toRevisit = false }: LessonRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const progress = useLessonProgress(lesson.id);
  const status = progress && !toRevisit ? progress.status : 'not_started';
  const place = { course: courseSlug, lesson: lesson.slug };

  return (
    <ListRow
      detail={toRevisit ? undefined : t(`course.status.${status}`)}
      onPress={() =>
        navigation.navigate(
          'Lesson',
          status === 'in_progress' ? { ...place, step: RESUME_STEP } : place,
        )
      }
      leading={
        <View
          className={classes('h-9 w-9 items-center justify-center rounded-option', TILES[status])}
        >
          {status === 'done' ? (
            <Icon name="check" size={18} colour="white" />
          ) : (
            <Text variant="small" typeface="heavy">
              {lesson.order}
            </Text>
          )}
        </View>
      }
    >
      <ContentText text={lesson.title} typeface="bold" />
    </ListRow>
  );
}
