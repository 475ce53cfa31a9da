section: shijing-xiao-ya-hong-yan
title: {zh: 祈父, en: Minister of War}
aliases: [王之爪牙, Qi Fu]
translationSource: corpus/shijing/shijing190.txt
introduction:
  zh: 王的衛士直呼掌管軍政的祈父，質問為什麼把他們調去受苦。《毛詩序》的傳統說法認為是藉責備司馬來諷刺宣王。「爪牙」在此是自豪的稱呼，並無貶義；三章都以兩字的呼喊開頭，末句才說出最放不下的是母親。
  en: 'The king’s guards demand to know why the minister of war has sent them off to misery. The Mao preface traditionally sees indirect criticism of King Xuan. “Claws and teeth” is a proud title here. Only the last line reveals what hurts most: a mother left to cook for herself.'
anthology: 司馬大人！我們是君王的爪牙，本分是守衛王宮，你為什麼把我們調到這種苦地方，今天這裡，明天那裡，沒有個安身之處？司馬大人，你真是耳朵不靈，什麼下情也聽不見！你知不知道，我家裡還有老母親，這麼大年紀了，還得自己燒火做飯？
corrections:
  - {segment: 018-28a.2, old: 祁, new: 祈, reason: Wrong character; sbck-shijing and siku-shijing agree on the correction.}
  - {segment: 018-26a.2, old: 父。, new: 父，, reason: Verse punctuation.}
  - {segment: 018-27a.2, old: 父。, new: 父，, reason: Verse punctuation.}
  - {segment: 018-28a.2, old: 父。, new: 父，, reason: Verse punctuation.}
paragraphs:
  - first: 018-26a.2
    last: 018-27a.1
    opening: 祈父予王
    lines:
      - {last: 018-26a.3, translation: 7-8}
      - {last: 018-27a.1, translation: 9-10}
    vernacular: 祈父啊，我是君王的爪牙。為什麼把我調到憂患之中？使我沒有安居的地方。
    variants:
      - lemma: 祈
        kind: loan
        text: 圻
        note:
          zh: 「祈」通「圻」，即王畿；「祈父」是掌管王畿兵甲的司馬，與祈禱無關。
          en: 祈 stands for 圻, the royal domain. The title names the officer in charge of its troops and has nothing to do with prayer.
  - first: 018-27a.2
    last: 018-28a.1
    opening: 祈父予王
    lines:
      - {last: 018-27a.3, translation: 14-15}
      - {last: 018-28a.1, translation: 16-17}
    vernacular: 祈父啊，我是君王的衛士。為什麼把我調到憂患之中？使我奔波沒有止境。
  - first: 018-28a.2
    last: 018-29a.1
    opening: 祈父亶不
    lines:
      - {last: 018-28a.3, translation: 21-22}
      - {last: 018-29a.1, translation: 23-24}
    vernacular: 祈父啊，你實在不聰明。為什麼把我調到憂患之中？使我的母親還得自己操持飯食。
    variants:
      - lemma: 饔
        kind: textual
        text: 雍
        witness: shi-kao
        note:
          zh: 《詩攷》記《韓詩外傳》引作「尸雍」；毛詩的「饔」指熟食。
          en: The Shikao records 雍 from the Han Outer Commentary. Mao’s 饔 means cooked food.
