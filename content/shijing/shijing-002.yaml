section: shijing-zhou-nan
title: {zh: 葛覃, en: The Kudzu Spreads}
aliases: [歸寧父母, Ge Tan]
translationSource: corpus/shijing/shijing003.txt
introduction:
  zh: 一位女子割葛、織布、洗衣，準備回家探望父母。《毛詩序》的傳統說法認為它寫后妃的根本在於勤儉、敬師。首章只寫山谷的綠葉與黃鳥，到末句才點出「歸寧」，前面的忙碌便都帶上了喜悅。
  en: A woman cuts kudzu, weaves it and washes her clothes before a visit to her parents. The Mao preface traditionally finds here the diligence and thrift on which a queen’s virtue rests. The reason for her cheerful haste is withheld until the last line.
anthology: 葛藤爬滿了山谷，黃鳥落在灌木上叫個不停。葉子長密了，她便把藤割回來，煮過，織成粗細兩樣的布，自己做的衣裳怎麼穿也不厭。這一天她向女師告了假，把內衣外衣都搬出來，一件件分清該洗的和不必洗的，因為她就要回娘家看父母了。
paragraphs:
  - first: 001-9a.2
    last: 001-9a.7
    opening: 葛之覃兮
    lines:
      - {last: 001-9a.4, translation: 8-10}
      - {last: 001-9a.7, translation: 11-13}
    vernacular: 葛藤長得長啊，蔓延到山谷之中，葉子多麼茂盛。黃鳥飛來，群集在灌木上，喈喈地叫著。
  - first: 001-10a.2
    last: 001-10a.7
    opening: 葛之覃兮
    lines:
      - {last: 001-10a.4, translation: 17-19}
      - {last: 001-10a.7, translation: 20-22}
    vernacular: 葛藤長得長啊，蔓延到山谷之中，葉子多麼濃密。把它割下來，把它放水裡煮，織成細葛布，織成粗葛布，穿在身上從不厭倦。
    variants:
      - lemma: 斁
        kind: textual
        text: 射
        witness: shi-kao
        note:
          zh: 《詩攷》據《禮記》引作「服之無射」。「射」在此也讀yì，同是厭倦的意思。
          en: The Shikao cites the Rites for 射. Read yì, it too means “to tire of.”
  - first: 001-11a.2
    last: 001-12a.1
    opening: 言告師氏
    lines:
      - {last: 001-11a.3, translation: 26-27}
      - {last: 001-11a.5, translation: 28-29}
      - {last: 001-12a.1, translation: 30-31}
    vernacular: 我去告訴女師，告訴她我要回娘家。搓淨我的內衣，洗好我的外衣。哪件該洗，哪件不必洗？我要回去向父母問安。
    readings:
      - {lemma: 害, context: 害澣, pinyin: hé, reason: {zh: 通「曷」, en: 'For 曷: which'}}
      - {lemma: 害, context: 害否, pinyin: hé, reason: {zh: 通「曷」, en: 'For 曷: which'}}
