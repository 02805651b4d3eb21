import { yupResolver } from '@hookform/resolvers/yup';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { object, type InferType } from 'yup';

import { updateCachedMember } from '@/src/api/members';
import { updateOwnProfile } from '@/src/api/profiles';
import { ownNameSchema } from '@/src/features/onboarding/lib/profile-forms';
import { FormTextField } from '@/src/shared/forms/FormTextField';
import { useBusiness, useCurrentMember, useIsOwner } from '@/src/shared/hooks/useSession';
import { IconTile } from '@/src/shared/ui/IconTile';
import { ListGroup } from '@/src/shared/ui/ListGroup';
import { ListRow } from '@/src/shared/ui/ListRow';

import { OwnNumbersGroup } from './OwnNumbersGroup';
import { SettingsForm } from './SettingsForm';

const profileSchema = object({ displayName: ownNameSchema });

export function ProfileScreen(): ReactElement {
  const queryClient = useQueryClient();
  const member = useCurrentMember();
  const form = useForm({
    resolver: yupResolver(profileSchema),
    values: { displayName: member.displayName },
    resetOptions: { keepDirtyValues: true },
  });

  async function saveProfile(values: InferType<typeof profileSchema>): Promise<void> {
    updateCachedMember(queryClient, await updateOwnProfile(values));
  }

  return (
    <SettingsForm title="Profile" submitLabel="Save profile" form={form} onSave={saveProfile}>
      <FormTextField
        control={form.control}
        name="displayName"
        label="Your name"
        hint="Your team sees it on calls and in the app."
        icon="account-outline"
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <AccountGroup />
      <OwnNumbersGroup />
    </SettingsForm>
  );
}

function AccountGroup(): ReactElement {
  const { id, email, extension } = useCurrentMember();
  const business = useBusiness();
  const isOwner = useIsOwner();

  function openMemberEditor(): void {
    router.push({ pathname: '/members/[id]', params: { id } });
  }

  return (
    <ListGroup label="Account">
      <ListRow leading={<IconTile icon="email-outline" />} title="Email" subtitle={email} />
      <ListRow
        leading={<IconTile icon="badge-account-horizontal-outline" />}
        title="Role"
        subtitle={`${isOwner ? 'Owner of' : 'Employee at'} ${business.name}`}
      />
      <ListRow
        leading={<IconTile icon="dialpad" />}
        title="Extension"
        subtitle={isOwner ? extension : `${extension} · Set by the owner`}
        chevron={isOwner}
        onPress={isOwner ? openMemberEditor : undefined}
      />
    </ListGroup>
  );
}
