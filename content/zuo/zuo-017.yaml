section: zuo-huan
title: {zh: 桓公狩于郎, en: Duke Huan Hunts at Lang}
subtitle: {zh: 桓公四年, en: 'Duke Huan, year 4 (708 BCE)'}
aliases: [Huan Gong Shou Yu Lang]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 這是全書最短的年份之一，經文只有春夏兩條，秋冬完全空缺，一般認為是史文脫落。傳文說冬獵合乎時令，因為周曆正月正當夏曆十一月。秦國也在這裡初次登場，卻因輕敵敗給了小小的芮國。
  en: 'One of the shortest years in the book: the Annals has no autumn or winter at all, probably through loss of text. A winter hunt in “spring” is timely because the Zhou year began two months before the Xia year. Qin makes its first appearance, losing to a tiny state it underrates.'
anthology: 周曆正月，田裡沒有農活，桓公到郎地打獵，正合時節。遠在西方，芮國的國君剛被母親趕走，秦國以為這樣一個小國唾手可得，秋天貿然出兵，不料吃了敗仗。到了冬天，秦國改了主意，會同周王的軍隊包圍魏國，把寄居在那裡的芮伯抓了回去，留作日後的籌碼。
paragraphs:
  - first: 002-63a.2
    last: 002-64a.3
    opening: 四年春正
    kind: annals
    vernacular: 四年春季正月，桓公在郎地舉行冬獵。夏季，周天子派宰官渠伯糾來聘問。
    english: In the fourth year, in spring, in the first month, the duke held the winter hunt at Lang. In summer, the Heavenly King sent his steward Qu Bojiu on a friendly mission.
    variants:
      - lemma: 糾
        kind: graphic
        text: 糺
        note:
          zh: 「糾」在古書中又寫作「糺」，這裡是周朝使者的名字。
          en: 糾, here the royal envoy’s name, is also written 糺 in old books.
  - first: 002-66a.2
    last: 002-70a.1
    opening: 四年春正
    vernacular: 四年春季正月，桓公在郎地舉行冬獵。《春秋》記載它合乎時令，這是合禮的。夏季，周朝的宰官渠伯糾來聘問。他的父親還在世，所以經文寫出他的名字。秋季，秦軍侵犯芮國，在那裡吃了敗仗，是因為小看了它。冬季，周王的軍隊和秦軍包圍魏國，捉住芮伯帶了回去。
    english: In the fourth year, in spring, in the first month, the duke held the winter hunt at Lang. It is recorded as timely, and accorded with ritual. In summer, Qu Bojiu, a steward of Zhou, came on a friendly mission. His father was still living, so his name is given. In autumn, the Qin army invaded Rui and was defeated there, having thought it insignificant. In winter, the royal and Qin armies besieged Wei, seized the Earl of Rui and took him back with them.
