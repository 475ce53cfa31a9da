import { scopeReportToFile } from '../content-files';
import type { Passage } from '../corpus-model';
import { type Report, scopeReport } from '../findings';

/** `witnessIds` holds the editions and the passages that a textual variant may name. */
export function checkVariants(passage: Passage, witnessIds: Set<string>, corpusReport: Report): void {
  for (const { lineIndex, lemma, text, kind, witness } of passage.paragraphs.flatMap(
    ({ variants }) => variants,
  )) {
    const report = scopeReport(
      scopeReportToFile(corpusReport, passage.filePath),
      `lineIndex=${lineIndex}: variant "${lemma}"`,
    );
    if (text === lemma) report('text equals lemma');
    if (kind !== 'textual' && witness) report(`kind=${kind} must not name a witness`);
    if (kind === 'textual' && !witnessIds.has(witness ?? '')) report(`unknown witness "${witness ?? ''}"`);
  }
}

function listCardsAndNotes({ file, paragraphs }: Passage): (string | undefined)[] {
  const notes = paragraphs.flatMap(({ variants }) => variants.flatMap(({ note }) => [note.zh, note.en]));
  return [file.introduction?.zh, file.introduction?.en, file.anthology, ...notes];
}

export function checkRepeatedNotes(passages: Passage[], report: Report): void {
  const passageIdByText = new Map<string, string>();
  for (const passage of passages) {
    for (const text of listCardsAndNotes(passage)) {
      if (!text) continue;
      const earlierId = passageIdByText.get(text);
      if (earlierId) {
        scopeReportToFile(
          report,
          passage.filePath,
        )(`repeats a card or note of ${earlierId}: "${text.slice(0, 40)}"`);
      } else {
        passageIdByText.set(text, passage.id);
      }
    }
  }
}
