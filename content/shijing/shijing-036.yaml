section: shijing-bei-feng
title: {zh: 式微, en: The Light Is Failing}
aliases: [式微式微, Shi Wei]
translationSource: corpus/shijing/shijing037.txt
introduction:
  zh: 全詩只有兩問兩答：為什麼還不回去？還不是為了你。《毛詩序》的傳統說法認為黎侯流亡衛國，臣子勸他歸國；今人多讀作服役者天黑仍不得歸的怨言。「式微」後來既指衰落，也成為詩人思歸隱的典故。
  en: Why not go home? It is for your sake that we stand in dew and mud. The Mao preface traditionally hears officers urging the exiled lord of Li to return; modern readers often hear laborers at dusk. The title became a common word for decline.
anthology: 天色一點點暗下來，別人家都該關門吃飯了，他們還在野地裡。有人問：天都黑了，怎麼還不回去？回答的人沒好氣：要不是為了那位主子的事，誰願意讓露水打得渾身濕透？要不是為了伺候他那個人，誰願意兩隻腳一直泡在爛泥裡？
corrections:
  - {segment: 003-77a.3, old: 微。, new: 微，, reason: Verse punctuation.}
  - {segment: 003-78a.3, old: 微。, new: 微，, reason: Verse punctuation.}
paragraphs:
  - first: 003-77a.2
    last: 003-78a.1
    opening: 式微式微
    lines:
      - {last: 003-77a.4, translation: 7-8}
      - {last: 003-78a.1, translation: 9-10}
    vernacular: 天黑了，天黑了，為什麼還不回去？要不是為了君主的緣故，怎麼會待在露水之中？
    variants:
      - lemma: 微
        context: 微君
        kind: loan
        text: 非
        note:
          zh: 「微君」的「微」義同「非」，即「若不是」，與上句表示昏暗衰微的「微」不同。
          en: In 微君, 微 does the work of 非, “were it not for,” unlike the 微 of the first line, “fading.”
      - lemma: 露
        kind: textual
        text: 路
        witness: shi-kao
        note:
          zh: 《詩攷》記《列女傳》引作「中路」，即半路上；毛傳則把「中露」當作衛國的邑名。
          en: The Shikao records 中路, “on the road,” from the Biographies of Women. Mao takes the received 中露 as a town in Wey.
    famousLines:
      - {lemma: 式微式微胡不歸, english: 'It is fading, fading; why not go home?'}
  - first: 003-78a.2
    last: 003-79a.1
    opening: 式微式微
    lines:
      - {last: 003-78a.4, translation: 14-15}
      - {last: 003-79a.1, translation: 16-17}
    vernacular: 天黑了，天黑了，為什麼還不回去？要不是為了君主的身體，怎麼會待在泥濘之中？
