import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { findTextRanges, HighlightedText } from '@/components/HighlightedText';
import { IconButton } from '@/components/IconButton';
import { PracticeGrid } from '@/components/PracticeGrid';
import { SectionLabel } from '@/components/Screen';
import { Touchable } from '@/components/Touchable';
import { Well } from '@/components/Well';
import type { BilingualText } from '@/corpus/types';
import { openHunt, openPassage } from '@/features/navigation/routes';
import { useSpeakText } from '@/features/recitation/use-speak-text';
import { useCorpusLabels } from '@/i18n/corpus-labels';
import { getHanCharacters } from '@/text/han';
import { createStylesHook } from '@/theme/theme-context';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';

import type { GlossLookup } from './look-up-gloss';
import { VariantNote } from './VariantNote';

const GRID_SIZE = 88;

/** The meaning in the interface language, then in the other one. */
function Meaning({ meaning }: { meaning: BilingualText }) {
  const [primaryText, secondaryText] = useCorpusLabels().isEnglish
    ? [meaning.en, meaning.zh]
    : [meaning.zh, meaning.en];
  return (
    <View>
      <AppText variant="english">{primaryText}</AppText>
      <AppText variant="english" fontSize={15} color="textSecondary">
        {secondaryText}
      </AppText>
    </View>
  );
}

export function GlossDetails({ lookup }: { lookup: GlossLookup }) {
  const styles = useStyles();
  const { t } = useLingui();
  const { localize } = useCorpusLabels();
  const speakText = useSpeakText();
  const { line, cells, cell, bestMatch, otherMatches, usage, specialReading, variants } = lookup;
  const { character } = cell;
  const startIndex = bestMatch?.startIndex ?? cell.characterIndex;
  const endIndex = startIndex + (bestMatch?.head.length ?? 1);
  const headCells = cells.slice(startIndex, endIndex);
  const lineReading = headCells.map(({ pinyin }) => pinyin).join(' ');

  return (
    <View style={styles.details}>
      <View style={styles.header}>
        <View style={styles.grids}>
          {headCells.map(({ characterIndex, character: headCharacter }) => (
            <PracticeGrid
              key={characterIndex}
              size={GRID_SIZE / Math.sqrt(headCells.length)}
              character={headCharacter}
            />
          ))}
        </View>
        <AppText variant="screenTitle" fontSize={26} role="heading" style={styles.fill}>
          {lineReading}
        </AppText>
        <IconButton
          icon="volume-up"
          label={t`Listen`}
          color="textSecondary"
          onPress={() => speakText(getHanCharacters(line.speechText).slice(startIndex, endIndex).join(''))}
        />
      </View>

      {specialReading && (
        <Well label={t`Special reading`}>
          <AppText variant="english" fontSize={15}>
            {localize(specialReading.reason)}
          </AppText>
        </Well>
      )}
      {bestMatch && !bestMatch.hasLineReading && (
        <AppText variant="label" color="accent">{`${bestMatch.head}  ${bestMatch.reading}`}</AppText>
      )}
      {bestMatch ? (
        <Meaning meaning={bestMatch.meaning} />
      ) : (
        <AppText variant="quote" color="textSecondary">{t`No gloss`}</AppText>
      )}
      {variants.map((variant, index) => (
        <VariantNote key={index} variant={variant} />
      ))}

      {bestMatch && usage.length > 0 && (
        <View style={styles.section}>
          <SectionLabel>{t`Usage`}</SectionLabel>
          {usage.map(({ passageId, lineIndex, text, passageTitle }) => (
            <Touchable
              key={`${passageId}:${lineIndex}`}
              role="link"
              aria-label={`${text} ${passageTitle}`}
              accessibilityLanguage="zh"
              onPress={() => openPassage(passageId, lineIndex)}
              style={[styles.row, styles.usageRow]}
            >
              <HighlightedText
                variant="english"
                fontSize={17}
                text={text}
                ranges={findTextRanges(text, bestMatch.head)}
                style={styles.fill}
              />
              <AppText variant="caption" color="textSecondary">
                {passageTitle}
              </AppText>
            </Touchable>
          ))}
        </View>
      )}

      {otherMatches.length > 0 && (
        <View style={styles.section}>
          <SectionLabel>{t`Other entries`}</SectionLabel>
          {otherMatches.map(({ head, reading, meaning }) => (
            <View key={head + reading} style={styles.row}>
              <AppText variant="cardTitle">{`${head}  ${reading}`}</AppText>
              <AppText variant="english" fontSize={15} color="textSecondary">
                {localize(meaning)}
              </AppText>
            </View>
          ))}
        </View>
      )}

      <Button
        variant="tonal"
        icon="manage-search"
        label={t`Every line with ${character}`}
        onPress={() => openHunt(character)}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  details: { gap: 14, paddingTop: 12 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 16, marginRight: -10 },
  grids: { maxWidth: 132, flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  fill: { flex: 1 },
  section: { marginTop: -16 },
  row: { minHeight: MIN_TOUCH_SIZE, paddingVertical: 8, borderBottomWidth: 1, borderColor: colors.outline },
  usageRow: { flexDirection: 'row', alignItems: 'center', gap: 12 },
}));
