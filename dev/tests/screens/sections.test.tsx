import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import * as sectionSearchHook from '@/features/sections/hooks/use-section-search';
import * as sectionText from '@/features/sections/utils/section-text';
import { relaunchApp } from '../support/launch-app';
import { createTestSection, FIRST_SECTION } from '../support/test-sections';
import { changeText, pressControl, renderOnboardedApp, runAndSettle } from './render-app';
import './setup';

const FIRST_ROW = /^A1, Alfa → Bravo/;
const NOTE = 'Roadworks till March';

async function renderSections(options = {}) {
  const app = await renderOnboardedApp(options);
  await pressControl('Sections', 'tab');
  return app;
}

async function renderDetail(options = {}) {
  const app = await renderSections(options);
  await pressControl(FIRST_ROW);
  return app;
}

describe('list', () => {
  test('a row gives the road, names, direction, length and limit', async () => {
    await renderSections();
    expect(screen.getByRole('button', { name: FIRST_ROW })).toHaveAccessibleName(
      'A1, Alfa → Bravo, Southbound · 10.0 km, Limit, 130 kilometres per hour',
    );
  });

  test('a query keeps only the matching rows', async () => {
    await renderSections();
    await changeText('Search road or place', 'citta');
    expect(screen.getByRole('button', { name: /^A1, Città Nord/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: FIRST_ROW })).toBeNull();
  });

  test('a query with no match has an empty state', async () => {
    await renderSections();
    await changeText('Search road or place', 'zulu');
    expect(screen.getByText('No sections found')).toBeOnTheScreen();
  });

  test.each([
    ['Favourites', 'No favourites yet'],
    ['Muted', 'No muted sections'],
  ])('the empty %s filter reads "%s"', async (filter, expectedText) => {
    await renderSections();
    await pressControl(filter, 'radio');
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('a record with no section is listed as delisted', async () => {
    const { runtime } = await renderSections();
    await runAndSettle(() =>
      runtime.records.updateRecord(createTestSection(50_000, 55_000), { favourite: true }),
    );
    expect(screen.getByText('Section no longer listed')).toBeOnTheScreen();
  });

  test('a fix renders neither the list nor a row', async () => {
    // The screen calls the first function on every render, and a row calls the second.
    const useSectionSearch = jest.spyOn(sectionSearchHook, 'useSectionSearch');
    const formatSectionAccessibilityLabel = jest.spyOn(
      sectionText,
      'formatSectionAccessibilityLabel',
    );
    const countRenders = () =>
      [useSectionSearch, formatSectionAccessibilityLabel].map((spy) => spy.mock.calls.length);
    const { vehicle } = await renderSections();
    await runAndSettle(() => vehicle.driveTo(1000, 120));
    const renderCounts = countRenders();

    await runAndSettle(() => vehicle.driveFor(30, 140));

    expect(renderCounts).not.toContain(0);
    expect(countRenders()).toEqual(renderCounts);
  });

  test('acceptance check 10: a starred section shows its note under Favourites until records are deleted', async () => {
    await renderDetail();
    await pressControl('Favourite', 'switch');
    await changeText('Note', NOTE);
    await pressControl('Back');
    await pressControl('Favourites', 'radio');
    expect(screen.getByText(NOTE)).toBeOnTheScreen();

    await pressControl('Settings', 'tab');
    await pressControl('Delete my records');
    await pressControl('Delete');
    await pressControl('Sections', 'tab');
    expect(screen.getByText('No favourites yet')).toBeOnTheScreen();
  });
});

describe('detail', () => {
  test('the route preview is drawn offline', async () => {
    const { services } = await renderSections();
    services.connectivity.setOnline(false);
    await pressControl(FIRST_ROW);
    expect(screen.getByRole('img', { name: 'Route from Alfa to Bravo' })).toBeOnTheScreen();
  });

  test('a path with no extent shows the placeholder', async () => {
    const [vertex] = FIRST_SECTION.path;
    await renderDetail({
      sectionsPayload: { version: 1, sections: [{ ...FIRST_SECTION, path: [vertex, vertex] }] },
    });
    expect(screen.getByText('Map needs connection')).toBeOnTheScreen();
  });

  test('a typed note is stored with no further action', async () => {
    const app = await renderDetail();
    await changeText('Note', NOTE);
    const { runtime } = await relaunchApp(app);
    expect(runtime.records.getState().records.get(FIRST_SECTION.id).note).toBe(NOTE);
  });

  test('the counter stops at 500 emoji', async () => {
    await renderDetail();
    await changeText('Note', '🚗'.repeat(501));
    expect(screen.getByText(/500\/500/)).toBeOnTheScreen();
  });

  describe('after typing a note with a full disk', () => {
    beforeEach(async () => {
      const { services } = await renderDetail();
      services.files.state.setState({ isDiskFull: true });
      await changeText('Note', NOTE);
    });

    test('the failure is shown', () => {
      expect(screen.getByText('Your note or change was not saved')).toBeOnTheScreen();
    });

    test('the failure is announced to the screen reader', () => {
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
        'Your note or change was not saved',
      );
    });

    test('the text stays on screen', () => {
      expect(screen.getByLabelText('Note')).toHaveDisplayValue(NOTE);
    });
  });

  test.each([
    ['Delete', ''],
    ['Cancel', NOTE],
  ])('%s in the confirmation leaves the note as "%s"', async (button, expectedNote) => {
    await renderDetail();
    await changeText('Note', NOTE);
    await pressControl('Delete note');
    await pressControl(button);
    expect(screen.getByLabelText('Note')).toHaveDisplayValue(expectedNote);
  });

  test('acceptance check 9: a section muted in its detail shows figures with no voice', async () => {
    const { vehicle, services } = await renderDetail();
    await pressControl('Mute alerts', 'switch');
    await pressControl('Back');
    await pressControl('Drive', 'tab');
    await runAndSettle(() => vehicle.driveTo(6000, 120));
    expect(screen.getByLabelText('Average, 120 kilometres per hour')).toBeOnTheScreen();
    expect(services.speech.getSpokenTexts()).toEqual([]);
  });
});
