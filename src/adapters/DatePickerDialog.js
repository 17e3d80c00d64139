import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Platform, StyleSheet, View } from 'react-native';

import { Button } from '../components/Button';
import { colors } from '../constants/colors';
import { radii, spacing } from '../constants/layout';

// The picker works in the phone's zone, so both conversions do.
const parseDate = date => (date ? dayjs(date).toDate() : undefined);
const formatDate = date => dayjs(date).format('YYYY-MM-DD');

function buildPickerProps({ value, minimumDate, maximumDate }) {
  return {
    mode: 'date',
    value: parseDate(value),
    minimumDate: parseDate(minimumDate),
    maximumDate: parseDate(maximumDate),
  };
}

/** The library's component resets the dialog whenever a callback changes, so this opens it once. */
function AndroidDialog({ onSelect, onCancel, ...dates }) {
  const [pickerProps] = useState(() => buildPickerProps(dates));
  const handleSelect = useEffectEvent(date => onSelect(formatDate(date)));
  const handleCancel = useEffectEvent(() => onCancel());

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...pickerProps,
      onValueChange: (_event, date) => handleSelect(date),
      onDismiss: () => handleCancel(),
    });
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, [pickerProps]);
  return null;
}

function IosDialog({ onSelect, onCancel, value, ...limits }) {
  const { t, i18n } = useTranslation();
  const [selectedDate, setSelectedDate] = useState(value);
  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={styles.backdrop}>
        <View style={styles.dialog}>
          <DateTimePicker
            {...buildPickerProps({ ...limits, value: selectedDate })}
            display="inline"
            // A phone in Saudi Arabia defaults to the Hijri calendar and Arabic-Indic digits.
            locale={`${i18n.language}@calendar=gregorian;numbers=latn`}
            themeVariant="light"
            accentColor={colors.goldOnLight}
            onValueChange={(_event, date) => setSelectedDate(formatDate(date))}
          />
          <View style={styles.actions}>
            <Button
              variant="secondary"
              title={t('actions.cancel')}
              onPress={onCancel}
              style={styles.action}
            />
            <Button
              title={t('actions.done')}
              onPress={() => onSelect(selectedDate)}
              style={styles.action}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}

export function DatePickerDialog(props) {
  const Dialog = Platform.OS === 'android' ? AndroidDialog : IosDialog;
  return <Dialog {...props} />;
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.backdrop,
  },
  dialog: {
    padding: spacing.gap,
    gap: spacing.smallGap,
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  actions: { flexDirection: 'row', gap: spacing.gap },
  action: { flex: 1 },
});
