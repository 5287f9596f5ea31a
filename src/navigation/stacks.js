import { createNativeStackNavigator } from '@react-navigation/native-stack';

import LogDetailScreen from '../screens/logs/LogDetailScreen';
import LogListScreen from '../screens/logs/LogListScreen';
import AboutScreen from '../screens/settings/AboutScreen';
import LicencesScreen from '../screens/settings/LicencesScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';

const Stack = createNativeStackNavigator();

const SCREEN_OPTIONS = { headerShown: false };

export const LogsStack = () => (
  <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
    <Stack.Screen name="LogList" component={LogListScreen} />
    <Stack.Screen name="LogDetail" component={LogDetailScreen} />
  </Stack.Navigator>
);

export const SettingsStack = () => (
  <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
    <Stack.Screen name="SettingsList" component={SettingsScreen} />
    <Stack.Screen name="About" component={AboutScreen} />
    <Stack.Screen name="Licences" component={LicencesScreen} />
  </Stack.Navigator>
);
