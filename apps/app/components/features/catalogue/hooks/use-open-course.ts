import type { CatalogueCourse } from '@datacairn/core/api';
import { useNavigation } from '@react-navigation/native';

export function useOpenCourse(): (course: CatalogueCourse) => void {
  const navigation = useNavigation();
  return ({ locked, slug }) => navigation.navigate(locked ? 'Paywall' : 'Course', { course: slug });
}
