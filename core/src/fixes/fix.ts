export interface Position {
  lat: number;
  lon: number;
}

/** One receiver reading. An unknown value is `null`. */
export interface Fix extends Position {
  speedMps: number | null;
  headingDeg: number | null;
  accuracyM: number | null;
  /** Epoch milliseconds on the receiver's clock, which can differ from the phone's. */
  timeMs: number;
}
