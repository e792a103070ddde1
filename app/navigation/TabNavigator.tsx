import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { TabBar } from '../../components/ui/TabBar';
import { HistoryScreen } from '../tabs/HistoryScreen';
import { JobsScreen } from '../tabs/JobsScreen';
import { MapScreen } from '../tabs/MapScreen';
import { SettingsScreen } from '../tabs/SettingsScreen';
import { WorkspaceBoundary } from '../tabs/WorkspaceBoundary';
import type { TabParamList } from './routes';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_ICONS = {
  Jobs: { selected: 'construct', unselected: 'construct-outline' },
  Map: { selected: 'map', unselected: 'map-outline' },
  History: { selected: 'time', unselected: 'time-outline' },
  Settings: { selected: 'settings', unselected: 'settings-outline' },
} as const;

function renderWithWorkspace({ route, children }: { route: { name: string }; children: ReactElement }) {
  return <WorkspaceBoundary title={route.name}>{children}</WorkspaceBoundary>;
}

export function TabNavigator() {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} iconsByRoute={TAB_ICONS} />}
    >
      <Tab.Screen name="Jobs" component={JobsScreen} layout={renderWithWorkspace} />
      <Tab.Screen name="Map" component={MapScreen} layout={renderWithWorkspace} />
      <Tab.Screen name="History" component={HistoryScreen} layout={renderWithWorkspace} />
      {/* Switching organization and signing out must work when the workspace cannot be loaded. */}
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
