import { screen } from '@testing-library/react-native';

import { buildBusiness, buildCall, buildEmployee, buildSession } from '@/test/factories';
import { buildNetworkFailure, fakeServer } from '@/test/fake-server';
import { emitSocketEvent } from '@/test/fake-socket';
import { pressButton, renderApp } from '@/test/render-app';

const GET_ROUTE = 'GET /checklist';
const PUT_ROUTE = 'PUT /checklist';
const CARD_TITLE = 'Finish setting up';
const ACTIVE_NUMBER = { hasNumber: true, hasActiveNumber: true };
const ALL_DONE = { ...ACTIVE_NUMBER, hasTeammate: true, hasRoutedMenu: true, hasSentText: true };

function buildChecklist(progress = {}, state = 'open') {
  return {
    state,
    progress: {
      hasNumber: false,
      hasActiveNumber: false,
      unfinishedPort: null,
      hasTeammate: false,
      firstMenuId: null,
      hasRoutedMenu: false,
      hasSentText: false,
      ...progress,
    },
  };
}

function buildPortProgress(state) {
  return { unfinishedPort: { id: 'port-1', e164: '+12025550143', state } };
}

function renderCalls({ progress = {}, checklistState = 'open', responses = {}, ...session } = {}) {
  return renderApp('/calls', {
    session: buildSession({ business: buildBusiness({ checklistState }), ...session }),
    responses: {
      [GET_ROUTE]: buildChecklist(progress),
      [PUT_ROUTE]: ({ body }) => buildChecklist(progress, body.isDismissed ? 'dismissed' : 'open'),
      ...responses,
    },
  });
}

async function openChecklist(options = {}) {
  await renderCalls(options);
  await pressButton(new RegExp(CARD_TITLE));
}

test('the card shows beside the no-number state', async () => {
  await renderCalls();

  expect(screen.getByText('Next: Choose a number')).toBeOnTheScreen();
  expect(screen.getByText('Add your first business number')).toBeOnTheScreen();
});

describe('with calls in the log', () => {
  const responses = { 'GET /calls': { results: [buildCall()], nextCursor: null } };

  test('the card shows above the whole log', async () => {
    await renderCalls({ responses });

    expect(screen.getByText(CARD_TITLE)).toBeOnTheScreen();
  });

  test('a filter hides the card', async () => {
    await renderCalls({ responses });

    await pressButton('Missed', 'radio');

    expect(screen.queryByText(CARD_TITLE)).toBeNull();
  });
});

test.each([
  ['an employee', { member: buildEmployee() }],
  ['a dismissed checklist', { checklistState: 'dismissed' }],
  ['a completed checklist', { checklistState: 'completed' }],
])('there is no card and no request for %s', async (_name, options) => {
  await renderCalls(options);

  await emitSocketEvent('resource.changed', { resource: 'menus' });

  expect(screen.queryByText(CARD_TITLE)).toBeNull();
  expect(fakeServer.getRequests(GET_ROUTE)).toEqual([]);
});

test('a checklist that the first response completes never shows', async () => {
  await renderCalls({ responses: { [GET_ROUTE]: buildChecklist(ALL_DONE, 'completed') } });

  await emitSocketEvent('resource.changed', { resource: 'menus' });

  expect(screen.queryByText(CARD_TITLE)).toBeNull();
  expect(fakeServer.getRequests(GET_ROUTE)).toHaveLength(1);
});

test('a link to a finished checklist opens Calls', async () => {
  await renderApp('/checklist');

  expect(screen).toHavePathname('/calls');
});

test('steps that need a number say so', async () => {
  await openChecklist();

  expect(screen.getByText('Needs a number to answer')).toBeOnTheScreen();
  expect(screen.getByText('Needs a number to text from')).toBeOnTheScreen();
});

test.each([
  ['Invite your team', {}, '/members/invite'],
  ['Add a receptionist', ACTIVE_NUMBER, '/menus/new'],
  ['Choose the number it answers', { ...ACTIVE_NUMBER, firstMenuId: 'menu-1' }, '/menus/menu-1'],
  ['Send your first text', ACTIVE_NUMBER, '/conversations/new'],
  ['is moving to Deskbell', buildPortProgress('in_review'), '/ports/port-1'],
  ['See why and resubmit', buildPortProgress('rejected'), '/ports/port-1'],
  ['Pay to turn it on', buildPortProgress('completed'), '/ports/port-1'],
  ['get a temporary one', buildPortProgress('submitted'), '/numbers/search'],
  ['Your number is suspended', { hasNumber: true }, '/billing'],
])('"%s" opens its screen', async (text, progress, pathname) => {
  await openChecklist({ progress });

  await pressButton(new RegExp(text));

  expect(screen).toHavePathname(pathname);
});

test('a port in progress makes the team the next step', async () => {
  await renderCalls({ progress: buildPortProgress('submitted') });

  expect(screen.getByText('Next: Invite your team')).toBeOnTheScreen();
});

test('a step is ticked when its data changes', async () => {
  await renderCalls();
  fakeServer.on(GET_ROUTE, buildChecklist(ACTIVE_NUMBER));

  await emitSocketEvent('resource.changed', { resource: 'numbers' });

  expect(screen.getByLabelText('1 of 4 steps done')).toBeOnTheScreen();
});

test('the last step shows the result, and the card is then gone', async () => {
  await openChecklist();
  fakeServer.on(GET_ROUTE, buildChecklist(ALL_DONE, 'completed'));

  await emitSocketEvent('resource.changed', { resource: 'menus' });
  expect(screen.getByText('You’re open for business')).toBeOnTheScreen();

  await pressButton('Done');
  expect(screen.queryByText(CARD_TITLE)).toBeNull();
});

test('a dismissal can be undone', async () => {
  await openChecklist();

  await pressButton('Hide this checklist');
  expect(screen).toHavePathname('/calls');
  expect(screen.queryByText(CARD_TITLE)).toBeNull();

  await pressButton('Undo');
  expect(screen.getByText(CARD_TITLE)).toBeOnTheScreen();
});

test('a failed dismissal keeps the checklist and says why', async () => {
  await openChecklist({ responses: { [PUT_ROUTE]: buildNetworkFailure() } });

  await pressButton('Hide this checklist');

  expect(screen).toHavePathname('/checklist');
  expect(screen.getByText(/No connection/)).toBeOnTheScreen();
});
