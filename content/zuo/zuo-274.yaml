section: zuo-zhao
title: {zh: 魯昭公出奔, en: Duke Zhao of Lu Goes into Exile}
subtitle: {zh: 昭公二十五年, en: 'Duke Zhao, year 25 (517 BCE)'}
aliases: [季郈鬭雞, 昭公伐季氏, 僂句不欺, Lu Zhao Gong Chu Ben]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 一場鬥雞、幾樁家務糾紛，使怨恨季平子的人聚到魯昭公身邊。昭公攻進季家，卻拒絕對方一切求和的條件；叔孫、孟孫兩家權衡利害，轉而援救季氏，昭公從此流亡至死。子家羈每一次進言都對，每一次都不被採納。
  en: A cockfight and some household quarrels unite Ji Pingzi’s enemies around Duke Zhao. The duke storms his house and refuses every offer of surrender, until the other two great families decide that they cannot survive without the Jis. He never comes home. Notice Zijia Ji, always right and never heeded.
anthology: 魯昭公帶兵攻進季家，季平子登臺求饒，先請求查清罪名，再請求囚禁，最後只求帶五輛車出國，昭公一概不准。這時叔孫家的司馬問部下：有季氏和沒有季氏，哪樣對我們有利？大家說：沒有季氏，就沒有叔孫氏。他們殺了過去，孟孫家見狀也跟著動手。國君的士兵正脫了鎧甲蹲著休息，一衝就散，昭公只得出奔。
corrections:
  - {segment: 010-603a.2, old: 后, new: 郈, reason: sbck-zuo and siku-zuo agree on this reading.}
  - {segment: 010-603a.4, old: 后, new: 郈, reason: sbck-zuo and siku-zuo agree on this reading.}
  - {segment: 010-603a.6, old: 后, new: 郈, reason: sbck-zuo and siku-zuo agree on this reading.}
  - {segment: 010-604a.1, old: 后, new: 郈, reason: sbck-zuo and siku-zuo agree on this reading.}
  - {segment: 010-605a.25, old: 后, new: 郈, reason: sbck-zuo and siku-zuo agree on this reading.}
  - {segment: 010-605a.26, old: 后, new: 郈, reason: sbck-zuo and siku-zuo agree on this reading.}
  - {segment: 010-606a.33, old: 后, new: 郈, reason: sbck-zuo and siku-zuo agree on this reading.}
  - {segment: 010-607a.2, old: 后, new: 郈, reason: sbck-zuo and siku-zuo agree on this reading.}
  - {segment: 010-607a.25, old: 后, new: 郈, reason: sbck-zuo and siku-zuo agree on this reading.}
  - {segment: 010-612a.14, old: 護, new: 獲, reason: sbck-zuo and siku-zuo agree on this reading.}
  - {segment: 010-612a.29, old: 衹, new: 祇, reason: Standard form of 祇 (only).}
retained:
  - {segment: 010-612a.14, text: 沒, reason: 沒 and 歿 are interchangeable.}
paragraphs:
  - first: 010-602a.2
    last: 010-602a.21
    opening: 初季公鳥
    vernacular: 當初，季公鳥娶了齊國鮑文子的女兒，生了一個兒子。公鳥死後，他的弟弟季公亥和公思展以及公鳥的家臣申夜姑管理他的家務。後來公鳥的妻子季姒和管伙食的檀私通，心裡害怕，就讓婢女打自己，再把傷給秦遄的妻子看，說：「公若想要我陪他，我不答應，他就打我。」又向公甫訴說：「公思展和申夜姑要脅迫我。」秦遄的妻子把這事告訴了公之。公之和公甫告訴季平子，平子把公思展拘禁在卞地，又抓了申夜姑，準備殺他。
    english: Earlier, Ji Gongniao had married a daughter of Bao Wenzi of Qi and had a son. When Gongniao died, Ji Gonghai, Gongsi Zhan and Gongniao’s retainer Shen Yegu managed his household. Then his widow Ji Si had an affair with the cook Tan and grew afraid. She had her maid beat her and showed the marks to Qin Chuan’s wife, saying, “Gongruo wanted to have me. I refused, and he beat me.” Gongruo was Gonghai. She also complained to Gongfu, “Zhan and Yegu are trying to coerce me.” Qin Chuan’s wife told Gongzhi, and Gongzhi and Gongfu told Pingzi. Pingzi confined Zhan at Bian and arrested Yegu, meaning to kill him.
    readings:
      - {lemma: 相, pinyin: xiàng}
      - {lemma: 要, pinyin: yāo}
    variants:
      - lemma: 夜
        context: 申夜
        kind: textual
        text: 射
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本把申夜姑的名字寫作「射姑」，「射」古有「夜」音。
          en: The Shiwen records his name as 射姑; 射 had an old reading like 夜.
  - first: 010-602a.22
    last: 010-604a.1
    opening: 公若泣而
    vernacular: 公若流著淚哀憐他說：「殺這個人，就是殺我。」準備替他求情，平子叫僮僕不要讓公若進來，直到中午他也沒能求情。執刑的官吏來請示，公之讓他趕快把申夜姑殺了。所以公若怨恨平子。季氏和郈氏鬥雞，季氏給雞套上護甲，郈氏給雞裝上金屬的爪子。平子發怒，侵佔郈氏的地方擴建自己的住宅，還責備郈氏。所以郈昭伯也怨恨平子。
    english: Gongruo wept for him and said, “To kill him is to kill me.” He went to plead for him, but Pingzi had a page keep him out, and by noon he had still not been able to plead. When the officer came for orders, Gongzhi told him to kill Yegu at once. So Gongruo resented Pingzi. The Jis and the Hous had a cockfight. The Jis put armor on their cock, and the Hous gave theirs metal spurs. Pingzi was angry, extended his mansion onto Hou land, and rebuked them besides. So Hou Zhaobo also resented Pingzi.
    readings:
      - {lemma: 內, pinyin: nà}
    variants:
      - lemma: 介
        kind: textual
        text: 芥
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「芥」，舊說是把芥末撒在雞翅上；作「介」則是給雞披甲。
          en: The Shiwen records 芥, explained as mustard powder dusted on the wings; 介 means armoring the bird.
  - first: 010-604a.2
    last: 010-605a.6
    opening: 臧昭伯之
    vernacular: 臧昭伯的堂弟臧會在臧家進讒言，然後逃到季氏那裡。臧氏去抓他。平子發怒，拘禁了臧氏的家臣之長。將要在襄公廟舉行禘祭，跳萬舞的只有兩個人，其餘的都到季氏家裡去跳了。臧孫說：「這叫作不能在先君的廟裡酬答先君的功勞。」大夫們於是都怨恨平子。公若獻給昭公的兒子公為一張弓，並且和他到外面射箭，商量除掉季氏。公為告訴了弟弟公果、公賁。公果、公賁讓侍從僚柤去告訴昭公。
    english: Hui, a cousin of Zang Zhaobo, had spread slander in the Zang house and taken refuge with the Jis. The Zangs seized him there. Pingzi was angry and arrested their chief retainer. When the di sacrifice was to be offered to Duke Xiang, there were only two men for the Wan dance; the rest were dancing at the Ji house. Zangsun said, “This is what is called being unable to honor our former ruler in his own temple.” So the grandees came to resent Pingzi. Gongruo presented a bow to the duke’s son Gongwei, went out shooting with him, and plotted to remove the Jis. Gongwei told Gongguo and Gongbi, who had the attendant Liao Zha tell the duke.
    readings:
      - {lemma: 從, pinyin: zòng}
    variants:
      - lemma: 侍
        kind: textual
        text: 寺
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「寺人」，那麼傳話的僚柤就是宦官。
          en: The Shiwen records 寺人, which would make the go-between a eunuch.
  - first: 010-605a.7
    last: 010-606a.1
    opening: 公寢將以
    vernacular: 昭公正躺著，拿起戈要打他，他就跑了。昭公說：「抓住他！」卻也沒有正式下令。僚柤害怕，不敢出門，幾個月不去見昭公。昭公並不生氣。他們又讓他去說，昭公拿著戈嚇唬他，他又跑了。再讓他去說，昭公說：「這不是小人該管的事。」公果親自去說，昭公把這事告訴臧孫，臧孫認為難辦。告訴郈孫，郈孫認為可以，極力慫恿。告訴子家懿伯。懿伯說：「說壞話的人拿國君去碰運氣，事情如果不成，國君承受惡名，不能這樣做。國君已經幾代丟開百姓了，想求得成功，是沒有把握的。況且政權在人家手裡，恐怕很難圖謀。」昭公讓他退下。他說：「臣已經聽到這件事了，話如果洩露出去，臣不得好死。」就住在昭公宮裡。
    english: The duke was in bed and made to strike him with a halberd, and he ran. The duke said, “Seize him!” but issued no order. He was afraid and did not go out or appear for several months. The duke was not angry. They sent him to speak again. The duke took up a halberd to frighten him, and he ran. They sent him again, and the duke said, “This is no matter for a petty man.” Gongguo then spoke himself. The duke told Zangsun, who thought it difficult. He told Housun, who thought it could be done and urged him on. He told Zijia Yibo, who said, “Slanderers are gambling with you, my lord. If it fails, you will bear the blame. It must not be done. After neglecting the people for several generations, you cannot be sure of success. Besides, he has the government. It will be hard to plot against him.” The duke dismissed him. He objected, “I have now heard your plans. If word leaks out, I shall not die a natural death.” So he lodged in the palace.
    readings:
      - {lemma: 見, pinyin: xiàn}
      - {lemma: 徼, pinyin: jiǎo}
      - {lemma: 舍, pinyin: shě}
  - first: 010-606a.2
    last: 010-607a.2
    opening: 叔孫昭子
    vernacular: 叔孫昭子到闞地去了，昭公住在長府。九月戊戌日，攻打季氏，在大門口殺了公之，攻了進去。平子登上高臺請求說：「國君沒有查清臣的罪過，就派官吏用武力討伐臣，臣請求到沂水邊等候審查。」昭公不答應。請求囚禁在費邑，不答應。請求帶五輛車逃亡，也不答應。子家子說：「國君還是答應他吧！政令從他那裡發出已經很久了，貧苦的百姓很多靠他吃飯，做他黨羽的人很多。太陽落山以後會不會有壞人起事，還不知道。眾人的怒氣不能讓它積蓄，積蓄而不處理，就會越積越深。怒氣積深了，百姓就會生出異心。生出異心，有同樣要求的人就會聯合。國君一定會後悔！」昭公不聽。郈孫說：「一定要殺了他。」昭公派郈孫去迎請孟懿子。
    english: Shusun Zhaozi had gone to Kan, and the duke was staying at the Long Treasury. In the ninth month, on the day wuxu, he attacked the Jis, killed Gongzhi at the gate, and went in. Pingzi climbed a terrace and pleaded, “Without investigating my offense, you have sent your officers to punish me with weapons. Let me wait by the Yi River while it is investigated.” The duke refused. He asked to be confined at Bi, and was refused. He asked to go into exile with five chariots, and was refused. Zijiazi said, “Grant it, my lord! Orders have long come from him. Many of the poor get their food from him, and his followers are numerous. There is no knowing what mischief may arise after sunset. The anger of the multitude must not be stored up. Stored and not dealt with, it will ferment. When it ferments, the people will get ideas, and when they do, those who want the same thing will unite. You are sure to regret it!” He would not listen. Housun said, “You must kill him.” The duke sent Housun to fetch Meng Yizi.
    readings:
      - {lemma: 長, pinyin: cháng}
      - {lemma: 費, pinyin: bì}
      - {lemma: 乘, pinyin: shèng}
  - first: 010-607a.3
    last: 010-608a.1
    opening: 叔孫氏之
    vernacular: 叔孫氏的司馬鬷戾對部眾說：「怎麼辦？」沒有人回答。他又說：「我是家臣，不敢過問國家大事。有季氏和沒有季氏，哪一樣對我們有利？」大家都說：「沒有季氏，就沒有叔孫氏。」鬷戾說：「那麼就去救他吧！」率領部眾前去，攻破西北角衝了進去。昭公的士兵正脫下鎧甲，拿著箭筒蓋蹲在地上，就被趕跑了。孟氏派人登上西北角，瞭望季氏那邊。看見叔孫氏的旗幟，回來報告。孟氏抓住郈昭伯，在南門的西邊殺了他，接著攻打昭公的士兵。子家子說：「讓臣子們假裝是劫持國君的人，背著罪名出逃，國君留下來。意如今後事奉國君，不敢不改變態度。」昭公說：「我忍受不了。」他和臧孫到先君的墓前商量，就出走了。
    english: Zong Li, marshal of the Shusuns, asked his men, “What shall we do?” No one answered. He said, “I am a family retainer and dare not concern myself with the state. Which is better for us, to have the Jis or not?” They all said, “Without the Jis there will be no Shusuns.” Zong Li said, “Then let us save them!” He led his men there, broke through the northwest corner, and went in. The duke’s men had taken off their armor and were squatting with their quiver lids in their hands, and he drove them off. The Mengs sent a man up their northwest corner to watch the Ji house. He saw the Shusun banners and reported it. The Mengs seized Hou Zhaobo, killed him west of the south gate, and attacked the duke’s men. Zijiazi said, “Let us officers pretend that we forced you, and leave bearing the guilt, while you stay. Yiru will not dare fail to change the way he serves you.” The duke said, “I cannot bear it.” He went with Zangsun to the ducal tombs to take counsel, and then left.
  - first: 010-608a.2
    last: 010-608a.26
    opening: 己亥公孫
    vernacular: 己亥日，昭公出走到齊國，停留在陽州。齊侯準備到平陰慰問昭公，昭公卻先到了野井。齊侯說：「這是寡人的罪過。讓官吏在平陰等候，是因為那裡離您近。」《春秋》記載：「公孫于齊，次于陽州。齊侯唁公于野井」，這是合於禮的。將要有求於人，就先表示謙下，這是禮當中的好事。齊侯說：「從莒國的邊界以西，請讓我送上一千個社，等候君侯的命令。寡人將率領敝國的軍隊跟隨執事，一切聽從吩咐。君侯的憂患，就是寡人的憂患。」
    english: On the day jihai the duke withdrew to Qi and stopped at Yangzhou. The Marquis of Qi was going to console him at Pingyin, but the duke came ahead to Yejing. The marquis said, “The fault is mine. I had my officers wait at Pingyin because it was near you.” The Annals says, “The duke withdrew to Qi and stopped at Yangzhou. The Marquis of Qi consoled the duke at Yejing.” This accorded with ritual. To humble oneself first when about to ask something of another is a good thing in ritual. The marquis said, “Let me give you a thousand hamlets west of the Ju border, while I await your orders. I shall lead our poor levies after your officers and do whatever you command. Your sorrow is my sorrow.”
    readings:
      - {lemma: 孫, context: 亥公孫, pinyin: xùn}
      - {lemma: 為, pinyin: wèi}
      - {lemma: 孫, context: 曰公孫, pinyin: xùn}
      - {lemma: 將, context: 將帥, pinyin: jiāng}
  - first: 010-608a.27
    last: 010-609a.8
    opening: 公喜子家
    vernacular: 昭公很高興。子家子說：「上天的福祿不會再來一次。上天如果賜福給國君，也不會超過周公。有魯國就足夠了。失去魯國，卻帶著一千個社做別人的臣子，誰還會幫您復位？況且齊君沒有信用，不如早些到晉國去。」昭公不聽。臧昭伯率領隨從的人準備結盟，盟書上說：「合力同心，好惡一致。分清誰有罪、誰無罪，緊緊跟隨國君，不許內外通消息！」
    english: The duke was delighted. Zijiazi said, “Heaven’s bounty does not come twice. If Heaven blesses you, it will not be beyond what it gave the Duke of Zhou. Lu is enough. If you lose Lu and become another’s subject with a thousand hamlets, who will restore you? Besides, the ruler of Qi is faithless. Better go to Jin soon.” He was not heeded. Zang Zhaobo led the duke’s followers in preparing a covenant, whose text said, “We join our strength with one mind, and share our loves and hates. We affirm who is guilty and who is not. We cleave to the duke and will have no dealings between outside and inside!”
    readings:
      - {lemma: 從, context: 從者, pinyin: zòng}
  - first: 010-609a.9
    last: 010-610a.12
    opening: 以公命示
    vernacular: 他們用昭公的名義把盟書給子家子看。子家子說：「像這樣，我不能參加盟誓。我沒有才能，不能和各位同心，而且認為大家都有罪。我也許要溝通內外，還想離開國君去奔走。各位喜歡流亡而厭惡安定，我怎麼能和你們相同？使國君陷入危難，還有比這更大的罪嗎？溝通內外而離開國君，國君就能早日回國，為什麼不溝通？又死守著什麼呢？」就沒有參加盟誓。昭子從闞地回來，去見平子。平子叩頭說：「您要我怎麼辦？」昭子說：「人誰不死？您因為驅逐國君而出了名，子子孫孫都不會忘記，不是很可悲嗎？我能拿您怎麼辦？」
    english: They showed it to Zijiazi in the duke’s name. He said, “On these terms I cannot swear. Lacking ability, I cannot be of one mind with you, and I think that all are guilty. I may want to have dealings between outside and inside, and to leave the ruler’s side. You love exile and hate a settlement. How can I share that? What guilt is greater than plunging the ruler into trouble? If I deal with both sides and leave him to do so, he will soon go home. Why not have dealings? What are you holding out for?” So he took no part in the covenant. Zhaozi returned from Kan and went to see Pingzi. Pingzi knocked his forehead on the ground and said, “What will you do with me?” Zhaozi said, “Who does not die? You have made your name by expelling your ruler, and your descendants will not live it down. Is that not sad? What can I do with you?”
    readings:
      - {lemma: 好, pinyin: hào}
      - {lemma: 惡, pinyin: wù}
      - {lemma: 與, context: 與盟, pinyin: yù}
  - first: 010-610a.13
    last: 010-611a.1
    opening: 平子曰苟
    vernacular: 平子說：「如果能讓我改過，重新事奉國君，那就是所謂使死人復活、白骨長肉了。」昭子到齊國去見昭公，和昭公談話。子家子下令，凡是到昭公住處來的人都抓起來，以防洩密。昭公和昭子在帳幕裡談話，昭子說：「我將安定眾人，迎接國君回國。」昭公的隨從想殺昭子，埋伏在路上。左師展報告了昭公，昭公讓昭子繞道鑄地回去。平子卻改變了主意。冬季十月辛酉日，昭子在寢室裡齋戒，讓祝官為自己求死。戊辰日，他去世了。左師展準備帶著昭公騎馬回國，昭公的隨從把他抓了起來。
    english: Pingzi said, “If you enable me to serve the ruler anew, it will be what is called bringing the dead to life and putting flesh on bones.” Zhaozi went to the duke in Qi and talked with him. Zijiazi ordered anyone approaching the duke’s lodging to be seized. The duke and Zhaozi talked inside a tent, and Zhaozi said, “I shall calm the people and bring you back.” The duke’s followers meant to kill Zhaozi and lay in wait on the road. Zuoshi Zhan told the duke, who had Zhaozi return by way of Zhù. But Pingzi had changed his mind. In winter, in the tenth month, on the day xinyou, Zhaozi purified himself in his chamber and had his invocators pray for his death. On the day wuchen he died. Zuoshi Zhan was going to take the duke home on horseback, but the duke’s followers seized him.
    readings:
      - {lemma: 齊, context: 齊於, pinyin: zhāi}
    variants:
      - lemma: 齊
        context: 齊於
        kind: textual
        text: 齋
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「齋」，可知昭子是在寢室齋戒。
          en: The Shiwen records 齋, showing that Zhaozi was purifying himself.
  - first: 010-611a.2
    last: 010-612a.1
    opening: 壬申尹文
    vernacular: 壬申日，尹文公從鞏地渡過雒水，放火攻打東訾，沒有攻下。
    english: On the day renshen, Duke Wen of Yin crossed the river at Gong and set fire to Dongzi, but did not take it.
  - first: 010-612a.2
    last: 010-613a.1
    opening: 十一月宋
    vernacular: 十一月，宋元公為了昭公的緣故準備到晉國去，夢見太子欒在宗廟即位，自己和平公穿著朝服輔佐他。早晨，他召見六卿。元公說：「寡人沒有才能，不能事奉父兄，使各位憂慮，這是寡人的罪過。如果託各位的福，能夠保全頭頸而死，那麼用來墊放屍骨的棺木，請不要達到先君的規格。」仲幾回答說：「國君如果為了國家，自己減少宴飲娛樂，群臣不敢過問。至於宋國的法制，生前死後的規格，先君已經有成命了，群臣用生命來遵守，不敢違背。臣子失職，常法是不赦免的。臣不願這樣去死，國君的命令只能不被執行了。」宋公就動身了。己亥日，死在曲棘。
    english: In the eleventh month Duke Yuan of Song was about to go to Jin on the duke’s behalf. He dreamed that his heir Luan acceded in the temple, and that he and Duke Ping, in court dress, assisted him. In the morning he summoned the six ministers and said, “Lacking ability, I could not serve my elders and have caused you sorrow. That is my fault. If by your blessing I keep my head and neck and die in peace, let the boards that support my body not equal those of the former rulers.” Zhong Ji replied, “If for the sake of the altars you privately reduce your own pleasures, we dare not interfere. But as to the laws of Song and the standards for the living and the dead, the former rulers have given their commands. We will keep them with our lives and dare not let them fall. For a minister who fails in his duty, the regular punishment allows no pardon. I cannot bear to die so, and your command would only be dishonored.” The duke set out, and on the day jihai died at Quji.
    readings:
      - {lemma: 為, context: 為公, pinyin: wèi}
      - {lemma: 相, pinyin: xiàng}
      - {lemma: 祇, pinyin: zhǐ, reason: {zh: 副詞，只是、僅僅。, en: 'An adverb: only, merely.'}}
  - first: 010-613a.2
    last: 010-614a.1
    opening: 十二月庚
    vernacular: 十二月庚辰日，齊侯出兵包圍鄆邑。
    english: In the twelfth month, on the day gengchen, the Marquis of Qi besieged Yun.
  - first: 010-614a.2
    last: 010-615a.1
    opening: 初臧昭伯
    vernacular: 當初，臧昭伯到晉國去，臧會偷了他的寶龜僂句，用來占卜該誠實還是該欺詐，結果欺詐吉利。臧氏的家臣之長要到晉國去問候，臧會請求讓自己去。昭伯問起家裡的事，他都一一回答。問到妻子和同母弟叔孫，他就不回答。再三問，還是不回答。昭伯回國，到了郊外，臧會去迎接。再問，他還像先前一樣。昭伯到了都城，住在外面查訪，發現根本沒有什麼事。就把臧會抓起來要處罰，臧會逃脫，跑到郈邑。郈魴假讓他在那裡做管理市場的官。他到季氏家去送帳簿，臧氏派五個人拿著戈和盾埋伏在桐汝的里門，臧會出來，就去追他，他轉身往回跑，在季氏的中門外被抓住。平子發怒說：「為什麼帶著兵器進我的門？」就拘禁了臧氏的家臣之長。季、臧兩家從此結怨。等到昭伯跟隨昭公出走，平子就立臧會為臧氏的繼承人。臧會說：「僂句沒有騙我。」
    english: Earlier, when Zang Zhaobo went to Jin, Zang Hui stole his precious tortoise Lüju and divined whether to be honest or false. Falseness was auspicious. The Zangs’ chief retainer was going to Jin to inquire after his master, and Hui asked to go. Zhaobo asked about the household, and he answered everything, but when it came to his wife and his full brother Shusun, he did not answer. Asked again and again, he did not answer. On Zhaobo’s return Hui met him in the outskirts. He was asked, and did as before. On arriving, Zhaobo lodged outside and investigated, and there was nothing in it. He seized Hui to punish him, but he escaped and fled to Hou, where Fang Jia made him superintendent of the market. When he brought his accounts to the Jis, the Zangs had five men with halberds and shields hide at the gate of Tongru ward. Hui came out and they chased him. He ran back, and they caught him outside the Jis’ middle gate. Pingzi said angrily, “Why have you entered my gate with weapons?” and arrested the Zangs’ chief retainer. So there was ill will between Ji and Zang. When Zhaobo followed the duke, Pingzi established Zang Hui. Hui said, “Lüju did not deceive me.”
    readings:
      - {lemma: 句, context: 句以, pinyin: jù, reason: {zh: 人名, en: A personal name}}
      - {lemma: 賈, pinyin: jià}
      - {lemma: 句, context: 句不, pinyin: jù, reason: {zh: 人名, en: A personal name}}
  - first: 010-615a.2
    last: 010-616a.1
    opening: 楚子使薳
    vernacular: 楚王派薳射在州屈築城，讓茄地的人回去居住；在丘皇築城，把訾地的人遷去。又派熊相禖修築巢邑的外城，季然修築卷邑的外城。子太叔聽說後說：「楚王快要死了。使百姓不能安居在自己的土地上，百姓一定憂愁，憂愁將會落到楚王身上，他不能長久了。」
    english: The Viscount of Chu had Wei Ye wall Zhouqu and return the people of Jia there, and wall Qiuhuang and move the people of Zi there. He had Xiong Xiangmei build an outer wall at Chao, and Ji Ran at Quan. Hearing of it, Zitaishu said, “The king of Chu is going to die. If he does not let the people rest on their land, they are sure to be troubled, and their trouble will reach him. He cannot last long.”
    readings:
      - {lemma: 射, pinyin: yè, reason: {zh: 人名, en: A personal name}}
      - {lemma: 茄, pinyin: jiā, reason: {zh: 地名, en: A place name}}
      - {lemma: 相, pinyin: xiàng}
      - {lemma: 卷, pinyin: quán, reason: {zh: 地名, en: A place name}}
