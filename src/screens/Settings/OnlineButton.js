import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Caption } from '../../components/AppText';
import { Button } from '../../components/Button';
import { spacing } from '../../constants/layout';
import { useIsOnline } from '../../hooks/useIsOnline';

/** A Button for an action that needs the server. Offline it is disabled, and says why. */
export function OnlineButton({ disabled = false, ...buttonProps }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <View style={styles.container}>
      {!isOnline && <Caption isCentered>{t('offline.required')}</Caption>}
      <Button disabled={disabled || !isOnline} {...buttonProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.smallGap },
});
