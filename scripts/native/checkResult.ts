export interface CheckResult {
  description: string;
  hasPassed: boolean;
}
