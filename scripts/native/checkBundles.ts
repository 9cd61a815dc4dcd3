import type { CheckResult } from './checkResult';
import { exportBundles } from './exportBundles';

export function checkBundles(outputDirectory: string): CheckResult[] {
  return exportBundles(outputDirectory).flatMap(({ platform, path, sizeBytes, sourcePaths }) => {
    const ownPaths = sourcePaths.filter((sourcePath) => !sourcePath.includes('node_modules'));
    const devPaths = ownPaths.filter((sourcePath) => /(^|\/)(dev|test|e2e)\//.test(sourcePath));
    return [
      {
        description: `${platform} bundle is Hermes bytecode (${(sizeBytes / 1e6).toFixed(1)} MB)`,
        hasPassed: path.endsWith('.hbc'),
      },
      {
        description: `${platform} bundle has the app's source`,
        hasPassed: ownPaths.some((sourcePath) => sourcePath.endsWith('App.tsx')),
      },
      {
        description: `${platform} bundle has nothing from dev/ or tests ${devPaths.join(' ')}`,
        hasPassed: devPaths.length === 0,
      },
    ];
  });
}
