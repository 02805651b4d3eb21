import type { Schemas } from '../../src/api/types';

import { callApi } from './api';

type MenuInput = Schemas['MenuInputRequest'];
type RingGroupInput = Schemas['RingGroupInputRequest'];

const VOICEMAIL = { type: 'voicemail', id: null } as const;

/** Creates a menu without a greeting. Pass `numberIds` to route numbers to it. */
export function createMenu(
  token: string,
  values: Partial<MenuInput> = {},
): Promise<Schemas['Menu']> {
  const body: MenuInput = {
    name: 'Main menu',
    greetingId: null,
    options: [],
    timeoutSec: 5,
    timeoutAction: VOICEMAIL,
    allowExtensionDial: true,
    ...values,
  };
  return callApi('POST', '/menus', { token, body });
}

export function createRingGroup(
  token: string,
  values: Partial<RingGroupInput> & Pick<RingGroupInput, 'memberIds'>,
): Promise<Schemas['RingGroup']> {
  const body: RingGroupInput = { name: 'Sales', ringSec: 20, noAnswerTarget: VOICEMAIL, ...values };
  return callApi('POST', '/ring-groups', { token, body });
}
