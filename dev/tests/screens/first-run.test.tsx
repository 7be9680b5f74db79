import { screen } from '@testing-library/react-native';
import { launchApp } from '../support/launch-app';
import { pressControl, renderApp } from './render-app';
import './setup';

async function completePermissionSteps() {
  await pressControl('I understand');
  await pressControl('Continue');
  await pressControl('Continue');
}

test('acceptance check 1: first run ends on Drive with the database version and section count', async () => {
  await renderApp(await launchApp());
  await completePermissionSteps();
  expect(screen.getByText('Database v1 · 8 Jan 2027 · 2 sections')).toBeOnTheScreen();
});

test('acceptance check 2: an offline first run shows Retry and keeps Drive locked', async () => {
  await renderApp(await launchApp({ isOnline: false }));
  await completePermissionSteps();
  expect(screen.getByText('Connection needed for first setup')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Drive' })).toBeNull();
});

test('Retry opens Drive once the server responds', async () => {
  const { services } = await renderApp(await launchApp());
  const failingInterceptorId = services.apiClient.interceptors.request.use(() =>
    Promise.reject(new Error('ECONNREFUSED')),
  );
  await completePermissionSteps();
  services.apiClient.interceptors.request.eject(failingInterceptorId);
  await pressControl('Retry');
  expect(screen.getByRole('tab', { name: 'Drive' })).toBeSelected();
});

test('a pending download shows a progress bar', async () => {
  const { services } = await renderApp(await launchApp());
  services.apiClient.interceptors.request.use(() => new Promise(() => {}));
  await completePermissionSteps();
  expect(screen.getByRole('progressbar', { name: 'Downloading sections' })).toBeOnTheScreen();
});

test('a full disk is not reported as a missing connection', async () => {
  const { services } = await renderApp(await launchApp());
  services.files.state.setState({ isDiskFull: true });
  await completePermissionSteps();
  expect(screen.getByText('The sections could not be saved')).toBeOnTheScreen();
});

test('a permission step has Continue as its only button', async () => {
  await renderApp(await launchApp());
  await pressControl('I understand');
  expect(screen.getByRole('button')).toHaveAccessibleName('Continue');
});

test('first run follows the language of an Italian phone', async () => {
  await renderApp(await launchApp({ languageTags: ['it-IT'] }));
  expect(screen.getByRole('button')).toHaveAccessibleName('Ho capito');
});

test('the splash screen is hidden after the first render', async () => {
  const { services } = await renderApp(await launchApp());
  expect(services.screen.state.getState().isSplashVisible).toBe(false);
});
