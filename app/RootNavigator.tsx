import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import type { ComponentType } from 'react';

import { MembershipScreen } from '@/components/auth/MembershipScreen';
import { authScreens } from '@/components/auth/screens';
import { WelcomeScreen } from '@/components/auth/WelcomeScreen';
import { colors, useServices } from '@/components/common';
import { useAppSelector } from '@/store';

import { HomeTabs } from './HomeTabs';
import { MemberBackground } from './MemberBackground';
import { screens } from './routes';

const Stack = createStackNavigator();
const theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.white, primary: colors.primary },
};

export function RootNavigator() {
  const { token } = useServices();
  const hasProfile = useAppSelector((state) => state.session.profile !== undefined);
  const entryScreen = token ? MembershipScreen : WelcomeScreen;
  const availableScreens = hasProfile ? { Home: HomeTabs, ...screens } : { Entry: entryScreen, ...authScreens };

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }} onReady={hideSplashScreen}>
      {hasProfile && <MemberBackground />}
      <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: { flex: 1 } }}>
        {Object.entries(availableScreens).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component as ComponentType} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
