import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { AppText } from '@/components/AppText';
import { ListRow } from '@/components/ListRow';
import { NotFoundScreen } from '@/components/NotFoundScreen';
import { PendingScreen } from '@/components/PendingScreen';
import { QueryState } from '@/components/QueryState';
import { AppBar, Screen } from '@/components/Screen';
import { findPassages } from '@/corpus/catalog';
import { useCatalog, useCorpusQuery } from '@/corpus/corpus-context';
import type { PassageSummary } from '@/corpus/types';
import { parseIndex, parsePassageIds } from '@/features/navigation/routes';
import { useCorpusLabels } from '@/i18n/corpus-labels';

import { getCardSource } from './card-selection';
import { CardEditor } from './CardEditor';
import { PassagePicker } from './PassagePicker';

interface CardExportProps {
  passages: PassageSummary[];
  firstPassageId: string;
  /** A line of the first passage. */
  lineIndex?: number;
}

function CardExport({ passages, firstPassageId, lineIndex }: CardExportProps) {
  const { t } = useLingui();
  const { formatTitle } = useCorpusLabels();
  const [passageId, setPassageId] = useState(firstPassageId);
  const [isPickingPassage, setIsPickingPassage] = useState(false);
  // The editor stays mounted while another passage loads, and so keeps its style and layers.
  const sourceQuery = useCorpusQuery(
    ['cardSource', passageId],
    (corpus) => getCardSource(corpus, passageId),
    { keepsPreviousData: true },
  );

  return (
    <Screen>
      <AppBar>
        <AppText variant="cardTitle" role="heading">
          {t`Make card`}
        </AppText>
      </AppBar>
      <QueryState query={sourceQuery}>
        {(source) =>
          source && (
            <CardEditor
              source={source}
              initialLineIndex={source.passage.id === firstPassageId ? lineIndex : undefined}
              passageRow={
                passages.length > 1 && (
                  <ListRow
                    icon="auto-stories"
                    label={t`Choose a passage`}
                    description={formatTitle(source.passage)}
                    hasChevron
                    onPress={() => setIsPickingPassage(true)}
                  />
                )
              }
            />
          )
        }
      </QueryState>
      {isPickingPassage && (
        <PassagePicker
          passages={passages}
          passageId={passageId}
          onChange={setPassageId}
          onClose={() => setIsPickingPassage(false)}
        />
      )}
    </Screen>
  );
}

export function CardExportScreen() {
  const { t } = useLingui();
  const parameters = useLocalSearchParams<{ passageIds?: string; line?: string }>();
  const catalogQuery = useCatalog();
  if (!catalogQuery.data) return <PendingScreen query={catalogQuery} />;

  const passages = findPassages(catalogQuery.data, parsePassageIds(parameters.passageIds));
  if (!passages[0]) return <NotFoundScreen message={t`Choose a passage to make a card from.`} />;
  return (
    <CardExport
      key={parameters.passageIds}
      passages={passages}
      firstPassageId={passages[0].id}
      lineIndex={parseIndex(parameters.line)}
    />
  );
}
