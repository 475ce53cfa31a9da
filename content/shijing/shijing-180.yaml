section: shijing-xiao-ya-nan-you-jia-yu
title: {zh: 吉日, en: An Auspicious Day}
aliases: [Ji Ri]
translationSource: corpus/shijing/shijing185.txt
introduction:
  zh: 記天子在漆、沮水邊的一次田獵。《毛詩序》的傳統說法認為讚美宣王慎於細事、善待臣下。四章依次是祭馬祖、選馬擇地、驅獸、射獲宴客；與《車攻》的大場面相比，此篇較為輕快，第三章寫獸群三三兩兩，尤其生動。
  en: 'The king hunts by the Qi and Ju rivers. The Mao preface traditionally praises King Xuan’s care for detail and for his men. The stanzas follow the order of the day: sacrifice to the horse spirit, choice of ground, driving of the game, and the kill and feast.'
anthology: 先挑了戊日祭過馬神，又在庚午那天選好了馬，隊伍便沿著漆水、沮水去找鹿群。放眼一望，原野上的野獸有的在跑，有的在走，三隻一群，兩隻一伴。隨從們從左右包抄，把牠們趕到天子面前。一箭射中小野豬，又一箭放倒大野牛，晚上正好就著甜酒款待賓客。
translationCorrections:
  - {line: 36, old: transifixed, new: transfixed, reason: Misspelling.}
paragraphs:
  - first: 017-74a.1
    last: 017-74a.6
    opening: 吉日維戊
    lines:
      - {last: 017-74a.2, translation: 7-8}
      - {last: 017-74a.4, translation: 9-10}
      - {last: 017-74a.6, translation: 11-12}
    vernacular: 吉利的日子是戊日，已經祭了馬祖，作了祈禱。獵車已經備好，四匹公馬十分肥壯。登上那高大的土山，去追逐成群的野獸。
    variants:
      - lemma: 禱
        kind: textual
        text: 禂
        witness: jingdian-shiwen
        note:
          zh: 《說文》作「禂」，專指為牲畜、馬匹祈福的祭祀。
          en: The Shuowen has 禂, specifically a sacrifice for the health of horses.
  - first: 017-75a.2
    last: 017-75a.7
    opening: 吉日庚午
    lines:
      - {last: 017-75a.3, translation: 16-17}
      - {last: 017-75a.5, translation: 18-19}
      - {last: 017-75a.7, translation: 20-21}
    vernacular: 吉利的日子是庚午，已經選好了我們的馬。野獸聚集的地方，母鹿成群結隊。沿著漆水、沮水追趕，趕到天子所在的地方。
    readings:
      - {lemma: 差, pinyin: chāi}
      - {lemma: 沮, pinyin: jū, reason: {zh: 地名, en: A place name}}
  - first: 017-76a.2
    last: 017-77a.1
    opening: 瞻彼中原
    lines:
      - {last: 017-76a.3, translation: 25-26}
      - {last: 017-76a.5, translation: 27-28}
      - {last: 017-77a.1, translation: 29-30}
    vernacular: 看那原野之中，野獸又大又多。有的奔跑，有的慢行，有的三隻成群，有的兩隻作伴。把左右的人全都帶上去驅趕，好讓天子射得高興。
    variants:
      - lemma: 祁
        kind: textual
        text: 麎
        witness: jingdian-shiwen
        note:
          zh: 鄭玄把「祁」改讀為「麎」，指母麋；毛傳則解作大。
          en: Zheng Xuan emends to 麎, a female elk; Mao explains 祁 as “large.”
  - first: 017-77a.2
    last: 017-78a.1
    opening: 既張我弓
    lines:
      - {last: 017-77a.3, translation: 34-35}
      - {last: 017-77a.5, translation: 36-37}
      - {last: 017-78a.1, translation: 38-39}
    vernacular: 已經拉開我的弓，已經搭上我的箭。射中那小野豬，射死這大野牛。用來款待賓客，並且用來佐飲甜酒。
