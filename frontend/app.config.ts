import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Adds the Google Maps keys from the environment to app.json. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_KEY;
  const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_KEY;
  return {
    ...config,
    plugins: [...(config.plugins ?? []), ['react-native-maps', { androidGoogleMapsApiKey, iosGoogleMapsApiKey }]],
    extra: {
      ...config.extra,
      hasMapKey: { android: Boolean(androidGoogleMapsApiKey), ios: Boolean(iosGoogleMapsApiKey) },
    },
  };
}
