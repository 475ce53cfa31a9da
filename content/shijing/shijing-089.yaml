section: shijing-zheng-feng
title: {zh: 東門之墠, en: The Clearing by the East Gate}
aliases: [室邇人遠, Dong Men Zhi Shan]
translationSource: corpus/shijing/shijing090.txt
introduction:
  zh: 所思的人就住在東門外，卻像遠在天邊。《毛詩序》的傳統說法認為諷刺男女不待禮而相奔。兩章可以看作一人的獨白，也可以看作男女的對唱：一個說你離我太遠，一個說是你不來找我。
  en: 'The house is near, the person far away. The Mao preface traditionally reads the song as a criticism of unsanctioned love. Its two stanzas may be one speaker’s, or an exchange in which one complains of distance and the other answers: it is you who do not come.'
anthology: 東門外有一片平地，旁邊的坡上長著茜草，再過去是幾棵栗樹和一排整齊的房子。他天天望著那裡，嘆氣說：屋子這樣近，人怎麼就那樣遠？他不知道，屋裡的人也天天望著外面，心裡說：我怎麼會不想你？是你自己從來不肯走過來。
paragraphs:
  - first: 007-82a.2
    last: 007-83a.1
    opening: 東門之墠
    lines:
      - {last: 007-82a.2, translation: 7-8}
      - {last: 007-83a.1, translation: 9-10}
    vernacular: 東門外有平整的場地，茜草長在山坡上。那人的屋子倒很近，那個人卻很遠。
    famousLines:
      - {lemma: 其室則邇其人甚遠, english: 'The house is so near, the one who lives there so far.'}
  - first: 007-83a.2
    last: 007-84a.1
    opening: 東門之栗
    lines:
      - {last: 007-83a.3, translation: 14-15}
      - {last: 007-84a.1, translation: 16-17}
    vernacular: 東門外有栗樹，樹下是一排整齊的房屋。難道我不想念你？是你不肯到我這裡來。
    variants:
      - lemma: 踐
        kind: textual
        text: 靖
        witness: shi-kao
        note:
          zh: 《詩攷》錄作「有靖家室」，「靖」解作善，是說那裡有可以成家的好人。
          en: 'The Shikao records 靖, “good”: under the chestnuts lives someone good to make a home with.'
