import { act, fireEvent, screen } from '@testing-library/react-native';

import { motion } from '@/src/theme';
import { buildEmployee, buildMember, buildSession } from '@/test/factories';
import { buildErrorResponse, buildNetworkFailure, fakeServer } from '@/test/fake-server';
import { emitSocketEvent } from '@/test/fake-socket';
import { pressButton, renderApp } from '@/test/render-app';

import { parseClockTime } from '../lib/hours';

// Monday, 9:00 AM in the business's zone, America/Los_Angeles.
const NOW = new Date('2027-01-11T17:00:00Z');
const PUT_ROUTE = 'PUT /session/schedule';

function buildRow(day, start = '09:00', end = '17:00', state = 'online') {
  return { id: `row-${day}-${start}`, day, start, end, state };
}

async function renderAvailability(initialRows = [], member = buildMember()) {
  let rows = initialRows;
  await renderApp('/availability', {
    session: buildSession({ member }),
    responses: {
      'GET /session/schedule': () => ({ rows }),
      [PUT_ROUTE]: ({ body }) => {
        rows = body.rows.map((row, index) => ({ ...row, id: `saved-${index}` }));
        return { rows, member };
      },
    },
  });
}

function getSavedRows() {
  const { rows } = fakeServer.getRequests(PUT_ROUTE).at(-1).body;
  return rows.map(({ day, start, end, state }) => `${day} ${start}-${end} ${state}`).sort();
}

function pickTime(label, time) {
  fireEvent(screen.getByLabelText(label), 'change', parseClockTime(time));
}

beforeEach(() => jest.useFakeTimers({ now: NOW }));

describe('the status', () => {
  test.each([
    ['schedule', '2027-01-12T01:00:00Z', 'By your schedule, until 5:00 PM'],
    ['manual', '2027-01-12T16:00:00Z', 'Until Tue, 8:00 AM, then by your schedule'],
    ['manual', '2027-01-18T16:00:00Z', 'Until Jan 18, 8:00 AM, then by your schedule'],
    ['manual', null, 'Business calls ring you until you switch off'],
  ])('with source %s until %s reads "%s"', async (statusSource, statusUntil, expected) => {
    await renderAvailability([], buildMember({ statusSource, statusUntil }));

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('follows the switch', async () => {
    await renderAvailability();
    fakeServer.on('PUT /session/status', ({ body }) => buildMember(body));

    await pressButton(/You’re online/, 'switch');

    expect(screen.getByRole('switch', { name: /You’re offline/ })).not.toBeChecked();
  });

  test('of a teammate says when they are back', async () => {
    const members = [buildMember(), buildEmployee()];
    await renderApp('/team', { responses: { 'GET /members': members } });

    await emitSocketEvent(
      'member.updated',
      buildEmployee({ status: 'offline', statusUntil: '2027-01-12T16:00:00Z' }),
    );

    expect(screen.getByText('Offline until Tue, 8:00 AM')).toBeOnTheScreen();
  });
});

describe('the week', () => {
  test('starts with office hours in one tap', async () => {
    await renderAvailability();

    await pressButton(/^Use Mon–Fri/);

    expect(getSavedRows()).toEqual([1, 2, 3, 4, 5].map((day) => `${day} 09:00-17:00 online`));
    expect(screen.getByLabelText('Friday: 9 AM – 5 PM')).toBeOnTheScreen();
  });

  test('continues overnight hours on the next day', async () => {
    await renderAvailability([buildRow(6, '22:00', '06:30'), buildRow(1, '18:00', '00:00')]);

    expect(screen.getByLabelText('Sunday: Until 6:30 AM')).toBeOnTheScreen();
    expect(screen.getByLabelText('Tuesday: No hours')).toBeOnTheScreen();
  });

  test('follows a change on another phone', async () => {
    await renderAvailability([buildRow(1)]);
    fakeServer.on('GET /session/schedule', { rows: [buildRow(1, '00:00', '00:00', 'offline')] });

    await emitSocketEvent('resource.changed', { resource: 'schedule' });

    expect(screen.getByLabelText('Monday: Off all day')).toBeOnTheScreen();
  });
});

describe('the editor', () => {
  test('changes the same hours on every chosen day, and keeps other hours', async () => {
    await renderAvailability([
      buildRow(6),
      buildRow(0),
      buildRow(0, '19:00', '20:00'),
      buildRow(1),
    ]);
    await pressButton(/^Saturday/);
    await pressButton('Weekend', 'radio');
    pickTime('Ends', '14:00');

    await pressButton('Save hours');

    expect(getSavedRows()).toEqual([
      '0 09:00-14:00 online',
      '0 19:00-20:00 online',
      '1 09:00-17:00 online',
      '6 09:00-14:00 online',
    ]);
    expect(screen).toHavePathname('/availability');
  });

  test('replaces other hours when asked to', async () => {
    await renderAvailability([buildRow(1), buildRow(2)]);
    await pressButton('Add hours');
    await pressButton('Monday', 'checkbox');
    await pressButton('All day', 'switch');
    await pressButton('Offline', 'radio');
    await pressButton(/^Replace other hours/, 'switch');

    await pressButton('Save hours');

    expect(getSavedRows()).toEqual(['1 00:00-00:00 offline', '2 09:00-17:00 online']);
  });

  test('keeps hours that another phone added meanwhile', async () => {
    await renderAvailability([buildRow(1)]);
    await pressButton(/^Tuesday/);
    fakeServer.on('GET /session/schedule', { rows: [buildRow(1), buildRow(5)] });

    await pressButton('Save hours');

    expect(getSavedRows()).toEqual([1, 2, 5].map((day) => `${day} 09:00-17:00 online`));
  });

  test('deletes one set of a day’s hours', async () => {
    await renderAvailability([buildRow(1, '08:00', '12:00'), buildRow(1, '13:00', '17:00')]);
    await pressButton(/^Monday/);
    fireEvent.press(screen.getAllByText('1 PM – 5 PM').at(-1));
    // A dialog is not shown until the sheet has closed.
    await act(() => jest.advanceTimersByTimeAsync(motion.normal));

    await pressButton('Delete hours');
    await pressButton('Delete');

    expect(getSavedRows()).toEqual(['1 08:00-12:00 online']);
  });

  test('needs a day', async () => {
    await renderAvailability([buildRow(1)]);
    await pressButton('Add hours');

    await pressButton('Save hours');

    expect(screen.getByText('Choose at least one day')).toBeOnTheScreen();
    expect(fakeServer.getRequests(PUT_ROUTE)).toEqual([]);
  });

  test.each([
    [
      /Tuesday overlaps Monday/,
      buildErrorResponse(400, 'Tuesday overlaps Monday.', { attr: 'rows' }),
    ],
    [/connection/i, buildNetworkFailure()],
  ])('stays open and shows %s when saving fails', async (expectedMessage, failure) => {
    await renderAvailability([buildRow(1)]);
    fakeServer.on(PUT_ROUTE, failure);
    await pressButton(/^Tuesday/);

    await pressButton('Save hours');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(screen.getByRole('checkbox', { name: 'Tuesday' })).toBeChecked();
  });
});
