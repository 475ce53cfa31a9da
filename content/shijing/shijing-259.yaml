section: shijing-da-ya-dang
title: {zh: 崧高, en: Lofty Mountains}
aliases: [維嶽降神, 駿極于天, Song Gao]
author: {zh: 尹吉甫, en: Yin Jifu}
translationSource: corpus/shijing/shijing264.txt
introduction:
  zh: 周宣王把舅父申伯封到南方的謝邑，尹吉甫作詩送行，篇末自署其名。《毛詩序》的傳統說法認為意在讚美宣王能建國親侯。開頭說山嶽降神而生申伯，氣象宏大；中間一連串「王命」，把定宅、劃田、築城、備糧交代得十分周到。
  en: King Xuan sends his uncle, the Earl of Shen, to hold the south, and Yin Jifu signs this farewell poem. The Mao preface traditionally reads it as praise of the king. After a grand opening on mountain spirits, a series of royal orders arranges everything from walls to provisions.
anthology: 人們說，申伯是高山的神靈降生的。周王要他去鎮守南方，事事都替他想到了：派召伯先去選址築城，劃定田界，連路上的乾糧都備好；又賜他車馬和大圭，親自到郿地餞行，說：去吧，舅父，南方就交給你了。申伯進謝城那天，人人歡喜。吉甫作了這首詩，送給他上路。
corrections:
  - {segment: 025-59a.4, old: 神。, new: 神，, reason: Verse punctuation.}
  - {segment: 025-59a.6, old: 甫。, new: 甫，, reason: Verse punctuation.}
  - {segment: 025-60a.2, old: 伯。, new: 伯，, reason: Verse punctuation.}
  - {segment: 025-60a.6, old: 伯：, new: 伯，, reason: Verse punctuation.}
  - {segment: 025-61a.2, old: 伯：, new: 伯，, reason: Verse punctuation.}
  - {segment: 025-61a.6, old: 伯：, new: 伯，, reason: Verse punctuation.}
  - {segment: 025-61a.8, old: 御：, new: 御，, reason: Verse punctuation.}
  - {segment: 025-62a.7, old: 伯：, new: 伯。, reason: Verse punctuation.}
  - {segment: 025-63a.3, old: 馬：, new: 馬。, reason: Verse punctuation.}
  - {segment: 025-63a.8, old: 舅。, new: 舅，, reason: Verse punctuation.}
  - {segment: 025-64a.6, old: 伯：, new: 伯，, reason: Verse punctuation.}
  - {segment: 025-64a.7, old: 疆？, new: 疆。, reason: Verse punctuation.}
  - {segment: 025-65a.2, old: 番。, new: 番，, reason: Verse punctuation.}
  - {segment: 025-65a.5, old: 喜：, new: 喜，, reason: Verse punctuation.}
  - {segment: 025-65a.7, old: 伯？, new: 伯，, reason: Verse punctuation.}
translationCorrections:
  - {line: 26, old: neccessary, new: necessary, reason: Misspelling.}
paragraphs:
  - first: 025-59a.2
    last: 025-59a.9
    opening: 崧高維嶽
    lines:
      - {last: 025-59a.3, translation: 8-9}
      - {last: 025-59a.5, translation: 10-11}
      - {last: 025-59a.7, translation: 12-13}
      - {last: 025-59a.9, translation: 14-15}
    vernacular: 高大的是那山嶽，高峻得直到天上。山嶽降下神靈，生了甫侯和申伯。就是申伯和甫侯，是周朝的支柱。他們是各國的藩籬，把王的恩澤宣揚到四方。
    readings:
      - {lemma: 蕃, pinyin: fān, reason: {zh: 通「藩」, en: 'For 藩: a protective screen'}}
    variants:
      - lemma: 駿
        kind: textual
        text: 峻
        witness: liji-030
        note:
          zh: 《禮記·孔子閒居》引作「峻極于天」，「峻」是高，「駿」是它的借字。
          en: The Rites quotes 峻, “steep, high,” for which 駿 is a loan.
      - lemma: 蕃
        kind: textual
        text: 藩
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「藩」，即藩籬，可知「蕃」不是繁盛。
          en: The Kaowen’s old copy has 藩, “fence,” showing that 蕃 is not “flourishing” here.
  - first: 025-60a.2
    last: 025-60a.9
    opening: 亹亹申伯
    lines:
      - {last: 025-60a.3, translation: 20-21}
      - {last: 025-60a.5, translation: 22-23}
      - {last: 025-60a.7, translation: 24-25}
      - {last: 025-60a.9, translation: 26-27}
    vernacular: 勤勉的申伯，王要他繼承先人的事業。在謝地建立城邑，做南方各國的榜樣。王命令召伯，選定申伯的住處。建成這南方的邦國，讓他世世代代保持功業。
    variants:
      - lemma: 纘
        kind: textual
        text: 踐
        witness: shi-kao
        note:
          zh: 《詩攷》記韓詩作「王踐之事」，解「踐」為任用；毛詩的「纘」是繼承。
          en: The Shikao gives 踐, “to entrust,” for the Han school; Mao’s 纘 means to continue.
  - first: 025-61a.2
    last: 025-61a.9
    opening: 王命申伯
    lines:
      - {last: 025-61a.3, translation: 32-33}
      - {last: 025-61a.5, translation: 34-35}
      - {last: 025-61a.7, translation: 36-37}
      - {last: 025-61a.9, translation: 38-39}
    vernacular: 王命令申伯：「做南方各國的榜樣。依靠這些謝地的人，來修築你的城。」王命令召伯，劃定申伯的田地。王命令輔佐的官員，把申伯的家臣遷過去。
    variants:
      - lemma: 庸
        kind: textual
        text: 墉
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「墉」，即城牆，與毛傳相合；鄭玄則把「庸」解作功業。
          en: The Shiwen records 墉, “wall,” as Mao understands it. Zheng Xuan takes 庸 as “merit.”
  - first: 025-62a.2
    last: 025-62a.9
    opening: 申伯之功
    lines:
      - {last: 025-62a.3, translation: 44-45}
      - {last: 025-62a.5, translation: 46-47}
      - {last: 025-62a.7, translation: 48-49}
      - {last: 025-62a.9, translation: 50-51}
    vernacular: 申伯封地的工程，由召伯來經營。那城修築得很完善，寢殿宗廟都已建成。建成以後多麼壯麗，王便賞賜申伯。四匹公馬多麼雄壯，胸前的帶鉤多麼明亮。
    readings:
      - {lemma: 蹻蹻, pinyin: jué jué, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
  - first: 025-63a.2
    last: 025-63a.9
    opening: 王遣申伯
    lines:
      - {last: 025-63a.3, translation: 56-57}
      - {last: 025-63a.5, translation: 58-59}
      - {last: 025-63a.7, translation: 60-61}
      - {last: 025-63a.9, translation: 62-63}
    vernacular: 王送申伯上路，賜他大車和四匹馬。「我考慮過你的住處，沒有比南方更好的。賜給你大玉圭，作為你的國寶。去吧，王的舅父，好好守住南方的土地。」
    readings:
      - {lemma: 近, pinyin: jì, reason: {zh: 語助詞，舊注讀如「彼其之子」的「其」。, en: 'A particle, read in the old commentaries like the 其 of 彼其之子.'}}
  - first: 025-64a.2
    last: 025-64a.9
    opening: 申伯信邁
    lines:
      - {last: 025-64a.3, translation: 68-69}
      - {last: 025-64a.5, translation: 70-71}
      - {last: 025-64a.7, translation: 72-73}
      - {last: 025-64a.9, translation: 74-75}
    vernacular: 申伯果然啟程，王在郿地為他餞行。申伯回到南方，誠心歸向謝邑。王命令召伯，劃定申伯的疆界。儲備好他的糧食，使他能夠迅速上路。
    readings:
      - {lemma: 還, pinyin: xuán, reason: {zh: 通「旋」, en: 'For 旋: to return'}}
  - first: 025-65a.2
    last: 025-66a.1
    opening: 申伯番番
    lines:
      - {last: 025-65a.4, translation: 80-82}
      - {last: 025-65a.6, translation: 83-84}
      - {last: 025-66a.1, translation: 85-87}
    vernacular: 申伯多麼威武，已經進入謝邑，步卒和車夫浩浩蕩蕩。全國的人都歡喜，說你們有了好支柱。多麼顯赫的申伯，是王的大舅父，是文臣武將的榜樣。
    readings:
      - {lemma: 不, pinyin: pī, reason: {zh: 通「丕」, en: 'For 丕: greatly'}}
  - first: 025-66a.2
    last: 025-67a.1
    opening: 申伯之德
    lines:
      - {last: 025-66a.3, translation: 92-93}
      - {last: 025-66a.5, translation: 94-95}
      - {last: 025-66a.7, translation: 96-97}
      - {last: 025-67a.1, translation: 98-99}
    vernacular: 申伯的德行，溫和仁愛而又正直。他安撫這萬國，名聲傳遍四方。吉甫作了這首歌，這詩意義很深厚。它的曲調非常美好，拿來贈給申伯。
    variants:
      - lemma: 揉
        kind: textual
        text: 柔
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「柔」，是安撫；「揉」則有使之順服的意思。
          en: The Shiwen records 柔, “to soothe.” 揉 suggests bending them into shape.
