import {
  HybridAutoPlay,
  InformationTemplate,
  type InformationItems,
  type TextButton,
  type TextRow,
} from '@iternio/react-native-auto-play';
import { Mutex } from 'async-mutex';
import { Platform } from 'react-native';
import type { CarDisplayService, CarPanel, CarPanelRow, Unsubscribe } from '../app-services';
import { ignoreError } from '../ignore-error';

const CARPLAY_REFRESH_INTERVAL_MS = 10_000;
const ANDROID_AUTO_REFRESH_INTERVAL_MS = 1_000;

/** Android Auto counts a changed `title` as a new template, but not a changed `detailedText`. */
function createItem(row: CarPanelRow): TextRow {
  return { type: 'text', title: { text: row.title }, detailedText: { text: row.value } };
}

function createItems({ rows }: CarPanel): InformationItems {
  return [createItem(rows[0]), createItem(rows[1]), createItem(rows[2]), createItem(rows[3])];
}

async function showTemplate(panel: CarPanel, onMute: () => void): Promise<InformationTemplate> {
  const muteButton: TextButton = { type: 'text', title: panel.muteActionTitle, onPress: onMute };
  const template = new InformationTemplate({
    title: { text: panel.title },
    items: createItems(panel),
    headerActions: { android: { startHeaderAction: { type: 'appIcon' } } },
    actions: { ios: [muteButton], android: [muteButton] },
  });
  await template.setRootTemplate();
  return template;
}

/** The library also emits `didConnect` to a new listener when a car is already connected. */
function subscribeToConnection(listener: (isConnected: boolean) => void): Unsubscribe {
  const removeConnectListener = HybridAutoPlay.addListener('didConnect', () => listener(true));
  const removeDisconnectListener = HybridAutoPlay.addListener('didDisconnect', () =>
    listener(false),
  );
  return () => {
    removeConnectListener();
    removeDisconnectListener();
  };
}

/** Renders the panels of one connection in order. A failed call is retried by the next panel. */
function createPanelRenderer(onMute: () => void): (panel: CarPanel) => Promise<void> {
  const mutex = new Mutex();
  let template: InformationTemplate | null = null;

  return (panel) =>
    mutex.runExclusive(async () => {
      if (template) await template.updateItems(createItems(panel));
      else template = await showTemplate(panel, onMute);
    });
}

export function createDeviceCarDisplay(): CarDisplayService {
  const muteListeners = new Set<() => void>();
  const emitMuteAction = (): void => muteListeners.forEach((listener) => listener());
  let renderPanel = createPanelRenderer(emitMuteAction);

  // A template does not outlive its connection.
  HybridAutoPlay.addListener('didDisconnect', () => {
    renderPanel = createPanelRenderer(emitMuteAction);
  });

  return {
    minRefreshIntervalMs:
      Platform.OS === 'ios' ? CARPLAY_REFRESH_INTERVAL_MS : ANDROID_AUTO_REFRESH_INTERVAL_MS,
    subscribeToConnection,
    subscribeToMuteAction(listener) {
      muteListeners.add(listener);
      return () => muteListeners.delete(listener);
    },
    showPanel(panel) {
      // Every native call fails once the car is unplugged, which can happen at any time.
      renderPanel(panel).catch(ignoreError);
    },
  };
}
