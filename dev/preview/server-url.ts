// `npm run dev` serves the API on its own port. Tests and benchmarks serve it on the page's origin.
const port = process.env.EXPO_PUBLIC_DEV_API_PORT ?? location.port;

export const SERVER_URL = `${location.protocol}//${location.hostname}:${port}`;
