import { publishDataset } from '../dataset/publish-dataset';
import { createCommand } from './create-command';
import { runCommand } from './run-command';

const command = createCommand('sections:publish')
  .description('Validates the section data, prints what changed and increments the version.')
  .action((options: { data: string }) => console.log(publishDataset(options.data).join('\n')));

void runCommand(() => command.parseAsync());
