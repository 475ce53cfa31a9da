section: shujing-shang
title: {zh: 太甲下, en: 'Taijia, Part Three: Be Careful from the Start'}
aliases: [慎終于始, 一人元良, Tai Jia Xia]
author: {zh: 伊尹, en: Yi Yin}
introduction:
  zh: 太甲復位以後，伊尹再作一番叮囑，全篇都是整齊的格言，屬晚出古文。他說上天、人民和鬼神都不會固定偏向誰，君位因此難居。最值得體會的是聽言之法：逆耳的話先想它對在哪裡，順耳的話先想它錯在哪裡。
  en: 'Yi Yin’s last address to the restored king, a late Old Text chapter, is a string of balanced maxims. Heaven, the people and the spirits have no permanent favorites. Notice his rule for listening: look for what is right in unwelcome words, and for what is wrong in agreeable ones.'
anthology: 太甲重新坐上王位，伊尹仍不放心。他提醒說，上天不會永遠偏愛誰，百姓也不會永遠跟著誰，這個位子並不安穩。登高要從低處起步，走遠路要從腳下開始。聽到刺耳的話，先別生氣，想想其中有沒有道理；聽到稱心的話，先別高興，查查其中有沒有毛病。至於做臣子的，事情辦成了，也不該賴在功勞上不走。
corrections:
  - {segment: 016-1a.4, old: 嗚呼！, new: 「嗚呼！, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 016-1a.24, old: 「若升高，, new: 若升高，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 016-1a.27, old: 必自邇。」, new: 必自邇。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 016-1a.32, old: 慎終于始，, new: 慎終于始。, reason: Punctuation follows the sentence structure.}
  - {segment: 016-1a.40, old: 「一人元良，, new: 一人元良，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 016-1a.41, old: 萬邦以貞。」, new: 萬邦以貞。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 016-1a.44, old: 邦其永孚于休。, new: 邦其永孚于休。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
paragraphs:
  - first: 016-1a.3
    last: 016-1a.23
    opening: 伊尹申誥于
    vernacular: 伊尹再次告誡王說：「啊！上天沒有固定親近的人，只親近能恭敬的人。人民沒有固定歸向的人，只歸向有仁德的人。鬼神不固定享用誰的祭祀，只享用能誠心的人的祭祀。天子之位難居啊！有德就太平，無德就動亂。與治世走同樣的道路，沒有不興盛的；與亂世做同樣的事情，沒有不滅亡的。自始至終慎重選擇與誰相同，才是十分英明的君主。先王因此努力敬修他的德行，能夠與上帝相配。現在大王繼承了美好的基業，希望以此為鑒啊！
    english: 'Yi Yin again addressed the king: “Ah! Heaven has no favorites; it favors only the reverent. The people have no fixed attachment; they are attached to the benevolent. The spirits do not always accept offerings; they accept those of the sincere. The seat that Heaven gives is hard! With virtue there is order, and without it disorder. Take the path of the orderly, and you cannot fail to rise; do as the disorderly did, and you cannot fail to perish. The truly enlightened ruler is careful from first to last about whom he resembles. The former king strove in this way to attend to his virtue, and could be a match for the Lord on High. Now you have inherited his fine legacy. May you look to his example!'
    readings:
      - {lemma: 否, pinyin: pǐ}
      - {lemma: 監, pinyin: jiàn}
    variants:
      - lemma: 無
        context: 無親
        kind: textual
        text: 亡
        witness: qijing-kaowen
        note:
          zh: 《考文》古本作「亡親」，「亡」讀作「無」，是說上天沒有偏私。
          en: 'The Kaowen’s old copy writes 亡, read as “has no”: Heaven is without partiality.'
      - lemma: 艱
        kind: textual
        text: 難
        witness: qijing-kaowen
        note:
          zh: 《考文》古本作「難」，與下文「惟難」用字相同，都說為君不易。
          en: The Kaowen’s old copy has 難, the same word for “difficult” that is used below of the people’s work.
  - first: 016-1a.24
    last: 016-1a.44
    opening: 若升高必自
    vernacular: 好比登高，一定從低處開始；好比行遠，一定從近處開始。不要輕視人民的事，要想到它的艱難；不要安享自己的君位，要想到它的危險。要在開始時就為結局而謹慎。有話違逆您的心意，一定要從正道上去探求；有話順從您的心意，一定要從不合正道之處去考察。啊！不思考，哪有收穫？不實行，哪有成就？天子一人大善，萬邦因而端正。君主不用巧辯的言辭擾亂舊有的政事，臣子不為恩寵利祿而以成功自居，國家就會永遠確保美好。」
    english: 'It is like climbing high: you must start from below. It is like going far: you must start from nearby. Do not take the people’s work lightly; think of its difficulty. Do not rest easy on your throne; think of its danger. Take care for the end at the beginning. When words go against your heart, be sure to seek what is right in them. When words agree with your wishes, be sure to seek what is wrong in them. Ah! Without thought, what can be gained? Without action, what can be achieved? When the One Man is supremely good, all the states are made upright. If the ruler does not upset the old government with clever arguments, and the minister does not dwell on his success for favor and profit, the state will be assured of lasting good.”'
    famousLines:
      - {lemma: 若升高必自下若陟遐必自邇, english: 'To climb high, you must start from below; to go far, you must start from nearby.'}
