import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useTransactions } from '../../api/transactions';
import {
  MessageState,
  NoResultsState,
  QueryContent,
} from '../../components/StateViews';

/** Tells a business without transactions from dates or filters that match none. */
export function EmptyTransactions({ params, onClear, onShowAllDates }) {
  const { t } = useTranslation('transactions');
  const navigation = useNavigation();
  const latest = useTransactions({ limit: 1 });
  const { q, state, method, memberId, storeId } = params;

  if (q || state || method || memberId || storeId) {
    return <NoResultsState onClear={onClear} />;
  }
  return (
    <QueryContent query={latest}>
      {transactions =>
        transactions.length > 0 ? (
          <MessageState
            icon="calendar-blank-outline"
            title={t('emptyRange.title')}
            message={t('emptyRange.message')}
            actionLabel={t('emptyRange.action')}
            onAction={onShowAllDates}
          />
        ) : (
          <MessageState
            icon="swap-vertical"
            title={t('empty.title')}
            message={t('empty.message')}
            actionLabel={t('empty.action')}
            onAction={() => navigation.navigate('Charge')}
          />
        )
      }
    </QueryContent>
  );
}
