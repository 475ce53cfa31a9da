section: zuo-zhao
title: {zh: 史墨論君臣無常位, en: 'Scribe Mo: No Ruler’s Place Is Permanent'}
subtitle: {zh: 昭公三十二年, en: 'Duke Zhao, year 32 (510 BCE)'}
aliases: [社稷無常奉, 高岸為谷, 慎器與名, Shi Mo Lun Jun Chen Wu Chang Wei]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 魯昭公流亡七年，死在晉國的乾侯，趕走他的季氏卻安然無事。趙簡子問其中的緣故，史墨回答：季氏世代勤政，百姓早已忘了國君，君臣的位置本來就不是永遠不變的。前半篇記諸侯修築成周，工程的籌算寫得十分具體。
  en: Duke Zhao of Lu dies in exile in 510 BCE, and no one blames the Ji family who drove him out. Scribe Mo explains that rulers who neglect their people are forgotten, and that high banks become valleys. Earlier paragraphs describe, in unusual technical detail, the planning of new walls for the royal capital.
anthology: 魯昭公被季氏趕出國，最後死在異鄉。趙簡子問史墨：「百姓順服季氏，諸侯也親附他，為甚麼沒有人怪罪？」史墨說：「魯君世世代代放縱安逸，季氏世世代代勤勉，百姓已經忘記國君了。社稷沒有固定的主人，君臣沒有固定的位置，自古如此。高岸會變成深谷，深谷會變成山陵。所以做國君的，不能把禮器和名分借給別人。」
corrections:
  - {segment: 010-739a.37, old: ䷡, new: '', reason: Hexagram symbol; the name precedes it.}
paragraphs:
  - first: 010-725a.2
    last: 010-730a.3
    opening: 三十有二
    kind: annals
    vernacular: 三十二年春，周曆正月，昭公住在乾侯。佔取闞地。夏，吳國攻打越國。秋七月。冬，仲孫何忌會合晉國韓不信、齊國高張、宋國仲幾、衛國世叔申、鄭國國參、曹國人、莒國人、薛國人、杞國人、小邾國人修築成周的城牆。十二月己未日，昭公在乾侯去世。
    english: In the thirty-second year, in spring, in the king’s first month, the duke was at Ganhou. Kan was taken. In summer Wu attacked Yue. Autumn, the seventh month. In winter Zhongsun Heji joined Han Buxin of Jin, Gao Zhang of Qi, Zhong Ji of Song, Shishu Shen of Wey, Guo Can of Zheng, and men of Cao, Ju, Xue, Qǐ and Little Zhu in walling Chengzhou. In the twelfth month, on the day jiwei, the duke died at Ganhou.
    variants:
      - lemma: 世叔
        kind: textual
        text: 大叔
        witness: guliang
        note:
          zh: 《穀梁》經文作「大叔申」；「世」「大」古時相通，正如世子又稱太子。
          en: The Guliang’s Annals has Taishu for Shishu; the two words alternate, as in the two terms for an heir, 世子 and 太子.
  - first: 010-732a.2
    last: 010-734a.1
    opening: 三十二年
    vernacular: 三十二年春，周曆正月，《春秋》記昭公住在乾侯，是說他在國外國內都不能立足，又不能任用身邊的人才。夏天，吳國攻打越國，這是開始對越國用兵。史墨說：「不到四十年，越國大概會佔有吳國吧！越國正得到歲星的照臨，吳國卻去攻打它，一定會遭受歲星降下的災禍。」
    english: “In the thirty-second year, in spring, in the king’s first month, the duke was at Ganhou” means that he could find support neither abroad nor at home, and could not use the men he had. In summer Wu attacked Yue, its first campaign against that state. Scribe Mo said, “In less than forty years Yue will surely possess Wu! Yue has the Year Star, and Wu attacks it. Wu is bound to suffer the star’s ill effects.”
  - first: 010-734a.2
    last: 010-735a.1
    opening: 秋八月王
    vernacular: 秋八月，周王派富辛和石張前往晉國，請求修築成周的城牆。天子說：「上天給周朝降下災禍，使我的兄弟都生出作亂的心，給伯父帶來憂慮。我的幾個親近的甥舅之國無暇安居，到現在已經十年。諸侯辛苦地派兵戍守，也已經五年。我沒有一天忘記這些，憂心忡忡，像農夫盼望收成一樣，提心吊膽地等待時機。伯父如果施予大恩，重建文侯、文公的功業，解除周室的憂患，向文王、武王求得福佑，來鞏固盟主的地位，宣揚美名，那就是我最大的願望了。從前成王會合諸侯修築成周，作為東都，以尊崇文德。如今我想向成王求福，借助他的威靈，修繕成周的城牆，使戍守的人不再辛勞，諸侯因此安寧，害蟲一般的壞人被遠遠趕走，這都要靠晉國的力量。謹把這件事託付給伯父，請伯父再三考慮，使我不致招來百姓的怨恨，而伯父有光榮的功德，先王也會酬謝你的。」
    english: In autumn, in the eighth month, the king sent Fu Xin and Shi Zhang to Jin to ask that Chengzhou be walled. The Son of Heaven said, “Heaven has sent disaster on Zhou, filling my brothers with thoughts of rebellion and bringing care to you, my uncle. My few close kin and in-laws have had no time to rest for ten years now, and have labored at garrison duty for five. I, the One Man, have not forgotten it for a day. I am as anxious as a farmer looking for the harvest, fearfully awaiting the season. If you, my uncle, will extend your great kindness, renew the work of the two lords Wen, ease the cares of the house of Zhou, and seek the blessing of Kings Wen and Wu, so as to secure your place as leader of the covenant and spread your good name, that is my great wish. Long ago King Cheng assembled the lords and walled Chengzhou as his eastern capital, to exalt civil virtue. Now I wish to seek his blessing, borrow his power and repair its walls, so that the garrisons need not toil, the lords may have peace, and the pests be kept far away. That would be Jin’s doing. I entrust it to you, my uncle, to consider with care, so that I may not draw the people’s resentment, you may have the glory of the gift, and the former kings may reward you.”
    readings:
      - {lemma: 屏, pinyin: bǐng}
      - {lemma: 重, pinyin: chóng}
    variants:
      - lemma: 俾
        context: 周俾
        kind: textual
        text: 卑
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「卑」，讀同「俾」，意思是「使」。
          en: The Shiwen records 卑 in another copy, read as 俾, “cause.”
  - first: 010-735a.2
    last: 010-736a.1
    opening: 范獻子謂
    vernacular: 范獻子對魏獻子說：「與其派兵戍守成周，不如為它築城。這是天子親口說的，即使以後有事，晉國也可以不再過問。服從天子的命令來減輕諸侯的負擔，晉國也沒有憂患，不致力於這件事，還要去做甚麼呢？」魏獻子說：「好。」派伯音回答說：「天子有命令，怎敢不接受，趕快去通告諸侯？工程的快慢和分派的等差，都聽從天子的安排。」
    english: Fan Xianzi said to Wei Xianzi, “It is better to wall Zhou than to garrison it. The Son of Heaven has said so himself, and if there is trouble later, Jin need not be involved. We obey the king’s command, relieve the lords, and free Jin from care. If we do not apply ourselves to this, to what should we?” Wei Xianzi said, “Good,” and had Boyin reply, “The Son of Heaven has given his command. How would we dare not accept it and hasten to tell the lords? The pace of the work and the order of the shares rest with him.”
  - first: 010-736a.2
    last: 010-738a.1
    opening: 冬十一月
    vernacular: 冬十一月，晉國的魏舒、韓不信前往京師，在狄泉會合諸侯的大夫，重溫舊盟，並且下令修築成周。魏子面朝南方而坐。衛國的彪徯說：「魏子一定有大災禍。僭越君位來號令大事，這不是他所能承當的。《詩》說：『敬畏上天的震怒，不敢嬉戲逸樂；敬畏上天的變異，不敢放縱馳騁。』何況敢僭越君位來興辦大事呢？」己丑日，士彌牟規劃成周的工程，計算長度，估量高低，測算厚薄，量出溝渠的深度，考察取土的地點，商議運輸的遠近，預計完工的日期，計算所需的人工，考慮材料，記下所需的糧食，據此向諸侯分派勞役。他分配任務，劃定各國負責的丈數，寫成文書交給各國領隊的大夫，並匯總送交劉子。韓簡子負責監督，把它作為既定的方案。
    english: In winter, in the eleventh month, Wei Shu and Han Buxin of Jin went to the capital and assembled the lords’ grandees at Diquan, to renew the covenant and order the walling of Chengzhou. Weizi took the seat facing south. Biao Xi of Wey said, “Weizi is sure to meet great misfortune. He usurps the ruler’s place to order a great undertaking, and that is not his to bear. The Songs says, ‘Revere Heaven’s anger; do not dare to play and idle. Revere Heaven’s changes; do not dare to race about.’ How much less should one dare usurp a place to undertake a great work!” On the day jichou, Shi Mimou laid out the works at Chengzhou. He calculated the lengths, estimated the heights, gauged the thicknesses, measured the depth of the ditches, surveyed where to dig earth, considered the distances, estimated the time, reckoned the labor, planned the materials and recorded the provisions, so as to assign the work to the lords. He allotted tasks and lengths of wall, gave them in writing to the leaders, and submitted the whole to the Viscount of Liu. Han Jianzi supervised, and this was made the settled order.
    readings:
      - {lemma: 揣, pinyin: chuǎi}
      - {lemma: 度, pinyin: duó}
      - {lemma: 屬, pinyin: zhǔ}
    variants:
      - lemma: 不
        context: 怒不
        kind: textual
        text: 無
        witness: shijing-254
        note:
          zh: 今本《詩·板》作「無敢戲豫」，下句也作「無敢」，意思與「不敢」相同。
          en: The received Song “Ban” has 無敢 in both lines, with the same sense as 不敢.
      - lemma: 仞
        kind: textual
        text: 刃
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「刃」，借作「仞」，指測量深度。
          en: The Shiwen records 刃 in another copy, a loan for 仞, “measure the depth.”
  - first: 010-738a.2
    last: 010-739a.1
    opening: 十二月公
    vernacular: 十二月，昭公生病，遍賜隨從的大夫，大夫們不接受。賜給子家子一對玉虎、一隻玉環、一塊玉璧和輕軟的衣服，他接受了。大夫們便都接受了賞賜。己未日，昭公去世。子家子把賞賜還給管府庫的人，說：「我當時是不敢違背國君的命令。」大夫們也都退還了賞賜。《春秋》記作「公薨于乾侯」，是說他死得不是地方。
    english: In the twelfth month the duke fell ill and made gifts to all his grandees, who would not accept them. He gave Zijiazi a pair of jade tigers, a ring, a disk and light clothing, and he accepted; then the grandees all accepted theirs. On the day jiwei the duke died. Zijiazi returned his gifts to the treasurer, saying, “I did not dare go against the ruler’s command.” The grandees all returned theirs. The text says “the duke died at Ganhou” to show that he was not in his proper place.
  - first: 010-739a.2
    last: 010-739a.38
    opening: 趙簡子問
    vernacular: 趙簡子問史墨說：「季氏趕走他的國君，百姓卻順服他，諸侯也親附他；國君死在國外，也沒有人怪罪他，為甚麼？」史墨回答說：「事物生來有的成雙，有的成三，有的成五，有的有輔佐。所以天有日、月、星三辰，地有五行，身體有左右，人各有配偶，天子有公，諸侯有卿，都有輔佐。上天生下季氏，來輔佐魯侯，日子已經很久了。百姓順服他，不也是應該的嗎！魯君世世代代放縱安逸，季氏世世代代勤勉不懈，百姓已經忘記國君了。即使死在國外，又有誰憐惜他？社稷沒有固定的奉祀者，君臣沒有固定的位置，自古以來就是這樣。所以《詩》說：『高高的崖岸變成深谷，深深的山谷變成丘陵。』虞、夏、商三代君王的子孫，如今成了平民，這是您所知道的。在《易》的卦象中，雷在《乾》的上面叫作《大壯》，這是上天的常道。
    english: 'Zhao Jianzi asked Scribe Mo, “The Ji family expelled their ruler, yet the people submit to them and the lords side with them. The ruler has died abroad, and no one holds them guilty. Why?” He replied, “Things come into being in twos, in threes, in fives, and with helpers. So heaven has its three lights, earth its five phases, the body its left and right, and each its mate. The king has his dukes and the lords their ministers: all have their seconds. Heaven produced the Ji family to second the Marquis of Lu, and that was long ago. Is it not fitting that the people submit to them? Lu’s rulers have indulged their ease for generations, and the Ji have worked diligently for generations. The people have forgotten their ruler. Though he died abroad, who pities him? The altars have no permanent keeper, and ruler and subject no permanent place. It has been so from antiquity. Thus the Songs says, ‘High banks become valleys; deep valleys become hills.’ The descendants of the three royal houses are commoners today, as you know. Among the hexagrams of the Changes, thunder riding on Qian is called Great Strength. This is the way of Heaven.'
    readings:
      - {lemma: 妃, pinyin: pèi, reason: {zh: 通「配」, en: 'For 配: mate'}}
      - {lemma: 從, pinyin: zòng, reason: {zh: 通「縱」, en: 'For 縱: indulge'}}
      - {lemma: 失, pinyin: yì, reason: {zh: 通「佚」, en: 'For 佚: ease'}}
    variants:
      - lemma: 從
        kind: textual
        text: 縱
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「縱」，可見這裡的「從」是放任，不是跟從。
          en: Another copy in the Shiwen has 縱, showing that 從 here means “give free rein” and not “follow.”
  - first: 010-739a.39
    last: 010-739a.66
    opening: 昔成季友
    vernacular: 從前的成季友，是桓公的小兒子，文姜的愛子。文姜剛懷孕時就占卜，卜人報告說：『生下來就有好名聲，他的名字叫友，會成為公室的輔佐。』等到出生，果然像卜人所說的，手上有個『友』字的紋路，就用它來取名，後來他對魯國有大功，受封費邑，做了上卿。傳到文子、武子，世世代代擴大家業，不廢棄過去的功績。魯文公去世，東門遂殺死嫡子，改立庶子，魯君從這時起失去國政，政權落在季氏手中，到這位國君已經是第四代了。百姓不知道有國君，他憑甚麼保有國家？因此做國君的要慎重對待禮器和名分，不可以把它們借給別人。」
    english: 'Long ago Cheng Jiyou was the youngest son of Duke Huan and the beloved child of Wen Jiang. When she first conceived she had a divination made, and the diviner reported, ‘He will be born to good fame. His name will be You, and he will be a support to the ducal house.’ When he was born it was as the diviner had said: the lines on his hand formed the character You, and so he was named. Later he did Lu great service, received Bi and became high minister. Down to Wenzi and Wuzi, each generation added to the inheritance and did not let the old achievements lapse. When Duke Wen of Lu died, Dongmen Sui killed the rightful heir and installed a concubine’s son. It was then that Lu’s ruler lost the state and the government passed to the Ji, and this ruler is the fourth since. If the people do not know their ruler, how can he hold the state? That is why a ruler must be careful with regalia and titles. They cannot be lent to others.”'
    readings:
      - {lemma: 聞, pinyin: wèn}
      - {lemma: 費, pinyin: bì, reason: {zh: 地名, en: A place name}}
      - {lemma: 適, pinyin: dí}
