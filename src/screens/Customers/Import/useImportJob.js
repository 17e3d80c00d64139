import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';

import { useImportCustomers } from '../../../api/customers';

const JOB_KEY = ['customers', 'importJob'];

/**
 * @typedef {object} ImportJob
 * @property {'running'|'finished'|'failed'} status
 * @property {{file?: object, contacts?: object[]}} source
 * @property {number} progress 0 to 1.
 * @property {import('../../../api/schema').components['schemas']['ImportReport']} [report]
 * @property {Error} [error]
 */

/**
 * The current ImportJob, if any. It is kept in the query cache, in memory only, so that it
 * outlives the screen that started it and ends with the membership.
 */
export function useImportJob() {
  const queryClient = useQueryClient();
  const { data: job } = useQuery({
    queryKey: JOB_KEY,
    queryFn: skipToken,
    meta: { isTransient: true },
  });
  const updateJob = changes =>
    queryClient.setQueryData(
      JOB_KEY,
      current => current && { ...current, ...changes },
    );
  const { mutateAsync } = useImportCustomers(progress =>
    updateJob({ progress }),
  );

  /** Resolves to the final status. */
  async function startJob(source) {
    queryClient.setQueryData(JOB_KEY, {
      status: 'running',
      source,
      progress: 0,
    });
    const result = await mutateAsync(source).then(
      report => ({ status: 'finished', report }),
      error => ({ status: 'failed', error }),
    );
    updateJob(result);
    return result.status;
  }

  /** A running job stays. */
  function dismissResult() {
    queryClient.setQueryData(JOB_KEY, current =>
      current?.status === 'running' ? current : null,
    );
  }

  return { job, startJob, dismissResult };
}
