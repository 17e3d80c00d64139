import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Calls a query's `refetch` whenever the user returns to the screen. */
export function useRefetchOnFocus(refetch) {
  const navigation = useNavigation();
  useEffect(
    () =>
      navigation.addListener('focus', () => refetch({ cancelRefetch: false })),
    [navigation, refetch],
  );
}
