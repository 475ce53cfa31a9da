section: shijing-tang-feng
title: {zh: 無衣, en: Not That I Lack Robes}
aliases: [Wu Yi]
translationSource: corpus/shijing/shijing123.txt
introduction:
  zh: 我並非沒有衣裳，只是都不如你給的好。《毛詩序》的傳統說法認為曲沃武公併吞晉國後，他的大夫向天子的使者請求冊命；「七」「六」指禮服的等級。今人也把數字看作件數，讀成感謝贈衣或睹物思人之作。
  en: I have robes enough, but none as good as yours. The Mao preface traditionally hears a request that the king confirm Duke Wu as ruler of Jin, the numbers marking grades of court dress. Read without that story, it thanks or remembers someone who made a garment.
anthology: 曲沃武公奪得了整個晉國，什麼都有了，只缺周天子的一紙任命。他的大夫便對天子的使者說：七章的禮服，六章的禮服，我們難道做不起嗎？只是自己做的，總不如您帶來的那一件；那一件穿在身上，才覺得安穩，才覺得吉利暖和。
corrections:
  - {segment: 010-48a.2, old: 衣七兮？, new: 衣？七兮。, reason: Verse punctuation.}
  - {segment: 010-49a.2, old: 衣六兮？, new: 衣？六兮。, reason: Verse punctuation.}
paragraphs:
  - first: 010-48a.2
    last: 010-49a.1
    opening: 豈曰無衣
    lines:
      - {last: 010-48a.2, translation: 6-7}
      - {last: 010-49a.1, translation: 8-9}
    vernacular: 難道說我沒有衣裳？我有七章的禮服。只是不如你給的衣裳，穿著又安適又美好啊。
  - first: 010-49a.2
    last: 010-50a.1
    opening: 豈曰無衣
    lines:
      - {last: 010-49a.2, translation: 13-14}
      - {last: 010-50a.1, translation: 15-16}
    vernacular: 難道說我沒有衣裳？我有六章的禮服。只是不如你給的衣裳，穿著又安適又暖和啊。
    variants:
      - lemma: 燠
        kind: textual
        text: 奥
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「奥」，沒有火旁，仍讀yù，是溫暖的意思。
          en: The Kaowen’s old copy omits the fire radical; the word is still read yù, “warm.”
