section: shijing-wei-feng
title: {zh: 汾沮洳, en: The Marshes of the Fen}
aliases: [美如玉, Fen Ju Ru]
translationSource: corpus/shijing/shijing109.txt
introduction:
  zh: 讚美一個在汾水邊採菜的人，說他與那些貴族官員大不相同。《毛詩序》的傳統說法認為諷刺君子過於儉嗇，親自採菜，不合身分；今人多讀作女子誇她的意中人。同一句「殊異乎」，因此有了貶與褒兩種讀法。
  en: 'A man gathering greens by the Fen is lovely as a flower, and quite unlike the duke’s officers. The Mao preface traditionally takes this as blame for thrift beneath his rank. Many modern readers take it as praise: the speaker prefers him to any nobleman.'
anthology: 汾水邊的濕地裡，有個人彎著腰採野菜，過些日子又在那裡採桑葉。在她眼裡，他好看得沒法形容，像花，又像玉。城裡那些替國君管車的、管兵的、管宗族的大官，一個個衣著光鮮，她也都見過；可是拿來同他一比，那就差得太遠了。
paragraphs:
  - first: 009-8a.2
    last: 009-9a.1
    opening: 彼汾沮洳
    lines:
      - {last: 009-8a.3, translation: 7-8}
      - {last: 009-8a.5, translation: 9-10}
      - {last: 009-9a.1, translation: 11-12}
    vernacular: 在那汾水邊低濕的地方，採那裡的酸模菜。他那個人啊，美得無法衡量。美得無法衡量，同掌管公車的官大不一樣。
    readings:
      - {lemma: 莫, pinyin: mù, reason: {zh: 菜名，即酸模。, en: 'A plant name, sorrel.'}}
      - {lemma: 其, context: 其之, pinyin: jì}
    variants:
      - lemma: 其
        context: 其之
        kind: textual
        text: 己
        witness: shi-kao
        note:
          zh: 《詩攷》記《韓詩外傳》引此篇作「彼己之子」，可見「其」是讀如「記」的語助詞。
          en: The Shikao notes that the Han Outer Commentary quotes this song with 己, which shows that 其 is a particle read jì.
  - first: 009-9a.2
    last: 009-10a.1
    opening: 彼汾一方
    lines:
      - {last: 009-9a.3, translation: 16-17}
      - {last: 009-9a.5, translation: 18-19}
      - {last: 009-10a.1, translation: 20-21}
    vernacular: 在那汾水的一邊，採那裡的桑葉。他那個人啊，美得像花。美得像花，同掌管兵車的官大不一樣。
    readings:
      - {lemma: 其, context: 其之, pinyin: jì}
      - {lemma: 行, pinyin: háng}
    variants:
      - lemma: 英
        context: 英美
        kind: loan
        text: 瑛
        note:
          zh: 「英」舊多解作花；一說通「瑛」，指美玉的光彩，與下章「如玉」相應。
          en: 英 is usually taken as “flower.” Some read it as 瑛, the luster of jade, matching the next stanza.
  - first: 009-10a.2
    last: 009-11a.1
    opening: 彼汾一曲
    lines:
      - {last: 009-10a.3, translation: 25-26}
      - {last: 009-10a.5, translation: 27-28}
      - {last: 009-11a.1, translation: 29-30}
    vernacular: 在那汾水的彎曲處，採那裡的澤瀉。他那個人啊，美得像玉。美得像玉，同掌管公族的官大不一樣。
    readings:
      - {lemma: 其, context: 其之, pinyin: jì}
