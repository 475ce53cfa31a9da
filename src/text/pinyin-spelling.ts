/** Returns pinyin as it is typed on a keyboard: lower case, without tone marks, and with `v` for `ü`. */
export function spellPinyin(pinyin: string): string {
  return pinyin
    .normalize('NFKD')
    .toLowerCase()
    .replace(/u\u0308/g, 'v')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/([jqxy])v/g, '$1u');
}

/** `lve` and `nve` are also typed `lue` and `nue`. This must see one syllable, since `lver` is `lv er`. */
export function normalizeSyllable(spelling: string): string {
  return spelling === 'lve' || spelling === 'nve' ? spelling.replace('v', 'u') : spelling;
}
