type Environment = Record<string, string | undefined>;

const RELEASE_PROFILES = ['preview', 'production'];

/** A flag is enabled unless the variable `variableName` is `0`. */
export function isBuildFlagEnabled(environment: Environment, variableName: string): boolean {
  const value = environment[variableName] || '1';
  if (value !== '0' && value !== '1') {
    throw new Error(`${variableName} must be "0" or "1", received "${value}"`);
  }
  return value === '1';
}

/** Expo sets `NODE_ENV` for every release bundle. The EAS profile reveals a release earlier. */
function isReleaseBuild({ NODE_ENV, EAS_BUILD_PROFILE = '' }: Environment): boolean {
  return NODE_ENV === 'production' || RELEASE_PROFILES.includes(EAS_BUILD_PROFILE);
}

/** Both platforms block plain HTTP in a release, which would then never pass its first run. */
export function assertReleaseApiUrl(environment: Environment): void {
  const apiUrl = environment.EXPO_PUBLIC_API_URL ?? '';
  const isHttpsUrl = URL.canParse(apiUrl) && new URL(apiUrl).protocol === 'https:';
  if (isReleaseBuild(environment) && !isHttpsUrl) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https:// URL in a release build, received "${apiUrl}" (see docs/release.md)`,
    );
  }
}
