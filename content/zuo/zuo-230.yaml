section: zuo-xiang
title: {zh: 子產壞晉館垣, en: Zichan Tears Down the Guesthouse Wall}
subtitle: {zh: 襄公三十一年, en: 'Duke Xiang, year 31 (542 BCE)'}
aliases: [賓至如歸, 子產擇能而使, Zi Chan Huai Jin Guan Yuan]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 晉侯遲遲不見鄭伯，賓館的門又小得進不了車，子產索性拆掉圍牆。面對責問，他把晉文公待客的周到與眼前的簡慢逐項對比，使晉國認錯。篇末記他如何按各人所長分工辦理外交，可見好辭令背後的準備。
  en: 'Kept waiting in a Jin guesthouse too cramped for his wagons, Zichan knocks down its wall. Called to account, he contrasts Duke Wen’s hospitality with present neglect so effectively that Jin apologizes. The closing paragraph shows the teamwork behind such eloquence: each of his colleagues does the thing he is best at.'
anthology: 子產陪鄭伯到晉國，晉侯不肯接見，賓館的門又窄，裝貢品的車進不去。子產叫人把圍牆全拆了。晉國派人來責問，他說：從前晉文公自己住得簡陋，卻把賓館修得像宮殿，客人來了就像回到家；如今你們的離宮綿延幾里，諸侯卻住奴僕的屋子，不拆牆，貢品往哪裡放？晉國執政連忙道歉，還重修了賓館。
corrections:
  - {segment: 009-824a.2, old: 莒犂比, new: 莒犁比, reason: Rare graphic form of 犁.}
  - {segment: 009-824a.5, old: 犂比, new: 犁比, reason: Rare graphic form of 犁.}
  - {segment: 009-825a.25, old: 子、, new: 子，, reason: Enumeration comma used after a topic.}
paragraphs:
  - first: 009-820a.2
    last: 009-821a.39
    opening: 癸酉葬襄
    vernacular: 癸酉日，安葬襄公。襄公逝世的那個月，子產輔佐鄭伯到晉國去，晉侯因為我國有喪事，沒有接見他們。子產派人把賓館的圍牆全部拆掉，把車馬放進去。士文伯責備他說：「敝國由於政事刑罰沒有辦好，盜賊到處都是，對屈駕來問候我們國君的諸侯賓客無可奈何，因此派官吏修好客人住的館舍，加高大門，加厚圍牆，使賓客使者不必擔憂。現在您拆了它，雖然您的隨從能夠戒備，別國的客人怎麼辦？因為敝國是盟主，才修繕房屋圍牆，來接待賓客。如果都拆掉，拿什麼供應大家的需要？我們國君派我來請教。」子產回答說：「因為敝國狹小，夾在大國之間，大國索取貢品又沒有定時，所以不敢安居，搜盡了敝國的財物，前來參加朝會。碰上執事沒有空閒，不能進見；又沒有得到命令，不知道進見的時間。既不敢把禮物送上，也不敢讓它們日曬夜露。
    english: 'On the day guiyou, Duke Xiang was buried. In the month of his death Zichan attended the Earl of Zheng on a visit to Jin. Because of our bereavement the Marquis of Jin had not yet received them. Zichan had the whole wall of their guesthouse torn down and brought in the wagons and horses. Shi Wenbo reproached him: “Because our government and laws are in poor repair, robbers are everywhere, and we were at a loss what to do for the lords who honor our ruler with their visits. We therefore had our officials put the guesthouse in order, raising its gates and thickening its walls, so that visiting envoys need not worry. Now you have torn them down. Your followers may be able to keep guard, but what of other guests? As leader of the covenant we maintain the buildings and walls to receive visitors. If everyone destroys them, how can we meet their needs? Our ruler has sent me to ask your meaning.” He replied, “Our state is small and lies between great ones, whose demands come at any time. So we dare not rest at ease, but have collected all our revenues and come to attend the seasonal audience. We find your officers without leisure and have not been received. Nor have we had any word of when we shall be. We dare not deliver the gifts, and dare not leave them in the open.'
    readings:
      - {lemma: 相, pinyin: xiàng}
      - {lemma: 從, pinyin: zòng}
      - {lemma: 間, pinyin: xián}
      - {lemma: 見, context: 見又, pinyin: xiàn}
      - {lemma: 見, context: 見時, pinyin: xiàn}
      - {lemma: 暴, pinyin: pù}
  - first: 009-821a.40
    last: 009-821a.76
    opening: 其輸之則
    vernacular: 「如果送上，它們就是貴國國君府庫中的財物，可是不經過陳列進獻的儀式，我們不敢送。如果放在露天，又怕時而乾燥、時而潮濕，使它們腐爛生蟲，加重敝國的罪過。我聽說文公做盟主的時候，宮室低矮，沒有可供觀賞的樓臺，卻把接待諸侯的賓館修得又高又大，賓館就像國君的正寢；倉庫馬廄都修繕完好，司空按時平整道路，泥工按時粉刷館舍；諸侯賓客到了，管柴火的在庭院裡點起火炬，僕人巡視館舍；車馬有安置的地方，賓客的隨從有人替代，管車的給車軸上油，打掃的、放牛的、養馬的各自照看分內的事；各部門的官員各自陳列待客的物品；文公不耽擱賓客，也沒有荒廢的事務；和賓客同憂同樂，有事就加以照應；指點他們不知道的，周濟他們缺少的。賓客到來就像回到家裡，哪有什麼災患；不怕盜賊，也不擔心乾燥潮濕。
    english: “Once delivered, they belong in your ruler’s treasury, but we dare not deliver them without a formal presentation. If we leave them in the open, we fear that untimely heat and damp will rot them and breed worms, adding to our offenses. I have heard that when Duke Wen led the covenant, his own palace was low and small, without towers or terraces, so that he could make the lords’ guesthouse lofty and large. It was like his own main hall. Its storehouses and stables were kept in repair. The minister of works leveled the roads in due season, and plasterers in due season coated its rooms. When guests arrived, the fuel officer lit torches in the court and servants patrolled the building. There was a place for carriages and horses, and relief for the guests’ attendants. The carriage officer greased the axles; sweepers, herdsmen and grooms each saw to their work; and all the officials laid out what they had to provide. The duke did not keep guests waiting, yet no business was neglected. He shared their sorrows and joys and looked after them if anything happened. He taught them what they did not know and supplied what they lacked. Guests arrived as if coming home. What harm could befall them? They did not fear robbers or worry about heat and damp.
    readings:
      - {lemma: 暴, pinyin: pù}
      - {lemma: 觀, pinyin: guàn}
      - {lemma: 從, pinyin: zòng}
      - {lemma: 樂, pinyin: lè}
      - {lemma: 寧, pinyin: nìng}
      - {lemma: 菑, pinyin: zāi, reason: {zh: 通「災」, en: 'For 災: disaster'}}
    variants:
      - lemma: 榭
        kind: textual
        text: 謝
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「臺謝」，並解釋說土築的高處叫臺，上有木屋的叫榭。
          en: Another copy in the Shiwen has 謝. It explains that a terrace is raised earth, and a xie one with a wooden building.
    famousLines:
      - {lemma: 賓至如歸, english: Guests arrived as if coming home.}
  - first: 009-821a.77
    last: 009-821a.95
    opening: 今銅鞮之
    vernacular: 「如今銅鞮的離宮綿延幾里，諸侯卻住在奴僕住的屋子裡，大門容不下車子，又不能翻牆進去；盜賊公然橫行，天災疫病又不加防備。接見賓客沒有定時，召見的命令也無從知道。如果再不拆牆，就沒有地方收藏禮物，反而要加重罪過了。請問執事：對我們有什麼吩咐？雖說貴國國君遇上魯國的喪事，可這也是敝國的憂傷。如果能夠獻上禮物，我們修好圍牆再走，那就是貴國國君的恩惠了，哪敢害怕辛勞！」
    english: “Now the Tongdi Palace stretches for several li, while the lords are lodged like menials. The gate will not admit a wagon, and we cannot climb over. Robbers go about openly, and nothing is done against pestilence. There is no set time for receiving guests, and no knowing when a summons will come. If we had not torn down the wall, we would have had nowhere to store the gifts and would have added to our offenses. May I ask your officers what they would have us do? Your ruler may be in mourning for Lu, but that is our grief as well. If we are allowed to present the gifts, we will repair the wall and go. That would be your ruler’s kindness. How would we dare shrink from the labor?”
    readings:
      - {lemma: 見, pinyin: xiàn}
  - first: 009-821a.96
    last: 009-823a.1
    opening: 文伯復命
    vernacular: 士文伯回去覆命。趙文子說：「確實如此。是我們沒有德行，用奴僕住的房舍來接待諸侯，這是我們的罪過。」派士文伯去為辦事不周道歉。晉侯接見鄭伯，禮節格外隆重，設了豐盛的宴席，送了厚禮，讓他們回國。於是修建接待諸侯的賓館。叔向說：「辭令不能廢棄，竟到了這個地步！子產善於辭令，諸侯都靠他得益，怎麼可以放棄辭令呢？《詩》說：『言辭和順，百姓就融洽；言辭動聽，百姓就安定。』詩人是懂得這個道理的。」
    english: Wenbo reported back. Zhao Wenzi said, “It is true. We have been lacking in virtue, receiving the lords within walls fit for menials. The fault is ours.” He sent Shi Wenbo to apologize. The Marquis of Jin received the Earl of Zheng with extra courtesy and sent him home after lavish feasts and gifts. A guesthouse for the lords was then built. Shuxiang said, “So indispensable is eloquence! Zichan has it, and all the lords benefit. How could one give it up? The Songs say, ‘When words are harmonious, the people are united; when words are pleasing, the people are settled.’ The poet understood this.”
    readings:
      - {lemma: 好, pinyin: hào}
      - {lemma: 夫, pinyin: fú}
    variants:
      - lemma: 協
        kind: textual
        text: 洽
        witness: shijing-254
        note:
          zh: 今本《詩經·板》作「民之洽矣」，「洽」「協」都是和合的意思。
          en: The received Song “Ban” has 洽; like 協, it means “in accord.”
      - lemma: 繹
        kind: textual
        text: 懌
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「懌」，意為喜悅，與今本《詩經》相同。
          en: The Shiwen records 懌, “pleasing,” which is also the reading of the received Songs.
  - first: 009-823a.2
    last: 009-825a.1
    opening: 鄭子皮使
    vernacular: 鄭國的子皮派印段到楚國去，先到晉國報告此事，這是合於禮的。莒國的犁比公生了去疾和展輿。已經立展輿為太子，又廢了他。犁比公暴虐，國都的人深以為患。十一月，展輿依靠國都的人攻打莒子，殺了他，自己即位。去疾逃到齊國，因為他是齊國女子所生。展輿是吳國女子所生。《春秋》記載「莒人弒其君買朱鉏」，是說罪過在莒君身上。
    english: Zipi of Zheng sent Yin Duan to Chu, having him go to Jin to report it. This accorded with ritual. Duke Libi of Ju had two sons, Quji and Zhanyu. He made Zhanyu heir and then deposed him. Duke Libi was cruel, and the people of the capital suffered under him. In the eleventh month Zhanyu, with their support, attacked and assassinated him and took the throne. Quji fled to Qi, since his mother was from Qi. Zhanyu’s mother was from Wu. The Annals says, “The men of Ju assassinated their ruler Maizhuchu,” to show where the guilt lay.
    readings:
      - {lemma: 比, context: 比公生, pinyin: pí, reason: {zh: 人名, en: A personal name}}
      - {lemma: 比, context: 比公虐, pinyin: pí, reason: {zh: 人名, en: A personal name}}
    variants:
      - lemma: 輿
        context: 輿因
        kind: textual
        text: 與
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本把莒國公子展輿的名字寫作「展與」。
          en: The Shiwen records 展與 in another copy for Zhanyu, the prince of Ju.
  - first: 009-825a.2
    last: 009-826a.1
    opening: 吳子使屈
    vernacular: 吳王派屈狐庸到晉國聘問，是為了溝通兩國的往來。趙文子問他說：「延州來季子最終會被立為國君嗎？巢邑一戰死了諸樊，守門人又殺了戴吳，上天好像在為他開路，你看怎麼樣？」回答說：「不會立。那是兩位君王的命運，不是為季子開路。如果說上天為誰開路，大概是現在繼位的國君吧！他很有德行，又有法度。有德行就不失民心，有法度就不誤政事。百姓親附，政事有序，這才是上天為他開路。保有吳國的，最終一定是這位國君的子孫。季子是堅守節操的人。即使把國家給他，他也不會即位。」
    english: The Viscount of Wu sent Qu Huyong on a friendly mission to Jin to keep the road open between them. Zhao Wenzi asked him, “Will Jizi of Yanzhoulai come to the throne after all? Zhufan fell at Chao, and a gatekeeper slew Daiwu. Heaven seems to be opening the way for him. What do you think?” He replied, “He will not. Those were the fates of the two kings, not a way opened for Jizi. If Heaven is opening the way for anyone, it is surely the present ruler. He has great virtue and keeps due measure. With virtue he does not lose the people; with measure he does not mishandle affairs. The people are attached to him and affairs are in order. That is Heaven’s opening. It will surely be this ruler’s descendants who possess Wu to the end. Jizi is a man who keeps his integrity. Even if the state were his, he would not take the throne.”
  - first: 009-826a.2
    last: 009-827a.1
    opening: 十二月北
    vernacular: 十二月，北宮文子輔佐衛襄公到楚國去，是由於宋國那次盟約的緣故。經過鄭國，印段到棐林去慰勞，依照聘問的禮節，而用郊勞的辭令。文子進入鄭都回聘。子羽擔任接待使者的官員，馮簡子和子太叔迎接客人。事情辦完出來，文子對衛侯說：「鄭國有禮，這是幾代的福氣，大概不會受到大國的討伐吧！《詩》說：『誰能拿著燙手的東西，卻不用水來澆洗。』禮對於政事，就像燙熱時有水澆洗一樣。用水來解熱，還有什麼可擔心的？」
    english: In the twelfth month Beigong Wenzi attended Duke Xiang of Wey on a journey to Chu, because of the covenant in Song. As they passed through Zheng, Yin Duan went to greet them at Feilin, using the ritual of a friendly mission and the words of a welcome. Wenzi entered the capital to return the courtesy. Ziyu served as reception officer, and Feng Jianzi and Zitaishu met the guest. When it was over, Wenzi came out and told the Marquis of Wey, “Zheng has ritual propriety. That will be a blessing for several generations. It will surely be spared punishment by the great states! The Songs say, ‘Who can hold something hot without cooling his hand in water?’ Ritual is to government as water is to heat. With water to relieve the heat, what is there to worry about?”
    readings:
      - {lemma: 相, pinyin: xiàng}
      - {lemma: 迋, pinyin: wàng, reason: {zh: 前往，與「往」義同。, en: 'To go, the same in sense as 往.'}}
      - {lemma: 勞, context: 勞于, pinyin: lào}
      - {lemma: 勞, context: 勞辭, pinyin: lào}
    variants:
      - lemma: 棐
        kind: textual
        text: 斐
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本把鄭國地名「棐林」寫作「斐林」。
          en: The Shiwen records the Zheng place name spelled 斐林.
  - first: 009-827a.2
    last: 009-828a.1
    opening: 子產之從
    vernacular: 子產處理政事，選擇有才能的人來任用：馮簡子能決斷大事；子太叔英俊秀雅而有文采；公孫揮能瞭解四方各國的動向，辨明各國大夫的家族姓氏、官爵位次、身分貴賤、才能高下，又善於撰寫辭令；裨諶善於謀劃，在郊野謀劃就得當，在城裡謀劃就不行。鄭國將有外交事務時，子產就向公孫揮詢問各國的動向，並且讓他多擬幾份辭令；和裨諶一起乘車到郊野去，讓他考慮是否可行；再告訴馮簡子，讓他決斷。方案定了，就交給子太叔去執行，應對賓客，因此很少有辦壞的事。這就是北宮文子所說的有禮。
    english: In governing, Zichan chose able men and used them. Feng Jianzi could decide great matters. Zitaishu was handsome, refined and cultivated. Gongsun Hui knew what the states on every side were doing, could distinguish their grandees’ lineages, ranks, standing and abilities, and was also good at composing speeches. Pi Chen could plan, successfully in the countryside but not in town. When Zheng had business with other states, Zichan would ask Ziyu, that is, Gongsun Hui, what they were doing and have him draft several speeches. He would drive out to the countryside with Pi Chen and have him consider what was feasible, then tell Feng Jianzi and have him decide. When all was settled, he handed it to Zitaishu to carry out and to deal with the guests. So things seldom went wrong. This is what Beigong Wenzi meant by having ritual propriety.
    readings:
      - {lemma: 乘, pinyin: shèng}
