import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Caption } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { RowGroup } from '../../../components/Card';
import { CustomerSheet } from '../../../components/Customers/CustomerSheet';
import { getVisibleError } from '../../../components/Documents/documentForm';
import { ListRow } from '../../../components/ListRow';
import { colors } from '../../../constants/colors';
import { pickRecipient } from './invoiceForm';

/** Picks or adds the customer of a Formik `form` with InvoiceValues. */
export function CustomerField({ form }) {
  const { t } = useTranslation('invoices');
  const [isOpen, setIsOpen] = useState(false);
  const { customerId, recipientName, recipientEmail } = form.values;
  const error = getVisibleError(form, 'customerId');
  const rowProps = customerId
    ? {
        leading: <Avatar name={recipientName} />,
        title: recipientName,
        subtitle: recipientEmail || t('editor.addEmail'),
        subtitleLineCount: recipientEmail ? 1 : 2,
      }
    : {
        icon: 'account-plus-outline',
        title: t('editor.chooseCustomer'),
        subtitle: t('editor.customerHint'),
      };

  return (
    <>
      <RowGroup style={Boolean(error) && styles.invalid}>
        <ListRow {...rowProps} hasChevron onPress={() => setIsOpen(true)} />
      </RowGroup>
      {error ? (
        <Caption role="alert" color={colors.error} style={styles.error}>
          {error}
        </Caption>
      ) : null}
      <CustomerSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        selectedId={customerId}
        requiresEmail
        onSelect={customer =>
          form.setValues({ ...form.values, ...pickRecipient(customer) })
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  invalid: { borderColor: colors.error },
  error: { marginHorizontal: 4, marginTop: -6 },
});
