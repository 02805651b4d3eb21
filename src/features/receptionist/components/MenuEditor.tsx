import { yupResolver } from '@hookform/resolvers/yup';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useController, useForm, useFormState } from 'react-hook-form';

import type { Greeting } from '@/src/api/greetings';
import { createMenu, deleteMenu, MENUS_QUERY_KEY, updateMenu, type Menu } from '@/src/api/menus';
import { NUMBERS_QUERY_KEY } from '@/src/api/numbers';
import type { PhoneNumber } from '@/src/api/types';
import { EditorScreen } from '@/src/shared/forms/EditorScreen';
import { FormTextField } from '@/src/shared/forms/FormTextField';
import { useBusiness } from '@/src/shared/hooks/useSession';

import { useTargetDirectory } from '../hooks/useTargetDirectory';
import { useTargetEditorActions } from '../hooks/useTargetEditorActions';
import { menuSchema } from '../lib/forms';
import { buildGreetingScript, type MenuDraft } from '../lib/menu-draft';
import { useGreetingListener } from '../lib/screen-results';
import { GreetingCard } from './GreetingCard';
import { MenuFallbackSection } from './MenuFallbackSection';
import { MenuKeysSection } from './MenuKeysSection';
import { MenuNumbersSection } from './MenuNumbersSection';

interface MenuEditorProps {
  /** Undefined while creating. */
  menu: Menu | undefined;
  initialDraft: MenuDraft;
  numbers: PhoneNumber[];
}

export function MenuEditor({ menu, initialDraft, numbers }: MenuEditorProps) {
  const queryClient = useQueryClient();
  const business = useBusiness();
  const directory = useTargetDirectory();
  const form = useForm<MenuDraft>({
    resolver: yupResolver(menuSchema),
    defaultValues: initialDraft,
  });
  const { control } = form;
  const { errors, isDirty } = useFormState({ control });
  const greetingId = useController({ control, name: 'greetingId' });
  const options = useController({ control, name: 'options' });
  const numberIds = useController({ control, name: 'numberIds' });
  const [recordedGreeting, setRecordedGreeting] = useState<Greeting>();

  const resultId = useGreetingListener((greeting) => {
    setRecordedGreeting(greeting);
    greetingId.field.onChange(greeting.id);
  });

  function openRecorder(): void {
    const context = { businessName: business.name, directory, menuId: menu?.id };
    const script = buildGreetingScript(form.getValues(), context);
    router.push({ pathname: '/menus/greeting', params: { resultId, script } });
  }

  async function saveMenu(draft: MenuDraft): Promise<Menu> {
    // Unedited `numberIds` are left out, so that a route changed meanwhile is not reverted.
    const changes = numberIds.fieldState.isDirty ? draft : { ...draft, numberIds: undefined };
    const savedMenu = await (menu ? updateMenu(menu.id, changes) : createMenu(draft));
    void queryClient.invalidateQueries({ queryKey: NUMBERS_QUERY_KEY });
    return savedMenu;
  }

  const actions = useTargetEditorActions({
    form,
    isDirty,
    targetType: 'menu',
    queryKey: MENUS_QUERY_KEY,
    saveRow: saveMenu,
    deleteRow: deleteMenu,
  });

  return (
    <EditorScreen noun="receptionist" row={menu} control={control} actions={actions}>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="Billing questions"
        autoCapitalize="sentences"
        enterKeyHint="done"
      />
      <GreetingCard
        greeting={recordedGreeting ?? menu?.greeting}
        error={greetingId.fieldState.error?.message}
        onRecord={openRecorder}
      />
      <MenuKeysSection
        options={options.field.value}
        errors={errors.options}
        onChange={options.field.onChange}
      />
      <MenuFallbackSection control={control} />
      <MenuNumbersSection
        menuId={menu?.id}
        numbers={numbers}
        selectedIds={numberIds.field.value}
        error={numberIds.fieldState.error?.message}
        onChange={numberIds.field.onChange}
      />
    </EditorScreen>
  );
}
