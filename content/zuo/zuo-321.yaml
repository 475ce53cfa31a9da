section: zuo-ai
title: {zh: 宋桓魋之亂, en: Huan Tui’s Revolt in Song}
subtitle: {zh: 哀公十四年, en: 'Duke Ai, year 14 (481 BCE)'}
aliases: [孔子請討陳恆, 向魋之亂, Song Huan Tui Zhi Luan]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 魯哀公十四年，宋景公與寵臣桓魋互相設宴圖謀對方，景公先爭取到桓魋的哥哥向巢，把他趕出宋國；弟弟司馬牛為了避開他，輾轉死在魯國城外。後段記孔子齋戒三日，請求討伐弒君的陳恆，明知不行仍要說。
  en: In 481 BCE the Duke of Song and his former favorite Huan Tui each plot to trap the other at a feast. Tui’s fall ruins his brothers, including Sima Niu, traditionally identified as a disciple of Confucius. Confucius himself then fasts and asks Lu to punish the regicide in Qi, and explains why he had to speak.
anthology: 齊國的陳恆殺了國君。孔子齋戒三天，三次請求魯哀公出兵討伐。哀公說：「魯國被齊國削弱已經很久了，怎麼打得過？」孔子說：「陳恆殺害國君，齊國有一半百姓不擁護他。魯國的兵力加上這一半，可以取勝。」哀公只說：「你去告訴季孫吧。」孔子沒有去，退下來對人說：「我曾經列在大夫之後，所以不敢不說。」
corrections:
  - {segment: 012-263a.79, old: 衹, new: 祇, reason: Standard form of 祇 (only).}
  - {segment: 012-263a.41, old: 「, new: '', reason: Unbalanced quotation mark.}
paragraphs:
  - first: 012-263a.2
    last: 012-263a.27
    opening: 宋桓魋之
    vernacular: 宋國的桓魋仗著寵信，危害到景公，景公讓夫人多次請他赴宴，準備趁機討伐他。還沒來得及動手，桓魋先謀算景公，請求用鞌邑交換薄邑。景公說：「不行。薄邑是宗廟所在的城邑。」於是給鞌邑增加了七個邑，桓魋便請求設宴答謝景公，約定在正午，把私家的武裝全部帶去。景公知道了，告訴皇野說：「是我把桓魋養大的，如今他要加害於我，請你馬上救我。」司馬子仲說：「做臣子的不順從，是神靈所厭惡的，何況人呢？我怎敢不接受命令。不過得不到左師的支持是不行的，請用國君的命令召見他。」
    english: The favor enjoyed by Huan Tui of Song had become a danger to the duke, who had the dowager invite him repeatedly to a feast, intending to strike at him. Before he could, Tui began plotting against the duke, and asked to exchange An for Bo. The duke said, “No. Bo is the town of our ancestral temple.” Instead he added seven towns to An. Tui asked to give the duke a feast in thanks, set it for noon, and sent all his household troops there. The duke learned of it and told Huang Ye, “I brought Tui up, and now he means to destroy me. Please help me at once.” The marshal Zizhong, that is Huang Ye, said, “An insubordinate subject is hateful to the spirits, and how much more to men! Would I dare not obey? But it cannot be done without the Minister of the Left. Let me summon him in your name.”
  - first: 012-263a.28
    last: 012-263a.55
    opening: 左師每食
    vernacular: 左師每次吃飯都要敲鐘。聽到鐘聲，景公說：「他老人家要吃飯了。」吃完以後，又奏起鐘來。景公說：「可以去了。」皇野坐著車前去，說：「掌管獵場的迹人來報告說：『逢澤有一頭離群的獐子。』國君說：『雖然桓魋還沒有來，有了左師，我與他一起去打獵，怎麼樣？』國君不好意思告訴您，我說：『我試著私下與他談談。』國君想快一點，所以用車來接您。」左師與他同車，到了宮中，景公把緣故告訴他，他下拜，嚇得站不起來。
    english: The Minister of the Left had bells struck whenever he ate. Hearing them, the duke said, “He is about to eat.” After the meal they were played again, and the duke said, “Now you may go.” Huang Ye went in a carriage and said, “The tracker has come to report, ‘There is a lone roe deer at Feng Marsh.’ The duke said, ‘Tui has not come, but if I had the Minister of the Left I could hunt with him. What do you think?’ He was shy of asking you, so I said, ‘I will try him privately.’ The ruler is in a hurry, and so I have come with a carriage to fetch you.” They rode together. When they arrived, the duke told him the reason. He bowed down and could not get up.
    readings:
      - {lemma: 乘, context: 乘車往, pinyin: shèng}
      - {lemma: 乘, context: 乘車逆, pinyin: shèng}
    variants:
      - lemma: 麇
        kind: textual
        text: 麋
        witness: sbck-zuo
        note:
          zh: 《四部叢刊》本作「介麋」，所說的是麋鹿；作「麇」則是獐子。
          en: The Sibu congkan edition has 麋, an elaphure, where 麇 is a roe deer.
  - first: 012-263a.56
    last: 012-263a.80
    opening: 司馬曰君
    vernacular: 司馬說：「國君與他立個誓吧。」景公說：「我如果使您遭受禍難，上有天，下有先君為證。」左師回答說：「桓魋不恭敬，是宋國的禍患，我怎敢不唯命是聽。」司馬請求發給兵符，用來命令他的部下攻打桓氏。他的父兄和舊臣說「不行」，他的新臣說「服從我們國君的命令」。於是發動進攻。子頎縱馬跑去告訴桓司馬。桓司馬想攻入國都，子車阻止他，說：「不能事奉國君，又去攻打國都，百姓不會擁護的，只是自尋死路。」向魋於是進入曹地，據以反叛。
    english: 'The marshal said, “Give him your word, my lord.” The duke said, “If I bring trouble on you, there is Heaven above and the former rulers below.” He replied, “Tui’s disrespect is a calamity for Song. Would I dare not obey your every command?” The marshal asked for the tally, and with it ordered his men to attack the Huan. His elders and old retainers said, “It must not be done,” but his new retainers said, “We follow our ruler’s command.” So they attacked. Ziqi galloped off to tell Marshal Huan, who wanted to force his way into the city. Ziju stopped him: “You could not serve the ruler, and now you would attack the capital. The people will not side with you. You will only get yourself killed.” So Xiang Tui entered Cao and rebelled.'
    readings:
      - {lemma: 難, pinyin: nàn}
      - {lemma: 共, pinyin: gōng, reason: {zh: 通「恭」, en: 'For 恭: reverent'}}
      - {lemma: 車, pinyin: jū, reason: {zh: 人名, en: A personal name}}
      - {lemma: 祇, pinyin: zhǐ}
    variants:
      - lemma: 祇
        kind: textual
        text: 祗
        witness: siku-zuo
        note:
          zh: 《四庫》本作「祗」，這裡與「祇」一樣，都是「只、徒然」的意思。
          en: The Siku edition has 祗, here meaning “only,” as 祇 does.
  - first: 012-263a.81
    last: 012-264a.1
    opening: 六月使左
    vernacular: 六月，景公派左師向巢攻打他，向巢想得到大夫做人質，然後才回國都。沒有辦到，他也進入曹地，抓當地人做人質。向魋說：「不行。既不能事奉國君，又得罪了百姓，將怎麼辦？」就放了人質。百姓於是背叛了他們。向魋逃奔衛國。向巢逃來魯國，宋公派人挽留他，說：「我與您有過誓言，不可以斷絕向氏的祭祀。」向巢推辭說：「下臣的罪很大，把桓氏全部滅掉也是應該的。如果看在先臣的份上，讓向氏有後人，那是國君的恩惠。至於下臣，是不能再回國了。」
    english: 'In the sixth month the duke sent Chao, the Minister of the Left, to attack him. Chao wanted grandees as hostages before he would come back to the capital. Failing to get them, he too entered Cao, and took hostages there. Tui said, “No. We could not serve the ruler, and if we wrong the people as well, what will become of us?” So he released them. The people then turned against them. Xiang Tui fled to Wey, and Xiang Chao fled to us. The Duke of Song sent to stop him, saying, “I gave you my word. The sacrifices of the Xiang must not be cut off.” He declined: “My guilt is great, and you would be right to destroy all the Huan. If for my forefathers’ sake you let them have a successor, that is your kindness. As for me, I cannot return.”'
    readings:
      - {lemma: 舍, pinyin: shě}
  - first: 012-264a.2
    last: 012-265a.1
    opening: 司馬牛致
    vernacular: 司馬牛交還了他的封邑和玉圭，前往齊國。向魋逃到衛國境內，公文氏攻打他，索要夏后氏的玉璜。他給了別的玉，然後逃奔齊國，陳成子讓他做次卿，司馬牛又交還了在齊國的封邑，前往吳國。吳國人討厭他，他就返回了。趙簡子召請他，陳成子也召請他，他死在魯國外城的城門外，阬氏把他葬在丘輿。
    english: Sima Niu gave up his town and his jade tablet and went to Qi. When Xiang Tui came into Wey’s territory, the Gongwen family attacked him and demanded the jade arc of the Xia kings. He gave them another jade and fled to Qi, where Chen Chengzi made him a minister of the second rank. Sima Niu then gave up his town there too and went to Wu. The people of Wu disliked him, and he turned back. Zhao Jianzi invited him, and so did Chen Chengzi, but he died outside the outer gate of Lu, and the Keng family buried him at Qiuyu.
  - first: 012-265a.2
    last: 012-266a.1
    opening: 甲午齊陳
    vernacular: 甲午日，齊國的陳恆在舒州殺死他的國君壬。孔丘齋戒了三天，三次請求攻打齊國。哀公說：「魯國被齊國削弱已經很久了，您要攻打它，打算怎麼辦？」孔丘回答說：「陳恆殺了他的國君，百姓不擁護他的有一半。用魯國的兵眾，加上齊國的這一半，是可以戰勝的。」哀公說：「您去告訴季孫。」孔子推辭了，退下來對人說：「我因為曾經列在大夫之後，所以不敢不說。」
    english: On the day jiawu, Chen Heng of Qi murdered his ruler Ren at Shuzhou. Kong Qiu fasted for three days and asked three times for an attack on Qi. The duke said, “Lu has long been weakened by Qi. How would you go about attacking it?” He replied, “Chen Heng has murdered his ruler, and half the people are not with him. With Lu’s forces added to half of Qi’s, we can win.” The duke said, “Tell Jisun.” Confucius declined. He withdrew and told others, “Because I follow in the ranks of the grandees, I did not dare keep silent.”
    readings:
      - {lemma: 齊, context: 齊而, pinyin: zhāi}
    variants:
      - lemma: 齊
        context: 齊而
        kind: textual
        text: 齋
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「三日齋」，可見第一個「齊」字是齋戒，與下文的齊國不同。
          en: The Shiwen records 齋 in another copy, showing that the first 齊 means “fast,” unlike the state name that follows.
  - first: 012-266a.2
    last: 012-267a.1
    opening: 初孟孺子
    vernacular: 當初，孟孺子洩想在成邑養馬，成邑的邑宰公孫宿不接受，說：「孟孫因為成邑貧困，不在這裡養馬。」孺子發怒，襲擊成邑，隨從的人沒能攻進去，就回去了。成邑的官吏派人來，孺子鞭打了來人。秋八月辛丑日，孟懿子去世，成邑的人前來奔喪，孺子不讓他們進去；他們袒露左臂，脫帽束髮，在大路上哭，表示願意聽候差遣，孺子不答應；他們害怕，不敢回去。
    english: Earlier, Xie, the young heir of the Meng, had wanted to keep horses at Cheng. Its steward Gongsun Su refused, saying, “Because Cheng is poor, Mengsun does not keep horses here.” The heir was angry and made a surprise attack on Cheng, but his followers could not get in, and he went back. When Cheng’s officers sent a messenger, he had him whipped. In autumn, in the eighth month, on the day xinchou, Meng Yizi died. The men of Cheng hurried to the mourning but were not admitted. They bared their arms, bound their hair and wailed in the street, offering to serve as he commanded, but he refused. They were afraid and did not go home.
    readings:
      - {lemma: 為, pinyin: wèi}
      - {lemma: 從, pinyin: zòng}
      - {lemma: 內, pinyin: nà}
      - {lemma: 免, pinyin: wèn}
      - {lemma: 共, pinyin: gōng, reason: {zh: 通「供」, en: 'For 供: serve'}}
