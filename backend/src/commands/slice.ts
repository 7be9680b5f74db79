import { formatKmRange } from '../catalog/km-range';
import { readTextFile, resolveUserPath } from '../input/files';
import { parseCarriageways } from '../paths/carriageways';
import { slicePaths } from '../paths/slice-paths';
import { createCommand } from './create-command';
import { runCommand } from './run-command';

function runSlice(filePath: string, options: { data: string }): void {
  const carriageways = parseCarriageways(readTextFile(filePath), filePath);
  const slicedRows = slicePaths(options.data, carriageways);
  for (const row of slicedRows) console.log(`sliced ${row.id}: ${formatKmRange(row)}`);
  console.log(
    slicedRows.length > 0 ? 'Next: npm run sections:publish' : 'No change: every path is current.',
  );
}

const command = createCommand('sections:slice')
  .description('Computes the path of each catalog row that has none, or whose km changed.')
  .argument('<carriageways>', 'JSON file of carriageway geometry', resolveUserPath)
  .action(runSlice);

void runCommand(() => command.parseAsync());
