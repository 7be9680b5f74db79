import type { DriveSnapshot } from '@tratta/core';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useRuntime } from '@/runtime/runtime.context';

/** Renders again only when a field of the selected value changes, so select flat values. */
export function useSnapshot<Selection>(
  selector: (snapshot: DriveSnapshot) => Selection,
): Selection {
  return useStore(
    useRuntime().drive,
    useShallow((state) => selector(state.snapshot)),
  );
}
