import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { showToast } from '../../../components/Toast';
import { spacing } from '../../../constants/layout';
import { useAdapters } from '../../../hooks/useAdapters';

/** The buttons that the QR code and the link share. */
export function PageActions({ url, onChooseMethod }) {
  const { t } = useTranslation('charge');
  const { clipboard } = useAdapters();

  function copyLink() {
    clipboard.copyText(url);
    showToast(t('linkCopied'));
  }

  return (
    <View style={styles.row}>
      <Button
        variant="onDark"
        icon="content-copy"
        title={t('actions.copyLink')}
        onPress={copyLink}
        style={styles.button}
      />
      <Button
        variant="onDark"
        title={t('otherMethod')}
        onPress={onChooseMethod}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.smallGap },
  button: { flex: 1, paddingHorizontal: spacing.smallGap },
});
