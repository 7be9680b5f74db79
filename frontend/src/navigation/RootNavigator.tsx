import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { use, type ReactElement } from 'react';
import { PauseSheet } from '@/features/drive/screens/PauseSheet';
import { HudScreen } from '@/features/hud/screens/HudScreen';
import { PurchaseSheet } from '@/features/premium/screens/PurchaseSheet';
import { DeleteNoteSheet } from '@/features/records/screens/DeleteNoteSheet';
import { DeleteRecordsSheet } from '@/features/records/screens/DeleteRecordsSheet';
import { SectionDetailScreen } from '@/features/sections/screens/SectionDetailScreen';
import { AboutScreen } from '@/features/settings/screens/AboutScreen';
import { VehicleScreen } from '@/features/settings/screens/VehicleScreen';
import { PALETTES, type ThemeMode } from '@/theme/palettes';
import { ThemeModeContext } from '@/theme/theme.context';
import type { RootStackParams } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParams>();

/** The navigator paints these colours behind transitions, where its defaults would flash white. */
function createNavigationTheme(mode: ThemeMode): Theme {
  const { page, card, text, border, accent } = PALETTES[mode];
  return {
    ...DefaultTheme,
    dark: mode === 'night',
    colors: { ...DefaultTheme.colors, background: page, card, text, border, primary: accent },
  };
}

export function RootNavigator(): ReactElement {
  return (
    <NavigationContainer theme={createNavigationTheme(use(ThemeModeContext))}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="SectionDetail" component={SectionDetailScreen} />
        <Stack.Screen name="Vehicle" component={VehicleScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen
          name="Hud"
          component={HudScreen}
          options={{
            animation: 'fade',
            gestureEnabled: false,
            autoHideHomeIndicator: true,
            navigationBarHidden: true,
          }}
        />
        <Stack.Group screenOptions={{ presentation: 'transparentModal', animation: 'fade' }}>
          <Stack.Screen name="Purchase" component={PurchaseSheet} />
          <Stack.Screen name="Pause" component={PauseSheet} />
          <Stack.Screen name="DeleteNote" component={DeleteNoteSheet} />
          <Stack.Screen name="DeleteRecords" component={DeleteRecordsSheet} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
