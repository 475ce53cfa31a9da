section: zuo-xuan
title: {zh: 公孫歸父奔齊, en: Gongsun Guifu Flees to Qi}
subtitle: {zh: 宣公十八年, en: 'Duke Xuan, year 18 (591 BCE)'}
aliases: [欲去三桓, 逐東門氏, 壇帷復命, Gong Sun Gui Fu Ben Qi]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 魯宣公想借晉國之力除去專權的三桓，派公孫歸父出使，自己卻在這時去世。季文子立即翻出舊帳，驅逐了歸父的家族，公室重振的機會就此喪失。歸父在歸途中得知變故，仍依禮覆命、哭喪，然後才出奔，因而受到《春秋》的肯定。
  en: Duke Xuan sends Guifu to seek Jin’s help against Lu’s three dominant families, then dies while he is away. Ji Wenzi at once has Guifu’s clan expelled. Learning this on the road, Guifu still makes his formal report and mourns his lord before going into exile, and the Annals is said to approve.
anthology: 公孫歸父奉命到晉國去，想借外力替魯君收回大權。回程走到笙地，噩耗傳來：國君死了，自己的家族也被趕走了。他沒有立刻逃命，而是掃出一塊空地，圍上帷幕，鄭重地把出使的結果報告給副使，請他帶回朝廷。然後他袒露左臂，用麻束起頭髮，痛哭頓足，盡了臣子的禮，才轉身投奔齊國。
retained:
  - {segment: 007-342a.4, text: 內, reason: 'Edition difference, not a copying error: a witness lacks 內.'}
paragraphs:
  - first: 007-331a.2
    last: 007-338a.4
    opening: 十有八年
    kind: annals
    vernacular: 十八年春天，晉侯、衛國世子臧攻打齊國。宣公攻打杞國。夏四月。秋七月，邾國人在鄫國殺害了鄫子。甲戌日，楚子旅去世。公孫歸父前往晉國。冬十月壬戌日，宣公在正寢去世。歸父從晉國回來，到達笙地。於是逃奔齊國。
    english: In the eighteenth year, in spring, the Marquis of Jin and Zang, heir of Wey, attacked Qi. The duke attacked Qǐ. Summer, the fourth month. In autumn, in the seventh month, men of Zhu murdered the Viscount of Zeng in Zeng. On the day jiaxu, Lü, Viscount of Chu, died. Gongsun Guifu went to Jin. In winter, in the tenth month, on the day renxu, the duke expired in the main chamber. Guifu, returning from Jin, reached Sheng, and then fled to Qi.
    variants:
      - lemma: 旅
        kind: textual
        text: 呂
        witness: guliang
        note:
          zh: 《穀梁》經文作「呂」；楚莊王的名字「旅」與「呂」同音。
          en: The Guliang’s Annals gives King Zhuang’s name as 呂, a homophone of 旅.
      - lemma: 笙
        kind: textual
        text: 檉
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記這個地名又作「檉」或「朾」，並指出讀「檉」音是依照《公羊》《穀梁》。
          en: The Shiwen records 檉 and 朾 for this place, noting that the reading cheng follows the other two commentaries.
  - first: 007-340a.2
    last: 007-344a.1
    opening: 十八年春
    vernacular: 十八年春天，晉侯、衛國太子臧攻打齊國，到達陽穀。齊侯與晉侯相會，在繒地結盟，把公子彊送到晉國做人質。晉軍回國。蔡朝、南郭偃逃回齊國。夏天，宣公派人到楚國請求出兵，想用來攻打齊國。秋天，邾國人在鄫國殺害了鄫子。凡是本國人殺害國君叫做「弒」，外國人來殺的叫做「戕」。楚莊王去世，楚軍沒有出動。後來魯國改用晉國的軍隊，楚國因此發動了蜀地的戰役。
    english: In the spring of the eighteenth year, the Marquis of Jin and Zang, heir of Wey, attacked Qi and reached Yanggu. The Marquis of Qi met the Marquis of Jin, made a covenant at Zeng and sent Prince Qiang to Jin as a hostage. The Jin army went home, and Cai Zhao and Nanguo Yan escaped back to Qi. In summer the duke sent to Chu to ask for troops with which to attack Qi. In autumn men of Zhu murdered the Viscount of Zeng in Zeng. In all cases, the killing of a ruler from within his state is called “assassination,” and from outside, “murder.” King Zhuang of Chu died, and the Chu army did not set out. Afterward Lu used the army of Jin instead, and this led to Chu’s campaign at Shu.
    readings:
      - {lemma: 朝, pinyin: zhāo, reason: {zh: 人名, en: A personal name}}
  - first: 007-344a.2
    last: 007-345a.12
    opening: 公孫歸父
    vernacular: 公孫歸父因為父親襄仲擁立了宣公，很受寵信，想除掉三桓，來伸張公室的權力。他與宣公商量後到晉國聘問，想借晉國人的力量除掉他們。冬天，宣公去世。季文子在朝廷上說：「使我們殺嫡子、立庶子，以致失去強大外援的，就是襄仲啊！」臧宣叔生氣地說：「當時不能治他的罪，他的後人有什麼罪？您想除掉他們，我臧孫許就去除掉好了。」於是驅逐了東門氏。歸父回國，走到笙地，清出一塊場地，圍上帷幕，向副使覆命。覆命完畢，袒露左臂，用麻束髮，站到哭位上痛哭，頓足三次才退出。於是逃奔齊國。《春秋》記載說「歸父從晉國回來」，是讚許他。
    english: Gongsun Guifu was in favor because his father Xiangzhong had installed the duke. He wanted to remove the three Huan families and so strengthen the ducal house. Having planned it with the duke, he went on a friendly mission to Jin, meaning to use Jin to remove them. In winter the duke expired. Ji Wenzi said at court, “The one who made us kill the rightful heir and install a concubine’s son, so that we lost our great ally, was Xiangzhong!” Zang Xuanshu said angrily, “You could not deal with him at the time. What is the crime of his descendants? But if you want them removed, I will remove them.” So they drove out the Dongmen clan. On his way back Guifu reached Sheng. He cleared a space, curtained it off and made his report to his deputy. Having reported, he bared his arm, tied up his hair with hemp, took his place and wailed, stamped three times and came out. Then he fled to Qi. The record says, “Guifu returned from Jin,” to commend him.
    readings:
      - {lemma: 適, pinyin: dí}
      - {lemma: 壇, pinyin: shàn, reason: {zh: 通「墠」，清掃出來行禮的平地。, en: 'Stands for 墠, ground cleared for a ceremony.'}}
