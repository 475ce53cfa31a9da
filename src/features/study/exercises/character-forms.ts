/** Characters that stand for one another throughout the classics: variants, early forms and regular loans. */
const INTERCHANGEABLE_GROUPS = `
  于於 無无毋亡 惟維唯 女汝 爾而 弟悌 說悅 知智 辟避譬闢僻嬖 共恭供拱 反返 取娶 昏婚 內納 見現 它他佗 否不丕弗
  有又 或惑 莫暮 孫遜 舍捨 縣懸 責債 景影 禽擒 竟境 田畋佃 道導 鄉向嚮饗享亨 厭饜 暴曝 屬囑 要腰 弊敝 辨辯徧遍
  早蚤 叛畔 疲罷 飛蜚 陳陣 齊齋 材才財裁 德得 以已 與歟 耶邪 予余 后後 云雲員 脩修 游遊 歎嘆 鍾鐘 荅答 粗麤
  仇讎逑 懽歡驩 憙喜 災菑烖 禮醴 傅附 大太泰 小少 中仲 伯霸 受授 正政征 朞期 咨諮 匪非 胡何 曷盍 隣鄰 群羣
  祇祗 閒間閑 彊強 蓋盍 猶由 錫賜 適嫡 壹一 貳二 參三 宜儀誼 原源 坐座 奉俸捧 府腑 支肢枝 嘗嚐 然燃 章彰
`
  .trim()
  .split(/\s+/);

/** Returns strings whose characters are forms of one another, from the fixed groups and the variant notes. */
export function createFormGroups(spellings: readonly { lemma: string; variantText: string }[]): string[] {
  const notedGroups = spellings.map(({ lemma, variantText }) =>
    Array.from(lemma + variantText)
      .filter((character) => !lemma.includes(character) || !variantText.includes(character))
      .join(''),
  );
  return [...INTERCHANGEABLE_GROUPS, ...notedGroups];
}

/** Returns `spellings` and every character that shares a group with one of them. */
export function findCharacterForms(formGroups: readonly string[], spellings: readonly string[]): Set<string> {
  const groups = formGroups.filter((group) => spellings.some((spelling) => group.includes(spelling)));
  return new Set([...spellings, ...groups.join('')]);
}
