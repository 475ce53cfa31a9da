section: shijing-bin-feng
title: {zh: 七月, en: The Seventh Month}
aliases: [七月流火, 萬壽無疆, 春日遲遲, Qi Yue]
translationSource: corpus/shijing/shijing155.txt
introduction:
  zh: 《國風》中最長的一篇，逐月寫豳地農家的耕織、狩獵、收藏與年終宴飲。《毛詩序》的傳統說法認為周公陳述祖先創業的艱難。「一之日」等指夏曆十一月起的四個月；「流火」是大火星西沉，表示天氣轉涼，並非炎熱。
  en: The longest of the Airs follows a farming year of plowing, silk, hunting and harvest. The Mao preface traditionally says the Duke of Zhou is recalling his ancestors’ toil. “Days of the first” and so on count from midwinter, and the sinking Fire Star signals cooling weather, not heat.
anthology: 大火星偏西，就該預備寒衣了。農家的一年沒有閒時：開春修農具、下田，姑娘們採桑養蠶；秋天收了穀，又要打獵、修屋、鑿冰。最好的絲和皮都送給公子，自己吃的是苦菜。蟋蟀從田野一步步躲到床下，一家人才塞好北窗過冬。年底宰一隻羊，大家登上公堂，舉杯高喊萬壽無疆。
corrections:
  - {segment: 015-5a.8, old: 鶪, new: 鵙, reason: Wrong character; sbck-shijing and siku-shijing agree on the correction.}
  - {segment: 015-5a.5, old: 斨，, new: 斨。, reason: Verse punctuation.}
  - {segment: 015-5a.9, old: 績，, new: 績。, reason: Verse punctuation.}
  - {segment: 015-8a.4, old: 棗；, new: 棗，, reason: Verse punctuation.}
  - {segment: 015-8a.5, old: 稻，, new: 稻。, reason: Verse punctuation.}
  - {segment: 015-8a.9, old: 壺，, new: 壺。, reason: Verse punctuation.}
  - {segment: 015-9a.3, old: 稼：, new: 稼。, reason: Verse punctuation.}
  - {segment: 015-9a.6, old: 夫。, new: 夫，, reason: Verse punctuation.}
translationCorrections:
  - {line: 9, old: 9th, new: ninth, reason: Transcription error.}
paragraphs:
  - first: 015-3a.2
    last: 015-3a.12
    opening: 七月流火
    lines:
      - {last: 015-3a.3, translation: 8-9}
      - {last: 015-3a.5, translation: 10-11}
      - {last: 015-3a.7, translation: 12-13}
      - {last: 015-3a.9, translation: 14-15}
      - {last: 015-3a.12, translation: 16-18}
    vernacular: 七月大火星向西沉落，九月把縫製寒衣的活交下去。十一月北風呼嘯，十二月寒氣凜冽。沒有衣服，連粗毛布也沒有，靠什麼度過年底？正月修理農具，二月抬腳下田。我的妻子兒女一同出來，把飯送到南邊的田裡，管農事的官來了很高興。
    variants:
      - lemma: 喜
        kind: textual
        text: 饎
        witness: jingdian-shiwen
        note:
          zh: 鄭玄把「喜」讀作「饎」，即酒食，是說為田官備飯；毛傳一派照字面解作高興。
          en: 'Zheng Xuan reads 饎, “food and drink,” set out for the overseer. Mao’s followers keep 喜: he is pleased.'
    famousLines:
      - {lemma: 七月流火九月授衣, english: 'In the seventh month the Fire Star sinks; in the ninth, winter clothes are handed out.'}
  - first: 015-4a.2
    last: 015-5a.1
    opening: 七月流火
    lines:
      - {last: 015-4a.3, translation: 23-24}
      - {last: 015-4a.5, translation: 25-26}
      - {last: 015-4a.8, translation: 27-29}
      - {last: 015-4a.10, translation: 30-31}
      - {last: 015-5a.1, translation: 32-33}
    vernacular: 七月大火星向西沉落，九月把縫製寒衣的活交下去。春天開始暖和，黃鶯鳴叫起來。姑娘們提著深筐，沿著那小路，去採柔嫩的桑葉。春天的白晝漸漸長了，採白蒿的人成群結隊。姑娘心裡悲傷，怕要跟著公子一同離去。
    readings:
      - {lemma: 行, pinyin: háng}
  - first: 015-5a.2
    last: 015-5a.12
    opening: 七月流火
    lines:
      - {last: 015-5a.3, translation: 38-39}
      - {last: 015-5a.5, translation: 40-41}
      - {last: 015-5a.7, translation: 42-43}
      - {last: 015-5a.9, translation: 44-45}
      - {last: 015-5a.12, translation: 46-48}
    vernacular: 七月大火星向西沉落，八月收割荻草和蘆葦。養蠶的月份修剪桑樹，拿起那圓孔和方孔的斧頭，砍去伸得又遠又高的枝條，拉著那嫩枝採桑葉。七月伯勞鳴叫，八月開始績麻。染成黑色，染成黃色，我染的紅色最鮮亮，給公子做衣裳。
    readings:
      - {lemma: 條, pinyin: tiāo, reason: {zh: 通「挑」, en: 'For 挑: to pick out'}}
      - {lemma: 猗, pinyin: yǐ, reason: {zh: 通「掎」, en: 'For 掎: to pull'}}
  - first: 015-6a.2
    last: 015-6a.12
    opening: 四月秀葽
    lines:
      - {last: 015-6a.3, translation: 53-54}
      - {last: 015-6a.5, translation: 55-56}
      - {last: 015-6a.8, translation: 57-59}
      - {last: 015-6a.10, translation: 60-61}
      - {last: 015-6a.12, translation: 62-63}
    vernacular: 四月遠志結子，五月知了鳴叫。八月收穫莊稼，十月樹葉飄落。十一月去獵貉，捉取那狐狸，給公子做皮袍。十二月眾人會合，繼續打獵習武。小野豬留給自己，大野豬獻給公家。
    readings:
      - {lemma: 貉, pinyin: hé}
  - first: 015-7a.2
    last: 015-8a.1
    opening: 五月斯螽
    lines:
      - {last: 015-7a.3, translation: 68-69}
      - {last: 015-7a.8, translation: 70-74}
      - {last: 015-7a.10, translation: 75-77}
      - {last: 015-8a.1, translation: 78-80}
    vernacular: 五月斯螽彈動腿腳發聲，六月紡織娘振動翅膀。蟋蟀七月在田野，八月在屋簷下，九月在門口，十月鑽到我的床下。堵好洞隙，熏走老鼠，塞住北窗，用泥塗好柴門。可嘆我的妻子兒女，說是要過年了，才住進這間屋子。
    readings:
      - {lemma: 莎, pinyin: shā}
    variants:
      - lemma: 曰
        kind: textual
        text: 聿
        witness: jingdian-shiwen
        note:
          zh: 《釋文》說《漢書》引作「聿」，可見「曰」在這裡是語助詞，不一定是說話。
          en: The Shiwen notes 聿 in the Hanshu, suggesting that 曰 here is a particle rather than “say.”
  - first: 015-8a.2
    last: 015-9a.1
    opening: 六月食鬱
    lines:
      - {last: 015-8a.3, translation: 85-86}
      - {last: 015-8a.5, translation: 87-88}
      - {last: 015-8a.7, translation: 89-90}
      - {last: 015-8a.9, translation: 91-92}
      - {last: 015-9a.1, translation: 93-95}
    vernacular: 六月吃郁李和野葡萄，七月煮葵菜和豆子。八月打棗，十月收稻。用它釀成這春酒，來祈求長壽。七月吃瓜，八月摘葫蘆。九月拾麻子，採苦菜，砍臭椿當柴，養活我們農夫。
    readings:
      - {lemma: 亨, pinyin: pēng}
      - {lemma: 剝, pinyin: pū, reason: {zh: 通「撲」, en: 'For 撲: to beat'}}
      - {lemma: 食, context: 食我, pinyin: sì}
    variants:
      - lemma: 薁
        kind: textual
        text: 蒮
        witness: shi-kao
        note:
          zh: 《詩攷》記韓詩作「食鬱及蒮」，「蒮」是山韭；毛詩的「薁」是野葡萄。
          en: The Shikao gives 蒮, wild chives, for the Han school; Mao’s 薁 is the wild grape.
  - first: 015-9a.2
    last: 015-10a.1
    opening: 九月築場
    lines:
      - {last: 015-9a.3, translation: 100-101}
      - {last: 015-9a.5, translation: 102-103}
      - {last: 015-9a.8, translation: 104-106}
      - {last: 015-9a.10, translation: 107-108}
      - {last: 015-10a.1, translation: 109-110}
    vernacular: 九月把菜園築成打穀場，十月把莊稼收進倉。有黍有稷，有晚熟的，有早熟的，還有粟、麻、豆、麥。可嘆我們農夫，莊稼剛剛收齊，又要進城給公家修房屋。白天去割茅草，夜裡搓繩子。趕緊爬上屋頂修好自家的房，又要開始播種百穀了。
    readings:
      - {lemma: 場, pinyin: cháng}
      - {lemma: 重, pinyin: tóng, reason: {zh: 通「穜」, en: 'For 穜: late-ripening grain'}}
  - first: 015-10a.2
    last: 015-11a.1
    opening: 二之日鑿
    lines:
      - {last: 015-10a.3, translation: 115-116}
      - {last: 015-10a.5, translation: 117-118}
      - {last: 015-10a.7, translation: 119-120}
      - {last: 015-10a.9, translation: 121-122}
      - {last: 015-11a.1, translation: 123-125}
    vernacular: 十二月咚咚地鑿冰，正月把冰藏進冰窖。二月舉行早祭，獻上羔羊和韭菜。九月天高降霜，十月掃淨打穀場。擺出兩壺酒來宴饗，再宰一隻羔羊。登上那公家的廳堂，舉起那犀角杯，祝一聲萬壽無疆。
    readings:
      - {lemma: 蚤, pinyin: zǎo, reason: {zh: 通「早」, en: 'For 早: early'}}
      - {lemma: 場, pinyin: cháng}
    famousLines:
      - {lemma: 稱彼兕觥萬壽無疆, english: 'We raise the horn cup: long life without end!'}
