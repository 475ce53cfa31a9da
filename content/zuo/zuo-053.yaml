section: zuo-zhuang
title: {zh: 鄭虢納惠王, en: Zheng and Guo Restore King Hui}
subtitle: {zh: 莊公二十一年, en: 'Duke Zhuang, year 21 (673 BCE)'}
aliases: [鄭伯效尤, Zheng Guo Na Hui Wang]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 鄭、虢兩國合力殺了王子穨，送惠王復位。可是鄭厲公慶功時也把樂舞全數搬了出來，犯了他去年指責別人的過錯，一個月後便死了。惠王賞虢公一隻酒爵，給鄭伯的卻是王后的鏡帶，這點厚薄之分，種下了周鄭的新怨。
  en: Zheng and Guo kill the usurper and restore King Hui. Then Duke Li celebrates with the full repertoire of dances, the very fault he had condemned, and is dead within weeks. The king gives Guo a ritual cup but Zheng only the queen’s mirrored sash, a slight that will be remembered.
anthology: 鄭厲公護著周惠王從南門攻進王城，虢公從北門殺入，篡位的王子穨和五位大夫都送了命。厲公設宴慶功，各種樂舞一樣不缺。原伯冷冷地說：他剛罵過別人，自己就學上了，恐怕也要遭殃。五月，厲公果然去世。惠王賞給鄭國一條王后用的鏡帶，賞給虢國的卻是一隻爵，鄭國從此記恨在心。
paragraphs:
  - first: 003-225a.2
    last: 003-228a.3
    opening: 二十有一
    kind: annals
    vernacular: 二十一年春季，周曆正月。夏季五月辛酉日，鄭伯突去世。秋季七月戊戌日，夫人姜氏去世。冬季十二月，安葬鄭厲公。
    english: The twenty-first year, spring, the king’s first month. In summer, in the fifth month, on the day xinyou, Tu, Earl of Zheng, died. In autumn, in the seventh month, on the day wuxu, the consort Lady Jiang expired. In winter, in the twelfth month, Duke Li of Zheng was buried.
  - first: 003-230a.2
    last: 003-235a.1
    opening: 二十一年
    vernacular: 二十一年春季，鄭伯和虢公在弭地口頭約定。夏季，一同攻打王城。鄭伯護送惠王從圉門進城。虢叔從北門進城。殺了王子穨和五位大夫。鄭伯在宮門雙闕的西側宴請惠王，各種樂舞齊備。惠王把鄭武公當年的疆土，從虎牢以東，賜給了他。原伯說：「鄭伯仿效別人的過錯，恐怕也要有災禍。」五月，鄭厲公去世。惠王巡視虢國，虢公在玤地為他建造行宮，惠王把酒泉賜給虢公。鄭伯宴請惠王的時候，惠王把王后飾有銅鏡的大帶給了他。虢公請求賞賜器物，惠王給了他一隻爵。鄭文公從此開始怨恨惠王。冬季，惠王從虢國回來。
    english: In the twenty-first year, in spring, they exchanged pledges at Mi. In summer, they attacked the royal city together. The Earl of Zheng brought the king in by the Yu Gate, and Guo Shu entered by the north gate. They killed Prince Tui and the five grandees. The earl feasted the king west of the gate towers, with the music complete. The king gave him the territory once held by Duke Wu, from Hulao eastward. The Earl of Yuan said, “The Earl of Zheng copies another’s fault. He too will come to grief.” In the fifth month, Duke Li of Zheng died. The king made a tour of Guo. The Duke of Guo built him a palace at Bang, and the king gave him Jiuquan. When the Earl of Zheng feasted the king, the king had given him the queen’s mirrored sash. When the Duke of Guo asked for a vessel, the king gave him a ritual cup. From then on the new Earl of Zheng bore the king a grudge. In winter, the king returned from Guo.
    readings:
      - {lemma: 闕, pinyin: què}
      - {lemma: 辟, pinyin: pì}
      - {lemma: 守, pinyin: shòu, reason: {zh: 通「狩」, en: 'For 狩: tour of inspection'}}
      - {lemma: 予, context: 鑑予, pinyin: yǔ}
      - {lemma: 予, context: 王予, pinyin: yǔ}
      - {lemma: 惡, pinyin: wù}
    variants:
      - lemma: 守
        kind: textual
        text: 狩
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記或本作「狩」。「巡守」即「巡狩」，指天子視察諸侯所守的土地。
          en: Another copy has 狩; either way the phrase means a royal tour of the lands that the lords guard.
