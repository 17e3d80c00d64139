import { useTranslation } from 'react-i18next';

import { useAccount } from '../../api/account';
import { AppText, Caption } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { ToggleRow } from '../../components/SettingRow';
import { colors } from '../../constants/colors';
import { MerchantFormScreen, useMerchantForm } from './MerchantForm';

// Days relative to the due date.
const OFFERED_OFFSETS = [-7, -3, -1, 0, 3, 7, 14];

function sortOffsets(offsets) {
  return [...new Set(offsets)].sort((first, second) => first - second);
}

export function RemindersScreen() {
  const { t } = useTranslation('settings');
  const { merchant } = useAccount();
  const form = useMerchantForm({
    initialValues: { reminderOffsets: merchant.reminderOffsets },
  });
  const { reminderOffsets } = form.values;

  function describeOffset(offset) {
    if (offset === 0) {
      return t('reminders.onDueDate');
    }
    const key = offset < 0 ? 'reminders.before' : 'reminders.after';
    return t(key, { count: Math.abs(offset) });
  }

  function toggleOffset(offset, isOn) {
    const others = reminderOffsets.filter(value => value !== offset);
    form.setFieldValue(
      'reminderOffsets',
      isOn ? sortOffsets([...others, offset]) : others,
    );
  }

  return (
    <MerchantFormScreen title={t('reminders.title')} form={form}>
      <AppText color={colors.textSecondary}>{t('reminders.lead')}</AppText>
      <RowGroup>
        {sortOffsets([...OFFERED_OFFSETS, ...merchant.reminderOffsets]).map(
          offset => (
            <ToggleRow
              key={offset}
              title={describeOffset(offset)}
              value={reminderOffsets.includes(offset)}
              onChange={isOn => toggleOffset(offset, isOn)}
            />
          ),
        )}
      </RowGroup>
      {form.errors.reminderOffsets ? (
        <Caption role="alert" color={colors.error}>
          {form.errors.reminderOffsets}
        </Caption>
      ) : null}
      <Caption isCentered>{t('reminders.footnote')}</Caption>
    </MerchantFormScreen>
  );
}
