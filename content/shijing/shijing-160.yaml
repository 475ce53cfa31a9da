section: shijing-bin-feng
title: {zh: 狼跋, en: The Wolf Trips}
aliases: [跋前疐後, Lang Ba]
translationSource: corpus/shijing/shijing161.txt
introduction:
  zh: 《國風》的末篇。老狼前進踩到頸下的垂肉，後退又被尾巴絆住，那位公孫卻步履安詳。《毛詩序》的傳統說法認為讚美周公身處流言之中而不失其聖；今人也有讀作取笑肥胖貴族的。成語「跋前疐後」即出於此。
  en: The last of the Airs sets a stumbling old wolf beside a nobleman serene in red shoes. The Mao preface traditionally praises the Duke of Zhou, unshaken between rumor and royal distrust; some modern readers see a joke about a portly lord. The wolf became proverbial for a dilemma.
anthology: 一隻老狼往前走，就踩著自己下巴的垂肉；往後退，又絆著自己的尾巴。周公當年的處境正是這樣：遠處有四國的流言，近處有成王的猜疑，進退都是錯。可是看他這個人，體態寬舒，穿著紅色的禮鞋，一步一步走得穩穩當當，到頭來名聲上沒有留下一點污痕。
paragraphs:
  - first: 015-46a.2
    last: 015-47a.1
    opening: 狼跋其胡
    lines:
      - {last: 015-46a.3, translation: 7-8}
      - {last: 015-47a.1, translation: 9-10}
    vernacular: 老狼前進就踩著頸下的垂肉，後退又絆著自己的尾巴。公孫高大而豐美，穿著紅色的禮鞋，步履安穩。
    readings:
      - {lemma: 几几, pinyin: jǐ jǐ, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
    variants:
      - lemma: 跋
        kind: textual
        text: 拔
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「拔」，與「跋」同音，仍解作踩踏。
          en: The Shiwen records the homophone 拔, still meaning “to tread on.”
      - lemma: 疐
        kind: textual
        text: 躓
        witness: shi-kao
        note:
          zh: 《詩攷》記《說文》引作「載躓其尾」，「躓」是絆倒，說老狼後退時被尾巴絆住。
          en: 'The Shikao records the Shuowen’s 躓, “to stumble”: the old wolf trips on its tail as it backs away.'
  - first: 015-47a.2
    last: 015-48a.1
    opening: 狼疐其尾
    lines:
      - {last: 015-47a.3, translation: 14-15}
      - {last: 015-48a.1, translation: 16-17}
    vernacular: 老狼後退就絆著自己的尾巴，前進又踩著頸下的垂肉。公孫高大而豐美，他的好名聲沒有瑕疵。
