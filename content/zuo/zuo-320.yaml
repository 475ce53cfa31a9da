section: zuo-ai
title: {zh: 陳恆執齊簡公, en: Chen Heng Seizes Duke Jian of Qi}
subtitle: {zh: 哀公十四年, en: 'Duke Ai, year 14 (481 BCE)'}
aliases: [需事之賊也, 陳闞之爭, Chen Heng Zhi Qi Jian Gong]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 齊簡公寵信闞止，又不肯在他與陳氏之間作出選擇。魯哀公十四年，闞止把驅逐陳氏的打算告訴了一個陳家的人，陳恆兄弟搶先入宮，殺闞止，囚簡公。這是陳氏取代姜齊的關鍵一步，成敗都繫於「遲疑」二字。
  en: Duke Jian of Qi will not choose between his favorite Kan Zhi (Ziwo) and the powerful Chen family. In 481 BCE Kan confides his plans to a Chen, and the family strikes first, a decisive step toward taking over the state. Notice the kinsman who draws his sword when Chen Heng himself hesitates.
anthology: 齊簡公重用闞止，有人勸他在闞止與陳氏之間選一個，他不聽。闞止竟對家臣陳豹說要趕走所有陳家的人，陳豹轉身就去報信。陳恆兄弟搶先進宮，控制了國君。陳恆聽說國君還在發怒，想要出逃，子行拔劍說：「遲疑是壞事的禍根！」他才留下。闞止兵敗被殺，簡公也被囚禁，嘆道：「早聽勸告，就不會到這個地步。」
paragraphs:
  - first: 012-257a.2
    last: 012-259a.1
    opening: 齊簡公之
    vernacular: 齊簡公在魯國的時候，闞止受到寵信。等到即位，就讓闞止執政。陳成子害怕他，在朝廷上屢次回頭看他。御者鞅對簡公說：「陳氏、闞氏不能並用，國君還是選擇一個吧。」簡公不聽。子我晚上去見國君，陳逆殺了人，正好被他碰上，就把陳逆抓起來帶進宮去。陳氏一族當時正很和睦，就讓陳逆裝病，給他送去洗頭的淘米水，並備了酒肉，陳逆款待看守的人，把他們灌醉後殺掉，然後逃走。子我與陳氏各家在陳氏的宗主家裡結盟。
    english: When Duke Jian of Qi was in Lu, Kan Zhi was his favorite, and on taking the throne he put him in charge of the government. Chen Chengzi feared him and kept looking round at him in court. Yang, one of the charioteers, said to the duke, “Chen and Kan cannot stand side by side. You must choose between them.” He was not heeded. Ziwo, that is Kan Zhi, was going to an evening audience when he came upon Chen Ni, who had killed a man; he arrested him and took him into the palace. The Chen were united at the time. They had Ni feign illness and sent him rice water to wash his hair, along with wine and meat. He feasted his guards, killed them when they were drunk, and escaped. Ziwo made a covenant with the Chen at the house of their chief.
    readings:
      - {lemma: 遺, pinyin: wèi}
  - first: 012-259a.2
    last: 012-260a.1
    opening: 初陳豹欲
    vernacular: 當初，陳豹想做子我的家臣，請公孫替自己推薦，不久因為有喪事而擱下，喪事完畢，公孫才對子我提起，說：「有個叫陳豹的人，身材高而背有點駝，眼睛總是向上看，事奉君子一定能讓人滿意，他想做您的家臣。我顧忌他的為人，所以遲遲才告訴您。」子我說：「有甚麼妨害，這全在於我。」就讓他做了家臣。過了些日子，子我與他談論政事，很高興，於是寵信他，對他說：「我把陳氏全部趕走，立你做繼承人，怎麼樣？」陳豹回答說：「我在陳氏中是遠支，況且他們中間不順從的不過幾個人，何必全部趕走呢？」隨即把這話告訴了陳氏。子行說：「他得到國君的信任，不先下手，一定會加害於您。」子行就住進了國君的宮中。
    english: 'Earlier, Chen Bao had wanted to become Ziwo’s retainer and asked Gongsun to speak for him, but then had a death in the family and let it drop. When the mourning was over, Gongsun spoke: “There is one Chen Bao, tall and stooped, with an upward gaze. He is sure to satisfy the gentleman he serves, and he wants to be your retainer. I am wary of his character, and so have been slow to tell you.” Ziwo said, “What harm is there? That depends on me,” and took him on. Another day he discussed government with him and was pleased, and Bao became a favorite. Ziwo said to him, “What if I drove out all the Chen and set you up in their place?” He replied, “I am only a distant member of the family. Besides, no more than a few of them oppose you. Why drive them all out?” Then he told the Chen. Zihang, that is Chen Ni, said to Chengzi, “He has the ruler. Unless you act first, he is sure to ruin you.” Zihang took up lodging in the duke’s palace.'
    readings:
      - {lemma: 長, pinyin: cháng}
      - {lemma: 女, pinyin: rǔ}
      - {lemma: 行, context: 行曰, pinyin: háng, reason: {zh: 人名, en: A personal name}}
      - {lemma: 行, context: 行舍, pinyin: háng, reason: {zh: 人名, en: A personal name}}
    variants:
      - lemma: 女
        kind: loan
        text: 汝
        note:
          zh: 「女」讀作「汝」，是闞止對陳豹說的「你」。
          en: 女 is read as 汝, “you,” addressed to Chen Bao.
  - first: 012-260a.2
    last: 012-261a.1
    opening: 夏五月壬
    vernacular: 夏五月壬申日，成子兄弟乘四輛車到簡公那裡去。子我正在帳幕裡，出來迎接他們，他們就進了宮，把門關上。侍者抵擋他們，子行殺了侍者。簡公正與婦人在檀臺上喝酒，成子要把他遷到寢宮去。簡公拿起戈，要擊打他。太史子餘說：「他們不是要對國君不利，是要除掉禍害。」成子出宮住在府庫裡，聽說簡公還在發怒，就準備出逃，說：「哪裡沒有國君？」子行抽出劍，說：「遲疑，是壞事的禍根。誰不能做陳氏的宗主？您要走，我如果不殺您，有陳氏的歷代祖宗為證！」成子就不走了。
    english: In summer, in the fifth month, on the day renshen, Chengzi and his brothers drove to the duke’s palace in four chariots. Ziwo was in the tent of office and came out to meet them. They went in and shut the gate on him. An attendant resisted, and Zihang killed him. The duke was drinking with his women on the Tan Terrace, and Chengzi moved him to the inner chamber. The duke seized a dagger-axe and was about to strike him. The grand scribe Ziyu said, “They mean you no harm. They are going to remove an evil.” Chengzi went out and lodged in the storehouse. Hearing that the duke was still angry, he was about to leave the state, saying, “Where is there not a ruler to serve?” Zihang drew his sword and said, “Hesitation is the ruin of any undertaking. Which of us could not be head of the Chen? If I do not kill you for leaving, may the Chen ancestors be witness!” So he stayed.
    readings:
      - {lemma: 乘, pinyin: shèng}
      - {lemma: 行, context: 行殺, pinyin: háng, reason: {zh: 人名, en: A personal name}}
      - {lemma: 行, context: 行抽, pinyin: háng, reason: {zh: 人名, en: A personal name}}
    variants:
      - lemma: 禦
        kind: textual
        text: 御
        witness: jingdian-shiwen
        note:
          zh: 《釋文》所據本作「御之」，並記別本作「禦」，都是抵擋的意思。
          en: The Shiwen’s text has 御 and records 禦 in another copy; both mean “resist.”
  - first: 012-261a.2
    last: 012-263a.1
    opening: 子我歸屬
    vernacular: 子我回去，集合部下，攻打宮中的小門和大門，都沒有取勝，於是出逃。陳氏追趕他，他在弇中迷了路，到了豐丘。豐丘人抓住他，報告了陳氏，把他殺死在郭關。成子要殺大陸子方，陳逆為他求情，赦免了他。子方假借簡公的命令在路上要了一輛車，到了耏地，眾人發覺了，逼他向東折回，他出了雍門，陳豹給他一輛車，他不接受，說：「陳逆為我求情，陳豹給我車子，那就是我與他們有私交了。事奉子我，卻與他的仇人有私交，還有甚麼臉去見魯國、衛國的士人？」東郭賈，也就是子方，逃奔衛國。庚辰日，陳恆在舒州拘禁了簡公。簡公說：「我要是早聽從鞅的話，就不會到這個地步。」
    english: Ziwo went home, gathered his men and attacked the side gate and the main gate. He failed at both, and fled. The Chen pursued him. He lost his way in Yanzhong and came to Fengqiu, whose people seized him and reported it, and he was killed at the outer barrier. Chengzi was going to kill Dalu Zifang, but Chen Ni interceded and he was spared. Claiming the duke’s orders, he took a chariot on the road, but at Er the people found him out and turned him back east. As he left by the Yong Gate, Chen Bao offered him a chariot. He refused it, saying, “If Ni pleads for me and Bao gives me a chariot, I have private ties with them. Having served Ziwo, if I had private ties with his enemies, how could I face the officers of Lu and Wey?” So he, Dongguo Jia, fled to Wey. On the day gengchen, Chen Heng seized the duke at Shuzhou. The duke said, “Had I followed Yang’s advice in time, I would not have come to this.”
    readings:
      - {lemma: 屬, pinyin: zhǔ}
      - {lemma: 為, pinyin: wèi}
