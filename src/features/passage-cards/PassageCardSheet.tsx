import { useLingui } from '@lingui/react/macro';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { QueryState } from '@/components/QueryState';
import { Sheet } from '@/components/Sheet';
import { usePassage } from '@/corpus/corpus-context';
import type { Passage } from '@/corpus/types';
import { useCorpusLabels } from '@/i18n/corpus-labels';

export type PassageCard = 'introduction' | 'anthology';

function CardText({ passage, card }: { passage: Passage; card: PassageCard }) {
  const { t } = useLingui();
  const { isEnglish } = useCorpusLabels();
  const { introduction, anthology } = passage;
  const introductionTexts = isEnglish
    ? [introduction?.en, introduction?.zh]
    : [introduction?.zh, introduction?.en];
  const [primaryText, secondaryText] = card === 'anthology' ? [anthology] : introductionTexts;
  return (
    <View style={styles.text}>
      <AppText variant={card === 'anthology' ? 'vernacular' : 'english'} fontSize={17}>
        {primaryText}
      </AppText>
      {secondaryText && (
        <AppText variant="english" color="textSecondary">
          {secondaryText}
        </AppText>
      )}
      <Badge label={t`Model-written study aid`} />
    </View>
  );
}

interface PassageCardSheetProps {
  passageId: string;
  card: PassageCard | null;
  onClose(): void;
}

export function PassageCardSheet({ passageId, card, onClose }: PassageCardSheetProps) {
  const { t } = useLingui();
  const { formatTitle } = useCorpusLabels();
  const query = usePassage(passageId);
  return (
    <Sheet
      isOpen={card !== null}
      onClose={onClose}
      overline={card === 'anthology' ? t`Anthology` : t`Introduction`}
      title={query.data ? formatTitle(query.data) : undefined}
    >
      <QueryState query={query}>
        {(passage) => passage && card && <CardText passage={passage} card={card} />}
      </QueryState>
    </Sheet>
  );
}

const styles = StyleSheet.create({ text: { gap: 16 } });
