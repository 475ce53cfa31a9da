section: liji-household
title: {zh: 大傳, en: 'The Great Tradition: Lineage and Kinship', pinyin: dà zhuàn}
aliases: [敬宗收族, Da Zhuan]
translationSource: corpus/liji/liji016.txt
introduction:
  zh: 本篇通論宗法的大義：誰可以祭哪一代祖先，大宗與小宗怎樣區分，喪服按什麼原則定輕重。它把曆法、服色等可以隨朝代改變的制度，同親親、尊尊等不可改變的人倫分開；結尾從親愛父母一層層推到愛百姓，是「家國一體」的典型論證。
  en: 'This essay sets out the logic of the lineage: who sacrifices to which ancestors, how major and minor lines differ, and what governs mourning. It separates institutions that a new dynasty may change from human relationships that it may not. The closing chain runs from love of parents to the welfare of a whole people.'
anthology: 改朝換代的時候，尺度可以改，曆法可以改，旗幟和衣服的顏色都可以改。但有幾樣東西誰也改不得：親愛親人，尊敬尊長，男女有別。因為愛父母，才會追念祖先；追念祖先，族人才聚得攏；族人聚攏了，才會看重國家，愛護百姓。於是刑罰公正，人民安定，財用充足，好的風俗也隨之形成。治天下，要從身邊的人倫做起。
corrections:
  - {segment: 016-2a.23, old: 繆。, new: 繆，, reason: The condition continues into the next clause.}
translationCorrections:
  - {line: 25, old: 'first., the', new: 'first, the', reason: Transcription error.}
  - {line: 46, old: 'ruler,. himself', new: 'ruler, himself', reason: Transcription error.}
  - {line: 55, old: 'became, sufficient', new: became sufficient, reason: Transcription error.}
paragraphs:
  - first: 016-1a.3
    last: 016-1a.11
    opening: 禮不王不
    translation: '4'
    vernacular: 按照禮，不是君王就不舉行禘祭。君王用禘禮祭祀始祖所由出生的帝，以始祖配享。諸侯的祭祀上及他的太祖。大夫、士有大的功勞，得到國君的嘉許，才可以破格舉行合祭，上及高祖。
    readings:
      - {lemma: 王, context: 王不, pinyin: wàng}
  - first: 016-1a.12
    last: 016-2a.1
    opening: 牧之野武
    translation: '7'
    vernacular: 牧野之戰，是武王的大事。戰事結束退兵以後，他燒柴祭告上帝，向社神祈禱，在牧野的館舍設奠祭祖。接著率領天下的諸侯，捧著豆和籩，急急地奔走助祭；追尊古公亶父為太王，季歷為王季，西伯昌為文王。這是不讓祖先低的名號處在後代尊貴的名號之上。
    readings:
      - {lemma: 逡, pinyin: jùn, reason: {zh: 通「駿」, en: 'For 駿: swiftly'}}
      - {lemma: 王, context: 王大, pinyin: wàng}
  - first: 016-2a.2
    last: 016-2a.10
    opening: 上治祖禰
    translation: '10'
    vernacular: 往上整治對祖父、父親的祭祀，是尊敬尊者；往下整治子孫的次序，是親愛親人；往旁整治兄弟的關係，聚合族人一同宴飲，按昭穆排列次序，用禮義加以區別，做人的道理就都在其中了。
  - first: 016-2a.11
    last: 016-2a.26
    opening: 聖人南面
    translation: '13'
    vernacular: 聖人面朝南治理天下，首先要做的有五件事，治理人民的事還不在其內。一是整治親屬，二是報答有功的人，三是選拔賢人，四是任用能人，五是體察有仁愛之心的人。這五件事一旦在天下都做到了，人民就沒有不富足的，沒有得不到供養的。這五件事有一件出了差錯，人民就不得善終。聖人面朝南治理天下，一定要從人倫之道開始。
    readings:
      - {lemma: 紕, pinyin: pī}
      - {lemma: 繆, pinyin: miù}
    variants:
      - lemma: 繆
        kind: textual
        text: 謬
        witness: jingdian-shiwen
        note:
          zh: 別本作「謬」，是錯誤之義的通行字。
          en: Another copy has 謬, the usual character for an error.
  - first: 016-2a.27
    last: 016-3a.1
    opening: 立權度量
    translation: '16'
    vernacular: 確立重量、長度、容量的標準，考訂禮法，改定曆法，更換車馬服飾的顏色，採用不同的旗幟徽號，改換禮器兵器，區別衣服的式樣，這些是可以同人民一起變革的。那不可以變革的也是有的：親愛親人，尊敬尊者，敬重長者，男女有分別，這些是不可以同人民一起變革的。
    readings:
      - {lemma: 量, pinyin: liàng}
  - first: 016-3a.2
    last: 016-4a.1
    opening: 同姓從宗
    translation: '19'
    vernacular: 同姓的人跟從宗子，聚合成為族屬；異姓嫁來的婦女以名分為主，來安排彼此的交往。名分顯明，男女就有了分別。丈夫屬於父輩的，妻子就都屬於「母」輩。丈夫屬於子輩的，妻子就都屬於「婦」輩。如果把弟弟的妻子稱為「婦」，那麼嫂子也可以稱為「母」嗎？名分，是治理人倫的大事，可以不慎重嗎？
    readings:
      - {lemma: 屬, context: 屬乎父, pinyin: zhǔ}
      - {lemma: 屬, context: 屬乎子, pinyin: zhǔ}
  - first: 016-4a.2
    last: 016-5a.1
    opening: 四世而緦
    translation: '22'
    vernacular: 同一高祖的第四代服緦麻，喪服到此為止；第五代只袒臂束髮致哀，是對同姓的情分又減了一等。到第六代，親屬關係就完了。各支的氏在上代已經分開，親情到下代已經窮盡，這樣可以通婚嗎？用同一個「姓」維繫著而不加區別，用聚餐聯絡著而不分彼此，即使過了一百代也不通婚，周代的制度就是這樣。
    readings:
      - {lemma: 殺, pinyin: shài}
      - {lemma: 單, pinyin: dān}
      - {lemma: 食, pinyin: sì}
  - first: 016-5a.2
    last: 016-5a.8
    opening: 服術有六
    translation: '25'
    vernacular: 制定喪服的原則有六條：一是親愛親人，二是尊敬尊者，三是依據名分，四是看女子已嫁未嫁、男子是否過繼，五是看成年還是夭折，六是跟從別人而服。
  - first: 016-6a.2
    last: 016-7a.1
    opening: 從服有六
    translation: '28'
    vernacular: 跟從別人而服的有六種：有因親屬關係而跟從的，有並無親屬關係而只是跟從的，有所跟從的人有服而自己無服的，有所跟從的人無服而自己有服的，有所跟從的人服重而自己服輕的，有所跟從的人服輕而自己服重的。
  - first: 016-7a.2
    last: 016-8a.1
    opening: 自仁率親
    translation: '31'
    vernacular: 從仁愛出發，由父母一級一級往上推，直到遠祖，恩情越遠越輕。從道義出發，由遠祖順著往下推，直到父親，名分越遠越重。一個輕，一個重，道理本該如此。
  - first: 016-8a.2
    last: 016-9a.1
    opening: 君有合族
    translation: '34'
    vernacular: 國君有聚合族人的道義，族人卻不能憑著親屬關係把國君當作親屬來對待，這是君位的緣故。
  - first: 016-9a.2
    last: 016-9a.5
    opening: 庶子不祭
    translation: '37'
    vernacular: 庶子不主持祭祀，是為了表明有宗子在。庶子不能為自己的長子服喪三年，因為他不是祖先的繼承人。
    readings:
      - {lemma: 為, pinyin: wèi}
  - first: 016-9a.6
    last: 016-9a.8
    opening: 別子為祖
    translation: '40'
    vernacular: 諸侯嫡長子以外的別子成為一支的始祖，繼承別子的世代嫡長子是大宗，只繼承父親的是小宗。
  - first: 016-9a.9
    last: 016-10a.1
    opening: 有百世不
    translation: '43'
    vernacular: 有一百代也不遷易的宗，有五代就遷易的宗。一百代不遷易的，是別子的嫡系後代；尊奉那由別子傳下來的繼承人為宗，就是一百代不遷易的。尊奉那繼承高祖的人為宗，就是五代就遷易的。尊崇祖先，所以敬重宗子。敬重宗子，就是尊崇祖先的意思。
  - first: 016-10a.2
    last: 016-11a.1
    opening: 有小宗而
    translation: '46'
    vernacular: 有只有小宗而沒有大宗的，有只有大宗而沒有小宗的，有既沒有人可以尊奉為宗、也沒有人尊奉他為宗的，諸侯的公子就是這樣。公子也有立宗的辦法：公子的國君，讓那些做士、大夫的庶出兄弟，尊奉做士、大夫的嫡出兄弟為宗，這就是公子立宗的辦法。
    readings:
      - {lemma: 為, pinyin: wèi}
      - {lemma: 適, pinyin: dí}
  - first: 016-11a.2
    last: 016-12a.1
    opening: 絕族無移
    translation: '49'
    vernacular: 親屬關係已經斷絕的族人，不再往旁推及喪服；只有親近的，才按所屬的關係服喪。
    readings:
      - {lemma: 移, pinyin: yì, reason: {zh: 通「施」, en: 'For 施: to extend'}}
    variants:
      - lemma: 移
        kind: textual
        text: 施
        witness: jingdian-shiwen
        note:
          zh: 別本作「施」，是延及的意思，指喪服不再推及旁支。
          en: 'Another copy has 施, “to extend”: mourning is not extended to the more distant branches.'
  - first: 016-12a.2
    last: 016-12a.9
    opening: 自仁率親
    translation: '52'
    vernacular: 從仁愛出發，由父母一級一級往上推，直到遠祖；從道義出發，由遠祖順著往下推，直到父親。所以做人的道理，在於親愛親人。
  - first: 016-12a.10
    last: 016-12a.25
    opening: 親親故尊
    translation: '55'
    vernacular: 親愛親人，所以尊崇祖先；尊崇祖先，所以敬重宗子；敬重宗子，所以能團結族人；族人團結，所以宗廟莊嚴；宗廟莊嚴，所以看重社稷；看重社稷，所以愛護百官；愛護百官，所以刑罰得當；刑罰得當，所以人民安定；人民安定，所以財用充足；財用充足，所以各種願望都能實現；願望實現，所以禮俗得以形成；禮俗形成，然後人人安樂。《詩》說：「文王的德行豈不光明，豈不被後人繼承，人們永遠不會厭棄他。」說的就是這個意思。
    readings:
      - {lemma: 中, context: 中刑, pinyin: zhòng}
      - {lemma: 中, context: 中故, pinyin: zhòng}
      - {lemma: 樂, pinyin: lè}
    variants:
      - lemma: 斁
        kind: textual
        text: 射
        witness: shijing-266
        note:
          zh: 今本《詩經·清廟》作「無射」。「射」「斁」同音，都是厭倦的意思。
          en: The received Song “Qing Miao” writes 射 for 斁. Both are read yì here and mean “to weary of.”
