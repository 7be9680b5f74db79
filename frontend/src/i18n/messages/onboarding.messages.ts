const en = {
  formatStep: (stepNumber: number, stepCount: number): string => `${stepNumber} of ${stepCount}`,
  accept: 'I understand',
  continue: 'Continue',
  disclaimer: { label: 'Before you drive', title: 'Know your average, gantry to gantry' },
  foregroundPermission: { label: 'Location', title: 'Your average starts with your location' },
  backgroundPermission: {
    label: 'In the background',
    title: 'Hear the alerts behind any other app',
  },
  download: { label: 'Section database', title: 'Getting the sections onto your phone' },
  automatic: {
    title: 'Starts at the gantry',
    body: 'Tratta detects each section by itself. There is nothing to tap.',
  },
  precise: {
    title: 'Needs precise location',
    body: 'An approximate position cannot time a gantry.',
  },
  screenLocked: {
    title: 'Works with the screen locked',
    body: 'With location allowed all the time, alerts go on while you use another app.',
  },
  foregroundOnly: {
    title: 'Your choice',
    body: 'Without it, tracking stops whenever Tratta is not on screen.',
  },
  battery: {
    title: 'Stops when you do',
    body: 'Pause at any time. After 2 hours parked, it stops by itself.',
  },
  offline: {
    title: 'One small download',
    body: 'After this, Tratta works with no connection, in tunnels too.',
  },
  updates: {
    title: 'Kept up to date',
    body: 'New sections arrive quietly whenever you are online.',
  },
  downloading: 'Downloading sections',
  networkFailed: {
    title: 'Connection needed for first setup',
    body: 'Turn on Wi-Fi or mobile data, then try again.',
  },
  storageFailed: {
    title: 'The sections could not be saved',
    body: 'Free up some space on your phone, then try again.',
  },
};

const it: typeof en = {
  formatStep: (stepNumber, stepCount) => `${stepNumber} di ${stepCount}`,
  accept: 'Ho capito',
  continue: 'Continua',
  disclaimer: { label: 'Prima di partire', title: 'La tua velocità media, da portale a portale' },
  foregroundPermission: { label: 'Posizione', title: 'Per misurare serve la tua posizione' },
  backgroundPermission: { label: 'In background', title: 'Avvisi anche con il navigatore aperto' },
  download: { label: 'Database delle tratte', title: 'Le tratte arrivano sul tuo telefono' },
  automatic: {
    title: 'Parte dal portale',
    body: 'Ogni tratta è rilevata in automatico. Non devi toccare nulla.',
  },
  precise: {
    title: 'Serve la posizione esatta',
    body: 'Quella approssimativa non basta a rilevare un portale.',
  },
  screenLocked: {
    title: 'Funziona a schermo bloccato',
    body: 'Con la posizione sempre consentita, gli avvisi continuano mentre usi un’altra app.',
  },
  foregroundOnly: {
    title: 'Decidi tu',
    body: 'Altrimenti il monitoraggio si ferma quando Tratta non è sullo schermo.',
  },
  battery: {
    title: 'Si ferma con te',
    body: 'Metti in pausa quando vuoi. Dopo 2 ore di sosta si ferma in automatico.',
  },
  offline: {
    title: 'Un solo piccolo download',
    body: 'Poi Tratta funziona senza connessione, anche in galleria.',
  },
  updates: {
    title: 'Sempre aggiornato',
    body: 'Le nuove tratte arrivano da sole quando sei online.',
  },
  downloading: 'Download delle tratte',
  networkFailed: {
    title: 'Serve una connessione per il primo avvio',
    body: 'Attiva il Wi-Fi o i dati mobili, poi riprova.',
  },
  storageFailed: {
    title: 'Impossibile salvare le tratte',
    body: 'Libera un po’ di spazio sul telefono, poi riprova.',
  },
};

export const onboardingMessages = { en, it };
