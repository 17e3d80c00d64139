import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMarkInvoicePaid } from '../../../api/invoices';
import { Caption } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { OptionRow } from '../../../components/SettingRow';
import { Sheet } from '../../../components/Sheet';
import { getErrorMessage, showToast } from '../../../components/Toast';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useMoney } from '../../../hooks/useMoney';

const METHOD_ICONS = { bank_transfer: 'bank-outline', cash: 'cash' };

function MarkPaidForm({ invoice, onDone }) {
  const { t } = useTranslation('invoices');
  const { formatMoney } = useMoney();
  const isOnline = useIsOnline();
  const [method, setMethod] = useState('bank_transfer');
  const { mutate, isPending, error } = useMarkInvoicePaid();

  function handleSuccess() {
    showToast(t('markPaid.done', { number: invoice.number }));
    onDone();
  }

  return (
    <>
      <RowGroup>
        {Object.entries(METHOD_ICONS).map(([value, icon]) => (
          <OptionRow
            key={value}
            icon={icon}
            title={t(`markPaid.${value}`)}
            isSelected={value === method}
            onPress={() => setMethod(value)}
          />
        ))}
      </RowGroup>
      <Caption isCentered>
        {t(isOnline ? 'markPaid.hint' : 'offline.required')}
      </Caption>
      {error && <Banner tone="error" message={getErrorMessage(error)} />}
      <Button
        title={t('markPaid.confirm', {
          amount: formatMoney(invoice.amountMinor, invoice.currency),
        })}
        disabled={!isOnline}
        isLoading={isPending}
        onPress={() =>
          mutate({ id: invoice.id, method }, { onSuccess: handleSuccess })
        }
      />
    </>
  );
}

/** Records that `invoice` was paid in full by cash or bank transfer. */
export function MarkPaidSheet({ isOpen, onClose, invoice }) {
  const { t } = useTranslation('invoices');
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('markPaid.title')}>
      <MarkPaidForm invoice={invoice} onDone={onClose} />
    </Sheet>
  );
}
