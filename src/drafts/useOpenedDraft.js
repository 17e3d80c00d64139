import { useState } from 'react';

import { useDrafts } from './useDrafts';

/**
 * Returns the draft `draftId` as it was when its editor opened, or undefined without one. The
 * editor keeps this copy when the draft leaves storage, which a save or a running sync causes.
 *
 * @returns {import('./draftStorage').Draft | undefined}
 */
export function useOpenedDraft(draftId) {
  const drafts = useDrafts();
  const [draft] = useState(() => drafts.find(({ id }) => id === draftId));
  return draft;
}
