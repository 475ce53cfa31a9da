section: zuo-xuan
title: {zh: 燕姞夢蘭, en: Yan Ji Dreams of an Orchid}
subtitle: {zh: 宣公三年, en: 'Duke Xuan, year 3 (606 BCE)'}
aliases: [夢蘭, 國香, 刈蘭而卒, 徵蘭, Yan Ji Meng Lan]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 傳文在鄭穆公去世時回敘他的一生：母親燕姞夢見祖先贈蘭而生他，諸兄弟或死或逐，唯獨他回國即位，最後蘭花被割，他也隨之而逝。一株蘭貫穿首尾，後世便以「夢蘭」稱婦人懷孕，以「國香」稱蘭花。
  en: At Duke Mu of Zheng’s death, the commentary tells his life through a single flower. His mother, a lowly concubine, dreamed of being given an orchid; he was named for it, outlasted his brothers, and died when the orchids were cut. “To dream of an orchid” became an expression for conceiving a child.
anthology: 鄭文公的侍妾燕姞夢見祖先送她一枝蘭花，說：「讓它做你的兒子。」不久文公果然送她蘭花，與她同寢。她生下一個男孩，取名叫蘭。文公的兒子有的被殺，有的被逐，公子蘭逃到晉國，後來被迎回，就是鄭穆公。穆公病重時說：「蘭死了，我大概也要死了，我是靠它生的。」蘭花割下，他便去世了。
corrections:
  - {segment: 007-64a.7, old: 余、, new: 余，, reason: Enumeration comma used after a topic.}
  - {segment: 007-65a.25, old: 姞、, new: 姞，, reason: Enumeration comma used after a topic.}
paragraphs:
  - first: 007-63a.2
    last: 007-65a.12
    opening: 冬鄭穆公
    vernacular: 冬天，鄭穆公去世。當初，鄭文公有個地位低賤的妾叫燕姞，夢見上天的使者給她蘭花，說：「我是伯鯈。我，是你的祖先。把這個作為你的兒子。因為蘭花的香氣全國第一，人們會像佩帶它、喜愛它那樣對待他。」不久文公見到燕姞，給她蘭花，讓她侍寢。她稟告說：「妾沒有才德，如果僥倖有了孩子，別人將不相信，能冒昧地用蘭花作為憑證嗎？」文公說：「好。」她生了穆公，取名叫蘭。文公和叔父鄭子的妃子陳媯私通，生了子華、子臧。子臧犯了罪而出走。文公誘騙子華，在南里殺了他，又派刺客在陳國、宋國之間殺了子臧。文公又從江國娶妻，生了公子士。公子士到楚國朝見，楚國人給他喝了毒酒，他走到葉地就死了。
    english: In winter, Duke Mu of Zheng died. Earlier, Duke Wen of Zheng had a lowly concubine called Yan Ji. She dreamed that a messenger of Heaven gave her an orchid, saying, “I am Bochou. I am your ancestor. Let this be your son. As the orchid has the finest fragrance in the land, people will hold him close and love him as they do it.” Soon afterward Duke Wen saw her, gave her an orchid, and took her to his bed. She said, “I am unworthy. If I am fortunate enough to have a child, I shall not be believed. May I use the orchid as proof?” The duke said, “Yes.” She bore Duke Mu and named him Lan, “Orchid.” Duke Wen had an affair with Chen Gui, the consort of his uncle Zhengzi, and she bore Zihua and Zizang. Zizang committed an offense and left the state. The duke lured Zihua to Nanli and killed him, and had ruffians kill Zizang between Chen and Song. He also took a wife from Jiang, who bore Gongzi Shi. When Shi went to the Chu court, the men of Chu poisoned him, and he died on reaching She.
    readings:
      - {lemma: 燕, pinyin: yān, reason: {zh: 國名、族名, en: The name of a state or people}}
      - {lemma: 鯈, pinyin: chóu, reason: {zh: 人名, en: A personal name}}
      - {lemma: 葉, pinyin: shè, reason: {zh: 地名, en: A place name}}
    variants:
      - lemma: 而
        context: 而祖
        kind: loan
        text: 爾
        note:
          zh: 「而祖」「而子」的「而」通「爾」，意思是你的，不是連詞。
          en: In “your ancestor” and “your son,” 而 stands for the pronoun 爾; it is not the conjunction.
  - first: 007-65a.13
    last: 007-67a.1
    opening: 又娶于蘇
    vernacular: 文公又從蘇國娶妻，生了子瑕、子俞彌。俞彌早死。洩駕厭惡子瑕，文公也厭惡他，所以沒有立他。文公驅逐各位公子，公子蘭逃到晉國，跟隨晉文公攻打鄭國。石癸說：「我聽說姬、姞兩姓婚配，他們的子孫一定興旺。姞，就是吉利的人，后稷的元配便姓姞。如今公子蘭是姞氏的外甥，上天或許要為他開路，他必將做國君，他的後代必定興旺。先把他迎回來，可以保住我們的寵信。」於是和孔將鉏、侯宣多把他迎回，在太廟盟誓，立他為太子，藉此和晉國講和。穆公生了病，說：「蘭花死了，我大概也要死了吧！我是靠它出生的。」蘭花被割下，他就去世了。
    english: He also took a wife from Su, who bore Zixia and Ziyumi. Yumi died young. Xie Jia hated Xia, and Duke Wen hated him too, so he was not made heir. When the duke drove out all his sons, Gongzi Lan fled to Jin and accompanied Duke Wen of Jin in his attack on Zheng. Shi Gui said, “I have heard that when the Jī and the Jí marry, their descendants are sure to flourish. Jí means a fortunate person, and Hou Ji’s first consort bore that name. Now Gongzi Lan is the son of a Jí woman. Heaven may be opening a way for him. He is sure to become ruler, and his line is sure to flourish. If we are first to bring him in, we can keep his favor.” With Kong Jiangchu and Hou Xuanduo he brought him in, made a covenant in the Grand Temple and established him as heir, thereby making peace with Jin. When Duke Mu fell ill, he said, “When the orchids die, I suppose I shall die. It is by them that I was born.” The orchids were cut, and he died.
    readings:
      - {lemma: 惡, context: 惡瑕, pinyin: wù}
