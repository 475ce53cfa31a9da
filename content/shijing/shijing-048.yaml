section: shijing-yong-feng
title: {zh: 桑中, en: Among the Mulberries}
aliases: [桑中之約, Sang Zhong]
translationSource: corpus/shijing/shijing049.txt
introduction:
  zh: 男子一邊採摘，一邊回味與姑娘的約會。《毛詩序》的傳統說法認為諷刺衛國貴族私奔成風；今人多看作民間情歌。三章中姑娘的姓氏各不相同，約會的地點卻一樣，「孟姜」等大概只是美人的泛稱。
  en: Gathering plants, a man recalls being invited, met and seen off by a girl. The Mao preface traditionally denounces the loose morals of Wey’s nobility. Her surname changes with each stanza while the places do not, so the names may be stock terms for a beauty.
anthology: 他在沬邑的田野裡幹活，手上採著菜，心思早跑遠了。同伴問：想誰呢？他便唱起來：想那位漂亮的大姑娘呀。是她約我到桑林裡，是她邀我上了那座樓，臨走又是她一直把我送到淇水邊。換一塊地再問，他還是這幾句，怎麼也唱不夠。
corrections:
  - {segment: 004-20a.2, old: 矣？, new: 矣，, reason: Verse punctuation.}
  - {segment: 004-21a.2, old: 矣？, new: 矣，, reason: Verse punctuation.}
  - {segment: 004-22a.2, old: 矣？, new: 矣，, reason: Verse punctuation.}
translationCorrections:
  - {line: 11, old: appontment, new: appointment, reason: Misspelling.}
  - {line: 21, old: appontment, new: appointment, reason: Misspelling.}
  - {line: 31, old: appontment, new: appointment, reason: Misspelling.}
  - {line: 27, old: 'plant,,', new: 'plant,', reason: Transcription error.}
paragraphs:
  - first: 004-20a.2
    last: 004-20a.8
    opening: 爰采唐矣
    lines:
      - {last: 004-20a.3, translation: 7-8}
      - {last: 004-20a.5, translation: 9-10}
      - {last: 004-20a.8, translation: 11-13}
    vernacular: 到哪裡採菟絲？到沬邑的鄉間。心裡想的是誰？是姜家美麗的大姑娘。她約我在桑林中相會，邀我到上宮去，又把我送到淇水邊上。
    readings:
      - {lemma: 要, pinyin: yāo}
    variants:
      - lemma: 要
        kind: loan
        text: 邀
        note:
          zh: 「要」通「邀」，讀yāo，是邀請、迎候的意思。
          en: '要 stands for 邀 and is read yāo: she invites him.'
  - first: 004-21a.2
    last: 004-21a.8
    opening: 爰采麥矣
    lines:
      - {last: 004-21a.3, translation: 17-18}
      - {last: 004-21a.5, translation: 19-20}
      - {last: 004-21a.8, translation: 21-23}
    vernacular: 到哪裡採麥子？到沬邑的北邊。心裡想的是誰？是弋家美麗的大姑娘。她約我在桑林中相會，邀我到上宮去，又把我送到淇水邊上。
    readings:
      - {lemma: 要, pinyin: yāo}
  - first: 004-22a.2
    last: 004-22a.8
    opening: 爰采葑矣
    lines:
      - {last: 004-22a.3, translation: 27-28}
      - {last: 004-22a.5, translation: 29-30}
      - {last: 004-22a.8, translation: 31-33}
    vernacular: 到哪裡採蔓菁？到沬邑的東邊。心裡想的是誰？是庸家美麗的大姑娘。她約我在桑林中相會，邀我到上宮去，又把我送到淇水邊上。
    readings:
      - {lemma: 要, pinyin: yāo}
