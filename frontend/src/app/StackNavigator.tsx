import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, type ReactNode, useState } from 'react';

import { CrashBoundary } from '@/components/CrashBoundary';
import type { ScreenMap } from '@/navigation/routes';
import { DARK_COLORS } from '@/theme/colors';
import { useColors } from '@/theme/use-theme';

const Stack = createNativeStackNavigator();

interface StackNavigatorProps {
  screens: ScreenMap;
  /** Components without a screen. They mount once navigation is ready. */
  children?: ReactNode;
}

export function StackNavigator({ screens, children }: StackNavigatorProps): ReactNode {
  const colors = useColors();
  const [isReady, setIsReady] = useState(false);
  const theme = {
    ...DefaultTheme,
    dark: colors === DARK_COLORS,
    colors: {
      primary: colors.accent,
      background: colors.page,
      card: colors.card,
      text: colors.text,
      border: colors.border,
      notification: colors.dangerFill,
    },
  };
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }} onReady={() => setIsReady(true)}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={(screen) => <CrashBoundary variant="stack">{screen.children}</CrashBoundary>}
      >
        {Object.entries(screens).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component as ComponentType} />
        ))}
      </Stack.Navigator>
      {isReady && children}
    </NavigationContainer>
  );
}
