import { defineStates } from '../screen-state';
import { pressControl } from '../steps/control-steps';
import { DRIVE_SITUATIONS } from '../steps/drive-situations';
import { finishFirstRun, setLocationAccess } from '../steps/simulator-steps';
import { CAR_VARIANTS } from '../variants';

export const CAR_STATES = defineStates(
  'car',
  [],
  [
    { name: 'no-database', steps: [], expectedText: ({ car }) => car.noDatabase },
    {
      name: 'idle',
      steps: [finishFirstRun(), ...DRIVE_SITUATIONS.idle],
      expectedText: ({ drive }) => drive.nextSectionIn,
    },
    {
      name: 'in-section',
      steps: [finishFirstRun(), ...DRIVE_SITUATIONS.green],
      expectedText: () => '121 km/h',
    },
    {
      name: 'over-limit',
      steps: [finishFirstRun(), ...DRIVE_SITUATIONS.red],
      expectedText: ({ car }) => car.overLimit,
    },
    {
      name: 'target-below-60',
      steps: [finishFirstRun(), ...DRIVE_SITUATIONS.targetBelow60],
      expectedText: ({ drive }) => drive.reduceSpeed,
    },
    {
      name: 'signal-lost',
      steps: [finishFirstRun(), ...DRIVE_SITUATIONS.signalLost],
      expectedText: ({ drive }) => drive.signalLost,
    },
    {
      name: 'location-off',
      steps: [finishFirstRun(), setLocationAccess({ permission: 'denied' })],
      expectedText: ({ drive }) => drive.locationOff,
    },
    {
      name: 'voice-muted',
      steps: [
        finishFirstRun(),
        ...DRIVE_SITUATIONS.green,
        pressControl(({ car }) => car.muteVoice),
      ],
      expectedText: ({ car }) => car.voiceMuted,
    },
  ],
).map((state) => ({ ...state, variants: CAR_VARIANTS }));
