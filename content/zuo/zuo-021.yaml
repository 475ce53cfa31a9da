section: zuo-huan
title: {zh: 穀伯鄧侯來朝, en: The Rulers of Gu and Deng Visit the Court}
subtitle: {zh: 桓公七年, en: 'Duke Huan, year 7 (705 BCE)'}
aliases: [Gu Bo Deng Hou Lai Chao]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 穀、鄧是南方的兩個小國，國君遠道來朝，經文卻直書其名，傳文認為這是輕視。其餘兩事經文未載：周王給了鄭國的盟、向二邑不肯歸附，只好把居民遷走；晉國的曲沃一支又誘殺了一位國君。
  en: 'Two minor southern rulers travel far to visit Lu, yet the Annals gives their personal names, which the commentary reads as disdain. Two other events go unrecorded there: towns that the king assigned to Zheng resist their new master, and the Quwo branch murders another ruler of Jin.'
anthology: 幾年前，周王把自己管不住的盟、向兩邑給了鄭國。這年夏天，兩邑向鄭國求和，轉眼又反悔了。鄭國便約上齊國、衛國一起來打。周王既保護不了，又不能不管，只得把兩地的百姓遷到王城附近。入冬以後，晉國傳來消息：曲沃的主人設下圈套，把年輕的晉君騙出來殺了。
corrections:
  - {segment: 002-117a.4, old: 。〓#, new: 。, reason: 'Transcription artifact, not part of the text.'}
paragraphs:
  - first: 002-112a.2
    last: 002-113a.4
    opening: 七年春二
    kind: annals
    vernacular: 七年春季二月己亥日，在咸丘放火燒林打獵。夏季，穀伯綏來朝見。鄧侯吾離來朝見。
    english: In the seventh year, in spring, in the second month, on the day jihai, we burned Xianqiu for a hunt. In summer, Sui, Earl of Gu, came on a court visit. Wuli, Marquis of Deng, came on a court visit.
    variants:
      - lemma: 丘
        kind: graphic
        text: 邱
        note:
          zh: 地名中的「丘」，清代為避孔子的名諱多改寫作「邱」。
          en: In place names 丘 was often rewritten 邱 under the Qing, to avoid the personal name of Confucius.
  - first: 002-115a.2
    last: 002-119a.1
    opening: 七年春穀
    vernacular: 七年春季，穀伯、鄧侯來朝見。《春秋》寫出他們的名字，是輕視他們。夏季，盟、向兩邑向鄭國求和，不久又背叛了。秋季，鄭國人、齊國人、衛國人攻打盟、向。周王把盟、向的百姓遷到郟地。冬季，曲沃伯誘騙晉國的小子侯，殺了他。
    english: In the seventh year, in spring, the Earl of Gu and the Marquis of Deng came on court visits. They are named to show their low standing. In summer, Meng and Xiang sought peace with Zheng, then went back on it. In autumn, the men of Zheng, Qi and Wey attacked Meng and Xiang. The king moved their people to Jia. In winter, the Earl of Quwo lured the Young Marquis of Jin into a trap and killed him.
    readings:
      - {lemma: 盟, context: 夏盟, pinyin: mèng, reason: {zh: 地名, en: A place name}}
      - {lemma: 盟, context: 伐盟, pinyin: mèng, reason: {zh: 地名, en: A place name}}
      - {lemma: 盟, context: 遷盟, pinyin: mèng, reason: {zh: 地名, en: A place name}}
