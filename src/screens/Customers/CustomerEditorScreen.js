import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../api/account';
import { useDeleteCustomer } from '../../api/customers';
import { RowGroup } from '../../components/Card';
import { useConfirm } from '../../components/ConfirmDialog';
import { ContactFields } from '../../components/Customers/ContactFields';
import { useCustomerForm } from '../../components/Customers/useCustomerForm';
import { FormField } from '../../components/TextField';
import { ScreenHeader } from '../../components/Header';
import { OnlineButton } from '../../components/OnlineButton';
import { Screen, ScreenBody, ScreenFooter } from '../../components/Screen';
import { AddRow, SettingRow } from '../../components/SettingRow';
import { showErrorToast, showToast } from '../../components/Toast';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useIsOnline } from '../../hooks/useIsOnline';

function TaxFields({ form }) {
  const { t } = useTranslation('customers');
  const { address, taxNumber } = form.initialValues;
  const [isExpanded, setIsExpanded] = useState(Boolean(address || taxNumber));
  if (!isExpanded) {
    return (
      <RowGroup>
        <AddRow
          title={t('fields.addTaxDetails')}
          onPress={() => setIsExpanded(true)}
        />
      </RowGroup>
    );
  }
  return (
    <>
      <FormField
        form={form}
        name="address"
        label={t('fields.address')}
        autoComplete="off"
        multiline
      />
      <FormField
        form={form}
        name="taxNumber"
        label={t('fields.taxNumber')}
        hint={t('fields.taxHint')}
        icon="card-account-details-outline"
        autoCapitalize="characters"
        autoCorrect={false}
        isLeftToRight
      />
    </>
  );
}

function DeleteRow({ customer, onDeleted }) {
  const { t } = useTranslation('customers');
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const deleteCustomer = useDeleteCustomer();

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      icon: 'trash-can-outline',
      title: t('delete.title', { name: customer.name }),
      message: t('delete.message'),
      confirmLabel: t('actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteCustomer.mutate(customer.id, {
        onSuccess: onDeleted,
        onError: showErrorToast,
      });
    }
  }

  return (
    <RowGroup>
      <SettingRow
        icon="trash-can-outline"
        title={t('delete.action')}
        isDestructive
        disabled={!isOnline || deleteCustomer.isPending}
        onPress={confirmDeletion}
      />
    </RowGroup>
  );
}

/** `params.customer` is the customer to edit, or without an id the fields of a new one. */
export function CustomerEditorScreen({ navigation, route }) {
  const { t } = useTranslation('customers');
  const { can } = useAccount();
  const customer = route.params?.customer;
  const isNew = !customer?.id;
  const form = useCustomerForm({ customer, onSaved: handleSaved });
  const allowLeaving = useDiscardGuard(form.dirty);

  function handleSaved({ id }) {
    allowLeaving();
    showToast(t('saved'));
    if (isNew) {
      navigation.replace('CustomerDetail', { id });
    } else {
      navigation.goBack();
    }
  }

  function handleDeleted() {
    allowLeaving();
    showToast(t('delete.done'));
    // The editor opens from an invoice, which stays, or from the customer's detail, which closes.
    const previousRoute = navigation.getState().routes.at(-2);
    navigation.pop(previousRoute.name === 'CustomerDetail' ? 2 : 1);
  }

  return (
    <Screen>
      <ScreenHeader title={t(isNew ? 'new' : 'edit')} />
      <ScreenBody>
        <ContactFields form={form} emailHint={t('fields.emailHint')} />
        <FormField
          form={form}
          name="notes"
          label={t('fields.notes')}
          placeholder={t('fields.notesPlaceholder')}
          multiline
        />
        <TaxFields form={form} />
        {!isNew && can('manage_customers') && (
          <DeleteRow customer={customer} onDeleted={handleDeleted} />
        )}
      </ScreenBody>
      <ScreenFooter>
        <OnlineButton
          title={t('actions.save')}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      </ScreenFooter>
    </Screen>
  );
}
