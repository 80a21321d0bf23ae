import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { Stack, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { useAppFonts } from '@src/theme/useAppFonts';
import { ConfirmProvider } from '@src/ui/ConfirmProvider';
import { ToastHost } from '@src/ui/ToastHost';

import { useNavigationTheme } from './useNavigationTheme';

const SCREEN_OPTIONS = { headerShown: false };

SplashScreen.preventAutoHideAsync();

export function RootLayout() {
  const areFontsReady = useAppFonts();
  const navigationTheme = useNavigationTheme();

  useEffect(() => {
    if (areFontsReady) SplashScreen.hide();
  }, [areFontsReady]);

  if (!areFontsReady) return null;

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <NavigationThemeProvider value={navigationTheme}>
          <StatusBar style={navigationTheme.dark ? 'light' : 'dark'} />
          <ConfirmProvider>
            <BottomSheetModalProvider>
              <Stack screenOptions={SCREEN_OPTIONS} />
            </BottomSheetModalProvider>
          </ConfirmProvider>
          <ToastHost />
        </NavigationThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
