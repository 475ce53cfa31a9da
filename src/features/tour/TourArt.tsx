import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { CLASSIC_CHARACTERS } from '@/components/ClassicBadge';
import { Icon } from '@/components/Icon';
import { MasteryDot } from '@/components/MasteryDot';
import { PracticeGrid } from '@/components/PracticeGrid';
import { useCorpus } from '@/corpus/corpus-context';
import { CLASSIC_IDS } from '@/corpus/types';
import { BAMBOO_COLORS } from '@/theme/colors';
import { createStylesHook } from '@/theme/theme-context';
import { RADIUS } from '@/theme/tokens';

/** Five bamboo slips, one for each classic, bound by two cords. */
export function BambooArt() {
  const styles = useStyles();
  const characters = CLASSIC_CHARACTERS[useCorpus().script];
  return (
    <View style={styles.slips}>
      {CLASSIC_IDS.map((classicId, index) => (
        <View key={classicId} style={[styles.slip, index % 2 === 1 && styles.lowerSlip]}>
          <AppText variant="rowTitle" fontSize={26} isFixedSize style={styles.ink}>
            {characters[classicId]}
          </AppText>
        </View>
      ))}
      <View style={[styles.cord, { top: 48 }]} />
      <View style={[styles.cord, { bottom: 48 }]} />
    </View>
  );
}

function RubyLine({
  text,
  pinyin,
  markedIndex,
  isBlank,
}: {
  text: string;
  pinyin: string;
  markedIndex: number;
  isBlank?: boolean;
}) {
  const styles = useStyles();
  const syllables = pinyin.split(' ');
  return (
    <View style={styles.row}>
      {Array.from(text, (character, index) => {
        const isMarked = index === markedIndex;
        return (
          <View key={index} style={[styles.cell, isMarked && styles.markedCell]}>
            <AppText variant="pinyin" fontSize={13} color={isMarked ? 'accent' : 'textSecondary'} isFixedSize>
              {syllables[index]}
            </AppText>
            <AppText variant="verse" fontSize={34} color={isMarked ? 'accent' : 'text'} isFixedSize>
              {isMarked && isBlank ? '？' : character}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

export function GlossArt() {
  const styles = useStyles();
  return (
    <View style={styles.stack}>
      <RubyLine text="君子好逑" pinyin="jūn zǐ hǎo qiú" markedIndex={3} />
      <Card style={styles.glossCard}>
        <PracticeGrid size={72} character="逑" />
        <View>
          <AppText variant="sheetTitle" isFixedSize>
            qiú
          </AppText>
          <AppText variant="serifBody" color="textSecondary" isFixedSize>
            配偶 · mate, match
          </AppText>
        </View>
      </Card>
    </View>
  );
}

export function StudyArt() {
  const styles = useStyles();
  return (
    <View style={styles.stack}>
      <Card>
        <RubyLine text="桃之夭夭" pinyin="táo zhī yāo yāo" markedIndex={0} isBlank />
      </Card>
      <View style={styles.levels}>
        <Icon name="headphones" color="accent" size={28} />
        {[1, 2, 3, 4, 5].map((level) => (
          <MasteryDot key={level} level={level} size={22} />
        ))}
      </View>
    </View>
  );
}

export function SearchArt() {
  const styles = useStyles();
  return (
    <View style={styles.stack}>
      <Card style={styles.searchField}>
        <Icon name="search" />
        <AppText isFixedSize style={styles.query}>
          ren
        </AppText>
        <Icon name="draw" color="accent" />
      </Card>
      <PracticeGrid size={156} character="仁" color="accent" />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  slips: { flexDirection: 'row', gap: 6, paddingHorizontal: 4 },
  slip: {
    width: 42,
    height: 236,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.small,
    backgroundColor: BAMBOO_COLORS.slip,
  },
  lowerSlip: { marginTop: 8, paddingBottom: 16, backgroundColor: BAMBOO_COLORS.slipShaded },
  ink: { color: BAMBOO_COLORS.ink },
  cord: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 5,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
  stack: { alignItems: 'center', gap: 20 },
  row: { flexDirection: 'row' },
  cell: { width: 54, alignItems: 'center', paddingTop: 6, borderRadius: RADIUS.row },
  markedCell: { backgroundColor: colors.accentContainer },
  glossCard: { flexDirection: 'row', alignItems: 'center', gap: 16, paddingRight: 22 },
  levels: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  searchField: {
    width: 250,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 12,
    borderRadius: RADIUS.pill,
  },
  query: { flex: 1 },
}));
