section: shijing-zhou-song
title: {zh: 敬之, en: Be Reverent}
aliases: [日就月將, 高高在上, Jing Zhi]
translationSource: corpus/shijing/shijing293.txt
introduction:
  zh: 《毛詩序》的傳統說法是「群臣進戒嗣王」。照此讀來，前六句是臣下的告誡，後六句是王的回答；也有人把全篇看作王的自警。「高高在上」在這裡說的是天，並無貶義；「日就月將」後來成為勉學的成語。
  en: The Mao preface traditionally hears ministers warning the new king, who answers in the second half; others take the whole as his warning to himself. Heaven is not remote but watches daily. The king’s promise to advance day by day and month by month became a proverb about learning.
anthology: 大臣們對年輕的王說：要謹慎，再謹慎！天命不容易保住，別以為上天離得遠，它每天都在察看人間的事。王回答說：我年紀輕，不夠聰明，也還不懂得怎樣恭敬，但我願意學。每天有一點收穫，每月有一點長進，積累下去，總會走到光明的地方。請你們幫我挑起這副擔子，指給我正路。
corrections:
  - {segment: 028-11a.2, old: 之。, new: 之，, reason: Verse punctuation.}
  - {segment: 028-11a.4, old: 哉。, new: 哉！, reason: Verse punctuation.}
  - {segment: 028-11a.7, old: 士；, new: 士，, reason: Verse punctuation.}
  - {segment: 028-11a.9, old: 子。, new: 子，, reason: Verse punctuation.}
  - {segment: 028-11a.10, old: 止？, new: 止。, reason: Verse punctuation.}
paragraphs:
  - first: 028-11a.2
    last: 028-12a.1
    opening: 敬之敬之
    lines:
      - {last: 028-11a.4, translation: 12-14}
      - {last: 028-11a.8, translation: 15-17}
      - {last: 028-11a.10, translation: 18-19}
      - {last: 028-11a.12, translation: 20-21}
      - {last: 028-12a.1, translation: 22-23}
    vernacular: 要敬慎啊，要敬慎啊！天道十分顯明，天命不容易保住啊！不要說上天高高在上，它上下往來，察看人間的事務，天天都在這裡監視。我這年幼的孩子，不夠聰明，還不懂得敬慎。我願每天有所成就，每月有所進步，不斷積累學問，直到心地光明。請輔助我擔起這份重任，把光明的德行指示給我。
    variants:
      - lemma: 維
        context: 維顯
        kind: textual
        text: 惟
        witness: zuo-092
        note:
          zh: 《左傳》僖公二十二年臧文仲引此句作「天惟顯思」，用來勸魯君不可輕視小國；「惟」「維」通用。
          en: Zang Wenzhong quotes the line with the interchangeable particle 惟 in the Zuo Tradition, warning his ruler not to despise a small state.
      - lemma: 佛
        kind: textual
        text: 弗
        witness: shi-kao
        note:
          zh: 《詩攷》據《韓詩外傳》《說苑》錄作「弗時仔肩」。「弗」「佛」都可借作「弼」，鄭玄即解為輔佐。
          en: The Shikao cites 弗 from the Han Shi waizhuan and the Shuoyuan. Both 弗 and 佛 can stand for 弼, “assist,” which is Zheng Xuan’s reading.
    famousLines:
      - {lemma: 日就月將學有緝熙于光明, english: 'Gaining by the day, advancing by the month, I will learn until I reach the light.'}
