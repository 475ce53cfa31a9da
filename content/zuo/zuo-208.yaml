section: zuo-xiang
title: {zh: 楚殺令尹子南, en: Chu Executes Prime Minister Zinan}
subtitle: {zh: 襄公二十二年, en: 'Duke Xiang, year 22 (551 BCE)'}
aliases: [生死肉骨, 棄疾之死, Chu Sha Ling Yin Zi Nan]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 楚康王要殺令尹子南，事先向子南的兒子棄疾透露。棄疾不肯洩密，又不忍事奉殺父之人，終於自縊。繼任的薳子馮幾乎重蹈覆轍，幸得申叔豫點醒。兩任令尹一死一安，關鍵都在如何對待身邊的寵臣。
  en: The king of Chu tells Qiji that he means to execute Qiji’s father, leaving him no way to be both loyal and filial. The next prime minister nearly repeats his predecessor’s mistake until a friend pointedly avoids him. Both men’s fortunes turn on how they treat their favorites.
anthology: 薳子馮做了楚國令尹，身邊八個親信沒有俸祿，卻養著許多馬。一天上朝，他找申叔豫說話，對方躲了他三次。他追到家裡請教，申叔豫才說：前任令尹寵信觀起，結果一個被殺，一個被車裂，我怎能不怕？薳子馮嚇得連車都趕不直，回家便辭退那八個人，說申叔豫是讓死人復活、白骨長肉的恩人。
corrections:
  - {segment: 009-517a.14, old: 卿、, new: 卿，, reason: Enumeration comma used after a topic.}
retained:
  - {segment: 009-517a.3, text: 如, reason: 'Edition difference, not a copying error: a witness has 歸 for 如.'}
paragraphs:
  - first: 009-514a.2
    last: 009-515a.1
    opening: 楚觀起有
    vernacular: 楚國的觀起受令尹子南寵信，俸祿沒有增加，卻有能駕幾十輛車的馬。楚國人為此擔憂，楚王準備懲治他們。子南的兒子棄疾擔任楚王的侍衛，楚王每次見到他，一定流淚。棄疾說：「君王已經三次對著臣流淚了，請問是誰的罪過？」楚王說：「令尹不稱職，你是知道的。國家要懲治他，你還會留下來嗎？」棄疾回答說：「父親被殺而兒子留下，君王哪裡還用得著他？不過洩露命令而加重刑罰的事，臣也不會做。」楚王於是在朝廷上殺了子南，把觀起車裂，屍體在國內四方示眾。
    english: Guan Qi of Chu was a favorite of the prime minister Zinan. Though his salary had not risen, he had horses for several dozen chariots. The people of Chu were troubled by this, and the king meant to punish them. Zinan’s son Qiji was an attendant of the king, who wept whenever he saw him. Qiji said, “Three times you have wept before me, my lord. May I ask whose offense it is?” The king said, “You know the prime minister’s failings. The state is going to punish him. Will you stay?” He replied, “If a son stayed when his father was executed, what use could you have for him? But to leak your order and make the punishment heavier is something I will not do either.” The king then killed Zinan at court and had Guan Qi torn apart by chariots and displayed at the four borders.
    variants:
      - lemma: 竟
        kind: loan
        text: 境
        note:
          zh: 「竟」通「境」，「四竟」指國境之內的四方。
          en: '竟 stands for 境: the four borders of the state.'
  - first: 009-515a.2
    last: 009-516a.6
    opening: 子南之臣
    vernacular: 子南的家臣對棄疾說：「請讓我們把主人的屍體從朝廷上搬走。」棄疾說：「君臣之間有禮法，這要看各位大臣的意思。」過了三天，棄疾請求收屍。楚王答應了。安葬以後，他的手下問：「出走嗎？」棄疾說：「我參與了殺我父親的事，出走又能到哪裡去？」手下說：「那麼還做君王的臣子嗎？」他說：「拋棄父親而事奉仇人，我不忍心。」就上吊死了。楚王又讓薳子馮做令尹，公子齮做司馬，屈建做莫敖。受薳子寵信的有八個人，都沒有俸祿卻有很多馬。
    english: Zinan’s retainers said to Qiji, “Let us remove the master’s body from the court.” He said, “There are rites between ruler and subject. It rests with the ministers.” After three days Qiji asked for the body, and the king consented. After the burial his followers asked, “Will you leave?” He said, “I had a part in killing my father. If I left, where could I go?” “Then will you serve the king?” “I cannot bear to abandon my father and serve his enemy.” And he hanged himself. The king again made Wei Ziping prime minister, with Prince Yi as marshal and Qu Jian as mo’ao. Wei Ziping had eight favorites, all without salary and all with many horses.
    readings:
      - {lemma: 與, pinyin: yù}
      - {lemma: 馮, pinyin: píng, reason: {zh: 人名, en: A personal name}}
  - first: 009-516a.7
    last: 009-517a.1
    opening: 他日朝與
    vernacular: 有一天上朝，薳子和申叔豫說話，申叔豫不答理就退開了。薳子跟過去，他走進人群裡。又跟過去，他就回家了。退朝以後，薳子去見他，說：「您在朝廷上三次讓我難堪，我很害怕，不敢不來見您。我有過錯，您不妨告訴我，為什麼這樣厭惡我？」申叔豫回答說：「我正怕自己不能免禍，哪裡敢告訴您？」薳子問：「什麼緣故？」回答說：「從前觀起受子南寵信，子南獲罪，觀起被車裂，我怎麼能不怕？」薳子親自駕車回去，車都走不到正道上。到了家，對那八個人說：「我見了申叔，那位先生就是人們所說能使死人復活、白骨長肉的人。瞭解我能像他那樣的，可以留下；不然，就請到此為止。」他辭退了這八個人，楚王這才對他放心。
    english: One day at court he spoke to Shen Shuyu, who withdrew without answering. He followed, and Shen went into the crowd. He followed again, and Shen went home. After court he called on him and said, “Three times you embarrassed me at court. I am afraid, and dared not stay away. If I am at fault, please tell me. Why do you detest me?” Shen replied, “I fear that I shall not escape myself. How could I dare tell you?” “Why?” “Guan Qi was once Zinan’s favorite. When Zinan was condemned, Guan Qi was torn apart by chariots. Why should I not be afraid?” Wei Ziping drove himself home and could not keep to the road. On arriving he told the eight, “I have seen Shen Shu. He is one who, as they say, brings the dead to life and puts flesh on bones. Whoever knows me as he does may stay; otherwise, let this be the end.” He dismissed the eight, and only then was the king at ease with him.
    readings:
      - {lemma: 見, context: 見吾, pinyin: xiàn}
  - first: 009-517a.2
    last: 009-518a.1
    opening: 十二月鄭
    vernacular: 十二月，鄭國的游眅要到晉國去，還沒有出國境，遇上一個迎娶妻子的人，就搶了新娘，在那個城邑住下。丁巳日，她的丈夫攻打子明，殺了他，帶著妻子走了。子展廢掉游眅的兒子良而立太叔，說：「國卿是國君的副手，百姓的主人，人選不可以馬虎。請捨棄子明這一類人。」又尋找那個被奪走妻子的人，讓他回到原來的住處。還叫游氏不要怨恨他，說：「不要張揚自家的惡行。」
    english: In the twelfth month You Pan of Zheng was on his way to Jin. Before crossing the border he met a man bringing home a bride, seized her, and lodged with her in the town. On the day dingsi her husband attacked Ziming, killed him, and left with his wife. Zizhan set aside his son Liang and appointed Taishu, saying, “A minister of state is the ruler’s second and the people’s master. He cannot be chosen carelessly. Let us be rid of Ziming’s kind.” He sought out the man who had been robbed of his wife and let him return home. He told the You family to bear no grudge, saying, “Do not advertise the wrong.”
    readings:
      - {lemma: 舍, pinyin: shě}
    variants:
      - lemma: 如
        kind: textual
        text: 歸
        witness: sbck-zuo
        note:
          zh: 《四部叢刊》本作「將歸晉」。游眅是鄭國大夫，此行是前往晉國，作「如」較為明白。
          en: The Sibu congkan edition has 歸, “return to” Jin. You Pan was a Zheng grandee traveling abroad, so 如, “go to,” is clearer.
