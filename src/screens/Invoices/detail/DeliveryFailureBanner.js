import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCustomer } from '../../../api/customers';
import { Banner } from '../../../components/Banner';
import { isolateLeftToRight } from '../../../utils/bidi';
import { isPayable } from '../../../utils/invoiceText';
import { useInvoiceActions } from './useInvoiceActions';

function CorrectEmailBanner({ invoice }) {
  const { t } = useTranslation('invoices');
  const navigation = useNavigation();
  const customer = useCustomer(invoice.customerId).data;
  return (
    <Banner
      tone="error"
      icon="email-alert-outline"
      title={t('detail.undeliveredTitle')}
      message={t('detail.undelivered', {
        email: isolateLeftToRight(invoice.recipientEmail),
      })}
      onPress={
        customer && (() => navigation.navigate('CustomerEditor', { customer }))
      }
    />
  );
}

function ResendBanner({ invoice }) {
  const { t } = useTranslation('invoices');
  const { resendEmail, isPending } = useInvoiceActions(invoice);
  return (
    <Banner
      icon="email-sync-outline"
      title={t('detail.correctedTitle')}
      message={t('detail.corrected', {
        email: isolateLeftToRight(invoice.recipientEmail),
      })}
      onPress={isPending ? undefined : resendEmail}
    />
  );
}

/** After the last email was refused: leads to the customer's editor, and once the address has changed, to a resend. */
export function DeliveryFailureBanner({ invoice }) {
  const lastEmail = invoice.timeline.filter(event => event.emailStatus).pop();
  if (!isPayable(invoice) || lastEmail?.emailStatus !== 'failed') {
    return null;
  }
  return lastEmail.toEmail === invoice.recipientEmail ? (
    <CorrectEmailBanner invoice={invoice} />
  ) : (
    <ResendBanner invoice={invoice} />
  );
}
