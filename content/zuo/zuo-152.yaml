section: zuo-cheng
title: {zh: 魯作丘甲, en: Lu Raises the District Levy}
subtitle: {zh: 成公元年, en: 'Duke Cheng, year 1 (590 BCE)'}
aliases: [作丘甲, 王師敗績于茅戎, 知難而有備, Lu Zuo Qiu Jia]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 魯成公即位之初，齊、楚交好，魯國處境危險，於是「作丘甲」，按丘這一級地方單位加徵軍賦，並與晉國結盟。臧宣叔預料戰事難免，及早備戰；周室的劉康公則趁戎人剛講和就去偷襲，結果大敗。一有備，一背盟，恰成對照。
  en: As Duke Cheng succeeds, Lu faces an alliance of Qi and Chu. It imposes a new military levy on its rural districts, allies with Jin and repairs its defenses. Meanwhile a Zhou minister attacks the Rong just after making peace with them and is routed. Foresight and bad faith stand side by side.
anthology: 晉國剛替周王室與戎人講了和，劉康公卻想趁對方沒有防備去打一仗。叔服勸他：背棄盟約不吉利，欺騙大國不道義，神和人都不會幫你。他不聽，果然大敗。同一年，魯國的臧宣叔算準齊國遲早要來，入冬便下令整頓軍賦，修好城牆。他說，看得見危難而早作準備，危難才解得開。
corrections:
  - {segment: 008-10a.2, old: 春。, new: 春，, reason: Punctuation misdivides or fails to end the sentence.}
paragraphs:
  - first: 008-2a.2
    last: 008-8a.2
    opening: 元年春王
    kind: annals
    vernacular: 元年春天，周曆正月，成公即位。二月辛酉日，安葬我國國君宣公。沒有結冰。三月，制定按丘出甲的軍賦。夏天，臧孫許與晉侯在赤棘結盟。秋天，周王的軍隊在茅戎那裡大敗。冬十月。
    english: In the first year, in spring, in the king’s first month, the duke acceded. In the second month, on the day xinyou, our ruler Duke Xuan was buried. There was no ice. In the third month the district levy of armor was instituted. In summer Zangsun Xu made a covenant with the Marquis of Jin at Chiji. In autumn the king’s army was routed by the Mao Rong. Winter, the tenth month.
    variants:
      - lemma: 茅
        kind: textual
        text: 貿
        witness: gongyang
        note:
          zh: 《公羊》經文作「貿戎」，《穀梁》也相同；「茅」「貿」音近，指同一支戎人。
          en: The Gongyang’s Annals, like the Guliang’s, has 貿, a near homophone for the same Rong people.
  - first: 008-10a.2
    last: 008-14a.1
    opening: 元年春晉
    vernacular: 元年春天，晉侯派瑕嘉調解戎人與周王的衝突，單襄公到晉國拜謝調停成功。劉康公想趁戎人不備僥倖取勝，準備就此攻打他們。叔服說：「背棄盟約又欺騙大國，這樣必定失敗。背棄盟約，是不吉祥；欺騙大國，是不道義；神和人都不幫助，靠什麼取勝？」劉康公不聽，便去攻打茅戎。三月癸未日，在徐吾氏那裡大敗。魯國因為齊國的威脅，制定了按丘出甲的軍賦。聽說齊國將要請楚軍出動，夏天，便與晉國在赤棘結盟。秋天，周王的使者來通報戰敗的事。
    english: In the spring of the first year, the Marquis of Jin sent Xia Jia to make peace between the Rong and the king, and Duke Xiang of Shan went to Jin to give thanks for the settlement. Duke Kang of Liu, hoping to catch the Rong off guard, prepared to attack them. Shufu said, “You would break a covenant and deceive a great state. This is sure to fail. Breaking a covenant is ill-omened, and deceiving a great state is wrong. With neither spirits nor men to help you, how will you win?” He would not listen and attacked the Mao Rong. In the third month, on the day guiwei, he was routed by the Xuwu tribe. Because of the threat from Qi, Lu instituted the district levy of armor. Hearing that Qi was about to bring out the army of Chu, it made the covenant at Chiji in summer. In autumn a royal envoy came to report the defeat.
    readings:
      - {lemma: 徼, pinyin: jiǎo}
      - {lemma: 為, pinyin: wèi}
      - {lemma: 難, pinyin: nàn}
  - first: 008-14a.3
    last: 008-15a.1
    opening: 冬臧宣叔
    vernacular: 冬天，臧宣叔下令整頓軍賦，修繕城郭，備齊防守的器械，說：「齊國和楚國結好，我們剛與晉國結盟，晉、楚爭做盟主，齊軍必定會來。即使晉國人攻打齊國，楚國也必定去救，這就是齊、楚一同對付我們了。知道有危難而有所準備，危難才可以解除。」
    english: In winter Zang Xuanshu ordered the levies put in order, the walls repaired and the defenses made ready. He said, “Qi and Chu have formed a friendship, and we have just made a covenant with Jin. Jin and Chu are competing to lead the covenant, so the Qi army is sure to come. Even if Jin attacks Qi, Chu will certainly rescue it, which means Qi and Chu together against us. Only by recognizing trouble and preparing for it can we get through.”
    readings:
      - {lemma: 難, pinyin: nàn}
