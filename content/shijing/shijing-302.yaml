section: shijing-shang-song
title: {zh: 烈祖, en: The Glorious Ancestor}
aliases: [和羹, Lie Zu]
translationSource: 9394-0.txt
introduction:
  zh: 《毛詩序》的傳統說法是祭祀中宗太戊，朱熹則認為仍是祭成湯。它與《那》結尾相同，但前篇寫音樂，本篇寫酒食。《左傳》記晏子引「亦有和羹」四句，說明「和」是不同滋味的調劑，與一味附和的「同」有別。
  en: The Mao preface traditionally dedicates this to King Taiwu; Zhu Xi thought it another hymn to Tang. It ends like the preceding hymn but offers wine and soup instead of music. In the Zuo Tradition, Yanzi quotes its well-blended soup to explain how harmony differs from mere agreement.
anthology: 清酒已經斟滿，肉羹也調得五味勻稱。眾人靜靜地祈禱，廟裡沒有一句閒話，也沒有半點爭執。遠道的諸侯駕著彩繪的車，在鸞鈴聲中趕來助祭。主祭的人向祖先訴說：您的福澤一代代傳下來，一直傳到今天這個地方，上天又給了我們豐收。請您降臨，嘗一嘗子孫的祭品，再賜給我們長壽和無盡的福。
corrections:
  - {segment: 030-7a.2, old: 祖。, new: 祖，, reason: Verse punctuation.}
translationCorrections:
  - {line: 1230, old: 'offerings[1]', new: offerings, reason: Footnote marker.}
paragraphs:
  - first: 030-7a.2
    last: 030-8a.1
    opening: 嗟嗟烈祖
    lines:
      - {last: 030-7a.3, translation: {lines: 1217-1218, endsBefore: Repeatedly conferred}}
      - {last: 030-7a.5, translation: {lines: 1218-1219, startsAt: Repeatedly conferred}}
      - {last: 030-7a.7, translation: {lines: 1221-1222, endsBefore: There are}}
      - {last: 030-7a.9, translation: {lines: 1222-1223, startsAt: There are, endsBefore: By these}}
      - {last: 030-7a.11, translation: {lines: 1223-1225, startsAt: By these, endsBefore: He will}}
      - {last: 030-7a.13, translation: {lines: 1225-1226, startsAt: He will}}
      - {last: 030-7a.15, translation: {lines: 1228-1229, endsBefore: (The}}
      - {last: 030-7a.17, translation: {lines: 1229-1231, startsAt: (The princes), endsBefore: And from}}
      - {last: 030-7a.19, translation: {lines: 1231-1232, startsAt: And from, endsBefore: (Our ancestor)}}
      - {last: 030-7a.21, translation: {lines: 1232-1233, startsAt: (Our ancestor)}}
      - {last: 030-8a.1, translation: 1235-1236}
    vernacular: 啊，啊，功業顯赫的祖先，您留下的福澤深厚而長久。您一再賜福，沒有窮盡，一直延續到當今君王所在的地方。清酒已經斟好，請賜給我們所盼望的成功。還有調和好的肉羹，五味既齊備，又勻稱。大家默默祈請神靈降臨，這時沒有任何爭執。請賜給我們長壽，直到髮黃面老，壽命無邊。車轂纏著皮革，車衡繪著花紋，八隻鸞鈴鏘鏘作響，諸侯前來助祭獻享。我們承受的天命廣大而長久，上天降下安康，豐收之年糧食滿倉。請神靈降臨，請神靈享用，降下無窮的福。請光顧我們的冬祭和秋祭，這是成湯的子孫所奉獻的。
    readings:
      - {lemma: 假, context: 假無, pinyin: gé, reason: {zh: 通「格」, en: 'For 格: to reach'}}
      - {lemma: 鶬鶬, pinyin: qiāng qiāng, reason: {zh: 通「鏘」, en: 'For 鏘: jingling'}}
      - {lemma: 假, context: 假以, pinyin: gé, reason: {zh: 通「格」, en: 'For 格: to reach'}}
      - {lemma: 假, context: 假來, pinyin: gé, reason: {zh: 通「格」, en: 'For 格: to reach'}}
    variants:
      - lemma: 鬷
        kind: textual
        text: 奏
        witness: shi-kao
        note:
          zh: 《詩攷》據《禮記》錄作「奏假無言」，與《那》的「奏假」相同，指進而請神；毛傳則把「鬷」解作總聚。
          en: The Shikao cites 奏 from the Rites, giving the same phrase for invoking the spirit as in the preceding hymn. Mao glosses 鬷 as “to gather.”
      - lemma: 假
        context: 假無
        kind: textual
        text: 嘏
        witness: zuo-267
        note:
          zh: 《左傳》昭公二十年晏子引作「鬷嘏無言」。「嘏」訓大，與毛傳相合；鄭玄則把「假」讀作「格」。
          en: Yanzi quotes the line with 嘏, “great,” in the Zuo Tradition. This agrees with Mao’s gloss, whereas Zheng Xuan reads 假 as 格.
      - lemma: 饗
        kind: textual
        text: 享
        witness: sbck-shijing
        note:
          zh: 《四部叢刊》本作「來假來享」。兩字常通用；細分則「享」是人獻祭，「饗」是神受祭。
          en: The Sibu congkan edition has 享. The two characters often interchange; strictly, 享 is to offer and 饗 is to accept the offering.
