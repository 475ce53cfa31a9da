import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useCorpus } from '@/corpus/corpus-context';
import { getClassicalCharacters } from '@/corpus/search-index';
import type { Stroke } from '@/services/handwriting-recognizer';
import { useServices } from '@/services/services';

/** Recognizes `strokes`. It also runs for none, which loads the templates while the pad opens. */
export function useCandidates(strokes: readonly Stroke[]) {
  const { handwritingRecognizer } = useServices();
  const { database } = useCorpus();
  return useQuery({
    queryKey: ['handwriting', strokes],
    queryFn: async () => handwritingRecognizer.recognize(strokes, await getClassicalCharacters(database)),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
