import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  CALL_SETTINGS_QUERY_KEY,
  getCallSettings,
  updateCallSettings,
  type CallSettings,
  type CallSettingsChanges,
} from '@/src/api/call-settings';

export function useCallSettings(): UseQueryResult<CallSettings> {
  return useQuery({ queryKey: CALL_SETTINGS_QUERY_KEY, queryFn: getCallSettings });
}

export function useUpdateCallSettings(): UseMutationResult<
  CallSettings,
  Error,
  CallSettingsChanges
> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: updateCallSettings,
    // One scope sends quick successive changes in order.
    scope: { id: 'call-settings' },
    onSuccess: (settings) => queryClient.setQueryData(CALL_SETTINGS_QUERY_KEY, settings),
  });
}
