section: shijing-da-ya-wen-wang
title: {zh: 文王, en: King Wen}
aliases: [周雖舊邦, 其命維新, 天命靡常, 自求多福, 無聲無臭, Wen Wang]
author: {zh: 周公（舊說）, en: The Duke of Zhou (traditional attribution)}
translationSource: corpus/shijing/shijing240.txt
introduction:
  zh: 《大雅》的首篇，頌揚文王受天命興周，並告誡後人以殷為鑒。《毛詩序》的傳統說法是「文王受命作周」，相傳為周公所作。殷人穿著舊禮服來周京助祭，是「天命靡常」最直觀的證據；各章首尾蟬聯，讀來莊重綿密。
  en: The first of the Greater Odes tells how King Wen received the Mandate, as the Mao preface traditionally puts it, and warns that it can be lost. The proof is the Shang nobles now serving at Zhou sacrifices in their old robes. Each stanza picks up words from the last.
anthology: 周是個古老的邦國，它得到天命卻是新近的事，這全靠文王的勤勉。看看來京城助祭的那些殷人吧，他們還戴著殷的禮帽，祖上也曾配得上上帝，如今卻成了周的臣子。可見天命不會永遠屬於誰。上天做事沒有聲音，也沒有氣味，猜是猜不到的；要想保住它，只有學文王的樣子。
corrections:
  - {segment: 023-3a.6, old: 顯？, new: 顯，, reason: Verse punctuation.}
  - {segment: 023-3a.7, old: 時？, new: 時。, reason: Verse punctuation.}
  - {segment: 023-4a.2, old: 王。, new: 王，, reason: Verse punctuation.}
  - {segment: 023-5a.1, old: 世？, new: 世。, reason: Verse punctuation.}
  - {segment: 023-5a.2, old: 顯？, new: 顯，, reason: Verse punctuation.}
  - {segment: 023-6a.2, old: 王。, new: 王，, reason: Verse punctuation.}
  - {segment: 023-6a.4, old: 命。, new: 命，, reason: Verse punctuation.}
  - {segment: 023-6a.7, old: 億？, new: 億。, reason: Verse punctuation.}
  - {segment: 023-8a.1, old: 祖？, new: 祖。, reason: Verse punctuation.}
  - {segment: 023-8a.3, old: 德？, new: 德。, reason: Verse punctuation.}
translationCorrections:
  - {line: 37, old: suppporters, new: supporters, reason: Misspelling.}
  - {line: 73, old: assessors fo God, new: assessors of God, reason: Transcription error.}
paragraphs:
  - first: 023-3a.2
    last: 023-4a.1
    opening: 文王在上
    lines:
      - {last: 023-3a.3, translation: 8-9}
      - {last: 023-3a.5, translation: 10-11}
      - {last: 023-3a.7, translation: 12-13}
      - {last: 023-4a.1, translation: 14-15}
    vernacular: 文王的神靈在上，啊，在天上多麼光明。周雖然是古老的邦國，它承受的天命卻是新的。周朝多麼顯赫，上帝的任命多麼合時。文王的神靈上下往來，常在上帝的左右。
    readings:
      - {lemma: 不, context: 不顯, pinyin: pī, reason: {zh: 通「丕」, en: 'For 丕: greatly'}}
      - {lemma: 不, context: 不時, pinyin: pī, reason: {zh: 通「丕」, en: 'For 丕: greatly'}}
    variants:
      - lemma: 維
        kind: textual
        text: 惟
        witness: liji-043
        note:
          zh: 《禮記·大學》引作「其命惟新」，「惟」「維」通用；後世「維新」一詞即出於此句。
          en: The Great Learning quotes 惟, interchangeable with 維. The later word for political reform comes from this line.
    famousLines:
      - {lemma: 周雖舊邦其命維新, english: 'Zhou is an old state, but its mandate is new.'}
  - first: 023-4a.2
    last: 023-5a.1
    opening: 亹亹文王
    lines:
      - {last: 023-4a.3, translation: 20-21}
      - {last: 023-4a.5, translation: 22-23}
      - {last: 023-4a.7, translation: 24-25}
      - {last: 023-5a.1, translation: 26-27}
    vernacular: 勤勉不倦的文王，美好的名聲永不止息。上帝厚賜周朝，施及文王的子孫。文王的子孫，嫡系旁支百代相傳。所有周朝的臣子，也世世代代顯貴。
    readings:
      - {lemma: 聞, pinyin: wèn}
      - {lemma: 不, context: 不顯, pinyin: pī, reason: {zh: 通「丕」, en: 'For 丕: greatly'}}
  - first: 023-5a.2
    last: 023-5a.9
    opening: 世之不顯
    lines:
      - {last: 023-5a.3, translation: 32-33}
      - {last: 023-5a.5, translation: 34-35}
      - {last: 023-5a.7, translation: 36-37}
      - {last: 023-5a.9, translation: 38-39}
    vernacular: 世世代代顯貴，他們的謀劃恭敬謹慎。眾多美好的賢士，生在這個王國。王國能夠生出他們，他們是周朝的骨幹。有這濟濟一堂的賢士，文王因此安寧。
    readings:
      - {lemma: 不, pinyin: pī, reason: {zh: 通「丕」, en: 'For 丕: greatly'}}
  - first: 023-6a.2
    last: 023-7a.1
    opening: 穆穆文王
    lines:
      - {last: 023-6a.3, translation: 44-45}
      - {last: 023-6a.5, translation: 46-47}
      - {last: 023-6a.7, translation: 48-49}
      - {last: 023-7a.1, translation: 50-51}
    vernacular: 莊重的文王，啊，始終光明而恭敬。偉大啊，天命，使商的子孫歸周所有。商的子孫，數目不止十萬。上帝既已下令，他們就向周臣服。
    readings:
      - {lemma: 於, pinyin: wū}
  - first: 023-7a.2
    last: 023-8a.1
    opening: 侯服于周
    lines:
      - {last: 023-7a.3, translation: 56-57}
      - {last: 023-7a.5, translation: 58-59}
      - {last: 023-7a.7, translation: 60-61}
      - {last: 023-8a.1, translation: 62-63}
    vernacular: 他們向周臣服，可見天命不是固定不變的。殷的臣子俊美敏捷，來到周京行灌酒助祭的禮。他們行灌酒的禮，還穿著繡斧紋的下裳，戴著殷的禮帽。王所進用的臣子們，怎能不追念你們的祖先？
  - first: 023-8a.2
    last: 023-9a.1
    opening: 無念爾祖
    lines:
      - {last: 023-8a.3, translation: 68-69}
      - {last: 023-8a.5, translation: 70-71}
      - {last: 023-8a.7, translation: 72-73}
      - {last: 023-9a.1, translation: 74-75}
    vernacular: 怎能不追念你們的祖先？要修養自己的德行。永遠與天命相配，靠自己求得多福。殷還沒有失去民眾的時候，也能夠配得上上帝。應該以殷為鑒戒，偉大的天命不容易保持。
    variants:
      - lemma: 駿
        kind: textual
        text: 峻
        witness: shi-kao
        note:
          zh: 《詩攷》記《禮記》引作「峻命不易」，「峻」「駿」都是大的意思。
          en: The Shikao records 峻 from the Rites; both words describe the Mandate as great.
    famousLines:
      - {lemma: 永言配命自求多福, english: 'Always be worthy of the mandate, and seek your blessings by your own effort.'}
  - first: 023-9a.2
    last: 023-10a.1
    opening: 命之不易
    lines:
      - {last: 023-9a.3, translation: 80-81}
      - {last: 023-9a.5, translation: 82-83}
      - {last: 023-9a.7, translation: 84-85}
      - {last: 023-10a.1, translation: 86-87}
    vernacular: 天命不容易保持，不要在你們身上斷絕。要宣揚美好的名聲，又要依據天意思量殷的興亡。上天行事，沒有聲音，沒有氣味。效法文王，萬國就會信服。
    variants:
      - lemma: 邦
        kind: textual
        text: 國
        witness: liji-034
        note:
          zh: 《禮記·緇衣》引作「萬國作孚」；漢人避高祖劉邦的名諱，常把「邦」改為「國」。
          en: The Rites quotes 國 for 邦, a common Han substitution that avoided the name of the dynasty’s founder, Liu Bang.
