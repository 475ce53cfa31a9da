section: zuo-xiang
title: {zh: 子產對晉徵朝, en: Zichan Answers Jin’s Summons to Court}
subtitle: {zh: 襄公二十二年, en: 'Duke Xiang, year 22 (551 BCE)'}
aliases: [鄭黑肱歸邑, 貴而能貧, Zi Chan Dui Jin Zheng Chao]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 晉國徵召鄭國朝見，子產逐年列舉鄭國事奉晉國的經過，也不迴避曾經朝楚的原因，指出大國政令無常才是小國的憂患。辭令謙恭而有鋒芒。同年晏嬰論小國守信、公孫黑肱臨終歸邑，也都在談亂世中如何自存。
  en: Summoned to Jin’s court, Zheng answers through Zichan, who recounts its services year by year and blames its troubles on the overlord’s erratic demands. Notice the firmness beneath his courtesy. Yan Ying’s plea for good faith and a dying minister’s surrender of his estates also ask how to survive a disordered age.
anthology: 鄭國的公孫黑肱病重，把封邑交還國君，又叫來家臣，吩咐裁減屬官，祭祀從簡：平常只用一隻羊，大祭才用羊和豬。除了夠供祭祀的土地，其餘一概不留。他說，生在亂世，地位高而能過窮日子，別人對你無所求，家族才能長久；活下去靠的是恭敬戒慎，不是財富。君子稱讚他懂得防患。
corrections:
  - {segment: 009-507a.7, old: 酒, new: 酒，, reason: Punctuation misdivides or fails to end the sentence.}
  - {segment: 009-507a.11, old: 己，, new: 己, reason: Punctuation misdivides or fails to end the sentence.}
  - {segment: 009-508a.49, old: 事。, new: 事, reason: Punctuation misdivides or fails to end the sentence.}
  - {segment: 009-508a.50, old: 期不, new: 期。不, reason: Punctuation misdivides or fails to end the sentence.}
  - {segment: 009-509a.2, old: 「大, new: 大, reason: Unbalanced or misplaced quotation mark.}
retained:
  - {segment: 009-508a.41, text: 湨, reason: 湨 and 溴 are alternative writings or accepted edition variants here; the sense is unaffected.}
paragraphs:
  - first: 009-500a.2
    last: 009-505a.2
    opening: 二十有二
    kind: annals
    vernacular: 二十二年春季，周曆正月，襄公從盟會回國。夏季四月。秋季七月辛酉日，叔老去世。冬季，襄公在沙隨會見晉侯、齊侯、宋公、衛侯、鄭伯、曹伯、莒子、邾子、薛伯、杞伯、小邾子。襄公從盟會回國。楚國殺了它的大夫公子追舒。
    english: In the twenty-second year, in spring, in the king’s first month, the duke returned from the meeting. Summer, the fourth month. In autumn, in the seventh month, on the day xinyou, Shu Lao died. In winter the duke met the Marquis of Jin, the Marquis of Qi, the Duke of Song, the Marquis of Wey, the Earl of Zheng, the Earl of Cao, the Viscount of Ju, the Viscount of Zhu, the Earl of Xue, the Earl of Qǐ and the Viscount of Lesser Zhu at Shasui. The duke returned from the meeting. Chu put to death its grandee Prince Zhuishu.
    variants:
      - lemma: 薛伯
        kind: textual
        text: 滕子薛伯
        witness: guliang
        note:
          zh: 《公羊》《穀梁》的經文所記沙隨之會都多出滕子。
          en: The Gongyang and Guliang Annals both add the Viscount of Teng to the meeting at Shasui.
  - first: 009-507a.2
    last: 009-508a.1
    opening: 二十二年
    vernacular: 二十二年春季，臧武仲到晉國去。遇上下雨，順路去看御叔。御叔在自己的封邑裡，正要喝酒，說：「聖人有什麼用？我正要喝酒，他自己卻冒雨趕路，還要那份聰明做什麼？」穆叔聽說後說：「自己不配出使，卻對使者傲慢，這是國家的蛀蟲。」下令把他的賦稅加倍。
    english: In the spring of the twenty-second year Zang Wuzhong went to Jin. It rained, and he called on Yu Shu. Yu Shu was at his estate, about to drink, and said, “What use is a sage? I am about to drink, while he travels in the rain. What good is his sagacity?” Mushu heard of it and said, “Unfit to be an envoy himself, he is insolent to one who is. He is a worm in the timber of the state.” He ordered his levies doubled.
    readings:
      - {lemma: 雨, context: 雨過, pinyin: yù}
  - first: 009-508a.2
    last: 009-508a.31
    opening: 夏晉人徵
    vernacular: 夏季，晉國人徵召鄭國前去朝見。鄭國人派少正公孫僑答覆說：「在晉國先君悼公九年，我們國君即位。即位八個月，我國先大夫子駟就跟隨國君來朝見執事，執事對我們國君不加禮遇，國君感到害怕。因為這一趟，我國在二年六月朝見了楚國，晉國因此發動戲地之役。那時楚國還很強盛，卻對敝國以禮相待。敝國想跟從執事，又怕犯下大錯，心想：『晉國恐怕會說我們對有禮的國家不恭敬』，所以不敢對楚國有二心。我國四年三月，先大夫子蟜又跟隨國君到楚國觀察有無可乘之機，晉國於是發動蕭魚之役。我們認為敝國緊靠晉國，拿草木來比，我們就是它散發的氣味，怎麼敢不一致？
    english: 'In summer Jin summoned Zheng to court. Zheng had the assistant minister Gongsun Qiao reply: “Our ruler acceded in the ninth year of Duke Dao, Jin’s late lord. Eight months after his accession our late grandee Zisi accompanied him on a court visit to your officers. They showed him no courtesy, and he was afraid. Because of that journey we paid a court visit to Chu in the sixth month of our second year, and Jin therefore made the campaign of Xi. Chu was still strong, and it extended courtesy to our humble state. We wished to follow your officers but feared committing a great fault, thinking, ‘Jin will say that we do not respect those who observe ritual.’ So we dared not desert Chu. In the third month of our fourth year our late grandee Zijiao again accompanied our ruler, to look for an opening in Chu, and Jin then made the campaign of Xiaoyu. We reflected that our state lies close to Jin: if Jin is a plant, we are its scent. How could we dare to differ?'
    readings:
      - {lemma: 戲, pinyin: xī, reason: {zh: 地名, en: A place name}}
      - {lemma: 差, pinyin: cī}
    variants:
      - lemma: 池
        kind: textual
        text: 沱
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記徐邈本作「差沱」，與「差池」是同一聯綿詞，意為參差不齊。
          en: The Shiwen says Xu Miao’s text had 差沱, another spelling of the same binome, “uneven, at variance.”
  - first: 009-508a.32
    last: 009-510a.1
    opening: 楚亦不競
    vernacular: 「楚國也衰弱了，我們國君便拿出土地上的全部出產，再加上宗廟的禮器，來接受同盟。於是率領群臣跟隨執事，參加年終的朝會。暗中傾向楚國的是子侯、石盂，回國以後就懲治了他們。湨梁之會的第二年，子蟜已經告老，公孫夏跟隨國君朝見貴國國君，在用新酒舉行嘗祭時進見，參與了分送祭肉。隔了兩年，聽說貴國國君要安定東方，四月又來朝見，聽取會盟的日期。不朝見的時候，我們沒有一年不來聘問，沒有一次戰役不跟從。由於大國的政令沒有定準，國家疲憊困乏，意外的禍患接連而來，沒有一天不提心吊膽，哪敢忘記自己的職責？大國如果讓我們安定，我們自會早晚在貴國朝廷上，何必勞煩下令？如果不體恤我們的憂患，反而拿它當作把柄，我們恐怕就承受不了命令，要被捨棄而成為仇敵了吧？敝國正害怕這一點，哪敢忘記貴國國君的命令？這件事就託付給執事，請執事慎重考慮。」
    english: “When Chu in turn weakened, our ruler brought all the produce of his land, adding the vessels of his ancestral temple, to accept the common covenant. He then led his officials after your officers to the year-end assembly. Those who leaned toward Chu were Zihou and Shi Yu, and on returning he punished them. In the year after Juliang, Zijiao having retired, Gongsun Xia accompanied our ruler on a court visit to your lord; he was received at the autumn offering of new wine and shared in the sacrificial meat. Two years later, hearing that your lord would pacify the east, he came to court again in the fourth month to learn the date. Between court visits there has been no year without a friendly mission, no campaign we did not join. Because the great state’s orders follow no rule, our state is exhausted, and unforeseen troubles come one upon another. No day passes without alarm. How could we forget our duties? If the great state gives us security, we will be in its court morning and evening; why trouble to command it? If it cares nothing for our distress and makes it a pretext, will we not find its commands unbearable, and be cut off as enemies? This is what we fear. How could we forget your lord’s command? We leave the matter to your officers. May they weigh it well.”
    readings:
      - {lemma: 齊, pinyin: zhāi}
      - {lemma: 見, pinyin: xiàn}
      - {lemma: 與, pinyin: yù}
      - {lemma: 間, context: 間二, pinyin: jiàn}
      - {lemma: 罷, pinyin: pí}
    variants:
      - lemma: 燔
        kind: textual
        text: 膰
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「膰」，指祭肉；「燔」本義是燒烤，這裡同樣指祭肉。
          en: The Shiwen records 膰, the specific word for sacrificial meat; 燔, “to roast,” has that sense here.
  - first: 009-510a.2
    last: 009-511a.1
    opening: 秋欒盈自
    vernacular: 秋季，欒盈從楚國來到齊國。晏平仲對齊侯說：「在商任之會上，我們接受了晉國的命令。現在收留欒氏，打算怎麼用他？小國用來事奉大國的，是信用。失去信用，就無法立足。請國君考慮。」齊侯不聽。晏平仲退下後告訴陳文子說：「做國君的要守信，做臣子的要恭敬。忠誠、守信、篤厚、恭敬，上下共同遵守，這是上天的常道。國君自己拋棄了它，不能長久了。」
    english: In autumn Luan Ying went from Chu to Qi. Yan Pingzhong said to the Marquis of Qi, “At the meeting at Shangren we accepted Jin’s command. If we now take in the Luans, what use will we make of them? A small state serves a great one by good faith. Without good faith it cannot stand. Consider this, my lord.” He was not heeded. Withdrawing, he told Chen Wenzi, “A ruler holds to good faith, a subject to respect. That high and low share loyalty, good faith, constancy and reverence is the Way of Heaven. Our lord is throwing himself away. He cannot last long.”
    readings:
      - {lemma: 任, pinyin: rén, reason: {zh: 地名, en: A place name}}
  - first: 009-511a.2
    last: 009-512a.1
    opening: 九月鄭公
    vernacular: 九月，鄭國的公孫黑肱生了病，把封邑交還國君，召來家臣之長和掌管宗族禮儀的人，立兒子段為繼承人，並且讓他裁減屬官、簡省祭祀。平常祭祀用一隻羊，盛大的祭祀用羊和豬，留下的土地夠供祭祀就行，其餘的封邑全部交還，說：「我聽說，生在亂世，地位尊貴而能安於清貧，百姓對他沒有什麼索求，就可以比別人晚些滅亡。你要恭敬地事奉國君和各位大夫。生存靠的是恭敬戒慎，不是富有。」己巳日，伯張去世。君子說：「他善於戒慎。《詩》說：『謹守你做諸侯的法度，用來防備意外』，鄭國的子張大概做到了。」
    english: In the ninth month Gongsun Heigong of Zheng fell ill and returned his towns to his ruler. He summoned his chief retainer and the master of his lineage rites, made Duan his heir, and told him to reduce his staff and simplify the sacrifices. Ordinary sacrifices were to use one sheep, great ones a sheep and a pig. Keeping enough to supply these, he returned all his other towns, saying, “I have heard that in an age of disorder, one who is noble yet can be poor, so that people want nothing from him, may be the last to perish. Serve the ruler and the ministers with reverence. Survival lies in reverence and caution, not in wealth.” On the day jisi, Bozhang died. The gentleman says, “He knew how to take care. The Songs say, ‘Be careful of your lordly standards, to guard against the unforeseen.’ Zizhang of Zheng surely did so.”
  - first: 009-512a.2
    last: 009-514a.1
    opening: 冬會于沙
    vernacular: 冬季，諸侯在沙隨會見，是為了再次禁止各國收容欒氏。欒盈卻仍在齊國。晏子說：「禍亂就要發生了。齊國將要攻打晉國，不能不叫人害怕。」
    english: The winter meeting at Shasui was held to renew the ban on the Luans. Luan Ying was still in Qi. Yanzi said, “Disaster is about to break. Qi will attack Jin. We cannot but be afraid.”
