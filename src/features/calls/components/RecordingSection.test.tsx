import { screen } from '@testing-library/react-native';

import { buildCall, buildEmployee, buildSession } from '@/test/factories';
import { buildNetworkFailure, fakeServer } from '@/test/fake-server';
import { emitSocketEvent } from '@/test/fake-socket';
import { pressButton, renderApp } from '@/test/render-app';

const DELETE_ROUTE = 'DELETE /calls/call-1/recordings/recording-1';
const employee = buildEmployee();
const recording = {
  id: 'recording-1',
  audioUrl: 'https://api.example/audio',
  durationSec: 47,
  createdById: 'member-june',
  createdByName: 'June Okafor',
  createdAt: '2027-01-10T09:00:00Z',
};

function buildDetail(recordings, overrides = {}) {
  return buildCall({ state: 'ended', steps: [], recordings, ...overrides });
}

function renderDetail(detail, session = buildSession()) {
  return renderApp('/calls/call-1', { session, responses: { 'GET /calls/call-1': detail } });
}

test('the owner deletes a teammate’s recording after confirming', async () => {
  await renderDetail(buildDetail([recording]));
  fakeServer.on(DELETE_ROUTE, () => fakeServer.on('GET /calls/call-1', buildDetail([])));

  await pressButton('Delete recording');
  expect(fakeServer.getRequests(DELETE_ROUTE)).toHaveLength(0);
  await pressButton('Delete');

  expect(screen.queryByText('Recording by June')).toBeNull();
});

test('a failed deletion shows why and keeps the recording', async () => {
  await renderDetail(buildDetail([recording]));
  fakeServer.on(DELETE_ROUTE, buildNetworkFailure());

  await pressButton('Delete recording');
  await pressButton('Delete');

  expect(screen.getByText('No connection')).toBeOnTheScreen();
  expect(screen.getByText('Recording by June')).toBeOnTheScreen();
});

test.each([
  [employee.id, 1],
  ['member-june', 0],
])(
  'for an employee, a recording by %s has %i delete buttons',
  async (createdById, expectedCount) => {
    await renderDetail(
      buildDetail([{ ...recording, createdById }]),
      buildSession({ member: employee }),
    );

    expect(screen.getByRole('button', { name: 'Play recording' })).toBeOnTheScreen();
    expect(screen.queryAllByRole('button', { name: 'Delete recording' })).toHaveLength(
      expectedCount,
    );
  },
);

test('a running recording says so', async () => {
  await renderDetail(
    buildDetail([{ ...recording, audioUrl: null }], { recordingStartedAt: recording.createdAt }),
  );

  expect(screen.getByText(/^Recording now/)).toBeOnTheScreen();
});

test('a recording becomes playable once it is saved', async () => {
  await renderDetail(buildDetail([{ ...recording, audioUrl: null }]));
  expect(screen.getByText('Saving the recording…')).toBeOnTheScreen();
  fakeServer.on('GET /calls/call-1', buildDetail([recording]));

  await emitSocketEvent('call.updated', buildCall({ state: 'ended', version: 2 }));

  expect(screen.getByText('0:00 / 0:47')).toBeOnTheScreen();
});
