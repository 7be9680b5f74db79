import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import type { CarPanelRow } from '@/services/app-services';
import { COLORS } from '../ui/colors';

export function HeadUnitRow({ title, value }: CarPanelRow): ReactElement {
  const figure = /^[\d.,]+/.exec(value)?.[0] ?? '';
  return (
    <View style={styles.row}>
      <AppText isSecondary>{title}</AppText>
      <AppText variant="strong" style={styles.value}>
        {figure !== '' && (
          <AppText variant="heading" style={styles.figure}>
            {figure}
          </AppText>
        )}
        {value.slice(figure.length)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    minHeight: 44,
    paddingVertical: 4,
    borderTopWidth: 1,
    borderColor: COLORS.inset,
  },
  value: { flex: 1, textAlign: 'right' },
  figure: { fontVariant: ['tabular-nums'] },
});
