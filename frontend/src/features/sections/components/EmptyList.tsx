import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { useI18n } from '@/i18n/use-i18n';
import { SPACING } from '@/theme/tokens';

const ICONS = {
  search: 'search-outline',
  favourites: 'star-outline',
  muted: 'volume-mute-outline',
} as const;

interface EmptyListProps {
  reason: keyof typeof ICONS;
  onShowAll: () => void;
}

export function EmptyList({ reason, onShowAll }: EmptyListProps): ReactElement {
  const { sections } = useI18n().messages;
  return (
    <View style={styles.container}>
      <IconTile icon={ICONS[reason]} />
      <AppText role="heading" variant="subheading" isCentered style={styles.title}>
        {sections.empty[reason].title}
      </AppText>
      <AppText isSecondary isCentered style={styles.body}>
        {sections.empty[reason].body}
      </AppText>
      <Button variant="text" label={sections.showAll} onPress={onShowAll} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    paddingTop: SPACING.medium,
  },
  title: { marginTop: SPACING.small },
  body: { maxWidth: 280 },
});
