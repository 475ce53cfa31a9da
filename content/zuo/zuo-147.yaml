section: zuo-xuan
title: {zh: 宋人及楚人平, en: Song Makes Peace with Chu}
subtitle: {zh: 宣公十五年, en: 'Duke Xuan, year 15 (594 BCE)'}
aliases: [鞭長莫及, 易子而食, 爾虞我詐, 解揚守信, 高下在心, 華元夜入楚師, Song Ren Ji Chu Ren Ping]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 楚軍圍宋已近九個月。晉國不敢出兵，卻派解揚去說援軍將到；解揚被俘，假意答應楚王，終於傳達了君命。最後華元夜入敵營，坦白說出城中慘狀，反而換來和約。全篇圍繞一個「信」字，「鞭長莫及」「爾虞我詐」都出於此。
  en: Song has been under siege for nine months. Jin dares not help but sends Xie Yang to promise that it will; captured, he tricks the Chu king in order to deliver his message. Peace finally comes when Hua Yuan tells the enemy the terrible truth. The whole episode turns on what good faith means.
anthology: 宋國被圍了九個月，楚軍又在城外蓋房種田，擺出永不撤走的樣子。一天夜裡，華元獨自摸進楚營，登上主將子反的床，把他叫醒，說：城裡已經交換孩子來吃，劈開屍骨當柴燒了；可是要我們在城下簽約投降，寧可亡國。你們退後三十里，一切好商量。子反答應了。兩國立誓：我不騙你，你也不必防我。
corrections:
  - {segment: 007-293a.9, old: 能荅。, new: 能答。, reason: Rare graphic form of 答.}
paragraphs:
  - first: 007-279a.2
    last: 007-288a.2
    opening: 十有五年
    kind: annals
    vernacular: 十五年春天，公孫歸父在宋國會見楚子。夏五月，宋國人與楚國人講和。六月癸卯日，晉軍滅掉赤狄的潞氏，把潞子嬰兒帶回國。秦國人攻打晉國。王札子殺了召伯、毛伯。秋天，發生蝗災。仲孫蔑在無婁會見齊國的高固。開始按田畝徵稅。冬天，蝗的幼蟲滋生。發生饑荒。
    english: In the fifteenth year, in spring, Gongsun Guifu met the Viscount of Chu in Song. In summer, in the fifth month, the men of Song made peace with the men of Chu. In the sixth month, on the day guimao, the Jin army extinguished the Lù tribe of the Red Di and took Ying’er, Viscount of Lù, home with it. The men of Qin attacked Jin. Wang Zhazi killed the Earl of Shao and the Earl of Mao. In autumn there were locusts. Zhongsun Mie met Gao Gu of Qi at Wulou. Land was taxed by the acre for the first time. In winter, young locusts hatched. There was famine.
  - first: 007-290a.2
    last: 007-291a.1
    opening: 十五年春
    vernacular: 十五年春天，魯國的公孫歸父到宋國去會見楚子。
    english: In the spring of the fifteenth year, Gongsun Guifu met the Viscount of Chu in Song.
  - first: 007-291a.2
    last: 007-292a.14
    opening: 宋人使樂
    vernacular: 宋國人派樂嬰齊向晉國告急，晉侯想去救援。伯宗說：「不行。古人有句話：『鞭子雖然長，也打不到馬肚子。』上天正在扶助楚國，不能同它相爭。晉國雖然強，能違背天意嗎？俗話說：『是屈是伸，全在心中衡量。』河流湖泊容納污水，山林草澤隱藏毒物，美玉藏著瑕疵，國君忍受恥辱，這是天的常道。您還是等一等吧！」於是停止發兵。派解揚前往宋國，叫他們不要投降楚國，說：「晉軍已經全部出動，就要到了。」鄭國人抓住解揚，獻給楚國。楚子送他厚禮，要他說相反的話。他不答應。勸了三次，他才答應。楚人讓他登上樓車，向宋國人喊話。他卻趁機傳達了晉君的命令。
    english: 'Song sent Yue Yingqi to tell Jin of its peril, and the Marquis of Jin wanted to go to its aid. Bozong said, “You must not. The ancients had a saying: ‘However long the whip, it does not reach the horse’s belly.’ Heaven is now favoring Chu, and we cannot contend with it. Strong as Jin is, can it go against Heaven? The proverb says, ‘Whether to stand high or low is for the mind to judge.’ Rivers and marshes take in filth, hills and thickets hide noxious things, fine jade conceals flaws, and the ruler of a state swallows disgrace. This is the way of Heaven. Please wait, my lord!” So he desisted, and sent Xie Yang to Song to tell it not to surrender to Chu, saying, “The whole Jin army has set out and will soon arrive.” The men of Zheng captured him and presented him to Chu. The Viscount of Chu offered him rich bribes to say the opposite. He refused, but at the third asking he agreed. They put him up on a tower wagon to call out to the people of Song, and he delivered his own ruler’s message.'
    readings:
      - {lemma: 長, pinyin: cháng}
      - {lemma: 降, pinyin: xiáng}
    variants:
      - lemma: 垢
        kind: textual
        text: 詬
        witness: jingdian-shiwen
        note:
          zh: 別本作「含詬」，直指忍受辱罵；「垢」本是污垢，與上文的「汙」「瑕」相承。
          en: Another copy has 詬, “insult.” The received 垢, “dirt,” continues the imagery of filth and flaws.
    famousLines:
      - {lemma: 雖鞭之長不及馬腹, english: 'However long the whip, it does not reach the horse’s belly.'}
  - first: 007-292a.15
    last: 007-293a.1
    opening: 楚子將殺
    vernacular: 楚子要殺他，派人對他說：「你已經答應了我，卻又反悔，是什麼緣故？不是我不講信用，是你丟棄了信用。快去受你的刑罰吧！」解揚回答說：「臣聽說，國君能制定命令叫做義，臣子能執行命令叫做信，以信承載義而去實行叫做利。謀劃不失去利，以此保衛國家，才是百姓的主人。合乎義就不能有兩種信，守信就不能接受兩種命令。您收買臣，是不懂得命令的意義。接受了命令出國，寧可死也不能廢棄，又怎麼可以收買呢？臣答應您，是為了完成使命。死了而能完成使命，是臣的福分。我們國君有守信的臣子，下臣死得其所，還有什麼可求的？」楚子便放他回去了。
    english: The Viscount of Chu was going to kill him, and sent someone to say, “You gave me your promise and then went back on it. Why? It is not I who lack good faith; you have thrown it away. Go at once to your punishment!” He replied, “I have heard that for a ruler to issue commands is rightness, for a minister to carry them out is good faith, and for good faith to bear rightness into action is benefit. One whose plans do not lose that benefit, and who so guards the altars of soil and grain, is a true master of his people. Rightness does not allow two faiths, nor good faith two commands. In bribing me you showed that you do not understand what a command is. A man who goes out under orders may die, but he may not let them fall. How could he be bribed? I made you my promise in order to fulfill my command. To die having fulfilled it is my good fortune. Our ruler has a faithful minister, and I have a good death. What more could I ask?” The Viscount of Chu released him and let him go home.
    readings:
      - {lemma: 女, pinyin: rǔ}
      - {lemma: 舍, pinyin: shě}
  - first: 007-293a.2
    last: 007-294a.1
    opening: 夏五月楚
    vernacular: 夏五月，楚軍準備離開宋國，申犀在楚王馬前叩頭說：「我父親毋畏明知必死，也不敢廢棄君王的命令，君王卻背棄了自己的話。」楚王答不上來。申叔時正在駕車，說：「蓋起房屋，叫種田的人回來耕作，宋國必定聽命。」楚王照辦了。宋國人害怕，派華元夜裡潛入楚軍，登上子反的床，把他叫起來，說：「我們國君派我來把困苦告訴您，說：『敝國已經交換著孩子吃，劈開屍骨來燒飯。儘管如此，兵臨城下的盟約，寧可讓國家滅亡也不能接受。你們退離我們三十里，我們就唯命是聽。』」子反害怕，同他訂了盟，然後報告楚王。楚軍後退三十里，宋國與楚國講和。華元去做人質。盟辭說：「我不欺騙你，你不防備我。」
    english: In summer, in the fifth month, the Chu army was about to leave Song. Shen Xi bowed his head to the ground before the king’s horses and said, “My father Wuwei knew he would die, yet dared not neglect Your Majesty’s command. Now Your Majesty is abandoning your word.” The king could not answer. Shen Shushi, who was driving, said, “Build houses and bring back men to plow, and Song is sure to obey.” The king did so. The people of Song were afraid and sent Hua Yuan into the Chu camp by night. He climbed onto Zifan’s bed, roused him and said, “Our ruler has sent me to tell you of our distress. He says, ‘In our city we are exchanging our children to eat them and splitting bones for fuel. Even so, we will see the state perish before we accept a covenant beneath our walls. Withdraw thirty li, and we will do whatever you command.’” Zifan was afraid, swore an agreement with him and told the king. They withdrew thirty li, and Song made peace with Chu. Hua Yuan became a hostage. The covenant said, “We will not deceive you, and you need not guard against us.”
    variants:
      - lemma: 毋
        kind: textual
        text: 無
        witness: siku-zuo
        note:
          zh: 四庫本作「無畏」，是申舟之名的另一寫法。
          en: The Siku edition has 無畏, another spelling of Shen Zhou’s personal name.
      - lemma: 骸
        kind: textual
        text: 骨
        witness: jingdian-shiwen
        note:
          zh: 別本作「析骨」。《公羊傳》記同一件事作「骸」，與今本相同。
          en: Another copy has the ordinary word for bones. The Gongyang’s account of the siege agrees with the received 骸.
    famousLines:
      - {lemma: 我無爾詐爾無我虞, english: 'We will not deceive you, and you need not guard against us.'}
