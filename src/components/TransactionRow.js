import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { METHOD_ICONS, TRANSACTION_STATE_TONES } from '../constants/payments';
import { useDates } from '../hooks/useDates';
import { useMoney } from '../hooks/useMoney';
import { joinDetails } from '../utils/bidi';
import { describeCard, describeFailure } from '../utils/paymentText';
import { ListRow } from './ListRow';
import { StatusPill } from './StatusPill';

export function TransactionStatePill({ state }) {
  const { t } = useTranslation();
  return (
    <StatusPill
      title={t(`transactionStates.${state}`)}
      tone={TRANSACTION_STATE_TONES[state]}
    />
  );
}

/** Opens the transaction. `showsDate` replaces the time, for lists without day headings. */
export function TransactionRow({ transaction, showsDate = false }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useMoney();
  const { formatShortDate, formatTime } = useDates();
  const { id, method, state, title, createdAt } = transaction;
  const payer = transaction.payerName ?? transaction.payerEmail;
  const description =
    state === 'failed'
      ? describeFailure(transaction.failureCode).title
      : payer && title;

  return (
    <ListRow
      icon={METHOD_ICONS[method]}
      title={payer || title || t(`methods.${method}`)}
      subtitle={joinDetails(
        showsDate ? formatShortDate(createdAt) : formatTime(createdAt),
        description || describeCard(transaction, { isShort: true }),
      )}
      // Truncation would cut off the card's last 4 digits.
      subtitleLineCount={description ? 2 : 0}
      value={formatMoney(transaction.amountMinor, transaction.currency)}
      trailing={<TransactionStatePill state={state} />}
      onPress={() => navigation.navigate('TransactionDetail', { id })}
    />
  );
}
