import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { StatusPill } from '../../components/StatusPill';
import { PAYABLE_STATE_TONES } from '../../constants/payments';
import { useDates } from '../../hooks/useDates';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useMoney } from '../../hooks/useMoney';
import { canShare, canVoid } from '../../hooks/usePayableActions';
import { describeInvoice, isTemplate } from '../../utils/invoiceText';
import { calculateTotals } from '../../utils/totals';
import { InvoiceStatePill } from '../Invoices/InvoiceStatePill';
import { describeLink, getPayableName } from './linkText';
import { SwipeRow } from './SwipeRow';

export function PayableStatePill({ state }) {
  const { t } = useTranslation();
  return (
    <StatusPill
      title={t(`payableStates.${state}`)}
      tone={PAYABLE_STATE_TONES[state]}
    />
  );
}

function getIcon(payable) {
  if (payable.type !== 'invoice') {
    return 'link-variant';
  }
  return isTemplate(payable) || payable.parent
    ? 'autorenew'
    : 'file-document-outline';
}

/** A link or invoice on the server. `payableActions` comes from `usePayableActions`. */
export function PayableRow({ payable, payableActions, openRowRef }) {
  const { t } = useTranslation('links');
  const navigation = useNavigation();
  const dates = useDates();
  const { formatMoney } = useMoney();
  const { id, state } = payable;
  const isInvoice = payable.type === 'invoice';
  const actions = [
    canShare(payable) && {
      name: 'share',
      label: t('actions.share'),
      run: () => payableActions.sharePayable(payable),
    },
    {
      name: 'duplicate',
      label: t('duplicate'),
      run: () => payableActions.duplicatePayable(payable),
    },
    canVoid(payable) && {
      name: 'void',
      label: t('void.action'),
      run: () => payableActions.voidPayable(payable),
    },
  ].filter(Boolean);

  return (
    <SwipeRow
      id={id}
      actions={actions}
      openRowRef={openRowRef}
      icon={getIcon(payable)}
      title={getPayableName(payable)}
      subtitle={(isInvoice ? describeInvoice : describeLink)(payable, dates)}
      value={formatMoney(payable.amountMinor, payable.currency)}
      trailing={
        isInvoice ? (
          <InvoiceStatePill invoice={payable} />
        ) : (
          <PayableStatePill state={state} />
        )
      }
      onPress={() =>
        navigation.navigate(isInvoice ? 'InvoiceDetail' : 'LinkDetail', { id })
      }
    />
  );
}

/** A link or invoice that is only on this phone. `onDelete` receives its id. */
export function DraftRow({ draft, onDelete, openRowRef }) {
  const { t } = useTranslation('links');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { formatMoney } = useMoney();
  const { id, type, body, refusal } = draft;
  const editorName = type === 'invoice' ? 'InvoiceEditor' : 'LinkEditor';

  return (
    <SwipeRow
      id={id}
      actions={[
        { name: 'delete', label: t('actions.delete'), run: () => onDelete(id) },
      ]}
      openRowRef={openRowRef}
      icon={refusal ? 'cloud-alert-outline' : 'cloud-upload-outline'}
      title={draft.title}
      subtitle={
        refusal?.message ?? t(isOnline ? 'draft.syncing' : 'draft.waiting')
      }
      subtitleLineCount={2}
      value={formatMoney(calculateTotals(body).amountMinor, body.currency)}
      trailing={
        refusal ? (
          <StatusPill title={t('draft.refused')} tone="error" />
        ) : (
          <PayableStatePill state="draft" />
        )
      }
      onPress={() => navigation.navigate(editorName, { draftId: id })}
    />
  );
}
