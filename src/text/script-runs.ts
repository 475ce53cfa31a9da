const CHINESE_RUN = /([\u2e80-\u9fff\uf900-\ufaff\uff00-\uffef\u{20000}-\u{3134f}]+)/u;

export interface ScriptRun {
  text: string;
  isChinese: boolean;
}

/** Splits `text` into alternating runs of Chinese (with its punctuation) and other characters. */
export function splitScriptRuns(text: string): ScriptRun[] {
  return text
    .split(CHINESE_RUN)
    .map((run, index) => ({ text: run, isChinese: index % 2 === 1 }))
    .filter((run) => run.text !== '');
}
