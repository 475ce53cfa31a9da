section: shijing-wey-feng
title: {zh: 淇奧, en: The Bend of the Qi, pinyin: qí yù}
aliases: [切磋琢磨, 有匪君子, 綠竹猗猗, Qi Yu]
translationSource: corpus/shijing/shijing056.txt
introduction:
  zh: 《衛風》的首篇，以淇水邊的綠竹起興，讚美一位有學問、有威儀又風趣的君子。《毛詩序》的傳統說法認為寫衛武公。首章的切磋琢磨是修養的過程，末章的金錫圭璧是修養的成果，《論語》《大學》都曾引用。
  en: Green bamboo introduces a gentleman who is learned, dignified and fond of a joke. The Mao preface traditionally names Duke Wu of Wey. Cutting and polishing in the first stanza yield gold and jade in the last; both the Analects and the Great Learning quote it.
anthology: 淇水轉彎的地方長著一片綠竹，見到它，人們就想起那位君子。他對待自己像工匠對待骨角玉石，切了又磋，琢了又磨，終於純粹得像金錫，溫潤得像圭璧。他戴著綴玉的皮帽，莊重得叫人起敬，倚在車上時卻又隨和愛說笑，而且從不傷人。見過一面，便再也忘不了。
corrections:
  - {segment: 005-3a.7, old: 兮。, new: 兮，, reason: Verse punctuation.}
  - {segment: 005-4a.7, old: 兮。, new: 兮，, reason: Verse punctuation.}
  - {segment: 005-5a.7, old: 兮。, new: 兮，, reason: Verse punctuation.}
paragraphs:
  - first: 005-3a.2
    last: 005-4a.1
    opening: 瞻彼淇奧
    lines:
      - {last: 005-3a.3, translation: 7-8}
      - {last: 005-3a.6, translation: 9-11}
      - {last: 005-3a.8, translation: 12-13}
      - {last: 005-4a.1, translation: 14-15}
    vernacular: 看那淇水的彎曲處，綠竹多麼柔美。有位文采斐然的君子，像骨角經過切磋，像玉石經過琢磨。多麼莊重，多麼威嚴，多麼光明，多麼顯赫。有位文采斐然的君子，永遠叫人不能忘記。
    readings:
      - {lemma: 奧, pinyin: yù, reason: {zh: 通「隩」, en: 'For 隩: a river bend'}}
      - {lemma: 切, pinyin: qiē}
    variants:
      - lemma: 綠
        kind: textual
        text: 菉
        witness: jingdian-shiwen
        note:
          zh: 《爾雅》作「菉」，是草名；依舊注，「綠」「竹」是兩種草，並非綠色的竹子。
          en: The Erya has 菉, a kind of grass. Old commentators saw two plants here, not green bamboo.
      - lemma: 匪
        context: 猗有匪
        kind: textual
        text: 斐
        witness: liji-043
        note:
          zh: 《禮記·大學》引作「有斐君子」，「斐」是有文采；毛詩的「匪」是借字，不是否定詞。
          en: The Great Learning quotes 斐, “elegant.” Mao’s 匪 is a loan for it, not the negative.
    famousLines:
      - {lemma: 有匪君子如切如磋如琢如磨, english: 'An elegant gentleman, as if cut and filed, as if carved and polished.'}
  - first: 005-4a.2
    last: 005-5a.1
    opening: 瞻彼淇奧
    lines:
      - {last: 005-4a.3, translation: 19-20}
      - {last: 005-4a.6, translation: 21-23}
      - {last: 005-4a.8, translation: 24-25}
      - {last: 005-5a.1, translation: 26-27}
    vernacular: 看那淇水的彎曲處，綠竹多麼茂盛。有位文采斐然的君子，耳旁垂著晶瑩的美石，皮帽縫上的玉像星星一樣閃亮。多麼莊重，多麼威嚴，多麼光明，多麼顯赫。有位文采斐然的君子，永遠叫人不能忘記。
    readings:
      - {lemma: 奧, pinyin: yù, reason: {zh: 通「隩」, en: 'For 隩: a river bend'}}
      - {lemma: 青青, pinyin: jīng jīng, reason: {zh: 通「菁」, en: 'For 菁: lush'}}
      - {lemma: 會, pinyin: kuài, reason: {zh: 指皮帽的縫合處。, en: The seams of a leather cap.}}
  - first: 005-5a.2
    last: 005-6a.1
    opening: 瞻彼淇奧
    lines:
      - {last: 005-5a.3, translation: 31-32}
      - {last: 005-5a.6, translation: 33-35}
      - {last: 005-5a.8, translation: 36-37}
      - {last: 005-6a.1, translation: 38-39}
    vernacular: 看那淇水的彎曲處，綠竹密得像堆積起來。有位文采斐然的君子，像金像錫一樣精純，像圭像璧一樣溫潤。多麼寬厚，多麼從容，倚靠在車兩旁的扶手上。他善於說笑逗趣，卻從不刻薄傷人。
    readings:
      - {lemma: 奧, pinyin: yù, reason: {zh: 通「隩」, en: 'For 隩: a river bend'}}
      - {lemma: 猗, pinyin: yǐ, reason: {zh: 通「倚」, en: 'For 倚: to lean'}}
      - {lemma: 重, pinyin: chóng}
      - {lemma: 較, pinyin: jué}
