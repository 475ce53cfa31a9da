section: zuo-xiang
title: {zh: 穆姜論隨卦, en: Mu Jiang Interprets the Hexagram Sui}
subtitle: {zh: 襄公九年, en: 'Duke Xiang, year 9 (564 BCE)'}
aliases: [元亨利貞, 上讓下競, Mu Jiang Lun Sui Gua]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 穆姜因參與廢立的陰謀被遷入東宮，筮得《隨》卦，史官說她很快可以出去，她卻逐條對照「元亨利貞」，承認自己一德也沒有。她對四德的解說與《周易·文言》幾乎相同。後段是楚國子囊對晉國政治的稱許。
  en: 'Confined for her part in a plot, the dowager Mu Jiang rejects a diviner’s hopeful reading of the hexagram Sui: she has none of its four virtues. Her definitions closely match those in the Zhouyi’s Wenyan commentary. The second paragraph gives a Chu minister’s admiring account of how Jin is governed.'
anthology: 穆姜被遷入東宮時占了一卦，史官說：「這是《隨》卦，表示出走，您很快就能出去。」她說：「不會的。《隨》卦說元、亨、利、貞，才沒有災禍。我參與作亂，不仁，不能叫元；使國家不安，不能叫亨；害了自己，不能叫利；不守本位，不能叫貞。四德全無，怎能沒有災禍？我一定死在這裡。」她果然死在東宮。
corrections:
  - {segment: 009-196a.5, old: ䷳。, new: 。, reason: 'Hexagram symbol, not part of the text.'}
  - {segment: 009-196a.8, old: ䷐。, new: 。, reason: 'Hexagram symbol, not part of the text.'}
  - {segment: 009-196a.18, old: 元、, new: 元，, reason: Enumeration comma used after a topic.}
  - {segment: 009-196a.20, old: 亨、, new: 亨，, reason: Enumeration comma used after a topic.}
  - {segment: 009-196a.22, old: 利、, new: 利，, reason: Enumeration comma used after a topic.}
  - {segment: 009-196a.24, old: 貞、, new: 貞，, reason: Enumeration comma used after a topic.}
  - {segment: 009-197a.6, old: 可；, new: 可。, reason: Punctuation misdivides or fails to end the sentence.}
  - {segment: 009-197a.18, old: 而中行偃上, new: 而上, reason: 中行偃 is intruded; absent from sbck-zuo and siku-zuo.}
  - {segment: 009-197a.21, old: 、上, new: 、士魴上, reason: 士魴 is omitted; restored from sbck-zuo and siku-zuo.}
paragraphs:
  - first: 009-196a.2
    last: 009-197a.1
    opening: 穆姜薨於
    vernacular: 穆姜在東宮去世。她當初遷往東宮時曾經占筮，得到《艮》卦變為「八」。史官說：「這叫作《艮》卦變為《隨》卦。《隨》是出走的意思。您一定要趕快出去！」穆姜說：「不必了！這卦在《周易》裡說：『《隨》，元、亨、利、貞，沒有災禍。』元，是身體的首腦；亨，是美好事物的會聚；利，是道義的調和；貞，是事情的骨幹。體現仁德，足以做眾人的首長；有美好的德行，足以合於禮；使萬物得利，足以調和道義；堅貞穩固，足以辦成事情。能夠這樣，本來就不可欺妄，因此即使遇到《隨》卦也沒有災禍。如今我是個婦人，卻參與了作亂。本來處在下位，又有不仁的行為，不能叫作元。使國家不安定，不能叫作亨。有所作為卻害了自身，不能叫作利。拋開自己的身分去修飾取媚，不能叫作貞。具備這四種德行的人，遇到《隨》卦才沒有災禍。我一樣也沒有，難道還合於《隨》卦嗎？我自己招來了罪惡，能沒有災禍嗎？我一定會死在這裡，不能出去了。」
    english: 'Mu Jiang died in the Eastern Palace. When she first went there she had the stalks consulted, and obtained “the eight of Gen.” The scribe said, “This is called Gen changing to Sui. Sui means going out. You must leave quickly, my lady!” Jiang said, “No! Of this the Zhouyi says, ‘Sui: primal, prevailing, beneficial, steadfast; no blame.’ The primal is the head of the body; the prevailing is the gathering of what is excellent; the beneficial is the harmony of rightness; the steadfast is the trunk of affairs. One who embodies humaneness is fit to lead others; excellent virtue is enough to accord with ritual; benefiting things is enough to harmonize rightness; firm steadfastness is enough to carry out affairs. Where this is so there can be no pretense, and therefore even with Sui there is no blame. Now I, a woman, took part in rebellion. My place was a lower one, and I was inhumane besides: that cannot be called primal. I unsettled the state: that cannot be called prevailing. I acted and harmed myself: that cannot be called beneficial. I abandoned my position to play the beauty: that cannot be called steadfast. One who has the four virtues meets Sui and is without blame. I have none of them. How could Sui apply to me? I have chosen evil; can I be without blame? I shall certainly die here. I will not get out.”'
    readings:
      - {lemma: 亡, pinyin: wú, reason: {zh: 通「無」，這裡是否定的答語；《釋文》讀如字，並記有「無」音。, en: 'Read as 無, here a flat “no”; the Shiwen gives the ordinary reading and also records this one.'}}
      - {lemma: 與, pinyin: yù}
      - {lemma: 姣, pinyin: xiáo, reason: {zh: 指淫亂，《釋文》音戶交反。, en: Means “licentious”; the Shiwen spells it 戶交反.}}
    variants:
      - lemma: 故
        kind: textual
        text: 固
        witness: siku-zuo
        note:
          zh: 《四庫》本作「固不可誣」，明白寫出「本來」的意思。
          en: The Siku edition has 固, making explicit the sense “by its very nature.”
  - first: 009-197a.2
    last: 009-200a.1
    opening: 秦景公使
    vernacular: 秦景公派士雃向楚國請求出兵，準備攻打晉國，楚子答應了。子囊說：「不行。如今我們不能與晉國相爭。晉君按才能的類別任用人，舉拔不遺漏合適的人選，任官不改變常法。他的卿把職位讓給賢能的人，他的大夫不失職守，他的士努力於教化，他的庶民盡力於農耕，商人、工匠和差役都不想改換職業。韓厥告老了，知罃仍然向他請教來處理政事。范匄比中行偃年輕，中行偃卻讓他位居自己之上，擔任中軍佐。韓起比欒黶年輕，欒黶、士魴卻讓他位居上位，擔任上軍佐。魏絳功勞很多，卻認為趙武賢能而做他的副手。國君賢明，臣下忠誠，在上的謙讓，在下的盡力。在這個時候，晉國是不可匹敵的，只有事奉它才行。請君王考慮！」楚王說：「我已經答應秦國了，即使比不上晉國，也一定要出兵。」秋天，楚子駐軍在武城，作為秦國的後援。秦國人侵襲晉國。晉國正鬧饑荒，不能回擊。
    english: Duke Jing of Qin sent Shi Qian to ask Chu for troops for an attack on Jin, and the Viscount of Chu agreed. Zinang said, “It will not do. At present we cannot contend with Jin. Its ruler sorts men by ability and employs them accordingly; in promotions he does not miss the right choice, and in appointments he does not depart from the rule. His ministers yield to the good, his grandees do not neglect their charges, his officers vie in teaching, his commoners work hard at farming, and his merchants, artisans and servants have no thought of changing their trades. Han Jue has retired, yet Zhi Ying consults him in governing. Fan Gai is younger than Zhonghang Yan, who put him above himself as second in the central army. Han Qi is younger than Luan Yan, yet Luan Yan and Shi Fang put him above themselves as second in the upper army. Wei Jiang has many achievements, but thought Zhao Wu the worthier and serves as his second. The ruler is enlightened and the ministers loyal; those above yield and those below strive. At such a time Jin cannot be opposed. The only course is to serve it. Consider this, my lord!” The king said, “I have already agreed. Even if we are no match for Jin, the army must go out.” In autumn the Viscount of Chu encamped at Wucheng in support of Qin. Qin invaded Jin. Jin had a famine and could not retaliate.
    readings:
      - {lemma: 雃, pinyin: qiān, reason: {zh: 人名, en: A personal name}}
      - {lemma: 知, context: 知罃, pinyin: zhì, reason: {zh: 姓氏, en: A surname}}
