import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useI18n } from '@/i18n/use-i18n';
import { useCloseScreen } from '@/navigation/use-close-screen';
import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, SPACING } from '@/theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export function BackHeader({ title }: { title: string }): ReactElement {
  const closeScreen = useCloseScreen();
  const { messages } = useI18n();
  return (
    <View style={styles.header}>
      <IconButton icon="chevron-back" label={messages.common.back} onPress={closeScreen} />
      <AppText
        role="heading"
        variant="subheading"
        isCentered
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.extraSmall,
    paddingTop: SPACING.extraSmall,
  },
  title: { flex: 1, marginRight: MIN_TOUCH_SIZE },
});
