section: zuo-zhuang
title: {zh: 曹劌論戰, en: Cao Gui on Battle}
subtitle: {zh: 莊公十年, en: 'Duke Zhuang, year 10 (684 BCE)'}
aliases:
- 莊公十年
- 一鼓作氣
author: {zh: 左丘明（舊說）, en: Zuo Qiuming (traditional)}
introduction:
  zh: 魯莊公十年，齊國攻魯，平民曹劌主動求見，在長勺幫助魯軍以弱勝強。這裡節選《春秋》的記載和戰後的解釋，文章先寫他怎樣做，到最後才說出為什麼。
  en: In 684 BCE Qi attacked Lu, and the commoner Cao Gui guided the weaker army to victory at Changshao. These excerpts give the entry in the Annals and the explanation that he withheld until the battle was won.
anthology: 齊軍在長勺擂了三次鼓，曹劌才讓魯軍出擊，一戰就把對方打垮了。事後莊公問他緣故，他說：打仗靠的是勇氣。第一通鼓最能振奮人心，第二通就弱了，到第三通已經洩光。他們的勇氣用完，我們的正旺盛，所以能贏。
paragraphs:
- first: 042-1
  last: 042-1
  opening: 十年春王
  kind: annals
  vernacular: 十年春季，周曆正月，莊公在長勺打敗了齊國軍隊。
  english: 'The tenth year, spring, the king’s first month: the duke defeated the army of Qi at Changshao.'
  readings:
  - {lemma: 長, pinyin: cháng}
  variants:
  - lemma: 于
    kind: graphic
    text: 於
    note:
      zh: 《春秋》經文用「于」，傳文則兼用「於」。
      en: The Annals write 于; the Tradition also uses 於.
- first: 042-2
  last: 042-2
  opening: 既克公問
  vernacular: 戰勝以後，莊公問其中的緣故。曹劌回答：「作戰靠的是勇氣。第一次擊鼓振作勇氣，第二次就衰退，第三次就耗盡了。他們耗盡而我們正充沛，所以戰勝了他們。」
  english: After the victory the duke asked his reasons. He answered, “Battle is a matter of courage. The first drum rouses it, at the second it fades, and at the third it is spent. Theirs was spent and ours was full, so we defeated them.”
  readings:
  - {lemma: 夫, pinyin: fú}
  - {lemma: 衰, pinyin: shuāi}
  famousLines:
  - {lemma: 一鼓作氣，再而衰，三而竭, english: 'The first drum rouses courage, at the second it fades, and at the third it is spent.'}
