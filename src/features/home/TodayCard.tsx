import { useLingui } from '@lingui/react/macro';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { HeroSurface } from '@/components/HeroSurface';
import { Icon, type IconName } from '@/components/Icon';
import { QueryState } from '@/components/QueryState';
import { Touchable } from '@/components/Touchable';
import type { OccasionKind } from '@/corpus/calendar';
import { getPassage } from '@/corpus/catalog';
import { useCorpusQuery } from '@/corpus/corpus-context';
import { getLine } from '@/corpus/passage-text';
import type { Line, Passage } from '@/corpus/types';
import { openPassage } from '@/features/navigation/routes';
import type { DailyPick } from '@/features/today/daily-passage';
import { useDailyPick } from '@/features/today/daily-schedule';
import { useCorpusLabels } from '@/i18n/corpus-labels';
import { splitVerticalColumns } from '@/text/vertical-columns';
import { createStylesHook, useTheme } from '@/theme/theme-context';
import { RADIUS } from '@/theme/tokens';

const OCCASION_ICONS: Record<OccasionKind, IconName> = {
  festival: 'celebration',
  solarTerm: 'wb-twilight',
  season: 'eco',
};
const MIN_VERTICAL_LAYOUT_WIDTH = 350;

/** Sets each clause as a column, read from the right, the later ones starting lower. */
function VerticalLine({ clauses }: { clauses: string[][] }) {
  const styles = useStyles();
  return (
    <View style={styles.columns}>
      {clauses.map((characters, columnIndex) => (
        <View key={columnIndex} style={{ marginTop: columnIndex * 38 }}>
          {characters.map((character, index) => (
            <AppText key={index} variant="screenTitle" fontSize={34} color="onHero" isFixedSize>
              {character}
            </AppText>
          ))}
        </View>
      ))}
    </View>
  );
}

function PassageHero({
  pick,
  passage,
  firstLine,
}: {
  pick: DailyPick;
  passage: Passage;
  firstLine: Line | null;
}) {
  const styles = useStyles();
  const { t } = useLingui();
  const labels = useCorpusLabels();
  const availableWidth = useWindowDimensions().width / useTheme().textScales.interface;
  const columns =
    availableWidth >= MIN_VERTICAL_LAYOUT_WIDTH ? splitVerticalColumns(passage.firstLine) : null;
  const reason = pick.hint ? labels.localize(pick.hint.name) : t`Passage of the day`;

  return (
    <Touchable
      aria-label={[reason, labels.formatTitle(passage), labels.formatSource(passage), passage.firstLine].join(
        ', ',
      )}
      onPress={() => openPassage(passage.id)}
    >
      <HeroSurface classicId={passage.classicId} style={styles.hero}>
        <View style={styles.text}>
          <View style={styles.reason}>
            <Icon name={pick.hint ? OCCASION_ICONS[pick.hint.kind] : 'today'} color="onHero" size={15} />
            <AppText variant="label" color="onHero" style={styles.reasonLabel}>
              {reason}
            </AppText>
          </View>
          <View style={styles.details}>
            {!columns && (
              <AppText variant="excerpt" fontSize={23} color="onHero" numberOfLines={3}>
                {passage.firstLine}
              </AppText>
            )}
            <AppText variant="quote" fontSize={15} color="onHeroSecondary" numberOfLines={columns ? 4 : 2}>
              {labels.formatLead(passage, firstLine)}
            </AppText>
            <View>
              <AppText variant="cardTitle" color="onHero">
                {labels.formatTitle(passage)}
              </AppText>
              <AppText variant="caption" color="onHeroSecondary">
                {labels.formatSource(passage)}
              </AppText>
            </View>
          </View>
        </View>
        {columns && <VerticalLine clauses={columns} />}
      </HeroSurface>
    </Touchable>
  );
}

function PickedPassage({ pick }: { pick: DailyPick }) {
  const { passageId } = pick;
  const query = useCorpusQuery(['todayCard', passageId], (corpus) =>
    Promise.all([getPassage(corpus, passageId), getLine(corpus, { passageId, lineIndex: 0 })]),
  );
  return (
    <QueryState query={query} skeletonGroupCount={2}>
      {([passage, firstLine]) =>
        passage && <PassageHero pick={pick} passage={passage} firstLine={firstLine} />
      }
    </QueryState>
  );
}

export function TodayCard() {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <QueryState query={useDailyPick()} skeletonGroupCount={2}>
        {(pick) => pick && <PickedPassage pick={pick} />}
      </QueryState>
    </View>
  );
}

const CARD_MIN_HEIGHT = 272;

const useStyles = createStylesHook((colors) => ({
  frame: { minHeight: CARD_MIN_HEIGHT },
  hero: { minHeight: CARD_MIN_HEIGHT, flexDirection: 'row', gap: 14 },
  text: { flex: 1, justifyContent: 'space-between', gap: 16 },
  reason: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 7,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.heroOverlay,
  },
  reasonLabel: { flexShrink: 1 },
  details: { gap: 10 },
  columns: { flexDirection: 'row-reverse', gap: 14, marginRight: 4 },
}));
