section: shijing-da-ya-wen-wang
title: {zh: 綿, en: Spreading Gourds}
aliases: [瓜瓞綿綿, 古公亶父, 周原, Mian]
translationSource: corpus/shijing/shijing242.txt
introduction:
  zh: 記古公亶父率周人遷到岐山下的周原，劃田築室，建立宗廟城門，末尾說到文王。《毛詩序》的傳統說法認為文王的興起本於太王。開頭以瓜藤比喻子孫綿延；第六章連用四組象聲詞寫築牆，連大鼓都被人聲蓋過。
  en: Danfu leads the Zhou from their caves to the plain below Mount Qi, where they lay out fields and build. The Mao preface traditionally finds here the root of King Wen’s rise. The sixth stanza is all noise, as the wall builders drown out the great drum.
anthology: 周人起初住在窯洞裡。古公亶父一早騎著馬，沿河來到岐山腳下，同妻子一起察看地勢。這裡的土真肥，連苦菜都是甜的；占卜也說可以住下。於是大家劃田界，拉準繩，裝土的、倒土的、夯土的、削牆的，百堵牆同時築起，喊聲蓋過了大鼓。一根小小的瓜藤，從此越長越長。
corrections:
  - {segment: 023-28a.2, old: 乃迺, new: 乃, reason: Doubled word; sbck-shijing and siku-shijing read 乃召.}
  - {segment: 023-28a.3, old: 乃迺, new: 乃, reason: Doubled word; sbck-shijing and siku-shijing read 乃召.}
  - {segment: 023-24a.2, old: 瓞。, new: 瓞，, reason: Verse punctuation.}
  - {segment: 023-24a.5, old: 父。, new: 父，, reason: Verse punctuation.}
  - {segment: 023-25a.2, old: 父。, new: 父，, reason: Verse punctuation.}
  - {segment: 023-26a.5, old: 龜：, new: 龜。, reason: Verse punctuation.}
  - {segment: 023-32a.5, old: 後，, new: 後。, reason: Verse punctuation.}
translationCorrections:
  - {line: 70, old: nto, new: not, reason: Misspelling.}
  - {line: 84, old: Ans some, new: And some, reason: Transcription error.}
paragraphs:
  - first: 023-24a.2
    last: 023-24a.7
    opening: 綿綿瓜瓞
    lines:
      - {last: 023-24a.4, translation: 7-9}
      - {last: 023-24a.7, translation: 10-12}
    vernacular: 大瓜小瓜連綿不斷，周民當初興起，是在沮水、漆水一帶。古公亶父，挖土窯，掘地穴，那時還沒有房屋。
    readings:
      - {lemma: 沮, pinyin: jū, reason: {zh: 地名, en: A place name}}
    variants:
      - lemma: 土
        kind: textual
        text: 杜
        witness: shi-kao
        note:
          zh: 《齊詩》作「自杜」，杜是水名，句意成了從杜水遷到漆水；毛傳把「土」解作居住。
          en: The Qi text has 杜, a river, making the line a move from the Du to the Qi. Mao takes 土 as “to dwell.”
  - first: 023-25a.2
    last: 023-25a.7
    opening: 古公亶父
    lines:
      - {last: 023-25a.3, translation: 16-17}
      - {last: 023-25a.5, translation: 18-19}
      - {last: 023-25a.7, translation: 20-21}
    vernacular: 古公亶父，一清早就趕著馬。沿著西邊的河岸，來到岐山腳下。同他的妻子姜氏一起，來察看居住的地方。
    readings:
      - {lemma: 朝, pinyin: zhāo}
  - first: 023-26a.2
    last: 023-26a.7
    opening: 周原膴膴
    lines:
      - {last: 023-26a.3, translation: 25-26}
      - {last: 023-26a.5, translation: 27-28}
      - {last: 023-26a.7, translation: 29-30}
    vernacular: 周原的土地多麼肥美，堇菜苦菜都甜得像飴糖。於是開始，於是謀劃，於是刻灼我們的龜甲。卜兆說可以住下，時機正好，就在這裡建造房屋。
    readings:
      - {lemma: 契, pinyin: qì}
  - first: 023-27a.2
    last: 023-28a.1
    opening: 迺慰迺止
    lines:
      - {last: 023-27a.3, translation: 34-35}
      - {last: 023-27a.5, translation: 36-37}
      - {last: 023-28a.1, translation: 38-39}
    vernacular: 於是安心，於是定居，於是分在左邊，分在右邊。於是劃疆界，分地塊，於是開溝渠，整田壟。從西頭到東頭，人人都在做事。
  - first: 023-28a.2
    last: 023-29a.1
    opening: 乃召司空
    lines:
      - {last: 023-28a.4, translation: 43-45}
      - {last: 023-29a.1, translation: 46-48}
    vernacular: 於是召來司空，於是召來司徒，叫他們建造房屋。拉起的準繩筆直，捆緊夾板，層層向上築，造起的宗廟莊嚴整齊。
  - first: 023-29a.2
    last: 023-30a.1
    opening: 捄之陾陾
    lines:
      - {last: 023-29a.3, translation: 52-53}
      - {last: 023-29a.5, translation: 54-55}
      - {last: 023-30a.1, translation: 56-57}
    vernacular: 裝土的聲音陾陾，倒土的聲音薨薨。夯土的聲音登登，削平牆面的聲音馮馮。上百堵牆同時築起，大鼓的聲音也壓不過。
    readings:
      - {lemma: 捄, pinyin: jū}
      - {lemma: 度, pinyin: duó}
      - {lemma: 馮馮, pinyin: píng píng, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
      - {lemma: 勝, pinyin: shēng}
  - first: 023-30a.2
    last: 023-30a.7
    opening: 迺立皋門
    lines:
      - {last: 023-30a.3, translation: 61-62}
      - {last: 023-30a.5, translation: 63-64}
      - {last: 023-30a.7, translation: 65-66}
    vernacular: 於是建起外城的門，外城的門多麼高大。於是建起宮室的正門，正門多麼莊嚴。於是築起大社壇，大眾有事就從這裡出發。
  - first: 023-31a.2
    last: 023-32a.1
    opening: 肆不殄厥
    lines:
      - {last: 023-31a.3, translation: 70-71}
      - {last: 023-31a.5, translation: 72-73}
      - {last: 023-32a.1, translation: 74-75}
    vernacular: 雖然不能消除敵人的怨怒，也沒有損害自己的聲譽。柞樹棫樹都拔除了，道路都暢通了。混夷驚慌奔逃，累得直喘氣。
    readings:
      - {lemma: 混, pinyin: kūn, reason: {zh: 國名、族名, en: The name of a state or people}}
  - first: 023-32a.2
    last: 023-32a.7
    opening: 虞芮質厥
    lines:
      - {last: 023-32a.3, translation: 79-80}
      - {last: 023-32a.5, translation: 81-82}
      - {last: 023-32a.7, translation: 83-84}
    vernacular: 虞、芮兩國來請求評斷而和好，文王感動了他們的天性。我說，他有使疏遠者親附的臣子；我說，他有在前後輔佐的臣子。我說，他有奔走宣揚的臣子；我說，他有抵禦外侮的臣子。
    variants:
      - lemma: 奏
        kind: textual
        text: 走
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「奔走」，可知「奏」在此即走。
          en: The Shiwen records 走, “to run,” which is what 奏 means here.
