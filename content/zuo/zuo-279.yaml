section: zuo-zhao
title: {zh: 費無極讒郤宛, en: Fei Wuji Slanders Xi Wan}
subtitle: {zh: 昭公二十七年, en: 'Duke Zhao, year 27 (515 BCE)'}
aliases: [郤宛之難, 費無極之死, 扈之會, Fei Wu Ji Chan Xi Wan]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 費無極兩頭傳話，教郤宛在門口擺出兵器作禮物，再告訴令尹那是伏兵，一個正直的大夫就此滅族。國人寧可獲罪也不肯放火，怨言不止，終於迫使令尹殺了這個讒人。中間穿插晉卿受賄，使魯昭公回國的希望落空。
  en: Fei Wuji advises an honest man to display weapons as a gift for the prime minister, then reports them as an ambush. The townspeople refuse to burn the victim’s house, and their outcry finally brings down the slanderer. In between, a bribed Jin minister talks the allies out of restoring Lu’s exiled duke.
anthology: 費無極對令尹說郤宛要請他喝酒，又對郤宛說令尹要來做客，喜歡兵器，最好擺幾件在門口。到了那天，他卻跑去告訴令尹：門口藏著甲兵，千萬別去。令尹派人一看，果然不假，便下令燒掉郤家。郤宛自殺了，百姓被逼著拿來柴草，卻都扔在地上不肯點火。怨言越傳越廣，令尹最後只好殺了費無極。
corrections:
  - {segment: 010-660a.13, old: 烏呼, new: 嗚呼, reason: sbck-zuo and siku-zuo agree on this reading.}
  - {segment: 010-661a.32, old: 無及, new: 無極, reason: sbck-zuo and siku-zuo agree on this reading.}
  - {segment: 010-661a.39, old: 族。, new: 族，, reason: Punctuation follows the corrected wording.}
  - {segment: 010-661a.40, old: 三族、, new: '', reason: 'Repeated phrase, absent from sbck-zuo and siku-zuo.'}
  - {segment: 010-661a.21, old: 喪太子, new: 喪大子, reason: The heir is written 大子 throughout this text.}
paragraphs:
  - first: 010-658a.2
    last: 010-658a.29
    opening: 郤宛直而
    vernacular: 郤宛正直而溫和，國都的人都喜歡他。鄢將師做右領，和費無極勾結，憎恨郤宛。令尹子常貪財而聽信讒言，無極就在他面前誣陷郤宛，先對子常說：「郤宛想請您喝酒。」又對郤宛說：「令尹想到您家裡喝酒。」郤宛說：「我是地位低下的人，不值得令尹屈駕。令尹如果一定要光臨，恩惠就太大了，我沒有東西可以酬謝，怎麼辦？」無極說：「令尹喜歡鎧甲兵器，您拿出來，我替您挑選。」他挑了五副鎧甲、五件兵器，說：「放在門口。令尹來了，一定會觀看，您就趁機送給他。」
    english: Xi Wan was upright and mild, and the people of the capital liked him. Yan Jiangshi, commander of the right, was in league with Fei Wuji and hated him. The prime minister Zichang was greedy and believed slander. To ruin Xi Wan, Wuji told Zichang, “Zi’e wants to give you a drinking party.” He then told Zi’e, that is, Xi Wan, “The prime minister wants to drink at your house.” Zi’e said, “I am a lowly man, not worth his condescension. If he insists on coming, it will be a very great kindness, and I have nothing to give in return. What shall I do?” Wuji said, “He likes armor and weapons. Bring yours out, and I will choose.” He picked five suits of armor and five weapons and said, “Put them at the gate. When he comes, he is sure to look at them, and you can then present them.”
    readings:
      - {lemma: 比, pinyin: bì}
      - {lemma: 飲, context: 飲子, pinyin: yìn}
      - {lemma: 好, pinyin: hào}
  - first: 010-658a.30
    last: 010-658a.55
    opening: 及饗日帷
    vernacular: 到了宴請那天，郤宛把鎧甲兵器放在門左邊的帷帳裡。無極對令尹說：「我差點害了您。郤宛要對您不利，鎧甲已經放在門口了。您一定不要去！況且這次戰役，本來可以在吳國身上得逞。郤宛收了賄賂才撤兵；又迷惑各位將領，讓他們退兵，說『趁人內亂不吉利』。吳國趁我們的喪事，我們趁他們的內亂，不也是可以的嗎？」令尹派人到郤家察看，果然有鎧甲。他就不去，召來鄢將師，把這事告訴他。鄢將師退下，就下令攻打郤家，並且放火燒掉。郤宛聽到消息，就自殺了。
    english: On the day of the feast they were placed behind a curtain to the left of the gate. Wuji told the prime minister, “I nearly brought disaster on you. Zi’e means you harm. The armor is at his gate. On no account go! Besides, in the recent campaign we could have had our way with Wu. Zi’e took a bribe and withdrew. He also misled the other commanders into retreating, saying, ‘It is unlucky to take advantage of disorder.’ Wu took advantage of our mourning. Why should we not take advantage of its disorder?” The prime minister sent to look at the Xi house, and there was the armor. He did not go, but summoned Yan Jiangshi and told him. Jiangshi withdrew and ordered that the Xi house be attacked and burned. When Zi’e heard, he killed himself.
  - first: 010-658a.56
    last: 010-659a.1
    opening: 國人弗爇
    vernacular: 國都的人不肯放火，鄢將師下令說：「不燒郤家的，和他同罪。」有人拿來一張草苫，有人拿來一把禾稈，國都的人都把它們扔掉，終究沒有燒起來。令尹派人放火燒了，把郤氏的族人、親黨全部消滅，又殺了陽令終和他的弟弟完、佗，以及晉陳和他的子弟。晉陳的族人在國都裡呼喊說：「鄢氏、費氏以君王自居，專權禍害楚國，削弱孤立王室，蒙蔽君王和令尹來為自己謀利，令尹完全相信他們了，國家將怎麼辦？」令尹為此很苦惱。
    english: 'The people of the capital would not burn it. An order was issued: “Whoever does not burn the Xi house shares its guilt.” Some took a mat of thatch and some a handful of straw, but they threw them down, and it was not burned. The prime minister had it fired, and wiped out the Xi clan and its associates. He killed Yang Lingzhong with his younger brothers Wan and Tuo, and Jin Chen with his sons and brothers. Jin Chen’s kinsmen cried through the capital, “Yan and Fei think themselves kings. They usurp power to Chu’s ruin, weaken and isolate the royal house, and deceive the king and prime minister for their own profit. The prime minister believes them entirely. What will become of the state?” The prime minister was distressed.'
  - first: 010-659a.2
    last: 010-659a.25
    opening: 秋會于扈
    vernacular: 秋季，各國在扈地會見，下令戍守成周，並且商量送昭公回國。宋國、衛國都認為送昭公回國有利，堅決請求。范獻子收了季孫的財物，對司城子梁和北宮貞子說：「季孫不知道自己有什麼罪，國君就去攻打他。他請求囚禁，請求逃亡，當時都得不到允許，國君又沒能取勝，是自己出走的。難道沒有準備卻能趕走國君嗎？季氏能夠恢復，是上天救了他。上天平息了國君部下的怒氣，又啟發了叔孫氏的心意。不然，哪有攻打別人，卻脫下鎧甲、拿著箭筒蓋玩耍的？叔孫氏怕禍患蔓延，自願和季氏站在一起，這是天意。
    english: In autumn they met at Hu to order the garrisoning of Zhou, and also to plan the duke’s restoration. Song and Wey both saw advantage in restoring him and pressed for it. Fan Xianzi had taken a bribe from Jisun, and told Ziliang, minister of works, and Beigong Zhenzi, “Jisun did not know what his offense was when his ruler attacked him. He asked to be confined and asked to go into exile, and got neither. The ruler then failed and left of his own accord. Could a man with no preparations have expelled his ruler? The Jis’ recovery was Heaven’s rescue. It calmed the anger of the duke’s men and moved the Shusuns’ hearts. Otherwise, how could men making an attack take off their armor and play about with their quiver lids? The Shusuns feared that the disaster would spread and joined the Jis of themselves. That was the Way of Heaven.
    readings:
      - {lemma: 夫, pinyin: fú}
      - {lemma: 說, pinyin: tuō}
    variants:
      - lemma: 說
        kind: loan
        text: 脫
        note:
          zh: 「說」通「脫」，「說甲」就是脫下鎧甲。
          en: '說 stands for 脫: “to take off” armor.'
  - first: 010-659a.26
    last: 010-660a.1
    opening: 魯君守齊
    vernacular: 「魯君守在齊國求助，三年也沒有成功。季氏很得民心，淮夷親附他，他有十年的儲備，有齊國、楚國的支援，有上天的贊助，有百姓的幫助，有堅守的決心，有諸侯一樣的權勢，卻不敢公開使用，事奉國君就像國君還在國內一樣。所以我認為這事難辦。兩位都是為國家打算的人，想送魯君回國，這也是我的願望，請讓我跟隨兩位去包圍魯國。不成功，就死在那裡。」兩人害怕了，都推辭了。范獻子於是辭退各小國，回報晉君說事情難辦。
    english: “The ruler of Lu has waited on Qi for three years without success. The Jis have the people firmly with them, and the Huai Yi support them. They have supplies for ten years, the backing of Qi and Chu, the assistance of Heaven and the help of the people. They have the resolve to hold out and the power of a state, yet dare not flaunt it, and serve their ruler as if he were at home. So I think it difficult. You two are both statesmen, and you want to restore the ruler of Lu. That is my wish too. Let me follow you to besiege Lu. If we fail, we shall die there.” The two were frightened and declined. He then dismissed the small states and reported that it was too difficult.
  - first: 010-660a.2
    last: 010-661a.1
    opening: 孟懿子陽
    vernacular: 孟懿子、陽虎攻打鄆邑，鄆邑的人準備迎戰。子家子說：「天命無可懷疑已經很久了，使國君流亡的，一定就是這些人。上天已經降禍給他，卻要自己求福，不是很難嗎！如果還有鬼神，這一仗必敗。唉！沒有希望了吧！恐怕要死在這裡了吧！」昭公派子家子到晉國去。昭公的部下在且知戰敗。
    english: Meng Yizi and Yang Hu attacked Yun, and the men there prepared to fight. Zijiazi said, “Heaven’s decree has long been beyond doubt. It is surely this crowd that will keep our ruler in exile. When Heaven has sent him disaster, is it not hard to make his own good fortune? If there are spirits, this is sure to be a defeat. Alas! There is no hope! We shall die here!” The duke sent Zijiazi to Jin. The duke’s men were defeated at Juzhi.
    readings:
      - {lemma: 且, pinyin: jū, reason: {zh: 地名, en: A place name}}
  - first: 010-661a.2
    last: 010-661a.29
    opening: 楚郤宛之
    vernacular: 楚國郤宛遇害以後，國內的議論沒有停止，凡是進獻祭肉的人沒有不指責令尹的。沈尹戌對子常說：「左尹和中廄尹，沒有人知道他們有什麼罪，您卻殺了他們，招來怨言，到現在還沒有停止。我很不明白：仁愛的人，即使殺人可以堵住指責，尚且不做；如今您殺人卻招來指責，又不想辦法，不是很奇怪嗎！那個費無極，是楚國專說壞話的人，百姓沒有不知道的。他除掉朝吳，趕走蔡侯朱，使太子建喪命，殺死連尹伍奢，遮蔽君王的耳目，使他聽不清、看不明。不然，以平王的溫和仁惠、恭敬節儉，只有超過成王、莊王，沒有比不上的。
    english: After the destruction of Xi Wan, talk in the Chu capital did not cease, and everyone who presented sacrificial meat reviled the prime minister. Xu, governor of Shen, told Zichang, “No one knows what the governor of the left and the governor of the central stables were guilty of. Yet you killed them and stirred up complaints that have not ceased to this day. I am puzzled. A benevolent man would not kill even to stop complaints. You kill and stir them up, and take no thought about it. Is that not strange? Wuji is Chu’s great slanderer, as all the people know. He removed Zhao Wu, expelled Zhu, Marquis of Cai, destroyed the heir Jian, and killed the court officer Wu She. He screened the king’s ears and eyes so that he could not hear or see clearly. Otherwise King Ping, with his mildness, kindness, respect and frugality, would have surpassed Cheng and Zhuang and fallen short in nothing.
    readings:
      - {lemma: 夫, context: 夫左, pinyin: fú}
      - {lemma: 夫, context: 夫無, pinyin: fú}
      - {lemma: 朝, pinyin: zhāo, reason: {zh: 姓氏, en: A surname}}
      - {lemma: 喪, pinyin: sàng}
      - {lemma: 屏, pinyin: bǐng}
  - first: 010-661a.30
    last: 010-662a.1
    opening: 所以不獲
    vernacular: 「他之所以得不到諸侯，就是因為親近無極。現在又殺了三個無罪的人，引起極大的指責，幾乎要連累到您了。您如果不想辦法，還要您這個令尹做什麼？那個鄢將師假傳您的命令，滅了三個家族，他們都是國家的良臣，在職位上沒有過錯。吳國剛有了新君，邊境一天比一天緊張。楚國如果有戰事，您就危險了！聰明的人除掉進讒言的人，使自己安全；如今您卻愛護進讒言的人，使自己危險，您糊塗得太厲害了！」子常說：「這是我的罪過，怎敢不好好考慮！」九月己未日，子常殺了費無極和鄢將師，把他們的家族全部消滅，來向國人交代。指責的話這才停止。
    english: “The reason he did not win the states was that he kept Wuji near. Now three innocent men have been killed as well, raising a great outcry that has almost reached you. If you take no thought, what use are you? Yan Jiangshi forged your orders to destroy three clans, the best men in the state, who had not failed in their posts. Wu has a new ruler, and the borders are daily more alarmed. If Chu has a war, you will be in danger! The wise remove slanderers to make themselves safe. You cherish slanderers and put yourself in danger. How very deluded you are!” Zichang said, “The fault is mine. How dare I not take good thought?” In the ninth month, on the day jiwei, he killed Fei Wuji and Yan Jiangshi and wiped out their clans, to satisfy the capital. The complaints then ceased.
    readings:
      - {lemma: 夫, pinyin: fú}
      - {lemma: 知, pinyin: zhì}
      - {lemma: 說, pinyin: shuō}
  - first: 010-662a.2
    last: 010-664a.1
    opening: 冬公如齊
    vernacular: 冬季，昭公到齊國去，齊侯要設享禮招待他。子家子說：「早晚都站在人家的朝廷上，又何必設享禮，還是喝酒吧。」於是喝酒，齊侯讓宰臣向昭公獻酒，自己請求退席休息。魯國子仲的女兒名叫重，是齊侯的夫人，齊侯說：「請讓重出來見您。」子家子就帶著昭公退了出去。十二月，晉國的籍秦把各國的戍卒送到成周，魯國人以有禍難為由推辭了。
    english: In winter the duke went to Qi, and the marquis proposed a formal feast. Zijiazi said, “We stand in his court morning and evening. Why a formal feast? Let it be a drinking party.” So they drank. The marquis had his steward present the wine and asked to be excused. Zizhong’s daughter, named Chong, was a consort of the marquis, who said, “Allow me to have Chong appear.” Zijiazi then took his ruler out. In the twelfth month Ji Qin of Jin delivered the states’ garrisons to Zhou. Lu excused itself on account of its troubles.
    readings:
      - {lemma: 重, context: 重為, pinyin: chóng, reason: {zh: 人名, en: A personal name}}
      - {lemma: 重, context: 重見, pinyin: chóng, reason: {zh: 人名, en: A personal name}}
      - {lemma: 見, pinyin: xiàn}
      - {lemma: 難, pinyin: nàn}
