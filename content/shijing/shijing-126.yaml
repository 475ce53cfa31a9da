section: shijing-qin-feng
title: {zh: 車鄰, en: The Rumbling Carriages}
aliases: [今者不樂, Che Lin]
translationSource: corpus/shijing/shijing127.txt
introduction:
  zh: 《秦風》的首篇，寫求見一位有車馬、有近侍的君子，相見後並坐奏樂。《毛詩序》的傳統說法認為讚美秦仲使秦國開始強大，有了禮樂。首章的門禁森嚴與後兩章的親密相對，歡樂之中又說起衰老和死亡。
  en: A lord with carriages and attendants receives a guest, and they sit together making music. The Mao preface traditionally celebrates Qin Zhong, under whom Qin first acquired a court. Formality gives way to intimacy, and pleasure at once calls up old age and death.
anthology: 他如今氣派大了，出門車聲隆隆，駕的是白額的駿馬，要見他還得先請近侍通報。可是一見了面，他還是老樣子，拉著我並排坐下，又彈瑟又吹笙。他說：趁今天，好好樂一樂吧；日子過得快，一轉眼我們就老了，再一轉眼，人就不在了。
corrections:
  - {segment: 011-4a.5, old: 瑟：, new: 瑟。, reason: Verse punctuation.}
  - {segment: 011-5a.5, old: 簧：, new: 簧。, reason: Verse punctuation.}
paragraphs:
  - first: 011-3a.2
    last: 011-3a.5
    opening: 有車鄰鄰
    lines:
      - {last: 011-3a.3, translation: 7-8}
      - {last: 011-3a.5, translation: 9-10}
    vernacular: 有車子轔轔地響，有馬額頭雪白。還沒見到君子，先要等近侍傳令。
    variants:
      - lemma: 鄰
        context: 車鄰
        kind: textual
        text: 轔
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「轔」，是車聲的專用字；「鄰」是借音。
          en: The Shiwen records 轔, the usual character for the sound of wheels; 鄰 is a loan.
      - lemma: 寺
        kind: textual
        text: 侍
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「侍人」，可知「寺人」是宮中近侍，與寺廟無關。
          en: The Shiwen records 侍, “attendant.” The 寺人 is a palace servant and has nothing to do with temples.
  - first: 011-4a.2
    last: 011-5a.1
    opening: 阪有漆隰
    lines:
      - {last: 011-4a.3, translation: 14-15}
      - {last: 011-4a.5, translation: 16-17}
      - {last: 011-5a.1, translation: 18-19}
    vernacular: 山坡上有漆樹，低濕的地方有栗樹。已經見到了君子，同他並肩坐著彈瑟。現在不及時行樂，時光過去就衰老了。
  - first: 011-5a.2
    last: 011-6a.1
    opening: 阪有桑隰
    lines:
      - {last: 011-5a.3, translation: 23-24}
      - {last: 011-5a.5, translation: 25-26}
      - {last: 011-6a.1, translation: 27-28}
    vernacular: 山坡上有桑樹，低濕的地方有楊樹。已經見到了君子，同他並肩坐著吹笙。現在不及時行樂，時光過去就要死了。
