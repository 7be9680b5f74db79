const en = {
  topics: { disclaimer: 'Disclaimer', privacy: 'Privacy', credits: 'Data credits' },
  drivingAid: {
    title: 'A driving aid only',
    body: 'You stay responsible for obeying limits and the law. Road signs always come first.',
  },
  eyesOnRoad: { title: 'Eyes on the road', body: 'Set it up before you leave. Alerts are spoken.' },
  estimates: {
    title: 'Figures come from GPS',
    body: 'They are not an official measurement, and they do not know about roadworks or temporary limits.',
  },
  listed: {
    title: 'Listed sections',
    body: 'Tratta shows sections from public lists. It cannot tell whether enforcement is switched on, and a section may be missing.',
  },
  onDevice: {
    title: 'Nothing leaves your phone',
    body: 'Your location and speed are never sent or stored.',
  },
  noAccount: {
    title: 'No account, no analytics',
    body: 'Tratta collects no data about you and shows no advertising.',
  },
  storedData: {
    title: 'What is kept on this phone',
    body: 'The section database, your settings, and your favourites, notes and mutes. On an iPhone, your own backup can include them.',
  },
  network: {
    title: 'What uses the network',
    body: 'Downloading the sections, which sends nothing about you, and purchases, which your app store handles.',
  },
  ministry: {
    title: 'Roads, names and kilometre posts',
    body: 'Ministero delle Infrastrutture e dei Trasporti, device register (CC BY 3.0 IT), with the lists of Polizia di Stato and the motorway operators.',
  },
  openStreetMap: {
    title: 'Routes and limits',
    body: '© OpenStreetMap contributors. The section database is available under the Open Database Licence (ODbL): openstreetmap.org/copyright',
  },
  calibration: {
    title: 'Gantry positions',
    body: 'Calculated from kilometre posts, using positions published by Autostrade per l’Italia and OpenStreetMap. They have not been surveyed.',
  },
};

const it: typeof en = {
  topics: { disclaimer: 'Avvertenze', privacy: 'Privacy', credits: 'Fonti dei dati' },
  drivingAid: {
    title: 'Solo un aiuto alla guida',
    body: 'Il rispetto dei limiti e della legge resta tua responsabilità. La segnaletica prevale sempre.',
  },
  eyesOnRoad: {
    title: 'Occhi sulla strada',
    body: 'Imposta tutto prima di partire. Gli avvisi sono vocali.',
  },
  estimates: {
    title: 'I valori vengono dal GPS',
    body: 'Non sono una misura ufficiale e non tengono conto di cantieri o limiti temporanei.',
  },
  listed: {
    title: 'Tratte in elenco',
    body: 'Le tratte provengono da elenchi pubblici. L’app non può sapere se il controllo è in funzione, e qualche tratta può mancare.',
  },
  onDevice: {
    title: 'Tutto resta sul telefono',
    body: 'Posizione e velocità non vengono mai inviate né salvate.',
  },
  noAccount: {
    title: 'Nessun account, nessuna statistica',
    body: 'Tratta non raccoglie dati su di te e non mostra pubblicità.',
  },
  storedData: {
    title: 'Cosa resta sul telefono',
    body: 'Il database delle tratte, le impostazioni, i preferiti, le note e le tratte silenziate. Su iPhone possono finire nel tuo backup.',
  },
  network: {
    title: 'Cosa usa la rete',
    body: 'Il download delle tratte, che non invia nulla su di te, e gli acquisti, gestiti dal tuo store.',
  },
  ministry: {
    title: 'Strade, nomi e chilometriche',
    body: 'Ministero delle Infrastrutture e dei Trasporti, elenco dei dispositivi (CC BY 3.0 IT), con gli elenchi della Polizia di Stato e dei gestori autostradali.',
  },
  openStreetMap: {
    title: 'Percorsi e limiti',
    body: '© OpenStreetMap contributors. Il database delle tratte è disponibile con licenza Open Database (ODbL): openstreetmap.org/copyright',
  },
  calibration: {
    title: 'Posizione dei portali',
    body: 'Calcolata dalle chilometriche, con le posizioni pubblicate da Autostrade per l’Italia e OpenStreetMap. Non è stata rilevata sul posto.',
  },
};

export const aboutMessages = { en, it };
