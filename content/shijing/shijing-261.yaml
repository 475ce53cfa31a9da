section: shijing-da-ya-dang
title: {zh: 韓奕, en: The Great Marquis of Han}
aliases: [爛其盈門, 祁祁如雲, Han Yi]
author: {zh: 尹吉甫（舊說）, en: Yin Jifu (traditional attribution)}
translationSource: corpus/shijing/shijing266.txt
introduction:
  zh: 記韓侯入朝受命、得賜、餞行、娶妻、歸國鎮守北方的經過。《毛詩序》的傳統說法認為尹吉甫讚美宣王能錫命諸侯。冊命之辭和賞賜清單很像西周的銅器銘文；中間插入迎親時的回頭一望和韓地的物產，使莊重的題材有了生氣。
  en: The Marquis of Han is invested, feasted, married and sent to guard the north. The Mao preface traditionally credits Yin Jifu, praising King Xuan. The charge and gift list read like a bronze inscription, enlivened by a bridegroom’s backward glance and a catalogue of Han’s wildlife.
anthology: 韓侯從梁山那邊來朝見，周王親口叮囑他繼承祖業，又賜下龍旗、禮服和全套車馬。回程時顯父擺了一百壺酒為他餞行，他還順路娶了蹶父的女兒。陪嫁的姑娘多得像雲，他回頭一看，滿門都是光彩。這位岳父走遍各國，認定韓地最好：河裡有大魚，山上有熊虎，女兒嫁過去一定快活。
corrections:
  - {segment: 025-86a.11, old: 藉, new: 籍, reason: 'Received reading, as in siku-shijing.'}
  - {segment: 025-81a.3, old: 之。, new: 之，, reason: Verse punctuation.}
  - {segment: 025-81a.6, old: 之：, new: 之。, reason: Verse punctuation.}
  - {segment: 025-81a.7, old: 考。, new: 考，, reason: Verse punctuation.}
  - {segment: 025-82a.7, old: 侯：, new: 侯，, reason: Verse punctuation.}
  - {segment: 025-84a.9, old: 光？, new: 光。, reason: Verse punctuation.}
  - {segment: 025-85a.2, old: 武。, new: 武，, reason: Verse punctuation.}
  - {segment: 025-85a.6, old: 土。, new: 土，, reason: Verse punctuation.}
  - {segment: 025-85a.7, old: 訏，, new: 訏。, reason: Verse punctuation.}
  - {segment: 025-86a.2, old: 城。, new: 城，, reason: Verse punctuation.}
  - {segment: 025-86a.6, old: 侯：, new: 侯，, reason: Verse punctuation.}
  - {segment: 025-86a.7, old: 貊，, new: 貊。, reason: Verse punctuation.}
retained:
  - {segment: 025-82a.11, text: 鏤鍚, reason: 鍚 "frontlet" rhymes with 衡; 錫 in the witnesses is a graphic confusion.}
paragraphs:
  - first: 025-81a.2
    last: 025-81a.13
    opening: 奕奕梁山
    lines:
      - {last: 025-81a.4, translation: 9-11}
      - {last: 025-81a.6, translation: 12-13}
      - {last: 025-81a.8, translation: 14-15}
      - {last: 025-81a.11, translation: 16-18}
      - {last: 025-81a.13, translation: 19-20}
    vernacular: 高大的梁山，是大禹治理過的，它的道路寬闊明亮。韓侯前來受命，王親自命令他：「繼承你祖先的事業，不要廢棄我的命令。早晚都不要懈怠，誠敬地守著你的職位，我的任命不會改變。去匡正那些不來朝見的方國，來輔佐你的君王。」
    variants:
      - lemma: 倬
        kind: textual
        text: 晫
        witness: jingdian-shiwen
        note:
          zh: 《韓詩》作「晫」，從日，與「倬」音義相同，都形容明亮。
          en: 'The Han text has 晫, with the sun radical, identical in sound and sense: “bright.”'
  - first: 025-82a.2
    last: 025-82a.13
    opening: 四牡奕奕
    lines:
      - {last: 025-82a.3, translation: 26-27}
      - {last: 025-82a.6, translation: 28-30}
      - {last: 025-82a.9, translation: 31-33}
      - {last: 025-82a.11, translation: 34-35}
      - {last: 025-82a.13, translation: 36-37}
    vernacular: 四匹公馬多麼雄壯，身子又長又大。韓侯進京朝見，捧著他的大玉圭，進來朝見周王。王賜給韓侯：美麗的蛟龍旗和有花紋的旗飾，竹蓆車簾和彩繪的車衡。黑色的龍袍和紅色的禮鞋，馬胸前帶鉤的皮帶和馬額上雕花的金飾。包著皮革的車軾和蓋在上面的虎皮，帶飾的籠頭和銅飾的車軛。
    readings:
      - {lemma: 綏, pinyin: ruí, reason: {zh: 通「緌」, en: 'For 緌: a pennant'}}
    variants:
      - lemma: 綏
        kind: textual
        text: 緌
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「緌」，指旗上下垂的飾物；鄭玄則把「綏」解作登車用的挽索。
          en: The Shiwen records 緌, a hanging flag ornament. Zheng Xuan takes 綏 as the cord for mounting a carriage.
  - first: 025-83a.2
    last: 025-83a.13
    opening: 韓侯出祖
    lines:
      - {last: 025-83a.3, translation: 43-44}
      - {last: 025-83a.5, translation: 45-46}
      - {last: 025-83a.7, translation: 47-48}
      - {last: 025-83a.9, translation: 49-50}
      - {last: 025-83a.11, translation: 51-52}
      - {last: 025-83a.13, translation: 53-54}
    vernacular: 韓侯出發，祭了路神，出城後住在屠地。顯父為他餞行，備了清酒一百壺。葷菜有什麼？有蒸煮的鱉和新鮮的魚。素菜有什麼？有竹筍和嫩蒲。贈禮有什麼？有四匹馬和大車。竹籩木豆擺得很多，諸侯們都來歡宴。
    readings:
      - {lemma: 父, pinyin: fǔ}
      - {lemma: 殽, pinyin: yáo}
      - {lemma: 鮮, pinyin: xiān}
      - {lemma: 乘, pinyin: shèng}
      - {lemma: 且, pinyin: jū}
  - first: 025-84a.2
    last: 025-85a.1
    opening: 韓侯取妻
    lines:
      - {last: 025-84a.4, translation: 60-62}
      - {last: 025-84a.6, translation: 63-64}
      - {last: 025-84a.9, translation: 65-67}
      - {last: 025-84a.11, translation: 68-69}
      - {last: 025-85a.1, translation: 70-71}
    vernacular: 韓侯娶妻，娶的是汾王的外甥女，蹶父的女兒。韓侯去迎親，來到蹶父的鄉里。一百輛車浩浩蕩蕩，八個鸞鈴鏘鏘作響，那光彩多麼顯耀。陪嫁的妹妹們跟隨著，多得像雲一樣。韓侯回頭看她們，滿門都光輝燦爛。
    readings:
      - {lemma: 迎, pinyin: yìng}
      - {lemma: 兩, pinyin: liàng}
      - {lemma: 不, pinyin: pī, reason: {zh: 通「丕」, en: 'For 丕: greatly'}}
    variants:
      - lemma: 諸
        kind: textual
        text: 姪
        witness: shi-kao
        note:
          zh: 《白虎通》引作「姪娣從之」，陪嫁的人除了妹妹，還有姪女。
          en: The Baihu tong quotes 姪, adding the bride’s nieces to the younger sisters who accompany her.
  - first: 025-85a.2
    last: 025-86a.1
    opening: 蹶父孔武
    lines:
      - {last: 025-85a.3, translation: 77-78}
      - {last: 025-85a.5, translation: 79-80}
      - {last: 025-85a.7, translation: 81-82}
      - {last: 025-85a.9, translation: 83-84}
      - {last: 025-85a.11, translation: 85-86}
      - {last: 025-86a.1, translation: 87-88}
    vernacular: 蹶父十分勇武，沒有哪個國家不曾到過。他替女兒韓姞選擇婆家，沒有比韓國更快樂的地方。韓國的土地真叫人快樂，河流湖泊多麼廣大。魴魚鰱魚又肥又大，母鹿公鹿成群結隊。有熊有羆，有山貓有老虎。他慶幸有了這樣好的住處，韓姞在那裡安樂歡喜。
    readings:
      - {lemma: 為, pinyin: wèi}
      - {lemma: 相, pinyin: xiàng}
      - {lemma: 樂, context: 樂孔, pinyin: lè}
      - {lemma: 樂, context: 樂韓, pinyin: lè}
  - first: 025-86a.2
    last: 025-86a.13
    opening: 溥彼韓城
    lines:
      - {last: 025-86a.3, translation: 94-95}
      - {last: 025-86a.5, translation: 96-97}
      - {last: 025-86a.7, translation: 98-99}
      - {last: 025-86a.9, translation: 100-101}
      - {last: 025-86a.11, translation: 102-103}
      - {last: 025-86a.13, translation: 104-105}
    vernacular: 那韓城多麼廣大，是燕國的民眾築成的。因為先祖曾經受命，統領這裡眾多的蠻族。王賜給韓侯，那追族和貊族。他全部接受了北方各國，因而做它們的首領。於是築城牆，挖壕溝，於是整田畝，定賦稅。進獻當地的貔皮，還有赤豹和黃羆的皮。
    readings:
      - {lemma: 燕, pinyin: yān}
    variants:
      - lemma: 貊
        kind: textual
        text: 貉
        witness: jingdian-shiwen
        note:
          zh: 《說文》作「貉」，解作北方的部族，與「貊」是同一個族名。
          en: The Shuowen has 貉, defined as a northern people; it is the same name as 貊.
