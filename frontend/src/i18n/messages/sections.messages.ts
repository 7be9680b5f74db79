const en = {
  formatCount: (count: number): string => `${count} ${count === 1 ? 'section' : 'sections'}`,
  search: 'Search road or place',
  clearSearch: 'Clear search',
  filter: 'Filter',
  filters: { all: 'All', favourites: 'Favourites', muted: 'Muted' },
  showAll: 'Show all sections',
  empty: {
    search: { title: 'No sections found', body: 'Try a road such as A1, or the name of an exit.' },
    favourites: {
      title: 'No favourites yet',
      body: 'Star the sections that you drive often, and they appear here.',
    },
    muted: {
      title: 'No muted sections',
      body: 'Open a section and switch on Mute alerts to drive it in silence.',
    },
  },
  listed: 'Listed',
  inactive: 'Inactive',
  inactiveDetail: 'Tratta gives no figures or alerts here.',
  delisted: 'Section no longer listed',
  delistedDetail: 'Your star, mute and note are kept.',

  detailTitle: 'Section',
  formatRouteLabel: (startName: string, endName: string): string =>
    `Route from ${startName} to ${endName}`,
  north: 'N',
  mapUnavailable: 'Map needs connection',
  timeAtLimit: 'Time at limit',
  details: 'Details',
  road: 'Road',
  direction: 'Direction',
  start: 'Start gantry',
  end: 'End gantry',
  status: 'Status',
  updated: 'Updated',
  id: 'Reference',
};

const it: typeof en = {
  formatCount: (count) => `${count} ${count === 1 ? 'tratta' : 'tratte'}`,
  search: 'Cerca autostrada o località',
  clearSearch: 'Cancella la ricerca',
  filter: 'Filtro',
  filters: { all: 'Tutte', favourites: 'Preferiti', muted: 'Silenziate' },
  showAll: 'Mostra tutte le tratte',
  empty: {
    search: {
      title: 'Nessuna tratta trovata',
      body: 'Prova con un’autostrada, come A1, o con il nome di un’uscita.',
    },
    favourites: {
      title: 'Ancora nessun preferito',
      body: 'Tocca la stella di una tratta che percorri spesso.',
    },
    muted: {
      title: 'Nessuna tratta silenziata',
      body: 'Apri una tratta e attiva Silenzia avvisi per percorrerla senza voce.',
    },
  },
  listed: 'In elenco',
  inactive: 'Sospesa',
  inactiveDetail: 'Qui l’app non mostra valori e non dà avvisi.',
  delisted: 'Tratta non più in elenco',
  delistedDetail: 'Stella, nota e preferenze restano salvate.',

  detailTitle: 'Dettaglio tratta',
  formatRouteLabel: (startName, endName) => `Percorso da ${startName} a ${endName}`,
  north: 'N',
  mapUnavailable: 'La mappa richiede una connessione',
  timeAtLimit: 'Tempo min.',
  details: 'Dettagli',
  road: 'Autostrada',
  direction: 'Direzione',
  start: 'Portale d’inizio',
  end: 'Portale di fine',
  status: 'Stato',
  updated: 'Aggiornata',
  id: 'Riferimento',
};

export const sectionsMessages = { en, it };
