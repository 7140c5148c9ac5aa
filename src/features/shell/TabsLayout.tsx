import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import House from 'lucide-react-native/icons/house';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import { TabBar } from '@/components/TabBar';
import { useServices } from '@/services/ServicesContext';

const tabs = [
  { routeName: 'index', label: 'Home', icon: House },
  { routeName: 'calendar', label: 'Calendar', icon: CalendarDays },
  { routeName: 'team', label: 'Team', icon: Users },
];

function NavigatorTabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { haptics } = useServices();

  function selectTab(index: number): void {
    if (index === state.index) return;
    haptics.play('selection');
    navigation.navigate(tabs[index].routeName);
  }

  return <TabBar tabs={tabs} selectedIndex={state.index} onSelect={selectTab} />;
}

export function TabsLayout(): ReactNode {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <NavigatorTabBar {...props} />}>
      {tabs.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
