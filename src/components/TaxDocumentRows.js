import { ActivityIndicator } from 'react-native';

import { useShareTaxDocument, useTaxDocuments } from '../api/taxDocuments';
import { colors } from '../constants/colors';
import { useDates } from '../hooks/useDates';
import { joinDetails } from '../utils/bidi';
import { RowGroup } from './Card';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { StaleDataBanner } from './StateViews';
import { showErrorToast } from './Toast';

function TaxDocumentRow({ document }) {
  const { formatDate } = useDates();
  const { mutate, isPending } = useShareTaxDocument();
  return (
    <ListRow
      icon="file-pdf-box"
      title={document.title}
      subtitle={joinDetails(document.number, formatDate(document.createdAt))}
      trailing={
        isPending ? (
          <ActivityIndicator color={colors.goldOnLight} />
        ) : (
          <Icon name="share-variant-outline" color={colors.goldOnLight} />
        )
      }
      disabled={isPending}
      onPress={() => mutate(document, { onError: showErrorToast })}
    />
  );
}

/** The invoice, tax receipt and credit notes of a payable or a transaction; each shares its PDF. */
export function TaxDocumentRows({ payableId, transactionId }) {
  const query = useTaxDocuments({ payableId, transactionId });
  if (!query.data?.length) {
    return <StaleDataBanner query={query} />;
  }
  return (
    <RowGroup>
      {query.data.map(document => (
        <TaxDocumentRow key={document.id} document={document} />
      ))}
    </RowGroup>
  );
}
