section: zuo-yin
title: {zh: 鄭伯克段于鄢, en: The Earl of Zheng Defeats Duan at Yan}
subtitle: {zh: 隱公元年, en: 'Duke Yin, year 1 (722 BCE)'}
aliases:
- 隱公元年
- 多行不義必自斃
author: {zh: 左丘明（舊說）, en: Zuo Qiuming (traditional)}
introduction:
  zh: 《左傳》的第一個長篇故事。母親偏愛幼子，兄長縱容弟弟走向叛亂，再一舉將他擊敗。《春秋》只記了六個字，《左傳》補出始末，並解釋用字裡的褒貶。留意莊公每一次的答話。
  en: The first long story of the Zuo Tradition. A mother favors her younger son; the elder lets him drift into revolt and then crushes him. The Annals give six characters, and the Tradition supplies the story and explains the judgment in their wording.
anthology: 鄭莊公出生時難產，母親武姜因此討厭他，偏愛弟弟段。段一步步擴張地盤，莊公只說「等著吧」，直到段要偷襲國都，才出兵把他趕走。莊公發誓不到黃泉不見母親，不久又後悔了。潁考叔教他挖一條見到泉水的地道，母子在地道裡相見，和好如初。
paragraphs:
- first: 001-1
  last: 001-1
  opening: 元年春王
  kind: annals
  vernacular: 元年春季，周王曆法的正月。三月，隱公和邾儀父在蔑地結盟。夏季五月，鄭伯在鄢地打敗了段。
  english: The first year, spring, the king’s first month. In the third month the duke and Yifu of Zhu made a covenant at Mie. In summer, the fifth month, the Earl of Zheng defeated Duan at Yan.
  readings:
  - {lemma: 父, pinyin: fǔ, reason: {zh: 男子名字後的美稱, en: An honorific in a man’s name}}
  variants:
  - lemma: 蔑
    kind: textual
    text: 眛
    witness: gongyang
    note:
      zh: 《公羊傳》的經文作「眛」，是同一個地方。
      en: The Gongyang text of the Annals writes the same place as 眛.
- first: 001-2
  last: 001-2
  opening: 初鄭武公
  vernacular: 當初，鄭武公從申國娶妻，叫武姜。她生了莊公和共叔段。莊公出生時腳先出來，驚嚇了姜氏，所以取名寤生，姜氏從此厭惡他。她喜愛共叔段，想立他為太子。屢次向武公請求，武公不答應。
  english: Earlier, Duke Wu of Zheng had married a lady of Shen, called Wu Jiang. She bore Duke Zhuang and Gongshu Duan. Duke Zhuang was born feet first and frightened her, so she named him Wusheng and hated him. She loved Duan and wanted him made heir. She asked Duke Wu again and again, but he refused.
  readings:
  - {lemma: 惡, pinyin: wù, reason: {zh: 厭惡, en: To hate}}
  - {lemma: 亟, pinyin: qì, reason: {zh: 屢次, en: Repeatedly}}
  variants:
  - lemma: 寤
    occurrence: 1
    kind: loan
    text: 牾
    note:
      zh: 「寤」通「牾」，意思是倒逆，指難產。
      en: '寤 stands for 牾, “reversed”: a breech birth.'
- first: 001-3
  last: 001-3
  opening: 及莊公即
  vernacular: 等到莊公即位，姜氏替段請求制邑。莊公說：「制是險要的城邑，虢叔就死在那裡。別的城邑都可以照辦。」她又請求京邑，莊公讓段住在那裡，人們稱他京城太叔。
  english: When Duke Zhuang came to the throne she asked for Zhi on Duan’s behalf. The duke said, “Zhi is a rugged town, and Guo Shu died there. Any other town is yours to command.” She asked for Jing. Duan was settled there and called the Grand Younger Brother of Jing.
  readings:
  - {lemma: 為, pinyin: wèi}
  - {lemma: 佗, pinyin: tā, reason: {zh: 同「他」, en: 'For 他, other'}}
- first: 001-4
  last: 001-4
  opening: 祭仲曰都
  vernacular: 祭仲說：「城邑的城牆超過百雉，是國家的禍害。先王的制度，大城不超過國都的三分之一，中城五分之一，小城九分之一。如今京邑不合法度，不是先王的制度。您將會受不了。」莊公說：「姜氏要這樣，怎能避開禍害？」祭仲回答：「姜氏哪有滿足的時候？不如早作安排，別讓他滋長蔓延。蔓延開就難對付了。蔓延的野草尚且除不掉，何況是您受寵的弟弟呢？」莊公說：「不義的事做多了，必定自己垮臺，你姑且等著。」
  english: Zhai Zhong said, “A town wall longer than a hundred zhi is a danger to the state. By the former kings’ rule a large town is at most a third of the capital, a middling one a fifth and a small one a ninth. Jing is out of measure and against the rule. You will not be able to bear it.” The duke said, “Lady Jiang wants it. How can I avoid the harm?” He answered, “When is Lady Jiang ever satisfied? Better to deal with him early and not let him spread. What has spread is hard to manage. Even spreading weeds cannot be cleared, let alone your favored brother.” The duke said, “One who does much wrong is sure to bring himself down. Just wait.”
  readings:
  - {lemma: 參, pinyin: sān, reason: {zh: 同「三」, en: 'For 三, three'}}
  - {lemma: 辟, pinyin: bì, reason: {zh: 同「避」, en: 'For 避, to avoid'}}
  famousLines:
  - {lemma: 多行不義必自斃, english: One who does much wrong is sure to bring himself down.}
- first: 001-5
  last: 001-5
  opening: 既而大叔
  vernacular: 不久太叔命令西部和北部的邊邑同時聽命於自己。公子呂說：「國家受不了兩個主人，您打算怎麼辦？想把國家交給太叔，就請讓我去事奉他。如果不給，就請除掉他，別讓百姓生二心。」莊公說：「不用，他會自取其禍。」太叔又把兩屬的邊邑收為己有，一直到廩延。子封說：「可以動手了。地盤大了就會得到民眾。」莊公說：「不義就沒有人親附，地盤再大也要崩潰。」
  english: Soon Duan ordered the western and northern marches to obey him as well. Gongzi Lü said, “A state cannot bear two masters. What will you do? If you mean to give it to him, let me serve him. If not, remove him before the people’s loyalty shifts.” The duke said, “No need. He will bring it on himself.” Duan then took the marches as his own, as far as Linyan. Zifeng said, “Now is the time. As he grows he will win the people.” The duke said, “Without right he will have no friends. As he grows he will collapse.”
- first: 001-6
  last: 001-6
  opening: 大叔完聚
  vernacular: 太叔修城聚糧，整治盔甲兵器，備齊步兵戰車，準備偷襲鄭都。夫人準備替他開城門。莊公得知日期，說：「可以了！」命令子封率領二百輛戰車攻打京邑。京邑的人背叛了太叔段。段逃進鄢地。莊公又到鄢地攻打他。五月辛丑日，太叔逃亡到共國。
  english: Duan finished his walls, gathered stores, mended armor and weapons and readied troops and chariots to surprise the capital. His mother was to open the gates. The duke learned the date and said, “Now!” He ordered Zifeng to attack Jing with two hundred chariots. Jing turned against Duan. Duan went into Yan. The duke attacked him there. In the fifth month, on the day xinchou, Duan fled to Gong.
  readings:
  - {lemma: 乘, occurrence: 1, pinyin: shèng}
  - {lemma: 共, pinyin: gōng, reason: {zh: 國名, en: The name of a state}}
- first: 001-7
  last: 001-7
  opening: 書曰鄭伯
  vernacular: 《春秋》記載說：「鄭伯克段于鄢。」段不守做弟弟的本分，所以不稱他為弟。雙方如同兩個國君，所以說「克」。稱「鄭伯」，是譏諷他不加管教，說這正是他的本意。不說出奔，是因為難以下筆。
  english: The Annals say, “The Earl of Zheng defeated Duan at Yan.” Duan did not act as a younger brother, so he is not called one. They were like two rulers, so it says “defeated.” The title Earl of Zheng blames him for failing to teach, and says that this was his intent. The flight is not mentioned, because it was hard to record.
  readings:
  - {lemma: 弟, occurrence: 1, pinyin: tì}
- first: 001-8
  last: 001-8
  opening: 遂寘姜氏
  vernacular: 莊公於是把姜氏安置在城潁，發誓說：「不到黃泉，不再相見！」不久就後悔了。潁考叔是潁谷管邊界的官，聽說這事，便來進獻東西。莊公賜他吃飯。他把肉留著不吃。莊公問他緣故。他回答：「小人有母親，我的食物她都嘗過，還沒嘗過您的肉羹。請讓我帶給她。」莊公說：「你有母親可以送，唯獨我沒有！」潁考叔說：「請問這是什麼意思？」莊公說明緣故，並告訴他自己後悔了。他回答：「您擔心什麼呢？如果挖地見到泉水，在地道裡相見，誰能說不對？」莊公聽從了他。
  english: He then confined Lady Jiang at Chengying and swore, “Until we reach the Yellow Springs we shall not meet!” Soon he regretted it. Ying Kaoshu, border officer of Ying Valley, heard of this and brought the duke a gift. The duke gave him a meal. He set the meat aside. The duke asked why. He answered, “I have a mother. She has tasted all my food, but never my lord’s stew. Let me take it to her.” The duke said, “You have a mother to take it to. I alone have none!” Ying Kaoshu said, “May I ask what you mean?” The duke told him the reason and his regret. He answered, “Why worry? If you dig down to the springs and meet in a tunnel, who will say that it is not so?” The duke agreed.
  readings:
  - {lemma: 舍, pinyin: shě}
  - {lemma: 遺, occurrence: 1, pinyin: wèi}
  - {lemma: 遺, occurrence: 2, pinyin: wèi}
  - {lemma: 語, pinyin: yù}
  - {lemma: 闕, pinyin: jué, reason: {zh: 同「掘」, en: 'For 掘, to dig'}}
- first: 001-9
  last: 001-9
  opening: 公入而賦
  vernacular: 莊公走進地道，賦詩說：「大地道裡面，快樂多麼融洽！」姜氏走出地道，賦詩說：「大地道外面，快樂多麼舒暢！」於是母子和好如初。
  english: The duke went in and sang, “Within the great tunnel, how warm is our joy!” Lady Jiang came out and sang, “Outside the great tunnel, how free is our joy!” And they were mother and son as before.
  readings:
  - {lemma: 洩洩, pinyin: yì yì, reason: {zh: 舒暢的樣子, en: Relaxed and at ease}}
  - {lemma: 樂, occurrence: 1, pinyin: lè}
  - {lemma: 樂, occurrence: 2, pinyin: lè}
- first: 001-10
  last: 001-10
  opening: 君子曰潁
  vernacular: 君子說：「潁考叔真是純孝。他愛自己的母親，又推及莊公。《詩》說：『孝子的孝心沒有窮盡，永遠賜給你的同類。』說的就是這樣的事吧！」
  english: The gentleman says, “Ying Kaoshu was purely filial. He loved his mother, and that love reached Duke Zhuang. A Song says, ‘A filial son never runs short; he forever blesses his kind.’ Surely it means this!”
  readings:
  - {lemma: 施, pinyin: yì, reason: {zh: 延及, en: To extend to}}
