import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { ActionRow, NavigationRow } from '@/components/ui/ActionRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { TRANSACTION_TONES } from '@/features/premium/utils/transaction-tones';
import { useI18n } from '@/i18n/use-i18n';
import { useRootNavigation } from '@/navigation/use-root-navigation';
import { useRuntime } from '@/runtime/runtime.context';
import { useRequestedAction } from '../hooks/use-requested-action';
import { useSetting } from '../hooks/use-setting';

function RestoreRow(): ReactElement {
  const { messages } = useI18n();
  const { premium } = useRuntime();
  const [isRequested, requestRestore] = useRequestedAction(premium.restorePurchases);
  const transaction = useStore(premium, (state) => (isRequested ? state.transaction : 'idle'));

  return (
    <ActionRow
      icon="refresh"
      title={messages.settings.restorePurchases}
      body={transaction === 'idle' ? undefined : messages.premium.transaction[transaction]}
      bodyTone={TRANSACTION_TONES[transaction]}
      isBusy={transaction === 'restoring'}
      onPress={requestRestore}
    />
  );
}

export function PremiumAndRecordsGroup({
  hasDeletedRecords,
}: {
  hasDeletedRecords: boolean;
}): ReactElement {
  const { settings, premium, records } = useI18n().messages;
  const navigation = useRootNavigation();
  const [isPremium] = useSetting('premium');
  const isEmpty = useStore(useRuntime().records, (state) => state.records.size === 0);
  const isDeletionShown = hasDeletedRecords && isEmpty;

  return (
    <ListGroup title={settings.premiumAndRecords}>
      {isPremium ? (
        <ListRow icon="scan" title={premium.name} body={settings.premiumActive} bodyTone="green" />
      ) : (
        <NavigationRow
          icon="scan"
          title={premium.name}
          body={settings.premiumOffer}
          onPress={() => navigation.navigate('Purchase')}
        />
      )}
      <RestoreRow />
      <ActionRow
        icon="trash"
        title={records.deleteAll}
        body={isDeletionShown ? records.deleted : records.deleteAllDetail}
        bodyTone={isDeletionShown ? 'green' : undefined}
        isDestructive
        onPress={() => navigation.navigate('DeleteRecords')}
      />
    </ListGroup>
  );
}
