const en = {
  formatSectionStarted: (limitKmh: number): string => `Section started, limit ${limitKmh}`,
  closeToLimit: 'Average close to the limit',
  formatOverLimit: (averageKmh: number): string => `Over the limit, average ${averageKmh}`,
  formatHalfway: (averageKmh: number): string => `Halfway, average ${averageKmh}`,
  formatTarget: (targetKmh: number): string => `Target ${targetKmh}`,
  reduceSpeed: 'Reduce speed safely',
  formatSectionEnded: (averageKmh: number): string => `Section ended, average ${averageKmh}`,
  testPhrase: 'This is how Tratta alerts sound',
};

const it: typeof en = {
  formatSectionStarted: (limitKmh) => `Inizio tratta, limite ${limitKmh}`,
  closeToLimit: 'Velocità media vicina al limite',
  formatOverLimit: (averageKmh) => `Limite superato, velocità media ${averageKmh}`,
  formatHalfway: (averageKmh) => `Metà tratta, velocità media ${averageKmh}`,
  formatTarget: (targetKmh) => `Massimo ${targetKmh}`,
  reduceSpeed: 'Rallenta in sicurezza',
  formatSectionEnded: (averageKmh) => `Fine tratta, velocità media ${averageKmh}`,
  testPhrase: 'Questa è la voce degli avvisi di Tratta',
};

export const voiceMessages = { en, it };
