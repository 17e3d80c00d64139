/** The entry of debug builds: the phone's adapters, with a simulated contactless reader. */
import 'react-native-get-random-values';

import { AppRegistry, DevSettings } from 'react-native';

import App from '../App';
import { name as appName } from '../app.json';
import { phoneAdapters } from '../src/adapters/phoneAdapters';
import { getAddresses } from './scripts/addresses';
import { cardEntry } from './standIns/cardEntry';
import { CARD_ENTRY_OUTCOMES, updateSimulation } from './standIns/simulation';

// An Android device reaches localhost through `adb reverse`: see docs/devices.md.
const apiUrl = process.env.WASLA_API_URL ?? getAddresses(0).urls.api;
const adapters = { ...phoneAdapters, cardEntry };

for (const cardEntryOutcome of CARD_ENTRY_OUTCOMES) {
  DevSettings.addMenuItem(`Tap to Pay: ${cardEntryOutcome}`, () =>
    updateSimulation({ cardEntryOutcome }),
  );
}

function DebugApp() {
  return <App apiUrl={apiUrl} adapters={adapters} />;
}

AppRegistry.registerComponent(appName, () => DebugApp);
