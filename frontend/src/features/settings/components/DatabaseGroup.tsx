import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { ActionRow } from '@/components/ui/ActionRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import type { SyncState } from '@/features/sections/types/database.types';
import { useI18n } from '@/i18n/use-i18n';
import { useRuntime } from '@/runtime/runtime.context';
import type { Tone } from '@/theme/palettes';
import { useRequestedAction } from '../hooks/use-requested-action';

const SYNC_TONES: Partial<Record<SyncState['status'], Tone>> = {
  updated: 'green',
  upToDate: 'green',
  networkFailed: 'red',
  storageFailed: 'red',
};

export function DatabaseGroup(): ReactElement {
  const { messages, formatter } = useI18n();
  const store = useRuntime().database;
  const { database, lastSyncedAt, sync } = useStore(store);
  const [isRequested, requestUpdate] = useRequestedAction(store.updateDatabase);
  const status = isRequested ? sync.status : 'idle';
  const { settings, sections } = messages;

  return (
    <ListGroup title={settings.database}>
      <ActionRow
        icon="cloud-download"
        title={settings.updateDatabase}
        body={settings.sync[status]}
        bodyTone={SYNC_TONES[status]}
        isBusy={status === 'downloading'}
        onPress={requestUpdate}
      />
      <ListRow
        icon="time"
        title={settings.lastSync}
        body={
          lastSyncedAt
            ? `${formatter.formatDate(lastSyncedAt)}, ${formatter.formatTime(lastSyncedAt)}`
            : settings.neverSynced
        }
      />
      {database && (
        <ListRow
          icon="server"
          title={settings.installedDatabase}
          body={`${settings.formatDatabaseVersion(database.meta.version)} · ${sections.formatCount(database.meta.sectionCount)}`}
        />
      )}
    </ListGroup>
  );
}
