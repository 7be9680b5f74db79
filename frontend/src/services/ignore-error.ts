/** The rejection handler of a best-effort call that has no caller to report to. */
export function ignoreError(): void {}
