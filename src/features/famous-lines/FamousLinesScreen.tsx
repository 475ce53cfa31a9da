import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';

import { CardList } from '@/components/CardList';
import { ClassicChips } from '@/components/ClassicChips';
import { QueryState } from '@/components/QueryState';
import { attachPassages } from '@/corpus/catalog';
import { useCatalog, useCorpusQuery } from '@/corpus/corpus-context';
import { getFamousLines } from '@/corpus/famous-lines';
import type { ClassicId } from '@/corpus/types';
import { StackScreen } from '@/features/screen-frame/StackScreen';

import { FamousLineCard } from './FamousLineCard';

export function FamousLinesScreen() {
  const { t } = useLingui();
  const [classicId, setClassicId] = useState<ClassicId>('shijing');
  const catalogQuery = useCatalog();
  const linesQuery = useCorpusQuery(['famousLines'], getFamousLines);
  return (
    <StackScreen overline={t`The Five Classics`} title={t`Famous lines`}>
      <QueryState query={catalogQuery}>
        {(catalog) => (
          <>
            <ClassicChips classics={catalog.classics} selectedId={classicId} onSelect={setClassicId} />
            <QueryState query={linesQuery}>
              {(lines) => (
                <CardList
                  key={classicId}
                  data={attachPassages(catalog, lines).filter(
                    ({ passage }) => passage.classicId === classicId,
                  )}
                  keyExtractor={(line) => String(line.id)}
                  renderCard={(line) => <FamousLineCard line={line} passage={line.passage} />}
                />
              )}
            </QueryState>
          </>
        )}
      </QueryState>
    </StackScreen>
  );
}
