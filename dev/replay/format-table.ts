import type { RunEvent } from '@tratta/core';
import { markdownTable } from 'markdown-table';

const HEADER = ['Section', 'Entered (UTC)', 'Limit km/h', 'Average km/h', 'Time s', 'Result'];

/** Formats the runs of one trace as a table under its path. */
export function formatRunTable(tracePath: string, events: RunEvent[]): string {
  const rows = events.flatMap((event, index) => {
    if (event.type !== 'entered') return [];
    const endEvent = events
      .slice(index)
      .find(({ type }) => type === 'exited' || type === 'abandoned');
    const entryTime = new Date(event.timeMs).toJSON();
    return [[event.section.id, entryTime, String(event.limitKmh), ...formatEndCells(endEvent)]];
  });
  const table = markdownTable([HEADER, ...rows], { align: ['l', 'l', 'r', 'r', 'r', 'l'] });
  return `${tracePath}\n${rows.length > 0 ? table : 'No section was entered.'}\n`;
}

function formatEndCells(endEvent: RunEvent | undefined): string[] {
  if (endEvent?.type !== 'exited') return ['', '', endEvent ? 'abandoned' : 'trace ended'];
  const { average, elapsedS, isEstimated } = endEvent.result;
  return [
    average.exactKmh.toFixed(2),
    elapsedS.toFixed(1),
    isEstimated ? 'exited, estimated' : 'exited',
  ];
}
