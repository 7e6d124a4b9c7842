import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo, type ComponentType, type ReactElement } from 'react';

import { useTheme } from '../theme';
import { MainTabs } from './MainTabs';
import { stackRoutes } from './routes';
import { SignedInEffects } from './SignedInEffects';

const Stack = createStackNavigator();

export function RootNavigator(): ReactElement {
  const { scheme, colors } = useTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    const { background, border, info: primary, surface: card, text } = colors;
    return {
      ...baseTheme,
      colors: { background, border, card, notification: colors.badge, primary, text },
    };
  }, [scheme, colors]);

  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: { flex: 1 } }}>
        <Stack.Screen name="Tabs" component={MainTabs} />
        {Object.entries(stackRoutes).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component as ComponentType} />
        ))}
      </Stack.Navigator>
      <SignedInEffects />
    </NavigationContainer>
  );
}
