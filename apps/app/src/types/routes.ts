import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Catalogue: undefined;
  Practice: undefined;
  Playground: undefined;
  Profile: undefined;
};

/** Courses and lessons are named by their slugs. */
export type StackRoutes = {
  Welcome: undefined;
  SignInCode: undefined;
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Course: { course: string };
  /** `step` is "lab-2" or "quiz"; without it, the lesson's text shows. */
  Lesson: { course: string; lesson: string; step?: string };
  Exam: { course: string };
  Certificate: { id: string };
  Paywall: { course?: string; checkout?: string } | undefined;
  Review: undefined;
  Storage: undefined;
  Privacy: undefined;
  DeleteAccount: undefined;
  NotFound: undefined;
};

export type RouteProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
