export function getServerUrl(): string {
  const serverUrl = process.env.EXPO_PUBLIC_API_URL as string | undefined;
  if (!serverUrl) throw new Error("Set EXPO_PUBLIC_API_URL to the server's address before building the app.");
  return serverUrl;
}
