section: shijing-bei-feng
title: {zh: 二子乘舟, en: Two Youths in a Boat}
aliases: [Er Zi Cheng Zhou]
translationSource: corpus/shijing/shijing045.txt
introduction:
  zh: 目送兩個人乘船遠去，心中不安。《毛詩序》的傳統說法認為衛宣公的兒子伋與壽爭相赴死，國人傷悼他們，事見《左傳》桓公十六年。詩本身沒有交代任何情節，只留下水上的船影和一句不敢說定的擔憂。
  en: Someone watches two young men sail away and fears for them. The Mao preface traditionally identifies them as Ji and Shou of Wey, half brothers who each tried to die for the other. The poem itself tells no story, leaving only a receding boat and an anxious question.
anthology: 相傳衛宣公派人在路上埋伏，要殺太子伋。弟弟壽知道了，搶先拿著哥哥的旗子上路，替他送了命；伋隨後趕到，也不肯獨活。衛國人忘不了他們離去的樣子：小船在水上漂著，影子越來越淡，岸上的人心神不定，還在問，他們該不會出事吧？
corrections:
  - {segment: 003-127a.4, old: 子：, new: 子，, reason: Verse punctuation.}
  - {segment: 003-128a.4, old: 子：, new: 子，, reason: Verse punctuation.}
paragraphs:
  - first: 003-127a.2
    last: 003-128a.1
    opening: 二子乘舟
    lines:
      - {last: 003-127a.3, translation: 7-8}
      - {last: 003-128a.1, translation: 9-10}
    vernacular: 兩個人乘著小船，船影在水上漂漂蕩蕩。我深深地思念你們，心裡憂慮不安。
    readings:
      - {lemma: 景, pinyin: yǐng, reason: {zh: 通「影」, en: 'For 影: shadow'}}
    variants:
      - lemma: 景
        kind: graphic
        text: 影
        note:
          zh: 「景」是「影」的古字，《釋文》記有「音影」一讀，指水上的船影。
          en: 景 is the old way to write 影. The Shiwen records that reading, giving the boat’s shadow on the water.
  - first: 003-128a.2
    last: 003-129a.1
    opening: 二子乘舟
    lines:
      - {last: 003-128a.3, translation: 14-15}
      - {last: 003-129a.1, translation: 16-17}
    vernacular: 兩個人乘著小船，漂漂蕩蕩地遠去了。我深深地思念你們，該不會遇到禍害吧？
