const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY_NAME = 'AsyncStorage_db_size_in_MB';

// Android's default is 6 MB. This holds 50 saved and 10 recent scans at the 1 MB row limit.
const DATABASE_LIMIT_MB = 80;

/** Raises the size limit of AsyncStorage's database on Android. */
module.exports = function withAsyncStorageLimit(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter(({ key }) => key !== PROPERTY_NAME),
      { type: 'property', key: PROPERTY_NAME, value: String(DATABASE_LIMIT_MB) },
    ];
    return gradleConfig;
  });
};

module.exports.DATABASE_LIMIT_MB = DATABASE_LIMIT_MB;
