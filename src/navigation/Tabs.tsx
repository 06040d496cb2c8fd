import {
  createBottomTabNavigator,
  type BottomTabBarProps,
  type BottomTabScreenProps,
} from '@react-navigation/bottom-tabs';

import { BarButton, BottomBar } from '../components/ui/BottomBar';
import { useTranslate } from '../contexts/MenusContext';
import { DeferredSettings } from '../contexts/SettingsContext';
import { BookmarksScreen } from '../features/bookmarks/screens/BookmarksScreen';
import { HomeScreen } from '../features/home/screens/HomeScreen';
import { SettingsScreen } from '../features/settings/screens/SettingsScreen';
import type { TabRoutes } from '../routes';
import { ReadAhead } from './ReadAhead';
import { Recovery } from './Recovery';

const Tab = createBottomTabNavigator<TabRoutes>();

function Home() {
  return (
    <DeferredSettings>
      <HomeScreen />
      <ReadAhead />
    </DeferredSettings>
  );
}

/** It is drawn ahead of its tap, so a fault in it must not take Home along. */
function Bookmarks({ navigation }: BottomTabScreenProps<TabRoutes>) {
  return (
    <DeferredSettings>
      <Recovery onGoHome={() => navigation.navigate('home')}>
        <BookmarksScreen />
      </Recovery>
    </DeferredSettings>
  );
}

const TABS = [
  { name: 'home', icon: 'home', getScreen: () => Home },
  { name: 'bookmarks', icon: 'bookmark', getScreen: () => Bookmarks },
  { name: 'settings', icon: 'settings', getScreen: () => SettingsScreen },
] as const;

function TabBar({ state, navigation }: BottomTabBarProps) {
  const t = useTranslate();
  return (
    <BottomBar role="tablist">
      {TABS.map(({ name, icon }, index) => (
        <BarButton
          key={name}
          role="tab"
          icon={index === state.index ? icon : `${icon}-outline`}
          label={t(`tabs.${name}`)}
          selected={index === state.index}
          onPress={() => navigation.navigate(name)}
        />
      ))}
    </BottomBar>
  );
}

export function Tabs() {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {TABS.map(({ name, getScreen }) => (
        <Tab.Screen key={name} name={name} getComponent={getScreen} />
      ))}
    </Tab.Navigator>
  );
}
