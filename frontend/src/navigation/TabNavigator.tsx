import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement, ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { DriveScreen } from '@/features/drive/screens/DriveScreen';
import { SectionsScreen } from '@/features/sections/screens/SectionsScreen';
import { SettingsScreen } from '@/features/settings/screens/SettingsScreen';
import { useFrameLayout } from '@/hooks/use-frame-layout';
import type { TabParams } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

/** Removes the inset on the tab bar's edge, which the bar already applies. */
function TabSafeArea({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const { isLandscape } = useFrameLayout();
  return (
    <SafeAreaInsetsContext value={isLandscape ? { ...insets, left: 0 } : { ...insets, bottom: 0 }}>
      {children}
    </SafeAreaInsetsContext>
  );
}

export function TabNavigator(): ReactElement {
  const { isLandscape } = useFrameLayout();
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <TabSafeArea>{children}</TabSafeArea>}
      screenOptions={{ headerShown: false, tabBarPosition: isLandscape ? 'left' : 'bottom' }}
    >
      <Tab.Screen name="Drive" component={DriveScreen} />
      <Tab.Screen name="Sections" component={SectionsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
