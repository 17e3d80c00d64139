import { useTranslation } from 'react-i18next';

import { Banner } from '../components/Banner';
import { useDrafts } from './useDrafts';

/** For an editor: says why the server refused the draft `draftId`, if it did. */
export function DraftBanner({ draftId }) {
  const { t } = useTranslation('documents');
  const refusal = useDrafts().find(({ id }) => id === draftId)?.refusal;
  return refusal ? (
    <Banner
      tone="error"
      icon="cloud-alert-outline"
      title={t('drafts.refusedTitle')}
      message={refusal.message}
    />
  ) : null;
}
