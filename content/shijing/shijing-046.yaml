section: shijing-yong-feng
title: {zh: 牆有茨, en: Thorns on the Wall}
aliases: [中冓之言, Qiang You Ci]
translationSource: corpus/shijing/shijing047.txt
introduction:
  zh: 諷刺宮闈醜聞的歌。《毛詩序》的傳統說法認為衛公子頑與國君的母親私通，國人痛恨而說不出口。牆上的蒺藜掃不掉，正如醜事遮不住；詩人口口聲聲不能說，始終沒有說出一件事，譏刺卻因此更加辛辣。
  en: A scandal in the palace is too filthy to tell. The Mao preface traditionally identifies it as Prince Wan’s affair with his father’s widow. The singer keeps declining to give any details, and the refusal is more damning than a full account would be.
anthology: 宮牆上爬滿了蒺藜，掃不掉，拔不淨，捆也捆不走。牆裡頭夜間的那些事，全城的人都聽說了。有人問起，知情的人連連擺手：不能說，不能說。為什麼不能說？一來太難聽，二來說起來沒個完，三來連說的人都覺得丟臉。
paragraphs:
  - first: 004-8a.2
    last: 004-8a.7
    opening: 牆有茨不
    lines:
      - {last: 004-8a.3, translation: 7-8}
      - {last: 004-8a.5, translation: 9-10}
      - {last: 004-8a.7, translation: 11-12}
    vernacular: 牆上長著蒺藜，沒法掃除啊。內室裡的那些話，不能說出來啊。要是能說出來，說起來實在醜啊。
  - first: 004-9a.2
    last: 004-9a.7
    opening: 牆有茨不
    lines:
      - {last: 004-9a.3, translation: 16-17}
      - {last: 004-9a.5, translation: 18-19}
      - {last: 004-9a.7, translation: 20-21}
    vernacular: 牆上長著蒺藜，沒法除掉啊。內室裡的那些話，不能細講啊。要是能細講，說起來話太長啊。
    readings:
      - {lemma: 長, pinyin: cháng}
    variants:
      - lemma: 襄
        kind: textual
        text: 攘
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「攘」，把除去的意思寫得更明白。
          en: The Kaowen’s old copy has 攘, making the sense “clear away” explicit.
      - lemma: 詳
        context: 詳也所
        kind: textual
        text: 揚
        witness: jingdian-shiwen
        note:
          zh: 《韓詩》作「揚」，即說出去；毛詩的「詳」是細說。
          en: The Han text has 揚, “to tell abroad,” where Mao has “to tell in detail.”
  - first: 004-10a.2
    last: 004-10a.7
    opening: 牆有茨不
    lines:
      - {last: 004-10a.3, translation: 25-26}
      - {last: 004-10a.5, translation: 27-28}
      - {last: 004-10a.7, translation: 29-30}
    vernacular: 牆上長著蒺藜，沒法捆走啊。內室裡的那些話，不能宣揚啊。要是能宣揚，說起來太羞恥啊。
