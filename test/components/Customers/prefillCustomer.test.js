import { prefillCustomer } from '../../../src/components/Customers/prefillCustomer';

test.each([
  ['Layla ', 'name'],
  ['7 Seas', 'name'],
  ['layla@example.com', 'email'],
  ['+971 50 123', 'displayPhone'],
  ['٠٥٠١٢٣', 'displayPhone'],
])('the search "%s" fills %s', (search, field) => {
  expect(prefillCustomer(search)).toEqual({ [field]: search.trim() });
});
