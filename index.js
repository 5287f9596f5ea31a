// Must be first: uuid needs crypto.getRandomValues.
import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import App from './src/App';
import { excludeStorageFromBackup } from './src/services/backupExclusion';
import { createDeviceServices } from './src/services/createDeviceServices';

excludeStorageFromBackup();

const services = createDeviceServices();
const DeviceApp = () => <App services={services} />;

AppRegistry.registerComponent(appName, () => DeviceApp);
