section: shujing-yu
title: {zh: 堯典, en: The Canon of Yao}
aliases:
- Yao Dian
- 協和萬邦
introduction:
  zh: 《尚書》的第一篇，追述帝堯的德行與政績。這裡節選開頭一段：德行從自身推到親族、百官，再推到天下各國，後來《大學》修身、齊家、治國的次序與此相通。「欽」字是全篇的綱領。
  en: The first chapter of the Documents recalls the sage-king Yao. In this opening excerpt his virtue spreads from himself to his kin, his officers and all the states, an order that the Great Learning later takes up.
anthology: 古時候有位帝堯，名叫放勳。他做事恭敬，待人謙讓，光輝照到四方。他先讓自己的親族和睦，再把百官的職責分辨清楚，最後使各個邦國彼此協調。一層一層推開去，天下的百姓也就變得和善起來了。後人說起太平，總先想到他。
paragraphs:
- first: 001-1
  last: 001-1
  opening: 曰若稽古
  vernacular: 考察古代的帝堯，他名叫放勳。他恭敬明達，有文采，善思慮，溫和安詳，確實恭謹而能謙讓，光輝遍及四方，達於天地。
  english: Looking into antiquity, we find Emperor Yao, called Fangxun. Reverent, clear-sighted, cultured, thoughtful and at ease, he was truly respectful and able to yield. His light covered the four quarters and reached heaven and earth.
  readings:
  - {lemma: 被, pinyin: pī, reason: {zh: 覆蓋、遍及, en: To cover; to spread over}}
- first: 001-2
  last: 001-2
  opening: 克明俊德
  vernacular: 他能發揚大德，使九族親近。九族和睦之後，又辨明百官的職守。百官職守分明，再使各國協調和好。民眾啊，因此變得和善了。
  english: He made his great virtue shine and so drew his kindred close. With his kindred at peace, he set the hundred clans in order. With the clans enlightened, he brought the myriad states into harmony. Ah, how the people were changed to concord!
  readings:
  - {lemma: 於, pinyin: wū, reason: {zh: 感歎詞, en: An exclamation}}
  variants:
  - lemma: 俊
    kind: loan
    text: 峻
    note:
      zh: 「俊」通「峻」，意思是高大。
      en: 俊 stands for 峻, “lofty”.
  famousLines:
  - {lemma: 百姓昭明，協和萬邦, english: 'With the clans enlightened, he brought the myriad states into harmony.'}
