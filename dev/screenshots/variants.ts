import type { Size } from '@/hooks/use-measured-size';
import type { Language } from '@/i18n/language';
import type { ThemeMode } from '@/theme/palettes';
import { DEVICE_PROFILES, getDeviceGeometry } from '../simulator/phone/device-profiles';

export interface Variant {
  /** The second part of the file name. */
  name: string;
  windowSize: Size;
  timeOfDay: ThemeMode;
  language: Language;
  /** The CSS selector of the element to capture. The default is the whole window. */
  selector?: string;
}

const { phone, small, tablet } = DEVICE_PROFILES;
const landscape = getDeviceGeometry('phone', true);
const smallLandscape = getDeviceGeometry('small', true);
const desktop = { width: 1440, height: 900 };

export const BASIC_VARIANTS: Variant[] = [
  { name: 'phone-day', windowSize: phone, timeOfDay: 'day', language: 'en' },
  { name: 'phone-night', windowSize: phone, timeOfDay: 'night', language: 'en' },
  { name: 'small-italian', windowSize: small, timeOfDay: 'day', language: 'it' },
];

export const ALL_VARIANTS: Variant[] = [
  ...BASIC_VARIANTS,
  { name: 'small-night', windowSize: small, timeOfDay: 'night', language: 'en' },
  { name: 'landscape-night', windowSize: landscape, timeOfDay: 'night', language: 'en' },
  { name: 'landscape-small-italian', windowSize: smallLandscape, timeOfDay: 'day', language: 'it' },
  { name: 'tablet-day', windowSize: tablet, timeOfDay: 'day', language: 'en' },
];

export const DESKTOP_VARIANT: Variant = {
  name: 'desktop',
  windowSize: desktop,
  timeOfDay: 'day',
  language: 'en',
};

export const CAR_VARIANTS: Variant[] = [
  { ...DESKTOP_VARIANT, name: 'english', selector: '#head-unit' },
  { ...DESKTOP_VARIANT, name: 'italian', selector: '#head-unit', language: 'it' },
];
