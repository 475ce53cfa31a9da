section: shijing-da-ya-wen-wang
title: {zh: 思齊, en: Reverent Was Tai Ren, pinyin: sī zhāi}
aliases: [刑于寡妻, 太姒嗣徽, Si Zhai]
translationSource: corpus/shijing/shijing245.txt
introduction:
  zh: 說明文王何以成為聖人，《毛詩序》的傳統說法即是如此。首章先寫他的母親大任、祖母周姜和妻子大姒，再寫他由妻子、兄弟推及邦國的榜樣。孟子引「刑于寡妻」三句講推恩，後來的修身齊家之說也與此相通。
  en: How did King Wen become a sage? That is the poem’s subject in the traditional Mao preface. It begins with his mother, grandmother and wife, then shows his example spreading from wife to brothers to the state. Mencius quotes this to explain extending kindness outward.
anthology: 要說文王，先得說三位女子：端莊的母親大任，她所敬愛的婆婆周姜，還有繼承了好名聲的妻子大姒。在這樣的家裡，文王在宮中和氣，在宗廟恭敬，沒人看見的地方也像有人看著。他先給妻子做榜樣，再到兄弟，再到整個國家，於是大人都有德行，孩子也都有出息。
corrections:
  - {segment: 023-56a.3, old: 瑕？, new: 瑕。, reason: Verse punctuation.}
  - {segment: 023-57a.1, old: 入？, new: 入。, reason: Verse punctuation.}
paragraphs:
  - first: 023-53a.2
    last: 023-54a.1
    opening: 思齊大任
    lines:
      - {last: 023-53a.3, translation: 7-8}
      - {last: 023-53a.5, translation: 9-10}
      - {last: 023-54a.1, translation: 11-12}
    vernacular: 端莊的大任，是文王的母親。她敬愛周姜，是王室的好媳婦。大姒繼承了美好的名聲，生下許多兒子。
    readings:
      - {lemma: 齊, pinyin: zhāi}
  - first: 023-54a.2
    last: 023-54a.7
    opening: 惠于宗公
    lines:
      - {last: 023-54a.4, translation: 16-18}
      - {last: 023-54a.7, translation: 19-21}
    vernacular: 文王順從宗廟裡的先公，神靈沒有怨恨，神靈沒有傷痛。他給自己的妻子做榜樣，推及兄弟，進而治理家族和邦國。
  - first: 023-55a.2
    last: 023-55a.5
    opening: 雝雝在宮
    lines:
      - {last: 023-55a.3, translation: 25-26}
      - {last: 023-55a.5, translation: 27-28}
    vernacular: 他在宮中和和睦睦，在宗廟恭恭敬敬。在沒人看見的地方也像有神明監臨，從不厭倦地保持著德行。
  - first: 023-56a.2
    last: 023-57a.1
    opening: 肆戎疾不
    lines:
      - {last: 023-56a.3, translation: 32-33}
      - {last: 023-57a.1, translation: 34-35}
    vernacular: 所以大的禍患雖不能斷絕，他的光明偉大卻沒有瑕疵。沒有聽說過的事也做得合乎法度，沒有人勸諫也能歸於善道。
    variants:
      - lemma: 烈
        kind: textual
        text: 厲
        witness: jingdian-shiwen
        note:
          zh: 鄭玄把「烈」讀作「厲」，解為疫病，句意成了災病都已止息；毛傳解作功業。
          en: Zheng Xuan reads 厲, “pestilence,” so that the line says plagues ceased. Mao takes 烈 as “achievement.”
  - first: 023-57a.2
    last: 023-57a.5
    opening: 肆成人有
    lines:
      - {last: 023-57a.3, translation: 39-40}
      - {last: 023-57a.5, translation: 41-42}
    vernacular: 所以成年人都有德行，年輕人都有造就。這位古人教人從不厭倦，使這些士人都有聲譽，成為俊傑。
    variants:
      - lemma: 斁
        kind: textual
        text: 擇
        witness: jingdian-shiwen
        note:
          zh: 鄭玄本作「無擇」，指言行無可挑剔；毛詩的「無斁」是不厭倦。
          en: 'Zheng Xuan has 擇: nothing to find fault with. Mao’s 斁 gives “never weary.”'
