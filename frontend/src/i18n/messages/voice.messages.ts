const en = {
  sectionStarted: (limitKmh: number): string => `Section started, limit ${limitKmh}`,
  closeToLimit: 'Average close to the limit',
  overLimit: (averageKmh: number): string => `Over the limit, average ${averageKmh}`,
  halfway: (averageKmh: number): string => `Halfway, average ${averageKmh}`,
  target: (targetKmh: number): string => `Target ${targetKmh}`,
  reduceSpeed: 'Reduce speed safely',
  sectionEnded: (averageKmh: number): string => `Section ended, average ${averageKmh}`,
  testPhrase: 'This is how Tratta alerts sound',
};

const it: typeof en = {
  sectionStarted: (limitKmh) => `Inizio tratta, limite ${limitKmh}`,
  closeToLimit: 'Velocità media vicina al limite',
  overLimit: (averageKmh) => `Limite superato, velocità media ${averageKmh}`,
  halfway: (averageKmh) => `Metà tratta, velocità media ${averageKmh}`,
  target: (targetKmh) => `Non superare ${targetKmh}`,
  reduceSpeed: 'Rallenta in sicurezza',
  sectionEnded: (averageKmh) => `Fine tratta, velocità media ${averageKmh}`,
  testPhrase: 'Questa è la voce degli avvisi di Tratta',
};

export const voiceMessages = { en, it };
