import { keepPreviousData } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRecurrenceDates } from '../../../api/invoices';
import { Caption, SectionLabel } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { SkeletonBlock } from '../../../components/Skeleton';
import { StatusPill } from '../../../components/StatusPill';
import { getErrorMessage } from '../../../components/Toast';
import { spacing } from '../../../constants/layout';
import { useDates } from '../../../hooks/useDates';
import { joinDetails } from '../../../utils/bidi';

const VISIBLE_DATE_COUNT = 6;

function DateList({ preview }) {
  const { t } = useTranslation('invoices');
  const { formatDate } = useDates();
  const { totalCount, lastDate } = preview;
  return (
    <>
      <View style={styles.dates}>
        {preview.dates.slice(0, VISIBLE_DATE_COUNT).map(date => (
          <StatusPill key={date} title={formatDate(date)} tone="gold" />
        ))}
      </View>
      <Caption>
        {lastDate
          ? joinDetails(
              t('invoiceCount', { count: totalCount }),
              t('repeat.last', { date: formatDate(lastDate) }),
            )
          : t('repeat.endless')}
      </Caption>
    </>
  );
}

/** The first issue dates of `schedule`. The server calculates them, by the rule that it bills on. */
export function ComingDates({ schedule }) {
  const { t } = useTranslation('invoices');
  const query = useRecurrenceDates(schedule, {
    placeholderData: keepPreviousData,
  });

  if (query.isPaused) {
    return (
      <Banner
        tone="info"
        icon="cloud-off-outline"
        message={t('repeat.offline')}
      />
    );
  }
  if (query.isError) {
    return (
      <Banner
        icon="refresh"
        message={getErrorMessage(query.error)}
        onPress={() => query.refetch()}
      />
    );
  }
  return (
    <Card aria-live="polite">
      <SectionLabel style={styles.label}>{t('repeat.coming')}</SectionLabel>
      {query.data ? (
        <DateList preview={query.data} />
      ) : (
        <SkeletonBlock width="100%" height={72} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  label: { marginHorizontal: 0 },
  dates: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.smallGap },
});
