import { defineStates } from '../screen-state';
import { pressControl } from '../steps/control-steps';
import { driveToFraction, finishFirstRun, runInSession } from '../steps/simulator-steps';
import { DESKTOP_VARIANT } from '../variants';

export const SIMULATOR_STATES = defineStates(
  'simulator',
  [],
  [
    {
      name: 'first-run',
      steps: [],
      expectedText: () => 'Finish first run',
      variants: [DESKTOP_VARIANT],
    },
    {
      name: 'drive',
      steps: [finishFirstRun(), pressControl(() => 'Recovering', 'radio'), driveToFraction(0.7)],
      expectedText: ({ drive }) => drive.withinLimit,
      variants: [DESKTOP_VARIANT],
    },
    {
      name: 'route-picker',
      steps: [finishFirstRun(), pressControl(() => 'Change route')],
      expectedText: () => 'Choose a route',
      variants: [DESKTOP_VARIANT],
    },
    {
      name: 'controls',
      steps: [finishFirstRun(), pressControl(() => 'Open simulator controls')],
      expectedText: () => 'Tratta simulator',
    },
    {
      name: 'background',
      steps: [finishFirstRun(), runInSession(({ fakes }) => fakes.lifecycle.setForeground(false))],
      expectedText: () => 'Return to Tratta',
    },
  ],
);
