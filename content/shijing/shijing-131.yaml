section: shijing-qin-feng
title: {zh: 黃鳥, en: 'Yellow Birds: The Three Good Men'}
aliases: [三良, 百身莫贖, 殲我良人, Huang Niao]
translationSource: corpus/shijing/shijing132.txt
introduction:
  zh: 公元前六二一年秦穆公去世，子車氏三兄弟殉葬，國人作此詩哀悼，事見《左傳》文公六年。《毛詩序》的傳統說法認為意在諷刺穆公。三章各呼一人的名字，再重複同樣的戰慄與呼天，像三次走到墓穴邊上。
  en: When Duke Mu of Qin died in 621 BCE, three brothers of the Ziche family were buried with him. The Zuo Tradition records this lament, and the Mao preface traditionally reads it as a rebuke to the duke. Each stanza names one man and returns to the edge of the pit.
anthology: 秦穆公下葬那天，黃鳥在荊棘上叫個不停。被送去陪葬的人裡，有子車家的奄息、仲行和鍼虎，個個都是一人抵得上百人的好漢。走到墓穴跟前，沒有人不渾身發抖。秦國人仰天哭喊：老天啊，你為什麼把我們的好人殺光？如果可以替換，我們情願死一百次去贖他們。
corrections:
  - {segment: 011-32a.6, old: 息。, new: 息，, reason: Verse punctuation.}
  - {segment: 011-33a.6, old: 行。, new: 行，, reason: Verse punctuation.}
  - {segment: 011-34a.6, old: 虎。, new: 虎，, reason: Verse punctuation.}
translationCorrections:
  - {line: 12, old: Ziche Yansi, new: Ziche Yanxi, reason: Transcription error.}
  - {line: 13, old: this Yansi, new: this Yanxi, reason: Transcription error.}
paragraphs:
  - first: 011-32a.2
    last: 011-33a.1
    opening: 交交黃鳥
    lines:
      - {last: 011-32a.3, translation: 9-10}
      - {last: 011-32a.5, translation: 11-12}
      - {last: 011-32a.7, translation: 13-14}
      - {last: 011-32a.9, translation: 15-16}
      - {last: 011-32a.11, translation: 17-18}
      - {last: 011-33a.1, translation: 19-20}
    vernacular: 黃鳥交交地叫，落在酸棗樹上。誰跟著穆公去了？是子車家的奄息。就是這位奄息，是百人之中最傑出的。走近他的墓穴，叫人恐懼得發抖。那蒼天啊，竟殺盡我們的好人！如果可以贖回他，人人都願意死一百次。
    variants:
      - lemma: 慄
        kind: graphic
        text: 栗
        note:
          zh: 「慄」是戰慄的專用字，古書也常只寫作「栗」。
          en: 慄 is the specific character for trembling; early texts often write it simply as 栗.
    famousLines:
      - {lemma: 如可贖兮人百其身, english: 'If he could be ransomed, each of us would die a hundred times.'}
  - first: 011-33a.2
    last: 011-34a.1
    opening: 交交黃鳥
    lines:
      - {last: 011-33a.3, translation: 27-28}
      - {last: 011-33a.5, translation: 29-30}
      - {last: 011-33a.7, translation: 31-32}
      - {last: 011-33a.9, translation: 33-34}
      - {last: 011-33a.11, translation: 35-36}
      - {last: 011-34a.1, translation: 37-38}
    vernacular: 黃鳥交交地叫，落在桑樹上。誰跟著穆公去了？是子車家的仲行。就是這位仲行，一個人比得上一百人。走近他的墓穴，叫人恐懼得發抖。那蒼天啊，竟殺盡我們的好人！如果可以贖回他，人人都願意死一百次。
    readings:
      - {lemma: 行, context: 行維, pinyin: háng, reason: {zh: 人名, en: A personal name}}
      - {lemma: 行, context: 行百, pinyin: háng, reason: {zh: 人名, en: A personal name}}
  - first: 011-34a.2
    last: 011-35a.1
    opening: 交交黃鳥
    lines:
      - {last: 011-34a.3, translation: 45-46}
      - {last: 011-34a.5, translation: 47-48}
      - {last: 011-34a.7, translation: 49-50}
      - {last: 011-34a.9, translation: 51-52}
      - {last: 011-34a.11, translation: 53-54}
      - {last: 011-35a.1, translation: 55-56}
    vernacular: 黃鳥交交地叫，落在荊樹上。誰跟著穆公去了？是子車家的鍼虎。就是這位鍼虎，一個人擋得住一百人。走近他的墓穴，叫人恐懼得發抖。那蒼天啊，竟殺盡我們的好人！如果可以贖回他，人人都願意死一百次。
