import ar from '../../src/i18n/ar';
import en from '../../src/i18n/en';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const PLURAL_FORMS = {
  en: ['one', 'other'],
  ar: ['zero', 'one', 'two', 'few', 'many', 'other'],
};

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

const messagesByLanguage = {
  en: Object.fromEntries(flattenMessages(en)),
  ar: Object.fromEntries(flattenMessages(ar)),
};

test.each(['en', 'ar'])('%s has every key and every plural form', language => {
  const allKeys = Object.values(messagesByLanguage).flatMap(Object.keys);
  const expectedKeys = allKeys.flatMap(key =>
    PLURAL_SUFFIX.test(key)
      ? PLURAL_FORMS[language].map(form =>
          key.replace(PLURAL_SUFFIX, `_${form}`),
        )
      : key,
  );

  expect(
    expectedKeys.filter(key => !messagesByLanguage[language][key]),
  ).toEqual([]);
});

test('translations keep their placeholders', () => {
  const listPlaceholders = text => (text.match(/{{\w+}}/g) ?? []).sort().join();
  const differingKeys = Object.keys(messagesByLanguage.en).filter(
    key =>
      !PLURAL_SUFFIX.test(key) &&
      listPlaceholders(messagesByLanguage.en[key]) !==
        listPlaceholders(messagesByLanguage.ar[key] ?? ''),
  );

  expect(differingKeys).toEqual([]);
});
