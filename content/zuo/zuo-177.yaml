section: zuo-xiang
title: {zh: 孟獻子請城虎牢, en: Meng Xianzi Proposes Walling Hulao}
subtitle: {zh: 襄公二年, en: 'Duke Xiang, year 2 (571 BCE)'}
aliases: [城虎牢, 虧姑以成婦, 息肩, 官命未改, Meng Xian Zi Qing Cheng Hu Lao]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 鄭國夾在晉、楚之間，疲於應付。鄭成公臨終仍不肯背楚，因為楚王曾為他在鄢陵傷了一隻眼睛。魯國的孟獻子建議在險要的虎牢築城，鄭國終於就範。同年季文子挪用穆姜為自己準備的棺木去葬她的兒媳，受到君子的批評。
  en: Zheng is worn out between Jin and Chu, but its dying ruler will not desert a king who lost an eye for him. Meng Xianzi of Lu suggests fortifying the pass of Hulao, and Zheng gives in. At home, Ji Wenzi is censured for burying a daughter-in-law in the coffin that her mother-in-law had prepared for herself.
anthology: 鄭成公病重，大臣勸他改投晉國，好卸下肩頭的重擔。他說：楚王為了鄭國，眼睛親自挨了一箭，那不是為別人，是為我；我若背棄他，以後還有誰肯親近我們？他死後，諸侯採納孟獻子的主意，在鄭國門口的虎牢築起城來。大軍從此可以常駐，鄭國再也撐不下去，只得求和。
corrections:
  - {segment: 009-32a.5, old: 婦、, new: 婦，, reason: Enumeration comma used after a topic.}
paragraphs:
  - first: 009-18a.2
    last: 009-27a.2
    opening: 二年春王
    kind: annals
    vernacular: 二年春天，周曆正月，安葬周簡王。鄭軍攻打宋國。夏五月庚寅日，夫人姜氏去世。六月庚辰日，鄭伯睔去世。晉軍、宋軍和衛國的甯殖侵襲鄭國。秋七月，仲孫蔑在戚地會見晉國的荀罃、宋國的華元、衛國的孫林父、曹國人、邾國人。己丑日，安葬我國夫人齊姜。叔孫豹前往宋國。冬天，仲孫蔑在戚地會見晉國的荀罃、齊國的崔杼、宋國的華元、衛國的孫林父、曹國人、邾國人、滕國人、薛國人、小邾國人，於是在虎牢築城。楚國殺了它的大夫公子申。
    english: In the second year, in spring, in the king’s first month, King Jian was buried. The Zheng army attacked Song. In summer, in the fifth month, on the day gengyin, the consort Lady Jiang expired. In the sixth month, on the day gengchen, Gun, Earl of Zheng, died. The armies of Jin and Song and Ning Zhi of Wey invaded Zheng. In autumn, in the seventh month, Zhongsun Mie met Xun Ying of Jin, Hua Yuan of Song, Sun Linfu of Wey and men of Cao and Zhu at Qi. On the day jichou our lady Qi Jiang was buried. Shusun Bao went to Song. In winter Zhongsun Mie met Xun Ying of Jin, Cui Zhu of Qi, Hua Yuan of Song, Sun Linfu of Wey and men of Cao, Zhu, Teng, Xue and Lesser Zhu at Qi, and they then walled Hulao. Chu put to death its grandee Prince Shen.
  - first: 009-29a.2
    last: 009-31a.1
    opening: 二年春鄭
    vernacular: 二年春天，鄭軍侵襲宋國，是奉楚國的命令。齊侯攻打萊國，萊國人派正輿子把精選的馬和牛各一百頭送給夙沙衛，齊軍就撤回去了。君子由此知道齊靈公為什麼諡號叫「靈」。
    english: In the spring of the second year, the Zheng army invaded Song on Chu’s orders. The Marquis of Qi attacked Lai. Its people sent Zheng Yuzi to bribe Susha Wei with choice horses and oxen, a hundred of each, and the Qi army went home. From this the gentleman knows why Duke Ling of Qi was given the name Ling, “Misguided.”
    variants:
      - lemma: 輿
        kind: textual
        text: 與
        witness: jingdian-shiwen
        note:
          zh: 別本作「正與子」，「與」「輿」同音，是這位萊國大夫之名的另一寫法。
          en: Another copy writes the name of this grandee of Lai with the homophone 與.
  - first: 009-31a.2
    last: 009-33a.1
    opening: 夏齊姜薨
    vernacular: 夏天，齊姜去世。當初，穆姜派人挑選上好的楸木，為自己做了內棺和頌琴，季文子拿來安葬齊姜。君子說：「這是不合禮的。禮不容許有所顛倒。媳婦，是奉養婆婆的人。虧損婆婆來成全媳婦，沒有比這更顛倒的了。《詩》說：『只有明智的人，告訴他善言，他就順著德去做。』季孫在這件事上就不明智了。況且穆姜是國君的祖母。《詩》說：『釀造清酒和甜酒，進獻給男女祖先，合乎各種禮儀，神明普遍降福。』」
    english: In summer Qi Jiang expired. Earlier, Mu Jiang had had fine catalpa wood selected to make her own inner coffin and a ceremonial zither. Ji Wenzi took them for the burial. The gentleman says, “This was contrary to ritual. Ritual allows no reversal of order. A daughter-in-law is one who cares for her mother-in-law. To deprive the mother-in-law to provide for the daughter-in-law is the greatest of reversals. The Songs says, ‘Only the wise man, when told good words, acts in accord with virtue.’ In this Jisun was not wise. Moreover, Lady Jiang was the ruler’s ancestress. The Songs says, ‘We make wine and sweet liquor and offer them to our ancestors and ancestresses, to fulfill all the rites; and blessings come down on everyone.’”
    variants:
      - lemma: 惟
        kind: textual
        text: 維
        witness: shijing-256
        note:
          zh: 《詩經》的《抑》作「其維哲人」，「維」與「惟」通用。
          en: The Song quoted here has 維, interchangeable with 惟.
  - first: 009-33a.2
    last: 009-34a.1
    opening: 齊侯使諸
    vernacular: 齊侯派嫁給大夫的姜姓女子和同宗大夫的妻子來魯國送葬，又召萊子同去。萊子不來會合，所以晏弱在東陽築城來逼迫萊國。
    english: The Marquis of Qi sent the married daughters of the Jiang and the wives of his clansmen to attend the funeral, and summoned the Viscount of Lai. He did not come, and so Yan Ruo walled Dongyang to put pressure on him.
  - first: 009-34a.2
    last: 009-37a.1
    opening: 鄭成公疾
    vernacular: 鄭成公生病，子駟請求順服晉國，卸下對楚國的負擔。成公說：「楚君為了鄭國，眼睛親自中了箭，他承受這些不是為別人，是為寡人。如果背棄他，就是拋棄人家的功勞和自己的諾言，還有誰肯親近我們？使寡人免於過錯，就靠你們幾位了。」秋七月庚辰日，鄭伯睔去世。這時子罕主持國事，子駟處理政務，子國任司馬。晉軍侵襲鄭國。大夫們想順從晉國。子駟說：「先君的命令還沒有改變。」諸侯在戚地相會，商量對付鄭國。孟獻子說：「請在虎牢築城來逼迫鄭國。」知武子說：「好。鄫地那次盟會，您聽到了崔子的話，現在他不來了。滕、薛、小邾不到會，都是因為齊國。我們國君憂慮的不只是鄭國。我將回報國君，向齊國提出請求。請求得到同意再通告各國，這就是您的功勞。如果得不到同意，戰事就要落在齊國了。您的建議，是諸侯的福氣。豈只是我們國君依賴它。」
    english: Duke Cheng of Zheng fell ill, and Zisi asked to lay down their burden by going over to Jin. The duke said, “For Zheng’s sake the ruler of Chu took an arrow in his own eye. He bore that for no one but me. To turn our backs on him is to throw away his efforts and our word. Who would ever be close to us? It rests with you gentlemen to keep me from that.” In autumn, in the seventh month, on the day gengchen, Gun, Earl of Zheng, died. At this time Zihan was regent, Zisi ran the government, and Ziguo was marshal. The Jin army invaded, and the grandees wanted to follow Jin, but Zisi said, “Our ruler’s command has not been changed.” The meeting at Qi was to plan about Zheng. Meng Xianzi said, “Let us wall Hulao to put pressure on it.” Zhi Wuzi said, “Good. At the meeting at Zeng you heard what Master Cui said, and now he has not come. The absence of Teng, Xue and Lesser Zhu is all because of the state of Qi. Zheng is not our ruler’s only worry. I will report to him and put the request to Qi. If it agrees and we can announce the work, the credit will be yours. If not, our business will be with Qi. Your proposal is a blessing for the lords. It is not only our ruler who will gain by it.”
    readings:
      - {lemma: 知, pinyin: zhì, reason: {zh: 姓氏, en: A surname}}
    variants:
      - lemma: 暱
        kind: textual
        text: 昵
        witness: jingdian-shiwen
        note:
          zh: 別本作「昵」，與「暱」是同一個詞，都是親近的意思。
          en: Another copy has 昵, another way of writing the same word, “be close to.”
  - first: 009-37a.2
    last: 009-40a.1
    opening: 穆叔聘于
    vernacular: 叔孫豹到宋國聘問，是為新即位的國君通好。冬天，再次在戚地相會，齊國的崔武子以及滕、薛、小邾的大夫都到會了，這是知武子那番話的緣故。於是在虎牢築城。鄭國人這才求和。楚國的公子申擔任右司馬，大量收受小國的財物，又侵逼子重、子辛。楚國人殺了他，所以《春秋》記載說「楚殺其大夫公子申」。
    english: Shusun Bao went on a friendly mission to Song to open relations for our new ruler. In winter they met again at Qi. Cui Wuzi of the state of Qi and the grandees of Teng, Xue and Lesser Zhu all attended, because of what Zhi Wuzi had said. They then walled Hulao, and Zheng made peace. Prince Shen of Chu, as marshal of the right, took many bribes from the small states and encroached on Zichong and Zixin. The men of Chu killed him, and so the record says, “Chu put to death its grandee Prince Shen.”
    readings:
      - {lemma: 知, pinyin: zhì, reason: {zh: 姓氏, en: A surname}}
      - {lemma: 重, pinyin: chóng, reason: {zh: 人名, en: A personal name}}
