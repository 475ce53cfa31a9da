section: shijing-lu-song
title: {zh: 閟宮, en: The Silent Temple}
aliases: [泰山巖巖, 黃髮兒齒, 黃髮台背, Bi Gong]
translationSource: 9394-0.txt
introduction:
  zh: 這是《詩經》最長的一篇，共一百二十句。《毛詩序》的傳統說法是頌揚僖公能恢復周公的疆土。詩從姜嫄、后稷寫到魯國受封，再鋪陳祭祀、兵力與祝壽，以新廟落成作結。末章的奚斯，毛傳以為是建廟的人，三家詩則以為是作者。
  en: At 120 phrases, this is the longest of the Songs. The Mao preface traditionally praises Duke Xi for recovering the Duke of Zhou’s lands. It runs from Zhou’s first ancestors through Lu’s founding to sacrifices, armies and a new temple. Xisi, named at the end, was either its builder or the poet.
anthology: 魯國的新廟落成了，詩人從頭講起這個家族的故事：姜嫄生下后稷，教人種莊稼；太王遷到岐山，文王、武王完成了滅商的大業。成王對周公說：叔父，讓您的長子到魯地為侯，做王室的輔佐吧。傳到僖公，四季祭祀不斷，兵車千輛，勢力從泰山伸到海邊。大家祝他長命百歲，白髮轉黃，落了的牙齒再長出來。
corrections:
  - {segment: 029-27a.2, old: 侐。, new: 侐，, reason: Verse punctuation.}
  - {segment: 029-27a.4, old: 嫄。, new: 嫄，, reason: Verse punctuation.}
  - {segment: 029-27a.10, old: 福：, new: 福。, reason: Verse punctuation.}
  - {segment: 029-28a.9, old: 野：, new: 野。, reason: Verse punctuation.}
  - {segment: 029-28a.10, old: 虞。, new: 虞，, reason: Verse punctuation.}
  - {segment: 029-28a.14, old: 父。, new: 父，, reason: Verse punctuation.}
  - {segment: 029-29a.11, old: 忒：, new: 忒。, reason: Verse punctuation.}
  - {segment: 029-29a.12, old: 帝。, new: 帝，, reason: Verse punctuation.}
  - {segment: 029-30a.12, old: 方。, new: 方，, reason: Verse punctuation.}
  - {segment: 029-32a.3, old: 詹：, new: 詹。, reason: Verse punctuation.}
  - {segment: 029-33a.3, old: 宅，, new: 宅。, reason: Verse punctuation.}
  - {segment: 029-33a.7, old: 從，, new: 從。, reason: Verse punctuation.}
  - {segment: 029-34a.2, old: 嘏。, new: 嘏，, reason: Verse punctuation.}
  - {segment: 029-35a.3, old: 柏，, new: 柏。, reason: Verse punctuation.}
  - {segment: 029-35a.6, old: 舄。, new: 舄，, reason: Verse punctuation.}
  - {segment: 029-35a.9, old: 作：, new: 作，, reason: Verse punctuation.}
translationCorrections:
  - {line: 2564, old: I. How, new: How, reason: Stanza number.}
  - {line: 2565, old: 'Yüan[1]', new: Yüan, reason: Footnote marker.}
  - {line: 2581, old: 'Thâi[1]', new: Thâi, reason: Footnote marker.}
  - {line: 2581, old: 2. Among, new: Among, reason: Stanza number.}
  - {line: 2584, old: 'Mû [2]', new: Mû, reason: Footnote marker.}
  - {line: 2585, old: 'you [3]', new: you, reason: Footnote marker.}
  - {line: 2586, old: 'equally,', new: equally, reason: Scanning error.}
  - {line: 2587, old: 'uncle [4]', new: uncle, reason: Footnote marker.}
  - {line: 2591, old: 3. Accordingly, new: Accordingly, reason: Stanza number.}
  - {line: 2591, old: duke of Lo, new: duke of Lû, reason: Scanning error.}
  - {line: 2593, old: 'states [5]', new: states, reason: Footnote marker.}
  - {line: 2610, old: 'error[1]', new: error, reason: Footnote marker.}
  - {line: 2612, old: 'pure [2]', new: pure, reason: Footnote marker.}
  - {line: 2612, old: pure They, new: pure. They, reason: Scanning error.}
  - {line: 2616, old: 'season[3]', new: season, reason: Footnote marker.}
  - {line: 2616, old: 4. In, new: In, reason: Stanza number.}
  - {line: 2617, old: 'summer [4]', new: summer, reason: Footnote marker.}
  - {line: 2618, old: 'one [5]', new: one, reason: Footnote marker.}
  - {line: 2618, old: 'in, its dignity', new: in its dignity;, reason: Scanning error.}
  - {line: 2619, old: '[6]', new: '', reason: Footnote marker.}
  - {line: 2619, old: ; Roast, new: Roast, reason: Line break moved to the end of the sentence.}
  - {line: 2620, old: 'stands [7]', new: stands, reason: Footnote marker.}
  - {line: 2651, old: 'eastern,', new: eastern, reason: Scanning error.}
  - {line: 2654, old: '(ministers)[1]', new: (ministers), reason: Footnote marker.}
  - {line: 2656, old: 5. Our, new: Our, reason: Stanza number.}
  - {line: 2659, old: 'helmets [2]', new: helmets, reason: Footnote marker.}
  - {line: 2661, old: 'Shû [3]', new: Shû, reason: Footnote marker.}
  - {line: 2688, old: 'Lû [1]', new: Lû, reason: Footnote marker.}
  - {line: 2688, old: 6. The, new: The, reason: Stanza number.}
  - {line: 2689, old: 'Mang [2]', new: Mang, reason: Footnote marker.}
  - {line: 2689, old: Mang., new: 'Mang,', reason: Scanning error.}
  - {line: 2694, old: 'Yî [3]', new: Yî, reason: Footnote marker.}
  - {line: 2694, old: 7. He, new: He, reason: Stanza number.}
  - {line: 2695, old: 'Hsü [4]', new: Hsü, reason: Footnote marker.}
  - {line: 2696, old: 'Mo [5]', new: Mo, reason: Footnote marker.}
  - {line: 2701, old: 8. Heaven, new: Heaven, reason: Stanza number.}
  - {line: 2718, old: 'Hsü[1]', new: Hsü, reason: Footnote marker.}
  - {line: 2721, old: 'officers[2]', new: officers, reason: Footnote marker.}
  - {line: 2725, old: 'Zû-lâi [3]', new: Zû-lâi, reason: Footnote marker.}
  - {line: 2725, old: 'Hsin-fû [3]', new: Hsin-fû, reason: Footnote marker.}
  - {line: 2725, old: 9. The, new: The, reason: Stanza number.}
  - {line: 2726, old: line. The, new: line., reason: Line break moved to the end of the sentence.}
  - {line: 2727, old: projecting, new: The projecting, reason: Line break moved to the end of the sentence.}
paragraphs:
  - first: 029-27a.2
    last: 029-27a.18
    opening: 閟宮有侐
    lines:
      - {last: 029-27a.3, translation: {lines: 2564-2565, endsBefore: Highly distinguished}}
      - {last: 029-27a.6, translation: {lines: 2565-2566, startsAt: Highly distinguished, endsBefore: And without}}
      - {last: 029-27a.8, translation: {lines: 2566-2567, startsAt: And without, endsBefore: She gave}}
      - {last: 029-27a.10, translation: {lines: 2567-2568, startsAt: She gave, endsBefore: (To know)}}
      - {last: 029-27a.12, translation: {lines: '2568-2570,2576', startsAt: (To know), endsBefore: Anon he}}
      - {last: 029-27a.14, translation: {lines: 2576-2577, startsAt: Anon he, endsBefore: The (ordinary)}}
      - {last: 029-27a.16, translation: {lines: 2577-2578, startsAt: The (ordinary), endsBefore: Ere long}}
      - {last: 029-27a.18, translation: {lines: 2578-2579, startsAt: Ere long}}
    vernacular: 幽深的神廟一片清靜，殿宇寬廣堅實，結構細密。顯赫的姜嫄，她的德行純正無邪，上帝因此眷顧她。她無災無害，懷胎足月，毫不拖延。於是生下了后稷，上天降給他種種福分：有黍有稷，有晚熟的，有早熟的，有先種的，有後種的，還有豆子和麥子。他擁有了自己的邦國，教百姓耕種收穫。有稷子，有黍子，有稻穀，有黑黍。農事遍及天下，他繼承了大禹的事業。
    readings:
      - {lemma: 重, pinyin: tóng, reason: {zh: 通「穜」, en: 'For 穜: late-ripening grain'}}
  - first: 029-28a.2
    last: 029-28a.18
    opening: 后稷之孫
    lines:
      - {last: 029-28a.3, translation: {lines: '2581', endsBefore: Dwelling on}}
      - {last: 029-28a.5, translation: {lines: 2581-2582, startsAt: Dwelling on, endsBefore: In process}}
      - {last: 029-28a.7, translation: {lines: 2582-2583, startsAt: In process, endsBefore: And (the}}
      - {last: 029-28a.9, translation: {lines: 2583-2584, startsAt: And (the, endsBefore: '''Have no'}}
      - {last: 029-28a.11, translation: {lines: 2584-2585, startsAt: '''Have no', endsBefore: Wû}}
      - {last: 029-28a.13, translation: {lines: 2585-2587, startsAt: Wû disposed, endsBefore: (Then) king}}
      - {last: 029-28a.16, translation: {lines: 2587-2588, startsAt: (Then) king, endsBefore: I will greatly}}
      - {last: 029-28a.18, translation: {lines: 2588-2589, startsAt: I will}}
    vernacular: 后稷的後代子孫，就是那位太王。他住在岐山南面，從此開始削弱商朝。傳到文王、武王，繼承了太王的事業，在牧野執行上天的誅罰。「不要有二心，不要有顧慮，上帝正看著你們！」他們擊敗了商朝的軍隊，共同完成了那件大功。成王說：「叔父，我要封立您的長子，讓他到魯地做諸侯，大大開拓您的疆土，做周王室的輔佐。」
    readings:
      - {lemma: 女, pinyin: rǔ}
      - {lemma: 敦, pinyin: duī, reason: {zh: 《釋文》記鄭玄音都回反，意為整治、攻伐。, en: 'The Shiwen gives Zheng Xuan’s reading duī, “to deal with, subdue.”'}}
    variants:
      - lemma: 翦
        kind: textual
        text: 戩
        witness: shi-kao
        note:
          zh: 《詩攷》據《說文》錄作「戩商」，《說文》訓「戩」為滅，語氣比剪削更重。
          en: The Shikao cites 戩 from the Shuowen, which defines it as “to destroy,” a stronger word than “to clip.”
  - first: 029-29a.2
    last: 029-29a.18
    opening: 乃命魯公
    lines:
      - {last: 029-29a.3, translation: {lines: 2591-2592, endsBefore: Giving him}}
      - {last: 029-29a.5, translation: {lines: 2592-2593, startsAt: Giving him, endsBefore: The (present)}}
      - {last: 029-29a.7, translation: {lines: 2593-2594, startsAt: The (present), endsBefore: With dragon-emblazoned}}
      - {last: 029-29a.9, translation: {lines: 2594-2595, startsAt: With dragon-emblazoned, endsBefore: In spring}}
      - {last: 029-29a.11, translation: {lines: '2595,2610', startsAt: In spring, endsBefore: To}}
      - {last: 029-29a.13, translation: {lines: 2610-2611, startsAt: To the, endsBefore: He offers}}
      - {last: 029-29a.16, translation: {lines: 2611-2613, startsAt: He offers, endsBefore: The duke}}
      - {last: 029-29a.18, translation: {lines: 2613-2614, startsAt: The duke}}
    vernacular: 於是冊命魯公，讓他在東方做諸侯，賜給他山嶺河川，還有田地和附屬的小國。如今周公的後代、莊公的兒子，樹起龍旗前來主持祭祀，六條韁繩柔軟下垂。春秋四時從不懈怠，獻祭沒有一點差錯。對光明偉大的上帝，對偉大的始祖后稷，獻上純赤色的牲牛；神靈享用了，感到滿意，降下的福已經很多。周公和各位偉大的祖先，也都要賜福給您。
    readings:
      - {lemma: 女, pinyin: rǔ}
  - first: 029-30a.2
    last: 029-30a.17
    opening: 秋而載嘗
    lines:
      - {last: 029-30a.3, translation: {lines: 2616-2617, endsBefore: They are}}
      - {last: 029-30a.5, translation: {lines: 2617-2618, startsAt: They are}}
      - {last: 029-30a.7, translation: {lines: 2619-2620, endsBefore: And the}}
      - {last: 029-30a.9, translation: {lines: '2620-2621,2650', startsAt: And the, endsBefore: (Your ancestors)}}
      - {last: 029-30a.11, translation: {lines: 2650-2651, startsAt: (Your ancestors), endsBefore: To preserve}}
      - {last: 029-30a.13, translation: {lines: 2651-2652, startsAt: To preserve, endsBefore: 'Unwaning, unfallen,'}}
      - {last: 029-30a.15, translation: {lines: 2652-2653, startsAt: 'Unwaning, unfallen,', endsBefore: They will}}
      - {last: 029-30a.17, translation: {lines: 2653-2654, startsAt: They will}}
    vernacular: 秋天要舉行嘗祭，夏天就先給牛角綁上橫木。有白色的公牛，有赤色的公牛，牛形的酒尊相碰，鏘鏘作響。有去毛烤熟的小豬，有肉塊和肉湯，還有竹籩、木豆和大俎。萬舞場面盛大，孝順的子孫得到福慶。願神使您興旺而昌盛，使您長壽而安好，保有那東方的土地，使魯國長久存在。它不虧損，不崩塌，不震盪，不翻騰。願您與最長壽的人為伴，像山岡、像丘陵一樣長久。
    readings:
      - {lemma: 犧, pinyin: suō}
  - first: 029-31a.2
    last: 029-32a.1
    opening: 公車千乘
    lines:
      - {last: 029-31a.4, translation: {lines: 2656-2658, endsBefore: His footmen}}
      - {last: 029-31a.7, translation: {lines: 2658-2660, startsAt: His footmen, endsBefore: To deal}}
      - {last: 029-31a.10, translation: {lines: 2660-2662, startsAt: To deal, endsBefore: (The spirits}}
      - {last: 029-31a.12, translation: {lines: '2662,2683', startsAt: (The spirits, endsBefore: The hoary}}
      - {last: 029-31a.14, translation: {lines: 2683-2684, startsAt: The hoary, endsBefore: They shall}}
      - {last: 029-31a.16, translation: {lines: 2684-2685, startsAt: They shall, endsBefore: For myriads}}
      - {last: 029-32a.1, translation: {lines: 2685-2686, startsAt: For myriads}}
    vernacular: 魯公有兵車一千輛，矛上飾著紅纓，弓上纏著綠繩，每輛車配兩支矛、兩張弓。魯公有步兵三萬人，頭盔上用紅線綴著貝殼，大隊人馬一層又一層。他們抗擊戎狄，懲罰楚國和舒國，沒有誰敢抵擋我們。願神使您昌盛而興旺，使您長壽而富有。頭髮轉黃、背生斑紋的老人，都能在高年為您效力。願神使您昌盛而強大，使您年高而康健，活到千年萬年，長壽而沒有災害。
    readings:
      - {lemma: 重, pinyin: chóng}
      - {lemma: 台, pinyin: tái, reason: {zh: 通「鮐」, en: 'For 鮐: the mottled back of old age'}}
  - first: 029-32a.2
    last: 029-33a.1
    opening: 泰山巖巖
    lines:
      - {last: 029-32a.3, translation: '2688'}
      - {last: 029-32a.5, translation: {lines: 2689-2690, endsBefore: Even the}}
      - {last: 029-32a.7, translation: {lines: 2690-2691, startsAt: Even the, endsBefore: All will}}
      - {last: 029-33a.1, translation: {lines: 2691-2692, startsAt: All will}}
    vernacular: 泰山高大險峻，是魯國所仰望的。我們擁有龜山和蒙山，又把疆土擴展到極東的地方，一直到達海邊的邦國，淮夷也前來會盟。沒有誰不相率服從，這都是魯侯的功勞。
    variants:
      - lemma: 詹
        kind: textual
        text: 瞻
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「瞻」，可知「詹」是仰望的意思；毛傳則解作「至」。
          en: The Kaowen’s old copy has 瞻, “to look up to.” Mao instead glosses 詹 as “to reach.”
  - first: 029-33a.2
    last: 029-34a.1
    opening: 保有鳧繹
    lines:
      - {last: 029-33a.3, translation: {lines: 2694-2695, endsBefore: Even to}}
      - {last: 029-33a.5, translation: {lines: 2695-2696, startsAt: Even to, endsBefore: And those}}
      - {last: 029-33a.7, translation: {lines: 2696-2697, startsAt: And those, endsBefore: Not one}}
      - {last: 029-34a.1, translation: {lines: 2697-2699, startsAt: Not one}}
    vernacular: 我們保有鳧山和嶧山，又把疆土擴展到徐人居住的地方，一直到達海邊的邦國，以及淮夷和蠻貊各族。還有那南方的夷人，沒有誰不相率服從。沒有誰敢不應命，全都順從魯侯。
    variants:
      - lemma: 繹
        kind: textual
        text: 嶧
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記此字又作「嶧」，從山，即魯國南面的嶧山。
          en: 'The Shiwen records 嶧, with the mountain radical: Mount Yi, south of the Lu capital.'
  - first: 029-34a.2
    last: 029-35a.1
    opening: 天錫公純
    lines:
      - {last: 029-34a.3, translation: {lines: '2701-2702,2718', endsBefore: He shall}}
      - {last: 029-34a.5, translation: {lines: 2718-2719, startsAt: He shall, endsBefore: Then shall}}
      - {last: 029-34a.7, translation: {lines: 2719-2720, startsAt: Then shall, endsBefore: With his excellent}}
      - {last: 029-34a.9, translation: {lines: 2720-2722, startsAt: With his excellent, endsBefore: Thus receiving}}
      - {last: 029-35a.1, translation: {lines: 2722-2723, startsAt: Thus receiving}}
    vernacular: 上天賜給魯公大福，使他長壽，保有魯國。他據有常邑和許邑，恢復了周公時的疆土。魯侯設宴，滿心歡喜，家有賢妻和高壽的母親。他與大夫和眾士相處和洽，國家因此得以保有。他已經得到許多福分，還要白髮轉黃，像孩童一樣再生新牙。
    readings:
      - {lemma: 兒, pinyin: ní, reason: {zh: 通「齯」, en: 'For 齯: teeth regrown in old age'}}
    variants:
      - lemma: 兒
        kind: textual
        text: 齯
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記字書作「齯」，專指老人牙齒落後再生的細齒；若照「兒」字讀，則是孩童般的牙齒。
          en: The Shiwen notes 齯, a word for small teeth regrown in old age. Read as written, 兒 gives “a child’s teeth.”
  - first: 029-35a.2
    last: 029-36a.1
    opening: 徂來之松
    lines:
      - {last: 029-35a.3, translation: {lines: '2725', endsBefore: Were cut}}
      - {last: 029-35a.5, translation: {lines: 2725-2726, startsAt: Were cut}}
      - {last: 029-35a.8, translation: {lines: 2727-2728, endsBefore: The work}}
      - {last: 029-36a.1, translation: {lines: 2728-2730, startsAt: The work}}
    vernacular: 徂來山上的松樹，新甫山上的柏樹，把它們砍下來，剖開來，按八尺、一尺的長短量好。松木的方椽又粗又大，正殿十分宏偉，新廟高大壯麗。這是奚斯所營造的，又長又大，順應了萬民的心願。
    readings:
      - {lemma: 度, pinyin: duó}
