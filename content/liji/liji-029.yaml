section: liji-discourses
title: {zh: 仲尼燕居, en: Confucius at Home}
aliases: [言而履之, Zhong Ni Yan Ju]
translationSource: corpus/liji/liji028.txt
introduction:
  zh: 孔子閒居，子張、子貢、子游陪侍，話題轉到了禮。孔子說禮是用來「制中」的，治國無禮就像盲人沒有嚮導；又指出禮樂不只是鋪席獻酒、敲鐘擊鼓，說到做到就是禮，做得快樂就是樂。篇名取自開頭四字。
  en: 'Three disciples draw Confucius into a conversation on ritual. It sets the mean between too much and too little, he says, and a state without it is a blind man without a guide. He ends by looking past mats and bells: ritual is doing what you say.'
anthology: 孔子在家閒坐，和三個弟子談起了禮。他說，恭敬、勇敢都是好事，不合禮卻會變成粗野和莽撞；沒有禮，就像整夜在黑屋子裡找東西，手邊卻沒有火燭。子張追問怎樣用禮樂治國，孔子反問：你以為一定要擺席敬酒才叫禮，敲鐘打鼓才叫樂嗎？說了就去做，便是禮；做得心裡快樂，便是樂。三人聽完，眼前豁然一亮。
retained:
  - {segment: 029-5a.17, text: 作鍾鼓, reason: 鍾 is an old spelling of 鐘; editions differ.}
translationCorrections:
  - {line: 31, old: Zi-gong asked about government, new: Zi-zhang asked about government, reason: Transcription error.}
paragraphs:
  - first: 029-1a.3
    last: 029-2a.1
    opening: 仲尼燕居
    translation: '4'
    vernacular: 仲尼在家閒坐，子張、子貢、言游陪侍，隨意談論，說到了禮。孔子說：「坐下！你們三個人，我來給你們講講禮，讓你們能依禮周旋，無處不合宜。」子貢離開坐席回答說：「請問是怎樣的？」孔子說：「敬而不合禮，叫做粗野；恭而不合禮，叫做巧言討好；勇而不合禮，叫做悖逆。」孔子又說：「巧言討好會混淆了真正的慈愛仁厚。」
    readings:
      - {lemma: 女, context: 女三, pinyin: rǔ}
      - {lemma: 女, context: 女以, pinyin: rǔ}
      - {lemma: 中, context: 敬而不中, pinyin: zhòng}
      - {lemma: 中, context: 恭而不中, pinyin: zhòng}
      - {lemma: 中, context: 勇而不中, pinyin: zhòng}
    variants:
      - lemma: 女
        context: 女三
        kind: textual
        text: 汝
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「汝」，可見「女」是「你們」，不是女子。
          en: The Shiwen records 汝, showing that 女 means “you.”
  - first: 029-2a.2
    last: 029-3a.1
    opening: 子曰師爾
    translation: '7'
    vernacular: 孔子說：「師，你做得過頭；而商呢，又做得不夠。子產好像是眾人的母親，能餵養他們，卻不能教導他們。」子貢離開坐席回答說：「請問要靠什麼來做到適中呢？」孔子說：「禮啊，禮！禮就是用來使人適中的。」
    readings:
      - {lemma: 食, pinyin: sì}
      - {lemma: 夫, pinyin: fú}
  - first: 029-3a.2
    last: 029-3a.19
    opening: 子貢退言
    translation: '10'
    vernacular: 子貢退下，言游上前說：「請問禮是不是整治壞的、保全好的呢？」孔子說：「是的。」言游問：「那麼是怎樣做的呢？」孔子說：「郊祭、社祭的意義，是對鬼神表示仁愛；嘗祭、禘祭的禮，是對歷代祖先表示仁愛；饋食、設奠的禮，是對死者表示仁愛；鄉射、鄉飲酒的禮，是對鄉里的人表示仁愛；食禮、饗禮，是對賓客表示仁愛。」
    readings:
      - {lemma: 與, pinyin: yú}
      - {lemma: 食, pinyin: sì}
  - first: 029-3a.20
    last: 029-3a.47
    opening: 子曰明乎
    translation: '13'
    vernacular: 孔子說：「明白了郊祭、社祭的意義和嘗祭、禘祭的禮，治理國家大概就像指著手掌給人看那樣容易吧！所以日常起居有了禮，長幼就分辨清楚了。家門之內有了禮，父、子、孫三代就和睦了。朝廷上有了禮，官職爵位就有次序了。田獵有了禮，軍事就熟練了。軍隊有了禮，戰功就能建立了。因此房屋合乎尺度，量器和鼎合乎形制，滋味合乎時令，音樂合乎節奏，車輛合乎規格，鬼神得到應有的祭享，喪事表達出應有的哀痛，辯論談說切合它的類別，官吏各有職分，政事得以施行；把禮用在自己身上，施行在眼前，眾人的一切舉動就都恰當了。」
    readings:
      - {lemma: 量, pinyin: liàng}
      - {lemma: 說, pinyin: shuō}
      - {lemma: 錯, pinyin: cù}
    variants:
      - lemma: 錯
        kind: textual
        text: 措
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「措」，是放置、施行的意思，與錯誤無關。
          en: The Shiwen records 措, “put in place”; the word has nothing to do with error.
  - first: 029-3a.48
    last: 029-4a.1
    opening: 子曰禮者
    translation: '16'
    vernacular: 孔子說：「禮是什麼呢？就是做事的條理。君子有那件事，就必定有處理那件事的條理。治理國家而沒有禮，就好比盲人沒有攙扶的人吧？茫茫然能往哪裡去呢？又好比整夜在暗室裡找東西，沒有火燭能看見什麼？如果沒有禮，手腳就不知往哪裡放，耳目就不知往哪裡用，進退揖讓就沒有規矩。因此，這樣過日子，長幼就失去分別；在家門之內，三代人就失去和睦；在朝廷上，官職爵位就失去次序；在田獵中，軍事就失去謀劃；在軍隊裡，作戰就失去節制；房屋不合尺度；量器和鼎不合形制；滋味不合時令；音樂不合節奏；車輛不合規格；鬼神得不到應有的祭享；喪事表達不出應有的哀痛；辯論談說不切合類別；官吏失去職分；政事不能施行；用在自己身上，施行在眼前，眾人的一切舉動就都不恰當。這樣，就無法倡導眾人、使他們融洽了。」
    readings:
      - {lemma: 相, pinyin: xiàng}
      - {lemma: 與, pinyin: yú}
      - {lemma: 錯, context: 錯耳, pinyin: cù}
      - {lemma: 量, pinyin: liàng}
      - {lemma: 說, pinyin: shuō}
      - {lemma: 錯, context: 錯於, pinyin: cù}
  - first: 029-4a.2
    last: 029-4a.39
    opening: 子曰慎聽
    translation: '19'
    vernacular: 孔子說：「仔細聽著！你們三個人，我告訴你們，禮還有九項，其中大饗之禮佔了四項。如果懂得這些，即使是在田野裡耕作的人，照著去做，也就是聖人了。兩國國君相見，作揖謙讓而進門，進門時懸掛的鐘磬就奏響。作揖謙讓而登堂，登上堂，樂曲正好結束。堂下用管吹奏《象》，跳起《武》舞，執籥的《夏》舞也依次進行。陳列豆和俎，依次行禮奏樂，百官齊備。這樣，君子就從中體會到仁愛了。行走轉圈合乎圓規，轉彎合乎曲尺，車鈴的聲音合乎《采齊》的節拍，客人出門時奏《雍》，撤席時奏《振羽》。所以君子沒有一件事不在禮中。進門時敲鐘，表示情意。登堂唱《清廟》，表示德行。堂下用管吹奏《象》，表示功業。所以古代的君子，不必親口交談，用禮樂互相示意就行了。」
    readings:
      - {lemma: 女, context: 女三, pinyin: rǔ}
      - {lemma: 縣, pinyin: xuán}
      - {lemma: 中, context: 中規, pinyin: zhòng}
      - {lemma: 還, pinyin: xuán}
      - {lemma: 中, context: 中矩, pinyin: zhòng}
      - {lemma: 中, context: 中采, pinyin: zhòng}
      - {lemma: 齊, pinyin: cí, reason: {zh: 通「薺」, en: 'For 薺: name of a tune'}}
    variants:
      - lemma: 齊
        kind: textual
        text: 薺
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「薺」，即《周禮》所載的樂章《采薺》。
          en: The Shiwen records 薺, the spelling that the Rites of Zhou uses for this tune.
  - first: 029-4a.40
    last: 029-4a.52
    opening: 子曰禮也
    translation: '22'
    vernacular: 孔子說：「禮，就是條理；樂，就是節制。君子沒有條理就不行動，沒有節制就不做事。不懂得詩，行禮就會出錯；不懂得樂，行禮就單調無文；德行淺薄，行禮就只是空架子。」
    readings:
      - {lemma: 繆, pinyin: miù}
  - first: 029-4a.53
    last: 029-4a.57
    opening: 子曰制度
    translation: '25'
    vernacular: 孔子說：「各種制度都在禮之中，各種儀文都在禮之中，可是實行它，大概還在於人吧？」
  - first: 029-4a.58
    last: 029-5a.1
    opening: 子貢越席
    translation: '28'
    vernacular: 子貢離開坐席回答說：「請問夔對於禮大概是不通的吧？」孔子說：「你說的是那位古人嗎？他是古時候的人。通曉禮而不通曉樂，叫做質樸；通曉樂而不通曉禮，叫做偏頗。夔通曉樂，對禮卻不那麼通曉，所以傳下這樣的名聲，不過他畢竟是古代的賢人。」
    readings:
      - {lemma: 與, context: 與子, pinyin: yú}
      - {lemma: 與, context: 與古, pinyin: yú}
      - {lemma: 夫, pinyin: fú}
  - first: 029-5a.2
    last: 029-5a.55
    opening: 子張問政
    translation: '31'
    vernacular: 子張問怎樣為政，孔子說：「師啊！上前來，我告訴你吧。君子明白了禮樂，拿來施行就是了。」子張又問。孔子說：「師，你以為一定要擺設几案、鋪上席子，登堂下堂，斟酒、獻酒、勸酒、回敬，然後才叫做禮嗎？你以為一定要在舞位上行進，舉起雉羽和籥，敲鐘擊鼓，然後才叫做樂嗎？說了就去實踐，就是禮。做了而感到快樂，就是樂。君子致力於這兩件事，面向南而治理天下，天下因此太平。諸侯都來朝見，萬事都合乎常理，百官沒有誰敢不盡職。禮興盛的地方，民眾就安定；禮廢棄的地方，民眾就混亂。即使只憑眼力建造的房屋，也有尊者所居的西南角和主人走的東階；坐席有上下，乘車有左右，走路有先後，站立有次序，這是自古以來的道理。房屋沒有西南角和東階的分別，堂上室內就亂了。坐席不分上下，席上就亂了。乘車不分左右，車上就亂了。走路不分先後，路上就亂了。站立沒有次序，位置就亂了。從前聖明的帝王和諸侯，分辨貴賤、長幼、遠近、男女、內外，使人不敢互相逾越，都是從這條路來的。」三位弟子聽了夫子這番話，心中豁然明亮，好像盲人睜開了眼睛。
    readings:
      - {lemma: 錯, pinyin: cù}
      - {lemma: 樂, context: 樂之, pinyin: lè}
      - {lemma: 夫, context: 夫是, pinyin: fú}
      - {lemma: 大, pinyin: tài}
    variants:
      - lemma: 奧
        context: 無奧
        kind: textual
        text: 隩
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記此字又作「隩」，指室中最尊的西南角。
          en: The Shiwen records 隩 for the southwest corner of a room, the place of honor.
    famousLines:
      - {lemma: 言而履之禮也行而樂之樂也, english: To do what you say is ritual; to take joy in what you do is music.}
