section: shijing-xiao-ya-nan-you-jia-yu
title: {zh: 南山有臺, en: Sedge on the Southern Hill}
aliases: [民之父母, 邦家之光, 樂只君子, Nan Shan You Tai]
translationSource: corpus/shijing/shijing176.txt
introduction:
  zh: 宴會上頌德祝壽的樂歌。《毛詩序》的傳統說法認為寫得到賢才的快樂，賢才是太平的根基。每章以南山、北山各有草木起興，十種草木正像各樣的人才；稱頌與祝願交替出現，最後一直祝到子孫後代。
  en: A toast to good men as the foundation and glory of the state. The Mao preface traditionally celebrates the joy of finding worthy officers. Ten plants on two hills suggest their variety, and praise alternates with wishes for long life, reaching at last to their descendants.
anthology: 南山有莎草、桑樹、枸杞，北山有藜草、楊樹、李樹，山因為有草木才成其為山，國家也因為有這些君子才站得穩。主人向他們一一舉杯：你們是國家的根基，是國家的光彩，是百姓的父母。願你們活到眉毛長長、頭髮轉黃，好名聲傳個不停，連子孫也得到庇蔭。
corrections:
  - {segment: 017-13a.5, old: 壽。, new: 壽？, reason: Verse punctuation.}
  - {segment: 017-14a.5, old: 耇。, new: 耇？, reason: Verse punctuation.}
paragraphs:
  - first: 017-10a.2
    last: 017-11a.1
    opening: 南山有臺
    lines:
      - {last: 017-10a.3, translation: 7-8}
      - {last: 017-10a.5, translation: 9-10}
      - {last: 017-11a.1, translation: 11-12}
    vernacular: 南山有莎草，北山有藜草。快樂的君子啊，是國家的根基。快樂的君子啊，願你萬壽沒有盡期。
    variants:
      - lemma: 臺
        kind: loan
        text: 薹
        note:
          zh: 「臺」通「薹」，是可以編蓑笠的莎草，不是樓臺。
          en: 臺 stands for 薹, a sedge used for rain capes and hats, not a terrace.
      - lemma: 只
        context: 萊樂只
        kind: textual
        text: 旨
        witness: shi-kao
        note:
          zh: 《詩攷》記《左傳》引作「樂旨君子」，注家把「旨」解作美；今本的「只」是語助詞。
          en: The Shikao records 旨 from a copy of the Zuo Tradition, glossed as “excellent”; the received 只 is a particle.
  - first: 017-11a.2
    last: 017-12a.1
    opening: 南山有桑
    lines:
      - {last: 017-11a.3, translation: 16-17}
      - {last: 017-11a.5, translation: 18-19}
      - {last: 017-12a.1, translation: 20-21}
    vernacular: 南山有桑樹，北山有楊樹。快樂的君子啊，是國家的光榮。快樂的君子啊，願你萬壽沒有止境。
  - first: 017-12a.2
    last: 017-13a.1
    opening: 南山有杞
    lines:
      - {last: 017-12a.3, translation: 25-26}
      - {last: 017-12a.5, translation: 27-28}
      - {last: 017-13a.1, translation: 29-30}
    vernacular: 南山有枸杞，北山有李樹。快樂的君子啊，是人民的父母。快樂的君子啊，好名聲永不止息。
  - first: 017-13a.2
    last: 017-14a.1
    opening: 南山有栲
    lines:
      - {last: 017-13a.3, translation: 34-35}
      - {last: 017-13a.5, translation: 36-37}
      - {last: 017-14a.1, translation: 38-39}
    vernacular: 南山有栲樹，北山有杻樹。快樂的君子啊，怎能不長壽？快樂的君子啊，好名聲多麼盛大。
  - first: 017-14a.2
    last: 017-15a.1
    opening: 南山有枸
    lines:
      - {last: 017-14a.3, translation: 43-44}
      - {last: 017-14a.5, translation: 45-46}
      - {last: 017-15a.1, translation: 47-48}
    vernacular: 南山有枳椇，北山有苦楸。快樂的君子啊，怎能不活到黃髮高年？快樂的君子啊，願你保養好你的後代。
