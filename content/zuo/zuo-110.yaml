section: zuo-wen
title: {zh: 狼瞫死於彭衙, en: Lang Shen Dies at Pengya}
subtitle: {zh: 文公二年, en: 'Duke Wen, year 2 (625 BCE)'}
aliases: [拜賜之師, 死得其所, 躋僖公, 逆祀, 臧文仲三不仁, Lang Shen Si Yu Peng Ya]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 勇士狼瞫被無故撤職，朋友勸他殺掉上司，他卻把怒氣留到戰場，用一死證明自己，君子稱他「怒不作亂」。後半記魯國把僖公的神主升到閔公之上，傳文斥為「逆祀」，並引孔子對臧文仲「三不仁」「三不知」的批評。
  en: Unjustly demoted, the warrior Lang Shen refuses to murder his superior and saves his anger for the battlefield, where he proves himself by dying. Later Lu moves Duke Xi’s tablet above his predecessor’s. The commentary condemns this reversal and quotes Confucius on the six failings of the minister who allowed it.
anthology: 狼瞫憑勇敢當上晉襄公的車右，卻被先軫撤了職。朋友說：我幫你殺了他。狼瞫說：為不義而死，算不得勇敢；我要是真那樣做，倒證明他撤我撤對了。你等著看吧。後來秦軍來犯，兩軍在彭衙剛擺好陣勢，他就帶著部下直衝敵陣，戰死在那裡。晉軍跟著他殺進去，大獲全勝。
corrections:
  - {segment: 006-45a.4, old: 祀、, new: 祀，, reason: Enumeration comma used after a topic.}
  - {segment: 006-49a.1, old: 孝、禮, new: 孝，禮, reason: Enumeration comma used after a topic.}
paragraphs:
  - first: 006-27a.2
    last: 006-34a.2
    opening: 二年春王
    kind: annals
    vernacular: 二年春季，周曆二月甲子日，晉侯和秦軍在彭衙交戰，秦軍大敗。丁丑日，製作僖公的神主。三月乙巳日，和晉國的處父結盟。夏季六月，公孫敖會見宋公、陳侯、鄭伯、晉國的士縠，在垂隴結盟。從去年十二月不下雨，直到秋季七月。八月丁卯日，在太廟舉行大祭，把僖公的神位升了上去。冬季，晉國人、宋國人、陳國人、鄭國人攻打秦國。公子遂到齊國送訂婚的聘禮。
    english: In the second year, in spring, in the king’s second month, on the day jiazi, the Marquis of Jin fought the Qin army at Pengya. The Qin army was routed. On the day dingchou, Duke Xi’s tablet was made. In the third month, on the day yisi, we made a covenant with Chufu of Jin. In summer, in the sixth month, Gongsun Ao met the Duke of Song, the Marquis of Chen, the Earl of Zheng and Shi Hu of Jin and made a covenant at Chuilong. It did not rain from the twelfth month until autumn, the seventh month. In the eighth month, on the day dingmao, there was a great sacrifice in the grand temple, and Duke Xi was raised in order. In winter, the men of Jin, Song, Chen and Zheng attacked Qin. Prince Sui went to Qi to present betrothal gifts.
    variants:
      - lemma: 縠
        kind: textual
        text: 榖
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「士榖」，這位晉國司空的名字字形相近而相混。
          en: The Shiwen records 榖, a look-alike, in the name of the Jin minister.
  - first: 006-36a.2
    last: 006-37a.12
    opening: 二年春秦
    vernacular: 二年春季，秦國的孟明視率軍攻打晉國，以報復殽山那一仗。二月，晉侯出兵抵禦，先且居統率中軍，趙衰輔佐他。王官無地駕戰車，狐鞫居任車右。甲子日，和秦軍在彭衙交戰，秦軍大敗。晉國人把秦軍叫作「前來拜謝賞賜的軍隊」。殽山之戰時，晉國的梁弘駕戰車，萊駒任車右。戰後第二天，晉襄公捆了一個秦國俘虜，叫萊駒用戈殺他。俘虜大叫一聲，萊駒嚇得把戈掉在地上，狼瞫撿起戈殺了俘虜，抓起萊駒追上襄公的戰車。襄公就讓他做了車右。
    english: In the second year, in spring, Mengming Shi of Qin led an army against Jin to avenge Xiao. In the second month, the Marquis of Jin went to meet it. Xian Juju commanded the central army, with Zhao Cui as his second. Wangguan Wudi drove the duke’s chariot, with Hu Juju on the right. On the day jiazi, they fought at Pengya, and the Qin army was routed. The men of Jin called it “the army that came to say thank you.” At Xiao, Liang Hong had driven and Lai Ju had been on the right. The day after the battle, Duke Xiang had a Qin prisoner bound and told Lai Ju to behead him with a dagger-axe. The prisoner yelled, and Lai Ju dropped the weapon. Lang Shen picked it up, beheaded the prisoner, seized Lai Ju and followed the duke’s chariot. So he was made spearman on the right.
    readings:
      - {lemma: 且, pinyin: jū, reason: {zh: 人名, en: A personal name}}
      - {lemma: 乘, pinyin: shèng}
  - first: 006-37a.13
    last: 006-38a.1
    opening: 箕之役先
    vernacular: 箕地那一仗，先軫撤了他的職，改用續簡伯。狼瞫很憤怒。他的朋友說：「何不去死？」狼瞫說：「我還沒有找到該死的地方。」朋友說：「我和你一起發難。」狼瞫說：「《周志》有這樣的話：『逞勇而殺害上司的人，死後不能進入明堂受祭。』死得不合道義，不是勇敢。為國家效力才叫勇敢。我憑勇敢求得車右，因為不勇敢而被撤職，也是應該的。說上司不了解我，如果撤職撤得恰當，那就是了解我了。你姑且等著吧。」到了彭衙，擺好陣勢後，他率領部下衝進秦軍，戰死在那裡。晉軍跟著衝上去，大敗秦軍。
    english: At the battle of Ji, Xian Zhen dismissed him and appointed Xu Jianbo. Lang Shen was furious. A friend said, “Why not die over it?” He said, “I have not found the place to die.” The friend said, “I will join you in striking at him.” He said, “The Records of Zhou say, ‘He whose courage harms his superiors will not ascend to the Bright Hall.’ To die without rightness is not courage. Courage means serving the state. I sought the post by courage, and if I lack it, dismissal is my due. I say that my superior does not know me, but if I made the dismissal fitting, he would have known me after all. Just wait.” At Pengya, once the lines were formed, he charged the Qin army with his followers and died. The Jin army followed him and won a great victory.
    readings:
      - {lemma: 女, pinyin: rǔ}
      - {lemma: 難, pinyin: nàn}
      - {lemma: 共, pinyin: gōng, reason: {zh: 通「供」, en: 'For 供: to serve'}}
      - {lemma: 陳, pinyin: zhèn}
  - first: 006-38a.2
    last: 006-40a.1
    opening: 君子謂狼
    vernacular: 君子說：「狼瞫在這件事上算得上君子。《詩》說：『君子如果發怒，禍亂差不多很快就會停止。』又說：『文王勃然大怒，於是整頓他的軍隊。』發怒而不作亂，卻用來從軍作戰，可以說是君子了。」秦伯仍然任用孟明。孟明進一步整頓國政，對百姓大施恩惠。趙成子對大夫們說：「秦軍再來，一定要避開它。因為戒懼而增進德行，是不可抵擋的。《詩》說：『懷念你的祖先，修養你的德行。』孟明記住這句話了。念念不忘德行而不懈怠，難道可以抵擋嗎？」
    english: The gentleman says, “In this Lang Shen was a gentleman. The Songs say, ‘If the gentleman is angry, disorder will quickly stop.’ And again, ‘The king blazed in anger, and set his troops in order.’ To be angry and not rebel, but to put it into battle, may be called the act of a gentleman.” The Earl of Qin still employed Mengming, who further improved the government and was generous to the people. Zhao Chengzi told the grandees, “When the Qin army comes again, we must avoid it. One who takes fright and increases his virtue cannot be withstood. The Songs say, ‘Remember your ancestors, and cultivate their virtue.’ Mengming remembers. Can one who thinks tirelessly of virtue be opposed?”
  - first: 006-40a.2
    last: 006-44a.1
    opening: 丁丑作僖
    vernacular: 丁丑日，製作僖公的神主。記下來是因為不及時。晉國人因為文公不去朝見而來責問，文公便到晉國去。夏季四月己巳日，晉國人派陽處父和文公結盟，藉以羞辱他。《春秋》寫作「及晉處父盟」，是為了貶抑他。不記文公到晉國去，是為了隱諱。文公還沒有回國，六月，穆伯會見諸侯和晉國的司空士縠，在垂隴結盟，是因為晉國要討伐衛國。經文寫出「士縠」的名字，是因為他能勝任這件事。陳侯替衛國向晉國求和，捉了孔達來向晉國解釋。
    english: On the day dingchou, Duke Xi’s tablet was made; it is recorded because it was untimely. Jin came to reprove the duke for not attending its court, and he went there. In summer, in the fourth month, on the day jisi, Jin had Yang Chufu make a covenant with him, to humiliate him. The record says “made a covenant with Chufu of Jin” to belittle that man. The journey to Jin is not recorded, to conceal it. In the sixth month, before the duke had returned, Mubo met the lords and Shi Hu, minister of works of Jin, and made a covenant at Chuilong, because Jin was punishing Wey. “Shi Hu” is named because he was equal to the task. The Marquis of Chen asked Jin for peace on Wey’s behalf, and seized Kong Da to appease it.
    readings:
      - {lemma: 厭, pinyin: yā}
      - {lemma: 為, pinyin: wèi}
  - first: 006-44a.2
    last: 006-46a.1
    opening: 秋八月丁
    vernacular: 秋季八月丁卯日，在太廟舉行大祭，把僖公的神位升到閔公之上，這是顛倒次序的祭祀。這時夏父弗忌擔任宗伯，他尊崇僖公，並且宣稱自己所見，說：「我看見新鬼大，舊鬼小。大的在先，小的在後，是順。使聖賢升位，是明。明而且順，就合於禮。」君子認為這是失禮：「禮沒有不順的。祭祀是國家的大事，卻顛倒它的次序，能叫作禮嗎？兒子即使聰明聖哲，也不能在父親之前享用祭品，這由來已久了。所以禹不在鯀之前，湯不在契之前，文王、武王不在不窋之前。宋國以帝乙為祖，鄭國以厲王為祖，仍然尊崇他們的祖先。因此《魯頌》說：『春秋祭祀不懈怠，獻享沒有差錯，先祭偉大的天帝，再祭偉大的祖先后稷。』君子說這合於禮，是說后稷雖然親近，卻先稱天帝。《詩》說：『問候我的姑母們，再問到大姊。』君子說這合於禮，是說姊姊雖然親近，卻先稱姑母。」
    english: 'In autumn, in the eighth month, on the day dingmao, there was a great sacrifice in the grand temple, and Duke Xi was raised above his predecessor: the order of sacrifice was reversed. Xiafu Fuji was then master of the temple. He exalted Duke Xi and announced what he had seen: “I saw that the new ghost was large and the old ghost small. To put the large before the small is proper order. To raise the sage and worthy is enlightened. What is enlightened and orderly accords with ritual.” The gentleman considers this a breach of ritual: “Ritual is never out of order. Sacrifice is a great affair of state. Can reversing it be called ritual? However wise and sage a son may be, he has never eaten before his father. Thus Yu does not precede Gun, Tang does not precede Xie, and Wen and Wu do not precede Buzhu. Song descends from Diyi and Zheng from King Li, and they still put those ancestors first. So the Hymns of Lu say, ‘Spring and autumn without slackening, he offers sacrifice without error, to the most august Lord on High and to the august ancestor Hou Ji.’ The gentleman calls this ritual, because though Hou Ji is closer, the Lord comes first. The Songs say, ‘I will ask after my aunts, and then my eldest sister.’ The gentleman calls this ritual, because though the sister is closer, the aunts come first.”'
    readings:
      - {lemma: 父, context: 父弗, pinyin: fǔ}
  - first: 006-46a.2
    last: 006-47a.1
    opening: 仲尼曰臧
    vernacular: 孔子說：「臧文仲有三件事不仁，三件事不智。使展禽屈居下位，設置六個關卡，讓姬妾織蒲席與民爭利，這是三件不仁的事。為大龜建造不合身分的華屋，縱容顛倒次序的祭祀，祭祀海鳥爰居，這是三件不智的事。」
    english: 'Confucius said, “Zang Wenzhong was unbenevolent in three things and unwise in three. He kept Zhan Qin in a low post, set up six toll barriers and had his concubines weave rush mats for sale: these were the three unbenevolent acts. He made vain furnishings, allowed the reversed sacrifice and sacrificed to the yuanju seabird: these were the three unwise acts.”'
    readings:
      - {lemma: 知, context: 知者, pinyin: zhì}
      - {lemma: 知, context: 知也, pinyin: zhì}
  - first: 006-47a.2
    last: 006-49a.1
    opening: 冬晉先且
    vernacular: 冬季，晉國的先且居、宋國的公子成、陳國的轅選、鄭國的公子歸生攻打秦國，奪取汪地和彭衙後回去，以報復彭衙那一仗。經文不寫這些卿的名字，是因為穆公的緣故，尊重秦國，這叫作崇尚德行。襄仲到齊國送訂婚的聘禮，這是合禮的。凡是國君即位，加強舅甥之國的友好，辦理婚姻，娶元配夫人來一同進奉祭品，這是孝。孝是禮的開端。
    english: In winter, Xian Juju of Jin, Prince Cheng of Song, Yuan Xuan of Chen and Prince Guisheng of Zheng attacked Qin, took Wang and Pengya and withdrew, in return for the Pengya campaign. The ministers are not named, out of respect for Qin on Duke Mu’s account; this is called honoring virtue. Xiangzhong went to Qi to present betrothal gifts. This accorded with ritual. When a ruler accedes, he cultivates the states related to him by marriage, arranges a match and takes a principal consort to present the grain offerings. This is filial devotion, and filial devotion is the beginning of ritual.
    readings:
      - {lemma: 且, pinyin: jū, reason: {zh: 人名, en: A personal name}}
      - {lemma: 為, pinyin: wèi}
      - {lemma: 好, pinyin: hào}
    variants:
      - lemma: 成
        kind: textual
        text: 戌
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記或本作「公子戌」，與「成」形近，宋國這位卿的名字因而不同。
          en: Some copies give the Song prince’s name as Xu, a character easily confused with Cheng.
