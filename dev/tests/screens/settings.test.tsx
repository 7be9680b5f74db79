import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { pressControl, renderOnboardedApp, runAndSettle } from './render-app';
import './setup';

async function renderSettings() {
  const app = await renderOnboardedApp();
  await pressControl('Settings', 'tab');
  return app;
}

test('the Voice alerts switch changes voiceOn', async () => {
  const { runtime } = await renderSettings();
  await pressControl('Voice alerts', 'switch');
  expect(runtime.settings.getState().voiceOn).toBe(false);
});

test('the voice test speaks one phrase', async () => {
  const { services } = await renderSettings();
  await pressControl('Alert volume');
  expect(services.speech.getSpokenTexts()).toHaveLength(1);
});

test('a failed voice test is reported', async () => {
  const { services } = await renderSettings();
  services.speech.state.setState({ shouldFail: true });
  await pressControl('Alert volume');
  expect(screen.getByText(/^No voice/)).toBeOnTheScreen();
});

test.each([
  ['Decrease margin', 1, '0 km/h'],
  ['Increase margin', 9, '10 km/h'],
])('%s from %i km/h stops at %s', async (button, marginKmh, expectedText) => {
  const { runtime } = await renderSettings();
  await runAndSettle(() => runtime.settings.updateSettings({ marginKmh }));
  await pressControl(button);
  await pressControl(button);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the Night theme is applied to native controls', async () => {
  const { services } = await renderSettings();
  expect(services.screen.state.getState().themeMode).toBe('day');
  await pressControl('Night', 'radio');
  expect(services.screen.state.getState().themeMode).toBe('night');
});

test('the language setting overrides the phone language', async () => {
  await renderSettings();
  await pressControl('Italiano', 'radio');
  expect(screen.getByRole('tab', { name: 'Impostazioni' })).toBeSelected();
});

test.each([
  ['New driver', 'switch', 'New driver: your limit is 100'],
  ['Trailer or heavy lorry', 'radio', 'Trailer or over 12 t: your limit is 80'],
])('choosing %s lowers the limit on Drive', async (name, role, expectedText) => {
  const { vehicle } = await renderSettings();
  await pressControl('My vehicle and licence');
  await pressControl(name, role);
  await pressControl('Back');
  await pressControl('Drive', 'tab');
  await runAndSettle(() => vehicle.driveTo(1000, 125));
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  [true, 'Already up to date'],
  [false, 'Update failed. Check your connection'],
])('a manual update with isOnline %s reports "%s"', async (isOnline, expectedText) => {
  const { services } = await renderSettings();
  services.connectivity.setOnline(isOnline);
  await pressControl('Update database now');
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['available', true, 'Premium restored'],
  ['available', false, 'No purchase to restore on this store account.'],
  ['unavailable', true, 'Restore failed. Check your connection.'],
])(
  'a restore with the store %s and isPurchased %s reports "%s"',
  async (availability, isPurchased, expectedText) => {
    const { services } = await renderSettings();
    services.billing.state.setState({ availability });
    services.billing.setPurchased(isPurchased);
    await pressControl('Restore purchases');
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test('deleting records reports its result', async () => {
  await renderSettings();
  await pressControl('Delete my records');
  await pressControl('Delete');
  expect(screen.getByText('Your records were deleted')).toBeOnTheScreen();
});

test.each([
  ['Disclaimer', /You stay responsible/],
  ['Privacy', /never sent or stored/],
  ['Data credits', /OpenStreetMap contributors/],
])('%s opens its text', async (button, expectedText) => {
  await renderSettings();
  await pressControl(button);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a segmented control turns into a column at font scale 2', async () => {
  await renderSettings();
  expect(screen.getByLabelText('Theme')).toHaveStyle({ flexDirection: 'row' });
  await runAndSettle(() =>
    Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 2 } }),
  );
  expect(screen.getByLabelText('Theme')).not.toHaveStyle({ flexDirection: 'row' });
});
