import type { Language } from './language';
import { aboutMessages } from './messages/about.messages';
import { carMessages } from './messages/car.messages';
import { commonMessages } from './messages/common.messages';
import { driveMessages } from './messages/drive.messages';
import { hudMessages } from './messages/hud.messages';
import { notificationMessages } from './messages/notification.messages';
import { onboardingMessages } from './messages/onboarding.messages';
import { premiumMessages } from './messages/premium.messages';
import { recordsMessages } from './messages/records.messages';
import { sectionsMessages } from './messages/sections.messages';
import { settingsMessages } from './messages/settings.messages';
import { voiceMessages } from './messages/voice.messages';

const TOPICS = {
  about: aboutMessages,
  car: carMessages,
  common: commonMessages,
  drive: driveMessages,
  hud: hudMessages,
  notification: notificationMessages,
  onboarding: onboardingMessages,
  premium: premiumMessages,
  records: recordsMessages,
  sections: sectionsMessages,
  settings: settingsMessages,
  voice: voiceMessages,
};

export type Messages = { [Topic in keyof typeof TOPICS]: (typeof TOPICS)[Topic]['en'] };

function createCatalog(language: Language): Messages {
  const entries = Object.entries(TOPICS).map(([topic, translations]) => [
    topic,
    translations[language],
  ]);
  return Object.fromEntries(entries) as Messages;
}

const CATALOGS: Record<Language, Messages> = { en: createCatalog('en'), it: createCatalog('it') };

export function getMessages(language: Language): Messages {
  return CATALOGS[language];
}
