section: zuo-xi
title:
  zh: 秦晉韓之戰
subtitle:
  zh: 僖公十五年
  en: Duke Xi, year 15 (645 BCE)
corrections:
  - {segment: 005-234a.5, old: 子」。, new: 子。」, reason: Punctuation misdivides or fails to end the sentence.}
  - {segment: 005-235a.12, old: ䷑曰, new: ，曰, reason: 'Hexagram symbol, not part of the text.'}
  - {segment: 005-240a.10, old: 以動我, new: 以重我, reason: 'Received reading 重, as in sbck-zuo and siku-zuo.'}
  - {segment: 005-241a.12, old: 卜貣圉, new: 卜貳圉, reason: 'Received reading 貳, as in sbck-zuo and siku-zuo.'}
  - {segment: 005-242a.4, old: 》䷵之, new: 》之, reason: 'Hexagram symbol, not part of the text.'}
  - {segment: 005-242a.5, old: ䷥。, new: 。, reason: 'Hexagram symbol, not part of the text.'}
  - {segment: 005-242a.39, old: 龜、, new: 龜，, reason: Enumeration comma used after a topic.}
  - {segment: 005-242a.41, old: 筮、, new: 筮，, reason: Enumeration comma used after a topic.}
  - {segment: 005-242a.51, old: 之孼，, new: 之孽，, reason: Rare graphic form of 孽.}
retained:
  - {segment: 005-240a.29, text: 衹, reason: 衹 and 祇 are alternative writings or accepted edition variants here; the sense is unaffected.}
paragraphs:
  - first: 005-218a.2
    last: 005-229a.4
    opening: 十有五年
    kind: annals
  - first: 005-231a.2
    last: 005-234a.1
    opening: 十五年春
  - first: 005-234a.2
    last: 005-235a.5
    opening: 晉侯之入
  - first: 005-235a.6
    last: 005-236a.10
    opening: 詰之對曰
  - first: 005-236a.11
    last: 005-237a.1
    opening: 卜右慶鄭
  - first: 005-237a.2
    last: 005-238a.1
    opening: 九月晉侯
  - first: 005-238a.2
    last: 005-238a.26
    opening: 壬戌戰于
  - first: 005-238a.27
    last: 005-240a.1
    opening: 晉大夫三
  - first: 005-240a.2
    last: 005-241a.1
    opening: 大夫請以
  - first: 005-241a.2
    last: 005-241a.31
    opening: 晉侯使郤
  - first: 005-241a.32
    last: 005-242a.32
    opening: 眾說晉於
  - first: 005-242a.33
    last: 005-243a.1
    opening: 及惠公在
  - first: 005-243a.2
    last: 005-246a.1
    opening: 震夷伯之
