section: zuo-ai
title: {zh: 衛出公奔宋, en: Duke Chu of Wey Flees to Song}
subtitle: {zh: 哀公二十五年, en: 'Duke Ai, year 25 (470 BCE)'}
aliases: [食言而肥, 韤而登席, Wei Chu Gong Ben Song]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 衛出公因臣子穿著襪子登席而揚言要砍他的腳，又四處結怨，終於被大夫和工匠聯手趕走，連身邊的親信也是內應。末段轉寫魯國：哀公在宴席上譏諷大臣「食言多矣，能無肥乎」，君臣從此交惡，這就是成語「食言而肥」的出處。
  en: In 470 BCE a quarrel over socks at a banquet helps unseat Duke Chu of Wey, who has offended nearly everyone and trusts the one man betraying him. In Lu, another banquet sours when Duke Ai jokes that a man grows fat by eating his words.
anthology: 魯哀公從越國回來，大臣季康子、孟武伯到郊外迎接。宴席上，孟武伯討厭替哀公駕車的郭重，故意問他：「你怎麼這樣胖？」季康子忙打圓場，說該罰孟武伯喝酒。哀公卻早就不滿這兩人說話不算數，接口說：「這個人把自己說過的話吃掉太多了，能不胖嗎？」大家都聽出他在罵誰，這頓酒喝得很不痛快，君臣從此結了怨。
corrections:
  - {segment: 012-351a.26, old: j, new: '', reason: Stray Latin letter.}
paragraphs:
  - first: 012-349a.2
    last: 012-351a.1
    opening: 二十五年
    vernacular: 二十五年夏天五月庚辰日，衛侯出逃到宋國。衛侯在藉圃建造了靈臺，和大夫們在那裡喝酒，褚師聲子穿著襪子登上坐席，衛侯發怒。褚師解釋說：「我腳上有病，和別人不一樣；如果看見了，您會作嘔的，所以不敢脫。」衛侯更加生氣。大夫們替他解釋，衛侯不聽。褚師退了出去。衛侯叉著手指罵道：「一定要砍斷你的腳！」褚師聽見了。他和司寇亥同坐一輛車，說：「今天要算僥倖，才能逃得了命。」
    english: In the twenty-fifth year, in summer, in the fifth month, on the day gengchen, the Marquis of Wey fled to Song. He had built a Spirit Terrace in the Ji Garden and was drinking there with his grandees when Chushi Shengzi stepped onto the mat in his socks. The duke was angry. Chushi explained, “I have an ailment that makes my feet unlike other men’s. If you saw them you would retch, and so I did not dare take them off.” The duke grew angrier. The grandees pleaded for him, in vain. As Chushi left, the duke jabbed his hand at him like a halberd and said, “I will cut off your feet!” Chushi heard it. Riding with Hai, the minister of justice, he said, “Today I shall be lucky to get away into exile.”
    readings:
      - {lemma: 藉, pinyin: jí}
      - {lemma: 褚, context: 焉褚, pinyin: zhǔ, reason: {zh: 姓氏, en: A surname}}
      - {lemma: 㱿, pinyin: hù, reason: {zh: 通「嗀」, en: 'For 嗀: to retch'}}
      - {lemma: 褚, context: 可褚, pinyin: zhǔ, reason: {zh: 姓氏, en: A surname}}
      - {lemma: 褚, context: 之褚, pinyin: zhǔ, reason: {zh: 姓氏, en: A surname}}
      - {lemma: 乘, pinyin: shèng}
    variants:
      - lemma: 藉
        kind: textual
        text: 籍
        witness: sbck-zuo
        note:
          zh: 《四部叢刊》本作「籍圃」；「藉」「籍」在古書中常通用。
          en: The Sibu congkan edition writes the garden’s name with 籍; the two graphs often interchange.
  - first: 012-351a.2
    last: 012-351a.18
    opening: 公之入也
    vernacular: 衛侯回國的時候，奪了南氏的封邑，又奪了司寇亥的職權。他還派侍從把公文懿子的車扔進池子裡。當初，衛國人滅了夏丁氏，把他的家小財產賜給彭封彌子。彌子請衛侯喝酒，獻上夏戊的女兒，她受到寵愛，被立為夫人。她的弟弟期，是太叔疾姊妹的孫子，從小養在衛侯宮中，衛侯讓他做了司徒。後來夫人的寵愛衰減，期也就獲了罪。
    english: When the duke returned to the state, he had taken away the town of the Nan family and the authority of Hai, the minister of justice. He had his attendants push Gongwen Yizi’s carriage into a pond. Earlier, the men of Wey had wiped out the Xia Ding family and given its household to Pengfeng Mizi. Mizi entertained the duke with wine and presented the daughter of Xia Wu, who became a favorite and was made consort. Her younger brother Qi, a grandson of Taishu Ji’s sister, had been raised in the duke’s palace from childhood and was made minister of the people. When the consort’s favor waned, Qi fell into disgrace.
    readings:
      - {lemma: 飲, pinyin: yìn}
      - {lemma: 從, pinyin: zòng}
      - {lemma: 衰, pinyin: shuāi}
  - first: 012-351a.19
    last: 012-351a.51
    opening: 公使三匠
    vernacular: 衛侯役使三類工匠，長久不讓休息。他讓戲子狡去和拳彌立盟，卻又很親近、信任拳彌。所以褚師比、公孫彌牟、公文要、司寇亥、司徒期依靠三類工匠和拳彌發動叛亂，都拿著鋒利的兵器，沒有兵器的就拿斧頭。他們讓拳彌進入衛侯的宮中，其餘的人從太子疾的宮裡吶喊著攻打衛侯。鄄子士請求抵抗，拳彌拉住他的手，說：「您固然勇敢，可是國君怎麼辦？沒看見先君的下場嗎？國君到哪裡不能滿足願望？而且國君曾經流亡在外，難道一定不能回來？現在不能抵抗，眾怒難犯。等事情平息下來，就容易離間他們了。」衛侯就出走了。他準備到蒲地去，拳彌說：「晉國不講信用，不行。」準備到鄄地去，拳彌說：「齊國、晉國會爭奪我們，不行。」
    english: 'The duke kept the three kinds of craftsmen at work too long. He had the jester Jiao make a covenant with Quan Mi, an insult, and yet kept Quan Mi very close and trusted him. So Chushi Bi, Gongsun Mimou, Gongwen Yao, Hai the minister of justice and Qi the minister of the people raised a revolt with the help of the craftsmen and Quan Mi. All carried sharp weapons, and those who had none carried axes. They sent Quan Mi into the duke’s palace, and came shouting from the palace of the late heir Ji to attack the duke. Juan Zishi asked to resist them, but Mi caught his hand and said: “You are brave, certainly, but what about our ruler? Did you not see what happened to the last one? Where can a ruler not have his way? Besides, he has been abroad before. Is it certain he will not return? For now it cannot be done; the anger of a crowd is hard to oppose. Once they settle down, they will be easy to divide.” So the duke left. He was going to Pu, but Mi said, “Jin has no good faith. That will not do.” He was going to Juan, but Mi said, “Qi and Jin will fight over us. That will not do.”'
    readings:
      - {lemma: 褚, pinyin: zhǔ, reason: {zh: 姓氏, en: A surname}}
      - {lemma: 要, pinyin: yāo}
      - {lemma: 間, pinyin: jiàn}
  - first: 012-351a.52
    last: 012-353a.1
    opening: 將適泠彌
    vernacular: 準備到泠地去，拳彌說：「魯國不值得結交。請到城鉏去，以便聯絡越國。越國有個好國君。」於是前往城鉏。拳彌說：「衛國的盜賊會不會來，無法預料，請快走，讓我先走。」就載著寶物回衛國去了。衛侯把士兵分成小股，依靠祝史揮做內應來侵擾衛國。衛國人很憂慮。公文懿子知道了內情，去見公孫彌牟，請求驅逐揮。彌牟說：「他沒有罪。」懿子說：「他喜歡獨佔利益，又胡作非為，他看到國君要回來，會搶先去引路的。如果驅逐他，他一定從南門出去，到國君那裡。越國新近得到諸侯的擁護，他們一定會去請求越國出兵。」揮正在朝廷上，彌牟就派官吏到他家裡把他遣送出去。揮出了城，過了兩夜，仍不被接納。第五天，他就住到外里去，從此受到衛侯的寵信，被派到越國去請求出兵。
    english: 'He was going to Ling, but Mi said, “Lu is not worth joining. Please go to Chengchu, so as to link up with Yue. Yue has a real ruler.” So they made for Chengchu. Mi said, “There is no telling about the bandits of Wey. Please hurry, and let me go first.” Then he loaded up the treasures and went back to the capital. The duke formed his soldiers into scattered bands and raided Wey with the help of Hui, an invocator and scribe. The people of Wey were troubled by it. Yizi found out, went to see Gongsun Mimou, and asked that Hui be expelled. Mimou said, “He has committed no crime.” Yizi said: “He likes to keep all the profit to himself, and he is reckless. If he sees the ruler about to return, he will be first to lead him in. If you expel him, he is sure to leave by the south gate and go to where the ruler is. Yue has newly won over the lords of the states, and they will certainly ask it for troops.” While Hui was at court, officers were sent to dismiss him from his house. He left, and after two nights was still not readmitted. On the fifth day he took lodging at Waili. He then won the duke’s favor and was sent to Yue to ask for troops.'
    readings:
      - {lemma: 好, pinyin: hào}
      - {lemma: 夫, context: 夫見, pinyin: fú}
      - {lemma: 道, pinyin: dǎo}
      - {lemma: 夫, context: 夫越, pinyin: fú}
      - {lemma: 內, pinyin: nà}
    variants:
      - lemma: 鉤
        kind: textual
        text: 拘
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「拘」，仍是勾連、聯絡越國的意思。
          en: The Shiwen records 拘, with the same sense of hooking up with Yue.
  - first: 012-353a.2
    last: 012-354a.1
    opening: 六月公至
    vernacular: 六月，哀公從越國回來，季康子、孟武伯到五梧迎接。郭重為哀公駕車，他見過這兩個人以後，對哀公說：「他們說的壞話多極了，請您好好追究。」哀公在五梧設宴，武伯敬酒祝壽，他厭惡郭重，說：「你怎麼這樣胖？」季孫說：「請罰孟彘喝酒！因為魯國緊靠著仇敵，我們才不能跟隨國君，得以免去遠行，他卻還說奔波在外的郭重胖？」哀公說：「這個人吃掉自己的話太多了，能不胖嗎？」這次酒喝得很不愉快，哀公和大夫們從此有了嫌隙。
    english: In the sixth month, the duke returned from Yue, and Ji Kangzi and Meng Wubo met him at Wuwu. Guo Chong was driving. Having seen the two men, he said, “They have had many ugly things to say. Please get to the bottom of it.” The duke gave a banquet at Wuwu. Wubo, offering the toast, showed his dislike of Guo Chong by saying, “How fat you are!” Jisun said, “Let Wubo drink a forfeit! Because Lu lies so close to its enemies, we were unable to attend our ruler and were spared the long journey. And he calls Chong fat?” The duke said, “This man has eaten a great many of his words. How could he not be fat?” There was no pleasure in the drinking, and ill will began between the duke and his grandees.
    readings:
      - {lemma: 重, context: 重僕, pinyin: chóng}
      - {lemma: 惡, context: 惡郭, pinyin: wù}
      - {lemma: 重, context: 重曰, pinyin: chóng}
      - {lemma: 飲, context: 飲彘, pinyin: yìn}
      - {lemma: 從, pinyin: zòng}
      - {lemma: 重, context: 重也, pinyin: chóng}
      - {lemma: 樂, pinyin: lè}
    famousLines:
      - {lemma: 是食言多矣能無肥乎, english: 'He has eaten so many of his words; how could he not be fat?'}
