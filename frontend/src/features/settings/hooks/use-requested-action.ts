import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

/**
 * Returns whether `runAction` was requested since the screen gained focus, and the function that
 * requests it. A store keeps its last result, which a row must not show as if it were new.
 */
export function useRequestedAction(runAction: () => Promise<void>): [boolean, () => void] {
  const [isRequested, setRequested] = useState(false);
  useFocusEffect(useCallback(() => setRequested(false), []));

  function requestAction(): void {
    setRequested(true);
    void runAction();
  }

  return [isRequested, requestAction];
}
