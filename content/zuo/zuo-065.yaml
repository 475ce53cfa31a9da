section: zuo-min
title: {zh: 慶父不死魯難未已, en: 'Until Qingfu Is Gone, Lu’s Troubles Will Not End', pinyin: qìng fǔ bù sǐ lǔ nàn wèi yǐ}
subtitle: {zh: 閔公元年, en: 'Duke Min, year 1 (661 BCE)'}
aliases: [不去慶父，魯難未已, 宴安酖毒, 畢萬之後必大, Qing Fu Bu Si Lu Nan Wei Yi]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 管仲勸齊桓公救邢，說出「諸夏親暱，不可棄也」，是霸業攘夷的綱領。仲孫湫探視魯國，斷言不除慶父，禍亂不止，又說魯國仍守周禮，不可圖謀。晉國那邊，太子申生得了封邑反成凶兆，受封於魏的畢萬則是魏國的始祖。
  en: Guan Zhong urges Qi to rescue Xing because the central states are kin. An envoy reports that Lu will know no peace while Qingfu remains, but cannot be seized while it keeps Zhou’s ritual. In Jin, honors for the heir foretell his fall, and Bi Wan founds the house of Wei.
anthology: 齊桓公派仲孫湫去看看魯國亂成了什麼樣。他回來說：不除掉慶父，魯國的禍亂就沒有完。桓公問怎麼除，他說慶父鬧個不停，自己會垮。桓公又試探：能不能趁機拿下魯國？他答道：不能，魯國還守著周禮。樹要倒，總是根先壞；根還在，就動不得。您該幫它平亂，親近有禮的國家，才是霸主的做法。
corrections:
  - {segment: 004-16a.4, old: 萬、, new: 萬，, reason: Enumeration comma used after a topic.}
  - {segment: 004-16a.6, old: 魏、, new: 魏，, reason: Enumeration comma used after a topic.}
  - {segment: 004-17a.4, old: 》䷂之, new: 》之, reason: 'Hexagram symbol, not part of the text.'}
  - {segment: 004-17a.5, old: ䷇。, new: 。, reason: 'Hexagram symbol, not part of the text.'}
  - {segment: 004-15a.14, old: 曰；, new: 曰：, reason: Semicolon instead of a colon before a quotation.}
paragraphs:
  - first: 004-2a.2
    last: 004-6a.3
    opening: 元年春王
    kind: annals
    vernacular: 元年春季，周曆正月。齊國人救援邢國。夏季六月辛酉日，安葬我國國君莊公。秋季八月，閔公和齊侯在落姑結盟。季子回到魯國。冬季，齊國的仲孫前來。
    english: The first year, spring, the king’s first month. The men of Qi went to the aid of Xing. In summer, in the sixth month, on the day xinyou, we buried our ruler, Duke Zhuang. In autumn, in the eighth month, the duke made a covenant with the Marquis of Qi at Luogu. Jizi came home. In winter, Zhongsun of Qi came.
    variants:
      - lemma: 落
        kind: textual
        text: 洛
        witness: gongyang
        note:
          zh: 《公羊》作「洛姑」，是同一地名的異寫。
          en: The Gongyang writes the covenant site with 洛, a homophone.
  - first: 004-8a.2
    last: 004-12a.1
    opening: 元年春不
    vernacular: 元年春季，《春秋》不記即位，是因為國內動亂。狄人攻打邢國。管敬仲對齊侯說：「戎狄像豺狼一樣，不能讓他們滿足；中原各國是親近的，不能拋棄。安逸享樂好比毒酒，不能貪戀。《詩》說：『難道不想回家？只因敬畏這告急的簡書。』簡書，就是同仇敵愾、互相救助的意思。請救援邢國，以響應簡書。」齊國人便救援邢國。夏季六月，安葬莊公。因為動亂，所以葬得遲了。秋季八月，閔公和齊侯在落姑結盟，是請求讓季友回國。齊侯答應了，派人從陳國召回季友，閔公駐在郎地等候他。經文寫「季子來歸」，是讚許他。
    english: In the first year, in spring, no accession is recorded, because of the disorder. The Di attacked Xing. Guan Jingzhong said to the Marquis of Qi, “The Rong and Di are jackals and wolves and must not be allowed their fill. The central states are close kin and must not be abandoned. Ease and comfort are poison and must not be cherished. The Songs say, ‘Do we not long to go home? But we fear these orders on bamboo.’ The orders on bamboo mean sharing one another’s enemies and caring for one another. Please rescue Xing in obedience to them.” The men of Qi went to Xing’s aid. In summer, in the sixth month, Duke Zhuang was buried, late because of the disorder. In autumn, in the eighth month, the duke made a covenant with the Marquis of Qi at Luogu to ask for Jiyou’s return. The marquis agreed and sent to summon him from Chen, and the duke waited for him at Lang. “Jizi came home” is written to commend him.
    readings:
      - {lemma: 惡, pinyin: wù}
    variants:
      - lemma: 宴
        kind: textual
        text: 晏
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「晏安」，「晏」也是安逸，可知「宴」在這裡不指酒宴。
          en: Another copy has 晏, “ease,” showing that 宴 here does not mean a banquet.
  - first: 004-12a.2
    last: 004-14a.1
    opening: 冬齊仲孫
    vernacular: 冬季，齊國的仲孫湫前來察看魯國的禍難，經文稱他「仲孫」，也是讚許他。仲孫回國後說：「不除掉慶父，魯國的禍難不會停止。」齊桓公說：「怎樣才能除掉他？」回答說：「禍難不停止，他將自取滅亡，您就等著吧！」桓公說：「魯國可以奪取嗎？」回答說：「不可以。魯國還遵守周禮。周禮是立國的根本。臣聽說：『國家將要滅亡，像樹一樣根幹必定先倒，然後枝葉跟著落下。』魯國不拋棄周禮，還不能動它。您應當致力於平定魯國的禍難，並且親近它。親近有禮的國家，依靠穩重堅固的國家，離間內部不和的國家，滅掉昏庸動亂的國家，這是成就霸業王業的方法。」
    english: 'In winter, Zhongsun Jiao of Qi came to look into our troubles. He is recorded as “Zhongsun,” also in commendation. On his return he said, “Unless Qingfu is removed, Lu’s troubles will not end.” His duke said, “How can he be removed?” He replied, “If the troubles do not end, he will bring himself down. Just wait.” The duke said, “Can Lu be taken?” He replied, “No. It still holds to the ritual of Zhou, and that is its root. I have heard, ‘When a state is about to perish, the trunk must topple first, and the branches and leaves follow.’ While Lu does not abandon Zhou’s ritual, it cannot be shaken. You should work to calm its troubles and befriend it. To befriend those who have ritual, rely on the solid and secure, divide the disaffected, and overthrow the benighted and disorderly: these are the tools of an overlord or king.”'
    readings:
      - {lemma: 難, context: 難書, pinyin: nàn}
      - {lemma: 難, context: 難未, pinyin: nàn}
      - {lemma: 難, context: 難不, pinyin: nàn}
      - {lemma: 難, context: 難而, pinyin: nàn}
      - {lemma: 間, pinyin: jiàn}
      - {lemma: 王, pinyin: wàng}
    famousLines:
      - {lemma: 不去慶父魯難未已, english: 'Unless Qingfu is removed, Lu’s troubles will not end.'}
  - first: 004-14a.2
    last: 004-16a.1
    opening: 晉侯作二
    vernacular: 晉侯建立兩個軍，獻公統率上軍，太子申生統率下軍。趙夙駕戰車，畢萬任車右，滅了耿國、霍國、魏國。回來後，為太子在曲沃築城，把耿地賜給趙夙，把魏地賜給畢萬，讓他們做大夫。士蒍說：「太子不能繼位了。分給他都邑，又給他卿的地位，先讓他到了頂點，又怎麼能繼位？不如逃走，不要讓罪名落到頭上。做一個吳太伯，不也可以嗎？這樣還有好名聲，勝過留下來遭禍。況且諺語說：『心裡如果沒有瑕疵，何必擔憂沒有家。』上天如果保佑太子，他大概不會留在晉國吧？」
    english: The Marquis of Jin formed two armies, commanding the upper himself, with the heir Shensheng commanding the lower. Zhao Su drove his chariot and Bi Wan was spearman on the right, and they extinguished Geng, Huo and Wei. On returning, he walled Quwo for the heir, gave Geng to Zhao Su and Wei to Bi Wan, and made them grandees. Shi Wei said, “The heir will not succeed. He has been allotted a capital town and given a minister’s rank. Raised to the limit already, how can he succeed? He had better flee before he is accused. Would it not be well to be another Taibo of Wu? He would keep a good name, which is better than being overtaken. Besides, the proverb says, ‘If your heart has no flaw, why grieve at having no home?’ If Heaven means to bless the heir, surely it will be away from Jin?”
    readings:
      - {lemma: 為, context: 還為, pinyin: wèi}
  - first: 004-16a.2
    last: 004-18a.1
    opening: 卜偃曰畢
    vernacular: 卜偃說：「畢萬的後代一定昌大。萬是滿數，魏是高大的名號。用這個地方作最初的封賞，是上天在為他開路。天子的百姓稱兆民，諸侯的百姓稱萬民。現在高大的名號配上滿數，他一定會得到大眾。」當初，畢萬為到晉國做官而占筮，得到《屯》卦變為《比》卦。辛廖解釋說：「吉利。《屯》是堅固，《比》是進入，還有什麼比這更吉利？他一定繁衍昌盛。《震》變成了土，車跟隨著馬，腳踏在地上，兄長撫育他，母親庇護他，眾人歸附他，這六種卦象不可改變，能聚合又能堅固，能安定又能威嚴，這是公侯的卦。公侯的子孫，一定會恢復他祖先當初的地位。」
    english: 'Diviner Yan said, “Bi Wan’s descendants will surely be great. Wan, ‘ten thousand,’ is a full number, and Wei, ‘lofty,’ is a great name. With this as his first reward, Heaven is opening the way for him. The Son of Heaven speaks of the million people, and lords of the ten thousand people. With a great name added to a full number, he will surely have a multitude.” Earlier, Bi Wan had consulted the stalks about serving in Jin and obtained Zhun changing to Bi. Xin Liao interpreted: “Auspicious. Zhun is firmness and Bi is entering; what could be more auspicious? He will surely multiply and flourish. Zhen becomes earth; the carriage follows the horse; the feet rest on the ground; the elder brother raises him; the mother shelters him; the multitude turns to him. These six figures do not change. United yet able to be firm, at peace yet able to kill: it is the hexagram of a lord. The descendants of a lord will surely return to their beginnings.”'
