import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { ButtonGroup } from '@/components/ui/ButtonGroup';
import { IconTile } from '@/components/ui/IconTile';
import { useI18n } from '@/i18n/use-i18n';
import { useCloseScreen } from '@/navigation/use-close-screen';
import { SPACING } from '@/theme/tokens';

interface DeleteConfirmationProps {
  title: string;
  body: string;
  onConfirm: () => void;
  isBusy?: boolean;
  children?: ReactNode;
}

export function DeleteConfirmation({
  title,
  body,
  onConfirm,
  isBusy,
  children,
}: DeleteConfirmationProps): ReactElement {
  const { messages } = useI18n();
  const closeScreen = useCloseScreen();

  const header = (
    <View style={styles.header}>
      <IconTile icon="trash-outline" tone="red" size={44} />
      <AppText role="heading" variant="subheading" style={styles.title}>
        {title}
      </AppText>
    </View>
  );
  const footer = (
    <ButtonGroup>
      <Button
        variant="destructive"
        label={messages.records.confirmDelete}
        isBusy={isBusy}
        onPress={onConfirm}
      />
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
