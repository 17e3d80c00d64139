import { alerts } from './alerts';
import { cardCamera } from './cardCamera';
import { cardEntry } from './cardEntry';
import { clipboard } from './clipboard';
import { contacts } from './contacts';
import { DatePickerDialog } from './DatePickerDialog';
import { device } from './device';
import { documentPicker } from './documentPicker';
import { imagePicker } from './imagePicker';
import { network } from './network';
import { secureStorage } from './secureStorage';
import { share } from './share';
import { WebPage } from './WebPage';

/** @type {import('../hooks/useAdapters').Adapters} */
export const phoneAdapters = {
  alerts,
  cardCamera,
  cardEntry,
  clipboard,
  contacts,
  DatePickerDialog,
  device,
  documentPicker,
  imagePicker,
  network,
  secureStorage,
  share,
  WebPage,
};
