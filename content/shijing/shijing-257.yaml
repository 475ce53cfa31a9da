section: shijing-da-ya-dang
title: {zh: 桑柔, en: The Tender Mulberry}
aliases: [進退維谷, 誰生厲階, 我生不辰, Sang Rou]
author: {zh: 芮良夫（舊說）, en: Rui Liangfu (traditional attribution)}
translationSource: corpus/shijing/shijing262.txt
introduction:
  zh: 以被捋光葉子的桑樹比喻受盡搜刮的人民，痛陳國家的危亂。《毛詩序》的傳統說法認為是芮伯諷刺厲王，《左傳》也稱之為芮良夫之詩。前八章說亂象，後八章責同僚；詩人認為百姓作亂是被逼出來的，「進退維谷」即出於此。
  en: A stripped mulberry stands for a plundered people. The Mao preface traditionally credits the Earl of Rui, attacking King Li, and the Zuo Tradition agrees. Eight stanzas survey the disorder and eight accuse his colleagues; if the people turn violent, he says, they were driven to it.
anthology: 一棵桑樹本來濃蔭滿地，被人一把把捋光了，樹下的人便無處可躲。如今到處是兵車，沒有一國不亂，禍根是誰種下的？林中的鹿還成群結伴，我的同僚卻互相陷害，叫人進也不是，退也不是。百姓為什麼鋌而走險？是你們刻薄貪婪逼的。你們儘管說不關你們的事，我已經把這支歌作出來了。
corrections:
  - {segment: 025-29a.3, old: 旬，, new: 旬。, reason: Verse punctuation.}
  - {segment: 025-29a.4, old: 劉。, new: 劉，, reason: Verse punctuation.}
  - {segment: 025-29a.5, old: 民，, new: 民。, reason: Verse punctuation.}
  - {segment: 025-29a.6, old: 憂。, new: 憂，, reason: Verse punctuation.}
  - {segment: 025-29a.9, old: 矜。, new: 矜？, reason: Verse punctuation.}
  - {segment: 025-30a.8, old: 哀。, new: 哀，, reason: Verse punctuation.}
  - {segment: 025-31a.6, old: 維：, new: 維，, reason: Verse punctuation.}
  - {segment: 025-34a.7, old: 食；, new: 食。, reason: Verse punctuation.}
  - {segment: 025-35a.3, old: 王？, new: 王。, reason: Verse punctuation.}
  - {segment: 025-35a.7, old: 荒？, new: 荒。, reason: Verse punctuation.}
  - {segment: 025-36a.2, old: 君。, new: 君，, reason: Verse punctuation.}
  - {segment: 025-36a.6, old: 順。, new: 順，, reason: Verse punctuation.}
  - {segment: 025-37a.6, old: 言：, new: 言，, reason: Verse punctuation.}
  - {segment: 025-38a.1, old: 「, new: '', reason: Verse punctuation.}
  - {segment: 025-38a.2, old: 人。, new: 人，, reason: Verse punctuation.}
  - {segment: 025-38a.4, old: 人。, new: 人，, reason: Verse punctuation.}
  - {segment: 025-39a.2, old: 人。, new: 人，, reason: Verse punctuation.}
  - {segment: 025-39a.4, old: 心。, new: 心，, reason: Verse punctuation.}
  - {segment: 025-40a.4, old: 人。, new: 人，, reason: Verse punctuation.}
  - {segment: 025-40a.6, old: 順。, new: 順，, reason: Verse punctuation.}
  - {segment: 025-42a.2, old: 友。, new: 友，, reason: Verse punctuation.}
  - {segment: 025-43a.1, old: 赫？, new: 赫。, reason: Verse punctuation.}
  - {segment: 025-43a.5, old: 克？, new: 克。, reason: Verse punctuation.}
  - {segment: 025-44a.3, old: 寇，, new: 寇。, reason: Verse punctuation.}
  - {segment: 025-44a.4, old: 可。, new: 可，, reason: Verse punctuation.}
  - {segment: 025-44a.5, old: 詈，, new: 詈。, reason: Verse punctuation.}
translationCorrections:
  - {line: 128, old: emjoyment, new: enjoyment, reason: Misspelling.}
paragraphs:
  - first: 025-29a.2
    last: 025-29a.9
    opening: 菀彼桑柔
    lines:
      - {last: 025-29a.3, translation: 8-9}
      - {last: 025-29a.5, translation: 10-11}
      - {last: 025-29a.7, translation: 12-13}
      - {last: 025-29a.9, translation: 14-15}
    vernacular: 那桑樹茂盛柔嫩，樹下遍是濃蔭。一把把捋採，就枝葉凋殘，苦了樹下的人民。我心中的憂愁不能斷絕，悲愴已經很久了。那光明的蒼天，怎麼不憐憫我們？
    readings:
      - {lemma: 倉兄, pinyin: chuàng kuàng, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
      - {lemma: 填, pinyin: chén, reason: {zh: 通「塵」, en: 'For 塵: long-lasting'}}
    variants:
      - lemma: 兄
        kind: textual
        text: 況
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「況」；「倉兄」即「愴怳」，形容悲傷失意，與兄長無關。
          en: The Shiwen records 況. The two-syllable word means “sick at heart” and has nothing to do with brothers.
  - first: 025-30a.2
    last: 025-30a.9
    opening: 四牡騤騤
    lines:
      - {last: 025-30a.3, translation: 20-21}
      - {last: 025-30a.5, translation: 22-23}
      - {last: 025-30a.7, translation: 24-25}
      - {last: 025-30a.9, translation: 26-27}
    vernacular: 四匹公馬奔跑不停，鳥隼旗和龜蛇旗翻飛。禍亂發生，不能平息，沒有一國不遭破壞。人民沒有剩下多少，都遭了禍，像燒剩的灰燼。唉，真是可哀，國家的命運這樣危急。
  - first: 025-31a.2
    last: 025-32a.1
    opening: 國步蔑資
    lines:
      - {last: 025-31a.3, translation: 32-33}
      - {last: 025-31a.5, translation: 34-35}
      - {last: 025-31a.7, translation: 36-37}
      - {last: 025-32a.1, translation: 38-39}
    vernacular: 國家的命運沒有依靠，上天不扶助我們。沒有地方可以安身，要走又能往哪裡去？君子是國家的維繫，存心本不爭權奪利。是誰造出這禍亂的階梯，到如今還在為害？
  - first: 025-32a.2
    last: 025-32a.9
    opening: 憂心慇慇
    lines:
      - {last: 025-32a.3, translation: 44-45}
      - {last: 025-32a.5, translation: 46-47}
      - {last: 025-32a.7, translation: 48-49}
      - {last: 025-32a.9, translation: 50-51}
    vernacular: 我憂心忡忡，懷念我的鄉土家園。我生得不是時候，碰上上天的盛怒。從西邊到東邊，沒有安定的住處。我遭遇的苦難太多，我們的邊疆十分危急。
    variants:
      - lemma: 圉
        kind: textual
        text: 禦
        witness: jingdian-shiwen
        note:
          zh: 鄭玄把「圉」改讀為「禦」，指抵禦敵寇；毛傳解作邊陲。
          en: Zheng Xuan emends to 禦, defense against raiders. Mao takes 圉 as “frontier.”
  - first: 025-33a.2
    last: 025-34a.1
    opening: 為謀為毖
    lines:
      - {last: 025-33a.3, translation: 56-57}
      - {last: 025-33a.5, translation: 58-59}
      - {last: 025-33a.7, translation: 60-61}
      - {last: 025-34a.1, translation: 62-63}
    vernacular: 好好謀劃，謹慎從事，禍亂的情形才會減輕。我告訴你要憂國恤民，教導你按才能排定爵位。誰能拿著滾燙的東西，而不用水沖洗？這樣下去怎麼能好，只會一起淹死罷了。
  - first: 025-34a.2
    last: 025-34a.9
    opening: 如彼遡風
    lines:
      - {last: 025-34a.3, translation: 68-69}
      - {last: 025-34a.5, translation: 70-71}
      - {last: 025-34a.7, translation: 72-73}
      - {last: 025-34a.9, translation: 74-75}
    vernacular: 就像那迎著風走，實在叫人喘不過氣。人們本有上進的心，卻使他們做不到。只好去愛這耕種收割，同農民一起出力，來代替俸祿。耕種收割才是寶，自食其力才是好。
    readings:
      - {lemma: 好, context: 好是, pinyin: hào}
  - first: 025-35a.2
    last: 025-36a.1
    opening: 天降喪亂
    lines:
      - {last: 025-35a.3, translation: 80-81}
      - {last: 025-35a.5, translation: 82-83}
      - {last: 025-35a.6, translation: {supplied: Grief and pain for the central states!}}
      - {last: 025-35a.7, translation: '84'}
      - {last: 025-36a.1, translation: 85-86}
    vernacular: 上天降下死喪禍亂，要滅掉我們所立的王。降下這些害蟲，莊稼全都遭了病。可哀可痛啊，這國中，到處接連著一片荒蕪。我已經沒有力氣，來感動那蒼天。
    readings:
      - {lemma: 痒, pinyin: yáng, reason: {zh: 病, en: Illness; to be harmed}}
  - first: 025-36a.2
    last: 025-36a.9
    opening: 維此惠君
    lines:
      - {last: 025-36a.3, translation: 91-92}
      - {last: 025-36a.5, translation: 93-94}
      - {last: 025-36a.7, translation: 95-96}
      - {last: 025-36a.9, translation: 97-98}
    vernacular: 只有這順理的君主，是人民所仰望的。他存心光明，謀劃周遍，慎重地考察他的輔臣。那不順理的君主，只認為自己好。自有一副心腸，使人民全都迷惑發狂。
    readings:
      - {lemma: 相, pinyin: xiàng}
  - first: 025-37a.2
    last: 025-38a.1
    opening: 瞻彼中林
    lines:
      - {last: 025-37a.3, translation: 103-104}
      - {last: 025-37a.5, translation: 105-106}
      - {last: 025-38a.1, translation: 107-108}
    vernacular: 看那樹林之中，鹿成群結隊。朋友之間卻互相讒毀，不以善意相待。人們有句話：前進後退都是絕路。
  - first: 025-38a.2
    last: 025-39a.1
    opening: 維此聖人
    lines:
      - {last: 025-38a.3, translation: 113-114}
      - {last: 025-38a.5, translation: 115-116}
      - {last: 025-39a.1, translation: 117-118}
    vernacular: 只有這聖明的人，能看到百里之遠。那愚昧的人，反而狂妄自喜。不是我不能說，為什麼這樣畏懼顧忌？
  - first: 025-39a.2
    last: 025-40a.1
    opening: 維此良人
    lines:
      - {last: 025-39a.3, translation: 123-124}
      - {last: 025-39a.5, translation: 125-126}
      - {last: 025-40a.1, translation: 127-128}
    vernacular: 這善良的人，不去尋求，不去進用。那殘忍的人，卻一再眷顧。人民之所以想作亂，難道是甘願受苦受害？
  - first: 025-40a.2
    last: 025-40a.7
    opening: 大風有隧
    lines:
      - {last: 025-40a.3, translation: 133-134}
      - {last: 025-40a.5, translation: 135-136}
      - {last: 025-40a.7, translation: 137-138}
    vernacular: 大風有它的來路，來自空曠的大山谷。這善良的人，所作所為都合乎善道。那不順理的人，走的是污穢的路。
    variants:
      - lemma: 大
        context: 大風
        kind: textual
        text: 泰
        witness: shi-kao
        note:
          zh: 《爾雅》注引作「泰風」，指西風，鄭玄也這樣讀；毛傳一派解作大風。
          en: The Erya commentary quotes 泰, making it the west wind, as Zheng Xuan also reads. Mao’s school understands a great wind.
      - lemma: 征
        kind: textual
        text: 往
        witness: shi-kao
        note:
          zh: 《韓詩外傳》引作「往以中垢」，「往」與「征」都是行走。
          en: The Hanshi waizhuan quotes 往, like 征 a verb of going.
  - first: 025-41a.2
    last: 025-42a.1
    opening: 大風有隧
    lines:
      - {last: 025-41a.3, translation: 143-144}
      - {last: 025-41a.5, translation: 145-146}
      - {last: 025-42a.1, translation: 147-148}
    vernacular: 大風有它的來路，貪婪的人敗壞同類。聽到順耳的話就應答，聽到勸諫的話就像醉了。不任用那些好人，反而使我顯得悖逆。
  - first: 025-42a.2
    last: 025-43a.1
    opening: 嗟爾朋友
    lines:
      - {last: 025-42a.3, translation: 153-154}
      - {last: 025-42a.5, translation: 155-156}
      - {last: 025-43a.1, translation: 157-158}
    vernacular: 唉，你們這些朋友，我難道不了解你們而作這首詩？就像那飛鳥，有時也會被射中捉住。我本是去庇護你們，你們反而來威嚇我。
    readings:
      - {lemma: 陰, pinyin: yìn, reason: {zh: 通「蔭」, en: 'For 蔭: to shelter'}}
      - {lemma: 女, pinyin: rǔ}
    variants:
      - lemma: 赫
        kind: textual
        text: 嚇
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「嚇」，即怒聲拒人，並引《莊子》為證。
          en: The Shiwen records 嚇, to scare off with a cry, and cites Zhuangzi for the usage.
  - first: 025-43a.2
    last: 025-44a.1
    opening: 民之罔極
    lines:
      - {last: 025-43a.3, translation: 163-164}
      - {last: 025-43a.5, translation: 165-166}
      - {last: 025-44a.1, translation: 167-168}
    vernacular: 人民沒有了準則，是因為當政的人刻薄，慣於背棄。做對人民不利的事，好像唯恐做不到。人民走上邪路，是因為當政的人爭著使用暴力。
    variants:
      - lemma: 涼
        kind: textual
        text: 諒
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「諒」，即誠信，與鄭玄的讀法相合；毛傳把「涼」解作刻薄。
          en: The Kaowen’s old copy has 諒, “trusting,” as Zheng Xuan reads it. Mao takes 涼 as “mean.”
  - first: 025-44a.2
    last: 025-45a.1
    opening: 民之未戾
    lines:
      - {last: 025-44a.3, translation: 173-174}
      - {last: 025-44a.5, translation: 175-176}
      - {last: 025-45a.1, translation: 177-178}
    vernacular: 人民不得安定，是因為當政的人像盜賊一樣掠奪。我誠懇地說這樣不行，你們反而在背後大罵。雖然你們說「不是我做的」，我已經給你們作了這首歌。
