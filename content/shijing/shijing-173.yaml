section: shijing-xiao-ya-nan-you-jia-yu
title: {zh: 蓼蕭, en: Tall Artemisia, pinyin: lù xiāo}
aliases: [為龍為光, Lu Xiao]
translationSource: corpus/shijing/shijing178.txt
introduction:
  zh: 見到君子，心情舒暢，於是稱頌祝福。《毛詩序》的傳統說法認為天子的恩澤遍及四海；舊注以蒿比諸侯，以露比恩澤。究竟是諸侯頌天子，還是天子美諸侯，歷來有兩說。末章不再寫人，只寫轡飾與鈴聲。
  en: Dew on tall artemisia introduces the joy of meeting a noble lord. The Mao preface traditionally sees royal favor reaching the four seas. Commentators disagree over whether the lords praise the king or he them, as Legge assumes. The last stanza shows only harness and bells.
anthology: 高高的香蒿上，露水落得又濃又亮。遠道而來的諸侯終於見到了天子，一路懸著的心放了下來。席上有說有笑，親熱得像自家兄弟，他們覺得這是莫大的榮寵，便祝他德行不改，長壽安樂。臨別時看他的車駕，馬籠頭的飾物輕輕垂著，鈴聲和諧，彷彿萬福都聚在那裡。
corrections:
  - {segment: 017-24a.4, old: 沖，, new: 沖。, reason: Verse punctuation.}
  - {segment: 017-24a.5, old: 雝。, new: 雝，, reason: Verse punctuation.}
paragraphs:
  - first: 017-21a.2
    last: 017-21a.7
    opening: 蓼彼蕭斯
    lines:
      - {last: 017-21a.3, translation: 7-8}
      - {last: 017-21a.5, translation: 9-10}
      - {last: 017-21a.7, translation: 11-12}
    vernacular: 那香蒿長得又高又大，落下的露水多麼晶瑩。已經見到了君子，我的心情多麼舒暢。一邊宴飲一邊說笑，因此大家安樂相處。
    readings:
      - {lemma: 蓼, pinyin: lù}
      - {lemma: 寫, pinyin: xiè, reason: {zh: 通「瀉」, en: 'For 瀉: to pour out'}}
  - first: 017-22a.2
    last: 017-23a.1
    opening: 蓼彼蕭斯
    lines:
      - {last: 017-22a.3, translation: 16-17}
      - {last: 017-22a.5, translation: 18-19}
      - {last: 017-23a.1, translation: 20-21}
    vernacular: 那香蒿長得又高又大，落下的露水又濃又多。已經見到了君子，這是恩寵，也是光榮。他的德行沒有差錯，願他長壽，永不被人忘記。
    readings:
      - {lemma: 蓼, pinyin: lù}
      - {lemma: 龍, pinyin: chǒng, reason: {zh: 通「寵」, en: 'For 寵: favor'}}
  - first: 017-23a.2
    last: 017-23a.7
    opening: 蓼彼蕭斯
    lines:
      - {last: 017-23a.3, translation: 25-26}
      - {last: 017-23a.5, translation: 27-28}
      - {last: 017-23a.7, translation: 29-30}
    vernacular: 那香蒿長得又高又大，落下的露水濕漉漉的。已經見到了君子，十分安樂，和悅平易。同兄長和睦，同弟弟和睦，有美好的德行，長壽又快樂。
    readings:
      - {lemma: 蓼, pinyin: lù}
      - {lemma: 泥泥, pinyin: nǐ nǐ, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
      - {lemma: 豈, context: 壽豈, pinyin: kǎi}
    variants:
      - lemma: 豈弟
        kind: textual
        text: 愷悌
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「愷悌」，即和樂平易；「豈弟」是這個詞的古寫。
          en: The Kaowen’s old copy has 愷悌, “genial and easy,” of which 豈弟 is the older spelling.
  - first: 017-24a.2
    last: 017-25a.1
    opening: 蓼彼蕭斯
    lines:
      - {last: 017-24a.2, translation: 34-35}
      - {last: 017-24a.4, translation: 36-37}
      - {last: 017-25a.1, translation: 38-39}
    vernacular: 那香蒿長得又高又大，落下的露水又厚又重。已經見到了君子，馬籠頭的飾物低低垂下。車上的和鈴與鸞鈴聲音和諧，萬般福祿都聚集在他身上。
    readings:
      - {lemma: 蓼, pinyin: lù}
