section: zuo-ai
title: {zh: 宋大尹專政, en: The Grand Intendant Seizes Power in Song}
subtitle: {zh: 哀公二十六年, en: 'Duke Ai, year 26 (469 BCE)'}
aliases: [三族共政, 無競惟人, Song Da Yin Zhuan Zheng]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 越國等出兵送衛出公回國，城門大開，他卻不敢進去，最後死在越國。宋景公的近臣大尹隱瞞國君的死訊，脅迫六卿，擅立新君，終被國人拋棄。末段子貢答出公之問，點出兩件事共同的道理：得人才能得國。
  en: 'In 469 BCE Duke Chu of Wey is escorted home but dares not enter his own open gates. In Song, a palace favorite hides the ruler’s death and installs a successor, until the people turn on him. Zigong supplies the moral of both stories: strength lies in having people.'
anthology: 流亡的衛出公派人帶著一張弓去問子貢：我還回得去嗎？子貢叩頭收下弓，只說不知道。私下裡他對使者說：從前成公、獻公也都流亡過，可是外面有忠心的大臣，裡面有親近的兄弟，所以能回來。如今國君已經第二次出逃，卻沒聽說有這樣的人，我實在不知道他憑什麼回去。只要得到人心，四方都會歸順，一個國家又算什麼呢？
retained:
  - {segment: 012-355a.4, text: 舌庸, reason: 舌庸 and 后庸 are both attested forms of this name.}
paragraphs:
  - first: 012-355a.2
    last: 012-356a.19
    opening: 二十六年
    vernacular: 二十六年夏天五月，叔孫舒率領軍隊會合越國的皋如、舌庸和宋國的樂茷，送衛侯回國，公孫彌牟想接納他。公文懿子說：「國君固執又暴虐，稍微等一等，他一定會殘害百姓，百姓就和您親近了。」聯軍侵襲外州，大肆劫掠。衛軍出城抵禦，大敗。衛侯掘開褚師定子的墳墓，在平莊之上把棺木燒了。彌牟派王孫齊私下去見皋如，說：「您是要徹底滅亡衛國呢？還是只把國君送回來就算了？」皋如說：「敝國國君的命令沒有別的，只是送回衛君罷了。」彌牟召集眾人徵求意見，說：「國君帶著蠻夷來攻打國家，國家幾乎要滅亡了，請接納他吧。」眾人說：「不要接納。」彌牟說：「如果我出走對國家有好處，請讓我從北門出去。」眾人說：「不要出去。」
    english: 'In the twenty-sixth year, in summer, in the fifth month, Shusun Shu led an army to join Gao Ru and She Yong of Yue and Yue Fa of Song in restoring the Marquis of Wey. Gongsun Mimou was inclined to admit him. Yizi said, “The ruler is obstinate and cruel. Wait a little, and he is sure to do the people harm; then they will side with you.” The armies invaded Waizhou and took great plunder. Wey’s forces went out to oppose them and were badly defeated. The duke dug up the grave of Chushi Dingzi and burned the remains on Pingzhuang. Mimou sent Wangsun Qi to ask Gao Ru privately, “Do you mean to destroy Wey altogether, or only to restore its ruler?” Gao Ru said, “Our ruler’s orders are simply to restore the ruler of Wey, nothing else.” Mimou assembled the people and put it to them: “Our ruler has attacked the state with the Man and Yi, and it has nearly perished. I propose that we admit him.” The people said, “Do not admit him.” He said, “If my exile would do any good, let me leave by the north gate.” The people said, “Do not leave.”'
    readings:
      - {lemma: 少, pinyin: shǎo}
      - {lemma: 褚, pinyin: zhǔ, reason: {zh: 姓氏, en: A surname}}
    variants:
      - lemma: 掘
        kind: textual
        text: 搰
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「搰」，同是挖掘的意思。
          en: The Shiwen records 搰, another verb for digging.
  - first: 012-356a.20
    last: 012-357a.1
    opening: 重賂越人
    vernacular: 衛國人送給越國人很重的財禮，把一道道城門都打開，在城牆上嚴密防守，來接納衛侯，衛侯不敢進去。聯軍就撤回了。衛國立了悼公，由南氏輔佐他。把城鉏給了越國人。衛侯說：「這都是期幹的。」他下令凡是對夫人有怨恨的，都可以報復她。司徒期到越國聘問，衛侯攻擊他，奪走了他的禮物。期報告越王，越王命令取回來，期就帶著眾人去取了回來。衛侯發怒，殺了期的外甥，也就是自己的太子，後來就死在越國。
    english: They gave the men of Yue heavy bribes, opened gate after gate, manned the parapets, and invited the duke in. He did not dare to enter, and the armies withdrew. They installed Duke Dao, with Mimou of the Nan family as his minister, and gave Chengchu to Yue. The duke said, “This is Qi’s doing,” and ordered that anyone with a grudge against his consort, Qi’s sister, should take revenge on her. When Qi, the minister of the people, went on a friendly mission to Yue, the duke attacked him and took his gifts. Qi told the king, who ordered him to take them back, and he did so with a large force. In his anger the duke killed Qi’s nephew, who was his own heir. He eventually died in Yue.
    readings:
      - {lemma: 相, pinyin: xiàng}
  - first: 012-357a.2
    last: 012-358a.1
    opening: 宋景公無
    vernacular: 宋景公沒有兒子，把公孫周的兒子得和啟養在宮中，還沒有立誰做繼承人。當時皇緩做右師，皇非我做大司馬，皇懷做司徒，靈不緩做左師，樂茷做司城，樂朱鉏做大司寇，六卿出自三個家族，共同處理政事，通過大尹向國君轉達。大尹常常不報告國君，卻按自己的意願假稱君命來發號施令。國人厭惡他。司城想除掉大尹，左師說：「先放縱他，讓他惡貫滿盈。權勢重而沒有根基，能不垮臺嗎？」
    english: Duke Jing of Song had no son. He took De and Qi, the sons of Gongsun Zhou, and raised them in the palace, but had not named either as heir. At this time Huang Huan was commander of the right, Huang Feiwo grand marshal, Huang Huai minister of the people, Ling Buhuan commander of the left, Yue Fa minister of works, and Yue Zhuchu grand minister of justice. These six ministers from three lineages governed together, reaching the duke through the grand intendant. The grand intendant often did not report to him, and gave orders to suit himself in the ruler’s name. The people of the capital hated him. The minister of works wished to remove him, but the commander of the left said, “Let him go on until his crimes are full. With so much weight and no foundation, how can he not collapse?”
  - first: 012-358a.2
    last: 012-359a.1
    opening: 冬十月公
    vernacular: 冬天十月，景公到空澤遊玩，辛巳日，死在連中。大尹調集空澤的一千名甲士，護送景公的遺體從空桐進入都城，來到沃宮，派人召見六卿，說：「聽說下邑有軍情，國君請六位來謀劃。」六卿到了，大尹用甲士脅迫他們，說：「國君有病，病得很重，請各位立盟。」就在小寢的庭院裡立盟，說：「不做對公室不利的事！」大尹立啟為君，把靈柩送到祖廟停放，三天以後國人才知道。司城樂茷派人在都城裡宣揚說：「大尹蠱惑國君，獨佔利益，如今國君沒有生病就死了，死了又隱瞞消息，這沒有別的原因，就是大尹的罪過。」
    english: 'In winter, in the tenth month, the duke went on an outing to Kongze, and on the day xinsi he died at Lianzhong. The grand intendant called up a thousand armored men of Kongze and brought the duke’s body in from Kongtong to the Wo Palace. He sent for the six ministers, saying, “There is word of an army in the provinces, and the ruler asks you six to make plans.” When they came, he threatened them with his armored men and said, “The ruler is ill, gravely so, and asks you to make a covenant.” So they swore in the courtyard of the lesser chamber, “We will do nothing to harm the ducal house!” The grand intendant installed Qi and laid the coffin in the great temple. Only after three days did the people of the capital know of it. Fa, the minister of works, had it proclaimed through the city: “The grand intendant bewitched his ruler and kept all the profit to himself. Now the ruler has died without being ill, and his death has been concealed. There is no other explanation: this is the grand intendant’s crime.”'
  - first: 012-359a.2
    last: 012-360a.20
    opening: 得夢啟北
    vernacular: 得夢見啟頭朝北睡在盧門外面，自己變成一隻烏鴉停在他身上，嘴擱在南門上，尾巴擱在桐門上。他說：「我的夢很好，一定會被立為國君。」大尹盤算說：「我沒有參加盟誓，他們恐怕會驅逐我吧？再和他們立一次盟吧！」就讓太祝起草盟書。六卿正在唐盂，大尹準備去和他們立盟。太祝襄把盟書的內容告訴了皇非我。皇非我通過子潞、門尹得和左師商量說：「百姓擁護我們，把他趕走吧！」他們都回去分發鎧甲，派人在都城裡巡行宣告說：「大尹蠱惑國君，欺凌公室；幫助我們的，就是救國君的人。」
    english: 'De dreamed that Qi was lying with his head to the north outside the Lu Gate, and that he himself was a crow perched on him, with his beak resting on the south gate and his tail on the Tong Gate. He said, “My dream is a fine one. I am sure to be installed.” The grand intendant reflected, “I was not a party to the covenant. Might they not expel me? Let me covenant with them again!” He had the invocator draw up the document. The six ministers were at Tangyu, and he was going to make the covenant with them there. The invocator Xiang told Huang Feiwo about the document. Huang Feiwo consulted with Zilu, with De the warden of the gates, and with the commander of the left, saying, “The people are with us. Let us drive him out!” They all went home and issued armor, and had it cried through the city: “The grand intendant bewitched his ruler and has abused the ducal house. Whoever joins us is rescuing the ruler.”'
  - first: 012-360a.21
    last: 012-361a.1
    opening: 眾曰與之
    vernacular: 眾人說：「幫助他們！」大尹也派人巡行宣告說：「戴氏、皇氏將要危害公室，幫助我的，不用擔心不發財。」眾人說：「他和危害公室的人沒有分別！」戴氏、皇氏想攻打新君啟，樂得說：「不行。他因為欺凌國君而有罪；我們去攻打國君，罪就比他更重了。」於是讓國人把罪責歸到大尹身上，大尹帶著啟逃奔到楚國，就立得為君。司城做了上卿，立盟說：「三個家族共同執政，不要互相殘害！」
    english: 'The people said, “Join them!” The grand intendant had it cried: “The Dai and Huang families mean to harm the ducal house. Whoever joins me need not worry about being rich.” The people said, “He is no different!” The Dai and Huang families wanted to attack the new duke, but Yue De said, “No. That man is guilty because he abused a duke. If we attack a duke, we shall be worse.” They had the people of the capital lay the guilt on the grand intendant, who fled to Chu with Qi, and they then installed De. The minister of works became chief minister, and they made a covenant: “Our three lineages will govern together and do one another no harm!”'
    readings:
      - {lemma: 共, pinyin: gòng}
  - first: 012-361a.2
    last: 012-362a.1
    opening: 衛出公自
    vernacular: 衛出公從城鉏派人帶著一張弓去問候子貢，並且問：「我還能回國嗎？」子貢叩頭接受了弓，回答說：「臣不知道。」他私下對使者說：「從前成公出奔到陳國，甯武子、孫莊子訂立了宛濮的盟約，然後國君才回國。獻公出奔到齊國，子鮮、子展訂立了夷儀的盟約，然後國君才回國。如今國君已是第二次出奔在外了，沒有聽說國內有像獻公那樣的親人，也沒有聽說在外有像成公那樣的卿，那麼我就不知道他憑什麼回國了。《詩》說：『最強的莫過於得到人才，四方都會順從他。』如果得到合適的人，四方都會奉他為主，得到一個國家又有什麼難的？」
    english: 'From Chengchu, Duke Chu of Wey sent a messenger with a bow as a gift to Zigong, and asked, “Shall I get back in?” Zigong touched his head to the ground, accepted the bow, and replied, “I do not know.” To the messenger he said privately: “In the past, when Duke Cheng withdrew to Chen, Ning Wuzi and Sun Zhuangzi made the covenant of Wanpu, and the ruler returned. When Duke Xian withdrew to Qi, Zixian and Zizhan made the covenant of Yiyi, and the ruler returned. Now our ruler is in exile for the second time, and I hear of no kinsmen at home like Xian’s and no ministers abroad like Cheng’s. So I do not know how he is to get back. The Songs say, ‘Nothing is so strong as having the right men; the four quarters will follow him.’ If he had such men, the four quarters would take him as their lord, and what difficulty would one state be?”'
    readings:
      - {lemma: 孫, context: 孫於陳, pinyin: xùn, reason: {zh: 通「遜」, en: 'For 遜: to withdraw into exile'}}
      - {lemma: 宛, pinyin: yuǎn, reason: {zh: 地名, en: A place name}}
      - {lemma: 孫, context: 孫於齊, pinyin: xùn, reason: {zh: 通「遜」, en: 'For 遜: to withdraw into exile'}}
      - {lemma: 鮮, pinyin: xiān}
      - {lemma: 孫, context: 孫矣, pinyin: xùn, reason: {zh: 通「遜」, en: 'For 遜: to withdraw into exile'}}
    variants:
      - lemma: 孫
        context: 孫於陳
        kind: textual
        text: 遜
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「遜」；說國君「遜」於某地，是對出奔的委婉說法。
          en: The Shiwen records 遜, “withdraw,” the polite word for a ruler’s flight.
      - lemma: 惟
        kind: textual
        text: 維
        witness: shijing-256
        note:
          zh: 今本《詩經》作「無競維人」，「惟」「維」通用；下句的「順」今本作「訓」。
          en: The received Songs has the interchangeable 維, and in the next line 訓, “take as a lesson,” for 順.
