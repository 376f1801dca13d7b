import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement, ReactNode } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { enableScreens } from 'react-native-screens';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { HistoryEntryScreen } from '@/features/history/HistoryEntryScreen';
import { HistoryListScreen } from '@/features/history/HistoryListScreen';
import { SettingsScreen } from '@/features/settings/SettingsScreen';
import { TOOLS } from '@/features/tools/catalog';
import { HomeScreen } from '@/features/tools/HomeScreen';
import { TrackerAddScreen } from '@/features/tracker/TrackerAddScreen';
import { TrackerItemScreen } from '@/features/tracker/TrackerItemScreen';
import { TrackerListScreen } from '@/features/tracker/TrackerListScreen';
import type { StackParams, TabParams } from '@/navigation/routes';
import { PINNED_TEXT } from '@/theme/measures';
import { useReducedMotion } from '@/theme/useReducedMotion';
import { usePalette } from '@/theme/useTheme';

// On the web it is off by default, which would leave hidden tabs within reach of the keyboard.
if (Platform.OS === 'web') enableScreens();

const Tabs = createBottomTabNavigator<TabParams>();
const Stack = createNativeStackNavigator<StackParams>();

const TAB_BAR_HEIGHT = 58;

const toolScreens = Object.values(TOOLS).map((tool) => (
  <Stack.Screen key={tool.id} name={tool.id}>
    {() => <tool.Screen tool={tool} />}
  </Stack.Screen>
));

/** Any tab can open a tracked item or its form, and Back then stays within that tab. */
function TabStack({ children }: { children: ReactNode }): ReactElement {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation: useReducedMotion() ? 'none' : 'default' }}
    >
      {children}
      <Stack.Screen name="trackerAdd" component={TrackerAddScreen} />
      <Stack.Screen name="trackerItem" component={TrackerItemScreen} />
    </Stack.Navigator>
  );
}

const ToolsTab = (): ReactElement => (
  <TabStack>
    <Stack.Screen name="home" component={HomeScreen} />
    {toolScreens}
  </TabStack>
);

const TrackerTab = (): ReactElement => (
  <TabStack>
    <Stack.Screen name="trackerList" component={TrackerListScreen} />
  </TabStack>
);

const HistoryTab = (): ReactElement => (
  <TabStack>
    <Stack.Screen name="historyList" component={HistoryListScreen} />
    <Stack.Screen name="historyEntry" component={HistoryEntryScreen} />
    {toolScreens}
  </TabStack>
);

const TABS: [keyof TabParams, IconName, ComponentType][] = [
  ['Tools', 'grid-outline', ToolsTab],
  ['Tracker', 'trending-up-outline', TrackerTab],
  ['History', 'time-outline', HistoryTab],
  ['Settings', 'settings-outline', SettingsScreen],
];

export function Navigator(): ReactElement {
  const colors = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      backBehavior="history"
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarHideOnKeyboard: Platform.OS === 'android',
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, backgroundColor: colors.raised },
      }}
    >
      {TABS.map(([name, icon, component]) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          options={{
            tabBarButtonTestID: `tab-${name.toLowerCase()}`,
            tabBarAccessibilityLabel: name,
            tabBarIcon: ({ focused }) => (
              <Icon name={icon} size={23} color={focused ? 'accentText' : 'softInk'} />
            ),
            tabBarLabel: ({ focused }) => (
              <Text
                voice="control"
                color={focused ? 'ink' : 'softInk'}
                {...PINNED_TEXT}
                style={{ fontSize: 11, lineHeight: 15 }}
              >
                {name}
              </Text>
            ),
          }}
        />
      ))}
    </Tabs.Navigator>
  );
}
