section: shujing-zhou
title: {zh: 畢命, en: The Charge to the Duke of Bi}
aliases: [彰善癉惡, 政貴有恆, 辭尚體要, 垂拱仰成, Bi Ming]
introduction:
  zh: 周康王命元老畢公繼周公、君陳之後治理成周的殷商遺民。篇中主張表彰善人、區別惡人，認為世代享祿的家族最難守禮，須用德義慢慢教化。本篇屬晚出的古文，一般認為是後人編造，但「政貴有恆」等語流傳很廣。
  en: King Kang sends the aged Duke of Bi to govern the Yin people resettled at Chengzhou, completing the work of two predecessors. The charge recommends honoring the good in public and warns that hereditary wealth breeds arrogance. This is a late Old Text chapter, generally regarded as a later composition.
anthology: 殷商的遺民遷到洛邑已經三十多年，周康王請四朝元老畢公去治理他們。康王說：那些舊貴族世代享福，衣服比誰都華美，又愛賣弄口才，放縱慣了的心很難管住。您到了那裡，要表彰好人，讓壞人知道羞愧；政令貴在持久，說話貴在切實，不必標新立異。周公開了頭，君陳接著做，這件事就靠您來完成了。
corrections:
  - {segment: 052-2a.2, old: 「惟十有二年, new: 惟十有二年, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 052-2a.4, old: 朏。」, new: 朏。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 052-2a.4, old: 朏。, new: 朏，, reason: Punctuation follows the sentence structure.}
  - {segment: 052-2a.6, old: 「王朝步自宗周，, new: 王朝步自宗周，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 052-2a.7, old: 至于豐。」, new: 至于豐。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 052-2a.7, old: 至于豐。, new: 至于豐，, reason: Punctuation follows the sentence structure.}
  - {segment: 052-2a.11, old: 嗚呼！, new: 「嗚呼！, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 052-2a.16, old: 「綏定厥家」。, new: 綏定厥家。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 052-2a.35, old: 予小子垂拱仰成。, new: 予小子垂拱仰成。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 052-2a.37, old: 嗚呼！, new: 「嗚呼！, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 052-2a.41, old: 「旌別淑慝，, new: 旌別淑慝，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 052-2a.42, old: 表厥宅里。」, new: 表厥宅里。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 052-2a.43, old: 「彰善癉惡」，, new: 彰善癉惡，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 052-2a.44, old: 「樹之風聲」。, new: 樹之風聲。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 052-2a.59, old: 世祿之家, new: 『世祿之家，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 052-2a.64, old: 萬世同流，, new: 萬世同流。』, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 052-2a.74, old: 「惟以永年」。, new: 惟以永年。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 052-2a.78, old: 于何其訓？, new: 于何其訓？」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 052-2a.80, old: 嗚呼！, new: 「嗚呼！, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 052-2a.84, old: 「不剛不柔」，, new: 不剛不柔，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 052-2a.90, old: 同底于道。, new: 同厎于道。, reason: 'Received reading, as in sbck-shujing and siku-shujing.'}
  - {segment: 052-2a.92, old: 「澤潤生民」。, new: 澤潤生民。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 052-2a.107, old: 以休于前政。, new: 以休于前政。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
paragraphs:
  - first: 052-2a.2
    last: 052-2a.20
    opening: 惟十有二年
    vernacular: 康王十二年六月庚午日，新月初現。到第三天壬申日，王清早從鎬京步行到豐邑，把成周的民眾託付給畢公，命令他安定、治理東郊。王這樣說：「啊！父師！文王、武王把大德廣布於天下，因此能夠承受殷朝的天命。周公輔佐先王，安定了王家。他慎重地對待殷商頑固的遺民，把他們遷到洛邑，使他們靠近王室，從而受到他的教化。
    english: 'In the twelfth year, in the sixth month, the new moon appeared on the day gengwu. On the third day, renshen, the king walked in the morning from the Zhou capital to Feng and charged the Duke of Bi with the people of Chengzhou, to protect and govern the eastern district. The king spoke thus: “Ah, Father and Preceptor! Kings Wen and Wu spread their great virtue through the world and so were able to receive Yin’s mandate. The Duke of Zhou assisted the former kings and made their house secure. Wary of the stubborn people of Yin, he moved them to the city of Luo, close to the royal house, so that they might be changed by his teaching.'
    readings:
      - {lemma: 朝, pinyin: zhāo}
      - {lemma: 釐, pinyin: lí}
  - first: 052-2a.21
    last: 052-2a.35
    opening: 既歷三紀世
    vernacular: 如今已經過了三十六年，世代變了，風俗改了，四方沒有憂患，我因此得到安寧。世道有升有降，政令要隨著風俗而改革，不獎勵那些善良的人，百姓就無從得到勉勵。您德行盛大，連細小的事也能勤勉對待，輔佐了四代君王，神色莊重地統率下屬，沒有人不敬重並效法您的話。您的美好功績在先王的時代就已很多，我這年輕人只是垂衣拱手，仰仗您的成就。」
    english: “Thirty-six years have now passed. The generations have changed and customs have shifted; there is no alarm in the four quarters, and I, the One Man, am at peace. The Way has its rises and falls, and government must change with custom. If the good are not treated as good, the people have nothing to encourage them. You are rich in virtue and diligent in small things. You have assisted four reigns and led your subordinates with a grave face, and all respect and follow your words. Your fine achievements were many under the former kings. I, a little child, let my robes hang, fold my hands, and look to you for success.”
  - first: 052-2a.36
    last: 052-2a.57
    opening: 王曰嗚呼父
    vernacular: 王說：「啊！父師！現在我恭敬地把周公的事業託付給您。去吧！要識別善人和惡人，在善人居住的鄉里加以標誌。表彰善的，斥責惡的，樹立良好的風氣和名聲。對不遵循教令法典的人，另行劃定他們的田地疆界，使他們知道畏懼惡、羨慕善。重新劃清郊區的界線，謹慎地鞏固疆土的守備，從而使天下安康。政令貴在持久不變，言辭崇尚切實簡要，不要只喜好新奇。商朝的風俗浮華柔靡，把能言善辯當作賢能，這種遺風還沒有斷絕。您可要記在心上啊！
    english: The king said, “Ah, Father and Preceptor! I now reverently charge you with the Duke of Zhou’s task. Go! Distinguish the good from the wicked, and mark the homes and lanes of the good. Display goodness and censure evil, setting up an example that will be heard of. Give separate fields and boundaries to those who do not follow the teachings and statutes, so that they learn what to fear and what to admire. Redraw the borders of the district and carefully strengthen its defenses, to bring peace to all within the seas. In government, constancy is prized; in speech, substance and concision, not a love of novelty. The ways of Shang were soft and showy, and a sharp tongue passed for worth. That habit has not yet died out. Bear it in mind!
    readings:
      - {lemma: 好, pinyin: hào}
    variants:
      - lemma: 辭
        kind: textual
        text: 詞
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「詞尚體要」，「詞」「辭」在表示言辭時通用。
          en: The Kaowen’s old copy has 詞, interchangeable with 辭 in the sense of “wording.”
  - first: 052-2a.58
    last: 052-2a.78
    opening: 我聞曰世祿
    vernacular: 我聽說：『世代享受俸祿的家族，很少能夠遵守禮法。他們以放蕩欺凌有德的人，實在違背天道。敗壞風化，奢侈華麗，萬代都是同一種流弊。』這些殷商的士人，倚仗寵榮已經很久，憑著奢侈而滅絕道義，衣服比別人華美。他們驕縱放蕩，自誇自大，將會以作惡告終；即使收住了他們放縱的心，要加以防範仍然很難。資財富足而又能接受教訓，才可以長久。德和義，這就是最大的教訓。不遵循古人的教訓，還拿甚麼來教訓他們？」
    english: “I have heard it said, ‘Families with hereditary stipends can seldom follow ritual. In their license they trample on virtue and truly go against Heaven’s Way. They corrupt manners with luxury and display, and it is the same in every age.’ These officers of Yin have long rested on favor. Trusting in their extravagance, they have extinguished rightness, and they dress more finely than others. Proud, dissolute and boastful, they are set to end in evil. Even if their strayed hearts are recovered, it will be hard to keep them in bounds. The wealthy who can be taught will last long. Virtue and rightness are the great teaching. If you do not follow the ancient teachings, what will you teach by?”
  - first: 052-2a.79
    last: 052-2a.107
    opening: 王曰嗚呼父
    vernacular: 王說：「啊！父師！國家的安危，就繫於這些殷商的士人；不過於剛硬，也不過於柔和，他們的德行就真能修養好。周公能夠謹慎地開頭，君陳能夠在中間使他們和順，您能夠最後完成這件事。三位同心協力，共同達到正道。道義普及，政事清明，恩澤滋潤百姓。四方衣襟向左掩的各族，沒有不依賴它的。我這年輕人也將永遠承受許多福分。您要為這成周建立無窮的基業，您也會有無窮的美名。子孫遵循您定下的法式，天下就能治理好。啊！不要說自己不能勝任，只要盡自己的心；不要說百姓人數少，只要慎重地辦事。恭敬地繼承先王成就的功業，使您的治績比前人更加美好。」
    english: The king said, “Ah, Father and Preceptor! The safety of the state depends on these officers of Yin. Be neither hard nor soft, and their virtue will truly be cultivated. The Duke of Zhou took care over the beginning, Jun Chen brought harmony in the middle, and you can complete the end. Three lords with one heart will arrive together at the Way. The Way will spread, government will be in order, and its bounty will enrich the people. The peoples on every side who fasten their robes to the left will all rely on it, and I, a little child, will enjoy many blessings forever. Lay an endless foundation for this Chengzhou, and you will have endless fame. Your descendants will follow the pattern you set, and there will be good order. Ah! Do not say you cannot; only give your whole heart. Do not say the people are few; only be careful in your work. Reverently follow the achievements of the former kings, and add luster to the government of your predecessors.”
    readings:
      - {lemma: 聞, pinyin: wèn}
    variants:
      - lemma: 亦
        kind: textual
        text: 其
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「其有無窮之聞」，語氣偏於期望；今本「亦」把畢公的名聲與成周的基業並列。
          en: The Kaowen’s old copy has 其, expressing a hope. The received 亦, “also,” pairs the duke’s fame with the city’s foundation.
