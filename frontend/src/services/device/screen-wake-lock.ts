import { Mutex } from 'async-mutex';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { ScreenService } from '../app-services';
import { ignoreError } from '../ignore-error';

export function createWakeLockControl(): Pick<ScreenService, 'acquireWakeLock'> {
  const mutex = new Mutex();
  /**
   * On Android deactivation rejects once the Activity is destroyed. The library then keeps the tag,
   * and does not keep the next Activity awake until that tag is deactivated.
   */
  const releasedTags = new Set<string>();

  async function deactivateReleasedTags(): Promise<void> {
    for (const tag of releasedTags) {
      await deactivateKeepAwake(tag);
      releasedTags.delete(tag);
    }
  }

  async function activateTag(tag: string): Promise<void> {
    await deactivateReleasedTags();
    await activateKeepAwakeAsync(tag);
  }

  async function releaseTag(tag: string): Promise<void> {
    releasedTags.add(tag);
    await deactivateReleasedTags();
  }

  return {
    acquireWakeLock(tag) {
      mutex.runExclusive(() => activateTag(tag)).catch(ignoreError);
      return () => {
        mutex.runExclusive(() => releaseTag(tag)).catch(ignoreError);
      };
    },
  };
}
