section: shijing-cao-feng
title: {zh: 下泉, en: The Falling Spring}
aliases: [陰雨膏之, Xia Quan]
translationSource: corpus/shijing/shijing154.txt
introduction:
  zh: 寒泉浸壞了野草，詩人醒來長嘆，懷念周的京城。《毛詩序》的傳統說法認為曹人苦於共公的侵刻，思念明王賢伯。前三章是眼前的冷，末章忽然換成往日的好雨與黍苗；同樣是水，一種傷物，一種養物。
  en: Cold water soaks the weeds, and the speaker wakes sighing for the Zhou capital. The Mao preface traditionally hears the people of Cao longing for a true king and protector. In the last stanza the chill spring gives way to remembered rain, which made things grow.
anthology: 冰冷的泉水不停地往下流，把一叢叢野草的根都泡爛了。曹國的一個人半夜醒來，覺得自己就是那草，不禁想起從前的周京。那時候雨水是暖的，黍苗長得多麼旺；天下有王，各國有事，還有郇伯前來慰問。如今小國受人欺凌，再沒有誰來過問了。
paragraphs:
  - first: 014-23a.2
    last: 014-24a.1
    opening: 洌彼下泉
    lines:
      - {last: 014-23a.3, translation: 7-8}
      - {last: 014-24a.1, translation: 9-10}
    vernacular: 那寒冷的泉水往下流，浸泡著叢生的狗尾草。我醒來就連聲嘆息，懷念那周朝的京城。
    variants:
      - lemma: 洌
        kind: graphic
        text: 冽
        note:
          zh: 「洌」本指水清，這裡是寒冷的意思，也寫作兩點水的「冽」。
          en: 洌 properly means “clear.” Here it means “cold,” a sense also written 冽, with the ice radical.
  - first: 014-24a.2
    last: 014-25a.1
    opening: 洌彼下泉
    lines:
      - {last: 014-24a.3, translation: 14-15}
      - {last: 014-25a.1, translation: 16-17}
    vernacular: 那寒冷的泉水往下流，浸泡著叢生的香蒿。我醒來就連聲嘆息，懷念那京城所在的周地。
  - first: 014-25a.2
    last: 014-26a.1
    opening: 洌彼下泉
    lines:
      - {last: 014-25a.3, translation: 21-22}
      - {last: 014-26a.1, translation: 23-24}
    vernacular: 那寒冷的泉水往下流，浸泡著叢生的蓍草。我醒來就連聲嘆息，懷念那天子的都城。
  - first: 014-26a.2
    last: 014-26a.5
    opening: 芃芃黍苗
    lines:
      - {last: 014-26a.3, translation: 28-29}
      - {last: 014-26a.5, translation: 30-31}
    vernacular: 黍苗長得多麼茂盛，有陰雨來滋潤它。四方各國有天子可朝見，又有郇伯來慰勞他們。
    readings:
      - {lemma: 膏, pinyin: gào}
      - {lemma: 勞, pinyin: lào}
