import type { Menu } from '@/src/api/menus';
import type { PhoneNumber } from '@/src/api/types';

import type { TargetDirectory } from './targets';

/** Says how callers reach `menu`. */
export function describeMenuUsage(
  menu: Menu,
  numbers: PhoneNumber[],
  { menus, groups }: TargetDirectory,
): string {
  if (menu.numberIds.length > 0) {
    const labels = numbers
      .filter(({ id }) => menu.numberIds.includes(id))
      .map(({ label }) => label);
    return `Answers ${labels.join(', ') || 'calls'}`;
  }

  const parentMenus = menus.filter(
    ({ id, options, timeoutAction }) =>
      id !== menu.id &&
      (timeoutAction.id === menu.id || options.some(({ target }) => target.id === menu.id)),
  );
  const parentGroups = groups.filter(({ noAnswerTarget }) => noAnswerTarget.id === menu.id);
  const parentNames = [...parentMenus, ...parentGroups].map(({ name }) => name);
  return parentNames.length > 0
    ? `Reached from ${parentNames.join(', ')}`
    : 'Not answering any number';
}
