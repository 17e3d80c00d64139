const path = require('node:path');

const RELEASE_ENTRY = path.join(__dirname, 'index.js');

function requireHttpsApiUrl() {
  const apiUrl = process.env.WASLA_API_URL;
  if (!/^https:\/\/[^\s/]\S*$/.test(apiUrl)) {
    throw new Error(
      `A release build needs WASLA_API_URL to be an https address, but it is ${JSON.stringify(apiUrl)}`,
    );
  }
}

/**
 * Stops Gradle, Xcode and `npm run bundle` from bundling a bad address. The check is a visitor
 * because ESLint loads plugins too, but only parses.
 */
const apiUrlCheckPlugin = () => ({ visitor: { Program: requireHttpsApiUrl } });

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['transform-inline-environment-variables', { include: ['WASLA_API_URL'] }],
    'react-native-worklets/plugin',
  ],
  overrides: [
    {
      test: filename => filename === RELEASE_ENTRY,
      plugins: [apiUrlCheckPlugin],
    },
  ],
};
