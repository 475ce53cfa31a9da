import { router } from 'expo-router';
import { useEffect } from 'react';
import { Linking, Platform } from 'react-native';

import { resolveDeepLink } from './deep-links';

const routedUrls = new Set<string>();

/** expo-router calls this with each URL that the system delivers, cold or warm. */
export function redirectSystemPath({ path }: { path: string }): string {
  routedUrls.add(path);
  return resolveDeepLink(path);
}

/** On Android expo-router waits only 150 ms for the launch URL. This opens one that arrived later. */
export function useLateLaunchUrl(): void {
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    void Linking.getInitialURL().then((url) => {
      if (!url || routedUrls.has(url)) return;
      const route = redirectSystemPath({ path: url });
      if (route !== url) router.navigate(route);
    });
  }, []);
}
