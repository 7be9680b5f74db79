import { loadSectionsPayload } from '@tratta/backend';
import { convertMpsToKmh } from '@tratta/core';
import { simulateScenario } from '../../simulation/drive';
import { calculateDistanceM } from '../../simulation/geodesy';
import { calculateTrueRuns, getTrueDistanceM } from '../../simulation/ground-truth';
import { calculateCrossingTimeS, simulateMotion } from '../../simulation/motion';
import { createRoute, getRoutePose } from '../../simulation/route';
import { getSectionById } from '../../simulation/section-chain';

const { sections } = loadSectionsPayload();
// Both of its gantries are shared with adjoining sections.
const section = getSectionById(sections, 'a1-south-021200');

function simulateSection(scenarioName, seed = 1) {
  return simulateScenario(sections, { scenarioName, section, receiverName: 'calibrated', seed });
}

function listOutcomes({ trueRuns }) {
  return trueRuns.map((run) => `${run.section.id} ${run.outcome}`);
}

describe('determinism', () => {
  test('the same seed gives the same fixes', () => {
    expect(simulateSection('position-outliers').fixes).toEqual(
      simulateSection('position-outliers').fixes,
    );
  });

  test('another seed gives other fixes', () => {
    expect(simulateSection('open-sky', 2).fixes[0]).not.toEqual(
      simulateSection('open-sky').fixes[0],
    );
  });
});

describe('ground truth', () => {
  test('a crossing time is exact under constant acceleration', () => {
    const samples = [
      { distanceM: 0, speedMps: 0 },
      { distanceM: 1, speedMps: 2 },
    ];

    expect(calculateCrossingTimeS(samples, 0.25)).toBeCloseTo(0.5, 10);
  });

  test('the average at a constant speed is that speed', () => {
    const route = createRoute([section]);
    const cruise = { minKmh: 120, maxKmh: 120, periodS: 60, phaseS: 0 };
    const [run] = calculateTrueRuns(route, simulateMotion(route.lengthM, { cruise }));

    expect(run.averageKmh).toBeCloseTo(120, 2);
  });

  test.each([
    ['open-sky', ['a1-south-021200 exited', 'a1-south-036100 unfinished']],
    [
      'consecutive-sections',
      ['a1-south-021200 exited', 'a1-south-036100 exited', 'a1-south-048100 unfinished'],
    ],
    ['exit-ramp', ['a1-south-021200 abandoned']],
    ['ramp-join', ['a1-south-036100 unfinished']],
    ['unlisted-road', ['a1-south-036100 unfinished']],
    ['opposite-carriageway', []],
    ['crossing-road', []],
  ])('%s has the runs %j', (scenarioName, expectedOutcomes) => {
    expect(listOutcomes(simulateSection(scenarioName))).toEqual(expectedOutcomes);
  });
});

describe('scenario inputs', () => {
  test('queue-at-entry crosses the start gantry below 20 km/h', () => {
    const { motion, trueRuns } = simulateSection('queue-at-entry');
    const { speedMps } = motion.find(({ distanceM }) => distanceM >= trueRuns[0].startM);

    expect(convertMpsToKmh(speedMps)).toBeLessThan(20);
  });

  test('standstill stops for over 4 minutes', () => {
    const { motion } = simulateSection('standstill');

    expect(motion.filter(({ speedMps }) => speedMps === 0).length).toBeGreaterThan(240);
  });

  test('tunnel-over-section has no fix from 30 s after the entry until the exit', () => {
    const { fixes, trueRuns } = simulateSection('tunnel-over-section');
    const [{ entryTimeMs, exitTimeMs }] = trueRuns;

    expect(
      fixes.filter(({ timeMs }) => timeMs > entryTimeMs + 30_000 && timeMs < exitTimeMs),
    ).toEqual([]);
  });

  test('position-outliers reports good accuracy for its displaced fixes', () => {
    const { fixes, route, motion } = simulateSection('position-outliers');
    const outliers = fixes.filter(
      (fix) =>
        calculateDistanceM(fix, getRoutePose(route, getTrueDistanceM(motion, fix.timeMs))) > 40,
    );

    expect(new Set(outliers.map(({ accuracyM }) => accuracyM))).toEqual(new Set([3]));
  });

  test('batched-fixes has decreasing, equal and increasing timestamps', () => {
    const { fixes } = simulateSection('batched-fixes');
    const signs = fixes.slice(1).map((fix, index) => Math.sign(fix.timeMs - fixes[index].timeMs));

    expect(new Set(signs)).toEqual(new Set([-1, 0, 1]));
  });

  test.each(['opposite-carriageway', 'crossing-road'])(
    '%s passes within 60 m of the start gantry',
    (scenarioName) => {
      const gantry = { lat: section.startLat, lon: section.startLon };
      const distancesM = simulateSection(scenarioName).fixes.map((fix) =>
        calculateDistanceM(fix, gantry),
      );

      expect(Math.min(...distancesM)).toBeLessThan(60);
    },
  );
});
