section: zuo-wen
title: {zh: 魯敗長狄于鹹, en: Lu Defeats the Tall Di at Xian}
subtitle: {zh: 文公十一年, en: 'Duke Wen, year 11 (616 BCE)'}
aliases: [長狄僑如, 鄋瞞, 耏門, Lu Bai Chang Di Yu Xian]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 魯國擊敗長狄，殺了他們的首領僑如，主帥便用這個名字給兒子命名。傳文順勢把這一族在宋、晉、齊、衛的遭遇串在一起，一直寫到滅絕。《公羊》《穀梁》把長狄說成身橫九畝的巨人，《左傳》只用「摏其喉」三字暗示他的高大。
  en: Lu defeats the Tall Di and kills their chief, whose name the victor gives to his son. The commentary then gathers this people’s defeats in four other states into one short history of an extinction. Other traditions make them fabulous giants; here their height shows only in an upward thrust at the throat.
anthology: 傳說中身材異常高大的長狄打到了魯國。叔孫得臣的戰車上特意多站了一個人，四人合力，擒住了他們的首領僑如。勇士富父終甥舉戈向上，直刺他的咽喉，把頭顱埋在城門下。得臣還把兒子改名叫僑如，好讓人永遠記得這一仗。僑如的三個弟弟也先後死在晉、齊、衛三國，這個部族從此消失了。
corrections:
  - {segment: 006-222a.4, old: 齊惠公, new: 齊襄公, reason: 'Received reading 襄, as in sbck-zuo and siku-zuo.'}
retained:
  - {segment: 006-210a.3, text: 叔彭生會晉郤缺于承匡, reason: 'Edition difference, not a copying error: a witness adds 仲.'}
  - {segment: 006-210a.3, text: 匡, reason: 匡 and 筐 are alternative writings or accepted edition variants here; the sense is unaffected.}
  - {segment: 006-217a.3, text: 匡, reason: 匡 and 筐 are alternative writings or accepted edition variants here; the sense is unaffected.}
paragraphs:
  - first: 006-209a.2
    last: 006-214a.3
    opening: 十有一年
    kind: annals
    vernacular: 十一年春季，楚王攻打麇國。夏季，叔彭生在承匡會見晉國的郤缺。秋季，曹伯來朝見。公子遂到宋國去。狄人侵襲齊國。冬季十月甲午日，叔孫得臣在鹹地打敗狄人。
    english: In the eleventh year, in spring, the Viscount of Chu attacked Jun. In summer, Shu Pengsheng met Xi Que of Jin at Chengkuang. In autumn, the Earl of Cao came on a court visit. Prince Sui went to Song. The Di invaded Qi. In winter, in the tenth month, on the day jiawu, Shusun Dechen defeated the Di at Xian.
    variants:
      - lemma: 麇
        kind: textual
        text: 圈
        witness: gongyang
        note:
          zh: 《公羊》作「伐圈」，「圈」「麇」古音相近，是同一個小國。
          en: The Gongyang writes the small state as 圈, anciently close in sound to 麇.
  - first: 006-216a.2
    last: 006-220a.1
    opening: 十一年春
    vernacular: 十一年春季，楚王攻打麇國。成大心在防渚打敗麇軍。潘崇再次攻打麇國，到達鍚穴。夏季，叔仲惠伯在承匡會見晉國的郤缺，商量對付跟從楚國的諸侯。秋季，曹文公來朝見，是即位後前來相見。襄仲到宋國聘問，並且替司城蕩意諸說情，使他回國復職。順便祝賀宋國沒有受到楚軍的損害。
    english: In the eleventh year, in spring, the Viscount of Chu attacked Jun. Cheng Daxin defeated its army at Fangzhu. Pan Chong attacked Jun again and reached Yangxue. In summer, Shuzhong Huibo met Xi Que of Jin at Chengkuang to consult about the lords who had gone over to Chu. In autumn, Duke Wen of Cao came on a court visit, presenting himself after his accession. Xiangzhong went on a friendly mission to Song, and also spoke for Dang Yizhu, the minister of works, and had him restored. He took the occasion to congratulate Song on escaping harm from the Chu army.
    readings:
      - {lemma: 見, pinyin: xiàn}
    variants:
      - lemma: 鍚
        kind: textual
        text: 錫
        witness: sbck-zuo
        note:
          zh: 《四部叢刊》本作「錫穴」，與「鍚」只差一筆，這個地名因而有兩讀。
          en: The Sibu Congkan edition has 錫, one stroke different, so the place is read either Xi or Yang.
      - lemma: 匡
        kind: textual
        text: 筐
        witness: siku-zuo
        note:
          zh: 《四庫》本與《四部叢刊》本都作「承筐」，是這個宋國地名的另一寫法。
          en: Both the Siku and Sibu Congkan editions write this place in Song with 筐.
  - first: 006-220a.2
    last: 006-223a.1
    opening: 鄋瞞侵齊
    vernacular: 鄋瞞侵襲齊國，接著攻打我國。文公為派叔孫得臣追擊而占卜，吉利。侯叔夏為莊叔即得臣駕車，緜房甥任車右，富父終甥作為第四人同乘。冬季十月甲午日，在鹹地打敗狄人，俘獲長狄僑如。富父終甥用戈直刺他的咽喉，殺了他。把他的頭埋在子駒門下。得臣用「僑如」給兒子宣伯命名。當初，宋武公的時候，鄋瞞攻打宋國。司徒皇父率軍抵禦。耏班為皇父充石駕車，公子穀甥任車右，司寇牛父作為第四人同乘，在長丘打敗狄人，俘獲長狄緣斯。皇父的兩個兒子戰死，宋公於是把一座城門賞給耏班，讓他收取那裡的稅，稱為耏門。晉國滅潞國的時候，俘獲僑如的弟弟焚如。齊襄公二年，鄋瞞攻打齊國。齊國的王子成父俘獲僑如的弟弟榮如。把他的頭埋在周首的北門。衛國人俘獲他最小的弟弟簡如。鄋瞞從此就滅亡了。
    english: The Souman invaded Qi and went on to attack us. The duke divined about sending Shusun Dechen in pursuit, and it was auspicious. Hou Shuxia drove for him, Mian Fangsheng was on the right, and Fufu Zhongsheng rode as a fourth. In winter, in the tenth month, on the day jiawu, they defeated the Di at Xian and captured Qiaoru of the Tall Di. Fufu Zhongsheng thrust a dagger-axe into his throat and killed him. They buried his head at the Ziju Gate, and Dechen gave the name to his son Xuanbo. Earlier, in the time of Duke Wu of Song, the Souman had attacked Song, and Huangfu, minister of the people, led an army against them. Er Ban drove for Huangfu Chongshi, Prince Gusheng was on the right, and Niufu, minister of justice, rode as a fourth. They defeated the Di at Changqiu and captured Yuansi of the Tall Di. Huangfu’s two sons died there. The Duke of Song then rewarded Er Ban with a gate, letting him live on its tolls, and it was called the Er Gate. When Jin extinguished Lu, the Di state, it captured Qiaoru’s younger brother Fenru. In the second year of Duke Xiang of Qi, the Souman attacked Qi, and Wangzi Chengfu captured his younger brother Rongru and buried his head at the north gate of Zhoushou. The men of Wey captured his youngest brother, Jianru. Thus the Souman perished.
    readings:
      - {lemma: 乘, context: 乘冬, pinyin: shèng}
      - {lemma: 父, context: 父駟, pinyin: fǔ}
      - {lemma: 乘, context: 乘以, pinyin: shèng}
      - {lemma: 長, context: 長丘, pinyin: cháng}
      - {lemma: 父, context: 父獲, pinyin: fǔ}
    variants:
      - lemma: 僑
        context: 狄僑
        kind: textual
        text: 喬
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「喬如」，「喬」有高的意思，正合長狄的身材。
          en: Another copy has 喬, which means “tall,” apt for this people.
  - first: 006-223a.2
    last: 006-224a.1
    opening: 郕大子朱
    vernacular: 郕國的太子朱儒自己在夫鍾安居，國都的人不順從他。
    english: Zhuru, heir of Cheng, took his ease at Fuzhong, and the people of the capital did not follow him.
    readings:
      - {lemma: 夫, pinyin: fú, reason: {zh: 地名, en: A place name}}
