import { HybridAutoPlay, InformationTemplate } from '@iternio/react-native-auto-play';
import { Platform } from 'react-native';
import { createDeviceCarDisplay } from '@/services/device/car-display.service';
import { flushPromises } from './support/platform';

jest.mock('@iternio/react-native-auto-play', () => ({
  HybridAutoPlay: { addListener: jest.fn() },
  InformationTemplate: jest.fn(),
}));

const ROW_TITLES = ['Average', 'Target', 'Remaining', 'Voice'];
let carDisplay, listenersByEvent, template;

const emitCarEvent = (eventName) => listenersByEvent[eventName].forEach((listener) => listener());
const getTemplateConfig = () => InformationTemplate.mock.lastCall[0];
const getRowTexts = (items) => items.map((item) => [item.title.text, item.detailedText.text]);

function showPanel(value) {
  const rows = ROW_TITLES.map((title) => ({ title, value }));
  carDisplay.showPanel({ title: 'Tratta', rows, muteActionTitle: 'Mute voice' });
  return flushPromises();
}

beforeEach(() => {
  template = { setRootTemplate: jest.fn(), updateItems: jest.fn() };
  InformationTemplate.mockReset().mockReturnValue(template);
  listenersByEvent = { didConnect: new Set(), didDisconnect: new Set() };
  HybridAutoPlay.addListener.mockImplementation((eventName, listener) => {
    listenersByEvent[eventName].add(listener);
    return () => listenersByEvent[eventName].delete(listener);
  });
  carDisplay = createDeviceCarDisplay();
});

test('the refresh interval is 10 s on CarPlay and 1 s on Android Auto', () => {
  expect(carDisplay.minRefreshIntervalMs).toBe(Platform.select({ ios: 10_000, android: 1000 }));
});

test('the first panel becomes the root template', async () => {
  await showPanel('118');
  expect(template.setRootTemplate).toHaveBeenCalledTimes(1);
});

test('an update changes detailedText and keeps every row title', async () => {
  await showPanel('118');
  await showPanel('119');
  const [items] = template.updateItems.mock.lastCall;
  expect(getRowTexts(getTemplateConfig().items)).toEqual(ROW_TITLES.map((title) => [title, '118']));
  expect(getRowTexts(items)).toEqual(ROW_TITLES.map((title) => [title, '119']));
});

test('a burst of panels creates one template', async () => {
  await Promise.all(['1', '2', '3', '4', '5', '6', '7'].map(showPanel));
  expect(InformationTemplate).toHaveBeenCalledTimes(1);
});

test('a new connection gets a new template', async () => {
  await showPanel('118');
  emitCarEvent('didDisconnect');
  emitCarEvent('didConnect');
  await showPanel('119');
  expect(template.setRootTemplate).toHaveBeenCalledTimes(2);
});

test('a template that failed to show is retried by the next panel', async () => {
  template.setRootTemplate.mockRejectedValueOnce(new Error('screenManager not found'));
  await showPanel('118');
  await showPanel('119');
  expect(template.setRootTemplate).toHaveBeenCalledTimes(2);
});

test('a failed update creates no second template', async () => {
  template.updateItems.mockRejectedValueOnce(new Error('Host failure'));
  await Promise.all(['118', '119', '120'].map(showPanel));
  expect(InformationTemplate).toHaveBeenCalledTimes(1);
});

test('"Mute voice" is the only action', async () => {
  await showPanel('118');
  expect(getTemplateConfig().actions[Platform.OS].map((action) => action.title)).toEqual([
    'Mute voice',
  ]);
});

test('pressing the action calls the mute listener', async () => {
  const listener = jest.fn();
  carDisplay.subscribeToMuteAction(listener);
  await showPanel('118');
  getTemplateConfig().actions[Platform.OS][0].onPress();
  expect(listener).toHaveBeenCalledTimes(1);
});

test('connection changes are reported until unsubscribed', () => {
  const listener = jest.fn();
  const unsubscribe = carDisplay.subscribeToConnection(listener);
  emitCarEvent('didConnect');
  emitCarEvent('didDisconnect');
  unsubscribe();
  emitCarEvent('didConnect');
  expect(listener.mock.calls).toEqual([[true], [false]]);
});
