section: shujing-zhou
title: {zh: 洛誥, en: The Announcement Concerning Luo}
aliases: [復子明辟, Luo Gao]
introduction:
  zh: 洛邑選址已定，周公向成王報告，並要歸還政權；成王再三挽留，最後命他留守洛邑。全篇由多次往返的問答組成，時地不一，文字也多有難解之處。末段記祭祀與冊命的日期，是考訂周初年代的重要材料。
  en: With the site at Luo chosen, the Duke of Zhou reports to King Cheng and offers back the government. The king will not let him retire and leaves him in charge of the new city. The exchanges belong to several occasions and are often obscure. The dated closing record is key evidence for early Zhou chronology.
anthology: 周公派人送來地圖和卜兆，報告洛水邊可以建都，接著便說，王已經長大，該親自到新都主持政事了，自己想退下來務農。成王不肯放他走，一再說四方還沒安定，離不開您。周公終於答應留在洛邑。那年十二月，成王在新都用兩頭紅色的牛祭祀文王、武王，把這個決定稟告祖先。這是周公攝政的第七年。
corrections:
  - {segment: 041-2a.16, old: 伻來以圖、及獻卜。」, new: 伻來以圖及獻卜。」, reason: Punctuation follows the sentence structure.}
  - {segment: 041-2a.18, old: 「公，不敢不敬天之休，, new: 「公不敢不敬天之休，, reason: Punctuation follows the sentence structure.}
  - {segment: 041-2a.40, old: 『汝受命篤，弼丕，, new: 『汝受命篤弼，丕, reason: Punctuation follows the sentence structure.}
  - {segment: 041-2a.48, old: 厥若彝及撫事。如予, new: 厥若彝及撫事如予，, reason: Punctuation follows the sentence structure.}
  - {segment: 041-2a.49, old: 惟以在周工，往新邑。, new: 惟以在周工往新邑。, reason: Punctuation follows the sentence structure.}
  - {segment: 041-2a.65, old: 乃惟孺子頒, new: 乃惟孺子，頒, reason: Punctuation follows the sentence structure.}
  - {segment: 041-2a.66, old: 朕不暇。, new: 朕不暇，, reason: Punctuation follows the sentence structure.}
  - {segment: 041-2a.75, old: 彼裕，我民, new: 彼裕我民，, reason: Punctuation follows the sentence structure.}
  - {segment: 041-2a.125, old: 作周、恭先。, new: 作周恭先。, reason: Punctuation follows the sentence structure.}
  - {segment: 041-2a.132, old: 作周、孚先。, new: 作周孚先。, reason: Punctuation follows the sentence structure.}
  - {segment: 041-2a.135, old: 伻來毖殷, new: 伻來毖殷，, reason: Punctuation follows the sentence structure.}
  - {segment: 041-2a.136, old: 乃命寧，予以秬鬯二卣，, new: 乃命寧予以秬鬯二卣，, reason: Punctuation follows the sentence structure.}
  - {segment: 041-2a.144, old: 萬年猒乃德，, new: 萬年厭于乃德，, reason: 'Received reading, as in sbck-shujing and siku-shujing.'}
  - {segment: 041-2a.149, old: 祭歲。文王騂牛一，, new: 祭歲，文王騂牛一，, reason: Punctuation follows the sentence structure.}
  - {segment: 041-2a.151, old: 王命作冊。, new: 王命作冊，, reason: Punctuation follows the sentence structure.}
  - {segment: 041-2a.154, old: 王賓，殺、禋，咸格，, new: 王賓殺禋咸格，, reason: Punctuation follows the sentence structure.}
  - {segment: 041-2a.159, old: 惟周公誕保文武受命、, new: 惟周公誕保文武受命，, reason: Punctuation follows the sentence structure.}
paragraphs:
  - first: 041-2a.2
    last: 041-2a.16
    opening: 周公拜手稽
    vernacular: 周公跪拜叩頭說：「我把明君的政權歸還給您。王好像不敢承當上天始創並確定的大命，我就繼太保之後，全面視察了東方的土地，為您做人民的明君打下基礎。我在乙卯日早晨到達洛地。我占卜了黃河以北的黎水一帶。我又占卜澗水以東、瀍水以西，只有洛地得到吉兆。我又占卜瀍水以東，也只有洛地得到吉兆。現在派使者帶著地圖前來，並獻上卜兆。」
    english: The Duke of Zhou bowed with his head to his hands and to the ground and said, “I return the government to you, my enlightened sovereign. As the king seemed not to venture to take up the mandate that Heaven began and settled, I followed the protector and made a full survey of the eastern lands, to lay the foundation for you to be the people’s enlightened sovereign. On the day yimao I reached Luo in the morning. I divined about the Li River, north of the Yellow River. I then divined about the land east of the Jian and west of the Chan, and only Luo was favored. I also divined about the land east of the Chan, and again Luo was favored. I send a messenger with a map and present the oracles.”
    readings:
      - {lemma: 相, pinyin: xiàng}
      - {lemma: 朝, pinyin: zhāo}
    variants:
      - lemma: 弗
        kind: textual
        text: 不
        witness: qijing-kaowen
        note:
          zh: 《考文》古本作「不敢」，用較常見的否定詞，仍是說成王謙讓。
          en: The Kaowen’s old copy has the commoner negative 不 in this description of the king’s diffidence.
  - first: 041-2a.17
    last: 041-2a.27
    opening: 王拜手稽首
    vernacular: 王跪拜叩頭說：「您不敢不敬重上天的福澤，前來勘察建都的地方，要建成與宗周相配的美好都邑。您選定地方以後，派使者前來，來了，給我看卜兆，美好而長久吉利；我們二人共同承當。願您同我千年萬年敬奉上天的福澤。我跪拜叩頭，感謝您的教誨。」
    english: The king bowed with his head to his hands and to the ground and said, “You did not dare to fail in reverence for Heaven’s favor, and came to survey the site and make a fine counterpart to Zhou. Having fixed the site, you sent a messenger, and he has come and shown me oracles of lasting good fortune. We two will share in it. May you and I revere Heaven’s favor for myriads of years. I bow to the ground in thanks for your instruction.”
    readings:
      - {lemma: 相, pinyin: xiàng}
      - {lemma: 共, pinyin: gòng}
  - first: 041-2a.28
    last: 041-2a.53
    opening: 周公曰王肇
    vernacular: 周公說：「王要開始舉行盛大的典禮，在新都祭祀，都按次序進行，連祀典沒有記載的也不遺漏。我整頓百官，讓他們在周都跟隨王。我只是說：大概將有祭祀的大事。現在王就下令說：『記下功勞，按功勞的高低列入大祭。』又下令說：『你們受命盡心輔佐，好好查看記功的簿冊，你們都要親自教導百官。』年輕的王要慎於交結，年輕的王要慎於交結，從今往後都要如此。不要像火起初只有微小的火苗，燒起來蔓延開去就不能撲滅。要像我一樣遵循常法，處理政事，就帶著在周都的官員前往新都。使他們各就其職，勤勉地建立功績；敦厚寬大，成就富足，您就永遠有美名。」
    english: 'The Duke of Zhou said, “Let the king begin with grand ceremonies, sacrificing in the new city, all in order, even to the spirits not on record. I have marshaled the officials to follow the king from Zhou, saying only, ‘There may be great business.’ Now let the king give an order: ‘Record merit, and let the most deserving have a place in the great sacrifices.’ And order also, ‘You have a charge to give solid support. Look well at the record of merit, and all of you teach the officials in person.’ Young man, mind your associates; young man, mind your associates, from now on. Do not let it be like a fire that starts with a flicker, but whose burning spreads and cannot be stopped. Follow the regular ways and handle affairs as I have, and take the officials who are in Zhou to the new city. Have them go to their posts and work clearly and with effect. Be generous and bring about abundance, and you will be praised forever.”'
    variants:
      - lemma: 無
        context: 無文
        kind: textual
        text: 罔
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「罔文」，用的是《尚書》常見的否定詞「罔」。
          en: The Kaowen’s old copy has 罔, the characteristic negative of the Documents, for 無.
  - first: 041-2a.54
    last: 041-2a.76
    opening: 公曰已汝惟
    vernacular: 周公說：「唉！您雖年輕，卻要完成先人的事業。您要認真察看諸侯中誰是真心進貢的，也要察看誰不是。進貢重在禮儀，禮儀趕不上貢物，就等於沒有進貢。因為他沒有把心意用在進貢上。百姓如果也都說不必進貢，政事就會錯亂輕慢。您這年輕人，要分擔我來不及做的事，聽我教您輔導人民的常法；您如果不在這上面努力，國運就不能長久了。厚待並任用您的長官和父輩，沒有不像我這樣的，他們就不敢廢棄您的命令。您去吧，要謹慎啊。我從此要去致力農事了。在那裡使我們的人民寬裕，不論多遠的人都會前來。」
    english: The duke said, “Yes! Young as you are, you must see it through. Carefully note which lords truly make their offerings, and note also which do not. In an offering the ceremony counts most. If the ceremony falls short of the goods, it is called no offering, because the will is not engaged in it. If the people all say that there need be no offerings, affairs will go wrong and be held in contempt. Young man, take a share of what I have no time for, and listen as I teach you the constant ways of helping the people. If you do not exert yourself in this, you will not last. Be generous and orderly toward your chief officers and elders, just as I have been, and they will not dare to disregard your commands. Go, and be reverent. I will now devote myself to farming. Make our people prosperous there, and they will come however far away they are.”
    readings:
      - {lemma: 父, pinyin: fǔ}
  - first: 041-2a.77
    last: 041-2a.96
    opening: 王若曰公明
    vernacular: 王這樣說：「您盡力保護我這年輕人。您發揚光明的大德，使我這小子能弘揚文王、武王的功業，奉答天命，使四方的人民長久和睦，安置了民眾。您隆重地舉行大禮，按次序辦好大祭，都有條理，連祀典沒有記載的也不遺漏。您的德行光照天地，辛勞施於四方，處處做得莊敬美好，迎來太平，使文王、武王殷勤的教導不致迷失。我這年輕人只須早晚謹慎地祭祀。」王說：「您輔助引導我的功勞十分深厚，請您一直都像這樣。」
    english: 'The king spoke thus: “You have wisely protected me, a young man. You display great and shining virtue, so that I, a little child, may extend the achievements of Wen and Wu, answer the Mandate of Heaven, give lasting harmony to the people of the four quarters, and settle the multitudes. You honor the great ceremonies and set the chief sacrifices in order, all of them, even those not on record. Your virtue shines above and below, and your labors reach the four quarters. Everywhere you act with dignity and bring in peace, never straying from the diligent teaching of Wen and Wu. I, a young man, have only to attend carefully to the sacrifices morning and night.” The king said, “Your help and guidance have been solid. May it always be so.”'
  - first: 041-2a.97
    last: 041-2a.115
    opening: 王曰公予小
    vernacular: 王說：「公啊，我這小子就要回去，在周都行使君權，命您留在後面。四方開始得到治理，但宗廟的禮儀還沒有確定，也還不能完成您的功業。您要引導扶助以後的事，監督我的士人、將領和百官；好好保護文王、武王所承受的人民，治理好這裡，做我四方的輔佐。」王說：「您留下吧，我要走了。您的功業，大家都恭敬奉行，衷心喜悅，您不要讓我為難啊。我將不倦地辦好安民的事，您不要廢棄您的典範，四方就會世世代代來進貢。」
    english: The king said, “Duke, I, a little child, will withdraw and take up the rule in Zhou, and I appoint you to remain behind. The four quarters are being brought to order, but the ancestral rituals are not yet settled, and your work cannot yet be called complete. Guide and support what follows, and oversee my officers, commanders and officials. Protect the people whom Wen and Wu received, and govern as my support on every side.” The king said, “Stay, Duke, and I will go. Your work is reverently followed and gladly honored; do not put me in difficulty. I will not tire of the work of peace. If you do not withdraw your example, the four quarters will bring offerings for generations.”
    variants:
      - lemma: 敉
        kind: textual
        text: 撫
        witness: qijing-kaowen
        note:
          zh: 《考文》古本作「撫」，句意便成了還不能安撫酬答周公的功勞。
          en: The Kaowen’s old copy has 撫, “soothe,” so that the king has not yet been able to requite the duke’s service.
  - first: 041-2a.116
    last: 041-2a.134
    opening: 周公拜手稽
    vernacular: 周公跪拜叩頭說：「王命我來承擔保護您祖父文王受命治理的人民，並光大您功業顯赫的父親武王的事業，我一定恭敬從命。您這年輕的王來視察新都，要厚待並任用殷的賢人，治理天下，做四方的新君，做周人恭敬的先導。從此居中治理，萬邦都會美好，王就有了功績。我姬旦率領眾卿大夫和辦事官員，增厚前人既成的功業，報答民眾；做周人誠信的先導。成就我所明示給您的法度，就能完全發揚您祖父文王的德行。
    english: The Duke of Zhou bowed with his head to his hands and to the ground and said, “The king has ordered me to come and protect the people whom your grandfather Wen received by mandate, and to enlarge the work of your glorious father, King Wu; I obey with respect. Young man, having come to view the site, honor and employ the worthies of Yin. Govern as the new sovereign of the four quarters, and be the first of Zhou in reverence. From here govern at the center; all the states will prosper, and the king will have achievements. I, Dan, with the many nobles and officials, will add to the completed work of our forebears and answer the hopes of the multitude, and be the first of Zhou in good faith. By perfecting the model that I have shown you, I shall fully carry out the virtue of your grandfather Wen.
    readings:
      - {lemma: 相, pinyin: xiàng}
      - {lemma: 單, pinyin: dān}
  - first: 041-2a.135
    last: 041-2a.147
    opening: 伻來毖殷乃
    vernacular: 您派使者來告誡殷民，又命他用兩卣黑黍香酒慰問我，說：『請潔淨地祭祀，我跪拜叩頭，獻上這美好的祭品。』我不敢留到第二天，就用它祭祀了文王、武王。我祝願王篤厚有序地順行先王之道，不要遭遇疾病，千年萬年飽受先王的德澤，殷民也得以長壽。願王使殷民承奉教化的次序，千年萬年，永遠仰望我的王，感懷他的恩德。」
    english: You sent a messenger to admonish the people of Yin and ordered him to comfort me with two flagons of black millet wine, saying, ‘Make a pure sacrifice; I bow to the ground and present this fine offering.’ I did not dare to keep it overnight, but offered it at once to King Wen and King Wu. I prayed that the king might be obedient, steadfast and orderly, might meet no illness, and might be filled with their virtue for ten thousand years, and that Yin too might live long. May the king bring Yin to accept his order, so that for ten thousand years they will look to my young lord and cherish his virtue.”
  - first: 041-2a.148
    last: 041-2a.160
    opening: 戊辰王在新
    vernacular: 戊辰日，王在新都舉行冬祭，報告一年的事，祭文王用一頭紅色的牛，祭武王用一頭紅色的牛。王命人寫成冊書，史官逸宣讀冊書上的祝詞，稟告周公將留在後面治理洛邑。助祭的諸侯在殺牲、燎祭時都到了，王進入太室，灌酒於地以降神。王命周公留守，寫成冊書，由逸宣告。這是在十二月，周公保護文王、武王所受的天命，已是第七年。
    english: On the day wuchen the king, in the new city, made the winter sacrifice for the year, with one red ox for King Wen and one red ox for King Wu. He ordered a document made, and Yi read it as a prayer, announcing that the Duke of Zhou would remain behind. The king’s guests all came for the killing and the burnt offering, and the king entered the great chamber and poured the libation. The king appointed the Duke of Zhou to remain; a document was made, and Yi proclaimed it. This was in the twelfth month, in the seventh year in which the Duke of Zhou had protected the mandate received by Wen and Wu.
