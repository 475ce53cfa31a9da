section: shijing-cao-feng
title: {zh: 鳲鳩, en: The Cuckoo}
aliases: [淑人君子, 鳲鳩之平, Shi Jiu]
translationSource: corpus/shijing/shijing153.txt
introduction:
  zh: 讚美君子言行一致，足以做四方的榜樣。《毛詩序》的傳統說法認為在位者用心不專一，詩人藉此諷刺。相傳鳲鳩餵養七隻幼鳥，平均如一；小鳥飛到梅、棘、榛樹上，母鳥始終在桑，正是「其儀一兮」的形象。
  en: A good man is constant in bearing and so sets others right. The Mao preface traditionally says Cao had no such men. The bird was believed to feed its seven chicks with perfect fairness; they move from tree to tree while the parent stays in the mulberry.
anthology: 布穀鳥在桑樹上養了七隻小鳥，早上從大的餵到小的，晚上從小的餵到大的，一隻也不偏。小鳥長大，各自飛上別的樹，牠還守在原處。好的君子也是這樣，心意像打了結一樣牢，衣冠舉止從不走樣。這樣的人能做全國的榜樣，誰不願他長命萬年呢？
corrections:
  - {segment: 014-16a.4, old: 子。, new: 子，, reason: Verse punctuation.}
  - {segment: 014-16a.6, old: 兮？, new: 兮，, reason: Verse punctuation.}
  - {segment: 014-17a.4, old: 子。, new: 子，, reason: Verse punctuation.}
  - {segment: 014-17a.6, old: 絲？, new: 絲，, reason: Verse punctuation.}
  - {segment: 014-18a.4, old: 子。, new: 子，, reason: Verse punctuation.}
  - {segment: 014-18a.6, old: 忒？, new: 忒，, reason: Verse punctuation.}
  - {segment: 014-19a.4, old: 子。, new: 子，, reason: Verse punctuation.}
  - {segment: 014-19a.6, old: 人？, new: 人，, reason: Verse punctuation.}
  - {segment: 014-20a.1, old: 年。, new: 年？, reason: Verse punctuation.}
paragraphs:
  - first: 014-16a.2
    last: 014-16a.7
    opening: 鳲鳩在桑
    lines:
      - {last: 014-16a.3, translation: 6-7}
      - {last: 014-16a.5, translation: 8-9}
      - {last: 014-16a.7, translation: 10-11}
    vernacular: 布穀鳥在桑樹上，牠的幼鳥有七隻。善良的君子，他的儀態始終如一。他的儀態始終如一，心意像打了結一樣堅定。
  - first: 014-17a.2
    last: 014-17a.7
    opening: 鳲鳩在桑
    lines:
      - {last: 014-17a.3, translation: 15-16}
      - {last: 014-17a.5, translation: 17-18}
      - {last: 014-17a.7, translation: 19-20}
    vernacular: 布穀鳥在桑樹上，牠的幼鳥在梅樹上。善良的君子，他的大帶用白絲做成。他的大帶用白絲做成，他的皮帽有青黑的花紋。
    variants:
      - lemma: 騏
        kind: textual
        text: 綦
        witness: shi-kao
        note:
          zh: 《詩攷》據《周禮》注引作「綦」，鄭玄認為指皮帽縫上結的玉飾；毛傳解「騏」為花紋。
          en: The Shikao cites 綦 from the Zhouli commentary, where it means jade studs on the cap. Mao takes 騏 as a dappled pattern.
  - first: 014-18a.2
    last: 014-18a.7
    opening: 鳲鳩在桑
    lines:
      - {last: 014-18a.3, translation: 24-25}
      - {last: 014-18a.5, translation: 26-27}
      - {last: 014-18a.7, translation: 28-29}
    vernacular: 布穀鳥在桑樹上，牠的幼鳥在酸棗樹上。善良的君子，他的儀態沒有差錯。他的儀態沒有差錯，可以做四方各國的準則。
    famousLines:
      - {lemma: 淑人君子其儀不忒, english: 'The good man, the gentleman: his bearing is without fault.'}
  - first: 014-19a.2
    last: 014-20a.1
    opening: 鳲鳩在桑
    lines:
      - {last: 014-19a.3, translation: 33-34}
      - {last: 014-19a.5, translation: 35-36}
      - {last: 014-20a.1, translation: 37-38}
    vernacular: 布穀鳥在桑樹上，牠的幼鳥在榛樹上。善良的君子，可以做國人的準則。可以做國人的準則，怎能不長壽萬年？
