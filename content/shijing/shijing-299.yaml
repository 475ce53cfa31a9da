section: shijing-lu-song
title: {zh: 泮水, en: The Waters of Pan}
aliases: [采芹, 泮宮, 鴞音, Pan Shui]
translationSource: 9394-0.txt
introduction:
  zh: 詩寫魯侯來到泮宮飲酒，接受征伐淮夷的戰果。《毛詩序》的傳統說法是頌揚僖公能修泮宮，漢儒以泮宮為諸侯的學校，後世因此把考取生員叫作「入泮」「采芹」。詩中的武功多有誇飾，也可以讀作祝願。
  en: The marquis of Lu comes to the Pan Palace to feast and receive captives from the Huai Yi. The Mao preface traditionally praises Duke Xi for restoring it. Han scholars took it for a school, so “gathering cress” later meant winning a student’s place. Its victories may be as much wish as record.
anthology: 人們正在泮水邊採水芹，忽然望見龍旗飄揚，聽見鸞鈴叮噹，是魯侯來了。他和顏悅色，不發脾氣，只是耐心教導。征討淮夷的將士也回來了，在泮宮獻上俘虜，沒有人喧嘩，也沒有人爭功。連叫聲難聽的貓頭鷹，吃了這裡的桑葚，也唱出好聽的歌；遠方的淮夷同樣歸順，送來大龜、象牙和南方的銅。
corrections:
  - {segment: 029-16a.2, old: 水。, new: 水，, reason: Verse punctuation.}
  - {segment: 029-17a.2, old: 水。, new: 水，, reason: Verse punctuation.}
  - {segment: 029-17a.6, old: 蹻？, new: 蹻，, reason: Verse punctuation.}
  - {segment: 029-17a.7, old: 昭：, new: 昭。, reason: Verse punctuation.}
  - {segment: 029-18a.2, old: 水。, new: 水，, reason: Verse punctuation.}
  - {segment: 029-19a.2, old: 侯。, new: 侯，, reason: Verse punctuation.}
  - {segment: 029-19a.6, old: 武。, new: 武，, reason: Verse punctuation.}
  - {segment: 029-20a.2, old: 侯。, new: 侯，, reason: Verse punctuation.}
  - {segment: 029-20a.6, old: 臣。, new: 臣，, reason: Verse punctuation.}
  - {segment: 029-21a.2, old: 士。, new: 士，, reason: Verse punctuation.}
  - {segment: 029-21a.6, old: 皇。, new: 皇，, reason: Verse punctuation.}
  - {segment: 029-23a.7, old: 琛：, new: 琛。, reason: Verse punctuation.}
translationCorrections:
  - {line: 2438, old: 'water [1]', new: water, reason: Footnote marker.}
  - {line: 2438, old: 1. Pleasant, new: Pleasant, reason: Stanza number.}
  - {line: 2443, old: 2. Pleasant, new: Pleasant, reason: Stanza number.}
  - {line: 2448, old: 3. Pleasant, new: Pleasant, reason: Stanza number.}
  - {line: 2472, old: 4. Very, new: Very, reason: Stanza number.}
  - {line: 2477, old: 'ancestors [1]', new: ancestors, reason: Footnote marker.}
  - {line: 2480, old: 5. Very, new: Very, reason: Stanza number.}
  - {line: 2482, old: 'him [2]', new: him, reason: Footnote marker.}
  - {line: 2483, old: 'foes)[3]', new: foes), reason: Footnote marker.}
  - {line: 2484, old: 'Kâo-yâo [4]', new: Kâo-yâo, reason: Footnote marker.}
  - {line: 2484, old: Kâo-yâo Will, new: 'Kâo-yâo, Will', reason: Scanning error.}
  - {line: 2486, old: 6. His, new: His, reason: Stanza number.}
  - {line: 2507, old: 'judges [1]', new: judges, reason: Footnote marker.}
  - {line: 2510, old: 7. How, new: How, reason: Stanza number.}
  - {line: 2514, old: 'won [2]', new: won, reason: Footnote marker.}
  - {line: 2516, old: 8. They, new: They, reason: Stanza number.}
  - {line: 2518, old: 'notes [3]', new: notes, reason: Footnote marker.}
  - {line: 2521, old: 'metals [4]', new: metals, reason: Footnote marker.}
paragraphs:
  - first: 029-16a.2
    last: 029-16a.9
    opening: 思樂泮水
    lines:
      - {last: 029-16a.3, translation: {lines: 2438-2439, endsBefore: The marquis}}
      - {last: 029-16a.5, translation: {lines: 2439-2440, startsAt: The marquis, endsBefore: His banner}}
      - {last: 029-16a.7, translation: {lines: 2440-2441, startsAt: His banner, endsBefore: Small and}}
      - {last: 029-16a.9, translation: {lines: '2441', startsAt: Small and}}
    vernacular: 泮水邊真快樂，我們在那裡採水芹。魯侯來到了，看得見他的龍旗。他的旗幟迎風飄揚，車上的鸞鈴叮噹作響。官員不論職位大小，都跟隨魯侯前來。
    readings:
      - {lemma: 樂, pinyin: lè}
      - {lemma: 茷茷, pinyin: pèi pèi, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
  - first: 029-17a.2
    last: 029-17a.9
    opening: 思樂泮水
    lines:
      - {last: 029-17a.3, translation: '2443'}
      - {last: 029-17a.5, translation: {lines: '2444', endsBefore: His horses}}
      - {last: 029-17a.7, translation: {lines: 2444-2445, startsAt: His horses, endsBefore: Blandly he}}
      - {last: 029-17a.9, translation: {lines: 2445-2446, startsAt: Blandly he}}
    vernacular: 泮水邊真快樂，我們在那裡採水藻。魯侯來到了，他的馬匹強壯矯健。他的馬匹強壯矯健，他的聲譽顯赫昭著。他面色溫和，帶著笑容，從不發怒，只是教導大家。
    readings:
      - {lemma: 樂, pinyin: lè}
      - {lemma: 蹻蹻, context: 蹻蹻其馬, pinyin: jiǎo jiǎo, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
      - {lemma: 蹻蹻, context: 蹻蹻其音, pinyin: jiǎo jiǎo, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
  - first: 029-18a.2
    last: 029-19a.1
    opening: 思樂泮水
    lines:
      - {last: 029-18a.3, translation: {lines: 2448-2449, endsBefore: The marquis}}
      - {last: 029-18a.5, translation: {lines: '2449', startsAt: The marquis}}
      - {last: 029-18a.7, translation: {lines: '2450,2469', endsBefore: May he}}
      - {last: 029-19a.1, translation: {lines: 2469-2470, startsAt: May he}}
    vernacular: 泮水邊真快樂，我們在那裡採蓴菜。魯侯來到了，在泮宮裡飲酒。飲過了甘美的酒，願上天永遠賜他長生不老。他沿著那長遠的大道，使這眾多的敵人屈服。
    readings:
      - {lemma: 樂, pinyin: lè}
      - {lemma: 茆, pinyin: mǎo, reason: {zh: 《釋文》音卯，指鳧葵，即蓴菜，不是茅草。, en: 'The Shiwen reads mǎo: the water shield, an edible pond plant, not thatch grass.'}}
      - {lemma: 長, pinyin: cháng}
  - first: 029-19a.2
    last: 029-19a.9
    opening: 穆穆魯侯
    lines:
      - {last: 029-19a.3, translation: {lines: 2472-2473, endsBefore: And reverently}}
      - {last: 029-19a.5, translation: {lines: 2473-2474, startsAt: And reverently}}
      - {last: 029-19a.7, translation: {lines: 2476-2477, endsBefore: In everything}}
      - {last: 029-19a.9, translation: {lines: 2477-2478, startsAt: In everything}}
    vernacular: 端莊肅穆的魯侯，恭敬地彰明自己的德行。他謹慎地保持儀容舉止，是百姓的榜樣。他確實有文德，確實有武功，誠心感通了功業顯赫的祖先。他沒有一件事不合孝道，靠自己求得了福祐。
    readings:
      - {lemma: 假, pinyin: gé, reason: {zh: 通「格」, en: 'For 格: to reach'}}
  - first: 029-20a.2
    last: 029-20a.9
    opening: 明明魯侯
    lines:
      - {last: 029-20a.3, translation: '2480'}
      - {last: 029-20a.5, translation: {lines: 2481-2482, endsBefore: His martial-looking}}
      - {last: 029-20a.7, translation: {lines: 2482-2483, startsAt: His martial-looking, endsBefore: 'His examiners,'}}
      - {last: 029-20a.9, translation: {lines: 2483-2484, startsAt: 'His examiners,'}}
    vernacular: 勤勉英明的魯侯，能夠彰明自己的德行。泮宮已經建成，淮夷也已降服。勇武如虎的將領，在泮宮獻上敵人的左耳。像皋陶一樣善於審訊的官員，在泮宮獻上俘虜。
  - first: 029-21a.2
    last: 029-21a.9
    opening: 濟濟多士
    lines:
      - {last: 029-21a.3, translation: '2486'}
      - {last: 029-21a.5, translation: {lines: 2487-2488, endsBefore: Vigorous and}}
      - {last: 029-21a.7, translation: {lines: '2488,2507', startsAt: Vigorous and, endsBefore: Without appeal}}
      - {last: 029-21a.9, translation: {lines: 2507-2508, startsAt: Without appeal}}
    vernacular: 眾多的賢士濟濟一堂，都能推廣仁德之心。他們威武地出征，掃平那東南方的敵人。軍容盛大雄壯，卻不喧嘩，不張揚。沒有人為爭功去告狀，都在泮宮獻上自己的戰果。
    readings:
      - {lemma: 狄, pinyin: tì, reason: {zh: 通「剔」, en: 'For 剔: to clear away'}}
    variants:
      - lemma: 狄
        kind: textual
        text: 剔
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記鄭玄讀作「剔」，意為整治；可見「狄」在此是動詞，不是北方的狄人。
          en: The Shiwen notes that Zheng Xuan read 剔, “to put in order.” 狄 is a verb here, not the Di people of the north.
  - first: 029-22a.2
    last: 029-22a.9
    opening: 角弓其觩
    lines:
      - {last: 029-22a.3, translation: {lines: 2510-2511, endsBefore: Their war}}
      - {last: 029-22a.5, translation: {lines: 2511-2512, startsAt: Their war, endsBefore: They have}}
      - {last: 029-22a.7, translation: {lines: 2512-2513, startsAt: They have, endsBefore: Only lay}}
      - {last: 029-22a.9, translation: {lines: 2513-2514, startsAt: Only lay}}
    vernacular: 鑲角的弓彎曲強勁，成束的箭嗖嗖射出。兵車十分寬大，步兵和駕車的人都不知疲倦。已經戰勝了淮夷，他們十分馴順，不再違抗。只要堅持您的謀略，淮夷終究會全部歸服。
    variants:
      - lemma: 博
        kind: textual
        text: 傅
        witness: jingdian-shiwen
        note:
          zh: 鄭玄把「博」改讀為「傅」，解作兵車堅固合用；依毛說則是兵車寬大。
          en: Zheng Xuan read 傅, understanding chariots that are well fitted and serviceable; on Mao’s reading they are large.
  - first: 029-23a.2
    last: 029-23a.9
    opening: 翩彼飛鴞
    lines:
      - {last: 029-23a.3, translation: {lines: 2516-2517, endsBefore: They eat}}
      - {last: 029-23a.5, translation: {lines: 2517-2518, startsAt: They eat, endsBefore: So awakened}}
      - {last: 029-23a.7, translation: {lines: 2518-2519, startsAt: So awakened, endsBefore: Their large}}
      - {last: 029-23a.9, translation: {lines: 2519-2521, startsAt: Their large}}
    vernacular: 那翩翩飛來的貓頭鷹，停在泮水邊的樹林裡。牠吃了我們的桑葚，回報我們好聽的叫聲。那覺悟過來的淮夷，前來進獻他們的珍寶：有大龜，有象牙，還大量送上南方出產的銅。
    variants:
      - lemma: 憬
        kind: textual
        text: 懬
        witness: jingdian-shiwen
        note:
          zh: 《說文》引作「懬」，解作闊遠，說的是淮夷住得遠；朱熹則把「憬」解作覺悟。
          en: The Shuowen has 懬, “far-flung,” describing how distant the Huai Yi are. Zhu Xi takes the received 憬 as “awakened.”
