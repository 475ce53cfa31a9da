section: shijing-xiao-ya-hong-yan
title: {zh: 黃鳥, en: 'Yellow Birds: Going Home'}
aliases: [言旋言歸, Huang Niao]
translationSource: corpus/shijing/shijing192.txt
introduction:
  zh: 寄居異國的人受到冷遇，決意回鄉。《毛詩序》的傳統說法認為諷刺宣王；舊注以為是被棄的婦人，朱熹以為是流民。趕鳥的口氣與《碩鼠》相似，不過那一篇是想出去找樂土，這一篇是出去以後，又想回來。
  en: Badly treated in another country, the speaker resolves to go home. The Mao preface traditionally blames King Xuan; commentators hear a rejected wife or a migrant. It reads like a sequel to Big Rat, by someone who went looking for the happy land.
anthology: 黃雀啊，別落在我的樹上，別啄我這一點糧食了。當初離鄉背井到這裡來，原以為日子會好過些，誰知這裡的人不肯善待我，有理同他們講不清，住也沒法同他們住在一起。算了，還是回去吧。故鄉再窮，那裡總還有我的族人，有我的哥哥和叔伯。
corrections:
  - {segment: 018-39a.3, old: 于穀, new: 于榖, reason: 'The paper mulberry is 榖, as in poem 184; 穀 is grain.'}
  - {segment: 018-39a.2, old: 鳥。, new: 鳥，, reason: Verse punctuation.}
  - {segment: 018-40a.2, old: 鳥。, new: 鳥，, reason: Verse punctuation.}
  - {segment: 018-41a.2, old: 鳥。, new: 鳥，, reason: Verse punctuation.}
retained:
  - {segment: 018-39a.6, text: 不我肯穀, reason: 穀 "treat well" is the word; 榖 in the witnesses is a graphic confusion.}
paragraphs:
  - first: 018-39a.2
    last: 018-40a.1
    opening: 黃鳥黃鳥
    lines:
      - {last: 018-39a.4, translation: 7-9}
      - {last: 018-39a.6, translation: 10-11}
      - {last: 018-40a.1, translation: 12-13}
    vernacular: 黃鳥啊黃鳥，不要落在楮樹上，不要啄我的小米。這個國家的人，不肯善待我。轉身回去吧，回到我的故國宗族那裡。
  - first: 018-40a.2
    last: 018-41a.1
    opening: 黃鳥黃鳥
    lines:
      - {last: 018-40a.4, translation: 18-20}
      - {last: 018-40a.6, translation: 21-22}
      - {last: 018-41a.1, translation: 23-24}
    vernacular: 黃鳥啊黃鳥，不要落在桑樹上，不要啄我的精米。這個國家的人，沒法同他們講明道理。轉身回去吧，回到我的各位兄長那裡。
    variants:
      - lemma: 明
        kind: loan
        text: 盟
        note:
          zh: 鄭玄認為「明」當讀為「盟」，是說不能同他們訂約守信；毛傳照字面解作明白。
          en: 'Zheng Xuan reads 明 as 盟: no pact can be made with them. Mao takes it literally, as reaching an understanding.'
  - first: 018-41a.2
    last: 018-42a.1
    opening: 黃鳥黃鳥
    lines:
      - {last: 018-41a.4, translation: 29-31}
      - {last: 018-41a.6, translation: 32-33}
      - {last: 018-42a.1, translation: 34-35}
    vernacular: 黃鳥啊黃鳥，不要落在柞樹上，不要啄我的黍子。這個國家的人，沒法同他們相處。轉身回去吧，回到我的各位叔伯那裡。
