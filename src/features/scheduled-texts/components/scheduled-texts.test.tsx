import { act, fireEvent, screen } from '@testing-library/react-native';

import { motion } from '@/src/theme';
import { buildEmployee, buildMember, buildNumber } from '@/test/factories';
import { buildErrorResponse, buildNetworkFailure, fakeServer } from '@/test/fake-server';
import { emitSocketEvent } from '@/test/fake-socket';
import { flushUpdates, pressButton } from '@/test/render-app';
import { CONVERSATION_PATH, renderConversation, typeText } from '@/test/render-conversation';
import { buildOutboundEntry, buildTextEntry } from '@/test/timeline-factories';

const PATH = `${CONVERSATION_PATH}/scheduled-texts`;
const BODY = 'Sam arrives at 10.';
// Tuesday at 10:00 AM, and Wednesday at 8:00 AM, in the business's zone.
const NOW = new Date('2027-01-12T18:00:00Z');
const TOMORROW_MORNING = '2027-01-13T16:00:00.000Z';

function buildSchedule(texts, version = 1) {
  return {
    conversationId: 'conversation-1',
    version,
    texts: texts.map((overrides) => ({
      id: 'text-1',
      authorId: buildEmployee().id,
      body: BODY,
      sendAt: TOMORROW_MORNING,
      sendsRegardless: false,
      state: 'scheduled',
      reviewReason: null,
      ...overrides,
    })),
  };
}

async function renderSchedule(texts, { conversation = {}, responses = {} } = {}) {
  await renderConversation({
    conversation: { nextScheduledAt: texts.length > 0 ? TOMORROW_MORNING : null, ...conversation },
    entries: [buildTextEntry('When can you come?')],
    responses: {
      'GET /members': [buildMember(), buildEmployee()],
      [`GET ${PATH}`]: buildSchedule(texts),
      [`POST ${PATH}`]: ({ body }) => buildSchedule([body], 2),
      [`PUT ${PATH}/text-1`]: ({ body }) => buildSchedule([body], 2),
      ...responses,
    },
  });
  jest.setSystemTime(NOW);
  await flushUpdates();
}

async function openScheduleSheet() {
  await renderSchedule([]);
  typeText(BODY);
  await pressButton('Schedule text');
}

async function pickTime(time) {
  await pressButton(/Pick a date and time/);
  fireEvent(screen.getByLabelText('Time'), 'change', new Date(time));
  await flushUpdates();
}

function listRequestBodies(route) {
  return fakeServer.getRequests(route).map(({ body }) => body);
}

describe('scheduling', () => {
  test('the sheet names the business’s time zone', async () => {
    await openScheduleSheet();

    expect(screen.getByText('Times are in Pacific Time (Los Angeles)')).toBeOnTheScreen();
  });

  test('the request has the draft and the chosen options', async () => {
    await openScheduleSheet();

    await pressButton(/Tomorrow morning/, 'radio');
    await pressButton(/Send even if they write first/, 'switch');
    await pressButton('Schedule');

    expect(listRequestBodies(`POST ${PATH}`)).toEqual([
      { id: expect.any(String), body: BODY, sendAt: TOMORROW_MORNING, sendsRegardless: true },
    ]);
  });

  test('the text moves from the composer to the timeline', async () => {
    await openScheduleSheet();

    await pressButton('Schedule');

    expect(screen.getByLabelText('Text message')).toHaveDisplayValue('');
    expect(screen.getByTestId('scheduled-text')).toHaveTextContent(/Sam arrives at 10/);
  });

  test('a past time is refused', async () => {
    await openScheduleSheet();
    await pickTime('2027-01-12T17:00:00Z');

    await pressButton('Schedule');

    expect(screen.getByText('Choose a time in the future.')).toBeOnTheScreen();
    expect(listRequestBodies(`POST ${PATH}`)).toEqual([]);
  });

  test.each([
    ['Schedule anyway', 1],
    ['Change the time', 0],
  ])('at night, "%s" makes %i requests', async (answer, requestCount) => {
    await openScheduleSheet();
    await pickTime('2027-01-13T05:00:00Z');
    await pressButton('Schedule');

    await pressButton(answer);

    expect(listRequestBodies(`POST ${PATH}`)).toHaveLength(requestCount);
  });

  test('a network failure keeps the draft', async () => {
    await openScheduleSheet();
    fakeServer.on(`POST ${PATH}`, buildNetworkFailure());

    await pressButton('Schedule');

    expect(screen.getByRole('alert', { name: 'No connection' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Text message')).toHaveDisplayValue(BODY);
  });

  test('a retry with another time after a lost response moves the one text', async () => {
    await openScheduleSheet();
    fakeServer.on(`POST ${PATH}`, buildNetworkFailure());
    await pressButton('Schedule');
    const [storedText] = listRequestBodies(`POST ${PATH}`);
    const updateRoute = `PUT ${PATH}/${storedText.id}`;
    fakeServer.on(`POST ${PATH}`, buildSchedule([storedText], 2));
    fakeServer.on(updateRoute, ({ body }) => buildSchedule([body], 3));

    await pressButton(/Tomorrow morning/, 'radio');
    await pressButton('Schedule');

    expect(listRequestBodies(`POST ${PATH}`)[1].id).toBe(storedText.id);
    expect(listRequestBodies(updateRoute)).toMatchObject([{ sendAt: TOMORROW_MORNING }]);
  });
});

describe('the timeline', () => {
  test('names the author and the time in the business’s zone', async () => {
    await renderSchedule([{}]);

    expect(screen.getByTestId('scheduled-text')).toHaveTextContent(/Theo · .*, 8:00 AM/);
  });

  test('names an author who was removed from the team', async () => {
    await renderSchedule([{ authorId: 'member-june' }], {
      responses: { 'GET /members/removed': [{ id: 'member-june', displayName: 'June Okafor' }] },
    });

    expect(screen.getByTestId('scheduled-text')).toHaveTextContent(/June · .*, 8:00 AM/);
  });

  test('shows a sent text once, even before its schedule is updated', async () => {
    await renderSchedule([{}]);

    await emitSocketEvent('timeline.updated', buildOutboundEntry(BODY, { id: 'text-1' }));

    expect(screen.getAllByText(BODY)).toHaveLength(1);
    expect(screen.queryByTestId('scheduled-text')).toBeNull();
  });

  test('ignores a schedule with a lower version', async () => {
    await renderSchedule([]);
    await emitSocketEvent('scheduled-texts.updated', buildSchedule([{}], 3));

    await emitSocketEvent('scheduled-texts.updated', buildSchedule([], 2));

    expect(screen.getByText(BODY)).toBeOnTheScreen();
  });

  test('offers a retry when the schedule fails to load', async () => {
    await renderSchedule([{}], { responses: { [`GET ${PATH}`]: buildErrorResponse(500, 'Oops') } });
    fakeServer.on(`GET ${PATH}`, buildSchedule([{}]));

    await pressButton('Retry');

    expect(screen.getByText(BODY)).toBeOnTheScreen();
  });

  test('cancelling deletes the text after a confirmation', async () => {
    await renderSchedule([{}], { responses: { [`DELETE ${PATH}/text-1`]: buildSchedule([], 2) } });
    await pressButton('Scheduled text options');
    await pressButton(/Cancel and delete/);
    act(() => jest.advanceTimersByTime(motion.normal));
    expect(screen.getByText(BODY, { includeHiddenElements: true })).toBeOnTheScreen();

    await pressButton('Delete text');

    expect(screen.queryByText(BODY)).toBeNull();
  });
});

describe('editing', () => {
  async function editBody(body) {
    await renderSchedule([{}]);
    await pressButton('Edit');
    fireEvent.changeText(screen.getByLabelText('Message'), body);
    await flushUpdates();
  }

  test('a new body keeps the time', async () => {
    await editBody('Sam arrives at 11.');

    await pressButton('Save');

    expect(listRequestBodies(`PUT ${PATH}/text-1`)).toEqual([
      { body: 'Sam arrives at 11.', sendAt: TOMORROW_MORNING, sendsRegardless: false },
    ]);
  });

  test('an over-long body is refused', async () => {
    await editBody('a'.repeat(1601));

    await pressButton('Save');

    expect(screen.getByText('Shorten this to 1,600 characters or fewer.')).toBeOnTheScreen();
  });

  test('closing with changes asks first', async () => {
    await editBody('Sam arrives at 11.');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('a text that is sent meanwhile is explained, and the changes stay', async () => {
    await editBody('Sam arrives at 11.');

    await emitSocketEvent('timeline.updated', buildOutboundEntry(BODY, { id: 'text-1' }));
    await emitSocketEvent('scheduled-texts.updated', buildSchedule([], 2));

    expect(screen.getByText('This text has already been sent')).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Sam arrives at 11.');
  });
});

describe('a text that needs review', () => {
  test('gives its reason', async () => {
    await renderSchedule([{ state: 'needs_review', reviewReason: 'customer_wrote' }]);

    expect(screen.getByText('They wrote before this went out.')).toBeOnTheScreen();
  });

  test('can be sent now', async () => {
    const sendRoute = `POST ${PATH}/text-1/send`;
    await renderSchedule([{ state: 'needs_review', reviewReason: 'customer_wrote' }], {
      responses: { [sendRoute]: buildSchedule([], 2) },
    });

    await pressButton('Send now');

    expect(fakeServer.getRequests(sendRoute)).toHaveLength(1);
    expect(screen.queryByTestId('scheduled-text')).toBeNull();
  });

  test.each([
    ['opted_out', { conversation: { isOptedOut: true } }],
    ['number_inactive', { responses: { 'GET /numbers': [buildNumber({ state: 'suspended' })] } }],
  ])('can only be deleted while %s still applies', async (reviewReason, options) => {
    await renderSchedule([{ state: 'needs_review', reviewReason }], options);

    expect(screen.getByRole('button', { name: 'Delete' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Send now|Reschedule/ })).toBeNull();
  });
});
