section: shujing-shang
title: {zh: 咸有一德, en: Both Possessed Single Virtue}
aliases: [德無常師, 終始惟一, Xian You Yi De]
author: {zh: 伊尹, en: Yi Yin}
introduction:
  zh: 伊尹把政權交還太甲，告老之前留下這篇訓誡。「一德」指純一不變的德行，篇名是說他與湯都具備這種德。本篇屬晚出古文，圍繞《禮記·緇衣》所引的一句話展開。留意「一」字如何貫穿天命、用人與求善。
  en: About to retire, Yi Yin recalls that he and Tang both had virtue that was single and unwavering. This late Old Text chapter grows from one sentence quoted in the Rites. Follow the word “one” as it links Heaven’s favor, the choice of officials and the search for what is good.
anthology: 伊尹要回鄉了，臨走前只想講清一個「一」字。商能取代夏，並不是上天偏心，而是他和湯始終一心一意地修德；三心二意的人，做什麼都不會順利。他勸太甲天天更新自己，誰有長處就拜誰為師，更不要自以為大而把別人看小。哪怕只是一個平民沒有機會盡力，君主的事業也會有所欠缺。
corrections:
  - {segment: 017-2a.6, old: 嗚呼！, new: 「嗚呼！, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 017-2a.7, old: 「天難諶」，, new: 天難諶，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 017-2a.8, old: 「命靡常」。, new: 命靡常。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 017-2a.12, old: 「九有以亡」。, new: 九有以亡。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 017-2a.20, old: 「惟尹躬暨湯，, new: 惟尹躬暨湯，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 017-2a.21, old: 咸有一德。」, new: 咸有一德。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 017-2a.21, old: 咸有一德。, new: 咸有一德，, reason: Punctuation follows the sentence structure.}
  - {segment: 017-2a.22, old: 克享天心；, new: 克享天心，, reason: Punctuation follows the sentence structure.}
  - {segment: 017-2a.51, old: 大哉王言！, new: 『大哉王言！』, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 017-2a.53, old: 一哉王心！, new: 『一哉王心！』, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 017-2a.57, old: 「七世之廟，, new: 七世之廟，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 017-2a.60, old: 可以觀政。」, new: 可以觀政。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 017-2a.66, old: 民主罔與成厥功。, new: 民主罔與成厥功。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
paragraphs:
  - first: 017-2a.2
    last: 017-2a.25
    opening: 伊尹既復政
    vernacular: 伊尹把政權歸還給君主以後，準備告老還鄉，於是陳述關於德行的告誡。他說：「啊！上天難以信賴，天命沒有一定。能長久保持德行，就能保住君位；德行不能長久，九州就會因此喪失。夏王不能長久修德，怠慢神明，虐待人民；上天不再保佑他，察看四方，開導能承受天命的人，殷切尋求德行純一的人，讓他做祭祀神明的主人。我伊尹和成湯，都有純一的德行，能夠合於天心，接受上天光明的命令，因而擁有九州的民眾，於是革除了夏的正朔。
    english: Having returned the government to his sovereign, Yi Yin was about to retire, and he set forth a warning on virtue. He said, “Ah! Heaven is hard to trust, and its mandate is not constant. Keep your virtue constant and you keep your throne; if your virtue is inconstant, the nine provinces are lost. The king of Xia could not sustain his virtue; he slighted the spirits and oppressed the people. August Heaven ceased to protect him. It surveyed all the regions to guide one who might hold the mandate, fondly seeking single virtue, to make its possessor host to the spirits. I, Yin, and Tang both possessed single virtue and could satisfy Heaven’s mind. We received its bright mandate, gained the multitudes of the nine provinces, and changed the calendar of Xia.
    readings:
      - {lemma: 正, pinyin: zhēng}
    variants:
      - lemma: 厥
        context: 厥辟
        kind: textual
        text: 其
        witness: qijing-kaowen
        note:
          zh: 《考文》古本作「其辟」，把較古的代詞「厥」換成了常用的「其」。
          en: The Kaowen’s old copy has the ordinary possessive 其 in place of the archaic 厥.
      - lemma: 匪常
        kind: textual
        text: 靡常
        witness: qijing-kaowen
        note:
          zh: 《考文》記蔡沈本作「靡常」，與上句「命靡常」用字相同。
          en: The Kaowen notes that Cai Shen’s edition has 靡, echoing “the mandate is not constant” just before.
  - first: 017-2a.26
    last: 017-2a.35
    opening: 非天私我有
    vernacular: 不是上天偏愛我們商朝，而是上天保佑德行純一的人；不是商朝向下民求取，而是人民歸向德行純一的人。德行純一，行動沒有不吉利的；德行反覆不定，行動沒有不凶險的。吉凶不會有差錯，取決於人；上天降災還是降福，取決於德。
    english: 'It was not that Heaven was partial to our Shang; Heaven helps single virtue. It was not that Shang courted the people; the people turn to single virtue. When virtue is single, every action is fortunate. When virtue is divided, every action is unfortunate. Good and ill fortune do not miss their mark: they depend on the person. Whether Heaven sends disaster or blessing depends on virtue.'
  - first: 017-2a.36
    last: 017-2a.55
    opening: 今嗣王新服
    vernacular: 現在繼位的王剛承擔天命，要更新自己的德行，始終如一，這就是天天更新。任命官員要用賢才，左右輔臣要用合適的人。臣子對上要助君修德，對下要為民謀利。任用他們要看得很難，要很慎重，要求和衷共濟，始終如一。德行沒有固定的老師，以善為主的就是老師；善沒有固定的標準，要合於能夠純一。要使萬民都說：『王的話多麼偉大！』又說：『王的心多麼純一！』這樣就能安保先王的福祿，永遠使眾民得以生養。
    english: Now that you have newly taken up the mandate, renew your virtue. To be the same from first to last is to be new each day. Appoint only the worthy and able, and keep the right men at your side. A minister serves the one above by fostering virtue and those below by working for the people. Treat their selection as difficult and be careful; seek harmony and constancy. Virtue has no fixed teacher; whoever puts goodness first is its teacher. Goodness has no fixed standard; it agrees with what can be single. Let all the people say, ‘Great are the king’s words!’ and again, ‘Single is the king’s heart!’ Then you can secure the blessings of the former king and forever assure the people’s livelihood.
    readings:
      - {lemma: 為, context: 為上, pinyin: wèi}
      - {lemma: 為, context: 為下, pinyin: wèi}
      - {lemma: 為, context: 為民, pinyin: wèi}
    famousLines:
      - {lemma: 德無常師主善為師, english: Virtue has no fixed teacher; whoever puts goodness first is its teacher.}
  - first: 017-2a.56
    last: 017-2a.66
    opening: 嗚呼七世之
    vernacular: 啊！從供奉七代祖先的宗廟，可以看出德行；從萬人之長的身上，可以看出政治。君主沒有人民就無人可以役使，人民沒有君主就無人可以事奉。不要自以為廣大而把別人看得狹小，平民男女如果不能各盡其力，人民的君主就沒有人同他一起成就功業。」
    english: Ah! In a temple that lasts seven generations one can see virtue; in the leader of ten thousand men one can see government. Without the people the ruler has no one to employ; without the ruler the people have no one to serve. Do not think yourself large and others small. If ordinary men and women cannot give their best, the people’s lord will have no one with whom to complete his work.”
