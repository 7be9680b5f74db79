import { loadSectionsPayload } from '@tratta/backend';
import fc from 'fast-check';
import { scoreDrive } from '../../bench/accuracy/score-drive';
import { summarizeScores } from '../../bench/accuracy/summarize-scores';
import { createEngineContext } from '../../replay/engine-context';
import { replayFixes } from '../../replay/replay-fixes';
import { createChainCourse } from '../../simulation/courses';
import { simulateDrive, simulateScenario } from '../../simulation/drive';
import { SCENARIO_NAMES, SCENARIOS } from '../../simulation/scenarios';
import { findMilanToRomeSections } from '../../simulation/section-chain';

const SEED = 1;
const SAMPLE_SIZE = 8;
const RUN_FAILURE_TYPES = ['missedSection', 'falseEntry', 'repeatedEntry', 'wrongJoin'];

const { sections } = loadSectionsPayload();
const sampledSections = fc.sample(fc.constantFrom(...sections), {
  seed: SEED,
  numRuns: SAMPLE_SIZE,
  unbiased: true,
});

describe.each(SCENARIO_NAMES)('%s', (scenarioName) => {
  let scores;

  beforeAll(() => {
    scores = sampledSections.map((section) =>
      scoreDrive(
        simulateScenario(sections, { scenarioName, section, receiverName: 'noisy', seed: SEED }),
      ),
    );
  });

  test('the engine detects exactly the true runs', () => {
    const failures = scores.flatMap((score) => score.failures);

    expect(failures.filter(({ type }) => RUN_FAILURE_TYPES.includes(type))).toEqual([]);
  });

  // The other courses do not drive the sampled section to its end.
  if (!SCENARIOS[scenarioName].createCourse || scenarioName === 'consecutive-sections') {
    const maxErrorKmh = scenarioName === 'tunnel-over-section' ? 2 : 1;

    test(`the final average is within ${maxErrorKmh} km/h`, () => {
      expect(summarizeScores(scores).longFinalErrorKmh).toBeLessThanOrEqual(maxErrorKmh);
    });
  }
});

test('from Milan to Rome each section is entered and exited exactly once', () => {
  const chain = findMilanToRomeSections(sections);
  const { fixes } = simulateDrive(createChainCourse(sections, chain), {
    seed: SEED,
    receiverName: 'noisy',
    cruiseKmh: 125,
  });

  const events = replayFixes(fixes, createEngineContext(sections))
    .events.filter(({ type }) => ['entered', 'exited', 'abandoned'].includes(type))
    .map(({ type, section }) => `${type} ${section.id}`);

  expect(events).toEqual(chain.flatMap(({ id }) => [`entered ${id}`, `exited ${id}`]));
});
