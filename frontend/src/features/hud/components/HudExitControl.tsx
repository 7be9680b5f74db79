import { useEffect, useState, type ReactElement } from 'react';
import { Animated, Easing, Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { useI18n } from '@/i18n/use-i18n';
import { useCloseScreen } from '@/navigation/use-close-screen';
import { HUD_COLORS } from '@/theme/palettes';
import { RADII, SPACING } from '@/theme/tokens';

const EXIT_PRESS_DURATION_MS = 2000;
const HINT_DURATION_MS = 4000;

function PressProgress(): ReactElement {
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: EXIT_PRESS_DURATION_MS,
      easing: (time) => Easing.linear(time),
      useNativeDriver: false,
    });
    animation.start();
    return () => animation.stop();
  }, [progress]);

  const width = progress.interpolate({ inputRange: [0, 1], outputRange: ['0%', '100%'] });
  return <Animated.View style={[styles.progress, { width }]} />;
}

/** The whole screen is its button. Its hint is not mirrored, because whoever touches the phone looks at the phone. */
export function HudExitControl(): ReactElement {
  const { hud } = useI18n().messages;
  const closeScreen = useCloseScreen();
  const [phase, setPhase] = useState<'hint' | 'pressing' | 'hidden'>('hint');

  useEffect(() => {
    if (phase !== 'hint') return;
    const timeout = setTimeout(() => setPhase('hidden'), HINT_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [phase]);

  return (
    <>
      {phase !== 'hidden' && (
        <View style={styles.hint}>
          {phase === 'pressing' && <PressProgress />}
          <AppText
            variant="strong"
            color={HUD_COLORS.text}
            maxFontSizeMultiplier={1.2}
            style={styles.hintText}
          >
            {phase === 'pressing' ? hud.keepPressing : hud.exitHint}
          </AppText>
        </View>
      )}
      <Pressable
        role="button"
        aria-label={hud.exit}
        accessibilityActions={[{ name: 'activate' }, { name: 'escape' }]}
        onAccessibilityAction={closeScreen}
        delayLongPress={EXIT_PRESS_DURATION_MS}
        onLongPress={closeScreen}
        onPressIn={() => setPhase('pressing')}
        onPressOut={() => setPhase('hint')}
        style={[StyleSheet.absoluteFill, styles.button]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { zIndex: 1 },
  hint: {
    alignSelf: 'center',
    marginTop: SPACING.tight,
    overflow: 'hidden',
    borderRadius: RADII.pill,
    backgroundColor: HUD_COLORS.track,
  },
  hintText: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.small },
  progress: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    backgroundColor: HUD_COLORS.progress,
  },
});
