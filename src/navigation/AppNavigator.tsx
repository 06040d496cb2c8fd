import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { hide as hideSplash } from 'expo-splash-screen';

import { PALETTES, type Palette } from '../constants/theme';
import { usePalette } from '../contexts/ThemeContext';
import { AroundMassScreen } from '../features/around-mass/screens/AroundMassScreen';
import { ConfessionPartScreen } from '../features/confession/screens/ConfessionPartScreen';
import { ConfessionScreen } from '../features/confession/screens/ConfessionScreen';
import { ExaminationScreen } from '../features/confession/screens/ExaminationScreen';
import { HoursScreen } from '../features/hours/screens/HoursScreen';
import { LittleOfficeScreen } from '../features/hours/screens/LittleOfficeScreen';
import { SundayOfficeScreen } from '../features/hours/screens/SundayOfficeScreen';
import { DayPickerScreen } from '../features/latin-mass/screens/DayPickerScreen';
import { LatinMassScreen } from '../features/latin-mass/screens/LatinMassScreen';
import { LegalScreen } from '../features/legal/screens/LegalScreen';
import { AngelusScreen } from '../features/marian/screens/AngelusScreen';
import { AntiphonScreen } from '../features/marian/screens/AntiphonScreen';
import { ConsecrationScreen } from '../features/marian/screens/ConsecrationScreen';
import { MarianPrayerScreen } from '../features/marian/screens/MarianPrayerScreen';
import { MarianScreen } from '../features/marian/screens/MarianScreen';
import { BenedictionScreen } from '../features/ordinary-form/screens/BenedictionScreen';
import { OrderOfMassScreen } from '../features/ordinary-form/screens/OrderOfMassScreen';
import { OrdinaryFormScreen } from '../features/ordinary-form/screens/OrdinaryFormScreen';
import { MysteriesScreen } from '../features/rosary/screens/MysteriesScreen';
import { RosaryScreen } from '../features/rosary/screens/RosaryScreen';
import { SearchScreen } from '../features/search/screens/SearchScreen';
import { SourcesScreen } from '../features/settings/screens/SourcesScreen';
import { StationsScreen } from '../features/stations/screens/StationsScreen';
import { Gate } from '../features/subscription/components/Gate';
import type { StackRoutes } from '../routes';
import { NeedsCalendar } from './NeedsCalendar';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

function themeOf(palette: Palette): Theme {
  const { primary, page, card, ink, line, rubric } = palette;
  return {
    dark: palette === PALETTES.dark,
    fonts: DefaultTheme.fonts,
    colors: { primary, background: page, card, text: ink, border: line, notification: rubric },
  };
}

export function AppNavigator() {
  return (
    <NavigationContainer theme={themeOf(usePalette())} documentTitle={{ enabled: false }} onReady={hideSplash}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="tabs" component={Tabs} />
        <Stack.Screen name="sources" getComponent={() => SourcesScreen} />
        <Stack.Screen name="legal" getComponent={() => LegalScreen} />
        <Stack.Screen
          name="day-picker"
          getComponent={() => DayPickerScreen}
          options={{ animation: 'slide_from_bottom' }}
        />

        {/* Every way into a prayer leads to a route of these two groups, so the gate stands here and nowhere else. */}
        <Stack.Group screenLayout={({ children }) => <Gate>{children}</Gate>}>
          <Stack.Screen name="ordinary-form" getComponent={() => OrdinaryFormScreen} />
          <Stack.Screen name="order-of-mass" getComponent={() => OrderOfMassScreen} />
          <Stack.Screen name="benediction" getComponent={() => BenedictionScreen} />
          <Stack.Screen name="around-mass" getComponent={() => AroundMassScreen} />
          <Stack.Screen name="rosary" getComponent={() => RosaryScreen} />
          <Stack.Screen name="mysteries" getComponent={() => MysteriesScreen} />
          <Stack.Screen name="confession" getComponent={() => ConfessionScreen} />
          <Stack.Screen name="confession-part" getComponent={() => ConfessionPartScreen} />
          <Stack.Screen name="examination" getComponent={() => ExaminationScreen} />
          <Stack.Screen name="stations" getComponent={() => StationsScreen} />
          <Stack.Screen name="marian" getComponent={() => MarianScreen} />
          <Stack.Screen name="angelus" getComponent={() => AngelusScreen} />
          <Stack.Screen name="litany" getComponent={() => MarianPrayerScreen} />
          <Stack.Screen name="fatima" getComponent={() => MarianPrayerScreen} />
          <Stack.Screen name="consecration" getComponent={() => ConsecrationScreen} />
        </Stack.Group>
        <Stack.Group
          screenLayout={({ children }) => (
            <NeedsCalendar>
              <Gate>{children}</Gate>
            </NeedsCalendar>
          )}
        >
          <Stack.Screen name="latin-mass" getComponent={() => LatinMassScreen} />
          <Stack.Screen name="search" getComponent={() => SearchScreen} />
          <Stack.Screen name="hours" getComponent={() => HoursScreen} />
          <Stack.Screen name="little-office" getComponent={() => LittleOfficeScreen} />
          <Stack.Screen name="sunday-office" getComponent={() => SundayOfficeScreen} />
          <Stack.Screen name="marian-antiphon" getComponent={() => AntiphonScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
