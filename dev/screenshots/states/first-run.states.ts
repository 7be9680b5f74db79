import { defineStates } from '../screen-state';
import { pressControl } from '../steps/control-steps';
import { stallDownloads } from '../steps/server-steps';
import { disableNetwork, fillDisk } from '../steps/simulator-steps';
import { ALL_VARIANTS } from '../variants';

const ACCEPT_STEP = pressControl(({ onboarding }) => onboarding.accept);
const CONTINUE_STEP = pressControl(({ onboarding }) => onboarding.continue);
const CONSENT_STEPS = [ACCEPT_STEP, CONTINUE_STEP, CONTINUE_STEP];

export const FIRST_RUN_STATES = defineStates(
  'first-run',
  [],
  [
    {
      name: 'disclaimer',
      steps: [],
      expectedText: ({ onboarding }) => onboarding.disclaimer.title,
      variants: ALL_VARIANTS,
    },
    {
      name: 'while-in-use',
      steps: [ACCEPT_STEP],
      expectedText: ({ onboarding }) => onboarding.foregroundPermission.title,
    },
    {
      name: 'background',
      steps: [ACCEPT_STEP, CONTINUE_STEP],
      expectedText: ({ onboarding }) => onboarding.backgroundPermission.title,
    },
    {
      name: 'download',
      steps: [stallDownloads(0.6), ...CONSENT_STEPS],
      expectedText: ({ onboarding }) => onboarding.downloading,
    },
    {
      name: 'offline',
      steps: [disableNetwork(), ...CONSENT_STEPS],
      expectedText: ({ onboarding }) => onboarding.networkFailed.title,
      variants: ALL_VARIANTS,
    },
    {
      name: 'disk-full',
      steps: [fillDisk(), ...CONSENT_STEPS],
      expectedText: ({ onboarding }) => onboarding.storageFailed.title,
    },
  ],
);
