import { router } from 'expo-router';

import { QueryContent } from '@/src/shared/components/QueryContent';
import { EmptyState } from '@/src/shared/feedback/EmptyState';
import { Screen } from '@/src/shared/layout/Screen';
import { FloatingButton } from '@/src/shared/ui/FloatingButton';

import { useMenus } from '../hooks/useMenus';
import { MenuCard } from './MenuCard';

const CREATE_ACTION = { label: 'Create a receptionist', onPress: () => router.push('/menus/new') };

export function MenusScreen() {
  const menusQuery = useMenus();
  return (
    <Screen
      title="Receptionist"
      onRefresh={menusQuery.refetch}
      floatingButton={
        !!menusQuery.data?.length && <FloatingButton icon="plus" {...CREATE_ACTION} />
      }
    >
      <QueryContent query={menusQuery}>
        {(menus) =>
          menus.length > 0 ? (
            menus.map((menu) => <MenuCard key={menu.id} menu={menu} />)
          ) : (
            <EmptyState
              icon="room-service-outline"
              badgeIcon="dialpad"
              title="Greet every caller"
              message="Callers hear your greeting, press a key and reach the right person."
              action={CREATE_ACTION}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
