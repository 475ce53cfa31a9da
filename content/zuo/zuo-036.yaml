section: zuo-zhuang
title: {zh: 楚武王卒于伐隨, en: King Wu of Chu Dies on Campaign Against Sui}
subtitle: {zh: 莊公四年, en: 'Duke Zhuang, year 4 (690 BCE)'}
aliases: [盈而蕩, 紀侯大去其國, Chu Wu Wang Zu Yu Fa Sui]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 年邁的楚武王出征前忽然心跳不安，夫人鄧曼說這是「盈而蕩」的天道，只盼軍隊不受損失。武王果然死在途中，大臣卻封鎖消息，照常進兵，逼和隨國才發喪。同年紀侯不肯降齊，永遠離開了自己的國家。
  en: About to march, the aged King Wu of Chu feels his heart lurch. His consort reads it as Heaven’s law that what is full must spill, and hopes only that the army survives. He dies on the road; his ministers conceal it and win a peace. Meanwhile the Marquis of Ji leaves his state forever.
anthology: 楚武王要去打隨國，臨行對夫人鄧曼說：我心跳得厲害。鄧曼嘆道：您的福分到頭了，東西滿了就會晃動。只要軍隊不受損失，就算國家有福。武王還是出發了，死在路旁一棵大樹下。兩位大臣不動聲色，繼續開路架橋，逼到隨國城下，用武王的名義訂了和約，渡過漢水才宣布死訊。
corrections:
  - {segment: 003-43a.3, old: 王正月, new: 王三月, reason: 'Received reading 三, as in sbck-zuo and siku-zuo.'}
paragraphs:
  - first: 003-35a.2
    last: 003-41a.3
    opening: 四年春王
    kind: annals
    vernacular: 四年春季，周曆二月，夫人姜氏在祝丘設宴款待齊侯。三月，紀伯姬去世。夏季，齊侯、陳侯、鄭伯在垂地臨時會面。紀侯永遠離開了他的國家。六月乙丑日，齊侯安葬紀伯姬。秋季七月。冬季，莊公和齊國人在禚地打獵。
    english: In the fourth year, in spring, in the king’s second month, the consort Lady Jiang feasted the Marquis of Qi at Zhuqiu. In the third month, Bo Ji of Ji died. In summer, the Marquises of Qi and Chen and the Earl of Zheng met informally at Chui. The Marquis of Ji left his state for good. In the sixth month, on the day yichou, the Marquis of Qi buried Bo Ji of Ji. Autumn, the seventh month. In winter, the duke hunted with the men of Qi at Zhuo.
    variants:
      - lemma: 享
        kind: textual
        text: 饗
        witness: gongyang
        note:
          zh: 《公羊》作「饗」，是設宴款待的專字；《左傳》習慣用「享」。
          en: The Gongyang has 饗, the specific word for a banquet; the Zuo habitually writes 享.
      - lemma: 禚
        kind: textual
        text: 郜
        witness: gongyang
        note:
          zh: 《公羊》作「狩于郜」，打獵的地點與《左傳》的禚不同字。
          en: The Gongyang names the hunting ground Gao rather than Zhuo.
  - first: 003-43a.2
    last: 003-44a.1
    opening: 四年春王
    vernacular: 四年春季，周曆三月，楚武王擺開楚國的陣法，把戟發給軍隊，去攻打隨國。將要齋戒時，他進宮告訴夫人鄧曼說：「我心跳不安。」鄧曼嘆息說：「君王的福祿到頭了。滿了就會動盪，這是自然的道理。先君大概已經知道了，所以在面臨戰事、將要發布重大命令的時候，使君王心跳。如果軍隊沒有損失，君王死在途中，就是國家的福氣了。」武王於是出發，死在樠樹下面。令尹鬭祁、莫敖屈重開闢道路，在溠水上架橋，築起軍營逼近隨國，隨國人害怕，前來求和。莫敖用楚王的名義進城和隨侯結盟，並且約請在漢水轉彎處會見，然後撤軍。渡過漢水以後才公布喪事。
    english: 'In the fourth year, in spring, in the king’s third month, King Wu of Chu drew up the Chu battle array and issued halberds to his troops, to attack Sui. About to purify himself, he went in and told his consort Deng Man, “My heart is unsteady.” She sighed, “The king’s allotted fortune is spent. What is full begins to sway: that is Heaven’s Way. The former rulers must know it, and so on the eve of war, as you are about to issue great orders, they shake your heart. If the troops suffer no loss and the king expires on the march, it will be the state’s good fortune.” The king set out, and died beneath an elm. Dou Qi, the prime minister, and Qu Zhong, the mo’ao, cleared a road, bridged the Zha River and built a camp facing Sui. The men of Sui were afraid and sued for peace. The mo’ao entered in the king’s name, made a covenant with the Marquis of Sui, proposed a meeting at the bend of the Han River, and withdrew. Only after crossing the Han did they announce the death.'
    readings:
      - {lemma: 齊, pinyin: zhāi}
      - {lemma: 重, pinyin: chóng}
  - first: 003-44a.2
    last: 003-45a.1
    opening: 紀侯不能
    vernacular: 紀侯不能向齊國屈服，把國家交給了紀季。夏季，紀侯永遠離開他的國家，是為了躲避齊國的禍難。
    english: Unable to submit to Qi, the Marquis of Ji handed the state to Ji Ji. In summer, he left it for good, to escape the threat from Qi.
    readings:
      - {lemma: 難, pinyin: nàn}
