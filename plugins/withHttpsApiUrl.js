const { withDangerousMod } = require('expo/config-plugins');
const assertApiUrl = require('./assertApiUrl');

function checkApiUrl(config) {
  assertApiUrl(['https']);
  return config;
}

/**
 * Store builds block cleartext HTTP, so generating their native projects fails without an https
 * URL. Mods run only in `expo prebuild`, which leaves `expo export` free to use http://localhost.
 */
module.exports = function withHttpsApiUrl(config) {
  const iosConfig = withDangerousMod(config, ['ios', checkApiUrl]);
  return withDangerousMod(iosConfig, ['android', checkApiUrl]);
};
