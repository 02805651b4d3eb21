import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildConversation } from '@/test/factories';
import { createFakeServices } from '@/test/fake-services';
import { emitSocketEvent } from '@/test/fake-socket';
import { pressButton, renderApp } from '@/test/render-app';

const routes = { '(app)/conversations/[id]': () => null };

test.each([
  'message.received',
  'conversation.assigned',
  'note.mentioned',
  'scheduled-text.needs-review',
])('launching from a %s push opens its conversation above the tabs', async (type) => {
  const services = createFakeServices();
  services.notifications.addTapListener.mockImplementationOnce((listener) => {
    listener({ type, conversationId: 'conversation-1' });
    return () => {};
  });

  await renderApp('/', { services, routes });

  expect(screen).toHavePathname('/conversations/conversation-1');
  expect(router.canGoBack()).toBe(true);
});

test('pushes for a conversation are hidden only while it is on screen', async () => {
  const { services } = await renderApp('/conversations/conversation-1', { routes });
  const { setVisibleConversation } = services.notifications;
  expect(setVisibleConversation).toHaveBeenLastCalledWith('conversation-1');

  act(() => router.push('/conversations/new'));

  expect(setVisibleConversation).toHaveBeenLastCalledWith(null);
});

test('only a conversation that has been read loses its notifications', async () => {
  const { services } = await renderApp('/calls');

  await emitSocketEvent('conversation.updated', buildConversation({ id: 'read', unreadCount: 0 }));
  await emitSocketEvent('conversation.updated', buildConversation({ id: 'new', unreadCount: 1 }));

  expect(services.notifications.dismissConversationNotifications.mock.calls).toEqual([['read']]);
});

test('opening the app dismisses notifications that were read on another device', async () => {
  const services = createFakeServices();
  services.notifications.listNotifiedConversationIds.mockResolvedValue(['read', 'new']);

  await renderApp('/calls', {
    services,
    responses: {
      'GET /conversations/read': buildConversation({ unreadCount: 0 }),
      'GET /conversations/new': buildConversation({ unreadCount: 1 }),
    },
  });

  const { dismissConversationNotifications } = services.notifications;
  expect(dismissConversationNotifications).toHaveBeenCalledWith('read');
  expect(dismissConversationNotifications).not.toHaveBeenCalledWith('new');
});

test('the icon badge shows the unread count until the member signs out', async () => {
  const responses = { 'GET /conversations/summary': { unreadCount: 3 } };
  const { services } = await renderApp('/settings', { responses });
  expect(services.notifications.setBadgeCount).toHaveBeenLastCalledWith(3);

  await pressButton('Sign out');
  await pressButton('Yes, sign out');

  expect(services.notifications.setBadgeCount).toHaveBeenLastCalledWith(0);
});
