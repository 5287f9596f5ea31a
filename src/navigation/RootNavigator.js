import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from 'react-native-paper';
import { useDispatch } from 'react-redux';

import DialogHost from '../components/dialogs/DialogHost';
import CodeScreen from '../screens/code/CodeScreen';
import ListsScreen from '../screens/lists/ListsScreen';
import { removeAllExports } from '../store/thunks/exportCleanupThunks';
import { loadLogs } from '../store/thunks/logThunks';
import { LogsStack, SettingsStack } from './stacks';
import TabBar from './TabBar';

const Tabs = createBottomTabNavigator();

const renderTabBar = props => <TabBar {...props} />;

const RootNavigator = () => {
  const dispatch = useDispatch();
  const { colors, dark } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, dark],
  );

  // Runs once the Code tab is on screen, so that Start never waits for the logs.
  const runDeferredLaunchTasks = () => {
    dispatch(loadLogs());
    dispatch(removeAllExports());
  };

  return (
    <NavigationContainer
      theme={navigationTheme}
      onReady={runDeferredLaunchTasks}
    >
      <DialogHost>
        <Tabs.Navigator
          tabBar={renderTabBar}
          screenOptions={{ headerShown: false }}
        >
          <Tabs.Screen name="Code" component={CodeScreen} />
          <Tabs.Screen name="Logs" component={LogsStack} />
          <Tabs.Screen
            name="Lists"
            component={ListsScreen}
            initialParams={{ kind: 'rhythm' }}
          />
          <Tabs.Screen name="Settings" component={SettingsStack} />
        </Tabs.Navigator>
      </DialogHost>
    </NavigationContainer>
  );
};

export default RootNavigator;
