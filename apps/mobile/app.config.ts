import type { ConfigContext } from 'expo/config';

/** Returns app.json unchanged. Stops an EAS release build that would call localhost. */
export default function validateConfig({ config }: ConfigContext): ConfigContext['config'] {
  const profile = process.env.EAS_BUILD_PROFILE ?? 'development';
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
  if (profile !== 'development' && !serverUrl?.startsWith('https://')) {
    throw new Error(
      `EXPO_PUBLIC_SERVER_URL (${serverUrl}) must be an https URL for profile ${profile}`,
    );
  }
  return config;
}
