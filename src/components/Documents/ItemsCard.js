import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors } from '../../constants/colors';
import { MAX_ITEM_COUNT } from '../../constants/limits';
import { Caption } from '../AppText';
import { RowGroup } from '../Card';
import { AddRow } from '../SettingRow';
import { getVisibleError } from './documentForm';
import { ItemRow } from './ItemRow';
import { ItemSheet } from './ItemSheet';

/** The card of line items and "Add item", for a Formik `form` that has DocumentValues. */
export function ItemsCard({ form }) {
  const { t } = useTranslation('documents');
  const { items, currency } = form.values;
  // `item` is a copy, so the sheet keeps its content while it closes.
  const [sheet, setSheet] = useState({ isOpen: false });
  const error = getVisibleError(form, 'items');
  const isFull = items.length >= MAX_ITEM_COUNT;

  const closeSheet = () => setSheet({ ...sheet, isOpen: false });

  function replaceItem(index, ...replacements) {
    form.setFieldValue('items', [
      ...items.slice(0, index),
      ...replacements,
      ...items.slice(index + 1),
    ]);
  }

  function finishEditing(...replacements) {
    if (sheet.isOpen) {
      replaceItem(sheet.index, ...replacements);
      closeSheet();
    }
  }

  return (
    <>
      <RowGroup style={Boolean(error) && styles.invalid}>
        {items.map((item, index) => (
          <ItemRow
            key={index}
            item={item}
            currency={currency}
            onPress={() => setSheet({ isOpen: true, index, item })}
            onChangeQuantity={qty => replaceItem(index, { ...item, qty })}
          />
        ))}
        <AddRow
          title={
            isFull ? t('item.limit', { limit: MAX_ITEM_COUNT }) : t('item.add')
          }
          disabled={isFull}
          onPress={() => setSheet({ isOpen: true, index: items.length })}
        />
      </RowGroup>
      {error ? (
        <Caption role="alert" color={colors.error} style={styles.error}>
          {error}
        </Caption>
      ) : null}
      <ItemSheet
        isOpen={sheet.isOpen}
        onClose={closeSheet}
        item={sheet.item}
        currency={currency}
        onSave={finishEditing}
        onRemove={() => finishEditing()}
      />
    </>
  );
}

const styles = StyleSheet.create({
  invalid: { borderColor: colors.error },
  error: { marginHorizontal: 4, marginTop: -6 },
});
