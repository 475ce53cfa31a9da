section: shijing-bei-feng
title: {zh: 終風, en: Wind and Storm}
aliases: [謔浪笑敖, 惠然肯來, Zhong Feng]
translationSource: corpus/shijing/shijing031.txt
introduction:
  zh: 女子面對一個喜怒無常、只會戲弄她的男子，既傷心又放不下。《毛詩序》的傳統說法認為是衛莊姜遭州吁侮慢而自傷。狂風、塵霾、陰雲、悶雷一章比一章沉重，既是天氣，也是那人的性情和她的心境。
  en: A woman is hurt by a mocking, changeable man but cannot stop thinking of him. The Mao preface traditionally hears Zhuang Jiang insulted by Zhouyu. Gale, dust, cloud and thunder darken the stanzas in turn, picturing both his temper and her state of mind.
anthology: 他來的時候像一陣狂風，衝著她嬉笑取樂，沒有半句正經話，使她心裡發痛。他不來的時候，她卻又一直想著。天陰了一天又一天，遠處滾著悶雷，她醒在床上，再也睡不著，只盼他此刻打個噴嚏，知道有人在念他，也肯想一想她。
paragraphs:
  - first: 003-32a.2
    last: 003-33a.1
    opening: 終風且暴
    lines:
      - {last: 003-32a.3, translation: 7-8}
      - {last: 003-33a.1, translation: 9-10}
    vernacular: 風既颳起又那麼狂暴，他看見我就嬉笑。戲謔放蕩，調笑傲慢，使我心中悲傷。
    readings:
      - {lemma: 敖, pinyin: ào}
    variants:
      - lemma: 敖
        kind: textual
        text: 傲
        witness: sbck-shijing
        note:
          zh: 《四部叢刊》本作「傲」，把「敖」的傲慢之義直接寫了出來。
          en: The Sibu Congkan edition has 傲, spelling out the sense “arrogant.”
  - first: 003-33a.2
    last: 003-34a.1
    opening: 終風且霾
    lines:
      - {last: 003-33a.3, translation: 14-15}
      - {last: 003-34a.1, translation: 16-17}
    vernacular: 風既颳起又塵土漫天，他有時也肯和氣地前來。如今卻不來不往，使我思念綿綿不斷。
  - first: 003-34a.2
    last: 003-35a.1
    opening: 終風且曀
    lines:
      - {last: 003-34a.3, translation: 21-22}
      - {last: 003-35a.1, translation: 23-24}
    vernacular: 風既颳起又陰雲密布，不到一天又陰沉下來。我醒著再也睡不著，想念他，但願他打個噴嚏。
  - first: 003-35a.2
    last: 003-36a.1
    opening: 曀曀其陰
    lines:
      - {last: 003-35a.3, translation: 28-29}
      - {last: 003-36a.1, translation: 30-31}
    vernacular: 天色陰沉沉的，雷聲轟隆隆的。我醒著再也睡不著，想念他，但願他也懷念我。
