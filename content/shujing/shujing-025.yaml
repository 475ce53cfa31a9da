section: shujing-shang
title: {zh: 西伯戡黎, en: The Lord of the West Conquers Li}
aliases: [我生不有命在天, Xi Bo Kan Li]
introduction:
  zh: 周的西伯攻下黎國，逼近商的腹地，大臣祖伊驚恐地奔告紂王。西伯舊說指周文王。全篇只有一諫、一答、一嘆，紂僅說了一句話，自恃天命的神態便躍然紙上，與周人「天命靡常」的觀念正好相對。
  en: The Zhou lord, traditionally King Wen, has taken Li, close to the Shang heartland, and Zuyi runs to warn King Zhòu. The chapter is one warning, one reply and one sigh. The king’s single sentence, trusting in a mandate given at birth, is just what Zhou teaching would deny.
anthology: 黎國失守的消息傳來，祖伊一路跑進王宮。他告訴紂王，占卜已經得不到一個吉兆，百姓甚至盼著商朝早點滅亡；這不是祖先不肯保佑，是大王自己荒唐。紂王聽完只說：我生下來不就有天命嗎？祖伊退了出來，嘆息道，罪過都堆到天上了，還想向天要什麼命呢？商朝的末日就在眼前了。
corrections:
  - {segment: 025-2a.9, old: 惟王淫虐用自絕。, new: 惟王淫戲用自絕。, reason: 'Received reading, as in sbck-shujing and siku-shujing.'}
  - {segment: 025-2a.22, old: 乃能責命于天。, new: 乃能責命于天？, reason: Punctuation follows the sentence structure.}
paragraphs:
  - first: 025-2a.2
    last: 025-2a.17
    opening: 西伯既戡黎
    vernacular: 西伯戰勝黎國以後，祖伊很恐懼，跑去報告紂王。他說：「天子，上天已經終止我們殷的國運了。通曉天意的賢人和大龜，都不敢說有吉兆。不是先王不幫助我們後人，是大王放縱嬉戲，因而自絕於天。所以上天拋棄我們，使我們不能安穩地吃飯。大王不體察天性，不遵循常法。如今我們的人民沒有不希望殷滅亡的，說：『上天為什麼不降下威罰？新的天命還不到來。』現在大王打算怎麼辦？」
    english: When the Lord of the West had conquered Li, Zuyi was afraid and ran to tell the king. He said, “Son of Heaven, Heaven has ended the mandate of our Yin. Neither the wise men nor the great tortoise dare to foresee anything good. It is not that the former kings do not help us, their descendants. You, O king, have cut yourself off by dissipation and play. So Heaven has abandoned us, and we cannot eat in peace. You give no thought to the nature that Heaven bestows, and do not follow the statutes. Now all our people wish for our ruin, saying, ‘Why does Heaven not send down its terrors? The great mandate does not come.’ What will you do now, O king?”
    readings:
      - {lemma: 相, pinyin: xiàng}
      - {lemma: 喪, pinyin: sàng}
    variants:
      - lemma: 不
        context: 不相
        kind: textual
        text: 弗
        witness: qijing-kaowen
        note:
          zh: 《考文》古本作「弗相」，篇中其他幾個「不」字也作「弗」，文意不變。
          en: The Kaowen’s old copy has 弗 here and for several other negatives in the chapter, leaving the sense unchanged.
      - lemma: 摯
        kind: loan
        text: 至
        note:
          zh: 「摯」通「至」，是到來的意思，不是誠摯。
          en: 摯 stands for 至, “arrive,” and does not have its later sense of “sincere.”
  - first: 025-2a.18
    last: 025-2a.25
    opening: 王曰嗚呼我
    vernacular: 王說：「啊！我生來不是就有天命在身嗎？」祖伊回去，說：「唉！你的罪惡太多，都羅列在天上，還能向上天要求天命嗎？殷就要滅亡，看你做的事就知道；你不能不在自己的國中遭到殺戮。」
    english: The king said, “Ah! Is my life not secured by a mandate in Heaven?” Zuyi went back and said, “Alas! Your many crimes are arrayed above, and can you still demand a mandate from Heaven? That Yin will soon perish is shown by your deeds. You will not escape being put to death in your own state.”
    readings:
      - {lemma: 喪, pinyin: sàng}
