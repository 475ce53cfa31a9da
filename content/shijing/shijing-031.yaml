section: shijing-bei-feng
title: {zh: 擊鼓, en: The Drums Beat}
aliases: [執子之手, 與子偕老, 死生契闊, Ji Gu]
translationSource: corpus/shijing/shijing032.txt
introduction:
  zh: 一名衛國士兵隨軍南征，久不得歸，想起當年與妻子的誓言。《毛詩序》的傳統說法認為是國人怨恨州吁用兵。今天常用於婚禮的「執子之手，與子偕老」，在原詩裡緊接著的，卻是誓言無法實現的哀嘆。
  en: A soldier kept on campaign in the south recalls the vow he made at home. The Mao preface traditionally treats it as a complaint against Zhouyu’s wars. The famous promise to grow old together is followed at once by a cry that it cannot be kept.
anthology: 戰鼓一響，別人留在國內挖土築城，他卻被派去南方打仗。仗打完了，還是不讓回家。隊伍散漫地駐紮著，連馬都走失了，得到樹林裡去找。他想起離家前握著妻子的手，說好無論生死都要一起到老。如今隔得這樣遠，那句話怕是做不到了。
corrections:
  - {segment: 003-39a.2, old: 鏜。, new: 鏜，, reason: Verse punctuation.}
  - {segment: 003-41a.4, old: 之？, new: 之，, reason: Verse punctuation.}
paragraphs:
  - first: 003-39a.2
    last: 003-40a.1
    opening: 擊鼓其鏜
    lines:
      - {last: 003-39a.3, translation: 7-8}
      - {last: 003-40a.1, translation: 9-10}
    vernacular: 戰鼓擂得鏜鏜響，士兵跳躍著操練兵器。別人在國都挖土，在漕邑築城，唯獨我要向南遠行。
    variants:
      - lemma: 鏜
        kind: textual
        text: 鼞
        witness: shi-kao
        note:
          zh: 《詩攷》據《說文》引作「鼞」，從鼓，是專為鼓聲造的字。
          en: The Shikao cites the Shuowen’s 鼞, a character made specifically for the sound of a drum.
  - first: 003-40a.2
    last: 003-41a.1
    opening: 從孫子仲
    lines:
      - {last: 003-40a.3, translation: 14-15}
      - {last: 003-41a.1, translation: 16-17}
    vernacular: 跟隨著孫子仲，去調停陳國和宋國。事後卻不讓我回家，使我憂心忡忡。
  - first: 003-41a.2
    last: 003-41a.5
    opening: 爰居爰處
    lines:
      - {last: 003-41a.3, translation: 21-22}
      - {last: 003-41a.5, translation: 23-24}
    vernacular: 在哪裡住下，在哪裡歇息？在哪裡丟失了我的馬？到哪裡去找牠？在那樹林底下。
    readings:
      - {lemma: 喪, pinyin: sàng}
  - first: 003-42a.2
    last: 003-43a.1
    opening: 死生契闊
    lines:
      - {last: 003-42a.3, translation: 28-29}
      - {last: 003-43a.1, translation: 30-31}
    vernacular: 無論生死離合，我都同你立下過誓言。我握著你的手，要同你一起到老。
    readings:
      - {lemma: 說, pinyin: shuō}
    famousLines:
      - {lemma: 死生契闊與子成說, english: 'In death or life, together or apart, I gave you my word.'}
      - {lemma: 執子之手與子偕老, english: I take your hand; with you I will grow old.}
  - first: 003-43a.2
    last: 003-44a.1
    opening: 于嗟闊兮
    lines:
      - {last: 003-43a.3, translation: 35-36}
      - {last: 003-44a.1, translation: 37-38}
    vernacular: 可嘆相隔這樣遙遠啊，不讓我們一起生活。可嘆分別這樣長久啊，不讓我信守誓言。
    readings:
      - {lemma: 洵, pinyin: xuàn, reason: {zh: 通「夐」, en: 'For 夐: far off'}}
    variants:
      - lemma: 洵
        kind: textual
        text: 夐
        witness: jingdian-shiwen
        note:
          zh: 《韓詩》作「夐」，意為遙遠；毛詩的「洵」在這裡也取此義，不作「確實」解。
          en: The Han text has 夐, “far away.” Mao’s 洵 has that sense here too, not its usual “truly.”
