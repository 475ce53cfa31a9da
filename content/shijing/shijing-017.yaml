section: shijing-shao-nan
title: {zh: 行露, en: Dew on the Road}
aliases: [雀角鼠牙, Xing Lu]
translationSource: corpus/shijing/shijing018.txt
introduction:
  zh: 女子遭人以訴訟逼婚，斷然拒絕。《毛詩序》的傳統說法認為寫召伯審案，強暴之男不能侵凌貞女。首章以怕露水沾衣暗示不願苟且，後兩章連用反問，把對方比作穿屋的雀、打洞的鼠，語氣十分剛烈。
  en: A woman refuses a man who has gone to law to force her into marriage. The Mao preface traditionally connects the case with the Earl of Shao’s court. After a quiet opening about dew, angry questions compare the suitor to a sparrow and a rat.
anthology: 有個男人想強娶她，見她不肯，竟把她告到官府。她毫不退讓：麻雀看著沒有角，卻能啄穿屋頂；老鼠看著沒有大牙，卻能打通牆壁；你也真有本事，能害我吃官司。可是你聽好了，就算把我拉上公堂，你的道理還是站不住，我決不跟你走。
paragraphs:
  - first: 002-33a.1
    last: 002-34a.1
    opening: 厭浥行露
    lines:
      - {last: 002-33a.1, translation: '6'}
      - {last: 002-34a.1, translation: 7-8}
    vernacular: 道路上的露水濕漉漉的。難道我不想天不亮就趕路？只怕路上露水太多。
    readings:
      - {lemma: 厭, pinyin: yè, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
    variants:
      - lemma: 浥
        kind: textual
        text: 挹
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「挹」，讀音相同；「厭浥」合起來形容潮濕。
          en: The Shiwen records 挹, with the same sound. The two syllables together describe wetness.
  - first: 002-34a.2
    last: 002-35a.1
    opening: 誰謂雀無
    lines:
      - {last: 002-34a.3, translation: 12-13}
      - {last: 002-34a.5, translation: 14-15}
      - {last: 002-35a.1, translation: 16-17}
    vernacular: 誰說麻雀沒有角？不然憑什麼啄穿我的屋？誰說你沒有家室？憑什麼害我吃官司？即使害我吃官司，你要成婚的理由也不充足。
    readings:
      - {lemma: 女, pinyin: rǔ}
  - first: 002-35a.2
    last: 002-36a.1
    opening: 誰謂鼠無
    lines:
      - {last: 002-35a.3, translation: 21-22}
      - {last: 002-35a.5, translation: 23-24}
      - {last: 002-36a.1, translation: 25-26}
    vernacular: 誰說老鼠沒有大牙？不然憑什麼打穿我的牆？誰說你沒有家室？憑什麼害我上公堂？即使害我上公堂，我也決不順從你。
    readings:
      - {lemma: 女, context: 女無, pinyin: rǔ}
      - {lemma: 女, context: 女從, pinyin: rǔ}
