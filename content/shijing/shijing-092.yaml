section: shijing-zheng-feng
title: {zh: 揚之水, en: 'The Tossing Stream: Only We Two'}
aliases: [Yang Zhi Shui]
translationSource: corpus/shijing/shijing093.txt
introduction:
  zh: 我們親人少，只有你我兩個，不要聽信別人的挑撥。《毛詩序》的傳統說法認為哀憐鄭昭公忽沒有忠臣良士，終至死亡。說話的人或以為是兄弟，或以為是夫妻；捆緊的柴不被水沖走，可以看作彼此不散的比喻。
  en: We have only each other, so do not listen to what people say. The Mao preface traditionally pities Duke Zhao of Zheng, who lacked loyal men. The speakers may be brothers or spouses; the bundle that the stream cannot carry off suggests a bond that should hold.
anthology: 近來外面有些閒話，對方的臉色也漸漸不對了。他把那人拉到河邊，指著水說：你看，水花濺得再高，也沖不走一捆紮緊的柴。我們本來就沒有什麼兄弟，這世上能依靠的只有你和我。別人的話千萬不要信，他們是存心騙你，沒有一句靠得住。
corrections:
  - {segment: 007-99a.3, old: 楚？, new: 楚。, reason: Verse punctuation.}
  - {segment: 007-100a.3, old: 薪？, new: 薪。, reason: Verse punctuation.}
paragraphs:
  - first: 007-99a.2
    last: 007-99a.7
    opening: 揚之水不
    lines:
      - {last: 007-99a.3, translation: 6-7}
      - {last: 007-99a.5, translation: 8-9}
      - {last: 007-99a.7, translation: 10-11}
    vernacular: 激揚的流水，漂不走一捆荊條。我們本來就缺少兄弟，只有我和你。不要相信別人的話，別人其實是在騙你。
    readings:
      - {lemma: 女, context: 女無, pinyin: rǔ}
      - {lemma: 女, context: 迋女, pinyin: rǔ}
    variants:
      - lemma: 迋
        kind: loan
        text: 誑
        note:
          zh: 「迋」在此通「誑」，是欺騙的意思。
          en: 迋 here stands for 誑, “to deceive.”
  - first: 007-100a.2
    last: 007-101a.1
    opening: 揚之水不
    lines:
      - {last: 007-100a.3, translation: 15-16}
      - {last: 007-100a.5, translation: 17-18}
      - {last: 007-101a.1, translation: 19-20}
    vernacular: 激揚的流水，漂不走一捆柴。我們本來就缺少兄弟，只有我們兩個人。不要相信別人的話，別人實在不可信。
