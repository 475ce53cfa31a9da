section: zuo-xi
title: {zh: 驪姬譖申生, en: Li Ji Slanders Shensheng}
subtitle: {zh: 僖公四年, en: 'Duke Xi, year 4 (656 BCE)'}
aliases: [驪姬之亂, 一薰一蕕, 申生之死, Li Ji Zen Shen Sheng]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 驪姬在太子獻來的祭肉裡下毒，再當著獻公的面揭穿，一句「賊由大子」便定了罪。申生不肯申辯，因為父親離不開驪姬；也不肯出逃，因為背著弒父的名聲。他的兩段話歷來令人嘆息，重耳十九年的流亡也從這裡開始。
  en: Li Ji poisons the sacrificial meat sent by the heir and stages its discovery. Shensheng will not defend himself, because his old father cannot live without her, and will not flee with the name of parricide. His suicide, and the charge against his brothers, begin Chong’er’s nineteen years of exile.
anthology: 驪姬叫太子申生去祭祀亡母，把送回來的祭肉下了毒。獻公正要吃，先灑酒在地，地面鼓起；餵狗，狗死了。驪姬哭道：是太子要害您。有人勸申生去辯白，他說：父親沒有驪姬就吃不下、睡不好，我一辯，她必定獲罪。勸他逃走，他說：背著這個罪名，誰肯收留我？於是上吊自盡。
paragraphs:
  - first: 005-65a.2
    last: 005-66a.12
    opening: 初晉獻公
    vernacular: 當初，晉獻公想立驪姬為夫人，用龜甲占卜，不吉利；用蓍草占筮，吉利。獻公說：「依從占筮的結果。」卜人說：「蓍草不如龜甲靈驗，不如依從靈驗的。而且兆辭說：『專寵就會生變，奪走國君的肥羊。香草和臭草放在一起，十年以後還有臭氣。』一定不可以！」獻公不聽，立了她。她生了奚齊，她的妹妹生了卓子。到將要立奚齊的時候，驪姬已經和中大夫定好計謀，便對太子說：「國君夢見你母親齊姜，你一定要趕快祭祀她！」太子到曲沃祭祀，把祭酒祭肉帶回來獻給獻公。獻公正在外打獵，驪姬把酒肉在宮裡放了六天。獻公回來，她下了毒再獻上去。
    english: 'Earlier, Duke Xian of Jin had wished to make Li Ji his consort. He consulted the shell, and it was inauspicious; he consulted the stalks, and they were auspicious. He said, “Follow the stalks.” The diviner said, “The stalks are weaker and the shell stronger. Better to follow the stronger. Besides, its oracle says, ‘Devotion to one brings a change, and steals the duke’s fine ram. One sweet herb, one foul weed: ten years on, the stench remains.’ It must not be!” He did not listen, and established her. She bore Xiqi, and her younger sister bore Zhuozi. When Xiqi was about to be made heir, having laid her plans with the middle grandees, she told the heir, “The ruler has dreamed of your mother, Qi Jiang. You must sacrifice to her at once!” He sacrificed at Quwo and brought the offerings back for the duke. The duke was out hunting, and she kept them in the palace six days. When he returned, she poisoned them and presented them.'
    readings:
      - {lemma: 長, context: 長不, pinyin: cháng}
      - {lemma: 長, context: 長且, pinyin: cháng}
      - {lemma: 臭, pinyin: chòu}
  - first: 005-66a.13
    last: 005-70a.1
    opening: 公祭之地
    vernacular: 獻公灑酒祭地，地面隆起。把肉給狗吃，狗死了。給小宦官吃，小宦官也死了。驪姬哭著說：「這毒手是太子下的。」太子逃到新城。獻公殺了他的師傅杜原款。有人對太子說：「您去申辯，國君一定能弄清楚。」太子說：「國君沒有驪姬，就住不安穩，吃不飽飯。我去申辯，驪姬一定獲罪。國君老了，那樣我也不會快樂。」那人說：「那麼您逃走吧？」太子說：「國君確實沒有查明罪過，我背著這樣的名聲出逃，誰會收留我？」十二月戊申日，太子在新城上吊自殺。驪姬接著誣陷另外兩位公子，說：「他們都知道這件事。」重耳逃到蒲城，夷吾逃到屈地。
    english: The duke poured a libation on the ground, and the ground swelled. He gave some to a dog, and the dog died. He gave some to a servant, and the servant died too. Li Ji wept and said, “This treachery comes from the heir.” The heir fled to Xincheng, and the duke killed his tutor, Du Yuankuan. Someone told the heir, “Explain yourself, and the ruler will surely see the truth.” He said, “Without Lady Ji, the ruler cannot rest easy or eat his fill. If I explain, she will be found guilty. He is old, and I would have no joy in it either.” “Then will you leave?” He said, “The ruler has not looked into the crime. If I go abroad bearing this name, who will take me in?” In the twelfth month, on the day wushen, he hanged himself at Xincheng. Li Ji then slandered the two other princes, saying, “They both knew of it.” Chong’er fled to Pu, and Yiwu to Qu.
    readings:
      - {lemma: 墳, pinyin: fèn}
      - {lemma: 樂, pinyin: lè}
      - {lemma: 被, pinyin: pī}
    variants:
      - lemma: 辯
        kind: loan
        text: 辨
        note:
          zh: 「辯」通「辨」，是說國君一定能分辨真相，不是爭辯。
          en: '辯, “argue,” stands for 辨: the ruler would discern the truth.'
