import { defineStates, type Step } from '../screen-state';
import { holdButton, pressControl } from '../steps/control-steps';
import { DRIVE_SITUATIONS } from '../steps/drive-situations';
import { finishFirstRun, runInSession } from '../steps/simulator-steps';
import { ALL_VARIANTS } from '../variants';

const HINT_TIMEOUT_MS = 5000;
const PARTIAL_PRESS_MS = 200;

const OPEN_STEP = pressControl(({ drive }) => drive.hud);
const OPEN_WITHOUT_HINT_STEPS: Step[] = [OPEN_STEP, (page) => page.clock.runFor(HINT_TIMEOUT_MS)];

export const HUD_STATES = defineStates(
  'hud',
  [finishFirstRun(), runInSession(({ fakes }) => fakes.billing.completePendingPurchase())],
  [
    {
      name: 'idle',
      steps: [...DRIVE_SITUATIONS.idle, ...OPEN_WITHOUT_HINT_STEPS],
      expectedText: () => '124',
      variants: ALL_VARIANTS,
    },
    {
      name: 'green',
      steps: [...DRIVE_SITUATIONS.green, ...OPEN_WITHOUT_HINT_STEPS],
      expectedText: () => '121',
      variants: ALL_VARIANTS,
    },
    {
      name: 'amber',
      steps: [...DRIVE_SITUATIONS.amber, ...OPEN_WITHOUT_HINT_STEPS],
      expectedText: () => '129',
    },
    {
      name: 'red',
      steps: [...DRIVE_SITUATIONS.red, ...OPEN_WITHOUT_HINT_STEPS],
      expectedText: () => '144',
    },
    {
      name: 'signal-lost',
      steps: [...DRIVE_SITUATIONS.signalLost, ...OPEN_WITHOUT_HINT_STEPS],
      expectedText: ({ drive }) => drive.signalLost,
      variants: ALL_VARIANTS,
    },
    {
      name: 'exit-hint',
      steps: [...DRIVE_SITUATIONS.green, OPEN_STEP],
      expectedText: ({ hud }) => hud.exitHint,
      variants: ALL_VARIANTS,
    },
    {
      name: 'exit-progress',
      steps: [
        ...DRIVE_SITUATIONS.green,
        OPEN_STEP,
        holdButton(({ hud }) => hud.exit),
        (page) => page.clock.runFor(PARTIAL_PRESS_MS),
      ],
      expectedText: ({ hud }) => hud.keepPressing,
    },
  ],
);
