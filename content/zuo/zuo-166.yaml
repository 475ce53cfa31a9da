section: zuo-cheng
title: {zh: 郤至如楚涖盟, en: A Peace Banquet with a Warning}
subtitle: {zh: 成公十二年, en: 'Duke Cheng, year 12 (579 BCE)'}
aliases: [宋西門之盟, 第一次弭兵, 華元弭兵, 一矢相加, 公侯干城, Xi Zhi Ru Chu Li Meng]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 經華元奔走，晉、楚在宋國西門外訂立和約，史稱第一次弭兵。郤至隨後赴楚，楚人用接待國君的音樂招待他，子反還脫口說出兩君相見只需一支箭。郤至引《詩》辨析治世與亂世的不同；范文子則斷定和約不會長久，果然三年就破裂了。
  en: Hua Yuan’s diplomacy produces the first general peace between Jin and Chu. At the banquet that follows, Chu greets Jin’s envoy with music fit for a ruler, and Zifan jokes that the two rulers would exchange only arrows. Xi Zhi answers with a lesson from the Songs. The peace will last three years.
anthology: 郤至到楚國赴宴，剛要登堂，腳下的地室裡忽然鐘鼓齊鳴，嚇得他跑了出來。他說：這是兩君相見才用的音樂，用來招待我，將來國君來了用什麼？子反笑道：兩國國君真要見面，不過互贈一支箭罷了，哪用得著音樂。郤至正色駁斥了他。回國說起這事，范文子歎道：無禮的人必定食言，我們離戰死不遠了。
corrections:
  - {segment: 008-270a.28, old: 樂，, new: 樂？, reason: Punctuation misdivides or fails to end the sentence.}
paragraphs:
  - first: 008-262a.2
    last: 008-265a.2
    opening: 十有二年
    kind: annals
    vernacular: 十二年春天，周公逃奔晉國。夏天，成公在瑣澤會見晉侯、衛侯。秋天，晉國人在交剛打敗狄人。冬十月。
    english: In the twelfth year, in spring, the Duke of Zhou fled out to Jin. In summer the duke met the Marquis of Jin and the Marquis of Wey at Suoze. In autumn the men of Jin defeated the Di at Jiaogang. Winter, the tenth month.
    variants:
      - lemma: 瑣
        kind: textual
        text: 沙
        witness: gongyang
        note:
          zh: 《公羊》經文作「沙澤」，「沙」「瑣」古音相近，是同一個地方。
          en: The Gongyang’s Annals has Shaze. The two first syllables were close in ancient sound and name one place.
  - first: 008-267a.2
    last: 008-268a.1
    opening: 十二年春
    vernacular: 十二年春天，周王的使者來通告周公的禍難。《春秋》記載說「周公出奔晉」，凡是從周王室離開都不說「出」，這裡說「出」，是因為周公自己要出走。
    english: In the spring of the twelfth year, the king sent word of the trouble over the Duke of Zhou. The record says, “The Duke of Zhou fled out to Jin.” As a rule no one is said to go “out” from Zhou; the word is used because he put himself out.
  - first: 008-268a.2
    last: 008-269a.1
    opening: 宋華元克
    vernacular: 宋國的華元促成了晉、楚的和好，夏五月，晉國的士燮會見楚國的公子罷、許偃。癸亥日，在宋國的西門外結盟，盟辭說：「從今以後晉、楚不互相用兵，好惡相同，一同救濟災難危亡，全力援救饑荒禍患。如果有誰危害楚國，晉國就討伐它；晉國有事，楚國也這樣做。使者帶著禮物往來，道路不加阻塞；共同對付不和協的國家，討伐不來朝見的國家。誰違背這個盟約，神明就誅滅他，使他喪失軍隊，不能享有國家。」鄭伯到晉國聽取和議，諸侯在瑣澤相會，就是因為這次講和。
    english: Hua Yuan of Song succeeded in bringing about peace between Jin and Chu. In summer, in the fifth month, Shi Xie of Jin met Prince Pi and Xu Yan of Chu. On the day guihai they made a covenant outside the west gate of Song, saying, “Jin and Chu shall not take up arms against each other. They shall share likes and dislikes, together relieve disaster and danger, and give full aid in famine and trouble. If any harm Chu, Jin shall attack them, and Chu shall do the same for Jin. Envoys shall come and go with gifts, and the roads shall not be blocked. They shall take counsel against the uncooperative and punish those who do not come to court. Whoever violates this covenant, may the bright spirits destroy him, bring down his armies and let him not enjoy his state.” The Earl of Zheng went to Jin to hear the terms, and the meeting at Suoze was on account of this peace.
    readings:
      - {lemma: 罷, pinyin: pí, reason: {zh: 人名, en: A personal name}}
      - {lemma: 菑, pinyin: zāi}
    variants:
      - lemma: 贄
        kind: textual
        text: 摯
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「交摯」，同指兩國使者往來時互贈的禮物。
          en: Another copy in the Shiwen has 摯 for the gifts that the two states’ envoys will exchange.
      - lemma: 壅
        kind: textual
        text: 雍
        witness: qijing-kaowen
        note:
          zh: 《考文》所據足利本作「無雍」，借「雍」表示阻塞。
          en: The Ashikaga text in the Kaowen borrows 雍 for 壅, “blocked.”
      - lemma: 殛
        kind: textual
        text: 極
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「極」，仍解作誅殺，是盟辭中對背約者的詛咒。
          en: Another copy in the Shiwen has 極, still meaning “put to death” in the curse on whoever breaks the covenant.
  - first: 008-269a.2
    last: 008-270a.1
    opening: 狄人間宋
    vernacular: 狄人趁著在宋國結盟的空隙侵襲晉國，自己卻不設防備。秋天，晉國人在交剛打敗了狄人。
    english: The Di took advantage of the covenant in Song to invade Jin, but took no precautions themselves. In autumn the men of Jin defeated them at Jiaogang.
    readings:
      - {lemma: 間, pinyin: jiàn}
  - first: 008-270a.2
    last: 008-270a.30
    opening: 晉郤至如
    vernacular: 晉國的郤至到楚國聘問，並且參加結盟。楚子設宴招待他，子反擔任贊禮，在地下室裡懸掛了樂器。郤至正要登堂，鐘鎛在下面奏響，他吃了一驚，跑了出來。子反說：「天色晚了，我們國君正等著，您請進去吧！」郤至說：「貴國國君不忘先君的友好，惠及下臣，賜給隆重的禮儀，又加上全套的音樂。如果上天賜福，兩國國君相見，還能用什麼來代替這個？下臣不敢當。」子反說：「如果上天賜福，兩國國君相見，也不過是用一支箭互相贈送罷了，哪裡用得著音樂？我們國君正等著，您請進去吧！」
    english: Xi Zhi of Jin went on a friendly mission to Chu and to attend the covenant. The Viscount of Chu gave him a banquet, with Zifan directing the ceremony, and had an underground chamber made with bells hung in it. As Xi Zhi was about to go up, the bells sounded beneath him, and he ran out in alarm. Zifan said, “The day is getting late, and our ruler is waiting. Please go in, sir!” The guest said, “Your ruler, not forgetting the friendship of our former rulers, has extended it to me, honoring me with a great ceremony and adding full music. If by Heaven’s blessing our two rulers should meet, what could take the place of this? I dare not accept.” Zifan said, “If by Heaven’s blessing our two rulers should meet, they will surely have just one arrow to present to each other. What need of music? Our ruler is waiting. Please go in, sir!”
    readings:
      - {lemma: 相, context: 相為, pinyin: xiàng}
      - {lemma: 縣, pinyin: xuán}
      - {lemma: 莫, pinyin: mù}
      - {lemma: 好, pinyin: hào}
      - {lemma: 施, pinyin: yì}
      - {lemma: 遺, pinyin: wèi}
    variants:
      - lemma: 莫
        kind: textual
        text: 暮
        witness: jingdian-shiwen
        note:
          zh: 別本作「暮」；「莫」是「暮」的本字，「日云莫矣」就是天色晚了。
          en: Another copy has 暮, “evening,” of which 莫 is the original form.
  - first: 008-270a.31
    last: 008-270a.66
    opening: 賓曰若讓
    vernacular: 郤至說：「如果用一支箭來款待，那是最大的禍事，還說什麼福？天下太平的時候，諸侯在天子的事務之餘，就互相朝見，於是有享禮和宴禮。享禮用來教導恭敬節儉，宴禮用來表示慈愛恩惠。恭敬節儉用來推行禮儀，慈愛恩惠用來施行政事。政事靠禮來完成，百姓因此得到休息。百官處理事務，只在早晨朝見，晚上不必進見，這就是公侯用來捍衛百姓的辦法。所以《詩》說：『雄赳赳的武士，是公侯的盾牌和城牆。』到了亂世，諸侯貪婪，侵奪的欲望無所顧忌，為爭奪尺寸之地而耗盡百姓，網羅武士，作為自己的心腹、股肱和爪牙。所以《詩》說：『雄赳赳的武士，是公侯的心腹。』天下有道，公侯就能做百姓的盾牌和城牆，並且管住自己的心腹。亂世則正好相反。現在您說的話，是亂世的做法，不可以作為準則。
    english: The guest said, “To entertain each other with an arrow would be the greatest of calamities. What blessing is there in that? When the world is in order, the lords visit each other in the intervals of the Son of Heaven’s business, and so there are the rites of banquet and feast. The banquet teaches respect and frugality; the feast shows kindness and generosity. With respect and frugality they practice ritual, and with kindness and generosity they govern. Government is accomplished through ritual, and so the people have rest. Officials do their work at the morning court and need not come in the evening. This is how lords are a shield and wall for their people. Thus the Songs says, ‘Stalwart is the warrior, shield and wall of his lord.’ In times of disorder the lords are greedy and encroach without restraint. They use up their people fighting over a few yards of land, and take the warriors to be their own belly and heart, their limbs, their claws and teeth. Thus the Songs says, ‘Stalwart is the warrior, belly and heart of his lord.’ When the world has the Way, lords can be shield and wall for the people and keep their confidants in check. In disorder it is the reverse. What you have just said is the way of disorder and cannot be taken as a rule.
    readings:
      - {lemma: 間, pinyin: xián}
      - {lemma: 為, context: 為民, pinyin: wèi}
    variants:
      - lemma: 干
        context: 侯干
        kind: textual
        text: 扞
        witness: jingdian-shiwen
        note:
          zh: 別本作「扞城」，與上文「扞城其民」一致，把「干」看作捍衛，不看作盾牌。
          en: Another copy has 扞, as just above, taking the word as “defend” rather than “shield.”
  - first: 008-270a.67
    last: 008-272a.1
    opening: 然吾子主
    vernacular: 不過您是主人，我郤至豈敢不聽從？」於是進去，完成了禮儀，回國後把這件事告訴范文子。范文子說：「無禮，就必定會食言，我們離死沒有幾天了！」冬天，楚國的公子罷到晉國聘問，並且參加結盟。十二月，晉侯與楚國的公子罷在赤棘結盟。
    english: “But you are the host, sir, and how dare I not comply?” So he went in and completed the ceremony. On his return he told Fan Wenzi, who said, “Those without ritual are sure to eat their words. Our deaths are only days away!” In winter Prince Pi of Chu went on a friendly mission to Jin and to attend the covenant. In the twelfth month the Marquis of Jin made the covenant with him at Chiji.
    readings:
      - {lemma: 語, pinyin: yù}
      - {lemma: 罷, context: 罷如, pinyin: pí, reason: {zh: 人名, en: A personal name}}
      - {lemma: 罷, context: 罷盟, pinyin: pí, reason: {zh: 人名, en: A personal name}}
