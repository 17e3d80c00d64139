import Share from 'react-native-share';

import { downloadToCache } from './downloads';

export const share = {
  async shareText({ title, message }) {
    await Share.open({ title, subject: title, message, failOnCancel: false });
  },

  async shareDownload({ mimeType, ...download }) {
    const url = await downloadToCache(download);
    await Share.open({ url, type: mimeType, failOnCancel: false });
  },
};
