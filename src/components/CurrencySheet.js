import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../api/account';
import { useCurrencies } from '../api/currencies';
import { RowGroup } from './Card';
import { OptionRow } from './SettingRow';
import { Sheet } from './Sheet';
import { NoResultsState } from './StateViews';
import { TextField } from './TextField';

const COMMON_CODES = ['AED', 'SAR', 'USD', 'EUR', 'GBP'];

function CurrencyOptions({ value, onSelect }) {
  const { t } = useTranslation();
  const { merchant } = useAccount();
  const currencies = useCurrencies().data;
  const [search, setSearch] = useState('');

  const firstCodes = [merchant?.settlementCurrency, value, ...COMMON_CODES];
  const getRank = ({ code }) =>
    firstCodes.includes(code) ? firstCodes.indexOf(code) : firstCodes.length;
  const query = search.trim().toLowerCase();
  const matches = currencies
    .filter(({ code, name }) => `${code} ${name}`.toLowerCase().includes(query))
    .sort(
      (first, second) =>
        getRank(first) - getRank(second) || (first.code < second.code ? -1 : 1),
    );

  return (
    <>
      <TextField
        label={t('currencyPicker.search')}
        isLabelHidden
        placeholder={t('currencyPicker.search')}
        icon="magnify"
        autoCorrect={false}
        value={search}
        onChangeText={setSearch}
      />
      {matches.length === 0 ? (
        <NoResultsState />
      ) : (
        <RowGroup>
          {matches.map(({ code, name }) => (
            <OptionRow
              key={code}
              title={code}
              hint={name}
              isSelected={code === value}
              onPress={() => onSelect(code)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}

export function CurrencySheet({ isOpen, onClose, value, onChange }) {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('currencyPicker.title')}
      isFullHeight
    >
      <CurrencyOptions
        value={value}
        onSelect={code => {
          onClose();
          onChange(code);
        }}
      />
    </Sheet>
  );
}
