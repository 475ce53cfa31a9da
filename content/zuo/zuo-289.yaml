section: zuo-ding
title: {zh: 子常索佩拘蔡侯, en: Zichang Detains Two Lords for a Pendant and Horses}
subtitle: {zh: 定公三年, en: 'Duke Ding, year 3 (507 BCE)'}
aliases: [肅爽, 蔡侯沈玉, Zi Chang Suo Pei Ju Cai Hou]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 楚國令尹子常貪圖蔡侯的玉佩和唐侯的駿馬，竟把兩位國君各扣留三年。蔡侯獲釋後對著漢水發誓報仇，兩國後來都引吳軍攻楚。前段邾莊公因潔癖和急躁而送命，同樣是由小小的嗜好釀成大禍。
  en: Chu’s chief minister holds two visiting rulers for three years because he covets a pendant and a pair of horses. The Marquis of Cai leaves in 507 BCE swearing revenge, and both states will soon guide Wu’s invasion. The opening story, of a ruler killed by his own fastidious temper, also turns on a trifle.
anthology: 蔡昭侯帶著兩套玉佩和皮裘到楚國，一套獻給楚王，一套自己穿戴。令尹子常想要，他不給，就被扣留了三年。唐成公有兩匹駿馬，不肯給，也被扣留三年。唐國人灌醉隨從，偷馬獻上，才換回國君；蔡國人也力勸蔡侯交出玉佩。蔡侯回國，走到漢水，把玉沉入水中，發誓決不再南渡，隨即到晉國請求伐楚。
paragraphs:
  - first: 011-30a.2
    last: 011-34a.3
    opening: 三年春王
    kind: annals
    vernacular: 三年春，周曆正月，定公前往晉國，到了黃河邊就返回了。二月辛卯日，邾子穿去世。夏四月。秋，安葬邾莊公。冬，仲孫何忌與邾子在拔地結盟。
    english: In the third year, in spring, in the king’s first month, the duke set out for Jin; on reaching the Yellow River he turned back. In the second month, on the day xinmao, Chuan, Viscount of Zhu, died. Summer, the fourth month. In autumn Duke Zhuang of Zhu was buried. In winter Zhongsun Heji made a covenant with the Viscount of Zhu at Ba.
  - first: 011-36a.2
    last: 011-37a.1
    opening: 三年春二
    vernacular: 三年春二月辛卯日，邾子在門樓上，下臨庭院。守門人用瓶子裝水沖洗庭院，邾子望見了，很生氣。守門人說：「夷射姑在這裡小便了。」邾子下令抓他。沒有抓到，邾子更加生氣，自己從床上跳下來，跌在爐子的炭火上，皮肉潰爛，就死了。下葬之前，先埋入五輛車，用五個人殉葬。莊公性情急躁而又愛乾淨，所以落到這個地步。
    english: In the third year, in spring, in the second month, on the day xinmao, the Viscount of Zhu was on the gate tower overlooking the courtyard. The gatekeeper was sluicing the yard with a pitcher of water, and the viscount saw it and was angry. The gatekeeper said, “Yi Yegu urinated here.” The viscount ordered him seized. When he could not be found, the viscount grew angrier still, flung himself off his couch, fell into the charcoal of a brazier, was badly burned, and died. Before his burial five chariots and five men were interred for him. Duke Zhuang was quick-tempered and fond of cleanliness, and so he came to this.
    readings:
      - {lemma: 乘, pinyin: shèng}
      - {lemma: 好, pinyin: hào}
    variants:
      - lemma: 廷
        context: 廷閽
        kind: loan
        text: 庭
        note:
          zh: 「廷」讀作「庭」，指門內的庭院，不是朝廷。
          en: 廷 is read as 庭, the courtyard inside the gate, not the court of government.
      - lemma: 缾
        kind: textual
        text: 瓶
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「瓶」。「缾」從缶，「瓶」從瓦，都指汲水的陶器。
          en: The Shiwen records 瓶 in another copy. The two forms differ only in their radical, and both name a pottery water jar.
  - first: 011-37a.2
    last: 011-39a.1
    opening: 秋九月鮮
    vernacular: 秋九月，鮮虞人在平中打敗晉軍，俘獲晉國的觀虎，這是因為觀虎倚仗自己的勇力。冬天，在郯地結盟，是為了重修與邾國的友好。
    english: In autumn, in the ninth month, the Xianyu defeated a Jin army at Pingzhong and captured Guan Hu of Jin, who had trusted to his own courage. In winter a covenant was made at Tan to renew friendship with Zhu.
    readings:
      - {lemma: 觀, pinyin: guàn, reason: {zh: 姓氏, en: A surname}}
      - {lemma: 好, pinyin: hào}
  - first: 011-39a.2
    last: 011-39a.32
    opening: 蔡昭侯為
    vernacular: 蔡昭侯做了兩件玉佩和兩件皮裘，帶到楚國，把一件玉佩、一件皮裘獻給昭王。昭王穿戴上，設享禮招待蔡侯。蔡侯也穿戴上另外的一套。子常想要，蔡侯不給，子常就把他扣留了三年。唐成公到楚國去，有兩匹肅爽馬，子常想要，唐成公不給，也被扣留了三年。唐國有人互相商量，請求去替換先前的隨從，楚國答應了。他們請先前的隨從喝酒，把他們灌醉，偷出馬來獻給子常。子常便放唐侯回國。偷馬的人把自己拘禁在司法官那裡，說：「國君因為玩賞馬的緣故，使自身困頓，拋棄了國家。群臣請求幫助養馬的人來賠償，一定找到同樣好的馬。」唐侯說：「這是我的過錯。各位不要委屈自己！」對他們都給了賞賜。
    english: Marquis Zhao of Cai had two pendants and two fur robes made and took them to Chu, where he presented one of each to King Zhao. The king wore them at a feast for the marquis, who wore the other set. Zichang wanted them, was refused, and detained him for three years. Duke Cheng of Tang went to Chu with two Sushuang horses. Zichang wanted them, was refused, and detained him for three years too. Some men of Tang took counsel together and asked to relieve the duke’s attendants, which was allowed. They gave the attendants wine, made them drunk, stole the horses and presented them to Zichang, who sent the Marquis of Tang home. The men then gave themselves up to the minister of justice, saying, “For the sake of a pair of pet horses our ruler let himself be confined and abandoned his state. We ask to help the grooms replace the horses with others just as good.” The marquis said, “The fault was mine. Do not humble yourselves, gentlemen!” He rewarded them all.
    readings:
      - {lemma: 從, context: 從者許, pinyin: zòng}
      - {lemma: 飲, pinyin: yìn}
      - {lemma: 從, context: 從者酒, pinyin: zòng}
      - {lemma: 相, context: 相夫, pinyin: xiàng}
      - {lemma: 夫, pinyin: fú}
  - first: 011-39a.33
    last: 011-40a.1
    opening: 蔡人聞之
    vernacular: 蔡國人聽說了，堅決向蔡侯請求，把玉佩獻給了子常。子常上朝，見到蔡侯的隨從，就命令主管的官員說：「蔡君在這裡留了這麼久，是因為你們沒有供給餞別的禮物。到明天禮物還不齊備，就處死你們。」蔡侯回國，到達漢水，拿起玉沉入水中，說：「我要是再渡過漢水往南去，有這條大河為證！」蔡侯前往晉國，用他的兒子元和大夫們的兒子做人質，請求攻打楚國。
    english: When the men of Cai heard of this, they pressed their ruler until the pendant was presented to Zichang. At court Zichang saw the marquis’s followers and told the officials, “The ruler of Cai has been kept so long because you have not supplied his parting gifts. If the courtesies are not complete by tomorrow, you shall die.” On his way home the marquis reached the Han. He took a jade and sank it, saying, “If ever I cross the Han to the south again, may this great river be witness!” He went to Jin, offered his son Yuan and the sons of his grandees as hostages, and asked for an attack on Chu.
    readings:
      - {lemma: 共, pinyin: gōng, reason: {zh: 通「供」, en: 'For 供: supply'}}
      - {lemma: 沈, pinyin: chén}
