section: zhouyi-xia-jing
title: {zh: 家人, en: 'Jia Ren: The Family'}
aliases: [家人卦, 言有物而行有恆, 中饋, 正家而天下定, Jia Ren]
hexagram: '101011'
translationSource: corpus/yijing/yijing037.txt
introduction:
  zh: 風從火中生出，由內及外，好比一家的風氣影響到社會。六二、九五各居中正之位，《彖傳》據此提出女主內、男主外的古代家庭秩序，並把父母同稱為「嚴君」。爻辭主張治家寧嚴勿縱，最後卻把威嚴歸結為反省自己。
  en: Wind comes out of fire, as a household’s influence spreads beyond its doors. The commentary sets out the ancient order of women within and men without, and calls both parents the family’s rulers. The lines prefer strictness to laxity, but finally ground authority in self-examination.
anthology: 灶裡的火燒旺了，屋裡便生出暖風，一直吹到門外。一個家剛成立時就定下規矩，趁大家的心思還沒有變，最為省力。管得太嚴，難免有怨聲；整天嬉笑沒有節制，日後更難收拾。做家長的若想說話有分量，先得自己言語實在、行為有常。父母子女各盡本分，彼此相愛，天下也就跟著安定。
corrections:
  - {segment: 037-2a.2, old: 家人利女貞。, new: 家人：利女貞。, reason: Conventional punctuation.}
  - {segment: 037-3a.15, old: 婦婦而家道正，, new: 婦婦，而家道正，, reason: Conventional punctuation.}
  - {segment: 037-10a.4, old: 未失也，, new: 未失也。, reason: Conventional punctuation.}
translationCorrections:
  - {line: 13, old: household Occ, new: household. Occ, reason: Transcription error.}
  - {line: 16, old: 'household: -', new: 'household:'' -', reason: Transcription error.}
  - {line: 22, old: second six, new: second SIX, reason: Small capitals lost in transcription.}
paragraphs:
  - first: 037-2a.2
    last: 037-2a.2
    opening: 家人利女貞
    translation: '4'
    vernacular: 家人卦：利於女子守正。
  - first: 037-3a.2
    last: 037-3a.16
    opening: 彖曰家人女正
    kind: commentary
    translation: '7'
    vernacular: 《彖傳》說：家人，女子在內居於正位，男子在外居於正位。男女各得其正，是天地間的大道理。一家之中有尊嚴的君長，說的就是父母。父親像父親，兒子像兒子，兄長像兄長，弟弟像弟弟，丈夫像丈夫，妻子像妻子，家道就端正了；家道端正，天下就安定了。
  - first: 037-4a.2
    last: 037-4a.5
    opening: 象曰風自火出
    kind: commentary
    translation: '10'
    vernacular: 《象傳》說：風從火中生出，這就是家人卦。君子因此說話有實在的內容，行事有恆常的準則。
    famousLines:
      - {lemma: 君子以言有物而行有恆, english: The gentleman’s words have substance and his conduct has constancy.}
  - first: 037-5a.2
    last: 037-5a.4
    opening: 初九閑有家悔
    translation: '13'
    vernacular: 初九：治家先作好防範，悔恨消失。
  - first: 037-6a.2
    last: 037-6a.4
    opening: 象曰閑有家志
    kind: commentary
    translation: '16'
    vernacular: 《象傳》說：「治家先作防範」，是趁家人的心志還沒有改變。
  - first: 037-7a.2
    last: 037-7a.5
    opening: 六二无攸遂在
    translation: '19'
    vernacular: 六二：不自作主張，在家中料理飲食，守正吉祥。
  - first: 037-8a.2
    last: 037-8a.6
    opening: 象曰六二之吉
    kind: commentary
    translation: '22'
    vernacular: 《象傳》說：六二的吉祥，是因為柔順而又謙遜。
  - first: 037-9a.2
    last: 037-9a.6
    opening: 九三家人嗃嗃
    translation: '25'
    vernacular: 九三：對家人嚴厲呵斥，雖有悔恨和危險，卻吉祥；婦人孩子整天嘻嘻哈哈，終究會有憾惜。
  - first: 037-10a.2
    last: 037-10a.6
    opening: 象曰家人嗃嗃
    kind: commentary
    translation: '28'
    vernacular: 《象傳》說：「對家人嚴厲呵斥」，還沒有失去正道。「婦人孩子嘻嘻哈哈」，就失去家中的節度了。
    variants:
      - lemma: 嗃嗃
        kind: textual
        text: 確確
        witness: jingdian-shiwen
        note:
          zh: 荀爽本作「確確」，取堅確嚴正之意；「嗃嗃」舊注則有嚴酷、悅樂等不同說法。
          en: Xun Shuang has 確確, suggesting firmness. Early glosses on the received word range from harshness to contentment.
      - lemma: 嘻嘻
        kind: textual
        text: 嬉嬉
        witness: jingdian-shiwen
        note:
          zh: 張璠本作「嬉嬉」，偏重嬉戲；「嘻嘻」則是笑聲。
          en: Zhang Fan has 嬉嬉, playing about, where the received word is the sound of laughter.
  - first: 037-11a.2
    last: 037-11a.4
    opening: 六四富家大吉
    translation: '31'
    vernacular: 六四：使家庭富足，大為吉祥。
  - first: 037-12a.2
    last: 037-12a.4
    opening: 象曰富家大吉
    kind: commentary
    translation: '34'
    vernacular: 《象傳》說：「使家庭富足，大為吉祥」，是因為柔順而處在正位。
  - first: 037-13a.2
    last: 037-13a.5
    opening: 九五王假有家
    translation: '37'
    vernacular: 九五：君王以德感動他的家人，不必憂慮，吉祥。
    readings:
      - {lemma: 假, pinyin: gé}
  - first: 037-14a.2
    last: 037-14a.4
    opening: 象曰王假有家
    kind: commentary
    translation: '40'
    vernacular: 《象傳》說：「君王感動他的家人」，是說一家人彼此相愛。
    readings:
      - {lemma: 假, pinyin: gé}
  - first: 037-15a.2
    last: 037-15a.4
    opening: 上九有孚威如
    translation: '43'
    vernacular: 上九：有誠信又有威嚴，最終吉祥。
  - first: 037-16a.2
    last: 037-16a.6
    opening: 象曰威如之吉
    kind: commentary
    translation: '46'
    vernacular: 《象傳》說：有威嚴而吉祥，說的是能反過來要求自己。
