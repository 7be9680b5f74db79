import { createFakeServices } from '../../fakes/create-fake-services';
import {
  flushPromises,
  launchAppWithServices,
  launchOnboardedApp,
  relaunchApp,
  setForeground,
} from '../support/launch-app';
import { DAY_MS } from '../support/time-units';

async function launchAppAndBuy(buyOutcome) {
  const app = await launchOnboardedApp();
  app.services.billing.state.setState({ buyOutcome });
  await app.runtime.premium.buyPremium();
  app.services.billing.state.setState({ calls: [] });
  return app;
}

function isPremium({ runtime }) {
  return runtime.settings.getState().premium;
}

function getBillingCalls({ services }) {
  return services.billing.state.getState().calls;
}

test('the launch of a free user does not contact the store', async () => {
  expect(getBillingCalls(await relaunchApp(await launchOnboardedApp()))).toEqual([]);
});

test('a launch after a cancelled purchase does not contact the store', async () => {
  expect(getBillingCalls(await relaunchApp(await launchAppAndBuy('cancelled')))).toEqual([]);
});

describe('after a purchase', () => {
  let app;

  beforeEach(async () => {
    app = await launchAppAndBuy('purchased');
  });

  test('a store error at launch keeps premium', async () => {
    const services = createFakeServices({ backingStore: app.services.backingStore });
    services.billing.state.setState({ availability: 'unavailable' });
    const relaunchedApp = await launchAppWithServices(services);
    expect(getBillingCalls(relaunchedApp)).toEqual(['isPremium']);
    expect(isPremium(relaunchedApp)).toBe(true);
  });

  test('a refund clears premium', () => {
    app.services.billing.refundPurchase();
    expect(isPremium(app)).toBe(false);
  });

  test('a refund while the app is closed clears premium at the next launch', async () => {
    app.services.billing.setPurchased(false);
    expect(isPremium(await relaunchApp(app))).toBe(false);
  });
});

describe('with a pending purchase', () => {
  let app;

  beforeEach(async () => {
    app = await launchAppAndBuy('pending');
  });

  test('its completion is found at a later launch', async () => {
    await relaunchApp(app);
    app.services.billing.setPurchased(true);
    expect(isPremium(await relaunchApp(app))).toBe(true);
  });

  test('its completion is found on return to the foreground', async () => {
    app.services.billing.setPurchased(true);
    await setForeground(app, true);
    expect(isPremium(app)).toBe(true);
  });

  test('the store is not contacted during a run', async () => {
    app.vehicle.driveTo(1000, 120);
    await setForeground(app, true);
    expect(getBillingCalls(app)).toEqual([]);
  });

  test('the store is not contacted after 30 days', async () => {
    const wallTimeMs = app.services.clock.getWallTimeMs() + 30 * DAY_MS;
    expect(getBillingCalls(await relaunchApp(app, { wallTimeMs }))).toEqual([]);
  });

  test('a slow negative check does not undo its completion', async () => {
    let resolveCheck;
    jest
      .spyOn(app.services.billing, 'isPremium')
      .mockReturnValue(new Promise((resolve) => (resolveCheck = resolve)));
    await setForeground(app, true);
    app.services.billing.completePendingPurchase();
    resolveCheck(false);
    await flushPromises();
    expect(isPremium(app)).toBe(true);
  });
});
