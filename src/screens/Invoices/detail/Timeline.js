import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Caption, SectionLabel } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/Icon';
import { colors } from '../../../constants/colors';
import { spacing } from '../../../constants/layout';
import { useDates } from '../../../hooks/useDates';
import { isolateLeftToRight } from '../../../utils/bidi';
import { isTemplate } from '../../../utils/invoiceText';

const MARKER_SIZE = 30;
const MARKERS = {
  created: { name: 'pencil-outline', tone: 'neutral' },
  sent: { name: 'send-outline', tone: 'gold' },
  series_started: { name: 'autorenew', tone: 'gold' },
  resent: { name: 'send-outline', tone: 'gold' },
  viewed: { name: 'eye-outline', tone: 'info' },
  reminded: { name: 'bell-outline', tone: 'gold' },
  overdue: { name: 'clock-alert-outline', tone: 'error' },
  paid: { name: 'check', tone: 'success' },
  voided: { name: 'cancel', tone: 'neutral' },
};

function getTitleKey(event, invoice) {
  if (event.type === 'paid' && invoice.manualPaymentMethod) {
    return `timeline.paid_by_${invoice.manualPaymentMethod}`;
  }
  if (event.type === 'voided' && isTemplate(invoice)) {
    return 'timeline.series_stopped';
  }
  return `timeline.${event.type}`;
}

function TimelineEvent({ event, invoice, isLast }) {
  const { t } = useTranslation('invoices');
  const { formatDateTime } = useDates();
  const { toEmail, emailStatus } = event;
  return (
    <View accessible style={styles.event}>
      <View style={styles.rail}>
        <IconTile {...MARKERS[event.type]} size={MARKER_SIZE} isRound />
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={[styles.text, !isLast && styles.spaced]}>
        <AppText variant="bodyMedium">{t(getTitleKey(event, invoice))}</AppText>
        <Caption>{formatDateTime(event.occurredAt)}</Caption>
        {toEmail && (
          <Caption
            color={
              emailStatus === 'failed' ? colors.error : colors.textSecondary
            }
          >
            {t(`timeline.email.${emailStatus}`, {
              email: isolateLeftToRight(toEmail),
            })}
          </Caption>
        )}
      </View>
    </View>
  );
}

/** What has happened to `invoice`, oldest first. */
export function Timeline({ invoice }) {
  const { t } = useTranslation('invoices');
  const { timeline } = invoice;
  return (
    <>
      <SectionLabel role="heading">{t('timeline.title')}</SectionLabel>
      <Card style={styles.card}>
        {timeline.map((event, index) => (
          <TimelineEvent
            key={index}
            event={event}
            invoice={invoice}
            isLast={index === timeline.length - 1}
          />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  event: { flexDirection: 'row', gap: spacing.gap },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: colors.cardBorder },
  text: { flex: 1 },
  spaced: { paddingBottom: spacing.gutter },
});
