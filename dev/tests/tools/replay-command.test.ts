import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createSection, createSteadyFixes } from '../../../core/tests/support/road';

const REPOSITORY_DIRECTORY = join(__dirname, '../../..');
let workingDirectory;

function runReplay(...replayArguments) {
  const npmArguments = ['--prefix', REPOSITORY_DIRECTORY, 'run', '--silent', 'replay', '--'];
  return spawnSync('npm', [...npmArguments, ...replayArguments], {
    cwd: workingDirectory,
    encoding: 'utf8',
  });
}

beforeAll(() => {
  workingDirectory = mkdtempSync(join(tmpdir(), 'tratta-replay-'));
  const rows = createSteadyFixes().map(({ timeMs, lat, lon }) => `${timeMs},${lat},${lon},30,0,`);
  writeFileSync(
    join(workingDirectory, 'a.csv'),
    ['time_ms,lat,lon,speed_mps,heading_deg,accuracy_m', ...rows].join('\n'),
  );
  writeFileSync(
    join(workingDirectory, 'sections.json'),
    JSON.stringify({ version: 1, sections: [createSection()] }),
  );
});

afterAll(() => rmSync(workingDirectory, { recursive: true }));

describe('--json --snapshots', () => {
  let records;

  beforeAll(() => {
    const { stdout } = runReplay('--sections', 'sections.json', '--json', '--snapshots', './a.csv');
    records = stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line));
  });

  test('prints the entry and the exit, with tracePath as given', () => {
    const common = { tracePath: './a.csv', sectionId: 'first' };

    expect(records.filter(({ type }) => type !== 'snapshot')).toEqual([
      { ...common, type: 'entered', timeMs: 33_333 },
      {
        ...common,
        type: 'exited',
        timeMs: 366_667,
        averageKmh: expect.closeTo(108, 2),
        isEstimated: false,
      },
    ]);
  });

  test('prints the figures of a snapshot', () => {
    expect(records.find(({ timeMs }) => timeMs === 200_000)).toMatchObject({
      type: 'snapshot',
      state: 'inSection',
      sectionId: 'first',
      averageKmh: expect.closeTo(108, 2),
      targetKmh: 130,
      remainingM: expect.closeTo(5000, 0),
      gpsStatus: 'good',
    });
  });

  test('prints null for a figure that is not shown', () => {
    expect(records.at(-1)).toMatchObject({
      state: 'idle',
      sectionId: null,
      averageKmh: null,
      targetKmh: null,
      remainingM: null,
    });
  });
});

describe('a missing trace followed by a valid one', () => {
  let result;

  beforeAll(() => {
    result = runReplay('--sections', 'sections.json', 'missing.csv', 'a.csv');
  });

  test('exits with 2 and a one-line message', () => {
    expect(result).toMatchObject({
      status: 2,
      stderr: expect.stringMatching(/^Cannot read .*missing\.csv.*\n$/),
    });
  });

  test('prints the table of runs of the valid trace', () => {
    expect(result.stdout).toMatch(/first .* 130 \| +108\.00 \| +333\.3 \| exited/);
  });
});
