const en = {
  saveFailed: {
    title: 'Your settings were not saved',
    body: 'They apply until Tratta closes. Free up some space.',
  },
  alerts: 'Alerts',
  voiceAlerts: 'Voice alerts',
  alertVolume: 'Alert volume',
  testVoice: 'Test',
  voiceTest: {
    idle: 'Uses the system volume',
    speaking: 'Speaking…',
    spoken: 'Too quiet? Use the volume buttons',
    failed: 'No voice. Check your phone’s text-to-speech settings',
  },
  margin: 'Margin',
  marginDetail: 'Warns this far below the limit',
  decreaseMargin: 'Decrease margin',
  increaseMargin: 'Increase margin',

  vehicleAndLicence: 'My vehicle and licence',
  vehicle: 'Vehicle',
  vehicleClasses: {
    car: { title: 'Car or motorcycle', body: 'The section’s own limit' },
    camperOrCoach: {
      title: 'Camper, lorry or coach',
      body: 'Camper or lorry of 3.5 to 12 t; coach over 8 t',
    },
    trailerOrHeavyLorry: {
      title: 'Trailer or heavy lorry',
      body: 'Towing a trailer or caravan; lorry over 12 t',
    },
  },
  licence: 'Licence',
  newDriver: { title: 'New driver', body: 'First three years of a licence' },
  signsFirst: 'Road signs come first',
  formatLowestLimit: (rainLimitKmh: number): string =>
    `Tratta uses the lowest limit that applies to you. In rain or snow, tap the cloud on Drive for ${rainLimitKmh} km/h.`,

  display: 'Display',
  theme: 'Theme',
  themeDetail: 'Auto follows sunset and sunrise',
  themes: { auto: 'Auto', day: 'Day', night: 'Night' },
  language: 'Language',
  languages: { auto: 'Phone', it: 'Italiano', en: 'English' },
  units: 'Units',

  database: 'Section database',
  updateDatabase: 'Update database now',
  sync: {
    idle: 'Also updates by itself when online',
    downloading: 'Updating…',
    updated: 'Database updated',
    upToDate: 'Already up to date',
    networkFailed: 'Update failed. Check your connection',
    storageFailed: 'Update failed. Free up some space',
  },
  lastSync: 'Last sync',
  neverSynced: 'Never',
  installedDatabase: 'On this phone',
  formatDatabaseVersion: (version: number): string => `Version ${version}`,

  premiumAndRecords: 'Premium and records',
  premiumActive: 'HUD is unlocked',
  premiumOffer: 'Unlock the head-up display',
  restorePurchases: 'Restore purchases',

  about: 'About',
  version: 'Version',
};

const it: typeof en = {
  saveFailed: {
    title: 'Impostazioni non salvate',
    body: 'Valgono finché Tratta resta aperta. Libera un po’ di spazio.',
  },
  alerts: 'Avvisi',
  voiceAlerts: 'Avvisi vocali',
  alertVolume: 'Volume avvisi',
  testVoice: 'Prova',
  voiceTest: {
    idle: 'Usa il volume di sistema',
    speaking: 'In riproduzione…',
    spoken: 'Troppo basso? Usa i tasti del volume',
    failed: 'Nessuna voce. Controlla la sintesi vocale del telefono',
  },
  margin: 'Margine',
  marginDetail: 'Avvisa prima del limite',
  decreaseMargin: 'Riduci il margine',
  increaseMargin: 'Aumenta il margine',

  vehicleAndLicence: 'Veicolo e patente',
  vehicle: 'Veicolo',
  vehicleClasses: {
    car: { title: 'Auto o moto', body: 'Il limite della tratta' },
    camperOrCoach: {
      title: 'Camper, camion o pullman',
      body: 'Camper o camion da 3,5 a 12 t; pullman oltre 8 t',
    },
    trailerOrHeavyLorry: {
      title: 'Traino o camion pesante',
      body: 'Con rimorchio o roulotte; camion oltre 12 t',
    },
  },
  licence: 'Patente',
  newDriver: { title: 'Neopatentato', body: 'Primi tre anni di patente' },
  signsFirst: 'La segnaletica prevale sempre',
  formatLowestLimit: (rainLimitKmh) =>
    `Tratta usa il limite più basso che vale per te. Con pioggia o neve, tocca la nuvola in Guida per i ${rainLimitKmh} km/h.`,

  display: 'Aspetto',
  theme: 'Tema',
  themeDetail: 'Auto segue tramonto e alba',
  themes: { auto: 'Auto', day: 'Giorno', night: 'Notte' },
  language: 'Lingua',
  languages: { auto: 'Telefono', it: 'Italiano', en: 'English' },
  units: 'Unità',

  database: 'Database delle tratte',
  updateDatabase: 'Aggiorna ora il database',
  sync: {
    idle: 'Si aggiorna anche da solo quando sei online',
    downloading: 'Aggiornamento…',
    updated: 'Database aggiornato',
    upToDate: 'È già aggiornato',
    networkFailed: 'Non riuscito. Controlla la connessione',
    storageFailed: 'Non riuscito. Libera un po’ di spazio',
  },
  lastSync: 'Ultimo controllo',
  neverSynced: 'Mai',
  installedDatabase: 'Su questo telefono',
  formatDatabaseVersion: (version) => `Versione ${version}`,

  premiumAndRecords: 'Premium e dati personali',
  premiumActive: 'L’HUD è sbloccato',
  premiumOffer: 'Sblocca l’head-up display',
  restorePurchases: 'Ripristina acquisti',

  about: 'Informazioni',
  version: 'Versione',
};

export const settingsMessages = { en, it };
