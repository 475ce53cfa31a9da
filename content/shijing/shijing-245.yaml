section: shijing-da-ya-sheng-min
title: {zh: 生民, en: The Birth of Our People}
aliases: [姜嫄, 后稷, 履帝武敏, Sheng Min]
translationSource: corpus/shijing/shijing250.txt
introduction:
  zh: 周人始祖后稷的傳說：姜嫄踩了上帝的腳印而懷孕，孩子三次被棄而不死，長大後善種五穀，創立祭祀。《毛詩序》的傳統說法認為意在尊祖，推后稷以配天。前三章是神話，後五章是農事；第五章連用十個「實」字寫莊稼生長。
  en: Jiang Yuan steps in the Lord on High’s footprint and bears Hou Ji, who survives three abandonments to become the first farmer. The Mao preface traditionally says it honors the ancestor who shares Heaven’s sacrifices. Myth gives way to close observation of growing grain and of the first offering.
anthology: 姜嫄在野外踩到一個巨大的腳印，心裡一動，就懷了孕。她害怕，把生下的孩子丟在小巷，牛羊來餵他；丟到樹林，正碰上砍柴的人；丟在冰上，大鳥用翅膀蓋住他。這孩子剛會爬就愛種東西，種什麼都長得好。他就是后稷，把良種分給大家，又用新穀祭天，周人從此一直祭到今天。
corrections:
  - {segment: 024-3a.10, old: 育。, new: 育，, reason: Verse punctuation.}
  - {segment: 024-4a.8, old: 祀。, new: 祀，, reason: Verse punctuation.}
  - {segment: 024-5a.9, old: 矣，, new: 矣。, reason: Verse punctuation.}
  - {segment: 024-8a.2, old: 種：, new: 種，, reason: Verse punctuation.}
  - {segment: 024-9a.7, old: 惟：, new: 惟，, reason: Verse punctuation.}
  - {segment: 024-9a.8, old: 脂。, new: 脂，, reason: Verse punctuation.}
  - {segment: 024-9a.10, old: 烈。, new: 烈，, reason: Verse punctuation.}
  - {segment: 024-10a.6, old: 時。, new: 時，, reason: Verse punctuation.}
  - {segment: 024-10a.7, old: 祀，, new: 祀。, reason: Verse punctuation.}
paragraphs:
  - first: 024-3a.2
    last: 024-3a.11
    opening: 厥初生民
    lines:
      - {last: 024-3a.3, translation: 8-9}
      - {last: 024-3a.6, translation: 10-12}
      - {last: 024-3a.8, translation: 13-14}
      - {last: 024-3a.11, translation: 15-17}
    vernacular: 當初生下周人的，就是姜嫄。她是怎樣生下周人的？她能誠心祭天，能虔敬祭祀，來消除沒有兒子的不祥。她踩了上帝腳印的大拇指，心有所感，就在那裡停下休息。於是懷了孕，於是謹慎自持，於是生產，於是養育，這就是后稷。
    readings:
      - {lemma: 震, pinyin: shēn, reason: {zh: 通「娠」, en: 'For 娠: pregnant'}}
  - first: 024-4a.2
    last: 024-4a.9
    opening: 誕彌厥月
    lines:
      - {last: 024-4a.3, translation: 22-23}
      - {last: 024-4a.5, translation: 24-25}
      - {last: 024-4a.7, translation: 26-27}
      - {last: 024-4a.9, translation: 28-29}
    vernacular: 她懷胎滿了月份，頭一胎生得像小羊落地一樣順利。產門沒有破，沒有裂，沒有災，沒有害。這顯示出他的靈異，上帝難道不安寧？難道不安享她的祭祀？就這樣平安地生下了兒子。
    readings:
      - {lemma: 達, pinyin: tà, reason: {zh: 通「羍」, en: 'For 羍: a lamb'}}
      - {lemma: 副, pinyin: pì}
      - {lemma: 菑, pinyin: zāi, reason: {zh: 通「災」, en: 'For 災: harm'}}
  - first: 024-5a.2
    last: 024-6a.1
    opening: 誕寘之隘
    lines:
      - {last: 024-5a.3, translation: 35-36}
      - {last: 024-5a.5, translation: 37-38}
      - {last: 024-5a.7, translation: 39-40}
      - {last: 024-5a.9, translation: 41-42}
      - {last: 024-6a.1, translation: 43-44}
    vernacular: 把他丟在狹窄的小巷，牛羊來庇護他，餵養他。把他丟在平原的樹林，正碰上有人來砍樹。把他丟在寒冷的冰上，鳥用翅膀遮蓋他。鳥後來飛走了，后稷呱呱地哭起來。哭聲又長又響，滿路都聽得見。
  - first: 024-6a.2
    last: 024-6a.9
    opening: 誕實匍匐
    lines:
      - {last: 024-6a.4, translation: 50-52}
      - {last: 024-6a.6, translation: 53-54}
      - {last: 024-6a.9, translation: 55-57}
    vernacular: 他剛會爬行，就聰明懂事，能自己找東西吃。他種起大豆，大豆長得茂盛。禾穗沉甸甸地下垂，麻和麥子密密層層，大瓜小瓜果實纍纍。
    readings:
      - {lemma: 嶷, pinyin: nì}
      - {lemma: 唪唪, pinyin: běng běng, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
  - first: 024-7a.2
    last: 024-8a.1
    opening: 誕后稷之
    lines:
      - {last: 024-7a.3, translation: 62-63}
      - {last: 024-7a.5, translation: 64-65}
      - {last: 024-7a.7, translation: 66-67}
      - {last: 024-7a.9, translation: 68-69}
      - {last: 024-8a.1, translation: 70-71}
    vernacular: 后稷種莊稼，有幫助它生長的辦法。除去那茂密的雜草，種下金黃的良種。種子發芽了，含苞了，苗出齊了，長高了。拔節了，抽穗了，穀粒堅實了，飽滿了。穗子下垂了，收成豐碩了，他就在邰地建立了家室。
    readings:
      - {lemma: 相, pinyin: xiàng}
      - {lemma: 種, context: 種之, pinyin: zhòng}
    variants:
      - lemma: 茀
        kind: textual
        text: 拂
        witness: shi-kao
        note:
          zh: 《詩攷》記韓詩作「拂厥豐草」，是除去茂草；毛傳解「茀」為治。
          en: The Shikao gives 拂 for the Han school, clearing away the rank grass; Mao glosses 茀 as “to put in order.”
  - first: 024-8a.2
    last: 024-8a.10
    opening: 誕降嘉種
    lines:
      - {last: 024-8a.4, translation: 76-78}
      - {last: 024-8a.6, translation: 79-80}
      - {last: 024-8a.10, translation: 81-83}
    vernacular: 上天降下好種子，有黑黍，有一殼兩粒的黑黍，有紅苗的穀，有白苗的穀。遍地種上那兩種黑黍，收割下來，堆在田裡。遍地種上紅苗白苗的穀，挑著背著，運回家去開始祭祀。
    readings:
      - {lemma: 恆, context: 芑恆, pinyin: gèng}
      - {lemma: 恆, context: 畝恆, pinyin: gèng}
  - first: 024-9a.2
    last: 024-9a.11
    opening: 誕我祀如
    lines:
      - {last: 024-9a.4, translation: 88-90}
      - {last: 024-9a.6, translation: 91-92}
      - {last: 024-9a.9, translation: 93-95}
      - {last: 024-9a.11, translation: 96-97}
    vernacular: 我們的祭祀是怎樣的？有人舂米，有人舀米，有人簸糠，有人搓米。淘米的聲音叟叟響，蒸飯的熱氣騰騰升。於是商量，於是思慮，取來香蒿，和著油脂燒，取來公羊祭路神。又是燒，又是烤，來祈求來年興旺。
    readings:
      - {lemma: 揄, pinyin: yóu, reason: {zh: 通「舀」, en: 'For 舀: to scoop'}}
      - {lemma: 叟叟, pinyin: sōu sōu, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
    variants:
      - lemma: 揄
        kind: textual
        text: 舀
        witness: jingdian-shiwen
        note:
          zh: 《說文》作「舀」，即從臼裡把米取出；「揄」在此讀yóu。
          en: The Shuowen has 舀, to scoop grain from the mortar; 揄 is read yóu here.
  - first: 024-10a.2
    last: 024-11a.1
    opening: 卬盛于豆
    lines:
      - {last: 024-10a.3, translation: 102-103}
      - {last: 024-10a.5, translation: 104-105}
      - {last: 024-10a.7, translation: 106-107}
      - {last: 024-11a.1, translation: 108-109}
    vernacular: 我把祭品盛在木豆裡，盛在木豆和瓦登裡。那香氣剛剛升起，上帝就安然享用。這濃郁的香氣實在美好，后稷開創了祭祀。幸而沒有什麼罪過和悔恨，一直延續到今天。
    readings:
      - {lemma: 盛, pinyin: chéng}
    variants:
      - lemma: 肇
        kind: textual
        text: 兆
        witness: liji-033
        note:
          zh: 《禮記·表記》引作「兆祀」。「兆」可指郊外祭壇的界域，「肇」則是開始。
          en: The Rites quotes 兆, which can mean the precinct of an altar. 肇 means “to begin.”
