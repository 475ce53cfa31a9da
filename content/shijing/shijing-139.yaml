section: shijing-chen-feng
title: {zh: 東門之池, en: The Moat at the East Gate}
aliases: [彼美淑姬, Dong Men Zhi Chi]
translationSource: corpus/shijing/shijing140.txt
introduction:
  zh: 在護城河邊浸麻的時候，想同那位美好的姑娘對歌、談心。《毛詩序》的傳統說法認為痛恨國君昏淫，希望有賢女來配他。麻要久浸才柔軟，情意也在一唱一答中慢慢加深；詩人看重的，是可以說得上話。
  en: By the moat where hemp is soaked, a man thinks of a girl he can sing and talk with. The Mao preface traditionally wishes a good wife for a dissolute ruler. Fiber softens slowly in water, and what he prizes in her is conversation.
anthology: 東門外的護城河，是大家浸麻的地方。麻要泡上好些天才軟，活又髒又累，他卻天天搶著去，因為那位好姑娘也在。起初兩個人隔著水對歌，後來便搭上了話，再後來什麼心事都能說了。等到一池的麻都泡透，他已經認定，她就是那個談得來的人。
corrections:
  - {segment: 012-22a.1, old: 歌？, new: 歌。, reason: Verse punctuation.}
  - {segment: 012-23a.1, old: 語？, new: 語。, reason: Verse punctuation.}
  - {segment: 012-24a.1, old: 言？, new: 言。, reason: Verse punctuation.}
paragraphs:
  - first: 012-21a.2
    last: 012-22a.1
    opening: 東門之池
    lines:
      - {last: 012-21a.3, translation: 7-8}
      - {last: 012-22a.1, translation: 9-10}
    vernacular: 東門外的護城河，可以浸泡大麻。那位美麗賢淑的姑娘，可以同她相對唱歌。
  - first: 012-22a.2
    last: 012-23a.1
    opening: 東門之池
    lines:
      - {last: 012-22a.3, translation: 14-15}
      - {last: 012-23a.1, translation: 16-17}
    vernacular: 東門外的護城河，可以浸泡苧麻。那位美麗賢淑的姑娘，可以同她相對交談。
  - first: 012-23a.2
    last: 012-24a.1
    opening: 東門之池
    lines:
      - {last: 012-23a.3, translation: 21-22}
      - {last: 012-24a.1, translation: 23-24}
    vernacular: 東門外的護城河，可以浸泡菅草。那位美麗賢淑的姑娘，可以同她相對傾訴。
    variants:
      - lemma: 晤
        kind: textual
        text: 寤
        witness: shi-kao
        note:
          zh: 《詩攷》據《列女傳》引作「寤言」。「寤」本指睡醒，在此與「晤」相通，指面對面。
          en: The Shikao cites 寤 from the Lienü zhuan. Normally “awake,” it here stands for 晤, “face to face.”
