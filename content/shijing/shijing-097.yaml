section: shijing-qi-feng
title: {zh: 還, en: How Nimble You Are, pinyin: xuán}
aliases: [Xuan]
translationSource: corpus/shijing/shijing098.txt
introduction:
  zh: 兩個獵人在山中相遇，並馬逐獸，互相稱讚。《毛詩序》的傳統說法認為齊哀公好田獵，國人相習成風，詩意在諷刺。每章以誇你開頭，以你誇我結束，得意之情溢於言表；句子由四字到七字，長短錯落。
  en: Two hunters meet on Mount Nao, chase game side by side and trade compliments. The Mao preface traditionally criticizes the hunting craze under Duke Ai of Qi. Each stanza opens by praising the other man and ends by reporting his praise of the speaker.
anthology: 那天我在峱山裡碰見一個獵人，身手真是敏捷。我們誰也沒多說，並排催馬，一起追兩頭大野豬，後來又追兩頭公獸，再後來是兩隻狼。打完了，他勒住馬，朝我拱拱手，說：你好俐落，你真有本事。能讓那樣的好手誇上一句，你說我該有多高興。
corrections:
  - {segment: 008-9a.3, old: 閒, new: 間, reason: Wrong character; sbck-shijing and siku-shijing agree on the correction.}
paragraphs:
  - first: 008-9a.2
    last: 008-9a.5
    opening: 子之還兮
    lines:
      - {last: 008-9a.3, translation: 7-8}
      - {last: 008-9a.5, translation: 9-10}
    vernacular: 你多麼敏捷啊，在峱山之間遇見了我。我們並馬追趕兩頭大獸，你向我作揖，誇我靈巧。
    readings:
      - {lemma: 還, pinyin: xuán, reason: {zh: 通「旋」, en: 'For 旋: nimble'}}
    variants:
      - lemma: 還
        kind: textual
        text: 嫙
        witness: jingdian-shiwen
        note:
          zh: 《韓詩》作「嫙」，形容美好；毛詩的「還」讀xuán，形容敏捷。
          en: The Han text has 嫙, “handsome.” Mao’s 還, read xuán, means “nimble.”
      - lemma: 肩
        kind: textual
        text: 豜
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「豜」，指三歲的大野豬，可知「肩」不是肩膀。
          en: The Shiwen records 豜, a three-year-old boar; 肩 is not “shoulder” here.
  - first: 008-10a.2
    last: 008-10a.5
    opening: 子之茂兮
    lines:
      - {last: 008-10a.3, translation: 14-15}
      - {last: 008-10a.5, translation: 16-17}
    vernacular: 你多麼出色啊，在峱山的路上遇見了我。我們並馬追趕兩頭公獸，你向我作揖，誇我能幹。
  - first: 008-11a.2
    last: 008-11a.5
    opening: 子之昌兮
    lines:
      - {last: 008-11a.3, translation: 21-22}
      - {last: 008-11a.5, translation: 23-24}
    vernacular: 你多麼強壯啊，在峱山的南面遇見了我。我們並馬追趕兩隻狼，你向我作揖，誇我高明。
