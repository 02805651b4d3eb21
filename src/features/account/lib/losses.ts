import type { Member, PhoneNumber } from '@/src/api/types';
import { formatPhoneNumber } from '@/src/shared/lib/phone-number';

/** `numbers` is undefined until it has loaded. */
export function describeNumberLoss(numbers: PhoneNumber[] = []): string {
  const [firstNumber] = numbers;
  const subject =
    firstNumber && numbers.length === 1
      ? `${formatPhoneNumber(firstNumber.e164)} is`
      : `${numbers.length || 'All'} numbers are`;
  return `${subject} released at once, and calls in progress end.`;
}

/** `members` is undefined until it has loaded. */
export function describeTeamLoss(members: Member[] = []): string {
  const employees = members.filter(({ role }) => role === 'employee');
  const [firstEmployee] = employees;
  const subject =
    firstEmployee && employees.length === 1
      ? `${firstEmployee.displayName} loses`
      : `${employees.length || 'All'} employees lose`;
  return `${subject} access at once.`;
}
