import fc from 'fast-check';
import { HOUR_MS } from '../time-units';
import { killAndRelaunch, setStorageFaults, WALK_SECTIONS, WALK_SPEED_KMH } from './walk';

/** Each entry is an action, followed by the arguments that it can take. */
const USER_ACTIONS = {
  completeStep: [({ runtime }) => runtime.onboarding.completeStep()],
  pauseMonitoring: [({ runtime }) => runtime.monitoring.pauseMonitoring()],
  resumeMonitoring: [({ runtime }) => runtime.monitoring.resumeMonitoring()],
  dismissNotice: [({ runtime }) => runtime.monitoring.dismissStandstillNotice()],
  requestPermission: [({ runtime }) => runtime.locationAccess.requestForegroundPermission()],
  openSystemSettings: [({ runtime }) => runtime.locationAccess.openSystemSettings()],
  setRaining: [({ runtime }, isRaining) => runtime.drive.setRaining(isRaining), true, false],
  updateSettings: [
    ({ runtime }, changes) => runtime.settings.updateSettings(changes),
    { voiceOn: true, marginKmh: 10 },
    { language: 'it', theme: 'night' },
    { vehicleClass: 'trailerOrHeavyLorry', isNewDriver: true },
  ],
  updateRecord: [
    ({ runtime }, [index, changes]) => runtime.records.updateRecord(WALK_SECTIONS[index], changes),
    [0, { note: '🚧'.repeat(500) }],
    [0, { note: '' }],
    [1, { note: '"\\\0\n\ud83d', favourite: true }],
    [1, { muted: true }],
  ],
  retrySave: [({ runtime }) => runtime.records.retrySave()],
  deleteAllRecords: [({ runtime }) => runtime.records.deleteAllRecords()],
  updateDatabase: [({ runtime }) => runtime.database.updateDatabase()],
  loadPrice: [({ runtime }) => runtime.premium.loadPrice()],
  buyPremium: [({ runtime }) => runtime.premium.buyPremium()],
  restorePurchases: [({ runtime }) => runtime.premium.restorePurchases()],
  speakTestPhrase: [({ runtime }) => runtime.speakTestPhrase()],
  pressMuteAction: [({ services }) => services.carDisplay.pressMuteAction()],
};

const DEVICE_EVENTS = {
  setForeground: [({ services }, value) => services.lifecycle.setForeground(value), true, false],
  setCarConnected: [({ services }, value) => services.carDisplay.setConnected(value), true, false],
  setOnline: [({ services }, value) => services.connectivity.setOnline(value), true, false],
  setLanguage: [({ services }, tag) => services.locale.setLanguageTags([tag]), 'it-IT', 'de'],
  setAccess: [
    ({ services }, changes) => services.location.setAccess(changes),
    { permission: 'always', isPrecise: true, areServicesEnabled: true },
    { permission: 'whileInUse', isPrecise: true, areServicesEnabled: true },
    { permission: 'denied' },
    { isPrecise: false },
    { areServicesEnabled: false },
  ],
  setFakeState: [
    ({ services }, [serviceName, state]) => services[serviceName].state.setState(state),
    ['location', { shouldFailStart: true }],
    ['location', { shouldFailStart: false }],
    ['speech', { shouldFail: true }],
    ['billing', { availability: 'hanging' }],
    ['billing', { availability: 'unavailable' }],
    ['billing', { availability: 'available', buyOutcome: 'pending' }],
    ['billing', { availability: 'available', buyOutcome: 'cancelled' }],
  ],
  setStorageFaults: [
    setStorageFaults,
    { isDiskFull: true },
    { shouldFailReads: true },
    { isDiskFull: false, shouldFailReads: false },
  ],
  interruptUpdates: [
    ({ services }) => services.location.state.getState().subscription?.onInterrupt(),
  ],
  completePurchase: [({ services }) => services.billing.completePendingPurchase()],
  refundPurchase: [({ services }) => services.billing.refundPurchase()],
  shiftWallTime: [
    ({ services: { clock } }, offsetMs) => clock.setWallTimeMs(clock.getWallTimeMs() + offsetMs),
    7 * HOUR_MS,
    -7 * HOUR_MS,
  ],
  delistSection: [
    ({ server }, index) => {
      const version = server.payload.version + 1;
      server.payload = { version, sections: WALK_SECTIONS.toSpliced(index, 1) };
    },
    0,
    1,
  ],
  killAndRelaunch: [killAndRelaunch],
};

const VEHICLE_ACTIONS = {
  driveVehicle: [
    ({ vehicle }, { durationS, hasGps }) => vehicle.driveFor(durationS, WALK_SPEED_KMH, { hasGps }),
    { durationS: 1, hasGps: true },
    { durationS: 20, hasGps: true },
    { durationS: 45, hasGps: true },
    { durationS: 15, hasGps: false },
    { durationS: 130, hasGps: false },
  ],
};

function createActionArbitrary(actions) {
  return fc.oneof(
    ...Object.entries(actions).map(([name, [, ...actionArguments]]) =>
      fc.record({
        name: fc.constant(name),
        argument: actionArguments.length ? fc.constantFrom(...actionArguments) : fc.constant(null),
      }),
    ),
  );
}

export const actionArbitrary = fc.oneof(
  ...[USER_ACTIONS, DEVICE_EVENTS, VEHICLE_ACTIONS].map(createActionArbitrary),
);

/** Only a relaunch is awaited, so that every other action can overlap the next one. */
export async function startAction(walk, { name, argument }): Promise<void> {
  const [runAction] = { ...USER_ACTIONS, ...DEVICE_EVENTS, ...VEHICLE_ACTIONS }[name];
  const result = runAction(walk, argument);
  if (runAction === killAndRelaunch) await result;
}
