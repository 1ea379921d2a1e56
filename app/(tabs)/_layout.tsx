import { Tabs } from 'expo-router/js-tabs';
import { BottomTabs } from '@/components/ui';
import { usePalette } from '@/theme';

const TABS = [
  { route: 'index', label: 'Notes', icon: 'notes' },
  { route: 'boards', label: 'Boards', icon: 'boards' },
  { route: 'search', label: 'Search', icon: 'search' },
  { route: 'settings', label: 'Settings', icon: 'settings' },
] as const;

export default function TabRoutes() {
  const { surface } = usePalette().colors;
  return (
    <Tabs
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: surface } }}
      tabBar={({ state, navigateToTab }) => (
        <BottomTabs
          tabs={TABS}
          active={state.routes[state.index].name}
          onSelect={(name) => navigateToTab(state.routes.find((route) => route.name === name)?.key ?? name)}
        />
      )}
    >
      {TABS.map(({ route }) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
}
