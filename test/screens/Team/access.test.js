import { canManageMember } from '../../../src/screens/Team/access';

const manager = { id: 'm', role: 'manager', allStores: false, storeIds: ['a'] };
const staff = { id: 's', role: 'staff', allStores: false, storeIds: ['a'] };

test('a manager manages a member of their store', () => {
  expect(canManageMember(manager, staff)).toBe(true);
});

test.each([
  ['themselves', manager],
  ['a member of a second store', { ...staff, storeIds: ['a', 'b'] }],
  ['a member of all stores', { ...staff, allStores: true, storeIds: [] }],
])('a limited manager does not manage %s', (_description, member) => {
  expect(canManageMember(manager, member)).toBe(false);
});

test('a manager of all stores does not manage the owner', () => {
  expect(
    canManageMember(
      { ...manager, allStores: true },
      { ...staff, role: 'owner' },
    ),
  ).toBe(false);
});
