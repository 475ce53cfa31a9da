import { useLingui } from '@lingui/react/macro';
import { Tabs } from 'expo-router/js-tabs';

import { useLateLaunchUrl } from '@/features/deep-links/system-links';
import { useTheme } from '@/theme/theme-context';

import { TabBar } from './TabBar';

export function TabsLayout() {
  const { t } = useLingui();
  const { colors } = useTheme();
  useLateLaunchUrl();
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.background } }}
    >
      <Tabs.Screen name="index" options={{ title: t`Home` }} />
      <Tabs.Screen name="browse" options={{ title: t`Browse` }} />
      <Tabs.Screen name="favorites" options={{ title: t`Favorites` }} />
      <Tabs.Screen name="search" options={{ title: t`Search` }} />
    </Tabs>
  );
}
