import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Passes app.json through, and stops a release bundle that could not reach its server. */
export default function checkConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const isRelease = process.env.NODE_ENV === 'production';
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  if (isRelease && URL.parse(apiUrl)?.protocol !== 'https:') {
    throw new Error(
      `A release build needs an HTTPS address in EXPO_PUBLIC_API_URL, such as https://api.example.com, but it is "${apiUrl}".`,
    );
  }
  return config;
}
