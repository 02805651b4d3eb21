import { fireEvent, screen } from '@testing-library/react-native';

import { buildPort } from '@/test/factories';
import { buildErrorResponse, fakeServer } from '@/test/fake-server';
import { pressButton, renderApp } from '@/test/render-app';

async function submitForm({ number = '707.555.0188', result = buildPort() } = {}) {
  await renderApp('/ports/new', {
    responses: { 'POST /ports': result, 'GET /ports': [], 'GET /ports/port-1': buildPort() },
  });
  const values = {
    'Number to port': number,
    'Current carrier': 'Coastline Wireless',
    'Account number': '48213-07',
    'Transfer PIN': '739184',
    'Account holder': 'Maya Chen',
  };
  for (const [label, value] of Object.entries(values)) {
    fireEvent.changeText(screen.getByLabelText(label), value);
  }
  await pressButton('Submit request');
}

test('submits the number in E.164 and opens its status', async () => {
  await submitForm();

  expect(fakeServer.getRequests('POST /ports')[0].body.e164).toBe('+17075550188');
  expect(screen.getByLabelText(/^Submitted: done/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^In review: not yet/)).toBeOnTheScreen();
});

test('an invalid number is not submitted', async () => {
  await submitForm({ number: '555-0188' });

  expect(screen.getByText('Enter a valid phone number')).toBeOnTheScreen();
  expect(fakeServer.getRequests('POST /ports')).toEqual([]);
});

test('a timeout shows its reason and keeps the input', async () => {
  await submitForm({ result: buildErrorResponse(504, 'The network is slow.') });

  expect(screen.getByText('The network is slow.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Transfer PIN')).toHaveDisplayValue('739184');
});
