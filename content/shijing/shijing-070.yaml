section: shijing-wang-feng
title: {zh: 兔爰, en: The Hare Goes Free}
aliases: [我生之初, Tu Yuan]
translationSource: corpus/shijing/shijing071.txt
introduction:
  zh: 生逢亂世的人追念幼年的太平，只願長睡不醒。《毛詩序》的傳統說法認為周桓王失信，諸侯背叛，戰禍連連，君子不樂其生。兔子逍遙而野雞落網，比喻狡猾的人無事、耿直的人遭殃；三章結尾是不動、不醒、不聞。
  en: Born in quiet times and living in bad ones, the speaker wishes only to sleep. The Mao preface traditionally dates the poem to King Huan’s disastrous wars. The sly hare goes free while the pheasant is netted; the refrain asks not to stir, not to wake, not to hear.
anthology: 網是為兔子張的，兔子卻慢悠悠地走開了，撞進去的反倒是野雞。他看了苦笑：這世道正是如此。記得小時候天下還沒有什麼事，不打仗，也不派差；偏偏等他長大，千百種災難全趕上了。如今他沒有別的願望，只想一覺睡過去，不動，不醒，什麼也聽不見。
corrections:
  - {segment: 006-31a.5, old: 為；, new: 為。, reason: Verse punctuation.}
  - {segment: 006-31a.7, old: 罹：, new: 罹，, reason: Verse punctuation.}
  - {segment: 006-32a.5, old: 造；, new: 造。, reason: Verse punctuation.}
  - {segment: 006-32a.7, old: 憂：, new: 憂，, reason: Verse punctuation.}
  - {segment: 006-33a.5, old: 庸；, new: 庸。, reason: Verse punctuation.}
  - {segment: 006-33a.7, old: 凶：, new: 凶，, reason: Verse punctuation.}
paragraphs:
  - first: 006-31a.2
    last: 006-32a.1
    opening: 有兔爰爰
    lines:
      - {last: 006-31a.3, translation: 7-8}
      - {last: 006-31a.5, translation: 9-10}
      - {last: 006-32a.1, translation: 11-13}
    vernacular: 兔子自由自在，野雞卻落進了羅網。我剛出生的時候，天下還沒有什麼事。我出生以後，卻遇上這種種憂患，但願長睡不再動彈。
    variants:
      - lemma: 罹
        kind: textual
        text: 離
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「離」。「離」與「罹」古時通用，首句「雉離于羅」即是遭逢之義。
          en: The Shiwen records 離. The two characters were interchangeable, as in the first line, where 離 means “to be caught.”
  - first: 006-32a.2
    last: 006-33a.1
    opening: 有兔爰爰
    lines:
      - {last: 006-32a.3, translation: 17-18}
      - {last: 006-32a.5, translation: 19-20}
      - {last: 006-33a.1, translation: 21-23}
    vernacular: 兔子自由自在，野雞卻落進了帶機關的網。我剛出生的時候，天下還沒有什麼變故。我出生以後，卻遇上這種種憂愁，但願長睡不再醒來。
  - first: 006-33a.2
    last: 006-34a.1
    opening: 有兔爰爰
    lines:
      - {last: 006-33a.3, translation: 27-28}
      - {last: 006-33a.5, translation: 29-30}
      - {last: 006-34a.1, translation: 31-33}
    vernacular: 兔子自由自在，野雞卻落進了捕鳥的網。我剛出生的時候，天下還沒有什麼勞役。我出生以後，卻遇上這種種凶險，但願長睡什麼也聽不見。
    variants:
      - lemma: 聰
        kind: textual
        text: 聽
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「無聽」，直說不去聽；毛傳也把「聰」解作聽聞。
          en: The Kaowen’s old copy has 聽, “to listen.” Mao likewise explains 聰 as hearing.
