import { PermissionsAndroid, Platform } from 'react-native';
import Contacts from 'react-native-contacts';

function convertContact(contact) {
  const fullName = [contact.givenName, contact.middleName, contact.familyName]
    .filter(Boolean)
    .join(' ');
  return {
    id: contact.recordID,
    name: fullName || contact.company || '',
    emails: contact.emailAddresses.map(({ email }) => email),
    phones: contact.phoneNumbers.map(({ number }) => number),
  };
}

export const contacts = {
  async requestPermission() {
    // On Android the library's own request never receives the user's answer.
    if (Platform.OS === 'android') {
      const { PERMISSIONS, RESULTS } = PermissionsAndroid;
      const result = await PermissionsAndroid.request(
        PERMISSIONS.READ_CONTACTS,
      );
      return result === RESULTS.GRANTED;
    }
    const status = await Contacts.requestPermission();
    return status === 'authorized' || status === 'limited';
  },

  async listContacts() {
    return (await Contacts.getAllWithoutPhotos()).map(convertContact);
  },
};
