section: shijing-shang-song
title: {zh: 那, en: How Splendid}
aliases: [溫恭朝夕, Nuo]
translationSource: 9394-0.txt
introduction:
  zh: 《商頌》的第一篇。《毛詩序》的傳統說法是祭祀成湯，並說正考甫從周太師那裡得到商頌十二篇；今存五篇，不少學者認為出自商的後裔宋國。全詩幾乎只寫音樂，鼓、管、磬、鐘依次響起，正合「殷人尚聲」之說。
  en: 'The Mao preface traditionally identifies the first Hymn of Shang as a sacrifice to Tang, the dynasty’s founder. Many scholars assign these five hymns to Song, the state of Shang’s descendants. Food is hardly mentioned here: it is drums, pipes, stone chimes and bells that summon the ancestor.'
anthology: 祭祀成湯的典禮開始了。大鼓小鼓一架架擺好，鼓聲深沉，管聲清亮，都跟著玉磬的節拍，和諧又平正。接著大鐘轟鳴，舞隊排開，前來助祭的賓客個個歡喜。主祭的子孫想起，這一切都是古人定下的規矩：從早到晚溫和恭敬，做事一絲不苟。他祈求先祖聽見樂聲，前來看一看子孫獻上的祭品。
corrections:
  - {segment: 030-3a.2, old: 與。, new: 與，, reason: Verse punctuation.}
  - {segment: 030-3a.12, old: 孫。, new: 孫，, reason: Verse punctuation.}
  - {segment: 030-3a.13, old: 聲：, new: 聲。, reason: Verse punctuation.}
  - {segment: 030-3a.17, old: 懌？, new: 懌。, reason: Verse punctuation.}
translationCorrections:
  - {line: 1144, old: 'ancestor [2]', new: ancestor, reason: Footnote marker.}
  - {line: 1147, old: 'thoughts[3]', new: thoughts, reason: Footnote marker.}
  - {line: 1178, old: 'performed[1]', new: performed, reason: Footnote marker.}
  - {line: 1178, old: 'visitors[2]', new: visitors, reason: Footnote marker.}
  - {line: 1185, old: 'autumn[3]', new: autumn, reason: Footnote marker.}
paragraphs:
  - first: 030-3a.2
    last: 030-4a.1
    opening: 猗與那與
    lines:
      - {last: 030-3a.3, translation: {lines: '1143', endsBefore: The}}
      - {last: 030-3a.5, translation: {lines: 1143-1144, startsAt: The drums}}
      - {last: 030-3a.7, translation: {lines: 1146-1147, endsBefore: Deep is}}
      - {last: 030-3a.9, translation: {lines: '1147,1173', startsAt: Deep is, endsBefore: All harmonious}}
      - {last: 030-3a.11, translation: {lines: 1173-1174, startsAt: All harmonious, endsBefore: Oh! majestic}}
      - {last: 030-3a.13, translation: {lines: 1174-1175, startsAt: Oh! majestic}}
      - {last: 030-3a.15, translation: {lines: 1177-1178, endsBefore: We have}}
      - {last: 030-3a.17, translation: {lines: 1178-1179, startsAt: We have}}
      - {last: 030-3a.19, translation: {lines: '1181', endsBefore: How to}}
      - {last: 030-3a.21, translation: {lines: 1181-1183, startsAt: How to}}
      - {last: 030-4a.1, translation: 1185-1186}
    vernacular: 多麼美好啊，多麼盛大啊，擺好我們的搖鼓和大鼓。鼓聲敲得洪亮，使我們功業顯赫的祖先歡樂。成湯的子孫奏樂請神降臨，求祂賜給我們所盼望的成功。搖鼓和大鼓聲音深沉，管樂聲音清亮。樂聲既和諧又平正，都隨著我們的磬聲起落。啊，顯赫的成湯子孫，他的樂聲多麼莊嚴和美。大鐘和大鼓聲勢宏大，萬舞跳得整齊而盛大。我們有前來助祭的嘉賓，他們怎能不歡喜愉悅。從遙遠的古代起，先人就立下了規矩：從早到晚溫和恭敬，辦理祭事謹慎虔誠。請光顧我們的冬祭和秋祭，這是成湯的子孫所奉獻的。
    readings:
      - {lemma: 與, context: 與置, pinyin: yú}
      - {lemma: 假, pinyin: gé, reason: {zh: 通「格」, en: 'For 格: to reach'}}
      - {lemma: 於, pinyin: wū}
    variants:
      - lemma: 置
        kind: textual
        text: 植
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記鄭玄讀作「植」，指用木柱貫穿鼓身把它豎起來，比泛說擺放更具體。
          en: 'The Shiwen notes that Zheng Xuan read 植, “to plant”: the drum is mounted upright on a post, not merely set out.'
      - lemma: 假
        kind: textual
        text: 格
        witness: jingdian-shiwen
        note:
          zh: 鄭玄把「假」讀作「格」，解作升堂奏樂；毛傳則訓為大。後人多解作請神到來。
          en: Zheng Xuan read 格, “to ascend” the hall with music, where Mao glosses 假 as “great.” Later readers mostly understand the spirit’s arrival.
      - lemma: 庸
        kind: textual
        text: 鏞
        witness: jingdian-shiwen
        note:
          zh: 《釋文》說本字當作「鏞」，即大鐘；「庸」在此不是平常的意思。
          en: The Shiwen gives 鏞, “great bell,” as the proper character. 庸 does not have its usual sense of “ordinary” here.
