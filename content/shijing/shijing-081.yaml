section: shijing-zheng-feng
title: {zh: 遵大路, en: Along the Highway}
aliases: [Zun Da Lu]
translationSource: corpus/shijing/shijing082.txt
introduction:
  zh: 在大路上拉住對方的衣袖，求他不要拋棄舊情。《毛詩序》的傳統說法認為鄭莊公失道，君子離去，國人挽留他們；朱熹以後多讀作女子留別情人。詩沒有前因，也沒有結果，只截取了從拉袖到拉手的一瞬。
  en: On the open road someone clutches a sleeve, then a hand, and pleads not to be cast off. The Mao preface traditionally hears the people begging good men not to leave Zheng; later readers hear a deserted lover. We are told neither the cause nor the outcome.
anthology: 他頭也不回地上了大路，她一路追出來，也顧不得來往的人看，一把扯住他的袖子。他還要走，她又緊緊抓住他的手，翻來覆去只有那兩句話：別討厭我，別嫌我醜；我們好了那麼久，你不能說斷就斷啊。路還長著，誰也不知道他停下了沒有。
corrections:
  - {segment: 007-40a.2, old: 大道, new: 大路, reason: Wrong character; sbck-shijing and siku-shijing agree on the correction.}
  - {segment: 007-40a.1, old: 也？, new: 也。, reason: Verse punctuation.}
  - {segment: 007-40a.4, old: 也？, new: 也。, reason: Verse punctuation.}
paragraphs:
  - first: 007-39a.2
    last: 007-40a.1
    opening: 遵大路兮
    lines:
      - {last: 007-39a.3, translation: 7-8}
      - {last: 007-40a.1, translation: 9-10}
    vernacular: 沿著大路走啊，我拉住你的衣袖啊。不要厭惡我啊，不要這樣快就拋棄舊情。
    readings:
      - {lemma: 惡, pinyin: wù}
  - first: 007-40a.2
    last: 007-40a.4
    opening: 遵大路兮
    lines:
      - {last: 007-40a.2, translation: 14-15}
      - {last: 007-40a.4, translation: 16-17}
    vernacular: 沿著大路走啊，我拉住你的手啊。不要嫌我醜啊，不要這樣快就拋棄舊好。
    readings:
      - {lemma: 好, pinyin: hào}
    variants:
      - lemma: 魗
        kind: graphic
        text: 醜
        note:
          zh: 「魗」是「醜」的異體。鄭玄解作嫌惡，毛傳則解作拋棄。
          en: 魗 is another form of 醜, “ugly.” Zheng Xuan takes it as “to loathe,” Mao as “to discard.”
