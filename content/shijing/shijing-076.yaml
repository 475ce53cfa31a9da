section: shijing-zheng-feng
title: {zh: 將仲子, en: 'Please, Zhongzi'}
aliases: [人言可畏, Qiang Zhong Zi]
translationSource: corpus/shijing/shijing077.txt
introduction:
  zh: 女子央求情人別再翻牆來找她。《毛詩序》的傳統說法認為諷刺鄭莊公縱容弟弟，不聽祭仲的勸諫；今人讀作情歌。他由里門到院牆再到園中，越來越近；她怕的人由父母到兄長再到鄰里，越來越多。
  en: A girl begs her lover to stop climbing in to see her. The Mao preface traditionally reads it as Duke Zhuang of Zheng putting off his adviser Zhai Zhong. With each stanza the young man comes closer, and the circle of people she fears grows wider.
anthology: 仲子又翻牆來了，還踩斷了樹枝。她急得連聲求他別再這樣，話一出口，又怕他誤會，趕緊解釋：我哪裡是捨不得那幾棵樹？我心裡是想你的，可是爹娘要罵，哥哥們要管，左鄰右舍的閒話更是沒完。想你是真的，害怕也是真的，你叫我怎麼辦？
corrections:
  - {segment: 007-9a.2, old: 兮。, new: 兮，, reason: Verse punctuation.}
  - {segment: 007-9a.7, old: 也；, new: 也，, reason: Verse punctuation.}
  - {segment: 007-10a.2, old: 兮。, new: 兮，, reason: Verse punctuation.}
  - {segment: 007-10a.7, old: 也；, new: 也，, reason: Verse punctuation.}
  - {segment: 007-11a.2, old: 兮。, new: 兮，, reason: Verse punctuation.}
  - {segment: 007-11a.7, old: 也；, new: 也，, reason: Verse punctuation.}
paragraphs:
  - first: 007-9a.2
    last: 007-10a.1
    opening: 將仲子兮
    lines:
      - {last: 007-9a.4, translation: 7-9}
      - {last: 007-9a.6, translation: 10-11}
      - {last: 007-10a.1, translation: 12-14}
    vernacular: 求求你，仲子啊，不要翻過我家的里牆，不要折斷我家種的杞樹。我哪裡是捨不得它？我是怕我的父母。仲子是叫人想念的，父母的話，也叫人害怕啊。
    variants:
      - lemma: 踰
        kind: graphic
        text: 逾
        note:
          zh: 「踰」從足，今通作「逾」，這裡是翻越牆垣。
          en: 踰, with the foot radical, is now usually written 逾. Here it means climbing over a wall.
  - first: 007-10a.2
    last: 007-11a.1
    opening: 將仲子兮
    lines:
      - {last: 007-10a.4, translation: 18-20}
      - {last: 007-10a.6, translation: 21-22}
      - {last: 007-11a.1, translation: 23-25}
    vernacular: 求求你，仲子啊，不要翻過我家的院牆，不要折斷我家種的桑樹。我哪裡是捨不得它？我是怕我的各位兄長。仲子是叫人想念的，兄長們的話，也叫人害怕啊。
  - first: 007-11a.2
    last: 007-12a.1
    opening: 將仲子兮
    lines:
      - {last: 007-11a.4, translation: 29-31}
      - {last: 007-11a.6, translation: 32-33}
      - {last: 007-12a.1, translation: 34-36}
    vernacular: 求求你，仲子啊，不要翻進我家的園子，不要折斷我家種的檀樹。我哪裡是捨不得它？我是怕別人多嘴。仲子是叫人想念的，別人的閒話，也叫人害怕啊。
    famousLines:
      - {lemma: 人之多言亦可畏也, english: What people say is also to be feared.}
