import { sectionsPayloadSchema } from '../src';
import { createSection } from './support/road';

test('unknown fields are ignored', () => {
  const payload = { version: 1, publisher: 'x', sections: [createSection({ laneCount: 3 })] };

  expect(sectionsPayloadSchema.parse(payload)).toEqual({ version: 1, sections: [createSection()] });
});

test.each([
  ['no section', []],
  ['more than 5,000 sections', Array(5001).fill(createSection())],
  ['a path of one vertex', [createSection({ path: [[45, 9]] })]],
  ['a latitude out of range', [createSection({ startLat: 95 })]],
  [
    'a vertex out of range',
    [
      createSection({
        path: [
          [45, 9],
          [45, 181],
        ],
      }),
    ],
  ],
  [
    'a vertex that is text',
    [
      createSection({
        path: [
          [45, 9],
          ['45', '9'],
        ],
      }),
    ],
  ],
  ['a length of zero', [createSection({ lengthM: 0 })]],
  ['a limit that is text', [createSection({ limitKmh: '130' })]],
])('a payload with %s is invalid', (_, sections) => {
  expect(sectionsPayloadSchema.safeParse({ version: 1, sections }).success).toBe(false);
});
