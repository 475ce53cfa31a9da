section: shijing-qin-feng
title: {zh: 渭陽, en: North of the Wei}
aliases: [渭陽之情, Wei Yang]
author: {zh: 秦康公（舊說）, en: Duke Kang of Qin (traditional attribution)}
translationSource: corpus/shijing/shijing135.txt
introduction:
  zh: 外甥送別舅父，贈以車馬美玉。《毛詩序》的傳統說法認為秦康公做太子時送舅父重耳回晉國，那時母親已死，見舅如見母。詩中只有「悠悠我思」一句說到心事，其餘都是路程和禮物；後世因此以「渭陽」指甥舅之情。
  en: A nephew sees his mother’s brother off with horses and jade. The Mao preface traditionally says the future Duke Kang of Qin is escorting Chong’er home to Jin and thinking of his dead mother. Only one phrase speaks of feeling; the rest is distance and gifts.
anthology: 流亡多年的重耳要回晉國了，秦國的太子送這位舅舅，一直送到渭水北岸。他送上一輛大車、四匹黃馬，覺得不夠，又解下身上的美玉。母親已經去世，舅舅的眉眼間還有她的影子；這一走，連這點影子也看不到了。他站在河邊，想了很久很久。
paragraphs:
  - first: 011-50a.2
    last: 011-50a.5
    opening: 我送舅氏
    lines:
      - {last: 011-50a.3, translation: 7-8}
      - {last: 011-50a.5, translation: 9-10}
    vernacular: 我送別舅父，一直送到渭水的北岸。拿什麼贈給他？一輛諸侯的大車，四匹黃馬。
    variants:
      - lemma: 路
        kind: loan
        text: 輅
        note:
          zh: 「路車」的「路」也寫作「輅」，指諸侯所乘的大車，不是道路。
          en: The 路 of 路車, also written 輅, is a lord’s state carriage, not a road.
  - first: 011-51a.2
    last: 011-51a.5
    opening: 我送舅氏
    lines:
      - {last: 011-51a.3, translation: 14-15}
      - {last: 011-51a.5, translation: 16-17}
    vernacular: 我送別舅父，我的思念綿綿不斷。拿什麼贈給他？美麗的寶石和佩玉。
