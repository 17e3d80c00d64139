import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useInvoice } from '../../../api/invoices';
import { SetupBanner } from '../../../components/Banner';
import { DocumentDetailLayout } from '../../../components/Documents/DocumentDetailLayout';
import { HeaderStatus } from '../../../components/Header';
import { HeroAmount } from '../../../components/HeroAmount';
import { NoteHistory } from '../../../components/Notes/NoteHistory';
import { OfflineNotice } from '../../../components/OfflineNotice';
import { getVisibleData } from '../../../components/StateViews';
import { TaxDocumentRows } from '../../../components/TaxDocumentRows';
import { useDates } from '../../../hooks/useDates';
import {
  describeProgress,
  isPayable,
  isTemplate,
} from '../../../utils/invoiceText';
import { InvoiceStatePill } from '../InvoiceStatePill';
import { capitalizeText } from './capitalizeText';
import { DeliveryFailureBanner } from './DeliveryFailureBanner';
import { InvoiceActionRows, InvoiceFooter } from './InvoiceActions';
import {
  AttachmentList,
  InvoiceAmounts,
  InvoiceFacts,
  RecipientRow,
} from './InvoiceContent';
import { InvoicePayments } from './InvoicePayments';
import { ReminderList } from './ReminderList';
import { SeriesCard } from './SeriesCard';
import { Timeline } from './Timeline';

// Shows delivery, viewing and payment while the merchant watches.
const POLL_INTERVAL_MS = 5000;

function InvoiceSummary({ invoice }) {
  const dates = useDates();
  return (
    <>
      <HeroAmount
        amountMinor={invoice.amountMinor}
        currency={invoice.currency}
      />
      <HeaderStatus pill={<InvoiceStatePill invoice={invoice} />}>
        {invoice.paidAt
          ? dates.formatDateTime(invoice.paidAt)
          : capitalizeText(describeProgress(invoice, dates) ?? '')}
      </HeaderStatus>
    </>
  );
}

function InvoiceSections({ invoice }) {
  const { t } = useTranslation('invoices');
  const isClosed = invoice.state === 'paid' || invoice.state === 'void';
  return (
    <>
      {!isClosed && <SetupBanner />}
      {!isClosed && <OfflineNotice message={t('detail.offline')} />}
      <DeliveryFailureBanner invoice={invoice} />
      <RecipientRow invoice={invoice} />
      <SeriesCard invoice={invoice} />
      <InvoiceAmounts invoice={invoice} />
      {invoice.number && <TaxDocumentRows payableId={invoice.id} />}
      {invoice.number && <InvoicePayments invoice={invoice} />}
      {invoice.state !== 'draft' && <Timeline invoice={invoice} />}
      <ReminderList reminders={invoice.reminders} />
      <AttachmentList invoice={invoice} />
      <InvoiceFacts invoice={invoice} />
      <NoteHistory payableId={invoice.id} />
      <InvoiceActionRows invoice={invoice} />
    </>
  );
}

export function InvoiceDetailScreen({ route }) {
  const { t } = useTranslation('invoices');
  const isFocused = useIsFocused();
  const query = useInvoice(route.params.id, {
    refetchInterval: ({ state }) =>
      isFocused && state.data && isPayable(state.data) && POLL_INTERVAL_MS,
  });

  const invoice = getVisibleData(query);
  const kind = t(invoice && isTemplate(invoice) ? 'series.title' : 'invoice');

  return (
    <DocumentDetailLayout
      title={invoice?.number ?? kind}
      query={query}
      renderSummary={() => <InvoiceSummary invoice={invoice} />}
      renderSections={() => <InvoiceSections invoice={invoice} />}
      renderFooter={() => <InvoiceFooter invoice={invoice} />}
    />
  );
}
