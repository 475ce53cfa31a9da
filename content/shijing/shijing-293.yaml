section: shijing-zhou-song
title: {zh: 酌, en: Weighing the Time}
aliases: [遵養時晦, Zhuo]
translationSource: corpus/shijing/shijing298.txt
introduction:
  zh: 篇名「酌」字不見於詩中。《毛詩序》的傳統說法是《大武》樂舞完成時告廟之作，取能斟酌先祖之道的意思。「遵養時晦」毛傳解作率軍攻取昏君，朱熹則解作順時退守、等待時機，後世成語用的是後一義。
  en: The title does not occur in the poem. The Mao preface traditionally links it to the completion of the Great Martial dance and explains it as weighing the ancestors’ ways. Mao takes the second phrase as an attack on a benighted ruler; Zhu Xi, followed here, as biding one’s time.
anthology: 武王有一支威武的軍隊，卻不急著動用。世道昏暗的時候，他順著時勢，靜靜地積蓄力量；等到天下大勢已經明朗，才披上鎧甲，一戰而定。後來的人蒙受恩寵，接過了他勇武開創的基業。他們在廟裡歌唱說：要把這份基業傳下去，就得真心實意地拿您做的事當榜樣。
corrections:
  - {segment: 028-31a.2, old: 師。, new: 師，, reason: Verse punctuation.}
  - {segment: 028-31a.7, old: 造；, new: 造。, reason: Verse punctuation.}
  - {segment: 028-31a.9, old: 公，, new: 公, reason: Verse punctuation.}
paragraphs:
  - first: 028-31a.2
    last: 028-32a.1
    opening: 於鑠王師
    lines:
      - {last: 028-31a.3, translation: 9-10}
      - {last: 028-31a.5, translation: 11-12}
      - {last: 028-31a.7, translation: 13-14}
      - {last: 028-32a.1, translation: 15-16}
    vernacular: 啊，武王的軍隊多麼威武，時勢昏暗時，他順勢休養，等待時機。等到時勢大放光明，這才披甲大舉出兵。我們蒙受恩寵，承受了這勇武的君王所成就的功業。要使它後繼有人，實在只有把您的功業真正當作榜樣。
    readings:
      - {lemma: 於, pinyin: wū}
      - {lemma: 龍, pinyin: chǒng, reason: {zh: 通「寵」, en: 'For 寵: favor'}}
      - {lemma: 蹻蹻, pinyin: jiǎo jiǎo, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
    variants:
      - lemma: 龍
        kind: loan
        text: 寵
        note:
          zh: 鄭玄把「龍」讀作「寵」，指蒙受恩寵；毛傳則解作「和」。
          en: Zheng Xuan reads 龍 as 寵, “favor”; Mao glosses it as “harmony.”
