section: shujing-zhou
title: {zh: 君牙, en: The Charge to Jun Ya}
aliases: [虎尾春冰, 暑雨祁寒, 股肱心膂, Jun Ya]
introduction:
  zh: 據《書序》，這是周穆王任命君牙為大司徒的冊命。王勉勵他繼承祖父和父親的忠誠，以身作則，體會百姓冬寒夏雨的艱難。本篇屬晚出的古文，其中的名句已見於《禮記》《孟子》所引，一般認為是後人據此編綴而成。
  en: According to the old preface, King Mu here appoints Jun Ya minister of the people, urging him to match his forebears and remember how hard common life is. This is a late Old Text chapter, apparently built around genuine quotations preserved in the Rites and the Mencius.
anthology: 周穆王對君牙說：我守著先王留下的天下，心裡害怕，就像踩著老虎的尾巴，走在春天的薄冰上，所以要你來做我的臂膀。你自己端正，就沒有人敢不端正。夏天悶熱多雨，百姓要歎氣；冬天嚴寒，百姓也要歎氣，他們的日子實在艱難。你要想著這份艱難，設法讓他們過得容易些，他們才能安寧。
corrections:
  - {segment: 053-2a.3, old: 嗚呼！, new: 「嗚呼！, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 053-2a.26, old: 「夏暑雨，, new: 夏暑雨，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 053-2a.29, old: 小民亦惟曰怨咨。」, new: 小民亦惟曰怨咨。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 053-2a.34, old: 「丕顯哉, new: 丕顯哉, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 053-2a.34, old: 丕顯哉, new: 丕顯哉，, reason: Punctuation follows the sentence structure.}
  - {segment: 053-2a.36, old: 丕承哉, new: 丕承哉，, reason: Punctuation follows the sentence structure.}
  - {segment: 053-2a.39, old: 咸以正罔缺。」, new: 咸以正罔缺。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 053-2a.42, old: 「對揚文武之光命」，, new: 對揚文武之光命，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 053-2a.43, old: 追配于前人。, new: 追配于前人。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 053-2a.45, old: 君牙！, new: 「君牙！, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 053-2a.49, old: 昭乃辟之有乂。, new: 昭乃辟之有乂。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
paragraphs:
  - first: 053-2a.2
    last: 053-2a.25
    opening: 王若曰嗚呼
    vernacular: 王這樣說：「啊！君牙！你的祖父和你的父親，世代忠厚堅貞，為王室效勞，他們的功績記載在王的太常旗上。我這年輕人繼承並守護文王、武王、成王、康王遺留的事業，也想著先王的臣子能夠輔佐我治理四方。我心中憂慮危懼，好像踩著老虎的尾巴，好像走在春天的冰上。現在命令你輔助我，做我的大腿、胳膊、心臟和脊梁。繼承你家舊有的職事，不要辱沒你的祖父和父親。廣泛傳布五常的教化，使百姓和睦而有準則。你自身能夠端正，就沒有人敢不端正。百姓的心中沒有中正的標準，全靠你的中正來引導。
    english: 'The king spoke thus: “Ah, Jun Ya! Your grandfather and your father were in turn steadfastly loyal and toiled for the royal house, and their achievements are recorded on the great banner. I, a little child, have inherited the charge left by Wen, Wu, Cheng and Kang, and I look to the former kings’ servants to help me govern the four quarters. My heart is as anxious as if I were treading on a tiger’s tail or crossing spring ice. Now I charge you to support me, to be my legs and arms, my heart and spine. Continue your family’s old service, and do not disgrace your grandfather and father. Spread the five constant teachings widely, and so bring harmony to the people’s standards. If you yourself can be upright, no one will dare be otherwise. The people’s hearts have no mean of their own; they depend on yours.'
  - first: 053-2a.26
    last: 053-2a.49
    opening: 夏暑雨小民
    vernacular: 夏天炎熱多雨，百姓只是怨恨歎息；冬天嚴寒，百姓也只是怨恨歎息。他們的生活真是艱難啊！想到他們的艱難，設法使他們過得容易，百姓才能安寧。啊！多麼光明啊，文王的謀略！多麼善於繼承啊，武王的功業！它們啟發、佑助我們後人，全都合乎正道，沒有缺失。你要恭敬地闡明你的教化，以此遵奉順從先王。報答並頌揚文王、武王光輝的天命，追上你的先人，同他們媲美。」王這樣說：「君牙！你要把先代賢臣的舊典作為法式，百姓的安定或動亂，關鍵就在這裡。遵循你祖父和父親的所作所為，顯揚你的君主的治績。」
    english: '“In the heat and rain of summer, the common people can only complain and sigh. In the bitter cold of winter, they can only complain and sigh again. How hard their life is! Think of its hardship and plan to make it easier, and the people will be at peace. Ah! How brilliant were King Wen’s plans! How greatly King Wu’s deeds carried them on! They guide and aid us, their successors, all upright and without flaw. Be reverent and clear in your teaching, and so obey the former kings. Answer to and exalt the glorious mandate of Wen and Wu, and become the equal of your forebears.” The king spoke thus: “Jun Ya! Take the old statutes of the former ministers as your pattern. Whether the people are in order or disorder depends on this. Follow what your grandfather and father did, and make your sovereign’s good government shine.”'
    variants:
      - lemma: 曰
        context: 民惟曰
        kind: textual
        text: 日
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「惟日怨咨」，成了天天怨歎；「曰」「日」形近易混。
          en: The Kaowen’s old copy has 日, making the people complain “daily.” It is easily confused with 曰, “to say.”
      - lemma: 咨
        context: 咨冬
        kind: textual
        text: 資
        witness: liji-034
        note:
          zh: 《禮記．緇衣》引作「小民惟曰怨，資冬祁寒」，鄭玄把「資」解作「至」，屬下句；本篇作「咨」，成了歎息。
          en: The Rites quotes the line with 資, which Zheng Xuan joins to the next clause as “when winter comes.” This chapter’s 咨 means “to sigh.”
      - lemma: 艱
        context: 艱哉
        kind: textual
        text: 難
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「難」，下句「思其艱以圖其易」正以艱難與容易相對。
          en: The Kaowen’s old copy has the commoner 難, “hard,” the usual opposite of the “ease” sought in the next sentence.
      - lemma: 佑
        kind: textual
        text: 佐
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「啟佐」，「佐」與「佑」同有扶助的意思。
          en: The Kaowen’s old copy has 佐, which like 佑 means “to assist.”
      - lemma: 攸
        kind: textual
        text: 道
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「道行」；今本的「攸」相當於「所」，「攸行」即所作所為。
          en: 'The Kaowen’s old copy has 道, “way.” The received 攸 is a particle: “what they did.”'
