import { weakMapMemoize } from '@reduxjs/toolkit';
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

// The store outlives every component: a retry after an error, or Android
// recreating the activity, keeps the running code and its queued writes.
const getStore = weakMapMemoize(services => {
  const store = createAppStore(services);
  store.dispatch(loadLaunchState());
  return store;
});

/** `services` holds the device adapters: see `createDeviceServices`. */
const App = ({ services }) => (
  <ServicesContext value={services}>
    <Provider store={getStore(services)}>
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

export default App;
