section: shijing-kuai-feng
title: {zh: 素冠, en: The White Cap}
aliases: [Su Guan]
translationSource: corpus/shijing/shijing148.txt
introduction:
  zh: 渴望見到一個穿戴素白、形容消瘦的人，願與他同歸。《毛詩序》的傳統說法認為當時無人能守滿三年之喪，詩人盼望見到盡禮的孝子；也有人讀作悼亡。目光由冠到衣再到蔽膝，自上而下；居喪者自稱「棘人」即出於此。
  en: The speaker longs to see a gaunt figure in white and to be one with him. The Mao preface traditionally regrets that nobody kept the full three years’ mourning any more; others hear a widow’s lament. The eye travels down from cap to robe to knee covers.
anthology: 如今肯為父母守滿喪期的人，已經很少見了。他多麼希望能遇上一個：頭戴白冠，身穿白衣，繫著白色的蔽膝，因為哀傷而瘦得不成樣子。真要見到這樣的人，他一定也會跟著難過，心裡像打了結，願意陪他一同回去，把他的悲痛當作自己的悲痛。
translationCorrections:
  - {line: 13, old: 'f I could but see the white [lower]', new: 'If I could but see the white [lower]', reason: Transcription error.}
paragraphs:
  - first: 013-9a.2
    last: 013-9a.4
    opening: 庶見素冠
    lines:
      - {last: 013-9a.4, translation: 7-9}
    vernacular: 但願能見到戴白冠的人啊，那居喪的人多麼消瘦啊，我心中憂苦不安啊。
    variants:
      - lemma: 棘
        kind: loan
        text: 瘠
        note:
          zh: 毛傳把「棘」解作急，指哀痛急切；一說通「瘠」，指居喪而消瘦。
          en: Mao explains 棘 as “urgent” in grief. Others take it as a loan for 瘠, “emaciated.”
      - lemma: 欒欒
        kind: textual
        text: 臠臠
        witness: shi-kao
        note:
          zh: 《詩攷》記《說文》引作「臠臠」，字從肉，正是消瘦的意思。
          en: The Shikao records the Shuowen’s 臠臠, whose flesh radical fits the sense “emaciated.”
  - first: 013-10a.2
    last: 013-11a.1
    opening: 庶見素衣
    lines:
      - {last: 013-11a.1, translation: 13-15}
    vernacular: 但願能見到穿白衣的人啊，我的心裡悲傷啊，願意同你一起歸去啊。
  - first: 013-11a.2
    last: 013-12a.1
    opening: 庶見素韠
    lines:
      - {last: 013-12a.1, translation: 19-21}
    vernacular: 但願能見到繫白蔽膝的人啊，我的心裡鬱結啊，願意同你如同一人啊。
