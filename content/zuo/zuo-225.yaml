section: zuo-xiang
title: {zh: 季札觀周樂, en: Jizha Listens to the Music of Zhou}
subtitle: {zh: 襄公二十九年, en: 'Duke Xiang, year 29 (544 BCE)'}
aliases: [季札觀樂, 歎為觀止, 自鄶以下, 燕巢幕上, Ji Zha Guan Zhou Yue]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 吳國公子季札訪問魯國，依次欣賞各國的風、雅、頌和歷代樂舞，從音樂聽出政治的盛衰。這是現存最早的成篇文藝評論，所列次序也與今本《詩經》大致相同。留意他評《頌》的十四個排句，句句講求中和。
  en: Visiting Lu, Prince Jizha of Wu hears the Airs, Odes and Hymns and watches the ancient dances, reading each state’s fortunes in its music. This earliest sustained piece of Chinese arts criticism also shows the Songs in nearly their present order. His highest praise is for qualities held in balance.
anthology: 吳國的季札來到魯國，請求欣賞周代的音樂。樂工每唱一國的歌，他就能聽出那裡的民情：衛國憂而不困，鄭國過於瑣細，齊國有大國的氣派。接著看舞，從文王、武王一直看到商湯、夏禹。等到舜的《韶》樂舞起，他讚歎說：這德行像天一樣無所不覆，像地一樣無所不載，看到這裡就夠了，別的我不敢再請求了。
corrections:
  - {segment: 009-755a.56, old: 遺風乎, new: 遺民乎, reason: 'Received reading 民, as in sbck-zuo and siku-zuo.'}
  - {segment: 009-755a.58, old: 何其憂, new: 何憂, reason: 其 is intruded; absent from sbck-zuo and siku-zuo.}
  - {segment: 009-765a.12, old: 有」？, new: 有？」, reason: Punctuation misdivides or fails to end the sentence.}
paragraphs:
  - first: 009-754a.2
    last: 009-755a.7
    opening: 吳公子札
    vernacular: 吳國的公子季札來魯國聘問，見到叔孫穆子，很喜歡他。他對穆子說：「您恐怕不得善終吧！喜好行善卻不能選擇人。我聽說君子最要緊的是選擇人。您是魯國同宗的卿，擔負國家大政，不慎重舉用人，怎麼擔當得起？禍患一定會落到您身上！」他請求觀賞周王室的樂舞。魯國讓樂工為他歌唱《周南》、《召南》，他說：「美啊！王業開始奠定基礎了，還沒有完成，然而百姓勤勞而不怨恨了。」
    english: Prince Zha of Wu came on a friendly mission. He met Shusun Muzi and liked him. He told Muzi, “I fear you will not die a natural death! You love goodness but cannot choose men. I have heard that a gentleman’s chief task is choosing men. You are a minister of Lu’s ruling lineage and bear its great affairs. If you are not careful whom you promote, how can you sustain them? Disaster is sure to reach you!” He asked to hear the music of Zhou. The musicians were made to sing for him the “South of Zhou” and “South of Shao.” He said, “Beautiful! The foundation has been laid. It is not yet complete, but the people toil without resentment.”
    readings:
      - {lemma: 好, pinyin: hào}
      - {lemma: 為, context: 為之, pinyin: wèi}
    variants:
      - lemma: 召
        kind: textual
        text: 邵
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「邵南」，可證「召」在這裡讀作地名的音。
          en: The Shiwen records 邵南, confirming that 召 here is the place name Shao.
  - first: 009-755a.8
    last: 009-755a.39
    opening: 為之歌邶
    vernacular: 為他歌唱《邶風》、《鄘風》、《衛風》，他說：「美啊，多麼深沉！憂愁而不困頓。我聽說衛康叔、武公的德行就是這樣，這大概是《衛風》吧！」為他歌唱《王風》，他說：「美啊！憂思而不恐懼，大概是周室東遷以後的歌吧！」為他歌唱《鄭風》，他說：「美啊！只是太瑣細了，百姓受不了。這個國家恐怕要先滅亡吧！」為他歌唱《齊風》，他說：「美啊，多麼宏大！真是大國的歌啊！做東海一帶表率的，大概是太公的國家吧！它的前途不可限量。」為他歌唱《豳風》，他說：「美啊，多麼坦蕩！歡樂而不過度，大概是周公東征時的歌吧！」
    english: They sang for him the Airs of Bei, Yong and Wey. He said, “Beautiful! How deep! Sorrowful, yet not crushed. I have heard that such was the virtue of Kangshu and Duke Wu of Wey. These must be the Airs of Wey!” They sang the Airs of the Royal Domain. He said, “Beautiful! Pensive, yet not afraid. This must be Zhou after it moved east!” They sang the Airs of Zheng. He said, “Beautiful! But far too fussy; the people cannot bear it. This state will be among the first to fall!” They sang the Airs of Qi. He said, “Beautiful! How vast! Truly the airs of a great state! The one who stands as a model by the eastern sea must be Taigong! This state’s future cannot be measured.” They sang the Airs of Bin. He said, “Beautiful! How open! Joyful, yet without excess. This must be the Duke of Zhou in the east!”
    readings:
      - {lemma: 為, context: 為之歌邶, pinyin: wèi}
      - {lemma: 為, context: 風乎為, pinyin: wèi}
      - {lemma: 為, context: 東乎為, pinyin: wèi}
      - {lemma: 為, context: 亡乎為, pinyin: wèi}
      - {lemma: 大, context: 大公, pinyin: tài}
      - {lemma: 為, context: 也為, pinyin: wèi}
      - {lemma: 樂, pinyin: lè}
  - first: 009-755a.40
    last: 009-755a.72
    opening: 為之歌秦
    vernacular: 為他歌唱《秦風》，他說：「這就叫作夏聲。能發夏聲就宏大，宏大到了極點，大概是周室舊地的歌吧！」為他歌唱《魏風》，他說：「美啊，多麼悠揚！宏大而又婉轉，節儉而容易實行，再用德行來輔助，就是賢明的君主了。」為他歌唱《唐風》，他說：「思慮真深啊！大概有唐堯的遺民吧！不然，為什麼憂思這樣深遠？不是有美德者的後代，誰能這樣？」為他歌唱《陳風》，他說：「國家沒有主人，難道能長久嗎！」從《鄶風》以下，他就不加評論了。為他歌唱《小雅》，他說：「美啊！憂思而沒有二心，怨恨而不直說，大概是周朝德政衰微時的歌吧？還有先王的遺民在啊。」
    english: They sang the Airs of Qin. He said, “This is what is called the Xia sound. What can be Xia is grand, and this is grand in the extreme. It must be Zhou’s old homeland!” They sang the Airs of Wei. He said, “Beautiful! How buoyant! Grand yet graceful, frugal and easy to practice. With virtue to support this, one would be an enlightened ruler.” They sang the Airs of Tang. He said, “What depth of thought! There must be descendants of Yao’s people here! Otherwise why would their cares reach so far? Who but the heirs of fine virtue could be like this?” They sang the Airs of Chen. He said, “A state without a master. Can it last long?” From the Airs of Kuai onward he made no comment. They sang the Lesser Odes. He said, “Beautiful! Pensive yet not disloyal, resentful yet reticent. Is this when Zhou’s virtue was declining? There are still people of the former kings among them.”
    readings:
      - {lemma: 為, context: 為之歌秦, pinyin: wèi}
      - {lemma: 夫, pinyin: fú}
      - {lemma: 為, context: 乎為, pinyin: wèi}
      - {lemma: 渢, context: 哉渢, pinyin: féng, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
      - {lemma: 渢, context: 渢乎, pinyin: féng, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
      - {lemma: 險, pinyin: jiǎn, reason: {zh: 通「儉」, en: 'For 儉: frugal'}}
      - {lemma: 為, context: 也為, pinyin: wèi}
      - {lemma: 為, context: 是為, pinyin: wèi}
      - {lemma: 為, context: 焉為, pinyin: wèi}
  - first: 009-755a.73
    last: 009-756a.1
    opening: 為之歌大
    vernacular: 為他歌唱《大雅》，他說：「多麼廣闊，多麼和樂啊！曲折委婉而有剛直的骨幹，大概是文王的德行吧！」為他歌唱《頌》，他說：「好到極點了！正直而不傲慢，委婉而不卑屈，親近而不逼迫，疏遠而不離心，變動而不過分，反覆而不厭倦，哀傷而不憂愁，歡樂而不荒唐，使用而不匱乏，寬廣而不顯露，施予而不耗費，收取而不貪婪，靜止而不停滯，行進而不流蕩。五聲和諧，八風協調。節奏有尺度，各種樂器守著次序，這是有盛德的人所共同具備的。」
    english: They sang the Greater Odes. He said, “How broad! How harmonious! Winding, yet straight in substance. This must be the virtue of King Wen!” They sang the Hymns. He said, “Perfect! Upright but not haughty, yielding but not servile, close but not pressing, distant but not estranged, varied but not excessive, recurring but not wearying, sad but not despondent, joyful but not wild, spent but not exhausted, broad but not showy, giving but not wasteful, taking but not greedy, still but not stagnant, moving but not drifting. The five tones are in harmony and the eight winds in balance. The rhythms have their measure, and each part keeps its order. This is what all great virtue has in common.”
    readings:
      - {lemma: 為, context: 為之歌大, pinyin: wèi}
      - {lemma: 為, context: 乎為, pinyin: wèi}
      - {lemma: 樂, pinyin: lè}
    variants:
      - lemma: 至矣哉
        kind: textual
        text: 至哉
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記一本作「至哉」，少一個「矣」字，讚歎的語氣更為短促。
          en: The Shiwen records a copy without 矣, making the exclamation “Perfect!” more abrupt.
  - first: 009-756a.2
    last: 009-757a.1
    opening: 見舞象箾
    vernacular: 看到跳《象箾》、《南籥》舞，他說：「美啊，但還有遺憾。」看到跳《大武》舞，他說：「美啊！周朝興盛的時候，大概就是這樣吧！」看到跳《韶濩》舞，他說：「聖人那樣寬宏，尚且有自覺慚愧的地方，做聖人真難啊。」看到跳《大夏》舞，他說：「美啊！勤勞而不自居有德，不是禹，誰能做到？」看到跳《韶箾》舞，他說：「德行到達頂點了，偉大啊！像天一樣無所不覆蓋，像地一樣無所不承載。即使再盛大的德行，也不能超過它了，觀賞到這裡就到頭了。如果還有別的樂舞，我也不敢再請求了。」
    english: Seeing the Xiangshuo and Nanyue dances of King Wen, he said, “Beautiful! Yet there is still some regret.” Seeing the Great Wu, he said, “Beautiful! Zhou at its height must have been like this!” Seeing Tang’s Shaohuo, he said, “With all a sage’s greatness, he still had something to be ashamed of. It is hard to be a sage.” Seeing the Great Xia, he said, “Beautiful! Toiling, yet claiming no credit. Who but Yu could have achieved it?” Seeing Shun’s Shaoxiao, he said, “This is virtue perfected. How great! It is like heaven, which covers everything, and like earth, which bears everything. Even the most abundant virtue could add nothing to it. Here my viewing ends. If there is other music, I dare not ask for it.”
    readings:
      - {lemma: 難, pinyin: nán}
      - {lemma: 箾, context: 箾者, pinyin: xiāo, reason: {zh: 通「簫」, en: 'For 簫: panpipes'}}
    variants:
      - lemma: 韶
        context: 韶濩
        kind: textual
        text: 招
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「招濩」，「招」與「韶」同音通用。
          en: The Shiwen records 招濩; 招 was read like 韶 and used for it.
    famousLines:
      - {lemma: 觀止矣, english: 'Here my viewing ends: nothing could surpass this.'}
  - first: 009-757a.2
    last: 009-759a.1
    opening: 其出聘也
    vernacular: 他這次出國聘問，是為新即位的國君通好。所以接著到齊國聘問，很喜歡晏平仲，對他說：「您趕快交還封邑和政權。沒有封邑，沒有政權，才能免於禍難。齊國的政權將會有所歸屬，在沒有得到歸屬以前，禍難不會停息。」所以晏子通過陳桓子交還了政權和封邑，因此在欒氏、高氏之亂中得以倖免。季札到鄭國聘問，見到子產，像是老朋友。他送給子產白絹的大帶，子產回贈麻布的衣服。他對子產說：「鄭國的執政者驕奢，禍難就要到了，政權一定會落到您手裡。您執政，要謹慎地依禮行事。不然，鄭國將會敗亡。」
    english: His tour was to establish relations for Wu’s new ruler. So he went on to Qi, where he liked Yan Pingzhong and told him, “Give up your towns and your office quickly. Only without towns and office will you escape trouble. The government of Qi is going to pass to someone, and until it does the troubles will not cease.” Yanzi therefore returned his office and towns through Chen Huanzi, and so escaped the troubles of the Luans and Gaos. On his mission to Zheng he met Zichan, and it was as if they were old friends. He gave him a white silk sash, and Zichan presented a ramie robe. He told Zichan, “The man who governs Zheng is extravagant. Trouble is coming, and the government is sure to fall to you. When you govern, be careful to use ritual. Otherwise Zheng will be ruined.”
    readings:
      - {lemma: 難, context: 難未, pinyin: nàn}
      - {lemma: 難, context: 難將, pinyin: nàn}
  - first: 009-759a.2
    last: 009-762a.1
    opening: 適衛說蘧
    vernacular: 到了衛國，他喜歡蘧瑗、史狗、史鰌、公子荊、公叔發、公子朝，說：「衛國君子很多，不會有禍患。」從衛國到晉國去，準備在戚邑過夜，聽到鐘聲，說：「奇怪啊！我聽說，好爭鬥而沒有德行，一定會遭到誅戮。這位先生得罪了國君才住在這裡，害怕還來不及，又有什麼可樂的？他住在這裡，就像燕子在帳幕上做窩。國君的靈柩還沒有安葬，難道可以奏樂嗎？」於是離開了。孫文子聽說後，終身不再聽琴瑟。到了晉國，他喜歡趙文子、韓宣子、魏獻子，說：「晉國的政權大概要集中到這三家吧！」他也喜歡叔向。臨走時對叔向說：「您努力吧！國君奢侈而良臣很多，大夫都很富有，政權將要落到大夫家裡。您喜歡直言，一定要設法使自己免於禍難。」
    english: In Wey he liked Qu Yuan, Shi Gou, Shi Qiu, Prince Jing, Gongshu Fa and Prince Zhao, and said, “Wey has many gentlemen. It will have no troubles yet.” Going from Wey to Jin, he was about to spend the night at Sun Wenzi’s town of Qi when he heard bells. He said, “Strange! I have heard that one who is contentious and without virtue is sure to be put to death. That gentleman is here because he offended his ruler. He cannot be fearful enough; what has he to enjoy? His being here is like a swallow’s nesting on a tent. And with the ruler still unburied, can he have music?” So he left. Wenzi heard of it and never listened to a zither again. In Jin he liked Zhao Wenzi, Han Xuanzi and Wei Xianzi, and said, “Jin will surely be gathered into these three houses!” He liked Shuxiang too, and on leaving told him, “Do your best, sir! The ruler is extravagant and has many able men, and the grandees are all rich. The government will pass to their houses. You love plain speaking. You must think how to keep yourself from harm.”
    readings:
      - {lemma: 朝, pinyin: zhāo, reason: {zh: 人名, en: A personal name}}
      - {lemma: 樂, context: 樂夫, pinyin: lè}
      - {lemma: 好, pinyin: hào}
    famousLines:
      - {lemma: 猶燕之巢於幕上, english: It is like a swallow’s nesting on a tent.}
  - first: 009-762a.2
    last: 009-764a.1
    opening: 秋九月齊
    vernacular: 秋季九月，齊國的公孫蠆、公孫竈把大夫高止放逐到北燕。乙未日，高止出國。《春秋》記載為「出奔」，是歸罪於高止。高止喜歡把事情都算作自己的功勞，而且專橫，所以禍難落到他身上。冬季，孟孝伯到晉國去，是回報范叔的聘問。
    english: In autumn, in the ninth month, Gongsun Chai and Gongsun Zao of Qi banished the grandee Gao Zhi to Northern Yan. He left on the day yiwei. The Annals says “fled” to put the blame on Gao Zhi. He liked to take credit for things and was domineering, and so trouble reached him. In winter Meng Xiaobo went to Jin to return Fan Shu’s visit.
    readings:
      - {lemma: 好, pinyin: hào}
      - {lemma: 難, pinyin: nàn}
  - first: 009-764a.2
    last: 009-765a.1
    opening: 為高氏之
    vernacular: 由於高氏遭難的緣故，高豎佔據盧邑叛變。十月庚寅日，閭丘嬰率軍包圍盧邑。高豎說：「如果讓高氏有繼承人，我願交出封邑。」齊國人立了敬仲的曾孫高酀，這是因為認為敬仲賢良。十一月乙卯日，高豎交出盧邑，出逃到晉國，晉國人在緜地築城安置他。
    english: Because of the Gaos’ troubles, Gao Shu revolted with the town of Lu. In the tenth month, on the day gengyin, Lüqiu Ying led an army to besiege it. Gao Shu said, “If the Gaos are allowed a successor, I will give up the town.” Qi established Yan, a great-grandson of Jingzhong, out of esteem for Jingzhong. In the eleventh month, on the day yimao, Gao Shu gave up the town and fled to Jin, which walled Mian and settled him there.
    readings:
      - {lemma: 為, pinyin: wèi}
  - first: 009-765a.2
    last: 009-766a.1
    opening: 鄭伯有使
    vernacular: 鄭國的伯有派公孫黑到楚國去，他推辭說：「楚、鄭兩國正不和，卻派我去，這是要殺我。」伯有說：「你家世代都是做使者的。」公孫黑說：「可以去就去，有危難就不去，說什麼世代？」伯有要強迫他去。公孫黑發怒，準備攻打伯有家，大夫們為他們調解。十二月己巳日，鄭國的大夫們在伯有家結盟。裨諶說：「這次結盟，能管多久呢？《詩》說『君子屢次結盟，禍亂因此滋長』，現在這正是滋長禍亂的做法，禍亂不會停息，一定要三年以後才能緩解。」然明問：「政權將會落到哪裡？」裨諶說：「好人取代壞人，這是天命，政權怎能避開子產？如果不越級舉用，按位次就該是他。如果選擇好人舉用，他又為世人所推重。上天還替他清除障礙，奪去了伯有的魂魄，子西又已去世，政權怎能避開他？上天降禍鄭國很久了，一定要讓子產來平息，國家才還可以安定。不然，就要滅亡了。」
    english: 'Boyou of Zheng ordered Gongsun Hei to go to Chu. He refused: “Chu and Zheng are on bad terms. To send me is to kill me.” Boyou said, “Your family have been envoys for generations.” Zixi, that is, Gongsun Hei, said, “One goes when it is possible and stays when it is dangerous. What have generations to do with it?” Boyou was going to force him. Zixi grew angry and prepared to attack Boyou’s house, but the grandees reconciled them. In the twelfth month, on the day jisi, the grandees of Zheng made a covenant at Boyou’s house. Pi Chen said, “How long can this covenant last? The Songs say, ‘The gentlemen make covenant after covenant, and so disorder grows.’ This is just the way to make it grow. The trouble is not over. It will be three years before it eases.” Ran Ming asked, “Where will the government go?” Pi Chen said, “It is Heaven’s decree that the good replace the bad. How could it pass by Zichan? If promotion skips no rank, it is his turn. If the best man is chosen, he is the one the age esteems. Heaven too is clearing his way: it has taken Boyou’s wits, and Gongsun Xia has died. How could it pass him by? Heaven has long afflicted Zheng. It must have Zichan bring relief, and then we may yet be settled. Otherwise we shall perish.”'
    readings:
      - {lemma: 難, pinyin: nàn}
      - {lemma: 強, pinyin: qiǎng}
      - {lemma: 與, pinyin: yú}
