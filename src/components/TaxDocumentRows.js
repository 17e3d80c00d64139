import { useShareTaxDocument, useTaxDocuments } from '../api/taxDocuments';
import { useDates } from '../hooks/useDates';
import { joinDetails } from '../utils/bidi';
import { RowGroup } from './Card';
import { ShareFileRow } from './ShareFileRow';
import { StaleDataBanner } from './StateViews';

function TaxDocumentRow({ document }) {
  const { formatDate } = useDates();
  const shareMutation = useShareTaxDocument();
  return (
    <ShareFileRow
      icon="file-pdf-box"
      title={document.title}
      subtitle={joinDetails(document.number, formatDate(document.createdAt))}
      file={document}
      shareMutation={shareMutation}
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
