import { useTranslation } from 'react-i18next';

import { SectionLabel } from '../../../components/AppText';
import { RowGroup } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { StatusPill } from '../../../components/StatusPill';
import { useDates } from '../../../hooks/useDates';
import { describeReminderOffset } from '../../../utils/invoiceText';

const STATUS_STYLES = {
  scheduled: { icon: 'bell-outline', tone: 'info' },
  sent: { icon: 'bell-check-outline', tone: 'success' },
  failed: { icon: 'bell-alert-outline', tone: 'error' },
  cancelled: { icon: 'bell-off-outline', tone: 'neutral' },
};

export function ReminderList({ reminders }) {
  const { t } = useTranslation('invoices');
  const { formatDateTime } = useDates();
  if (reminders.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel role="heading">{t('reminders.title')}</SectionLabel>
      <RowGroup>
        {reminders.map(({ id, offsetDays, sendAt, status }) => (
          <ListRow
            key={id}
            accessible
            icon={STATUS_STYLES[status].icon}
            title={describeReminderOffset(offsetDays)}
            subtitle={formatDateTime(sendAt)}
            trailing={
              <StatusPill
                title={t(`reminders.statuses.${status}`)}
                tone={STATUS_STYLES[status].tone}
              />
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
