import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';

import { PAYWALL_PATH } from '@/src/services/billing.service';
import { GOOGLE_REDIRECT_PATH } from '@/src/services/google.service';
import type { StackRoutes } from '@/src/types/routes';

/** Each screen's address, on the web and as a link into the phone app. */
export function linkingFor(serverUrl: string): LinkingOptions<StackRoutes> {
  return {
    prefixes: [createURL(''), serverUrl],
    filter: (url) => !url.includes(GOOGLE_REDIRECT_PATH),
    config: {
      initialRouteName: 'Tabs',
      screens: {
        Welcome: 'welcome',
        SignInCode: 'welcome/code',
        Onboarding: 'onboarding',
        Tabs: {
          screens: {
            Catalogue: '',
            Practice: 'practice',
            Playground: 'playground',
            Profile: 'profile',
          },
        },
        Course: 'courses/:course',
        Lesson: 'courses/:course/lessons/:lesson/:step?',
        Exam: 'courses/:course/exam',
        Certificate: 'certificates/:id',
        Paywall: PAYWALL_PATH,
        Review: 'practice/review',
        Storage: 'profile/storage',
        DeleteAccount: 'profile/delete',
        Privacy: 'privacy',
        NotFound: '*',
      },
    },
  };
}
