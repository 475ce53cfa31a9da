section: zuo-yin
title: {zh: 眾仲論賜姓命氏, en: Zhong Zhong Explains Clan and Lineage Names}
subtitle: {zh: 隱公八年, en: 'Duke Yin, year 8 (715 BCE)'}
aliases: [胙土命氏, 先配後祖, Zhong Zhong Lun Ci Xing Ming Shi]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 魯國大夫無駭去世，該給他的後人什麼族名？眾仲的回答，是了解先秦「姓」與「氏」區別的重要材料：姓表示出生的血統，氏則來自封土、先人的字或官職。同年鄭國拿祭泰山的祊田與魯國交換，可見王室舊制正在鬆動。
  en: 'When Wuhai of Lu dies, what should his descendants be called? Zhong Zhong’s answer is a key source on early Chinese names: a clan name marks birth, while a lineage name comes from land, office or an ancestor’s courtesy name. Meanwhile Zheng trades away its land for the Mount Tai sacrifices.'
anthology: 無駭死了，羽父請隱公給他的家族定個名號。隱公去問眾仲。眾仲解釋說：天子分封有德的人，按出身賜給姓，按封地賜給氏；諸侯的臣子，可以用先人的字作族名；世代做某個官而有功的，就用官名，有封邑的也可以用邑名。隱公聽完，就取「展」這個字，讓無駭的後人稱為展氏。
paragraphs:
  - first: 001-140a.2
    last: 001-148a.3
    opening: 八年春宋
    kind: annals
    vernacular: 八年春季，宋公、衛侯在垂地臨時會面。三月，鄭伯派宛來把祊地交給魯國。庚寅日，我國進駐祊地。夏季六月己亥日，蔡侯考父去世。辛亥日，宿男去世。秋季七月庚午日，宋公、齊侯、衛侯在瓦屋結盟。八月，安葬蔡宣公。九月辛卯日，隱公和莒國人在浮來結盟。發生螟災。冬季十二月，無駭去世。
    english: In the eighth year, in spring, the Duke of Song and the Marquis of Wey met informally at Chui. In the third month, the Earl of Zheng sent Wan to hand over Beng. On the day gengyin, we entered Beng. In summer, in the sixth month, on the day jihai, Kaofu, Marquis of Cai, died. On the day xinhai, the Baron of Su died. In autumn, in the seventh month, on the day gengwu, the Duke of Song and the Marquises of Qi and Wey made a covenant at Wawu. In the eighth month, Duke Xuan of Cai was buried. In the ninth month, on the day xinmao, the duke made a covenant with the men of Ju at Fulai. There were grain borers. In winter, in the twelfth month, Wuhai died.
    variants:
      - lemma: 祊
        context: 祊庚
        kind: textual
        text: 邴
        witness: gongyang
        note:
          zh: 《公羊》把這塊供祭泰山用的土地寫作「邴」，與「祊」古音相近。
          en: The Gongyang writes this estate for the Mount Tai sacrifices as 邴, anciently close in sound to 祊.
      - lemma: 浮
        kind: textual
        text: 包
        witness: guliang
        note:
          zh: 《穀梁》的結盟地點作「包來」，是同一地名的異寫。
          en: The Guliang spells the covenant site Baolai, another writing of the same name.
      - lemma: 駭
        kind: textual
        text: 侅
        witness: guliang
        note:
          zh: 《穀梁》經文把這位魯國大夫的名字寫作「無侅」。
          en: The Guliang’s Annals spells the name of the Lu grandee Wuhai with 侅.
  - first: 001-150a.2
    last: 001-154a.1
    opening: 八年春齊
    vernacular: 八年春季，齊侯準備調停宋、衛兩國與鄭國的關係。已經定了會見的日期。宋公帶著禮物向衛國請求，希望先行見面。衛侯答應了，所以在犬丘臨時會面。鄭伯請求放棄對泰山的祭祀而改祭周公，用泰山旁的祊地交換魯國的許田。三月，鄭伯派宛來交付祊地，表示不再祭祀泰山了。夏季，虢公忌父開始在周朝擔任卿士。四月甲辰日，鄭國的公子忽到陳國迎娶媯氏。辛亥日，帶著媯氏回國。甲寅日，進入鄭國。陳國的鍼子送親。兩人先同房，然後才告祭祖廟。鍼子說：「這不能算是夫婦，他們欺騙了自己的祖先，不合於禮，怎能生育興旺呢？」
    english: In the eighth year, in spring, the Marquis of Qi planned to bring Song and Wey to peace with Zheng. A date was set for the meeting. The Duke of Song sent gifts to Wey and asked to meet beforehand. The Marquis of Wey agreed, so they met informally at Quanqiu. The Earl of Zheng proposed to give up the sacrifices to Mount Tai and sacrifice to the Duke of Zhou instead, exchanging Beng by Mount Tai for the Xu fields. In the third month, he sent Wan to hand over Beng, and ceased sacrificing to Mount Tai. In summer, Jifu, Duke of Guo, first became a minister at Zhou. In the fourth month, on the day jiachen, Prince Hu of Zheng went to Chen to fetch his bride, Lady Gui. On the day xinhai, he set out for home with her, and on the day jiayin, he entered Zheng. Qianzi of Chen escorted the bride. The couple were joined first and reported to the ancestors afterward. Qianzi said, “These are not husband and wife. They have deceived their ancestors, contrary to ritual. How can they raise offspring?”
    readings:
      - {lemma: 父, pinyin: fǔ}
      - {lemma: 鍼, context: 陳鍼, pinyin: qián, reason: {zh: 人名, en: A personal name}}
      - {lemma: 鍼, context: 祖鍼, pinyin: qián, reason: {zh: 人名, en: A personal name}}
  - first: 001-154a.2
    last: 001-158a.1
    opening: 齊人卒平
    vernacular: 齊國人終於促成宋、衛兩國與鄭國講和。秋季，在溫地會見，在瓦屋結盟，以消除東門那一仗的舊怨，這是合禮的。八月丙戌日，鄭伯帶著齊國人朝見周王，這是合禮的。隱公和莒國人在浮來結盟，以成全與紀國的友好。冬季，齊侯派人來通告已使三國和好。隱公派眾仲回答說：「您消解了三國互相報復的圖謀，使它們的百姓安居，這是您的恩惠。敝國國君已經得知了，怎敢不領受您的美德。」
    english: The men of Qi finally brought Song and Wey to peace with Zheng. In autumn, they met at Wen and made a covenant at Wawu, putting aside the campaign at the east gate. This accorded with ritual. In the eighth month, on the day bingxu, the Earl of Zheng brought the men of Qi to the king’s court. This accorded with ritual. The duke made a covenant with the men of Ju at Fulai to complete the friendship with Ji. In winter, the Marquis of Qi sent word that he had reconciled the three states. The duke had Zhong Zhong reply, “You have dissolved the three states’ designs on one another and settled their people. This is your kindness. Our ruler has heard your message; how could he fail to welcome your bright virtue?”
    readings:
      - {lemma: 好, pinyin: hào}
  - first: 001-158a.2
    last: 001-159a.1
    opening: 無駭卒羽
    vernacular: 無駭去世，羽父替他請求謚號和族名。隱公向眾仲詢問族名的事。眾仲回答說：「天子封立有德的人，依照他的出身賜姓，分給他土地而為他命氏。諸侯用臣子的字作為謚號，後人就用它作族名。世代擔任某官而有功績，就有以官為名的族。用封邑的也是這樣。」隱公下令用字作族名，稱為展氏。
    english: When Wuhai died, Yufu requested a posthumous name and a lineage name for him. The duke asked Zhong Zhong about lineage names. He replied, “When the Son of Heaven establishes the virtuous, he grants a clan name according to their birth, rewards them with land and assigns a lineage name. Lords use a man’s courtesy name as his posthumous name, and this becomes the name of his lineage. Where generations have earned merit in an office, the lineage is named for the office. It is the same with towns.” The duke ordered the courtesy name used, making it the Zhan lineage.
