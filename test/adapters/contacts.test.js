import { PermissionsAndroid } from 'react-native';
import Contacts from 'react-native-contacts';

import { contacts } from '../../src/adapters/contacts';
import { setPlatform } from '../support/setPlatform';

jest.mock('react-native-contacts', () => ({
  getAllWithoutPhotos: jest.fn(),
  requestPermission: jest.fn(),
}));

const EMPTY_CONTACT = {
  recordID: '1',
  givenName: null,
  familyName: null,
  emailAddresses: [],
  phoneNumbers: [],
};

afterEach(() => jest.restoreAllMocks());

test.each([
  ['authorized', true],
  ['limited', true],
  ['denied', false],
])('on iOS, the status %s gives access: %s', async (status, expected) => {
  Contacts.requestPermission.mockResolvedValue(status);

  expect(await contacts.requestPermission()).toBe(expected);
});

test.each([
  ['granted', true],
  ['denied', false],
  ['never_ask_again', false],
])('on Android, the result %s gives access: %s', async (result, expected) => {
  setPlatform('android');
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(result);

  expect(await contacts.requestPermission()).toBe(expected);
});

test('lists a contact with its full name, emails and phones', async () => {
  Contacts.getAllWithoutPhotos.mockResolvedValue([
    {
      recordID: '1',
      givenName: 'Layla',
      middleName: '',
      familyName: 'Haddad',
      emailAddresses: [{ label: 'work', email: 'layla@example.com' }],
      phoneNumbers: [{ label: 'mobile', number: '050 123 4567' }],
    },
  ]);

  expect(await contacts.listContacts()).toEqual([
    {
      id: '1',
      name: 'Layla Haddad',
      emails: ['layla@example.com'],
      phones: ['050 123 4567'],
    },
  ]);
});

test.each([
  ['Oasis Cafe', 'Oasis Cafe'],
  [null, ''],
])('names a nameless contact of the company %s "%s"', async (company, name) => {
  Contacts.getAllWithoutPhotos.mockResolvedValue([
    { ...EMPTY_CONTACT, company },
  ]);

  expect(await contacts.listContacts()).toMatchObject([{ name }]);
});
