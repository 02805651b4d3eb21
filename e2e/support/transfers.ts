import type { Page } from '@playwright/test';

import { addEmployee, createBusiness, type MemberAccount } from './business';
import { getButton } from './calls';
import { createContact } from './contacts';
import { buyNumber } from './numbers';
import { CUSTOMER_NUMBER } from './simulator';

interface TransferTeam {
  maya: MemberAccount;
  june: MemberAccount;
  lineNumber: string;
}

/** Creates a business whose line rings Maya, with the employee June and the caller as a contact. */
export async function createTransferTeam(contactName = 'Dana Whitfield'): Promise<TransferTeam> {
  const maya = await createBusiness();
  const number = await buyNumber(maya.token);
  const june = await addEmployee(maya, { displayName: 'June Okafor' });
  await createContact(maya.token, { name: contactName, phones: [CUSTOMER_NUMBER] });
  return { maya, june, lineNumber: number.e164 };
}

export async function transferToJune(
  phone: Page,
  mode: 'Talk first' | 'Transfer now',
): Promise<void> {
  await getButton(phone, 'Transfer').click();
  await phone.getByRole('radio', { name: mode }).click();
  await phone.getByRole('radio', { name: /June Okafor/ }).click();
  await getButton(phone, /^(Call June first|Transfer to June)$/).click();
}
