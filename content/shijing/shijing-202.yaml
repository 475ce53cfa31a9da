section: shijing-xiao-ya-gu-feng
title: {zh: 蓼莪, en: Tall Grows the Mugwort, pinyin: lù é}
aliases: [哀哀父母, 昊天罔極, 蓼莪之思, Lu E]
translationSource: corpus/shijing/shijing207.txt
introduction:
  zh: 父母已經去世，兒子痛悔沒能奉養。《毛詩序》的傳統說法認為百姓勞苦，孝子不得終養，詩意在諷刺幽王。第四章連用九個「我」字，一件件數父母的恩情；相傳晉代王裒每讀到此篇便痛哭，學生因此不再讀它。
  en: A son mourns the parents he was unable to care for. The Mao preface traditionally blames forced service under King You. The fourth stanza counts nine things they did for “me.” A later teacher is said to have wept so hard over it that his students stopped reading it.
anthology: 父母盼我長成一棵好菜，我卻只是一根沒用的蒿草。他們生我，餵我，拍著我，抱著我，出門進門都捨不得放下。等我想報答的時候，他們已經不在了。如今我出門帶著一肚子傷心，回家卻像沒有到家。南山的風颳得那麼緊，別人都能給爹娘養老，為什麼只有我不能？
corrections:
  - {segment: 020-9a.2, old: 莪？, new: 莪，, reason: Verse punctuation.}
  - {segment: 020-9a.4, old: 母。, new: 母，, reason: Verse punctuation.}
  - {segment: 020-10a.2, old: 莪？, new: 莪，, reason: Verse punctuation.}
  - {segment: 020-10a.4, old: 母。, new: 母，, reason: Verse punctuation.}
  - {segment: 020-12a.3, old: 我，, new: 我。, reason: Verse punctuation.}
  - {segment: 020-12a.5, old: 我，, new: 我。, reason: Verse punctuation.}
paragraphs:
  - first: 020-9a.2
    last: 020-9a.5
    opening: 蓼蓼者莪
    lines:
      - {last: 020-9a.3, translation: 8-9}
      - {last: 020-9a.5, translation: 10-11}
    vernacular: 那長得高高的是莪蒿嗎？不是莪蒿，只是青蒿。可憐我的父母啊，生養我多麼辛勞。
    readings:
      - {lemma: 蓼, occurrence: 1, pinyin: lù}
      - {lemma: 蓼, context: 蓼者, pinyin: lù}
    variants:
      - lemma: 蓼蓼者莪
        kind: textual
        text: 蓼蓼者儀
        witness: shi-kao
        note:
          zh: 《詩攷》據漢碑錄作「蓼蓼者儀」，可見「莪」「儀」古音相近，可以通用。
          en: The Shikao cites 儀 from a Han stele, evidence that 莪 and 儀 once sounded alike.
    famousLines:
      - {lemma: 哀哀父母生我劬勞, english: 'Alas, my father and mother, what toil it cost you to raise me.'}
  - first: 020-10a.2
    last: 020-10a.5
    opening: 蓼蓼者莪
    lines:
      - {last: 020-10a.3, translation: 16-17}
      - {last: 020-10a.5, translation: 18-19}
    vernacular: 那長得高高的是莪蒿嗎？不是莪蒿，只是牡蒿。可憐我的父母啊，生養我勞累成病。
    readings:
      - {lemma: 蓼, occurrence: 1, pinyin: lù}
      - {lemma: 蓼, context: 蓼者, pinyin: lù}
  - first: 020-11a.2
    last: 020-12a.1
    opening: 缾之罄矣
    lines:
      - {last: 020-11a.3, translation: 26-27}
      - {last: 020-11a.5, translation: 28-29}
      - {last: 020-11a.7, translation: 30-31}
      - {last: 020-12a.1, translation: 32-33}
    vernacular: 小酒瓶空了，是大酒罈的恥辱。孤苦的人活在世上，還不如早早死去。沒有父親，依靠誰？沒有母親，仰賴誰？出門就含著憂傷，進門又像沒有到家。
    variants:
      - lemma: 維
        kind: textual
        text: 惟
        witness: zuo-272
        note:
          zh: 《左傳》引作「惟罍之恥」，用來說王室不寧是晉國的恥辱。
          en: The Zuo Tradition quotes the line with 惟, to argue that the royal house’s troubles are Jin’s shame.
  - first: 020-12a.2
    last: 020-13a.1
    opening: 父兮生我
    lines:
      - {last: 020-12a.3, translation: 38-39}
      - {last: 020-12a.5, translation: 40-41}
      - {last: 020-12a.7, translation: 42-43}
      - {last: 020-13a.1, translation: 44-45}
    vernacular: 父親啊生了我，母親啊養了我。撫摸我，疼愛我，使我長大，把我教育。照看我，一再叮嚀我，出門進門都抱著我。想要報答這恩德，恩德卻像蒼天一樣無窮無盡。
    famousLines:
      - {lemma: 欲報之德昊天罔極, english: 'I would repay their kindness, but it is boundless as the sky.'}
  - first: 020-13a.2
    last: 020-13a.5
    opening: 南山烈烈
    lines:
      - {last: 020-13a.3, translation: 50-51}
      - {last: 020-13a.5, translation: 52-53}
    vernacular: 南山高峻險阻，暴風呼呼地颳。人們沒有不幸福的，為什麼唯獨我遭受這樣的禍害？
  - first: 020-13a.6
    last: 020-14a.1
    opening: 南山律律
    lines:
      - {last: 020-13a.7, translation: 58-59}
      - {last: 020-14a.1, translation: 60-61}
    vernacular: 南山高聳突兀，暴風呼呼地吹。人們沒有不幸福的，唯獨我不能為父母養老送終。
