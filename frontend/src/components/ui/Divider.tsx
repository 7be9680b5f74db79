import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/theme/theme.context';

/** A 1 pt line across its parent: horizontal in a column, vertical in a row. */
export function Divider(): ReactElement {
  return <View style={[styles.line, { backgroundColor: usePalette().border }]} />;
}

const styles = StyleSheet.create({
  line: { minWidth: 1, minHeight: 1, alignSelf: 'stretch' },
});
