const { readFile, writeFile } = require('node:fs/promises');
const { join } = require('node:path');
const { withFinalizedMod } = require('expo/config-plugins');

/**
 * Has Android redraw a widget periodically, which expo-widgets turns off. The layout then marks old reports
 * while the app cannot run, as when the phone is offline.
 */
module.exports = function withWidgetUpdatePeriod(config, { resourceName, periodMs }) {
  return withFinalizedMod(config, [
    'android',
    async (modConfig) => {
      const path = join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml', `${resourceName}.xml`);
      const xml = await readFile(path, 'utf8');
      await writeFile(path, xml.replace(/updatePeriodMillis="\d+"/, `updatePeriodMillis="${periodMs}"`));
      return modConfig;
    },
  ]);
};
