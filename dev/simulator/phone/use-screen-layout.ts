import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  getDeviceGeometry,
  getFullSizeGeometry,
  type DeviceName,
  type ScreenGeometry,
} from './device-profiles';

const MIN_FRAMED_WIDTH = 860;
const MIN_FRAMED_HEIGHT = 520;
const MIN_CONTROLS_WIDTH = 420;
const MIN_PREVIEW_PANE_WIDTH = 380;
const PREVIEW_PANE_PADDING = 40;
const TOOLBAR_HEIGHT = 28;

export const BUTTON_STRIP_HEIGHT = 32;

export interface DeviceSelection {
  deviceName: DeviceName;
  isLandscape: boolean;
}

export interface ScreenLayout {
  /** True when the screen is drawn as a device, with the controls beside it. */
  isFramed: boolean;
  /** True when a real status bar or notch exists, so that none is simulated. */
  hasSystemInsets: boolean;
  geometry: ScreenGeometry;
  scale: number;
  previewPaneWidth: number;
}

export function useScreenLayout({ deviceName, isLandscape }: DeviceSelection): ScreenLayout {
  const frame = useSafeAreaFrame();
  const systemInsets = useSafeAreaInsets();
  const hasSystemInsets = Object.values(systemInsets).some((inset) => inset > 0);

  if (hasSystemInsets || frame.width < MIN_FRAMED_WIDTH || frame.height < MIN_FRAMED_HEIGHT) {
    const geometry = getFullSizeGeometry(frame);
    if (hasSystemInsets) {
      geometry.insets = { ...systemInsets, top: systemInsets.top + BUTTON_STRIP_HEIGHT };
    }
    return { isFramed: false, hasSystemInsets, geometry, scale: 1, previewPaneWidth: frame.width };
  }

  const geometry = getDeviceGeometry(deviceName, isLandscape);
  const scale = Math.min(
    1,
    (frame.width - MIN_CONTROLS_WIDTH - 2 * PREVIEW_PANE_PADDING) / geometry.width,
    (frame.height - TOOLBAR_HEIGHT - 2 * PREVIEW_PANE_PADDING) / geometry.height,
  );
  const previewPaneWidth = Math.max(
    MIN_PREVIEW_PANE_WIDTH,
    geometry.width * scale + 2 * PREVIEW_PANE_PADDING,
  );
  return { isFramed: true, hasSystemInsets, geometry, scale, previewPaneWidth };
}
