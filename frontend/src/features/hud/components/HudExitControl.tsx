import { useEffect, useState, type ReactElement } from 'react';
import { Animated, Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { useI18n } from '@/i18n/use-i18n';
import { useCloseScreen } from '@/navigation/use-close-screen';
import { HUD_COLORS, PALETTES } from '@/theme/palettes';
import { RADII, SPACING } from '@/theme/tokens';

const EXIT_PRESS_DURATION_MS = 2000;
const HINT_DURATION_MS = 4000;

function PressProgress(): ReactElement {
  const [scaleX] = useState(() => new Animated.Value(0));

  useEffect(() => {
    Animated.timing(scaleX, {
      toValue: 1,
      duration: EXIT_PRESS_DURATION_MS,
      useNativeDriver: true,
    }).start();
    return () => scaleX.stopAnimation();
  }, [scaleX]);

  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, styles.progress, { transform: [{ scaleX }] }]}
    />
  );
}

/** The whole screen is its button. Its hint is not mirrored, because it is read on the phone itself. */
export function HudExitControl(): ReactElement {
  const { hud } = useI18n().messages;
  const closeScreen = useCloseScreen();
  const [phase, setPhase] = useState<'hint' | 'pressing' | 'hidden'>('hint');

  useEffect(() => {
    if (phase === 'hidden') return;
    // `onLongPress` is cancelled when the finger moves 10 pt, which is likely in a moving car.
    const timeout =
      phase === 'pressing'
        ? setTimeout(closeScreen, EXIT_PRESS_DURATION_MS)
        : setTimeout(() => setPhase('hidden'), HINT_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [phase, closeScreen]);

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
        accessibilityActions={[{ name: 'activate', label: hud.exit }]}
        onAccessibilityAction={closeScreen}
        onAccessibilityTap={closeScreen}
        onAccessibilityEscape={closeScreen}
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
    marginTop: SPACING.extraSmall,
    overflow: 'hidden',
    borderRadius: RADII.pill,
    backgroundColor: HUD_COLORS.track,
  },
  hintText: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.small },
  progress: { transformOrigin: 'left', backgroundColor: PALETTES.night.primary },
});
