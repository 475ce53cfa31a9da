section: zuo-yin
title: {zh: 鄭伯克段于鄢, en: The Earl of Zheng Overcomes Duan at Yan}
subtitle: {zh: 隱公元年, en: 'Duke Yin, year 1 (722 BCE)'}
aliases: [黃泉相見, 多行不義必自斃, 鄭伯克段於鄢, Zheng Bo Ke Duan Yu Yan]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 《左傳》的開篇，先交代隱公為何攝位，再用鄭國母子兄弟之爭，解釋經文「鄭伯克段于鄢」六個字。留意莊公對臣下勸諫的幾次回答：他是忍讓，還是存心縱容？傳文以「譏失教」作了判斷，又以隧道相見寫母子和好。
  en: 'The Zuo Tradition opens by explaining why Duke Yin ruled as regent, then unfolds six characters of the Annals into a feud between a mother and her sons in Zheng. Watch Duke Zhuang’s replies to his advisers: is he patient, or deliberately letting his brother ruin himself? The commentator judges that he failed to instruct him.'
anthology: 武姜偏愛小兒子段，替他討來大城京邑。段一步步擴張，臣下著急，哥哥鄭莊公卻只說等著瞧。等到段要偷襲國都，莊公一舉把他趕出國去，還發誓不到黃泉不見母親。話一出口，他就後悔了。潁考叔教他挖一條見到泉水的隧道，母子在地下相見，誓言沒有違背，親情也接上了。
corrections:
  - {segment: 001-5a.2, old: A1.1.1元, new: 元, reason: 'Transcription artifact, not part of the text.'}
  - {segment: 001-16a.25, old: 都，, new: 都, reason: Punctuation misdivides or fails to end the sentence.}
  - {segment: 001-18a.2, old: 完、聚, new: 完聚, reason: Punctuation misdivides or fails to end the sentence.}
  - {segment: 001-18a.3, old: 甲、兵, new: 甲兵, reason: Punctuation misdivides or fails to end the sentence.}
  - {segment: 001-18a.4, old: 卒、乘, new: 卒乘, reason: Punctuation misdivides or fails to end the sentence.}
  - {segment: 001-21a.39, old: 『『孝, new: 『孝, reason: Unbalanced or misplaced quotation mark.}
paragraphs:
  - first: 001-2a.2
    last: 001-4a.1
    opening: 惠公元妃
    vernacular: 魯惠公的元配夫人是孟子。孟子去世後，惠公以聲子為繼室，生了隱公。宋武公生了仲子。仲子一出生手上就有字樣，說是「為魯夫人」，所以仲子嫁到我們魯國。她生下桓公，惠公就去世了，因此隱公攝政而尊奉桓公。
    english: Duke Hui’s first consort was Meng Zi. When she died, Sheng Zi took her place in the household and bore Duke Yin. Duke Wu of Song had a daughter, Zhong Zi, who was born with marks on her hand that read “to be Lady of Lu,” and so she came to us in marriage. She bore Duke Huan, and then Duke Hui expired. Thus Duke Yin took office and upheld the boy as heir.
  - first: 001-5a.2
    last: 001-11a.2
    opening: 元年春王
    kind: annals
    vernacular: 元年春季，周曆正月。三月，隱公和邾儀父在蔑地結盟。夏季五月，鄭伯在鄢地打敗了段。秋季七月，周天子派宰咺來贈送惠公和仲子的助喪車馬。九月，魯國和宋國人在宿地結盟。冬季十二月，祭伯來到魯國。公子益師去世。
    english: In the first year, in spring, the king’s first month. In the third month, the duke made a covenant with Yifu of Zhu at Mie. In summer, in the fifth month, the Earl of Zheng overcame Duan at Yan. In autumn, in the seventh month, the Heavenly King sent Steward Xuan to present funeral gifts for Duke Hui and Zhong Zi. In the ninth month, we made a covenant with the men of Song at Su. In winter, in the twelfth month, the Earl of Zhai came. Prince Yishi died.
    variants:
      - lemma: 蔑
        kind: textual
        text: 眛
        witness: gongyang
        note:
          zh: 《公羊》經文作「眛」，與「蔑」音近，指同一地。
          en: The Gongyang’s Annals writes the place as 眛, a near homophone for the same site.
  - first: 001-13a.2
    last: 001-16a.1
    opening: 元年春王
    vernacular: 元年春季，周曆正月，《春秋》不記隱公即位，因為他是代理國政。三月，隱公和邾儀父在蔑地結盟。儀父就是邾子克。他還沒有受周王冊命，所以不記爵位。稱他「儀父」，是尊重他。隱公攝位，想和邾國交好，所以有蔑地的盟會。夏季四月，費伯率軍在郎地築城。《春秋》沒有記載，因為不是隱公的命令。
    english: In the first year, in spring, in the first month of the Zhou king, no accession is recorded, because the duke was regent. In the third month, the duke made a covenant with Yifu of Zhu at Mie. This was Ke, Viscount of Zhu. He had not yet received the king’s appointment, so his rank is not recorded. He is called “Yifu” to honor him. As regent the duke sought good relations with Zhu, and so made the covenant at Mie. In summer, in the fourth month, Bi Bo led troops to wall Lang. This is not recorded, because it was not at the duke’s command.
    readings:
      - {lemma: 好, pinyin: hào}
      - {lemma: 費, pinyin: bì}
    variants:
      - lemma: 故不書爵
        kind: textual
        text: 不書爵
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記一本沒有「故」字，「未王命」與「不書爵」的因果就不明說。
          en: One copy known to the Shiwen lacks 故, “therefore,” leaving the causal link unstated.
  - first: 001-16a.2
    last: 001-16a.23
    opening: 初鄭武公
    vernacular: 當初，鄭武公從申國娶了妻子，名叫武姜，生下莊公和共叔段。莊公出生時腳先出來，驚嚇了姜氏，所以取名叫寤生，姜氏從此厭惡他。她喜愛共叔段，想立他為太子。她屢次向武公請求，武公不答應。等到莊公即位，姜氏替段請求制邑。莊公說：「制是險要的城邑，虢叔就死在那裡。別的城邑都聽您吩咐。」姜氏改求京邑，莊公就讓段住在那裡，人們稱他為京城太叔。
    english: Earlier, Duke Wu of Zheng had taken a wife from Shen, called Wu Jiang, who bore Duke Zhuang and Gongshu Duan. Duke Zhuang was born feet first and frightened Lady Jiang, so she named him Wusheng, “Breech-born,” and came to hate him. She loved Gongshu Duan and wanted him made heir. She asked Duke Wu again and again, but he refused. When Duke Zhuang acceded, she requested Zhi for Duan. The duke said, “Zhi is a town among crags, and Guo Shu died there. Any other town is yours to command.” She asked for Jing, and Duan was allowed to live there and was called Taishu of Jing.
    readings:
      - {lemma: 亟, pinyin: qì}
      - {lemma: 佗, pinyin: tuō, reason: {zh: 通「他」, en: 'For 他: other'}}
    variants:
      - lemma: 佗
        kind: textual
        text: 他
        witness: qijing-kaowen
        note:
          zh: 《考文》所據永懷堂本等作「他邑」，「佗」就是表示別的的「他」。
          en: Editions collated in the Kaowen have 他, the familiar spelling of “other” towns.
  - first: 001-16a.24
    last: 001-17a.1
    opening: 祭仲曰都
    vernacular: 祭仲說：「都邑的城牆超過一百雉，就是國家的禍害。先王的制度是：大的都邑不超過國都的三分之一，中等的不超過五分之一，小的不超過九分之一。現在京邑不合規定，不是先王的制度，您將會受不了。」莊公說：「姜氏要這樣，哪裡躲得開禍害呢？」祭仲回答說：「姜氏哪有滿足的時候？不如早些給他安排個地方，別讓他的勢力滋長蔓延！一蔓延就難對付了。蔓延的野草尚且除不掉，何況是您受寵的弟弟呢？」莊公說：「不義的事做多了，必定自己跌倒，您姑且等著吧。」
    english: Zhai Zhong said, “A city whose walls exceed a hundred zhi is a danger to the state. By the rule of the former kings, a large city does not exceed a third of the capital, a middling one a fifth, and a small one a ninth. Now Jing is out of measure and against the rule. You will not be able to bear it.” The duke said, “Lady Jiang wants it so. How can I avoid the harm?” He replied, “When will Lady Jiang ever be satisfied? Better to settle him somewhere early and not let this grow and spread! Once it spreads, it is hard to deal with. Even spreading weeds cannot be rooted out, much less your favored brother.” The duke said, “He who does much wrong will surely bring himself down. Just wait.”
    readings:
      - {lemma: 參, pinyin: sān}
    variants:
      - lemma: 斃
        kind: textual
        text: 弊
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「弊」，借作「斃」，仍是仆倒的意思，不是敗壞。
          en: The Shiwen records 弊 in another copy, a loan that still means “fall down,” not “wear out.”
    famousLines:
      - {lemma: 多行不義必自斃, english: He who does much wrong will surely bring himself down.}
  - first: 001-17a.2
    last: 001-18a.13
    opening: 既而大叔
    vernacular: 不久，太叔命令西部和北部的邊邑同時聽命於自己。公子呂說：「國家受不了兩個主人，您打算怎麼辦？要把國家交給太叔，就請讓我去事奉他；如果不給，就請除掉他，不要讓百姓生二心。」莊公說：「用不著，他會自己惹禍的。」太叔又把兩屬的地方收為自己的封邑，一直擴展到廩延。子封說：「可以動手了。他勢力雄厚，就會得到民眾。」莊公說：「他不義，人們就不會親附。勢力雄厚，反而要崩潰。」太叔修城聚糧，整治鎧甲兵器，備齊步兵戰車，將要偷襲鄭國都城，夫人姜氏準備替他開城門。莊公得知他們的日期，說：「可以了。」命令子封率領二百輛戰車攻打京邑。京邑的人背叛太叔段。段逃進鄢地。莊公又到鄢地討伐他。
    english: Soon Taishu ordered the western and northern borderlands to answer to himself as well. Prince Lü said, “A state cannot bear two masters. What will you do? If you mean to give it to Taishu, let me go and serve him. If not, let me remove him, lest the people’s hearts waver.” The duke said, “No need. He will bring trouble on himself.” Taishu then took the shared lands as his own, as far as Linyan. Zifeng said, “Now is the time. Grown strong, he will win the multitude.” The duke said, “Without rightness he will attract no one. Grown strong, he will collapse.” Taishu finished his walls, gathered stores, repaired armor and weapons, and readied infantry and chariots for a surprise attack on Zheng, where the lady was to open the gates. Learning the date, the duke said, “Now is the time.” He ordered Zifeng to attack Jing with two hundred chariots. Jing turned against Taishu Duan, who withdrew to Yan. The duke attacked him at Yan.
  - first: 001-18a.14
    last: 001-21a.15
    opening: 五月辛丑
    vernacular: 五月辛丑日，太叔逃到共國。《春秋》寫道：「鄭伯克段于鄢。」段不守做弟弟的本分，所以不稱「弟」；雙方如同兩個國君，所以說「克」；稱莊公為「鄭伯」，是譏刺他沒有教導弟弟，說這正是鄭伯的本意。不說「出奔」，是因為難以這樣下筆。莊公於是把姜氏安置在城潁，對她發誓說：「不到黃泉，不再相見！」不久就後悔了。潁考叔是潁谷管理疆界的官，聽說這事，便來向莊公進獻東西。莊公賜他吃飯。他吃的時候把肉放在一邊。莊公問他緣故。他回答說：「小人有母親，小人的食物她都嘗過了，卻沒嘗過國君的肉羹，請讓我帶給她。」莊公說：「你有母親可以送，唉，偏偏我沒有！」
    english: In the fifth month, on the day xinchou, Taishu fled to Gong. The record says, “The Earl of Zheng overcame Duan at Yan.” Duan did not act as a younger brother, so it does not say “brother.” They were like two rulers, so it says “overcame.” It names the Earl of Zheng to criticize his failure to instruct, implying that this was his intent. It does not say “fled,” because that would be hard to say. The duke then confined Lady Jiang at Chengying and swore to her, “Until we reach the Yellow Springs, we shall not meet!” Later he regretted it. Ying Kaoshu, border warden of Ying Valley, heard of this and brought the duke a gift. The duke granted him a meal. As he ate, he set the meat aside. The duke asked why. He replied, “I have a mother. She has tasted all my food, but never my lord’s stew. Please let me take it to her.” The duke said, “You have a mother to take things to. Alas, I alone have none!”
    readings:
      - {lemma: 弟, context: 弟故, pinyin: tì}
      - {lemma: 難, pinyin: nàn}
      - {lemma: 舍, pinyin: shě}
      - {lemma: 遺, context: 遺之, pinyin: wèi}
      - {lemma: 遺, context: 遺繄, pinyin: wèi}
    famousLines:
      - {lemma: 不及黃泉無相見也, english: 'Until we reach the Yellow Springs, we shall not meet.'}
  - first: 001-21a.16
    last: 001-22a.1
    opening: 潁考叔曰
    vernacular: 潁考叔說：「請問這是什麼意思？」莊公把緣故說給他聽，並且告訴他自己後悔了。他回答說：「您有什麼可憂慮的？如果掘地見到泉水，在隧道裡相見，誰能說不是黃泉相見呢？」莊公照他的話做了。莊公走進隧道，賦詩說：「大隧道的裡面，多麼和樂融洽。」姜氏走出隧道，賦詩說：「大隧道的外面，多麼歡樂舒暢。」於是母子和好如初。君子說：「潁考叔是至純的孝子，愛自己的母親，又推及莊公。《詩》說：『孝子的孝心沒有窮盡，永遠賜給你的同類』，說的就是這種情形吧！」
    english: Ying Kaoshu said, “May I ask what you mean?” The duke explained and told him of his regret. He replied, “Why should you be troubled? If you dig down to the springs and meet in a tunnel, who could say you had not kept your word?” The duke took his advice. Going in, he chanted, “Within the great tunnel, our joy is warm and close.” Coming out, Lady Jiang chanted, “Outside the great tunnel, our joy flows free.” So they were mother and son as before. The gentleman says, “Ying Kaoshu’s filial devotion was pure. He loved his mother, and that love reached Duke Zhuang. The Songs say, ‘The filial son never runs short; he forever blesses your kind.’ Surely this is what is meant!”
    readings:
      - {lemma: 闕, pinyin: jué}
      - {lemma: 樂, context: 樂也融, pinyin: lè}
      - {lemma: 樂, context: 樂也洩, pinyin: lè}
      - {lemma: 洩, context: 也洩, pinyin: yì, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
      - {lemma: 洩, context: 洩遂, pinyin: yì, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
      - {lemma: 施, pinyin: yì}
  - first: 001-22a.2
    last: 001-27a.1
    opening: 秋七月天
    vernacular: 秋季七月，周天子派宰咺來贈送惠公和仲子的助喪車馬。對惠公來說送得遲了，而且仲子還沒有死，所以經文直書使者的名字。天子死後七個月下葬，諸侯全都到場；諸侯五個月，同盟的國家到場；大夫三個月，官位相同的人到場；士過一個月，姻親到場。贈送死者沒趕上下葬，弔問生者沒趕上舉哀，人沒死就預先送喪禮，都不合禮。八月，紀國人攻打夷國。夷國沒來通告，所以不記載。出現了蜚蟲。沒有成災，也不記載。惠公晚年，在黃地打敗了宋軍。隱公即位後向宋國求和。九月，和宋國人在宿地結盟，兩國開始通好。
    english: In autumn, in the seventh month, the Heavenly King sent Steward Xuan to present funeral gifts for Duke Hui and Zhong Zi. They came late, and Lady Zi had not yet expired, so the envoy’s name is given. The Son of Heaven is buried after seven months, and all who use the same wheel gauge attend; a lord after five, and his covenant partners attend; a grandee after three, and his peers attend; an officer after a month, and his relatives by marriage attend. To bring gifts for the dead after burial, to condole with the living after their wailing, and to anticipate a death are contrary to ritual. In the eighth month, the men of Ji attacked Yi. Yi did not report it, so it is not recorded. There were fei insects. They caused no disaster, so this too is not recorded. In his last years Duke Hui had defeated the Song army at Huang. On taking office the duke sought peace. In the ninth month, we made a covenant with the men of Song at Su, and relations began.
  - first: 001-27a.2
    last: 001-30a.1
    opening: 冬十月庚
    vernacular: 冬季十月庚申日，改葬惠公。隱公沒有以喪主身分臨哭，所以不記載。惠公去世時，正遇上和宋國作戰，太子又年幼，葬禮因而有缺失，所以改葬。衛侯前來參加葬禮，沒有見到隱公，也不記載。
    english: In winter, in the tenth month, on the day gengshen, Duke Hui was reburied. The duke did not lead the mourning, so it is not recorded. When Duke Hui expired there had been war with Song and the heir was young, so the burial had been deficient; hence the reburial. The Marquis of Wey came to attend, but did not see the duke, so this too is not recorded.
    readings:
      - {lemma: 臨, pinyin: lìn}
  - first: 001-30a.2
    last: 001-34a.1
    opening: 鄭共叔之
    vernacular: 鄭國共叔作亂時，他的兒子公孫滑逃到衛國。衛國人替他攻打鄭國，奪取了廩延。鄭國人率領周王的軍隊和虢國的軍隊攻打衛國南部邊境。鄭國向邾國請求出兵，邾子派人私下和魯國的公子豫商量。公子豫請求前往，隱公不答應，他就自己去了，和邾國人、鄭國人在翼地結盟。《春秋》不記載，因為不是隱公的命令。新建南門，不記載，也因為不是隱公的命令。十二月，祭伯來到魯國，並不是奉周王的命令。眾父去世，隱公沒有參加小斂，所以不記日期。
    english: During Gongshu’s rebellion in Zheng, Gongsun Hua fled to Wey. The men of Wey attacked Zheng on his behalf and took Linyan. The men of Zheng, with the king’s army and Guo’s, attacked Wey’s southern border. They asked Zhu for troops, and the Viscount of Zhu privately approached Prince Yu. Yu asked to go. The duke refused, but he went and made a covenant with the men of Zhu and Zheng at Yi. This is not recorded, because it was not at the duke’s command. The south gate was newly built; that too is unrecorded, as it was not at his command. In the twelfth month, the Earl of Zhai came, but not at the king’s command. Zhongfu died. The duke did not attend the first dressing of the body, so the day is not recorded.
    readings:
      - {lemma: 為, pinyin: wèi}
      - {lemma: 父, pinyin: fǔ}
      - {lemma: 與, pinyin: yù}
