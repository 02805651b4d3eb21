import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSignOut } from '@/src/shared/hooks/useAuthentication';
import { useSession } from '@/src/shared/hooks/useSession';
import { Button } from '@/src/shared/ui/Button';
import { Text } from '@/src/shared/ui/Text';
import { spacing } from '@/src/theme';

export function SignedInNotice(): ReactElement {
  const { email } = useSession();
  const signOut = useSignOut();
  return (
    <View style={styles.notice}>
      <Text variant="detail" color="textSecondary" numberOfLines={2} style={styles.email}>
        Signed in as {email}
      </Text>
      <Button
        label="Sign out"
        variant="text"
        size="small"
        loading={signOut.isPending}
        onPress={signOut.mutate}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: 'auto' },
  email: { flex: 1 },
});
