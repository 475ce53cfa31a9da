section: liji-mourning
title: {zh: 三年問, en: Questions about the Three Years’ Mourning}
aliases: [稱情而立文, San Nian Wen]
translationSource: corpus/liji/liji038.txt
introduction:
  zh: 為父母守喪為什麼是三年？本篇回答：傷口大，好得就慢，禮是按照感情的分量制定的；但哀思無窮，總要有個期限。文中以鳥獸失群尚且徘徊悲鳴作比，十分動人。全篇與《荀子・禮論》的一段幾乎相同。
  en: Why three years for a parent? Deep wounds heal slowly, the answer runs, and ritual is measured to feeling, though even endless grief needs a limit. The picture of birds circling where they lost a mate is memorable. Nearly the whole text also appears in Xunzi’s essay on ritual.
anthology: 大鳥失去了伴侶，過了一月一季，還要飛回舊地，盤旋鳴叫，久久不肯離開；連小小的燕雀，也要啾啾地叫上一陣。人比鳥獸更有知覺，對父母的思念到死也沒有盡頭。可是薄情的人早上死了親人，晚上就忘了；深情的人守了二十五個月，還覺得只是一轉眼。先王於是取一個適中的期限，讓送別有個終點，生活能重新開始。
retained:
  - {segment: 039-1a.8, text: 而不可損益也, reason: Edition difference; the sense is the same with 弗.}
  - {segment: 039-2a.1, text: 復生有節也哉, reason: Edition difference; the text is complete as it stands.}
paragraphs:
  - first: 039-1a.3
    last: 039-1a.10
    opening: 三年之喪
    translation: '4'
    vernacular: 為什麼要服喪三年呢？回答說：這是衡量人的感情而制定的禮文，借此表明人群的關係，區別親疏、貴賤的界限，是不可以增減的。所以說：「這是不能改變的道理。」
    readings:
      - {lemma: 稱, pinyin: chèn}
    variants:
      - lemma: 不
        kind: textual
        text: 弗
        witness: siku-liji
        note:
          zh: 《四庫》本作「弗可損益」，意思相同而語氣較重。
          en: The Siku edition has the more emphatic negative 弗.
  - first: 039-1a.11
    last: 039-2a.1
    opening: 創鉅者其
    translation: '7'
    vernacular: 傷口大的，拖的日子就久；痛得厲害的，痊癒得就慢。三年之喪，是衡量感情而制定的禮文，是為最深的哀痛定下的最高限度。穿斬衰，拄粗黑的竹杖，住草棚，喝稀粥，睡草墊，枕土塊，是用來表現最深的哀痛的。三年之喪，二十五個月就結束；這時哀痛還沒有完，思念還沒有忘，然而喪服到這裡就截止，難道不是因為送別死者總要有終止，恢復生活總要有時限嗎？
    readings:
      - {lemma: 創, pinyin: chuāng}
      - {lemma: 稱, pinyin: chèn}
      - {lemma: 枕, pinyin: zhèn}
    famousLines:
      - {lemma: 創鉅者其日久痛甚者其愈遲, english: A great wound lasts many days; a deep pain is slow to heal.}
  - first: 039-2a.2
    last: 039-3a.1
    opening: 凡生天地
    translation: '10'
    vernacular: 凡是生在天地之間的，有血氣的動物必定有知覺，有知覺的動物沒有不懂得愛自己同類的。就說那些大的鳥獸，如果失去了同伴或配偶，過了一個月、一個季節，必定還要回來巡視，經過舊日住過的地方，在那裡盤旋，在那裡鳴叫，在那裡頓腳，在那裡徘徊，然後才肯離開；小到燕子、麻雀，也還要啾啾地叫上一陣，然後才肯離開。有血氣的動物中，沒有比人更有靈性的，所以人對於自己的父母，思念到死也沒有窮盡。
    readings:
      - {lemma: 喪, pinyin: sàng}
      - {lemma: 號, pinyin: háo}
      - {lemma: 蹢, pinyin: zhí}
      - {lemma: 噍, pinyin: jiū}
      - {lemma: 知, context: 知於, pinyin: zhì}
    variants:
      - lemma: 蹢
        kind: textual
        text: 躑
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「躑」，即後來通行的「躑躅」。
          en: The Shiwen records 躑, the later standard spelling of this word for pacing to and fro.
      - lemma: 雀
        kind: textual
        text: 爵
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「爵」，古書常借酒器的「爵」來寫麻雀的「雀」。
          en: The Shiwen records 爵, “wine cup,” a common early loan for “sparrow.”
  - first: 039-3a.2
    last: 039-6a.1
    opening: 將由夫患
    translation: '13'
    vernacular: 要依著那些愚陋邪僻的人嗎？他們早上死了父母，晚上就忘了；如果放任他們，那就連鳥獸也不如了，又怎麼能聚居在一起而不亂呢？要依著那些有修養的君子嗎？那麼三年之喪，二十五個月結束，在他們看來就像四匹馬拉的車掠過一道縫隙那樣快；如果順著他們的心意，那就沒有盡頭了。所以先王為此定出適中的標準和限度，使大家都足以合乎禮文和情理，就除去喪服。
    readings:
      - {lemma: 夫, context: 夫患, pinyin: fú}
      - {lemma: 與, context: 人與, pinyin: yú}
      - {lemma: 朝, pinyin: zhāo}
      - {lemma: 夫, context: 夫焉, pinyin: fú}
      - {lemma: 夫, context: 夫脩, pinyin: fú}
      - {lemma: 與, context: 子與, pinyin: yú}
      - {lemma: 為, pinyin: wèi}
  - first: 039-6a.2
    last: 039-8a.4
    opening: 然則何以
    translation: '16'
    vernacular: 既然這樣，為什麼有的喪期是一年呢？回答說：最親的親屬，本來就以一年為限。這是為什麼？回答說：一年之間，天地已經改換了，四季已經變遷了，天地之間的萬物，沒有不重新開始的，所以用一年來象徵它。既然這樣，為什麼又有三年呢？回答說：那是為了更加隆重，於是把它加倍，所以是兩週年。九個月以下的喪期又是為什麼？回答說：那是使它們比不上至親。
    readings:
      - {lemma: 期, context: 至期, pinyin: jī}
      - {lemma: 期, context: 期斷, pinyin: jī}
    variants:
      - lemma: 焉
        context: 焉爾
        kind: textual
        text: 爲
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記一本作「加隆為爾」，是說為了加重才這樣做。
          en: One copy in the Shiwen has 為, giving “it is done to add weight.”
  - first: 039-8a.5
    last: 039-8a.22
    opening: 故三年以
    translation: '19'
    vernacular: 所以三年是最隆重的，緦麻、小功是遞減到最輕的，一年和九個月在兩者之間。上取法於天，下取法於地，中間取法於人，人們能夠聚居而和睦一致的道理，都包含在裡面了。所以三年之喪，是人道中禮文最完備的，這就叫做最隆重。這是歷代君王所共同遵行、從古到今都一致的，沒有人知道它是從什麼時候開始的。孔子說：「孩子生下來三年，然後才能離開父母的懷抱；三年之喪，是天下通行的喪禮。」
    readings:
      - {lemma: 殺, pinyin: shài}
      - {lemma: 期, pinyin: jī}
      - {lemma: 夫, context: 夫是, pinyin: fú}
      - {lemma: 夫, context: 夫三, pinyin: fú}
