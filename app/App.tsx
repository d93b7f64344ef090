import '../global.css';

import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { IconSet, ToastHost } from '@/components/common';
import type { Adapters } from '@/services/device/adapters';

import { ErrorBoundary } from './ErrorBoundary';
import { RootNavigator } from './RootNavigator';
import { SessionProvider } from './SessionProvider';

const fonts = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold, ...IconSet.font };

void preventAutoHideAsync();

export function App({ adapters, apiUrl }: { adapters: Adapters; apiUrl: string }) {
  const [areFontsLoaded, fontError] = useFonts(fonts);
  if (!areFontsLoaded && !fontError) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar style="dark" />
          <SessionProvider adapters={adapters} apiUrl={apiUrl}>
            <ErrorBoundary>
              <RootNavigator />
            </ErrorBoundary>
          </SessionProvider>
          <ToastHost />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
