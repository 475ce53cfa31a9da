section: shijing-shao-nan
title: {zh: 江有汜, en: The Yangzi Has Its Branches}
aliases: [Jiang You Si]
translationSource: corpus/shijing/shijing023.txt
introduction:
  zh: 以長江分出支流起興，訴說那人婚嫁時撇下了自己。《毛詩序》的傳統說法認為寫陪嫁的媵妾不被帶去而無怨，正妻終於悔悟；今人多看作失戀或被棄者的歌。每章把「不我」一句重說一遍，像是哽咽，又像是不甘。
  en: A river’s side channels prompt the lament of someone left behind at a marriage. The Mao preface traditionally hears a secondary bride, at first excluded by a wife who later repents; others hear a jilted lover. The words of rejection are repeated in every stanza.
anthology: 大江流著流著也會分出岔道，人又何嘗不是。那個人成婚了，沒有帶上我，沒有同我商量，甚至不肯從我門前經過。不要我就不要我吧。只是分出去的水還有流回來的時候，那個人總有一天會後悔，到那時，怕只能長嘯著唱一支傷心的歌了。
corrections:
  - {segment: 002-62a.5, old: 以？, new: 以，, reason: Verse punctuation.}
  - {segment: 002-63a.5, old: 與？, new: 與，, reason: Verse punctuation.}
  - {segment: 002-64a.5, old: 過？, new: 過，, reason: Verse punctuation.}
paragraphs:
  - first: 002-62a.2
    last: 002-63a.1
    opening: 江有汜之
    lines:
      - {last: 002-62a.4, translation: 7-9}
      - {last: 002-63a.1, translation: 10-11}
    vernacular: 長江有分出又匯入的支流，這個人出嫁了，不肯帶上我。不肯帶上我，以後一定會後悔。
  - first: 002-63a.2
    last: 002-64a.1
    opening: 江有渚之
    lines:
      - {last: 002-63a.4, translation: 15-17}
      - {last: 002-64a.1, translation: 18-19}
    vernacular: 長江中有小洲，這個人出嫁了，不肯同我在一起。不肯同我在一起，以後總會回心相處。
  - first: 002-64a.2
    last: 002-65a.1
    opening: 江有沱之
    lines:
      - {last: 002-64a.4, translation: 23-25}
      - {last: 002-65a.1, translation: 26-27}
    vernacular: 長江有分出的沱水，這個人出嫁了，不肯到我這裡來。不肯到我這裡來，以後只能長嘯悲歌。
    variants:
      - lemma: 嘯
        kind: graphic
        text: 歗
        note:
          zh: 「嘯」也寫作「歗」，見《中谷有蓷》，指撮口出聲以抒發鬱悶。
          en: 嘯 is written 歗 in Song 69. Both mean a long whistle that vents feeling.
