section: shijing-zhou-song
title: {zh: 小毖, en: A Small Caution}
aliases: [懲前毖後, Xiao Bi]
translationSource: corpus/shijing/shijing294.txt
introduction:
  zh: 「毖」是謹慎。《毛詩序》的傳統說法是「嗣王求助」，鄭玄認為是成王在管叔、蔡叔之亂後的自責。短短八句連用毒蜂、小鳥、苦蓼三個比喻，說禍患起於細微。成語「懲前毖後」即出自首句。
  en: The Mao preface traditionally calls this a young king’s plea for help; Zheng Xuan connects it with the revolt of King Cheng’s uncles. A wasp, a wren and bitter smartweed show how small errors grow into pain. The opening gave Chinese its idiom for learning from past mistakes.
anthology: 經過一場大亂，年輕的王回頭責備自己：我要記住這次教訓，提防以後的禍患。再不能去招惹毒蜂，那是自己找螫。當初我真以為那不過是一隻小小的鷦鷯，誰知牠一翻身飛起來，竟成了大鳥。國家的災難已經多得叫我承受不住，如今我又像落在蓼草叢中，滿口都是辛辣苦澀。
paragraphs:
  - first: 028-15a.2
    last: 028-16a.1
    opening: 予其懲而
    lines:
      - {last: 028-15a.3, translation: '8'}
      - {last: 028-15a.5, translation: 9-10}
      - {last: 028-15a.7, translation: 11-12}
      - {last: 028-16a.1, translation: 13-14}
    vernacular: 我要以過去為鑒戒，謹防日後的禍患。我不可再去招惹毒蜂，那是自找辛辣的螫痛。起初真以為那只是小小的鷦鷯，翻飛起來卻成了一隻大鳥。我本已承受不了國家這麼多的災難，如今又落進了苦澀的蓼草叢中。
    readings:
      - {lemma: 拚, pinyin: fān, reason: {zh: 通「翻」, en: 'For 翻: to take wing'}}
    variants:
      - lemma: 荓
        kind: textual
        text: 甹
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記《爾雅》作「甹」。毛傳據此類古訓把「荓蜂」解作牽引拖曳，照那樣讀，句中便沒有蜂。
          en: The Shiwen notes 甹 in the Erya. Mao takes 荓蜂 as one word meaning “to drag astray,” a reading with no wasp in it.
      - lemma: 螫
        kind: textual
        text: 赦
        witness: shi-kao
        note:
          zh: 《詩攷》錄《韓詩》作「辛赦」，訓「赦」為事，意思成了自找辛苦的事。
          en: 'The Shikao reports 赦, glossed “affair,” in the Han version: the king brings bitter trouble on himself, rather than a sting.'
    famousLines:
      - {lemma: 予其懲而毖後患, english: I will learn from the past and guard against troubles to come.}
