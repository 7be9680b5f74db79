import { loadSectionsPayload } from '@tratta/backend';
import { startBrowserSession } from '../../browser/browser-session';
import { findClippedText } from '../../screenshots/clipped-text';

const BUILD_TIMEOUT_MS = 240_000;
const DESKTOP_VIEWPORT = { width: 1440, height: 900 };
const PHONE_VIEWPORT = { width: 390, height: 844 };
const EXPECTED_COUNT_TEXT = `${loadSectionsPayload().sections.length} sections`;

let session;

beforeAll(async () => {
  session = await startBrowserSession();
}, BUILD_TIMEOUT_MS);

afterAll(() => session?.closeSession());

async function openPreview() {
  const preview = await session.createPage({ viewport: DESKTOP_VIEWPORT });
  await preview.page.clock.install();
  await preview.page.goto('/');
  return preview;
}

function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function acceptFirstRun(page) {
  await pressButton(page, 'I understand');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Continue');
}

/** Waits for the Drive screen, runs the page's timers for 30 s, and reads the average's label. */
async function readAverageAfter30Seconds(page) {
  await page.getByRole('tab', { name: 'Drive' }).waitFor();
  await page.clock.runFor(30_000);
  return page.getByLabel(/^Average, \d/).getAttribute('aria-label', { timeout: 5000 });
}

async function readSectionCount(page) {
  await page.getByRole('tab', { name: 'Sections' }).click();
  return page
    .locator('#app')
    .getByText(/^\d+ sections$/)
    .textContent();
}

describe('first run against the real server', () => {
  let preview;
  let averageLabel;

  beforeAll(async () => {
    preview = await openPreview();
    await acceptFirstRun(preview.page);
    averageLabel = await readAverageAfter30Seconds(preview.page);
  });

  afterAll(() => preview?.page.close());

  test('shows a live average within 30 s with no further input', () => {
    expect(averageLabel).toMatch(/^Average, 12[0-2] kilometres per hour$/);
  });

  test('downloads every real section', async () => {
    expect(await readSectionCount(preview.page)).toBe(EXPECTED_COUNT_TEXT);
  });

  test('lists the spoken entry phrase', async () => {
    expect(await preview.page.getByText('Section started, limit 130').count()).toBe(1);
  });

  test('logs no console warning or error', () => {
    expect(preview.consoleProblems).toEqual([]);
  });

  test('requests only the preview server and the sections server', () => {
    const getHosts = (urls) => new Set(urls.map((url) => new URL(url).host));

    expect(getHosts(preview.requestUrls)).toEqual(getHosts([session.previewUrl, session.apiUrl]));
  });
});

describe('a fresh install', () => {
  let page;

  beforeEach(async () => {
    ({ page } = await openPreview());
  });

  afterEach(() => page?.close());

  test('Retry finishes a first run that began offline', async () => {
    await page.route('**/sections', (route) => route.abort('internetdisconnected'));
    await acceptFirstRun(page);
    await page.getByText('Connection needed for first setup').waitFor();

    await page.unrouteAll();
    await pressButton(page, 'Retry');

    expect(await readSectionCount(page)).toBe(EXPECTED_COUNT_TEXT);
  });

  test('a double tap advances first run by one step', async () => {
    await page.getByRole('button', { name: 'I understand' }).hover();
    await page.clock.pauseAt(Date.now() + 60_000);

    await page.getByRole('button', { name: 'I understand' }).dblclick();

    expect(await page.getByText(/^\d of 4$/).textContent()).toBe('2 of 4');
  });

  test('an offline reload drives on the stored database', async () => {
    await acceptFirstRun(page);
    await page.getByRole('tab', { name: 'Drive' }).waitFor();
    await page.getByRole('switch', { name: 'Network' }).uncheck();

    await page.reload();

    expect(await readAverageAfter30Seconds(page)).toMatch(/^Average, 12[0-2] /);
  });

  test('Reset returns to the first step of first run', async () => {
    await acceptFirstRun(page);
    await page.getByRole('tab', { name: 'Drive' }).waitFor();

    await pressButton(page, 'Reset');

    expect(await page.getByText(/^\d of 4$/).textContent()).toBe('1 of 4');
  });

  test('resizing to phone width keeps the screen and its typed text', async () => {
    await acceptFirstRun(page);
    await page.getByRole('tab', { name: 'Sections' }).click();
    await page.getByRole('searchbox').fill('lodi');

    await page.setViewportSize(PHONE_VIEWPORT);
    await page.getByRole('button', { name: 'Open simulator controls' }).waitFor();

    expect(await page.getByRole('searchbox').inputValue()).toBe('lodi');
  });
});

describe('findClippedText', () => {
  let page;

  beforeAll(async () => {
    ({ page } = await session.createPage());
  });

  test.each([
    ['', 'width: 20px; overflow: hidden', ['"Casalpusterlengo" is truncated']],
    ['', 'width: 20px; overflow-wrap: break-word', ['"Casalpusterlengo" breaks inside a word']],
    ['width: 20px; overflow: hidden', '', ['"Casalpusterlengo" overflows its container']],
    ['height: 5px; overflow: hidden', '', ['"Casalpusterlengo" overflows its container']],
    ['height: 5px; overflow: auto', '', []],
  ])('container style "%s" and text style "%s" give %j', async (outer, inner, expected) => {
    await page.setContent(
      `<div style="${outer}"><div style="${inner}">Casalpusterlengo</div></div>`,
    );

    expect(await findClippedText(page.locator('body'))).toEqual(expected);
  });
});
