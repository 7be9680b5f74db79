import { defineStates } from '../screen-state';
import { fillField, openSection, pressControl } from '../steps/control-steps';
import { publishSection } from '../steps/server-steps';
import { fillDisk, finishFirstRun, updateRecord } from '../steps/simulator-steps';
import { ALL_VARIANTS } from '../variants';

const NOTE = 'Roadworks until March';
const OVERLONG_NOTE = 'Narrow lanes after the service area, and queues on Friday evenings. '.repeat(
  8,
);

const OPEN_STEPS = openSection('Milano Sud → Lodi');
const WRITE_NOTE_STEP = fillField(({ records }) => records.note, NOTE);

export const SECTION_DETAIL_STATES = defineStates(
  'section-detail',
  [finishFirstRun()],
  [
    {
      name: 'preview',
      steps: [...OPEN_STEPS, pressControl(({ common }) => common.favourite, 'switch')],
      expectedText: ({ sections }) => sections.timeAtLimit,
      variants: ALL_VARIANTS,
    },
    {
      name: 'length-uncertain',
      steps: openSection('Busalla → Ronco Scrivia'),
      expectedText: ({ common }) => common.lengthUncertainDetail,
    },
    {
      name: 'long-name',
      steps: openSection('Foggia Zona Industriale → Cerignola Est'),
      expectedText: ({ sections }) => sections.timeAtLimit,
    },
    {
      name: 'position-unverified',
      steps: [
        publishSection((section) => ({ ...section, positionUnverified: true })),
        ...OPEN_STEPS,
      ],
      expectedText: ({ common }) => common.positionUnverified,
    },
    {
      name: 'placeholder',
      steps: [
        // A path with no extent cannot be drawn.
        publishSection((section) => ({ ...section, path: [section.path[0]!, section.path[0]!] })),
        ...OPEN_STEPS,
      ],
      expectedText: ({ sections }) => sections.mapUnavailable,
    },
    {
      name: 'fields',
      steps: OPEN_STEPS,
      expectedText: ({ sections }) => sections.end,
      isScrolled: true,
    },
    { name: 'note-empty', steps: OPEN_STEPS, expectedText: () => '0/500', isScrolled: true },
    {
      name: 'note-editing',
      steps: [...OPEN_STEPS, WRITE_NOTE_STEP],
      expectedText: ({ records }) => records.saved,
      isScrolled: true,
    },
    {
      name: 'note-full',
      steps: [...OPEN_STEPS, fillField(({ records }) => records.note, OVERLONG_NOTE)],
      expectedText: ({ records }) => records.noteFull,
      isScrolled: true,
    },
    {
      name: 'note-save-failed',
      steps: [...OPEN_STEPS, fillDisk(), WRITE_NOTE_STEP],
      expectedText: ({ records }) => records.storageErrors.writeFailed.title,
      isScrolled: true,
    },
    {
      name: 'delete-confirmation',
      steps: [...OPEN_STEPS, WRITE_NOTE_STEP, pressControl(({ records }) => records.deleteNote)],
      expectedText: ({ records }) => records.deleteNotePrompt.title,
    },
    {
      name: 'inactive',
      steps: [publishSection((section) => ({ ...section, active: false })), ...OPEN_STEPS],
      expectedText: ({ sections }) => sections.inactiveDetail,
    },
    {
      name: 'delisted',
      steps: [
        updateRecord({ favourite: true, note: NOTE }),
        publishSection(() => null),
        ...OPEN_STEPS,
      ],
      expectedText: ({ sections }) => sections.delistedDetail,
    },
  ],
);
