const EN_DIRECTIONS = new Map([
  ['north', 'Northbound'],
  ['south', 'Southbound'],
  ['east', 'Eastbound'],
  ['west', 'Westbound'],
]);

const IT_DIRECTIONS = new Map([
  ['north', 'Verso nord'],
  ['south', 'Verso sud'],
  ['east', 'Verso est'],
  ['west', 'Verso ovest'],
]);

const en = {
  appName: 'Tratta',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  retry: 'Retry',
  kmh: 'km/h',
  km: 'km',
  limit: 'Limit',
  length: 'Length',
  favourite: 'Favourite',
  muted: 'Muted',
  positionUnverified: 'Gantries unverified',
  positionUnverifiedDetail:
    'The gantries may not be where Tratta shows them. Follow the road signs.',
  followSigns: 'Follow the signs',
  lengthUncertain: 'Average may read high here',
  lengthUncertainDetail:
    'The map and the kilometre posts disagree on this length. Tratta uses the longer one.',
  tabs: { Drive: 'Drive', Sections: 'Sections', Settings: 'Settings' },
  /** A direction that is not a compass point is shown as the database gives it. */
  formatDirection: (direction: string): string => EN_DIRECTIONS.get(direction) ?? direction,
  formatSpokenSpeed: (speedKmh: number | null): string =>
    speedKmh === null ? 'not available' : `${speedKmh} kilometres per hour`,
  formatSpokenDistance: (km: string): string => `${km} kilometres`,
  formatSpokenDuration: (minutes: number, seconds: number): string =>
    `${minutes} ${minutes === 1 ? 'minute' : 'minutes'} ${seconds} ${seconds === 1 ? 'second' : 'seconds'}`,
};

const it: typeof en = {
  appName: 'Tratta',
  back: 'Indietro',
  cancel: 'Annulla',
  close: 'Chiudi',
  retry: 'Riprova',
  kmh: 'km/h',
  km: 'km',
  limit: 'Limite',
  length: 'Lunghezza',
  favourite: 'Preferita',
  muted: 'Silenziata',
  positionUnverified: 'Portali non verificati',
  positionUnverifiedDetail:
    'I portali potrebbero non essere dove li mostra l’app. Segui la segnaletica.',
  followSigns: 'Segui i cartelli',
  lengthUncertain: 'Qui la media può risultare più alta',
  lengthUncertainDetail:
    'Mappa e chilometriche non concordano sulla lunghezza. L’app usa la maggiore.',
  tabs: { Drive: 'Guida', Sections: 'Tratte', Settings: 'Impostazioni' },
  formatDirection: (direction) => IT_DIRECTIONS.get(direction) ?? direction,
  formatSpokenSpeed: (speedKmh) =>
    speedKmh === null ? 'non disponibile' : `${speedKmh} chilometri orari`,
  formatSpokenDistance: (km) => `${km} chilometri`,
  formatSpokenDuration: (minutes, seconds) =>
    `${minutes} ${minutes === 1 ? 'minuto' : 'minuti'} e ${seconds} ${seconds === 1 ? 'secondo' : 'secondi'}`,
};

export const commonMessages = { en, it };
