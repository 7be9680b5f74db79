import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewInstance } from 'react-native';
import { useScrollContentStyle } from '@/hooks/use-scroll-content-style';
import { SPACING } from '@/theme/tokens';
import { Screen } from './Screen';

interface ScrollScreenProps {
  /** Stays above the scrolling content. */
  header?: ReactNode;
  scrollRef?: Ref<ScrollViewInstance>;
  onScrollLayout?: () => void;
  children: ReactNode;
}

export function ScrollScreen({
  header,
  scrollRef,
  onScrollLayout,
  children,
}: ScrollScreenProps): ReactElement {
  const contentStyle = useScrollContentStyle();
  return (
    <Screen isScrollable>
      {header}
      <ScrollView
        ref={scrollRef}
        onLayout={onScrollLayout}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[contentStyle, styles.content]}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.medium },
});
