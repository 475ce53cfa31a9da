section: shijing-yong-feng
title: {zh: 相鼠, en: Look at the Rat}
aliases: [相鼠有皮, Xiang Shu]
translationSource: corpus/shijing/shijing053.txt
introduction:
  zh: 《詩經》中罵得最直接的一篇，說沒有禮儀的人連老鼠也不如。《毛詩序》的傳統說法認為諷刺衛國在位而無禮的人。每章第三句重複第二句，像是停下來喘一口氣再罵，結語由「何為」「何俟」逼到「遄死」。
  en: 'No other Song is so blunt: a person without manners is less than a rat. The Mao preface traditionally directs it at officeholders in Wey. Each stanza repeats the charge before passing sentence, and the sentence grows more impatient each time.'
anthology: 老鼠夠討人厭了，可是仔細瞧瞧，牠好歹有一張皮，有一口牙，有完整的四肢。再看看那些高高在上的人：沒有儀態，沒有節制，不講一點禮，做人該有的東西一樣也沒有。百姓忍無可忍，指著他們罵：活成這個樣子，還等什麼，怎麼不早點死？
paragraphs:
  - first: 004-43a.2
    last: 004-44a.1
    opening: 相鼠有皮
    lines:
      - {last: 004-43a.3, translation: 7-8}
      - {last: 004-44a.1, translation: 9-10}
    vernacular: 看那老鼠還有皮，做人卻沒有威儀。做人卻沒有威儀，不死還做什麼？
    famousLines:
      - {lemma: 相鼠有皮人而無儀, english: 'Even a rat has its skin, yet here is a man without dignity.'}
  - first: 004-44a.2
    last: 004-45a.1
    opening: 相鼠有齒
    lines:
      - {last: 004-44a.3, translation: 14-15}
      - {last: 004-45a.1, translation: 16-17}
    vernacular: 看那老鼠還有牙齒，做人卻沒有節制。做人卻沒有節制，不死還等什麼？
  - first: 004-45a.2
    last: 004-46a.1
    opening: 相鼠有體
    lines:
      - {last: 004-45a.3, translation: 21-22}
      - {last: 004-46a.1, translation: 23-24}
    vernacular: 看那老鼠還有肢體，做人卻不守禮。做人卻不守禮，為什麼不快點死？
    variants:
      - lemma: 胡
        kind: textual
        text: 何
        witness: shi-kao
        note:
          zh: 《詩攷》據《史記》引作「何不遄死」，用較通行的「何」代替了「胡」。
          en: The Shikao cites the Shiji, which replaces the old interrogative 胡 with the commoner 何.
