/** With no slash at the end. Expo puts the setting into the bundle when it is built. */
export function serverAddress(): string {
  const address = process.env.EXPO_PUBLIC_API_URL;
  if (!address) throw new Error('Set EXPO_PUBLIC_API_URL to the address of the server');
  if (!__DEV__ && !address.startsWith('https://')) {
    throw new Error('EXPO_PUBLIC_API_URL must start with https:// in a release build');
  }
  return address.replace(/\/+$/, '');
}
