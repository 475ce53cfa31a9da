section: shijing-zheng-feng
title: {zh: 叔于田, en: Shu Goes Hunting}
aliases: [巷無居人, Shu Yu Tian]
translationSource: corpus/shijing/shijing078.txt
introduction:
  zh: 叔一出門打獵，整條巷子就像沒有人了。《毛詩序》的傳統說法認為「叔」是鄭莊公的弟弟共叔段，詩藉國人對他的愛戴諷刺莊公。每章先說一句不合情理的話，再自問自答地解開，誇張之中全是傾慕。
  en: When Shu goes hunting, the lane is empty. The Mao preface traditionally identifies him as Gongshu Duan, whose popularity reflects badly on his brother Duke Zhuang. Each stanza makes an absurd claim, questions it, and explains that nobody else counts.
anthology: 叔打獵去了，有人便說：這巷子裡沒有人住了，沒有人會喝酒了，也沒有人會駕車了。旁人聽了奇怪：家家戶戶不都好好的嗎？那人回答：人當然有，可是哪一個比得上叔？他那麼俊美，那麼厚道，又那麼英武，他一走，剩下的人我就都看不見了。
paragraphs:
  - first: 007-15a.2
    last: 007-16a.1
    opening: 叔于田巷
    lines:
      - {last: 007-15a.3, translation: 7-8}
      - {last: 007-16a.1, translation: 9-11}
    vernacular: 叔出去打獵，巷子裡就沒有人住了。難道真沒有人住？是都不如叔啊，他實在俊美又仁厚。
    variants:
      - lemma: 田
        kind: loan
        text: 畋
        note:
          zh: 「田」在此即「畋」，指打獵，不是田地。
          en: 田 here is the word also written 畋, “to hunt,” not “field.”
  - first: 007-16a.2
    last: 007-17a.1
    opening: 叔于狩巷
    lines:
      - {last: 007-16a.3, translation: 15-16}
      - {last: 007-17a.1, translation: 17-19}
    vernacular: 叔出去冬獵，巷子裡就沒有人喝酒了。難道真沒有人喝酒？是都不如叔啊，他實在俊美又和善。
  - first: 007-17a.2
    last: 007-18a.1
    opening: 叔適野巷
    lines:
      - {last: 007-17a.3, translation: 23-24}
      - {last: 007-18a.1, translation: 25-27}
    vernacular: 叔到郊野去，巷子裡就沒有人駕馬了。難道真沒有人駕馬？是都不如叔啊，他實在俊美又英武。
