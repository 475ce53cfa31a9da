section: shujing-shang
title: {zh: 湯誓, en: The Speech of Tang}
aliases: [時日曷喪, 朕不食言, Tang Shi]
introduction:
  zh: 《商書》的第一篇，是商湯討伐夏桀前的誓師詞。士兵不願丟下農活出征，湯便轉述他們的怨言，逐一回答，說明自己並非作亂，而是不敢違抗上帝。篇中保留了夏民詛咒太陽的話，後來孟子曾加以引用。
  en: 'The Documents of Shang begin with Tang’s speech before attacking Jie, last king of Xia. His men resent leaving their fields, so he repeats their complaints and answers them: he is no rebel, but dares not disobey the Lord on High. He also quotes the Xia people’s curse on their “sun,” later taken up by Mencius.'
anthology: 湯要出兵伐夏，自己的人卻不情願：莊稼還在地裡，夏王有罪，跟我們有什麼相干？湯沒有迴避這些話。他告訴大家，夏王把民力榨乾了，那裡的百姓甚至指著太陽咒罵，寧可與它同歸於盡。到了這個地步，他不能不去。肯出力的，他一定重賞，決不食言；不肯聽命的，他也決不饒恕。
corrections:
  - {segment: 010-2a.13, old: 而割正？』, new: 而割正夏？』, reason: 'Received reading, as in sbck-shujing.'}
  - {segment: 010-2a.13, old: 而割正夏？』, new: 而割正夏。』, reason: Punctuation follows the sentence structure.}
  - {segment: 010-2a.19, old: 『夏罪、其如台？』, new: 『夏罪其如台？』, reason: Punctuation follows the sentence structure.}
paragraphs:
  - first: 010-2a.2
    last: 010-2a.17
    opening: 王曰格爾眾
    vernacular: 王說：「來吧，你們眾人，都聽我說！不是我這小子敢於發動叛亂，是夏國罪惡太多，上天命令我誅滅它。現在你們眾人會說：『我們的君主不體恤我們，荒廢我們的農事，卻去征伐夏國。』我聽到了你們的話，可是夏王有罪。我敬畏上帝，不敢不去征討。
    english: The king said, “Come, all you people, and hear my words! It is not that I, a little child, dare to start a rebellion. Xia has many crimes, and Heaven has ordered its destruction. Now you say, ‘Our ruler has no pity on us. He sets aside our farming to go and punish Xia.’ I have heard what you say. But the lord of Xia is guilty, and I fear the Lord on High. I dare not fail to punish him.
    readings:
      - {lemma: 舍, pinyin: shě}
      - {lemma: 正, context: 正夏, pinyin: zhēng, reason: {zh: 通「征」, en: 'For 征: to campaign against'}}
      - {lemma: 正, context: 不正, pinyin: zhēng, reason: {zh: 通「征」, en: 'For 征: to campaign against'}}
    variants:
      - lemma: 不
        context: 不恤
        kind: textual
        text: 弗
        witness: qijing-kaowen
        note:
          zh: 《考文》古本作「弗恤」，並說篇中以下的「不」都如此，意思相同而用字較古。
          en: The Kaowen’s old copy has the more archaic negative 弗 here and in the rest of the chapter, with no change of meaning.
      - lemma: 正
        context: 不正
        kind: loan
        text: 征
        note:
          zh: 「正」可讀作「征」，指征討；舊注則解為糾正其罪。
          en: 正 can be read as 征, “to attack in punishment”; the old commentary takes it as “to correct.”
  - first: 010-2a.18
    last: 010-2a.35
    opening: 今汝其曰夏
    vernacular: 現在你們大概會問：『夏王的罪究竟怎樣呢？』夏王耗盡民力，殘害夏國。民眾都懈怠，不與他同心，說：『這個太陽什麼時候才滅亡？我願意同你一起滅亡！』夏王的德行壞到這樣，現在我一定要去討伐。希望你們輔助我執行上天的懲罰，我將重重賞賜你們。你們不要不相信，我決不食言。你們如果不遵從誓言，我就連你們的子女一起懲罰，沒有誰能得到赦免。」
    english: Now you may ask, ‘What are the crimes of Xia?’ The king of Xia exhausts his people’s strength and ravages the city of Xia. His people have all grown listless and disaffected. They say, ‘When will this sun perish? We will gladly die with you!’ Such is the conduct of Xia, and now I must go. Help me, the One Man, to carry out Heaven’s punishment, and I will reward you richly. Do not disbelieve me; I do not eat my words. If you do not obey this declaration, I will punish you and your children, and there will be no pardon.”
    readings:
      - {lemma: 喪, pinyin: sàng}
    famousLines:
      - {lemma: 時日曷喪予及汝皆亡, english: 'When will this sun perish? We will gladly die with you!'}
