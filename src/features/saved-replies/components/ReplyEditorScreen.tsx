import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { EditorPlaceholder } from '@/src/shared/components/EditorPlaceholder';

import { useSavedReplies } from '../hooks/useSavedReplies';
import { STARTER_REPLIES } from '../lib/starter-replies';
import { ReplyEditor } from './ReplyEditor';

const EMPTY_REPLY = { title: '', body: '' };

/** Edits the reply `id`, or creates one, optionally from the starter reply titled `starter`. */
export function ReplyEditorScreen(): ReactElement {
  const { id, starter } = useLocalSearchParams<{ id?: string; starter?: string }>();
  const repliesQuery = useSavedReplies();
  const reply = repliesQuery.data?.find((candidate) => candidate.id === id);
  // If a teammate deletes the reply, the editor keeps its text and saves it as a new reply.
  const [loadedReply, setLoadedReply] = useState(reply);
  if (reply && !loadedReply) setLoadedReply(reply);

  if (id && !loadedReply) return <EditorPlaceholder title="Saved reply" query={repliesQuery} />;
  const starterReply = STARTER_REPLIES.find(({ title }) => title === starter);
  return <ReplyEditor reply={reply} initialValues={loadedReply ?? starterReply ?? EMPTY_REPLY} />;
}
