import type { BackgroundRefresh } from '@/services/background/backgroundRefresh';

interface SimulatedBackgroundRefresh extends BackgroundRefresh {
  /** Runs the scheduled task, as the system would. */
  runTask(): Promise<void>;
}

export function createSimulatedBackgroundRefresh(): SimulatedBackgroundRefresh {
  let scheduledTask: (() => Promise<void>) | undefined;
  return {
    async schedule(task) {
      scheduledTask = task;
    },
    runTask: async () => scheduledTask?.(),
  };
}

export const simulatedBackgroundRefresh = createSimulatedBackgroundRefresh();
