import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCustomer, useCustomers } from '../../api/customers';
import { MAX_NAME_LENGTH } from '../../constants/limits';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { Button } from '../Button';
import { RowGroup } from '../Card';
import { Icon } from '../Icon';
import { OnlineButton } from '../OnlineButton';
import { AddRow, SettingRow } from '../SettingRow';
import { Sheet } from '../Sheet';
import { ShowMoreButton } from '../ShowMoreButton';
import { MessageState, QueryContent } from '../StateViews';
import { TextField } from '../TextField';
import { ContactFields } from './ContactFields';
import { CustomerRow } from './CustomerRow';
import { prefillCustomer } from './prefillCustomer';
import { useCustomerForm } from './useCustomerForm';

function InlineEditor({ customer, requiresEmail, onSaved, onCancel }) {
  const { t } = useTranslation('customers');
  const form = useCustomerForm({ customer, requiresEmail, onSaved });
  return (
    <>
      <ContactFields
        form={form}
        emailHint={requiresEmail ? t('picker.emailRequired') : undefined}
      />
      <OnlineButton
        title={t('picker.save')}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
      <Button variant="text" title={t('picker.back')} onPress={onCancel} />
    </>
  );
}

function CustomerOptions({ search, selectedId, onPress }) {
  const { t } = useTranslation('customers');
  const query = useCustomers(search);
  return (
    <QueryContent query={query}>
      {customers =>
        customers.length === 0 ? (
          <MessageState
            icon={search ? 'magnify' : 'account-multiple-outline'}
            title={t(search ? 'noResults.title' : 'empty.title')}
            message={t('picker.empty')}
          />
        ) : (
          <>
            <RowGroup>
              {customers.map(customer => (
                <CustomerRow
                  key={customer.id}
                  customer={customer}
                  aria-selected={customer.id === selectedId}
                  trailing={
                    customer.id === selectedId && (
                      <Icon name="check-circle" size={22} />
                    )
                  }
                  onPress={() => onPress(customer)}
                />
              ))}
            </RowGroup>
            {query.hasNextPage && <ShowMoreButton query={query} />}
          </>
        )
      }
    </QueryContent>
  );
}

function CustomerPicker({ selectedId, requiresEmail, onSelect }) {
  const { t } = useTranslation('customers');
  const [search, setSearch] = useState('');
  const selectedCustomer = useCustomer(requiresEmail ? selectedId : null).data;
  const customerWithoutEmail = selectedCustomer?.email
    ? null
    : selectedCustomer;
  // The default applies until the user opens or leaves an editor, which sets a customer or null.
  const [editedCustomer = customerWithoutEmail, setEditedCustomer] = useState();
  const debouncedSearch = useDebouncedValue(search.trim());

  if (editedCustomer) {
    return (
      <InlineEditor
        customer={editedCustomer}
        requiresEmail={requiresEmail}
        onSaved={onSelect}
        onCancel={() => setEditedCustomer(null)}
      />
    );
  }
  return (
    <>
      <TextField
        label={t('search')}
        isLabelHidden
        placeholder={t('picker.search')}
        icon="magnify"
        autoCorrect={false}
        maxLength={MAX_NAME_LENGTH}
        value={search}
        onChangeText={setSearch}
      />
      <RowGroup>
        <AddRow
          title={t('new')}
          onPress={() => setEditedCustomer(prefillCustomer(search))}
        />
        {selectedId ? (
          <SettingRow
            icon="account-remove-outline"
            title={t('picker.remove')}
            isDestructive
            onPress={() => onSelect(null)}
          />
        ) : null}
      </RowGroup>
      <CustomerOptions
        search={debouncedSearch}
        selectedId={selectedId}
        onPress={customer =>
          requiresEmail && !customer.email
            ? setEditedCustomer(customer)
            : onSelect(customer)
        }
      />
    </>
  );
}

/**
 * Searches for a customer or adds one, then closes and calls `onSelect`; null means "remove".
 * With `requiresEmail`, it asks for the email of a chosen or already selected customer who has none.
 */
export function CustomerSheet({ isOpen, onClose, onSelect, ...pickerProps }) {
  const { t } = useTranslation('customers');
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('picker.title')}
      isFullHeight
    >
      <CustomerPicker
        {...pickerProps}
        onSelect={customer => {
          onClose();
          onSelect(customer);
        }}
      />
    </Sheet>
  );
}
