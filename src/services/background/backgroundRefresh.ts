export interface BackgroundRefresh {
  /**
   * Has the system run `task` about every 15 minutes while the app is closed, as best effort.
   * Call it while the entry module is evaluated: a background launch mounts no component.
   */
  schedule(task: () => Promise<void>): Promise<void>;
}
