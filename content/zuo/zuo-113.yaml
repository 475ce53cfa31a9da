section: zuo-wen
title: {zh: 甯嬴論陽處父, en: Ning Ying Judges Yang Chufu}
subtitle: {zh: 文公五年, en: 'Duke Wen, year 5 (622 BCE)'}
aliases: [華而不實, 沈漸剛克, Ning Ying Lun Yang Chu Fu]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 旅店主人甯嬴仰慕晉國大夫陽處父，拋下家業去追隨，走到半路卻回來了。他看出此人太剛強，又「華而不實」，必招怨恨；第二年陽處父果然被殺。同年楚國連滅六、蓼，臧文仲為皋陶的後代斷了祭祀而嘆息。
  en: An innkeeper leaves home to follow the Jin grandee Yang Chufu, and turns back halfway. The man is too hard, he tells his wife, and all flower and no fruit; a year later Yang is murdered. Meanwhile Chu swallows two ancient states, and Zang Wenzhong laments the end of Gao Yao’s line.
anthology: 陽處父出使回國，在甯邑住了一夜。店主甯嬴見他儀表堂堂，便告別妻子跟他走了，可是才到溫地就獨自折回。妻子問為什麼，他說：這個人太剛硬。上天夠剛強了，尚且不打亂四季，何況是人？再說他只開花不結果，說得多做得少，最容易招怨。我怕沒沾到他的好處，先陪他遭了殃。
retained:
  - {segment: 006-97a.3, text: 公, reason: 'Edition difference, not a copying error: a witness lacks 公.'}
paragraphs:
  - first: 006-86a.2
    last: 006-92a.3
    opening: 五年春王
    kind: annals
    vernacular: 五年春季，周曆正月，周王派榮叔來贈送死者含在口中的珠玉，並且贈送助喪的車馬。三月辛亥日，安葬我國夫人成風。周王派召伯來參加葬禮。夏季，公孫敖到晉國去。秦國人攻入鄀國。秋季，楚國人滅了六國。冬季十月甲申日，許男業去世。
    english: In the fifth year, in spring, in the king’s first month, the king sent Rong Shu to present jade for the mouth of the dead, and also funeral gifts. In the third month, on the day xinhai, we buried our lady, Cheng Feng. The king sent the Earl of Shao to attend the burial. In summer, Gongsun Ao went to Jin. The men of Qin entered Ruo. In autumn, the men of Chu extinguished Liu. In winter, in the tenth month, on the day jiashen, Ye, Baron of Xu, died.
    readings:
      - {lemma: 含, pinyin: hàn}
    variants:
      - lemma: 含
        kind: textual
        text: 琀
        witness: jingdian-shiwen
        note:
          zh: 《釋文》說《說文》作「琀」，從「玉」，專指放在死者口中的玉。
          en: The Shiwen cites the Shuowen’s 琀, with the jade element, the specific word for this burial jade.
      - lemma: 召
        kind: textual
        text: 毛
        witness: guliang
        note:
          zh: 《穀梁》作「毛伯」，周王派來會葬的就成了另一位大臣。
          en: The Guliang has the Earl of Mao, a different royal envoy.
  - first: 006-94a.2
    last: 006-98a.1
    opening: 五年春王
    vernacular: 五年春季，周王派榮叔來贈送含玉和助喪的車馬，召昭公來參加葬禮，這是合禮的。當初，鄀國背叛楚國親附秦國，後來又暗中倒向楚國。夏季，秦國人攻入鄀國。六國人背叛楚國，親附東夷。秋季，楚國的成大心、仲歸率軍滅了六國。冬季，楚國的公子燮滅了蓼國。臧文仲聽說六國和蓼國滅亡，說：「皋陶、庭堅一下子就沒有人祭祀了。不建立德行，百姓沒有援助，可悲啊！」
    english: In the fifth year, in spring, the king sent Rong Shu with jade for the mouth and funeral gifts, and Duke Zhao of Shao came to attend the burial. This accorded with ritual. Earlier, Ruo had turned from Chu to Qin, and then leaned toward Chu again. In summer, the men of Qin entered Ruo. The men of Liu turned from Chu to the Eastern Yi. In autumn, Cheng Daxin and Zhong Gui of Chu led troops to extinguish Liu. In winter, Prince Xie of Chu extinguished Liao. Hearing that Liu and Liao were gone, Zang Wenzhong said, “So suddenly have Gao Yao and Tingjian lost their sacrifices! Virtue was not established, and the people had no help. How sad!”
    readings:
      - {lemma: 含, pinyin: hàn}
      - {lemma: 召, pinyin: shào}
    variants:
      - lemma: 蓼
        context: 蓼臧
        kind: textual
        text: 鄝
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記或本作「鄝」，是為這個國名另造的字。
          en: The Shiwen records 鄝, a character made for this state’s name.
  - first: 006-98a.2
    last: 006-100a.1
    opening: 晉陽處父
    vernacular: 晉國的陽處父到衛國聘問，回來時經過甯邑，甯嬴跟隨了他。到溫地就回去了。他的妻子問他緣故。甯嬴說：「因為他太剛強。《商書》說：『性情深沉柔弱的，要用剛強來克制；性情高亢明朗的，要用柔和來克制。』那位先生只有剛強一面，恐怕不得善終吧！天具有剛健的德性，尚且不干犯四時的次序，何況是人呢？而且他只開花而不結果，這是怨恨聚集的原因。冒犯別人又聚集怨恨，不能使自身安定。我怕得不到他的好處，反而遭到他的禍難，因此離開了他。」晉國的趙成子、欒貞子、霍伯、臼季都去世了。
    english: Yang Chufu of Jin went on a friendly mission to Wey. On his way back he passed through Ning, and Ning Ying followed him, but turned back at Wen. His wife asked why. He said, “He is too hard. The Documents of Shang say, ‘The subdued and slow are mastered by hardness; the lofty and bright are mastered by softness.’ That gentleman is all one thing and will surely not die a natural death. Heaven’s virtue is hard, yet it does not violate the seasons; how much less should a man? Besides, he flowers without fruiting, and that is where resentment gathers. One who offends others and gathers resentment cannot be secure. I feared that I would share his troubles without gaining anything, and so I left him.” Zhao Chengzi, Luan Zhenzi, Huo Bo and Jiu Ji of Jin all died.
    readings:
      - {lemma: 沈, pinyin: chén}
      - {lemma: 漸, pinyin: qián, reason: {zh: 通「潛」, en: 'For 潛: subdued'}}
      - {lemma: 難, pinyin: nàn}
    variants:
      - lemma: 漸
        kind: textual
        text: 潛
        witness: shujing-032
        note:
          zh: 今本《尚書·洪範》作「沈潛」，「漸」與「潛」古音相通；《左傳》把這篇稱為《商書》。
          en: The received Great Plan has 潛, “submerged,” anciently close in sound; the Zuo assigns the chapter to the Documents of Shang.
