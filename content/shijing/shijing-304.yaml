section: shijing-shang-song
title: {zh: 長發, en: Long Foretold}
aliases: [不剛不柔, 聖敬日躋, 敷政優優, Chang Fa]
translationSource: 9394-0.txt
introduction:
  zh: 這是一篇商族的史詩，從大禹治水時的有娀氏說起，經契、相土，到成湯伐桀，以伊尹作結。《毛詩序》的傳統說法是「大禘」，即合祭先祖的大典所用。中間兩章一寫寬和，一寫勇武；「不剛不柔」曾被孔子引來論政。
  en: This history of Shang moves from the flood through Xie and Xiangtu to Tang’s overthrow of Xia, ending with his minister Yi Yin. The Mao preface traditionally assigns it to the great di sacrifice. Two matching stanzas set Tang’s mildness beside his courage; Confucius quotes the first in discussing government.
anthology: 大禹治水的年代，有娀氏的女兒生下了契，商族從此興起。傳到成湯，他一天比一天明智恭敬，施政不急不躁，不剛不柔，各國都來歸附。到了該用兵的時候，他豎起大旗，握緊大斧，軍隊像烈火一樣無人能擋，先滅韋國、顧國，再滅昆吾，最後推翻夏桀。上天還給他送來一位好幫手，那就是伊尹。
corrections:
  - {segment: 030-15a.2, old: 商。, new: 商，, reason: Verse punctuation.}
  - {segment: 030-16a.2, old: 撥。, new: 撥，, reason: Verse punctuation.}
  - {segment: 030-17a.2, old: 違。, new: 違，, reason: Verse punctuation.}
  - {segment: 030-17a.6, old: 遲；, new: 遲，, reason: Verse punctuation.}
  - {segment: 030-18a.6, old: 柔，, new: 柔。, reason: Verse punctuation.}
  - {segment: 030-18a.7, old: 優：, new: 優，, reason: Verse punctuation.}
  - {segment: 030-19a.5, old: 勇：, new: 勇，, reason: Verse punctuation.}
  - {segment: 030-19a.6, old: 動，, new: 動。, reason: Verse punctuation.}
  - {segment: 030-19a.7, old: 竦。, new: 竦，, reason: Verse punctuation.}
  - {segment: 030-20a.8, old: 截：, new: 截，, reason: Verse punctuation.}
  - {segment: 030-21a.4, old: 子。, new: 子，, reason: Verse punctuation.}
  - {segment: 030-21a.5, old: 士，, new: 士。, reason: Verse punctuation.}
translationCorrections:
  - {line: 1337, old: Yû, new: Yü, reason: Scanning error.}
  - {line: 1341, old: 'Shang[1]', new: Shang, reason: Footnote marker.}
  - {line: 1343, old: 'sway[2]', new: sway, reason: Footnote marker.}
  - {line: 1345, old: 'success[3]', new: success, reason: Footnote marker.}
  - {line: 1346, old: 'instructions[4]', new: instructions, reason: Footnote marker.}
  - {line: 1346, old: (to his instructions, new: (to his instructions), reason: Scanning error.}
  - {line: 1347, old: 'ardent [5]', new: ardent, reason: Footnote marker.}
  - {line: 1386, old: 'growth[1]', new: growth, reason: Footnote marker.}
  - {line: 1397, old: 'peril[1]', new: peril, reason: Footnote marker.}
  - {line: 1399, old: 'Â-hang[2]', new: Â-hang, reason: Footnote marker.}
paragraphs:
  - first: 030-15a.2
    last: 030-16a.1
    opening: 濬哲維商
    lines:
      - {last: 030-15a.3, translation: 1334-1335}
      - {last: 030-15a.5, translation: {lines: 1337-1338, endsBefore: And assigned}}
      - {last: 030-15a.7, translation: {lines: 1338-1340, startsAt: And assigned, endsBefore: (Even) then}}
      - {last: 030-16a.1, translation: {lines: 1340-1341, startsAt: (Even) then}}
    vernacular: 商的先君深沉而明智，興盛的徵兆很早就已顯現。當年洪水茫茫，大禹治理天下四方的土地。他把遠方的大國都劃入疆界，疆域從此十分廣大。有娀氏正當興盛，上帝立她的兒子為君，商族由此誕生。
    readings:
      - {lemma: 隕, pinyin: yuán, reason: {zh: 通「員」, en: 'For 員: circumference'}}
      - {lemma: 長, context: 長有, pinyin: cháng}
  - first: 030-16a.2
    last: 030-17a.1
    opening: 玄王桓撥
    lines:
      - {last: 030-16a.4, translation: {lines: 1343-1345, endsBefore: He followed}}
      - {last: 030-16a.6, translation: {lines: 1345-1346, startsAt: He followed, endsBefore: (Then}}
      - {last: 030-17a.1, translation: {lines: 1346-1348, startsAt: (Then came)}}
    vernacular: 玄王契威武而善於治理，受封小國，政令通達；受封大國，政令也通達。他遵循禮法，從不逾越，到處巡視，教令都已施行。相土威風凜凜，連海外的人都整齊地歸服。
    readings:
      - {lemma: 相, pinyin: xiàng}
    variants:
      - lemma: 履
        kind: textual
        text: 禮
        witness: shi-kao
        note:
          zh: 《詩攷》錄《韓詩外傳》等作「率禮不越」，與毛傳把「履」訓為禮相合。
          en: The Shikao cites 禮, “ritual,” from the Han Shi waizhuan and other works, agreeing with Mao’s gloss on 履.
  - first: 030-17a.2
    last: 030-17a.8
    opening: 帝命不違
    lines:
      - {last: 030-17a.3, translation: {lines: 1367-1368, endsBefore: Thang was not}}
      - {last: 030-17a.5, translation: {lines: 1368-1369, startsAt: Thang was, endsBefore: Brilliant was}}
      - {last: 030-17a.8, translation: {lines: 1369-1371, startsAt: Brilliant was}}
    vernacular: 歷代先君不違背上帝的命令，到了成湯，便與天意完全一致。成湯的降生正當其時，他的聖明和恭敬一天天增進。他誠心感通上天，長久不息，一心敬奉上帝，上帝便命他做九州的榜樣。
    readings:
      - {lemma: 假, pinyin: gé, reason: {zh: 通「格」, en: 'For 格: to reach'}}
    variants:
      - lemma: 躋
        kind: textual
        text: 齊
        witness: liji-030
        note:
          zh: 《禮記．孔子閒居》引作「聖敬日齊」，鄭玄解作日益莊敬；今本「躋」則是日益上升。
          en: The Rites quotes the line with 齊, which Zheng Xuan takes as growing daily more solemn. The received 躋 means rising daily higher.
  - first: 030-18a.2
    last: 030-19a.1
    opening: 受小球大
    lines:
      - {last: 030-18a.4, translation: {lines: 1373-1375, endsBefore: He was}}
      - {last: 030-18a.6, translation: {lines: 1375-1376, startsAt: He was, endsBefore: Gently he}}
      - {last: 030-19a.1, translation: {lines: 1376-1377, startsAt: Gently he}}
    vernacular: 他接受了大大小小的玉圭，成為各諸侯國的表率，承受上天賜予的美福。他不爭強，不急躁，不過於剛硬，也不過於柔弱。他施政從容寬和，種種福祿都聚集到他身上。
    readings:
      - {lemma: 何, pinyin: hè, reason: {zh: 通「荷」, en: 'For 荷: to shoulder'}}
    variants:
      - lemma: 敷
        kind: textual
        text: 布
        witness: zuo-268
        note:
          zh: 《左傳》昭公二十年孔子引作「布政優優」，用來稱讚寬猛相濟的政治；「布」「敷」同義。
          en: In the Zuo Tradition, Confucius quotes the line with the synonym 布 to praise government that balances leniency and severity.
  - first: 030-19a.2
    last: 030-20a.1
    opening: 受小共大
    lines:
      - {last: 030-19a.4, translation: {lines: 1379-1381, endsBefore: He displayed}}
      - {last: 030-19a.6, translation: {lines: '1381', startsAt: He displayed}}
      - {last: 030-20a.1, translation: '1382'}
    vernacular: 他接受了大大小小的貢物，成為各諸侯國的庇護，承受上天賜予的榮寵。他施展自己的勇武，不震驚，不動搖，不畏怯，不恐懼，種種福祿都匯總到他身上。
    readings:
      - {lemma: 共, context: 共大, pinyin: gǒng}
      - {lemma: 共, context: 共為, pinyin: gǒng}
      - {lemma: 何, pinyin: hè, reason: {zh: 通「荷」, en: 'For 荷: to shoulder'}}
      - {lemma: 龍, pinyin: chǒng, reason: {zh: 通「寵」, en: 'For 寵: favor'}}
    variants:
      - lemma: 厖
        kind: textual
        text: 蒙
        witness: shi-kao
        note:
          zh: 《詩攷》記《荀子》引作「駿蒙」，可解作庇護下國；毛傳解「厖」為厚。
          en: The Shikao records 蒙 from the Xunzi, which can mean sheltering the states; Mao glosses 厖 as “generous.”
  - first: 030-20a.2
    last: 030-21a.1
    opening: 武王載旆
    lines:
      - {last: 030-20a.3, translation: {lines: 1384-1385, endsBefore: It was}}
      - {last: 030-20a.5, translation: {lines: '1385', startsAt: It was}}
      - {last: 030-20a.7, translation: '1386'}
      - {last: 030-21a.1, translation: 1387-1388}
    vernacular: 勇武的湯王豎起大旗，威嚴地手持大斧。軍隊像熊熊烈火，沒有誰敢阻擋我們。一個樹根生出三枝新芽，一枝也不能成長，不能伸展。九州從此統一，韋國、顧國已經討平，接著便是昆吾和夏桀。
    readings:
      - {lemma: 曷, pinyin: è, reason: {zh: 通「遏」, en: 'For 遏: to stop'}}
    variants:
      - lemma: 旆
        kind: textual
        text: 發
        witness: shi-kao
        note:
          zh: 《詩攷》據《荀子》等錄作「武王載發」，說的是起兵出發，而非車上豎旗。
          en: 'The Shikao cites 發 from the Xunzi and other works: the king sets out, rather than raising his banner.'
  - first: 030-21a.2
    last: 030-22a.1
    opening: 昔在中葉
    lines:
      - {last: 030-21a.3, translation: {lines: '1390,1397', endsBefore: But truly}}
      - {last: 030-21a.5, translation: {lines: 1397-1398, startsAt: But truly}}
      - {last: 030-22a.1, translation: '1399'}
    vernacular: 從前在商的中世，國家有過動盪和危急。成湯確實是上天之子，上天給他降下一位卿士，那就是阿衡伊尹，是他輔佐了商王。
