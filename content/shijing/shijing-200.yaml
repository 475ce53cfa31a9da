section: shijing-xiao-ya-jie-nan-shan
title: {zh: 巷伯, en: The Palace Attendant}
aliases: [投畀豺虎, 萋斐, 貝錦, Xiang Bo]
author: {zh: 寺人孟子, en: 'Mengzi, a palace eunuch'}
translationSource: corpus/shijing/shijing205.txt
introduction:
  zh: 受讒言所害的宦官孟子痛斥造謠的人，篇末自署其名。《毛詩序》的傳統說法認為是諷刺幽王；「巷伯」是宮中宦官的官名。開頭把羅織罪名比作織錦，第六章要把讒人丟給豺虎、丟到北荒，最後交給上天，恨意層層加深。
  en: A eunuch named Mengzi, ruined by slander, curses those responsible and signs his poem. The Mao preface traditionally assigns it to King You’s reign. Lies are woven like brocade; the liars should be thrown to tigers, and if the tigers refuse them, to the far north, then to Heaven.
anthology: 幾根絲線交錯起來，就能織成一匹貝紋的錦；幾句閒話湊起來，就能織成一個人的罪名。造謠的人得意洋洋，被害的人愁苦不堪。我真想把他們抓來丟給豺虎，豺虎嫌髒不吃，就丟到極北的荒地，荒地也不肯收，就交給老天去辦。我是宦官孟子，這首詩是我作的，請各位都聽仔細。
corrections:
  - {segment: 019-101a.1, old: 兮。, new: 兮，, reason: Verse punctuation.}
  - {segment: 019-102a.2, old: 兮。, new: 兮，, reason: Verse punctuation.}
  - {segment: 019-103a.2, old: 翩。, new: 翩，, reason: Verse punctuation.}
  - {segment: 019-103a.4, old: 也。, new: 也，, reason: Verse punctuation.}
  - {segment: 019-104a.2, old: 幡。, new: 幡，, reason: Verse punctuation.}
  - {segment: 019-105a.4, old: 天。, new: 天，, reason: Verse punctuation.}
paragraphs:
  - first: 019-101a.1
    last: 019-102a.1
    opening: 萋兮斐兮
    lines:
      - {last: 019-101a.2, translation: 7-8}
      - {last: 019-102a.1, translation: 9-10}
    vernacular: 花紋交錯啊，織成這貝殼紋的錦緞。那個進讒言害人的人，也實在太過分了。
    readings:
      - {lemma: 大, pinyin: tài}
    variants:
      - lemma: 萋
        kind: textual
        text: 緀
        witness: shi-kao
        note:
          zh: 《說文》引作「緀」，從糸，指絲織品的花紋，正與「貝錦」相應。
          en: The Shuowen quotes 緀, with the silk radical, for a woven pattern, which suits the brocade.
  - first: 019-102a.2
    last: 019-103a.1
    opening: 哆兮侈兮
    lines:
      - {last: 019-102a.3, translation: 14-15}
      - {last: 019-103a.1, translation: 16-17}
    vernacular: 張得大大的啊，成了南天的箕星。那個進讒言害人的人，是誰在替他出主意？
    readings:
      - {lemma: 哆, pinyin: chǐ}
      - {lemma: 適, pinyin: dí}
  - first: 019-103a.2
    last: 019-103a.5
    opening: 緝緝翩翩
    lines:
      - {last: 019-103a.3, translation: 21-22}
      - {last: 019-103a.5, translation: 23-24}
    vernacular: 嘁嘁喳喳，來來往往，盤算著要讒害別人。你說話還是謹慎些吧，人們會說你不可信。
  - first: 019-104a.2
    last: 019-105a.1
    opening: 捷捷幡幡
    lines:
      - {last: 019-104a.3, translation: 28-29}
      - {last: 019-105a.1, translation: 30-31}
    vernacular: 伶牙俐齒，翻來覆去，盤算著要編造讒言。難道沒有人聽信你？到頭來禍事會轉到你身上。
    readings:
      - {lemma: 女, pinyin: rǔ}
  - first: 019-105a.2
    last: 019-106a.1
    opening: 驕人好好
    lines:
      - {last: 019-105a.3, translation: 35-36}
      - {last: 019-106a.1, translation: 37-39}
    vernacular: 驕橫的人得意洋洋，受苦的人憂愁煩惱。蒼天啊蒼天，看看那些驕橫的人，可憐這些受苦的人吧。
  - first: 019-106a.2
    last: 019-107a.1
    opening: 彼譖人者
    lines:
      - {last: 019-106a.3, translation: 44-45}
      - {last: 019-106a.5, translation: 46-47}
      - {last: 019-106a.7, translation: 48-49}
      - {last: 019-107a.1, translation: 50-51}
    vernacular: 那個進讒言害人的人，是誰在替他出主意？抓住那個進讒言的人，丟給豺狼老虎。豺狼老虎不肯吃，就丟到北方的荒漠。北方的荒漠不肯收，就丟給上天去發落。
    readings:
      - {lemma: 適, pinyin: dí}
    variants:
      - lemma: 譖
        context: 譖人投
        kind: textual
        text: 讒
        witness: shi-kao
        note:
          zh: 《禮記》注等引作「讒人」，與「譖人」同指說壞話害人的人。
          en: The Rites commentary and others quote 讒, a synonym of 譖, “slanderer.”
  - first: 019-107a.2
    last: 019-108a.1
    opening: 楊園之道
    lines:
      - {last: 019-107a.3, translation: 56-57}
      - {last: 019-107a.5, translation: 58-59}
      - {last: 019-108a.1, translation: 60-61}
    vernacular: 通往楊園的道路，緊靠著畝丘。我是宦官孟子，作了這首詩。所有在位的君子，請認真地聽一聽。
    readings:
      - {lemma: 猗, pinyin: yǐ, reason: {zh: 通「倚」, en: 'For 倚: to lean'}}
