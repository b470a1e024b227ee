const { firebasePackages, hasFirebase } = require('./firebase.config');

const unlinked = firebasePackages.map((name) => [
  name,
  { platforms: { ios: null, android: null } },
]);

module.exports = { dependencies: hasFirebase ? {} : Object.fromEntries(unlinked) };
