section: shijing-wei-feng
title: {zh: 碩鼠, en: Big Rat}
aliases: [適彼樂土, 樂土, Shuo Shu]
translationSource: corpus/shijing/shijing114.txt
introduction:
  zh: 把搜刮糧食的人比作大老鼠，發誓要離開他去尋找樂土。《毛詩序》的傳統說法認為國人諷刺國君橫徵暴斂。老鼠由黍吃到麥，再吃到還沒長成的苗，越來越貪；「樂土」是否真有，詩中不說，只是一遍遍地呼喚。
  en: Farmers call their master a big rat and vow to leave for a happy land. The Mao preface traditionally reads it as a protest against heavy taxes. The rat eats millet, then wheat, then the very seedlings; the happy land is named again and again but never located.
anthology: 大老鼠啊，我們養了你這麼多年，你吃完了黍子吃麥子，現在連青苗也不放過，卻從來沒有正眼看過我們，說過一句辛苦。我們受夠了，這就要走，去找一個快樂的地方。在那裡，人有自己的住處，出多少力得多少糧，再也不會有誰整夜地長嘆哭號。
corrections:
  - {segment: 009-36a.2, old: 鼠。, new: 鼠，, reason: Verse punctuation.}
  - {segment: 009-36a.8, old: 土。, new: 土，, reason: Verse punctuation.}
  - {segment: 009-37a.1, old: 所？, new: 所。, reason: Verse punctuation.}
  - {segment: 009-37a.2, old: 鼠。, new: 鼠，, reason: Verse punctuation.}
  - {segment: 009-37a.8, old: 國。, new: 國，, reason: Verse punctuation.}
  - {segment: 009-38a.1, old: 直？, new: 直。, reason: Verse punctuation.}
  - {segment: 009-38a.2, old: 鼠。, new: 鼠，, reason: Verse punctuation.}
  - {segment: 009-38a.8, old: 郊。, new: 郊，, reason: Verse punctuation.}
paragraphs:
  - first: 009-36a.2
    last: 009-37a.1
    opening: 碩鼠碩鼠
    lines:
      - {last: 009-36a.3, translation: 7-8}
      - {last: 009-36a.5, translation: 9-10}
      - {last: 009-36a.7, translation: 11-12}
      - {last: 009-37a.1, translation: 13-14}
    vernacular: 大老鼠啊大老鼠，不要吃我的黍子。多年來供養你，你卻不肯顧念我。我發誓要離開你，到那快樂的地方去。快樂的地方啊快樂的地方，在那裡才有我安身之處。
    readings:
      - {lemma: 女, context: 女莫, pinyin: rǔ}
      - {lemma: 女, context: 女適, pinyin: rǔ}
    variants:
      - lemma: 貫
        kind: textual
        text: 宦
        witness: shi-kao
        note:
          zh: 《詩攷》所錄漢石經魯詩作「三歲宦女」，「宦」是做臣僕侍奉人。
          en: The Han stone text of the Lu school, recorded in the Shikao, has 宦, “to serve as a retainer.”
      - lemma: 女
        context: 女莫
        kind: textual
        text: 汝
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「汝」，即「你」，全篇的「女」都是這個意思。
          en: The Kaowen’s old copy has 汝, “you,” which is what 女 means throughout the poem.
    famousLines:
      - {lemma: 碩鼠碩鼠無食我黍, english: 'Big rat, big rat, do not eat my millet.'}
      - {lemma: 逝將去女適彼樂土, english: I swear I will leave you and go to that happy land.}
  - first: 009-37a.2
    last: 009-38a.1
    opening: 碩鼠碩鼠
    lines:
      - {last: 009-37a.3, translation: 18-19}
      - {last: 009-37a.5, translation: 20-21}
      - {last: 009-37a.7, translation: 22-23}
      - {last: 009-38a.1, translation: 24-25}
    vernacular: 大老鼠啊大老鼠，不要吃我的麥子。多年來供養你，你卻不肯給我恩惠。我發誓要離開你，到那快樂的國度去。快樂的國度啊快樂的國度，在那裡才能得到我應得的。
    readings:
      - {lemma: 女, context: 女莫, pinyin: rǔ}
      - {lemma: 女, context: 女適, pinyin: rǔ}
  - first: 009-38a.2
    last: 009-39a.1
    opening: 碩鼠碩鼠
    lines:
      - {last: 009-38a.3, translation: 29-30}
      - {last: 009-38a.5, translation: 31-32}
      - {last: 009-38a.7, translation: 33-34}
      - {last: 009-39a.1, translation: 35-36}
    vernacular: 大老鼠啊大老鼠，不要吃我的禾苗。多年來供養你，你卻不肯慰勞我。我發誓要離開你，到那快樂的郊野去。快樂的郊野啊快樂的郊野，在那裡誰還會長聲哀號？
    readings:
      - {lemma: 女, context: 女莫, pinyin: rǔ}
      - {lemma: 勞, pinyin: lào}
      - {lemma: 女, context: 女適, pinyin: rǔ}
      - {lemma: 號, pinyin: háo}
    variants:
      - lemma: 永
        kind: textual
        text: 詠
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「詠號」，鄭玄也解作歌唱；照「永」字讀，則是長聲呼號。
          en: The Kaowen’s old copy has 詠, and Zheng Xuan too understands singing. With 永 the phrase is a long wail.
