import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { CardList } from '@/components/CardList';
import { ClassicChips } from '@/components/ClassicChips';
import { QueryState } from '@/components/QueryState';
import { attachPassages, getAnthologies, type Catalog } from '@/corpus/catalog';
import { useCatalog, useCorpusQuery } from '@/corpus/corpus-context';
import type { ClassicId } from '@/corpus/types';
import { openPassage } from '@/features/navigation/routes';
import { StackScreen } from '@/features/screen-frame/StackScreen';
import { useCorpusLabels } from '@/i18n/corpus-labels';

function Excerpts({ catalog }: { catalog: Catalog }) {
  const labels = useCorpusLabels();
  const [classicId, setClassicId] = useState<ClassicId>('shijing');
  const query = useCorpusQuery(['anthologies', classicId], (corpus) => getAnthologies(corpus, classicId));
  return (
    <>
      <ClassicChips classics={catalog.classics} selectedId={classicId} onSelect={setClassicId} />
      <QueryState query={query}>
        {(anthologies) => (
          <CardList
            key={classicId}
            data={attachPassages(catalog, anthologies)}
            keyExtractor={({ passageId }) => passageId}
            renderCard={({ passage, text }) => (
              <Card onPress={() => openPassage(passage.id)} style={styles.card}>
                <AppText variant="overline" color="accent">
                  {labels.localize(passage.subtitle ?? passage.sectionName)}
                </AppText>
                <AppText variant="cardTitle">{labels.formatTitle(passage)}</AppText>
                <AppText variant="vernacular" fontSize={15} color="textSecondary" accessibilityLanguage="zh">
                  {text}
                </AppText>
              </Card>
            )}
          />
        )}
      </QueryState>
    </>
  );
}

export function ExcerptsScreen() {
  const { t } = useLingui();
  return (
    <StackScreen overline={t`Retold in modern Chinese`} title={t`Excerpts`}>
      <QueryState query={useCatalog()}>{(catalog) => <Excerpts catalog={catalog} />}</QueryState>
    </StackScreen>
  );
}

const styles = StyleSheet.create({ card: { gap: 4 } });
