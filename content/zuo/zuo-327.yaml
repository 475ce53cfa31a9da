section: zuo-ai
title: {zh: 楚敗巴師于鄾, en: Chu Defeats Ba at You}
subtitle: {zh: 哀公十八年, en: 'Duke Ai, year 18 (477 BCE)'}
aliases: [聖人不煩卜筮, Chu Bai Ba Shi Yu You]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 巴國來犯，楚惠王不再占卜統帥，直接任用早已卜過的子國，又選了兩位為先王出過力的人做副手，果然得勝。作者借「君子曰」稱讚他先有主見，不濫用卜筮。同年，衛出公從齊國回到了君位。
  en: When Ba invades in 477 BCE, King Hui of Chu names a commander without a fresh divination and wins. The narrator’s “gentleman” praises him for knowing his own mind before troubling the tortoise shell. In Wey, the deposed Duke Chu returns to his throne.
anthology: 巴國的軍隊包圍了鄾地，楚國的大臣照例要占卜，看派誰領兵。楚惠王說：當初任命子國時已經卜過，說他能如我所願，何必再卜？就派他出征，又挑了兩位為先王出過力的人做副手，果然打敗了巴軍。君子評論說，占卜本是先拿定主意，再去問龜甲；聖人不會動不動就占卜，惠王是懂得這個道理的。
paragraphs:
  - first: 012-318a.2
    last: 012-319a.1
    opening: 十八年春
    vernacular: 十八年春天，宋國殺了皇瑗。宋公後來得知實情，恢復了皇氏家族的地位，讓皇緩擔任右師。
    english: In the eighteenth year, in spring, Song put Huang Yuan to death. When the duke learned the truth, he restored the Huang lineage and made Huang Huan commander of the right.
  - first: 012-319a.2
    last: 012-321a.1
    opening: 巴人伐楚
    vernacular: 巴國人攻打楚國，包圍了鄾地。當初，為子國擔任右司馬占卜時，觀瞻說：「能如您的心願。」所以任命了他。等到巴軍到來，準備占卜統帥的人選。楚王說：「寧已經卜得能如心願，還占卜什麼？」就派他率領軍隊出發。他請求任命副手，楚王說：「寢尹和工尹，都是為先君出過力的人。」三月，楚國的公孫寧、吳由于、薳固在鄾地打敗巴軍，所以把析地封給子國。君子說：「惠王懂得先定心志。《夏書》說：『卜官占卜，只有先能決斷心志，然後才向大龜請示』，說的就是這個吧！古書上說『聖人不頻繁地卜筮』，惠王大概做到了。」
    english: 'The men of Ba attacked Chu and besieged You. Earlier, when Ziguo’s appointment as marshal of the right was divined, Guan Zhan had said, “It will be as you wish,” and so he was appointed. When the Ba army arrived, they were about to divine for a commander. The king said, “Ning was found to be as I wish. Why divine about it?” He sent him off at the head of the army. Asked for deputies, the king said, “The chamberlain and the master of works are men who toiled for our former ruler.” In the third month, Gongsun Ning, Wu Youyu and Wei Gu of Chu defeated the Ba army at You, and so Ziguo was given a domain at Xi. The gentleman says: “King Hui knew his own mind. The Documents of Xia say, ‘The officer of divination must first be able to settle the intention, and afterward put the charge to the great tortoise.’ This must be what it means! A record says, ‘The sage does not keep troubling the shell and stalks.’ King Hui had something of that.”'
    readings:
      - {lemma: 觀, pinyin: guàn, reason: {zh: 姓氏, en: A surname}}
    variants:
      - lemma: 能
        kind: textual
        text: 克
        witness: jingdian-shiwen
        note:
          zh: 《釋文》指出《尚書》作「克」，與「能」同義；這兩句今見於晚出的《大禹謨》。
          en: The Shiwen notes that the Documents has the synonym 克. The lines now appear in the late chapter “Counsels of Yu the Great.”
  - first: 012-321a.2
    last: 012-322a.1
    opening: 夏衛石圃
    vernacular: 夏天，衛國的石圃驅逐了他的國君起，起逃奔到齊國。衛侯輒從齊國重新回國，驅逐石圃，恢復了石魋和太叔遺的地位。
    english: In summer, Shi Pu of Wey expelled his ruler, Prince Qi, who fled to the state of Qi. Zhe, the Marquis of Wey, returned from Qi, expelled Shi Pu, and restored Shi Tui and Taishu Yi.
