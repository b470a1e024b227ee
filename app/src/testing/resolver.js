const resolveForReactNative = require('@react-native/jest-preset/jest/resolver');

/** Worklets' `.native` files need the phone's runtime; its plain ones run anywhere. */
module.exports = (request, options) => {
  const isWorklets = `${options.basedir} ${request}`.includes('react-native-worklets');
  const extensions = options.extensions?.filter((name) => !isWorklets || !name.includes('native'));
  return resolveForReactNative(request, { ...options, extensions });
};
