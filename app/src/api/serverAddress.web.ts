/** The server serves the web build itself, except under Expo's development server. */
export function serverAddress(): string {
  const address = __DEV__ ? process.env.EXPO_PUBLIC_API_URL : undefined;
  return address?.replace(/\/+$/, '') || window.location.origin;
}
