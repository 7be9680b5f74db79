import { appendFile, readFile } from 'node:fs/promises';
import path from 'node:path';
import { type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';

const KEEP_RULE = '-keep class com.margelo.nitro.swe.iternio.reactnativeautoplay.** { *; }';

/** The car library's C++ finds its Kotlin classes by name, so R8 must not rename them. */
export const withAndroidAutoKeepRule: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const rulesPath = path.join(mod.modRequest.platformProjectRoot, 'app', 'proguard-rules.pro');
      const rules = await readFile(rulesPath, 'utf8');
      if (!rules.includes(KEEP_RULE)) await appendFile(rulesPath, `\n${KEEP_RULE}\n`);
      return mod;
    },
  ]);
