import { loadSectionsPayload } from '@tratta/backend';
import { groupEntriesByRoad } from '@/features/sections/utils/road-groups';
import { createSearchEntries, searchEntries } from '@/features/sections/utils/section-search';
import { createTestSection } from '../support/test-sections';

const REAL_SECTIONS = loadSectionsPayload().sections;

function searchSections(query, sections = REAL_SECTIONS) {
  return searchEntries(createSearchEntries(sections, new Map()), query, 'all').map(
    (entry) => entry.section,
  );
}

test.each([
  ['forli', 'Forlì'],
  ['FORLÌ', 'Forlì'],
  ['lodi a1', 'Lodi'],
  ['milano', 'Milano'],
  ['santa maria', 'Santa Maria'],
  ['maria, santa', 'Santa Maria'],
  ['nocera pagani', 'Nocera-Pagani'],
  ['nodo a23', 'Nodo A4-A23'],
])('"%s" finds the sections named %s', (query, name) => {
  const expectedSections = REAL_SECTIONS.filter(({ startName, endName }) =>
    `${startName} ${endName}`.includes(name),
  );
  expect(expectedSections).not.toHaveLength(0);
  expect(searchSections(query)).toEqual(expectedSections);
});

test.each([
  ['A1', 'A1'],
  ['a 14', 'A14'],
  ['A-14', 'A14'],
  [' t1 ', 'T1'],
  ['tangenziale napoli', 'A56'],
  ['traforo', 'T1'],
])('"%s" lists the %s and no other road', (query, expectedRoad) => {
  expect(searchSections(query)).toEqual(REAL_SECTIONS.filter(({ road }) => road === expectedRoad));
});

test.each(['', '   ', '(*'])('"%s" has no word and lists every section', (query) => {
  expect(searchSections(query)).toHaveLength(REAL_SECTIONS.length);
});

test.each(['sant elpidio', 'santelpidio', 'sant’elpidio'])(
  '"%s" finds a name with an apostrophe',
  (query) => {
    const section = createTestSection(0, 5000, { startName: "Sant'Elpidio" });
    expect(searchSections(query, [section])).toEqual([section]);
  },
);

test.each(['a1 sud', 'southbound A1'])('"%s" lists one direction of the road', (query) => {
  expect(searchSections(query)).toEqual(
    REAL_SECTIONS.filter(({ road, direction }) => road === 'A1' && direction === 'south'),
  );
});

test('roads are grouped in numeric order', () => {
  const sections = ['T1', 'A10', 'A2', 'A10'].map((road, index) =>
    createTestSection(index, 5000, { road }),
  );
  const groups = groupEntriesByRoad(createSearchEntries(sections, new Map()));
  expect(groups.map(({ road }) => road)).toEqual(['A2', 'A10', 'T1']);
});
