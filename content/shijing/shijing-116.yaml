section: shijing-tang-feng
title: {zh: 揚之水, en: 'The Tossing Stream: White Stones'}
aliases: [素衣朱襮, Yang Zhi Shui]
translationSource: corpus/shijing/shijing117.txt
introduction:
  zh: 有人帶著白衣紅領去曲沃見一位君子，又說聽到了不敢告人的命令。《毛詩序》的傳統說法認為晉昭公把曲沃封給桓叔，曲沃日強，國人將要叛歸。末章比前兩章少兩句，話到嘴邊突然打住，正合祕密的口氣。
  en: Someone goes to Quwo to see a lord, then hints at orders that must not be told. The Mao preface traditionally says the people of Jin were about to desert Duke Zhao for his powerful uncle there. The last stanza is a couplet short, as if breaking off.
anthology: 急流沖刷著河床，水底的白石一塊塊看得分明。他帶上一件紅領的白衣，跟著人悄悄去了曲沃，見到了那位大家都在談論的君子，心裡又高興又踏實。回來以後，有人問他在那邊聽到了什麼。他朝四下看看，只說：是有一道命令，可我不敢告訴任何人。
corrections:
  - {segment: 010-16a.1, old: 樂。, new: 樂？, reason: Verse punctuation.}
  - {segment: 010-17a.1, old: 憂。, new: 憂？, reason: Verse punctuation.}
translationCorrections:
  - {line: 8, old: vermillion, new: vermilion, reason: Misspelling.}
  - {line: 17, old: vermillion, new: vermilion, reason: Misspelling.}
paragraphs:
  - first: 010-15a.2
    last: 010-16a.1
    opening: 揚之水白
    lines:
      - {last: 010-15a.3, translation: 6-7}
      - {last: 010-15a.5, translation: 8-9}
      - {last: 010-16a.1, translation: 10-11}
    vernacular: 激揚的流水，沖得白石鮮明發亮。帶著紅領的白衣，跟隨你到曲沃去。已經見到了君子，怎麼會不快樂？
    readings:
      - {lemma: 鑿, context: 石鑿, pinyin: zuò, reason: {zh: 鮮明的樣子, en: Bright and clear}}
      - {lemma: 鑿, context: 鑿素, pinyin: zuò, reason: {zh: 鮮明的樣子, en: Bright and clear}}
  - first: 010-16a.2
    last: 010-17a.1
    opening: 揚之水白
    lines:
      - {last: 010-16a.3, translation: 15-16}
      - {last: 010-16a.5, translation: 17-18}
      - {last: 010-17a.1, translation: 19-20}
    vernacular: 激揚的流水，沖得白石潔白光亮。帶著紅色繡領的白衣，跟隨你到鵠邑去。已經見到了君子，還有什麼可憂愁？
    readings:
      - {lemma: 鵠, pinyin: hú, reason: {zh: 地名, en: A place name}}
    variants:
      - lemma: 繡
        kind: textual
        text: 綃
        witness: shi-kao
        note:
          zh: 《魯詩》作「朱綃」，是一種紅色的絲織品；毛詩的「繡」是刺繡。
          en: The Lu text has 綃, a kind of silk fabric, where Mao has “embroidery.”
  - first: 010-17a.2
    last: 010-18a.1
    opening: 揚之水白
    lines:
      - {last: 010-17a.3, translation: 24-25}
      - {last: 010-18a.1, translation: 26-27}
    vernacular: 激揚的流水，水中的白石清晰可見。我聽說有了命令，不敢把它告訴別人。
