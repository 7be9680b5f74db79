const en = {
  title: 'Tratta is monitoring sections',
  body: 'Your location and speed stay on this phone.',
};

const it: typeof en = {
  title: 'Tratta: monitoraggio attivo',
  body: 'Posizione e velocità restano su questo telefono.',
};

export const notificationMessages = { en, it };
