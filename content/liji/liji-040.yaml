section: liji-scholar
title: {zh: 深衣, en: The Long Robe}
aliases: [Shen Yi]
translationSource: corpus/liji/liji039.txt
introduction:
  zh: 深衣是上衣和下裳連成一體的長衣，士大夫平日穿，平民當作禮服。本篇記它的尺寸和剪裁，又把圓袖、方領、背縫、下襬比作規、矩、繩、權衡，使一件衣服成為做人的提醒。宋代以來的學者多據此考訂、仿製深衣。
  en: 'The long robe, cut with top and skirt joined, was everyday wear for officers and formal wear for commoners. This short chapter gives its measurements and reads a moral in each: round sleeve, square collar, straight seam, level hem. Scholars from the Song dynasty onward used it to reconstruct the garment.'
anthology: 古人的深衣，短不露出肌膚，長不拖到地上。下裳用十二幅布，對應一年十二個月；袖子是圓的，像圓規；領口是方的，像曲尺；背縫筆直地垂到腳跟，像墨線；下襬齊平，像秤桿。穿上它，就時時記得做人要無私、正直、公平。它結實又不費錢，讀書、帶兵、接待賓客都能穿，所以先王很看重它。
paragraphs:
  - first: 040-1a.3
    last: 040-3a.1
    opening: 古者深衣
    translation: '4'
    vernacular: 古時候的深衣，是有一定制度的，用來對應圓規、曲尺、墨線、秤錘和秤桿。短不能露出肌膚，長不能拖到地上。衣襟接長，在旁邊鉤連起來。腰部的寬度是下襬的一半；腋下袖縫的高低，要能讓手肘自由轉動；袖子的長短，要從手端反折回來能到手肘。腰帶往下不要壓著大腿骨，往上不要壓著肋骨，要繫在沒有骨頭的地方。
    readings:
      - {lemma: 見, pinyin: xiàn}
      - {lemma: 長, context: 長毋, pinyin: cháng}
      - {lemma: 要, pinyin: yāo}
      - {lemma: 縫, pinyin: fèng}
      - {lemma: 厭, context: 厭髀, pinyin: yā, reason: {zh: 通「壓」, en: 'For 壓: to press on'}}
      - {lemma: 厭, context: 厭脅, pinyin: yā, reason: {zh: 通「壓」, en: 'For 壓: to press on'}}
    variants:
      - lemma: 袼
        kind: textual
        text: 胳
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「胳」，即胳肢窩；「袼」專指衣袖在腋下的接縫。
          en: The Shiwen records 胳, “armpit”; 袼 is specifically the seam of the sleeve there.
  - first: 040-3a.2
    last: 040-3a.7
    opening: 制十有二
    translation: '7'
    vernacular: 它的形制是：用十二幅布，對應十二個月；袖子是圓的，對應圓規；交疊的衣領像曲尺，對應方正；背縫像墨線一直垂到腳跟，對應正直；下襬的邊像秤錘和秤桿，對應公平。
    readings:
      - {lemma: 齊, pinyin: zī}
  - first: 040-3a.8
    last: 040-3a.17
    opening: 故規者行
    translation: '10'
    vernacular: 所以袖子圓得像規，是使人行走舉手時有儀容；背著直縫，抱著方領，是要使他的政事正直，使他的道義方正。所以《易》說：「《坤》卦六二爻的變動，是正直而又方正的。」下襬像秤錘和秤桿，是要使他志向安定，內心公平。
    readings:
      - {lemma: 齊, pinyin: zī}
  - first: 040-3a.18
    last: 040-4a.1
    opening: 五法已施
    translation: '13'
    vernacular: 這五種法度都用上了，所以聖人穿它。圓規、曲尺取它們的沒有偏私，墨線取它的正直，秤錘秤桿取它們的公平，所以先王看重它。穿著它可以從事文事，可以從事武事，可以接待賓客、協助行禮，可以治理軍隊；結實而又不費錢，是僅次於朝服、祭服的好衣服。
    readings:
      - {lemma: 相, pinyin: xiàng}
  - first: 040-4a.2
    last: 040-4a.9
    opening: 具父母大
    translation: '16'
    vernacular: 父母和祖父母都健在，深衣用彩色花紋鑲邊；父母都健在，深衣用青色鑲邊。如果是死了父親的孤子，深衣用白色鑲邊。袖口的鑲邊、下襬的鑲邊和衣襟的鑲邊，各寬一寸半。
    readings:
      - {lemma: 大, pinyin: tài}
      - {lemma: 純, context: 純以繢, pinyin: zhǔn}
      - {lemma: 純, context: 純以青, pinyin: zhǔn}
      - {lemma: 純, context: 純以素, pinyin: zhǔn}
      - {lemma: 純, context: 純袂, pinyin: zhǔn}
      - {lemma: 緣, pinyin: yuàn}
      - {lemma: 純, context: 純邊, pinyin: zhǔn}
