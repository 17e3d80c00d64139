/** The cards that show what an invoice says. */
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../../api/account';
import { useCustomer } from '../../../api/customers';
import { useShareAttachment } from '../../../api/invoices';
import { SectionLabel } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { BreakdownRow } from '../../../components/BreakdownRow';
import { Card, RowGroup } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { AmountRows } from '../../../components/PaymentBreakdown';
import { SettingRow } from '../../../components/SettingRow';
import { ShareFileRow } from '../../../components/ShareFileRow';
import { useDates } from '../../../hooks/useDates';
import { useMoney } from '../../../hooks/useMoney';
import { joinDetails } from '../../../utils/bidi';
import {
  formatFileSize,
  getFileIcon,
  isTemplate,
} from '../../../utils/invoiceText';

export function RecipientRow({ invoice }) {
  const { t } = useTranslation('invoices');
  const navigation = useNavigation();
  const { customerId, recipientName, recipientEmail } = invoice;
  const customerWithoutEmail = useCustomer(
    recipientEmail ? null : customerId,
  ).data;
  const openCustomer = () =>
    customerWithoutEmail
      ? navigation.navigate('CustomerEditor', {
          customer: customerWithoutEmail,
        })
      : navigation.navigate('CustomerDetail', { id: customerId });
  return (
    <RowGroup>
      <ListRow
        leading={<Avatar name={recipientName} />}
        title={recipientName}
        subtitle={recipientEmail || t('editor.addEmail')}
        subtitleLineCount={recipientEmail ? 1 : 2}
        hasChevron={Boolean(customerId)}
        onPress={customerId ? openCustomer : undefined}
      />
    </RowGroup>
  );
}

export function InvoiceAmounts({ invoice }) {
  const { t } = useTranslation();
  const { formatMoney } = useMoney();
  return (
    <Card>
      <AmountRows totals={invoice} items={invoice.items} />
      <BreakdownRow
        isTotal
        label={t('breakdown.total')}
        value={formatMoney(invoice.amountMinor, invoice.currency)}
      />
    </Card>
  );
}

function AttachmentRow({ invoiceId, attachment }) {
  const shareMutation = useShareAttachment(invoiceId);
  return (
    <ShareFileRow
      icon={getFileIcon(attachment.mime)}
      title={joinDetails(attachment.fileName)}
      subtitle={formatFileSize(attachment.sizeBytes)}
      file={attachment}
      shareMutation={shareMutation}
    />
  );
}

export function AttachmentList({ invoice }) {
  const { t } = useTranslation('invoices');
  if (invoice.attachments.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel role="heading">{t('attachments.title')}</SectionLabel>
      <RowGroup>
        {invoice.attachments.map(attachment => (
          <AttachmentRow
            key={attachment.id}
            invoiceId={invoice.id}
            attachment={attachment}
          />
        ))}
      </RowGroup>
    </>
  );
}

export function InvoiceFacts({ invoice }) {
  const { t } = useTranslation('invoices');
  const { stores } = useAccount();
  const { formatDate } = useDates();
  const store = stores.find(({ id }) => id === invoice.storeId);

  return (
    <>
      <SectionLabel role="heading">{t('detail.facts')}</SectionLabel>
      <RowGroup>
        <SettingRow
          icon="calendar-outline"
          title={t(isTemplate(invoice) ? 'dates.firstIssue' : 'dates.issue')}
          value={formatDate(invoice.issueDate)}
        />
        <SettingRow
          icon="calendar-clock-outline"
          title={t('dates.due')}
          value={formatDate(invoice.dueDate)}
        />
        {invoice.reminders.length === 0 && (
          <SettingRow
            icon="bell-outline"
            title={t('reminders.title')}
            value={t(invoice.remindersOn && !invoice.number ? 'on' : 'none')}
          />
        )}
        <SettingRow
          icon="translate"
          title={t('language.title')}
          value={t(`language.${invoice.language}`)}
        />
        {invoice.tipsEnabled && (
          <SettingRow
            icon="hand-coin-outline"
            title={t('documents:askForTip')}
            value={t('on')}
          />
        )}
        {invoice.shippingRequired && (
          <SettingRow
            icon="truck-outline"
            title={t('documents:askForShipping')}
            value={t('on')}
          />
        )}
        {stores.length > 1 && (
          <SettingRow
            icon="storefront-outline"
            title={t('documents:store')}
            value={store?.name}
          />
        )}
        {invoice.note !== '' && (
          <SettingRow
            icon="message-text-outline"
            title={t('documents:customerNote.title')}
            hint={joinDetails(invoice.note)}
          />
        )}
      </RowGroup>
    </>
  );
}
