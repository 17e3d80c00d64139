import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ScreenBody } from '../../../components/Screen';
import { MessageState } from '../../../components/StateViews';
import { colors } from '../../../constants/colors';
import { radii, spacing } from '../../../constants/layout';

/** `progress`, 0 to 1, is the share of the file uploaded or of the contacts imported. */
export function ImportProgress({ progress, isFile }) {
  const { t } = useTranslation('customers');
  const percentage = Math.round(progress * 100);
  const title = t(
    isFile && progress < 1 ? 'import.uploading' : 'import.adding',
  );
  return (
    <ScreenBody>
      <MessageState
        icon="tray-arrow-down"
        title={title}
        message={t('import.progressHint')}
      >
        <View style={styles.row}>
          <View
            accessible
            role="progressbar"
            aria-label={title}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percentage}
            style={styles.track}
          >
            <View style={[styles.fill, { width: `${percentage}%` }]} />
          </View>
          <ActivityIndicator aria-hidden color={colors.ink} />
        </View>
      </MessageState>
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  row: {
    alignSelf: 'stretch',
    marginTop: spacing.gap,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
  },
  track: {
    flex: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.inputBorder,
  },
  fill: { height: 8, borderRadius: radii.pill, backgroundColor: colors.ink },
});
