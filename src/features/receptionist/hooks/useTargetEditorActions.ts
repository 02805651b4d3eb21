import { useLocalSearchParams } from 'expo-router';
import type { FieldValues } from 'react-hook-form';

import {
  useEditorActions,
  type EditorActions,
  type EditorOptions,
} from '@/src/shared/hooks/useEditorActions';

import { sendCreatedTarget } from '../lib/screen-results';

/** Also hands the saved menu or ring group to the target picker that opened its editor. */
export function useTargetEditorActions<Values extends FieldValues>({
  targetType,
  ...options
}: EditorOptions<Values> & { targetType: 'menu' | 'group' }): EditorActions {
  const { resultId } = useLocalSearchParams<{ resultId?: string }>();
  return useEditorActions({
    ...options,
    onSaved: ({ id }) => sendCreatedTarget(resultId, { type: targetType, id }),
  });
}
