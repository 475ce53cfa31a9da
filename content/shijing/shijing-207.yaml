section: shijing-xiao-ya-gu-feng
title: {zh: 小明, en: Bright Heaven Above}
aliases: [靖共爾位, 自詒伊戚, Xiao Ming]
translationSource: corpus/shijing/shijing212.txt
introduction:
  zh: 一位官員遠征西方荒地，歷經寒暑，想回去又怕獲罪。《毛詩序》的傳統說法認為大夫後悔在亂世做官。前三章自訴，每章都想起「共人」，即謹守職位的故人；後兩章轉為勸勉在朝者別貪安逸，要親近正直的人。
  en: Sent to the far west for a year, an official longs to return but fears punishment. The Mao preface traditionally says he regrets serving in a disordered age. Three long stanzas of complaint give way to two short ones urging those at court to stay diligent and upright.
anthology: 二月裡動身往西，來到這片荒野，如今人家都在收豆子了，一年將盡，公事卻越來越急。想起留在朝中的老朋友，我的眼淚像下雨一樣，夜裡躺不住，只好起來走到屋外。哪會不想回去？只是怕那張羅網。朋友們啊，別以為能永遠安逸，守好職位，親近正直的人，神明會聽見的。
corrections:
  - {segment: 020-53a.12, old: 歸，, new: 歸？, reason: Verse punctuation.}
  - {segment: 020-56a.2, old: 子。, new: 子，, reason: Verse punctuation.}
  - {segment: 020-57a.2, old: 子。, new: 子，, reason: Verse punctuation.}
paragraphs:
  - first: 020-53a.2
    last: 020-54a.1
    opening: 明明上天
    lines:
      - {last: 020-53a.3, translation: 8-9}
      - {last: 020-53a.5, translation: 10-11}
      - {last: 020-53a.7, translation: 12-13}
      - {last: 020-53a.9, translation: 14-15}
      - {last: 020-53a.11, translation: 16-17}
      - {last: 020-54a.1, translation: 18-19}
    vernacular: 光明的上天，照察著人間。我出征往西去，一直到了荒遠的艽野。從二月初一起，已經歷了嚴寒和酷暑。心裡的憂愁啊，像毒藥一樣太苦了。想起那些恭謹供職的人，眼淚像雨一樣落下。難道不想回去？只是怕這治罪的法網。
    readings:
      - {lemma: 大, pinyin: tài}
  - first: 020-54a.2
    last: 020-55a.1
    opening: 昔我往矣
    lines:
      - {last: 020-54a.3, translation: 24-25}
      - {last: 020-54a.5, translation: 26-27}
      - {last: 020-54a.7, translation: 28-29}
      - {last: 020-54a.9, translation: 30-31}
      - {last: 020-54a.11, translation: 32-33}
      - {last: 020-55a.1, translation: 34-35}
    vernacular: 從前我出發的時候，正是除舊布新的時節。什麼時候才能回去？一年又快到頭了。想到我孤單一人，我的差事卻非常多。心裡的憂愁啊，我勞苦得沒有空閒。想起那些恭謹供職的人，我戀戀不捨地回望。難道不想回去？只是怕這譴責和惱怒。
    readings:
      - {lemma: 除, pinyin: zhù}
      - {lemma: 還, pinyin: xuán, reason: {zh: 通「旋」, en: 'For 旋: to return'}}
      - {lemma: 莫, pinyin: mù}
    variants:
      - lemma: 憚
        kind: textual
        text: 癉
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「癉」，指勞苦成病；「憚」在此不是害怕。
          en: The Shiwen records 癉, “worn out with toil.” 憚 does not mean “to fear” here.
  - first: 020-55a.2
    last: 020-56a.1
    opening: 昔我往矣
    lines:
      - {last: 020-55a.3, translation: 40-41}
      - {last: 020-55a.5, translation: 42-43}
      - {last: 020-55a.7, translation: 44-45}
      - {last: 020-55a.9, translation: 46-47}
      - {last: 020-55a.11, translation: 48-49}
      - {last: 020-56a.1, translation: 50-51}
    vernacular: 從前我出發的時候，天氣正在轉暖。什麼時候才能回去？政事越來越緊迫。一年又快到頭了，人們在採香蒿、收豆子。心裡的憂愁啊，是我給自己招來這苦惱。想起那些恭謹供職的人，我起身到屋外過夜。難道不想回去？只是怕這反覆無常的處置。
    readings:
      - {lemma: 奧, pinyin: yù, reason: {zh: 通「燠」, en: 'For 燠: warm'}}
      - {lemma: 還, pinyin: xuán, reason: {zh: 通「旋」, en: 'For 旋: to return'}}
      - {lemma: 莫, pinyin: mù}
    variants:
      - lemma: 憂
        kind: textual
        text: 懷
        witness: zuo-130
        note:
          zh: 《左傳》所引有「我之懷矣，自詒伊慼」，上句與此不同，或以為出自《雄雉》。
          en: The Zuo Tradition quotes the second half after a different opening, “my longing,” which some trace to Song 33 instead.
  - first: 020-56a.2
    last: 020-57a.1
    opening: 嗟爾君子
    lines:
      - {last: 020-56a.3, translation: 55-56}
      - {last: 020-56a.5, translation: 57-58}
      - {last: 020-57a.1, translation: 59-60}
    vernacular: 唉，你們這些君子，不要總是貪圖安居。安心恭謹地守著你們的職位，同正直的人交往。神明聽到了，會把福祿賜給你們。
    readings:
      - {lemma: 女, pinyin: rǔ}
  - first: 020-57a.2
    last: 020-58a.1
    opening: 嗟爾君子
    lines:
      - {last: 020-57a.3, translation: 64-65}
      - {last: 020-57a.5, translation: 66-67}
      - {last: 020-58a.1, translation: 68-69}
    vernacular: 唉，你們這些君子，不要總是貪圖安息。安心恭謹地守著你們的職位，喜愛這些正直的人。神明聽到了，會賜給你們大福。
    readings:
      - {lemma: 好, pinyin: hào}
