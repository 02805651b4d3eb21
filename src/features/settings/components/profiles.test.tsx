import { fireEvent, screen } from '@testing-library/react-native';

import { buildBusiness, buildEmployee, buildNumber, buildSession } from '@/test/factories';
import { buildErrorResponse, buildNetworkFailure, fakeServer } from '@/test/fake-server';
import { emitSocketEvent } from '@/test/fake-socket';
import { flushUpdates, pressButton, renderApp } from '@/test/render-app';

const PROFILE_ROUTE = 'PUT /session/profile';
const BUSINESS_ROUTE = 'PATCH /business/profile';
const employeeSession = buildSession({ member: buildEmployee() });

async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

describe('profile', () => {
  async function openProfile(responses = {}) {
    await renderApp('/settings', { session: employeeSession, responses });
    await pressButton(/Theo Brooks/);
  }

  test('shows the e-mail address, role, extension and numbers', async () => {
    await openProfile({ 'GET /numbers': [buildNumber()] });

    expect(screen.getByText(employeeSession.member.email)).toBeOnTheScreen();
    expect(screen.getByText('Employee at Harbor Plumbing')).toBeOnTheScreen();
    expect(screen.getByText('802 · Set by the owner')).toBeOnTheScreen();
    expect(screen.getByText('(415) 555-0132')).toBeOnTheScreen();
  });

  test('a saved name is trimmed and shows in Settings', async () => {
    await openProfile({ [PROFILE_ROUTE]: ({ body }) => buildEmployee(body) });

    await enterText('Your name', ' Theo Okafor ');
    await pressButton('Save profile');

    expect(fakeServer.getRequests(PROFILE_ROUTE)[0].body).toEqual({ displayName: 'Theo Okafor' });
    expect(screen).toHavePathname('/settings');
    expect(screen.getByText('Theo Okafor')).toBeOnTheScreen();
  });

  test('a blank name is refused', async () => {
    await openProfile();

    await enterText('Your name', '  ');
    await pressButton('Save profile');

    expect(screen.getByText('Enter your name')).toBeOnTheScreen();
  });

  test('a failed save keeps the typed name', async () => {
    await openProfile({ [PROFILE_ROUTE]: buildNetworkFailure() });

    await enterText('Your name', 'Theo Okafor');
    await pressButton('Save profile');

    expect(screen.getByText(/No connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Theo Okafor');
  });

  test('leaving with an unsaved name asks first', async () => {
    await openProfile();

    await enterText('Your name', 'Theo Okafor');
    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('business details', () => {
  async function openBusinessDetails(response = ({ body }) => buildBusiness(body)) {
    await renderApp('/settings', { responses: { [BUSINESS_ROUTE]: response } });
    await pressButton(/Name and time zone/);
  }

  async function chooseChicago() {
    await pressButton(/^Time zone/);
    await enterText('Search by city or country', 'chicago');
    await pressButton(/Central Time/, 'radio');
  }

  test('only the edited field is sent, and Settings shows it', async () => {
    await openBusinessDetails();

    await enterText('Business name', 'Harbor Heating');
    await pressButton('Save details');

    expect(fakeServer.getRequests(BUSINESS_ROUTE)[0].body).toEqual({ name: 'Harbor Heating' });
    expect(screen.getByText('Harbor Heating')).toBeOnTheScreen();
  });

  test('choosing another time zone explains its effect on schedules', async () => {
    await openBusinessDetails();
    expect(screen.queryByText('Schedules move with it')).toBeNull();

    await chooseChicago();

    expect(screen.getByText('Schedules move with it')).toBeOnTheScreen();
  });

  test('a server error shows beside its field', async () => {
    await openBusinessDetails(buildErrorResponse(400, 'Choose a time zone', { attr: 'timeZone' }));

    await chooseChicago();
    await pressButton('Save details');

    expect(screen.getByText('Choose a time zone')).toBeOnTheScreen();
  });

  test('a change from another phone updates only the unedited field', async () => {
    await openBusinessDetails();
    await enterText('Business name', 'Harbor Heating');
    const business = buildBusiness({ name: 'Harbor Drains', timeZone: 'America/Chicago' });
    fakeServer.on('GET /session', buildSession({ business }));

    await emitSocketEvent('resource.changed', { resource: 'session' });
    expect(screen.getByRole('button', { name: /^Time zone: Central/ })).toBeOnTheScreen();
    await pressButton('Save details');

    expect(fakeServer.getRequests(BUSINESS_ROUTE)[0].body).toEqual({ name: 'Harbor Heating' });
  });

  test('a teammate sees a new name live', async () => {
    await renderApp('/settings', { session: employeeSession });
    const business = buildBusiness({ name: 'Harbor Heating' });
    fakeServer.on('GET /session', { ...employeeSession, business });

    await emitSocketEvent('resource.changed', { resource: 'session' });

    expect(screen.getByText('Harbor Heating')).toBeOnTheScreen();
  });
});
