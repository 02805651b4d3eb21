import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import type { Conversation } from '@/src/api/conversations';
import { ListGroup } from '@/src/shared/ui/ListGroup';
import { ListRow } from '@/src/shared/ui/ListRow';

import { useFilledReplies } from '../hooks/useFilledReplies';

/** Leaves room for the header, the composer and an open keyboard. */
const MAX_WINDOW_FRACTION = 0.2;

interface SavedReplySuggestionsProps {
  conversation: Conversation;
  /** The text after the leading "/". */
  query: string;
  onInsert: (text: string) => void;
}

export function SavedReplySuggestions({
  conversation,
  query,
  onInsert,
}: SavedReplySuggestionsProps): ReactElement | null {
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_FRACTION;
  const matches = useFilledReplies(conversation, query);
  if (matches.length === 0) return null;

  return (
    <ListGroup>
      <ScrollView
        aria-label="Matching saved replies"
        keyboardShouldPersistTaps="always"
        style={{ maxHeight }}
      >
        {matches.map(({ id, title, body }) => (
          <ListRow
            key={id}
            title={title}
            subtitle={body}
            numberOfLines={1}
            onPress={() => onInsert(body)}
          />
        ))}
      </ScrollView>
    </ListGroup>
  );
}
