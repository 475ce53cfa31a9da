section: shijing-xiao-ya-gu-feng
title: {zh: 鼓鐘, en: Bells by the Huai}
aliases: [笙磬同音, 以雅以南, Gu Zhong]
translationSource: corpus/shijing/shijing213.txt
introduction:
  zh: 在淮水邊聽到盛大的音樂，反而憂傷，懷念起有德的君子。《毛詩序》的傳統說法認為諷刺幽王，但史書沒有他到淮上的記載。末章只列鐘、瑟、琴、笙、磬、籥，說樂舞一絲不亂；音樂還是舊時的，人卻不是了。
  en: Grand music by the Huai River makes the listener grieve for good men now gone. The Mao preface traditionally calls it a criticism of King You, though nothing else places him there. The last stanza merely lists the instruments, all in perfect order; the music has outlasted its makers’ virtue.
anthology: 淮水浩浩蕩蕩地流，岸上鐘鼓齊鳴。琴瑟和著笙磬，奏的是雅樂，是南樂，持籥的舞隊一步也不錯。人人都說好聽，有一個人卻越聽越難過。他想起當初制作這些音樂的先人，那樣正直，那樣無可挑剔。如今曲子一個音也沒有變，坐在上面聽的，卻不是那樣的人了。
corrections:
  - {segment: 020-63a.3, old: 洲？, new: 洲，, reason: Verse punctuation.}
  - {segment: 020-64a.5, old: 以《雅》以《南》, new: 以雅以南, reason: Verse punctuation.}
  - {segment: 020-65a.1, old: 以《籥》, new: 以籥, reason: Verse punctuation.}
translationCorrections:
  - {line: 9, old: wouded, new: wounded, reason: Misspelling.}
paragraphs:
  - first: 020-61a.2
    last: 020-62a.1
    opening: 鼓鐘將將
    lines:
      - {last: 020-61a.4, translation: 7-9}
      - {last: 020-62a.1, translation: 10-11}
    vernacular: 敲起鐘來鏘鏘響，淮水浩浩蕩蕩，我心裡憂愁又悲傷。那善良的君子，實在叫人懷念難忘。
  - first: 020-62a.2
    last: 020-63a.1
    opening: 鼓鐘喈喈
    lines:
      - {last: 020-62a.4, translation: 15-17}
      - {last: 020-63a.1, translation: 18-19}
    vernacular: 敲起鐘來聲音和諧，淮水滾滾地流，我心裡憂愁又悲哀。那善良的君子，他的德行正直不邪。
  - first: 020-63a.2
    last: 020-64a.1
    opening: 鼓鐘伐鼛
    lines:
      - {last: 020-63a.4, translation: 23-25}
      - {last: 020-64a.1, translation: 26-27}
    vernacular: 敲起鐘，擂起大鼓，淮水中有三個小洲，我心裡憂愁又激動。那善良的君子，他的德行沒有缺點。
    readings:
      - {lemma: 妯, pinyin: chōu}
    variants:
      - lemma: 猶
        kind: textual
        text: 瘉
        witness: jingdian-shiwen
        note:
          zh: 鄭玄認為「猶」當作「瘉」，即毛病；毛傳解作「若」，是說今人的德行不像古人。
          en: 'Zheng Xuan emends to 瘉, “flaw.” Mao takes 猶 as “like”: present virtue is not like theirs.'
  - first: 020-64a.2
    last: 020-65a.1
    opening: 鼓鐘欽欽
    lines:
      - {last: 020-64a.4, translation: 31-33}
      - {last: 020-65a.1, translation: 34-35}
    vernacular: 敲起鐘來欽欽響，又彈瑟，又彈琴，笙和磬的聲音和諧一致。奏起雅樂，奏起南樂，持籥起舞，一點也不錯亂。
