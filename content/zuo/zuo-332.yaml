section: zuo-ai
title: {zh: 知伯伐齊不卜, en: Zhi Bo Attacks Qi without Divining, pinyin: zhì bó fá qí bù bǔ}
subtitle: {zh: 哀公二十三年, en: 'Duke Ai, year 23 (472 BCE)'}
aliases: [犂丘之戰, 以辭伐罪, Zhi Bo Fa Qi Bu Bu]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 晉國的荀瑤，即知伯，在這裡首次登場。他的馬受驚，就索性衝到齊軍營前，免得被看成膽怯；部下請求占卜，他說理由正當就夠了。這一仗他贏得漂亮，但那份好勝和自信，已經預示了日後的敗亡。
  en: Zhi Bo of Jin makes his entrance in 472 BCE. When his horses bolt he drives on to the enemy’s wall rather than seem afraid, and he refuses to divine because his cause is just. He wins, but the pride that will ruin him is already visible.
anthology: 知伯領兵攻打齊國，去察看敵陣時，馬忽然受驚狂奔。他索性揚鞭直衝過去，說：齊國人認得我的旗，這時掉頭，他們會說我害怕。一直跑到敵人的營壘前，他才回來。開戰前部下請求占卜，他說：國君出兵前已經卜過了，何況是齊國先奪了我們的土地，有理討伐有罪，何必再卜？這一戰果然大敗齊軍。
paragraphs:
  - first: 012-338a.2
    last: 012-339a.1
    opening: 二十三年
    vernacular: 二十三年春天，宋國的景曹去世。季康子派冉有去弔唁，並且送葬，說：「敝國有國家大事，使我季孫肥也參與其中，職務繁忙，因此不能來幫著拉柩車的繩索，特派冉求來跟隨眾役夫，並轉告說：『因為我肥得以充數做您的遠房外孫，有幾匹先人留下的不太好的馬，派冉求獻給夫人的家宰，或許配得上夫人的旌旗和馬飾吧！』」
    english: 'In the twenty-third year, in spring, Jing Cao of Song died. Ji Kangzi sent Ran You to condole and to attend the burial, with this message: “Our humble town has business of the altars of soil and grain, and I, Fei, am kept busy with my share of it, so I cannot help to hold the ropes of the hearse. I send Ran Qiu to follow among the bearers and to say: ‘Since I have the honor to count as her distant grandson, and have some poor horses bred by my forebears, I have sent Qiu to present them to the lady’s steward. Perhaps they may be worthy of her banners and trappings!’”'
    readings:
      - {lemma: 與, pinyin: yù}
      - {lemma: 稱, pinyin: chèn}
      - {lemma: 繁, pinyin: pán}
  - first: 012-339a.2
    last: 012-342a.1
    opening: 夏六月晉
    vernacular: 夏天六月，晉國的荀瑤攻打齊國，高無丕率領軍隊抵禦。知伯去察看齊軍，馬受了驚，他就索性趕馬向前，說：「齊國人認得我的旗，不然他們會說我是害怕才回去的。」到了齊軍的營壘才回來。將要交戰，長武子請求占卜。知伯說：「國君已經報告了天子，又在宗廟裡用守國的寶龜占卜過，是吉利的，我又何必再占卜？況且齊國人奪取了我們的英丘，國君命令我來，不是敢炫耀武力，而是為了收回英丘。有正當的理由討伐有罪的人就足夠了，何必占卜？」壬辰日，在犂丘交戰，齊軍大敗。知伯親自擒獲了顏庚。
    english: 'In summer, in the sixth month, Xun Yao of Jin, who was Zhi Bo, attacked Qi, and Gao Wupi led an army to oppose him. As Zhi Bo was observing the Qi army his horses took fright, and he drove them on, saying, “The men of Qi know my banner. They would say I turned back out of fear.” He went as far as their rampart before returning. Before the battle, Zhang Wuzi asked to divine. Zhi Bo said: “Our ruler has informed the Son of Heaven and divined with the state’s tortoise shell in the ancestral temple, and it was auspicious. Why should I divine again? Besides, the men of Qi took our Yingqiu. Our ruler sent me not to show off our arms but to settle the matter of Yingqiu. To attack the guilty with just cause is enough. Why must we divine?” On the day renchen they fought at Liqiu, and the Qi army was routed. Zhi Bo captured Yan Geng with his own hands.'
    readings:
      - {lemma: 知, context: 之知, pinyin: zhì}
      - {lemma: 知, context: 卜知, pinyin: zhì}
      - {lemma: 知, context: 績知, pinyin: zhì}
    variants:
      - lemma: 燿
        kind: textual
        text: 耀
        witness: siku-zuo
        note:
          zh: 《四庫》本作「耀」，與「燿」同是炫耀的意思。
          en: The Siku edition has 耀, the now usual graph for “show off.”
  - first: 012-342a.2
    last: 012-343a.1
    opening: 秋八月叔
    vernacular: 秋天八月，叔青到越國去，這是魯國第一次派使者到越國。越國的諸鞅前來聘問，是回報叔青的訪問。
    english: In autumn, in the eighth month, Shu Qing went to Yue; it was our first mission there. Zhu Yang of Yue came on a friendly mission in return for Shu Qing’s.
