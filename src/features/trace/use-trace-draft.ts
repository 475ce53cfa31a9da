import { useCallback, useEffect, useState } from 'react';

import { useAutosave } from '@/components/use-autosave';
import { useUserWrite } from '@/components/use-user-write';
import { saveTraceDraft, type TraceStroke } from '@/user-data/trace-drafts';

const AUTOSAVE_INTERVAL_MS = 2000;

/** Holds a passage's strokes, and saves them every 2 s, on leaving and on backgrounding. */
export function useTraceDraft(passageId: string, savedStrokes: TraceStroke[]) {
  const runWrite = useUserWrite();
  const [strokes, setStrokes] = useState(savedStrokes);
  const [initialStrokes] = useState(savedStrokes);

  const saveDraft = useCallback(
    (draft: TraceStroke[]) => runWrite((database) => saveTraceDraft(database, passageId, draft)),
    [passageId, runWrite],
  );
  const autosave = useAutosave(saveDraft, AUTOSAVE_INTERVAL_MS);

  useEffect(() => {
    if (strokes !== initialStrokes) autosave(strokes);
  }, [strokes, initialStrokes, autosave]);

  return [strokes, setStrokes] as const;
}
