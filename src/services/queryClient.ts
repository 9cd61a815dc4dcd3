import { focusManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

// Queries poll only in the foreground, and refetch when the app returns to it.
focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
  return () => subscription.remove();
});

/** Failures surface at once: every screen offers Retry, and the next poll is another attempt. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: { queries: { retry: false, networkMode: 'always' }, mutations: { networkMode: 'always' } },
  });
}
