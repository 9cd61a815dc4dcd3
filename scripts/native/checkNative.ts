import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { checkBundles } from './checkBundles';
import { checkPrebuild } from './checkPrebuild';

const workingDirectory = mkdtempSync(join(tmpdir(), 'rampside-native-'));
try {
  const results = [
    ...checkBundles(join(workingDirectory, 'export')),
    ...checkPrebuild(join(workingDirectory, 'project')),
  ];
  for (const { description, hasPassed } of results) console.log(`${hasPassed ? 'ok    ' : 'FAILED'} ${description}`);
  if (results.some(({ hasPassed }) => !hasPassed)) process.exitCode = 1;
} finally {
  rmSync(workingDirectory, { recursive: true });
}
