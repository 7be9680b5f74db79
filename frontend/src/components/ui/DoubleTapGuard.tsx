import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 400;

/** Covers its parent just after mounting, so that the second tap of a double tap presses nothing. */
export function DoubleTapGuard(): ReactElement | null {
  const [isActive, setActive] = useState(true);

  useEffect(() => {
    const timeout = setTimeout(() => setActive(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeout);
  }, []);

  return isActive ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
