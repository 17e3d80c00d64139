import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useMoney } from '../../hooks/useMoney';
import { calculateTotals } from '../../utils/totals';
import { AppText, Caption } from '../AppText';
import { ScreenFooter } from '../Screen';
import { hideValidationToast } from '../Toast';

// A longer total uses smaller type, so that it fits beside the button on a 360-point screen.
const FULL_SIZE_CHARACTER_COUNT = 8;

/** An editor's footer: the live total of DocumentValues `values`, then `children`, its buttons. */
export function TotalFooter({ values, children }) {
  const { t } = useTranslation();
  const { formatAmount, formatMoney } = useMoney();
  const { amountMinor } = calculateTotals(values);
  const hasLargeText = useHasLargeText();
  const isLong =
    formatAmount(amountMinor, values.currency).length >
    FULL_SIZE_CHARACTER_COUNT;

  // The toast above this footer is out of date after an edit, and after leaving the editor.
  useEffect(() => hideValidationToast, [values]);

  return (
    <ScreenFooter>
      <View accessible aria-live="polite">
        <Caption>{t('breakdown.total')}</Caption>
        <AppText variant={isLong || hasLargeText ? 'button' : 'tabTitle'}>
          {formatMoney(amountMinor, values.currency)}
        </AppText>
      </View>
      {children}
    </ScreenFooter>
  );
}
