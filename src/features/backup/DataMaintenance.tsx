import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/services/services';
import { maintainUserData } from '@/user-data/maintenance';
import { useUserDatabase } from '@/user-data/user-data-context';

/** Checks the user database and takes its daily snapshot when the app goes to the background. */
export function DataMaintenance() {
  const services = useServices();
  const database = useUserDatabase();

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      // Nobody is there to read an error, and the next backgrounding tries again.
      if (state === 'background') maintainUserData(services, database).catch(() => undefined);
    });
    return () => subscription.remove();
  }, [services, database]);

  return null;
}
