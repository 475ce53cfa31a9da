section: shijing-xiao-ya-lu-ming
title: {zh: 伐木, en: Felling Trees}
aliases: [嚶鳴求友, 喬遷, 出谷遷喬, Fa Mu]
translationSource: corpus/shijing/shijing166.txt
introduction:
  zh: 宴請朋友故舊的樂歌，從鳥鳴求友說到人不可無友。《毛詩序》的傳統說法認為上自天子，下至庶人，沒有不靠朋友而能有成的。首章說理，次章備宴，末章連用「我」字收句，已是酒酣起舞的聲調；「喬遷」一詞出於此。
  en: A bird calls for its companion; how can a person do without friends? The Mao preface traditionally calls this a song for feasting friends and old acquaintances. It moves from reflection to preparations, and ends in the rhythm of drums and dancing.
anthology: 斧聲丁丁，驚起一隻鳥，從深谷飛上高樹，還不住地叫著找同伴。鳥尚且如此，何況是人？於是主人濾好酒，宰了肥羊，把院子掃得乾乾淨淨，去請叔伯和舅父：寧可他們有事不來，也不能是我禮數不到。人們傷和氣，往往只為一口乾糧。趁今天有空，敲起鼓，跳起舞，喝吧。
corrections:
  - {segment: 016-36a.2, old: 丁。, new: 丁，, reason: Verse punctuation.}
  - {segment: 016-37a.3, old: 聲；, new: 聲。, reason: Verse punctuation.}
  - {segment: 016-38a.2, old: 許。, new: 許，, reason: Verse punctuation.}
  - {segment: 016-39a.2, old: 埽。, new: 埽，, reason: Verse punctuation.}
paragraphs:
  - first: 016-36a.2
    last: 016-37a.7
    opening: 伐木丁丁
    lines:
      - {last: 016-36a.3, translation: 8-9}
      - {last: 016-36a.5, translation: 10-11}
      - {last: 016-36a.7, translation: 12-13}
      - {last: 016-37a.3, translation: 14-15}
      - {last: 016-37a.5, translation: 16-17}
      - {last: 016-37a.7, translation: 18-19}
    vernacular: 砍樹的聲音丁丁響，鳥兒嚶嚶地叫。牠從幽深的山谷飛出，遷到高大的樹上。牠嚶嚶地鳴叫，是尋求朋友的聲音。看那鳥兒，尚且發出求友的叫聲。何況是人，怎能不尋求朋友？神明聽到了，也會賜給和樂與安寧。
    readings:
      - {lemma: 相, pinyin: xiàng}
    famousLines:
      - {lemma: 出自幽谷遷于喬木, english: It comes out of the dark valley and moves to a tall tree.}
      - {lemma: 嚶其鳴矣求其友聲, english: '“Ying,” it sings, calling for the voice of a friend.'}
  - first: 016-38a.2
    last: 016-40a.1
    opening: 伐木許許
    lines:
      - {last: 016-38a.3, translation: 24-25}
      - {last: 016-38a.5, translation: 26-27}
      - {last: 016-39a.1, translation: 28-29}
      - {last: 016-39a.3, translation: 30-31}
      - {last: 016-39a.5, translation: '32'}
      - {last: 016-40a.1, translation: 33-34}
    vernacular: 砍樹的人呼呼地喊，濾過的酒多麼甘美。已經備好肥嫩的羊羔，用來邀請同姓的各位長輩。寧可他們碰巧不能來，也不要說我沒有顧念。啊，屋子灑掃得多麼明淨，擺上了八簋食物。已經備好肥壯的公羊，用來邀請異姓的各位長輩。寧可他們碰巧不能來，也不要說我有過失。
    readings:
      - {lemma: 寧, context: 父寧, pinyin: nìng}
      - {lemma: 於, pinyin: wū}
      - {lemma: 寧, context: 舅寧, pinyin: nìng}
  - first: 016-40a.2
    last: 016-42a.1
    opening: 伐木于阪
    lines:
      - {last: 016-40a.3, translation: 39-40}
      - {last: 016-40a.5, translation: 41-42}
      - {last: 016-40a.7, translation: 43-44}
      - {last: 016-41a.3, translation: 45-46}
      - {last: 016-41a.5, translation: 47-48}
      - {last: 016-42a.1, translation: 49-50}
    vernacular: 在山坡上砍樹，濾過的酒滿滿的。竹籩木豆擺得整整齊齊，兄弟們不要疏遠。人們失去情誼，往往因一口乾糧而生出過錯。有酒我就濾清，沒有酒我就去買。我坎坎地擊鼓，我翩翩地起舞。趁著我有空閒，來喝這清酒吧。
    readings:
      - {lemma: 乾, pinyin: gān}
      - {lemma: 蹲蹲, pinyin: cún cún, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
    variants:
      - lemma: 湑
        context: 湑我
        kind: textual
        text: 醑
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作酉旁的「醑」，同指濾去渣滓的酒。
          en: The Shiwen records 醑, with the wine radical, likewise for strained wine.
