import { useEffect, useState } from 'react';
import { StatusBar } from 'react-native';
import { Provider } from 'react-redux';

import AppContent from './components/app/AppContent';
import ErrorBoundary from './components/app/ErrorBoundary';
import RootView from './components/app/RootView';
import ThemeProvider from './components/app/ThemeProvider';
import { ServicesContext } from './context/ServicesContext';
import RootNavigator from './navigation/RootNavigator';
import { createAppStore } from './store/createAppStore';
import { loadLaunchState } from './store/thunks/launchThunks';

/** `services` holds the device adapters: see `createDeviceServices`. */
const App = ({ services }) => {
  // Above the error boundaries, so that a retry keeps the running code.
  const [store] = useState(() => createAppStore(services));

  useEffect(() => {
    store.dispatch(loadLaunchState());
  }, [store]);

  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <RootView>
          <ThemeProvider>
            <StatusBar barStyle="light-content" />
            <ErrorBoundary>
              <AppContent>
                <RootNavigator />
              </AppContent>
            </ErrorBoundary>
          </ThemeProvider>
        </RootView>
      </Provider>
    </ServicesContext>
  );
};

export default App;
