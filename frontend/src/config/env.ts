/** The address of the sections server. Expo inlines the variable when it builds the bundle. */
export function getApiUrl(): string {
  const apiUrl: unknown = process.env.EXPO_PUBLIC_API_URL;
  if (typeof apiUrl !== 'string' || apiUrl === '') {
    throw new Error('EXPO_PUBLIC_API_URL must be the URL of the sections server, but is not set');
  }
  return apiUrl;
}
