import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Language } from '@/i18n/language';
import type { SpeechService } from '@/services/app-services';

interface FakeSpeechState {
  /** Oldest first. A phrase that failed is not listed. */
  phrases: { text: string; language: Language }[];
  stopCount: number;
  shouldFail: boolean;
}

export interface FakeSpeech extends SpeechService {
  state: StoreApi<FakeSpeechState>;
  getSpokenTexts: () => string[];
}

export function createFakeSpeech(): FakeSpeech {
  const state = createStore<FakeSpeechState>(() => ({
    phrases: [],
    stopCount: 0,
    shouldFail: false,
  }));
  return {
    state,
    getSpokenTexts: () => state.getState().phrases.map((phrase) => phrase.text),
    speakText: (text, language) => {
      const { phrases, shouldFail } = state.getState();
      if (shouldFail) return Promise.reject(new Error('speakText failed: shouldFail is true'));
      state.setState({ phrases: [...phrases, { text, language }] });
      return Promise.resolve();
    },
    stopSpeech: () => state.setState({ stopCount: state.getState().stopCount + 1 }),
  };
}
