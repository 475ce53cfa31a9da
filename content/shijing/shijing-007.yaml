section: shijing-zhou-nan
title: {zh: 兔罝, en: The Rabbit Nets}
aliases: [赳赳武夫, 公侯干城, Tu Ju]
translationSource: corpus/shijing/shijing008.txt
introduction:
  zh: 從設網捕獵的場面寫到威武的勇士，稱他們是公侯的屏障。《毛詩序》的傳統說法認為后妃的教化使人人好德，連獵人也是賢才。留意「干城」「好仇」「腹心」三個稱呼，關係一層比一層親近。
  en: 'Men staking out hunting nets are praised as their lord’s defenders. The Mao preface traditionally says that the queen’s influence made even trappers worthy. Notice the three terms for them, each more intimate than the last: shield and wall, companion, heart.'
anthology: 木槌敲在樁上，一聲聲傳得很遠。獵手們把網張得又齊又密，從岔路口一直布到樹林深處。看他們那副雄壯的樣子，便知道本領不只用來捉兔子：敵人來了，他們是盾牌和城牆；平日裡是公侯的好夥伴；遇上大事，又是最信得過的人。
paragraphs:
  - first: 001-40a.1
    last: 001-40a.4
    opening: 肅肅兔罝
    lines:
      - {last: 001-40a.2, translation: 7-8}
      - {last: 001-40a.4, translation: 9-10}
    vernacular: 捕兔的網整齊嚴密，敲打木樁丁丁作響。雄赳赳的武士，是公侯的盾牌和城牆。
  - first: 001-41a.2
    last: 001-41a.5
    opening: 肅肅兔罝
    lines:
      - {last: 001-41a.3, translation: 14-15}
      - {last: 001-41a.5, translation: 16-17}
    vernacular: 捕兔的網整齊嚴密，張設在四通八達的路口。雄赳赳的武士，是公侯的好夥伴。
    readings:
      - {lemma: 施, pinyin: shī}
      - {lemma: 仇, pinyin: qiú}
    variants:
      - lemma: 逵
        kind: textual
        text: 馗
        witness: shi-kao
        note:
          zh: 《詩攷》記韓詩作「中馗」，薛君解為九條道路交會之處。
          en: The Shikao gives 馗 for the Han school, whose commentator Xue explains it as a junction of nine roads.
      - lemma: 仇
        kind: loan
        text: 逑
        note:
          zh: 「仇」與《關雎》的「逑」相通，指匹配的夥伴，不是仇敵。
          en: '仇 is the same word as 逑 in the first Song: a fitting companion, not an enemy.'
  - first: 001-42a.2
    last: 001-42a.5
    opening: 肅肅兔罝
    lines:
      - {last: 001-42a.3, translation: 21-22}
      - {last: 001-42a.5, translation: 23-24}
    vernacular: 捕兔的網整齊嚴密，張設在樹林之中。雄赳赳的武士，是公侯的心腹。
    readings:
      - {lemma: 施, pinyin: shī}
