const WARNING_PREFIX = 'Animated: `useNativeDriver` is not supported';

/** The app animates on the phone's UI thread. A browser has none, and uses JavaScript instead. */
export function ignoreNativeDriverWarning(): void {
  const logWarning = console.warn;
  console.warn = (...values: unknown[]) => {
    if (!String(values[0]).startsWith(WARNING_PREFIX)) logWarning(...values);
  };
}
