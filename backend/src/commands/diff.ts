import { readCatalog } from '../dataset/data-files';
import { resolveUserPath } from '../input/files';
import { compareRegister, hasDifferences } from '../register/compare-register';
import { downloadRegister } from '../register/download-register';
import { formatDiff } from '../register/format-diff';
import { readRegisterFile } from '../register/register-response';
import { extractRegisterSections } from '../register/register-sections';
import { createCommand } from './create-command';
import { runCommand } from './run-command';

const REGISTER_URL = 'https://velox.mit.gov.it/dispositivi/data';
const DIFFERENCE_EXIT_CODE = 1;

async function runDiff(
  filePath: string | undefined,
  options: { data: string; url: string },
): Promise<void> {
  const catalog = readCatalog(options.data);
  const devices = filePath ? readRegisterFile(filePath) : await downloadRegister(options.url);
  const diff = compareRegister(catalog.rows, extractRegisterSections(devices));
  const currentDate = new Date().toISOString().slice(0, 'YYYY-MM-DD'.length);
  console.log(formatDiff(diff, catalog, currentDate));
  if (hasDifferences(diff)) process.exitCode = DIFFERENCE_EXIT_CODE;
}

const command = createCommand('sections:diff')
  .description('Compares the catalog with the register. Exit code: 0 equal, 1 different, 2 error.')
  .argument('[file]', 'JSON copy of the register; downloaded when omitted', resolveUserPath)
  .option('--url <url>', 'URL of the register', REGISTER_URL)
  .action(runDiff);

void runCommand(() => command.parseAsync());
