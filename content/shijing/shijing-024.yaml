section: shijing-shao-nan
title: {zh: 何彼襛矣, en: How Rich the Blossoms}
aliases: [華如桃李, He Bi Nong Yi]
translationSource: corpus/shijing/shijing025.txt
introduction:
  zh: 寫周王室的女子下嫁諸侯，以盛開的花形容車服與容貌。《毛詩序》的傳統說法認為讚美王姬雖然尊貴，仍守婦道。「平王」舊解為平正之王，即文王，後人多認為就是東周的平王；末章以兩絲合成釣線比喻聯姻。
  en: A royal princess rides to her wedding, splendid as a tree in flower. The Mao preface traditionally praises her modesty despite her rank. Old commentators took “King Ping” as an epithet of King Wen; many later readers take it literally. Twisted silk threads stand for the match.
anthology: 遠遠望去，那一片濃豔像是棠棣開了花，走近才知道是王姬出嫁的車隊，莊重而又和諧。車中的新人面如桃李，一邊是平王的孫女，一邊是齊侯的兒子。釣魚的線要用兩股絲合起來才結實，這兩家的婚事，看來也正是這樣相配。
corrections:
  - {segment: 002-74a.4, old: 雝，, new: 雝？, reason: Verse punctuation.}
paragraphs:
  - first: 002-74a.2
    last: 002-75a.1
    opening: 何彼襛矣
    lines:
      - {last: 002-74a.3, translation: 7-8}
      - {last: 002-75a.1, translation: 9-10}
    vernacular: 怎麼那樣濃豔繁盛？那是唐棣的花。怎能不莊重和諧？那是王姬出嫁的車子。
    variants:
      - lemma: 襛
        kind: textual
        text: 茙
        witness: shi-kao
        note:
          zh: 《詩攷》所錄《韓詩》作「茙」，音戎，從草，形容花木繁盛；「襛」本指衣厚。
          en: The Han text has 茙, with the grass radical, for lush growth. Mao’s 襛 originally described thick clothing.
  - first: 002-75a.2
    last: 002-76a.1
    opening: 何彼襛矣
    lines:
      - {last: 002-75a.3, translation: 14-15}
      - {last: 002-76a.1, translation: 16-17}
    vernacular: 怎麼那樣濃豔繁盛？容貌像桃花李花。那是平王的孫女，嫁給齊侯的兒子。
  - first: 002-76a.2
    last: 002-77a.1
    opening: 其釣維何
    lines:
      - {last: 002-76a.3, translation: 21-22}
      - {last: 002-77a.1, translation: 23-24}
    vernacular: 釣魚要用什麼？用絲合成的釣線。那是齊侯的兒子，配上平王的孫女。
