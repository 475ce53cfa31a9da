section: shijing-qi-feng
title: {zh: 東方未明, en: Before the East Is Light}
aliases: [顛倒衣裳, Dong Fang Wei Ming]
translationSource: corpus/shijing/shijing101.txt
introduction:
  zh: 天還沒亮就被公家叫起，慌得把上衣下裳都穿倒了。《毛詩序》的傳統說法認為諷刺朝廷起居無節、號令不時，掌管漏刻的官失了職。前兩章是一幕滑稽的小戲，末章才說出怨氣：不是太早，就是太晚。
  en: 'Summoned before dawn, a man puts his clothes on upside down. The Mao preface traditionally blames a court that kept no proper hours. Two stanzas of slapstick lead to the real complaint: those in charge cannot tell night from day and are always too early or too late.'
anthology: 半夜裡有人拍門，說公家傳喚。他摸黑爬起來，把褲裙往頭上套，把上衣往腿上穿，越急越穿不對。趕到那裡，原來是叫他折柳條給菜園編籬笆，監工還在一旁瞪著眼。他一肚子火：這些人連白天黑夜都分不清，不是催得太早，就是放得太晚。
paragraphs:
  - first: 008-26a.2
    last: 008-26a.5
    opening: 東方未明
    lines:
      - {last: 008-26a.3, translation: 7-8}
      - {last: 008-26a.5, translation: 9-10}
    vernacular: 東方還沒有亮，我就把上衣下裳穿顛倒了。顛來倒去地亂穿，是因為公家來人召喚。
  - first: 008-27a.2
    last: 008-27a.5
    opening: 東方未晞
    lines:
      - {last: 008-27a.3, translation: 14-15}
      - {last: 008-27a.5, translation: 16-17}
    vernacular: 東方還沒有露出曙光，我就把下裳上衣穿顛倒了。倒來顛去地亂穿，是因為公家傳來命令。
  - first: 008-28a.2
    last: 008-28a.5
    opening: 折柳樊圃
    lines:
      - {last: 008-28a.3, translation: 21-22}
      - {last: 008-28a.5, translation: 23-24}
    vernacular: 折下柳條給菜園編籬笆，那狂暴的人在一旁瞪著眼。他不能掌握夜裡的時辰，不是太早就是太晚。
    readings:
      - {lemma: 莫, pinyin: mù}
    variants:
      - lemma: 辰
        kind: textual
        text: 晨
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「晨夜」，即分不清早晨與黑夜；今本的「辰」解作按時。
          en: The Kaowen’s old copy has 晨, making it a failure to tell dawn from night. The received 辰 means keeping time.
