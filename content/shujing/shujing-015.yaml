section: shujing-shang
title: {zh: 太甲中, en: 'Taijia, Part Two: The King Returns'}
aliases: [自作孽，不可逭, Tai Jia Zhong]
author: {zh: 伊尹, en: Yi Yin}
introduction:
  zh: 太甲在桐宮悔過三年，伊尹帶著王者的冠服迎他回亳都。本篇屬晚出古文，由伊尹的賀詞、太甲的自責和伊尹的再勉三段組成。太甲所說的「自作孽，不可逭」，《孟子》引作「不可活」，後來成了俗語。
  en: 'In the third year Yi Yin brings the repentant Taijia back to Bo in royal robes. This late Old Text chapter has three speeches: a welcome, the king’s confession, and fresh encouragement. The confession contains the proverb that we may escape disasters sent by Heaven, but not those we make ourselves.'
anthology: 第三年冬天，伊尹捧著王冠和禮服，到桐宮接太甲回都。太甲向這位放逐過自己的老臣叩頭，承認是放縱害了自己：天降的災禍還躲得開，自己造的孽卻無處可逃。他請伊尹繼續扶持。伊尹也叩頭還禮，只囑咐他學祖父的樣子，體恤窮苦的人，看得遠一些，多聽有德的話。
corrections:
  - {segment: 015-1a.3, old: 惟三祀，十有二月朔。, new: 惟三祀，十有二月朔，, reason: Punctuation follows the sentence structure.}
  - {segment: 015-1a.9, old: 罔以辟四方。」, new: 罔以辟四方。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 015-1a.12, old: 實萬世無疆之休。, new: 實萬世無疆之休。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 015-1a.14, old: 予小子不明于德，, new: 「予小子不明于德，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 015-1a.16, old: 「欲敗度，, new: 欲敗度，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 015-1a.17, old: 縱敗禮。」, new: 縱敗禮。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 015-1a.17, old: 縱敗禮。, new: 縱敗禮，, reason: Punctuation follows the sentence structure.}
  - {segment: 015-1a.19, old: 「天作孽，猶可違；, new: 天作孽，猶可違；, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 015-1a.20, old: 自作孽，不可逭。」, new: 自作孽，不可逭。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 015-1a.24, old: 圖惟厥終。, new: 圖惟厥終。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 015-1a.26, old: 修厥身，, new: 「修厥身，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 015-1a.32, old: 並其有邦。厥鄰, new: 並其有邦厥鄰，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 015-1a.34, old: 「徯我后，, new: 『徯我后，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 015-1a.35, old: 后來無罰。」, new: 后來無罰。』, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 015-1a.43, old: 朕承王之休無斁。, new: 朕承王之休無斁。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
retained:
  - {segment: 015-1a.15, text: 自厎, reason: 厎 (bring about) is correct; 底 is a graphic confusion in the witnesses.}
paragraphs:
  - first: 015-1a.3
    last: 015-1a.12
    opening: 惟三祀十有
    vernacular: 太甲三年十二月初一，伊尹帶著王的冠冕禮服，迎奉繼位的王回到亳都。他寫了一篇文書說：「人民沒有君主，就不能互相匡正而生存；君主沒有人民，就無從統治四方。上天眷顧保佑商朝，使繼位的王終能成就德行，這實在是萬世無窮的福分。」
    english: In the third year, on the first day of the twelfth month, Yi Yin took the royal cap and robes and escorted the king back to Bo. He wrote, “Without a ruler, the people cannot guide one another and live. Without the people, the ruler has no means to govern the four quarters. August Heaven has favored Shang and enabled the new king to complete his virtue. This is truly a boundless blessing for ten thousand generations.”
    variants:
      - lemma: 民罔
        kind: textual
        text: 民無
        witness: liji-033
        note:
          zh: 《禮記·表記》引作「無以辟四方」，用常見的「無」代替較古的「罔」。
          en: The Rites chapter “Record of Example” quotes the line with the ordinary negative 無 for the archaic 罔.
      - lemma: 無
        kind: textual
        text: 亡
        witness: qijing-kaowen
        note:
          zh: 《考文》古本作「亡疆」，「亡」讀作「無」，不是滅亡的意思。
          en: The Kaowen’s old copy has 亡, to be read as “without,” not “perish.”
  - first: 015-1a.13
    last: 015-1a.24
    opening: 王拜手稽首
    vernacular: 王跪拜叩頭說：「我這小子不明白德行，自己招致不善。貪欲敗壞了法度，放縱敗壞了禮儀，因而給自身招來罪過。上天造成的災禍，還可以躲避；自己造成的災禍，就無法逃脫。過去我違背師保的教訓，沒能有好的開始；還望依靠您匡正扶救的恩德，求得一個好的結局。」
    english: The king bowed with his head to his hands and to the ground and said, “I, a little child, did not understand virtue and made myself unworthy. My desires ruined the rules and my indulgence ruined ritual, quickly bringing guilt on my person. Disasters made by Heaven may still be avoided; from disasters of one’s own making there is no escape. In the past I turned my back on the teaching of my tutor and protector and failed at the beginning. I still rely on your kindness to correct and save me, so that I may plan for a good end.”
    famousLines:
      - {lemma: 天作孽猶可違自作孽不可逭, english: Disasters made by Heaven may still be avoided; from disasters of one’s own making there is no escape.}
  - first: 015-1a.25
    last: 015-1a.43
    opening: 伊尹拜手稽
    vernacular: 伊尹跪拜叩頭說：「修養自身，以誠信的德行使臣民和諧，這才是英明的君主。先王像對待子女一樣愛護窮困的人，人民服從他的命令，沒有不喜悅的。連與他並立的諸侯鄰國，那裡的人也說：『等待我們的君主，君主來了，就不會再受刑罰。』大王要努力修德，看看您祖先的榜樣，不要有一刻安逸懈怠。事奉祖先要想到孝，接待臣下要想到恭；能看得遠才是眼明，能聽有德的話才是耳聰。這樣我承受大王的美德，就永不厭倦了。」
    english: Yi Yin bowed with his head to his hands and to the ground and said, “To cultivate oneself and, by true virtue, be in harmony with those below is to be an enlightened ruler. The former king cared for the poor as for his children, and the people obeyed his orders, all with gladness. Even in the neighboring states of his fellow lords they said, ‘We wait for our ruler; when he comes, there will be no more punishments.’ Strive for virtue, O king. Look to your grandfather, and never be idle. In serving ancestors think of filial devotion; in receiving subordinates think of courtesy. To see far is clear sight; to listen to virtue is keen hearing. Then I shall never tire of receiving your goodness.”
