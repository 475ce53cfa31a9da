section: shijing-wey-feng
title: {zh: 淇奧, en: The Bend of the Qi, pinyin: qí yù}
aliases:
- Qi Yu
- 切磋琢磨
translationSource: shijing-english.txt
introduction:
  zh: 讚美一位君子的學問與儀容。《毛詩序》的傳統說法認為所詠的是衛武公。這裡節選第一章的前半，「如切如磋，如琢如磨」後來被《大學》引來說明治學與修身。
  en: Praise of a gentleman’s learning and bearing; the traditional Mao preface identifies him as Duke Wu of Wey. The Great Learning quotes these opening lines to describe study and self-cultivation.
anthology: 淇水拐彎的地方，長著一片青翠的竹子。看見竹子，人們就想起那位有文采的君子。他的學問和品行不是天生的：好比骨角要切開再銼平，好比玉石要雕琢再磨光，他是這樣一遍又一遍地把自己打磨出來的。
paragraphs:
- first: 055-1
  last: 055-2
  opening: 瞻彼淇奧
  lines:
  - {last: 055-1, translation: 29-30}
  - {last: 055-2, translation: 31-33}
  vernacular: 看那淇水的彎曲處，綠竹多麼茂美。有位文采斐然的君子，像骨角經過切磋，像玉石經過琢磨。
  readings:
  - {lemma: 奧, pinyin: yù, reason: {zh: 水岸彎曲處, en: A bend in a riverbank}}
  - {lemma: 切, pinyin: qiē, reason: {zh: 切割骨角, en: To cut bone or horn}}
  variants:
  - lemma: 匪
    kind: textual
    text: 斐
    witness: liji-043
    note:
      zh: 《大學》引作「斐」，是表示有文采的本字。
      en: The Great Learning quotes it with 斐, the proper character for “elegant”.
  famousLines:
  - {lemma: 如切如磋，如琢如磨, english: 'As if cut, as if filed, as if carved, as if polished.'}
