section: shijing-xiao-ya-yu-zao
title: {zh: 黍苗, en: Young Millet}
aliases: [陰雨膏之, Shu Miao]
translationSource: corpus/shijing/shijing232.txt
introduction:
  zh: 隨召伯南下營建謝邑的人，在完工後唱的歌。周宣王把申伯封在謝，事又見《大雅·崧高》。《毛詩序》的傳統說法認為藉此諷刺幽王的卿士不能盡召伯之職。中間兩章一連十個「我」字，像各路人馬齊聲喊著要回家。
  en: Men who went south with the Earl of Shao to build the city of Xie sing as the work ends. The Mao preface traditionally makes it a reproach to King You’s lesser ministers. In the middle stanzas “we” sounds ten times, as every section of the column calls for home.
anthology: 往南去的路很長，幸虧有召伯一路慰問，像好雨滋潤著黍苗。我們有的挑擔，有的拉車，有的牽牛，有的步行，有的駕馬，一隊一隊到了謝地。如今城築好了，田地平整了，泉水也疏通得清清的。召伯辦成了大事，君王可以放心了，我們這些人，也該回家了吧。
corrections:
  - {segment: 022-51a.1, old: 哉。, new: 哉！, reason: Verse punctuation.}
paragraphs:
  - first: 022-49a.2
    last: 022-49a.5
    opening: 芃芃黍苗
    lines:
      - {last: 022-49a.3, translation: 7-8}
      - {last: 022-49a.5, translation: 9-10}
    vernacular: 黍苗長得多麼茂盛，有陰雨來滋潤它。向南走的路多麼遙遠，有召伯來慰勞我們。
    readings:
      - {lemma: 膏, pinyin: gào}
      - {lemma: 勞, pinyin: lào}
  - first: 022-50a.2
    last: 022-51a.1
    opening: 我任我輦
    lines:
      - {last: 022-50a.3, translation: 14-15}
      - {last: 022-51a.1, translation: 16-17}
    vernacular: 我們挑擔，我們拉車，我們駕車，我們牽牛。我們這一趟的事已經完成，何不就回去呢！
    readings:
      - {lemma: 蓋, pinyin: hé, reason: {zh: 通「盍」, en: 'For 盍: why not'}}
    variants:
      - lemma: 蓋
        kind: loan
        text: 盍
        note:
          zh: 「蓋」可通「盍」，即何不；鄭玄則解作「皆」，是說大家都可以回去了。
          en: '蓋 can stand for 盍, “why not.” Zheng Xuan takes it as “all”: everyone may now go home.'
  - first: 022-51a.2
    last: 022-52a.1
    opening: 我徒我御
    lines:
      - {last: 022-51a.3, translation: 21-22}
      - {last: 022-52a.1, translation: 23-24}
    vernacular: 我們步行，我們駕馬，我們成師，我們成旅。我們這一趟的事已經完成，何不回去安居？
    readings:
      - {lemma: 蓋, pinyin: hé, reason: {zh: 通「盍」, en: 'For 盍: why not'}}
  - first: 022-52a.2
    last: 022-52a.5
    opening: 肅肅謝功
    lines:
      - {last: 022-52a.3, translation: 28-29}
      - {last: 022-52a.5, translation: 30-31}
    vernacular: 謝邑的工程嚴整迅速，是召伯經營的。遠行的隊伍威武雄壯，是召伯組成的。
  - first: 022-53a.2
    last: 022-54a.1
    opening: 原隰既平
    lines:
      - {last: 022-53a.3, translation: 35-36}
      - {last: 022-54a.1, translation: 37-38}
    vernacular: 高原窪地已經平整，泉水河流已經疏清。召伯有了成就，君王的心就安寧了。
