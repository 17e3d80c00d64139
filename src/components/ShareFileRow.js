import { ActivityIndicator } from 'react-native';

import { colors } from '../constants/colors';
import { useIsOnline } from '../hooks/useIsOnline';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { showErrorToast } from './Toast';

/** A ListRow that passes `file` to `shareMutation`, which downloads and shares it. */
export function ShareFileRow({ file, shareMutation, ...rowProps }) {
  const isOnline = useIsOnline();
  const { mutate, isPending } = shareMutation;
  return (
    <ListRow
      {...rowProps}
      trailing={
        isPending ? (
          <ActivityIndicator color={colors.goldOnLight} />
        ) : (
          <Icon name="share-variant-outline" color={colors.goldOnLight} />
        )
      }
      disabled={isPending || !isOnline}
      onPress={() => mutate(file, { onError: showErrorToast })}
    />
  );
}
