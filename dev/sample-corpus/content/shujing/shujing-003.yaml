section: shujing-yu
title: {zh: 大禹謨, en: The Counsels of Great Yu}
aliases:
- Da Yu Mo
- 十六字心傳
introduction:
  zh: 記舜、禹和益討論政事，屬於晚出的古文《尚書》。這裡節選兩句：一句是舜傳位時對禹的告誡，宋儒稱為十六字心傳；一句是益勸禹用謙德感化苗民的話。
  en: Shun, Yu and Yi discuss government in this late Old Text chapter. One excerpt is Shun’s charge to Yu, which Song thinkers made the core of their teaching; the other is Yi’s advice on modesty.
anthology: 舜把天下交給禹的時候叮囑他：人的私心容易出偏差，合乎道的心卻很細微，必須精心專一，牢牢守住中道。後來禹去征討苗民，久久不能取勝，益又提醒他：自滿會招來損失，謙虛才得到好處，這是上天的法則。
paragraphs:
- first: 003-1
  last: 003-1
  opening: 人心惟危
  vernacular: 人心危險難安，道心微妙難明，要精誠專一，真正把握住中道。
  english: The human mind is precarious; the mind of the Way is subtle. Be discerning, be single-minded, and hold faithfully to the center.
- first: 003-2
  last: 003-2
  opening: 滿招損謙
  vernacular: 自滿招來損害，謙虛得到益處，這就是上天的規律。
  english: Pride invites loss and modesty receives gain. This is the way of Heaven.
  variants:
  - lemma: 時
    kind: loan
    text: 是
    note:
      zh: 「時」通「是」，意思是這。
      en: 時 stands for 是, “this”.
  famousLines:
  - {lemma: 滿招損，謙受益, english: Pride invites loss and modesty receives gain.}
