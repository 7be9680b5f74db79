import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { ButtonGroup } from '@/components/ui/ButtonGroup';
import { Notice } from '@/components/ui/Notice';
import { useI18n } from '@/i18n/use-i18n';
import { useRuntime } from '@/runtime/runtime.context';
import { usePurchaseNotice } from '../hooks/use-purchase-notice';

function BuyButton(): ReactElement {
  const { messages } = useI18n();
  const { premium } = useRuntime();
  const { price, transaction } = useStore(premium);

  if (transaction === 'buying')
    return <Button label={messages.premium.transaction.buying} isBusy />;
  switch (price.status) {
    case 'loading':
      return <Button label={messages.premium.loadingPrice} isBusy />;
    case 'unavailable':
      return <Button label={messages.common.retry} onPress={() => void premium.loadPrice()} />;
    case 'loaded':
      return (
        <Button
          label={messages.premium.formatBuy(price.price)}
          variant={transaction === 'pending' ? 'secondary' : 'primary'}
          isDisabled={transaction === 'restoring'}
          onPress={() => void premium.buyPremium()}
        />
      );
  }
}

export function PurchaseActions(): ReactElement {
  const { messages } = useI18n();
  const { premium } = useRuntime();
  const transaction = useStore(premium, (state) => state.transaction);
  const notice = usePurchaseNotice();
  const isRestoring = transaction === 'restoring';

  return (
    <>
      {notice && <Notice {...notice} />}
      <ButtonGroup>
        <BuyButton />
        <Button
          variant="text"
          label={isRestoring ? messages.premium.transaction.restoring : messages.premium.restore}
          isBusy={isRestoring}
          isDisabled={transaction === 'buying'}
          onPress={() => void premium.restorePurchases()}
        />
      </ButtonGroup>
    </>
  );
}
