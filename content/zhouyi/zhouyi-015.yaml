section: zhouyi-shang-jing
title: {zh: 謙, en: 'Qian: Modesty'}
aliases: [謙卦, 謙謙君子, 卑以自牧, 裒多益寡, Qian]
hexagram: '001000'
translationSource: corpus/yijing/yijing015.txt
introduction:
  zh: 高山藏在低平的大地之下，有而不露，這就是謙。此卦下三爻都吉，上三爻都利，在六十四卦中十分少見。《彖傳》連舉天、地、鬼神和人，說明盈滿受損、謙虛得益；末兩爻又談到征伐，可見謙讓並不等於軟弱。
  en: A mountain hidden within the earth possesses height without showing it. Every line of this hexagram is favorable, a rare distinction. The commentary finds heaven, earth, spirits and people alike favoring the modest over the full, while the last two lines allow that modesty may still take up arms.
anthology: 月亮圓了就缺，水從高處流向窪地，人們也總是厭惡自滿的人，親近謙虛的人。有一位君子，辛苦立下了功勞，卻不掛在嘴上，就像一座大山甘願藏在地底。他在高位時，謙虛使他更有光彩；他在低處時，也沒有誰能越過他。百姓心服，他的事業因此善始善終。
corrections:
  - {segment: 015-2a.2, old: 謙亨。, new: 謙：亨，, reason: Conventional punctuation.}
  - {segment: 015-15a.4, old: 利用行師征邑國。, new: 利用行師，征邑國。, reason: Conventional punctuation.}
translationCorrections:
  - {line: 22, old: 'recognised, is', new: 'recognised,'' is', reason: Transcription error.}
  - {line: 34, old: 'more:''(', new: 'more:'' - (', reason: Missing dash.}
  - {line: 46, old: attained. He, new: attained. 'He, reason: Transcription error.}
paragraphs:
  - first: 015-2a.2
    last: 015-2a.3
    opening: 謙亨君子有終
    translation: '4'
    vernacular: 謙卦：亨通，君子能有好的結局。
  - first: 015-3a.2
    last: 015-3a.17
    opening: 彖曰謙亨天道
    kind: commentary
    translation: '7'
    vernacular: 《彖傳》說：謙虛就亨通。天道向下周濟萬物而顯得光明，地道處在低處而地氣向上運行。天道減損盈滿的，增益謙虛的；地道改變盈滿的，流向低下的；鬼神損害盈滿的，賜福給謙虛的；人道厭惡自滿的，喜愛謙虛的。謙虛的人，居尊位更顯光彩，處卑位別人也不能超越，這就是君子的好結局。
    readings:
      - {lemma: 惡, pinyin: wù}
      - {lemma: 好, pinyin: hào}
    variants:
      - lemma: 虧
        kind: textual
        text: 毁
        witness: jingdian-shiwen
        note:
          zh: 馬融本作「毀盈」，天道對盈滿者不只是減損，而是毀壞。
          en: Ma Rong has “destroys the full,” a stronger verb than the received “diminishes.”
    famousLines:
      - {lemma: 人道惡盈而好謙, english: It is the way of people to hate the full and love the modest.}
  - first: 015-4a.2
    last: 015-4a.6
    opening: 象曰地中有山
    kind: commentary
    translation: '10'
    vernacular: 《象傳》說：地中藏著山，這就是謙卦。君子因此取多餘的補不足的，衡量事物，公平地施予。
    readings:
      - {lemma: 稱, pinyin: chèn}
    variants:
      - lemma: 裒
        kind: textual
        text: 捊
        witness: jingdian-shiwen
        note:
          zh: 鄭玄、荀爽等本作「捊」，解作取，即從多的一方取出來補給少的。
          en: 'Zheng Xuan, Xun Shuang and others have 捊, “take”: one takes from the side that has much.'
  - first: 015-5a.2
    last: 015-5a.5
    opening: 初六謙謙君子
    translation: '13'
    vernacular: 初六：謙而又謙的君子，憑這樣的態度渡過大河，吉祥。
  - first: 015-6a.2
    last: 015-6a.4
    opening: 象曰謙謙君子
    kind: commentary
    translation: '16'
    vernacular: 《象傳》說：「謙而又謙的君子」，是用謙卑來修養自己。
    famousLines:
      - {lemma: 謙謙君子卑以自牧也, english: The truly modest gentleman tends himself in lowliness.}
  - first: 015-7a.2
    last: 015-7a.4
    opening: 六二鳴謙貞吉
    translation: '19'
    vernacular: 六二：謙虛的名聲傳揚在外，守正吉祥。
  - first: 015-8a.2
    last: 015-8a.4
    opening: 象曰鳴謙貞吉
    kind: commentary
    translation: '22'
    vernacular: 《象傳》說：「謙名遠揚，守正吉祥」，是因為這是從內心得來的。
  - first: 015-9a.2
    last: 015-9a.5
    opening: 九三勞謙君子
    translation: '25'
    vernacular: 九三：有功勞而謙虛，君子能有好的結局，吉祥。
  - first: 015-10a.2
    last: 015-10a.4
    opening: 象曰勞謙君子
    kind: commentary
    translation: '28'
    vernacular: 《象傳》說：「有功勞而謙虛的君子」，萬民都敬服他。
  - first: 015-11a.2
    last: 015-11a.4
    opening: 六四无不利撝
    translation: '31'
    vernacular: 六四：沒有什麼不利，處處發揮謙虛的美德。
  - first: 015-12a.2
    last: 015-12a.5
    opening: 象曰无不利撝
    kind: commentary
    translation: '34'
    vernacular: 《象傳》說：「沒有不利，發揮謙德」，是因為不違背法則。
  - first: 015-13a.2
    last: 015-13a.5
    opening: 六五不富以其
    translation: '37'
    vernacular: 六五：不靠財富就能帶動鄰人，利於出兵討伐，沒有什麼不利。
  - first: 015-14a.2
    last: 015-14a.4
    opening: 象曰利用侵伐
    kind: commentary
    translation: '40'
    vernacular: 《象傳》說：「利於出兵討伐」，是去征討不順服的人。
  - first: 015-15a.2
    last: 015-15a.4
    opening: 上六鳴謙利用
    translation: '43'
    vernacular: 上六：謙虛的名聲傳揚在外，利於出兵，征討自己的屬邑。
  - first: 015-16a.2
    last: 015-16a.7
    opening: 象曰鳴謙志未
    kind: commentary
    translation: '46'
    vernacular: 《象傳》說：「謙名遠揚」，心志卻還沒有實現。可以出兵，只是征討自己的屬邑罷了。
