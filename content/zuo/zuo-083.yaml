section: zuo-xi
title: {zh: 慶鄭諫閉糴, en: Qing Zheng Protests the Refusal of Grain}
subtitle: {zh: 僖公十四年, en: 'Duke Xi, year 14 (646 BCE)'}
aliases: [皮之不存，毛將焉附, 幸災樂禍, 晉閉之糴, Qing Zheng Jian Bi Di]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 上一年秦國救了晉國的饑荒，這一年輪到秦國求糧，晉國卻不給。虢射的理由是：割地的大信已經失了，給糧也無補於事，這就是「皮之不存」的原意，與今天的用法不同。慶鄭三次力爭無效，他的怨氣來年在戰場上發作。
  en: 'Qin fed Jin last year; now Qin is starving and Jin refuses. Guo She reasons that with the promise of land already broken, grain will mend nothing: the original sense of his proverb about skin and hair. Qing Zheng protests three times in vain, and his resentment will surface on the battlefield.'
anthology: 秦國鬧饑荒，向晉國買糧，晉國不肯。慶鄭說：忘恩負義，幸災樂禍，往後我們有難，誰還來救？虢射卻說：答應的土地都沒給，仇早結下了，皮都沒有了，毛往哪裡長？送糧消不了怨，只會養肥敵人。慶鄭說，這樣做連自己人都要寒心。惠公不聽。慶鄭退出來說：國君會後悔的。
paragraphs:
  - first: 005-207a.2
    last: 005-211a.3
    opening: 十有四年
    kind: annals
    vernacular: 十四年春季，諸侯在緣陵築城。夏季六月，季姬和鄫子在防地會面。她讓鄫子來魯國朝見。秋季八月辛卯日，沙鹿山崩塌。狄人侵襲鄭國。冬季，蔡侯肸去世。
    english: In the fourteenth year, in spring, the lords walled Yuanling. In summer, in the sixth month, Ji Ji met the Viscount of Zeng at Fang. She had him come on a court visit. In autumn, in the eighth month, on the day xinmao, Mount Shalu collapsed. The Di invaded Zheng. In winter, Xi, Marquis of Cai, died.
    variants:
      - lemma: 鄫
        context: 及鄫
        kind: textual
        text: 繒
        witness: guliang
        note:
          zh: 《穀梁》作「繒子」，《釋文》也記有這種寫法，是同一個小國。
          en: The Guliang writes the state as 繒, a form that the Shiwen also records.
      - lemma: 鄫
        context: 使鄫
        kind: textual
        text: 繒
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本把鄫國寫作「繒」，與《穀梁》的寫法相同。
          en: Another copy in the Shiwen writes the state of Zeng as 繒, as the Guliang does.
  - first: 005-213a.2
    last: 005-216a.1
    opening: 十四年春
    vernacular: 十四年春季，諸侯在緣陵築城，把杞國遷到那裡，經文沒有寫出是哪些人，是記載有缺漏。鄫國的季姬回娘家問安，僖公發怒，把她留下，因為鄫子不來朝見。夏季，她和鄫子在防地會面，讓他來朝見。秋季八月辛卯日，沙鹿山崩塌。晉國的卜偃說：「一年之後將有大災禍，幾乎要亡國。」
    english: In the fourteenth year, in spring, the lords walled Yuanling and moved Qǐ there. The participants are not recorded, because of an omission. Ji Ji of Zeng came to visit her parents, and the duke angrily detained her, because the Viscount of Zeng had not come to court. In summer, she met him at Fang and had him come. In autumn, in the eighth month, on the day xinmao, Mount Shalu collapsed. Diviner Yan of Jin said, “In a year there will be a great calamity, and the state will nearly perish.”
  - first: 005-216a.2
    last: 005-217a.1
    opening: 冬秦饑使
    vernacular: 冬季，秦國發生饑荒，派人向晉國請求買糧，晉國人不給。慶鄭說：「背棄恩惠，就沒有親近的人；慶幸別人的災禍，是不仁；貪戀自己的東西，是不祥；激怒鄰國，是不義。四種德行都丟了，靠什麼守住國家？」虢射說：「皮已經不在了，毛又依附在哪裡？」慶鄭說：「拋棄信用，背棄鄰國，有了患難誰來體恤？沒有信用，禍患就發生；失去援助，一定滅亡。這件事就是這樣。」虢射說：「給了糧也不能減少怨恨，反而增強敵人，不如不給。」慶鄭說：「背棄恩惠，幸災樂禍，是百姓所唾棄的。親近的人尚且會仇視，何況是懷怨的敵人呢？」惠公不聽。慶鄭退下後說：「國君會為這件事後悔的！」
    english: In winter, Qin had a famine and sent to ask Jin for grain. Jin would not give it. Qing Zheng said, “To turn one’s back on a kindness is to have no friends; to rejoice in another’s disaster is not benevolent; to cling greedily to one’s goods is unlucky; to anger a neighbor is not right. With all four virtues lost, how shall we keep the state?” Guo She said, “When the skin is gone, what can the hair cling to?” Qing Zheng said, “If we abandon good faith and betray a neighbor, who will care when we are in trouble? Without good faith, trouble arises; without help, we shall fall. That is how this will be.” Guo She said, “It would not lessen their resentment, and would strengthen an enemy. Better not to give.” Qing Zheng said, “To betray a kindness and rejoice in disaster is what the people reject. Even those close to us would hate us for it, let alone a resentful enemy.” He was not heeded. On withdrawing he said, “The ruler will regret this!”
    famousLines:
      - {lemma: 皮之不存毛將安傅, english: 'When the skin is gone, what can the hair cling to?'}
