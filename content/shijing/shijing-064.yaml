section: shijing-wey-feng
title: {zh: 木瓜, en: The Quince}
aliases: [投木報瓊, 永以為好, Mu Gua]
translationSource: corpus/shijing/shijing065.txt
introduction:
  zh: 你送我果子，我回贈美玉，卻說這不算報答。《毛詩序》的傳統說法認為衛人感激齊桓公救亡之恩，想要厚報；後人多讀作男女互贈定情。禮物的輕重如此懸殊，正說明看重的是情意。「木瓜」不是今天的番木瓜。
  en: A gift of fruit is answered with jade, and even that is not repayment. The Mao preface traditionally hears Wey’s gratitude to Duke Huan of Qi; later readers hear lovers exchanging tokens. The fruit is the Chinese quince, not the papaya of Legge’s version.
anthology: 她笑著扔過來一個木瓜，他接住了，隨手解下腰間的佩玉遞過去。下一回她扔的是桃子，再下一回是李子，他回的總是美玉。旁人替他算賬，說太不值了。他說：我哪裡是在還禮？一塊玉怎麼抵得上她的心意，我只是想讓她知道，我要同她永遠好下去。
paragraphs:
  - first: 005-61a.2
    last: 005-61a.5
    opening: 投我以木
    lines:
      - {last: 005-61a.3, translation: 8-9}
      - {last: 005-61a.5, translation: 10-11}
    vernacular: 你把木瓜投給我，我用美麗的佩玉回贈你。這不是為了報答，是要永遠同你相好啊。
    readings:
      - {lemma: 好, pinyin: hào}
    variants:
      - lemma: 匪
        kind: loan
        text: 非
        note:
          zh: 「匪」通「非」，是否定詞，《詩經》中十分常見。
          en: 匪 stands for the negative 非, as it very often does in the Songs.
    famousLines:
      - {lemma: 投我以木瓜報之以瓊琚, english: You toss me a quince; I answer with a pendant of jade.}
      - {lemma: 匪報也永以為好也, english: 'It is not repayment, but so that we may love each other always.'}
  - first: 005-62a.2
    last: 005-62a.5
    opening: 投我以木
    lines:
      - {last: 005-62a.3, translation: 15-16}
      - {last: 005-62a.5, translation: 17-18}
    vernacular: 你把木桃投給我，我用美麗的瑤玉回贈你。這不是為了報答，是要永遠同你相好啊。
    readings:
      - {lemma: 好, pinyin: hào}
  - first: 005-63a.2
    last: 005-63a.5
    opening: 投我以木
    lines:
      - {last: 005-63a.3, translation: 22-23}
      - {last: 005-63a.5, translation: 24-25}
    vernacular: 你把木李投給我，我用美麗的黑玉回贈你。這不是為了報答，是要永遠同你相好啊。
    readings:
      - {lemma: 好, pinyin: hào}
