// Both car platforms forbid text that tells the driver to use the phone.
const en = {
  status: 'Status',
  muteVoice: 'Mute voice',
  voiceOn: 'Voice on',
  voiceMuted: 'Voice muted',
  sectionMuted: 'Section muted',
  noDatabase: 'Sections not downloaded yet',
  setupIncomplete: 'Setup not finished',
  estimated: 'Estimated',
  overLimit: 'Over the limit',
  formatPreviousAverage: (averageKmh: number): string => `Previous average ${averageKmh}`,
};

const it: typeof en = {
  status: 'Stato',
  muteVoice: 'Silenzia voce',
  voiceOn: 'Voce attiva',
  voiceMuted: 'Voce silenziata',
  sectionMuted: 'Tratta silenziata',
  noDatabase: 'Tratte non ancora scaricate',
  setupIncomplete: 'Configurazione non completata',
  estimated: 'Stima',
  overLimit: 'Oltre il limite',
  formatPreviousAverage: (averageKmh) => `Media precedente ${averageKmh}`,
};

export const carMessages = { en, it };
