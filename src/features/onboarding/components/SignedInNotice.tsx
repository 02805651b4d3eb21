import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useConfirmAccountDeletion } from '@/src/features/account/hooks/useConfirmAccountDeletion';
import { useSignOut } from '@/src/shared/hooks/useAuthentication';
import { useSession } from '@/src/shared/hooks/useSession';
import { Button } from '@/src/shared/ui/Button';
import { Text } from '@/src/shared/ui/Text';
import { spacing } from '@/src/theme';

export function SignedInNotice(): ReactElement {
  const { email } = useSession();
  const signOut = useSignOut();
  const { confirmDeletion, isDeleting } = useConfirmAccountDeletion();
  return (
    <View style={styles.notice}>
      <Text variant="detail" color="textSecondary" numberOfLines={2} align="center">
        Signed in as {email}
      </Text>
      <View style={styles.actions}>
        <Button
          label="Sign out"
          variant="text"
          size="small"
          loading={signOut.isPending}
          onPress={signOut.mutate}
        />
        <Button
          label="Delete account"
          variant="text"
          size="small"
          color="textSecondary"
          loading={isDeleting}
          onPress={confirmDeletion}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: 'auto', paddingTop: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
});
