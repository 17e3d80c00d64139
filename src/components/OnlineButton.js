import { StyleSheet, View } from 'react-native';

import { spacing } from '../constants/layout';
import { useIsOnline } from '../hooks/useIsOnline';
import { Button } from './Button';
import { OfflineNotice } from './OfflineNotice';

/** A Button for an action that needs the server. Offline it is disabled, and says why. */
export function OnlineButton({ disabled = false, ...buttonProps }) {
  const isOnline = useIsOnline();
  return (
    <View style={styles.container}>
      <OfflineNotice isCompact />
      <Button disabled={disabled || !isOnline} {...buttonProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.smallGap },
});
