import { useMutation, useQuery } from '@tanstack/react-query';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { httpClient } from '@/src/api/client';
import type { Member, Session } from '@/src/api/types';
import { useSignIn } from '@/src/shared/hooks/useAuthentication';
import { useErrorToast } from '@/src/shared/hooks/useErrorToast';
import { Chip } from '@/src/shared/ui/Chip';
import { Section } from '@/src/shared/ui/Section';
import { spacing } from '@/src/theme';

import { STORAGE_KEYS } from './browser/controls';

type DemoLogin = Pick<Member, 'email' | 'displayName' | 'role'>;

async function listDemoLogins(): Promise<DemoLogin[]> {
  // In a browser AsyncStorage reads localStorage.
  if (await AsyncStorage.getItem(STORAGE_KEYS.hideDemoLogins)) return [];
  return (await httpClient.get<DemoLogin[]>('/dev/logins')).data;
}

async function createDemoSession(email: string): Promise<{ token: string; session: Session }> {
  const { token } = (await httpClient.post<{ token: string }>('/dev/logins', { email })).data;
  const headers = { Authorization: `Bearer ${token}` };
  return { token, session: (await httpClient.get<Session>('/session', { headers })).data };
}

export function DemoLogins(): ReactElement | null {
  const signIn = useSignIn();
  const showErrorToast = useErrorToast();
  const { data: logins } = useQuery({ queryKey: ['demo-logins'], queryFn: listDemoLogins });
  const demoSignIn = useMutation({
    mutationFn: async (email: string) => signIn(await createDemoSession(email)),
    onError: showErrorToast,
  });

  if (!logins?.length) return null;

  return (
    <Section label="Try the demo business">
      <View style={styles.logins}>
        {logins.map(({ email, displayName, role }) => (
          <Chip
            key={email}
            role="button"
            icon={role === 'owner' ? 'crown-outline' : 'account-outline'}
            label={role === 'owner' ? `${displayName} (owner)` : displayName}
            disabled={demoSignIn.isPending}
            onPress={() => demoSignIn.mutate(email)}
          />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  logins: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
