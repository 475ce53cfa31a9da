section: liji-discourses
title: {zh: 孔子閒居, en: Confucius at Leisure}
aliases: [三無私, 五至三無, 民之父母, Kong Zi Xian Ju]
translationSource: corpus/liji/liji029.txt
introduction:
  zh: 子夏問《詩》中的「民之父母」，孔子答以「五至」「三無」：最高的禮樂不在聲音儀式，而在心志；又以天地日月的「三無私」說明王者之德。全篇句句引《詩》，多用韻語。上海博物館藏戰國竹簡〈民之父母〉與前半篇大致相同。
  en: Zixia asks what the Songs mean by “father and mother of the people.” Confucius answers with music that has no sound, ritual that has no form and mourning that has no garb, then with the impartiality of Heaven, Earth, sun and moon. A Warring States bamboo manuscript parallels the first half.
anthology: 子夏問，怎樣的人才配稱為百姓的父母。孔子說，他懂得沒有聲音的音樂、沒有儀式的禮、不穿喪服的哀悼：日夜為百姓操心，舉止自然端莊，誰家遭了難就趕去相救。他還要像天覆蓋萬物、像地承載萬物、像日月照耀萬物那樣，沒有一點私心。子夏聽得猛然起身，退到牆邊站好，說：弟子怎敢不記住。
corrections:
  - {segment: 030-2a.14, old: 」, new: 』, reason: Punctuation.}
  - {segment: 030-2a.14, old: 「, new: 「『, reason: Punctuation.}
  - {segment: 030-2a.16, old: 「, new: 『, reason: Punctuation.}
  - {segment: 030-2a.17, old: 」, new: 』, reason: Punctuation.}
  - {segment: 030-2a.19, old: 「, new: 『, reason: Punctuation.}
  - {segment: 030-2a.20, old: 」, new: 』, reason: Punctuation.}
retained:
  - {segment: 030-4a.23, text: 上帝是祗, reason: Edition difference; the sense is the same with 祇.}
translationCorrections:
  - {line: 22, old: Fu and Shan, new: Fu and Shen, reason: Transcription error.}
paragraphs:
  - first: 030-1a.3
    last: 030-1a.19
    opening: 孔子閒居
    translation: '4'
    vernacular: 孔子在家閒坐，子夏陪侍。子夏說：「請問《詩》說：『和樂平易的君子，是百姓的父母』，怎樣才可以稱為百姓的父母呢？」孔子說：「百姓的父母嗎！他必須通曉禮樂的本源，達到『五至』，實行『三無』，把它們推廣到天下；四方有了災禍，他一定預先知道。這就叫做百姓的父母了。」
    readings:
      - {lemma: 弟, pinyin: tì}
      - {lemma: 夫, pinyin: fú}
    variants:
      - lemma: 凱
        kind: textual
        text: 愷
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「愷」，又作「豈」，都是和樂的意思；今本《毛詩》作「豈弟」。
          en: The Shiwen records 愷 and 豈, all meaning “joyous”; the received Songs has 豈弟.
  - first: 030-1a.20
    last: 030-2a.1
    opening: 子夏曰民
    translation: '7'
    vernacular: 子夏說：「百姓的父母，已經聽您講過了；請問什麼叫『五至』？」孔子說：「愛民的心志到了哪裡，詩也就到了哪裡。詩到了哪裡，禮也就到了哪裡。禮到了哪裡，樂也就到了哪裡。樂到了哪裡，哀也就到了哪裡。哀和樂是互相引生的。所以睜大眼睛去看，看不見它；側著耳朵去聽，聽不到它；而這種志氣卻充滿天地之間，這就叫『五至』。」
  - first: 030-2a.2
    last: 030-3a.1
    opening: 子夏曰五
    translation: '10'
    vernacular: 子夏說：「『五至』已經聽您講過了，請問什麼叫『三無』？」孔子說：「沒有聲音的樂，沒有儀式的禮，沒有喪服的喪，這就叫『三無』。」子夏說：「『三無』已經大略聽您講過了，請問什麼詩句和它相近？」孔子說：「『日夜謀劃政令，寬和而寧靜』，這是沒有聲音的樂。『儀容安詳和順，無可挑剔』，這是沒有儀式的禮。『凡是別人有了喪亡，就連爬帶跑地去救助』，這是沒有喪服的喪。」
    readings:
      - {lemma: 其, pinyin: jī, reason: {zh: 通「基」, en: 'For 基: to lay plans'}}
      - {lemma: 逮, context: 儀逮, pinyin: dì, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
      - {lemma: 逮, context: 逮不, pinyin: dì, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
  - first: 030-3a.2
    last: 030-4a.1
    opening: 子夏曰言
    translation: '13'
    vernacular: 子夏說：「這些話真是宏大啊！真是美好啊！真是豐富啊！要說的就到此為止了嗎？」孔子說：「怎麼會這樣呢！君子實行起來，還有五層興發的過程。」子夏說：「是怎樣的呢？」孔子說：「沒有聲音的樂，不違背心志；沒有儀式的禮，儀容從容舒緩；沒有喪服的喪，內心體諒別人，十分悲傷。沒有聲音的樂，心志已經得到滿足；沒有儀式的禮，儀容恭敬謹慎；沒有喪服的喪，延及四方各國。沒有聲音的樂，人心已經順從；沒有儀式的禮，上下和睦同心；沒有喪服的喪，可以養育萬國。沒有聲音的樂，一天天傳遍四方；沒有儀式的禮，日有所成，月有所進；沒有喪服的喪，純粹的德行十分顯明。沒有聲音的樂，人心已經振起；沒有儀式的禮，延及四海；沒有喪服的喪，延續到子孫後代。」
    readings:
      - {lemma: 施, context: 喪施及, pinyin: yì}
      - {lemma: 聞, pinyin: wèn}
      - {lemma: 施, context: 禮施, pinyin: yì}
      - {lemma: 施, context: 施于, pinyin: yì}
  - first: 030-4a.2
    last: 030-4a.8
    opening: 子夏曰三
    translation: '16'
    vernacular: 子夏說：「禹、湯、文王的德行，可以和天地並列，請問：怎樣才可以說是和天地並列呢？」孔子說：「奉行『三無私』來慰勞天下的人。」
    readings:
      - {lemma: 參, context: 德參, pinyin: sān}
      - {lemma: 參, context: 謂參, pinyin: sān}
      - {lemma: 勞, pinyin: lào}
  - first: 030-4a.9
    last: 030-5a.1
    opening: 子夏曰敢
    translation: '19'
    vernacular: 子夏說：「請問什麼叫『三無私』？」孔子說：「天覆蓋萬物沒有偏私，地承載萬物沒有偏私，日月照耀萬物沒有偏私。奉行這三點來慰勞天下的人，這就叫『三無私』。這在《詩》裡是這樣說的：『上帝的命令不曾違背，到了湯就與天心齊一。湯謙恭待人毫不遲緩，聖明恭敬，日益莊重。光明的德行從容上達，對上帝一心敬奉。上帝命他做九州的榜樣。』這是湯的德行。」
    readings:
      - {lemma: 勞, pinyin: lào}
      - {lemma: 齊, context: 齊昭, pinyin: zhāi}
      - {lemma: 假, pinyin: gé, reason: {zh: 通「格」, en: 'For 格: to arrive'}}
    variants:
      - lemma: 齊
        context: 齊湯
        kind: textual
        text: 隮
        witness: jingdian-shiwen
        note:
          zh: 《釋文》依鄭注讀作「躋」，也寫作「隮」，說湯升為君主；《毛詩》則照「齊」字解。
          en: 'Following Zheng Xuan, the Shiwen gives 隮, “rise”: Tang rose to the throne. The Mao Songs takes 齊 as written.'
      - lemma: 齊
        context: 齊昭
        kind: textual
        text: 躋
        witness: shijing-304
        note:
          zh: 今本《詩經》作「日躋」，說聖敬之德天天上升；這裡作「齊」，鄭玄解作莊敬。
          en: 'The received Songs has 躋: his reverence rose daily. Zheng Xuan takes the 齊 quoted here as solemnity.'
    famousLines:
      - {lemma: 天無私覆地無私載日月無私照, english: 'Heaven covers all without favor, Earth bears all without favor, the sun and moon shine on all without favor.'}
  - first: 030-5a.2
    last: 030-7a.14
    opening: 天有四時
    translation: '22'
    vernacular: 「天有四季，春秋冬夏，風雨霜露，沒有一樣不是教化。地承載著神妙之氣，神妙之氣化為風雷，風雷流佈而成形，萬物顯露生長，沒有一樣不是教化。」「清明的德行在身上，心志就有如神明；所期望的事將要到來，必定先有徵兆為他開路。就像天要降下及時的雨，山川先吐出雲氣。這在《詩》裡是這樣說的：『高大的是那山嶽，巍峨直上雲天。山嶽降下神靈，生下了甫侯和申伯。申伯和甫侯，是周朝的棟梁。四方各國靠他們屏障，四方百姓靠他們宣播恩德。』這是文王、武王的德行。」「三代的君王，在稱王以前必定先有美好的名聲，《詩》說：『勤勉英明的天子，美名流傳不止。』這是三代君王的德行。『廣施他的文德，使四方各國和洽。』這是太王的德行。」子夏猛然起身，背靠著牆站立，說：「弟子怎敢不領受呢？」
    readings:
      - {lemma: 蕃, pinyin: fān, reason: {zh: 通「藩」, en: 'For 藩: screen'}}
      - {lemma: 王, context: 王也, pinyin: wàng}
      - {lemma: 聞, context: 聞詩, pinyin: wèn}
      - {lemma: 聞, context: 聞不, pinyin: wèn}
      - {lemma: 弛, pinyin: shī, reason: {zh: 通「施」, en: 'For 施: to spread'}}
    variants:
      - lemma: 弛
        kind: textual
        text: 施
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記皇侃本作「施」，可見「弛」是施行，不是鬆弛。
          en: The Shiwen says Huang Kan had 施, showing that the word means “spread,” not “slacken.”
      - lemma: 協
        kind: textual
        text: 洽
        witness: shijing-262
        note:
          zh: 今本《詩經》作「洽此四國」，與「協」同是使各國和睦。
          en: The received Songs has 洽, which like 協 means bringing the states into harmony.
