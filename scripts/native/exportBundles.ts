import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { runExpo } from './runExpo';

const PLATFORMS = ['ios', 'android'] as const;

export interface Bundle {
  platform: (typeof PLATFORMS)[number];
  path: string;
  sizeBytes: number;
  sourcePaths: string[];
}

/** Exports the production entry as Hermes bytecode for both platforms. */
export function exportBundles(outputDirectory: string): Bundle[] {
  runExpo([
    'export',
    '--source-maps',
    '--output-dir',
    outputDirectory,
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
  ]);
  const { fileMetadata } = JSON.parse(readFileSync(join(outputDirectory, 'metadata.json'), 'utf8')) as {
    fileMetadata: Record<Bundle['platform'], { bundle: string }>;
  };
  return PLATFORMS.map((platform) => {
    const path = join(outputDirectory, fileMetadata[platform].bundle);
    const { sources } = JSON.parse(readFileSync(`${path}.map`, 'utf8')) as { sources: string[] };
    return { platform, path, sizeBytes: statSync(path).size, sourcePaths: sources };
  });
}
