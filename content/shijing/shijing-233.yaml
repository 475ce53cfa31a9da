section: shijing-xiao-ya-yu-zao
title: {zh: 苕之華, en: The Trumpet Vine}
aliases: [不如無生, Tiao Zhi Hua]
translationSource: corpus/shijing/shijing238.txt
introduction:
  zh: 饑荒年月的哀歌。《毛詩序》的傳統說法認為幽王時戰亂與饑饉相繼，大夫哀憫周室將亡。花葉越鮮明，越顯得人活不下去。末章只用兩個畫面寫荒年：母羊瘦得只見大頭，魚簍空得只映著星光。
  en: 'A famine song, which the Mao preface traditionally sets in King You’s last years. The vine flourishes while the speaker wishes he had never been born. Two images convey the hunger: a ewe so thin that she is all head, and a fish trap holding only stars.'
anthology: 凌霄花開得金黃，葉子長得碧綠，它們倒活得好好的。早知道做人是這個樣子，還不如當初不要生下來。圈裡的母羊瘦得只剩一個大腦袋；夜裡去看魚簍，水靜靜的，一條魚也沒有，只有幾顆星星的影子。就算還有人能吃上一口，又有幾個吃得飽呢？
paragraphs:
  - first: 022-94a.2
    last: 022-94a.5
    opening: 苕之華芸
    lines:
      - {last: 022-94a.3, translation: 7-8}
      - {last: 022-94a.5, translation: 9-10}
    vernacular: 凌霄的花朵，開得一片深黃。心裡的憂愁啊，是多麼悲傷。
  - first: 022-95a.2
    last: 022-96a.1
    opening: 苕之華其
    lines:
      - {last: 022-95a.3, translation: 14-15}
      - {last: 022-96a.1, translation: 16-17}
    vernacular: 凌霄的花朵，它的葉子多麼茂盛。早知道我會這樣，還不如不出生。
    readings:
      - {lemma: 青青, pinyin: jīng jīng, reason: {zh: 通「菁」, en: 'For 菁: lush'}}
    variants:
      - lemma: 無
        kind: textual
        text: 毋
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「毋生」，「毋」「無」通用，句意不變。
          en: The Kaowen’s old copy has 毋, interchangeable with 無; the sense is the same.
  - first: 022-96a.2
    last: 022-97a.1
    opening: 牂羊墳首
    lines:
      - {last: 022-96a.3, translation: 21-22}
      - {last: 022-97a.1, translation: 23-24}
    vernacular: 母羊瘦得只剩大頭，魚簍裡只映著三顆星。人即使有東西可吃，也很少能吃飽。
