section: zuo-xiang
title: {zh: 衛獻公復國, en: Duke Xian of Wey Regains His State}
subtitle: {zh: 襄公二十六年, en: 'Duke Xiang, year 26 (547 BCE)'}
aliases: [政由甯氏祭則寡人, 心競力爭, Wei Xian Gong Fu Guo]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 流亡十二年的衛獻公許諾「政由甯氏，祭則寡人」，換得甯喜殺死在位的國君，迎他回國。傳文只用執手、作揖、點頭三個動作，便寫出他一路上態度的變化，也預示了甯喜的下場。
  en: After twelve years in exile, Duke Xian of Wey buys his return by promising Ning Xi the government and keeping only the sacrifices. Several men see that he has learned nothing. Watch his greetings shrink from a handclasp to a bow to a nod as he nears the capital.
anthology: 衛獻公流亡十二年，託人對甯喜說：只要讓我回去，政事歸你，我只管祭祀。有人去探望過他，回來警告說，此人毫無悔意，還是老樣子。甯喜不聽，殺了國君迎他復位。獻公回國那天，對到邊境迎接的大夫拉著手說話，對路上迎接的在車上作個揖，對城門口迎接的只點點頭；一進宮，就責問起不曾給他通消息的人。
corrections:
  - {segment: 009-639a.38, old: 以貣。, new: 以貳。, reason: 'Received reading 貳, as in sbck-zuo and siku-zuo.'}
paragraphs:
  - first: 009-627a.2
    last: 009-636a.2
    opening: 二十有六
    kind: annals
    vernacular: 二十六年春季，周曆二月辛卯日，衛國的甯喜殺了他的國君剽。衛國的孫林父進入戚邑叛變。甲午日，衛侯衎重新回到衛國。夏季，晉侯派荀吳來聘問。襄公在澶淵會見晉國人、鄭國的良霄、宋國人、曹國人。秋季，宋公殺了他的太子痤。晉國人拘捕了衛國的甯喜。八月壬午日，許男甯在楚國去世。冬季，楚王、蔡侯、陳侯攻打鄭國。安葬許靈公。
    english: In the twenty-sixth year, in spring, in the king’s second month, on the day xinmao, Ning Xi of Wey assassinated his ruler Piao. Sun Linfu of Wey entered Qi, his town, and revolted. On the day jiawu, Kan, Marquis of Wey, returned again to Wey. In summer the Marquis of Jin sent Xun Wu on a friendly mission. The duke met a man of Jin, Liang Xiao of Zheng, a man of Song and a man of Cao at Chanyuan. In autumn the Duke of Song killed his heir Cuo. The men of Jin seized Ning Xi of Wey. In the eighth month, on the day renwu, Ning, Baron of Xu, died in Chu. In winter the Viscount of Chu, the Marquis of Cai and the Marquis of Chen attacked Zheng. Duke Ling of Xu was buried.
  - first: 009-638a.2
    last: 009-639a.1
    opening: 二十六年
    vernacular: 二十六年春季，秦伯的弟弟鍼到晉國重修和約，叔向下令召外交官子員來。外交官子朱說：「輪到我當班。」說了三次，叔向不答理。子朱發怒說：「官階爵位相同，為什麼在朝廷上貶黜我？」按著劍追上去。叔向說：「秦、晉不和已經很久了。今天的事，幸而成功，晉國就靠它得益。不成功，三軍將士就要暴屍荒野。子員傳達兩國的話沒有私心，您卻常常改動。用奸邪來事奉國君的人，我是對付得了的。」撩起衣服迎上去。別人把他們勸開了。晉平公說：「晉國差不多能治好了吧！我的臣子爭的是大事。」師曠說：「公室恐怕要衰微。臣子不用心思競爭而用氣力相爭，不致力於德行而爭著說自己對，私欲已經很大，公室能不衰微嗎！」
    english: In the spring of the twenty-sixth year Qian, younger brother of the Earl of Qin, went to Jin to confirm the peace. Shuxiang had the envoy Ziyun summoned. The envoy Zizhu said, “I am the one on duty.” He said it three times, and Shuxiang did not answer. Zizhu said angrily, “Our rank is the same. Why do you demote me in open court?” He went after him, hand on sword. Shuxiang said, “Qin and Jin have long been at odds. If today’s business happily succeeds, Jin will benefit. If it fails, the bones of three armies will lie in the open. Ziyun conveys the words of both states without bias; you always alter them. I can deal with one who serves his ruler crookedly.” He hitched up his robe and went at him. Others parted them. Duke Ping said, “Jin should do well! My ministers quarrel over great matters.” Music Master Kuang said, “I fear the ducal house will decline. Its ministers contend with their strength instead of their minds, and argue over who is right instead of striving for virtue. With private desires so swollen, how can it not decline?”
    readings:
      - {lemma: 鍼, pinyin: qián, reason: {zh: 人名, en: A personal name}}
      - {lemma: 員, context: 員行, pinyin: yún, reason: {zh: 人名, en: A personal name}}
      - {lemma: 暴, pinyin: pù}
      - {lemma: 員, context: 員道, pinyin: yún, reason: {zh: 人名, en: A personal name}}
      - {lemma: 道, pinyin: dǎo}
  - first: 009-639a.2
    last: 009-639a.30
    opening: 衛獻公使
    vernacular: 衛獻公派子鮮為他謀求復位，子鮮推辭。母親敬姒硬要他去。他回答說：「國君沒有信用，我怕不能免禍。」敬姒說：「即使這樣，也為了我去一趟吧。」子鮮答應了。當初，獻公派人和甯喜商談，甯喜說：「一定要有子鮮在場。不然，事情必定失敗。」所以獻公派子鮮去。子鮮沒能得到敬姒准他不去的話，只好把獻公的命令告訴甯喜，說：「如果能回國，政事由甯氏主持，祭祀則由寡人主持。」甯喜告訴蘧伯玉。伯玉說：「我沒能與聞國君的出走，哪敢與聞他的回來？」於是動身，從最近的關口出了國。
    english: 'Duke Xian of Wey asked Zixian to arrange his restoration, and Zixian declined. Their mother Jing Si insisted. He replied, “The ruler has no good faith. I fear I shall not escape harm.” Jing Si said, “Even so, do it for my sake.” He agreed. Earlier, when Duke Xian sent to negotiate with Ning Xi, Ning Xi had said, “Zixian must take part. Otherwise it is sure to fail.” That was why the duke sent Zixian. Unable to win release from Jing Si, Zixian gave Ning Xi the duke’s message: “If I return, the government shall be the Nings’, and only the sacrifices mine.” Ning Xi told Qu Boyu, who said, “I was not privy to the ruler’s departure. How dare I be privy to his return?” He set off and left by the nearest pass.'
    readings:
      - {lemma: 鮮, context: 鮮為, pinyin: xiān}
      - {lemma: 為, pinyin: wèi}
      - {lemma: 強, pinyin: qiǎng}
      - {lemma: 鮮, context: 鮮在, pinyin: xiān}
      - {lemma: 鮮, context: 鮮子, pinyin: xiān}
      - {lemma: 鮮, context: 鮮不, pinyin: xiān}
  - first: 009-639a.31
    last: 009-640a.4
    opening: 告右宰穀
    vernacular: 甯喜告訴右宰穀。右宰穀說：「不行。得罪了兩位國君，天下還有誰收容你？」甯喜說：「我從先父那裡接受了遺命，不能有二心。」右宰穀說：「請讓我出使，去觀察一下。」於是到夷儀進見獻公。回來後說：「國君在外滯留憂患十二年了，卻沒有憂愁的神色，也沒有寬厚的言語，還是那個人。如果不罷手，我們離死就沒有幾天了。」甯喜說：「有子鮮在。」右宰穀說：「子鮮在，有什麼用？他至多能自己逃亡，對我們能做什麼？」甯喜說：「即使這樣，也不能罷手。」這時孫文子在戚邑，孫嘉到齊國聘問，孫襄留守都城的家中。
    english: Ning Xi told Gu, the steward of the right, who said, “It cannot be done. If you offend two rulers, who in the world will shelter you?” Daozi, that is, Ning Xi, said, “I had this charge from my father and cannot waver.” Gu said, “Let me go as envoy and observe him.” So he saw the duke at Yiyi. On returning he said, “The ruler has languished abroad for twelve years, yet he shows no sorrow and has no generous word. He is the same man still. If we do not stop, death is only days away.” Daozi said, “There is Zixian.” Gu said, “What good is Zixian? At most he can go into exile. What will he do for us?” Daozi said, “Even so, I cannot stop.” Sun Wenzi was then at his town of Qi, Sun Jia was on a mission to the state of Qi, and Sun Xiang was guarding their house.
    readings:
      - {lemma: 見, pinyin: xiàn}
      - {lemma: 夫, pinyin: fú}
      - {lemma: 鮮, context: 鮮在右, pinyin: xiān}
      - {lemma: 鮮, context: 鮮在何, pinyin: xiān}
    variants:
      - lemma: 不
        context: 然不
        kind: textual
        text: 弗
        witness: sbck-zuo
        note:
          zh: 《四部叢刊》本作「弗可以已」，否定詞不同，意思一樣。
          en: The Sibu congkan edition uses the negative 弗, with the same meaning.
  - first: 009-640a.5
    last: 009-641a.1
    opening: 二月庚寅
    vernacular: 二月庚寅日，甯喜、右宰穀攻打孫氏，沒有攻下，孫襄受了傷。甯子出城住在郊外。孫襄死了，孫家夜裡號哭。國都的人召甯子回來，甯子再次攻打孫氏，攻下了。辛卯日，殺死衛侯剽和太子角。《春秋》記載「甯喜弒其君剽」，是說罪過在甯氏。孫林父帶著戚邑投靠晉國。《春秋》記載「入于戚以叛」，是歸罪於孫氏。臣子的祿邑，實際上是國君所有的。合於道義就出仕，不合就保全自身而引退。把祿邑據為己有，拿來和人周旋，其罪當誅。
    english: In the second month, on the day gengyin, Ning Xi and Gu attacked the Suns without success, but Boguo, that is, Sun Xiang, was wounded. Master Ning left and lodged in the outskirts. Boguo died, and the Suns wailed in the night. The people of the capital called Master Ning back, and he attacked again and overcame them. On the day xinmao he killed the ruler Zishu and the heir Jiao. The Annals says, “Ning Xi assassinated his ruler Piao,” to show that the guilt lay with the Nings. Sun Linfu went over to Jin with his town. The Annals says, “entered Qi and revolted,” to condemn the Suns. A subject’s estate really belongs to his ruler. When it is right, he serves; when not, he withdraws with his own person. To claim the estate and bargain with it deserves death.
  - first: 009-641a.2
    last: 009-642a.1
    opening: 甲午衛侯
    vernacular: 甲午日，衛獻公進入國都。《春秋》記載「復歸」，表示是本國迎他回來的。大夫到國境迎接的，獻公拉著他們的手說話；在路上迎接的，他在車上作揖；在城門迎接的，他只點點頭。獻公一到，就派人責備太叔文子說：「寡人在外滯留憂患，各位大夫都讓寡人早晚聽到衛國的消息，唯獨您不關心寡人。古人有句話說：『不該怨恨的，不要怨恨。』寡人可是怨恨了。」文子回答說：「臣知罪了。臣沒有才能，不能背著馬籠頭和韁繩跟隨國君、保護牛馬，這是臣的第一條罪。有出走在外的國君，有留在國內的國君，臣不能懷二心，傳遞內外的消息來事奉您，這是臣的第二條罪。有這兩條罪，怎敢忘記一死？」於是動身，要從最近的關口出國。獻公派人攔住了他。
    english: 'On the day jiawu the Marquis of Wey entered. The Annals says “returned again” because the state brought him in. The grandees who met him at the border he took by the hand and spoke with; to those who met him on the road he bowed from his carriage; to those at the gate he merely nodded. On arriving he sent to reproach Taishu Wenzi: “While I languished abroad, the other gentlemen all brought me news of Wey morning and evening. You alone gave me no thought. The ancients said, ‘Do not resent what should not be resented.’ I am resentful.” He replied, “I know my offenses. Lacking ability, I could not carry halter and reins and follow you to guard your herds. That is my first offense. With one ruler abroad and one at home, I could not be double-hearted and serve you by passing word between inside and outside. That is my second. With two offenses, dare I forget that I deserve death?” He set off to leave by the nearest pass, and the duke sent to stop him.'
    variants:
      - lemma: 頷
        kind: textual
        text: 頜
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「頜」。陸德明把這個動作解作搖頭，即只動一動頭。
          en: The Shiwen records 頜 in another copy and explains the gesture as a mere movement of the head.
  - first: 009-642a.2
    last: 009-643a.1
    opening: 衛人侵戚
    vernacular: 衛國人侵襲戚邑的東部邊境，孫氏向晉國控訴，晉國派兵戍守茅氏。殖綽攻打茅氏，殺了晉國守兵三百人。孫蒯追趕他，卻不敢進攻。孫文子說：「你連惡鬼都不如。」孫蒯於是追上衛軍，在圉地打敗了他們。雍鉏俘獲了殖綽。孫氏再次向晉國控訴。
    english: Wey invaded the eastern borders of the town of Qi. The Suns complained to Jin, which garrisoned Maoshi. Zhi Chuo attacked Maoshi and killed three hundred of the Jin garrison. Sun Kuai pursued him but dared not strike. Wenzi said, “You are not even as good as a vengeful ghost.” So he went after the Wey army and defeated it at Yu. Yong Chu captured Zhi Chuo. The Suns complained to Jin again.
  - first: 009-643a.2
    last: 009-644a.1
    opening: 鄭伯賞入
    vernacular: 鄭伯獎賞攻入陳國的功勞，三月初一甲寅日，設宴招待子展，賜給他先路之車和三命的禮服，然後賜給八個城邑；賜給子產次路之車和再命的禮服，然後賜給六個城邑。子產辭謝城邑，說：「從上到下，依次減二，這是禮制。臣的位次在第四，況且這是子展的功勞，臣不敢受賞，請允許辭去城邑。」鄭伯堅持要給，他才接受了三個城邑。公孫揮說：「子產大概將要執政了。他謙讓而不失禮。」
    english: 'The Earl of Zheng rewarded the entry into Chen. In the third month, on jiayin, the first day, he feasted Zizhan and gave him a carriage of the first class and robes of the third investiture, followed by eight towns. He gave Zichan a carriage of the second class and robes of the second investiture, followed by six towns. Zichan declined the towns: “From the top down, gifts decrease by twos; that is ritual. My place is fourth, and the merit is Zizhan’s. I dare not share in the ceremony of reward. Let me decline the towns.” When the earl insisted, he accepted three. Gongsun Hui said, “Zichan is going to head the government. He yields without failing in ritual.”'
    readings:
      - {lemma: 殺, pinyin: shài}
      - {lemma: 予, pinyin: yǔ}
    variants:
      - lemma: 降
        kind: textual
        text: 隆
        witness: sbck-zuo
        note:
          zh: 《四部叢刊》本作「隆殺」，指禮數的增與減；「降殺」則只說依次遞減。
          en: The Sibu congkan edition has 隆殺, “increase and decrease” in ritual honors; 降殺 speaks only of decrease.
  - first: 009-644a.2
    last: 009-645a.1
    opening: 晉人為孫
    vernacular: 晉國人為了孫氏的緣故召集諸侯，準備討伐衛國。夏季，中行穆子來魯國聘問，是為了召襄公赴會。
    english: On the Suns’ account Jin summoned the lords, intending to punish Wey. In summer Zhonghang Muzi came on a friendly mission to summon the duke.
    readings:
      - {lemma: 為, pinyin: wèi}
      - {lemma: 召, context: 召公, pinyin: zhào}
