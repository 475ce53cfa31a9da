section: zuo-ding
title: {zh: 齊國夏伐魯, en: Guo Xia of Qi Attacks Lu}
subtitle: {zh: 定公七年, en: 'Duke Ding, year 7 (503 BCE)'}
aliases: [Qi Guo Xia Fa Lu]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 公元前503年，齊國拉攏鄭、衛，與晉國爭奪諸侯。衛靈公想叛晉而大夫不肯，竟請齊國扣押自己的使者來製造藉口。齊軍伐魯時，陽虎險些把兩位卿帶進埋伏，被旁人以死相脅才退兵，可見他的權勢並不穩固。
  en: In 503 BCE Qi is drawing Zheng and Wey away from Jin. The Marquis of Wey, opposed by his grandees, arranges to have his own envoy arrested as a pretext. When Qi invades Lu, Yang Hu nearly leads two ministers into an ambush, and the threats that stop him reveal how resented he is.
anthology: 齊軍攻打魯國，陽虎替季桓子駕車，打算趁夜偷襲。齊軍得到消息，故意裝出鬆懈的樣子，暗中設下埋伏。替孟懿子駕車的公斂處父看出危險，說：「陽虎，你不考慮禍患，一定會死。」苫夷說得更狠：「你要是害兩位大夫陷入險境，不必等官府治罪，我就先殺了你。」陽虎害怕了，掉頭回去，魯軍這才沒有吃敗仗。
paragraphs:
  - first: 011-109a.2
    last: 011-117a.2
    opening: 七年春王
    kind: annals
    vernacular: 魯定公七年春季，周曆正月。夏季四月。秋季，齊侯、鄭伯在鹹地結盟。齊國人拘捕了衛國的使者北宮結，並侵襲衛國。齊侯、衛侯在沙地結盟。舉行盛大的求雨祭祀。齊國的國夏率軍攻打我國西部邊境。九月，舉行盛大的求雨祭祀。冬季十月。
    english: The seventh year, spring, the king’s first month. Summer, the fourth month. In autumn the Marquis of Qi and the Earl of Zheng made a covenant at Xian. The men of Qi seized Beigong Jie, the envoy of Wey, and invaded Wey. The Marquis of Qi and the Marquis of Wey made a covenant at Sha. There was a great rain sacrifice. Guo Xia of Qi led an army to attack our western border. In the ninth month there was a great rain sacrifice. Winter, the tenth month.
  - first: 011-119a.2
    last: 011-123a.1
    opening: 七年春二
    vernacular: 七年春季二月，周的儋翩進入儀栗，據以叛亂。齊國人歸還鄆地和陽關，陽虎住在那裡主持政事。夏季四月，單武公、劉桓公在窮谷打敗尹氏。秋季，齊侯、鄭伯在鹹地結盟，召衛國前來參加盟會。衛侯想背叛晉國，大夫們不同意。衛侯派北宮結前往齊國，卻私下對齊侯說：「把北宮結抓起來，再來侵襲我國。」齊侯照辦了，兩國於是在瑣地結盟。
    english: In the seventh year, in spring, in the second month, Dan Pian of Zhou entered Yili and rebelled. Qi returned Yun and Yangguan, and Yang Hu took up residence there to govern. In summer, in the fourth month, Duke Wu of Shan and Duke Huan of Liu defeated the Yin lineage at Qionggu. In autumn the Marquis of Qi and the Earl of Zheng made a covenant at Xian and summoned Wey to a meeting. The Marquis of Wey wanted to break with Jin, but his grandees objected. He sent Beigong Jie to Qi and privately told the Marquis of Qi, “Seize Jie and invade us.” The Marquis of Qi did so, and they then made a covenant at Suo.
    variants:
      - lemma: 瑣
        kind: graphic
        text: 沙
        note:
          zh: 傳文的「瑣」就是經文的「沙」，兩字古音相近，是同一地名的不同寫法。
          en: The Tradition’s Suo is the Annals’ Sha. The two characters were close in sound and write the same place name.
  - first: 011-123a.2
    last: 011-124a.1
    opening: 齊國夏伐
    vernacular: 齊國的國夏攻打我國。陽虎為季桓子駕車，公斂處父為孟懿子駕車，準備在夜裡襲擊齊軍。齊軍聽到消息，故意散亂陣容，設下埋伏等待他們。處父說：「陽虎，你不考慮禍患，你一定會死。」苫夷說：「陽虎，你要是使兩位大夫陷入禍難，不必等官吏治罪，我一定殺了你。」陽虎害怕，於是撤回，魯軍才沒有戰敗。
    english: Guo Xia of Qi attacked us. Yang Hu drove for Ji Huanzi and Gonglian Chufu for Meng Yizi, and they prepared a night assault on the Qi army. Qi heard of it, feigned disorder, and waited in ambush. Chufu said, “Hu, you give no thought to disaster. You are sure to die.” Shan Yi said, “Hu, if you lead these two lords into trouble, I will not wait for the authorities. I will kill you myself.” Yang Hu was afraid and turned back, and so there was no defeat.
    readings:
      - {lemma: 女, pinyin: rǔ}
  - first: 011-124a.2
    last: 011-125a.1
    opening: 冬十一月
    vernacular: 冬季十一月戊午日，單子、劉子到慶氏那裡迎接周天子。晉國的籍秦護送天子。己巳日，天子進入王城，住在公族大夫黨氏家裡，然後到莊王的廟裡朝拜。
    english: In winter, in the eleventh month, on the day wuwu, the Viscounts of Shan and Liu met the king at the home of the Qing family. Ji Qin of Jin escorted him. On the day jisi the king entered the Royal City and lodged with the Zhang family, of the ruling lineage, and afterward paid his respects at the temple of King Zhuang.
    readings:
      - {lemma: 黨, pinyin: zhǎng, reason: {zh: 姓氏, en: A surname}}
