import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CatalogueScreen } from '@/components/features/catalogue/CatalogueScreen';
import { PracticeScreen } from '@/components/features/practice/PracticeScreen';
import { ProfileScreen } from '@/components/features/profile/ProfileScreen';
import { FloatingTabBar } from '@/components/layout/tabs/FloatingTabBar';
import { Sidebar } from '@/components/layout/tabs/Sidebar';
import { useIsWide } from '@/src/hooks/use-breakpoint';
import type { TabRoutes } from '@/src/types/routes';

import { tabLayout } from './screen-layout';
import { studyRoutes, usePreloadStudyRoutes } from './study-routes';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  usePreloadStudyRoutes();

  return (
    <Tabs.Navigator
      backBehavior="history"
      screenLayout={tabLayout}
      tabBar={(props) => (isWide ? <Sidebar {...props} /> : <FloatingTabBar {...props} />)}
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`tabs.${route.name}`),
        // The layout mirrors, so in Arabic "left" is on the right.
        tabBarPosition: isWide ? 'left' : 'bottom',
      })}
    >
      <Tabs.Screen name="Catalogue" component={CatalogueScreen} />
      <Tabs.Screen name="Practice" component={PracticeScreen} />
      <Tabs.Screen name="Playground" component={studyRoutes.Playground} />
      <Tabs.Screen name="Profile" component={ProfileScreen} />
    </Tabs.Navigator>
  );
}
