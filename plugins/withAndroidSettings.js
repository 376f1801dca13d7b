const { AndroidConfig, withAndroidManifest, withGradleProperties } = require('expo/config-plugins');

// AsyncStorage stops at 6 MB unless told otherwise, which a few weeks of History would fill.
const STORAGE_SIZE = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '256' };

function withLargerStorage(config) {
  return withGradleProperties(config, (mod) => {
    mod.modResults = [...mod.modResults.filter(({ key }) => key !== STORAGE_SIZE.key), STORAGE_SIZE];
    return mod;
  });
}

// Android cannot allow http by address range, so the app itself keeps it to the home network.
function withHomeNetworkHttp(config) {
  return withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$['android:usesCleartextTraffic'] =
      'true';
    return mod;
  });
}

module.exports = (config) => withHomeNetworkHttp(withLargerStorage(config));
