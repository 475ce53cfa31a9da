section: shijing-xiao-ya-nan-you-jia-yu
title: {zh: 菁菁者莪, en: The Lush Mugwort}
aliases: [菁莪, 載沉載浮, Jing Jing Zhe E]
translationSource: corpus/shijing/shijing181.txt
introduction:
  zh: 寫見到君子的喜悅。《毛詩序》的傳統說法認為是樂於培育人才，「菁莪」因此成為教育的典故；也有人讀作宴客或相戀之歌。前三章的莪蒿在哪裡都長得茂盛，末章忽然換成浮沉的小船，反襯相見後的安定。
  en: Meeting a noble lord brings joy and rest. The Mao preface traditionally celebrates the nurturing of talent, and the title became a byword for education. Three stanzas of flourishing plants give way to a bobbing boat, the picture of the heart before that meeting.
anthology: 莪蒿不論長在山坳、沙洲還是土坡上，得了滋養就一片青翠。年輕人見到那位君子，也是這樣的感覺：他待人和氣又有禮，給人的好處勝過一百串貝錢。從前自己的心像一條沒人掌舵的楊木船，一會兒沉，一會兒浮；自從見了他，才算靠了岸。
corrections:
  - {segment: 017-41a.2, old: 莪。, new: 莪，, reason: Verse punctuation.}
  - {segment: 017-42a.2, old: 莪。, new: 莪，, reason: Verse punctuation.}
  - {segment: 017-43a.2, old: 莪。, new: 莪，, reason: Verse punctuation.}
paragraphs:
  - first: 017-41a.2
    last: 017-41a.5
    opening: 菁菁者莪
    lines:
      - {last: 017-41a.3, translation: 7-8}
      - {last: 017-41a.5, translation: 9-10}
    vernacular: 茂盛的是那莪蒿，長在那山坳之中。已經見到了君子，又快樂又有禮儀。
    readings:
      - {lemma: 樂, pinyin: lè}
  - first: 017-42a.2
    last: 017-42a.5
    opening: 菁菁者莪
    lines:
      - {last: 017-42a.3, translation: 14-15}
      - {last: 017-42a.5, translation: 16-17}
    vernacular: 茂盛的是那莪蒿，長在那小洲之中。已經見到了君子，我的心裡就歡喜。
  - first: 017-43a.2
    last: 017-43a.5
    opening: 菁菁者莪
    lines:
      - {last: 017-43a.3, translation: 21-22}
      - {last: 017-43a.5, translation: 23-24}
    vernacular: 茂盛的是那莪蒿，長在那丘陵之中。已經見到了君子，他賜給我一百串貝錢。
    variants:
      - lemma: 錫
        kind: loan
        text: 賜
        note:
          zh: 「錫」通「賜」，是賜予，不是金屬；「朋」是成串貝幣的單位。
          en: 錫 stands for 賜, “to bestow,” not the metal tin. The gift is a hundred strings of cowries.
  - first: 017-44a.2
    last: 017-44a.5
    opening: 汎汎楊舟
    lines:
      - {last: 017-44a.3, translation: 28-29}
      - {last: 017-44a.5, translation: 30-31}
    vernacular: 楊木船漂漂蕩蕩，一會兒下沉，一會兒浮起。已經見到了君子，我的心就安定了。
    readings:
      - {lemma: 沈, pinyin: chén}
