section: shijing-da-ya-sheng-min
title: {zh: 假樂, en: Admirable and Happy, pinyin: xià lè}
aliases: [率由舊章, 不愆不忘, 不解于位, Xia Le]
translationSource: corpus/shijing/shijing254.txt
introduction:
  zh: 稱頌周王的德行，並祝他子孫眾多。《毛詩序》的傳統說法認為讚美成王。頌詞裡其實列出了做君主的條件：不犯過失，遵循舊章，聽從群臣，在位不懈。孟子曾引「不愆不忘，率由舊章」來說明要效法先王。
  en: 'The king is praised and promised countless descendants; the Mao preface traditionally names King Cheng. The compliments amount to a job description: make no errors, keep the old statutes, listen to your peers and never slacken. Mencius quotes it on following the former kings.'
anthology: 這位君王真叫人喜愛，他對百姓合宜，對百官也合宜，所以上天一再保佑他。他做事不出差錯，也不忘本，一切照著先王的規矩；他不記私怨，肯聽眾人的意見。有這樣的人做四方的綱領，諸侯大臣自然愛戴。而說到底，只因他在位子上不敢偷懶，百姓才能夠歇一口氣。
paragraphs:
  - first: 024-40a.2
    last: 024-41a.1
    opening: 假樂君子
    lines:
      - {last: 024-40a.3, translation: 7-8}
      - {last: 024-40a.5, translation: 9-10}
      - {last: 024-41a.1, translation: 11-12}
    vernacular: 美好而快樂的君子，有顯赫的美德。他適合庶民，適合百官，從上天承受福祿。上天保佑他，任命他，又一再賜福給他。
    readings:
      - {lemma: 假, pinyin: xià, reason: {zh: 通「嘉」, en: 'For 嘉: admirable'}}
      - {lemma: 樂, pinyin: lè}
    variants:
      - lemma: 假
        kind: textual
        text: 嘉
        witness: shi-kao
        note:
          zh: 《禮記·中庸》引作「嘉樂君子」，可知「假」是「嘉」的借字，意為美好。
          en: The Doctrine of the Mean quotes 嘉, “admirable,” for which 假 is a loan.
      - lemma: 顯顯
        kind: textual
        text: 憲憲
        witness: shi-kao
        note:
          zh: 《詩攷》記《禮記》引作「憲憲令德」，孔穎達認為這是三家詩與毛詩的不同。
          en: The Shikao records 憲憲 from the Rites, which Kong Yingda attributes to a difference between the three schools and Mao.
      - lemma: 右
        kind: textual
        text: 佑
        witness: liji-032
        note:
          zh: 《禮記·中庸》引作「保佑」，「右」就是佑助。
          en: The Doctrine of the Mean quotes 佑, “to help,” the meaning of 右 here.
  - first: 024-41a.2
    last: 024-42a.1
    opening: 干祿百福
    lines:
      - {last: 024-41a.3, translation: 16-17}
      - {last: 024-41a.5, translation: 18-19}
      - {last: 024-42a.1, translation: 20-21}
    vernacular: 他求得福祿百樣，子孫成千上億。個個莊重堂皇，適合做國君，適合做天子。不犯過失，不忘祖訓，一切遵循舊有的典章。
  - first: 024-42a.2
    last: 024-42a.7
    opening: 威儀抑抑
    lines:
      - {last: 024-42a.3, translation: 25-26}
      - {last: 024-42a.5, translation: 27-28}
      - {last: 024-42a.7, translation: 29-30}
    vernacular: 他的儀態嚴謹莊重，他的言談有條有理。沒有私怨，沒有私恨，一切依從眾位賢臣。承受的福沒有止境，是四方的綱領。
    readings:
      - {lemma: 惡, pinyin: wù}
  - first: 024-43a.2
    last: 024-44a.1
    opening: 之綱之紀
    lines:
      - {last: 024-43a.3, translation: 34-35}
      - {last: 024-43a.5, translation: 36-37}
      - {last: 024-44a.1, translation: 38-39}
    vernacular: 他是綱領，是法紀，使朋友們也得到安樂。各國諸侯和卿士，都愛戴天子。他在位從不懈怠，人民因此得到休息。
    readings:
      - {lemma: 塈, pinyin: xì}
