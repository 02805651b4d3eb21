import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { Member } from '@/src/api/types';
import { MemberAvatar } from '@/src/shared/components/MemberAvatar';
import { Text } from '@/src/shared/ui/Text';
import { Touchable } from '@/src/shared/ui/Touchable';
import { radius, sizes, spacing } from '@/src/theme';

/** The half row shows that the list scrolls. */
const VISIBLE_ROW_COUNT = 2.5;

interface MentionSuggestionsProps {
  members: Member[];
  onSelect: (member: Member) => void;
}

export function MentionSuggestions({ members, onSelect }: MentionSuggestionsProps): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="always" style={styles.list}>
      {members.map((member) => (
        <Touchable
          key={member.id}
          feedback="tint"
          aria-label={`Mention ${member.displayName}`}
          onPress={() => onSelect(member)}
          style={styles.row}
        >
          <MemberAvatar member={member} />
          <Text variant="rowTitle" numberOfLines={1} style={styles.name}>
            {member.displayName}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, maxHeight: sizes.touchTarget * VISIBLE_ROW_COUNT },
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: (sizes.touchTarget - sizes.iconTile) / 2,
    borderRadius: radius.tile,
  },
  name: { flex: 1 },
});
