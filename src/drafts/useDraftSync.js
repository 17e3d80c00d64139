import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../api/account';
import { invalidateServerData } from '../api/queryCache';
import { showToast } from '../components/Toast';
import { syncDrafts } from './draftSync';
import { useDrafts } from './useDrafts';

const RETRY_INTERVAL_MS = 10000;

/**
 * Sends queued drafts while any exist. As a query, the sync runs one request at a time, waits for
 * the network, restarts on reconnection and does not poll in the background.
 */
export function useDraftSync() {
  const { t } = useTranslation('documents');
  const { userId } = useAccount();
  const queryClient = useQueryClient();
  const hasQueuedDrafts = useDrafts().some(draft => !draft.refusal);

  async function syncAndReport() {
    const counts = await syncDrafts(userId);
    if (counts.refused > 0) {
      showToast(t('drafts.refused'), 'error');
    } else if (counts.synced > 0) {
      showToast(t('drafts.synced', { count: counts.synced }));
    }
    if (counts.synced + counts.refused > 0) {
      invalidateServerData(queryClient);
    }
    return counts;
  }

  useQuery({
    queryKey: ['draftSync', userId],
    queryFn: syncAndReport,
    enabled: hasQueuedDrafts,
    refetchInterval: RETRY_INTERVAL_MS,
    // An invalidation would start a second sync beside the one that is running.
    meta: { isTransient: true, isStatic: true },
  });
}
