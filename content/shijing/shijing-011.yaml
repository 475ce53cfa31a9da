section: shijing-zhou-nan
title: {zh: 麟之趾, en: The Unicorn’s Hooves}
aliases: [麟趾, Lin Zhi Zhi]
translationSource: corpus/shijing/shijing012.txt
introduction:
  zh: 《周南》的末篇，以仁獸麒麟比喻公侯的子孫。《毛詩序》的傳統說法認為它是《關雎》教化的應驗，連衰世的公子也都誠信仁厚。詩從蹄寫到額、角，人也從兒子推到孫輩、同族，每章以同一聲讚歎收尾。
  en: The last song of this section likens a lord’s descendants to the gentle unicorn. The Mao preface traditionally calls it the fulfillment of the first song’s influence. As the eye rises from hoof to brow to horn, the praise widens from sons to the whole clan.
anthology: 傳說麒麟是最仁厚的獸：有蹄卻不踢人，有額卻不頂人，有角卻不傷人。唱歌的人看著公侯家的兒子，又看看他的孫輩和滿堂的族人，個個誠實厚道，有力量而不拿來欺負人，不由得一遍又一遍地讚歎：你們真是人間的麒麟啊！
corrections:
  - {segment: 001-65a.1, old: 兮。, new: 兮！, reason: Verse punctuation.}
  - {segment: 001-66a.1, old: 兮。, new: 兮！, reason: Verse punctuation.}
  - {segment: 001-67a.1, old: 兮。, new: 兮！, reason: Verse punctuation.}
paragraphs:
  - first: 001-64a.2
    last: 001-65a.1
    opening: 麟之趾振
    lines:
      - {last: 001-64a.3, translation: 7-8}
      - {last: 001-65a.1, translation: '9'}
    vernacular: 像麒麟的蹄子，公侯的兒子誠實仁厚。啊，真是麒麟啊！
    readings:
      - {lemma: 振振, pinyin: zhēn zhēn, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
  - first: 001-65a.2
    last: 001-66a.1
    opening: 麟之定振
    lines:
      - {last: 001-65a.3, translation: 13-14}
      - {last: 001-66a.1, translation: '15'}
    vernacular: 像麒麟的額頭，公侯的孫輩誠實仁厚。啊，真是麒麟啊！
    readings:
      - {lemma: 振振, pinyin: zhēn zhēn, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
    variants:
      - lemma: 定
        kind: textual
        text: 顁
        witness: jingdian-shiwen
        note:
          zh: 《釋文》說字書作「顁」，可見這裡的「定」指額頭，與安定無關。
          en: The Shiwen cites 顁 from a wordbook, showing that 定 here is “forehead,” not “settled.”
  - first: 001-66a.2
    last: 001-67a.1
    opening: 麟之角振
    lines:
      - {last: 001-66a.3, translation: 19-20}
      - {last: 001-67a.1, translation: '21'}
    vernacular: 像麒麟的角，公侯的族人誠實仁厚。啊，真是麒麟啊！
    readings:
      - {lemma: 振振, pinyin: zhēn zhēn, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
