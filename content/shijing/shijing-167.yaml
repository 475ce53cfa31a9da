section: shijing-xiao-ya-lu-ming
title: {zh: 采薇, en: Gathering Vetch}
aliases: [楊柳依依, 雨雪霏霏, 昔我往矣, Cai Wei]
translationSource: corpus/shijing/shijing168.txt
introduction:
  zh: 戍邊抵禦玁狁的士兵在歸途上回想往事。《毛詩序》的傳統說法認為是派遣戍卒時所唱的歌，理雅各因此用將來的語氣翻譯。薇菜由發芽到變硬，歸期一拖再拖；末章以楊柳、雨雪對照去時與歸時，歷來被推為名句。
  en: A soldier who fought the Xianyun looks back on his service. The Mao preface traditionally says it was sung as troops departed, hence Legge’s future tense. The vetch sprouts, softens and toughens while the return is put off; the last stanza’s willows and snow are among the best-loved lines in Chinese.
anthology: 薇菜發芽的時候說要回家，長嫩了說要回家，長老了還在說。為了抵擋玁狁，他們一個月要打好幾仗，連捎封家信的人都找不到。如今真的踏上歸路了。記得離家那天，楊柳正柔柔地飄著；眼前卻是漫天大雪。他又渴又餓，走得很慢，心裡的悲傷說不出來，也沒有人知道。
corrections:
  - {segment: 016-54a.2, old: 薇。, new: 薇，, reason: Verse punctuation.}
  - {segment: 016-54a.4, old: 歸。, new: 歸，, reason: Verse punctuation.}
  - {segment: 016-55a.2, old: 薇。, new: 薇，, reason: Verse punctuation.}
  - {segment: 016-55a.4, old: 歸。, new: 歸，, reason: Verse punctuation.}
  - {segment: 016-56a.2, old: 薇。, new: 薇，, reason: Verse punctuation.}
  - {segment: 016-56a.4, old: 歸。, new: 歸，, reason: Verse punctuation.}
paragraphs:
  - first: 016-54a.2
    last: 016-54a.9
    opening: 采薇采薇
    lines:
      - {last: 016-54a.3, translation: 8-9}
      - {last: 016-54a.5, translation: 10-11}
      - {last: 016-54a.7, translation: 12-13}
      - {last: 016-54a.9, translation: 14-15}
    vernacular: 採薇菜啊採薇菜，薇菜已經發芽了。說回家啊說回家，一年又快到頭了。沒有妻室沒有家，都是因為玁狁的緣故。沒有工夫安坐休息，都是因為玁狁的緣故。
    readings:
      - {lemma: 莫, pinyin: mù}
    variants:
      - lemma: 莫
        kind: textual
        text: 暮
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記有本子作「暮」；「莫」本就是「暮」的古字。
          en: The Shiwen records 暮, “late,” of which 莫 is the original form.
  - first: 016-55a.2
    last: 016-55a.9
    opening: 采薇采薇
    lines:
      - {last: 016-55a.3, translation: 20-21}
      - {last: 016-55a.5, translation: 22-23}
      - {last: 016-55a.7, translation: 24-25}
      - {last: 016-55a.9, translation: 26-27}
    vernacular: 採薇菜啊採薇菜，薇菜長得正柔嫩。說回家啊說回家，心裡多麼憂愁。憂愁的心像火在燒，又飢餓又口渴。我駐防的地方還不固定，沒法派人回家問候。
  - first: 016-56a.2
    last: 016-57a.1
    opening: 采薇采薇
    lines:
      - {last: 016-56a.3, translation: 32-33}
      - {last: 016-56a.5, translation: 34-35}
      - {last: 016-56a.7, translation: 36-37}
      - {last: 016-57a.1, translation: 38-39}
    vernacular: 採薇菜啊採薇菜，薇菜已經變老變硬。說回家啊說回家，又到了十月。王家的差事沒有止息，沒有工夫安坐休息。憂愁的心十分痛苦，我這一去怕不能回來。
  - first: 016-57a.2
    last: 016-58a.1
    opening: 彼爾維何
    lines:
      - {last: 016-57a.3, translation: 44-45}
      - {last: 016-57a.5, translation: 46-47}
      - {last: 016-57a.7, translation: 48-49}
      - {last: 016-58a.1, translation: 50-51}
    vernacular: 那盛開的是什麼？是棠棣的花。那高大的車是誰的？是將帥的車。兵車已經駕好，四匹公馬高大強壯。哪裡敢安定地住下？一個月裡要多次交戰取勝。
    readings:
      - {lemma: 爾, pinyin: nǐ, reason: {zh: 通「薾」, en: 'For 薾: in full bloom'}}
  - first: 016-58a.2
    last: 016-59a.1
    opening: 駕彼四牡
    lines:
      - {last: 016-58a.3, translation: 56-57}
      - {last: 016-58a.5, translation: 58-59}
      - {last: 016-58a.7, translation: 60-61}
      - {last: 016-59a.1, translation: 62-63}
    vernacular: 駕起那四匹公馬，四匹公馬多麼雄壯。將帥靠它乘坐，士兵靠它掩護。四匹公馬步伐整齊，帶著象牙鑲頭的弓和魚皮箭袋。怎能不天天戒備？玁狁的軍情十分緊急。
    variants:
      - lemma: 腓
        kind: textual
        text: 芘
        witness: jingdian-shiwen
        note:
          zh: 鄭玄認為「腓」當作「芘」，即庇護，指步卒靠戰車掩蔽；毛傳解作避。
          en: 'Zheng Xuan emends to 芘, “shelter”: the foot soldiers take cover behind the chariot. Mao glosses 腓 as “avoid.”'
  - first: 016-59a.2
    last: 016-60a.1
    opening: 昔我往矣
    lines:
      - {last: 016-59a.3, translation: 68-69}
      - {last: 016-59a.5, translation: 70-71}
      - {last: 016-59a.7, translation: 72-73}
      - {last: 016-60a.1, translation: 74-75}
    vernacular: 從前我出發的時候，楊柳輕輕地飄拂。如今我回來的時候，大雪紛紛地飛揚。在路上慢慢地走，又口渴又飢餓。我的心裡悲傷，沒有人知道我的哀痛。
    famousLines:
      - {lemma: 昔我往矣楊柳依依今我來思雨雪霏霏, english: 'When I set out, the willows were swaying; now as I return, the snow falls thick.'}
