import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { eraseFollows } from '@/stores/follows/followSync';
import { erasePersistedData } from '@/stores/persistedStore';
import { useServices } from './useServices';

export function useEraseAllData(): UseMutationResult<void, Error, void> {
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async () => {
      // First, because the stored token is the only key to the follows on the server.
      await eraseFollows(services);
      await queryClient.cancelQueries();
      await erasePersistedData();
      queryClient.removeQueries();
    },
  });
}
