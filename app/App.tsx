import { QueryClientProvider } from '@tanstack/react-query';
import { loadAsync as loadFonts } from 'expo-font';
import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from './src/api/queryClient';
import { ToastHost } from './src/components/Toast';
import { directionProps } from './src/i18n/direction';
import { followLanguage } from './src/i18n/followLanguage';
import { useLanguage } from './src/i18n/language';
import { Navigator } from './src/navigation/Navigator';
import { NoticeHost } from './src/notifications/NoticeHost';
import { reportError } from './src/platform/crashReporter';
import { OnboardingScreen } from './src/screens/onboarding/OnboardingScreen';
import { deviceSettings } from './src/state/deviceSettings';
import { usePreferences } from './src/state/preferences';
import { startApp } from './src/state/start';
import { FONT_FILES } from './src/theme/fonts';
import { ThemeProvider, useTheme } from './src/theme/theme';

void preventAutoHideAsync();

async function prepare(): Promise<void> {
  // Without its fonts the app still works, in the system's.
  const fonts = loadFonts(FONT_FILES).catch((error) => reportError(error, 'loading fonts'));
  await Promise.all([startApp(), fonts]);
  followLanguage();
}

export function App() {
  const [isReady, setReady] = useState(false);
  const theme = usePreferences((preferences) => preferences.theme);
  useEffect(() => {
    void prepare().then(() => setReady(true));
  }, []);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={styles.fill}>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <ThemeProvider choice={theme}>
            <Window />
          </ThemeProvider>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function Content() {
  // Not read from the store after launch: a phone that cannot save still has to get past this.
  const [isOnboarded, setOnboarded] = useState(() => deviceSettings.get().isOnboarded);
  async function finish() {
    await deviceSettings.change((settings) => ({ ...settings, isOnboarded: true }));
    setOnboarded(true);
  }
  return isOnboarded ? <Navigator /> : <OnboardingScreen onDone={finish} />;
}

function Window() {
  const { colors, isDark } = useTheme();
  const language = useLanguage();
  useEffect(() => {
    setBackgroundColorAsync(colors.page).catch((error) =>
      reportError(error, 'painting the window'),
    );
  }, [colors.page]);
  return (
    <View
      {...directionProps(language)}
      style={[styles.fill, { backgroundColor: colors.page }]}
      onLayout={() => hideSplash()}
    >
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <Content />
      <NoticeHost />
      <ToastHost />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
