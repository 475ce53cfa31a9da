section: zuo-xiang
title: {zh: 子罕以不貪為寶, en: Zihan’s Treasure Is Not to Covet}
subtitle: {zh: 襄公十五年, en: 'Duke Xiang, year 15 (558 BCE)'}
aliases: [不貪為寶, 子罕辭玉, 師慧過宋朝, Zi Han Yi Bu Tan Wei Bao]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 魯襄公十五年的記事中，有兩則關於宋國子罕的故事：盲樂師師慧譏諷宋國朝中無人，他聽了便設法送還；有人獻玉，他說自己以不貪為寶。辭玉之後，他還替獻玉的人解除了懷寶招禍的危險，這一層常被忽略。
  en: 'Two stories from 558 BCE concern Zihan of Song. He takes to heart a blind musician’s gibe that the court has no men in it, and he refuses a piece of jade because his own treasure is not to covet. Notice that he goes on to solve the giver’s real problem: owning the jade is dangerous.'
anthology: 宋國有人得到一塊玉，獻給子罕，子罕不收。那人說：「玉工看過，說是寶物，我才敢獻上。」子罕說：「我把不貪當作寶，你把玉當作寶。你給了我，我們就都失去了寶，不如各自留著。」那人叩頭說，小百姓帶著玉連鄉里都走不出去，獻玉是為了免死。子罕便安頓他住下，請玉工把玉琢好，等他富裕了才送他回家。
corrections:
  - {segment: 009-349a.4, old: 人、, new: 人，, reason: Enumeration comma used after a topic.}
  - {segment: 009-349a.8, old: 云，, new: 云：, reason: Punctuation misdivides or fails to end the sentence.}
paragraphs:
  - first: 009-338a.2
    last: 009-344a.3
    opening: 十有五年
    kind: annals
    vernacular: 十五年春，宋公派向戌來聘問。二月己亥日，與向戌在劉地結盟。劉夏到齊國迎接王后。夏，齊侯攻打我國北部邊境，包圍成邑。襄公救援成邑，到達遇地。季孫宿、叔孫豹率軍修築成邑的外城。秋八月丁巳日，發生日食。邾國人攻打我國南部邊境。冬十一月癸亥日，晉侯周去世。
    english: In the fifteenth year, in spring, the Duke of Song sent Xiang Xu on a friendly mission. In the second month, on the day jihai, we made a covenant with Xiang Xu at Liu. Liu Xia went to Qi to meet the queen. In summer the Marquis of Qi attacked our northern border and besieged Cheng. The duke went to relieve Cheng and got as far as Yu. Jisun Su and Shusun Bao led an army and built an outer wall at Cheng. In autumn, in the eighth month, on the day dingsi, the sun was eclipsed. Men of Zhu attacked our southern border. In winter, in the eleventh month, on the day guihai, Zhou, Marquis of Jin, died.
  - first: 009-346a.2
    last: 009-348a.1
    opening: 十五年春
    vernacular: 十五年春，宋國的向戌來聘問，同時重溫舊盟。他見到孟獻子，責備他的房屋，說：「您有好名聲，卻把房屋修得這樣華美，這不是人們對您的期望。」孟獻子回答說：「我在晉國的時候，是我哥哥修的。拆掉它又要再費一番勞力，而且我也不敢說哥哥的不是。」周朝的一位官師跟隨單靖公到齊國迎接王后。卿沒有親自去，這是不合於禮的。
    english: 'In the fifteenth year, in spring, Xiang Xu of Song came on a friendly mission and to renew the covenant. Visiting Meng Xianzi, he found fault with his house: “You have a good name, and yet you make your house so fine. This is not what I expected.” Xianzi replied, “My elder brother built it while I was in Jin. To pull it down would double the labor, and besides I dare not criticize him.” A lesser royal officer accompanied Duke Jing of Shan to meet the queen in Qi. No minister made the journey, which was contrary to ritual.'
    readings:
      - {lemma: 聞, pinyin: wèn}
      - {lemma: 重, pinyin: chóng}
      - {lemma: 間, pinyin: jiàn}
  - first: 009-348a.2
    last: 009-350a.1
    opening: 楚公子午
    vernacular: 楚國的公子午任令尹，公子罷戎任右尹，蒍子馮任大司馬，公子橐師任右司馬，公子成任左司馬，屈到任莫敖，公子追舒任箴尹，屈蕩任連尹，養由基任宮廄尹，以安定國人。君子認為：「楚國在這時候善於任用官員。任用官員，是國家的要緊事。善於任用官員，百姓就沒有非分的念頭。《詩》說：『唉，我懷念賢人，要把他們安置在所有的行列裡』，說的就是善於任用官員。天子以及公、侯、伯、子、男，甸服、采服、衛服的大夫，各自處在應有的位次，這就是所說的『周行』。」
    english: 'In Chu, Gongzi Wu became chief minister, Gongzi Pirong deputy of the right, Wei Ziping grand marshal, Gongzi Tuoshi marshal of the right, Gongzi Cheng marshal of the left, Qu Dao mo’ao, Gongzi Zhuishu officer of remonstrance, Qu Dang lianyin, and Yang Youji master of the palace stables, so as to settle the people. The gentleman says, “Chu at this time knew how to appoint men to office. Appointments are a state’s most urgent business. When they are well made, the people have no covetous thoughts. The Songs says, ‘Ah, I long for those men, to place them in all the ranks.’ That is knowing how to appoint. The king, the dukes, marquises, earls, viscounts and barons, and the grandees of the dian, cai and wei domains each hold their proper place: this is what is meant by ‘all the ranks.’”'
    readings:
      - {lemma: 罷, pinyin: pí, reason: {zh: 人名, en: A personal name}}
      - {lemma: 馮, pinyin: píng, reason: {zh: 人名, en: A personal name}}
      - {lemma: 采, pinyin: cài}
    variants:
      - lemma: 蒍
        kind: graphic
        text: 蔿
        note:
          zh: 「蒍」與「蔿」是同一個字，這個楚國的氏又寫作「薳」。
          en: 蒍 and 蔿 are the same character; this Chu lineage is also written 薳.
  - first: 009-350a.2
    last: 009-352a.1
    opening: 鄭尉氏司
    vernacular: 鄭國尉氏、司氏作亂，殘餘的叛黨躲在宋國。鄭國人因為子西、伯有、子產的緣故，向宋國送去財禮，有馬一百六十匹，還有樂師茷和樂師慧。三月，公孫黑到宋國做人質。司城子罕把堵女父、尉翩、司齊交給鄭國，認為司臣是個人才而放走了他，把他託付給季武子，武子把他安置在卞邑。鄭國人把那三個人剁成了肉醬。師慧經過宋國的朝廷，要在那裡小便。扶他的人說：「這裡是朝廷。」師慧說：「這裡沒有人。」扶他的人說：「是朝廷，怎麼會沒有人？」師慧說：「一定沒有人。如果還有人，難道會看輕千乘之國的相，而看重演奏淫樂的盲人嗎？一定是沒有人的緣故。」子罕聽說了，堅決向國君請求，把他送回了鄭國。
    english: The surviving rebels from the revolt of the Wei and Si families in Zheng were in Song. For the sake of Zixi, Boyou and Zichan, Zheng sent Song a bribe of forty teams of horses, with the music masters Fa and Hui. In the third month Gongsun Hei went there as a hostage. Zihan, the minister of works, handed over Du Rufu, Wei Pian and Si Qi. He thought well of Si Chen and let him escape, entrusting him to Ji Wuzi, who settled him at Bian. Zheng made mincemeat of the other three. Music Master Hui, passing through the court of Song, was about to relieve himself. His guide said, “This is the court.” Hui said, “There is no one here.” The guide said, “It is the court. How can there be no one?” Hui said, “There can be no one. If there were any men here, would they have traded the ministers of a thousand-chariot state for a blind player of wanton music? It must be because there is no one.” Zihan heard of it and pressed until Hui was sent home.
    readings:
      - {lemma: 女, pinyin: rǔ, reason: {zh: 人名, en: A personal name}}
      - {lemma: 父, pinyin: fǔ}
      - {lemma: 相, context: 其相, pinyin: xiàng}
      - {lemma: 相, context: 焉相, pinyin: xiàng}
      - {lemma: 相, context: 相易, pinyin: xiàng}
  - first: 009-352a.2
    last: 009-355a.1
    opening: 夏齊侯圍
    vernacular: 夏天，齊侯包圍成邑，這是因為他對晉國有了二心。魯國於是修築成邑的外城。秋天，邾國人攻打我國南部邊境，魯國派人向晉國報告。晉國準備召集會見來討伐邾國、莒國，晉侯生了病，就停了下來。冬天，晉悼公去世，終於沒能舉行會見。鄭國的公孫夏到晉國奔喪，子蟜前去送葬。
    english: In summer the Marquis of Qi besieged Cheng, because he had turned against Jin. We therefore built Cheng an outer wall. In autumn men of Zhu attacked our southern border, and we sent word to Jin. Jin was going to hold a meeting to punish Zhu and Ju, but the marquis fell ill and it was put off. In winter Duke Dao of Jin died, and so the meeting was never held. Gongsun Xia of Zheng hurried to Jin to mourn, and Zijiao attended the burial.
  - first: 009-355a.2
    last: 009-356a.1
    opening: 宋人或得
    vernacular: 宋國有人得到一塊玉，把它獻給子罕。子罕不接受。獻玉的人說：「我拿給玉工看過，玉工認為是寶物，所以才敢獻上。」子罕說：「我把不貪當作寶，你把玉當作寶。如果把玉給了我，我們就都失去了自己的寶，不如各人保有各人的寶。」那人叩頭稟告說：「小人懷藏玉璧，連鄉里都走不出去，獻上它是為了請求免於一死。」子罕把他安置在自己的里巷中，讓玉工替他把玉琢磨好，等他富裕了，才讓他回到原來的住處。
    english: A man of Song found a piece of jade and presented it to Zihan, who would not accept it. The man said, “I showed it to a jade cutter, and he judged it a treasure. That is why I venture to present it.” Zihan said, “My treasure is not to covet; yours is the jade. If you give it to me, we both lose our treasure. Better that each keep his own.” The man bowed his head to the ground and explained, “A humble man with a jade in his robe cannot get past his own district. I offer it to save my life.” Zihan lodged him in his own ward, had a jade cutter work the stone for him, and sent him home only when it had made him rich.
    readings:
      - {lemma: 喪, pinyin: sàng}
      - {lemma: 為, context: 為之, pinyin: wèi}
  - first: 009-356a.2
    last: 009-357a.1
    opening: 十二月鄭
    vernacular: 十二月，鄭國人奪走堵狗的妻子，把她送回晉國范氏的娘家。
    english: In the twelfth month the men of Zheng took Du Gou’s wife from him and sent her back to her family, the Fan.
