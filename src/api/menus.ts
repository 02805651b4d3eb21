import { api } from './request';
import type { Schemas } from './types';

export type Menu = Schemas['Menu'];
export type MenuOption = Schemas['MenuOption'];
export type MenuInput = Schemas['MenuInputRequest'];

export const MENUS_QUERY_KEY = ['menus'];

export function listMenus(): Promise<Menu[]> {
  return api.get('/menus');
}

export function createMenu(body: MenuInput): Promise<Menu> {
  return api.post('/menus', { body });
}

export function updateMenu(id: string, body: MenuInput): Promise<Menu> {
  return api.put('/menus/{id}', { path: { id }, body });
}

export function deleteMenu(id: string): Promise<void> {
  return api.delete('/menus/{id}', { path: { id } });
}
