section: shijing-xiao-ya-gu-feng
title: {zh: 楚茨, en: Thick Thorns}
aliases: [子子孫孫, 濟濟蹌蹌, Chu Ci]
translationSource: corpus/shijing/shijing214.txt
introduction:
  zh: 完整記述豐收後祭祖的過程：備牲、獻祭、祝官傳達神意、送尸，直到族人私宴。《毛詩序》的傳統說法認為君子追思古代，藉以諷刺幽王。「尸」是代祖先受祭的活人，「孝孫」是主祭者；此詩是了解周代祭禮的重要材料。
  en: An ancestral sacrifice is followed from the harvest to the family feast afterward. The Mao preface traditionally reads it as nostalgia that shames King You. A living impersonator eats for the dead, and an invocator reports their satisfaction; few texts show Zhou worship so fully.
anthology: 先人除去荊棘，我們才有滿倉的黍稷。到了祭祖那天，有人宰牛羊，有人掌灶火，主婦安靜地擺好一只只食器。代表祖先的人吃飽喝足，祝官便傳話：神很滿意，賜你百福。鐘鼓送走了神，撤下祭品，叔伯兄弟才坐下來自家人吃一頓。臨散時老少一齊叩頭：願子子孫孫，永遠這樣辦下去。
corrections:
  - {segment: 020-68a.11, old: 祀，, new: 祀。, reason: Verse punctuation.}
  - {segment: 020-69a.2, old: 蹌。, new: 蹌，, reason: Verse punctuation.}
  - {segment: 020-69a.10, old: 饗，, new: 饗。, reason: Verse punctuation.}
  - {segment: 020-70a.11, old: 格：, new: 格，, reason: Verse punctuation.}
  - {segment: 020-71a.2, old: 矣。, new: 矣，, reason: Verse punctuation.}
  - {segment: 020-71a.5, old: 孫，, new: 孫。, reason: Verse punctuation.}
  - {segment: 020-72a.5, old: 告：, new: 告。, reason: Verse punctuation.}
translationCorrections:
  - {line: 36, old: descendent, new: descendant, reason: Misspelling.}
  - {line: 65, old: descendent, new: descendant, reason: Misspelling.}
  - {line: 81, old: descendent, new: descendant, reason: Misspelling.}
paragraphs:
  - first: 020-68a.2
    last: 020-69a.1
    opening: 楚楚者茨
    lines:
      - {last: 020-68a.3, translation: 9-10}
      - {last: 020-68a.5, translation: 11-12}
      - {last: 020-68a.7, translation: 13-14}
      - {last: 020-68a.9, translation: 15-16}
      - {last: 020-68a.11, translation: 17-18}
      - {last: 020-69a.1, translation: 19-20}
    vernacular: 密密叢叢的是蒺藜，要除去它的刺。從古以來為什麼這樣做？為了我們能種黍稷。我們的黍子多麼茂盛，我們的稷子多麼整齊。我們的糧倉已經裝滿，我們的露天穀囤數以億計。用它做成酒食，用來獻神，用來祭祀。請尸安坐，勸尸進食，來祈求大福。
    readings:
      - {lemma: 與與, pinyin: yú yú, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
  - first: 020-69a.2
    last: 020-70a.1
    opening: 濟濟蹌蹌
    lines:
      - {last: 020-69a.4, translation: 27-29}
      - {last: 020-69a.6, translation: 30-31}
      - {last: 020-69a.8, translation: 32-33}
      - {last: 020-69a.10, translation: 34-35}
      - {last: 020-70a.1, translation: 36-38}
    vernacular: 人們儀容莊重，步履有節，把你的牛羊洗刷乾淨，拿去舉行冬祭和秋祭。有人剝皮，有人烹煮，有人陳設，有人捧獻。祝官在廟門內祭告，祭祀的事十分周備。先祖於是降臨，神靈於是享用。孝孫得到吉慶，神用大福來回報，萬年長壽，沒有止境。
    readings:
      - {lemma: 亨, pinyin: pēng}
  - first: 020-70a.2
    last: 020-71a.1
    opening: 執爨踖踖
    lines:
      - {last: 020-70a.4, translation: 45-47}
      - {last: 020-70a.6, translation: 48-49}
      - {last: 020-70a.8, translation: 50-51}
      - {last: 020-70a.10, translation: 52-53}
      - {last: 020-71a.1, translation: 54-56}
    vernacular: 掌灶的人恭敬敏捷，俎上盛的肉非常大，有的是燒的，有的是烤的。主婦安靜恭謹，擺出的食器非常多。來的是賓，是客，主客互相敬酒，交錯往來。禮儀全都合乎法度，談笑全都恰到好處。神靈於是來到，用大福來回報，以萬年長壽作酬答。
    variants:
      - lemma: 儀
        kind: textual
        text: 義
        witness: shi-kao
        note:
          zh: 《韓詩外傳》引作「禮義」；古時「義」字本有儀節的意思。
          en: The Hanshi waizhuan quotes 義, which in early usage could itself mean ceremonial form.
  - first: 020-71a.2
    last: 020-72a.1
    opening: 我孔熯矣
    lines:
      - {last: 020-71a.3, translation: 62-63}
      - {last: 020-71a.5, translation: 64-65}
      - {last: 020-71a.7, translation: 66-67}
      - {last: 020-71a.9, translation: 68-69}
      - {last: 020-71a.11, translation: 70-71}
      - {last: 020-72a.1, translation: 72-73}
    vernacular: 我們十分恭敬，行禮沒有差錯。祝官傳達神的話，前去賜福給孝孫：「你的祭祀芬芳馨香，神喜愛這些酒食。賜給你百樣的福，來得如期，合乎法度。你既整齊又敏捷，既端正又謹慎。永遠賜你最好的福，成萬成億。」
    readings:
      - {lemma: 熯, pinyin: rǎn}
    variants:
      - lemma: 苾
        kind: textual
        text: 馥
        witness: shi-kao
        note:
          zh: 《韓詩》作「馥芬」，薛君解「馥」為香，與「苾」同義。
          en: The Han text has 馥, explained by Master Xue as “fragrant,” a synonym of 苾.
  - first: 020-72a.2
    last: 020-72a.13
    opening: 禮儀既備
    lines:
      - {last: 020-72a.3, translation: 79-80}
      - {last: 020-72a.5, translation: 81-82}
      - {last: 020-72a.7, translation: 83-84}
      - {last: 020-72a.9, translation: 85-86}
      - {last: 020-72a.11, translation: 87-88}
      - {last: 020-72a.13, translation: 89-90}
    vernacular: 禮儀已經完備，鐘鼓已經奏響示意。孝孫回到原位，祝官宣告：「神都已經醉了。」尊貴的尸於是起身。敲鐘擊鼓送尸，神靈也就歸去。各位膳夫和主婦，撤去祭品毫不遲延。各位叔伯兄弟，都留下來參加家宴。
  - first: 020-73a.2
    last: 020-74a.1
    opening: 樂具入奏
    lines:
      - {last: 020-73a.3, translation: 96-97}
      - {last: 020-73a.5, translation: 98-99}
      - {last: 020-73a.7, translation: 100-101}
      - {last: 020-73a.9, translation: 102-103}
      - {last: 020-73a.11, translation: 104-105}
      - {last: 020-74a.1, translation: 106-107}
    vernacular: 樂隊都移進內堂演奏，讓大家安享祭後的福祿。你的菜餚已經端上，沒有人埋怨，全都歡慶。已經喝醉，已經吃飽，老老少少一齊叩頭：「神喜愛這些酒食，使您長壽。祭祀十分順當，十分合時，禮節都已盡到。願子子孫孫，永不廢棄，一直延續下去。」
    readings:
      - {lemma: 殽, pinyin: yáo}
