section: shijing-lu-song
title: {zh: 駉, en: Sturdy Stallions}
aliases: [思無邪, Jiong]
author: {zh: 史克, en: Scribe Ke}
introduction:
  zh: 《魯頌》的第一篇。《毛詩序》的傳統說法是頌揚魯僖公重視農桑，把馬牧在遠郊，並說作者是史克。四章列出十六種毛色的馬，以馬的繁盛見國力。孔子借末章「思無邪」概括《詩》三百篇；原句的「思」也有人看作語助詞。
  en: The first Hymn of Lu names sixteen kinds of horse by their coats. The Mao preface traditionally credits Scribe Ke and reads it as praise of Duke Xi, who pastured his herds far from the crops. Confucius borrowed a phrase from the last stanza, “thoughts without swerving,” to sum up all the Songs.
anthology: 魯國遠郊的原野上，放牧著成群高大肥壯的公馬。有純黑的，有赤黃的，有白身黑鬣的，有青色帶鱗紋的，還有小腿長著長毛、兩眼圍著白圈的，多得叫人看不過來。套上車，匹匹都有力氣，跑起來不知疲倦。人們說，這是因為國君想得長遠，從不厭倦，心思又正，所以連馬都養得這樣好。
corrections:
  - {segment: 029-3a.2, old: 牧馬, new: 牡馬, reason: Wrong character; sbck-shijing and siku-shijing agree on the correction.}
  - {segment: 029-4a.2, old: 牧馬, new: 牡馬, reason: Wrong character; sbck-shijing and siku-shijing agree on the correction.}
  - {segment: 029-5a.2, old: 牧馬, new: 牡馬, reason: Wrong character; sbck-shijing and siku-shijing agree on the correction.}
  - {segment: 029-6a.2, old: 牧馬, new: 牡馬, reason: Wrong character; sbck-shijing and siku-shijing agree on the correction.}
  - {segment: 029-6a.7, old: 袪袪, new: 祛祛, reason: Wrong character; sbck-shijing and siku-shijing agree on the correction.}
  - {segment: 029-3a.4, old: 者？, new: 者，, reason: Verse punctuation.}
  - {segment: 029-3a.5, old: 皇，, new: 皇。, reason: Verse punctuation.}
  - {segment: 029-3a.8, old: 疆：, new: 疆，, reason: Verse punctuation.}
  - {segment: 029-4a.2, old: 馬。, new: 馬，, reason: Verse punctuation.}
  - {segment: 029-4a.4, old: 者？, new: 者，, reason: Verse punctuation.}
  - {segment: 029-4a.5, old: 駓，, new: 駓。, reason: Verse punctuation.}
  - {segment: 029-4a.8, old: 期：, new: 期，, reason: Verse punctuation.}
  - {segment: 029-5a.2, old: 馬。, new: 馬，, reason: Verse punctuation.}
  - {segment: 029-5a.4, old: 者？, new: 者，, reason: Verse punctuation.}
  - {segment: 029-5a.5, old: 駱，, new: 駱。, reason: Verse punctuation.}
  - {segment: 029-5a.8, old: 斁：, new: 斁，, reason: Verse punctuation.}
  - {segment: 029-6a.2, old: 馬。, new: 馬，, reason: Verse punctuation.}
  - {segment: 029-6a.4, old: 者？, new: 者，, reason: Verse punctuation.}
  - {segment: 029-6a.5, old: 騢，, new: 騢。, reason: Verse punctuation.}
  - {segment: 029-6a.8, old: 邪：, new: 邪，, reason: Verse punctuation.}
paragraphs:
  - first: 029-3a.2
    last: 029-3a.9
    opening: 駉駉牡馬
    lines:
      - {last: 029-3a.3}
      - {last: 029-3a.5}
      - {last: 029-3a.7}
      - {last: 029-3a.9}
    vernacular: 高大肥壯的公馬，放牧在遠郊的原野上。說起這些肥壯的馬，有黑身白胯的，有黃白相間的，有純黑的，有黃中帶赤的，用來駕車，強壯又威風。國君的思慮深遠無邊，想到養馬，馬就這樣優良。
    english: Sturdy are the stallions on the far pastures. Among those sturdy ones are blacks with white thighs and pale duns, pure blacks and golden bays, mighty before the chariot. His thoughts have no bounds; he thinks of the horses, and they are fine.
    variants:
      - lemma: 牡
        kind: textual
        text: 牧
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「牧馬」，那就成了放牧的馬，不限於公馬。顏之推曾記下南北傳本的這一分歧。
          en: The Shiwen records 牧, making these “pastured horses” rather than stallions. Yan Zhitui noted that northern and southern copies differed here.
      - lemma: 皇
        kind: textual
        text: 騜
        witness: shi-kao
        note:
          zh: 《詩攷》據《說文》錄作「騜」，加馬旁，表明「皇」是黃白色的馬。
          en: The Shikao cites 騜 from the Shuowen. The horse radical makes clear that 皇 names a yellow-and-white horse.
  - first: 029-4a.2
    last: 029-5a.1
    opening: 駉駉牡馬
    lines:
      - {last: 029-4a.3}
      - {last: 029-4a.5}
      - {last: 029-4a.7}
      - {last: 029-5a.1}
    vernacular: 高大肥壯的公馬，放牧在遠郊的原野上。說起這些肥壯的馬，有青白雜毛的，有黃白雜毛的，有赤黃色的，有青黑帶花紋的，用來駕車，個個有力氣。國君的思慮沒有止境，想到養馬，馬就這樣成材。
    english: Sturdy are the stallions on the far pastures. Among those sturdy ones are grays and yellow roans, chestnuts and dark dapples, powerful before the chariot. His thoughts have no end; he thinks of the horses, and they are able.
  - first: 029-5a.2
    last: 029-6a.1
    opening: 駉駉牡馬
    lines:
      - {last: 029-5a.3}
      - {last: 029-5a.5}
      - {last: 029-5a.7}
      - {last: 029-6a.1}
    vernacular: 高大肥壯的公馬，放牧在遠郊的原野上。說起這些肥壯的馬，有青色帶鱗紋的，有白身黑鬣的，有赤身黑鬣的，有黑身白鬣的，用來駕車，跑個不停。國君的思慮從不厭倦，想到養馬，馬就這樣振奮。
    english: Sturdy are the stallions on the far pastures. Among those sturdy ones are scale-dappled grays and whites with black manes, bays with black manes and blacks with white manes, running on and on before the chariot. His thoughts never weary; he thinks of the horses, and they are spirited.
    variants:
      - lemma: 雒
        kind: textual
        text: 駱
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「駱」。「雒」是黑身白鬣，「駱」是白身黑鬣，毛色正相反，而且上句已有「駱」。
          en: The Shiwen records 駱 in some copies. A 雒 is black with a white mane and a 駱 the reverse; the latter has already appeared in the preceding line.
  - first: 029-6a.2
    last: 029-7a.1
    opening: 駉駉牡馬
    lines:
      - {last: 029-6a.3}
      - {last: 029-6a.5}
      - {last: 029-6a.7}
      - {last: 029-7a.1}
    vernacular: 高大肥壯的公馬，放牧在遠郊的原野上。說起這些肥壯的馬，有淺黑雜白的，有赤白雜毛的，有小腿生著長毛的，有兩眼圍著白圈的，用來駕車，矯健又強勁。國君的思慮純正無邪，想到養馬，馬就這樣善跑。
    english: Sturdy are the stallions on the far pastures. Among those sturdy ones are iron grays and red roans, horses with shaggy shanks and horses with white-ringed eyes, vigorous before the chariot. His thoughts never swerve; he thinks of the horses, and they go far.
    famousLines:
      - {lemma: 思無邪, english: Thoughts that never swerve.}
