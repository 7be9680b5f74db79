import { defineStates } from '../screen-state';
import { pressControl } from '../steps/control-steps';
import { DRIVE_SITUATIONS } from '../steps/drive-situations';
import {
  advanceTime,
  disableGps,
  driveToFraction,
  finishFirstRun,
  runInSession,
  setLocationAccess,
  startDrive,
  updateRecord,
} from '../steps/simulator-steps';
import { ALL_VARIANTS } from '../variants';

/** No section follows it on the southbound A1. */
const LAST_SECTION_ID = 'a1-south-727950';
/** Santa Maria Capua Vetere → Caserta Nord follows it, so two long names are shown together. */
const LONG_NAME_SECTION_ID = 'a1-south-717450';

/** San Stino di Livenza → San Donà di Piave: the longest title, with unverified gantries. */
const UNVERIFIED_SECTION_ID = 'a4-venezia-trieste-west-440876';

/** Busalla → Ronco Scrivia, whose path is shorter than its km posts. */
const UNCERTAIN_LENGTH_SECTION_ID = 'a7-north-114140';

/** Every optional line of Drive at once. */
const ALL_DETAILS_STEPS = [
  updateRecord(
    { favourite: true, muted: true, note: 'Cantiere terza corsia' },
    UNVERIFIED_SECTION_ID,
  ),
  runInSession(({ runtime }) => runtime.settings.updateSettings({ isNewDriver: true })),
  setLocationAccess({ permission: 'whileInUse' }),
  startDrive({ leadInM: 1500, speedKmh: 104 }, UNVERIFIED_SECTION_ID),
];

const APPROACH_STEPS = [startDrive({ leadInM: 1500 }), advanceTime(10)];

export const DRIVE_STATES = defineStates(
  'drive',
  [finishFirstRun()],
  [
    { name: 'waiting-for-gps', steps: [], expectedText: ({ drive }) => drive.waitingForGps },
    {
      name: 'idle',
      steps: DRIVE_SITUATIONS.idle,
      expectedText: ({ drive }) => drive.nextSectionIn,
      variants: ALL_VARIANTS,
    },
    {
      name: 'no-section-ahead',
      steps: [startDrive({}, LAST_SECTION_ID), driveToFraction(1), advanceTime(20)],
      expectedText: ({ drive }) => drive.noSectionAhead,
    },
    {
      name: 'approaching',
      steps: APPROACH_STEPS,
      expectedText: ({ drive }) => drive.sectionStartsIn,
    },
    {
      name: 'approaching-note',
      steps: [
        updateRecord({ favourite: true, note: 'Roadworks until March\nLeft lane closed' }),
        ...APPROACH_STEPS,
      ],
      expectedText: () => 'Roadworks until March',
      variants: ALL_VARIANTS,
    },
    {
      name: 'first-seconds',
      steps: [driveToFraction(0), advanceTime(5)],
      expectedText: ({ drive }) => drive.measuring,
    },
    {
      name: 'green',
      steps: DRIVE_SITUATIONS.green,
      expectedText: ({ drive }) => drive.withinLimit,
      variants: ALL_VARIANTS,
    },
    {
      name: 'amber',
      steps: DRIVE_SITUATIONS.amber,
      expectedText: ({ drive }) => drive.closeToLimit,
    },
    {
      name: 'red',
      steps: DRIVE_SITUATIONS.red,
      expectedText: ({ drive }) => drive.formatExcess(14),
      variants: ALL_VARIANTS,
    },
    {
      name: 'target-below-60',
      steps: DRIVE_SITUATIONS.targetBelow60,
      expectedText: ({ drive }) => drive.reduceSpeed,
      variants: ALL_VARIANTS,
    },
    {
      name: 'estimating',
      steps: [...DRIVE_SITUATIONS.amber, disableGps(), advanceTime(20)],
      expectedText: ({ drive }) => drive.noGps,
      variants: ALL_VARIANTS,
    },
    {
      name: 'signal-lost',
      steps: DRIVE_SITUATIONS.signalLost,
      expectedText: ({ drive }) => drive.signalLost,
    },
    {
      name: 'result',
      steps: [startDrive({}, LAST_SECTION_ID), driveToFraction(1), advanceTime(4)],
      expectedText: ({ drive }) => drive.finalAverage,
      variants: ALL_VARIANTS,
    },
    {
      name: 'result-banner',
      steps: [startDrive({}, LONG_NAME_SECTION_ID), driveToFraction(1), advanceTime(4)],
      expectedText: ({ drive }) => drive.formatResult(121),
      variants: ALL_VARIANTS,
    },
    {
      name: 'left-section',
      steps: [
        startDrive({ preset: 'exitRamp', speedKmh: 90 }),
        driveToFraction(0.2),
        advanceTime(55),
      ],
      expectedText: ({ drive }) => drive.abandoned.offRoute,
    },
    {
      name: 'joined',
      steps: [startDrive({ preset: 'entryRamp' }), advanceTime(60)],
      expectedText: ({ drive }) => drive.joined,
      variants: ALL_VARIANTS,
    },
    {
      name: 'muted',
      steps: [updateRecord({ muted: true }), ...DRIVE_SITUATIONS.green],
      expectedText: ({ drive }) => drive.withinLimit,
    },
    {
      name: 'rain',
      steps: [
        startDrive({ speedKmh: 116 }),
        driveToFraction(0.4),
        pressControl(({ drive }) => drive.rain, 'switch'),
      ],
      expectedText: ({ drive }) => drive.limitReasons.rain,
      variants: ALL_VARIANTS,
    },
    {
      name: 'lowered-limit',
      steps: [
        runInSession(({ runtime }) =>
          runtime.settings.updateSettings({ vehicleClass: 'trailerOrHeavyLorry' }),
        ),
        startDrive({ speedKmh: 76 }),
        driveToFraction(0.4),
      ],
      expectedText: ({ drive }) => drive.limitReasons.trailerOrHeavyLorry,
    },
    {
      name: 'paused',
      steps: [...DRIVE_SITUATIONS.idle, pressControl(({ drive }) => drive.pause)],
      expectedText: ({ drive }) => drive.paused,
    },
    {
      name: 'pause-confirmation',
      steps: [...DRIVE_SITUATIONS.green, pressControl(({ drive }) => drive.pause)],
      expectedText: ({ drive }) => drive.pausePrompt.title,
    },
    {
      name: 'all-details-approaching',
      steps: [...ALL_DETAILS_STEPS, advanceTime(10)],
      expectedText: ({ common }) => common.positionUnverified,
      variants: ALL_VARIANTS,
    },
    {
      name: 'all-details-in-section',
      steps: [...ALL_DETAILS_STEPS, driveToFraction(0.3)],
      expectedText: ({ common }) => common.positionUnverified,
      variants: ALL_VARIANTS,
    },
    {
      name: 'length-uncertain',
      steps: [startDrive({}, UNCERTAIN_LENGTH_SECTION_ID), driveToFraction(0.3)],
      expectedText: ({ common }) => common.lengthUncertain,
    },
    {
      name: 'location-off',
      steps: [setLocationAccess({ permission: 'denied' })],
      expectedText: ({ drive }) => drive.locationOff,
      variants: ALL_VARIANTS,
    },
    {
      name: 'location-services-off',
      steps: [setLocationAccess({ areServicesEnabled: false })],
      expectedText: ({ drive }) => drive.servicesDisabledDetail,
    },
    {
      name: 'precise-location-off',
      steps: [setLocationAccess({ isPrecise: false })],
      expectedText: ({ drive }) => drive.preciseLocationOff,
    },
    {
      name: 'foreground-only',
      steps: [setLocationAccess({ permission: 'whileInUse' }), ...DRIVE_SITUATIONS.idle],
      expectedText: ({ drive }) => drive.foregroundOnly,
      variants: ALL_VARIANTS,
    },
  ],
);
