section: shujing-zhou
title: {zh: 冏命, en: The Charge to Jiong}
aliases: [繩愆糾謬, 發號施令, 格其非心, Jiong Ming]
introduction:
  zh: 據《書序》，周穆王任命伯冏為太僕正，統領身邊的侍從。篇中認為君主的好壞取決於朝夕相處的近臣，所以選人不可取巧言諂媚之徒，更不可看錢財。本篇屬晚出的古文，一般認為出於後人之手，不能當作西周的實錄。
  en: According to the old preface, King Mu appoints Bo Jiong to head his personal attendants. A ruler, the charge argues, becomes what his daily companions make him, so they must not be chosen for flattery or bribes. This late Old Text chapter cannot be taken as a Western Zhou record.
anthology: 周穆王常常半夜起身，想著怎樣才能少犯過錯。他對伯冏說：文王、武王那樣聖明，身邊駕車侍候的還都是正人；我沒有那樣的德行，更要靠左右的人來糾正。現在派你統領他們，千萬別用花言巧語的人，也別收錢用人。侍從正直，君主就能正直；侍從只會奉承，君主就會自以為是聖人。
corrections:
  - {segment: 054-2a.3, old: 伯冏！, new: 「伯冏！, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 054-2a.21, old: 「惟予一人無良」，, new: 惟予一人無良，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 054-2a.46, old: 若時，「瘝厥官」，, new: 若時，瘝厥官，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 054-2a.48, old: 惟予汝辜。, new: 惟予汝辜。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 054-2a.50, old: 嗚呼！, new: 「嗚呼！, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 054-2a.52, old: 永弼乃后于彝憲。, new: 永弼乃后于彝憲。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
paragraphs:
  - first: 054-2a.2
    last: 054-2a.20
    opening: 王若曰伯冏
    vernacular: 王這樣說：「伯冏！我在德行上不能勝任，卻繼承先人，居於大君的位置。我戒懼警惕，深感危險，半夜就起身，思考怎樣避免過錯。從前文王、武王，耳聰目明，莊敬聖哲。大小臣子都懷著忠誠善良的心。他們的侍從、車夫和僕役，沒有一個不是正直的人。這些人從早到晚侍奉輔佐他們的君主，所以君主出入起居，沒有不恭敬的。發布號令，沒有不妥善的。百姓恭敬順從，天下各國都很美好。
    english: 'The king spoke thus: “Bo Jiong! I fall short in virtue, yet I have succeeded my forebears in the great sovereign’s place. Fearful and alert to danger, I rise at midnight and think how to avoid faults. In the past, Wen and Wu were keen of ear and eye, grave and sage. Their officers, great and small, were all loyal and good. Among their attendants, drivers and servants there was none who was not upright. Morning and evening these men served and supported their sovereign, so that going out or coming in, rising or resting, he was never less than reverent. No command he issued was other than good. The people below respectfully obeyed, and all the states prospered.'
    readings:
      - {lemma: 齊, pinyin: zhāi}
      - {lemma: 從, pinyin: zòng}
  - first: 054-2a.21
    last: 054-2a.38
    opening: 惟予一人無
    vernacular: 我沒有好的德行，實在要依靠左右前後有職位的人，匡正我做不到的地方，糾正我的過失和錯誤，端正我不正當的心思，使我能夠繼承先王的功業。現在我任命你做太僕正，統領眾位僕從侍御的臣子。你們要勉勵你們的君主修德，共同彌補他的不足。你要謹慎地挑選你的屬員，不要任用花言巧語、滿臉討好、逢迎諂媚的人，只能任用善良的人。僕從近臣正直，他們的君主就能正直；僕從近臣阿諛，他們的君主就會自以為聖明。
    english: “I, the One Man, have no goodness of my own. I truly rely on the officers to my left and right, before and behind, to make up my shortcomings, straighten my faults, correct my errors and set right my wrong thoughts, so that I can carry on my ancestors’ work. Now I appoint you chief, to direct all the grooms and attendants. Encourage your sovereign’s virtue, and work together to mend what he lacks. Choose your staff with care. Take none who have clever words and ingratiating looks, who fawn and flatter; take only good men. When his servants are upright, the sovereign can be upright. When his servants flatter, he thinks himself a sage.
    readings:
      - {lemma: 便, pinyin: pián}
      - {lemma: 辟, pinyin: pì}
  - first: 054-2a.39
    last: 054-2a.52
    opening: 后德惟臣不
    vernacular: 君主有德，在於臣子；君主無德，也在於臣子。你不要親近奸佞的人，讓他們充當君主的耳目之官，用不合先王法典的事來引導君主。如果不看人是否善良，只看財貨是否豐厚，像這樣，就會敗壞官職，就是你大大地不能敬重你的君主，我就要治你的罪。」王說：「啊！要敬慎啊！永遠輔佐你的君主遵行常法。」
    english: “A sovereign’s virtue comes from his servants, and so does his lack of it. Do not be intimate with the crafty or let them fill the offices that are my ears and eyes, leading their ruler away from the statutes of the former kings. If you find goodness not in the man but in his gifts, you will ruin your office. You will have failed greatly in reverence to your sovereign, and I will hold you guilty.” The king said, “Ah! Be reverent! Always help your sovereign keep to the constant laws.”
    variants:
      - lemma: 昵
        kind: textual
        text: 暱
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「暱」，是「昵」的另一寫法，指親近。
          en: The Kaowen’s old copy has 暱, another way of writing 昵, “to be intimate with.”
