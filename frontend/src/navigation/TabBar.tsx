import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { Route } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useFrameLayout } from '@/hooks/use-frame-layout';
import { useI18n } from '@/i18n/use-i18n';
import { usePalette } from '@/theme/theme.context';
import type { TabParams } from './routes';

/** Without the safe area. */
const BAR_HEIGHT = 52;
const RAIL_WIDTH = 80;

const TAB_ICONS = { Drive: 'speedometer', Sections: 'list', Settings: 'settings' } as const;

/** A bottom bar in portrait, and a side rail in landscape, where Drive needs the whole height. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const palette = usePalette();
  const { messages } = useI18n();
  const { isLandscape } = useFrameLayout();

  function openTab(route: Route<string>): void {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View
      accessibilityRole={Platform.OS === 'ios' ? 'tabbar' : 'tablist'}
      style={[
        { backgroundColor: palette.card, borderColor: palette.border },
        isLandscape
          ? [styles.rail, { paddingLeft: insets.left }]
          : [styles.bar, { paddingBottom: insets.bottom }],
      ]}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParams;
        const isSelected = index === state.index;
        const color = isSelected ? palette.accent : palette.secondaryText;
        return (
          <Touchable
            key={route.key}
            role="tab"
            label={messages.common.tabs[name]}
            aria-selected={isSelected}
            onPress={() => openTab(route)}
            style={[styles.tab, isLandscape ? styles.railTab : styles.barTab]}
          >
            <Icon
              name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
              size={24}
              color={color}
            />
            <AppText variant="tab" color={color} maxFontSizeMultiplier={isLandscape ? 1.1 : 1.4}>
              {messages.common.tabs[name]}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', justifyContent: 'center', borderTopWidth: 1 },
  rail: { justifyContent: 'center', borderRightWidth: 1 },
  tab: { alignItems: 'center', gap: 2 },
  barTab: { flex: 1, maxWidth: 200, minHeight: BAR_HEIGHT },
  railTab: { width: RAIL_WIDTH, height: RAIL_WIDTH },
});
