import {
  prepareContacts,
  searchContacts,
} from '../../../src/screens/Customers/Import/deviceContacts';

const contacts = prepareContacts([
  { id: '1', name: 'أسامة مصطفى', emails: [], phones: ['+971 50 123 4567'] },
  { id: '2', name: 'Zoë Karim', emails: ['zk@example.com'], phones: [] },
  { id: '3', name: 'amal', emails: [], phones: ['055-987-6543'] },
  { id: '4', name: 'Noor Aziz', emails: [], phones: [] },
  { id: '5', name: ' ', emails: ['nameless@example.com'], phones: [] },
]);

const listIds = list => list.map(contact => contact.id);

test('only importable contacts are listed, in name order ignoring case', () => {
  expect(listIds(contacts)).toEqual(['3', '2', '1']);
});

test.each([
  ['اسامه مصطفي', '1'],
  ['karim zoe', '2'],
  ['ZK@', '2'],
  ['050 123', '1'],
  ['٠٥٥٩٨٧', '3'],
])('searching for %s finds contact %s', (search, expectedId) => {
  expect(listIds(searchContacts(contacts, search))).toEqual([expectedId]);
});
