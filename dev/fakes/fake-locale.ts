import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LocaleService } from '@/services/app-services';

export interface FakeLocale extends LocaleService {
  state: StoreApi<{ languageTags: string[] }>;
  /** A change in the system settings. As on a phone, the app is not notified. */
  setLanguageTags: (languageTags: string[]) => void;
}

export function createFakeLocale(initialLanguageTags = ['en-GB']): FakeLocale {
  const state = createStore(() => ({ languageTags: initialLanguageTags }));
  return {
    state,
    setLanguageTags: (languageTags) => state.setState({ languageTags }),
    getLanguageTags: () => state.getState().languageTags,
  };
}
