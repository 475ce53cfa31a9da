section: shijing-wei-feng
title: {zh: 伐檀, en: Felling Sandalwood}
aliases: [不稼不穡, 素餐, Fa Tan]
translationSource: corpus/shijing/shijing113.txt
introduction:
  zh: 伐木的人一面勞作，一面質問不耕不獵的人為什麼糧滿倉、獸滿庭。《毛詩序》的傳統說法認為諷刺在位者貪鄙，無功受祿。每章結尾的「不素餐」，舊說是稱讚真正的君子，今人多讀作反話；句式長短參差，很有力量。
  en: Woodcutters ask how those who neither farm nor hunt come by so much grain and game. The Mao preface traditionally attacks greedy men paid for doing nothing. The closing words, that a gentleman does not eat unearned food, can be sincere praise of better men or bitter sarcasm.
anthology: 斧頭一聲聲砍在檀樹上，木料一根根扛到河邊，那是給人家造車用的。河水清清，泛著細紋。歇氣的時候，有人忍不住問：他不下種，不收割，憑什麼收走幾百家的糧？他不上山，不打獵，院子裡怎麼掛滿了野味？旁邊的人冷笑：人家是君子，可不是白吃飯的！
corrections:
  - {segment: 009-30a.3, old: 兮；, new: 兮，, reason: Verse punctuation.}
  - {segment: 009-31a.3, old: 兮；, new: 兮，, reason: Verse punctuation.}
  - {segment: 009-32a.3, old: 兮；, new: 兮，, reason: Verse punctuation.}
translationCorrections:
  - {line: 35, old: binns, new: bins, reason: Transcription error.}
paragraphs:
  - first: 009-30a.2
    last: 009-31a.1
    opening: 坎坎伐檀
    lines:
      - {last: 009-30a.4, translation: 7-9}
      - {last: 009-30a.6, translation: 10-11}
      - {last: 009-30a.8, translation: 12-13}
      - {last: 009-31a.1, translation: 14-15}
    vernacular: 坎坎地砍伐檀樹啊，把它放在河岸上啊，河水清清，泛起波紋。你不播種，不收割，憑什麼取走三百家的穀物啊？你不冬狩，不夜獵，為什麼看見你的院子裡掛著獾啊？那些君子啊，可不是白吃飯的啊！
    readings:
      - {lemma: 縣, pinyin: xuán}
      - {lemma: 貆, pinyin: huán}
    variants:
      - lemma: 猗
        kind: textual
        text: 漪
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「漪」。「猗」本是語氣詞，加上水旁後，便生出了「漣漪」一詞。
          en: The Shiwen records 漪. The original 猗 is a mere particle; given the water radical, it produced the modern word for ripples.
    famousLines:
      - {lemma: 不稼不穡胡取禾三百廛兮, english: 'You neither sow nor reap; how do you get the grain of three hundred farms?'}
  - first: 009-31a.2
    last: 009-32a.1
    opening: 坎坎伐輻
    lines:
      - {last: 009-31a.4, translation: 19-21}
      - {last: 009-31a.6, translation: 22-23}
      - {last: 009-31a.8, translation: 24-25}
      - {last: 009-32a.1, translation: 26-27}
    vernacular: 坎坎地砍木做車輻啊，把它放在河旁邊啊，河水清清，平直地流。你不播種，不收割，憑什麼取走三百億束穀物啊？你不冬狩，不夜獵，為什麼看見你的院子裡掛著大獸啊？那些君子啊，可不是白吃糧的啊！
    readings:
      - {lemma: 縣, pinyin: xuán}
  - first: 009-32a.2
    last: 009-33a.1
    opening: 坎坎伐輪
    lines:
      - {last: 009-32a.4, translation: 31-33}
      - {last: 009-32a.6, translation: 34-35}
      - {last: 009-32a.8, translation: 36-37}
      - {last: 009-33a.1, translation: 38-39}
    vernacular: 坎坎地砍木做車輪啊，把它放在河水邊啊，河水清清，漾起圈圈微波。你不播種，不收割，憑什麼取走三百囤穀物啊？你不冬狩，不夜獵，為什麼看見你的院子裡掛著鵪鶉啊？那些君子啊，可不是白吃熟飯的啊！
    readings:
      - {lemma: 縣, pinyin: xuán}
