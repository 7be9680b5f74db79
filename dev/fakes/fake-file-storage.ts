import { createStore, type StoreApi } from 'zustand/vanilla';
import type { FileStorage } from '@/services/app-services';
import type { BackingStore } from './backing-store';

interface FakeFileStorageState {
  /** A write truncates its file and then rejects. Deleting still works. */
  isDiskFull: boolean;
  shouldFailReads: boolean;
  /** Steps applied so far. A write has three (truncate, half, whole) and a deletion has one. */
  stepCount: number;
  /** True once the step chosen with `interruptAtStep` was reached. */
  isInterrupted: boolean;
}

export interface FakeFileStorage extends FileStorage {
  state: StoreApi<FakeFileStorageState>;
  /**
   * Simulates a killed process: `stepIndex` more steps are applied, and every later one rejects
   * and changes nothing.
   */
  interruptAtStep: (stepIndex: number) => void;
}

export function createFakeFileStorage(backingStore: BackingStore): FakeFileStorage {
  const state = createStore<FakeFileStorageState>(() => ({
    isDiskFull: false,
    shouldFailReads: false,
    stepCount: 0,
    isInterrupted: false,
  }));
  let maxStepCount = Infinity;

  /** Sets the file's content, or deletes the file when `content` is `null`. */
  async function applyStep(fileName: string, content: string | null): Promise<void> {
    // Yields, so that operations which the caller does not serialise interleave.
    await Promise.resolve();
    const { stepCount } = state.getState();
    if (stepCount >= maxStepCount) {
      state.setState({ isInterrupted: true });
      throw new Error(`Operation on ${fileName} interrupted at step ${stepCount}`);
    }
    const files = { ...backingStore.getState().files };
    if (content === null) delete files[fileName];
    else files[fileName] = content;
    backingStore.setState({ files });
    state.setState({ stepCount: stepCount + 1 });
  }

  return {
    state,
    interruptAtStep: (stepIndex) => {
      maxStepCount = state.getState().stepCount + stepIndex;
    },
    readFile: (fileName) =>
      state.getState().shouldFailReads
        ? Promise.reject(new Error(`EIO: cannot read ${fileName}`))
        : Promise.resolve(backingStore.getState().files[fileName] ?? null),
    writeFile: async (fileName, content) => {
      await applyStep(fileName, '');
      if (state.getState().isDiskFull) throw new Error(`ENOSPC: cannot write ${fileName}`);
      await applyStep(fileName, content.slice(0, Math.floor(content.length / 2)));
      await applyStep(fileName, content);
    },
    deleteFile: (fileName) => applyStep(fileName, null),
  };
}
