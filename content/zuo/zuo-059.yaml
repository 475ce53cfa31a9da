section: zuo-zhuang
title: {zh: 士蒍諫伐虢, en: Shi Wei Advises Against Attacking Guo}
subtitle: {zh: 莊公二十七年, en: 'Duke Zhuang, year 27 (667 BCE)'}
aliases: [禮樂慈愛, Shi Wei Jian Fa Guo]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 晉獻公想報復虢國，士蒍卻主張先讓對方多贏幾次：虢公一驕傲就會拋棄百姓，而禮、樂、慈、愛才是作戰的本錢。前半藉幾次不合禮的出行，說明君臣出境的規矩，又分辨「來」與「來歸」等記婦女回娘家的用語。
  en: Duke Xian of Jin wants revenge on Guo, but Shi Wei would let Guo keep winning until pride costs it its people; ritual, music, kindness and love are what wars are fought with. The first half states when rulers and ministers may travel, and distinguishes a wife’s visit home from her divorce.
anthology: 虢國一再來犯，晉獻公要出兵還擊。士蒍說：先別急。虢公本來就驕傲，再讓他贏我們幾回，他就更不把百姓放在眼裡，到那時再打，誰還肯替他抵抗？百姓懂得謙讓、和睦、愛親人、哀死者，才上得了戰場，這些都要平日積蓄。虢國什麼也不積蓄，只顧接連打仗，很快就要鬧饑荒了。
retained:
  - {segment: 003-305a.3, text: 會齊侯, reason: 'Edition difference, not a copying error: a witness adds 公.'}
paragraphs:
  - first: 003-304a.2
    last: 003-310a.2
    opening: 二十有七
    kind: annals
    vernacular: 二十七年春季，莊公在洮地會見杞伯姬。夏季六月，會見齊侯、宋公、陳侯、鄭伯，在幽地共同結盟。秋季，公子友到陳國去，參加原仲的葬禮。冬季，杞伯姬回來。莒國的慶來迎娶叔姬。杞伯來朝見。莊公在城濮會見齊侯。
    english: In the twenty-seventh year, in spring, the duke met Bo Ji of Qǐ at Tao. In summer, in the sixth month, he met the Marquis of Qi, the Duke of Song, the Marquis of Chen and the Earl of Zheng and made a joint covenant at You. In autumn, Prince You went to Chen for the burial of Yuan Zhong. In winter, Bo Ji of Qǐ came. Qing of Ju came to fetch Shu Ji as his bride. The Earl of Qǐ came on a court visit. The duke met the Marquis of Qi at Chengpu.
  - first: 003-312a.2
    last: 003-316a.1
    opening: 二十七年
    vernacular: 二十七年春季，莊公在洮地會見杞伯姬，這不是為了國事。天子不是為了宣揚德義就不巡視，諸侯不是為了百姓的事就不出行，卿沒有國君的命令就不越過國境。夏季，在幽地共同結盟，是因為陳、鄭兩國順服了。秋季，公子友到陳國參加原仲的葬禮，這是不合禮的。原仲只是季友的老朋友。冬季，杞伯姬回來，是回娘家問安。凡是諸侯的女兒，回娘家問安叫「來」，被休棄叫「來歸」；本國的夫人回娘家問安叫「如某國」，被休棄叫「歸于某國」。
    english: In the twenty-seventh year, in spring, the duke met Bo Ji of Qǐ at Tao; this was not state business. The Son of Heaven does not tour except to spread rightness, a lord does not stir except on the people’s business, and a minister does not cross the border except at his ruler’s command. In summer, the joint covenant at You marked the submission of Chen and Zheng. In autumn, Prince You went to Chen for Yuan Zhong’s burial. This was contrary to ritual, for Yuan Zhong was merely his old friend. In winter, Bo Ji of Qǐ came to visit her parents. When a lord’s daughter visits her parents, the text says “came”; when she is divorced, “came home.” When our consort visits her parents, it says “went to” the state; when she is divorced, “went home to” it.
    readings:
      - {lemma: 守, pinyin: shòu, reason: {zh: 通「狩」, en: 'For 狩: tour of inspection'}}
    variants:
      - lemma: 竟
        kind: loan
        text: 境
        note:
          zh: 「竟」就是後來的「境」，「越竟」指越過國界。
          en: 竟 is the early writing of 境, “border.”
  - first: 003-316a.2
    last: 003-318a.1
    opening: 晉侯將伐
    vernacular: 晉侯準備攻打虢國。士蒍說：「不行。虢公驕傲，如果屢次戰勝我們，一定會拋棄他的百姓。等他失去民眾再去攻打，他想抵抗我們，誰會跟從他？禮、樂、慈、愛，是作戰之前要積蓄的。百姓遇事謙讓，樂於和睦，愛護親人，哀痛喪事，然後才可以使用。虢國不積蓄這些，屢次作戰，將會發生饑荒。」周王派召伯廖賜給齊侯策命，並且請他攻打衛國，因為衛國曾經擁立子穨。
    english: The Marquis of Jin was about to attack Guo. Shi Wei said, “Not yet. The Duke of Guo is arrogant. If he beats us repeatedly, he will surely neglect his people. If we attack when he has no following, who will join him in resisting us? Ritual, music, kindness and love are what must be stored up for war. Only when the people are yielding in affairs, delight in harmony, love their kin and mourn their dead can they be used. Guo stores up none of these and fights constantly. It will go hungry.” The king sent Liao, Earl of Shao, to bestow a charge on the Marquis of Qi and ask him to attack Wey, because it had established Zitui.
    readings:
      - {lemma: 夫, context: 夫禮, pinyin: fú}
      - {lemma: 夫, context: 夫民, pinyin: fú}
      - {lemma: 樂, context: 樂和, pinyin: lè}
      - {lemma: 亟, pinyin: qì}
