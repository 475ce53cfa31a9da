section: shijing-xiao-ya-gu-feng
title: {zh: 四月, en: The Fourth Month}
aliases: [君子作歌, Si Yue]
translationSource: corpus/shijing/shijing209.txt
introduction:
  zh: 一位官員在亂世中遠行南方，由夏歷秋到冬，不得歸去。《毛詩序》的傳統說法認為大夫諷刺幽王，在位者貪殘，禍亂並起。前三章按季節寫景，第七章恨自己不能像鳥魚那樣逃走；末句「維以告哀」說出了作詩的理由。
  en: Through summer, autumn and winter an official wanders in the south, unable to go home. The Mao preface traditionally blames the rapacity of King You’s government. He is no eagle to fly off and no sturgeon to dive; all he can do is make a song to tell his grief.
anthology: 從暑氣蒸人的夏天，到百草凋零的秋天，再到寒風刺骨的冬天，他一直漂泊在外。長江漢水尚且能統領南方的河流，他鞠躬盡瘁，卻沒有人把他當一回事。他恨自己不是大鵰，可以飛上天去；不是大魚，可以躲進深淵。既然哪裡也逃不了，就只有作一支歌，把這份悲哀說出來。
corrections:
  - {segment: 020-27a.3, old: 暑，, new: 暑。, reason: Verse punctuation.}
  - {segment: 020-28a.1, old: 予。, new: 予？, reason: Verse punctuation.}
  - {segment: 020-28a.4, old: 矣。, new: 矣，, reason: Verse punctuation.}
paragraphs:
  - first: 020-27a.2
    last: 020-28a.1
    opening: 四月維夏
    lines:
      - {last: 020-27a.3, translation: 7-8}
      - {last: 020-28a.1, translation: 9-10}
    vernacular: 四月已是夏天，六月到了盛暑。祖先難道不是仁慈的人？怎麼忍心讓我受苦？
  - first: 020-28a.2
    last: 020-29a.1
    opening: 秋日淒淒
    lines:
      - {last: 020-28a.3, translation: 14-15}
      - {last: 020-29a.1, translation: 16-17}
    vernacular: 秋天的日子淒淒涼涼，各種花草都枯萎了。禍亂流離使人痛苦，我能回到哪裡去？
    variants:
      - lemma: 爰
        kind: textual
        text: 奚
        witness: shi-kao
        note:
          zh: 《孔子家語》引作「奚其適歸」，「奚」是疑問詞「何處」，句意比「爰」更顯豁。
          en: The Kongzi jiayu quotes 奚, “where,” which makes the question plainer than 爰.
  - first: 020-29a.2
    last: 020-30a.1
    opening: 冬日烈烈
    lines:
      - {last: 020-29a.3, translation: 21-22}
      - {last: 020-30a.1, translation: 23-24}
    vernacular: 冬天的日子寒氣凜冽，暴風呼呼地颳。人們沒有不幸福的，為什麼唯獨我遭受禍害？
  - first: 020-30a.2
    last: 020-31a.1
    opening: 山有嘉卉
    lines:
      - {last: 020-30a.3, translation: 28-29}
      - {last: 020-31a.1, translation: 30-31}
    vernacular: 山上有美好的草木，是栗樹，是梅樹。如今被大肆摧殘，沒有人知道是誰的罪過。
  - first: 020-31a.2
    last: 020-32a.1
    opening: 相彼泉水
    lines:
      - {last: 020-31a.3, translation: 35-36}
      - {last: 020-32a.1, translation: 37-38}
    vernacular: 看那泉水，有時清，有時濁。我卻天天遭遇禍患，什麼時候才能好起來？
    readings:
      - {lemma: 相, pinyin: xiàng}
  - first: 020-32a.2
    last: 020-33a.1
    opening: 滔滔江漢
    lines:
      - {last: 020-32a.3, translation: 42-43}
      - {last: 020-33a.1, translation: 44-45}
    vernacular: 滔滔的長江漢水，是南方眾水的綱紀。我盡心竭力地任職，怎麼竟沒有人顧念我？
  - first: 020-33a.2
    last: 020-34a.1
    opening: 匪鶉匪鳶
    lines:
      - {last: 020-33a.3, translation: 49-50}
      - {last: 020-34a.1, translation: 51-52}
    vernacular: 我不是鵰，不是鷹，不能高高飛上天空。我不是鱣，不是鮪，不能潛逃到深淵。
    readings:
      - {lemma: 鶉, pinyin: tuán}
  - first: 020-34a.2
    last: 020-35a.1
    opening: 山有蕨薇
    lines:
      - {last: 020-34a.3, translation: 56-57}
      - {last: 020-35a.1, translation: 58-59}
    vernacular: 山上有蕨菜和薇菜，低濕的地方有枸杞和赤楝。君子作了這首歌，只為訴說心中的悲哀。
