import { Command, Option } from 'commander';
import { DEFAULT_DATA_DIRECTORY } from '../dataset/data-files';
import { resolveUserPath } from '../input/files';
import { ERROR_EXIT_CODE } from './run-command';

/** Returns an argument parser with the `--data` option that all maintainer commands share. */
export function createCommand(scriptName: string): Command {
  return new Command(`npm run ${scriptName} --`)
    .addOption(
      new Option('--data <directory>', 'directory of the section data files')
        .argParser(resolveUserPath)
        .default(DEFAULT_DATA_DIRECTORY, 'backend/data'),
    )
    .exitOverride(({ exitCode }) => process.exit(exitCode === 0 ? 0 : ERROR_EXIT_CODE));
}
