import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { useDates } from '../../../hooks/useDates';
import { useMoney } from '../../../hooks/useMoney';
import {
  describePeriod,
  describeRecurrence,
  isTemplate,
} from '../../../utils/invoiceText';
import { InvoiceStatePill } from '../InvoiceStatePill';
import { capitalizeText } from './capitalizeText';

const COLLAPSED_CHILD_COUNT = 4;

function ChildRow({ invoice }) {
  const navigation = useNavigation();
  const { formatDate } = useDates();
  const { formatMoney } = useMoney();
  return (
    <ListRow
      icon="file-document-outline"
      title={invoice.number}
      subtitle={formatDate(invoice.issueDate)}
      value={formatMoney(invoice.amountMinor, invoice.currency)}
      trailing={<InvoiceStatePill invoice={invoice} />}
      onPress={() => navigation.push('InvoiceDetail', { id: invoice.id })}
    />
  );
}

function TemplateRows({ template }) {
  const { t } = useTranslation('invoices');
  const dates = useDates();
  const [isExpanded, setIsExpanded] = useState(false);
  const { children, issueDate, nextIssueDate, state } = template;
  const nextDate = state === 'draft' ? issueDate : nextIssueDate;
  const visibleChildren = isExpanded
    ? children
    : children.slice(0, COLLAPSED_CHILD_COUNT);
  return (
    <RowGroup>
      <ListRow
        accessible
        icon="autorenew"
        title={
          nextDate
            ? t('series.next', { date: dates.formatDate(nextDate) })
            : t('series.noMore')
        }
        subtitle={describeRecurrence(template, dates)}
        subtitleLineCount={2}
      />
      {visibleChildren.map(child => (
        <ChildRow key={child.id} invoice={child} />
      ))}
      {visibleChildren.length < children.length && (
        <Button
          variant="text"
          title={t('series.showEarlier')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </RowGroup>
  );
}

/** For a template, its next date and its children; for a child, the way to its template. */
export function SeriesCard({ invoice }) {
  const { t } = useTranslation('invoices');
  const navigation = useNavigation();
  if (isTemplate(invoice)) {
    return <TemplateRows template={invoice} />;
  }
  return invoice.parent ? (
    <RowGroup>
      <ListRow
        icon="autorenew"
        title={t('series.partOf')}
        subtitle={capitalizeText(describePeriod(invoice))}
        hasChevron
        onPress={() =>
          navigation.push('InvoiceDetail', { id: invoice.parent.id })
        }
      />
    </RowGroup>
  ) : null;
}
