section: zuo-huan
title: {zh: 楚巴合兵圍鄾, en: Chu and Ba Besiege You}
subtitle: {zh: 桓公九年, en: 'Duke Huan, year 9 (703 BCE)'}
aliases: [曹大子歎, Chu Ba He Bing Wei You]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 鄧國邊境的人劫殺巴、楚使者，引來兩國聯軍。鬭廉把楚軍橫插在巴軍中間，假裝敗退，再回頭夾擊，短短幾句就寫清一次誘敵戰。篇末曹國太子在宴會上嘆氣，施父斷定他將有憂患，答案就在下一年的第一條經文裡。
  en: Borderers of Deng rob and kill envoys of Ba and Chu, bringing both armies down on them. A few sentences explain Dou Lian’s feigned retreat and pincer attack. At the end, the heir of Cao sighs at a banquet; the grief foretold for him arrives in the first entry of the next year.
anthology: 巴國想和鄧國交好，請楚國引見，使團走到鄧國南境，卻被當地人搶了禮物，連使者也殺了。楚國責問，鄧國不認帳。楚、巴便合兵來攻。鄧軍三次衝擊巴軍都沒得手，楚將鬭廉橫著擺開隊伍，一交鋒就裝敗。鄧軍只顧追趕，把巴軍撇在身後，結果被前後夾擊，打得大敗。
paragraphs:
  - first: 002-135a.2
    last: 002-138a.3
    opening: 九年春紀
    kind: annals
    vernacular: 九年春季，紀國的季姜嫁到京師。夏季四月。秋季七月。冬季，曹伯派他的世子射姑來朝見。
    english: In the ninth year, in spring, Ji Jiang of Ji went in marriage to the royal capital. Summer, the fourth month. Autumn, the seventh month. In winter, the Earl of Cao sent his heir Yegu on a court visit.
  - first: 002-140a.2
    last: 002-141a.1
    opening: 九年春紀
    vernacular: 九年春季，紀國的季姜嫁到京師。凡是諸侯的女兒出嫁，只有做王后的才記載。
    english: In the ninth year, in spring, Ji Jiang of Ji went in marriage to the royal capital. When the daughters of other lords marry, only one who becomes queen is recorded.
  - first: 002-141a.2
    last: 002-143a.1
    opening: 巴子使韓
    vernacular: 巴子派韓服告訴楚國，請求和鄧國建立友好。楚王派道朔帶著巴國的客人到鄧國聘問，鄧國南部邊境的鄾地人襲擊他們，奪走禮物，殺了道朔和巴國的使者。楚王派薳章去責問鄧國。鄧國人不接受。夏季，楚國派鬭廉率軍和巴軍包圍鄾地。鄧國的養甥、聃甥率軍救鄾。他們三次衝擊巴軍，都沒有取勝。鬭廉把自己的軍隊橫列在巴軍中間出戰，然後假裝敗逃。鄧國人追趕他們，把巴軍撇在背後；楚、巴兩軍便前後夾攻。鄧軍大敗。鄾地人連夜潰散。
    english: The Viscount of Ba sent Han Fu to tell Chu that he wished for friendship with Deng. The Viscount of Chu sent Dao Shuo to conduct the Ba visitors on a friendly mission there. The men of You, on Deng’s southern border, attacked them, seized their gifts, and killed Dao Shuo and the Ba envoy. The Viscount of Chu sent Wei Zhang to rebuke Deng, but Deng would not accept the blame. In summer, Chu sent Dou Lian with an army to join the Ba army in besieging You. Yang Sheng and Dan Sheng of Deng led troops to relieve it. Three times they charged the Ba army without success. Dou Lian drew up his troops crosswise in the midst of the Ba army, gave battle and fled. The men of Deng pursued, turning their backs on the Ba army, and were attacked from both sides. The Deng army was badly defeated, and the men of You scattered in the night.
    readings:
      - {lemma: 好, pinyin: hào}
      - {lemma: 陳, pinyin: zhèn}
    variants:
      - lemma: 衡
        kind: loan
        text: 橫
        note:
          zh: 「衡」通「橫」，「衡陳」是把隊伍橫向排開。
          en: '衡, “balance beam,” stands for 橫: the troops are drawn up crosswise.'
  - first: 002-143a.2
    last: 002-146a.1
    opening: 秋虢仲芮
    vernacular: 秋季，虢仲、芮伯、梁伯、荀侯、賈伯攻打曲沃。冬季，曹國太子來朝見。魯國用上卿的禮節接待他，這是合禮的。設宴款待曹太子。第一次獻酒，音樂奏起，他卻嘆氣。施父說：「曹太子恐怕會有憂患吧！這不是嘆氣的場合。」
    english: In autumn, Guo Zhong, the Earls of Rui and Liang, the Marquis of Xun and the Earl of Jia attacked Quwo. In winter, the heir of Cao came on a court visit. He was received as a senior minister, which accorded with ritual. A banquet was given for him. At the first offering of wine, as the music began, he sighed. Shifu said, “Surely grief is coming to the heir of Cao! This is no place for sighing.”
    readings:
      - {lemma: 父, pinyin: fǔ}
