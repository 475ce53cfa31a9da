section: shijing-xiao-ya-jie-nan-shan
title: {zh: 小弁, en: The Happy Crows, pinyin: xiǎo pán}
aliases: [桑梓, 屬垣有耳, 維桑與梓, Xiao Pan]
translationSource: corpus/shijing/shijing202.txt
introduction:
  zh: 被父親聽信讒言而放逐的兒子，訴說無處可告的悲哀。《毛詩序》的傳統說法認為是幽王太子宜臼的師傅所作；另有尹吉甫之子伯奇一說。鴉、鹿、雉都有伴侶，自己卻像漂舟、病樹。以「桑梓」稱故鄉即出於此。
  en: A son driven out by a father who believed slander pours out his grief. The Mao preface traditionally attributes it to the tutor of King You’s deposed heir. Crows, deer and pheasants have company, while he is a drifting boat. His parents’ mulberry and catalpa became a name for home.
anthology: 烏鴉成群地飛回窩去，只有他無家可歸。見到父母種的桑樹梓樹，他都要恭恭敬敬，怎麼會不敬愛父母本人？可是父親聽起讒言來，就像接過一杯敬酒，問也不問便把罪名加在他頭上。落網的兔子還有人放，路邊的死人還有人埋，父親卻這樣忍心。他想不通：我到底做錯了什麼？
corrections:
  - {segment: 019-70a.6, old: 天，, new: 天？, reason: Verse punctuation.}
  - {segment: 019-72a.7, old: 裏？, new: 裏。, reason: Verse punctuation.}
  - {segment: 019-78a.1, old: 後。, new: 後？, reason: Verse punctuation.}
translationCorrections:
  - {line: 70, old: One the road, new: On the road, reason: Transcription error.}
paragraphs:
  - first: 019-70a.2
    last: 019-71a.1
    opening: 弁彼鸒斯
    lines:
      - {last: 019-70a.3, translation: 8-9}
      - {last: 019-70a.5, translation: 10-11}
      - {last: 019-70a.7, translation: 12-13}
      - {last: 019-71a.1, translation: 14-15}
    vernacular: 那快樂的烏鴉，成群地飛回窩去。人們沒有不幸福的，唯獨我遭受憂患。我哪裡得罪了上天？我的罪過是什麼？心裡的憂愁啊，叫我怎麼辦？
    readings:
      - {lemma: 弁, pinyin: pán, reason: {zh: 形容快樂。, en: Describes joy.}}
  - first: 019-71a.2
    last: 019-72a.1
    opening: 踧踧周道
    lines:
      - {last: 019-71a.3, translation: 20-21}
      - {last: 019-71a.5, translation: 22-23}
      - {last: 019-71a.7, translation: 24-25}
      - {last: 019-72a.1, translation: 26-27}
    vernacular: 平坦的大道，全長滿了茂密的野草。我的心裡憂傷，難受得像被舂擣。和衣躺下也不住長嘆，只因憂愁而衰老。心裡的憂愁啊，煩熱得像害了頭痛。
    readings:
      - {lemma: 踧踧, pinyin: dí dí, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
  - first: 019-72a.2
    last: 019-73a.1
    opening: 維桑與梓
    lines:
      - {last: 019-72a.3, translation: 32-33}
      - {last: 019-72a.5, translation: 34-35}
      - {last: 019-72a.7, translation: 36-37}
      - {last: 019-73a.1, translation: 38-39}
    vernacular: 見到父母種的桑樹和梓樹，一定要恭恭敬敬。沒有誰不敬仰父親，沒有誰不依戀母親。難道我不連著父親的毛髮？難道我不曾附著母親的腹心？上天生下我，我的好時運在哪裡？
    readings:
      - {lemma: 屬, pinyin: zhǔ}
    famousLines:
      - {lemma: 維桑與梓必恭敬止, english: Even the mulberry and catalpa they planted must be revered.}
  - first: 019-73a.2
    last: 019-73a.9
    opening: 菀彼柳斯
    lines:
      - {last: 019-73a.3, translation: 44-45}
      - {last: 019-73a.5, translation: 46-47}
      - {last: 019-73a.7, translation: 48-49}
      - {last: 019-73a.9, translation: 50-51}
    vernacular: 那柳樹多麼茂盛，知了在上面嘒嘒地叫。那潭水多麼深，荻草蘆葦長得密密的。我像那隨水漂流的船，不知道會漂到哪裡。心裡的憂愁啊，連和衣打盹都不能。
  - first: 019-74a.2
    last: 019-75a.1
    opening: 鹿斯之奔
    lines:
      - {last: 019-74a.3, translation: 56-57}
      - {last: 019-74a.5, translation: 58-59}
      - {last: 019-74a.7, translation: 60-61}
      - {last: 019-75a.1, translation: 62-63}
    vernacular: 鹿奔跑的時候，腳步舒緩，等著同伴。野雞在早晨鳴叫，尚且尋求牠的雌鳥。我像那得了病的樹，因病而沒有枝條。心裡的憂愁啊，難道沒有人知道？
    readings:
      - {lemma: 伎伎, pinyin: qí qí, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
      - {lemma: 朝, pinyin: zhāo}
      - {lemma: 壞, pinyin: huì, reason: {zh: 通「瘣」，樹木有病, en: 'For 瘣: diseased, of a tree'}}
    variants:
      - lemma: 壞
        kind: textual
        text: 瘣
        witness: shi-kao
        note:
          zh: 《說文》引作「瘣木」，指生病長瘤的樹；「壞」在此也是傷病的意思。
          en: The Shuowen quotes 瘣, a diseased, gnarled tree. 壞 has that sense here too.
  - first: 019-75a.2
    last: 019-76a.1
    opening: 相彼投兔
    lines:
      - {last: 019-75a.3, translation: 68-69}
      - {last: 019-75a.5, translation: 70-71}
      - {last: 019-75a.7, translation: 72-73}
      - {last: 019-76a.1, translation: 74-75}
    vernacular: 看那投進網裡的兔子，尚且有人先去放走牠。路上有死人，尚且有人去掩埋他。君子的居心，竟是這樣殘忍。心裡的憂愁啊，眼淚已經落下。
    readings:
      - {lemma: 相, pinyin: xiàng}
      - {lemma: 行, pinyin: háng}
    variants:
      - lemma: 墐
        kind: textual
        text: 殣
        witness: jingdian-shiwen
        note:
          zh: 《說文》作「殣」，專指掩埋路上的死者。
          en: The Shuowen has 殣, specifically the burial of someone who has died on the road.
  - first: 019-76a.2
    last: 019-77a.1
    opening: 君子信讒
    lines:
      - {last: 019-76a.3, translation: 80-81}
      - {last: 019-76a.5, translation: 82-83}
      - {last: 019-76a.7, translation: 84-85}
      - {last: 019-77a.1, translation: 86-87}
    vernacular: 君子相信讒言，就像接受別人敬的酒。君子不肯愛護我，不肯從容地查究。砍樹要拉住樹梢，劈柴要順著紋理。他卻放過那有罪的人，把罪名加在我身上。
    readings:
      - {lemma: 杝, pinyin: chǐ}
      - {lemma: 舍, pinyin: shě}
      - {lemma: 佗, pinyin: tuò}
  - first: 019-77a.2
    last: 019-78a.1
    opening: 莫高匪山
    lines:
      - {last: 019-77a.3, translation: 92-93}
      - {last: 019-77a.5, translation: 94-95}
      - {last: 019-77a.7, translation: 96-97}
      - {last: 019-78a.1, translation: 98-99}
    vernacular: 沒有高的不是山，沒有深的不是泉。君子不要輕易說話，有耳朵正貼在牆上。不要到我的魚梁上去，不要打開我的魚簍。我自身尚且不被容納，哪有工夫顧念我走後的事？
    readings:
      - {lemma: 屬, pinyin: zhǔ}
