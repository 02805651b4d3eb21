import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Contact } from '@/src/api/contacts';
import { Banner } from '@/src/shared/feedback/Banner';
import { formatPhoneNumber } from '@/src/shared/lib/phone-number';
import { Button } from '@/src/shared/ui/Button';
import { spacing } from '@/src/theme';

import { useBlockedRemotes } from '../hooks/useBlockedNumbers';
import { useSpamActions } from '../hooks/useSpamActions';

export function ContactSpamSection({ contact }: { contact: Contact }): ReactElement {
  const { name, phones } = contact;
  const { markSpam, unblockRemotes } = useSpamActions();
  const blockedPhones = useBlockedRemotes(phones) ?? [];
  return (
    <View style={styles.section}>
      {blockedPhones.length > 0 && (
        <Banner
          icon="shield-check-outline"
          title="On your blocked list"
          message={blockedPhones.map(formatPhoneNumber).join(', ')}
          action={{
            label: 'Unblock',
            onPress: () => unblockRemotes({ name, remotes: blockedPhones }),
          }}
        />
      )}
      {blockedPhones.length < phones.length && (
        <Button
          label={blockedPhones.length > 0 ? 'Mark all numbers as spam' : 'Mark spam'}
          icon="cancel"
          variant="text"
          size="small"
          color="error"
          onPress={() => markSpam({ name, remotes: [...phones] })}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: spacing.sm },
  button: { alignSelf: 'center' },
});
