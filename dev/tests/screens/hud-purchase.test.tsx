import { screen, userEvent } from '@testing-library/react-native';
import { createTestSection, FIRST_SECTION } from '../support/test-sections';
import { pressControl, renderOnboardedApp, runAndSettle } from './render-app';
import './setup';

const BUY_BUTTON = 'Buy for €4.99';

async function renderPurchaseSheet(billingState = {}, options = {}) {
  const app = await renderOnboardedApp(options);
  app.services.billing.state.setState(billingState);
  await pressControl('HUD');
  return app;
}

async function renderHud(options = {}) {
  const app = await renderPurchaseSheet({}, options);
  await pressControl(BUY_BUTTON);
  return app;
}

function pressHud(durationMs) {
  return userEvent.longPress(screen.getByRole('button', { name: 'Exit HUD' }), {
    duration: durationMs,
  });
}

test('acceptance check 11: a purchase opens the mirrored HUD, and a long press exits', async () => {
  await renderPurchaseSheet();
  await pressControl(BUY_BUTTON);
  expect(screen.getByTestId('hud-mirror')).toHaveStyle({ transform: [{ scaleY: -1 }] });
  await pressHud(2100);
  expect(screen.getByRole('tab', { name: 'Drive' })).toBeSelected();
});

describe('purchase sheet', () => {
  test.each([
    ['hanging', 'Getting the price…'],
    ['unavailable', 'The store is not available. Check your connection.'],
  ])('with the store %s there is no price', async (availability, expectedText) => {
    await renderPurchaseSheet({ availability });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByText(/€/)).toBeNull();
  });

  test.each([
    ['pending', /^Payment pending/],
    ['cancelled', /^Purchase cancelled/],
    ['failed', /^The purchase did not go through/],
  ])('a %s purchase is reported in the sheet', async (buyOutcome, expectedText) => {
    await renderPurchaseSheet({ buyOutcome });
    await pressControl(BUY_BUTTON);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('a restored purchase opens the HUD', async () => {
    const { services } = await renderPurchaseSheet();
    services.billing.setPurchased(true);
    await pressControl('Restore');
    expect(screen.getByTestId('hud-mirror')).toBeOnTheScreen();
  });

  test('Close dismisses the sheet', async () => {
    await renderPurchaseSheet();
    await pressControl('Close');
    expect(screen.queryByText(BUY_BUTTON)).toBeNull();
  });
});

describe('HUD', () => {
  test('the HUD shows the current speed, the average and the limit', async () => {
    const { vehicle } = await renderHud();
    await runAndSettle(() => vehicle.driveTo(2000, 120));
    expect(screen.getByLabelText('Current, 120 kilometres per hour')).toBeOnTheScreen();
    expect(screen.getByLabelText('Average, 120 kilometres per hour')).toBeOnTheScreen();
    expect(screen.getByLabelText('Limit, 130 kilometres per hour')).toBeOnTheScreen();
  });

  test('between consecutive sections the HUD shows the final average with the new limit', async () => {
    const sections = [FIRST_SECTION, createTestSection(10_000, 15_000, { limitKmh: 110 })];
    const { vehicle } = await renderHud({ sectionsPayload: { version: 1, sections } });
    await runAndSettle(() => vehicle.driveTo(10_150, 120));
    expect(screen.getByLabelText('Final average, 120 kilometres per hour')).toBeOnTheScreen();
    expect(screen.getByLabelText('Limit, 110 kilometres per hour')).toBeOnTheScreen();
  });

  test('a press shorter than 2 s does not exit', async () => {
    await renderHud();
    await pressHud(1800);
    expect(screen.getByTestId('hud-mirror')).toBeOnTheScreen();
  });

  test('full brightness lasts until exit', async () => {
    const { services } = await renderHud();
    expect(services.screen.state.getState().isMaxBrightness).toBe(true);
    await pressHud(2100);
    expect(services.screen.state.getState().isMaxBrightness).toBe(false);
  });

  test('the HUD holds a wake lock', async () => {
    const { services } = await renderHud();
    expect(services.screen.state.getState().wakeLockTags).toEqual(['hud']);
  });

  test('the HUD opens for a premium user while the store is unavailable', async () => {
    const { services } = await renderHud();
    await pressHud(2100);
    services.billing.state.setState({ availability: 'unavailable' });
    await pressControl('HUD');
    expect(screen.getByTestId('hud-mirror')).toBeOnTheScreen();
  });
});
