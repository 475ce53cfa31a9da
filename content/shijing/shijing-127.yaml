section: shijing-qin-feng
title: {zh: 駟驖, en: Four Iron-Black Horses}
aliases: [六轡在手, Si Tie]
translationSource: corpus/shijing/shijing128.txt
introduction:
  zh: 寫秦君的一次冬獵，三章分別是出發、射獵、獵後遊園。《毛詩序》的傳統說法認為讚美秦襄公始為諸侯，有了田獵園囿之樂。中間只用一聲命令、一次放箭便寫完打獵，結尾讓獵犬也坐上車，一張一弛。
  en: The duke of Qin sets out, shoots, and drives at leisure through his park. The Mao preface traditionally honors Duke Xiang, first of his line to rank as a lord. The kill takes one command and one arrow; afterward even the hounds get to ride.
anthology: 四匹鐵黑色的大馬拉著秦君的車出獵，他寵信的人緊跟在後。管獵場的人把正當時令的公獸趕了出來，隻隻肥大。秦君喊一聲：往左！箭一離弦，野獸應聲倒下。獵罷到北園去閒逛，馬蹄放慢了，鸞鈴輕輕地響，跑累了的獵狗都趴在輕車上。
paragraphs:
  - first: 011-9a.2
    last: 011-9a.5
    opening: 駟驖孔阜
    lines:
      - {last: 011-9a.3, translation: 7-8}
      - {last: 011-9a.5, translation: 9-10}
    vernacular: 四匹鐵黑色的馬十分肥壯，六條韁繩握在手中。秦君所寵愛的人，跟隨著他去冬獵。
  - first: 011-10a.2
    last: 011-10a.5
    opening: 奉時辰牡
    lines:
      - {last: 011-10a.3, translation: 14-15}
      - {last: 011-10a.5, translation: 16-17}
    vernacular: 獵場的官趕出應時的公獸，應時的公獸十分肥大。秦君說：「把車趕到牠左邊去！」一放箭就射中了。
    readings:
      - {lemma: 舍, pinyin: shě}
  - first: 011-11a.2
    last: 011-11a.5
    opening: 遊于北園
    lines:
      - {last: 011-11a.3, translation: 21-22}
      - {last: 011-11a.5, translation: 23-24}
    vernacular: 獵後到北園遊玩，四匹馬走得熟練從容。輕便的車上，馬嚼兩旁掛著鸞鈴，車裡載著長嘴和短嘴的獵犬。
    readings:
      - {lemma: 驕, pinyin: xiāo, reason: {zh: 通「獢」, en: 'For 獢: a short-muzzled hound'}}
    variants:
      - lemma: 歇
        kind: textual
        text: 猲
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作犬旁的「猲」，「猲獢」是短嘴獵犬；照「歇驕」的字面，則像是讓狗休息。
          en: The Shiwen records 猲, with the dog radical, naming a short-muzzled hound. The received characters look as though they meant “resting.”
