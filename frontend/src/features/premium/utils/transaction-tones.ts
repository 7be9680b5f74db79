import type { Tone } from '@/theme/palettes';
import type { TransactionStatus } from '../types/premium.types';

/** The tone of each finished transaction. A status that is not a result has none. */
export const TRANSACTION_TONES: Partial<Record<TransactionStatus, Tone>> = {
  purchased: 'green',
  restored: 'green',
  pending: 'amber',
  cancelled: 'neutral',
  nothingToRestore: 'neutral',
  purchaseFailed: 'red',
  restoreFailed: 'red',
};
