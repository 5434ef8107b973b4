import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundScreen } from '@/components/boundary/NotFoundScreen';
import { DeleteAccountScreen } from '@/components/features/account/DeleteAccountScreen';
import { PrivacyScreen } from '@/components/features/account/PrivacyScreen';
import { SignInCodeScreen } from '@/components/features/auth/SignInCodeScreen';
import { WelcomeScreen } from '@/components/features/auth/WelcomeScreen';
import { StorageScreen } from '@/components/features/downloads/StorageScreen';
import { OnboardingScreen } from '@/components/features/onboarding/OnboardingScreen';
import { useSessionStore } from '@/src/stores/session.store';
import type { StackRoutes } from '@/src/types/routes';

import { CourseRoute } from './routes/CourseRoute';
import { PaywallRoute } from './routes/PaywallRoute';
import { screenLayout } from './screen-layout';
import { studyRoutes } from './study-routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

export const RootNavigator = memo(function RootNavigator(): ReactNode {
  const { t } = useTranslation();
  const stage = useSessionStore(({ session }) => {
    if (!session) return 'signedOut';
    return session.profile.display_name && session.profile.goal ? 'learning' : 'onboarding';
  });

  return (
    // A link that was opened while signed out is followed after signing in.
    <Stack.Navigator
      UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
      screenLayout={screenLayout}
      screenOptions={{ headerShown: false }}
    >
      {stage === 'signedOut' && (
        <>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
          <Stack.Screen
            name="SignInCode"
            component={SignInCodeScreen}
            options={{ title: t('signInCode.title') }}
          />
        </>
      )}
      {stage === 'onboarding' && <Stack.Screen name="Onboarding" component={OnboardingScreen} />}
      {stage === 'learning' && (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="Course" component={CourseRoute} />
          <Stack.Screen
            name="Lesson"
            component={studyRoutes.Lesson}
            getId={({ params }) => [params.course, params.lesson, params.step].join('/')}
            options={{ animation: 'fade' }}
          />
          <Stack.Screen
            name="Exam"
            component={studyRoutes.Exam}
            options={{ title: t('exam.title') }}
          />
          <Stack.Screen
            name="Certificate"
            component={studyRoutes.Certificate}
            options={{ title: t('certificateScreen.title') }}
          />
          <Stack.Screen
            name="Review"
            component={studyRoutes.Review}
            options={{ title: t('tabs.Practice') }}
          />
          <Stack.Screen
            name="Paywall"
            component={PaywallRoute}
            options={{ title: t('paywall.title'), animation: 'slide_from_bottom' }}
          />
          <Stack.Screen
            name="Storage"
            component={StorageScreen}
            options={{ title: t('profile.storage') }}
          />
          <Stack.Screen
            name="DeleteAccount"
            component={DeleteAccountScreen}
            options={{ title: t('deleteAccount.title') }}
          />
        </>
      )}
      <Stack.Group navigationKey={stage}>
        <Stack.Screen
          name="Privacy"
          component={PrivacyScreen}
          options={{ title: t('privacy.title') }}
        />
        <Stack.Screen
          name="NotFound"
          component={NotFoundScreen}
          options={{ title: t('notFound.title') }}
        />
      </Stack.Group>
    </Stack.Navigator>
  );
});
