import { InputError } from '@tratta/backend';
import type { Fix } from '@tratta/core';
import { median } from 'simple-statistics';
import { parseCsvTrace } from './parse-csv-trace';
import { parseGpxTrace } from './parse-gpx-trace';

const MIN_MEDIAN_INTERVAL_MS = 10;
const MAX_MEDIAN_INTERVAL_MS = 600_000;
/** With fewer intervals, a few gaps can determine the median. */
const MIN_INTERVAL_COUNT = 10;

/** Parses a GPX or CSV trace. `tracePath` is the name that error messages cite. */
export function parseTrace(text: string, tracePath: string): Fix[] {
  const isXml = text.trimStart().startsWith('<');
  const fixes = isXml ? parseGpxTrace(text, tracePath) : parseCsvTrace(text, tracePath);
  if (fixes.length === 0) {
    throw new InputError(`${tracePath} contains no ${isXml ? 'trkpt element' : 'data row'}`);
  }
  assertMillisecondTimes(fixes, tracePath);
  return fixes;
}

/** Times in seconds would replay to no run, and times in microseconds to years of ticks. */
function assertMillisecondTimes(fixes: Fix[], tracePath: string): void {
  const intervalsMs = fixes
    .map((fix, index) => fix.timeMs - (fixes[index - 1] ?? fix).timeMs)
    .filter((intervalMs) => intervalMs > 0);
  if (intervalsMs.length < MIN_INTERVAL_COUNT) return;
  const medianMs = median(intervalsMs);
  if (medianMs >= MIN_MEDIAN_INTERVAL_MS && medianMs <= MAX_MEDIAN_INTERVAL_MS) return;
  throw new InputError(
    `The median interval between fixes must be in [${MIN_MEDIAN_INTERVAL_MS}, ${MAX_MEDIAN_INTERVAL_MS}] ms, received ${medianMs}. Check that times are in milliseconds (${tracePath})`,
  );
}
