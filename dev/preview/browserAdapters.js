import {
  getSimulation,
  subscribeToSimulation,
  updateSimulation,
} from '../standIns/simulation';
import { DatePickerDialog } from './DatePickerDialog';
import { LANGUAGE_STORAGE_KEY, SESSION_STORAGE_KEY } from './storageKeys';
import { WebPage } from './WebPage';

const SAMPLE_CONTACTS = [
  ['Layla Haddad', ['layla@example.com'], ['050 123 4567']],
  ['Omar Saleh', [], ['+966 51 234 5678']],
  ['سارة ناصر', ['sara@example.com'], []],
  ['Noor Aziz', [], []],
].map(([name, emails, phones]) => ({ id: name, name, emails, phones }));

/** What the app asked the phone to do. Browser flows read it as `window.phone`. */
const phone = {
  shares: [],
  alerts: [],
  clipboardText: '',
  settingsOpenCount: 0,
  updateSimulation,
};
window.phone = phone;
window.addEventListener('online', () => updateSimulation({ isOnline: true }));
window.addEventListener('offline', () => updateSimulation({ isOnline: false }));

function pickBrowserFiles(accept, multiple) {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept, multiple });
  return new Promise(resolve => {
    input.oncancel = () => resolve([]);
    input.onchange = () =>
      resolve(
        Array.from(input.files, file =>
          Object.assign(file, { uri: URL.createObjectURL(file) }),
        ),
      );
    input.click();
  });
}

async function saveDownload({ url, headers, fileName }) {
  const response = await fetch(url, { headers });
  if (!response.ok) {
    const error = new Error(`GET ${url} returned ${response.status}`);
    throw Object.assign(error, { status: response.status });
  }
  const href = URL.createObjectURL(await response.blob());
  const link = document.createElement('a');
  Object.assign(link, { href, download: fileName }).click();
}

export const browserAdapters = {
  secureStorage: {
    load: async () => localStorage.getItem(SESSION_STORAGE_KEY),
    save: async value => localStorage.setItem(SESSION_STORAGE_KEY, value),
    clear: async () => localStorage.removeItem(SESSION_STORAGE_KEY),
  },
  network: {
    subscribe(listener) {
      const notify = () => listener(getSimulation().isOnline);
      notify();
      return subscribeToSimulation(notify);
    },
  },
  device: {
    async openSettings() {
      phone.settingsOpenCount += 1;
    },
    restartInLanguage(language) {
      localStorage.setItem(LANGUAGE_STORAGE_KEY, language);
      window.location.reload();
    },
  },
  clipboard: {
    copyText(text) {
      phone.clipboardText = text;
      navigator.clipboard.writeText(text).catch(console.warn);
    },
  },
  share: {
    async shareText(content) {
      phone.shares.push(content);
      window.dispatchEvent(new CustomEvent('phoneactivity'));
    },
    shareDownload: saveDownload,
  },
  documentPicker: {
    pickFiles: ({ kind, allowMultiple = false }) =>
      pickBrowserFiles(kind === 'csv' ? '.csv' : '.pdf,image/*', allowMultiple),
  },
  imagePicker: {
    pickImage: async () =>
      (await pickBrowserFiles('image/*', false))[0] ?? null,
  },
  contacts: {
    requestPermission: async () => getSimulation().isContactsAccessGranted,
    listContacts: async () => SAMPLE_CONTACTS,
  },
  alerts: {
    requestPermission: async () => true,
    async showAlert(alert) {
      phone.alerts.push(alert);
      window.dispatchEvent(new CustomEvent('phoneactivity'));
    },
    subscribeToPresses: () => () => {},
  },
  DatePickerDialog,
  WebPage,
};
