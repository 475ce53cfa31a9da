section: liji-sacrifices
title: {zh: 祭法, en: The Law of Sacrifices}
aliases: [七廟, 七祀, Ji Fa]
translationSource: corpus/liji/liji023.txt
introduction:
  zh: 誰該受祭，誰有資格祭？本篇列出四代所祭的祖先，天地日月的祭壇，以及從天子到庶人廟數、社和小祀的等差。末段提出列入祀典的標準是對百姓有功，文字與《國語・魯語》展禽論祭的一段大致相同。
  en: 'Who receives sacrifice, and who may offer it? This chapter lists the ancestors honored by four dynasties and the number of temples allowed to each rank. Its close, paralleled in the Discourses of the States, gives the test for admission to the canon: service to the people.'
anthology: 什麼人值得世世代代祭祀？聖王定下的標準是：給百姓立下好法度的，為公事獻出生命的，辛勞安定國家的，抵擋大災大難的。所以教人種穀的農和棄成了穀神，平治九州的后土成了社神；死在巡行途中的舜、死在水裡的冥，也都受人紀念。日月供人仰望，山川供人取用，同樣該祭。除此之外，一概不列入祀典。
translationCorrections:
  - {line: 58, old: under the name of Ji; Hou-tu, new: under the name of Ji; Hou-tu, reason: Transcription error.}
paragraphs:
  - first: 024-1a.3
    last: 024-2a.1
    opening: 祭法有虞
    translation: '4'
    vernacular: 祭祀的法度：有虞氏舉行禘祭時以黃帝配享，郊祭時以帝嚳配享，以顓頊為祖，以堯為宗。夏后氏禘祭時也以黃帝配享，郊祭時以鯀配享，以顓頊為祖，以禹為宗。殷人禘祭時以帝嚳配享，郊祭時以冥配享，以契為祖，以湯為宗。周人禘祭時以帝嚳配享，郊祭時以后稷配享，以文王為祖，以武王為宗。
  - first: 024-2a.2
    last: 024-4a.1
    opening: 燔柴於泰
    translation: '7'
    vernacular: 在泰壇上堆柴焚燒祭品，是祭天；在泰折把祭品埋入土中，是祭地；都用赤色的小牛。在泰昭埋下羊和豬，是祭四時；在坑裡或壇上禳除、祈求，是祭寒暑。在叫王宮的壇上，是祭太陽；在叫夜明的坑裡，是祭月亮；在幽宗，是祭星辰；在雩宗，是祭水旱之神；在四方的坑和壇，是祭四方之神。山林、河谷、丘陵，凡能吐出雲氣，興風作雨，顯現奇異景象的，都叫做神。擁有天下的人，祭祀所有的神。諸侯，神在他的境內就祭，不在他的境內就不祭。
    readings:
      - {lemma: 相, pinyin: ráng, reason: {zh: 通「禳」, en: 'For 禳: to avert'}}
      - {lemma: 近, pinyin: qí, reason: {zh: 通「祈」, en: 'For 祈: to pray'}}
      - {lemma: 宗, context: 幽宗, pinyin: yǒng, reason: {zh: 通「禜」, en: 'For 禜: a sacrifice against disaster'}}
      - {lemma: 宗, context: 雩宗, pinyin: yǒng, reason: {zh: 通「禜」, en: 'For 禜: a sacrifice against disaster'}}
      - {lemma: 見, pinyin: xiàn}
    variants:
      - lemma: 相近
        kind: textual
        text: 祖迎
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記王肅本作「祖迎」，意思是送走寒暑、迎來寒暑；鄭玄則讀作「禳祈」。
          en: The Shiwen says Wang Su had 祖迎, seeing off and welcoming the cold and heat; Zheng Xuan read 禳祈, averting and praying.
  - first: 024-4a.2
    last: 024-5a.1
    opening: 大凡生於
    translation: '10'
    vernacular: 大凡生在天地之間的，都叫做有生命。萬物死了，都叫做「折」；人死了，叫做「鬼」；這是五個朝代都沒有改變的。七個朝代所更換的，只是禘、郊、宗、祖所祭的對象；其餘的都沒有改變。
  - first: 024-5a.2
    last: 024-5a.6
    opening: 天下有王
    translation: '13'
    vernacular: 天下有了君王，就劃分土地，建立諸侯國，設置都城和采邑，設立廟、祧、壇、墠來祭祀祖先，於是按照親疏定出祭祀多少的數目。
    variants:
      - lemma: 廟
        kind: textual
        text: 庿
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「庿」，是「廟」的古字。
          en: The Shiwen records 庿, an ancient graph for “temple.”
  - first: 024-5a.7
    last: 024-5a.25
    opening: 是故王立
    translation: '16'
    vernacular: 所以天子立七座廟、一座土壇、一塊掃淨的祭場：父廟，祖父廟，曾祖廟，高祖廟，始祖廟；這五廟每月都祭。更遠的祖先的廟叫做祧，有兩座祧廟，只在四季各祭一次。從祧廟遷出的祖先在壇上祭，從壇遷出的在祭場上祭。壇和祭場，有事祈禱才祭；沒有祈禱，就不祭。再從祭場遷出的，就泛稱為鬼。
  - first: 024-5a.26
    last: 024-5a.41
    opening: 諸侯立五
    translation: '19'
    vernacular: 諸侯立五座廟、一座土壇、一塊祭場：父廟，祖父廟，曾祖廟，每月都祭；高祖廟，始祖廟，只在四季各祭一次。從高祖廟遷出的祖先在壇上祭，從壇遷出的在祭場上祭。壇和祭場，有事祈禱才祭，沒有祈禱就不祭。再從祭場遷出的，就泛稱為鬼。
  - first: 024-5a.42
    last: 024-5a.51
    opening: 大夫立三
    translation: '22'
    vernacular: 大夫立三座廟、兩座土壇：父廟，祖父廟，曾祖廟，只在四季各祭一次。高祖和始祖沒有廟，有事祈禱，就築壇祭祀。從壇遷出的，就泛稱為鬼。
  - first: 024-5a.52
    last: 024-5a.60
    opening: 適士二廟
    translation: '25'
    vernacular: 上士立兩座廟、一座土壇：父廟，祖父廟，只在四季各祭一次。曾祖沒有廟，有事祈禱，就築壇祭祀。從壇遷出的，就泛稱為鬼。
  - first: 024-5a.61
    last: 024-5a.64
    opening: 官師一廟
    translation: '28'
    vernacular: 主管一個部門的中士、下士只立一座廟，就是父廟。祖父沒有廟，但仍然祭他；比祖父更遠的，就泛稱為鬼。
  - first: 024-5a.65
    last: 024-6a.1
    opening: 庶士庶人
    translation: '31'
    vernacular: 一般的小吏和平民沒有廟，親人死了就稱為鬼。
  - first: 024-6a.2
    last: 024-7a.1
    opening: 王為群姓
    translation: '34'
    vernacular: 天子為天下百姓立的社，叫大社。天子為自己立的社，叫王社。諸侯為國中百姓立的社，叫國社。諸侯為自己立的社，叫侯社。大夫以下的人，聚居成群而共同立的社，叫置社。
    readings:
      - {lemma: 為, context: 為群, pinyin: wèi}
      - {lemma: 大, context: 大社, pinyin: tài}
      - {lemma: 為, context: 王自為, pinyin: wèi}
      - {lemma: 為, context: 為百, pinyin: wèi}
      - {lemma: 為, context: 侯自為, pinyin: wèi}
  - first: 024-7a.2
    last: 024-7a.10
    opening: 王為群姓
    translation: '37'
    vernacular: 天子為天下百姓設立七種祭祀：祭掌管壽命的司命，祭居室之神中霤，祭國門之神，祭道路之神，祭沒有後代的古帝王之鬼，祭戶神，祭灶神。天子也為自己設立這七種祭祀。
    readings:
      - {lemma: 為, context: 為群, pinyin: wèi}
      - {lemma: 為, context: 為立, pinyin: wèi}
  - first: 024-7a.11
    last: 024-7a.17
    opening: 諸侯為國
    translation: '40'
    vernacular: 諸侯為國家設立五種祭祀：祭司命，祭中霤，祭國門之神，祭道路之神，祭沒有後代的古諸侯之鬼。諸侯也為自己設立這五種祭祀。
    readings:
      - {lemma: 為, context: 為國, pinyin: wèi}
      - {lemma: 為, context: 為立, pinyin: wèi}
  - first: 024-7a.18
    last: 024-7a.21
    opening: 大夫立三
    translation: '43'
    vernacular: 大夫設立三種祭祀：祭沒有後代的古大夫之鬼，祭門神，祭路神。
  - first: 024-7a.22
    last: 024-7a.24
    opening: 適士立二
    translation: '46'
    vernacular: 上士設立兩種祭祀：一是祭門神，一是祭路神。
  - first: 024-7a.25
    last: 024-8a.1
    opening: 庶士庶人
    translation: '49'
    vernacular: 一般的小吏和平民只設立一種祭祀，有的祭戶神，有的祭灶神。
  - first: 024-8a.2
    last: 024-8a.7
    opening: 王下祭殤
    translation: '52'
    vernacular: 天子往下祭祀未成年而死的子孫，共有五代：嫡子、嫡孫、嫡曾孫、嫡玄孫，以及玄孫的嫡子。
    readings:
      - {lemma: 適, context: 適曾, pinyin: dí}
      - {lemma: 適, context: 適玄, pinyin: dí}
      - {lemma: 適, context: 適來, pinyin: dí}
  - first: 024-8a.8
    last: 024-9a.1
    opening: 諸侯下祭
    translation: '55'
    vernacular: 諸侯往下祭三代；大夫往下祭兩代；上士和平民，只祭到夭折的嫡子為止。
  - first: 024-9a.2
    last: 024-9a.43
    opening: 夫聖王之
    translation: '58'
    vernacular: 聖王制定祭祀的原則是：把好法度推行到百姓中的，就祭祀他；為公事盡力而死的，就祭祀他；以辛勞安定國家的，就祭祀他；能抵禦大災害的，就祭祀他；能抗拒大禍患的，就祭祀他。所以厲山氏擁有天下的時候，他的兒子叫農，能種植各種穀物；夏朝衰落以後，周人的祖先棄繼承了他的事業，因此把他們當作穀神來祭祀。共工氏稱霸九州的時候，他的兒子叫后土，能平治九州的土地，因此把他當作社神來祭祀。帝嚳能排定星辰運行的次序，讓民眾明白時令；堯能公平行賞，依法用刑，最後依道義讓位；舜為眾人的事操勞，死在野外。鯀堵塞洪水不成，被流放而死，禹能完成鯀的事業。黃帝給各種事物定下名稱，使百姓明白分際，供給財用，顓頊能繼續他的事業。契做司徒，使百姓受到教化；冥盡力於水官的職守，死在水中。湯用寬厚治理百姓，除去暴政；文王用文治，武王用武功，消除了百姓的災難。這些都是對百姓有功業的人。至於日月、星辰，是百姓所仰望的；山林、河谷、丘陵，是百姓取得財物用品的地方。不屬於這幾類的，就不列入祭祀的典冊。
    readings:
      - {lemma: 夫, context: 夫聖, pinyin: fú}
      - {lemma: 菑, context: 菑則, pinyin: zāi, reason: {zh: 通「災」, en: 'For 災: disaster'}}
      - {lemma: 衰, pinyin: shuāi}
      - {lemma: 鄣, pinyin: zhàng, reason: {zh: 通「障」, en: 'For 障: to dam'}}
      - {lemma: 菑, context: 菑此, pinyin: zāi, reason: {zh: 通「災」, en: 'For 災: disaster'}}
      - {lemma: 夫, context: 夫日, pinyin: fú}
    variants:
      - lemma: 菑
        context: 菑則
        kind: textual
        text: 災
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記下文或作「災」，可見「菑」是災害，不是新開的田。
          en: The Shiwen notes the spelling 災 further on, showing that 菑 means disaster here and not newly cleared land.
      - lemma: 厲
        kind: textual
        text: 列
        witness: jingdian-shiwen
        note:
          zh: 《釋文》指出《左傳》作「列山」，兩字音近，指同一位古帝。
          en: The Shiwen notes that the Zuo Tradition calls the same ancient ruler Lieshan, a near homophone.
