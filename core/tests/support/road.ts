// Synthetic roads in metres. The default section runs due north from (0, 0).
import { calculatePathLengthM } from '../../src';

const ORIGIN = { lat: 45, lon: 9 };
const M_PER_DEGREE_LAT = 111_132.6;
const M_PER_DEGREE_LON = 78_846.8;

export function createPosition(northM, eastM = 0) {
  return {
    lat: ORIGIN.lat + northM / M_PER_DEGREE_LAT,
    lon: ORIGIN.lon + eastM / M_PER_DEGREE_LON,
  };
}

/** `vertices` are `[northM, eastM]`, and default to the line from `startM` to `endM`. */
export function createSection({
  startM = 0,
  endM = 10_000,
  vertices = [[startM], [endM]],
  ...fields
} = {}) {
  const path = vertices.map((vertex) => Object.values(createPosition(...vertex)));
  return {
    id: 'first',
    road: 'A0',
    direction: endM > startM ? 'north' : 'south',
    startName: 'Start',
    endName: 'End',
    startLat: path[0][0],
    startLon: path[0][1],
    endLat: path.at(-1)[0],
    endLon: path.at(-1)[1],
    path,
    lengthM: Math.round(calculatePathLengthM(path)),
    limitKmh: 130,
    active: true,
    updatedAt: '2027-01-01',
    ...fields,
  };
}

/**
 * Returns one exact fix per second from time 0, so a fix's index is its time in seconds. A phase is
 * `{ speedKmh, durationS, headingDeg }`.
 */
export function createFixes({ northM, eastM = 0 }, ...phases) {
  const fixes = [];
  let timeS = 0;

  function appendFix({ speedKmh, headingDeg = 0 }) {
    const position = createPosition(northM, eastM);
    fixes.push({
      ...position,
      speedMps: speedKmh / 3.6,
      headingDeg,
      accuracyM: 4,
      timeMs: timeS * 1000,
    });
  }

  appendFix(phases[0]);
  for (const phase of phases) {
    const headingRad = ((phase.headingDeg ?? 0) * Math.PI) / 180;
    for (let second = 1; second <= phase.durationS; second += 1) {
      timeS += 1;
      northM += (phase.speedKmh / 3.6) * Math.cos(headingRad);
      eastM += (phase.speedKmh / 3.6) * Math.sin(headingRad);
      appendFix(phase);
    }
  }
  return fixes;
}

/** 30 m/s through the default section: its gantries are crossed at 33.33 s and 366.67 s. */
export function createSteadyFixes(durationS = 400) {
  return createFixes({ northM: -1000 }, { speedKmh: 108, durationS });
}

/** Removes the fixes after `fromS` and before `toS`. */
export function removeFixes(fixes, fromS, toS) {
  return fixes.filter(({ timeMs }) => timeMs <= fromS * 1000 || timeMs >= toS * 1000);
}

/** Merges the result of `getChanges` into the fixes from `fromS` to `toS`, inclusive. */
export function changeFixes(fixes, fromS, toS, getChanges) {
  return fixes.map((fix) =>
    fix.timeMs >= fromS * 1000 && fix.timeMs <= toS * 1000 ? { ...fix, ...getChanges(fix) } : fix,
  );
}

export function displaceFixes(fixes, fromS, toS, { northM = 0, eastM = 0 }) {
  return changeFixes(fixes, fromS, toS, ({ lat, lon }) => ({
    lat: lat + northM / M_PER_DEGREE_LAT,
    lon: lon + eastM / M_PER_DEGREE_LON,
  }));
}

/** Adds a deterministic position error of up to `amplitudeM` per axis. */
export function addPositionNoise(fixes, amplitudeM) {
  return fixes.map((fix, index) => ({
    ...fix,
    lat: fix.lat + (amplitudeM * Math.sin(index * index)) / M_PER_DEGREE_LAT,
    lon: fix.lon + (amplitudeM * Math.cos(index * index * 3)) / M_PER_DEGREE_LON,
  }));
}

export function removeVelocity(fixes) {
  return fixes.map((fix) => ({ ...fix, speedMps: null, headingDeg: null }));
}
