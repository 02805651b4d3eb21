import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { getLoadFailure } from '@/src/shared/components/QueryContent';
import { EmptyState } from '@/src/shared/feedback/EmptyState';
import { useSignOut } from '@/src/shared/hooks/useAuthentication';
import { Screen } from '@/src/shared/layout/Screen';
import { Logo } from '@/src/shared/ui/Logo';
import { createStyleHook, spacing, useColors } from '@/src/theme';

/** Shown while the stored token's session is loading, or after it failed to load. */
export function StartupScreen({ sessionQuery }: { sessionQuery: UseQueryResult }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const signOut = useSignOut();
  const failure = getLoadFailure(sessionQuery);

  if (!failure) {
    return (
      <View style={styles.loading}>
        <Logo size={88} />
        <ActivityIndicator accessibilityLabel="Loading" color={colors.primary} />
      </View>
    );
  }

  return (
    <Screen back="none">
      <EmptyState
        icon="cloud-off-outline"
        tone="error"
        {...failure}
        action={{ label: 'Retry', icon: 'refresh', onPress: sessionQuery.refetch }}
        secondaryAction={{ label: 'Sign out', onPress: signOut.mutate, loading: signOut.isPending }}
      />
    </Screen>
  );
}

const useStyles = createStyleHook((colors) => ({
  loading: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
    backgroundColor: colors.background,
  },
}));
