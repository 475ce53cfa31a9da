section: zuo-zhao
title: {zh: 籍談數典忘祖, en: Ji Tan Cites the Records and Forgets His Ancestors}
subtitle: {zh: 昭公十五年, en: 'Duke Zhao, year 15 (527 BCE)'}
aliases: [數典忘祖, 荀吳圍鼓, 量力而行, Ji Tan Shu Dian Wang Zu]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 周景王向晉國使者討要貢品，籍談推說晉國從未受過王室的賞賜。景王如數家珍地駁斥，譏笑這位典籍官的後代「數典而忘其祖」；叔向卻指出，居喪宴樂又索要器物的天子更加失禮。篇中荀吳拒收叛城一事也很有名。
  en: Asked why Jin sends no gifts, Ji Tan claims it never received any from Zhou. The king recites the list and mocks this descendant of archivists for forgetting his ancestors, though Shuxiang finds the king’s own conduct worse. Earlier, a Jin general refuses to take a city through treachery or premature surrender.
anthology: 晉國的荀吳包圍鼓城，城裡有人願意獻城，他不但不收，還讓鼓人殺掉叛徒，加強防守。他說：我恨別人出賣我的城，怎能喜歡別人出賣他的城？圍了三個月，鼓人請降，他見百姓臉上還有吃飽飯的氣色，叫他們回去繼續守。直到城中糧盡力竭，他才接受投降，進城之後沒有殺一個人。
corrections:
  - {segment: 010-380a.3, old: 大事, new: 有事, reason: sbck-zuo and siku-zuo agree on this reading.}
paragraphs:
  - first: 010-379a.2
    last: 010-384a.3
    opening: 十有五年
    kind: annals
    vernacular: 十五年春季，周曆正月，吳王夷末去世。二月癸酉日，在武公廟舉行祭祀。執籥的舞者進場時，叔弓去世。撤去音樂，完成祭祀。夏季，蔡國的朝吳出逃到鄭國。六月初一丁巳日，發生日食。秋季，晉國的荀吳率軍攻打鮮虞。冬季，昭公到晉國去。
    english: In the fifteenth year, in spring, in the king’s first month, Yimo, Viscount of Wu, died. In the second month, on the day guiyou, there was a service in Duke Wu’s temple. As the flute dancers entered, Shu Gong died. The music was dispensed with and the service completed. In summer Zhao Wu of Cai fled to Zheng. In the sixth month, on dingsi, the first day, there was an eclipse of the sun. In autumn Xun Wu of Jin led an army to attack Xianyu. In winter the duke went to Jin.
    readings:
      - {lemma: 朝, pinyin: zhāo, reason: {zh: 姓氏, en: A surname}}
    variants:
      - lemma: 末
        kind: textual
        text: 昧
        witness: gongyang
        note:
          zh: 《公羊》經文把吳王的名字寫作「夷昧」，《史記》則作「餘眛」，都是吳語的譯音。
          en: The Gongyang writes the Wu king’s name as 夷昧, another transcription of the same native name.
  - first: 010-386a.2
    last: 010-387a.1
    opening: 十五年春
    vernacular: 十五年春季，將要為武公舉行禘祭，事先通告百官。梓慎說：「禘祭那天恐怕會有災禍吧！我看見紅黑色的妖氣，這不是祭祀的祥瑞，是喪事的凶氣。大概應在主持祭祀的人身上吧！」二月癸酉日，舉行禘祭。叔弓主持，執籥的舞者進場時，他就死了。撤去音樂，完成祭祀，這是合於禮的。
    english: In the spring of the fifteenth year the di sacrifice was to be offered to Duke Wu, and all the officials were notified. Zi Shen said, “There will be some misfortune on the day of the sacrifice! I see a red and black vapor. It is no good omen for a sacrifice, but an air of mourning. It will surely fall on the man who presides!” In the second month, on the day guiyou, the sacrifice was held. Shu Gong presided, and died as the flute dancers entered. The music was dispensed with and the service completed. This accorded with ritual.
  - first: 010-387a.2
    last: 010-388a.1
    opening: 楚費無極
    vernacular: 楚國的費無極忌恨朝吳留在蔡國，想除掉他，就對他說：「君王只信任您，所以把您安置在蔡國。您年紀也不小了，卻還在下位，這是恥辱，一定要謀求高位，我幫您請求。」又對位在朝吳之上的人說：「君王只信任朝吳，所以把他安置在蔡國，你們幾位都比不上他，卻位居他之上，不是很危險嗎？不早作打算，一定會遭禍。」夏季，蔡國人趕走朝吳，朝吳出逃到鄭國。楚王發怒說：「我只信任朝吳，所以把他安置在蔡國。況且沒有朝吳，我到不了今天。你為什麼要除掉他？」無極回答說：「臣難道不想要朝吳？可是早就知道他這個人懷有異心。朝吳在蔡國，蔡國一定很快飛走。除掉朝吳，是為了剪掉它的翅膀。」
    english: Fei Wuji of Chu saw Zhao Wu’s presence in Cai as a threat and wanted to remove him. He told him, “The king trusts only you, and so has placed you in Cai. You are getting on in years, and it is a disgrace to hold a low position. You must ask for a higher one, and I will support you.” He then told the men above him, “The king trusts only Wu, and so has placed him in Cai. None of you is his equal, yet you rank above him. Is that not awkward? If you make no plans, you are sure to come to grief.” In summer the men of Cai expelled Zhao Wu, and he fled to Zheng. The king said angrily, “I trusted only Wu, and so placed him in Cai. Besides, but for him I would not be here. Why did you remove him?” Wuji replied, “Do you think I did not want him? But I have long known that he has other ideas. With Wu in Cai, Cai would soon fly away. Removing him was to clip its wings.”
    readings:
      - {lemma: 朝, context: 害朝, pinyin: zhāo, reason: {zh: 姓氏, en: A surname}}
      - {lemma: 朝, context: 逐朝, pinyin: zhāo, reason: {zh: 姓氏, en: A surname}}
      - {lemma: 朝, context: 吳朝, pinyin: zhāo, reason: {zh: 姓氏, en: A surname}}
      - {lemma: 女, pinyin: rǔ}
  - first: 010-388a.2
    last: 010-390a.1
    opening: 六月乙丑
    vernacular: 六月乙丑日，周王的太子壽去世。秋季八月戊寅日，周王的穆后去世。
    english: In the sixth month, on the day yichou, the king’s heir Shou died. In autumn, in the eighth month, on the day wuyin, the king’s Queen Mu passed away.
  - first: 010-390a.2
    last: 010-390a.28
    opening: 晉荀吳帥
    vernacular: 晉國的荀吳率軍攻打鮮虞，包圍鼓國。鼓國有人請求獻城投降，荀吳不答應。左右的人說：「軍隊不必辛勞，就可以得到城邑，為什麼不做？」荀吳說：「我聽叔向說：『喜好和厭惡都不出差錯，百姓就知道該往哪裡走，事情沒有不成功的。』有人帶著我們的城邑叛變，是我們非常厭惡的；別人帶著城邑來投降，我們為什麼偏偏喜歡呢？獎賞非常厭惡的人，對所喜歡的人又該怎麼辦？如果不獎賞，就是失信，拿什麼保護百姓？力量夠就前進，不夠就後退，估量自己的力量行事。我不能因為想得到城邑而親近奸邪，那樣失去的會更多。」
    english: Xun Wu of Jin led an army against Xianyu and besieged Gu. A man of Gu offered to betray the city, but Muzi, that is, Xun Wu, refused. His attendants said, “We could gain a city without tiring the troops. Why not do it?” Muzi said, “I have heard from Shuxiang, ‘When likes and dislikes are not misplaced, the people know where to go, and nothing fails.’ If someone betrayed a city of ours, we would hate it intensely. Why should we like it when someone brings us another’s? If we reward what we hate, what of what we like? If we do not reward him, we break faith, and how can we shelter the people? If our strength suffices we advance, and if not we withdraw; we measure our strength and act. I cannot consort with treachery out of desire for a city. We would lose far more.”
    readings:
      - {lemma: 惡, context: 惡也, pinyin: wù}
      - {lemma: 好, context: 好焉, pinyin: hào}
      - {lemma: 惡, context: 惡若, pinyin: wù}
      - {lemma: 喪, pinyin: sàng}
  - first: 010-390a.29
    last: 010-391a.1
    opening: 使鼓人殺
    vernacular: 他讓鼓國人殺掉叛徒，修繕防禦。包圍鼓國三個月，鼓國有人請求投降。荀吳讓鼓國的百姓來見，說：「你們還有吃得上飯的氣色，暫且回去修你們的城吧。」軍官說：「能得到城邑卻不要，使百姓勞苦，兵器損耗，拿什麼事奉國君？」荀吳說：「我正是用這個來事奉國君。得到一座城邑，卻教會百姓懈怠，這城邑有什麼用？用城邑換來懈怠，不如保全原有的勤勉。換來懈怠沒有好結局，拋棄原有的勤勉不吉利。鼓國人能夠事奉他們的國君，我也能夠事奉我的國君。遵循道義而沒有差錯，好惡都不過分，城邑可以得到，百姓又懂得道義所在，肯拼死效命而沒有二心，不也很好嗎？」鼓國人報告糧食吃完、力量用盡，然後他才佔領。攻下鼓國回去，沒有殺一個人，只帶著鼓國國君䳒鞮回國。
    english: He had the people of Gu kill the traitor and repair their defenses. After three months of siege, some of them asked to surrender. He had their people come before him and said, “You still look fed. Go and repair your walls for now.” An army officer said, “You could have the city and do not take it, wearying the people and blunting our weapons. How is that serving the ruler?” Muzi said, “It is how I serve him. If I gain a town and teach the people slackness, what use is the town? Better to keep our old ways whole than to buy slackness with a town. Buying slackness comes to no good end, and discarding old ways is unlucky. The people of Gu can serve their ruler, and I can serve mine. If I follow rightness without fail and do not misplace my likes and dislikes, the city can be won, and the people will know where right lies, and die at their orders with undivided hearts. Is that not well?” Only when Gu reported that its food was gone and its strength spent did he take it. He returned from the conquest without executing a single person, bringing home Yuandi, Viscount of Gu.
    readings:
      - {lemma: 降, pinyin: xiáng}
      - {lemma: 見, pinyin: xiàn}
      - {lemma: 賈, context: 以賈, pinyin: gǔ}
      - {lemma: 賈, context: 舊賈, pinyin: gǔ}
    variants:
      - lemma: 䳒
        kind: textual
        text: 鳶
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本把鼓國國君的名字寫作「鳶鞮」，「䳒」是「鳶」的異體。
          en: The Shiwen records the Gu ruler’s name with 鳶, of which 䳒 is a variant form.
  - first: 010-391a.2
    last: 010-392a.1
    opening: 冬公如晉
    vernacular: 冬季，昭公到晉國去，是由於平丘之會的緣故。
    english: In winter the duke went to Jin, because of the meeting at Pingqiu.
  - first: 010-392a.2
    last: 010-392a.26
    opening: 十二月晉
    vernacular: 十二月，晉國的荀躒到周王室參加穆后的葬禮，籍談做副使。安葬完畢，除去喪服，周王和荀躒飲宴，用魯國進獻的壺盛酒。周王說：「伯氏，諸侯都有禮器進獻來安定王室，唯獨晉國沒有，為什麼？」荀躒向籍談作揖，請他回答。籍談回答說：「諸侯受封的時候，都從王室接受了表彰德行的寶器，來安定他們的國家，所以能向天子進獻禮器。晉國住在深山裡，和戎狄為鄰，遠離王室，天子的威福達不到，應付戎人還來不及，拿什麼來進獻禮器？」
    english: In the twelfth month Xun Li of Jin went to Zhou for the burial of Queen Mu, with Ji Tan as his deputy. After the burial the king put off mourning and banqueted with Wenbo, that is, Xun Li, using wine jars from Lu. The king said, “Elder uncle, the other lords all have something with which to support the royal house. Why has Jin alone nothing?” Wenbo bowed to Ji Tan, who replied, “When the lords were enfeoffed, they all received splendid vessels from the royal house to steady their altars. So they can present ritual vessels to the king. Jin lives deep in the mountains, with the Rong and Di for neighbors, far from the royal house. The king’s blessings do not reach us, and we have no leisure from dealing with the Rong. How could we present vessels?”
    variants:
      - lemma: 荀躒
        kind: textual
        text: 荀櫟
        witness: jingdian-shiwen
        note:
          zh: 《釋文》所據本把荀躒的名字寫作「櫟」。
          en: The Shiwen’s own text spells Xun Li’s name 櫟.
      - lemma: 樽
        kind: textual
        text: 尊
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「尊以魯壺」，「尊」是「樽」的本字。
          en: The Shiwen records 尊, the original character for the wine vessel 樽.
  - first: 010-392a.27
    last: 010-392a.63
    opening: 王曰叔氏
    vernacular: 周王說：「叔氏，你忘了嗎！叔父唐叔，是成王的同母弟，難道反而沒有分到寶器嗎？密須的鼓和它的大路之車，是文王用來大閱兵的；闕鞏的鎧甲，是武王用來戰勝商朝的，唐叔接受了它們，住在參星的分野，統轄戎狄。後來襄王賜的兩種路車、斧鉞、黑黍香酒、紅色的弓、勇士，文公接受了它們，因而擁有南陽的土地，安撫和征伐東方各國，這不是分到的又是什麼？有功勳就不廢棄，有業績就記載下來，用土地來奉養他，用禮器來安撫他，用車馬服飾來表彰他，用旌旗文采來顯耀他，子孫不忘記，這就是所說的福。這樣的福分都不記載，叔父還在哪裡呢？況且從前你的遠祖孫伯黶掌管晉國的典籍，參與國家大政，所以稱為籍氏。等到辛有的次子董到了晉國，於是有了董氏的史官。你是掌管典籍者的後代，為什麼忘了這些？」
    english: The king said, “Younger uncle, have you forgotten? Our uncle Tangshu was King Cheng’s full brother. Would he of all people have had no share? The drums of Mixu and its great carriage were what Wen used at his great muster; the armor of Quegong was what Wu wore to conquer Shang. Tangshu received them, to dwell in the region of the constellation Shen and rule the Rong and Di. Later there were King Xiang’s two carriages, the axes, black millet ale, red bow and royal guards. Duke Wen received them, and with them held the lands of Nanyang, and soothed and chastised the eastern states. If those were not shares, what were they? When merit is not cast aside and achievements are recorded, when a man is supported with lands, comforted with vessels, distinguished with carriages and robes, and made illustrious with insignia, and his descendants do not forget, that is what is called blessing. If such blessings are not entered in the record, where does that leave our uncle? Besides, your ancestor Sun Boyan had charge of Jin’s documents and records and shared in its government; hence your name Ji, ‘Records.’ When Xin You’s second son Dong went to Jin, it came to have the Dong scribes. You descend from the keeper of the documents. Why have you forgotten?”
    readings:
      - {lemma: 分, context: 分乎, pinyin: fèn}
      - {lemma: 參, pinyin: shēn}
      - {lemma: 分, context: 分而, pinyin: fèn}
      - {lemma: 夫, pinyin: fú}
      - {lemma: 載, pinyin: zǎi}
      - {lemma: 女, pinyin: rǔ}
  - first: 010-392a.64
    last: 010-394a.1
    opening: 籍談不能
    vernacular: 籍談回答不出。客人退出後，周王說：「籍談大概不會有後嗣了吧！列舉典故，卻忘了自己的祖先。」籍談回國，把這事告訴叔向。叔向說：「天子恐怕不得善終吧！我聽說：『喜歡什麼，就一定死在什麼上面。』如今天子把憂傷當作歡樂，如果因憂傷而死，不能叫作善終。天子一年之中有兩次該服三年的喪事，卻在這時和弔喪的賓客飲宴，又索要禮器，把憂傷當作歡樂也太過分了，而且不合於禮。禮器的進獻，是由於嘉獎功勞，不是由於喪事。三年的喪期，即使貴為天子也要服滿，這是禮。天子即使不服滿，飲宴作樂也太早了，這也不合於禮。禮，是天子的大綱。一次舉動就違背兩項禮，就沒有大綱了。言語用來考查典籍，典籍用來記載綱常。忘了綱常而多說話，列舉典故，又有什麼用？」
    english: Ji Tan could not answer. When the guests had left, the king said, “Master Ji will surely have no posterity! He cites the records and forgets his ancestors.” Ji Tan went home and told Shuxiang, who said, “The king will not end well! I have heard, ‘A man is sure to die of what he delights in.’ Now the king delights in sorrow. If he dies of sorrow, it cannot be called a good end. In one year he has had two bereavements calling for three years of mourning. At such a time he banquets with the funeral guests and asks for vessels too. That is delighting in sorrow to an extreme, and it is contrary to ritual. Vessels come because of admirable achievements, not because of funerals. However exalted one is, one completes the three years of mourning; that is ritual. Even if the king does not complete them, feasting so soon is also contrary to ritual. Ritual is a king’s great guiding thread. In one act he has failed in two rites and has no guiding thread left. Words are for examining the records, and records for remembering the guiding principles. If he forgets the principles and talks at length, what use is it to cite the records?”
    readings:
      - {lemma: 父, pinyin: fǔ}
      - {lemma: 數, pinyin: shǔ}
      - {lemma: 樂, context: 樂必, pinyin: lè}
      - {lemma: 樂, context: 王樂, pinyin: lè}
      - {lemma: 樂, context: 器樂, pinyin: lè}
      - {lemma: 樂, context: 樂以, pinyin: lè}
    famousLines:
      - {lemma: 數典而忘其祖, english: He cites the records and forgets his ancestors.}
