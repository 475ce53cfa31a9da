section: shijing-da-ya-dang
title: {zh: 雲漢, en: The Milky Way}
aliases: [旱魃為虐, 兢兢業業, 靡有孑遺, Yun Han]
author: {zh: 仍叔（舊說）, en: Reng Shu (traditional attribution)}
translationSource: corpus/shijing/shijing263.txt
introduction:
  zh: 大旱之年，周王仰望銀河，向上天和祖先哀告。《毛詩序》的傳統說法認為仍叔讚美宣王遇災而懼。銀河明亮，正說明沒有雨意；中間六章都以旱情太重開頭。孟子舉「靡有孑遺」為例，說明讀詩不可拘泥字面。
  en: In a terrible drought the king looks at a cloudless night sky and pleads with Heaven and his ancestors. The Mao preface traditionally praises King Xuan’s humility. Mencius cited its claim that not one person was left to show that poetry must not be read literally.
anthology: 夜空裡銀河亮得刺眼，又是一個沒有雲的晚上。周王仰著頭問：百姓有什麼罪？哪一位神我沒有祭過？牲畜不曾吝惜，玉器都用光了，為什麼沒有誰聽見？山禿了，河乾了，父母祖先，你們怎麼忍心？若要降罪，就降在我一個人身上吧。他又回頭對群臣說：別放棄。再抬頭，還是滿天的星。
corrections:
  - {segment: 025-49a.10, old: 秏, new: 耗, reason: Wrong character; sbck-shijing and siku-shijing agree on the correction.}
  - {segment: 025-48a.4, old: 乎。, new: 乎，, reason: Verse punctuation.}
  - {segment: 025-48a.8, old: 舉，, new: 舉。, reason: Verse punctuation.}
  - {segment: 025-49a.9, old: 臨？, new: 臨。, reason: Verse punctuation.}
  - {segment: 025-50a.3, old: 推？, new: 推。, reason: Verse punctuation.}
  - {segment: 025-50a.9, old: 遺；, new: 遺。, reason: Verse punctuation.}
  - {segment: 025-51a.3, old: 沮？, new: 沮。, reason: Verse punctuation.}
  - {segment: 025-51a.6, old: 止。, new: 止，, reason: Verse punctuation.}
  - {segment: 025-51a.9, old: 助；, new: 助。, reason: Verse punctuation.}
  - {segment: 025-52a.9, old: 聞；, new: 聞。, reason: Verse punctuation.}
  - {segment: 025-53a.9, old: 虞；, new: 虞。, reason: Verse punctuation.}
  - {segment: 025-54a.4, old: 正。, new: 正，, reason: Verse punctuation.}
  - {segment: 025-55a.5, old: 贏，, new: 贏。, reason: Verse punctuation.}
  - {segment: 025-55a.6, old: 止。, new: 止，, reason: Verse punctuation.}
paragraphs:
  - first: 025-48a.2
    last: 025-49a.1
    opening: 倬彼雲漢
    lines:
      - {last: 025-48a.3, translation: 8-9}
      - {last: 025-48a.5, translation: 10-11}
      - {last: 025-48a.7, translation: 12-13}
      - {last: 025-48a.8, translation: {supplied: There is no spirit to whom I have not made offerings;}}
      - {last: 025-48a.9, translation: '14'}
      - {last: 025-49a.1, translation: 15-16}
    vernacular: 那廣闊的銀河，在天上明亮地迴轉。王說：「唉！如今的人有什麼罪？上天降下死喪禍亂，饑荒接連到來。沒有哪位神不曾祭祀，從不吝惜這些牲畜。玉圭玉璧都已用盡，為什麼沒有誰聽我的禱告？」
  - first: 025-49a.2
    last: 025-50a.1
    opening: 旱既大甚
    lines:
      - {last: 025-49a.3, translation: 21-22}
      - {last: 025-49a.5, translation: 23-24}
      - {last: 025-49a.7, translation: 25-26}
      - {last: 025-49a.9, translation: 27-28}
      - {last: 025-50a.1, translation: 29-30}
    vernacular: 「旱情已經太重，暑氣鬱積，熱浪薰蒸。我不斷地祭祀，從郊外一直到宗廟。祭天祭地，陳獻祭品又把它埋下，沒有哪位神不尊奉。后稷無能為力，上帝不肯降臨。與其毀壞人間，寧可讓災禍落在我身上。」
    readings:
      - {lemma: 大, pinyin: tài}
      - {lemma: 斁, pinyin: dù, reason: {zh: 通「殬」, en: 'For 殬: to ruin'}}
    variants:
      - lemma: 斁
        kind: textual
        text: 殬
        witness: jingdian-shiwen
        note:
          zh: 《說文》《字林》作「殬」，即敗壞；「斁」在此讀dù，不是厭倦。
          en: The Shuowen and the Zilin have 殬, “to ruin.” 斁 is read dù here and does not mean “weary.”
  - first: 025-50a.2
    last: 025-51a.1
    opening: 旱既太甚
    lines:
      - {last: 025-50a.3, translation: 35-36}
      - {last: 025-50a.5, translation: 37-38}
      - {last: 025-50a.7, translation: 39-40}
      - {last: 025-50a.9, translation: 41-42}
      - {last: 025-51a.1, translation: 43-44}
    vernacular: 「旱情已經太重，無法消除。我戰戰兢兢，提心吊膽，像面對霹靂，像面對雷鳴。周地剩下的百姓，快要一個也不留了。蒼天上帝，連我也不肯留下。怎麼能不害怕？先祖的祭祀就要斷絕了。」
    variants:
      - lemma: 摧
        kind: textual
        text: 嗺
        witness: jingdian-shiwen
        note:
          zh: 鄭玄把「摧」讀作「嗺」，解為先祖嗟嘆；毛傳解作至。
          en: Zheng Xuan reads 嗺, so that the ancestors sigh. Mao glosses 摧 as “arrive.”
  - first: 025-51a.2
    last: 025-52a.1
    opening: 旱既太甚
    lines:
      - {last: 025-51a.3, translation: 49-50}
      - {last: 025-51a.5, translation: 51-52}
      - {last: 025-51a.7, translation: 53-54}
      - {last: 025-51a.9, translation: 55-56}
      - {last: 025-52a.1, translation: 57-58}
    vernacular: 「旱情已經太重，無法阻止。烈日炎炎，熱氣騰騰，我沒有地方可以躲避。死期已經近了，沒有誰可以仰望，沒有誰來顧念。歷代的諸侯和賢臣，都不幫助我。父母和先祖，怎麼忍心這樣對我？」
  - first: 025-52a.2
    last: 025-53a.1
    opening: 旱既太甚
    lines:
      - {last: 025-52a.3, translation: 63-64}
      - {last: 025-52a.5, translation: 65-66}
      - {last: 025-52a.7, translation: 67-68}
      - {last: 025-52a.9, translation: 69-70}
      - {last: 025-53a.1, translation: 71-72}
    vernacular: 「旱情已經太重，山禿了，河乾了。旱魃肆虐，像火燎，像火燒。我的心害怕這暑熱，憂愁得像被煙火薰烤。歷代的諸侯和賢臣，都不理會我。蒼天上帝，難道要叫我逃走嗎？」
    variants:
      - lemma: 惔
        kind: textual
        text: 炎
        witness: shi-kao
        note:
          zh: 《後漢書》注引作「如炎如焚」，用常見的「炎」代替「惔」。
          en: The Hou Hanshu commentary quotes the common 炎, “flames,” for 惔.
  - first: 025-53a.2
    last: 025-54a.1
    opening: 旱既太甚
    lines:
      - {last: 025-53a.3, translation: 77-78}
      - {last: 025-53a.5, translation: 79-80}
      - {last: 025-53a.7, translation: 81-82}
      - {last: 025-53a.9, translation: 83-84}
      - {last: 025-54a.1, translation: 85-86}
    vernacular: 「旱情已經太重，我勉力支撐，不敢離去。為什麼用旱災來害我？我實在不知道其中的緣故。祈求豐年的祭祀舉行得很早，祭四方、祭土地也不晚。蒼天上帝，卻不體諒我。我恭敬地事奉神明，照理不該有怨恨惱怒。」
    readings:
      - {lemma: 莫, pinyin: mù}
    variants:
      - lemma: 瘨
        kind: textual
        text: 疹
        witness: jingdian-shiwen
        note:
          zh: 《韓詩》作「疹」，解作重，即一再加給；毛詩的「瘨」是使人受害。
          en: The Han text has 疹, glossed “to pile on.” Mao’s 瘨 is “to afflict.”
  - first: 025-54a.2
    last: 025-55a.1
    opening: 旱既太甚
    lines:
      - {last: 025-54a.3, translation: 91-92}
      - {last: 025-54a.5, translation: 93-94}
      - {last: 025-54a.7, translation: 95-96}
      - {last: 025-54a.9, translation: 97-98}
      - {last: 025-55a.1, translation: 99-100}
    vernacular: 「旱情已經太重，群臣散亂，沒有了綱紀。各部門的長官多麼困窘，冢宰多麼憂苦。還有管馬的官、師氏、膳夫和左右近臣。沒有一個人不去救濟，沒有人因為做不到就停止。我仰望蒼天，這憂愁叫我怎麼辦？」
    readings:
      - {lemma: 趣, pinyin: cǒu}
      - {lemma: 卬, pinyin: yǎng, reason: {zh: 通「仰」, en: 'For 仰: to look up'}}
    variants:
      - lemma: 里
        kind: textual
        text: 悝
        witness: jingdian-shiwen
        note:
          zh: 《爾雅》作「悝」，即憂愁，可知「里」不是鄉里。
          en: The Erya has 悝, “grief,” showing that 里 is not “village” here.
  - first: 025-55a.2
    last: 025-56a.1
    opening: 瞻卬昊天
    lines:
      - {last: 025-55a.3, translation: 105-106}
      - {last: 025-55a.5, translation: 107-108}
      - {last: 025-55a.7, translation: 109-110}
      - {last: 025-55a.9, translation: 111-112}
      - {last: 025-56a.1, translation: 113-114}
    vernacular: 「我仰望蒼天，星星閃閃發亮。各位大夫君子，誠心禱告，不遺餘力。死期雖然近了，不要放棄你們已做的努力。祈求哪裡是為我自己？是為了安定眾位長官。我仰望蒼天，什麼時候才賜給我們安寧？」
    readings:
      - {lemma: 卬, context: 卬昊天有, pinyin: yǎng, reason: {zh: 通「仰」, en: 'For 仰: to look up'}}
      - {lemma: 假, pinyin: gé, reason: {zh: 通「格」, en: 'For 格: to reach'}}
      - {lemma: 為, pinyin: wèi}
      - {lemma: 卬, context: 正瞻卬, pinyin: yǎng, reason: {zh: 通「仰」, en: 'For 仰: to look up'}}
