section: shijing-zheng-feng
title: {zh: 野有蔓草, en: Creeping Grass in the Wilds}
aliases: [邂逅相遇, 清揚婉兮, 有美一人, Ye You Man Cao]
translationSource: corpus/shijing/shijing095.txt
introduction:
  zh: 在露水晶瑩的郊野，意外遇見一位眉目清秀的人。《毛詩序》的傳統說法認為戰亂使男女錯過婚期，所以盼望不期而遇。兩句寫景，兩句寫人，兩句寫心，露珠與眼波互相映照；《左傳》中也有人賦它來表示相見之歡。
  en: On a dewy morning the speaker meets someone beautiful by chance. The Mao preface traditionally says war had kept people from marrying in due time. Each stanza gives two phrases to the scene, two to the person and two to the heart. The Chinese specifies no gender.
anthology: 清早的郊野上，蔓草爬了一地，每片葉子都掛著圓圓的露珠。他正走著，迎面來了一個人，眼睛清亮得就像那露水，眉宇間說不出的柔美。兩個人事先並沒有約定，他卻覺得自己等的正是這一刻，便上前說：遇見你真好，但願你也覺得好。
paragraphs:
  - first: 007-109a.2
    last: 007-110a.1
    opening: 野有蔓草
    lines:
      - {last: 007-109a.3, translation: 7-8}
      - {last: 007-109a.5, translation: 9-10}
      - {last: 007-110a.1, translation: 11-12}
    vernacular: 郊野有蔓延的青草，落下的露珠又圓又多。有一位美麗的人，眉清目秀，多麼柔美。沒有約定就碰巧相遇，正合我的心願。
    variants:
      - lemma: 漙
        kind: textual
        text: 團
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「團」，形容露水多，也使人想到露珠的圓。
          en: The Shiwen records 團, describing plentiful dew and suggesting its round drops.
    famousLines:
      - {lemma: 有美一人清揚婉兮, english: 'There is one so beautiful, clear-eyed and graceful.'}
      - {lemma: 邂逅相遇適我願兮, english: 'We met by chance, and it was all I wished.'}
  - first: 007-110a.2
    last: 007-111a.1
    opening: 野有蔓草
    lines:
      - {last: 007-110a.3, translation: 16-17}
      - {last: 007-110a.5, translation: 18-19}
      - {last: 007-111a.1, translation: 20-21}
    vernacular: 郊野有蔓延的青草，落下的露水又濃又重。有一位美麗的人，多麼柔美，眉清目秀。沒有約定就碰巧相遇，我和你都稱心如意。
