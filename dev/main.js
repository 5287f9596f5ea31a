import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';

import App from '../src/App';
import { fillEmptyStorage } from './sampleData';
import { createBrowserServices } from './services/createBrowserServices';
import { suppressRetargetedClicks } from './syntheticClicks';

// Hides inactive tabs, as the library does by default on a phone.
enableScreens();
suppressRetargetedClicks();

const services = createBrowserServices();

const sampleCount = Number(
  new URLSearchParams(location.search).get('sampleCount'),
);
if (sampleCount > 0) {
  await fillEmptyStorage(services.keyValueStorage, sampleCount);
}

createRoot(document.getElementById('root')).render(<App services={services} />);
