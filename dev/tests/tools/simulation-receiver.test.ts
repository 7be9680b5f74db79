import { quantile, sampleCorrelation, standardDeviation } from 'simple-statistics';
import { calculateDistanceM, calculateOffset } from '../../simulation/geodesy';
import { createReceiver } from '../../simulation/receiver';
import { RECEIVER_SETTINGS } from '../../simulation/receiver-settings';

const TRUE_STATE = { lat: 45, lon: 10, speedMps: 30, headingDeg: 90 };
const TUNNEL_START_S = 10;
const TUNNEL_END_S = 70;
const SEEDS = Array.from({ length: 20 }, (_, index) => index);

function readFixes(seed, settings, fixCount, intervalMs = 1000) {
  const receiver = createReceiver(seed, settings);
  return Array.from({ length: fixCount }, (_, index) =>
    receiver.readFix({ ...TRUE_STATE, timeMs: index * intervalMs }),
  );
}

function readTunnelFixes(seed) {
  const receiver = createReceiver(seed);
  return Array.from({ length: TUNNEL_END_S + 10 }, (_, timeS) => {
    const isInTunnel = timeS >= TUNNEL_START_S && timeS < TUNNEL_END_S;
    return receiver.readFix({ ...TRUE_STATE, timeMs: timeS * 1000, isInTunnel });
  });
}

function calculateEastErrorsM(fixes) {
  return fixes.map((fix) => calculateOffset(TRUE_STATE, fix).eastM);
}

describe('the calibrated receiver', () => {
  const fixes = readFixes(1, RECEIVER_SETTINGS.calibrated, 4000, 30_000);

  test('has a position error between 1.5 m and 2.4 m at p95', () => {
    const errorM = quantile(
      fixes.map((fix) => calculateDistanceM(TRUE_STATE, fix)),
      0.95,
    );

    expect(errorM).toBeGreaterThan(1.5);
    expect(errorM).toBeLessThan(2.4);
  });

  test('has a correlation time between 30 s and 170 s', () => {
    const errorsM = calculateEastErrorsM(fixes);
    const correlationTimeS =
      -30 / Math.log(sampleCorrelation(errorsM.slice(1), errorsM.slice(0, -1)));

    expect(correlationTimeS).toBeGreaterThan(30);
    expect(correlationTimeS).toBeLessThan(170);
  });

  test('has a speed error of 0.06 m/s', () => {
    expect(standardDeviation(fixes.map((fix) => fix.speedMps))).toBeCloseTo(0.06, 2);
  });
});

describe('the noisy receiver', () => {
  test('has a position error of 3 m per axis', () => {
    const errorsM = calculateEastErrorsM(readFixes(1, RECEIVER_SETTINGS.noisy, 4000, 600_000));

    expect(Math.abs(standardDeviation(errorsM) - 3)).toBeLessThan(0.15);
  });

  test('has a position-derived speed error of 2 m/s', () => {
    const errorsM = calculateEastErrorsM(readFixes(1, RECEIVER_SETTINGS.noisy, 4000));
    const speedErrorsMps = errorsM.slice(1).map((errorM, index) => errorM - errorsM[index]);

    expect(Math.abs(standardDeviation(speedErrorsMps) - 2)).toBeLessThan(0.15);
  });
});

describe('a tunnel', () => {
  const traces = SEEDS.map(readTunnelFixes);

  test('degrades the accuracy to 43 m or 250 m before the signal is lost', () => {
    const finalAccuraciesM = traces.map((fixes) => fixes[fixes.indexOf(null) - 1].accuracyM);

    expect(new Set(finalAccuraciesM)).toEqual(new Set([43, 250]));
  });

  test('gives no fix after its first 30 s', () => {
    const fixes = traces.flatMap((trace) => trace.slice(TUNNEL_START_S + 31, TUNNEL_END_S));

    expect(new Set(fixes)).toEqual(new Set([null]));
  });

  test('is followed by a speed that is up to 6 m/s off', () => {
    const errorsMps = traces.map((fixes) =>
      Math.abs(fixes[TUNNEL_END_S].speedMps - TRUE_STATE.speedMps),
    );

    expect(Math.max(...errorsMps)).toBeGreaterThan(5);
    expect(Math.max(...errorsMps)).toBeLessThan(6.3);
  });
});
