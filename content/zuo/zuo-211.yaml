section: zuo-xiang
title: {zh: 穆叔論三不朽, en: Mushu on the Three Ways Not to Perish}
subtitle: {zh: 襄公二十四年, en: 'Duke Xiang, year 24 (549 BCE)'}
aliases: [三不朽, 死而不朽, 立德立功立言, Mu Shu Lun San Bu Xiu]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 晉國執政范宣子誇耀自家世代顯貴，以為這就是「死而不朽」。魯國的叔孫豹卻說那只是世祿，真正不朽的是立德、立功、立言。這段簡短的對話把人生的價值從門第移到個人的作為，成為後世士人的共同信念。
  en: Fan Xuanzi of Jin supposes that his ancient pedigree is what it means to die without perishing. Lu’s envoy answers that only virtue, achievement and words endure. This short exchange, moving a life’s worth from birth to conduct, gave later Chinese writers their classic idea of immortality.
anthology: 魯國的叔孫豹出使晉國，范宣子問他什麼叫「死而不朽」，接著便數起自己的祖先：從堯舜到夏商周，代代顯赫，這總該算了吧？叔孫豹說，這只是世代做官，哪一國都有這樣的人家。魯國的臧文仲死了，他的話還在流傳，那才叫不朽。最高的是樹立德行，其次是建立功業，再次是留下言論，年代再久也不會磨滅。
corrections:
  - {segment: 009-570a.7, old: 曰，, new: 曰：, reason: Punctuation misdivides or fails to end the sentence.}
paragraphs:
  - first: 009-556a.2
    last: 009-568a.2
    opening: 二十有四
    kind: annals
    vernacular: 二十四年春季，叔孫豹到晉國去。仲孫羯率軍侵襲齊國。夏季，楚王攻打吳國。秋季七月初一甲子日，發生日食，是全食。齊國的崔杼率軍攻打莒國。發大水。八月初一癸巳日，發生日食。襄公在夷儀會見晉侯、宋公、衛侯、鄭伯、曹伯、莒子、邾子、滕子、薛伯、杞伯、小邾子。冬季，楚王、蔡侯、陳侯、許男攻打鄭國。襄公從盟會回國。陳國的鍼宜咎出逃到楚國。叔孫豹到王都去。發生大饑荒。
    english: In the twenty-fourth year, in spring, Shusun Bao went to Jin. Zhongsun Jie led an army to invade Qi. In summer the Viscount of Chu attacked Wu. In autumn, in the seventh month, on jiazi, the first day, there was an eclipse of the sun, and it was total. Cui Zhu of Qi led an army to attack Ju. There was a great flood. In the eighth month, on guisi, the first day, there was an eclipse of the sun. The duke met the Marquis of Jin, the Duke of Song, the Marquis of Wey, the Earl of Zheng, the Earl of Cao, the Viscount of Ju, the Viscount of Zhu, the Viscount of Teng, the Earl of Xue, the Earl of Qǐ and the Viscount of Lesser Zhu at Yiyi. In winter the Viscount of Chu, the Marquis of Cai, the Marquis of Chen and the Baron of Xu attacked Zheng. The duke returned from the meeting. Qian Yijiu of Chen fled to Chu. Shusun Bao went to the royal capital. There was a great famine.
    readings:
      - {lemma: 鍼, pinyin: qián, reason: {zh: 姓氏, en: A surname}}
  - first: 009-570a.2
    last: 009-571a.1
    opening: 二十四年
    vernacular: 二十四年春季，穆叔到晉國去，范宣子迎接他，問道：「古人有句話說『死而不朽』，是什麼意思？」穆叔沒有回答。宣子說：「從前我的祖先，在虞舜以前是陶唐氏，在夏代是御龍氏，在商代是豕韋氏，在周代是唐杜氏，晉國主持中原盟會時是范氏，說的大概就是這個吧！」穆叔說：「據我所聽到的，這叫作世代享有祿位，不是不朽。魯國有位已故的大夫叫臧文仲，他死了以後，言論還留存於世，說的大概是這個吧！我聽說：『最高的是樹立德行，其次是建立功業，再其次是創立言論。』即使年代久遠也不會廢棄，這才叫不朽。至於保持姓、承受氏，守住宗廟，世世代代不斷祭祀，沒有哪個國家沒有這樣的家族。這只是祿位中顯赫的，不能叫作不朽。」
    english: In the spring of the twenty-fourth year Mushu went to Jin. Fan Xuanzi met him and asked, “The ancients had a saying, ‘to die and not perish.’ What does it mean?” Before Mushu answered, Xuanzi went on, “From the time of Yu and before, my ancestors were the house of Taotang. Under Xia they were the Yulong, under Shang the Shiwei, under Zhou the Tangdu, and now that Jin leads the covenant of the central states they are the Fan. Surely that is what it means!” Mushu said, “From what I have heard, that is called hereditary office. It is not being imperishable. Lu once had a grandee named Zang Wenzhong. He is dead, but his words stand. Surely that is what it means! I have heard, ‘The highest is to establish virtue; next, to establish achievement; next, to establish words.’ However long it is, these are not cast aside. This is called not perishing. As for keeping a surname and receiving a lineage name, guarding the ancestral temple so that its sacrifices continue through the generations, no state lacks such families. Theirs is a great emolument, but it cannot be called imperishable.”
    readings:
      - {lemma: 大, context: 大上, pinyin: tài}
    variants:
      - lemma: 其言立
        kind: textual
        text: 其言立於世
        witness: jingdian-shiwen
        note:
          zh: 《釋文》說當時的俗本多出「於世」二字，而元熙以前的舊本沒有。
          en: The Shiwen notes that popular copies added 於世, “in the world,” which copies older than the Yuanxi era lacked.
      - lemma: 大
        context: 大上
        kind: loan
        text: 太
        note:
          zh: 「大上」即「太上」，指最高的一等。
          en: 大上 is read as 太上, “the highest.”
    famousLines:
      - {lemma: 大上有立德其次有立功其次有立言, english: 'The highest is to establish virtue; next, to establish achievement; next, to establish words.'}
