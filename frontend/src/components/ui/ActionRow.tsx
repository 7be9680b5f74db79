import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useFrameLayout } from '@/hooks/use-frame-layout';
import { usePalette } from '@/theme/theme.context';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

interface ActionRowProps extends ListRowProps {
  onPress: () => void;
  isBusy?: boolean;
}

/** A row that runs an action, with a spinner while `isBusy`. */
export function ActionRow({
  onPress,
  isBusy = false,
  children,
  ...row
}: ActionRowProps): ReactElement {
  const palette = usePalette();
  return (
    <Touchable
      label={row.title}
      aria-valuetext={row.body}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
    >
      <ListRow {...row}>
        {isBusy ? <ActivityIndicator aria-hidden color={palette.accent} /> : children}
      </ListRow>
    </Touchable>
  );
}

/** A row that opens another screen. */
export function NavigationRow(props: ActionRowProps): ReactElement {
  const palette = usePalette();
  const { hasLargeText } = useFrameLayout();
  return (
    <ActionRow {...props}>
      {!hasLargeText && <Icon name="chevron-forward" size={18} color={palette.secondaryText} />}
    </ActionRow>
  );
}
