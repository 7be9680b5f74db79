import { defineStates } from '../screen-state';
import { openTab, pressControl } from '../steps/control-steps';
import { serveNewVersion, stallDownloads } from '../steps/server-steps';
import { disableNetwork, finishFirstRun, runInSession, setBilling } from '../steps/simulator-steps';
import { ALL_VARIANTS } from '../variants';

const UPDATE_STEP = pressControl(({ settings }) => settings.updateDatabase);
const RESTORE_STEP = pressControl(({ settings }) => settings.restorePurchases);
const DELETE_STEP = pressControl(({ records }) => records.deleteAll);

export const SETTINGS_STATES = defineStates(
  'settings',
  [finishFirstRun(), openTab('Settings')],
  [
    {
      name: 'alerts',
      steps: [],
      expectedText: ({ settings }) => settings.voiceAlerts,
      variants: ALL_VARIANTS,
    },
    {
      name: 'display',
      steps: [],
      expectedText: ({ settings }) => settings.themeDetail,
      isScrolled: true,
    },
    {
      name: 'database',
      steps: [],
      expectedText: ({ settings }) => settings.lastSync,
      isScrolled: true,
    },
    {
      name: 'version',
      steps: [],
      expectedText: ({ about }) => about.topics.credits,
      isScrolled: true,
    },
    {
      name: 'vehicle',
      steps: [
        pressControl(({ settings }) => settings.vehicleAndLicence),
        pressControl(({ settings }) => settings.newDriver.title, 'switch'),
      ],
      expectedText: ({ settings }) => settings.signsFirst,
      variants: ALL_VARIANTS,
    },
    {
      name: 'updating',
      steps: [stallDownloads(0.6), UPDATE_STEP],
      expectedText: ({ settings }) => settings.sync.downloading,
      isScrolled: true,
    },
    {
      name: 'updated',
      steps: [serveNewVersion(), UPDATE_STEP],
      expectedText: ({ settings }) => settings.sync.updated,
      isScrolled: true,
    },
    {
      name: 'up-to-date',
      steps: [UPDATE_STEP],
      expectedText: ({ settings }) => settings.sync.upToDate,
      isScrolled: true,
    },
    {
      name: 'update-failed',
      steps: [disableNetwork(), UPDATE_STEP],
      expectedText: ({ settings }) => settings.sync.networkFailed,
      isScrolled: true,
    },
    {
      name: 'restored',
      steps: [runInSession(({ fakes }) => fakes.billing.setPurchased(true)), RESTORE_STEP],
      expectedText: ({ premium }) => premium.transaction.restored,
      isScrolled: true,
    },
    {
      name: 'nothing-to-restore',
      steps: [RESTORE_STEP],
      expectedText: ({ premium }) => premium.transaction.nothingToRestore,
      isScrolled: true,
    },
    {
      name: 'restore-failed',
      steps: [setBilling({ availability: 'unavailable' }), RESTORE_STEP],
      expectedText: ({ premium }) => premium.transaction.restoreFailed,
      isScrolled: true,
    },
    {
      name: 'delete-confirmation',
      steps: [DELETE_STEP],
      expectedText: ({ records }) => records.deleteAllPrompt.title,
      variants: ALL_VARIANTS,
    },
    {
      name: 'deleted',
      steps: [DELETE_STEP, pressControl(({ records }) => records.confirmDelete)],
      expectedText: ({ records }) => records.deleted,
      isScrolled: true,
    },
    {
      name: 'disclaimer',
      steps: [pressControl(({ about }) => about.topics.disclaimer)],
      expectedText: ({ about }) => about.drivingAid.title,
    },
    {
      name: 'privacy',
      steps: [pressControl(({ about }) => about.topics.privacy)],
      expectedText: ({ about }) => about.noAccount.title,
    },
    {
      name: 'credits',
      steps: [pressControl(({ about }) => about.topics.credits)],
      expectedText: ({ about }) => about.openStreetMap.title,
    },
  ],
);
