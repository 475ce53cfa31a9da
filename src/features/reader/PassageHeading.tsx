import { useLingui } from '@lingui/react/macro';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Hexagram } from '@/components/Hexagram';
import { Icon, type IconName } from '@/components/Icon';
import type { Passage } from '@/corpus/types';
import { useCorpusLabels } from '@/i18n/corpus-labels';
import { RADIUS } from '@/theme/tokens';

import type { OpenSheet } from './reader-sheet';

const LONG_TITLE_LENGTH = 6;

function CardButton({ icon, label, onPress }: { icon: IconName; label: string; onPress(): void }) {
  return (
    <Card aria-label={label} onPress={onPress} style={styles.card}>
      <Icon name={icon} color="accent" size={20} />
      <AppText variant="button" fontSize={14}>
        {label}
      </AppText>
    </Card>
  );
}

interface PassageHeadingProps {
  passage: Passage;
  /** Later pages repeat only the title. */
  isFirstPage: boolean;
  openSheet: OpenSheet;
}

export function PassageHeading({ passage, isFirstPage, openSheet }: PassageHeadingProps) {
  const { t } = useLingui();
  const labels = useCorpusLabels();
  const { title, hexagram, author } = passage;
  const authorName = author && labels.localize(author);
  return (
    <View style={styles.heading}>
      <AppText variant="overline" color="accent" align="center">
        {labels.formatSource(passage)}
      </AppText>
      {isFirstPage && hexagram && (
        <View accessible role="img" aria-label={t`Hexagram figure`} style={styles.hexagram}>
          <Hexagram digits={hexagram} size={56} />
        </View>
      )}
      <AppText
        variant="passageTitle"
        role="heading"
        align="center"
        accessibilityLanguage="zh"
        fontSize={!isFirstPage || title.zh.length > LONG_TITLE_LENGTH ? 26 : undefined}
      >
        {title.zh}
      </AppText>
      {isFirstPage && (
        <>
          <AppText variant="quote" color="textSecondary" align="center" accessibilityLanguage="en">
            {title.en}
          </AppText>
          {authorName && (
            <AppText
              variant="caption"
              color="textSecondary"
              align="center"
            >{t`Attributed to ${authorName}`}</AppText>
          )}
          <View style={styles.cards}>
            <CardButton
              icon="lightbulb"
              label={t`Introduction`}
              onPress={() => openSheet({ kind: 'card', card: 'introduction' })}
            />
            <CardButton
              icon="article"
              label={t`Anthology`}
              onPress={() => openSheet({ kind: 'card', card: 'anthology' })}
            />
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: 2, paddingTop: 12, paddingBottom: 6 },
  hexagram: { marginTop: 12, marginBottom: 4 },
  cards: { width: '100%', maxWidth: 400, flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 14 },
  card: {
    flexGrow: 1,
    minWidth: '45%',
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 8,
    paddingHorizontal: 12,
    borderRadius: RADIUS.card,
  },
});
