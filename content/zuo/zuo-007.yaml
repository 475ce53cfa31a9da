section: zuo-yin
title: {zh: 陳桓公長惡不悛, en: Duke Huan of Chen Lets a Wrong Grow}
subtitle: {zh: 隱公六年, en: 'Duke Yin, year 6 (717 BCE)'}
aliases: [長惡不悛, 親仁善鄰, Chen Huan Gong Zhang E Bu Quan]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 陳桓公看輕鄭國，拒絕講和，結果被鄭軍大肆擄掠。君子連用燎原之火和農夫除草兩個比喻，說明惡不可任其滋長。篇末周桓王不禮遇鄭伯，犯的是相似的錯，也預示了後來周鄭之間的繻葛之戰。
  en: Duke Huan of Chen scorns Zheng’s offer of peace and is raided for it. The gentleman uses two images, a prairie fire and a farmer weeding, to argue that a wrong must not be allowed to grow. The Zhou king then makes a similar mistake, foreshadowing his defeat at Xuge.
anthology: 鄭國曾向陳國求和，五父勸陳桓公答應，說親近仁者、善待鄰國是國家的寶貝。桓公卻說：宋國、衛國才可怕，鄭國能怎樣？沒過多久，鄭軍打進陳國，滿載而歸。君子評論說，錯誤就像原野上的火，燒大了便無法靠近；治國的人要學農夫除草，連根拔掉，好莊稼才長得起來。
corrections:
  - {segment: 001-119a.7, old: 徒自, new: 從自, reason: 'Received reading 從, as in sbck-zuo and siku-zuo.'}
  - {segment: 001-119a.11, old: 『『惡, new: 『惡, reason: Unbalanced or misplaced quotation mark.}
  - {segment: 001-119a.16, old: 『『為, new: 『為, reason: Unbalanced or misplaced quotation mark.}
paragraphs:
  - first: 001-109a.2
    last: 001-112a.3
    opening: 六年春鄭
    kind: annals
    vernacular: 六年春季，鄭國人來魯國棄舊怨而講和。夏季五月辛酉日，隱公會見齊侯，在艾地結盟。秋季七月。冬季，宋國人奪取了長葛。
    english: In the sixth year, in spring, men of Zheng came to exchange enmity for peace. In summer, in the fifth month, on the day xinyou, the duke met the Marquis of Qi and made a covenant at Ai. Autumn, the seventh month. In winter, the men of Song took Changge.
    variants:
      - lemma: 渝
        kind: textual
        text: 輸
        witness: gongyang
        note:
          zh: 《公羊》作「輸平」，解為毀棄和約；《左傳》的「渝平」卻是棄怨修好，意思正相反。
          en: The Gongyang has 輸平 and explains it as breaking a peace, the opposite of the Zuo’s reconciliation.
  - first: 001-114a.2
    last: 001-117a.1
    opening: 六年春鄭
    vernacular: 六年春季，鄭國人來棄怨講和，這是改變舊態、重新和好。翼城掌管九宗五正的頃父之子嘉父到隨地迎接晉侯，把他安置在鄂地，晉國人稱他為鄂侯。夏季，在艾地結盟，魯國開始和齊國和好。
    english: 'In the sixth year, in spring, men of Zheng came to exchange enmity for peace: relations were made anew. Jiafu, son of Qingfu, head of the nine clans and five offices at Yi, fetched the Marquis of Jin from Sui and installed him at E. The people of Jin called him the Marquis of E. In summer, a covenant was made at Ai, the beginning of peace with Qi.'
    readings:
      - {lemma: 頃, pinyin: qīng, reason: {zh: 人名, en: A personal name}}
      - {lemma: 父, context: 父之, pinyin: fǔ}
      - {lemma: 父, context: 父逆, pinyin: fǔ}
  - first: 001-117a.2
    last: 001-120a.1
    opening: 五月庚申
    vernacular: 五月庚申日，鄭伯侵襲陳國，擄獲很多。往年，鄭伯向陳國請求講和，陳侯不答應。五父勸諫說：「親近仁者，善待鄰國，是國家的珍寶。您還是答應鄭國吧！」陳侯說：「宋國、衛國才是禍患，鄭國能做什麼？」終究沒有答應。君子說：「善不可以丟失，惡不可以助長，說的就是陳桓公吧！助長惡而不悔改，跟著就會自己遭殃。即使想挽救，哪裡辦得到呢！《商書》說：『惡的蔓延，如同大火在原野上燃燒，不能面對和靠近，難道還能撲滅嗎？』周任有句話說：『治理國家的人，見到惡，要像農夫致力除草一樣，把它割掉堆積起來，挖斷它的根，不讓它再生長，那麼善的就能伸展了。』」
    english: 'In the fifth month, on the day gengshen, the Earl of Zheng invaded Chen and took much booty. In an earlier year he had asked Chen for peace, and the Marquis of Chen had refused. Wufu remonstrated: “Closeness to the benevolent and friendship with neighbors are a state’s treasures. You should accept Zheng’s offer!” The marquis said, “Song and Wey are the real danger. What can Zheng do?” So he refused. The gentleman says, “Good must not be lost, and wrong must not be fostered. Does this not describe Duke Huan of Chen? Foster wrong without repenting, and harm soon reaches you. Even if you wish to remedy it, how can you? The Documents of Shang say, ‘Wrong spreads like fire blazing over a plain. It cannot be faced or approached; how can it be put out?’ Zhou Ren had a saying: ‘One who governs a state treats a wrong as a farmer works at weeds. He cuts them down, heaps them up and severs their roots so that they cannot multiply. Then what is good can spread.’”'
    readings:
      - {lemma: 父, pinyin: fǔ}
      - {lemma: 難, pinyin: nàn}
      - {lemma: 惡, context: 惡之, pinyin: è}
      - {lemma: 鄉, pinyin: xiàng}
      - {lemma: 任, pinyin: rén}
      - {lemma: 信, pinyin: shēn}
    variants:
      - lemma: 鄉
        kind: textual
        text: 嚮
        witness: shujing-018
        note:
          zh: 今本《尚書·盤庚》作「嚮邇」，前面也沒有「惡之易也」一句。
          en: The received Pan Geng chapter writes 嚮, “face,” and lacks the preceding words about wrong spreading.
      - lemma: 芟
        kind: textual
        text: 癹
        witness: jingdian-shiwen
        note:
          zh: 《釋文》說《說文》引作「癹」，意思是用腳踏平野草，而不是用刀割。
          en: The Shiwen notes that the Shuowen has 癹, trampling weeds underfoot rather than cutting them.
    famousLines:
      - {lemma: 親仁善鄰國之寶也, english: Closeness to the benevolent and friendship with neighbors are a state’s treasures.}
  - first: 001-120a.2
    last: 001-123a.1
    opening: 秋宋人取
    vernacular: 秋季，宋國人奪取了長葛。冬季，京師派人來通告饑荒，隱公替他們向宋、衛、齊、鄭各國請求買糧，這是合禮的。鄭伯到周都去，第一次朝見桓王。桓王不加禮遇。周桓公對桓王說：「我們周室東遷，依靠的就是晉國和鄭國。好好對待鄭國來鼓勵後來的人，還怕人家不來，何況不加禮遇呢？鄭國不會再來了。」
    english: In autumn, the men of Song took Changge. In winter, the royal capital reported a famine, and the duke asked to buy grain for it from Song, Wey, Qi and Zheng. This accorded with ritual. The Earl of Zheng went to Zhou for his first court visit to King Huan. The king did not treat him with courtesy. Duke Huan of Zhou told the king, “When our Zhou moved east, it was Jin and Zheng we relied on. Even if we treated Zheng well to encourage others, I would fear they might not come. How much more if we are discourteous? Zheng will not come again.”
