import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useContactSearch } from '@/src/features/contacts/hooks/useContactSearch';
import { formatPhoneNumber } from '@/src/shared/lib/phone-number';
import { Avatar } from '@/src/shared/ui/Avatar';
import { Text } from '@/src/shared/ui/Text';
import { Touchable } from '@/src/shared/ui/Touchable';
import { sizes, spacing } from '@/src/theme';

const AVATAR_SIZE = 24;

interface ContactSuggestionProps {
  digits: string;
  onSelect: (e164: string) => void;
}

/** Shows the first contact whose number contains `digits`. */
export function ContactSuggestion({
  digits,
  onSelect,
}: ContactSuggestionProps): ReactElement | null {
  const contacts = useContactSearch(digits).data ?? [];
  // The result may be that of earlier digits, or match only by name.
  const hasDigits = (phone: string): boolean => phone.includes(digits);
  const contact = contacts.find(({ phones }) => phones.some(hasDigits));
  const phone = contact?.phones.find(hasDigits);
  if (!contact || !phone) return null;

  return (
    <Touchable onPress={() => onSelect(phone)} style={styles.suggestion}>
      <Avatar id={contact.id} name={contact.name} size={AVATAR_SIZE} />
      <Text variant="detail" weight="bold" numberOfLines={1} style={styles.name}>
        {contact.name}
      </Text>
      <Text variant="detail" color="textSecondary" style={styles.number}>
        {formatPhoneNumber(phone)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  suggestion: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  name: { flexShrink: 1 },
  number: { flexShrink: 0 },
});
