section: shujing-zhou
title: {zh: 君陳, en: The Charge to Junchen}
aliases: [明德惟馨, 有容乃大, Jun Chen]
introduction:
  zh: 周公去世後，成王命君陳接替他治理洛邑東郊的殷民。鄭玄說君陳是周公之子。本篇屬晚出古文，吸收了《論語》《左傳》《禮記》的引文。成王要他寬和，甚至說：即使是我叫你罰或赦，你也只該依照公正來辦。
  en: After the Duke of Zhou’s death, Junchen, said to be his son, takes over the Yin people at Luo. This late Old Text chapter absorbs quotations from the Analects, Zuo Tradition and Rites. It counsels patience and tolerance, and tells him to judge fairly even when the king himself says otherwise.
anthology: 成王看中君陳，是因為他在家孝順父母、友愛兄弟。派他上任時，成王說：你是風，百姓是草，你怎麼吹，他們就怎麼倒。別仗勢欺人，也別拿法律苛求人。有人犯了案，就算我說該罰，你也不要照辦；我說該放，你也不要照辦，只看怎樣才公正。對頑固的人別動氣，能忍才能成事，能容人，德行才會大。
corrections:
  - {segment: 049-2a.3, old: 君陳！, new: 「君陳！, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 049-2a.5, old: 「惟孝友于兄弟，, new: 惟孝友于兄弟，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 049-2a.5, old: 惟孝友于兄弟，, new: 惟孝，友于兄弟，, reason: Punctuation follows the sentence structure.}
  - {segment: 049-2a.6, old: 克施有政。」, new: 克施有政。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 049-2a.16, old: 至治馨香，, new: 『至治馨香，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 049-2a.18, old: 「黍稷非馨，, new: 黍稷非馨，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 049-2a.19, old: 明德惟馨。」, new: 明德惟馨。』, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 049-2a.23, old: 「凡人未見聖，, new: 凡人未見聖，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 049-2a.26, old: 亦不克由聖。」, new: 亦不克由聖。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 049-2a.28, old: 「爾惟風，, new: 爾惟風，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 049-2a.29, old: 下民惟草。」, new: 下民惟草。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 049-2a.33, old: 「出入自爾師，, new: 出入自爾師，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 049-2a.33, old: 出入自爾師，, new: 出入自爾師虞，, reason: Punctuation follows the sentence structure.}
  - {segment: 049-2a.34, old: 虞庶言同則繹。」, new: 虞庶言同則繹。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 049-2a.34, old: 虞庶言同則繹。, new: 庶言同則繹。, reason: Punctuation follows the sentence structure.}
  - {segment: 049-2a.35, old: 「爾有嘉謀嘉猷，, new: 爾有嘉謀嘉猷，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 049-2a.37, old: 爾乃順之于外。, new: 爾乃順之于外，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 049-2a.39, old: 斯謀斯猷, new: 『斯謀斯猷，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 049-2a.40, old: 惟我后之德。, new: 惟我后之德。』, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 049-2a.45, old: 君陳！, new: 「君陳！, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 049-2a.64, old: 「無求備于一夫」，, new: 無求備于一夫，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 049-2a.65, old: 「必有忍，, new: 必有忍，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 049-2a.66, old: 其乃有濟。」, new: 其乃有濟。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 049-2a.82, old: 終有辭於永世。, new: 終有辭於永世。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
paragraphs:
  - first: 049-2a.2
    last: 049-2a.22
    opening: 王若曰君陳
    vernacular: 王這樣說：「君陳！你有孝順恭敬的美德。孝順父母，友愛兄弟，就能推廣到政事上。我命你治理這東郊，要謹慎啊！從前周公教導保護萬民，人民懷念他的恩德。你去要慎守你的職事，遵循他的常法，努力發揚周公的教導，人民就能治理好。我聽說：『最好的政治散發芳香，能感動神明。芳香的不是祭祀的黍稷，光明的德行才芳香。』希望你效法周公的這些教導，天天勤勉不息，不敢安逸享樂。
    english: 'The king spoke thus: “Junchen! You have the fine virtues of filial devotion and respect. Being filial, and friendly to your brothers, you can extend this to government. I appoint you to govern this eastern district. Be reverent! In the past the Duke of Zhou taught and protected the people, and they cherish his virtue. Go and be careful of your duties. Follow his regular ways and strive to make his teaching shine, and the people will be well governed. I have heard it said, ‘Perfect government is fragrant and moves the spirits. It is not the millet that is fragrant; bright virtue is fragrant.’ Take these teachings of the Duke of Zhou as your model. Be diligent every day and do not dare to be idle.'
    famousLines:
      - {lemma: 黍稷非馨明德惟馨, english: It is not the millet that is fragrant; bright virtue is fragrant.}
  - first: 049-2a.23
    last: 049-2a.43
    opening: 凡人未見聖
    vernacular: 一般人沒見到聖人的時候，好像唯恐見不到；見到聖人以後，卻又不能照聖人的話去做。你要警戒啊！你是風，下民是草。謀劃政事，沒有一件不艱難。有所廢除，有所興辦，都要反覆同你的眾人商量，大家意見一致了，還要再加推究。你有好的計謀、好的主張，就進宮告訴你的君主，然後在外面順從施行，說：『這計謀、這主張，全是我們君主的德行。』啊！做臣子的都像這樣，就賢良而顯耀了。」
    english: Ordinary people, before they have seen a sage, feel as though they never could; having seen one, they still cannot follow him. Take warning! You are the wind, and the people below are the grass. In planning government, nothing is without difficulty. Whether abolishing or initiating, consult back and forth with your people, and when all agree, think it through again. When you have a good plan or good counsel, come in and tell your ruler privately. Then carry it out in public, saying, ‘This plan and this counsel are due to our ruler’s virtue.’ Ah! If all ministers were like this, how good and illustrious they would be!”
    variants:
      - lemma: 斯
        context: 斯謀
        kind: textual
        text: 此
        witness: liji-031
        note:
          zh: 《禮記·坊記》引作「此謀此猷」，用「此」不用「斯」，並稱「君」而不稱「后」。
          en: The Rites chapter “Record of Dikes” quotes this with the plainer 此 for “this,” and calls the ruler 君 instead of 后.
  - first: 049-2a.44
    last: 049-2a.68
    opening: 王曰君陳爾
    vernacular: 王說：「君陳！你要弘揚周公的偉大教導，不要倚仗權勢作威，不要倚仗法律苛刻侵害。要寬大而有節制，從容而和順。殷民犯了法，我說要懲罰，你不要就懲罰；我說要寬恕，你不要就寬恕，只依公正來判斷。有不順從你的政令、不接受你的教導的，如果懲罰他可以制止別人犯法，才懲罰。慣於作奸犯科的，敗壞常道的，擾亂風俗的，這三種人即使罪小也不寬恕。你不要對頑固的人憤恨，不要對一個人求全責備，一定要有所忍耐，才能成功。能夠包容，德行才會廣大。
    english: 'The king said, “Junchen! Enlarge the great teaching of the Duke of Zhou. Do not rely on power to terrify, or on the law to oppress. Be generous but with limits, and bring harmony without haste. When people of Yin are liable to punishment, if I say ‘Punish,’ do not simply punish; if I say ‘Pardon,’ do not simply pardon. Do only what is fair. If some do not obey your government or are not changed by your teaching, punish them only when punishing will put an end to punishments. Those who are habitually treacherous, who ruin the norms, or who disorder customs: these three are not to be pardoned even in small things. Do not be angry with the stubborn, and do not demand perfection of any one man. You must have patience if you are to succeed. With tolerance, virtue becomes great.'
    readings:
      - {lemma: 辟, context: 在辟, pinyin: pì}
      - {lemma: 辟, context: 辟爾, pinyin: pì}
      - {lemma: 辟, context: 勿辟, pinyin: pì}
      - {lemma: 辟, context: 辟以, pinyin: pì}
      - {lemma: 辟, context: 辟乃, pinyin: pì}
      - {lemma: 辟, context: 辟狃, pinyin: pì}
    famousLines:
      - {lemma: 有容德乃大, english: 'With tolerance, virtue becomes great.'}
  - first: 049-2a.69
    last: 049-2a.82
    opening: 簡厥修亦簡
    vernacular: 要識別那些修德的人，也要識別那些不修德的人；進用那些善良的人，來帶動那些不善良的人。人民生性淳厚，因外物的影響而改變。他們會違背上面的命令，卻跟隨上面的喜好。你能敬守常法，立足於德，他們就沒有不改變的，確實能上升到大道。我將因此承受多福，你的美名，也終將永世受人稱道。」
    english: Note those who cultivate themselves, and note also those who do not. Advance the good, to lead on those who are not good. People are born honest, and change with their surroundings. They disobey what their superiors command and follow what their superiors love. If you can respect the statutes and rest in virtue, none will fail to change, and they will truly rise to the great Way. I, the One Man, will receive many blessings, and your excellence will be praised for all ages.”
    readings:
      - {lemma: 好, pinyin: hào}
    variants:
      - lemma: 辭
        kind: textual
        text: 詞
        witness: qijing-kaowen
        note:
          zh: 《考文》古本作「詞」，與「辭」通用，這裡指後世的稱頌。
          en: The Kaowen’s old copy has 詞, interchangeable with 辭 and here meaning the praise of later ages.
