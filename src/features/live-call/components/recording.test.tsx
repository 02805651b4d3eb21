import { act, screen } from '@testing-library/react-native';

import { buildConnectedLeg } from '@/test/factories';
import { buildErrorResponse } from '@/test/fake-server';
import { pressButton, renderApp } from '@/test/render-app';

function buildRecordedLeg(elapsedMs = 0) {
  const recordingStartedAt = new Date(Date.now() - elapsedMs).toISOString();
  return buildConnectedLeg({ version: 2, recordingStartedAt });
}

function renderCall(buildLiveLeg, responses = {}) {
  return renderApp('/dialpad', {
    responses: { 'GET /calls/live': () => [buildLiveLeg()], ...responses },
  });
}

test('Record starts the indicator and its timer', async () => {
  await renderCall(buildConnectedLeg, { 'PUT /calls/call-1/recording': () => buildRecordedLeg() });

  await pressButton('Record');
  await act(() => jest.advanceTimersByTimeAsync(3000));

  expect(screen.getByText('Recording 0:03')).toBeOnTheScreen();
});

test('a restored call counts from when its recording started', async () => {
  await renderCall(() => buildRecordedLeg(47_000));

  expect(screen.getByText('Recording 0:47')).toBeOnTheScreen();
});

test('Stop removes the indicator', async () => {
  await renderCall(buildRecordedLeg, {
    'DELETE /calls/call-1/recording': () => buildConnectedLeg({ version: 3 }),
  });

  await pressButton('Stop recording');

  expect(screen.queryByText(/^Recording/)).toBeNull();
});

test('a recording that did not start shows the reason and no indicator', async () => {
  await renderCall(buildConnectedLeg, {
    'PUT /calls/call-1/recording': buildErrorResponse(409, 'The carrier can’t record this call.'),
  });

  await pressButton('Record');

  expect(screen.getByText('The carrier can’t record this call.')).toBeOnTheScreen();
  expect(screen.queryByText(/^Recording/)).toBeNull();
});

test.each(['Record', 'Transfer'])('%s is disabled until the customer answers', async (name) => {
  await renderCall(() =>
    buildConnectedLeg({ direction: 'out', state: 'ringing', answeredAt: null }),
  );

  expect(screen.getByRole('button', { name })).toBeDisabled();
});

test('the return bar shows that a minimized call is being recorded', async () => {
  await renderCall(buildRecordedLeg);

  await pressButton('Minimize');

  expect(screen.getByText(/Return to call.*Recording/)).toBeOnTheScreen();
});
