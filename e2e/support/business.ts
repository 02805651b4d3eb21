import type { components } from '../../src/api/schema';

import { type Account, callApi, createEmail, signUp } from './api';

type Member = components['schemas']['Member'];
type Session = components['schemas']['Session'];

export interface MemberAccount extends Account {
  member: Member;
}

interface EmployeeOptions {
  displayName?: string;
  /** Defaults to the next free extension. */
  extension?: string;
  /** Defaults to every number of the business, as in the invite form. */
  numberIds?: string[];
}

function addMember(account: Account, { member }: Session): MemberAccount {
  if (!member) throw new Error(`The session of ${account.email} has no member.`);
  return { ...account, member };
}

/** Signs up a new owner, who has extension 801 and is online, and returns that owner. */
export async function createBusiness({
  ownerName = 'Maya Chen',
  name = 'Harbor Plumbing',
  timeZone = 'America/Los_Angeles',
} = {}): Promise<MemberAccount> {
  const account = await signUp();
  const body = { ownerName, name, timeZone };
  const session = await callApi<Session>('POST', '/businesses', { token: account.token, body });
  return addMember(account, session);
}

/** Invites a new address to the business of `owner` and returns the pending member. */
export async function inviteEmployee(
  { token }: Account,
  { displayName = 'Theo Brandt', extension, numberIds }: EmployeeOptions = {},
): Promise<Member> {
  const numbers = await callApi<{ id: string }[]>('GET', '/numbers', { token });
  const body = {
    displayName,
    email: createEmail('employee'),
    extension,
    numberIds: numberIds ?? numbers.map((number) => number.id),
  };
  return callApi<Member>('POST', '/members', { token, body });
}

/** Invites an employee, who signs up and joins, and is then online. */
export async function addEmployee(
  owner: Account,
  options: EmployeeOptions = {},
): Promise<MemberAccount> {
  const invitation = await inviteEmployee(owner, options);
  const account = await signUp(invitation.email);
  const path = `/invitations/${invitation.id}/accept`;
  return addMember(account, await callApi<Session>('POST', path, { token: account.token }));
}
