import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../api/account';
import { useCustomers } from '../../api/customers';
import { Button } from '../../components/Button';
import { CustomerRow } from '../../components/Customers/CustomerRow';
import { prefillCustomer } from '../../components/Customers/prefillCustomer';
import { TabHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { MessageState } from '../../components/StateViews';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { ImportBanner } from './Import/ImportBanner';

export function CustomersScreen({ navigation }) {
  const { t } = useTranslation('customers');
  const canImport = useAccount().can('manage_customers');
  const [search, setSearch] = useState('');
  const debouncedSearch = useDebouncedValue(search.trim());
  const query = useCustomers(debouncedSearch);

  const openImport = () => navigation.navigate('CustomerImport');
  const openEditor = customer =>
    navigation.navigate('CustomerEditor', { customer });

  const empty = debouncedSearch ? (
    <MessageState
      icon="magnify"
      title={t('noResults.title')}
      message={t('noMatches')}
      actionLabel={t('add')}
      onAction={() => openEditor(prefillCustomer(debouncedSearch))}
    />
  ) : (
    <MessageState
      icon="account-multiple-outline"
      title={t('empty.title')}
      message={t('empty.message')}
      actionLabel={t('add')}
      onAction={() => openEditor()}
    >
      {canImport && (
        <Button
          variant="text"
          icon="tray-arrow-down"
          title={t('empty.import')}
          onPress={openImport}
        />
      )}
    </MessageState>
  );

  return (
    <Screen>
      <TabHeader
        title={t('tabs.Customers')}
        actions={
          <>
            {canImport && (
              <IconButton
                icon="tray-arrow-down"
                label={t('import.title')}
                onPress={openImport}
              />
            )}
            <IconButton
              variant="gold"
              icon="plus"
              label={t('new')}
              onPress={() => openEditor()}
            />
          </>
        }
      >
        <SearchField
          placeholder={t('search')}
          value={search}
          onChangeText={setSearch}
        />
      </TabHeader>
      <PagedList
        query={query}
        header={<ImportBanner onPress={openImport} />}
        empty={empty}
        renderRow={customer => (
          <CustomerRow
            customer={customer}
            hasChevron
            onPress={() =>
              navigation.navigate('CustomerDetail', {
                id: customer.id,
                listedCustomer: customer,
              })
            }
          />
        )}
      />
    </Screen>
  );
}
