import { loadSectionsPayload } from '@tratta/backend';
import { createRouteProjection } from '@/features/sections/utils/route-projection';
import { FIRST_SECTION } from '../support/test-sections';

const SIZE = { width: 286, height: 240 };

test('every real path fits inside the preview', () => {
  const points = loadSectionsPayload()
    .sections.flatMap((section) =>
      createRouteProjection(section, SIZE).projectPath(section.path).split(' '),
    )
    .map((point) => point.split(',').map(Number));
  expect(points.filter(([x, y]) => !(x > 0 && x < SIZE.width && y > 0 && y < SIZE.height))).toEqual(
    [],
  );
});

test('a southbound section is drawn downwards', () => {
  const { start, end } = createRouteProjection(FIRST_SECTION, SIZE);
  expect(end.y).toBeGreaterThan(start.y);
});

test('the scale bar has the scale of the drawn path', () => {
  const { start, end, scaleBar } = createRouteProjection(FIRST_SECTION, SIZE);
  const drawnLengthM = ((end.y - start.y) / scaleBar.width) * scaleBar.distanceM;
  expect(drawnLengthM / FIRST_SECTION.lengthM).toBeCloseTo(1, 2);
});
