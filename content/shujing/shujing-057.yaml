section: shujing-zhou
title: {zh: 費誓, en: The Oath at Bi}
aliases: [馬牛其風, 粊誓, Bi Shi]
author: {zh: 伯禽, en: Bo Qin}
introduction:
  zh: 據《書序》，淮夷、徐戎作亂，魯國始封之君伯禽在費地誓師。與別的誓詞不同，本篇不講天命，也不數敵人的罪狀，只逐項交代整修兵器、保護牛馬、禁止搶掠和備辦糧草，每項都附有罰則，是一份很具體的古代軍令。
  en: According to the old preface, Bo Qin, first ruler of Lu, gave this oath before marching against the Huai Yi and Xú Rong. Unlike the other oaths, it says nothing of Heaven or the enemy’s crimes. It is a set of practical orders on equipment, livestock, looting and supplies, each with its penalty.
anthology: 淮夷和徐戎一同起兵，魯君在出征前向眾人下令：縫好鎧甲，磨快刀鋒。軍中的牛馬要放牧，各家把捕獸的機關收起，把陷阱填平。牛馬走失，奴僕逃跑，不許離隊去追；撿到的送還原主，自有賞賜。不許翻牆偷盜。甲戌那天就要出發，乾糧、築壘的木板和餵牲口的草料，一樣也不能短少，違令的都要受刑。
corrections:
  - {segment: 057-2a.26, old: 無敢寇攘。, new: 無敢寇攘，, reason: Punctuation follows the sentence structure.}
  - {segment: 057-2a.39, old: 無餘刑、, new: 無餘刑，, reason: Punctuation follows the sentence structure.}
paragraphs:
  - first: 057-2a.2
    last: 057-2a.18
    opening: 公曰嗟人無
    vernacular: 魯公說：「喂！大家不要喧嘩！聽我的命令！如今淮夷、徐戎一同起來作亂。好好縫綴你們的鎧甲和頭盔，繫好你們的盾牌，不准不完好！備好你們的弓箭，鍛造你們的戈矛，磨利你們的鋒刃，不准不精良！現在要把圈著的牛馬大批放出來。關閉你們捕獸的機關，填平你們的陷阱，不准傷害放出來的牛馬。傷了這些牛馬，你們就要受到常規的刑罰。
    english: The duke said, “Ah! Let no one make a noise! Hear my commands! The Huai Yi and the Xú Rong have now risen together. Stitch your armor and helmets well and fasten the straps of your shields. Do not dare leave them unsound! Ready your bows and arrows, forge your dagger-axes and spears, and whet your points and blades. Do not dare leave them unfit! We are now going to let the penned oxen and horses range freely. Shut your traps and fill your pits. Do not dare injure the animals. If they are injured, you will suffer the regular punishment.
    readings:
      - {lemma: 弔, pinyin: dì, reason: {zh: 《釋文》音的，意為至、完善，不是弔唁。, en: 'The Shiwen reads dì, “complete, in good order,” not diào, “to condole.”'}}
      - {lemma: 舍, pinyin: shě}
    variants:
      - lemma: 無
        context: 無譁
        kind: textual
        text: 亡
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「人亡譁」，借「亡」為「無」，篇中各處禁令的「無」也多如此寫。
          en: The Kaowen’s old copy writes 亡 for 無, “do not,” here and in several of the oath’s other prohibitions.
  - first: 057-2a.19
    last: 057-2a.29
    opening: 馬牛其風臣
    vernacular: 馬牛走失，男女奴僕逃跑，不准離開隊伍去追趕。得到的人要恭敬地送還原主，我會酌情賞賜你們。如果離開隊伍去追趕，或者得到了不送還，你們就要受到常規的刑罰。不准搶劫掠奪；翻越圍牆，偷竊馬牛，引誘別人的男女奴僕，你們就要受到常規的刑罰。
    english: “If horses or oxen stray, or servants, male or female, run away, do not dare leave your post to chase them. Return them respectfully, and I will assess your reward. If you leave your post to chase them, or do not return them, you will suffer the regular punishment. Do not dare rob or plunder. If you climb walls, steal horses or oxen, or entice servants away, you will suffer the regular punishment.
    variants:
      - lemma: 不
        kind: textual
        text: 弗
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「弗復」，「弗」隱含賓語，即不把得到的牛馬奴僕送還。
          en: 'The Kaowen’s old copy has 弗, a negative implying an object: failing to return the animals or servants.'
  - first: 057-2a.30
    last: 057-2a.44
    opening: 甲戌我惟征
    vernacular: 甲戌這天，我要征討徐戎。儲備好你們的乾糧，不准不夠數；否則你們就要受到重刑。魯國三郊三遂的人，儲備好你們築牆用的木柱和木板；甲戌這天，我要修築營壘。不准不供應；否則你們就要受到各種刑罰，只是不處死。魯國三郊三遂的人，儲備好你們的鮮草和乾草，不准不充足。否則你們就要受到重刑。」
    english: “On the day jiaxu I will march against the Xú Rong. Lay in your dry provisions. Do not dare fall short, or you will suffer the great punishment. Men of Lu’s three inner and three outer districts, lay in your posts and planks, for on the day jiaxu I will build earthworks. Do not dare fail to supply them, or you will suffer every punishment short of death. Men of Lu’s three inner and three outer districts, lay in your fodder and hay. Do not dare bring too little, or you will suffer the great punishment.”
