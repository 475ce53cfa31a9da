import { StyleSheet, View } from 'react-native';

import { useCorpus } from '@/corpus/corpus-context';
import type { ClassicId, Script } from '@/corpus/types';
import { CLASSIC_GRADIENTS } from '@/theme/colors';

import { AppText } from './AppText';

export const CLASSIC_CHARACTERS: Record<Script, Record<ClassicId, string>> = {
  traditional: { shijing: '詩', shujing: '書', liji: '禮', zhouyi: '易', zuo: '左' },
  simplified: { shijing: '诗', shujing: '书', liji: '礼', zhouyi: '易', zuo: '左' },
};

export function ClassicBadge({ classicId, size = 44 }: { classicId: ClassicId; size?: number }) {
  const { script } = useCorpus();
  const shape = { width: size, height: size, borderRadius: 6 + size / 8 };
  return (
    <View aria-hidden style={[styles.badge, shape, { backgroundColor: CLASSIC_GRADIENTS[classicId][0] }]}>
      <AppText variant="rowTitle" color="onHero" fontSize={size * 0.54} isFixedSize>
        {CLASSIC_CHARACTERS[script][classicId]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ badge: { alignItems: 'center', justifyContent: 'center' } });
