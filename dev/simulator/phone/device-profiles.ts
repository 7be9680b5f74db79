import type { EdgeInsets } from 'react-native-safe-area-context';
import type { Size } from '@/hooks/use-measured-size';

export interface ScreenGeometry extends Size {
  insets: EdgeInsets;
  cornerRadius: number;
}

interface DeviceProfile extends ScreenGeometry {
  landscapeInsets?: EdgeInsets;
}

const TABLET_MIN_SHORT_SIDE = 600;
const NOTCHED_MIN_ASPECT_RATIO = 2;

/** In portrait: an iPhone SE (first generation), an iPhone 14 and an iPad Air. */
export const DEVICE_PROFILES = {
  small: {
    width: 320,
    height: 568,
    cornerRadius: 8,
    insets: { top: 20, right: 0, bottom: 0, left: 0 },
  },
  phone: {
    width: 390,
    height: 844,
    cornerRadius: 46,
    insets: { top: 47, right: 0, bottom: 34, left: 0 },
    landscapeInsets: { top: 0, right: 47, bottom: 21, left: 47 },
  },
  tablet: {
    width: 820,
    height: 1180,
    cornerRadius: 18,
    insets: { top: 24, right: 0, bottom: 20, left: 0 },
  },
} satisfies Record<string, DeviceProfile>;

export type DeviceName = keyof typeof DEVICE_PROFILES;

export function getDeviceGeometry(deviceName: DeviceName, isLandscape: boolean): ScreenGeometry {
  const { landscapeInsets, ...portrait }: DeviceProfile = DEVICE_PROFILES[deviceName];
  if (!isLandscape) return portrait;
  const insets = landscapeInsets ?? portrait.insets;
  return { ...portrait, width: portrait.height, height: portrait.width, insets };
}

function findClosestDevice({ width, height }: Size): DeviceName {
  const shortSide = Math.min(width, height);
  if (shortSide >= TABLET_MIN_SHORT_SIDE) return 'tablet';
  return Math.max(width, height) / shortSide >= NOTCHED_MIN_ASPECT_RATIO ? 'phone' : 'small';
}

/** A screen that fills `size`, with the insets of the device that is closest to it in shape. */
export function getFullSizeGeometry(size: Size): ScreenGeometry {
  const { insets } = getDeviceGeometry(findClosestDevice(size), size.width > size.height);
  return { width: size.width, height: size.height, insets, cornerRadius: 0 };
}
