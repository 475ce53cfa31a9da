import { CANDIDATE_COUNT, type HandwritingRecognizer } from '../handwriting-recognizer';
import { rankCharacters } from './rank-characters';
import { decodeTemplates, type Templates } from './template-file';

/** `readTemplateFile` is not called before the first `recognize`. */
export function createTemplateRecognizer(
  readTemplateFile: () => Promise<ArrayBuffer>,
): HandwritingRecognizer {
  let pendingTemplates: Promise<Templates> | undefined;

  async function getTemplates(): Promise<Templates> {
    pendingTemplates ??= readTemplateFile().then(decodeTemplates);
    try {
      return await pendingTemplates;
    } catch (error) {
      pendingTemplates = undefined;
      throw error;
    }
  }

  return {
    recognize: async (strokes, preferredCharacters) =>
      rankCharacters(await getTemplates(), strokes, preferredCharacters).slice(0, CANDIDATE_COUNT),
  };
}
