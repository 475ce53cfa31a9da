section: shijing-xiao-ya-lu-ming
title: {zh: 出車, en: Bring Out the Chariots}
aliases: [畏此簡書, Chu Che]
translationSource: corpus/shijing/shijing169.txt
introduction:
  zh: 記大將南仲奉命在北方築城，平定玁狁、西戎而凱旋。《毛詩序》的傳統說法認為是慰勞還師將帥的樂歌。詩中的「我」時而是將領，時而是士兵，第五章又換成家中的妻子，借用了《草蟲》的句子；場景由郊野、邊塞轉到春日的歸途。
  en: Nan Zhong fortifies the north, defeats the Xianyun and comes home. The Mao preface traditionally says the song welcomed returning commanders. The speaker changes from general to soldier to waiting wife, and several lines are shared with other Songs.
anthology: 天子的命令一到，戰車就開到郊外集合，旗幟高高豎起，將士們心裡卻沉甸甸的。他們跟著南仲到北方築城，去時黍稷正開花，回頭已是雪化成泥。不是不想家，是軍令不敢違。家裡的妻子聽著蟲聲，盼了又盼。終於到了黃鶯啼叫的春天，隊伍押著俘虜回來了，玁狁已經平定。
corrections:
  - {segment: 016-63a.5, old: 矣，, new: 矣。, reason: Verse punctuation.}
  - {segment: 016-67a.5, old: 忡；, new: 忡。, reason: Verse punctuation.}
paragraphs:
  - first: 016-63a.2
    last: 016-64a.1
    opening: 我出我車
    lines:
      - {last: 016-63a.3, translation: 8-9}
      - {last: 016-63a.5, translation: 10-11}
      - {last: 016-63a.7, translation: 12-13}
      - {last: 016-64a.1, translation: 14-15}
    vernacular: 我開出我的戰車，到那郊外的牧地。從天子那裡，傳令叫我到這裡來。我召集那些駕車的人，叫他們裝載出發。王家的事多有危難，情勢十分緊急。
    variants:
      - lemma: 車
        kind: textual
        text: 輿
        witness: shi-kao
        note:
          zh: 《荀子》引作「我出我輿」，「輿」也是車。
          en: Xunzi quotes the line with 輿, another word for a carriage.
  - first: 016-64a.2
    last: 016-65a.1
    opening: 我出我車
    lines:
      - {last: 016-64a.3, translation: 20-21}
      - {last: 016-64a.5, translation: 22-23}
      - {last: 016-64a.7, translation: 24-25}
      - {last: 016-65a.1, translation: 26-27}
    vernacular: 我開出我的戰車，到那城郊。設起這畫著龜蛇的旗，豎起那飾著犛牛尾的旗。那鳥隼旗和龜蛇旗，怎能不迎風飄揚？我心中憂慮不安，駕車的人也憔悴不堪。
  - first: 016-65a.2
    last: 016-66a.1
    opening: 王命南仲
    lines:
      - {last: 016-65a.3, translation: 32-33}
      - {last: 016-65a.5, translation: 34-35}
      - {last: 016-65a.6.1, translation: 36-37}
      - {last: 016-66a.1, translation: 38-39}
    vernacular: 周王命令南仲，到北方去築城。出動的戰車浩浩蕩蕩，蛟龍旗和龜蛇旗鮮明耀眼。天子命令我們，在那北方築城。威名赫赫的南仲，把玁狁掃除了。
    readings:
      - {lemma: 央央, pinyin: yīng yīng, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
    variants:
      - lemma: 襄
        kind: textual
        text: 攘
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記有本子作「攘」，即驅除；毛詩的「襄」也解作除。
          en: The Shiwen records 攘, “to drive off.” Mao’s 襄 is explained the same way.
  - first: 016-66a.2
    last: 016-67a.1
    opening: 昔我往矣
    lines:
      - {last: 016-66a.3, translation: 44-45}
      - {last: 016-66a.5, translation: 46-47}
      - {last: 016-66a.7, translation: 48-49}
      - {last: 016-67a.1, translation: 50-51}
    vernacular: 從前我出發的時候，黍稷正在開花。如今我回來的時候，大雪落下，滿路泥濘。王家的事多有危難，沒有工夫安坐休息。難道不想回家？只是畏懼這緊急的軍書。
    readings:
      - {lemma: 華, pinyin: huā}
  - first: 016-67a.2
    last: 016-68a.1
    opening: 喓喓草蟲
    lines:
      - {last: 016-67a.3, translation: 56-57}
      - {last: 016-67a.5, translation: 58-59}
      - {last: 016-67a.7, translation: 60-61}
      - {last: 016-68a.1, translation: 62-63}
    vernacular: 草蟲喓喓地叫，蚱蜢蹦蹦地跳。見不到我的丈夫，心裡憂愁不安。見到了我的丈夫，我的心才放得下。威名赫赫的南仲，又去討伐西戎。
    readings:
      - {lemma: 降, pinyin: xiáng}
  - first: 016-68a.2
    last: 016-69a.1
    opening: 春日遲遲
    lines:
      - {last: 016-68a.3, translation: 68-69}
      - {last: 016-68a.5, translation: 70-71}
      - {last: 016-68a.7, translation: 72-73}
      - {last: 016-69a.1, translation: 74-75}
    vernacular: 春天的白晝漸漸長了，草木多麼茂盛。黃鶯喈喈地叫，採白蒿的人成群結隊。捉住了要審問的敵人，俘獲了大批徒眾，我們就要回家了。威名赫赫的南仲，把玁狁平定了。
    readings:
      - {lemma: 還, pinyin: xuán, reason: {zh: 通「旋」, en: 'For 旋: to return'}}
