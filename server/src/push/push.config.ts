import { z } from 'zod';
import { defineConfig, textVariable, urlVariable } from '../common/config.js';
import type { PushEnvironment } from './push-sender.js';

export interface ApnsSettings {
  url: string;
  teamId: string;
  bundleId: string;
  keyId: string;
  keyPath: string;
}

type PartialSettings = Record<keyof ApnsSettings, string | null>;

const envSchema = z.object({
  APNS_TEAM_ID: textVariable(),
  APNS_BUNDLE_ID: textVariable(),
  APNS_KEY_ID: textVariable(),
  APNS_KEY_PATH: textVariable(),
  APNS_SANDBOX_KEY_ID: textVariable(),
  APNS_SANDBOX_KEY_PATH: textVariable(),
  APNS_PRODUCTION_URL: urlVariable('https://api.push.apple.com'),
  APNS_SANDBOX_URL: urlVariable('https://api.sandbox.push.apple.com'),
});

export const pushConfig = defineConfig(
  'push',
  envSchema.transform((env): Record<PushEnvironment, ApnsSettings | null> => {
    const app = { teamId: env.APNS_TEAM_ID, bundleId: env.APNS_BUNDLE_ID };
    const key = { keyId: env.APNS_KEY_ID, keyPath: env.APNS_KEY_PATH };
    const sandboxKey = env.APNS_SANDBOX_KEY_ID
      ? { keyId: env.APNS_SANDBOX_KEY_ID, keyPath: env.APNS_SANDBOX_KEY_PATH }
      : key;
    return {
      production: getCompleteSettings({ ...app, ...key, url: env.APNS_PRODUCTION_URL }),
      sandbox: getCompleteSettings({ ...app, ...sandboxKey, url: env.APNS_SANDBOX_URL }),
    };
  }),
);

function getCompleteSettings({ url, teamId, bundleId, keyId, keyPath }: PartialSettings): ApnsSettings | null {
  return url && teamId && bundleId && keyId && keyPath ? { url, teamId, bundleId, keyId, keyPath } : null;
}
