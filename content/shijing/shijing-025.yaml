section: shijing-shao-nan
title: {zh: 騶虞, en: The Zouyu}
aliases: [Zou Yu]
translationSource: corpus/shijing/shijing026.txt
introduction:
  zh: 《召南》的末篇，寫春天蘆葦初生時的田獵。《毛詩序》的傳統說法認為萬物繁殖、按時行獵，是王道完成的象徵。「騶虞」在毛傳是不吃活物的義獸，在魯、韓兩家則是掌管鳥獸的官，譯文採用後一說。
  en: This spring hunting song closes the section. The Mao preface traditionally treats the abundant game as a sign of perfected rule. Mao explains the zouyu as a merciful beast that eats nothing living; the Lu and Han schools make him the royal gamekeeper.
anthology: 春天，蘆葦和蓬草剛剛冒出地面，長得又齊又壯。打獵的隊伍來到這裡，管獵場的人把草叢一趕，才放一回箭，便有五頭野豬竄了出來。草木這樣茂盛，野獸這樣繁多，都是他平日照看得好。眾人不禁齊聲喝采：好一個騶虞啊！
corrections:
  - {segment: 002-81a.1, old: 虞。, new: 虞！, reason: Verse punctuation.}
  - {segment: 002-82a.1, old: 虞。, new: 虞！, reason: Verse punctuation.}
paragraphs:
  - first: 002-80a.2
    last: 002-81a.1
    opening: 彼茁者葭
    lines:
      - {last: 002-80a.3, translation: 7-8}
      - {last: 002-81a.1, translation: '9'}
    vernacular: 那茁壯生長的是蘆葦，放一回箭就遇上五頭母野豬。啊，好一位掌管獵場的騶虞！
    variants:
      - lemma: 于
        kind: loan
        text: 吁
        note:
          zh: 「于嗟」的「于」通「吁」，讀xū，是讚歎聲，不是介詞。
          en: In 于嗟, 于 stands for 吁 and is read xū. It is a cry of admiration, not a preposition.
      - lemma: 虞
        kind: textual
        text: 吾
        witness: shi-kao
        note:
          zh: 《詩攷》引劉芳《詩義疏》，說「騶虞」或作「騶吾」，兩字古音相近。
          en: The Shikao cites Liu Fang for the spelling 騶吾; the two final characters were close in old pronunciation.
  - first: 002-81a.2
    last: 002-82a.1
    opening: 彼茁者蓬
    lines:
      - {last: 002-81a.3, translation: 13-14}
      - {last: 002-82a.1, translation: '15'}
    vernacular: 那茁壯生長的是蓬草，放一回箭就遇上五頭小野豬。啊，好一位掌管獵場的騶虞！
