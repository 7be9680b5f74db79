import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createCarriageway, createDataDirectory, createRow, readFeatures } from './support/dataset';
import { startLoopbackServer } from './support/loopback-server';
import { createDevices, createNote } from './support/register';

/** Starts an entry point as npm does when the user types the command in `userDirectory`. */
function startProcess(entryPath, args, userDirectory) {
  const child = spawn(process.execPath, ['--import', 'tsx', entryPath, ...args], {
    cwd: join(__dirname, '..', 'src'),
    env: {
      ...process.env,
      INIT_CWD: userDirectory,
      SECTIONS_DATA_DIRECTORY: '.',
      HOST: '127.0.0.1',
      PORT: '0',
    },
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', (chunk) => (output.stdout += chunk));
  child.stderr.on('data', (chunk) => (output.stderr += chunk));
  const resultPromise = once(child, 'close').then(([exitCode]) => ({ exitCode, ...output }));
  return { child, resultPromise };
}

function runCommandProcess(name, args, directory) {
  return startProcess(`commands/${name}.ts`, ['--data', '.', ...args], directory).resultPromise;
}

function formatRegister(note, recordsTotal = 1) {
  return JSON.stringify({ recordsTotal, data: createDevices([note]) });
}

describe('sections:diff', () => {
  test('exits 0 when a register file matches', async () => {
    const directory = createDataDirectory([createRow()]);
    writeFileSync(join(directory, 'register.json'), formatRegister(createNote()));

    const result = await runCommandProcess('diff', ['register.json'], directory);

    expect(result).toMatchObject({ exitCode: 0, stdout: expect.stringMatching(/^No difference/) });
  });

  test('exits 1 when the downloaded register differs', async () => {
    const register = formatRegister(createNote({ endPost: '21+000' }));
    const url = await startLoopbackServer((_request, response) => response.end(register));

    const result = await runCommandProcess(
      'diff',
      ['--url', url],
      createDataDirectory([createRow()]),
    );

    expect(result).toMatchObject({ exitCode: 1, stdout: expect.stringMatching(/^moved first/) });
  });

  test('exits 2 with one line and no report when the register file is truncated', async () => {
    const directory = createDataDirectory([createRow()]);
    const filePath = join(directory, 'register.json');
    writeFileSync(filePath, formatRegister(createNote(), 2));

    expect(await runCommandProcess('diff', [filePath], directory)).toEqual({
      exitCode: 2,
      stdout: '',
      stderr: `${filePath} is truncated: recordsTotal is 2, received 1 devices\n`,
    });
  });

  test('exits 2 on an unknown option', async () => {
    const result = await runCommandProcess(
      'diff',
      ['register.json', '--force'],
      createDataDirectory([]),
    );

    expect(result).toMatchObject({ exitCode: 2, stderr: "error: unknown option '--force'\n" });
  });
});

test('sections:slice resolves its argument against the directory of the user', async () => {
  const directory = createDataDirectory([createRow()], []);
  const carriageways = [createCarriageway('a1-south', [0, 40])];
  writeFileSync(join(directory, 'roads.json'), JSON.stringify(carriageways));

  await runCommandProcess('slice', ['roads.json'], directory);

  expect(readFeatures(directory)).toHaveLength(1);
});

test('sections:publish prints the changes and the new version', async () => {
  const result = await runCommandProcess('publish', [], createDataDirectory([createRow()]));

  expect(result).toMatchObject({
    exitCode: 0,
    stdout: expect.stringMatching(/^added first.*\nVersion 1 /),
  });
});

describe('the server process', () => {
  test('exits 0 on SIGTERM', async () => {
    const { child, resultPromise } = startProcess(
      'main.ts',
      [],
      createDataDirectory([createRow()]),
    );
    await once(child.stdout, 'data');

    child.kill('SIGTERM');

    expect(await resultPromise).toMatchObject({
      exitCode: 0,
      stdout: expect.stringMatching(/listening at http:\/\/127\.0\.0\.1:\d+.*Shutting down/s),
    });
  });

  test('refuses to start on an invalid row, and names it', async () => {
    const directory = createDataDirectory([createRow({ limit_kmh: '13O' })]);

    expect(await startProcess('main.ts', [], directory).resultPromise).toEqual({
      exitCode: 2,
      stdout: '',
      stderr: 'limit_kmh must be an integer in [30, 150], received "13O" (catalog.csv line 2)\n',
    });
  });
});
