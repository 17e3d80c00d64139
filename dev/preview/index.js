/** The browser preview's entry: the app with stand-ins for the phone's adapters. */
import './setUpBrowser';

import { createRoot } from 'react-dom/client';
import { StyleSheet, View } from 'react-native';

import App from '../../App';
import { cardCamera } from '../standIns/cardCamera';
import { cardEntry } from '../standIns/cardEntry';
import { browserAdapters } from './browserAdapters';
import { ControlPanel } from './ControlPanel';
import { loadFonts } from './loadFonts';
import { urls } from './urls';

const adapters = { ...browserAdapters, cardEntry, cardCamera };

const styles = StyleSheet.create({
  phone: { flex: 1 },
});

loadFonts().then(() => {
  createRoot(document.getElementById('phone')).render(
    <View dir={document.dir} style={styles.phone}>
      <App apiUrl={urls.api} adapters={adapters} />
    </View>,
  );
  createRoot(document.getElementById('panel')).render(<ControlPanel />);
});
