import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, SPACING } from '@/theme/tokens';

/** The content column of a scrolling screen: centred on tablets and clear of the home bar. */
export function useScrollContentStyle(): ViewStyle {
  return {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.medium,
    paddingBottom: SPACING.large + useSafeAreaInsets().bottom,
  };
}
