section: liji-meanings
title: {zh: 喪服四制, en: The Four Principles of Mourning}
aliases: [恩理節權, 高宗諒闇, Sang Fu Si Zhi]
translationSource: corpus/liji/liji049.txt
introduction:
  zh: 《禮記》的最後一篇，把繁複的喪服歸結為四條原則：恩情、義理、節制、權變，分別對應仁、義、禮、智。為父服喪出於恩，為君服喪出於義，哀痛要有期限，老病殘疾可以變通。「不以死傷生」一語，點出制禮的用心。
  en: 'The last chapter of the Rites reduces the intricate mourning system to four principles: affection, duty, restraint and adaptation, matched to benevolence, rightness, ritual and wisdom. Notice its humane limits: the old and sick are excused, and the dead must not be allowed to harm the living.'
anthology: 喪服的規矩雖多，道理只有四條。父親的恩情最深，所以喪服最重，這是恩；用事奉父親的心事奉國君，這是義。三天後要吃飯，三個月後可以洗頭，期滿那天彈一彈琴，告訴大家悲傷有個盡頭，不能為死者傷了活人，這是節制。駝背的不必袒臂，跛腳的不必頓足，年老有病的照常喝酒吃肉，這是變通。
retained:
  - {segment: 050-2a.16, text: 仁義禮智, reason: Edition difference; the sense is the same with 知.}
translationCorrections:
  - {line: 16, old: 'the, affection', new: the affection, reason: Transcription error.}
paragraphs:
  - first: 050-1a.3
    last: 050-2a.1
    opening: 凡禮之大
    translation: '4'
    vernacular: 禮的大原則，是體現天地，效法四季，仿照陰陽，順應人情，所以才叫做禮。詆毀禮的人，是不知道禮是從哪裡產生的。
    readings:
      - {lemma: 訾, pinyin: zǐ}
  - first: 050-2a.2
    last: 050-2a.5
    opening: 夫禮吉凶
    translation: '7'
    vernacular: 禮，吉禮和凶禮各有不同的做法，不能互相干擾，這是取法於陰陽。
    readings:
      - {lemma: 夫, pinyin: fú}
  - first: 050-2a.6
    last: 050-3a.1
    opening: 喪有四制
    translation: '10'
    vernacular: 喪服有四條原則，隨情況變化而採用適宜的，這是取法於四季。有恩情，有義理，有節制，有權變，這是取法於人情。恩情是仁，義理是義，節制是禮，權變是智。有了仁、義、禮、智，做人的道理就完備了。
    readings:
      - {lemma: 知, pinyin: zhì}
    variants:
      - lemma: 智
        kind: textual
        text: 知
        witness: siku-liji
        note:
          zh: 《四庫》本作「知」，與上句「權者知也」用字一致；「智」是後起的寫法。
          en: The Siku edition has 知, matching the previous sentence; 智 is the later graph for “wisdom.”
  - first: 050-3a.2
    last: 050-4a.1
    opening: 其恩厚者
    translation: '13'
    vernacular: 恩情深厚的，喪服就重；所以為父親服斬衰三年，這是依據恩情制定的。
    readings:
      - {lemma: 為, pinyin: wèi}
  - first: 050-4a.2
    last: 050-5a.1
    opening: 門內之治
    translation: '16'
    vernacular: 處理家門之內的事，恩情蓋過道義；處理家門之外的事，道義截斷恩情。拿事奉父親的態度來事奉君主，恭敬是相同的；敬重高貴的人，尊崇尊長，是道義中最重大的。所以為君主也服斬衰三年，這是依據道義制定的。
    readings:
      - {lemma: 為, pinyin: wèi}
  - first: 050-5a.2
    last: 050-5a.13
    opening: 三日而食
    translation: '19'
    vernacular: 親人死後三天就要進食，三個月就可以洗頭，滿一年就改戴練冠，哀傷消瘦不可以危及性命，這是不因死者而傷害生者。喪期不超過三年，粗麻喪服破了不再縫補，墳墓築成以後不再加土；大祥那天，彈奏沒有裝飾的琴，告訴百姓哀痛是有終了的；這是依據節制制定的。
    readings:
      - {lemma: 期, pinyin: jī}
    famousLines:
      - {lemma: 毀不滅性不以死傷生也, english: 'Grief must not waste a person to the point of death: the dead are not to harm the living.'}
  - first: 050-5a.14
    last: 050-6a.1
    opening: 資於事父
    translation: '22'
    vernacular: 拿事奉父親的態度來事奉母親，愛是相同的。但是天上沒有兩個太陽，地上沒有兩個君王，一國沒有兩個國君，一家沒有兩個最尊的人，都由一個來統領。所以父親在世，為母親只服齊衰一年，是表示沒有兩個最尊的人。
    readings:
      - {lemma: 為, pinyin: wèi}
      - {lemma: 期, pinyin: jī}
      - {lemma: 見, pinyin: xiàn}
  - first: 050-6a.2
    last: 050-7a.1
    opening: 杖者何也
    translation: '25'
    vernacular: 喪杖是做什麼的？本是給有爵位的人用的。國君死後第三天把喪杖授給嗣子，第五天授給大夫，第七天授給士。沒有爵位的人也用，有的說是「借給喪主用的」，有的說是「扶持病體的」；未成年的女子和男孩不用喪杖，因為他們還不至於哀傷成病。百官齊備，百物俱全，自己不用開口事情就能辦好的人，可以哀傷到要人攙扶才能起身；要自己開口事情才能辦好的人，只能哀傷到拄著杖起身；要親自動手事情才能辦好的人，只是滿面塵垢罷了。禿頭的不梳喪髻，駝背的不袒露，跛腳的不頓足，年老有病的不停止喝酒吃肉。以上這八種情形，是依據權變制定的。
    readings:
      - {lemma: 擔, pinyin: shàn, reason: {zh: 通「贍」, en: 'For 贍: to lend support'}}
  - first: 050-7a.2
    last: 050-7a.13
    opening: 始死三日
    translation: '28'
    vernacular: 親人剛死，三天哭泣不停，三個月不脫衣帶，滿一年仍然悲哀，到第三年還有憂傷；這是恩情的表現逐漸減輕。聖人順著這種減輕來制定節度，這就是喪期定為三年的緣故。賢德的人不可以超過，不賢的人不可以達不到，這是喪禮中適中而不變的標準，是歷代君王一貫實行的。
    readings:
      - {lemma: 解, pinyin: xiè, reason: {zh: 通「懈」, en: 'For 懈: to slacken'}}
      - {lemma: 期, pinyin: jī}
      - {lemma: 殺, context: 殺也, pinyin: shài}
      - {lemma: 殺, context: 殺以, pinyin: shài}
  - first: 050-7a.14
    last: 050-7a.40
    opening: 書曰高宗
    translation: '31'
    vernacular: 《書》說：「高宗住在守喪的草廬裡，三年不說話。」這是稱讚他；可是做君王的沒有不行這個禮的。為什麼單單稱讚他呢？回答說：高宗就是武丁。武丁是殷代的賢王。他繼承王位，守喪時慈愛善良；在那個時候，殷朝衰落了又復興，禮廢弛了又振起，所以稱讚他。因為稱讚他，所以記載在《書》中來推崇他，因此稱他為高宗。三年之喪，國君不說話，《書》說：「高宗住在守喪的草廬裡，三年不說話」，說的就是這個。然而又有「說話不加文飾」的說法，那是指臣下而言的。
    readings:
      - {lemma: 闇, context: 曰高宗諒闇, pinyin: ān, reason: {zh: 通「庵」, en: 'For 庵: mourning hut'}}
      - {lemma: 衰, pinyin: shuāi}
      - {lemma: 闇, context: 云高宗諒闇, pinyin: ān, reason: {zh: 通「庵」, en: 'For 庵: mourning hut'}}
  - first: 050-7a.41
    last: 050-8a.1
    opening: 禮斬衰之
    translation: '34'
    vernacular: 按照禮：服斬衰的人，只應聲而不答話；服齊衰的人，只答話而不主動說話；服大功的人，可以說話而不議論；服緦麻、小功的人，可以議論而不談到娛樂的事。為父母守喪，穿喪服，戴喪冠，用麻繩做冠纓，穿草鞋；三天以後喝粥，三個月以後洗頭，滿一年、到第十三個月改戴練冠，到第三年舉行大祥祭。
    readings:
      - {lemma: 唯, pinyin: wěi}
      - {lemma: 樂, pinyin: lè}
      - {lemma: 期, pinyin: jī}
  - first: 050-8a.2
    last: 050-8a.9
    opening: 比終茲三
    translation: '37'
    vernacular: 等到走完這三個階段，是仁者，就可以從中看出他的愛心；是智者，就可以從中看出他的明理；是強者，就可以從中看出他的意志。用禮來辦理喪事，用義來端正它，是不是孝順的兒子、恭順的弟弟、貞節的婦人，就都可以看出來了。
    readings:
      - {lemma: 比, pinyin: bì}
      - {lemma: 知, pinyin: zhì}
      - {lemma: 弟, context: 子弟, pinyin: tì}
    variants:
      - lemma: 知
        kind: textual
        text: 智
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「智」，可見這裡的「知者」是有智慧的人。
          en: The Shiwen records 智, showing that the wise are meant.
