import { StyleSheet, Text, View } from 'react-native';

import { App } from '@/App';
import type { Services } from '@/services/services';
import { createColors } from '@/theme/colors';

import corpusManifest from '../assets/generated/corpus-manifest.json';

export function DevApp({ services }: { services: Services }) {
  return (
    <View style={styles.root}>
      <App services={services} />
      {corpusManifest.isSample && (
        <Text style={styles.banner}>Sample corpus. Run “npm run build:corpus” for all 819 passages.</Text>
      )}
    </View>
  );
}

const colors = createColors('light', 'cinnabar');

const styles = StyleSheet.create({
  root: { flex: 1 },
  banner: {
    padding: 6,
    fontSize: 11,
    textAlign: 'center',
    color: colors.onAccent,
    backgroundColor: colors.accent,
  },
});
