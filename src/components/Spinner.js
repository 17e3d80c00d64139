import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors } from '../constants/colors';

/** Covers its parent while content that has no skeleton, such as a web page, loads. */
export function Spinner() {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      aria-label={t('loading')}
      size="large"
      color={colors.goldOnLight}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
