import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CrashBoundary } from '@/components/CrashBoundary';
import { Icon } from '@/components/Icon';
import { HomeScreen } from '@/features/home';
import { LedgerScreen } from '@/features/ledger';
import { MoreScreen } from '@/features/settings';
import { ShiftsScreen } from '@/features/shifts';
import { VehiclesScreen } from '@/features/vehicles';
import type { TabParams } from '@/navigation/routes';
import { SPACING } from '@/theme/metrics';
import { TEXT_VARIANTS } from '@/theme/typography';
import { useColors, useLayout } from '@/theme/use-theme';

const Tab = createBottomTabNavigator<TabParams>();

const TAB_ICONS = { Home: 'home', Ledger: 'receipt', Shifts: 'speedometer', Vehicle: 'car', More: 'grid' } as const;
const TAB_BAR_HEIGHT = 60;
const SIDEBAR_WIDTH = 220;

export function TabNavigator(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { isTablet } = useLayout();
  return (
    <Tab.Navigator
      backBehavior="history"
      screenLayout={({ children }) => <CrashBoundary variant="tab">{children}</CrashBoundary>}
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`tabs.${route.name}`),
        tabBarAccessibilityLabel: t(`tabs.${route.name}`),
        tabBarPosition: isTablet ? 'left' : 'bottom',
        tabBarLabelPosition: isTablet ? 'beside-icon' : 'below-icon',
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.secondary,
        tabBarActiveBackgroundColor: isTablet ? colors.accentTint : undefined,
        tabBarAllowFontScaling: isTablet,
        tabBarLabelStyle: isTablet ? TEXT_VARIANTS.strong : { ...TEXT_VARIANTS.label, fontSize: 12, lineHeight: 16 },
        tabBarStyle: isTablet
          ? { minWidth: SIDEBAR_WIDTH, paddingTop: insets.top + SPACING.xl }
          : { height: TAB_BAR_HEIGHT + insets.bottom },
        tabBarIcon: ({ focused }) => (
          <Icon
            name={focused ? TAB_ICONS[route.name] : `${TAB_ICONS[route.name]}-outline`}
            size={23}
            color={focused ? 'accent' : 'secondary'}
          />
        ),
      })}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Ledger" component={LedgerScreen} />
      <Tab.Screen name="Shifts" component={ShiftsScreen} />
      <Tab.Screen name="Vehicle" component={VehiclesScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}
