section: shijing-xiao-ya-fu-tian
title: {zh: 賓之初筵, en: When the Guests First Take Their Mats}
aliases: [側弁之俄, 屢舞僊僊, Bin Zhi Chu Yan]
author: {zh: 衛武公（舊說）, en: Duke Wu of Wey (traditional attribution)}
translationSource: corpus/shijing/shijing225.txt
introduction:
  zh: 先寫合禮的射飲與祭飲，再寫賓客醉後的醜態。《毛詩序》的傳統說法認為衛武公諷刺幽王君臣沉湎於酒。「屢舞」三次出現，由輕飄到歪斜再到停不下來，醉意層層加深；詩人並不反對飲酒，只要求不失儀態。
  en: Two stanzas show drinking done properly, at archery and sacrifice; then the guests get drunk. The Mao preface traditionally credits Duke Wu of Wey, criticizing King You’s court. Three bouts of dancing mark the decline, ending with caps askew. The poet objects not to wine but to lost dignity.
anthology: 客人剛入席的時候，個個溫文有禮。幾杯下肚，有人離了座位，飄飄然跳起舞來；再喝，就大喊大叫，碰翻了碗盤，帽子歪在一邊還跳個不停。醉了肯走，大家都有福；醉了不走，就是缺德。更可氣的是，他們倒笑話沒醉的人。三杯就糊塗了，連公羊沒角的話都說得出，還敢再喝？
corrections:
  - {segment: 021-64a.13, old: 功，, new: 功。, reason: Verse punctuation.}
  - {segment: 021-65a.3, old: 奏，, new: 奏。, reason: Verse punctuation.}
  - {segment: 021-65a.4, old: 祖。, new: 祖，, reason: Verse punctuation.}
  - {segment: 021-65a.5, old: 禮，, new: 禮。, reason: Verse punctuation.}
  - {segment: 021-65a.6, old: 至。, new: 至，, reason: Verse punctuation.}
  - {segment: 021-65a.7, old: 林，, new: 林。, reason: Verse punctuation.}
translationCorrections:
  - {line: 62, old: mcuh, new: much, reason: Misspelling.}
  - {line: 51, old: All harmonies are they, new: All harmonious are they, reason: Transcription error.}
paragraphs:
  - first: 021-64a.2
    last: 021-64a.15
    opening: 賓之初筵
    lines:
      - {last: 021-64a.3, translation: 10-11}
      - {last: 021-64a.5, translation: 12-13}
      - {last: 021-64a.7, translation: 14-15}
      - {last: 021-64a.9, translation: 16-17}
      - {last: 021-64a.11, translation: 18-19}
      - {last: 021-64a.13, translation: 20-21}
      - {last: 021-64a.15, translation: 22-23}
    vernacular: 賓客剛剛入席，左右兩邊都很有秩序。竹籩木豆擺得整整齊齊，菜餚果品一一陳列。酒既醇和又甘美，大家喝得十分和諧。鐘鼓已經架好，舉杯敬酒，往來有序。大箭靶已經豎起，弓已張開，箭已搭上。射手們已經配好對，各自獻出射箭的本領。射中那靶心，好讓對手喝那杯罰酒。
    readings:
      - {lemma: 殽, pinyin: yáo}
  - first: 021-65a.2
    last: 021-65a.15
    opening: 籥舞笙鼓
    lines:
      - {last: 021-65a.3, translation: 30-31}
      - {last: 021-65a.5, translation: 32-33}
      - {last: 021-65a.7, translation: 34-35}
      - {last: 021-65a.9, translation: 36-37}
      - {last: 021-65a.11, translation: 38-39}
      - {last: 021-65a.13, translation: 40-41}
      - {last: 021-65a.15, translation: 42-43}
    vernacular: 持籥起舞，吹笙擊鼓，音樂和諧地演奏。進獻給功業顯赫的祖先，使他們歡樂，來配合各種禮儀。各種禮儀都已周到，又盛大又繁多。神賜給你大福，子孫都很歡樂。歡樂而又喜悅，各自施展你們的本領。賓客選好了對手，主人也進場再射。斟滿那大酒杯，獻給你們射中的人。
    readings:
      - {lemma: 湛, context: 湛其, pinyin: dān}
      - {lemma: 湛, context: 湛曰, pinyin: dān}
      - {lemma: 樂, context: 樂各, pinyin: lè}
      - {lemma: 仇, pinyin: qiú}
  - first: 021-66a.2
    last: 021-66a.15
    opening: 賓之初筵
    lines:
      - {last: 021-66a.3, translation: 50-51}
      - {last: 021-66a.5, translation: 52-53}
      - {last: 021-66a.7, translation: 54-55}
      - {last: 021-66a.9, translation: 56-57}
      - {last: 021-66a.11, translation: 58-59}
      - {last: 021-66a.13, translation: 60-61}
      - {last: 021-66a.15, translation: 62-63}
    vernacular: 賓客剛剛入席，態度溫和又恭敬。他們還沒醉的時候，儀態莊重謹慎。等到已經醉了，儀態就輕浮起來。離開座位到處走動，一次次輕飄飄地起舞。他們還沒醉的時候，儀態嚴謹周密。等到已經醉了，儀態就輕薄放肆。這就叫已經醉了，不知道還有規矩。
    readings:
      - {lemma: 舍, pinyin: shě}
    variants:
      - lemma: 反反
        kind: textual
        text: 昄昄
        witness: jingdian-shiwen
        note:
          zh: 《韓詩》作「昄昄」，形容美善；毛傳把「反反」解作慎重。
          en: The Han text has 昄昄, “fine.” Mao explains 反反 as “grave and careful.”
  - first: 021-67a.2
    last: 021-68a.1
    opening: 賓既醉止
    lines:
      - {last: 021-67a.3, translation: 70-71}
      - {last: 021-67a.5, translation: 72-73}
      - {last: 021-67a.7, translation: 74-75}
      - {last: 021-67a.9, translation: 76-77}
      - {last: 021-67a.11, translation: 78-79}
      - {last: 021-67a.13, translation: 80-81}
      - {last: 021-68a.1, translation: 82-83}
    vernacular: 賓客已經醉了，又是叫喊又是吵鬧。打亂了我的竹籩木豆，一次次東倒西歪地起舞。這就叫已經醉了，不知道自己的過失。皮帽歪戴在一邊，一次次跳個不停。醉了就離席，賓主都有福。醉了還不離席，這就叫敗壞德行。飲酒本是很好的事，只是要有好的儀態。
    readings:
      - {lemma: 號, pinyin: háo}
  - first: 021-68a.2
    last: 021-69a.1
    opening: 凡此飲酒
    lines:
      - {last: 021-68a.3, translation: 90-91}
      - {last: 021-68a.5, translation: 92-93}
      - {last: 021-68a.7, translation: 94-95}
      - {last: 021-68a.9, translation: 96-97}
      - {last: 021-68a.11, translation: 98-99}
      - {last: 021-68a.13, translation: 100-101}
      - {last: 021-69a.1, translation: 102-103}
    vernacular: 凡是這樣飲酒，總有人醉，有人不醉。既設立了酒監，又有酒史來協助他。那些醉了的本來不好，不醉的反倒覺得羞恥。不要跟著去勸酒，不要使他們太放肆。不該說的不要說，沒有道理的不要講。聽從醉漢的話，就要你拿出沒有角的公羊。喝三杯就不省人事，怎麼還敢再多喝？
    readings:
      - {lemma: 大, pinyin: tài}
    variants:
      - lemma: 式
        kind: textual
        text: 慝
        witness: jingdian-shiwen
        note:
          zh: 鄭玄把「式」讀作「慝」，解為邪惡；毛傳一派把它看作發語的「用」。
          en: Zheng Xuan reads 慝, “wickedness.” Mao’s school takes 式 as a mere introductory word.
