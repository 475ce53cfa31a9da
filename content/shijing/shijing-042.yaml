section: shijing-bei-feng
title: {zh: 靜女, en: The Quiet Girl}
aliases: [搔首踟躕, 彤管, Jing Nü]
translationSource: corpus/shijing/shijing043.txt
introduction:
  zh: 男子赴城角的約會，姑娘故意躲起來，後來又送他彤管和茅芽。《毛詩序》的傳統說法認為諷刺衛君無道、夫人無德，今人則讀作情歌。末章對著一根草說話，道出禮物之所以美，全在送禮的人。
  en: A young man comes to a tryst, finds the girl hiding, and treasures her small gifts. The Mao preface traditionally reads it as an indirect rebuke to the ruler of Wey and his consort. In the last couplet he tells a blade of grass why it is beautiful.
anthology: 說好在城角見面，他到了，她卻藏起來不露面，急得他直抓頭，來回打轉。等她笑著出來，塞給他一支紅亮的管子，又給他一根從牧場採來的嫩茅草。他把那根草看了又看，覺得美得出奇，最後自己也笑了：哪裡是你美，只因為你是她送的。
paragraphs:
  - first: 003-115a.1
    last: 003-115a.4
    opening: 靜女其姝
    lines:
      - {last: 003-115a.2, translation: 7-8}
      - {last: 003-115a.4, translation: 9-10}
    vernacular: 文靜的姑娘多麼美麗，約好在城角等我。她躲藏起來不露面，急得我抓著頭來回徘徊。
    readings:
      - {lemma: 見, pinyin: xiàn}
    variants:
      - lemma: 愛
        kind: textual
        text: 僾
        witness: shi-kao
        note:
          zh: 《詩攷》據《說文》引作「僾」，是隱約看不清的意思；依此，句意是躲藏，而非喜愛。
          en: The Shikao cites the Shuowen’s 僾, “dimly hidden.” On this reading the line is about her hiding, not his loving.
    famousLines:
      - {lemma: 愛而不見搔首踟躕, english: She hides and will not be seen; I scratch my head and pace about.}
  - first: 003-116a.2
    last: 003-116a.5
    opening: 靜女其孌
    lines:
      - {last: 003-116a.3, translation: 14-15}
      - {last: 003-116a.5, translation: 16-17}
    vernacular: 文靜的姑娘多麼嬌美，送給我一支紅色的管子。紅管閃著光彩，我真喜愛你的美麗。
    readings:
      - {lemma: 女, context: 女美, pinyin: rǔ}
    variants:
      - lemma: 懌
        kind: textual
        text: 釋
        witness: jingdian-shiwen
        note:
          zh: 鄭玄認為「說懌」當作「說釋」，即講說解釋；毛傳則解作喜悅。
          en: Zheng Xuan emends to 釋, making the phrase “to explain”; Mao takes it as “to delight in.”
  - first: 003-117a.2
    last: 003-118a.1
    opening: 自牧歸荑
    lines:
      - {last: 003-117a.3, translation: 21-22}
      - {last: 003-118a.1, translation: 23-24}
    vernacular: 她從牧場採來嫩茅送我，實在美麗又奇異。並不是你這茅草有多美，只因是美人送的。
    readings:
      - {lemma: 歸, pinyin: kuì, reason: {zh: 通「饋」, en: 'For 饋: to give'}}
      - {lemma: 女, pinyin: rǔ}
