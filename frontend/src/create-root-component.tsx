import type { ComponentType } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import type { AppRuntime } from '@/runtime/app-runtime';
import { App } from './App';

/** The runtime is created by the entry file, because it outlives every mount of the screens. */
export function createRootComponent(runtimePromise: Promise<AppRuntime>): ComponentType {
  return function Root() {
    return (
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <App runtimePromise={runtimePromise} />
      </SafeAreaProvider>
    );
  };
}
