import { act, fireEvent, screen } from '@testing-library/react-native';

import { motion } from '@/src/theme';
import { buildEmployee, buildMember } from '@/test/factories';
import { buildErrorResponse, buildNetworkFailure, fakeServer } from '@/test/fake-server';
import { flushUpdates, pressButton } from '@/test/render-app';
import { dana, getDanaRow, renderInbox } from '@/test/render-inbox';

const DONE_ROUTE = `POST /conversations/${dana.id}/done`;
const REOPEN_ROUTE = `POST /conversations/${dana.id}/reopen`;
const ASSIGN_ROUTE = `PUT /conversations/${dana.id}/assignee`;
const doneDana = { ...dana, version: 2, isDone: true };
const createPendingResponse = () => new Promise(() => {});
const waitForSheetExit = () => act(() => jest.advanceTimersByTimeAsync(motion.slow));

async function performAction(actionName) {
  fireEvent(getDanaRow(), 'accessibilityAction', { nativeEvent: { actionName } });
  await flushUpdates();
}

describe('done', () => {
  test('the row leaves Open before the server responds', async () => {
    await renderInbox([{ ...dana, activityCount: 4 }], { [DONE_ROUTE]: createPendingResponse });

    fireEvent(getDanaRow(), 'longPress');
    await pressButton('Mark done');

    expect(screen.getByText('No open conversations')).toBeOnTheScreen();
    expect(fakeServer.getRequests(DONE_ROUTE)[0].body).toEqual({ activityCount: 4 });
  });

  test('Undo restores the row before the server responds', async () => {
    await renderInbox([dana], { [DONE_ROUTE]: doneDana, [REOPEN_ROUTE]: createPendingResponse });
    await performAction('markDone');

    await pressButton('Undo');

    expect(getDanaRow()).toBeOnTheScreen();
    expect(fakeServer.getRequests(REOPEN_ROUTE)).toHaveLength(1);
  });

  test('Undo is sent only after the request that it reverses', async () => {
    await renderInbox([dana], { [DONE_ROUTE]: createPendingResponse });
    await performAction('markDone');

    await pressButton('Undo');

    expect(getDanaRow()).toBeOnTheScreen();
    expect(fakeServer.getRequests(REOPEN_ROUTE)).toEqual([]);
  });

  test('Undo makes an unread conversation unread again', async () => {
    await renderInbox([{ ...dana, unreadCount: 1 }], {
      [DONE_ROUTE]: doneDana,
      [REOPEN_ROUTE]: { ...dana, version: 3 },
      [`POST /conversations/${dana.id}/unread`]: { ...dana, version: 4, unreadCount: 1 },
    });
    await performAction('markDone');

    await pressButton('Undo');

    expect(getDanaRow()).toHaveAccessibleName(/1 unread/);
  });

  test('a text that arrived meanwhile keeps the row open, and a toast says why', async () => {
    await renderInbox([dana], { [DONE_ROUTE]: { ...dana, version: 3, activityCount: 2 } });

    await performAction('markDone');

    expect(getDanaRow()).toBeOnTheScreen();
    expect(screen.getByText('Still open: Dana Whitfield just texted or called')).toBeOnTheScreen();
    expect(screen.queryByText('Undo')).toBeNull();
  });

  test('a failed request restores the row and reports the error', async () => {
    await renderInbox([dana], { [DONE_ROUTE]: buildNetworkFailure() });
    fakeServer.on('GET /conversations', buildNetworkFailure());

    await performAction('markDone');

    expect(getDanaRow()).toBeOnTheScreen();
    expect(screen.getByText(/^No connection/)).toBeOnTheScreen();
  });

  test('a reopened row leaves Done', async () => {
    await renderInbox([doneDana], { [REOPEN_ROUTE]: { ...dana, version: 3 } });
    await pressButton('Done', 'radio');

    await performAction('reopen');

    expect(screen.getByText('Nothing marked done')).toBeOnTheScreen();
  });
});

describe('assignment', () => {
  async function openAssignSheet(conversation, responses = {}) {
    await renderInbox([conversation], {
      [ASSIGN_ROUTE]: ({ body }) => ({ ...dana, ...body, version: 2 }),
      ...responses,
    });
    fireEvent(getDanaRow(), 'longPress');
    await pressButton('Assign');
    await waitForSheetExit();
  }

  test('only joined teammates with access are offered, with their presence', async () => {
    await openAssignSheet(dana, {
      'GET /members': [
        buildMember(),
        buildEmployee({ status: 'offline' }),
        buildEmployee({ id: 'june', displayName: 'June Okafor', numberIds: [] }),
        buildEmployee({ id: 'sam', displayName: 'Sam Rivera', inviteState: 'pending' }),
      ],
    });

    expect(screen.getByRole('radio', { name: /Theo Brooks/ })).toHaveTextContent(/Offline/);
    expect(screen.queryByText(/June Okafor|Sam Rivera/)).toBeNull();
  });

  test.each([
    [/Assign to me/, 'radio', null, 'member-maya', 'Assigned to you'],
    [/Theo Brooks/, 'radio', null, 'member-theo', 'Assigned to Theo Brooks'],
    ['Unassign', 'button', 'member-theo', null, 'Unassigned'],
  ])('%s saves the assignee', async (name, role, initialId, expectedId, expectedToast) => {
    await openAssignSheet({ ...dana, assigneeId: initialId });

    await pressButton(name, role);
    await waitForSheetExit();

    expect(fakeServer.getRequests(ASSIGN_ROUTE)[0].body).toEqual({ assigneeId: expectedId });
    expect(screen.getByText(expectedToast)).toBeOnTheScreen();
  });

  test('a refusal is reported', async () => {
    await openAssignSheet(dana, { [ASSIGN_ROUTE]: buildErrorResponse(400, 'Theo has no access.') });

    await pressButton(/Theo Brooks/, 'radio');
    await waitForSheetExit();

    expect(screen.getByText('Theo has no access.')).toBeOnTheScreen();
  });
});
