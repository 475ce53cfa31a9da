section: shujing-shang
title: {zh: 仲虺之誥, en: The Announcement of Zhonghui}
aliases: [生靈塗炭, 好問則裕, Zhong Hui Zhi Gao]
author: {zh: 仲虺, en: Zhonghui}
introduction:
  zh: 湯放逐夏桀以後心中不安，怕後世拿他作以臣伐君的藉口，大臣仲虺於是作誥寬解，並勸他繼續修德。本篇屬晚出古文，採用了《孟子》《左傳》《荀子》中的引文。前半為伐夏辯護，後半轉為對勝利者的告誡。
  en: Having banished Jie, Tang fears that later rebels will cite his example. His minister Zhonghui reassures him that Heaven and the people wanted it, then warns him against complacency. This late Old Text chapter builds on quotations in Mencius, Xunzi and the Zuo Tradition. Notice where the defense turns into advice.
anthology: 打了勝仗的湯並不高興，他說：我怕後人拿我當藉口。仲虺勸他想想出兵時的情形：軍隊往東去，西邊的人就埋怨；往南去，北邊的人就埋怨，都問為什麼不先來救我們。可見這是百姓盼望的事。不過仲虺又說，人心能來也能去，一旦自滿，連親族都會離開；肯向人請教，才能守得長久。
corrections:
  - {segment: 011-2a.3, old: 「惟有慚德」。, new: 惟有慚德。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 011-2a.5, old: 「予恐來世以台為口實」。, new: 「予恐來世以台為口實。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 011-2a.7, old: 嗚呼！, new: 「嗚呼！, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 011-2a.18, old: 「夏王有罪，, new: 夏王有罪，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 011-2a.20, old: 以布命于下」。, new: 以布命于下。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 011-2a.21, old: 「帝用不臧」，, new: 帝用不臧，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 011-2a.22, old: 「式商受命」，, new: 式商受命，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 011-2a.25, old: 「寔繁有徒」，, new: 寔繁有徒，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 011-2a.25, old: 寔繁有徒，, new: 寔繁有徒。, reason: Punctuation follows the sentence structure.}
  - {segment: 011-2a.41, old: 「乃葛伯仇餉，, new: 乃葛伯仇餉，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 011-2a.46, old: 北狄怨。, new: 北狄怨，, reason: Punctuation follows the sentence structure.}
  - {segment: 011-2a.48, old: 奚獨後予？」, new: 『奚獨後予？』, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 011-2a.50, old: 室家相慶。, new: 室家相慶，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 011-2a.52, old: 「徯予后。, new: 『徯予后，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 011-2a.53, old: 后來其蘇」。, new: 后來其蘇。』, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 011-2a.58, old: 「兼弱攻昧」，, new: 兼弱攻昧，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 011-2a.59, old: 「取亂侮亡」；, new: 取亂侮亡；, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 011-2a.60, old: 「推亡固存」，, new: 推亡固存，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 011-2a.72, old: 「能自得師者王，, new: 『能自得師者王，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 011-2a.73, old: 謂人莫己若者亡」。, new: 謂人莫己若者亡。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 011-2a.75, old: 自用則小。, new: 自用則小。』, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 011-2a.79, old: 「殖有禮，, new: 殖有禮，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 011-2a.80, old: 覆昏暴。」, new: 覆昏暴。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 011-2a.82, old: 永保天命。, new: 永保天命。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
paragraphs:
  - first: 011-2a.2
    last: 011-2a.17
    opening: 成湯放桀于
    vernacular: 成湯把夏桀放逐到南巢，心中為自己的德行感到慚愧，說：「我怕後世拿我當作話柄。」仲虺於是作誥說：「啊！上天生下人民，人人都有欲望，沒有君主就會混亂。上天又生下聰明的人來治理他們。夏王昏亂失德，人民像掉進泥沼炭火之中；上天於是賜給大王勇氣和智慧，做萬邦的表率，繼承禹舊有的事業。這正是遵循禹的常法，奉順上天的命令。
    english: 'When Tang the Victorious had banished Jie to Nanchao, he felt ashamed of his conduct. He said, “I fear that future ages will make me their excuse.” Zhonghui then made this announcement: “Ah! Heaven gives birth to people with desires, and without a ruler they fall into disorder. So Heaven gives birth to the clear-sighted to govern them. The lord of Xia was benighted, and the people fell into mud and burning coals. Heaven then gave you, O king, courage and wisdom to be a model for all the states and continue the old work of Yu. In this you follow his statutes and obey the Mandate of Heaven.'
  - first: 011-2a.18
    last: 011-2a.40
    opening: 夏王有罪矯
    vernacular: 夏王有罪，假託上天的名義，向下民發布命令。上帝因此認為他不善，讓商承受天命，使他失去了民眾。輕慢賢人、依附權勢的，實在大有人在。我們商國起初在夏朝，就像禾苗中的雜草，像穀粒中的秕子。上上下下都戰戰兢兢，沒有人不怕無罪而受害。何況我們的德行，說出來足以打動聽的人。大王不親近歌舞女色，不聚斂財貨；德行高的就用官職勉勵，功勞大的就用獎賞勉勵；採用別人的意見如同出於自己，改正過錯毫不吝惜；能寬厚，能仁愛，向億萬人民昭示誠信。
    english: The king of Xia was guilty of falsely invoking Heaven to spread his orders below. The Lord on High disapproved, gave Shang the mandate, and made him lose his people. Many indeed were those who slighted the worthy and clung to power. From the first our state stood within Xia like a weed among seedlings, like chaff among grain. Small and great trembled, all afraid of suffering though innocent, the more so because reports of our virtue were enough to win a hearing. You keep away from music and women and do not amass wealth. You encourage great virtue with office and great merit with rewards. You use others’ counsel as your own and correct your faults without reluctance. You can be generous and benevolent, and your good faith is plain to the millions.
  - first: 011-2a.41
    last: 011-2a.65
    opening: 乃葛伯仇餉
    vernacular: 葛伯仇視給耕田者送飯的人，大王的征伐就從葛國開始。向東征伐，西方的夷人就埋怨；向南征伐，北方的狄人就埋怨，說：『為什麼偏把我們放在後面？』所到之處的人民，家家互相慶賀，說：『等待我們的君主，君主來了，我們就能復活了。』人民擁戴商，已經很久了。要幫助賢能的，輔助有德的，表彰忠誠的，進用善良的；兼併弱小的，攻擊昏昧的，奪取動亂的，制伏將亡的；該亡的就推倒，該存的就鞏固，國家才會昌盛。德行天天更新，萬邦都會歸心；心志自滿，九族也會離散。
    english: When the Earl of Ge made enemies of those bringing food to the fields, you began your campaigns with Ge. When you marched east, the Yi of the west complained; when you marched south, the Di of the north complained, saying, ‘Why does he leave us till last?’ Wherever you went, families congratulated one another, saying, ‘We have waited for our lord; he has come, and we shall revive.’ The people have long looked up to Shang. Help the worthy and support the virtuous; honor the loyal and advance the good. Annex the weak and attack the benighted; seize the disordered and humble the failing. Push over what is falling and strengthen what stands, and the state will flourish. When virtue is renewed daily, all the states are drawn to you; when the mind is complacent, even your own kin leave.
    variants:
      - lemma: 予
        context: 予后
        kind: textual
        text: 我
        witness: qijing-kaowen
        note:
          zh: 《考文》古本作「徯我后」，與《孟子》所引及《太甲中》的句子相同。
          en: The Kaowen’s old copy has 我 for “our,” agreeing with Mencius and with the second Taijia chapter.
      - lemma: 蘇
        kind: textual
        text: 穌
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記此字也作「穌」，是表示死而復生的專字。
          en: The Shiwen records 穌, the character specifically used for coming back to life.
  - first: 011-2a.66
    last: 011-2a.82
    opening: 王懋昭大德
    vernacular: 大王要努力顯揚大德，在人民中間樹立中道，用義裁斷事務，用禮節制內心，把寬裕的基業留給後代。我聽說：『能自己找到老師的可以稱王，認為別人都不如自己的就會滅亡。喜歡請教就充實，自以為是就渺小。』啊！要想有好的結局，就得從開始謹慎。扶植有禮的，推翻昏暴的。敬重天道，才能永遠保有天命。」
    english: Strive, O king, to make your great virtue shine and to establish the mean among the people. Govern affairs by rightness and the heart by ritual, and leave abundance to your posterity. I have heard it said, ‘He who can find himself teachers will be king; he who says no one is his equal will perish. Love asking and you grow; rely on yourself alone and you shrink.’ Ah! Care for the end starts at the beginning. Foster those who observe ritual and overthrow the benighted and cruel. Revere the Way of Heaven, and you will keep its mandate forever.”
    readings:
      - {lemma: 王, context: 王謂, pinyin: wàng}
      - {lemma: 好, pinyin: hào}
    variants:
      - lemma: 中
        kind: textual
        text: 忠
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「忠」，並斷為誤字；這裡說的是樹立中道。
          en: 'The Shiwen records 忠, “loyalty,” and rejects it: what the king establishes is the mean.'
    famousLines:
      - {lemma: 好問則裕自用則小, english: Love asking and you grow; rely on yourself alone and you shrink.}
