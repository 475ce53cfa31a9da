section: zuo-huan
title: {zh: 魯桓公薨于齊, en: Duke Huan of Lu Dies in Qi}
subtitle: {zh: 桓公十八年, en: 'Duke Huan, year 18 (694 BCE)'}
aliases: [彭生乘公, 並后匹嫡, Lu Huan Gong Hong Yu Qi]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 魯桓公不聽勸告，帶文姜回齊國，發現她與哥哥齊襄公私通，隨即死在車中。經文只寫「公薨于齊」，傳文也用筆極省；魯國的抗議措辭卑微，只敢要求懲辦彭生。同年高渠彌被車裂，辛伯則總結出致亂的四個根源。
  en: Against advice, Duke Huan takes Wen Jiang back to Qi, discovers her affair with her brother the marquis, and dies in a carriage. Both Annals and commentary are tight-lipped, and Lu dares demand only the henchman’s life. Gao Qumi meets his predicted end, and Xin Bo names four roots of disorder.
anthology: 魯桓公帶著夫人文姜訪問齊國，不料她和親哥哥齊襄公有私情。桓公責罵了她，她轉身就告訴哥哥。襄公設宴款待桓公，散席時叫公子彭生扶他上車，桓公就死在車裡。魯國弱小，不敢追究主謀，只說國君有去無回，在諸侯間不好聽，請處置彭生。齊國便殺了彭生，算是交代。
retained:
  - {segment: 002-278a.2, text: 弒, reason: 弒 and 弑 are alternative writings or accepted edition variants here; the sense is unaffected.}
paragraphs:
  - first: 002-266a.2
    last: 002-270a.3
    opening: 十有八年
    kind: annals
    vernacular: 十八年春季，周曆正月，桓公在濼地會見齊侯。桓公隨即和夫人姜氏到齊國去。夏季四月丙子日，桓公在齊國去世。丁酉日，桓公的靈柩從齊國運回。秋季七月。冬季十二月己丑日，安葬我國國君桓公。
    english: In the eighteenth year, in spring, in the king’s first month, the duke met the Marquis of Qi at Luo. He then went on to Qi with his consort Lady Jiang. In summer, in the fourth month, on the day bingzi, the duke expired in Qi. On the day dingyou, his coffin arrived from Qi. Autumn, the seventh month. In winter, in the twelfth month, on the day jichou, we buried our ruler, Duke Huan.
    variants:
      - lemma: 公與
        kind: textual
        text: 公
        witness: gongyang
        note:
          zh: 《公羊》經文沒有「與」字，傳文還特地解釋為什麼不說「及夫人」。
          en: The Gongyang’s Annals lacks “with,” and its commentary asks why no word joins the duke and his consort.
  - first: 002-272a.2
    last: 002-276a.1
    opening: 十八年春
    vernacular: 十八年春季，桓公準備出行，便要和姜氏一起到齊國去。申繻說：「女子有夫家，男子有妻室，不可互相輕慢。這叫作有禮。違反這一點，一定壞事。」桓公在濼地會見齊侯，隨即和文姜到了齊國。齊侯和文姜私通。桓公責罵她。她告訴了齊侯。夏季四月丙子日，齊侯設宴款待桓公。宴後派公子彭生扶桓公上車，桓公死在車中。魯國人告訴齊國說：「敝國國君敬畏您的威嚴，不敢安居，前來重修舊好。禮儀完成了，人卻沒有回去，又不知該歸罪於誰，在諸侯中造成很壞的影響。請用彭生來消除這種影響。」齊國人殺了彭生。
    english: In the eighteenth year, in spring, the duke was about to travel, and meant to take Lady Jiang on to Qi. Shen Xu said, “A woman has her husband’s house and a man his wife’s chamber, and the bounds must not be violated. This is called observing ritual. To change it is sure to bring ruin.” The duke met the Marquis of Qi at Luo and went on to Qi with Wen Jiang. The marquis had relations with her. The duke reproached her, and she told the marquis. In summer, in the fourth month, on the day bingzi, the marquis feasted the duke. He had Prince Pengsheng help him into his carriage, and the duke expired in it. The men of Lu told Qi, “Our ruler, in awe of your majesty, did not dare rest at home and came to renew our old friendship. The rites were completed, but he has not returned. There is no one to blame, and it looks ill among the lords. We ask that Pengsheng be used to remove the stain.” The men of Qi killed Pengsheng.
  - first: 002-276a.2
    last: 002-278a.1
    opening: 秋齊侯師
    vernacular: 秋季，齊侯駐軍在首止；鄭國的子亹前去會見，高渠彌擔任輔相。七月戊戌日，齊國人殺了子亹，把高渠彌車裂。祭仲從陳國迎回鄭子，立他為君。這次出行，祭仲預料到會出事，所以推說有病沒有去。有人說：「祭仲靠智慧免了禍。」祭仲說：「確實如此。」
    english: In autumn, the Marquis of Qi camped with his army at Shouzhi. Ziwei of Zheng went to meet him, with Gao Qumi assisting. In the seventh month, on the day wuxu, the men of Qi killed Ziwei and tore Gao Qumi apart with chariots. Zhai Zhong fetched Zhengzi from Chen and established him. He had foreseen the outcome of that journey, and so had pleaded illness and stayed behind. People said, “Zhai Zhong escaped by his wisdom.” He said, “That is true.”
    readings:
      - {lemma: 相, pinyin: xiàng}
      - {lemma: 知, context: 知免, pinyin: zhì}
    variants:
      - lemma: 知
        context: 知免
        kind: loan
        text: 智
        note:
          zh: 「以知免」的「知」讀作「智」；上一句「祭仲知之」則用本義。
          en: In “escaped by wisdom,” 知 stands for 智; one sentence earlier it has its ordinary sense, “knew.”
  - first: 002-278a.2
    last: 002-279a.9
    opening: 周公欲弒
    vernacular: 周公想殺掉周莊王而立王子克。辛伯報告莊王，便和莊王一起殺了周公黑肩。王子克逃到燕國。當初，子儀即王子克受桓王寵愛，桓王把他託付給周公。辛伯勸周公說：「妾與王后並列，庶子與嫡子匹敵，兩個大臣同掌政權，大邑與國都相當，這些都是禍亂的根源。」周公不聽，所以遭了禍。
    english: 'The Duke of Zhou wanted to assassinate King Zhuang and establish Prince Ke. Xin Bo told the king, and together they killed Heijian, Duke of Zhou. Prince Ke fled to Yan. Earlier, Ke, known as Ziyi, had been King Huan’s favorite, and the king had entrusted him to the Duke of Zhou. Xin Bo had warned, “A concubine level with the queen, a son matching the heir, two heads of government, a city rivaling the capital: these are the roots of disorder.” The duke did not listen, and so disaster overtook him.'
    readings:
      - {lemma: 燕, pinyin: yān}
      - {lemma: 屬, pinyin: zhǔ}
