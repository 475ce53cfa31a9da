section: zuo-xi
title: {zh: 元咺訟衛侯, en: Yuan Xuan Brings Suit Against the Marquis of Wey}
subtitle: {zh: 僖公二十八年, en: 'Duke Xi, year 28 (632 BCE)'}
aliases: [天王狩于河陽, 叔武捉髮, 宛濮之盟, 以臣召君, Yuan Xuan Song Wei Hou]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 叔武替哥哥衛成公守國，聽說哥哥回來，握著溼髮跑去迎接，卻被前導射死。大夫元咺為此到盟主那裡控告國君，是罕見的臣告君的官司。同一次盟會，晉文公把周王召來，經文卻寫成天子打獵，這是「春秋筆法」最著名的例子。
  en: Shuwu keeps Wey for his exiled brother, runs out with wet hair to welcome him, and is shot dead. A minister then sues his own ruler before the overlord. At the same meeting Duke Wen summons the king, and the Annals says that the king went hunting, its most famous discreet rewording.
anthology: 衛成公流亡在外，弟弟叔武替他看守國家。有人造謠說叔武已經自立，成公便存了疑心，比約定的日子提前闖進國都。叔武正要洗頭，聽說哥哥回來了，高興得握著頭髮就往外跑，迎面被開路的人一箭射死。成公這才知道他是清白的，抱著屍首大哭。大夫元咺不肯罷休，一狀告到了晉文公那裡。
corrections:
  - {segment: 005-492a.23, old: 相反也, new: 相及也, reason: 'Received reading 及, as in sbck-zuo and siku-zuo.'}
  - {segment: 005-493a.9, old: 叔孫將, new: 叔武將, reason: 'Received reading 武, as in sbck-zuo.'}
paragraphs:
  - first: 005-491a.2
    last: 005-492a.25
    opening: 或訴元咺
    vernacular: 有人向衛侯誣告元咺說：「他立叔武為君了。」元咺的兒子角跟隨著衛侯，衛侯派人殺了他。元咺並不因此廢棄使命，仍侍奉夷叔即叔武回國守護。六月，晉國人讓衛侯回國。甯武子和衛國人在宛濮結盟，說：「上天降禍給衛國，君臣不和，才遭到這場憂患。現在上天啟發我們的內心，使大家都放下成見，互相聽從。沒有留下的人，誰來守衛國家？沒有出行的人，誰來保護國君的牛馬？因為曾經不和，所以在你們大神面前明白地請求盟誓，以求上天保佑。從今以後，結盟之後，出行的人不要依仗自己的功勞，留下的人不要害怕有罪。有誰違背這個盟約，災禍就落到他頭上。神明和先君，將懲罰他，誅殺他。」
    english: 'Someone accused Yuan Xuan to the Marquis of Wey, saying, “He has established Shuwu.” Yuan’s son Jue was in the marquis’s retinue, and the marquis had him killed. Yuan Xuan did not abandon his charge, but attended Shuwu, later called Yishu, back into the state to guard it. In the sixth month, Jin restored the marquis. Ning Wuzi made a covenant with the people of Wey at Wanpu: “Heaven brought calamity on Wey, and ruler and subjects were at odds, so that we came to this grief. Now Heaven has guided our hearts and made us all humble ourselves and agree. Had none stayed, who would have guarded the altars? Had none gone, who would have protected the ruler’s herds and horses? Because of our discord, we openly beg this covenant before you great spirits, to win Heaven’s favor. From this day on, once it is sworn, let those who went not presume on their services, and those who stayed not fear accusation. Whoever breaks this covenant, may harm reach him. May the bright spirits and former rulers judge him and strike him down.”'
    readings:
      - {lemma: 角, pinyin: jué, reason: {zh: 人名, en: A personal name}}
      - {lemma: 宛, pinyin: yuǎn, reason: {zh: 地名, en: A place name}}
    variants:
      - lemma: 衷
        context: 衷使
        kind: loan
        text: 中
        note:
          zh: 「衷」通「中」，指內心；「天誘其衷」是上天開導人心的意思。
          en: 衷 stands for 中, the inmost heart, which Heaven is said to guide.
  - first: 005-492a.26
    last: 005-494a.1
    opening: 國人聞此
    vernacular: 國都的人聽到這個盟約，才沒有二心。衛侯比約定的日期提前進城，甯武子先行，長牂把守城門，以為他是使者，和他同車進城。公子歂犬、華仲作前導，叔武正要洗頭，聽說國君到了，很高興，握著頭髮跑出來，前導把他射死了。衛侯知道他沒有罪，把頭枕在他的大腿上痛哭。歂犬逃跑，衛侯派人殺了他。元咺逃到晉國。
    english: Once the people of the capital heard this covenant, they no longer wavered. The marquis entered before the appointed day. Ning Wuzi went ahead; Zhang Zang, who kept the gate, took him for an envoy and rode in with him. Prince Chuanquan and Hua Zhong led the way for the marquis. Shuwu was about to wash his hair. Hearing that the ruler had come, he ran out joyfully, holding his hair, and the advance riders shot him dead. The marquis realized that he was innocent, pillowed his head on the dead man’s thigh and wept. Chuanquan ran away, and the marquis had him killed. Yuan Xuan fled to Jin.
    readings:
      - {lemma: 華, pinyin: huà}
      - {lemma: 枕, pinyin: zhèn}
  - first: 005-494a.2
    last: 005-496a.1
    opening: 城濮之戰
    vernacular: 城濮之戰時，晉國的中軍在沼澤裡遇到大風，丟了前軍左邊的大旗。祁瞞違犯了軍令，司馬殺了他，向諸侯示眾，派茅茷接替他。軍隊回國。壬午日，渡過黃河。舟之僑擅自先回去，由士會代理車右。秋季七月丙申日，整頓軍隊，奏著凱歌進入晉都，在太廟獻上俘虜和割下的左耳，宴飲慶功，大加賞賜，徵召諸侯會盟，討伐有二心的國家。殺了舟之僑，在國都示眾，百姓從此非常服從。君子評論文公說：「他善於用刑，殺了三個罪人，百姓就服從了。《詩》說：『施惠於中原，來安撫四方。』說的就是賞罰不失當。」
    english: During the Chengpu campaign, Jin’s central army met a gale in a marsh and lost the left pennant of its great banner. Qi Man had violated orders; the marshal executed him, displayed him to the lords and put Mao Fa in his place. The army turned home. On the day renwu, it crossed the Yellow River. Zhou Zhiqiao had gone home ahead, and Shi Hui acted as spearman on the right. In autumn, in the seventh month, on the day bingshen, the troops re-formed and entered Jin in triumph. They presented captives and severed ears, drank to mark their arrival, gave great rewards, summoned a meeting and prepared to punish the disloyal. Zhou Zhiqiao was executed and displayed in the capital, and the people were thoroughly obedient. The gentleman says of Duke Wen, “He knew how to punish. Three offenders died, and the people obeyed. The Songs say, ‘Be kind to this central land, and so pacify the four quarters.’ That means not erring in reward or punishment.”
    readings:
      - {lemma: 奸, pinyin: gān}
  - first: 005-496a.2
    last: 005-498a.1
    opening: 冬會于溫
    vernacular: 冬季，諸侯在溫地會見，商量討伐不順服的國家。衛侯和元咺打官司，甯武子做衛侯的助手，鍼莊子做他的代理人，士榮做辯護的法官。衛侯沒有勝訴。晉國殺了士榮，砍去鍼莊子的腳，認為甯俞忠誠而赦免了他。逮捕衛侯，把他送到京師，關在幽深的囚室裡。甯武子負責給他送衣食。元咺回到衛國，立公子瑕為君。
    english: In winter, the meeting at Wen was to punish the unsubmissive. The Marquis of Wey and Yuan Xuan went to law, with Ning Wuzi as the marquis’s assistant, Qian Zhuangzi as his proxy and Shi Rong as his advocate. The marquis lost. Shi Rong was executed and Qian Zhuangzi’s feet were cut off, but Ning Yu was judged loyal and spared. The marquis was seized, sent to the capital and put in a deep cell. Ning Wuzi took charge of bringing him clothing and gruel. Yuan Xuan returned to Wey and established Prince Xia.
  - first: 005-498a.2
    last: 005-501a.1
    opening: 是會也晉
    vernacular: 這次盟會，晉侯召請周王前來，率領諸侯朝見，並且讓周王打獵。孔子說：「以臣子的身分召請君主，不可以作為榜樣。」所以《春秋》寫作「天王狩于河陽」，是說那裡不是周王該去打獵的地方，同時也彰明晉侯的功德。壬申日，僖公到周王的駐地朝見。丁丑日，諸侯包圍許國。
    english: For this meeting the Marquis of Jin summoned the king, presented the lords to him and had him hold a hunt. Confucius said, “For a subject to summon his ruler cannot be made an example.” So the record says, “The Heavenly King hunted at Heyang,” indicating that it was not his proper place, while also showing the marquis’s merit. On the day renshen, the duke attended court where the king was. On the day dingchou, the lords besieged Xu.
    readings:
      - {lemma: 見, pinyin: xiàn}
  - first: 005-501a.2
    last: 005-502a.1
    opening: 晉侯有疾
    vernacular: 晉侯生了病，曹伯的小臣侯獳賄賂晉國掌管占筮的史官，讓他把病因說成是滅曹的緣故：「齊桓公主持盟會，封立異姓的國家，現在您主持盟會，卻滅掉同姓的國家。曹叔振鐸是文王的兒子；我們的先君唐叔是武王的兒子。況且會合諸侯而滅掉兄弟之國，不合禮；曹國和衛國一同得到您的許諾，卻不能一同復國，不守信；罪過相同而處罰不同，不合刑法。禮用來推行道義，信用來守護禮，刑用來糾正邪惡。丟掉這三樣，您打算怎麼辦？」文公聽了很高興，恢復了曹伯的君位，曹伯就到許國和諸侯會合。
    english: 'The Marquis of Jin fell ill. Hou Nou, a page of the Earl of Cao, bribed the scribe of the stalks to give Cao as the explanation: “Duke Huan of Qi held meetings and restored states of other clans. Now you hold a meeting and extinguish one of your own. Shu Zhenduo of Cao was a son of King Wen, and our founder Tang Shu a son of King Wu. Moreover, to assemble the lords and extinguish a brother is contrary to ritual. To make Cao the same promise as Wey but not restore it with Wey is bad faith. To give different penalties for the same offense is not just punishment. Ritual carries out rightness, good faith guards ritual, and punishment corrects evil. If you discard these three, what will you do?” The duke was pleased and restored the Earl of Cao, who went on to join the lords in Xu.'
    readings:
      - {lemma: 舍, pinyin: shě}
  - first: 005-502a.2
    last: 005-503a.1
    opening: 晉侯作三
    vernacular: 晉侯建立三支步兵來抵禦狄人。荀林父統率中行，屠擊統率右行，先蔑統率左行。
    english: The Marquis of Jin formed three infantry columns to resist the Di. Xun Linfu commanded the central column, Tu Ji the right and Xian Mie the left.
    readings:
      - {lemma: 行, context: 行以, pinyin: háng}
      - {lemma: 將, context: 將中, pinyin: jiàng}
      - {lemma: 將, context: 將右, pinyin: jiàng}
      - {lemma: 行, context: 行先, pinyin: háng}
      - {lemma: 將, context: 將左, pinyin: jiàng}
      - {lemma: 行, context: 左行, pinyin: háng}
