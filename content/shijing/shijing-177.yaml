section: shijing-xiao-ya-nan-you-jia-yu
title: {zh: 六月, en: The Sixth Month}
aliases: [文武吉甫, 張仲孝友, Liu Yue]
translationSource: corpus/shijing/shijing182.txt
introduction:
  zh: 記周宣王時尹吉甫北伐玁狁的戰事，《毛詩序》的傳統說法也如此。盛夏本不出兵，開頭點出六月，便見軍情緊急。詩從備戰、行軍寫到交鋒，把敵人逐到大原即止；結尾轉到家宴，特意提到一位以孝友著稱的客人。
  en: Yin Jifu drives the Xianyun back from the Zhou heartland; the Mao preface traditionally dates this to King Xuan. Armies did not normally march in midsummer, so the first words signal emergency. The poem ends at a private dinner, with a guest known for being a good son and brother.
anthology: 六月正熱，玁狁卻已打到涇水北岸。周人連忙修車備馬，趕製軍服，一天三十里向北開進。十輛大戰車在前開路，繡著鳥紋的旗幟迎風招展，一直把敵人趕到大原。統帥吉甫能文能武，得勝歸來，擺下蒸鱉和鯉魚片請老朋友。座上有誰呢？有那位孝順友愛的張仲。
translationCorrections:
  - {line: 11, old: accountrements, new: accoutrements, reason: Misspelling.}
  - {line: 23, old: accountrements, new: accoutrements, reason: Misspelling.}
  - {line: 24, old: accountrements, new: accoutrements, reason: Misspelling.}
paragraphs:
  - first: 017-48a.2
    last: 017-48a.9
    opening: 六月棲棲
    lines:
      - {last: 017-48a.3, translation: 8-9}
      - {last: 017-48a.5, translation: 10-11}
      - {last: 017-48a.7, translation: 12-13}
      - {last: 017-48a.9, translation: 14-15}
    vernacular: 六月裡忙忙碌碌，兵車已經整備好。四匹公馬多麼雄壯，車上載著日常的軍服。玁狁的氣焰十分囂張，我們因此緊急行動。周王下令出征，來救助王國。
    readings:
      - {lemma: 棲棲, pinyin: xī xī}
    variants:
      - lemma: 急
        kind: textual
        text: 戒
        witness: shi-kao
        note:
          zh: 《詩攷》記《鹽鐵論》引作「我是用戒」，是說因此戒備。
          en: 'The Shikao records 戒 from the Discourses on Salt and Iron: “so we are on guard.”'
  - first: 017-49a.2
    last: 017-49a.9
    opening: 比物四驪
    lines:
      - {last: 017-49a.3, translation: 20-21}
      - {last: 017-49a.5, translation: 22-23}
      - {last: 017-49a.7, translation: 24-25}
      - {last: 017-49a.9, translation: 26-27}
    vernacular: 四匹黑馬力氣相當，訓練得合乎法度。就在這六月，已經製成我們的軍服。我們的軍服已經製成，每天行軍三十里。周王下令出征，來輔佐天子。
  - first: 017-49a.10
    last: 017-49a.17
    opening: 四牡脩廣
    lines:
      - {last: 017-49a.11, translation: 32-33}
      - {last: 017-49a.13, translation: 34-35}
      - {last: 017-49a.15, translation: 36-37}
      - {last: 017-49a.17, translation: 38-39}
    vernacular: 四匹公馬身長體寬，長得高高大大。前去討伐玁狁，來建立大功。又威嚴又謹慎，供奉軍中的職事。供奉軍中的職事，來安定王國。
  - first: 017-50a.2
    last: 017-50a.9
    opening: 玁狁匪茹
    lines:
      - {last: 017-50a.3, translation: 44-45}
      - {last: 017-50a.5, translation: 46-47}
      - {last: 017-50a.7, translation: 48-49}
      - {last: 017-50a.9, translation: 50-51}
    vernacular: 玁狁不自量力，整隊佔據了焦穫。侵犯鎬地和方地，一直到了涇水北岸。我們的旗上繪著鳥的圖案，白色的飄帶鮮明耀眼。十輛大戰車，在前面開路。
    readings:
      - {lemma: 穫, pinyin: hù, reason: {zh: 地名, en: A place name}}
      - {lemma: 織, pinyin: zhì, reason: {zh: 通「幟」, en: 'For 幟: banner'}}
      - {lemma: 央央, pinyin: yīng yīng, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
  - first: 017-51a.2
    last: 017-52a.1
    opening: 戎車既安
    lines:
      - {last: 017-51a.3, translation: 56-57}
      - {last: 017-51a.5, translation: 58-59}
      - {last: 017-51a.7, translation: 60-61}
      - {last: 017-52a.1, translation: 62-63}
    vernacular: 兵車行駛得很平穩，時而前低，時而前高。四匹公馬都很健壯，既健壯又訓練有素。前去討伐玁狁，一直到了大原。能文能武的吉甫，是萬國的榜樣。
    readings:
      - {lemma: 大, pinyin: tài}
    variants:
      - lemma: 大
        kind: textual
        text: 太
        witness: shi-kao
        note:
          zh: 《史記》引作「太原」。這是西北的一處高原，一般認為不是今天山西的太原。
          en: The Shiji quotes 太原. This is a plateau in the northwest, generally thought not to be modern Taiyuan.
  - first: 017-52a.2
    last: 017-53a.1
    opening: 吉甫燕喜
    lines:
      - {last: 017-52a.3, translation: 68-69}
      - {last: 017-52a.5, translation: 70-71}
      - {last: 017-52a.7, translation: 72-73}
      - {last: 017-53a.1, translation: 74-75}
    vernacular: 吉甫設宴歡慶，已經受到許多福賜。他從鎬地歸來，我們行軍的日子很久了。他請各位朋友飲酒進食，有蒸煮的鱉，有細切的鯉魚。在座的有誰呢？有孝順友愛的張仲。
    readings:
      - {lemma: 飲, pinyin: yìn}
    variants:
      - lemma: 燕
        kind: textual
        text: 宴
        witness: shi-kao
        note:
          zh: 《漢書》引作「宴喜」，可知「燕」即宴飲。
          en: The Hanshu quotes 宴, showing that 燕 here means “to feast.”
