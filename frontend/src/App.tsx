import { StatusBar } from 'expo-status-bar';
import { Suspense, use, useEffect, useLayoutEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { OnboardingScreen } from '@/features/onboarding/screens/OnboardingScreen';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { AppRuntime } from '@/runtime/app-runtime';
import { RuntimeContext } from '@/runtime/runtime.context';
import { ThemeModeContext } from '@/theme/theme.context';

interface AppProps {
  runtimePromise: Promise<AppRuntime>;
}

function LoadedApp({ runtimePromise }: AppProps): ReactElement {
  const runtime = use(runtimePromise);
  const { mode } = useStore(runtime.theme);
  const step = useStore(runtime.onboarding, (state) => state.step);

  useLayoutEffect(() => runtime.screen.applyThemeMode(mode), [runtime, mode]);
  useEffect(() => runtime.screen.hideSplashScreen(), [runtime]);

  return (
    <RuntimeContext value={runtime}>
      <ThemeModeContext value={mode}>
        <StatusBar style={mode === 'night' ? 'light' : 'dark'} />
        {step ? <OnboardingScreen step={step} /> : <RootNavigator />}
      </ThemeModeContext>
    </RuntimeContext>
  );
}

/** Needs a `SafeAreaProvider` above it. The splash screen covers the wait for stored data. */
export function App({ runtimePromise }: AppProps): ReactElement {
  return (
    <Suspense>
      <LoadedApp runtimePromise={runtimePromise} />
    </Suspense>
  );
}
