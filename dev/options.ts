import { Platform } from 'react-native';

/**
 * An option of the dev entry. On a phone it comes from an EXPO_PUBLIC_ variable, which the bundler can read only where
 * it is spelt out. In the browser preview, `?name=value` in the address overrides it.
 */
export function devOption(name: string, fromEnvironment: string | undefined): string | undefined {
  const fromAddress = Platform.OS === 'web' ? new URLSearchParams(window.location.search).get(name) : null;
  return (fromAddress ?? fromEnvironment)?.trim() || undefined;
}
