import { flushPromises, launchOnboardedApp, relaunchApp } from '../support/launch-app';

let app;
let billing;
let premium;

beforeEach(async () => {
  app = await launchOnboardedApp();
  ({ billing } = app.services);
  ({ premium } = app.runtime);
});

function getOutcome() {
  return {
    transaction: premium.getState().transaction,
    isPremium: app.runtime.settings.getState().premium,
  };
}

test('the price comes from the store', async () => {
  billing.state.setState({ price: '5,49 €' });
  await premium.loadPrice();
  expect(premium.getState().price).toEqual({ status: 'loaded', price: '5,49 €' });
});

test('an unavailable store gives no price', async () => {
  billing.state.setState({ availability: 'unavailable' });
  await premium.loadPrice();
  expect(premium.getState().price).toEqual({ status: 'unavailable' });
});

test('a slow price request that fails keeps the price of a later one', async () => {
  jest
    .spyOn(billing, 'getPrice')
    .mockImplementationOnce(() => flushPromises().then(() => Promise.reject(new Error('Timeout'))));
  await Promise.all([premium.loadPrice(), premium.loadPrice()]);
  expect(premium.getState().price.status).toBe('loaded');
});

test.each([
  ['purchased', { transaction: 'purchased', isPremium: true }],
  ['pending', { transaction: 'pending', isPremium: false }],
  ['cancelled', { transaction: 'cancelled', isPremium: false }],
  ['failed', { transaction: 'purchaseFailed', isPremium: false }],
])('purchase outcome %s gives %j', async (buyOutcome, expectedOutcome) => {
  billing.state.setState({ buyOutcome });
  await premium.buyPremium();
  expect(getOutcome()).toEqual(expectedOutcome);
});

test.each([
  ['cancelled', 'idle'],
  ['pending', 'pending'],
])(
  'loading the price after a %s purchase leaves the transaction %s',
  async (buyOutcome, expectedTransaction) => {
    billing.state.setState({ buyOutcome });
    await premium.buyPremium();
    await premium.loadPrice();
    expect(premium.getState().transaction).toBe(expectedTransaction);
  },
);

test('calls made during a purchase do nothing', async () => {
  await Promise.all([premium.buyPremium(), premium.buyPremium(), premium.restorePurchases()]);
  expect(billing.state.getState().calls).toEqual(['buy']);
});

test('a pending purchase that completes grants premium', async () => {
  billing.state.setState({ buyOutcome: 'pending' });
  await premium.buyPremium();
  billing.completePendingPurchase();
  expect(getOutcome()).toEqual({ transaction: 'purchased', isPremium: true });
});

test('a purchase that completes after the process is killed grants premium', async () => {
  billing.state.setState({ availability: 'hanging' });
  void premium.buyPremium();
  await flushPromises();
  billing.setPurchased(true);
  expect((await relaunchApp(app)).runtime.settings.getState().premium).toBe(true);
});

test.each([
  [true, { transaction: 'restored', isPremium: true }],
  [false, { transaction: 'nothingToRestore', isPremium: false }],
])('a restore with isPurchased %s gives %j', async (isPurchased, expectedOutcome) => {
  billing.setPurchased(isPurchased);
  await premium.restorePurchases();
  expect(getOutcome()).toEqual(expectedOutcome);
});

test('a failed restore keeps premium', async () => {
  await premium.buyPremium();
  billing.state.setState({ availability: 'unavailable' });
  await premium.restorePurchases();
  expect(getOutcome()).toEqual({ transaction: 'restoreFailed', isPremium: true });
});
