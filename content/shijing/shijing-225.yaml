section: shijing-xiao-ya-yu-zao
title: {zh: 都人士, en: People of the Old Capital}
aliases: [出言有章, 萬民所望, Du Ren Shi]
translationSource: corpus/shijing/shijing230.txt
introduction:
  zh: 追憶舊日京都男女的衣著風度，感嘆再也見不到。《毛詩序》的傳統說法認為周人諷刺衣服沒有常制，傷今思古；朱熹認為作於亂離之後。記得的都是細節：草笠、耳飾、垂帶、翹起的鬢髮；末章又補一句，那一切都出於自然。
  en: The speaker remembers how the men and women of the capital used to look. The Mao preface traditionally regrets the loss of proper dress; Zhu Xi hears a survivor of the city’s fall. Memory fixes on a hat, a sash, a curl, and insists that none of it was affected.
anthology: 從前京城裡的人是什麼樣子，我還記得。男子穿著黃黃的狐裘，神色從容，一開口就是文章；衣帶長長地垂著。大戶人家的女兒，頭髮又密又直，鬢角像蠍尾那樣翹起。那帶子不是故意垂的，是本來就長；那頭髮也不是特意捲的。如今再也見不到了，要是見到，我一定跟著他們走。
corrections:
  - {segment: 022-34a.6, old: 周？, new: 周，, reason: Verse punctuation.}
paragraphs:
  - first: 022-34a.2
    last: 022-35a.1
    opening: 彼都人士
    lines:
      - {last: 022-34a.3, translation: 8-9}
      - {last: 022-34a.5, translation: 10-11}
      - {last: 022-35a.1, translation: 12-13}
    vernacular: 那京都的人士，穿著黃黃的狐皮袍。他的儀容從不改變，說出話來很有文采。他的德行歸於忠信，是萬民所仰望的。
    variants:
      - lemma: 所
        kind: textual
        text: 之
        witness: shi-kao
        note:
          zh: 賈誼《新書》引作「萬民之望」，把「所」換成「之」，意思相同。
          en: Jia Yi’s Xinshu quotes 之 for 所, “the people’s hope,” with the same sense.
  - first: 022-35a.2
    last: 022-36a.1
    opening: 彼都人士
    lines:
      - {last: 022-35a.3, translation: 17-18}
      - {last: 022-35a.5, translation: 19-20}
      - {last: 022-36a.1, translation: 21-22}
    vernacular: 那京都的人士，戴著莎草笠和黑布小冠。那貴族人家的女兒，頭髮又密又直。我見不到他們啊，我的心裡不快樂。
  - first: 022-36a.2
    last: 022-37a.1
    opening: 彼都人士
    lines:
      - {last: 022-36a.3, translation: 27-28}
      - {last: 022-36a.5, translation: 29-30}
      - {last: 022-37a.1, translation: 31-32}
    vernacular: 那京都的人士，耳旁垂著堅實的美石。那貴族人家的女兒，人們稱她是尹家、姞家的姑娘。我見不到他們啊，我的心裡鬱結。
    readings:
      - {lemma: 苑, pinyin: yù, reason: {zh: 通「鬱」, en: 'For 鬱: knotted'}}
  - first: 022-37a.2
    last: 022-38a.1
    opening: 彼都人士
    lines:
      - {last: 022-37a.3, translation: 36-37}
      - {last: 022-37a.5, translation: 38-39}
      - {last: 022-38a.1, translation: 40-41}
    vernacular: 那京都的人士，衣帶長長地下垂。那貴族人家的女兒，鬢髮捲起像蠍子的尾巴。我見不到他們啊，真想跟著他們走。
    readings:
      - {lemma: 卷, pinyin: quán, reason: {zh: 通「鬈」, en: 'For 鬈: curled'}}
    variants:
      - lemma: 厲
        kind: textual
        text: 裂
        witness: jingdian-shiwen
        note:
          zh: 鄭玄認為「厲」當作「裂」，指帶子下垂的帛條；毛傳解作帶子下垂的樣子。
          en: Zheng Xuan emends to 裂, a hanging strip of silk. Mao takes 厲 as the droop of the sash.
  - first: 022-38a.2
    last: 022-39a.1
    opening: 匪伊垂之
    lines:
      - {last: 022-38a.3, translation: 45-46}
      - {last: 022-38a.5, translation: 47-48}
      - {last: 022-39a.1, translation: 49-50}
    vernacular: 不是他故意讓它下垂，是衣帶本來就有餘。不是她故意把它捲起，是頭髮本來就上翹。我見不到他們啊，是多麼憂傷！
    readings:
      - {lemma: 卷, pinyin: quán, reason: {zh: 通「鬈」, en: 'For 鬈: curled'}}
