section: liji-origins
title: {zh: 禮運·大同, en: Great Unity and Lesser Prosperity}
aliases: [大同, 小康, 大道之行也, 禮運大同篇, 天下為公, 選賢與能, 講信修睦, Li Yun Da Tong]
translationSource: corpus/liji/liji009.txt
introduction:
  zh: 這是《禮運》的開篇，借孔子在蜡祭之後的一聲歎息，對照兩種社會：「天下為公」的大同，與「天下為家」、靠禮義維持的小康。前者是嚮往，後者是三代聖王所能做到的。近代康有為、孫中山都從這裡汲取理想，「小康」一詞也沿用至今。
  en: A sigh after the year-end sacrifice leads Confucius to contrast two societies. In Great Unity the world belongs to all; in Lesser Prosperity it belongs to families and needs ritual to hold it together. This opening of the “Evolution of Ritual” inspired Kang Youwei and Sun Yat-sen, and both terms remain in political use.
anthology: 孔子曾嚮往這樣一個世界：天下屬於所有的人，有德有才的被推舉出來辦事。人們疼愛的不只是自家的父母兒女，老人能安度晚年，孩子能平安長大，孤苦殘疾的都有人照料。誰都願意出力，卻不只為自己；夜裡連大門也不必關。後來天下成了一家的私產，才需要城牆，需要禮義。做得好的，也只能算是小康。
translationCorrections:
  - {line: 4, old: the Ji sacrifice, new: the Zha sacrifice, reason: Transcription error.}
paragraphs:
  - first: 009-1a.3
    last: 009-1a.37
    opening: 昔者仲尼
    translation: '4'
    vernacular: 從前仲尼作為賓客參加魯國年終的蜡祭，祭事完畢，出來在宮門的樓臺上遊覽，長長地歎了口氣。仲尼歎息，大概是為魯國而歎。言偃在旁邊，問道：「老師為什麼歎息？」孔子說：「大道通行的時代，和夏商周三代英明的君主在位的時代，我都沒有趕上，可是心裡一直嚮往。大道通行的時代，天下是大家共有的。選拔賢德的人，推舉有才能的人，講求誠信，培養和睦。所以人們不只是親愛自己的父母，不只是疼愛自己的子女，使老年人能終其天年，壯年人能發揮作用，幼年人能得到撫育，無妻的、無夫的、無父的、無子的和殘廢有病的人，都能得到供養。男子有自己的職分，女子有自己的歸宿。財物，人們厭惡它被丟棄在地上，卻不一定要收藏在自己家裡；力氣，人們厭惡它不從自己身上使出來，卻不一定是為了自己。因此陰謀被遏止而不會產生，偷盜、作亂、害人的事不會發生，所以外面的大門也不用關閉。這就叫做大同。」
    readings:
      - {lemma: 與, context: 與於, pinyin: yù}
      - {lemma: 觀, pinyin: guàn}
      - {lemma: 與, context: 與能, pinyin: jǔ, reason: {zh: 通「舉」, en: 'For 舉: to promote'}}
      - {lemma: 分, pinyin: fèn}
      - {lemma: 惡, context: 貨惡, pinyin: wù}
      - {lemma: 惡, context: 力惡, pinyin: wù}
      - {lemma: 為, context: 為己, pinyin: wèi}
    variants:
      - lemma: 蜡
        kind: textual
        text: 䄍
        witness: jingdian-shiwen
        note:
          zh: 《字林》把「蜡」寫作「䄍」，從示，表明是年終合祭百神的祭名。
          en: The Zilin writes 䄍, with the altar radical, marking the word as the name of the year-end sacrifice.
    famousLines:
      - {lemma: 大道之行也天下為公, english: 'When the Great Way prevailed, the world belonged to all.'}
      - {lemma: 選賢與能講信脩睦, english: 'They chose the worthy, promoted the able, kept good faith and cultivated harmony.'}
      - {lemma: 使老有所終壯有所用幼有所長, english: 'The old could live out their days, the strong had work, and the young could grow up.'}
  - first: 009-1a.38
    last: 009-2a.1
    opening: 今大道既
    translation: '7'
    vernacular: 「如今大道已經隱沒，天下成了一家的私產，人們各自親愛自己的父母，各自疼愛自己的子女，財物和力氣都為了自己。君主把父傳子、兄傳弟當作禮法，把城郭和護城河當作防守的憑藉，把禮義當作綱紀，用來端正君臣的名分，加深父子的感情，使兄弟和睦，使夫妻和諧，用來設立制度，劃分田地住宅，尊重勇敢和有智謀的人，把建功立業當作為自己謀利。所以陰謀因此產生，戰爭也由此興起。禹、湯、文王、武王、成王、周公，就是在這種情形下用禮義治國的傑出人物。這六位君子，沒有一個不謹慎地奉行禮。他們用禮來表明道義，成全誠信，揭露過錯，以仁愛為典範，提倡謙讓，向人民顯示有一定的常規。如果有不這樣做的，即使有權有勢也要被罷免，眾人都把他看作禍害。這就叫做小康。」
    readings:
      - {lemma: 為, context: 力為, pinyin: wèi}
      - {lemma: 知, pinyin: zhì}
      - {lemma: 為, context: 功為, pinyin: wèi}
      - {lemma: 埶, pinyin: shì, reason: {zh: 通「勢」, en: 'For 勢: power'}}
    variants:
      - lemma: 埶
        kind: textual
        text: 勢
        witness: jingdian-shiwen
        note:
          zh: 別本作「勢」，「埶」是它的古字，指權勢地位。
          en: Another copy has 勢, of which 埶 is the old form; it means a position of power.
