const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Raises Android's AsyncStorage limit from its default of 6 MB, which a full flight history exceeds. */
module.exports = function withAsyncStorageSize(config, { sizeMb }) {
  return withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeMb),
    );
    return gradleConfig;
  });
};
