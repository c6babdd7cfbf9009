const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY_NAME = 'AsyncStorage_db_size_in_MB';

/** Android refuses every AsyncStorage write, answers included, once the database reaches its default 6 MB. */
module.exports = function withAsyncStorageLimit(config, { megabytes }) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter(({ key }) => key !== PROPERTY_NAME),
      { type: 'property', key: PROPERTY_NAME, value: String(megabytes) },
    ];
    return gradleConfig;
  });
};
