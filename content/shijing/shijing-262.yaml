section: shijing-da-ya-dang
title: {zh: 江漢, en: The Yangzi and the Han}
aliases: [對揚王休, 矢其文德, Jiang Han]
author: {zh: 尹吉甫（舊說）, en: Yin Jifu (traditional attribution)}
translationSource: corpus/shijing/shijing267.txt
introduction:
  zh: 召虎奉周宣王之命平定淮夷，受賞後拜謝。《毛詩序》的傳統說法認為是尹吉甫讚美宣王。戰事只用開頭兩章，其餘都是君臣的對答，措辭與銅器銘文十分接近；一篇記武功的詩，結尾卻勸天子施行文德。
  en: Hu of Shao subdues the Huai tribes and is rewarded. The Mao preface traditionally credits Yin Jifu, praising King Xuan. The war takes two stanzas; the rest is the king’s charge and Hu’s reply, in the language of bronze inscriptions. This victory poem ends by recommending civil virtue.
anthology: 大軍像江水一樣湧向淮夷，不久捷報就送到了王的面前。宣王對召虎說：當年文王武王受命，你的祖先召公是棟樑；你別說自己年輕，要像他一樣。於是賜他玉勺、香酒和山川田地。召虎叩頭謝恩，祝天子萬年，末了又添上一句：願您從此廣施文德，讓四方和睦。
corrections:
  - {segment: 025-90a.2, old: 江漢滔滔, new: 江漢浮浮, reason: Transposed words; siku-shijing has the received order.}
  - {segment: 025-90a.3, old: 武夫浮浮, new: 武夫滔滔, reason: Transposed words; siku-shijing has the received order.}
  - {segment: 025-90a.3, old: 匪安匪遊，, new: '', reason: 'Moved to the next segment, where its couplet is.'}
  - {segment: 025-90a.4, old: 淮夷, new: 匪安匪遊，淮夷, reason: Moved from the previous segment to complete the couplet.}
  - {segment: 025-92a.3, old: 虎：, new: 虎。, reason: Verse punctuation.}
  - {segment: 025-92a.7, old: 極，, new: 極。, reason: Verse punctuation.}
  - {segment: 025-93a.2, old: 虎：, new: 虎，, reason: Verse punctuation.}
  - {segment: 025-93a.6, old: 子。, new: 子，, reason: Verse punctuation.}
  - {segment: 025-94a.3, old: 卣；, new: 卣，, reason: Verse punctuation.}
  - {segment: 025-94a.8, old: 首：, new: 首，, reason: Verse punctuation.}
translationCorrections:
  - {line: 23, old: made to be king, new: made to the king, reason: Transcription error.}
paragraphs:
  - first: 025-90a.2
    last: 025-91a.1
    opening: 江漢浮浮
    lines:
      - {last: 025-90a.3, translation: 8-9}
      - {last: 025-90a.4, translation: 10-11}
      - {last: 025-90a.6, translation: 12-13}
      - {last: 025-91a.1, translation: 14-15}
    vernacular: 長江漢水浩浩蕩蕩，武士們像洪流滾滾。不敢安逸，不敢遊樂，是來討伐淮夷。已經開出我們的戰車，已經豎起我們的鳥隼旗。不敢安逸，不敢鬆懈，是來懲治淮夷。
  - first: 025-91a.2
    last: 025-91a.9
    opening: 江漢湯湯
    lines:
      - {last: 025-91a.3, translation: 20-21}
      - {last: 025-91a.5, translation: 22-23}
      - {last: 025-91a.7, translation: 24-25}
      - {last: 025-91a.9, translation: 26-27}
    vernacular: 長江漢水波濤洶湧，武士們多麼威武。經營四方，向王報告成功。四方已經平定，王國可望安定。這時沒有了戰爭，王的心才安寧。
  - first: 025-92a.2
    last: 025-92a.9
    opening: 江漢之滸
    lines:
      - {last: 025-92a.3, translation: 32-33}
      - {last: 025-92a.5, translation: 34-35}
      - {last: 025-92a.7, translation: 36-37}
      - {last: 025-92a.9, translation: 38-39}
    vernacular: 在長江漢水的岸邊，王命令召虎：「去開闢四方，劃定我的疆土。不要傷害百姓，不要操之過急，一切以王國為準則。去劃疆界，分田地，一直到南海。」
    readings:
      - {lemma: 辟, pinyin: pì}
  - first: 025-93a.2
    last: 025-94a.1
    opening: 王命召虎
    lines:
      - {last: 025-93a.3, translation: 44-45}
      - {last: 025-93a.5, translation: 46-47}
      - {last: 025-93a.7, translation: 48-49}
      - {last: 025-94a.1, translation: 50-51}
    vernacular: 王命令召虎：「去巡視各地，去宣布政令。文王武王承受天命，召公是他們的支柱。不要說我還年輕，你要繼承召公。努力建立大功，我就把福祿賜給你。」
    variants:
      - lemma: 旬
        kind: textual
        text: 營
        witness: jingdian-shiwen
        note:
          zh: 鄭玄認為「旬」當作「營」，即經營；毛傳解作普遍。
          en: Zheng Xuan emends to 營, “to manage.” Mao takes 旬 as “everywhere.”
  - first: 025-94a.2
    last: 025-95a.1
    opening: 釐爾圭瓚
    lines:
      - {last: 025-94a.4, translation: 57-59}
      - {last: 025-94a.7, translation: 60-62}
      - {last: 025-95a.1, translation: 63-64}
    vernacular: 「賜給你玉柄的酒勺，還有黑黍香酒一壺，去祭告有文德的祖先。賜給你山川田地，到岐周去接受冊命，沿用你祖先召公受命的禮儀。」召虎下拜叩頭：「天子萬年！」
    readings:
      - {lemma: 釐, pinyin: lài, reason: {zh: 通「賚」, en: 'For 賚: to bestow'}}
      - {lemma: 召, pinyin: shào}
  - first: 025-95a.2
    last: 025-96a.1
    opening: 虎拜稽首
    lines:
      - {last: 025-95a.3, translation: 69-70}
      - {last: 025-95a.5, translation: 71-72}
      - {last: 025-95a.7, translation: 73-74}
      - {last: 025-96a.1, translation: 75-76}
    vernacular: 召虎下拜叩頭，答謝並頌揚王的美意。製作了祭祀召公的禮器，祝天子萬壽。英明的天子，美好的名聲永不止息。願您施行文德，使這四方各國和睦。
    readings:
      - {lemma: 聞, pinyin: wèn}
    variants:
      - lemma: 矢
        kind: textual
        text: 弛
        witness: shi-kao
        note:
          zh: 《禮記》引作「弛其文德」，鄭玄解「弛」為施行；毛詩的「矢」是陳布。
          en: The Rites quotes 弛, which Zheng Xuan explains as “to extend.” Mao’s 矢 is “to display.”
      - lemma: 洽
        kind: textual
        text: 協
        witness: liji-030
        note:
          zh: 《禮記·孔子閒居》引作「協此四國」，「協」與「洽」都是使之和睦。
          en: The Rites quotes 協, like 洽 meaning “to bring into harmony.”
