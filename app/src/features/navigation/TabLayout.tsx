import { Tabs } from 'expo-router/js-tabs';
import { useTheme } from '../../ui/theme';
import { TabBar } from './TabBar';

export function TabLayout() {
  const { colors } = useTheme();
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.background } }}
    />
  );
}
