section: shijing-shao-nan
title: {zh: 鵲巢, en: The Magpie’s Nest}
aliases: [鵲巢鳩居, 鳩佔鵲巢, Que Chao]
translationSource: corpus/shijing/shijing013.txt
introduction:
  zh: 《召南》的首篇，寫貴族女子出嫁，百輛車子迎送。《毛詩序》的傳統說法認為它讚美國君夫人之德。鳩住進鵲巢，在這裡比喻新娘來到夫家，並無貶義；後世成語才轉指強佔別人的地方。
  en: A noble bride is met and escorted by a hundred carriages. The Mao preface traditionally praises the virtue of a ruler’s consort. The dove in the magpie’s nest is simply the bride entering her husband’s house; only the later proverb makes it a usurper.
anthology: 喜鵲把巢築好了，等著鳩鳥住進來；新郎把家安頓好了，等著新娘進門。出嫁這天，夫家派出一百輛車去迎，娘家又用一百輛車來送，路上車馬連綿不斷。陪嫁的人把屋子擠得滿滿的，一場盛大的婚禮就這樣辦成了。
paragraphs:
  - first: 002-3a.2
    last: 002-3a.5
    opening: 維鵲有巢
    lines:
      - {last: 002-3a.3, translation: 7-8}
      - {last: 002-3a.5, translation: 9-10}
    vernacular: 喜鵲築好了巢，鳩鳥來居住。這位姑娘要出嫁，一百輛車子來迎接她。
    readings:
      - {lemma: 兩, pinyin: liàng, reason: {zh: 通「輛」, en: 'For 輛: carriages'}}
      - {lemma: 御, pinyin: yà, reason: {zh: 通「迓」, en: 'For 迓: to meet'}}
    variants:
      - lemma: 御
        kind: textual
        text: 迓
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「迓」，即迎接；王肅照「御」字讀，解作侍奉。
          en: The Shiwen records 迓, “to go to meet.” Wang Su took 御 at face value as “to attend.”
  - first: 002-4a.2
    last: 002-4a.5
    opening: 維鵲有巢
    lines:
      - {last: 002-4a.3, translation: 14-15}
      - {last: 002-4a.5, translation: 16-17}
    vernacular: 喜鵲築好了巢，鳩鳥來佔有。這位姑娘要出嫁，一百輛車子來護送她。
    readings:
      - {lemma: 兩, pinyin: liàng, reason: {zh: 通「輛」, en: 'For 輛: carriages'}}
  - first: 002-5a.2
    last: 002-5a.5
    opening: 維鵲有巢
    lines:
      - {last: 002-5a.3, translation: 21-22}
      - {last: 002-5a.5, translation: 23-24}
    vernacular: 喜鵲築好了巢，鳩鳥把它住滿。這位姑娘要出嫁，一百輛車子來成全她的婚禮。
    readings:
      - {lemma: 兩, pinyin: liàng, reason: {zh: 通「輛」, en: 'For 輛: carriages'}}
