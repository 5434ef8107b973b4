import { useNavigation } from '@react-navigation/native';
import type { Place } from '../types';

export function useOpenLesson({ course, lesson }: Place): () => void {
  const navigation = useNavigation();
  return () => navigation.navigate('Lesson', { course: course.slug, lesson: lesson.slug });
}
