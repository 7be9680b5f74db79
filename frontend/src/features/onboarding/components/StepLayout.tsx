import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { AppMark } from '@/components/ui/AppMark';
import { AppText } from '@/components/ui/AppText';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { FeatureList } from '@/components/ui/FeatureList';
import { Screen } from '@/components/ui/Screen';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useFrameLayout } from '@/hooks/use-frame-layout';
import { useI18n } from '@/i18n/use-i18n';
import { usePalette } from '@/theme/theme.context';
import { SPACING } from '@/theme/tokens';
import { ONBOARDING_STEPS, type OnboardingStep } from '../types/onboarding.types';
import { getStepItems } from '../utils/step-items';
import { RoadIllustration, type RoadIllustrationProps } from './RoadIllustration';

/** On a shorter screen the illustration would push the text out of view. */
const MIN_ILLUSTRATED_HEIGHT = 780;

interface StepLayoutProps {
  step: OnboardingStep;
  illustration: RoadIllustrationProps;
  /** Replaces the step's own title. */
  title?: string;
  /** The button or progress bar at the bottom. */
  children: ReactNode;
}

export function StepLayout({ step, illustration, title, children }: StepLayoutProps): ReactElement {
  const palette = usePalette();
  const { messages } = useI18n();
  const { isShort, isLandscape, hasLargeText } = useFrameLayout();
  const hasColumns = isShort && isLandscape && !hasLargeText;
  const hasIllustration = useSafeAreaFrame().height >= MIN_ILLUSTRATED_HEIGHT && !hasLargeText;
  const heading = title ?? messages.onboarding[step].title;
  useAnnouncement(heading);
  const widthStyle = [styles.section, !hasColumns && styles.narrow];

  return (
    <Screen key={step}>
      <View style={[widthStyle, styles.header]}>
        <AppMark size={32} />
        <AppText variant="subheading" style={styles.appName}>
          {messages.common.appName}
        </AppText>
        <AppText variant="caption" isSecondary>
          {messages.onboarding.formatStep(
            ONBOARDING_STEPS.indexOf(step) + 1,
            ONBOARDING_STEPS.length,
          )}
        </AppText>
      </View>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[widthStyle, styles.content, hasColumns && styles.columns]}
      >
        <View style={[styles.introduction, hasColumns && styles.firstColumn]}>
          {hasIllustration && (
            <View style={styles.illustration}>
              <RoadIllustration {...illustration} />
            </View>
          )}
          <AppText variant="strong" color={palette.accent}>
            {messages.onboarding[step].label}
          </AppText>
          <AppText role="heading" variant={isShort ? 'heading' : 'title'}>
            {heading}
          </AppText>
        </View>
        <View style={hasColumns && styles.secondColumn}>
          <FeatureList items={getStepItems(step, messages)} />
        </View>
      </ScrollView>
      <View style={[widthStyle, styles.footer]}>{children}</View>
      <DoubleTapGuard />
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { width: '100%', alignSelf: 'center', paddingHorizontal: SPACING.large },
  narrow: { maxWidth: 520 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingTop: SPACING.medium,
  },
  appName: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', gap: 20, paddingVertical: SPACING.small },
  columns: { flexDirection: 'row', paddingTop: SPACING.gutter },
  firstColumn: { flex: 2 },
  secondColumn: { flex: 3 },
  introduction: { gap: SPACING.extraSmall },
  illustration: { marginBottom: SPACING.gutter },
  footer: { gap: SPACING.small, paddingVertical: SPACING.medium },
});
