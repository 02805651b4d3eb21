import { Tabs, type BottomTabNavigationOptions } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { useUnseenCallCount } from '@/src/features/calls/hooks/useUnseenCalls';
import { useUnreadCount } from '@/src/features/inbox/hooks/useUnreadCount';
import { useNotificationPrompt } from '@/src/features/shell/hooks/useNotificationPrompt';
import { useOpenLandingRoute } from '@/src/features/shell/hooks/useOpenLandingRoute';
import { useIsOwner } from '@/src/shared/hooks/useSession';
import { TabBar } from '@/src/shared/layout/TabBar';
import { Icon, type IconName } from '@/src/shared/ui/Icon';

function getTabOptions(
  title: string,
  icon: IconName,
  selectedIcon: IconName,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused, size }) => (
      <Icon
        name={focused ? selectedIcon : icon}
        color={focused ? 'primary' : 'textSecondary'}
        size={size}
      />
    ),
  };
}

export default function TabsLayout(): ReactElement {
  useOpenLandingRoute();
  useNotificationPrompt();
  const isOwner = useIsOwner();
  const unseenCallCount = useUnseenCallCount();
  const unreadCount = useUnreadCount();

  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen
        name="calls"
        options={{
          ...getTabOptions('Calls', 'phone-outline', 'phone'),
          tabBarBadge: unseenCallCount,
        }}
      />
      <Tabs.Screen
        name="messages"
        options={{
          ...getTabOptions('Messages', 'message-text-outline', 'message-text'),
          tabBarBadge: unreadCount,
        }}
      />
      <Tabs.Screen
        name="contacts"
        options={getTabOptions('Contacts', 'account-box-outline', 'account-box')}
      />
      <Tabs.Protected guard={isOwner}>
        <Tabs.Screen
          name="team"
          options={getTabOptions('Team', 'account-group-outline', 'account-group')}
        />
      </Tabs.Protected>
      <Tabs.Screen name="settings" options={getTabOptions('Settings', 'cog-outline', 'cog')} />
    </Tabs>
  );
}
