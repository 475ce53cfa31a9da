section: shijing-kuai-feng
title: {zh: 羔裘, en: Lambskin for Leisure}
aliases: [Gao Qiu]
translationSource: corpus/shijing/shijing147.txt
introduction:
  zh: 《檜風》的首篇，看著一個衣著光鮮的人而滿心憂傷。《毛詩序》的傳統說法認為檜君只愛服飾遊樂，不理政事，大夫離去而仍掛念他。依舊注，羔裘是上朝穿的，他卻穿去遊玩；末章日光下的皮袍越亮，憂慮越深。
  en: A splendidly dressed man fills the speaker with grief. The Mao preface traditionally hears an officer leaving the vain ruler of tiny Kuai, yet still anxious for him. Commentators note that he wears each fur on the wrong occasion. The last stanza simply watches it shine.
anthology: 檜國那麼小，四面都是強鄰，國君卻只在衣服上用心。該上朝穿的羔裘，他穿著去閒逛；上朝時又換一件更華貴的狐裘。老臣勸不動，只好辭官。臨走回頭一望，太陽正照在那件皮袍上，油亮亮地發光。他心裡一陣發痛：我哪裡是不惦記你，我是替你害怕啊。
paragraphs:
  - first: 013-3a.2
    last: 013-3a.5
    opening: 羔裘逍遙
    lines:
      - {last: 013-3a.3, translation: 6-7}
      - {last: 013-3a.5, translation: 8-9}
    vernacular: 你穿著羔裘逍遙遊玩，穿著狐裘去上朝。難道我不掛念你？我為你憂心忡忡。
  - first: 013-4a.2
    last: 013-5a.1
    opening: 羔裘翱翔
    lines:
      - {last: 013-4a.3, translation: 13-14}
      - {last: 013-5a.1, translation: 15-16}
    vernacular: 你穿著羔裘四處遊逛，穿著狐裘坐在朝堂。難道我不掛念你？我的心裡憂傷。
  - first: 013-5a.2
    last: 013-6a.1
    opening: 羔裘如膏
    lines:
      - {last: 013-5a.3, translation: 20-21}
      - {last: 013-6a.1, translation: 22-23}
    vernacular: 羔裘潤澤得像塗了油脂，太陽一出就閃閃發光。難道我不掛念你？我心中為此哀痛。
    variants:
      - lemma: 曜
        kind: graphic
        text: 耀
        note:
          zh: 「曜」從日，與「耀」同義，指日光照在皮袍上的光亮。
          en: '曜, with the sun radical, is the same word as 耀: the gleam of sunlight on the fur.'
