import { useLocalSearchParams } from 'expo-router';

import { EditorPlaceholder } from '@/src/shared/components/EditorPlaceholder';
import { useMembers } from '@/src/shared/hooks/useMembers';

import { useRingGroups } from '../hooks/useRingGroups';
import { RingGroupEditor } from './RingGroupEditor';

/** Edits the ring group `id`, or creates one. */
export function RingGroupEditorScreen() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const groupsQuery = useRingGroups();
  const membersQuery = useMembers();
  const group = groupsQuery.data?.find((candidate) => candidate.id === id);

  if (id && !group) return <EditorPlaceholder title="Ring group" query={groupsQuery} />;
  if (!membersQuery.data) return <EditorPlaceholder title="Ring group" query={membersQuery} />;
  return <RingGroupEditor group={group} members={membersQuery.data} />;
}
