import type { Corpus } from './types';

/** Returns the title as a speech engine must receive it to give the classical readings. */
export async function getTitleSpeechText(corpus: Corpus, passageId: string): Promise<string | undefined> {
  const row = await corpus.database.getFirstAsync<{ speechText: string }>(
    'SELECT coalesce(title_speech, title_zh_simplified) AS speechText FROM passage WHERE id = ?',
    [passageId],
  );
  return row?.speechText;
}
