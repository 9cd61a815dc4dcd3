import { execFileSync } from 'node:child_process';

/** Values that show where each setting arrives in the output. No request is made with them. */
export const BUILD_ENVIRONMENT = {
  EXPO_PUBLIC_API_URL: 'https://api.rampside.invalid',
  GOOGLE_MAPS_IOS_API_KEY: 'ios-map-key',
  GOOGLE_MAPS_ANDROID_API_KEY: 'android-map-key',
};

export function runExpo(commandArguments: string[], projectDirectory = '.'): void {
  execFileSync('npx', ['expo', ...commandArguments], {
    cwd: projectDirectory,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      ...BUILD_ENVIRONMENT,
      RAMPSIDE_RELEASE: '1',
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
  });
}
