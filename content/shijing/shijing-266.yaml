section: shijing-zhou-song
title: {zh: 清廟, en: The Pure Temple}
aliases: [於穆清廟, 濟濟多士, Qing Miao]
translationSource: corpus/shijing/shijing271.txt
introduction:
  zh: 《周頌》的首篇，是祭祀文王的樂歌。《毛詩序》的傳統說法認為周公建成洛邑，率諸侯祭文王時所用。全詩一章，不押韻，相傳演唱時一人唱、三人和。它不直接描寫文王，只寫助祭者的肅敬，從活著的人身上見出他的德。
  en: The first of the Hymns accompanies a sacrifice to King Wen, which the Mao preface traditionally places at the founding of Luoyang. It is one unrhymed stanza, said to have been sung very slowly. King Wen is never described; his virtue is seen in those who serve him.
anthology: 宗廟裡又深又靜。前來助祭的諸侯神色恭敬而和悅，眾多執事的人排得整整齊齊，個個都像是把文王的德行帶在身上。他們面對著在天的神靈，在廟裡快步奔走，沒有一點聲響。看到這情景就知道，文王的光輝有人繼承，人們永遠也不會厭倦他、忘記他。
corrections:
  - {segment: 026-3a.2, old: 廟。, new: 廟，, reason: Verse punctuation.}
  - {segment: 026-3a.3, old: 相，, new: 相。, reason: Verse punctuation.}
  - {segment: 026-3a.8, old: 承？, new: 承，, reason: Verse punctuation.}
paragraphs:
  - first: 026-3a.2
    last: 026-4a.1
    opening: 於穆清廟
    lines:
      - {last: 026-3a.3, translation: 10-11}
      - {last: 026-3a.5, translation: 12-13}
      - {last: 026-3a.7, translation: 14-15}
      - {last: 026-4a.1, translation: 16-17}
    vernacular: 啊，莊嚴清靜的宗廟，助祭的人恭敬和睦，身分顯貴。濟濟一堂的眾多士人，都秉持著文王的德行。他們報答、頌揚文王在天的神靈，在廟裡迅速地奔走。多麼顯耀，多麼受人尊奉，人們對他永不厭倦。
    readings:
      - {lemma: 相, pinyin: xiàng}
      - {lemma: 不, context: 不顯, pinyin: pī, reason: {zh: 通「丕」, en: 'For 丕: greatly'}}
      - {lemma: 不, context: 不承, pinyin: pī, reason: {zh: 通「丕」, en: 'For 丕: greatly'}}
    variants:
      - lemma: 雝
        kind: textual
        text: 雍
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「肅雍」，「雍」是「雝」的後起寫法，指和睦。
          en: The Kaowen’s old copy has 雍, the later form of 雝, “harmonious.”
      - lemma: 射
        kind: textual
        text: 斁
        witness: liji-017
        note:
          zh: 《禮記·大傳》引作「無斁於人斯」，可知「射」讀yì，是厭倦。
          en: The Rites quotes 斁, showing that 射 is read yì and means “to tire of.”
