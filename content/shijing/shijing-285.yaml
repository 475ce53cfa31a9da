section: shijing-zhou-song
title: {zh: 武, en: King Wu}
aliases: [勝殷遏劉, 大武, Wu]
translationSource: corpus/shijing/shijing290.txt
introduction:
  zh: 歌頌武王克商的樂歌。《毛詩序》的傳統說法認為是演奏《大武》時所唱；據《左傳》，《賚》《桓》等篇也屬於這套樂舞。詩在讚美武王之前先追述文王的開創，又把戰功歸結為「遏劉」，即制止殺戮。
  en: This hymn celebrates King Wu’s conquest, and the Mao preface traditionally places it in the Great Martial dance, to which Songs 294 and 295 also belonged. It credits King Wen with opening the way, and defines the victory as putting a stop to killing.
anthology: 手持盾牌和斧鉞的舞隊站定，歌聲響起：偉大的武王，您的功業沒有人比得上。可是這條路是文王先開出來的，他憑的是文德；您接過來，才用上了武力。您打敗殷商，不是為了多殺人，正是為了讓殺戮從此停止。做到了這一點，您的大功才算真正告成。
corrections:
  - {segment: 027-39a.2, old: 王。, new: 王，, reason: Verse punctuation.}
  - {segment: 027-39a.4, old: 王。, new: 王，, reason: Verse punctuation.}
paragraphs:
  - first: 027-39a.2
    last: 027-39a.8
    opening: 於皇武王
    lines:
      - {last: 027-39a.3, translation: 9-10}
      - {last: 027-39a.5, translation: 11-12}
      - {last: 027-39a.8, translation: 13-15}
    vernacular: 啊，偉大的武王，他的功業沒有人能比。確實有文德的文王，能夠為後人開創基業。繼位的武王承受了它，戰勝殷商，制止殺戮，終於成就了您的功業。
    readings:
      - {lemma: 耆, pinyin: zhǐ}
    variants:
      - lemma: 維
        kind: textual
        text: 惟
        witness: shi-kao
        note:
          zh: 《詩攷》據《左傳》錄作「無競惟烈」，「惟」「維」通用。
          en: The Shikao cites 惟 from the Zuo Tradition, interchangeable with 維.
