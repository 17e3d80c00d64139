import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../api/account';
import { Avatar } from '../../components/Avatar';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SettingRow } from '../../components/SettingRow';
import { showToast } from '../../components/Toast';
import { METHOD_ICONS } from '../../constants/payments';
import { useAdapters } from '../../hooks/useAdapters';
import { useDates } from '../../hooks/useDates';
import { joinDetails } from '../../utils/bidi';
import { describeCard } from '../../utils/paymentText';

const SOURCES = {
  link: { icon: 'link-variant', routeName: 'LinkDetail' },
  invoice: { icon: 'file-document-outline', routeName: 'InvoiceDetail' },
};
const ADDRESS_LINES = [
  ['name'],
  ['line1'],
  ['line2'],
  ['city', 'region', 'postalCode', 'country'],
  ['phone'],
];

function formatAddress({ shippingAddress, shippingCountryName }) {
  const address = {
    ...shippingAddress,
    country: shippingCountryName ?? shippingAddress.country,
  };
  return ADDRESS_LINES.map(keys =>
    joinDetails(...keys.map(key => address[key])),
  )
    .filter(Boolean)
    .join('\n');
}

/** Who paid and how. It opens the customer, if the payer is one. */
export function PayerCard({ transaction }) {
  const { t } = useTranslation('transactions');
  const navigation = useNavigation();
  const { customerId, method, wallet } = transaction;
  const payer = transaction.payerName ?? transaction.payerEmail;
  const openCustomer = () =>
    navigation.navigate('CustomerDetail', { id: customerId });
  const methodKey = `methods.${method}`;

  return (
    <RowGroup>
      <ListRow
        icon={payer ? undefined : METHOD_ICONS[method]}
        leading={payer && <Avatar name={payer} />}
        title={payer ?? t('detail.unknownPayer')}
        titleLineCount={0}
        subtitle={joinDetails(
          describeCard(transaction),
          t(wallet ? [`wallets.${wallet}`, methodKey] : methodKey),
        )}
        subtitleLineCount={0}
        hasChevron={Boolean(customerId)}
        onPress={customerId ? openCustomer : undefined}
      />
    </RowGroup>
  );
}

/** The source, shipping address, store, member and payout date. */
export function TransactionFacts({ transaction }) {
  const { t } = useTranslation('transactions');
  const navigation = useNavigation();
  const { can } = useAccount();
  const { clipboard } = useAdapters();
  const { formatWeekdayDate } = useDates();
  const { sourceType, sourceId, shippingAddress, expectedPayoutDate } =
    transaction;
  const source = SOURCES[sourceType];
  const canOpenSource = sourceType !== 'invoice' || can('invoices');
  const openSource = () =>
    navigation.navigate(source.routeName, { id: sourceId });

  function copyAddress() {
    clipboard.copyText(formatAddress(transaction));
    showToast(t('detail.addressCopied'));
  }

  return (
    <RowGroup>
      {source && (
        <SettingRow
          icon={source.icon}
          title={t(`detail.sources.${sourceType}`)}
          value={transaction.title}
          onPress={canOpenSource ? openSource : undefined}
        />
      )}
      {shippingAddress && (
        <SettingRow
          icon="truck-outline"
          title={t('detail.shippingAddress')}
          hint={formatAddress(transaction)}
          value={t('detail.copy')}
          onPress={copyAddress}
        />
      )}
      <SettingRow
        icon="storefront-outline"
        title={t('filters.store')}
        value={transaction.storeName}
      />
      <SettingRow
        icon="account-outline"
        title={t('detail.takenBy')}
        value={transaction.memberName}
      />
      {expectedPayoutDate && (
        <SettingRow
          icon="bank-outline"
          title={t('detail.payoutDate')}
          value={formatWeekdayDate(expectedPayoutDate)}
        />
      )}
    </RowGroup>
  );
}
