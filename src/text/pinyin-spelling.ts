/**
 * Returns pinyin as it is typed on a keyboard: lower case, without tone marks, and with `v` for the
 * `ü` of `lü` and `nü` only, where it differs from `u`.
 */
export function spellPinyin(pinyin: string): string {
  return pinyin
    .normalize('NFKD')
    .toLowerCase()
    .replace(/u\u0308/g, 'v')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/([jqxy])v/g, '$1u')
    .replace(/ve/g, 'ue');
}
