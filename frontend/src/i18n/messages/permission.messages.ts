/** The purpose strings of the iOS permission prompts. `app.config.ts` reads them at build time. */
const en = {
  locationWhenInUse:
    'Tratta uses your location to detect average-speed sections and work out your average. It never leaves your phone and is not stored.',
  locationAlways:
    'With “Always”, Tratta keeps measuring your average and speaking alerts behind other apps or with the screen locked. Your location never leaves your phone and is not stored.',
  microphone: 'Tratta does not use the microphone and never asks for it.',
  speechRecognition: 'Tratta does not use speech recognition and never asks for it.',
};

const it: typeof en = {
  locationWhenInUse:
    'Tratta usa la tua posizione per riconoscere le tratte e calcolare la tua velocità media. La posizione non lascia mai il telefono e non viene salvata.',
  locationAlways:
    'Con “Sempre”, Tratta continua a misurare la velocità media e a dare gli avvisi vocali mentre usi altre app o con lo schermo bloccato. La posizione non lascia mai il telefono e non viene salvata.',
  microphone: 'Tratta non usa il microfono e non ne chiede mai l’accesso.',
  speechRecognition: 'Tratta non usa il riconoscimento vocale e non ne chiede mai l’accesso.',
};

export const permissionMessages = { en, it };
