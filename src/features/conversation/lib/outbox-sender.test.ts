import { QueryClient } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import { fakeServer } from '@/test/fake-server';
import { createFakeServices } from '@/test/fake-services';
import { buildOutboundEntry } from '@/test/timeline-factories';

import { startOutboxSender } from './outbox-sender';
import { addOutboxText, updateOutboxItem, useOutboxStore } from './outbox-store';

test.each([
  [9, null],
  [11, 'Not sent: sending was interrupted'],
])('at start, a due text that is %i minutes old has the failure %j', (ageMinutes, failure) => {
  fakeServer.on('POST /conversations/conversation-1/messages', () => new Promise(() => {}));
  addOutboxText('conversation-1', { text: 'On our way', photos: [] });
  const createdAt = new Date(Date.now() - ageMinutes * 60_000).toISOString();
  updateOutboxItem(useOutboxStore.getState().items[0].id, { createdAt });

  const stopSender = startOutboxSender({
    queryClient: new QueryClient(),
    services: createFakeServices(),
  });
  stopSender();

  expect(useOutboxStore.getState().items).toMatchObject([{ failure }]);
});

test('a text leaves the outbox when the server responds with its replacement', async () => {
  fakeServer.on('POST /conversations/conversation-1/messages', buildOutboundEntry('On our way'));
  addOutboxText('conversation-1', { text: 'On our way', photos: [] });

  const stopSender = startOutboxSender({
    queryClient: new QueryClient(),
    services: createFakeServices(),
  });

  await waitFor(() => expect(useOutboxStore.getState().items).toEqual([]));
  stopSender();
});
