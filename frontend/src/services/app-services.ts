import type { Fix } from '@tratta/core';
import type { AxiosInstance } from 'axios';
import type { Language } from '@/i18n/language';
import type { ThemeMode } from '@/theme/palettes';

export type Unsubscribe = () => void;

export interface LocationAccess {
  permission: 'undetermined' | 'denied' | 'whileInUse' | 'always';
  /** False when the user granted approximate location only. */
  isPrecise: boolean;
  /** False when location is switched off for the whole device. */
  areServicesEnabled: boolean;
}

export interface LocationUpdateOptions {
  /** `background` needs the `always` permission. */
  mode: 'foreground' | 'background';
  /** Text of Android's foreground service notification. */
  notification: { title: string; body: string };
  /** Receives each batch as delivered: it can be stale, duplicated or out of order. */
  onFixes: (fixes: Fix[]) => void;
  /** Called when the system ends background mode: the user closed the app, and Android kept its process. */
  onInterrupt: () => void;
}

export interface LocationService {
  getAccess: () => Promise<LocationAccess>;
  requestForegroundPermission: () => Promise<void>;
  /** Settles even when the system shows no prompt. */
  requestBackgroundPermission: () => Promise<void>;
  /** Replaces the current subscription. Calls to start and stop are applied in order. */
  startUpdates: (options: LocationUpdateOptions) => Promise<void>;
  /** Does nothing when no subscription exists. */
  stopUpdates: () => Promise<void>;
  openSystemSettings: () => Promise<void>;
}

export interface ClockService {
  /** Epoch milliseconds on the phone's clock, which the user can change. */
  getWallTimeMs: () => number;
  getMonotonicTimeMs: () => number;
  /** Calls `listener` about once a second, also in the background. Ticks can be late or skipped. */
  subscribeToTicks: (listener: () => void) => Unsubscribe;
}

export interface SpeechService {
  /** Queues `text`. Resolves when it was spoken or stopped, and rejects when speech fails. */
  speakText: (text: string, language: Language) => Promise<void>;
  /** Stops the current phrase and clears the queue. */
  stopSpeech: () => void;
}

export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled';

/** The premium unlock. Every method rejects when the store fails or cannot be reached. */
export interface Billing {
  /** The price as the store formats it. */
  getPrice: () => Promise<string>;
  buy: () => Promise<PurchaseOutcome>;
  /** Resolves to whether a purchase was found. It can prompt for the store's sign-in. */
  restore: () => Promise<boolean>;
  isPremium: () => Promise<boolean>;
  /** Reports changes made outside `buy`: a pending purchase that completes, or a refund. */
  subscribeToEntitlement: (listener: (isPremium: boolean) => void) => Unsubscribe;
}

export interface CarPanelRow {
  title: string;
  value: string;
}

/** Only row values may change between updates: Android Auto counts any other change as a new template. */
export interface CarPanel {
  title: string;
  rows: [CarPanelRow, CarPanelRow, CarPanelRow, CarPanelRow];
  muteActionTitle: string;
}

export interface CarDisplayService {
  /** The shortest interval between periodic updates that the car platform allows. */
  minRefreshIntervalMs: number;
  /** Also calls `listener` with `true` when a car is already connected. */
  subscribeToConnection: (listener: (isConnected: boolean) => void) => Unsubscribe;
  subscribeToMuteAction: (listener: () => void) => Unsubscribe;
  /** Creates the template on the first call of a connection, and updates its rows afterwards. */
  showPanel: (panel: CarPanel) => void;
}

/** Text files in the app's document directory. No operation is atomic. */
export interface FileStorage {
  /** Resolves to `null` when the file does not exist. */
  readFile: (fileName: string) => Promise<string | null>;
  /** Truncates the file, then writes it in place. */
  writeFile: (fileName: string, content: string) => Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile: (fileName: string) => Promise<void>;
}

export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
}

export interface ConnectivityService {
  isOnline: () => Promise<boolean>;
  subscribeToConnectivity: (listener: (isOnline: boolean) => void) => Unsubscribe;
}

export interface LifecycleService {
  /** True unless the phone's screen shows another app or is locked. iOS `inactive` is foreground. */
  isForeground: () => boolean;
  /** Calls `listener` with `true` on every return to `active`, and with `false` on `background`. */
  subscribeToForeground: (listener: (isForeground: boolean) => void) => Unsubscribe;
}

export interface LocaleService {
  /** The phone's preferred languages as BCP 47 tags, most preferred first. */
  getLanguageTags: () => string[];
}

/** Best effort: a failure to change the screen is not reported. */
export interface ScreenService {
  /** Keeps the screen on until the returned function is called. */
  acquireWakeLock: (tag: string) => () => void;
  /** Holds full brightness, while the app is active, until the returned function is called. */
  acquireMaxBrightness: () => () => void;
  /** Applies `mode` to native controls, the keyboard and the root view. */
  applyThemeMode: (mode: ThemeMode) => void;
  hideSplashScreen: () => void;
}

/** Everything that touches the device. Business rules sit above this interface. */
export interface AppServices {
  location: LocationService;
  clock: ClockService;
  speech: SpeechService;
  billing: Billing;
  carDisplay: CarDisplayService;
  files: FileStorage;
  keyValues: KeyValueStorage;
  connectivity: ConnectivityService;
  lifecycle: LifecycleService;
  locale: LocaleService;
  screen: ScreenService;
  /** The result of `createApiClient`. */
  apiClient: AxiosInstance;
}
