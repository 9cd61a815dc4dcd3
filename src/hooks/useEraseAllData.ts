import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { erasePersistedData } from '@/stores/persistedStore';

export function useEraseAllData(): UseMutationResult<void, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async () => {
      await queryClient.cancelQueries();
      await erasePersistedData();
      queryClient.removeQueries();
    },
  });
}
