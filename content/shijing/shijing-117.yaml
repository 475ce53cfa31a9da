section: shijing-tang-feng
title: {zh: 椒聊, en: The Pepper Tree}
aliases: [椒聊之實, Jiao Liao]
translationSource: corpus/shijing/shijing118.txt
introduction:
  zh: 以花椒結子繁多、香氣遠播，稱讚一個高大厚實的人。《毛詩序》的傳統說法認為君子預見曲沃桓叔的子孫將要興盛，取代晉國，藉以警告昭公；今人也讀作祝婦人多子。漢代后妃的住處叫椒房，也取多子之意。
  en: The pepper tree’s abundant seeds introduce praise of someone large and strong. The Mao preface traditionally warns that the house of Quwo will multiply and take over Jin; others hear a blessing on a fertile woman. Pepper long remained an emblem of many children.
anthology: 花椒熟了，一串一串紅得發亮，隨便一摘就裝滿一升，兩隻手都捧不下。人們看著它，就說起那個人來：身材那樣高大，沒有誰比得上，為人又那樣厚道，將來子孫一定也像這花椒一樣多。說著又抬頭看那棵樹，它的枝條已經伸到很遠的地方去了。
paragraphs:
  - first: 010-21a.2
    last: 010-22a.1
    opening: 椒聊之實
    lines:
      - {last: 010-21a.3, translation: 7-8}
      - {last: 010-21a.5, translation: 9-10}
      - {last: 010-22a.1, translation: 11-12}
    vernacular: 花椒樹的果實，繁多得裝滿一升。他那個人啊，高大得沒有人能比。花椒樹啊，枝條伸得多麼遠啊。
    readings:
      - {lemma: 其, pinyin: jì}
      - {lemma: 且, context: 且遠, pinyin: jū}
      - {lemma: 且, context: 條且, pinyin: jū}
  - first: 010-22a.2
    last: 010-23a.1
    opening: 椒聊之實
    lines:
      - {last: 010-22a.3, translation: 16-17}
      - {last: 010-22a.5, translation: 18-19}
      - {last: 010-23a.1, translation: 20-21}
    vernacular: 花椒樹的果實，繁多得兩手捧滿。他那個人啊，高大而又厚實。花椒樹啊，枝條伸得多麼遠啊。
    readings:
      - {lemma: 其, pinyin: jì}
      - {lemma: 且, context: 且遠, pinyin: jū}
      - {lemma: 且, context: 條且, pinyin: jū}
    variants:
      - lemma: 匊
        kind: textual
        text: 掬
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「掬」，即兩手合捧；「匊」是它的古字。
          en: The Shiwen records 掬, “a double handful,” of which 匊 is the older form.
