import { useState } from 'react';

import { QueryState } from '@/components/QueryState';
import { Sheet } from '@/components/Sheet';
import { useCorpusQuery } from '@/corpus/corpus-context';

import { CharacterStrip } from './CharacterStrip';
import { GlossDetails } from './GlossDetails';
import { lookUpGloss, type GlossTarget } from './look-up-gloss';

function GlossContent({ target }: { target: GlossTarget }) {
  const [characterIndex, setCharacterIndex] = useState(target.characterIndex);
  const selection = { passageId: target.passageId, lineIndex: target.lineIndex, characterIndex };
  const query = useCorpusQuery(['gloss', selection], (corpus) => lookUpGloss(corpus, selection), {
    keepsPreviousData: true,
  });
  return (
    <QueryState query={query}>
      {(lookup) => (
        <>
          <CharacterStrip cells={lookup.cells} selectedIndex={characterIndex} onSelect={setCharacterIndex} />
          <GlossDetails lookup={lookup} />
        </>
      )}
    </QueryState>
  );
}

export function GlossSheet({ target, onClose }: { target: GlossTarget | null; onClose(): void }) {
  return (
    <Sheet isOpen={target !== null} onClose={onClose}>
      {target && <GlossContent key={JSON.stringify(target)} target={target} />}
    </Sheet>
  );
}
