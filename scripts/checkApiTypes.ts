import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const COMMITTED_DIRECTORY = 'src/services/api/generated';

const outputDirectory = mkdtempSync(join(tmpdir(), 'rampside-api-'));
execFileSync('npx', ['openapi-ts'], {
  stdio: 'inherit',
  env: { ...process.env, API_TYPES_DIRECTORY: outputDirectory },
});

const outdatedFileNames = readdirSync(outputDirectory).filter(
  (fileName) =>
    !readFileSync(join(outputDirectory, fileName)).equals(readFileSync(join(COMMITTED_DIRECTORY, fileName))),
);
rmSync(outputDirectory, { recursive: true });

if (outdatedFileNames.length > 0) {
  console.error(
    `${COMMITTED_DIRECTORY} differs from server/openapi.json in ${outdatedFileNames.join(', ')}. Run: npm run generate:api`,
  );
  process.exitCode = 1;
}
