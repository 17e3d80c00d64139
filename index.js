/** The entry of release builds. Babel inlines WASLA_API_URL. */
// Hermes has no crypto.getRandomValues, which idempotency keys and draft ids need.
import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';

import App from './App';
import { name as appName } from './app.json';
import { phoneAdapters } from './src/adapters/phoneAdapters';

function ReleaseApp() {
  return <App apiUrl={process.env.WASLA_API_URL} adapters={phoneAdapters} />;
}

AppRegistry.registerComponent(appName, () => ReleaseApp);
