section: zuo-huan
title: {zh: 楚敗隨師于速杞, en: Chu Defeats Sui at Suqi}
subtitle: {zh: 桓公八年, en: 'Duke Huan, year 8 (704 BCE)'}
aliases: [楚人上左, Chu Bai Sui Shi Yu Su Qi]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 這是「季梁諫追楚師」的續篇。鬭伯比兩年前埋下的伏筆應驗了：驕傲的少師得寵，季梁的兩次獻策都被他頂了回去，隨軍大敗。結尾最耐人尋味，楚國俘獲少師之後反而肯講和，因為隨國的禍根已經除掉了。
  en: 'This sequel to Ji Liang’s warning shows Dou Bobi’s long plan bearing fruit. The arrogant junior preceptor, now in favor, overrules Ji Liang twice, and Sui is routed. The twist comes last: having captured him, Chu agrees to peace, since Sui without him is too sound to conquer.'
anthology: 楚軍再來，季梁建議先示弱求和，少師偏要速戰。季梁又說，楚國的精兵在左邊，該去打右邊；少師卻說，不和楚王對陣，算什麼對手？隨侯全聽少師的，結果大敗，連座車帶少師都丟了。隨國求和，楚王本想拒絕，鬭伯比說：上天已替隨國除了病根，現在反而打不下來了。
corrections:
  - {segment: 002-130a.4, old: 也」。, new: 也。」, reason: Punctuation misdivides or fails to end the sentence.}
paragraphs:
  - first: 002-120a.2
    last: 002-125a.3
    opening: 八年春正
    kind: annals
    vernacular: 八年春季正月己卯日，舉行烝祭。周天子派家父來聘問。夏季五月丁丑日，又舉行烝祭。秋季，攻打邾國。冬季十月，下雪。祭公來到魯國，隨即到紀國迎接王后。
    english: In the eighth year, in spring, in the first month, on the day jimao, we held the winter sacrifice. The Heavenly King sent Jiafu on a friendly mission. In summer, in the fifth month, on the day dingchou, we held the winter sacrifice. In autumn, we attacked Zhu. In winter, in the tenth month, snow fell. The Duke of Zhai came, and went on to fetch the queen from Ji.
  - first: 002-127a.2
    last: 002-128a.1
    opening: 八年春滅
    vernacular: 八年春季，曲沃攻滅了翼城。
    english: In the eighth year, in spring, Quwo extinguished Yi.
  - first: 002-128a.2
    last: 002-132a.1
    opening: 隨少師有
    vernacular: 隨國的少師受到寵信。楚國的鬭伯比說：「可以動手了。仇敵有了破綻，不可錯過。」夏季，楚王在沈鹿會合諸侯。黃、隨兩國沒有到會。楚王派薳章去責備黃國。楚王親自攻打隨國。軍隊駐紮在漢水、淮水之間。季梁建議向楚國低頭求和：「他們不答應，然後再戰，這樣可以激怒我軍而使敵人懈怠。」少師對隨侯說：「一定要速戰。不然，就要讓楚軍跑掉了。」隨侯出兵抵禦。他遠望楚軍。季梁說：「楚國人以左為尊，國君一定在左軍，不要和楚王正面相遇。姑且攻打他的右軍。右軍沒有良將，一定失敗。一側敗了，大軍就離散了。」少師說：「不和楚王對陣，就算不得對手。」隨侯不聽季梁的話。雙方在速杞交戰。隨軍大敗。隨侯逃走了。鬭丹俘獲了他的戰車，和他的車右少師。秋季，隨國和楚國講和，楚王本想不答應。鬭伯比說：「上天除去了它的禍害，隨國還不能攻克。」於是結盟後回國。
    english: 'Sui’s junior preceptor was in favor. Dou Bobi of Chu said, “Now is the time. The enemy has a crack, and we must not miss it.” In summer, the Viscount of Chu assembled the lords at Shenlu. Huang and Sui did not attend. He sent Wei Zhang to rebuke Huang and attacked Sui himself, camping between the Han and Huai Rivers. Ji Liang proposed offering submission: “If they refuse and we then fight, it will anger our men and make the invaders careless.” The junior preceptor told the Marquis of Sui, “We must fight at once, or the Chu army will get away.” The marquis went out to resist and surveyed the Chu army. Ji Liang said, “The men of Chu honor the left, so their ruler will be on the left. Do not meet the king. Attack their right instead. It has no good men and is sure to lose. When one wing loses, the host will fall apart.” The junior preceptor said, “Unless we face the king, we are not his equals.” Ji Liang’s advice was not taken. They fought at Suqi, and the Sui army was routed. The marquis escaped. Dou Dan captured his war chariot and his spearman on the right, the junior preceptor. In autumn, Sui sought peace with Chu, and the viscount was about to refuse. Dou Bobi said, “Heaven has removed Sui’s affliction. It cannot yet be conquered.” So he made a covenant and went home.'
    variants:
      - lemma: 不然將失楚師
        kind: textual
        text: 不然將失楚
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記一本沒有「師」字，「失楚」便是錯過對付楚國的機會，不專指放走楚軍。
          en: One copy lacks 師, “army,” so the fear is of missing the chance against Chu rather than letting its troops escape.
  - first: 002-132a.2
    last: 002-134a.1
    opening: 冬王命虢
    vernacular: 冬季，周王命令虢仲在晉國立晉哀侯的弟弟緡為君。祭公來到魯國，隨即到紀國迎接王后，這是合禮的。
    english: In winter, the king ordered Guo Zhong to establish Min, younger brother of Marquis Ai, in Jin. The Duke of Zhai came, and went on to fetch the queen from Ji. This accorded with ritual.
