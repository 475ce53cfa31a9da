section: shijing-xiao-ya-gu-feng
title: {zh: 谷風, en: 'The Valley Wind: A Friend Forgets'}
aliases: [棄予如遺, Gu Feng]
translationSource: corpus/shijing/shijing206.txt
introduction:
  zh: 患難時相依為命，安樂時卻被拋棄。《毛詩序》的傳統說法認為幽王時風俗澆薄，朋友之道斷絕；也有人因它與《邶風·谷風》相似而讀作棄婦詩。風由帶雨到成為旋風，再到吹枯草木，末兩句道出絕情的緣由。
  en: You held me close in bad times and dropped me in good. The Mao preface traditionally laments the failure of friendship under King You; its likeness to Song 35 leads others to hear a wife. The wind worsens with each stanza until nothing is left alive.
anthology: 山谷裡的風又颳起來了，夾著雨。從前也是這樣的天氣，你擔驚受怕，身邊只有我，恨不得把我揣在懷裡。如今你安穩了，快活了，就把我丟開，像丟掉一件忘了的東西。風吹過的山上，沒有不枯的草木，人又哪能沒有一點短處？我的大恩你全忘了，那點小怨倒記得清楚。
paragraphs:
  - first: 020-3a.2
    last: 020-4a.1
    opening: 習習谷風
    lines:
      - {last: 020-3a.3, translation: 9-10}
      - {last: 020-3a.5, translation: 11-12}
      - {last: 020-4a.1, translation: 13-14}
    vernacular: 山谷的風呼呼地吹，又是風又是雨。當初又驚又怕的時候，只有我同你在一起。如今又安又樂的時候，你反而拋棄了我。
    readings:
      - {lemma: 女, context: 女將, pinyin: rǔ}
      - {lemma: 樂, pinyin: lè}
      - {lemma: 女, context: 女轉, pinyin: rǔ}
  - first: 020-4a.2
    last: 020-5a.1
    opening: 習習谷風
    lines:
      - {last: 020-4a.3, translation: 20-21}
      - {last: 020-4a.5, translation: 22-23}
      - {last: 020-5a.1, translation: 24-25}
    vernacular: 山谷的風呼呼地吹，又是大風又是旋風。當初又驚又怕的時候，你把我摟在懷裡。如今又安又樂的時候，你拋棄我像丟掉廢物。
    readings:
      - {lemma: 樂, pinyin: lè}
  - first: 020-5a.2
    last: 020-6a.1
    opening: 習習谷風
    lines:
      - {last: 020-5a.3, translation: 31-32}
      - {last: 020-5a.5, translation: 33-34}
      - {last: 020-6a.1, translation: 35-36}
    vernacular: 山谷的風呼呼地吹，吹過高峻的山頂。沒有一棵草不枯死，沒有一棵樹不凋萎。你忘了我的大恩，只記著我的小怨。
    variants:
      - lemma: 嵬
        kind: textual
        text: 峞
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「峞」，與「嵬」同，「崔嵬」指山巔。
          en: The Shiwen records 峞, another form of 嵬 in the word for a mountaintop.
