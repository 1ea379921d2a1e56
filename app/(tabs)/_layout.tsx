import { Tabs } from 'expo-router/js-tabs';
import { BottomTabs } from '@/components/ui';

const TABS = [
  { route: 'index', label: 'Notes', icon: 'notes' },
  { route: 'boards', label: 'Boards', icon: 'boards' },
  { route: 'search', label: 'Search', icon: 'search' },
  { route: 'settings', label: 'Settings', icon: 'settings' },
] as const;

export default function TabRoutes() {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={({ state, navigateToTab }) => (
        <BottomTabs
          tabs={TABS}
          active={state.routes[state.index].name}
          onSelect={(name) => navigateToTab(state.routes.find((route) => route.name === name)?.key ?? name)}
        />
      )}
    />
  );
}
