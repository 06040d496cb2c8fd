import { preventAutoHideAsync } from 'expo-splash-screen';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { Notices } from './components/ui/Notices';
import { NowProvider } from './contexts/NowContext';
import { ServicesProvider } from './contexts/ServicesContext';
import { SettingsProvider } from './contexts/SettingsContext';
import { SittingsProvider } from './contexts/SittingsContext';
import { SubscriptionProvider } from './contexts/SubscriptionContext';
import { ThemeProvider } from './contexts/ThemeContext';
import { ExaminationProvider } from './features/confession/components/ExaminationProvider';
import { useFontsSettled } from './hooks/useFontsSettled';
import { AppNavigator } from './navigation/AppNavigator';
import { Recovery } from './navigation/Recovery';
import type { Clock } from './services/clock';
import type { Content } from './services/content/database';
import type { SubscriptionService } from './services/subscription/service';

// The splash stays until Home is drawn in the user's own theme.
void preventAutoHideAsync();

/** What an entry point hands in. */
export interface AppProps {
  clock: Clock;
  content: Content;
  store: SubscriptionService;
}

export function App({ clock, content, store }: AppProps) {
  // They load while the providers read what is stored.
  const hasFonts = useFontsSettled();
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ServicesProvider clock={clock} content={content}>
        <SettingsProvider>
          <SubscriptionProvider store={store}>
            <SittingsProvider>
              <ThemeProvider>
                <NowProvider>
                  <ExaminationProvider>
                    <Recovery>{hasFonts && <AppNavigator />}</Recovery>
                  </ExaminationProvider>
                </NowProvider>
                <Notices />
              </ThemeProvider>
            </SittingsProvider>
          </SubscriptionProvider>
        </SettingsProvider>
      </ServicesProvider>
    </SafeAreaProvider>
  );
}
