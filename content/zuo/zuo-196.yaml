section: zuo-xiang
title: {zh: 諸侯遷延之役, en: The Campaign of Delays}
subtitle: {zh: 襄公十四年, en: 'Duke Xiang, year 14 (559 BCE)'}
aliases: [馬首是瞻, 遷延之役, Zhu Hou Qian Yan Zhi Yi]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 魯襄公十四年，晉國率諸侯伐秦，各軍到了涇水就不肯渡河。主帥荀偃下令「唯余馬首是瞻」，欒黶卻掉頭回國，全軍只得撤退。欒、范兩家由此結怨，士鞅在秦國預言欒氏將亡，為後來的欒盈之難埋下伏筆。
  en: Jin’s invasion of Qin in 559 BCE stalls at a river and collapses when Luan Yan defies the order to “watch only my horse’s head.” The retreat also starts a feud between the Luan and Fan families. Notice Shi Yang’s explanation of why the Luan will fall in the son’s time and not the father’s.
anthology: 諸侯的軍隊好不容易渡過涇水，秦國仍不肯求和。主帥荀偃下令：「雞叫就套車，填井平灶，只看我的馬頭行動。」欒黶不服，說：「晉國從沒有這樣的命令，我的馬頭要向東。」竟帶著下軍回國。荀偃承認命令有錯，只好全軍撤退。欒黶的弟弟以此為恥，衝入秦軍戰死。欒黶遷怒於同去的士鞅，逼他逃到秦國。
corrections:
  - {segment: 009-314a.41, old: 伯、, new: 伯，, reason: Enumeration comma used after a topic.}
  - {segment: 009-317a.7, old: 其汏乎, new: 其汰乎, reason: 'Received reading 汰, as in sbck-zuo and siku-zuo.'}
  - {segment: 009-317a.9, old: 黶汏虐, new: 黶汰虐, reason: 'Received reading 汰, as in sbck-zuo and siku-zuo.'}
paragraphs:
  - first: 009-314a.2
    last: 009-314a.19
    opening: 夏諸侯之
    vernacular: 夏天，諸侯的大夫跟隨晉侯攻打秦國，以報復櫟地的戰役。晉侯在國境上等待，派六卿率領諸侯的軍隊前進。到了涇水，各軍不肯渡河。叔向去見叔孫穆子，穆子賦《匏有苦葉》，叔向退出來就去準備船隻。魯國人、莒國人首先渡河。鄭國的子蟜去見衛國的北宮懿子，說：「親附別人卻不堅定，沒有比這更招人厭惡的了，社稷怎麼辦？」懿子很高興。兩人去見諸侯的軍隊，勸他們渡河。
    english: In summer the lords’ grandees followed the Marquis of Jin in attacking Qin, to avenge the battle of Li. The marquis waited at the border and sent his six ministers forward with the lords’ armies. When they reached the Jing, they would not cross. Shuxiang went to see Shusun Muzi, who recited “The Gourd Has Bitter Leaves,” and Shuxiang withdrew and got boats ready. The men of Lu and Ju crossed first. Zijiao of Zheng went to see Beigong Yizi of Wey and said, “Nothing earns more hatred than to side with someone and not stand firm. What would become of our altars?” Yizi was pleased. The two visited the lords’ armies and urged them to cross.
    readings:
      - {lemma: 惡, pinyin: wù}
    variants:
      - lemma: 竟
        kind: loan
        text: 境
        note:
          zh: 「竟」通「境」，指國境。
          en: 竟 is used for 境, “border.”
  - first: 009-314a.20
    last: 009-315a.1
    opening: 濟涇而次
    vernacular: 軍隊渡過涇水駐紮下來。秦國人在涇水上游投毒，士兵死了很多。鄭國的司馬子蟜率領鄭軍前進，各軍都跟著他，到達棫林，仍然不能使秦國求和。荀偃下令說：「雞叫就套車，填掉水井，剷平爐灶，只看我的馬頭行動。」欒黶說：「晉國的命令，從來沒有這樣的。我的馬頭要向東。」就回去了。下軍跟隨著他。左史對魏莊子說：「不等中行伯了嗎？」莊子說：「他老人家命令我們服從主將，欒伯是我的主將，我要跟隨他。服從主將，就是對待他老人家的辦法。」伯游說：「我的命令確實有錯，後悔哪裡來得及，留下去只會多給秦國送俘虜。」於是命令全軍撤退。晉國人稱這次戰役為「拖拖拉拉的戰役」。
    english: 'They crossed the Jing and camped. Qin poisoned the river upstream, and many soldiers died. Zijiao, Zheng’s marshal, led its army forward, and the others all followed as far as Yulin, but they could not bring Qin to terms. Xun Yan gave the order: “Harness at cockcrow, fill the wells, level the stoves, and watch only my horse’s head.” Luan Yan said, “Jin has never had such an order. My horse’s head wants to go east.” He went home, and the lower army followed him. The scribe of the left said to Wei Zhuangzi, “Will you not wait for Zhonghang Bo?” Zhuangzi said, “He ordered us to follow our commanders. Luan Bo is my commander, and I shall follow him. Following my commander is how I show him respect.” Boyou said, “My order was indeed wrong, and it is too late for regret. We would only leave Qin more captives.” So he ordered a general retreat. The people of Jin called it “the campaign of delays.”'
    readings:
      - {lemma: 遺, pinyin: wèi}
    variants:
      - lemma: 令
        context: 令實
        kind: textual
        text: 今
        witness: sbck-zuo
        note:
          zh: 《四部叢刊》本作「吾今實過」，是說「我如今確實錯了」；作「令」則專指那道軍令。
          en: The Sibu congkan edition has 今, “now I was indeed wrong”; 令 points specifically to the order.
  - first: 009-315a.2
    last: 009-317a.1
    opening: 欒鍼曰此
    vernacular: 欒鍼說：「這次戰役，是為了報復櫟地的失敗。出兵又沒有成果，是晉國的恥辱。我們家有兩個人在兵車上任職，怎敢不感到恥辱？」他與士鞅衝入秦軍，戰死在那裡。士鞅回來了。欒黶對士匄說：「我的弟弟本來不想去，是你的兒子叫他去的。我的弟弟死了，你的兒子卻回來了，這是你的兒子殺了我的弟弟。你不趕走他，我也要殺了他。」士鞅逃奔秦國。當時齊國的崔杼、宋國的華閱、仲江參加了攻打秦國。《春秋》不記他們的名字，是因為他們怠慢。向地的會見也是這樣。衛國的北宮括在向地的會見中不記名，在攻打秦國時記名，是因為他這次振作出力。
    english: Luan Qian said, “This campaign was to avenge the defeat at Li. That it too has achieved nothing is a disgrace to Jin. My family holds two places in the war chariots. How can I not feel the shame?” He charged Qin’s army with Shi Yang and died there. Shi Yang came back. Luan Yan said to Shi Gai, “My brother did not want to go; your son called him to it. My brother is dead and your son has come back. That means your son killed my brother. If you do not banish him, I will kill him.” Shi Yang fled to Qin. Cui Zhu of Qi and Hua Yue and Zhong Jiang of Song had joined this attack on Qin. They are not named because they were slack, and it was the same at the meeting at Xiang. Beigong Kuo of Wey is not named at Xiang but is named in the attack on Qin, because there he exerted himself.
    readings:
      - {lemma: 鍼, pinyin: qián, reason: {zh: 人名, en: A personal name}}
  - first: 009-317a.2
    last: 009-318a.1
    opening: 秦伯問於
    vernacular: 秦伯問士鞅說：「晉國的大夫誰會先滅亡？」士鞅回答說：「大概是欒氏吧！」秦伯說：「是因為他驕橫嗎？」回答說：「是的。欒黶驕橫暴虐太過分了，不過他還可以免禍，禍患大概會落在欒盈身上吧！」秦伯說：「甚麼緣故？」回答說：「欒武子的恩德留在百姓心中，就像周人思念召公，連他的甘棠樹都愛護，何況是他的兒子呢？欒黶死後，欒盈的好處還沒能施及別人，武子的恩惠已經消失了，而對欒黶的怨恨正十分顯著，滅亡就會在這個時候。」秦伯認為這是有見識的話，替他向晉國請求，讓他回國復位。
    english: The Earl of Qin asked Shi Yang, “Which of Jin’s grandees will fall first?” He replied, “Surely the Luan!” The earl said, “Because of their arrogance?” He replied, “Yes. Luan Yan’s arrogance and cruelty are extreme, yet he may still escape. It will fall on Ying!” The earl said, “Why?” He replied, “Wuzi’s kindness remains with the people. The men of Zhou, remembering the Duke of Shao, cherished even his pear tree; how much more a man’s own son! But when Luan Yan dies, Ying’s goodness will not yet have reached anyone, what Wuzi gave will have faded, and the resentment against Yan will be plain. That is when it will come.” The Earl of Qin thought these wise words, interceded for him with Jin and had him restored.
