import { defineStates } from '../screen-state';
import { pressControl } from '../steps/control-steps';
import { DRIVE_SITUATIONS } from '../steps/drive-situations';
import { finishFirstRun, runInSession, setBilling } from '../steps/simulator-steps';
import { ALL_VARIANTS } from '../variants';

const OPEN_STEP = pressControl(({ drive }) => drive.hud);
const BUY_STEP = pressControl(({ premium }) => premium.formatBuy('€4.99'));
const RESTORE_STEP = pressControl(({ premium }) => premium.restore);

export const PURCHASE_STATES = defineStates(
  'purchase',
  [finishFirstRun(), ...DRIVE_SITUATIONS.idle],
  [
    {
      name: 'loading-price',
      steps: [setBilling({ availability: 'hanging' }), OPEN_STEP],
      expectedText: ({ premium }) => premium.loadingPrice,
    },
    {
      name: 'price',
      steps: [OPEN_STEP],
      expectedText: ({ premium }) => premium.formatBuy('€4.99'),
      variants: ALL_VARIANTS,
    },
    {
      name: 'store-unavailable',
      steps: [setBilling({ availability: 'unavailable' }), OPEN_STEP],
      expectedText: ({ premium }) => premium.storeUnavailable,
    },
    {
      name: 'buying',
      steps: [OPEN_STEP, setBilling({ availability: 'hanging' }), BUY_STEP],
      expectedText: ({ premium }) => premium.transaction.buying,
    },
    {
      name: 'pending',
      steps: [OPEN_STEP, setBilling({ buyOutcome: 'pending' }), BUY_STEP],
      expectedText: ({ premium }) => premium.transaction.pending,
      variants: ALL_VARIANTS,
    },
    {
      name: 'cancelled',
      steps: [OPEN_STEP, setBilling({ buyOutcome: 'cancelled' }), BUY_STEP],
      expectedText: ({ premium }) => premium.transaction.cancelled,
    },
    {
      name: 'failed',
      steps: [OPEN_STEP, setBilling({ buyOutcome: 'failed' }), BUY_STEP],
      expectedText: ({ premium }) => premium.transaction.purchaseFailed,
    },
    { name: 'purchased', steps: [OPEN_STEP, BUY_STEP], expectedText: ({ hud }) => hud.exitHint },
    {
      name: 'restoring',
      steps: [OPEN_STEP, setBilling({ availability: 'hanging' }), RESTORE_STEP],
      expectedText: ({ premium }) => premium.transaction.restoring,
    },
    {
      name: 'restored',
      steps: [
        OPEN_STEP,
        runInSession(({ fakes }) => fakes.billing.setPurchased(true)),
        RESTORE_STEP,
      ],
      expectedText: ({ hud }) => hud.exitHint,
    },
    {
      name: 'nothing-to-restore',
      steps: [OPEN_STEP, RESTORE_STEP],
      expectedText: ({ premium }) => premium.transaction.nothingToRestore,
    },
    {
      name: 'restore-failed',
      steps: [OPEN_STEP, setBilling({ availability: 'unavailable' }), RESTORE_STEP],
      expectedText: ({ premium }) => premium.transaction.restoreFailed,
    },
  ],
);
