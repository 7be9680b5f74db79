/** The defaults describe the section of `createRow()`. */
export function createNote({
  road = 'A1',
  direction = 'SUD',
  startName = 'ALFA',
  startPost = '10+500',
  endName = 'CITTA BETA',
  endPost = '20+000',
} = {}) {
  const start = `${startName} DIR ${direction} (km${startPost})`;
  const end = `${endName} DIR ${direction} (km${endPost})`;
  return `${road}, AUTOSTRADA UNO - DUE TRATTA ${start} - ${end} DIREZIONE ${direction}`;
}

export function createDevices(notes) {
  return notes.map((note, index) => ({
    id: index + 1,
    matricola_dispositivo: `PS_TUTOR_${index + 1}`,
    note,
  }));
}
