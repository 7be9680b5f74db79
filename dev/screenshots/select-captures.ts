import { InputError } from '@tratta/backend';
import { getFileName, type Capture } from './capture-state';
import { CAR_STATES } from './states/car.states';
import { DRIVE_STATES } from './states/drive.states';
import { FIRST_RUN_STATES } from './states/first-run.states';
import { HUD_STATES } from './states/hud.states';
import { PURCHASE_STATES } from './states/purchase.states';
import { SECTION_DETAIL_STATES } from './states/section-detail.states';
import { SECTIONS_STATES } from './states/sections.states';
import { SETTINGS_STATES } from './states/settings.states';
import { SIMULATOR_STATES } from './states/simulator.states';
import { BASIC_VARIANTS } from './variants';

const SCREEN_STATES = [
  ...DRIVE_STATES,
  ...FIRST_RUN_STATES,
  ...HUD_STATES,
  ...SECTIONS_STATES,
  ...SECTION_DETAIL_STATES,
  ...SETTINGS_STATES,
  ...PURCHASE_STATES,
  ...CAR_STATES,
  ...SIMULATOR_STATES,
];

/** Selects the files whose name contains one of `filters`, or every file when there is none. */
export function selectCaptures(filters: string[]): Capture[] {
  const matchesFilters = (fileName: string): boolean =>
    filters.length === 0 || filters.some((filter) => fileName.includes(filter));

  const captures = SCREEN_STATES.map((state) => ({
    state,
    variants: (state.variants ?? BASIC_VARIANTS).filter((variant) =>
      matchesFilters(getFileName(state, variant)),
    ),
  })).filter(({ variants }) => variants.length > 0);

  if (captures.length === 0) {
    throw new InputError(
      `No file name contains "${filters.join('" or "')}". An example is drive-green.phone-day.png.`,
    );
  }
  return captures;
}
