import type { Menu, MenuInput, MenuOption } from '@/src/api/menus';
import type { Member, PhoneNumber } from '@/src/api/types';

import { MENU_KEYS } from './forms';
import { describeTarget, VOICEMAIL_TARGET, type TargetDirectory } from './targets';

export type MenuDraft = Required<MenuInput>;
export type MenuKey = MenuOption['key'];

const DEFAULT_TIMEOUT_SEC = 5;

export function sortOptions(options: MenuOption[]): MenuOption[] {
  return MENU_KEYS.flatMap((key) => options.filter((option) => option.key === key));
}

export function listFreeKeys(options: MenuOption[]): MenuKey[] {
  return MENU_KEYS.filter((key) => options.every((option) => option.key !== key));
}

export function createDraftFromMenu({ id: _id, greeting, options, ...menu }: Menu): MenuDraft {
  return { ...menu, greetingId: greeting?.id ?? null, options: sortOptions(options) };
}

/** A business's first menu is named and answers its first number, so that saving it is enough. */
export function createNewDraft(isFirstMenu: boolean, numbers: PhoneNumber[]): MenuDraft {
  return {
    name: isFirstMenu ? 'Main menu' : '',
    greetingId: null,
    options: [],
    timeoutSec: DEFAULT_TIMEOUT_SEC,
    timeoutAction: VOICEMAIL_TARGET,
    allowExtensionDial: true,
    numberIds: isFirstMenu ? numbers.slice(0, 1).map(({ id }) => id) : [],
  };
}

export function formatExtensionRange(members: Member[]): string {
  const [first, ...others] = members
    .map(({ extension }) => extension)
    .sort((left, right) => Number(left) - Number(right));
  if (!first) return 'Callers can enter an extension';
  return `Callers can enter ${others.length > 0 ? `${first} to ${others.at(-1)}` : first}`;
}

interface ScriptContext {
  businessName: string;
  directory: TargetDirectory;
  /** The menu being edited, if it is saved. */
  menuId?: string;
}

export function buildGreetingScript(
  { name, options, allowExtensionDial, timeoutAction, numberIds }: MenuDraft,
  { businessName, directory, menuId }: ScriptContext,
): string {
  function describeOption({ key, target }: MenuOption): string {
    if (target.type === 'voicemail') return `To leave a message, press ${key}.`;
    if (target.type === 'text') return `Press ${key} and we’ll text you the details.`;
    if (target.id === menuId) return `To hear these options again, press ${key}.`;
    return `For ${describeTarget(target, directory).title}, press ${key}.`;
  }

  const isSubMenu = numberIds.length === 0 && directory.menus.some(({ id }) => id !== menuId);
  const opening =
    isSubMenu && name.trim()
      ? `You’ve reached ${name.trim()}`
      : `Thanks for calling ${businessName}`;
  const sentences = [opening.replace(/\.?$/, '.'), ...sortOptions(options).map(describeOption)];
  if (allowExtensionDial) sentences.push('If you know an extension, dial it now.');
  if (options.length === 0) {
    const suffix = timeoutAction.type === 'voicemail' ? ' to leave a message' : '';
    sentences.push(`Please stay on the line${suffix}.`);
  }
  return sentences.join(' ');
}
