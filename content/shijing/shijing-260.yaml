section: shijing-da-ya-dang
title: {zh: 烝民, en: The Multitude of the People}
aliases: [明哲保身, 愛莫能助, 穆如清風, 有物有則, 夙夜匪懈, Zheng Min]
author: {zh: 尹吉甫, en: Yin Jifu}
translationSource: corpus/shijing/shijing265.txt
introduction:
  zh: 仲山甫奉命到齊地築城，尹吉甫作詩送別，稱頌他的德行。《毛詩序》的傳統說法認為讚美宣王任賢使能。開頭四句說萬物都有法則、人天生喜愛美德，孟子引為性善的根據；「明哲保身」在這裡是褒義，與盡忠職守並提。
  en: Yin Jifu bids farewell to Zhong Shanfu, sent to fortify Qi. The Mao preface traditionally praises King Xuan for employing such men. Mencius took the opening as evidence that human nature is good, and several idioms come from the portrait that follows.
anthology: 上天生下眾人，有一樣事物就有一樣法則，所以人人都喜愛美德。仲山甫就是這樣的人。俗話說，軟的吞下去，硬的吐出來；他卻不欺負孤寡，也不怕強橫。俗話又說，德輕得像一根毛，卻很少有人舉得起；他舉起來了。如今他要遠行去齊國，我作這首歌，願它像一陣清風，寬一寬他的心。
corrections:
  - {segment: 025-70a.7, old: 下，, new: 下。, reason: Verse punctuation.}
  - {segment: 025-71a.3, old: 則：, new: 則。, reason: Verse punctuation.}
  - {segment: 025-72a.2, old: 甫：, new: 甫，, reason: Verse punctuation.}
  - {segment: 025-72a.3, old: 辟，, new: 辟。, reason: Verse punctuation.}
  - {segment: 025-74a.2, old: 言：, new: 言，, reason: Verse punctuation.}
  - {segment: 025-74a.3, old: 『, new: '', reason: Verse punctuation.}
  - {segment: 025-75a.1, old: 。』, new: 。, reason: Verse punctuation.}
  - {segment: 025-75a.2, old: 言：, new: 言，, reason: Verse punctuation.}
  - {segment: 025-75a.3, old: 『, new: '', reason: Verse punctuation.}
  - {segment: 025-76a.1, old: 。』, new: 。, reason: Verse punctuation.}
  - {segment: 025-76a.3, old: 業，, new: 業。, reason: Verse punctuation.}
  - {segment: 025-76a.8, old: 甫：, new: 甫，, reason: Verse punctuation.}
paragraphs:
  - first: 025-70a.2
    last: 025-71a.1
    opening: 天生烝民
    lines:
      - {last: 025-70a.3, translation: 8-9}
      - {last: 025-70a.5, translation: 10-11}
      - {last: 025-70a.7, translation: 12-13}
      - {last: 025-71a.1, translation: 14-15}
    vernacular: 上天生下眾多的人民，有事物就有法則。人民秉持著常性，喜愛這美好的德行。上天察看周朝，周王的光明德行從下界上達於天。為保佑這位天子，生下了仲山甫。
    readings:
      - {lemma: 好, pinyin: hào}
      - {lemma: 假, pinyin: gé, reason: {zh: 通「格」, en: 'For 格: to reach'}}
    variants:
      - lemma: 彝
        kind: textual
        text: 夷
        witness: shi-kao
        note:
          zh: 《孟子》引作「民之秉夷」，「夷」是「彝」的借字，都指常性。
          en: Mencius quotes 夷, a loan for 彝, “constant nature.”
      - lemma: 監
        kind: textual
        text: 臨
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「天臨有周」，「臨」是居高俯視，與「監」義近。
          en: The Kaowen’s old copy has 臨, “looks down on,” close in sense to 監.
    famousLines:
      - {lemma: 天生烝民有物有則, english: Heaven gave birth to the people; for every thing there is a rule.}
  - first: 025-71a.2
    last: 025-71a.9
    opening: 仲山甫之
    lines:
      - {last: 025-71a.3, translation: 20-21}
      - {last: 025-71a.5, translation: {lines: '22', supplied: He is careful and reverent in heart.}}
      - {last: 025-71a.7, translation: 23-24}
      - {last: 025-71a.9, translation: 25-26}
    vernacular: 仲山甫的德行，以溫和美善為準則。有好的儀態，有好的臉色，小心謹慎，恭恭敬敬。他效法古人的教訓，努力保持莊重的儀表。他順從天子，天子派他頒布英明的政令。
  - first: 025-72a.2
    last: 025-72a.9
    opening: 王命仲山
    lines:
      - {last: 025-72a.3, translation: 31-32}
      - {last: 025-72a.5, translation: 33-34}
      - {last: 025-72a.7, translation: 35-36}
      - {last: 025-72a.9, translation: 37-38}
    vernacular: 王命令仲山甫：「做各國諸侯的榜樣。繼承你祖先的事業，保護王的身體。傳出王的命令，接納下面的意見，做王的喉舌。把政令頒布到外地，使四方都起來響應。」
  - first: 025-73a.2
    last: 025-74a.1
    opening: 肅肅王命
    lines:
      - {last: 025-73a.3, translation: 43-44}
      - {last: 025-73a.5, translation: 45-46}
      - {last: 025-73a.7, translation: 47-48}
      - {last: 025-74a.1, translation: 49-50}
    vernacular: 王的命令十分嚴肅，仲山甫去執行它。各國治理得好不好，仲山甫都看得明白。他既明理又智慧，因而保全自己。早晚都不懈怠，來事奉天子一人。
    readings:
      - {lemma: 否, pinyin: pǐ}
    variants:
      - lemma: 解
        kind: textual
        text: 懈
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「匪懈」，即不懈怠，後世成語用的正是此字。
          en: The Kaowen’s old copy has 懈, “to slacken,” the form used in the later idiom.
    famousLines:
      - {lemma: 既明且哲以保其身, english: 'Clear-sighted and wise, he keeps himself safe.'}
  - first: 025-74a.2
    last: 025-75a.1
    opening: 人亦有言
    lines:
      - {last: 025-74a.4, translation: 55-57}
      - {last: 025-74a.7, translation: 58-60}
      - {last: 025-75a.1, translation: 61-62}
    vernacular: 人們有句話：軟的就吃下去，硬的就吐出來。只有仲山甫，軟的也不吃，硬的也不吐。不欺侮鰥夫寡婦，不畏懼強橫的人。
    variants:
      - lemma: 矜
        kind: textual
        text: 鰥
        witness: zuo-237
        note:
          zh: 《左傳》引作「不侮鰥寡」，可知「矜」即「鰥」，指沒有妻子的老人。
          en: The Zuo Tradition quotes 鰥, “widower,” the word that 矜 writes here.
  - first: 025-75a.2
    last: 025-76a.1
    opening: 人亦有言
    lines:
      - {last: 025-75a.4, translation: 67-69}
      - {last: 025-75a.7, translation: 70-72}
      - {last: 025-76a.1, translation: 73-74}
    vernacular: 人們有句話：德行輕得像一根毛，卻很少有人能舉起它。我仔細思量，只有仲山甫能舉起它，我愛他，卻幫不上他。天子的職事有了缺失，只有仲山甫能補救它。
  - first: 025-76a.2
    last: 025-76a.9
    opening: 仲山甫出
    lines:
      - {last: 025-76a.3, translation: 79-80}
      - {last: 025-76a.5, translation: 81-82}
      - {last: 025-76a.7, translation: 83-84}
      - {last: 025-76a.9, translation: 85-86}
    vernacular: 仲山甫出發，祭了路神，四匹公馬高大強壯。隨行的人動作敏捷，他還常常擔心有辦不到的事。四匹公馬奔跑不停，八個鸞鈴鏘鏘作響。王命令仲山甫，到那東方去築城。
  - first: 025-77a.2
    last: 025-78a.1
    opening: 四牡騤騤
    lines:
      - {last: 025-77a.3, translation: 91-92}
      - {last: 025-77a.5, translation: 93-94}
      - {last: 025-77a.7, translation: 95-96}
      - {last: 025-78a.1, translation: 97-98}
    vernacular: 四匹公馬多麼雄壯，八個鸞鈴聲音和諧。仲山甫到齊國去，願他早早歸來。吉甫作了這首歌，和美得像清風一樣。仲山甫有深長的思慮，用它來安慰他的心。
