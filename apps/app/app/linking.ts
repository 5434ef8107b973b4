import { APP_SCHEME } from '@datacairn/core/brand';
import type { LinkingOptions } from '@react-navigation/native';

import { PAYWALL_PATH } from '@/src/services/billing.service';
import { GOOGLE_REDIRECT_PATH } from '@/src/services/google.service';
import type { StackRoutes } from '@/src/types/routes';

/** Each screen's address, on the web and as a link into the phone app. */
export const LINKING: LinkingOptions<StackRoutes> = {
  prefixes: [`${APP_SCHEME}://`],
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
