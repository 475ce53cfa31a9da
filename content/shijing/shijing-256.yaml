section: shijing-da-ya-dang
title: {zh: 抑, en: Grave Demeanor}
aliases: [投桃報李, 耳提面命, 白圭之玷, 不愧屋漏, 言者諄諄, Yi]
author: {zh: 衛武公（舊說）, en: Duke Wu of Wey (traditional attribution)}
translationSource: corpus/shijing/shijing261.txt
introduction:
  zh: 一位老人對「小子」的長篇訓誡，反覆講謹慎言語和儀態。《毛詩序》的傳統說法認為衛武公諷刺厲王，也用來自警；《國語》說他九十五歲作此詩。前半從容說理，後半越說越急；「投桃報李」「耳提面命」等成語都出於此。
  en: An old man lectures a young one on watching his words and bearing, even when alone. The Mao preface traditionally says Duke Wu of Wey wrote it against King Li and as a warning to himself. Calm precept turns to exasperation, and a number of idioms come from it.
anthology: 孩子，白玉上有了斑點還能磨掉，說錯的話卻收不回來，沒有人替你按住舌頭。人家送你桃子，你回他李子，每句話、每件事都有回報。獨自在屋裡也要問心無愧，別說沒人看見。我拉著你的手教，提著你的耳朵講，你卻只當耳邊風。說你不懂事吧，你也是抱孩子的人了。
corrections:
  - {segment: 025-14a.2, old: 儀。, new: 儀，, reason: Verse punctuation.}
  - {segment: 025-14a.4, old: 言：, new: 言，, reason: Verse punctuation.}
  - {segment: 025-14a.5, old: 「, new: '', reason: Verse punctuation.}
  - {segment: 025-16a.7, old: 紹？, new: 紹。, reason: Verse punctuation.}
  - {segment: 025-16a.8, old: 王。, new: 王，, reason: Verse punctuation.}
  - {segment: 025-17a.2, old: 尚。, new: 尚，, reason: Verse punctuation.}
  - {segment: 025-17a.6, old: 內。, new: 內，, reason: Verse punctuation.}
  - {segment: 025-17a.7, old: 章：, new: 章。, reason: Verse punctuation.}
  - {segment: 025-20a.4, old: 愆？, new: 愆。, reason: Verse punctuation.}
  - {segment: 025-20a.6, old: 漏？, new: 漏。, reason: Verse punctuation.}
  - {segment: 025-23a.2, old: 子。, new: 子，, reason: Verse punctuation.}
  - {segment: 025-23a.10, old: 盈：, new: 盈，, reason: Verse punctuation.}
  - {segment: 025-24a.2, old: 昭。, new: 昭，, reason: Verse punctuation.}
  - {segment: 025-25a.2, old: 子。, new: 子，, reason: Verse punctuation.}
  - {segment: 025-26a.1, old: 棘？, new: 棘。, reason: Verse punctuation.}
paragraphs:
  - first: 025-14a.2
    last: 025-14a.9
    opening: 抑抑威儀
    lines:
      - {last: 025-14a.3, translation: 8-9}
      - {last: 025-14a.5, translation: 10-11}
      - {last: 025-14a.7, translation: 12-13}
      - {last: 025-14a.9, translation: 14-15}
    vernacular: 嚴謹莊重的儀態，是德行的外在稜角。人們有句話：沒有哪個聰明人不像是愚笨的。普通人的愚笨，主要是天生的毛病。聰明人的愚笨，卻是違反了常理。
  - first: 025-15a.2
    last: 025-16a.1
    opening: 無競維人
    lines:
      - {last: 025-15a.3, translation: 20-21}
      - {last: 025-15a.5, translation: 22-23}
      - {last: 025-15a.7, translation: 24-25}
      - {last: 025-16a.1, translation: 26-27}
    vernacular: 最強的莫過於得到賢人，四方都會以他為法。有正直的德行，四方各國都會順從。以宏大的謀略確定政令，把長遠的計劃按時宣告。恭敬謹慎地保持儀態，這是人民的準則。
    variants:
      - lemma: 覺
        kind: textual
        text: 梏
        witness: liji-034
        note:
          zh: 《禮記·緇衣》引作「有梏德行」，「梏」與「覺」古音相近，都解作正直、高大。
          en: The Rites quotes 梏, which sounded like 覺; both are explained as “upright, great.”
  - first: 025-16a.2
    last: 025-17a.1
    opening: 其在于今
    lines:
      - {last: 025-16a.3, translation: 32-33}
      - {last: 025-16a.5, translation: 34-35}
      - {last: 025-16a.7, translation: 36-37}
      - {last: 025-17a.1, translation: 38-39}
    vernacular: 到了如今，卻使政事迷亂。敗壞了自己的德行，沉溺在酒裡。你只知道縱情享樂，不想想自己繼承的是什麼。不去廣求先王之道，來奉行那英明的法度。
    readings:
      - {lemma: 湛, context: 湛于, pinyin: dān}
      - {lemma: 女, pinyin: rǔ}
      - {lemma: 共, pinyin: gǒng, reason: {zh: 通「拱」, en: 'For 拱: to uphold'}}
    variants:
      - lemma: 湛
        context: 湛于
        kind: textual
        text: 沈
        witness: shi-kao
        note:
          zh: 《漢書》引作「荒沈于酒」，「沈」即沉溺，與「湛」同義。
          en: The Hanshu quotes 沈, “sunk in” wine, a synonym of 湛.
  - first: 025-17a.2
    last: 025-17a.11
    opening: 肆皇天弗
    lines:
      - {last: 025-17a.4, translation: 45-47}
      - {last: 025-17a.7, translation: 48-50}
      - {last: 025-17a.9, translation: 51-52}
      - {last: 025-17a.11, translation: 53-54}
    vernacular: 所以上天不肯保佑，就像那泉水流去，不要一個接一個地敗亡。要早起晚睡，灑掃庭院和內室，做人民的表率。修整你的車馬，還有弓箭和兵器。用來防備戰事發生，用來驅除遠方的蠻族。
    variants:
      - lemma: 逷
        kind: textual
        text: 剔
        witness: jingdian-shiwen
        note:
          zh: 鄭玄把「逷」讀作「剔」，解為整治；毛傳解作使之遠離。
          en: Zheng Xuan reads 剔, “to bring to order.” Mao takes 逷 as “to keep at a distance.”
  - first: 025-18a.2
    last: 025-19a.1
    opening: 質爾人民
    lines:
      - {last: 025-18a.4, translation: 60-62}
      - {last: 025-18a.7, translation: 63-65}
      - {last: 025-18a.9, translation: 66-67}
      - {last: 025-19a.1, translation: 68-69}
    vernacular: 安定你的人民，謹守你做諸侯的法度，用來防備意外。謹慎你說出的話，端正你的儀態，沒有一處不溫和美好。白玉圭上的斑點，還可以磨掉。這言語上的斑點，就沒有辦法了。
    variants:
      - lemma: 玷
        context: 玷不
        kind: textual
        text: 㓠
        witness: jingdian-shiwen
        note:
          zh: 《說文》作「㓠」，從刀，指缺口；「玷」從玉，一般解作斑點。
          en: The Shuowen has 㓠, a nick, with the knife radical. 玷 is usually taken as a spot on jade.
    famousLines:
      - {lemma: 白圭之玷尚可磨也斯言之玷不可為也, english: A flaw in white jade can be ground away; for a flaw in speech nothing can be done.}
  - first: 025-19a.2
    last: 025-20a.1
    opening: 無易由言
    lines:
      - {last: 025-19a.3, translation: 75-76}
      - {last: 025-19a.5, translation: 77-78}
      - {last: 025-19a.7, translation: 79-80}
      - {last: 025-19a.9, translation: 81-82}
      - {last: 025-20a.1, translation: 83-84}
    vernacular: 不要輕易發言，不要說「隨便吧」。沒有人按住我的舌頭，話一出口就追不回來。沒有哪句話得不到回應，沒有哪種恩德得不到報答。要愛護朋友，以及百姓和年輕人。那樣子孫就綿延不絕，萬民沒有不順從的。
    variants:
      - lemma: 靡
        kind: textual
        text: 是
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記一本作「萬民是承」，把雙重否定改成了正面的說法。
          en: A copy in the Shiwen has 是 for 靡, recasting the double negative as a positive statement.
  - first: 025-20a.2
    last: 025-21a.1
    opening: 視爾友君
    lines:
      - {last: 025-20a.4, translation: 90-92}
      - {last: 025-20a.6, translation: 93-94}
      - {last: 025-20a.8, translation: 95-96}
      - {last: 025-21a.1, translation: 97-99}
    vernacular: 看你同君子們交往，臉色溫和柔順，唯恐有什麼過失。看你獨自在屋裡，也要對著屋子的暗角問心無愧。不要說這裡不明亮，沒有人看得見我。神明的降臨，是無法揣測的，怎麼可以厭倦懈怠呢？
    readings:
      - {lemma: 相, pinyin: xiàng}
      - {lemma: 度, pinyin: duó}
      - {lemma: 射, pinyin: yì}
  - first: 025-21a.2
    last: 025-22a.1
    opening: 辟爾為德
    lines:
      - {last: 025-21a.3, translation: 105-106}
      - {last: 025-21a.5, translation: 107-108}
      - {last: 025-21a.7, translation: 109-110}
      - {last: 025-21a.9, translation: 111-112}
      - {last: 025-22a.1, translation: 113-114}
    vernacular: 你要修明德行，使它善，使它美。好好地謹慎你的舉止，不在禮儀上有過失。不出差錯，不害別人，就很少不成為榜樣的。別人把桃子投給我，我用李子回報他。說那沒角的小羊長了角，實在是迷惑你這年輕人。
    readings:
      - {lemma: 虹, pinyin: hòng, reason: {zh: 通「訌」, en: 'For 訌: to confuse'}}
    famousLines:
      - {lemma: 投我以桃報之以李, english: Toss me a peach and I repay you with a plum.}
  - first: 025-22a.2
    last: 025-23a.1
    opening: 荏染柔木
    lines:
      - {last: 025-22a.3, translation: 120-121}
      - {last: 025-22a.5, translation: 122-123}
      - {last: 025-22a.8, translation: 124-126}
      - {last: 025-23a.1, translation: 127-129}
    vernacular: 柔韌的好木料，可以安上絲弦做弓。溫和恭謹的人，具有德行的根基。那明智的人，告訴他好話，他就順著道德去做。那愚笨的人，反而說我不可信，人心真是各不相同。
  - first: 025-23a.2
    last: 025-24a.1
    opening: 於乎小子
    lines:
      - {last: 025-23a.3, translation: 135-136}
      - {last: 025-23a.5, translation: 137-138}
      - {last: 025-23a.7, translation: 139-140}
      - {last: 025-23a.9, translation: 141-142}
      - {last: 025-24a.1, translation: 143-144}
    vernacular: 唉，年輕人，你還不知道好壞。我不但用手拉著你，還拿事情指給你看。我不但當面教導你，還提著你的耳朵叮囑。若說你還不懂事，你也已經抱上孩子了。人若不自滿，誰會早上明白道理，卻到晚上才有成就？
    readings:
      - {lemma: 莫, pinyin: mù}
  - first: 025-24a.2
    last: 025-25a.1
    opening: 昊天孔昭
    lines:
      - {last: 025-24a.3, translation: 150-151}
      - {last: 025-24a.5, translation: 152-153}
      - {last: 025-24a.7, translation: 154-155}
      - {last: 025-24a.9, translation: 156-157}
      - {last: 025-25a.1, translation: 158-159}
    vernacular: 蒼天十分明察，我活著沒有快樂。看你昏昏沉沉，我的心裡愁苦。我懇切地教導你，你聽我說卻滿不在乎。不把它當作教誨，反而當作戲弄。若說你還不懂事，你也已經上年紀了。
    readings:
      - {lemma: 樂, pinyin: lè}
      - {lemma: 夢夢, pinyin: méng méng, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
  - first: 025-25a.2
    last: 025-26a.1
    opening: 於乎小子
    lines:
      - {last: 025-25a.3, translation: 165-166}
      - {last: 025-25a.5, translation: 167-168}
      - {last: 025-25a.7, translation: 169-170}
      - {last: 025-25a.9, translation: 171-172}
      - {last: 025-26a.1, translation: 173-174}
    vernacular: 唉，年輕人，我把舊日的法度告訴你。聽從採用我的謀劃，也許不會有大的悔恨。上天正降下艱難，要滅亡這個國家。我打的比方並不遠，蒼天的賞罰不會有差錯。你若使自己的德行邪僻，就會使人民陷入大難。
    readings:
      - {lemma: 喪, pinyin: sàng}
    variants:
      - lemma: 曰
        kind: textual
        text: 聿
        witness: jingdian-shiwen
        note:
          zh: 《韓詩》作「聿喪」，可見「曰」是語助詞。
          en: The Han text has 聿, showing that 曰 is a particle here.
