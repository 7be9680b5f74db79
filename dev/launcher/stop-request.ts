import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];
const PARENT_POLL_INTERVAL_MS = 500;

/** npm runs a script through `sh`, which on Debian exits on SIGTERM without forwarding it. */
async function waitForParentExit(): Promise<void> {
  const parentPid = process.ppid;
  while (process.ppid === parentPid) {
    await setTimeout(PARENT_POLL_INTERVAL_MS, undefined, { ref: false });
  }
}

export function waitForStopRequest(): Promise<unknown> {
  return Promise.race([waitForParentExit(), ...STOP_SIGNALS.map((name) => once(process, name))]);
}
