import { useStore } from 'zustand';
import { useRuntime } from '@/runtime/runtime.context';
import { getMessages, type Messages } from './catalog';
import { FORMATTERS, type Formatter } from './format';

export interface I18n {
  messages: Messages;
  formatter: Formatter;
}

export function useI18n(): I18n {
  const { language } = useStore(useRuntime().language);
  return { messages: getMessages(language), formatter: FORMATTERS[language] };
}
