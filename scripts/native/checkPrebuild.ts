import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';
import type { CheckResult } from './checkResult';
import { NATIVE_EXPECTATIONS } from './nativeExpectations';
import { runExpo } from './runExpo';

const PREBUILD_INPUTS = ['package.json', 'app.config.ts', 'plugins', 'assets'];

/** Generates both native projects in `projectDirectory` and compares them with `NATIVE_EXPECTATIONS`. */
export function checkPrebuild(projectDirectory: string): CheckResult[] {
  for (const input of PREBUILD_INPUTS) cpSync(input, join(projectDirectory, input), { recursive: true });
  symlinkSync(resolve('node_modules'), join(projectDirectory, 'node_modules'), 'junction');
  runExpo(['prebuild', '--no-install'], projectDirectory);

  return NATIVE_EXPECTATIONS.map(({ description, path, pattern, isAbsent = false }) => {
    const filePath = join(projectDirectory, path);
    return {
      description,
      hasPassed: existsSync(filePath) && pattern.test(readFileSync(filePath, 'utf8')) !== isAbsent,
    };
  });
}
