section: zuo-ding
title: {zh: 齊魯夾谷之會, en: Confucius at the Meeting of Jiagu}
subtitle: {zh: 定公十年, en: 'Duke Ding, year 10 (500 BCE)'}
aliases: [夾谷之會, 裔不謀夏, 孔子相禮, Qi Lu Jia Gu Zhi Hui]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 公元前500年，齊、魯兩君在夾谷相會，孔子擔任魯君的相禮。齊國以為他知禮而無勇，他卻三次據禮力爭：斥退萊人，在盟書上索還土地，又辭掉不合禮的宴享。篇末涉佗因無禮而被殺，恰與此形成對照。
  en: 'In 500 BCE Confucius assists the Duke of Lu at a meeting with Qi, which thinks him versed in ritual but timid. Three times he uses ritual to stand his ground: against armed men, over the covenant’s wording, and over a banquet. The death of the insolent She Tuo supplies a closing contrast.'
anthology: 齊魯兩國在夾谷會盟，齊國人以為孔子只懂禮儀，沒有膽量，便派萊人持兵器來劫持魯君。孔子護著國君後退，高聲說：兩國修好，卻讓俘虜動武，這決不是齊君的本意。齊侯只好把人撤走。訂盟時，齊國要魯國出兵相隨，孔子立刻派人回答：那就請歸還汶陽的田地。會後，齊國果然交還了三處土地。
paragraphs:
  - first: 011-174a.2
    last: 011-185a.3
    opening: 十年春王
    kind: annals
    vernacular: 魯定公十年春季，周曆三月，魯國同齊國講和。夏季，定公在夾谷會見齊侯。定公從夾谷回國。晉國的趙鞅率軍包圍衛國。齊國人前來歸還鄆、讙、龜陰的田地。叔孫州仇、仲孫何忌率軍包圍郈邑。秋季，叔孫州仇、仲孫何忌率軍包圍郈邑。宋國的樂大心逃往曹國。宋國的公子地逃往陳國。冬季，齊侯、衛侯、鄭國的游速在安甫會見。叔孫州仇前往齊國。宋公的弟弟辰和仲佗、石彄逃往陳國。
    english: In the tenth year, in spring, in the king’s third month, we made peace with Qi. In summer the duke met the Marquis of Qi at Jiagu. The duke returned from Jiagu. Zhao Yang of Jin led an army to besiege Wey. The men of Qi came to return the lands of Yun, Huan and Guiyin. Shusun Zhouchou and Zhongsun Heji led an army to besiege Hou. In autumn Shusun Zhouchou and Zhongsun Heji led an army to besiege Hou. Yue Daxin of Song fled to Cao. Prince Di of Song fled to Chen. In winter the Marquis of Qi, the Marquis of Wey and You Su of Zheng met at Anfu. Shusun Zhouchou went to Qi. Chen, younger brother of the Duke of Song, fled to the state of Chen with Zhong Tuo and Shi Kou.
    variants:
      - lemma: 夾
        context: 自夾
        kind: textual
        text: 頰
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記《公羊》《穀梁》二傳都作「頰谷」，指同一處會盟的地點。
          en: The Shiwen notes that the Gongyang and Guliang both write 頰谷 for the site of this meeting.
      - lemma: 鄆
        kind: textual
        text: 運
        witness: gongyang
        note:
          zh: 《公羊》經文把齊國歸還的「鄆」寫作同音的「運」。
          en: The Gongyang’s Annals writes Yun, one of the places Qi returned, with the homophone 運.
      - lemma: 仲佗
        kind: textual
        text: 宋仲佗
        witness: guliang
        note:
          zh: 《公羊》《穀梁》的經文在仲佗之前都再標一個「宋」字。
          en: The Gongyang and Guliang Annals both repeat “of Song” before Zhong Tuo’s name.
  - first: 011-187a.2
    last: 011-188a.1
    opening: 十年春及
    vernacular: 十年春季，魯國同齊國講和。
    english: In the tenth year, in spring, Lu made peace with Qi.
  - first: 011-188a.2
    last: 011-188a.23
    opening: 夏公會齊
    vernacular: 夏季，定公在祝其會見齊侯，祝其就是夾谷。孔丘擔任相禮，犂彌對齊侯說：「孔丘懂得禮，卻沒有勇氣，如果派萊人用武力劫持魯侯，一定可以如願。」齊侯聽從了。孔丘帶著定公後退，說：「戰士們，拿起武器打他們！兩國國君結好，邊遠夷人的俘虜卻拿著兵器來擾亂，這不是齊君號令諸侯的辦法。邊遠之地不能圖謀中原，夷人不能擾亂華夏，俘虜不能干犯盟會，武力不能逼迫友好。這樣做，對神靈來說是不祥，對德行來說是違背道義，對人來說是失禮，齊君一定不會這樣做。」
    english: In summer the duke met the Marquis of Qi at Zhuqi, that is, Jiagu. Kong Qiu was his assistant. Li Mi said to the Marquis of Qi, “Kong Qiu knows ritual but has no courage. Have the men of Lai seize the Marquis of Lu at sword’s point, and you are sure to get what you want.” The marquis agreed. Kong Qiu drew the duke back and said, “Officers, use your weapons on them! Two rulers are joining in friendship, and captives from the far-off Yi disrupt it with arms. This is not how the ruler of Qi would command the lords. The borderlands do not plot against the central states, and the Yi do not throw them into disorder. Captives do not intrude on covenants, and weapons do not coerce friendship. Toward the spirits it would be ill-omened; in virtue, a breach of rightness; among men, a failure of ritual. The ruler would surely not do this.”
    readings:
      - {lemma: 相, pinyin: xiàng}
      - {lemma: 好, context: 好而, pinyin: hào}
      - {lemma: 好, context: 好於, pinyin: hào}
    famousLines:
      - {lemma: 裔不謀夏夷不亂華, english: 'The borderlands do not plot against the central states, and the Yi do not throw them into disorder.'}
  - first: 011-188a.24
    last: 011-191a.1
    opening: 齊侯聞之
    vernacular: 齊侯聽了，急忙讓萊人退下。將要盟誓的時候，齊國人在盟書上加了一句：「齊軍出境作戰，魯國如果不派三百輛兵車跟隨我們，就按這盟書受罰！」孔丘讓茲無還作揖回答說：「你們如果不歸還我們汶水以北的田地，讓我們用來供應齊國的需要，也同樣受罰！」齊侯準備設宴款待定公。孔丘對梁丘據說：「齊、魯兩國的舊典，您怎麼沒有聽說過呢？盟會的事已經完成，又要設宴，這是徒然勞累辦事的人。況且犧尊、象尊不出宮門，鐘磬雅樂不在野外合奏。設宴如果樣樣齊備，就是拋棄禮制；如果不齊備，就像用秕穀稗草待客。用秕穀稗草，國君受辱；拋棄禮制，名聲不好。您何不考慮一下！宴享是用來顯揚德行的。不能顯揚，就不如作罷。」於是終究沒有舉行宴享。
    english: 'Hearing this, the Marquis of Qi hastily sent the men away. As the covenant was about to be made, Qi added to the document: “If Qi’s army crosses its borders and you do not follow us with three hundred armored chariots, may this covenant be witness against you!” Kong Qiu had Zi Wuxuan bow and reply, “If you do not return our lands north of the Wen, with which we are to meet your commands, may the same befall you!” The Marquis of Qi then planned a banquet for the duke. Kong Qiu said to Liangqiu Ju, “Have you not heard the precedents of Qi and Lu? The business is finished, and a banquet now would only burden your staff. Besides, the ox and elephant vessels do not leave the gates, and fine music is not played in the fields. To feast with everything in place would abandon ritual; to feast without would be serving chaff and weeds. Chaff and weeds disgrace the ruler, and abandoning ritual earns a bad name. Why not think it over? A banquet is meant to display virtue. If it does not, it is better dropped.” In the end there was no banquet.'
    readings:
      - {lemma: 還, pinyin: xuán, reason: {zh: 人名, en: A personal name}}
      - {lemma: 犧, pinyin: suō}
      - {lemma: 夫, pinyin: fú}
    variants:
      - lemma: 秕
        context: 秕稗君
        kind: textual
        text: 粃
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記此字又作「粃」，從米，同指不飽滿的穀粒。
          en: The Shiwen records 粃, with the rice radical, likewise meaning grain that has failed to fill.
  - first: 011-191a.2
    last: 011-192a.1
    opening: 齊人來歸
    vernacular: 齊國人前來歸還鄆、讙、龜陰的田地。
    english: The men of Qi came to return the lands of Yun, Huan and Guiyin.
  - first: 011-192a.2
    last: 011-195a.1
    opening: 晉趙鞅圍
    vernacular: 晉國的趙鞅包圍衛國，是為了報復夷儀那一仗。當初，衛侯在寒氏攻打邯鄲午，攻破城的西北角並據守在那裡，邯鄲午的部眾在夜裡潰散了。等到晉國包圍衛國，邯鄲午帶領七十名步兵攻打衛都的西門，在門裡殺了人，說：「請以此回報寒氏那一仗。」涉佗說：「這位先生是夠勇敢了；不過要是我去，他們一定不敢開門。」他也帶領七十名步兵，清早去攻城門，走到城門左右，全都到位以後，就像栽在地上的樹一樣站著不動。直到中午，衛國人也沒有開門，他們才退走。收兵以後，晉國人追究衛國背叛的原因，得到的回答是：「是由於涉佗、成何。」於是拘捕涉佗，以此向衛國求和。衛國人不答應。晉國人就殺了涉佗，成何逃往燕國。君子說：「這就叫作拋棄禮，兩人的罪必定輕重不同。《詩》說：『做人卻沒有禮，為甚麼不快點死？』涉佗死得也真夠快啊！」
    english: Zhao Yang of Jin besieged Wey in reprisal for Yiyi. Earlier the Marquis of Wey had attacked Wu of Handan at Hanshi, taking and holding the northwest of the wall, and the garrison had melted away by night. Now, when Jin besieged Wey, Wu attacked the west gate with seventy foot soldiers and killed men inside the gateway, saying, “Allow me to repay you for Hanshi.” She Tuo said, “He is brave, to be sure. But if I go, they will not dare open the gate.” He too took seventy men to the gate at dawn. They walked to its left and right and, when all were in place, stood like planted trees. At noon the gate was still shut, and they withdrew. After the campaign Jin demanded the reason for Wey’s defection and was told, “It was She Tuo and Cheng He.” So Jin seized She Tuo and sought peace with Wey. Wey refused. Jin then put She Tuo to death, and Cheng He fled to Yan. The gentleman says, “This is what is meant by abandoning ritual, and their guilt was surely unequal. The Songs say, ‘A man without ritual, why does he not quickly die?’ She Tuo was quick indeed!”
    readings:
      - {lemma: 燕, pinyin: yān}
    variants:
      - lemma: 西北
        kind: textual
        text: 西北隅
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記有一種本子作「城其西北隅」，明說是城的西北角。
          en: The Shiwen reports a copy that adds 隅, specifying the northwest corner of the wall.
