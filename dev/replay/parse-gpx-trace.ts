import { describeError, InputError, quoteValue } from '@tratta/backend';
import type { Fix } from '@tratta/core';
import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';
import { parseOptionalNumber } from './parse-number';

const timeSchema = z.iso.datetime({ offset: true, local: true });
const TIME_ZONE_PATTERN = /(Z|[+-]\d\d:\d\d)$/;

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  parseTagValue: false,
  processEntities: false,
});

/** Reads the points of every track and segment. GPX has no accuracy in metres. */
export function parseGpxTrace(text: string, tracePath: string): Fix[] {
  return findElements(parseXml(text, tracePath), 'trkpt').map((point, index) =>
    parseTrackPoint(point, `${tracePath} trkpt ${index + 1}`),
  );
}

function parseXml(text: string, tracePath: string): unknown {
  try {
    return xmlParser.parse(text.trimStart(), true);
  } catch (error) {
    throw new InputError(`${tracePath} is not valid XML: ${describeError(error)}`);
  }
}

function parseTrackPoint(point: unknown, location: string): Fix {
  const findText = (name: string): string | undefined =>
    findElements(point, name).find((value) => typeof value === 'string');
  const parseField = (name: string): number | null =>
    parseOptionalNumber(findText(name), name, location);
  return {
    timeMs: parseTimeMs(findText('time'), location),
    lat: parseField('lat') ?? NaN,
    lon: parseField('lon') ?? NaN,
    speedMps: parseField('speed'),
    headingDeg: parseField('course'),
    accuracyM: null,
  };
}

function parseTimeMs(text: string | undefined, location: string): number {
  const time = timeSchema.safeParse(text).data;
  if (!time) {
    throw new InputError(
      `time must be an ISO 8601 date and time, received ${quoteValue(text)} (${location})`,
    );
  }
  // GPX times are UTC, whereas Date reads a time with no zone as local.
  return Date.parse(TIME_ZONE_PATTERN.test(time) ? time : `${time}Z`);
}

/** Searches every depth, because GPX 1.1 nests speed and course in vendor extensions. */
function findElements(node: unknown, name: string): unknown[] {
  if (typeof node !== 'object' || node === null) return [];
  return Object.entries(node).flatMap(([key, value]: [string, unknown]) =>
    key === name ? value : findElements(value, name),
  );
}
