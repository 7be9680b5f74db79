import type { RunEvent } from '@tratta/core';
import type { Language } from '@/i18n/language';
import { voiceMessages } from '@/i18n/messages/voice.messages';

function appendTarget(
  phrase: string,
  { targetKmh, limitKmh }: { targetKmh: number | null; limitKmh: number },
  language: Language,
): string {
  const messages = voiceMessages[language];
  if (targetKmh === null) return `${phrase}. ${messages.reduceSpeed}`;
  return targetKmh < limitKmh ? `${phrase}. ${messages.formatTarget(targetKmh)}` : phrase;
}

/** Returns `null` for an event that is not announced. */
export function formatPhrase(event: RunEvent, language: Language): string | null {
  const messages = voiceMessages[language];
  switch (event.type) {
    case 'entered':
      return messages.formatSectionStarted(event.limitKmh);
    case 'amber':
      return messages.closeToLimit;
    case 'red':
      return appendTarget(messages.formatOverLimit(event.average.displayedKmh), event, language);
    case 'halfway':
      return appendTarget(messages.formatHalfway(event.average.displayedKmh), event, language);
    case 'exited':
      return messages.formatSectionEnded(event.result.average.displayedKmh);
    case 'abandoned':
      return null;
  }
}
