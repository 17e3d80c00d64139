import { useMemo } from 'react';

import { useAccount } from '../api/account';
import { createDateFormatter } from '../utils/dates';

/** Date functions in the merchant's time zone. */
export function useDates() {
  const { utcOffsetMinutes } = useAccount().merchant;
  return useMemo(
    () => createDateFormatter(utcOffsetMinutes),
    [utcOffsetMinutes],
  );
}
