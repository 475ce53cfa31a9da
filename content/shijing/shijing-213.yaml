section: shijing-xiao-ya-fu-tian
title: {zh: 瞻彼洛矣, en: Look at the Luo}
aliases: [維水泱泱, Zhan Bi Luo Yi]
translationSource: corpus/shijing/shijing218.txt
introduction:
  zh: 天子身穿戎裝來到洛水邊，檢閱六軍，諸侯向他祝頌。《毛詩序》的傳統說法認為思念古代能賞善罰惡的明王，藉以諷刺幽王。寫人只取紅色蔽膝與佩刀兩件東西；祝辭由「家室」擴大到「家邦」，點出講武是為了保國。
  en: The king comes in military dress to the Luo River to rouse his six armies. The Mao preface traditionally recalls good kings in order to shame King You. He is drawn with just two details, red knee covers and a jeweled scabbard, and the blessing widens from house to realm.
anthology: 洛水又深又寬，岸上六軍列隊等候。天子到了，他沒有穿平日的禮服，腰前繫著茜草染紅的皮蔽膝，佩刀的鞘上下都鑲著玉，在水光裡一閃一閃。全軍的精神為之一振。諸侯們齊聲祝頌：願福祿像屋頂的茅草那樣層層堆積，願您萬年長在，守住王室，守住天下。
corrections:
  - {segment: 021-17a.6, old: 𩎟, new: 韎, reason: Wrong character; sbck-shijing and siku-shijing agree on the correction.}
paragraphs:
  - first: 021-17a.2
    last: 021-17a.7
    opening: 瞻彼洛矣
    lines:
      - {last: 021-17a.3, translation: 7-8}
      - {last: 021-17a.5, translation: 9-10}
      - {last: 021-17a.7, translation: 11-12}
    vernacular: 看那洛水啊，河水又深又廣。君子來到這裡，福祿像屋頂的茅草一樣厚積。皮製的蔽膝染得鮮紅，他來振作六軍。
  - first: 021-18a.2
    last: 021-19a.1
    opening: 瞻彼洛矣
    lines:
      - {last: 021-18a.3, translation: 16-17}
      - {last: 021-18a.5, translation: 18-19}
      - {last: 021-19a.1, translation: 20-21}
    vernacular: 看那洛水啊，河水又深又廣。君子來到這裡，刀鞘上下都飾著美玉。願君子長壽萬年，保住他的家室。
    variants:
      - lemma: 鞞
        kind: textual
        text: 琕
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作玉旁的「琕」，並引《說文》解作刀鞘。
          en: The Shiwen records 琕, with the jade radical, and cites the Shuowen’s definition “scabbard.”
  - first: 021-19a.2
    last: 021-20a.1
    opening: 瞻彼洛矣
    lines:
      - {last: 021-19a.3, translation: 25-26}
      - {last: 021-19a.5, translation: 27-28}
      - {last: 021-20a.1, translation: 29-30}
    vernacular: 看那洛水啊，河水又深又廣。君子來到這裡，福祿都已聚集。願君子長壽萬年，保住他的國家。
