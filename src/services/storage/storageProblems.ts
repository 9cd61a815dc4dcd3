import { create } from 'zustand';

/**
 * - `corrupt`: a stored value failed validation and was moved to a backup key.
 * - `protected`: a stored value is from a newer version or could not be read, so its key is not written.
 * - `unsaved`: a write failed, usually because the device is full.
 */
export type StorageProblem = 'corrupt' | 'protected' | 'unsaved';

export const useStorageProblemStore = create<{ problem: StorageProblem | null }>(() => ({ problem: null }));

export function reportStorageProblem(problem: StorageProblem): void {
  useStorageProblemStore.setState({ problem });
}

export function dismissStorageProblem(): void {
  useStorageProblemStore.setState({ problem: null });
}
