section: shijing-zhou-song
title: {zh: 臣工, en: Ministers and Officers}
aliases: [嗟嗟臣工, Chen Gong]
translationSource: corpus/shijing/shijing281.txt
introduction:
  zh: 暮春時周王告誡群臣和農官，要他們用心農事。《毛詩序》的傳統說法認為是諸侯助祭完畢、將回國時在廟中所唱。詩像一段現場的講話，有呼喚，有詢問，有命令；麥子還在田裡，他已經吩咐準備農具，等著看收割了。
  en: In late spring the king calls his officers to attend to the farming. The Mao preface traditionally says it dismissed the lords after a sacrifice. It sounds like a speech in the field, with greetings, questions and orders, and looks ahead to the sight of the sickles.
anthology: 暮春時節，周王來到田邊，把百官和農官叫到跟前：公家的事要認真辦，有不明白的就來商量。眼下還有什麼需要？新開的田打算怎麼種？他看看正在抽穗的麥子，高興地說：長得真好，上帝要給我們一個豐年了。去告訴大家，把鏟子鋤頭都備好，轉眼就要看你們開鐮了。
corrections:
  - {segment: 027-3a.2, old: 工。, new: 工，, reason: Verse punctuation.}
  - {segment: 027-3a.5, old: 茹：, new: 茹。, reason: Verse punctuation.}
  - {segment: 027-3a.6, old: 介。, new: 介，, reason: Verse punctuation.}
  - {segment: 027-3a.10, old: 牟。, new: 牟，, reason: Verse punctuation.}
  - {segment: 027-3a.12, old: 帝。, new: 帝，, reason: Verse punctuation.}
  - {segment: 027-3a.14, old: 人：, new: 人，, reason: Verse punctuation.}
paragraphs:
  - first: 027-3a.2
    last: 027-4a.1
    opening: 嗟嗟臣工
    lines:
      - {last: 027-3a.3, translation: 10-11}
      - {last: 027-3a.5, translation: 12-13}
      - {last: 027-3a.7, translation: 14-15}
      - {last: 027-3a.9, translation: 16-17}
      - {last: 027-3a.11, translation: 18-19}
      - {last: 027-3a.13, translation: 20-21}
      - {last: 027-4a.1, translation: 22-24}
    vernacular: 啊，啊，群臣百官，你們要恭謹地辦理公事。王賜給你們現成的法度，你們要來詢問，來商量。啊，啊，管農事的官員，現在已是暮春。你們還有什麼要求？新田和熟田該怎樣耕種？啊，多麼美好的小麥和大麥，就要得到好收成了。光明的上帝，終將賜給我們豐年。命令我的眾人，備好你們的鏟子和鋤頭，不久就要看到揮鐮收割。
    readings:
      - {lemma: 釐, pinyin: lài, reason: {zh: 通「賚」, en: 'For 賚: to bestow'}}
      - {lemma: 莫, pinyin: mù}
      - {lemma: 錢, pinyin: jiǎn}
      - {lemma: 艾, pinyin: yì, reason: {zh: 通「刈」, en: 'For 刈: to reap'}}
    variants:
      - lemma: 莫
        kind: textual
        text: 暮
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記有本子作「暮」，「維莫之春」即暮春。
          en: 'The Shiwen records 暮, “late”: it is the end of spring.'
