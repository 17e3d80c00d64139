import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../api/account';
import { usePayables } from '../../api/payables';
import { SetupBanner } from '../../components/Banner';
import { TabHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { MessageState, NoResultsState } from '../../components/StateViews';
import { useDeleteDraft, useDrafts } from '../../drafts';
import { useDates } from '../../hooks/useDates';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { usePayableActions } from '../../hooks/usePayableActions';
import { InvoiceTotals } from '../Invoices/InvoiceTotals';
import { CreateSheet } from './CreateSheet';
import { ListFilters, NO_FILTERS } from './ListFilters';
import { DraftRow, PayableRow } from './PayableRow';

const EDITOR_NAMES = { link: 'LinkEditor', invoice: 'InvoiceEditor' };

/** Returns list entries for the `drafts` that match the server's query `params`. */
function buildDraftEntries(drafts, { type, state, q }) {
  return (
    drafts
      .filter(
        draft =>
          (!type || draft.type === type) &&
          (!state || state === 'draft') &&
          (!q || draft.title.toLowerCase().includes(q.toLowerCase())),
      )
      // After a lost response the server's list has a row with the draft's own id.
      .map(draft => ({ id: `draft-${draft.id}`, draft }))
  );
}

export function LinksScreen({ navigation }) {
  const { t } = useTranslation('links');
  const { can, canTakePayments } = useAccount();
  const { formatDayHeading } = useDates();
  const [search, setSearch] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const [isCreateSheetOpen, setIsCreateSheetOpen] = useState(false);
  const params = { ...filters, q: useDebouncedValue(search.trim()) || null };
  const query = usePayables(params);
  const drafts = useDrafts();
  const deleteDraft = useDeleteDraft();
  const payableActions = usePayableActions();
  const openRowRef = useRef(null);

  const openEditor = type => navigation.navigate(EDITOR_NAMES[type]);
  const startCreating = () =>
    can('invoices') ? setIsCreateSheetOpen(true) : openEditor('link');

  function clearSearchAndFilters() {
    setSearch('');
    setFilters(NO_FILTERS);
  }

  function renderEmptyState() {
    if (params.q || params.state) {
      return <NoResultsState onClear={clearSearchAndFilters} />;
    }
    const type = can('invoices') ? filters.type : 'link';
    const create = type ? () => openEditor(type) : startCreating;
    return (
      <MessageState
        icon={type === 'invoice' ? 'file-document-outline' : 'link-variant'}
        title={t(`empty.${type ?? 'all'}.title`)}
        message={t(`empty.${type ?? 'all'}.message`)}
        actionLabel={t(`empty.${type ?? 'all'}.action`)}
        onAction={canTakePayments ? create : undefined}
      />
    );
  }

  const renderRow = entry =>
    entry.draft ? (
      <DraftRow
        draft={entry.draft}
        onDelete={deleteDraft}
        openRowRef={openRowRef}
      />
    ) : (
      <PayableRow
        payable={entry}
        payableActions={payableActions}
        openRowRef={openRowRef}
      />
    );

  return (
    <Screen>
      <TabHeader
        title={t(can('invoices') ? 'tabs.LinksFull' : 'tabs.Links')}
        actions={
          <IconButton
            variant="gold"
            icon="plus"
            label={t(can('invoices') ? 'create.action' : 'editor.newTitle')}
            disabled={!canTakePayments}
            onPress={startCreating}
          />
        }
      >
        <SearchField
          placeholder={t('search')}
          value={search}
          onChangeText={setSearch}
        />
      </TabHeader>
      <PagedList
        query={query}
        leadingItems={buildDraftEntries(drafts, params)}
        renderRow={renderRow}
        getSectionTitle={entry =>
          entry.draft ? t('draft.section') : formatDayHeading(entry.createdAt)
        }
        header={
          <>
            <SetupBanner />
            <ListFilters filters={filters} onChange={setFilters} />
            {filters.type !== 'link' && !params.q && <InvoiceTotals />}
          </>
        }
        empty={renderEmptyState()}
      />
      <CreateSheet
        isOpen={isCreateSheetOpen}
        onClose={() => setIsCreateSheetOpen(false)}
        onSelect={openEditor}
      />
    </Screen>
  );
}
