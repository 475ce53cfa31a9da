section: shijing-bei-feng
title: {zh: 柏舟, en: The Cypress Boat}
aliases: [我心匪石, 日居月諸, Bai Zhou]
translationSource: corpus/shijing/shijing027.txt
introduction:
  zh: 《邶風》的首篇，寫一個受小人欺侮、連兄弟也靠不住的人徹夜難眠。《毛詩序》的傳統說法認為是衛頃公時仁人不得志之作，也有人讀作婦人的自傷。留意鏡、石、席三個否定的比喻，柔弱的處境裡有不肯屈服的心。
  en: 'Slighted by petty people and rebuffed by brothers, the speaker lies awake. The Mao preface traditionally hears a good man neglected under Duke Qing of Wey; others hear a wronged wife. Notice the three things this heart is not: a mirror, a stone, a mat.'
anthology: 夜裡睡不著，覺得自己像一條沒人撐的柏木船。酒解不了愁，去向兄弟訴苦，又碰上他們發脾氣。那群小人一次次加以羞辱，可是這顆心不是石頭，由不得人搬轉；不是草蓆，由不得人捲起。只恨沒有一雙翅膀，能從這裡遠遠飛走。
corrections:
  - {segment: 003-4a.6, old: 愬，, new: 愬。, reason: Verse punctuation.}
  - {segment: 003-7a.2, old: 諸。, new: 諸，, reason: Verse punctuation.}
translationCorrections:
  - {line: 10, old: saunder, new: saunter, reason: Transcription error.}
paragraphs:
  - first: 003-3a.2
    last: 003-4a.1
    opening: 汎彼柏舟
    lines:
      - {last: 003-3a.3, translation: 5-6}
      - {last: 003-3a.5, translation: 7-8}
      - {last: 003-4a.1, translation: 9-10}
    vernacular: 那柏木船漂漂蕩蕩，隨著水流漂蕩。我心中不安，無法入睡，像有深深的憂痛。並不是我沒有酒，可以喝著去遨遊散心。
    variants:
      - lemma: 隱
        kind: textual
        text: 殷
        witness: shi-kao
        note:
          zh: 《詩攷》據《文選》注引作「殷憂」，是深重的憂愁；毛傳把「隱」解作痛。
          en: The Shikao cites 殷憂, “deep sorrow,” from the Wenxuan commentary. Mao explains 隱 as “painful.”
  - first: 003-4a.2
    last: 003-4a.7
    opening: 我心匪鑒
    lines:
      - {last: 003-4a.3, translation: 14-15}
      - {last: 003-4a.5, translation: 16-17}
      - {last: 003-4a.6, translation: {supplied: 'When I go to tell them my trouble,'}}
      - {last: 003-4a.7, translation: '18'}
    vernacular: 我的心不是鏡子，不能什麼都容納。我也有兄弟，卻不能依靠。我前去向他們訴苦，正碰上他們發怒。
  - first: 003-5a.2
    last: 003-6a.1
    opening: 我心匪石
    lines:
      - {last: 003-5a.3, translation: 22-23}
      - {last: 003-5a.5, translation: 24-25}
      - {last: 003-6a.1, translation: 26-27}
    vernacular: 我的心不是石頭，不能任人轉動。我的心不是蓆子，不能任人捲起。我的儀容端莊嫻雅，沒有可以挑剔的地方。
    variants:
      - lemma: 選
        kind: textual
        text: 算
        witness: shi-kao
        note:
          zh: 《詩攷》記朱穆《絕交論》引作「不可算也」，是說威儀多得數不清。
          en: 'The Shikao records 算 from Zhu Mu’s essay on ending friendships: the marks of dignity are past counting.'
    famousLines:
      - {lemma: 我心匪石不可轉也, english: My heart is not a stone; it cannot be rolled about.}
  - first: 003-6a.2
    last: 003-7a.1
    opening: 憂心悄悄
    lines:
      - {last: 003-6a.3, translation: 31-32}
      - {last: 003-6a.5, translation: 33-34}
      - {last: 003-7a.1, translation: 35-36}
    vernacular: 我憂心忡忡，被一群小人怨恨。遭遇的憂患已經很多，受到的侮辱也不少。靜下來想這些事，醒來不住地捶打胸口。
    readings:
      - {lemma: 少, pinyin: shǎo}
      - {lemma: 辟, pinyin: pì, reason: {zh: 通「擗」, en: 'For 擗: to beat the breast'}}
  - first: 003-7a.2
    last: 003-8a.1
    opening: 日居月諸
    lines:
      - {last: 003-7a.3, translation: 40-41}
      - {last: 003-7a.5, translation: 42-43}
      - {last: 003-8a.1, translation: 44-45}
    vernacular: 太陽啊，月亮啊，為什麼輪流變得昏暗？心裡的憂愁啊，像沒有洗的髒衣裳。靜下來想這些事，只恨不能振翅高飛。
    readings:
      - {lemma: 居, pinyin: jī}
    variants:
      - lemma: 迭
        kind: textual
        text: 臷
        witness: jingdian-shiwen
        note:
          zh: 《韓詩》作「臷」，解作「常」，問的便是日月為何總是昏暗，而非輪流昏暗。
          en: 'The Han text has 臷, “constantly”: the sun and moon are always dim, not dim by turns.'
