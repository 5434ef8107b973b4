import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/Icon';
import type { TabRoutes } from '@/src/types/routes';

const ICONS: Record<keyof TabRoutes, IconName> = {
  Catalogue: 'book-open',
  Practice: 'zap',
  Playground: 'terminal',
  Profile: 'user',
};

export interface Tab {
  key: string;
  label: string;
  icon: IconName;
  isActive: boolean;
  open: () => void;
}

export function useTabs({ state, navigation }: BottomTabBarProps): Tab[] {
  const { t } = useTranslation();
  return state.routes.map((route, index) => {
    const name = route.name as keyof TabRoutes;
    return {
      key: route.key,
      label: t(`tabs.${name}`),
      icon: ICONS[name],
      isActive: index === state.index,
      open() {
        const event = navigation.emit({
          type: 'tabPress',
          target: route.key,
          canPreventDefault: true,
        });
        if (!event.defaultPrevented) navigation.navigate(name);
      },
    };
  });
}
