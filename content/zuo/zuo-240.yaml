section: zuo-zhao
title: {zh: 晉賜公孫段州田, en: Jin Grants Gongsun Duan the Lands of Zhou}
subtitle: {zh: 昭公三年, en: 'Duke Zhao, year 3 (539 BCE)'}
aliases: [髮短心長, 州縣之爭, Jin Ci Gong Sun Duan Zhou Tian]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 一向驕縱的公孫段只因一次舉止有禮，便得到晉國賞賜的州縣。傳文回頭交代：這塊地本是晉國三位大臣都想要而不便伸手的，韓宣子代為請賞，其實另有打算。其餘幾則短事，也多寫冠冕言辭背後的盤算。
  en: One display of good manners wins the arrogant Gongsun Duan a district in Jin. A flashback reveals that three Jin ministers had all coveted it, and that his sponsor hopes to get it back through him. The shorter items that follow likewise show the calculations behind courteous words.
anthology: 齊國的盧蒲嫳曾幫著慶封作惡，後來被放逐。一次齊景公出外打獵，他前來求見，哭著說：我的頭髮已經這麼短了，還能做什麼呢？景公心軟，回去和兩位大臣商量。子尾願意讓他回來，子雅卻記得他當年說過要拿自己的皮當褥子，便說：他頭髮雖短，心思可長得很。結果盧蒲嫳被趕到了更遠的北燕。
corrections:
  - {segment: 010-79a.17, old: 二宣子, new: 二子, reason: sbck-zuo and siku-zuo agree on this reading.}
paragraphs:
  - first: 010-77a.2
    last: 010-79a.1
    opening: 夏四月鄭
    vernacular: 夏季四月，鄭伯到晉國去，公孫段做贊禮，非常恭敬謙卑，禮儀沒有差錯。晉侯嘉許他，授給他策書，說：「你父親子豐對晉國有功勞，我聽說後沒有忘記。賜給你州縣的田地，用來酬報你家舊日的功勳。」公孫段拜了兩拜，叩頭到地，接受策書退出。君子說：「禮，大概是人最急需的吧！伯石那樣驕縱，在晉國行了一次禮，尚且得到福祿，何況始終守禮的人呢！《詩》說：『做人卻沒有禮，為什麼不快點死』，說的就是這個吧！」
    english: In summer, in the fourth month, the Earl of Zheng went to Jin. Gongsun Duan assisted him, very reverent and humble, without a fault in ritual. The Marquis of Jin commended him and handed him a tablet, saying, “Zifeng did Jin service. I have heard of it and have not forgotten. I grant you the lands of Zhou to reward your family’s old merit.” Boshi, that is, Gongsun Duan, bowed twice with his head to the ground, received the tablet, and left. The gentleman says, “Is not ritual a person’s most urgent need? Arrogant as Boshi was, he observed ritual once in Jin and carried off its reward. What then of one who observes it from beginning to end! The Songs say, ‘A man without ritual, why does he not quickly die?’ Is this not what they mean?”
    readings:
      - {lemma: 相, pinyin: xiàng}
      - {lemma: 女, pinyin: rǔ}
  - first: 010-79a.2
    last: 010-81a.1
    opening: 初州縣欒
    vernacular: 當初，州縣是欒豹的封邑。等到欒氏滅亡，范宣子、趙文子、韓宣子都想要它。文子說：「州本屬於溫，溫是我的縣。」兩位宣子說：「從郤稱把它分出來，已經傳了三家了。晉國分出來的縣不只是州，誰能照原樣去追討？」文子感到慚愧，就放棄了。那兩位說：「我們不能說著公正的話，卻把地給自己。」也都放棄了。等到文子執政，趙獲說：「可以把州縣拿過來了。」文子說：「退下！那兩位的話是合乎道義的。違背道義就有禍。我連自己的縣都治理不好，又要州縣做什麼，拿它來招禍嗎？君子說：『難的是不知道。知道了卻不照著做，沒有比這更大的禍了。』再有提州縣的，一定處死！」豐氏到晉國一向住在韓氏家裡，伯石得到州縣，是韓宣子替他請求的，為的是日後自己可以再把它拿過來。
    english: The district of Zhou had been Luan Bao’s town. When the Luans fell, Fan Xuanzi, Zhao Wenzi and Han Xuanzi all wanted it. Wenzi said, “It belonged to Wen, and Wen is my district.” The two Xuanzis said, “Since Xi Cheng separated it, it has passed through three hands. Zhou is not the only district in Jin to have been split off. Who could reclaim them all?” Embarrassed, Wenzi gave it up. The two said, “We cannot argue for what is right and then give it to ourselves,” and they gave it up too. When Wenzi headed the government, Zhao Huo said, “Now we can take Zhou.” Wenzi said, “Get out! What those two said was right, and to go against right is disaster. I cannot govern my own district. What use is Zhou, except to court disaster? The gentleman says, ‘Not knowing is the difficulty. To know and not comply is the greatest of disasters.’ Whoever mentions Zhou shall die!” The Fengs had long lodged with the Hans. When Boshi obtained Zhou, it was Han Xuanzi who asked for it on his behalf, so that he might later get it himself.
    readings:
      - {lemma: 稱, pinyin: chèn, reason: {zh: 人名, en: A personal name}}
      - {lemma: 舍, context: 乃舍, pinyin: shě}
      - {lemma: 舍, context: 皆舍, pinyin: shě}
      - {lemma: 為, context: 為其, pinyin: wèi}
  - first: 010-81a.2
    last: 010-83a.1
    opening: 五月叔弓
    vernacular: 五月，叔弓到滕國去，參加滕成公的葬禮，子服椒做副使。到了郊外，正遇上子服椒的父親懿伯的忌日，叔弓不肯進城。子服椒說：「辦公事只有公家的利益，沒有私人的忌諱。請讓我先進去。」就先住進了賓館。叔弓聽從了他。晉國的韓起到齊國為晉侯迎親。公孫蠆因為少姜曾經得寵，就用自己的女兒頂替齊侯的女兒，而把齊侯的女兒另嫁他人。有人對宣子說：「子尾欺騙晉國，晉國為什麼接受？」宣子說：「我想得到齊國的擁護，卻疏遠它的寵臣，寵臣還會來親近嗎？」
    english: In the fifth month Shu Gong went to Teng for the burial of Duke Cheng, with Zifu Jiao as his deputy. They reached the outskirts on the anniversary of the death of Jiao’s father Yibo, and Jingzi, that is, Shu Gong, would not enter. Huibo, that is, Jiao, said, “In public business there is the public interest, and no private observance. Let me go in first.” He went ahead and took up the lodging, and Jingzi followed. Han Qi of Jin went to Qi to fetch the bride. Because Shao Jiang had been a favorite, Gongsun Chai substituted his own daughter for the duke’s and married the duke’s elsewhere. Someone said to Xuanzi, “Ziwei is deceiving Jin. Why does Jin accept it?” Xuanzi said, “I want to win Qi. If I alienate its favorite, will he come over to us?”
    readings:
      - {lemma: 為, context: 為少, pinyin: wèi}
  - first: 010-83a.2
    last: 010-85a.1
    opening: 秋七月鄭
    vernacular: 秋季七月，鄭國的罕虎到晉國去，祝賀晉侯迎娶夫人，並且報告說：「楚國人因為敝國沒有去朝見新立的楚王，天天來責問。敝國如果去，就怕執事會說我們國君本來就有外心；如果不去，又有宋國那次盟約的規定。進退都是罪過。我們國君派我來陳述。」宣子讓叔向回答說：「貴國國君如果心裡有我們國君，人在楚國又有什麼妨害？那是履行宋國的盟約。貴國國君只要想著盟約，我們國君就知道可以免於罪過了。貴國國君如果心裡沒有我們國君，即使早晚光臨敝國，我們國君也會猜疑。貴國國君真有這份心，何必來告知呢。還是去吧！只要心裡有我們國君，在楚國就像在晉國一樣。」張趯派人對子太叔說：「自從您回去以後，小人就打掃先人留下的破屋，說：『您大概要來了。』現在來的卻是子皮，小人很失望。」子太叔說：「我地位低，不能來，這是由於敬畏大國、尊重夫人。況且您說過『你將沒有什麼事了』，我大概是沒事了。」
    english: 'In autumn, in the seventh month, Han Hu of Zheng went to Jin with congratulations on the new consort, and also reported, “Chu daily calls us to account for not attending its new king’s court. If we go, we fear your officers will say that our ruler has always had his heart elsewhere. If we do not, there is the covenant of Song. Either way we are at fault. Our ruler has sent me to lay this before you.” Xuanzi had Shuxiang reply, “If your ruler deigns to keep ours in mind, what harm is there in his being in Chu? It fulfills the covenant of Song. If he is mindful of the covenant, our ruler knows that he will escape blame. If he does not keep our ruler in mind, then even should he visit us morning and evening, our ruler would suspect him. If he truly has such a heart, why trouble to tell us? Let him go! So long as he keeps our ruler in mind, being in Chu is like being in Jin.” Zhang Ti sent word to Taishu: “Since you went home I have been sweeping my forebears’ humble cottage, saying, ‘He will be coming.’ Now it is Zipi who has come, and I am disappointed.” Taishu said, “My rank was too low for me to come. We stand in awe of the great state and honor its lady. Besides, you said, ‘You will have little to do.’ Perhaps it is coming true.”'
  - first: 010-85a.2
    last: 010-87a.1
    opening: 小邾穆公
    vernacular: 小邾穆公前來朝見，季武子想降低接待的規格。穆叔說：「不行；曹國、滕國和兩個邾國確實沒有忘記同我國的友好，恭敬地迎接他們，還怕他們有二心，反而貶低一個和睦的國家，怎麼迎接其他友好的國家？還是照舊接待，而且更恭敬些。《志》說：『能恭敬就沒有災禍。』又說：『恭敬地迎接來客，是上天所要賜福的。』」季孫聽從了。八月，舉行盛大的求雨祭，是因為天旱。
    english: Duke Mu of Lesser Zhu paid a court visit, and Ji Wuzi wanted to treat him as of lower rank. Mushu said, “No. Cao, Teng and the two Zhus have truly not forgotten our friendship. Even when we receive them with respect, we fear their defection. If we slight one friend, how shall we receive the rest? Treat him as before, with added respect. The Records say, ‘Be respectful, and there will be no disaster.’ They also say, ‘Heaven blesses those who receive visitors with respect.’” Jisun followed his advice. In the eighth month there was a great rain sacrifice because of drought.
    readings:
      - {lemma: 好, context: 好敬, pinyin: hào}
      - {lemma: 好, context: 好也, pinyin: hào}
  - first: 010-87a.2
    last: 010-88a.1
    opening: 齊侯田於
    vernacular: 齊侯在莒地打獵，盧蒲嫳來進見，流著淚請求說：「我的頭髮已經這樣又短又稀，我還能做什麼？」齊侯說：「好。我去告訴那兩位。」回去就告訴了他們。子尾想讓他回來，子雅不同意，說：「他頭髮短，心思卻很長，也許還要睡在我們的皮上呢。」九月，子雅把盧蒲嫳放逐到北燕。
    english: 'The Marquis of Qi was hunting at Ju when Lupu Pie presented himself, wept, and pleaded, “My hair is as short and thin as this. What could I do?” The marquis said, “Very well. I will tell the two ministers.” On returning he told them. Ziwei wanted to recall him, but Ziya refused: “His hair may be short, but his designs are very long. He may yet be sleeping on our hides.” In the ninth month Ziya banished Lupu Pie to Northern Yan.'
    readings:
      - {lemma: 見, pinyin: xiàn}
      - {lemma: 長, pinyin: cháng}
    variants:
      - lemma: 種種
        kind: textual
        text: 董董
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記徐邈本作「董董」，與「種種」同是形容頭髮短的疊詞。
          en: The Shiwen says Xu Miao’s text had 董董, another spelling of the doublet describing short hair.
  - first: 010-88a.2
    last: 010-91a.1
    opening: 燕簡公多
    vernacular: 燕簡公有很多寵臣，想除掉大夫們，改用他寵愛的人。冬季，燕國的大夫們聯合起來，殺了簡公的寵臣。簡公害怕，逃到齊國。《春秋》記載「北燕伯款出奔齊」，是歸罪於他。十月，鄭伯到楚國去，子產做贊禮。楚王設宴招待，吟誦《吉日》。宴會結束，子產就準備好打獵的用具，楚王和鄭伯在江南的雲夢澤打獵。齊國的公孫竈去世。司馬竈去見晏子，說：「又失去子雅了。」晏子說：「可惜啊！他的兒子子旗不能免禍，危險啊！姜姓削弱了，媯姓就要開始昌盛。惠公的兩個孫子都剛強明智時還可以維持，現在又少了一個，姜姓恐怕危險了！」
    english: Duke Jian of Yan had many favorites and wanted to remove the grandees and appoint these in their place. In winter the grandees of Yan banded together and killed his male favorites. Afraid, he fled to Qi. The Annals says, “Kuan, Earl of Northern Yan, fled to Qi,” to blame him. In the tenth month the Earl of Zheng went to Chu, assisted by Zichan. The Viscount of Chu feasted him and recited “An Auspicious Day.” After the feast Zichan got hunting gear ready, and the king took the earl hunting in the Meng marshes south of the Yangzi. Gongsun Zao of Qi died. Marshal Zao visited Yanzi and said, “Now we have lost Ziya too.” Yanzi said, “What a pity! Ziqi will not escape. It is perilous! The Jiang clan is weakening, and the Gui will begin to flourish. While Duke Hui’s two grandsons were strong and clear-sighted, we could manage. Now we are weaker by one. The Jiangs are in danger!”
    readings:
      - {lemma: 燕, context: 燕簡, pinyin: yān}
      - {lemma: 燕, context: 燕大, pinyin: yān}
      - {lemma: 比, pinyin: bì}
      - {lemma: 相, pinyin: xiàng}
      - {lemma: 喪, pinyin: sàng}
