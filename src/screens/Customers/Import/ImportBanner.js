import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../../components/Banner';
import { spacing } from '../../../constants/layout';
import { useImportJob } from './useImportJob';

const APPEARANCES = {
  running: { tone: 'info', icon: 'tray-arrow-down' },
  finished: { tone: 'success', icon: 'check-circle-outline' },
  failed: { tone: 'error', icon: 'alert-circle-outline' },
};

/** Leads back to an import that is running, or whose result has not been seen. */
export function ImportBanner({ onPress }) {
  const { t } = useTranslation('customers');
  const { job } = useImportJob();
  return job ? (
    <View style={styles.banner}>
      <Banner
        {...APPEARANCES[job.status]}
        title={t(`job.${job.status}.title`)}
        message={t(`job.${job.status}.message`)}
        onPress={onPress}
      />
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  banner: { marginTop: spacing.smallGap, marginBottom: 4 },
});
