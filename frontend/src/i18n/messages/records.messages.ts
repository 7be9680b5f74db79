const en = {
  muteAlerts: 'Mute alerts',
  muteAlertsDetail: 'No voice here. Figures still show.',
  note: 'Note',
  notePlaceholder: 'Add a reminder. Its first line shows as you approach.',
  saving: 'Saving',
  saved: 'Saved',
  notSaved: 'Not saved',
  noteFull: 'Note is full',
  deleteNote: 'Delete note',
  deleteNotePrompt: {
    title: 'Delete this note?',
    body: 'It is removed from this phone and cannot be brought back.',
  },
  deleteAll: 'Delete my records',
  deleteAllPrompt: {
    title: 'Delete your records?',
    body: 'All favourites, notes and mutes are removed from this phone and cannot be brought back. Settings and purchases stay.',
  },
  confirmDelete: 'Delete',
  deleteAllDetail: 'Favourites, notes and mutes',
  deleted: 'Your records were deleted',
  deleteFailed: 'Your records could not be deleted. Try again.',
  storageErrors: {
    writeFailed: {
      title: 'Your note or change was not saved',
      body: 'Free up some space before you close Tratta.',
    },
    unreadable: {
      title: 'Your saved records cannot be read',
      body: 'They are left as they are, and changes are not saved. To start again, use Delete my records in Settings.',
    },
    newerFormat: {
      title: 'Your records need a newer Tratta',
      body: 'Update the app to open them. Until then, changes are not saved.',
    },
  },
};

const it: typeof en = {
  muteAlerts: 'Silenzia avvisi',
  muteAlertsDetail: 'Niente voce. I valori restano visibili.',
  note: 'Nota',
  notePlaceholder: 'Aggiungi un promemoria. La prima riga compare quando ti avvicini.',
  saving: 'Salvataggio',
  saved: 'Salvata',
  notSaved: 'Non salvata',
  noteFull: 'Nota piena',
  deleteNote: 'Elimina nota',
  deleteNotePrompt: {
    title: 'Eliminare questa nota?',
    body: 'Viene rimossa dal telefono e non si può recuperare.',
  },
  deleteAll: 'Elimina i miei dati',
  deleteAllPrompt: {
    title: 'Eliminare i tuoi dati?',
    body: 'Preferiti, note e tratte silenziate vengono rimossi dal telefono e non si possono recuperare. Impostazioni e acquisti restano.',
  },
  confirmDelete: 'Elimina',
  deleteAllDetail: 'Preferiti, note e tratte silenziate',
  deleted: 'I tuoi dati sono stati eliminati',
  deleteFailed: 'Impossibile eliminare i tuoi dati. Riprova.',
  storageErrors: {
    writeFailed: {
      title: 'Nota o modifica non salvata',
      body: 'Libera un po’ di spazio prima di chiudere Tratta.',
    },
    unreadable: {
      title: 'Impossibile leggere i dati salvati',
      body: 'Restano intatti e le modifiche non vengono salvate. Per ricominciare, usa Elimina i miei dati nelle Impostazioni.',
    },
    newerFormat: {
      title: 'Serve una versione più recente',
      body: 'Aggiorna Tratta per aprire i tuoi dati. Fino ad allora le modifiche non vengono salvate.',
    },
  },
};

export const recordsMessages = { en, it };
