import { hex as calculateContrast } from 'wcag-contrast';
import { HUD_COLORS, PALETTES, SIGN_COLORS } from '@/theme/palettes';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

function createPairs(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => [foreground, background]),
  );
}

function findPairsBelow(minContrast, pairs) {
  return pairs.filter((pair) => calculateContrast(...pair) < minContrast);
}

describe.each(Object.entries(PALETTES))('%s palette', (_mode, palette) => {
  const tones = Object.values(palette.tones);
  const textColors = [palette.text, palette.secondaryText, palette.accent];

  test('every text pair has a contrast of 4.5 or more', () => {
    const pairs = [
      ...createPairs(
        [...textColors, ...tones.map((tone) => tone.text)],
        [palette.page, palette.card, palette.inset],
      ),
      ...tones.flatMap((tone) => createPairs([...textColors, tone.text, tone.icon], [tone.fill])),
      [palette.onPrimary, palette.primary],
      [palette.text, palette.border],
    ];
    expect(findPairsBelow(MIN_TEXT_CONTRAST, pairs)).toEqual([]);
  });

  test('the star, switchTrack and primary colors have a contrast of 3 or more', () => {
    const pairs = createPairs([palette.star, palette.switchTrack, palette.primary], [palette.card]);
    expect(findPairsBelow(MIN_GRAPHIC_CONTRAST, pairs)).toEqual([]);
  });
});

test('text on road signs and on the HUD has a contrast of 4.5 or more', () => {
  const pairs = [
    [SIGN_COLORS.white, SIGN_COLORS.green],
    [SIGN_COLORS.black, SIGN_COLORS.white],
    ...createPairs(
      [HUD_COLORS.text],
      [HUD_COLORS.background, HUD_COLORS.track, PALETTES.night.primary],
    ),
    ...Object.values(PALETTES.night.tones).map((tone) => [tone.text, HUD_COLORS.background]),
  ];
  expect(findPairsBelow(MIN_TEXT_CONTRAST, pairs)).toEqual([]);
});
