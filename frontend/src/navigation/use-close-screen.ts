import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns a function that closes the current screen. A second call, from a double tap, does nothing. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return useCallback(() => {
    if (navigation.isFocused()) navigation.goBack();
  }, [navigation]);
}
