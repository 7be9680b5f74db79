import {
  ERROR_EXIT_CODE,
  loadSectionsPayload,
  parseJson,
  readTextFile,
  resolveUserPath,
  runCommand,
} from '@tratta/backend';
import { sectionsPayloadSchema, type EngineContext } from '@tratta/core';
import { Command, Option } from 'commander';
import { createEngineContext } from './engine-context';
import { formatJsonLine } from './format-json';
import { formatRunTable } from './format-table';
import { parseTrace } from './parse-trace';
import { generateReplayRecords, replayFixes } from './replay-fixes';

interface ReplayOptions {
  sections?: string;
  json?: boolean;
  snapshots?: boolean;
}

function createContext(sectionsPath: string | undefined): EngineContext {
  const { sections } =
    sectionsPath === undefined
      ? loadSectionsPayload()
      : parseJson(readTextFile(resolveUserPath(sectionsPath)), sectionsPayloadSchema, sectionsPath);
  return createEngineContext(sections);
}

function replayTrace(tracePath: string, context: EngineContext, options: ReplayOptions): void {
  const fixes = parseTrace(readTextFile(resolveUserPath(tracePath)), tracePath);
  if (!options.json) {
    console.log(formatRunTable(tracePath, replayFixes(fixes, context).events));
    return;
  }
  for (const record of generateReplayRecords(fixes, context)) {
    if (record.type === 'snapshot' && !options.snapshots) continue;
    const line = formatJsonLine(tracePath, record);
    if (line) console.log(line);
  }
}

async function replayTraces(tracePaths: string[], options: ReplayOptions): Promise<void> {
  const context = createContext(options.sections);
  for (const tracePath of tracePaths) {
    // An invalid trace sets the exit code, and the remaining traces are still replayed.
    await runCommand(() => Promise.resolve(replayTrace(tracePath, context, options)));
  }
}

const command = new Command('npm run replay --')
  .description("Replays recorded drives through the app's engine.")
  .argument('<trace...>', 'GPX or CSV files')
  .option('--sections <file>', 'a GET /sections body (default: the real database)')
  .option('--json', 'print one JSON object per event')
  .addOption(
    new Option('--snapshots', 'also print one JSON object per second').implies({ json: true }),
  )
  .exitOverride(({ exitCode }) => process.exit(exitCode === 0 ? 0 : ERROR_EXIT_CODE))
  .action(replayTraces);

void runCommand(() => command.parseAsync());
