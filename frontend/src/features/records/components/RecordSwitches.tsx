import type { ReactElement } from 'react';
import { ListGroup } from '@/components/ui/ListGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useI18n } from '@/i18n/use-i18n';
import { useRuntime } from '@/runtime/runtime.context';
import { useRecord } from '../hooks/use-record';
import type { SectionIdentity } from '../types/records.types';

export function RecordSwitches({ section }: { section: SectionIdentity }): ReactElement {
  const { messages } = useI18n();
  const { records } = useRuntime();
  const record = useRecord(section.id);

  return (
    <ListGroup>
      <SwitchRow
        icon="star"
        title={messages.common.favourite}
        value={record.favourite}
        onChange={(favourite) => void records.updateRecord(section, { favourite })}
      />
      <SwitchRow
        icon="volume-mute"
        title={messages.records.muteAlerts}
        body={messages.records.muteAlertsDetail}
        value={record.muted}
        onChange={(muted) => void records.updateRecord(section, { muted })}
      />
    </ListGroup>
  );
}
