import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { useDeleteDraft } from './useDrafts';

/** For an editor: asks, deletes the draft `draftId`, then calls `onDeleted`. */
export function DeleteDraftButton({ draftId, onDeleted }) {
  const { t } = useTranslation('documents');
  const deleteDraft = useDeleteDraft();
  return (
    <Button
      variant="text"
      title={t('drafts.delete')}
      onPress={async () => (await deleteDraft(draftId)) && onDeleted()}
    />
  );
}
