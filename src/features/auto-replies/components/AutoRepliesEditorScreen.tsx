import { useLocalSearchParams } from 'expo-router';

import { EditorPlaceholder } from '@/src/shared/components/EditorPlaceholder';

import { useAutoReplies } from '../hooks/useAutoReplies';
import { AutoRepliesEditor } from './AutoRepliesEditor';

const RELEASED_STATE = { icon: 'phone-off-outline', title: 'This number was released' } as const;

export function AutoRepliesEditorScreen() {
  const { numberId } = useLocalSearchParams<{ numberId: string }>();
  const query = useAutoReplies();
  const replies = query.data?.find((candidate) => candidate.numberId === numberId);
  return replies ? (
    <AutoRepliesEditor replies={replies} />
  ) : (
    <EditorPlaceholder title="Auto-replies" query={query} notFound={RELEASED_STATE} />
  );
}
