import type { ReactElement } from 'react';
import { ListRow, type ListRowProps } from './ListRow';
import { SwitchIndicator } from './SwitchIndicator';
import { Touchable } from './Touchable';

interface SwitchRowProps extends Pick<ListRowProps, 'icon' | 'title' | 'body'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control. */
export function SwitchRow({ value, onChange, ...row }: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      label={row.title}
      accessibilityHint={row.body}
      aria-checked={value}
      onPress={() => onChange(!value)}
    >
      <ListRow {...row}>
        <SwitchIndicator isOn={value} />
      </ListRow>
    </Touchable>
  );
}
