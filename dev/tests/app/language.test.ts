import { launchApp, launchOnboardedApp, setForeground } from '../support/launch-app';

test.each([
  [['it-IT'], 'it'],
  [['it-CH', 'en-GB'], 'it'],
  [['en-US', 'it-IT'], 'en'],
  [['de-IT', 'it-IT'], 'it'],
  [['fr-FR'], 'en'],
  [[], 'en'],
])('phone languages %j select %s', async (languageTags, expectedLanguage) => {
  const { runtime } = await launchApp({ languageTags });
  expect(runtime.language.getState().language).toBe(expectedLanguage);
});

test('the setting overrides the phone language', async () => {
  const { runtime } = await launchApp({ languageTags: ['it-IT'] });
  await runtime.settings.updateSettings({ language: 'en' });
  expect(runtime.language.getState().language).toBe('en');
});

test('a changed phone language applies on return to the foreground', async () => {
  const app = await launchApp();
  app.services.locale.setLanguageTags(['it-IT']);
  await setForeground(app, true);
  expect(app.runtime.language.getState().language).toBe('it');
});

test('the notification text follows the language', async () => {
  const { runtime, services } = await launchOnboardedApp();
  await runtime.settings.updateSettings({ language: 'it' });
  const { notification } = services.location.state.getState().subscription;
  expect(notification.title).toBe('Tratta: monitoraggio attivo');
});
