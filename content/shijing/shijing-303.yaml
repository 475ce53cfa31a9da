section: shijing-shang-song
title: {zh: 玄鳥, en: The Dark Bird}
aliases: [天命玄鳥, 玄鳥生商, 邦畿千里, Xuan Niao]
translationSource: 9394-0.txt
introduction:
  zh: 開篇保存了商族的起源神話：相傳簡狄吞下燕卵，生了始祖契。《毛詩序》的傳統說法是祭祀高宗武丁。詩用二十二句從契、湯說到武丁的中興，以天命貫串首尾；「邦畿千里，維民所止」後來為《大學》所引。
  en: 'The opening preserves Shang’s origin myth: Jiandi was said to have swallowed a swallow’s egg and borne the ancestor Xie. The Mao preface traditionally dedicates the hymn to King Wuding. It runs swiftly from that birth through Tang’s conquest to a restored realm, with Heaven’s mandate at both ends.'
anthology: 很久以前，上天派一隻燕子飛到人間，商族的始祖就這樣誕生了。他的子孫住在茫茫的殷地，後來上帝又命勇武的成湯治理四方，擁有九州。天命一代代傳下來，到武丁的時候依然穩固。諸侯打著龍旗，載著黍稷前來助祭；王都周圍千里，百姓安居，四海的人絡繹而至。殷人承受天命，也擔起了上天給的種種福祿。
corrections:
  - {segment: 030-11a.3, old: 商。, new: 商，, reason: Verse punctuation.}
  - {segment: 030-11a.12, old: 子。, new: 子，, reason: Verse punctuation.}
translationCorrections:
  - {line: 1261, old: 'Shang[1]', new: Shang, reason: Footnote marker.}
  - {line: 1266, old: 'regions[2]', new: regions, reason: Footnote marker.}
  - {line: 1284, old: 'Shang[1]', new: Shang, reason: Footnote marker.}
  - {line: 1285, old: 'Wû-ting [2]', new: Wû-ting, reason: Footnote marker.}
  - {line: 1294, old: 'seas [3]', new: seas, reason: Footnote marker.}
  - {line: 1295, old: 'border [4]', new: border, reason: Footnote marker.}
  - {line: 1295, old: 'Yin[5]', new: Yin, reason: Footnote marker.}
paragraphs:
  - first: 030-11a.2
    last: 030-12a.1
    opening: 天命玄鳥
    lines:
      - {last: 030-11a.4, translation: {lines: 1260-1262, endsBefore: (Then) long}}
      - {last: 030-11a.6, translation: {lines: 1262-1263, startsAt: (Then) long}}
      - {last: 030-11a.8, translation: {lines: 1265-1266, endsBefore: The}}
      - {last: 030-11a.11, translation: {lines: '1266,1284-1285', startsAt: The first}}
      - {last: 030-11a.13, translation: {lines: 1287-1288, endsBefore: 'Ten princes,'}}
      - {last: 030-11a.15, translation: {lines: 1288-1289, startsAt: 'Ten princes,'}}
      - {last: 030-11a.18, translation: 1291-1292}
      - {last: 030-11a.21, translation: {lines: 1294-1295, endsBefore: That Yin}}
      - {last: 030-12a.1, translation: {lines: 1295-1297, startsAt: That Yin}}
    vernacular: 上天命令燕子，降到人間，生下了商的始祖，他的子孫居住在廣闊的殷地。從前上帝命令勇武的成湯，整治那四方的疆域。他向各方的諸侯發布命令，擁有了全部九州。商的歷代先君，承受天命而不懈怠，傳到了武丁這位子孫。武丁這位子孫，對武王成湯的事業沒有不能勝任的。諸侯駕著十輛樹起龍旗的車，前來奉獻豐盛的黍稷。王畿方圓千里，是百姓安居的地方，又從這裡開拓疆域，直到四海。四海的諸侯都來朝見，來朝見的人眾多不絕，廣大的國土有黃河環繞。殷承受天命，事事都合宜，因此擔負起種種福祿。
    readings:
      - {lemma: 勝, pinyin: shēng}
      - {lemma: 假, context: 假來, pinyin: gé, reason: {zh: 通「格」, en: 'For 格: to reach'}}
      - {lemma: 假, context: 假祁, pinyin: gé, reason: {zh: 通「格」, en: 'For 格: to reach'}}
      - {lemma: 何, pinyin: hè, reason: {zh: 通「荷」, en: 'For 荷: to shoulder'}}
    variants:
      - lemma: 九有
        kind: textual
        text: 九域
        witness: shi-kao
        note:
          zh: 《詩攷》錄《韓詩》作「奄有九域」，薛君解作九州，可見「九有」的「有」就是疆域。
          en: The Shikao records 九域 in the Han version, glossed “the nine provinces.” It shows that the second 有 means “territory.”
      - lemma: 維
        context: 維民
        kind: textual
        text: 惟
        witness: liji-043
        note:
          zh: 《大學》引作「惟民所止」，借百姓安居王畿，說明人應當知道自己該止於何處。
          en: The Great Learning quotes the line with 惟, using the people’s settled home to teach that one should know where to rest.
      - lemma: 河
        kind: textual
        text: 何
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「何」。鄭玄正把「河」讀作疑問詞，王肅則解作黃河。
          en: The Shiwen records 何, “what,” in some copies. Zheng Xuan indeed read a question here, while Wang Su understood the Yellow River.
    famousLines:
      - {lemma: 天命玄鳥降而生商, english: Heaven bade the dark bird come down and give birth to Shang.}
