import { useStore } from 'zustand';
import type { NoticeProps } from '@/components/ui/Notice';
import { useI18n } from '@/i18n/use-i18n';
import { useRuntime } from '@/runtime/runtime.context';
import { TRANSACTION_TONES } from '../utils/transaction-tones';

const TONE_ICONS = {
  green: 'checkmark-circle',
  amber: 'time-outline',
  neutral: 'information-circle-outline',
  red: 'alert-circle-outline',
} as const;

/** Returns the latest result of a purchase or restore, or else the failure to load the price. */
export function usePurchaseNotice(): NoticeProps | null {
  const { messages } = useI18n();
  const { price, transaction } = useStore(useRuntime().premium);
  const tone = TRANSACTION_TONES[transaction];

  if (transaction !== 'idle' && tone) {
    return { icon: TONE_ICONS[tone], tone, title: messages.premium.transaction[transaction] };
  }
  if (price.status === 'unavailable') {
    return {
      icon: 'cloud-offline-outline',
      tone: 'amber',
      title: messages.premium.storeUnavailable,
    };
  }
  return null;
}
