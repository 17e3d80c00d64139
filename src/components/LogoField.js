import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors } from '../constants/colors';
import { spacing } from '../constants/layout';
import { MAX_LOGO_BYTES } from '../constants/limits';
import { useAdapters } from '../hooks/useAdapters';
import { AppText, Caption } from './AppText';
import { Avatar } from './Avatar';
import { Card } from './Card';
import { IconTile } from './Icon';
import { IconButton } from './IconButton';
import { showErrorToast, showToast } from './Toast';
import { Touchable } from './Touchable';

const THUMBNAIL_SIZE = 52;

/** `onChange` receives the picked file, or null when the logo is removed. */
export function LogoField({ imageUrl, onChange, error, isBusy, disabled }) {
  const { t } = useTranslation('settings');
  const { imagePicker } = useAdapters();
  const title = t(imageUrl ? 'logo.change' : 'logo.add');

  async function pickLogo() {
    try {
      const file = await imagePicker.pickImage();
      if (file?.size > MAX_LOGO_BYTES) {
        showToast(t('logo.tooLarge'), 'error');
      } else if (file) {
        onChange(file);
      }
    } catch (pickerError) {
      showErrorToast(pickerError);
    }
  }

  return (
    <Card style={styles.card}>
      <Touchable
        label={title}
        disabled={disabled || isBusy}
        onPress={pickLogo}
        style={styles.picker}
      >
        {imageUrl ? (
          <Avatar imageUrl={imageUrl} size={THUMBNAIL_SIZE} />
        ) : (
          <IconTile name="image-plus-outline" size={THUMBNAIL_SIZE} isRound />
        )}
        <View style={styles.text}>
          <AppText variant="bodyStrong">{title}</AppText>
          {error ? (
            <Caption role="alert" color={colors.error}>
              {error}
            </Caption>
          ) : (
            <Caption>{t('logo.hint')}</Caption>
          )}
        </View>
      </Touchable>
      {isBusy && <ActivityIndicator color={colors.ink} />}
      {imageUrl && !isBusy ? (
        <IconButton
          variant="plain"
          icon="trash-can-outline"
          label={t('logo.remove')}
          disabled={disabled}
          onPress={() => onChange(null)}
        />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.gap, flexDirection: 'row', alignItems: 'center' },
  picker: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
  },
  text: { flex: 1 },
});
