section: zuo-zhao
title: {zh: 徐吾犯之妹擇婿, en: Xuwu Fan’s Sister Chooses a Husband}
subtitle: {zh: 昭公元年, en: 'Duke Zhao, year 1 (541 BCE)'}
aliases: [子南子晳爭婚, 翫歲愒日, 毀車為行, Xu Wu Fan Zhi Mei Ze Xu]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 鄭國兩位公孫爭娶一女，女子自己選中了英武的子南，子產卻放逐子南，暫且遷就勢大的子晳，可見他執政的權宜與為難。篇中又記秦國后子奔晉，以及魏舒捨棄戰車、改用步兵破狄，是古代戰法的一大轉變。
  en: 'Two Zheng nobles compete for a bride, who watches both and makes her own choice. When they come to blows, Zichan banishes the one with the better claim, for the other is still too powerful. The passage also records a landmark in warfare: Jin abandons its chariots to fight on foot.'
anthology: 徐吾犯的妹妹很美，已經許給子南，子晳又硬來下聘。家裡不敢得罪誰，便讓姑娘自己挑。子晳盛裝而來，擺下厚禮就走；子南一身戎裝，左右開弓，然後一躍上車。姑娘在房裡看完說：子晳確實漂亮，不過子南才是男子漢。她嫁給了子南。子晳惱羞成怒，暗穿鎧甲上門行兇，反被子南持戈追到路口打傷。
corrections:
  - {segment: 010-29a.24, old: 夭, new: 天, reason: sbck-zuo and siku-zuo agree on this reading.}
paragraphs:
  - first: 010-24a.2
    last: 010-25a.1
    opening: 鄭徐吾犯
    vernacular: 鄭國徐吾犯的妹妹很美，公孫楚已經下了聘，公孫黑又派人硬送來訂婚的雁。徐吾犯害怕，告訴子產。子產說：「這是國家政事不修，不是您的憂患。她願意嫁誰就給誰。」徐吾犯向兩人請求，讓女子自己選擇。兩人都答應了。公孫黑盛裝進來，陳列了禮物就出去。公孫楚穿著軍服進來，向左右射箭，一躍上車而去。女子從房裡觀看，說：「子晳確實漂亮，不過子南才是男子漢。丈夫像丈夫，妻子像妻子，這才是所謂的順。」就嫁到子南家。子晳發怒，不久在衣服裡穿上鎧甲去見子南，想殺了他，奪取他的妻子。子南察覺了，拿起戈追趕他，追到十字路口，用戈擊中了他。子晳受傷回去，告訴大夫們說：「我好意去見他，不知道他別有用心，所以受了傷。」
    english: Xuwu Fan of Zheng had a beautiful younger sister. Gongsun Chu had already engaged her when Gongsun Hei sent and forced a betrothal goose on the family. Fan was afraid and told Zichan, who said, “This is a failure of government, not a trouble of yours. Give her to whomever she wishes.” Fan asked the two men to let the girl choose, and both agreed. Zixi, that is, Hei, came in splendidly dressed, laid out his gifts, and left. Zinan, that is, Chu, came in battle dress, shot to left and right, leaped onto his chariot, and left. The girl watched from a side room and said, “Zixi is certainly handsome, but Zinan is a man. When the husband is a husband and the wife a wife, that is what is called right order.” She married Zinan. Zixi was furious. Later he went to see Zinan with armor under his robe, meaning to kill him and take his wife. Zinan realized it, seized a halberd, chased him to a crossroads, and struck him. Zixi went home wounded and told the grandees, “I paid him a friendly visit, not knowing that he had other intentions, and so I was wounded.”
    readings:
      - {lemma: 強, pinyin: qiǎng}
      - {lemma: 乘, pinyin: shèng}
      - {lemma: 適, pinyin: shì}
    variants:
      - lemma: 櫜
        kind: textual
        text: 衷
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「衷甲」，指把鎧甲穿在衣服裡面，意思比「櫜甲」更明白。
          en: The Shiwen records 衷甲, “armor worn under the clothes,” a clearer expression than 櫜甲.
  - first: 010-25a.2
    last: 010-26a.1
    opening: 大夫皆謀
    vernacular: 大夫們都來商議這件事。子產說：「雙方理由相當，年輕而地位低的有罪，罪在公孫楚。」於是逮捕子南，列舉他的罪狀說：「國家的大節有五條，你都觸犯了。敬畏國君的威嚴，聽從國家的政令，尊重地位高的人，事奉年長的人，奉養自己的親屬，這五條是用來治國的。如今國君在都城，你卻動用兵器，是不敬畏威嚴；觸犯國家的法紀，是不聽從政令；子晳是上大夫，你是下大夫，卻不肯居於其下，是不尊重地位高的人；年紀小而不恭敬，是不事奉年長的人；用兵器對付堂兄，是不奉養親屬。國君說：『我不忍心殺你，寬恕你，讓你到遠方去。』盡力快走吧，不要加重你的罪過！」
    english: 'The grandees all deliberated. Zichan said, “When the claims are equal, the younger and lower in rank is guilty. The guilt lies with Chu.” He arrested Zinan and listed his offenses: “The state has five great principles, and you have violated them all. To stand in awe of the ruler, obey his government, honor those of rank, serve one’s elders and care for one’s kin: by these five a state is governed. The ruler is in the capital, and you used a weapon there; that is lack of awe. You violated the laws of the state; that is disobedience. Zixi is a senior grandee and you a junior one, yet you would not defer to him; that is failing to honor rank. You are younger and showed no respect; that is failing to serve your elders. You took a weapon to your cousin; that is failing to care for kin. The ruler says, ‘I cannot bear to kill you, and will pardon you with distant exile.’ Make an effort and go quickly. Do not add to your offenses!”'
    readings:
      - {lemma: 數, pinyin: shǔ}
      - {lemma: 女, context: 女皆, pinyin: rǔ}
      - {lemma: 奸, context: 奸之, pinyin: gān, reason: {zh: 通「干」, en: 'For 干: to violate'}}
      - {lemma: 女, context: 女用, pinyin: rǔ}
      - {lemma: 奸, context: 奸國, pinyin: gān, reason: {zh: 通「干」, en: 'For 干: to violate'}}
      - {lemma: 女, context: 女嬖, pinyin: rǔ}
      - {lemma: 從, pinyin: zòng}
      - {lemma: 女, context: 女忍, pinyin: rǔ}
      - {lemma: 女, context: 女以, pinyin: rǔ}
  - first: 010-26a.2
    last: 010-27a.1
    opening: 五月庚辰
    vernacular: 五月庚辰日，鄭國把游楚放逐到吳國。將要遣送子南時，子產徵求太叔的意見。太叔說：「我連自身都保護不了，怎能保護宗族？那件事屬於國政，不是私家的禍難。您為鄭國打算，有利就去做，又有什麼可猶豫的？周公殺管叔、放逐蔡叔，難道不愛他們？是為了王室的緣故。我如果犯了罪，您也要執行，對游氏的其他人又何必顧慮？」
    english: In the fifth month, on the day gengchen, Zheng banished You Chu to Wu. Before sending Zinan away, Zichan consulted Taishu, the head of his house. Taishu said, “I cannot protect myself. How could I protect my lineage? That is a matter of state, not a private quarrel. You plan for Zheng. If it is beneficial, do it; why hesitate? The Duke of Zhou killed Guanshu and banished Caishu. Did he not love them? It was for the sake of the royal house. If I committed an offense, you would act against me. Why be concerned about the other Yous?”
    readings:
      - {lemma: 難, pinyin: nàn}
      - {lemma: 蔡, context: 而蔡, pinyin: sà}
      - {lemma: 夫, pinyin: fú}
  - first: 010-27a.2
    last: 010-29a.1
    opening: 秦后子有
    vernacular: 秦國的后子受父親桓公寵愛，在景公時就像第二個國君。他的母親說：「不離開，恐怕要被清算罪過。」癸卯日，后子鍼前往晉國，他的車有一千輛。《春秋》記載「秦伯之弟鍼出奔晉」，是歸罪於秦伯。后子設宴招待晉侯，在黃河上把船連成浮橋，每隔十里停放一批車，從雍城一直排到絳都。派車回去取酬賓的禮物，到宴會結束，往返了八次。司馬侯問他：「您的車全在這裡了嗎？」回答說：「這就算多了。如果能比這少些，我怎麼會見到您呢？」司馬侯把這話告訴晉侯，並且說：「秦國的公子一定能回國。臣聽說君子能知道自己的過錯，就一定有好的打算。好的打算，是上天所贊助的。」
    english: Houzi of Qin had been a favorite of Duke Huan and was like a second ruler beside Duke Jing. His mother said, “If you do not leave, I fear you will be called to account.” On the day guimao, Qian, that is, Houzi, went to Jin with a thousand carriages. The Annals says, “Qian, younger brother of the Earl of Qin, fled to Jin,” to blame the earl. Houzi feasted the Marquis of Jin. He made a bridge of boats on the Yellow River and stationed carriages every ten li from Yong to Jiang. They went back for the gifts that accompany the toasts, making eight round trips before the feast was over. The marshal Hou asked, “Are these all the carriages you have?” He replied, “These may be called many. If I could have had fewer, how would I have come to see you?” Ru Shuqi, that is, the marshal, told the marquis, adding, “The Qin prince is sure to go home. I have heard that a gentleman who knows his faults will surely make good plans, and good plans are what Heaven assists.”
    readings:
      - {lemma: 鍼, context: 鍼適, pinyin: qián, reason: {zh: 人名, en: A personal name}}
      - {lemma: 鍼, context: 鍼出, pinyin: qián}
      - {lemma: 少, pinyin: shǎo}
      - {lemma: 見, pinyin: xiàn}
  - first: 010-29a.2
    last: 010-30a.1
    opening: 后子見趙
    vernacular: 后子去見趙孟。趙孟問：「您打算什麼時候回國？」回答說：「我怕被我們國君清算，所以留在這裡，準備等待繼位的國君。」趙孟問：「秦君怎麼樣？」回答說：「無道。」趙孟問：「會亡國嗎？」回答說：「怎麼會？一代國君無道，國家還不至於斷絕。國家立在天地之間，總有扶持它的力量。不是接連幾代荒淫，是不會倒的。」趙孟問：「這有天意嗎？」回答說：「有的。」趙孟問：「他還能有多久？」回答說：「我聽說，國君無道而五穀豐收，是上天在幫助他。很少不能維持五年的。」趙孟看著日影說：「早上還不知道能否到晚上，誰能等五年？」后子出來告訴別人說：「趙孟快要死了。做百姓的主人，卻虛度歲月，又貪戀時日，還能活多久？」
    english: 'Houzi visited Zhao Meng, who asked, “When will you go home?” He replied, “I feared being called to account by our ruler, and so I am here. I shall wait for his successor.” Zhao Meng asked, “What is the ruler of Qin like?” “He is without the Way.” “Will the state perish?” “Why should it? One generation without the Way does not finish a state. A state between heaven and earth has things that hold it up. It cannot be brought down without several generations of excess.” Zhao Meng asked, “Is Heaven involved?” “It is.” “How long will he last?” He replied, “I have heard that when a state lacks the Way and yet its harvests ripen well, Heaven is assisting it. It is seldom less than five harvests.” Zhao Meng looked at the shadows and said, “Morning cannot count on reaching evening. Who can wait five years?” Houzi came out and told others, “Zhao Meng is going to die. A master of the people who trifles with the years and clings to the days: how long can he last?”'
    readings:
      - {lemma: 鍼, context: 鍼懼, pinyin: qián, reason: {zh: 人名, en: A personal name}}
      - {lemma: 艾, pinyin: yì}
      - {lemma: 鍼, context: 鍼聞, pinyin: qián, reason: {zh: 人名, en: A personal name}}
      - {lemma: 與, context: 與幾, pinyin: yú}
  - first: 010-30a.2
    last: 010-31a.1
    opening: 鄭為游楚
    vernacular: 鄭國因為游楚作亂的緣故，六月丁巳日，鄭伯和大夫們在公孫段家結盟。罕虎、公孫僑、公孫段、印段、游吉、駟帶又在閨門外私下結盟，那地方就是薰隧。公孫黑硬要參加結盟，讓太史寫上他的名字，並且稱為「七子」。子產沒有懲治他。
    english: Because of the disturbance over You Chu, in the sixth month, on the day dingsi, the Earl of Zheng made a covenant with his grandees at Gongsun Duan’s house. Han Hu, Gongsun Qiao, Gongsun Duan, Yin Duan, You Ji and Si Dai made a private covenant outside the Gui Gate, at Xunsui. Gongsun Hei forced his way into it and had the grand scribe write his name and call them “the seven masters.” Zichan did not punish him.
    readings:
      - {lemma: 為, pinyin: wèi}
      - {lemma: 強, pinyin: qiǎng}
      - {lemma: 與, pinyin: yù}
  - first: 010-31a.2
    last: 010-32a.1
    opening: 晉中行穆
    vernacular: 晉國的中行穆子在太原打敗無終和各部狄人，是因為重用步兵。將要交戰時，魏舒說：「他們是步兵，我們是車兵，相遇的地方又狹窄險要，他們用十個人對付一輛車，一定能取勝。把我們困在險地，又能取勝。請全部改成步兵，從我開始。」於是捨棄戰車，編成步兵的行列，五輛車的甲士編成三個伍。荀吳寵愛的一個人不肯編入步兵，魏舒把他斬首示眾。擺成五個互相配合的陣勢，「兩」在前面，「伍」在後面，「專」做右翼，「參」做左翼，「偏」做前鋒，用來引誘敵人。狄人譏笑他們。晉軍趁狄人還沒有列陣就逼上去，把他們打得大敗。
    english: Zhonghang Muzi of Jin defeated Wuzhong and the Di tribes at Taiyuan by relying on infantry. Before the battle Wei Shu said, “They are on foot and we in chariots, and we meet in a narrow place. With ten men to each chariot they are sure to win, and if they trap us in the defile they will win again. Let us all become foot soldiers, beginning with me.” So they gave up their chariots and formed ranks, the crews of five chariots making three squads of five. A favorite of Xun Wu refused to join the infantry and was beheaded as a warning. They made five formations supporting one another, with the liang in front, the wu behind, the zhuan as right wing, the can as left wing, and the pian as advance guard, to lure the enemy. The Di laughed at them. Before the Di had formed ranks, Jin closed in and routed them.
    readings:
      - {lemma: 大, context: 大原, pinyin: tài}
      - {lemma: 行, context: 行五, pinyin: háng}
      - {lemma: 乘, pinyin: shèng}
      - {lemma: 陳, context: 陳以, pinyin: zhèn}
      - {lemma: 拒, pinyin: jǔ, reason: {zh: 通「矩」, en: 'For 矩: a square formation'}}
      - {lemma: 陳, context: 陳而, pinyin: zhèn}
    variants:
      - lemma: 阨
        context: 阨以
        kind: textual
        text: 隘
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「隘」，都指狹窄險要的地方。
          en: The Shiwen records 隘; both words mean a narrow pass.
  - first: 010-32a.2
    last: 010-35a.1
    opening: 莒展輿立
    vernacular: 莒國的展輿即位後，剝奪了公子們的俸祿。公子們到齊國去召去疾。秋季，齊國的公子鉏把去疾送回莒國，展輿逃到吳國。叔弓率軍劃定鄆邑的田界，是趁著莒國內亂。這時莒國的務婁、瞀胡和公子滅明帶著大厖和常儀靡兩邑投奔齊國。君子說：「莒展不能立足，是因為拋棄了人吧！人難道可以拋棄嗎？《詩》說：『要強盛，沒有比得人更要緊的』，說得好啊。」
    english: On taking the throne of Ju, Zhanyu stripped the princes of their stipends, and they summoned Quji from Qi. In autumn Prince Chu of Qi installed Quji, and Zhanyu fled to Wu. Shu Gong led an army to fix the boundaries of Yun, taking advantage of Ju’s disorder. Wulou, Maohu and Prince Mieming of Ju then defected to Qi with Damang and Changyimi. The gentleman says, “Zhan of Ju failed to keep his throne because he threw people away! Can people be thrown away? The Songs say, ‘Nothing is stronger than having the right men.’ That is well said.”
    variants:
      - lemma: 惟
        kind: textual
        text: 維
        witness: sbck-zuo
        note:
          zh: 《四部叢刊》本作「無競維人」，與今本《詩經》的用字相同。
          en: The Sibu congkan edition has 維, as the received Songs do.
