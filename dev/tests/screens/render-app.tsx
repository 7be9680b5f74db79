import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '@/App';
import { flushPromises, launchOnboardedApp } from '../support/launch-app';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Runs `action`, and waits for the stores and the screens to settle. */
export function runAndSettle(action = () => {}) {
  return act(async () => {
    await action();
    await flushPromises();
  });
}

export async function renderApp(app) {
  await render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <App runtimePromise={Promise.resolve(app.runtime)} />
    </SafeAreaProvider>,
  );
  await runAndSettle();
  return app;
}

export async function renderOnboardedApp(options = {}) {
  return renderApp(await launchOnboardedApp(options));
}

export async function pressControl(name, role = 'button') {
  await fireEvent.press(screen.getByRole(role, { name }));
  await runAndSettle();
}

export async function changeText(label, text) {
  await fireEvent.changeText(screen.getByLabelText(label), text);
  await runAndSettle();
}
