import { useLocalSearchParams } from 'expo-router';

import { EditorPlaceholder } from '@/src/shared/components/EditorPlaceholder';
import { useNumbers } from '@/src/shared/hooks/useNumbers';

import { useMenus } from '../hooks/useMenus';
import { createDraftFromMenu, createNewDraft } from '../lib/menu-draft';
import { MenuEditor } from './MenuEditor';

/** Edits the menu `id`, or creates one. `resultId` is set when a TargetSheet opened the screen. */
export function MenuEditorScreen() {
  const { id, resultId } = useLocalSearchParams<{ id?: string; resultId?: string }>();
  const menusQuery = useMenus();
  const numbersQuery = useNumbers();
  const menu = menusQuery.data?.find((candidate) => candidate.id === id);

  if (!menusQuery.data || (id && !menu)) {
    return <EditorPlaceholder title="Receptionist" query={menusQuery} />;
  }
  if (!numbersQuery.data) return <EditorPlaceholder title="Receptionist" query={numbersQuery} />;

  const numbers = numbersQuery.data;
  const isFirstMenu = menusQuery.data.length === 0 && !resultId;
  const initialDraft = menu ? createDraftFromMenu(menu) : createNewDraft(isFirstMenu, numbers);
  return <MenuEditor menu={menu} initialDraft={initialDraft} numbers={numbers} />;
}
