import { rm } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { Readable } from 'node:stream';
import { startBrowserSession } from '../browser/browser-session';
import { reportCommandError } from '../launcher/report-command-error';
import { captureState, OUTPUT_DIRECTORY, type Capture, type CaptureResult } from './capture-state';
import { selectCaptures } from './select-captures';

const MAX_PAGE_COUNT = 8;

async function runCaptures(captures: Capture[]): Promise<CaptureResult[]> {
  const session = await startBrowserSession();
  const concurrency = Math.min(availableParallelism(), MAX_PAGE_COUNT);

  async function runCapture(capture: Capture): Promise<CaptureResult> {
    const result = await captureState(session, capture);
    result.clippedTexts.forEach((description) => console.log(`Clipped  ${description}`));
    result.errors.forEach((description) => console.error(`Error    ${description}`));
    return result;
  }

  try {
    const results = Readable.from(captures).map(runCapture, { concurrency });
    return (await results.toArray()) as CaptureResult[];
  } finally {
    await session.closeSession();
  }
}

async function writeScreenshots(filters: string[]): Promise<void> {
  const captures = selectCaptures(filters);
  const fileCount = captures.flatMap((capture) => capture.variants).length;
  console.log(
    `Writing ${fileCount} screenshots of ${captures.length} states to ${OUTPUT_DIRECTORY}`,
  );
  if (filters.length === 0) await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });

  const results = await runCaptures(captures);
  const errorCount = results.flatMap((result) => result.errors).length;
  const clippedCount = results.flatMap((result) => result.clippedTexts).length;
  console.log(`Errors: ${errorCount}. Clipped texts: ${clippedCount}.`);
  if (errorCount > 0) process.exitCode = 1;
}

writeScreenshots(process.argv.slice(2)).catch(reportCommandError);
