import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useInvoice } from '../../../api/invoices';
import { Caption } from '../../../components/AppText';
import { Banner, SetupBanner } from '../../../components/Banner';
import { ScreenHeader } from '../../../components/Header';
import { HeroAmount } from '../../../components/HeroAmount';
import { IconButton } from '../../../components/IconButton';
import { Screen, ScreenBody } from '../../../components/Screen';
import { QueryContent, getVisibleData } from '../../../components/StateViews';
import { TaxDocumentRows } from '../../../components/TaxDocumentRows';
import { colors } from '../../../constants/colors';
import { spacing } from '../../../constants/layout';
import { useDates } from '../../../hooks/useDates';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useRefetchOnFocus } from '../../../hooks/useRefetchOnFocus';
import { isolateLeftToRight } from '../../../utils/bidi';
import { NoteHistory } from '../../Notes/NoteHistory';
import { InvoiceStatePill } from '../InvoiceStatePill';
import { describeProgress, isPayable, isTemplate } from '../invoiceText';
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
      <View aria-live="polite" style={styles.state}>
        <InvoiceStatePill invoice={invoice} />
        <Caption color={colors.textOnDark}>
          {invoice.paidAt
            ? dates.formatDateTime(invoice.paidAt)
            : describeProgress(invoice, dates)}
        </Caption>
      </View>
    </>
  );
}

function DeliveryFailureBanner({ invoice }) {
  const { t } = useTranslation('invoices');
  const lastEmail = invoice.timeline.filter(event => event.emailStatus).pop();
  return isPayable(invoice) && lastEmail?.emailStatus === 'failed' ? (
    <Banner
      tone="error"
      icon="email-alert-outline"
      title={t('detail.undeliveredTitle')}
      message={t('detail.undelivered', {
        email: isolateLeftToRight(lastEmail.toEmail),
      })}
    />
  ) : null;
}

function InvoiceSections({ invoice }) {
  const { t } = useTranslation('invoices');
  const isOnline = useIsOnline();
  const isClosed = invoice.state === 'paid' || invoice.state === 'void';
  return (
    <>
      {!isClosed && <SetupBanner />}
      {!isClosed && !isOnline && (
        <Banner
          tone="info"
          icon="cloud-off-outline"
          message={t('detail.offline')}
        />
      )}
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

export function InvoiceDetailScreen({ navigation, route }) {
  const { t } = useTranslation('invoices');
  const isFocused = useIsFocused();
  const query = useInvoice(route.params.id, {
    refetchInterval: ({ state }) =>
      isFocused && state.data && isPayable(state.data) && POLL_INTERVAL_MS,
  });
  useRefetchOnFocus(query.refetch);
  const invoice = getVisibleData(query);
  const kind = t(invoice && isTemplate(invoice) ? 'series.title' : 'invoice');

  return (
    <Screen>
      <ScreenHeader
        title={invoice?.number ?? kind}
        action={
          invoice && (
            <IconButton
              icon="eye-outline"
              label={t('detail.preview')}
              onPress={() =>
                navigation.navigate('PagePreview', { url: invoice.url })
              }
            />
          )
        }
      >
        {invoice && <InvoiceSummary invoice={invoice} />}
      </ScreenHeader>
      <ScreenBody onRefresh={query.refetch}>
        <QueryContent query={query}>
          {() => <InvoiceSections invoice={invoice} />}
        </QueryContent>
      </ScreenBody>
      {invoice && <InvoiceFooter invoice={invoice} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  state: {
    marginTop: 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.smallGap,
  },
});
