import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/hooks/use-announcement';
import type { Tone } from '@/theme/palettes';
import { usePalette } from '@/theme/theme.context';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/theme/tokens';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface NoticeProps {
  icon: IconName;
  title: string;
  body?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

export function Notice({ icon, title, body, tone = 'neutral', action }: NoticeProps): ReactElement {
  const palette = usePalette();
  const colors = palette.tones[tone];
  useAnnouncement(title);

  return (
    <Card tone={tone} style={styles.notice}>
      <Icon name={icon} color={colors.icon} />
      <View accessible role="alert" style={styles.message}>
        <AppText variant="strong" color={colors.text} style={styles.text}>
          {title}
        </AppText>
        {body !== undefined && (
          <AppText variant="caption" isSecondary style={styles.text}>
            {body}
          </AppText>
        )}
      </View>
      {action && (
        <Touchable label={action.label} onPress={action.onPress}>
          <AppText variant="strong" color={palette.accent} maxFontSizeMultiplier={1.3} isCentered>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Card>
  );
}

/** Shows the title only. With an action, the whole notice is its button. */
export function CompactNotice({ icon, title, tone, action }: NoticeProps): ReactElement {
  const notice = <Notice icon={action ? 'arrow-forward-circle' : icon} title={title} tone={tone} />;
  if (!action) return notice;
  return (
    <Touchable label={`${title}. ${action.label}`} onPress={action.onPress}>
      {notice}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.medium,
    borderRadius: RADII.button,
  },
  message: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
    paddingVertical: SPACING.small,
  },
  text: { maxWidth: '100%' },
});
