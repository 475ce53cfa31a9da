section: shijing-zhou-song
title: {zh: 桓, en: The Martial King}
aliases: [Huan]
translationSource: corpus/shijing/shijing299.txt
introduction:
  zh: 《左傳》記楚莊王引「綏萬邦，屢豐年」，說是《武》的第六章。《毛詩序》的傳統說法則是講習武事、出征祭神時的樂歌。詩稱頌武王的威武，卻先從天下安定、連年豐收說起，可見周人心目中用兵的目的。
  en: In the Zuo Tradition, King Zhuang of Chu quotes the opening as the sixth part of the Martial suite. The Mao preface traditionally connects it with military exercises and campaign sacrifices. Although it praises a conqueror, it begins with peace and good harvests, the ends that were held to justify war.
anthology: 戰爭結束以後，各國都安定下來，田裡一年接一年地豐收，可見上天對周的眷顧從未鬆懈。人們於是歌頌威武的武王：他留得住身邊的人才，把他們派到四方去辦事，終於使周家站穩了腳跟。他的功德光輝燦爛，一直照到天上，上天便讓他代替殷商，做了天下的君主。
corrections:
  - {segment: 028-35a.5, old: 王。, new: 王，, reason: Verse punctuation.}
  - {segment: 028-35a.7, old: 方；, new: 方，, reason: Verse punctuation.}
paragraphs:
  - first: 028-35a.2
    last: 028-36a.1
    opening: 綏萬邦婁
    lines:
      - {last: 028-35a.4, translation: 9-11}
      - {last: 028-35a.8, translation: 12-15}
      - {last: 028-36a.1, translation: 16-17}
    vernacular: 安定了天下萬國，連年獲得豐收，上天對周的眷顧毫不鬆懈。威武的武王，保有他的賢能之士，任用他們治理四方，因而能夠安定他的家邦。啊，他的功德顯耀於上天，上天讓他君臨天下，取代了殷商。
    readings:
      - {lemma: 婁, pinyin: lǚ, reason: {zh: 通「屢」, en: 'For 屢: repeatedly'}}
      - {lemma: 間, pinyin: jiàn}
    variants:
      - lemma: 婁
        kind: loan
        text: 屢
        note:
          zh: 「婁」通「屢」，《釋文》音力住反，訓為頻繁；「婁豐年」即連年豐收。
          en: '婁 stands for 屢, which the Shiwen glosses “repeatedly”: one good harvest follows another.'
