import { describeError, InputError, quoteValue } from '@tratta/backend';
import type { Fix } from '@tratta/core';
import { CsvError, parse } from 'csv-parse/sync';
import { parseOptionalNumber } from './parse-number';

const COLUMN_NAMES = ['time_ms', 'lat', 'lon', 'speed_mps', 'heading_deg', 'accuracy_m'] as const;
/** A column name and the delimiter after it. Title rows above the header do not match. */
const HEADER_PATTERN = /(?:time_ms|speed_mps)[" ]*([,;\t|])/i;
/** Excludes exponents, with which a spreadsheet rounds an epoch time to hours. */
const TIME_PATTERN = /^(-?\d+([.,]\d+)?)?$/;

type ColumnName = (typeof COLUMN_NAMES)[number];
type TraceRow = Record<ColumnName, string>;

export function parseCsvTrace(text: string, tracePath: string): Fix[] {
  const lines = text.split(/\r\n|\r|\n/);
  const headerIndex = lines.findIndex((line) => HEADER_PATTERN.test(line));
  const delimiter = lines[headerIndex]?.match(HEADER_PATTERN)?.[1];
  if (!delimiter) {
    throw new InputError(
      `${tracePath} must be GPX, or UTF-8 CSV with the header ${COLUMN_NAMES.join(',')}`,
    );
  }
  // Title rows and empty rows are blanked, not removed, so that errors cite the file's lines.
  const tableLines = lines.map((line, index) =>
    index >= headerIndex && /\w/.test(line) ? line : '',
  );
  try {
    return parse<Fix, TraceRow>(tableLines.join('\n'), {
      delimiter,
      trim: true,
      skip_empty_lines: true,
      columns: (cells) => parseHeader(cells, tracePath),
      on_record: (row, { lines: lineNumber }) => parseRow(row, `${tracePath} line ${lineNumber}`),
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new InputError(`${tracePath} is not valid CSV: ${describeError(error)}`);
  }
}

function parseHeader(cells: string[], tracePath: string): ColumnName[] {
  const names = cells.map((cell) => cell.trim().toLowerCase());
  for (const columnName of COLUMN_NAMES) {
    const count = names.filter((name) => name === columnName).length;
    if (count !== 1) {
      throw new InputError(
        `The header must have one ${columnName} column, received ${count} (${tracePath})`,
      );
    }
  }
  return names as ColumnName[];
}

/** An unknown time or coordinate becomes NaN, for which the engine drops the fix. */
function parseRow(row: TraceRow, location: string): Fix {
  if (!TIME_PATTERN.test(row.time_ms.trim())) {
    throw new InputError(
      `time_ms must be epoch milliseconds with all digits, received ${quoteValue(row.time_ms)} (${location})`,
    );
  }
  const parseCell = (name: ColumnName): number | null =>
    parseOptionalNumber(row[name], name, location);
  return {
    timeMs: parseCell('time_ms') ?? NaN,
    lat: parseCell('lat') ?? NaN,
    lon: parseCell('lon') ?? NaN,
    speedMps: parseCell('speed_mps'),
    headingDeg: parseCell('heading_deg'),
    accuracyM: parseCell('accuracy_m'),
  };
}
