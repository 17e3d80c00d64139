import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../components/ConfirmDialog';

/**
 * Asks before the screen is left while `hasEdits` is true.
 * Returns `allowLeaving`; call it after a save, before navigating.
 */
export function useDiscardGuard(hasEdits) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasEdits, async ({ data }) => {
    if (
      isLeavingAllowed.current ||
      (await confirm({
        icon: 'pencil-off-outline',
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('discard.confirm'),
        cancelLabel: t('discard.cancel'),
        isDestructive: true,
      }))
    ) {
      navigation.dispatch(data.action);
    }
  });

  return useCallback(() => {
    isLeavingAllowed.current = true;
  }, []);
}
