import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { ButtonGroup } from './ButtonGroup';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { useI18n } from '@/i18n/use-i18n';
import { useCloseScreen } from '@/navigation/use-close-screen';
import { SPACING } from '@/theme/tokens';

interface ConfirmationSheetProps {
  icon: IconName;
  title: string;
  body: string;
  confirmLabel: string;
  onConfirm: () => void;
  isBusy?: boolean;
  children?: ReactNode;
}

export function ConfirmationSheet({
  icon,
  title,
  body,
  confirmLabel,
  onConfirm,
  isBusy,
  children,
}: ConfirmationSheetProps): ReactElement {
  const { messages } = useI18n();
  const closeScreen = useCloseScreen();

  const header = (
    <View style={styles.header}>
      <IconTile icon={icon} tone="red" size={44} />
      <AppText role="heading" variant="subheading" style={styles.title}>
        {title}
      </AppText>
    </View>
  );
  const footer = (
    <ButtonGroup>
      <Button variant="destructive" label={confirmLabel} isBusy={isBusy} onPress={onConfirm} />
      <Button
        variant="secondary"
        label={messages.common.cancel}
        isDisabled={isBusy}
        onPress={closeScreen}
      />
    </ButtonGroup>
  );

  return (
    <BottomSheet header={header} footer={footer}>
      <AppText isSecondary>{body}</AppText>
      {children}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.medium,
    paddingVertical: SPACING.medium,
  },
  title: { flex: 1 },
});
