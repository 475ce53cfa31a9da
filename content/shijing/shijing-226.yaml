section: shijing-xiao-ya-yu-zao
title: {zh: 采綠, en: Gathering Green Dye, pinyin: cǎi lù}
aliases: [五日為期, Cai Lu]
translationSource: corpus/shijing/shijing231.txt
introduction:
  zh: 丈夫過期不歸，妻子採了一早上草還不滿一捧。《毛詩序》的傳統說法認為諷刺幽王時怨女曠夫很多。前兩章是眼前的無心勞作，後兩章轉為想像：等他回來，打獵釣魚都要跟著去。五日、六日，只差一天，已經難熬。
  en: He promised five days and it is the sixth; all morning she has not picked a handful. The Mao preface traditionally blames King You for the many separated couples. Halfway through she starts imagining his return, when she will go hunting and fishing with him.
anthology: 採了一早上的草，還不滿一捧。他說好五天就回來，今天已經第六天了。她摸摸自己亂蓬蓬的頭髮，心想得趕快回去洗一洗，萬一他今天就到呢。等他回來，再也不讓他一個人出門：他去打獵，我替他收弓；他去釣魚，我替他理線，坐在旁邊看他釣起一條又一條。
corrections:
  - {segment: 022-45a.4, old: 鱮？, new: 鱮，, reason: Verse punctuation.}
paragraphs:
  - first: 022-42a.2
    last: 022-42a.5
    opening: 終朝采綠
    lines:
      - {last: 022-42a.3, translation: 7-8}
      - {last: 022-42a.5, translation: 9-10}
    vernacular: 整個早上採藎草，還不滿兩手一捧。我的頭髮捲曲蓬亂，且回家去洗一洗。
    readings:
      - {lemma: 綠, pinyin: lù, reason: {zh: 通「菉」, en: 'For 菉: a dye grass'}}
    variants:
      - lemma: 綠
        kind: textual
        text: 菉
        witness: shi-kao
        note:
          zh: 《楚辭章句》引作「菉」，是可以染色的藎草；「綠」在此是草名。
          en: Wang Yi’s Chuci commentary quotes 菉, a grass used for dye. 綠 here names the plant.
  - first: 022-43a.2
    last: 022-43a.5
    opening: 終朝采藍
    lines:
      - {last: 022-43a.3, translation: 14-15}
      - {last: 022-43a.5, translation: 16-17}
    vernacular: 整個早上採藍草，還不滿一圍裙。約好五天為期，第六天了他還不到。
    variants:
      - lemma: 詹
        kind: textual
        text: 瞻
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「不瞻」，即望不見；毛傳把「詹」解作到。
          en: The Kaowen’s old copy has 瞻, “I do not see him.” Mao explains 詹 as “arrive.”
  - first: 022-44a.2
    last: 022-44a.5
    opening: 之子于狩
    lines:
      - {last: 022-44a.3, translation: 21-22}
      - {last: 022-44a.5, translation: 23-24}
    vernacular: 這個人要去打獵，我就替他把弓裝進弓袋。這個人要去釣魚，我就替他理好釣線。
  - first: 022-45a.2
    last: 022-46a.1
    opening: 其釣維何
    lines:
      - {last: 022-45a.3, translation: 28-29}
      - {last: 022-46a.1, translation: 30-31}
    vernacular: 他釣到的是什麼？是魴魚和鰱魚。是魴魚和鰱魚，我就在一旁看著。
    variants:
      - lemma: 觀
        kind: textual
        text: 覩
        witness: shi-kao
        note:
          zh: 《詩攷》記韓詩作「薄言覩者」，是觀看；鄭玄則把「觀」解作多。
          en: The Shikao gives 覩, “to look,” for the Han school, whereas Zheng Xuan takes 觀 as “many.”
