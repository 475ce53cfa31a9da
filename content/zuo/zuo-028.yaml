section: zuo-huan
title: {zh: 宋以諸侯伐鄭, en: Song Leads the Lords Against Zheng}
subtitle: {zh: 桓公十四年, en: 'Duke Huan, year 14 (698 BCE)'}
aliases: [夏五, Song Yi Zhu Hou Fa Zheng]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 經文「夏五」下面少了一個「月」字，歷代照抄不補，後人便用「夏五郭公」指文字的殘缺。本年的大事是宋國報復鄭國：聯軍燒城門，闖大街，還拆走鄭國太廟的椽子去蓋自家城門，鄭莊公死後國勢的跌落於此可見。
  en: The Annals here reads “summer, fifth,” with “month” missing, a gap copyists have faithfully preserved ever since. The main event is Song’s revenge on Zheng. The allies burn a gate, march down the main street and carry off the rafters of the ancestral temple, showing how far Zheng has fallen since Duke Zhuang.
anthology: 宋國前兩年接連吃了鄭國的虧，這年冬天邀集四國前來報仇。聯軍放火燒了鄭國的渠門，一直衝到城中的大街，又轉攻東郊，占了牛首。臨走還不解恨，把鄭國太廟的椽子一根根拆下來運回去，架在宋國的城門上。供奉祖先的木料，從此任由仇家的行人在底下進進出出。
paragraphs:
  - first: 002-202a.2
    last: 002-208a.5
    opening: 十有四年
    kind: annals
    vernacular: 十四年春季正月，桓公在曹國會見鄭伯。沒有結冰。夏季五月，鄭伯派他的弟弟語來結盟。秋季八月壬申日，儲藏祭祀用糧的倉庫失火。乙亥日，舉行嘗祭。冬季十二月丁巳日，齊侯祿父去世。宋國人率領齊國人、蔡國人、衛國人、陳國人攻打鄭國。
    english: In the fourteenth year, in spring, in the first month, the duke met the Earl of Zheng in Cao. There was no ice. In summer, in the fifth [month], the Earl of Zheng sent his younger brother Yu to make a covenant. In autumn, in the eighth month, on the day renshen, the ducal granary caught fire. On the day yihai, we held the autumn sacrifice. In winter, in the twelfth month, on the day dingsi, Lufu, Marquis of Qi, died. The men of Song led the men of Qi, Cai, Wey and Chen in attacking Zheng.
    readings:
      - {lemma: 父, pinyin: fǔ}
    variants:
      - lemma: 語
        kind: textual
        text: 禦
        witness: guliang
        note:
          zh: 《穀梁》把鄭伯弟弟的名字寫作「禦」，與「語」古音相同。
          en: The Guliang writes the brother’s name as 禦, an ancient homophone of 語.
  - first: 002-210a.2
    last: 002-214a.1
    opening: 十四年春
    vernacular: 十四年春季，在曹國會見。曹國人送來牲畜糧草，這是合禮的。夏季，鄭國的子人前來重申舊盟，並且重溫曹國會見的友好。秋季八月壬申日，儲藏祭祀用糧的倉庫失火。乙亥日，舉行嘗祭。《春秋》記載它，表示火災沒有損害祭祀的穀物。冬季，宋國人率領諸侯攻打鄭國，報復在宋國的那一仗。他們燒了渠門。攻進城去，直到大街。又攻打東郊，奪取牛首。把鄭國太廟的椽子帶回去，做了宋國盧門的椽子。
    english: In the fourteenth year, in spring, there was a meeting in Cao. The men of Cao supplied provisions, which accorded with ritual. In summer, Ziren of Zheng came to renew the covenant and confirm the meeting in Cao. In autumn, in the eighth month, on the day renshen, the ducal granary caught fire. On the day yihai, we held the autumn sacrifice. It is recorded to show that no harm was done. In winter, the men of Song led the lords against Zheng to avenge the battle in Song. They burned the Qu Gate and entered as far as the main road. They attacked the eastern outskirts and took Niushou. They carried home the rafters of the grand temple and made them the rafters of their Lu Gate.
