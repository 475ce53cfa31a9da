section: zhouyi-shang-jing
title: {zh: 豫, en: 'Yu: Delight'}
aliases: [豫卦, 介于石, 作樂崇德, Yu]
hexagram: '000100'
translationSource: corpus/yijing/yijing016.txt
introduction:
  zh: 春雷破土而出，萬物舒暢，「豫」就是和樂。卦辭與《彖傳》稱許順理而動，《象傳》由雷聲說到先王制樂；爻辭卻多是對安樂的警戒，自鳴得意、諂媚求歡、沉迷不醒都沒有好處，只有耿介如石的六二明言得吉。
  en: 'Thunder bursting from the earth brings the release of spring, and the Image connects it with the origin of ritual music. The lines are warier of pleasure than the judgment is: boasting, flattery and blind indulgence all fare badly. Only the second line, firm as rock, is called fortunate.'
anthology: 第一聲春雷響過，大地舒展開來，先王仿照這聲音作成樂曲，獻給上帝和祖先。歡樂的筵席上，有人得意地到處誇說，有人抬眼窺看主人的臉色，有人昏昏沉沉，不知道散場。只有一個人心裡像石頭一樣堅定，不等這一天過完，就看出歡樂將要過頭，起身離開了。
corrections:
  - {segment: 016-2a.2, old: 豫利建侯行師。, new: 豫：利建侯行師。, reason: Conventional punctuation.}
  - {segment: 016-3a.14, old: 則刑罰清而民服，, new: 則刑罰清而民服。, reason: Conventional punctuation.}
  - {segment: 016-4a.6, old: 殷薦之上帝以配祖考。, new: 殷薦之上帝，以配祖考。, reason: Conventional punctuation.}
  - {segment: 016-9a.3, old: 盱豫，, new: 盱豫, reason: Conventional punctuation.}
  - {segment: 016-11a.5, old: 勿疑。, new: 勿疑，, reason: Conventional punctuation.}
  - {segment: 016-14a.4, old: 乘剛也，, new: 乘剛也。, reason: Conventional punctuation.}
  - {segment: 016-15a.3, old: 冥豫成，, new: 冥豫，成, reason: Conventional punctuation.}
translationCorrections:
  - {line: 16, old: first six, new: first SIX, reason: Small capitals lost in transcription.}
  - {line: 37, old: fifth six, new: fifth SIX, reason: Small capitals lost in transcription.}
  - {line: 40, old: fifth six, new: fifth SIX, reason: Small capitals lost in transcription.}
  - {line: 43, old: topmost six, new: topmost SIX, reason: Small capitals lost in transcription.}
paragraphs:
  - first: 016-2a.2
    last: 016-2a.2
    opening: 豫利建侯行師
    translation: '4'
    vernacular: 豫卦：利於封建諸侯，出動軍隊。
  - first: 016-3a.2
    last: 016-3a.15
    opening: 彖曰豫剛應而
    kind: commentary
    translation: '7'
    vernacular: 《彖傳》說：豫，是陽剛得到應和而志向得以實行，順著事理而動，這就是豫。豫是順理而動，所以天地的運行也是這樣，何況封建諸侯、出動軍隊呢？天地順理而動，所以日月運行沒有失誤，四季交替沒有差錯。聖人順理而動，刑罰就清明，百姓就信服。豫卦所含的時勢和意義真大啊！
  - first: 016-4a.2
    last: 016-4a.6
    opening: 象曰雷出地奮
    kind: commentary
    translation: '10'
    vernacular: 《象傳》說：雷從地下發出，大地為之振奮，這就是豫卦。先王因此制作音樂，尊崇功德，隆重地進獻給上帝，並讓祖先配享。
    variants:
      - lemma: 殷
        kind: textual
        text: 隱
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記京房本作「隱」；馬融解「殷」為盛，指隆重地進獻。
          en: The Shiwen reports Jing Fang’s 隱; Ma Rong glosses 殷 as “abundant,” of a lavish offering.
  - first: 016-5a.2
    last: 016-5a.4
    opening: 初六鳴豫凶
    translation: '13'
    vernacular: 初六：安樂而自鳴得意，凶險。
  - first: 016-6a.2
    last: 016-6a.6
    opening: 象曰初六鳴豫
    kind: commentary
    translation: '16'
    vernacular: 《象傳》說：「初六自鳴得意」，是志氣已經窮盡，所以凶險。
  - first: 016-7a.2
    last: 016-7a.5
    opening: 六二介于石不
    translation: '19'
    vernacular: 六二：耿介得像石頭，不等一天過完就能醒悟，守正吉祥。
    variants:
      - lemma: 介
        kind: textual
        text: 扴
        witness: jingdian-shiwen
        note:
          zh: 馬融本作「扴」，解作碰觸小石的聲音，不取耿介之義。
          en: Ma Rong has 扴, the sound of striking small stones, rather than rocklike firmness.
  - first: 016-8a.2
    last: 016-8a.4
    opening: 象曰不終日貞
    kind: commentary
    translation: '22'
    vernacular: 《象傳》說：「不等一天過完，守正吉祥」，是因為居中而端正。
  - first: 016-9a.2
    last: 016-9a.4
    opening: 六三盱豫悔遲
    translation: '25'
    vernacular: 六三：仰看別人的臉色來求安樂，會有悔恨；悔悟得遲，又會有悔恨。
    variants:
      - lemma: 盱
        kind: textual
        text: 紆
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記《子夏傳》作「紆」，京房作「汙」；向秀解「盱」為小人喜悅的樣子。
          en: The Shiwen reports 紆 from the Zixia commentary and 汙 from Jing Fang; Xiang Xiu explains 盱 as a petty man’s look of delight.
  - first: 016-10a.2
    last: 016-10a.4
    opening: 象曰盱豫有悔
    kind: commentary
    translation: '28'
    vernacular: 《象傳》說：「仰人臉色求安樂而有悔恨」，是因為位置不當。
  - first: 016-11a.2
    last: 016-11a.6
    opening: 九四由豫大有
    translation: '31'
    vernacular: 九四：眾人由他而得到安樂，大有所得。不要疑慮，朋友會像頭髮聚在簪子上那樣會合。
    variants:
      - lemma: 由
        kind: textual
        text: 猶
        witness: jingdian-shiwen
        note:
          zh: 馬融本作「猶豫」，解作遲疑，與下文「勿疑」相應。
          en: Ma Rong reads 猶豫, “hesitation,” which ties the phrase to the following “do not doubt.”
  - first: 016-12a.2
    last: 016-12a.4
    opening: 象曰由豫大有
    kind: commentary
    translation: '34'
    vernacular: 《象傳》說：「眾人由他得到安樂，大有所得」，是說志向大為實行。
  - first: 016-13a.2
    last: 016-13a.4
    opening: 六五貞疾恆不
    translation: '37'
    vernacular: 六五：一直有病，卻長久不死。
  - first: 016-14a.2
    last: 016-14a.6
    opening: 象曰六五貞疾
    kind: commentary
    translation: '40'
    vernacular: 《象傳》說：「六五一直有病」，是因為凌駕在陽剛之上。「長久不死」，是因為中位還沒有喪失。
  - first: 016-15a.2
    last: 016-15a.5
    opening: 上六冥豫成有
    translation: '43'
    vernacular: 上六：昏昧地沉迷於安樂，雖已成了習慣，若能改變，就沒有過錯。
  - first: 016-16a.2
    last: 016-16a.6
    opening: 象曰冥豫在上
    kind: commentary
    translation: '46'
    vernacular: 《象傳》說：昏昧地沉迷安樂而高居在上，怎麼能長久呢？
    readings:
      - {lemma: 長, pinyin: cháng}
