/** Returns the server's address, which Expo inlines at build time. */
export function readApiUrl(): string {
  const apiUrl: unknown = process.env.EXPO_PUBLIC_API_URL;
  if (typeof apiUrl !== 'string' || apiUrl === '') {
    throw new Error("EXPO_PUBLIC_API_URL is not set; expected the server's address, such as https://growbench.example");
  }
  return apiUrl.replace(/\/$/, '');
}
