section: shijing-bin-feng
title: {zh: 九罭, en: The Fine-Meshed Net}
aliases: [袞衣繡裳, Jiu Yu]
translationSource: corpus/shijing/shijing160.txt
introduction:
  zh: 主人捨不得一位穿袞衣的貴客，想盡辦法留他。《毛詩序》的傳統說法認為讚美周公，舊注說是東方的人不願他西歸。細網裡來了大魚，鴻雁暫落沙洲，都是說此地留不住他；末章三句連用「兮」字，變成直接的懇求。
  en: Hosts are loath to lose a guest in a dragon robe. The Mao preface traditionally identifies him as the Duke of Zhou, about to leave the east. Big fish in a small net and geese on a sandbar say that he cannot stay; the last stanza simply begs.
anthology: 捕小魚的細網，竟網到了大鱒魚；我們這小地方，竟來了一位穿龍紋禮服的貴人。大家都明白，大雁只在沙洲上歇一歇，飛走就不再回來。於是求他再住一夜，再住一夜。正因為有他在，這裡才見得到那樣的禮服啊。別把我們的公接走吧，別叫我們傷心。
corrections:
  - {segment: 015-42a.2, old: 兮。, new: 兮，, reason: Verse punctuation.}
  - {segment: 015-42a.3, old: 兮。, new: 兮，, reason: Verse punctuation.}
paragraphs:
  - first: 015-39a.2
    last: 015-39a.5
    opening: 九罭之魚
    lines:
      - {last: 015-39a.3, translation: 7-8}
      - {last: 015-39a.5, translation: 9-10}
    vernacular: 細密的網裡捕到的魚，是鱒魚和魴魚。我見到的這個人，穿著繡龍的上衣和彩繡的下裳。
  - first: 015-40a.2
    last: 015-41a.1
    opening: 鴻飛遵渚
    lines:
      - {last: 015-40a.3, translation: 14-15}
      - {last: 015-41a.1, translation: '16'}
    vernacular: 鴻雁沿著小洲飛，公要回去，難道沒有安身的地方？只在你這裡再住兩夜。
    readings:
      - {lemma: 女, pinyin: rǔ}
  - first: 015-41a.2
    last: 015-42a.1
    opening: 鴻飛遵陸
    lines:
      - {last: 015-41a.3, translation: 20-21}
      - {last: 015-42a.1, translation: '22'}
    vernacular: 鴻雁沿著陸地飛，公一回去就不再來了。只在你這裡再歇兩宿。
    readings:
      - {lemma: 女, pinyin: rǔ}
    variants:
      - lemma: 女
        kind: textual
        text: 汝
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「汝」，可知「女」是「你」。
          en: The Kaowen’s old copy has 汝, showing that 女 means “you.”
  - first: 015-42a.2
    last: 015-43a.1
    opening: 是以有袞
    lines:
      - {last: 015-43a.1, translation: {supplied: That is why we have him here in his dragon robe. Do not take our duke home with you; do not make our hearts sad.}}
    vernacular: 因此這裡才有穿袞衣的人啊，不要讓我們的公回去啊，不要使我心裡悲傷啊。
