// What the benchmark compares a launch with: a stack over three tabs, as in Hodie, with nothing in them.
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { registerRootComponent } from 'expo';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

const EmptyScreen = () => null;

function Tabs() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }}>
      <Tab.Screen name="home" component={EmptyScreen} />
      <Tab.Screen name="bookmarks" component={EmptyScreen} />
      <Tab.Screen name="settings" component={EmptyScreen} />
    </Tab.Navigator>
  );
}

registerRootComponent(() => (
  <NavigationContainer>
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="tabs" component={Tabs} />
    </Stack.Navigator>
  </NavigationContainer>
));
