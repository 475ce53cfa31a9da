section: zuo-zhuang
title: {zh: 齊魯盟于柯, en: Qi and Lu Make a Covenant at Ke}
subtitle: {zh: 莊公十三年, en: 'Duke Zhuang, year 13 (681 BCE)'}
aliases: [北杏之會, 柯之盟, Qi Lu Meng Yu Ke]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 北杏之會是齊桓公第一次召集諸侯，不肯到會的遂國隨即被滅。冬天齊、魯在柯地結盟，結束了多年的敵對。《公羊傳》和《史記》都說曹沫曾在盟壇上持劍劫持桓公，《左傳》卻只有一句「始及齊平」，可以對照著讀。
  en: Duke Huan of Qi convenes the lords for the first time, and extinguishes a small state that stays away. In winter he makes peace with Lu at Ke. Other histories tell how a Lu warrior held him at sword point on the altar there; the Zuo Tradition knows nothing of it.
anthology: 宋國剛經歷弒君之亂，齊桓公藉機邀各國到北杏開會，想試一試自己的號召力。小小的遂國沒有來，夏天就被齊國滅掉，還駐上了兵。鄰近的魯國看在眼裡，冬天便到柯地同齊國結盟，把幾年來的仇怨放下了。不過霸主並不好當，這一年還沒過完，受過幫助的宋國就先背棄了約定。
paragraphs:
  - first: 003-141a.2
    last: 003-144a.3
    opening: 十有三年
    kind: annals
    vernacular: 十三年春季，齊侯、宋國人、陳國人、蔡國人、邾國人在北杏會見。夏季六月，齊國人滅了遂國。秋季七月。冬季，莊公會見齊侯，在柯地結盟。
    english: In the thirteenth year, in spring, the Marquis of Qi and men of Song, Chen, Cai and Zhu met at Beixing. In summer, in the sixth month, the men of Qi extinguished Sui. Autumn, the seventh month. In winter, the duke met the Marquis of Qi and made a covenant at Ke.
    variants:
      - lemma: 侯
        context: 侯宋
        kind: textual
        text: 人
        witness: guliang
        note:
          zh: 《穀梁》作「齊人」，並解釋說桓公還沒有受命為伯，所以不稱爵位。
          en: The Guliang has “a man of Qi,” explaining that Duke Huan is denied his title because he had no royal mandate as overlord.
  - first: 003-146a.2
    last: 003-149a.1
    opening: 十三年春
    vernacular: 十三年春季，諸侯在北杏會見，是為了平定宋國的動亂。遂國人沒有到會。夏季，齊國人滅了遂國，並派兵戍守。冬季，在柯地結盟，魯國開始和齊國講和。宋國人背棄了北杏之會的約定。
    english: In the thirteenth year, in spring, the meeting at Beixing was held to settle the disorder in Song. The men of Sui did not come. In summer, the men of Qi extinguished Sui and garrisoned it. In winter, the covenant at Ke marked the beginning of peace with Qi. The men of Song turned their backs on the Beixing agreement.
