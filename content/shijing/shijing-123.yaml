section: shijing-tang-feng
title: {zh: 有杕之杜, en: A Lone Pear Tree by the Road}
aliases: [中心好之, You Di Zhi Du]
translationSource: corpus/shijing/shijing124.txt
introduction:
  zh: 心裡喜歡一位君子，盼他肯來，又不知該怎樣款待。《毛詩序》的傳統說法認為諷刺晉武公孤立，不肯求賢輔佐；今人也讀作情歌。路旁孤樹的蔭涼太少，留不住行人，與主人自覺寒微的心情相應。
  en: The speaker admires a gentleman, hopes he will visit, and wonders how to entertain him. The Mao preface traditionally faults Duke Wu of Jin for not seeking able helpers. A single roadside tree gives little shade to detain a traveler, and the host feels equally inadequate.
anthology: 路的東邊只有一棵棠梨，蔭涼小，很少有人在那裡停步。住在樹旁的人卻天天留意著路上，因為有一位君子常從這裡經過。他肯不肯到我這裡坐一坐呢？我是打心底裡喜歡他的。可是萬一他真的來了，我這樣的人家，又拿什麼酒飯來招待他才好？
corrections:
  - {segment: 010-53a.5, old: 我？, new: 我。, reason: Verse punctuation.}
  - {segment: 010-54a.1, old: 之。, new: 之？, reason: Verse punctuation.}
  - {segment: 010-54a.5, old: 遊？, new: 遊。, reason: Verse punctuation.}
  - {segment: 010-55a.1, old: 之。, new: 之？, reason: Verse punctuation.}
paragraphs:
  - first: 010-53a.2
    last: 010-54a.1
    opening: 有杕之杜
    lines:
      - {last: 010-53a.3, translation: 7-8}
      - {last: 010-53a.5, translation: 9-10}
      - {last: 010-54a.1, translation: 11-12}
    vernacular: 有一棵孤零零的棠梨，生長在道路的左邊。那位君子啊，可肯到我這裡來？我從心裡喜歡他，該怎樣請他喝酒吃飯呢？
    readings:
      - {lemma: 飲, pinyin: yìn}
      - {lemma: 食, pinyin: sì}
    variants:
      - lemma: 噬
        kind: textual
        text: 逝
        witness: jingdian-shiwen
        note:
          zh: 《韓詩》作「逝」，解作「及」；可見毛詩的「噬」只是借音，與咬噬無關。
          en: The Han text has 逝, glossed “to reach.” Mao’s 噬 is borrowed for its sound and does not mean “bite.”
  - first: 010-54a.2
    last: 010-55a.1
    opening: 有杕之杜
    lines:
      - {last: 010-54a.3, translation: 16-17}
      - {last: 010-54a.5, translation: 18-19}
      - {last: 010-55a.1, translation: 20-21}
    vernacular: 有一棵孤零零的棠梨，生長在道路轉彎的地方。那位君子啊，可肯來同我遊玩？我從心裡喜歡他，該怎樣請他喝酒吃飯呢？
    readings:
      - {lemma: 飲, pinyin: yìn}
      - {lemma: 食, pinyin: sì}
