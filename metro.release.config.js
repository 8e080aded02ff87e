/** Gradle and Xcode bundle a release with this file, so that it fails without Firebase settings. */
const firebaseSettings = require('./firebase.app.json');

const invalidKeys = ['apiKey', 'projectId'].filter(
  key => !/^\S+$/.test(firebaseSettings[key] ?? ''),
);
if (invalidKeys.length > 0) {
  throw new Error(
    `firebase.app.json needs a value without whitespace for ${invalidKeys.join(' and ')}. See docs/phone.md.`,
  );
}

module.exports = require('./metro.config');
