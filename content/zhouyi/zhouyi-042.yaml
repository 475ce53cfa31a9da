section: zhouyi-xia-jing
title: {zh: 益, en: 'Yi: Increase'}
aliases: [益卦, 見善則遷, 與時偕行, 損上益下, 遷善改過, Yi]
hexagram: '100011'
translationSource: corpus/yijing/yijing042.txt
introduction:
  zh: 減損下面叫「損」，減損上面來補助下面卻叫「益」，兩卦的命名都以百姓為準。風與雷互相助長，《象傳》從中看出最大的增益是向善改過。爻辭提到興作、救災、遷都等大事；上九只知求益，反而招來攻擊。
  en: 'Taking from below is called decrease, while taking from above to give below is called increase: both names adopt the people’s point of view. The lines mention great works, disaster relief and moving a capital. For the Image, the best gain is to follow good examples and correct faults.'
anthology: 風助雷勢，雷助風威，彼此都更有力量。君王拿出自己的所有去救濟災荒、安置百姓，看似少了，得到的卻是無邊的歡喜和感激，這不用占問也知道。有個人恰好相反，只想別人給他好處，心思又反覆無常，結果沒有誰肯幫他，倒有人來打他。至於君子，看見好的就學，有了錯就改。
corrections:
  - {segment: 042-2a.2, old: 益利有攸往。, new: 益：利有攸往，, reason: Conventional punctuation.}
  - {segment: 042-3a.9, old: 中正有慶，, new: 中正有慶。, reason: Conventional punctuation.}
  - {segment: 042-4a.3, old: 風雷益。, new: 風雷，益。, reason: Conventional punctuation.}
  - {segment: 042-7a.3, old: 或益之，, new: 或益之, reason: Conventional punctuation.}
  - {segment: 042-7a.4, old: 十朋之龜弗克違。, new: 十朋之龜，弗克違，, reason: Conventional punctuation.}
  - {segment: 042-9a.3, old: 益之，, new: 益之, reason: Conventional punctuation.}
  - {segment: 042-9a.4, old: 用凶事无咎。, new: 用凶事，无咎。, reason: Conventional punctuation.}
  - {segment: 042-9a.5, old: 有孚，, new: 有孚, reason: Conventional punctuation.}
  - {segment: 042-9a.6, old: 中行。, new: 中行，, reason: Conventional punctuation.}
  - {segment: 042-11a.3, old: 中行告公，, new: 中行，告公, reason: Conventional punctuation.}
  - {segment: 042-13a.4, old: 勿問，, new: 勿問, reason: Conventional punctuation.}
  - {segment: 042-13a.5, old: 元吉。, new: 元吉，, reason: Conventional punctuation.}
  - {segment: 042-14a.5, old: 之矣，, new: 之矣。, reason: Conventional punctuation.}
  - {segment: 042-16a.4, old: 偏辭也，, new: 偏辭也。, reason: Conventional punctuation.}
paragraphs:
  - first: 042-2a.2
    last: 042-2a.3
    opening: 益利有攸往利
    translation: '4'
    vernacular: 益卦：利於有所前往，利於渡過大河。
  - first: 042-3a.2
    last: 042-3a.17
    opening: 彖曰益損上益
    kind: commentary
    translation: '7'
    vernacular: 《彖傳》說：益，是減損上面來增益下面，百姓的喜悅沒有止境。從上面謙下地對待下民，這種做法大放光明。「利於有所前往」，是因為居中守正而有福慶。「利於渡過大河」，是因為木船的功用得以發揮。益卦行動而又謙遜，天天進步，沒有止境。天施予，地生養，它們的增益遍及各方。凡是增益的道理，都要隨著時勢一同進行。
    famousLines:
      - {lemma: 凡益之道與時偕行, english: The way of increase always keeps step with the time.}
  - first: 042-4a.2
    last: 042-4a.5
    opening: 象曰風雷益君
    kind: commentary
    translation: '10'
    vernacular: 《象傳》說：風與雷相助，這就是益卦。君子因此見到善行就去學，有了過錯就改正。
    famousLines:
      - {lemma: 君子以見善則遷有過則改, english: 'Seeing good, the gentleman moves toward it; having faults, he corrects them.'}
  - first: 042-5a.2
    last: 042-5a.5
    opening: 初九利用為大
    translation: '13'
    vernacular: 初九：利於興辦大事，做到大為吉祥，才沒有過錯。
  - first: 042-6a.2
    last: 042-6a.4
    opening: 象曰元吉无咎
    kind: commentary
    translation: '16'
    vernacular: 《象傳》說：「大為吉祥才沒有過錯」，是因為身居下位本不該承擔重大的事。
  - first: 042-7a.2
    last: 042-7a.7
    opening: 六二或益之十
    translation: '19'
    vernacular: 六二：有人送給他價值十朋的寶龜，推辭不掉，長久守正就吉祥。君王用來祭祀上帝，吉祥。
  - first: 042-8a.2
    last: 042-8a.4
    opening: 象曰或益之自
    kind: commentary
    translation: '22'
    vernacular: 《象傳》說：「有人送給他」，是說增益從外面來。
  - first: 042-9a.2
    last: 042-9a.7
    opening: 六三益之用凶
    translation: '25'
    vernacular: 六三：把所得的增益用來救助凶災，沒有過錯。要心懷誠信，持守中道，手執玉圭向王公報告。
    variants:
      - lemma: 用圭
        kind: textual
        text: 用桓圭
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記王肅本作「用桓圭」，點明是公爵所執的那一種圭。
          en: The Shiwen reports that Wang Su’s text specifies the huan tablet, the one held by a duke.
  - first: 042-10a.2
    last: 042-10a.4
    opening: 象曰益用凶事
    kind: commentary
    translation: '28'
    vernacular: 《象傳》說：「把增益用來救助凶災」，是本來就應有的做法。
  - first: 042-11a.2
    last: 042-11a.4
    opening: 六四中行告公
    translation: '31'
    vernacular: 六四：持守中道，向王公報告而得到聽從，利於依靠他遷移國都。
  - first: 042-12a.2
    last: 042-12a.4
    opening: 象曰告公從以
    kind: commentary
    translation: '34'
    vernacular: 《象傳》說：「向王公報告而得到聽從」，是因為他抱著造福百姓的心志。
  - first: 042-13a.2
    last: 042-13a.6
    opening: 九五有孚惠心
    translation: '37'
    vernacular: 九五：有誠信和施惠於人的心，不用占問就知道大為吉祥，百姓也會真誠地感念我的恩德。
  - first: 042-14a.2
    last: 042-14a.7
    opening: 象曰有孚惠心
    kind: commentary
    translation: '40'
    vernacular: 《象傳》說：「有誠信和施惠的心」，就不必再問了。「感念我的恩德」，是大大實現了志向。
  - first: 042-15a.2
    last: 042-15a.6
    opening: 上九莫益之或
    translation: '43'
    vernacular: 上九：沒有人增益他，反而有人攻擊他；居心不能恆常，凶險。
  - first: 042-16a.2
    last: 042-16a.6
    opening: 象曰莫益之偏
    kind: commentary
    translation: '46'
    vernacular: 《象傳》說：「沒有人增益他」，是因為求益只是他一面的話。「有人攻擊他」，是說禍從外面來。
    variants:
      - lemma: 偏
        kind: textual
        text: 徧
        witness: jingdian-shiwen
        note:
          zh: 孟喜本作「徧辭」，解作周遍，是說人人都不肯幫他；今本「偏」指片面。
          en: 'Meng Xi has 徧, “all round”: the refusal is universal. The received 偏 means “one-sided.”'
