section: shijing-chen-feng
title: {zh: 宛丘, en: On Wan Hill}
aliases: [無冬無夏, Wan Qiu]
translationSource: corpus/shijing/shijing137.txt
introduction:
  zh: 《陳風》的首篇，寫一個人不分冬夏，在宛丘持鷺羽而舞。《毛詩序》的傳統說法認為諷刺陳幽公遊蕩無度；陳國盛行巫風，今人多讀作對一位巫女無望的愛慕。首章說出心事，後兩章便只剩鼓聲和不停的舞。
  en: Winter and summer, someone dances on Wan Hill with egret plumes. The Mao preface traditionally condemns Duke You of Chen’s dissipation; many now hear hopeless love for a shamaness. After the first stanza’s confession there is only the drum and the unending dance.
anthology: 鼓聲一響，她就舉起白鷺的羽毛跳起來，從宛丘的頂上跳到丘下，又跳到大路上。冬天是這樣，夏天也是這樣。人群裡總有一個人跟著看，看了一年又一年。他對她實在有情，卻也明白她是為神而舞的，自己不會有什麼指望，所以什麼也沒有說。
paragraphs:
  - first: 012-3a.2
    last: 012-4a.1
    opening: 子之湯兮
    lines:
      - {last: 012-3a.3, translation: 7-8}
      - {last: 012-4a.1, translation: 9-10}
    vernacular: 你的舞姿多麼搖蕩啊，在那宛丘的上面。我對你實在有情啊，卻沒有什麼指望。
    readings:
      - {lemma: 湯, pinyin: dàng, reason: {zh: 通「蕩」, en: 'For 蕩: to sway'}}
    variants:
      - lemma: 湯
        kind: textual
        text: 蕩
        witness: shi-kao
        note:
          zh: 《詩攷》記《楚辭章句》引作「子之蕩兮」，與毛傳以「蕩」釋「湯」相合。
          en: The Shikao records 蕩, “dissolute,” from Wang Yi’s Chuci commentary, the very word with which Mao glosses 湯.
  - first: 012-4a.2
    last: 012-4a.5
    opening: 坎其擊鼓
    lines:
      - {last: 012-4a.3, translation: 14-15}
      - {last: 012-4a.5, translation: 16-17}
    vernacular: 坎坎地敲起鼓，在那宛丘的下面。不分冬天，不分夏天，你手持鷺鷥的羽毛起舞。
  - first: 012-5a.2
    last: 012-5a.5
    opening: 坎其擊缶
    lines:
      - {last: 012-5a.3, translation: 21-22}
      - {last: 012-5a.5, translation: 23-24}
    vernacular: 坎坎地敲起瓦缶，在那宛丘的路上。不分冬天，不分夏天，你手持鷺羽做的舞具起舞。
