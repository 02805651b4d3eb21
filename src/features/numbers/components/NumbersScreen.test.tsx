import { screen } from '@testing-library/react-native';

import {
  buildEmployee,
  buildMember,
  buildNumber,
  buildOffer,
  buildPort,
  buildSession,
} from '@/test/factories';
import { pressButton, renderApp } from '@/test/render-app';

import { NoNumbersState } from './NoNumbersState';

function renderNumbers({ numbers = [], ports = [], offer = buildOffer() } = {}) {
  return renderApp('/numbers', {
    responses: {
      'GET /members': [buildMember(), buildEmployee()],
      'GET /numbers': numbers,
      'GET /ports': ports,
      'GET /billing/offer': offer,
    },
  });
}

test('shows the label, state, route and members of a number', async () => {
  await renderNumbers({ numbers: [buildNumber()] });

  expect(screen.getByRole('button', { name: /Main line/ })).toHaveTextContent(
    /Active.*\(415\) 555-0132.*Calls go to Maya Chen.*Assigned to Maya Chen, Theo Brooks/,
  );
});

test('shows a port in place of the empty state', async () => {
  await renderNumbers({ ports: [buildPort()] });

  expect(screen.getByText('(707) 555-0188')).toBeOnTheScreen();
  expect(screen.queryByText('Add your first business number')).toBeNull();
});

test('the empty state leads to the search', async () => {
  await renderNumbers();

  await pressButton('Get a new number');

  expect(screen).toHavePathname('/numbers/search');
});

test('Add number offers a port', async () => {
  await renderNumbers({ numbers: [buildNumber()] });

  await pressButton('Add number');
  await pressButton(/Port my number/);

  expect(screen).toHavePathname('/ports/new');
});

test('points out a free paid slot', async () => {
  await renderNumbers({ offer: buildOffer({ isPaid: true }) });

  expect(screen.getByText('You’ve already paid')).toBeOnTheScreen();
});

test('an employee without numbers is told to ask the owner', async () => {
  await renderApp('/no-numbers', {
    session: buildSession({ member: buildEmployee() }),
    routes: { '(app)/no-numbers': NoNumbersState },
  });

  expect(screen.getByText(/Ask the owner/)).toBeOnTheScreen();
});
