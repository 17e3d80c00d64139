import { useFormik } from 'formik';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import * as yup from 'yup';

import { spacing } from '../../constants/layout';
import { MAX_QUANTITY } from '../../constants/limits';
import { useMoney } from '../../hooks/useMoney';
import { groupThousands, parseAmount } from '../../utils/money';
import { nameRule } from '../../utils/validation';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { FormField, inputKinds } from '../TextField';

const EMPTY_ITEM_TEXT = { name: '', price: '', qty: '1' };

function useItemSchema(currency) {
  const { t } = useTranslation('documents');
  const money = useMoney();
  const { exponent, maxAmountMinor } = money.getCurrency(currency);
  const example = money.formatAmountInput(25 * 10 ** exponent, currency);
  return yup.object({
    name: nameRule,
    price: yup
      .string()
      .test(
        'amount',
        t('validation.amount', { example }),
        (text = '') => parseAmount(text, exponent) !== null,
      )
      .test(
        'limit',
        t('errors.priceTooLarge', {
          limit: money.formatMoney(maxAmountMinor, currency),
        }),
        (text = '') => parseAmount(text, exponent) <= maxAmountMinor,
      ),
    qty: yup
      .string()
      .test(
        'quantity',
        t('errors.quantity', { limit: groupThousands(String(MAX_QUANTITY)) }),
        (text = '') => {
          const qty = parseAmount(text, 0);
          return qty >= 1 && qty <= MAX_QUANTITY;
        },
      ),
  });
}

function ItemForm({ item, currency, newItemTextRef, onSave, onRemove }) {
  const { t } = useTranslation('documents');
  const money = useMoney();
  const priceInputRef = useRef(null);
  const form = useFormik({
    initialValues: item
      ? {
          name: item.name,
          price: money.formatAmountInput(item.unitMinor, currency),
          qty: String(item.qty),
        }
      : newItemTextRef.current,
    validationSchema: useItemSchema(currency),
    // Not async, so `isSubmitting` stays true and a second press adds nothing.
    onSubmit({ name, price, qty }) {
      newItemTextRef.current = EMPTY_ITEM_TEXT;
      onSave({
        name: name.trim(),
        qty: parseAmount(qty, 0),
        unitMinor: money.parseAmount(price, currency),
      });
    },
  });

  useEffect(() => {
    if (!item) {
      newItemTextRef.current = form.values;
    }
  }, [item, form.values, newItemTextRef]);

  return (
    <>
      <FormField
        form={form}
        name="name"
        label={t('item.name')}
        placeholder={t('item.namePlaceholder')}
        autoFocus={!item}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => priceInputRef.current.focus()}
      />
      <View style={styles.numbers}>
        <FormField
          ref={priceInputRef}
          form={form}
          name="price"
          label={t('item.price', {
            currency: money.getCurrency(currency).label,
          })}
          placeholder={money.formatAmountInput(0, currency)}
          {...inputKinds.decimal}
          style={styles.price}
        />
        <FormField
          form={form}
          name="qty"
          label={t('item.quantity')}
          {...inputKinds.integer}
          selectTextOnFocus
          style={styles.quantity}
        />
      </View>
      <Button
        title={t(item ? 'actions.done' : 'actions.add')}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
      {item && (
        <Button variant="text" title={t('item.remove')} onPress={onRemove} />
      )}
    </>
  );
}

/** Edits `item`, or adds one without it. The text of an unsaved new item is there on reopening. */
export function ItemSheet({ isOpen, onClose, ...formProps }) {
  const { t } = useTranslation('documents');
  const newItemTextRef = useRef(EMPTY_ITEM_TEXT);
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t(formProps.item ? 'item.edit' : 'item.add')}
    >
      <ItemForm newItemTextRef={newItemTextRef} {...formProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  numbers: { flexDirection: 'row', gap: spacing.gap },
  price: { flex: 3 },
  quantity: { flex: 2 },
});
