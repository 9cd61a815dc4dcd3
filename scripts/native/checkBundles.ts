import type { CheckResult } from './checkResult';
import { exportBundles } from './exportBundles';

export const MAX_BUNDLE_SIZE_BYTES = 8_000_000;

export function checkBundles(outputDirectory: string): CheckResult[] {
  return exportBundles(outputDirectory).flatMap(({ platform, path, sizeBytes, sourcePaths }) => {
    const ownPaths = sourcePaths.filter((sourcePath) => !sourcePath.includes('node_modules'));
    const devPaths = ownPaths.filter((sourcePath) => /(^|\/)(dev|test|e2e)\//.test(sourcePath));
    const hasNotifyKit = sourcePaths.some((sourcePath) => sourcePath.includes('react-native-notify-kit'));
    return [
      { description: `${platform} bundle is Hermes bytecode`, hasPassed: path.endsWith('.hbc') },
      {
        description: `${platform} bundle is at most 8 MB (${(sizeBytes / 1e6).toFixed(2)} MB)`,
        hasPassed: sizeBytes <= MAX_BUNDLE_SIZE_BYTES,
      },
      {
        description: `${platform} bundle ${platform === 'android' ? 'has' : 'lacks'} react-native-notify-kit`,
        hasPassed: hasNotifyKit === (platform === 'android'),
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
