import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useFrameLayout } from '@/hooks/use-frame-layout';
import type { Tone } from '@/theme/palettes';
import { usePalette } from '@/theme/theme.context';
import { SPACING } from '@/theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface ListRowProps {
  icon: IconName;
  title: string;
  body?: string;
  /** Set when `body` reports a result, which is then coloured and announced. */
  bodyTone?: Tone;
  isDestructive?: boolean;
  /** Puts `children` under the text at every font scale. */
  isStacked?: boolean;
  /** The row's control or value. */
  children?: ReactNode;
}

export function ListRow({
  icon,
  title,
  body,
  bodyTone,
  isDestructive,
  isStacked,
  children,
}: ListRowProps): ReactElement {
  const palette = usePalette();
  const { hasLargeText } = useFrameLayout();
  const isColumn = isStacked || hasLargeText;
  const destructiveColor = isDestructive ? palette.tones.red.text : undefined;
  useAnnouncement(bodyTone && body);

  return (
    <View style={[styles.container, !isColumn && styles.row]}>
      <View style={[styles.row, !isColumn && styles.fill]}>
        <View style={[styles.iconTile, { backgroundColor: palette.inset }]}>
          <Icon name={icon} color={destructiveColor} />
        </View>
        <View style={styles.fill}>
          <AppText variant="row" color={destructiveColor}>
            {title}
          </AppText>
          {body !== undefined && (
            <AppText variant="caption" isSecondary color={bodyTone && palette.tones[bodyTone].text}>
              {body}
            </AppText>
          )}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { minHeight: 58, gap: SPACING.medium, paddingHorizontal: 14, paddingVertical: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.medium },
  fill: { flex: 1 },
  iconTile: {
    width: 36,
    height: 36,
    borderRadius: 10,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
