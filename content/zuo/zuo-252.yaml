section: zuo-zhao
title: {zh: 陳鮑逐欒高, en: The Chens and Baos Expel the Luans and Gaos}
subtitle: {zh: 昭公十年, en: 'Duke Zhao, year 10 (532 BCE)'}
aliases: [義利之本也, 薀利生孽, 非知之實難, Chen Bao Zhu Luan Gao]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 齊國四大家族火併，出自公室的欒、高兩家被逐。晏嬰哪一方都不幫，事後勸陳桓子交出戰利品，提出「義，利之本也」。桓子照辦，又廣施恩惠，陳氏反而因此壯大。後半記晉平公的葬禮，子皮自責知易行難。
  en: Four great families fight in the streets of Qi, and the two descended from the ducal house are driven out. Yan Ying joins neither side and persuades the victor to give up the spoils, since rightness is the root of profit. The advice works so well that it sets the Chens on the road to the throne.
anthology: 齊國的陳、鮑兩家聽信傳言，趁欒、高兩家喝酒時搶先動手。晏子穿著朝服站在宮門外，四家都來叫他，他哪裡也不去。陳氏得勝後分了對方的家產，晏子勸道：一定要交給國君，義是利的根本，積聚私利會生禍。陳桓子全部交出，又召回流亡的公子，接濟窮人孤寡。從此人心歸附，陳氏真正強大起來。
paragraphs:
  - first: 010-242a.2
    last: 010-247a.3
    opening: 十年春王
    kind: annals
    vernacular: 十年春季，周曆正月。夏季，齊國的欒施逃來魯國。秋季七月，季孫意如、叔弓、仲孫貜率軍攻打莒國。戊子日，晉侯彪去世。九月，叔孫婼到晉國去，參加晉平公的葬禮。十二月甲子日，宋公成去世。
    english: The tenth year, spring, the king’s first month. In summer Luan Shi of Qi came in flight. In autumn, in the seventh month, Jisun Yiru, Shu Gong and Zhongsun Jue led an army to attack Ju. On the day wuzi, Biao, Marquis of Jin, died. In the ninth month Shusun Chuo went to Jin for the burial of Duke Ping of Jin. In the twelfth month, on the day jiazi, Cheng, Duke of Song, died.
    variants:
      - lemma: 齊
        kind: textual
        text: 晉
        witness: gongyang
        note:
          zh: 《公羊》經文作「晉欒施」。欒施是齊惠公的後代，與晉國的欒氏無關，應以「齊」為是。
          en: The Gongyang has “Luan Shi of Jin.” He was a Qi noble unrelated to the Luans of Jin, so “Qi” is right.
      - lemma: 意
        kind: textual
        text: 隱
        witness: gongyang
        note:
          zh: 《公羊》經文把季孫意如的名字寫作「隱如」，「意」「隱」古音相近。
          en: The Gongyang’s Annals writes Jisun’s name as Yinru; 意 and 隱 were close in ancient sound.
      - lemma: 婼
        kind: textual
        text: 舎
        witness: gongyang
        note:
          zh: 《公羊》經文把叔孫婼寫作「叔孫舍」。
          en: The Gongyang’s Annals calls Shusun Chuo Shusun She.
      - lemma: 成
        kind: textual
        text: 戍
        witness: gongyang
        note:
          zh: 《公羊》經文把宋平公的名字寫作「戍」，與「成」字形相近。
          en: The Gongyang’s Annals gives Duke Ping of Song’s name as 戍, close in shape to 成.
  - first: 010-249a.2
    last: 010-250a.1
    opening: 十年春王
    vernacular: 十年春季，周曆正月，有一顆星出現在婺女宿。鄭國的裨竈對子產說：「七月戊子日，晉君將要死去。今年歲星在顓頊之墟，姜氏、任氏守著與它對應的土地，婺女位於這個星次的開頭，卻有妖星出現，這是向邑姜預告災禍。邑姜，是晉國始祖的母親。天上的星宿以七為數，從前逢公在戊子日升天，妖星就是在這時出現的，我因此推斷出來。」
    english: In the spring of the tenth year, in the king’s first month, a star appeared in the constellation of the Maid. Pi Zao of Zheng told Zichan, “In the seventh month, on the day wuzi, the ruler of Jin will die. This year Jupiter is in the Waste of Zhuanxu, whose lands are held by the Jiang and Ren families. The Maid lies at its head, and an ominous star has appeared there. It is a message for Yi Jiang, the ancestress of Jin. Heaven is ordered by sevens. On a wuzi day Lord Pang ascended, and this star came out at that time. That is how I read it.”
    readings:
      - {lemma: 任, pinyin: rén, reason: {zh: 姓氏, en: A surname}}
      - {lemma: 逢, pinyin: páng, reason: {zh: 姓氏, en: A surname}}
  - first: 010-250a.2
    last: 010-251a.17
    opening: 齊惠欒高
    vernacular: 齊惠公的後代欒氏、高氏都嗜好喝酒，聽信婦人的話，結怨很多，勢力比陳氏、鮑氏強，又厭惡這兩家。夏季，有人告訴陳桓子說：「子旗、子良要攻打陳氏、鮑氏。」也告訴了鮑氏。桓子分發鎧甲，到鮑氏家去。路上遇見子良喝醉了酒驅車奔馳，接著見到鮑文子，他也已經分發鎧甲了。派人去看那兩個人，卻都正要喝酒。桓子說：「那傳言雖然不實，但他們聽說我們分發了鎧甲，就一定會驅逐我們。趁他們喝酒，先去攻打他們吧？」
    english: The Luans and Gaos of Qi, descendants of Duke Hui, were both fond of wine, trusted their women, and had many enemies. They were stronger than the Chens and Baos and hated them. In summer someone told Chen Huanzi, “Ziqi and Ziliang are going to attack the Chens and Baos.” He told the Baos too. Huanzi issued armor and went to the Bao house. On the way he met Ziliang driving drunk at a gallop. He went on to see Bao Wenzi, who had also issued armor. They sent to observe the two men, and both were about to drink. Huanzi said, “The report may be untrue, but when they hear that we have issued armor, they are sure to expel us. Shall we attack first, while they are drinking?”
    readings:
      - {lemma: 耆, pinyin: shì}
    variants:
      - lemma: 先伐諸
        kind: textual
        text: 先諸
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記一本沒有「伐」字，只說「搶在他們前面吧」。
          en: The Shiwen records a copy without 伐, saying only, “Shall we forestall them?”
  - first: 010-251a.18
    last: 010-252a.19
    opening: 陳鮑方睦
    vernacular: 陳氏、鮑氏正相和睦，就一起攻打欒氏、高氏。子良說：「先把國君掌握在手裡，陳氏、鮑氏還能往哪裡去？」於是攻打宮城的虎門。晏平仲穿著朝服站在虎門外，四家都來召他，他哪裡也不去。他的手下問：「幫助陳氏、鮑氏嗎？」他說：「他們有什麼好？」「幫助欒氏、高氏嗎？」他說：「他們難道更好？」「那麼回去嗎？」他說：「國君受到攻打，回哪裡去？」齊景公召他，他才進宮。景公占卜讓王黑用靈姑銔旗領兵，結果吉利，王黑請求把旗截短三尺再使用。
    english: The Chens and Baos were then on good terms, and they attacked the Luans and Gaos. Ziliang said, “If we get the duke first, where can the Chens and Baos go?” So they attacked the Tiger Gate. Yan Pingzhong stood outside it in his court robes. All four clans summoned him, and he went to none. His men asked, “Shall we help the Chens and Baos?” He said, “What good is there in them?” “Help the Luans and Gaos?” “Are they any better?” “Then shall we go home?” “The ruler is under attack. How can I go home?” He went in only when the duke summoned him. The duke divined about having Wang Hei lead the troops under the Linggupi banner, and it was auspicious. Wang Hei asked to cut three feet off it before using it.
  - first: 010-252a.20
    last: 010-254a.4
    opening: 五月庚辰
    vernacular: 五月庚辰日，在稷地交戰，欒氏、高氏戰敗，在莊街又被打敗。國都的人追擊他們，在鹿門再次打敗他們。欒施、高彊逃來魯國。陳氏、鮑氏瓜分了他們的家產。晏子對桓子說：「一定要交給國君！謙讓是德行的根本。讓給別人叫作美德。凡是有血氣的，都有爭奪之心，所以利益不可以強求，想著道義才更好。道義是利益的根本。積聚利益就會生出禍害。姑且不要積聚吧！這樣才可以慢慢增長。」桓子把分得的全部交給景公，並且請求到莒邑養老。桓子召回子山，私下為他備齊帳幕、器具和隨從的衣服鞋子，把棘邑還給他。
    english: In the fifth month, on the day gengchen, they fought at Ji. The Luans and Gaos were defeated, and were defeated again on the Zhuang Avenue. The people of the capital pursued and defeated them once more at the Deer Gate. Luan Shi and Gao Qiang fled to Lu. The Chens and Baos divided their property. Yanzi told Huanzi, “You must hand it to the duke! Yielding is the chief part of virtue. To yield is called admirable virtue. All who have blood and breath are inclined to contend, so profit cannot be taken by force. It is better to think of rightness. Rightness is the root of profit. Hoarded profit breeds evil. Do not hoard it for now, and it can grow.” Huanzi handed it all to the duke and asked to retire to Ju. He recalled Zishan, privately supplied him with tents, utensils, and clothes and shoes for his followers, and gave him back Ji.
    readings:
      - {lemma: 強, pinyin: qiǎng}
      - {lemma: 從, pinyin: zòng}
    famousLines:
      - {lemma: 義利之本也, english: Rightness is the root of profit.}
  - first: 010-254a.5
    last: 010-255a.1
    opening: 子商亦如
    vernacular: 對子商也是這樣，把封邑還給他。對子周也是這樣，把夫于給了他。又讓子城、子公、公孫捷回國，都增加他們的俸祿。凡是沒有俸祿的公子、公孫，都私下分給他們封邑。國內貧困孤寡的人，都私下給他們糧食。他說：「《詩》說『廣施賞賜，因而開創了周朝』，這是說能夠施捨。齊桓公就是因此稱霸的。」景公把莒邑旁邊的城邑給桓子，他推辭了。景公的母親穆孟姬替他請求高唐，陳氏從此開始強大。
    english: He did the same for Zishang and gave him back his town. He did the same for Zizhou and gave him Fuyu. He recalled Zicheng, Zigong and Gongsun Jie and increased their salaries. To all sons and grandsons of dukes who had no salary he privately gave towns of his own. To the poor, orphaned and widowed of the state he privately gave grain. He said, “The Songs say, ‘He spread his gifts and founded Zhou.’ He was able to give. That is how Duke Huan became overlord.” The duke offered Huanzi the towns near Ju, and he declined. The duke’s mother, Mu Meng Ji, asked for Gaotang on his behalf, and the Chens began to be great.
    readings:
      - {lemma: 夫, pinyin: fú, reason: {zh: 地名, en: A place name}}
    variants:
      - lemma: 載
        kind: textual
        text: 哉
        witness: jingdian-shiwen
        note:
          zh: 《釋文》指出《詩經·文王》作「哉周」，鄭玄把「哉」解作開始。
          en: The Shiwen notes that the Song “King Wen” has 哉, which Zheng Xuan explains as “to begin.”
  - first: 010-255a.2
    last: 010-256a.1
    opening: 秋七月平
    vernacular: 秋季七月，季平子攻打莒國，奪取郠邑。獻俘的時候，第一次在亳社用人祭祀。臧武仲在齊國，聽說後說：「周公大概不會享用魯國的祭祀了吧！周公享用合於道義的祭祀，魯國卻不講道義。《詩》說：『美好的聲譽非常顯著，給百姓看的是不輕薄。』這樣做可以說輕薄到極點了，把人和牲畜一樣使用，神會賜福給誰呢？」
    english: In autumn, in the seventh month, Pingzi attacked Ju and took Geng. In presenting the captives, he for the first time sacrificed a man at the Bo altar. Zang Wuzhong heard of it in Qi and said, “The Duke of Zhou will surely not accept Lu’s sacrifices! He accepts what is right, and Lu has no rightness. The Songs say, ‘Their good name is very bright; they show the people not to be callous.’ This may be called callous in the extreme, to use men just like beasts. Whom will he bless?”
    variants:
      - lemma: 視
        kind: textual
        text: 示
        witness: jingdian-shiwen
        note:
          zh: 《釋文》指出《詩經》作「示民」，可見「視」在這裡是給人看的意思。
          en: The Shiwen notes 示 in the Song, so 視 here means “to show.”
  - first: 010-256a.2
    last: 010-258a.5
    opening: 戊子晉平
    vernacular: 戊子日，晉平公去世。鄭伯到晉國去，走到黃河邊，晉國人辭謝了他。游吉就到晉國去。九月，叔孫婼和齊國的國弱、宋國的華定、衛國的北宮喜、鄭國的罕虎以及許國人、曹國人、莒國人、邾國人、滕國人、薛國人、杞國人、小邾國人到晉國，參加平公的葬禮。鄭國的子皮準備帶著進見新君的禮物去，子產說：「弔喪哪裡用得著禮物？帶禮物一定要一百輛車，一百輛車一定要一千人。一千人到了那裡，事情將辦不成。辦不成，財物一定會全部用光。這樣的千人出行來上幾次，國家還能不亡？」子皮堅決請求帶著去。安葬以後，各國的大夫想趁便進見新君。叔孫昭子說：「這不合於禮。」大家不聽。
    english: On the day wuzi, Duke Ping of Jin died. The Earl of Zheng set out for Jin, but at the Yellow River Jin declined his visit, and You Ji went on instead. In the ninth month Shusun Chuo, Guo Ruo of Qi, Hua Ding of Song, Beigong Xi of Wey, Han Hu of Zheng, and men of Xu, Cao, Ju, Zhu, Teng, Xue, Qǐ and Lesser Zhu went to Jin for Duke Ping’s burial. Zipi of Zheng meant to take gifts for the new ruler. Zichan said, “What use are gifts at a funeral? Gifts will need a hundred wagons, and a hundred wagons a thousand men. When the thousand arrive, the presentation will not take place, and then the gifts are sure to be all used up. How many such thousands can a state send without being ruined?” Zipi insisted on taking them. After the burial the grandees of the states wanted to use the occasion to see the new ruler. Shusun Zhaozi said, “It is contrary to ritual.” They would not listen.
    readings:
      - {lemma: 兩, context: 兩百, pinyin: liàng, reason: {zh: 通「輛」, en: 'For 輛: a wagon'}}
      - {lemma: 兩, context: 兩必, pinyin: liàng, reason: {zh: 通「輛」, en: 'For 輛: a wagon'}}
      - {lemma: 幾, pinyin: jǐ}
      - {lemma: 見, pinyin: xiàn}
  - first: 010-258a.6
    last: 010-260a.1
    opening: 叔向辭之
    vernacular: 叔向辭謝他們說：「大夫們送葬的事已經完畢，卻又要見我們的新君。新君正悲痛地穿著喪服，如果穿吉服相見，喪禮還沒有結束；如果穿喪服相見，這是再一次接受弔唁，大夫們認為該怎麼辦？」大家都沒有理由再求見。子皮把帶去的財物全部用光了。回國後對子羽說：「並不是懂得道理難，難在實行。那位先生是懂得的，我卻不夠。《書》說：『欲望敗壞法度，放縱敗壞禮儀』，說的就是我。那位先生懂得法度和禮儀。我實在是放縱欲望，不能克制自己。」
    english: 'Shuxiang declined on his ruler’s behalf: “Your business is finished, sirs, yet you have further commands for the orphan. He is in deep grief, in sackcloth and hemp. Were he to see you in festive dress, the mourning rites are not over. Were he to see you in mourning dress, he would be receiving condolences a second time. What would you have him do?” None had a pretext for an audience. Zipi used up all his gifts. On returning he told Ziyu, “It is not knowing that is hard; it is doing. That gentleman knew it, and I fell short. The Documents say, ‘Desire ruins measure, and indulgence ruins ritual.’ That describes me. He understands measure and ritual. I indulged my desires and could not master myself.”'
    readings:
      - {lemma: 見, context: 見則, pinyin: xiàn}
      - {lemma: 見, context: 見是, pinyin: xiàn}
      - {lemma: 重, pinyin: chóng}
      - {lemma: 見, context: 見子, pinyin: xiàn}
  - first: 010-260a.2
    last: 010-261a.1
    opening: 昭子至自
    vernacular: 昭子從晉國回來，大夫們都來見他，高彊見過就退了出去。昭子對大夫們說：「做兒子的不可以不謹慎啊！從前慶封逃亡，子尾得到很多封邑，卻陸續交還國君，國君認為他忠誠，非常寵信他。他臨死時，在國君的宮裡發病，坐著人拉的車回家，國君親自推車。他的兒子不能繼承，所以流落在這裡。忠誠是美德，他的兒子不能繼承，罪過尚且落到身上，怎麼能不謹慎呢？喪失了那個人的功勞，拋棄德行，使宗廟無人祭祀，禍害還落到自己身上，不是很可悲嗎？《詩》說：『不在我之前，也不在我之後』，說的就是這個吧！」
    english: When Zhaozi returned from Jin, the grandees all called on him. Gao Qiang called and withdrew. Zhaozi told the grandees, “How careful a son must be! When Qing Feng fled, Ziwei received many towns and gradually handed them back. His ruler thought him loyal and greatly favored him. When he was dying, he fell ill in the palace and went home in a handcart, which the ruler pushed himself. His son could not carry on, and so he is here. Loyalty is a fine virtue, yet when the son could not carry it on, blame still reached him. How can one not be careful? He has lost that man’s achievements, cast away his virtue, left the ancestral temple empty, and brought it on his own person. Is that not a calamity? The Songs say, ‘It did not come before me; it did not come after me.’ Is this not what they mean?”
    readings:
      - {lemma: 見, context: 見高, pinyin: xiàn}
      - {lemma: 見, context: 見而, pinyin: xiàn}
      - {lemma: 語, pinyin: yù}
      - {lemma: 喪, pinyin: sàng}
      - {lemma: 夫, context: 夫人, pinyin: fú}
  - first: 010-261a.2
    last: 010-262a.1
    opening: 冬十二月
    vernacular: 冬季十二月，宋平公去世。起初，宋元公厭惡宦官柳，想殺掉他。到了辦喪事時，柳在元公的座位上燒炭取暖，元公快到時就把炭撤去。等到安葬的時候，他又得寵了。
    english: In winter, in the twelfth month, Duke Ping of Song died. Duke Yuan had hated the eunuch Liu and wanted to kill him. During the mourning Liu warmed the duke’s place with burning charcoal and removed it just before he arrived. By the time of the burial he was a favorite again.
    readings:
      - {lemma: 惡, pinyin: wù}
      - {lemma: 比, pinyin: bì}
