import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';

import { ServicesContext, type Services } from '@/services/services';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={require.context('../app')} />
    </ServicesContext>
  );
}
