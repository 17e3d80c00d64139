import { useQuery } from '@tanstack/react-query';

import { useAdapters } from '../../../hooks/useAdapters';
import { extractDigits, normalizeDigits } from '../../../utils/digits';

const COMBINING_MARKS_AND_TATWEEL = /[\u0300-\u036F\u064B-\u065F\u0670\u0640]/g;
const ARABIC_VARIANTS = { ة: 'ه', ى: 'ي', ی: 'ي', ک: 'ك', ٱ: 'ا' };

/** Ignores what the server's search ignores: case, accents, Arabic variants and digit scripts. */
function buildSearchText(text) {
  return normalizeDigits(text)
    .normalize('NFKD')
    .replace(COMBINING_MARKS_AND_TATWEEL, '')
    .replace(/[ةىیکٱ]/g, letter => ARABIC_VARIANTS[letter])
    .toLowerCase();
}

/** Keeps the contacts that can become customers, in name order, each with a `searchText`. */
export function prepareContacts(contacts) {
  return contacts
    .filter(
      ({ name, emails, phones }) =>
        name.trim() && emails.length + phones.length > 0,
    )
    .map(contact => ({
      ...contact,
      searchText: buildSearchText(
        [
          contact.name.trim(),
          ...contact.emails,
          ...contact.phones.map(extractDigits),
        ].join(' '),
      ),
    }))
    .sort((first, second) => (first.searchText < second.searchText ? -1 : 1));
}

/** A leading "+" or zeros are dropped, so that "050" finds "+971 50". */
export function searchContacts(contacts, search) {
  const words = buildSearchText(search)
    .split(/[\s()-]+/)
    .map(word => word.replace(/^[+0]+/, ''));
  return contacts.filter(({ searchText }) =>
    words.every(word => searchText.includes(word)),
  );
}

/** The data is null if access is denied. The address book is never stored. */
export function useDeviceContacts() {
  const { contacts } = useAdapters();
  return useQuery({
    queryKey: ['deviceContacts'],
    queryFn: async () =>
      (await contacts.requestPermission())
        ? prepareContacts(await contacts.listContacts())
        : null,
    networkMode: 'always',
    // Android's permission dialog itself changes the focus, so a refetch would ask in a loop.
    refetchOnWindowFocus: false,
    gcTime: 0,
    meta: { isTransient: true, isStatic: true },
  });
}
