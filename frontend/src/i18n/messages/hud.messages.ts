const en = {
  exit: 'Exit HUD',
  exitHint: 'Press for 2 seconds to exit',
  keepPressing: 'Keep pressing to exit',
};

const it: typeof en = {
  exit: 'Esci dall’HUD',
  exitHint: 'Premi per 2 secondi per uscire',
  keepPressing: 'Tieni premuto per uscire',
};

export const hudMessages = { en, it };
