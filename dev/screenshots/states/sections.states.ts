import { defineStates } from '../screen-state';
import { openTab, pressControl, searchSections } from '../steps/control-steps';
import { publishSection } from '../steps/server-steps';
import { finishFirstRun, updateRecord } from '../steps/simulator-steps';
import { ALL_VARIANTS } from '../variants';

const NOTE = 'Roadworks until March';

const RECORD_STEPS = [
  updateRecord({ favourite: true, note: NOTE }),
  updateRecord({ muted: true }, 'a1-south-021200'),
  updateRecord({ favourite: true, muted: true }, 'a1-south-717450'),
];
const FAVOURITES_STEPS = [
  openTab('Sections'),
  pressControl(({ sections }) => sections.filters.favourites, 'radio'),
];
const MUTED_STEPS = [
  openTab('Sections'),
  pressControl(({ sections }) => sections.filters.muted, 'radio'),
];

export const SECTIONS_STATES = defineStates(
  'sections',
  [finishFirstRun()],
  [
    {
      name: 'all',
      steps: [openTab('Sections')],
      expectedText: ({ sections }) => sections.filters.favourites,
      variants: ALL_VARIANTS,
    },
    {
      name: 'search',
      steps: searchSections('foggia'),
      expectedText: () => 'Foggia Zona Industriale',
    },
    {
      name: 'no-results',
      steps: searchSections('Palermo'),
      expectedText: ({ sections }) => sections.empty.search.title,
    },
    {
      name: 'favourites',
      steps: [...RECORD_STEPS, ...FAVOURITES_STEPS],
      expectedText: () => 'Santa Maria Capua Vetere',
    },
    {
      name: 'favourites-empty',
      steps: FAVOURITES_STEPS,
      expectedText: ({ sections }) => sections.empty.favourites.title,
    },
    {
      name: 'muted',
      steps: [...RECORD_STEPS, ...MUTED_STEPS],
      expectedText: () => 'Santa Maria Capua Vetere',
    },
    {
      name: 'muted-empty',
      steps: MUTED_STEPS,
      expectedText: ({ sections }) => sections.empty.muted.title,
    },
    { name: 'note', steps: [...RECORD_STEPS, ...searchSections('lodi')], expectedText: () => NOTE },
    {
      name: 'inactive',
      steps: [
        publishSection((section) => ({ ...section, active: false })),
        ...searchSections('lodi'),
      ],
      expectedText: ({ sections }) => sections.inactive,
    },
    {
      name: 'delisted',
      steps: [...RECORD_STEPS, publishSection(() => null), ...FAVOURITES_STEPS],
      expectedText: ({ sections }) => sections.delisted,
    },
  ],
);
