section: zuo-xiang
title: {zh: 諸侯會于湨梁, en: The Meeting at Juliang}
subtitle: {zh: 襄公十六年, en: 'Duke Xiang, year 16 (557 BCE)'}
aliases: [歌詩必類, 朝不及夕, 湨梁之盟, Zhu Hou Hui Yu Ju Liang]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 魯襄公十六年，晉平公初即位，在湨梁會合諸侯。宴會上齊國高厚所唱的詩不得體，竟被看作離心的證據，隨後的盟誓全由大夫出面。冬天，魯國穆叔又靠兩首詩打動晉卿。全篇可見賦詩在外交中的分量。
  en: At the new Marquis of Jin’s first meeting, in 557 BCE, an ill-chosen song is taken as proof that Qi is disloyal, and the covenant that follows is sworn by grandees rather than rulers. That winter a Lu envoy wins with two Songs the promise that plain pleading could not. Poetry here is a working language of diplomacy.
anthology: 晉平公在溫地宴請諸侯，讓各國大夫起舞，要求所唱的詩必須得體。齊國高厚的詩不得體，荀偃大怒，認定齊國有了異心，高厚連忙逃走。齊國一再攻打魯國，穆叔到晉國求救，說：「敝國危急，早晨等不到晚上。」晉人起初推託，穆叔便對荀偃賦《圻父》，對范宣子賦《鴻鴈》，兩位執政聽懂了，都答應援救。
corrections:
  - {segment: 009-369a.15, old: 莒犂比, new: 莒犁比, reason: Rare graphic form of 犁.}
retained:
  - {segment: 009-359a.12, text: 湨, reason: 湨 and 溴 are alternative writings or accepted edition variants here; the sense is unaffected.}
  - {segment: 009-369a.12, text: 湨, reason: 湨 and 溴 are alternative writings or accepted edition variants here; the sense is unaffected.}
paragraphs:
  - first: 009-358a.2
    last: 009-367a.3
    opening: 十有六年
    kind: annals
    vernacular: 十六年春，周曆正月，安葬晉悼公。三月，襄公在湨梁與晉侯、宋公、衛侯、鄭伯、曹伯、莒子、邾子、薛伯、杞伯、小邾子會見。戊寅日，各國大夫結盟。晉國人拘捕莒子、邾子，把他們帶回國。齊侯攻打我國北部邊境。夏，襄公從會上回來。五月甲子日，發生地震。叔老會合鄭伯、晉國荀偃、衛國甯殖、宋國人攻打許國。秋，齊侯攻打我國北部邊境，包圍成邑。舉行大雩祭。冬，叔孫豹前往晉國。
    english: In the sixteenth year, in spring, in the king’s first month, Duke Dao of Jin was buried. In the third month the duke met the Marquis of Jin, the Duke of Song, the Marquis of Wey, the Earl of Zheng, the Earl of Cao, the Viscount of Ju, the Viscount of Zhu, the Earl of Xue, the Earl of Qǐ and the Viscount of Little Zhu at Juliang. On the day wuyin the grandees made a covenant. The men of Jin seized the viscounts of Ju and Zhu and took them home. The Marquis of Qi attacked our northern border. In summer the duke arrived from the meeting. In the fifth month, on the day jiazi, there was an earthquake. Shu Lao joined the Earl of Zheng, Xun Yan of Jin, Ning Zhi of Wey and men of Song in attacking Xu. In autumn the Marquis of Qi attacked our northern border and besieged Cheng. There was a great rain sacrifice. In winter Shusun Bao went to Jin.
  - first: 009-369a.2
    last: 009-371a.1
    opening: 十六年春
    vernacular: 十六年春，安葬晉悼公。平公即位，羊舌肸任太傅，張君臣任中軍司馬，祁奚、韓襄、欒盈、士鞅任公族大夫，虞丘書任乘馬御。平公換下喪服，選任官員，在曲沃舉行烝祭。他佈置好守備，沿黃河而下，在湨梁與諸侯會見。命令各國歸還侵佔的田地。因為我國的緣故，拘捕了邾宣公、莒犁比公，並且說：「你們與齊國、楚國有使者往來。」晉侯與諸侯在溫地宴飲，讓各國大夫起舞，說：「唱的詩一定要與舞相配。」齊國高厚的詩不相配。荀偃發怒，並且說：「諸侯有別的心思了。」他讓各國大夫與高厚盟誓，高厚逃回國去。於是叔孫豹、晉國荀偃、宋國向戌、衛國甯殖、鄭國公孫蠆、小邾國的大夫結盟，說：「共同討伐不順服的國家。」
    english: 'In the sixteenth year, in spring, Duke Dao of Jin was buried. Duke Ping took the throne. Yangshe Xi became tutor and Zhang Junchen marshal of the central army; Qi Xi, Han Xiang, Luan Ying and Shi Yang became grandees of the ruling house, and Yuqiu Shu master of the chariot horses. The marquis put off his mourning clothes, set the offices in order and made the winter offering at Quwo. Having posted guards, he went down the river and met the lords at Juliang. He ordered that seized lands be returned. On our account he arrested Duke Xuan of Zhu and Duke Lipi of Ju, adding, “You have exchanged envoys with Qi and Chu.” The Marquis of Jin feasted the lords at Wen and had their grandees dance, saying, “The songs you sing must be fitting.” The song of Gao Hou of Qi was not. Xun Yan was angry and said, “Some of the lords have other intentions.” He had the grandees make a covenant with Gao Hou, but Gao Hou fled home. Thereupon Shusun Bao, Xun Yan of Jin, Xiang Xu of Song, Ning Zhi of Wey, Gongsun Chai of Zheng and a grandee of Little Zhu made a covenant: “Together we will punish those who do not come to court.”'
    readings:
      - {lemma: 乘, pinyin: shèng}
      - {lemma: 比, pinyin: pí, reason: {zh: 人名, en: A personal name}}
  - first: 009-371a.2
    last: 009-374a.1
    opening: 許男請遷
    vernacular: 許男向晉國請求遷都。諸侯便準備遷移許國，許國的大夫不同意，晉國人就讓諸侯回國。鄭國的子蟜聽說將要攻打許國，就輔佐鄭伯跟隨諸侯的軍隊。穆叔跟隨襄公回國。齊子率軍與晉國的荀偃會合。《春秋》記作「會鄭伯」，是為了把位次擺平。夏六月，軍隊駐紮在棫林。庚寅日，攻打許國，駐紮在函氏。
    english: The Baron of Xu asked Jin to relocate his state. The lords were about to move it, but Xu’s grandees refused, and Jin sent the lords home. Hearing that Xu was to be attacked, Zijiao of Zheng attended the Earl of Zheng in joining the lords’ armies. Mushu accompanied the duke home, and Qizi led an army to join Xun Yan of Jin. The text says “joined the Earl of Zheng” to keep the ranks even. In summer, in the sixth month, they halted at Yulin. On the day gengyin they attacked Xu and halted at Hanshi.
    readings:
      - {lemma: 相, pinyin: xiàng}
      - {lemma: 從, context: 從公, pinyin: zòng}
      - {lemma: 為, pinyin: wèi}
  - first: 009-374a.2
    last: 009-376a.1
    opening: 晉荀偃欒
    vernacular: 晉國的荀偃、欒黶率軍攻打楚國，以報復楚國在宋國揚梁的那次戰役。楚國的公子格率軍與晉軍在湛阪交戰。楚軍大敗。晉軍於是侵襲方城山以外的地區，再次攻打許國，然後回國。秋天，齊侯包圍成邑，孟孺子速出兵攔擊。齊侯說：「這個人喜歡逞勇，我們撤走，成全他的名聲吧。」孟速便堵住海陘的險道，然後回去。
    english: Xun Yan and Luan Yan of Jin led an army against Chu to avenge the campaign at Yangliang in Song. Gongzi Ge of Chu led an army and fought them at Zhanban, and Chu’s army was routed. Jin’s army went on to raid the country outside Fangcheng, attacked Xu again and went home. In autumn the Marquis of Qi besieged Cheng, and Su, the young heir of the Meng, intercepted him. The marquis said, “This fellow loves a show of courage. Let us leave and make his name for him.” Su then blocked the Haixing defile and returned.
    readings:
      - {lemma: 好, pinyin: hào}
    variants:
      - lemma: 揚
        kind: textual
        text: 楊
        witness: qijing-kaowen
        note:
          zh: 《考文》記足利本作「楊梁」，與襄公十二年傳文的寫法一致。
          en: The Kaowen reports 楊梁 in the Ashikaga copy, as the place is written under the twelfth year.
      - lemma: 速
        context: 速徼
        kind: textual
        text: 遬
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本把孟孺子的名字寫作「遬」，是「速」的古字。
          en: The Shiwen records the young Meng’s name as 遬, an old form of 速.
  - first: 009-376a.2
    last: 009-377a.1
    opening: 冬穆叔如
    vernacular: 冬天，穆叔到晉國聘問，同時陳說齊國的事。晉國人說：「因為我們國君還沒有舉行禘祭，百姓也還沒有得到休息，不然的話，是不敢忘記的。」穆叔說：「因為齊國人從早到晚在敝國的土地上發洩怨恨，所以才鄭重地來請求。敝國危急，早晨等不到晚上，人人伸長脖子向西望，說：『大概快來了吧！』等到執事有空閒，恐怕就來不及了。」他去見中行獻子，賦《圻父》。獻子說：「我荀偃知道罪過了，怎敢不跟隨執事共同為社稷分憂，而讓魯國落到這個地步！」他去見范宣子，賦《鴻鴈》的最後一章。宣子說：「有我士匄在這裡，怎敢讓魯國不得安寧！」
    english: In winter Mushu went to Jin on a friendly mission and spoke about Qi. The men of Jin said, “It is because our ruler has not yet held the di sacrifice and the people have not yet rested. Otherwise we would not dare neglect it.” Mushu said, “It is because Qi vents its spite on our land morning and evening that we make this earnest request. Our danger is such that in the morning we cannot count on the evening. We crane our necks and gaze west, saying, ‘Perhaps they are coming!’ By the time your officers have leisure, I fear it will be too late.” He visited Zhonghang Xianzi and recited “Minister of War.” Xianzi said, “I know my fault. How would I dare not join you in caring for the altars, and let Lu come to this!” He visited Fan Xuanzi and recited the last stanza of “Wild Geese.” Xuanzi said, “While I am here, would I dare leave Lu with no rest?”
    readings:
      - {lemma: 朝, context: 朝不, pinyin: zhāo}
      - {lemma: 比, pinyin: bì}
      - {lemma: 間, pinyin: xián}
    variants:
      - lemma: 君
        kind: textual
        text: 人
        witness: sbck-zuo
        note:
          zh: 《四部叢刊》本作「寡人」。這是晉國臣子說的話，稱自己的國君應當用「寡君」。
          en: The Sibu congkan edition has 寡人, a ruler’s word for himself; Jin’s officers would say 寡君, “our ruler.”
