section: shijing-zhou-song
title: {zh: 良耜, en: The Good Plowshares}
aliases: [櫛比, Liang Si]
translationSource: corpus/shijing/shijing296.txt
introduction:
  zh: 本篇與《載芟》相配。《毛詩序》的傳統說法是「秋報社稷」，即秋收後答謝土神穀神。詩裡有斗笠、鋤頭和送飯的竹筐，也記下雜草腐爛使莊稼茂盛的經驗。形容排列緊密的「櫛比」，便出自「其比如櫛」。
  en: 'A companion to the preceding hymn, this is traditionally, in the Mao preface, the autumn thanksgiving at the altars of soil and grain. Its details are close to the ground: lunch baskets, woven hats, weeds rotting to feed the crop, and stacks as tight as the teeth of a comb.'
anthology: 農人戴著斗笠在田裡鋤草，家裡人提著方筐圓簍，送來黃米飯。鋤下的野草爛在地裡，黍稷便長得更旺。秋天鐮刀嚓嚓作響，糧垛高得像城牆，密得像梳齒，上百間倉房都裝滿了，妻子兒女這才安下心來。大家宰了一頭彎角的大公牛答謝神靈，把古人傳下的禮一年一年接續下去。
corrections:
  - {segment: 028-23a.2, old: 耜。, new: 耜，, reason: Verse punctuation.}
  - {segment: 028-23a.6, old: 女：, new: 女，, reason: Verse punctuation.}
paragraphs:
  - first: 028-23a.2
    last: 028-24a.1
    opening: 畟畟良耜
    lines:
      - {last: 028-23a.3, translation: 12-13}
      - {last: 028-23a.5, translation: 14-15}
      - {last: 028-23a.8, translation: 16-18}
      - {last: 028-23a.11, translation: 19-21}
      - {last: 028-23a.13, translation: 22-23}
      - {last: 028-23a.15, translation: 24-25}
      - {last: 028-23a.18, translation: 26-28}
      - {last: 028-23a.20, translation: 29-30}
      - {last: 028-23a.22, translation: 31-32}
      - {last: 028-24a.1, translation: 33-34}
    vernacular: 上好的犁頭深深入土，先從向陽的田地耕起。播下各種穀物，粒粒種子飽含生機。有人到田頭來看望你們，帶著方筐和圓簍，送來的是黃米飯。頭上的斗笠用繩繫緊，手裡的鋤頭刺進泥土，除掉旱地和水邊的雜草。雜草腐爛了，黍子和稷子就茂盛了。收割時鐮刀嚓嚓作響，糧食堆得密密實實。糧垛高得像城牆，排得緊如梳齒，於是打開上百間倉房。上百間倉房都裝滿了，妻子兒女都安心了。宰殺這頭黑嘴唇的黃公牛，牠的雙角彎彎。用牠來繼續往年的祭祀，繼續古人的傳統。
    readings:
      - {lemma: 女, pinyin: rǔ}
      - {lemma: 比, pinyin: bì}
      - {lemma: 犉, pinyin: rún, reason: {zh: 《釋文》音如純反，指黑嘴唇的黃牛。, en: 'The Shiwen’s spelling gives rún, a tawny ox with black lips.'}}
      - {lemma: 捄, pinyin: qiú}
    variants:
      - lemma: 趙
        kind: textual
        text: 㨄
        witness: shi-kao
        note:
          zh: 《詩攷》據《集韻》等錄作「㨄」，從手，可見「趙」在此是刺地的動作，與國名無關。
          en: The Shikao cites 㨄, with the hand radical. It shows that 趙 here is a verb, “to stab the soil,” unrelated to the state of Zhao.
      - lemma: 薅
        kind: textual
        text: 茠
        witness: jingdian-shiwen
        note:
          zh: 《釋文》說《說文》另收「茠」字，並引此詩作「以茠荼蓼」，同是拔除田草。
          en: The Shiwen notes that the Shuowen quotes the line with 茠, another way of writing “to pull weeds.”
