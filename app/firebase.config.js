/* global __dirname */
const { existsSync } = require('node:fs');
const { join } = require('node:path');

const ifPresent = (name) => (existsSync(join(__dirname, name)) ? `./${name}` : undefined);

const servicesFiles = {
  ios: ifPresent('GoogleService-Info.plist'),
  android: ifPresent('google-services.json'),
};

// Firebase fails the build without its services files, so it is then left out altogether.
module.exports = {
  servicesFiles,
  hasFirebase: Boolean(servicesFiles.ios ?? servicesFiles.android),
  firebasePackages: ['@react-native-firebase/app', '@react-native-firebase/crashlytics'],
};
