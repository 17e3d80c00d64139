import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { tones } from '../constants/colors';
import { radii } from '../constants/layout';
import { useIsOnline } from '../hooks/useIsOnline';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function OfflineBar() {
  const { t } = useTranslation();
  if (useIsOnline()) {
    return null;
  }
  return (
    <View role="alert" style={styles.bar}>
      <Icon name="cloud-off-outline" size={15} color={tones.warning.text} />
      <AppText variant="label" color={tones.warning.text}>
        {t('offline.bar')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingVertical: 3,
    borderRadius: radii.pill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    backgroundColor: tones.warning.background,
  },
});
