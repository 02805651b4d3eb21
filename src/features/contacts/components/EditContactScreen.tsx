import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EditorPlaceholder } from '@/src/shared/components/EditorPlaceholder';
import { navigateBack } from '@/src/shared/layout/StackHeader';

import { useContact } from '../hooks/useContact';
import { ContactForm } from './ContactForm';

export function EditContactScreen(): ReactElement {
  const { id, phone } = useLocalSearchParams<{ id: string; phone?: string }>();
  const query = useContact(id);
  if (!query.data) return <EditorPlaceholder title="Edit contact" query={query} />;
  return <ContactForm contact={query.data} addedPhone={phone} onSaved={navigateBack} />;
}
