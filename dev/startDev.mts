import { concurrently } from 'concurrently';
import { existsSync } from 'node:fs';

const isLive = process.argv.includes('--live');
const apiPort = process.env.PORT ?? '3000';
// Metro's default, 8081, stays free for a phone build.
const appPort = process.env.APP_PORT ?? '8090';

if (!existsSync('server/node_modules')) {
  console.error("The server's packages are missing. Run: npm ci --prefix server");
  process.exit(1);
}

console.log(`Open Rampside at http://localhost:${appPort} (API on port ${apiPort}). Ctrl-C stops both.`);

const { result } = concurrently(
  [
    {
      name: 'server',
      command: isLive ? 'npm run --silent build && npm start --silent' : 'npm run --silent dev',
      cwd: 'server',
      env: { PORT: apiPort, CORS_ORIGINS: '*' },
    },
    {
      name: 'app',
      command: `expo start dev --port ${appPort}`,
      env: {
        EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL ?? `http://127.0.0.1:${apiPort}`,
        EXPO_PUBLIC_FEEDS: isLive ? 'live' : 'simulated',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
    },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['cyan', 'magenta'] },
);

result.catch(() => {
  process.exitCode = 1;
});
