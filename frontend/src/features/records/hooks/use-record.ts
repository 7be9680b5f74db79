import { useStore } from 'zustand';
import { useRuntime } from '@/runtime/runtime.context';
import type { RecordChanges } from '../types/records.types';

const EMPTY_RECORD = { favourite: false, muted: false, note: '' };

export function useRecord(sectionId: string): Required<RecordChanges> {
  return useStore(useRuntime().records, (state) => state.records.get(sectionId) ?? EMPTY_RECORD);
}
