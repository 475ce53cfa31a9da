section: liji-discourses
title: {zh: 經解, en: Explaining the Classics}
aliases: [溫柔敦厚, 屬辭比事, 六經之教, Jing Jie]
translationSource: corpus/liji/liji026.txt
introduction:
  zh: 開篇評說《詩》《書》《樂》《易》《禮》《春秋》六種教化各自造就怎樣的人，又各有什麼流弊，是較早總論六經的文字，「溫柔敦厚」從此成為詩教的代稱。其後轉而論禮，把它比作秤、繩墨和防水的堤。
  en: This early survey of the six classics describes the character each one forms and the fault each can breed. Its phrase “gentle and sincere” became the motto of Chinese poetics. The rest turns to ritual, compared to a balance, a plumb line and a dike.
anthology: 孔子說，走進一個國家，看看那裡的人，就知道他們受過什麼教育：學《詩》的溫和厚道，學《書》的通達有遠見，學《禮》的恭敬節儉。不過厚道過了頭會變得愚笨，講禮過了頭會變得繁瑣，學得深的人才沒有這些毛病。禮又像一道堤防，平日看不出用處，誰要是嫌它陳舊而拆掉，大水一來就後悔莫及了。
corrections:
  - {segment: 027-5a.10, old: 先, new: 生, reason: 'Received reading, as in siku-liji.'}
translationCorrections:
  - {line: 28, old: thousand 1i, new: thousand li, reason: Transcription error.}
  - {line: 4, old: in connexion. with, new: in connexion with, reason: Transcription error.}
  - {line: 19, old: government Of the, new: government of the, reason: Transcription error.}
paragraphs:
  - first: 027-1a.3
    last: 027-1a.30
    opening: 孔子曰入
    translation: '4'
    vernacular: 孔子說：「進入一個國家，就可以知道那裡的教化。那裡的人如果溫和柔順、樸實厚道，是受了《詩》的教化；通達明理、了解遠古，是受了《書》的教化；胸懷寬廣、平易善良，是受了《樂》的教化；純潔沉靜、思慮精微，是受了《易》的教化；恭順節儉、莊重敬慎，是受了《禮》的教化；善於連綴文辭、排比史事，是受了《春秋》的教化。《詩》教的流弊是愚鈍；《書》教的流弊是言過其實；《樂》教的流弊是奢侈；《易》教的流弊是傷害正道；《禮》教的流弊是繁瑣；《春秋》教的流弊是犯上作亂。
    famousLines:
      - {lemma: 溫柔敦厚詩教也, english: Gentleness and sincerity are the teaching of the Songs.}
  - first: 027-1a.31
    last: 027-2a.1
    opening: 其為人也
    translation: '7'
    vernacular: 那裡的人如果溫和厚道而不愚鈍，就是深通《詩》的了。通達知遠而不言過其實，就是深通《書》的了。寬廣平易而不奢侈，就是深通《樂》的了。沉靜精微而不傷害正道，就是深通《易》的了。恭儉莊敬而不繁瑣，就是深通《禮》的了。善於連綴文辭、排比史事而不作亂，就是深通《春秋》的了。」
  - first: 027-2a.2
    last: 027-2a.25
    opening: 天子者與
    translation: '10'
    vernacular: 天子，是和天、地並列為三的。所以他的德行配得上天地，普遍地造福萬物，和日月一樣光明，光明照耀四海，連微小的地方也不遺漏。他在朝廷上，講的是仁、聖、禮、義的條理；閒居時，聽的是《雅》《頌》的音樂；走路時，有佩玉的聲音；登車時，有車鈴的聲音。起居有禮節，進退有法度，百官各得其所，萬事各有次序。《詩》說：「那善良的君子，他的儀容沒有差錯。他的儀容沒有差錯，就能匡正四方各國。」說的就是這個。
    readings:
      - {lemma: 參, pinyin: sān}
  - first: 027-2a.26
    last: 027-3a.1
    opening: 發號出令
    translation: '13'
    vernacular: 發號施令而百姓喜悅，叫做和。上下互相親愛，叫做仁。百姓不必開口要求，就能得到想要的東西，叫做信。除去天地間的禍害，叫做義。義和信，和與仁，是成就霸業、王業的工具。有治理百姓的心意，卻沒有這些工具，就不能成功。
    readings:
      - {lemma: 王, pinyin: wàng}
  - first: 027-3a.2
    last: 027-3a.14
    opening: 禮之於正
    translation: '16'
    vernacular: 禮對於治理國家，就像秤對於輕重，墨線對於曲直，圓規和曲尺對於方圓。所以秤確實掛在那裡，就不能在輕重上騙人；墨線確實拉在那裡，就不能在曲直上騙人；圓規曲尺確實擺在那裡，就不能在方圓上騙人；君子明察禮義，別人就不能用奸詐來蒙蔽他。
    readings:
      - {lemma: 縣, pinyin: xuán}
  - first: 027-3a.15
    last: 027-4a.1
    opening: 是故隆禮
    translation: '19'
    vernacular: 所以尊崇禮、遵循禮的，叫做有道的士；不尊崇禮、不遵循禮的，叫做無道的人。禮就是恭敬謙讓之道。所以用它奉事宗廟，就恭敬；用它進入朝廷，貴賤就各有位置；用它處理家庭，父子就親愛，兄弟就和睦；用它處在鄉里，長幼就有次序。孔子說：「使在上者安穩，把百姓治理好，沒有比禮更好的了。」說的就是這個。
  - first: 027-4a.2
    last: 027-5a.1
    opening: 故朝覲之
    translation: '22'
    vernacular: 所以朝覲的禮，是用來表明君臣大義的。聘問的禮，是用來使諸侯互相尊敬的。喪葬祭祀的禮，是用來表明做臣、做子的恩情的。鄉飲酒的禮，是用來表明長幼次序的。婚姻的禮，是用來表明男女分別的。禮禁止禍亂發生的根源，就像堤防擋住水的來路。所以認為舊堤防沒有用而把它毀掉的，必定遭到水災；認為舊禮沒有用而把它廢除的，必定遭到禍亂。
    readings:
      - {lemma: 夫, pinyin: fú}
    variants:
      - lemma: 坊
        context: 坊止
        kind: textual
        text: 防
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「防」，「坊」在這裡就是堤防。
          en: The Shiwen records 防, confirming that 坊 here is a dike.
  - first: 027-5a.2
    last: 027-6a.1
    opening: 故昏姻之
    translation: '25'
    vernacular: 所以婚姻的禮廢棄了，夫婦相處就困苦，淫亂邪僻的罪行就多了。鄉飲酒的禮廢棄了，長幼的次序就喪失，爭鬥的官司就頻繁了。喪葬祭祀的禮廢棄了，做臣、做子的恩情就淡薄，背棄死者、忘記生者的人就多了。聘問朝覲的禮廢棄了，君臣的名位就喪失，諸侯的行為就惡劣，背叛、侵凌的禍害就發生了。
    readings:
      - {lemma: 辟, pinyin: pì}
  - first: 027-6a.2
    last: 027-6a.10
    opening: 故禮之教
    translation: '28'
    vernacular: 所以禮的教化是隱微的，它在邪惡還沒有成形時就加以制止，使人一天天趨向善良、遠離罪過，而自己並不覺察。因此先王尊崇它。《易》說：「君子在開頭就要謹慎，起初只差一絲一毫，結果會錯到千里之遠。」說的就是這個。
    readings:
      - {lemma: 遠, pinyin: yuàn}
      - {lemma: 氂, pinyin: lí, reason: {zh: 通「釐」, en: 'For 釐: a tiny measure'}}
      - {lemma: 繆, pinyin: miù}
    variants:
      - lemma: 豪
        kind: textual
        text: 毫
        witness: jingdian-shiwen
        note:
          zh: 《釋文》指出本字應作「毫」，指細毛，借為極小的長度。
          en: The Shiwen gives 毫, a fine hair, as the proper graph for this tiny measure.
      - lemma: 氂
        kind: textual
        text: 釐
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「釐」，即今天「毫釐」的寫法。
          en: The Shiwen records 釐, the spelling used in the proverb today.
    famousLines:
      - {lemma: 君子慎始差若豪氂繆以千里, english: 'The gentleman is careful at the start: a slip of a hair’s breadth ends a thousand li astray.'}
