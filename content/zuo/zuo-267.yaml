section: zuo-zhao
title: {zh: 晏子論和同, en: Yanzi on Harmony and Sameness}
subtitle: {zh: 昭公二十年, en: 'Duke Zhao, year 20 (522 BCE)'}
aliases: [和如羹焉, 和與同異, 以水濟水, 獻可替否, Yan Zi Lun He Tong]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 齊景公說只有梁丘據與自己「和」，晏子指出那只是「同」。他用調羹和奏樂作比：不同的味道、聲音互相補足才是和，一味附和則像往水裡加水。這段話可與《論語》「和而不同」對讀，是中國思想中「和」的經典表述。
  en: The duke says that only his favorite is in harmony with him. Yanzi answers that this is mere sameness. Harmony is like a soup or a piece of music, made of different things that correct one another, and a minister’s job is to supply the missing “no.” It is the classic statement of the idea.
anthology: 齊景公說：只有梁丘據和我最和諧。晏子說：他只是和您相同罷了。和諧像做羹湯，水火鹽梅互相調配，淡了就加，濃了就減。國君說對的事裡有不對的，臣子就該指出來。如今您說行，他也說行，您說不行，他也說不行。好比用清水給清水調味，誰吃得下？琴瑟只彈一個音，誰聽得下去？
corrections:
  - {segment: 010-494a.50, old: 大, new: 小大, reason: Received order is 小大; the segment boundary splits the word.}
  - {segment: 010-494a.51, old: 小，, new: ，, reason: Received order is 小大; the segment boundary splits the word.}
retained:
  - {segment: 010-494a.51, text: 短長, reason: sbck-zuo also has 短長.}
paragraphs:
  - first: 010-494a.2
    last: 010-494a.38
    opening: 齊侯至自
    vernacular: 齊侯打獵回來，晏子在遄臺陪侍，梁丘據驅車趕來。齊侯說：「只有梁丘據和我和諧啊！」晏子回答說：「梁丘據也只是相同罷了，哪裡算得上和諧？」齊侯問：「和諧與相同不一樣嗎？」回答說：「不一樣。和諧就像做羹湯，用水、火、醋、肉醬、鹽、梅子來烹調魚和肉，用柴火燒煮，廚師加以調和，使味道適中，不夠的就增添，太過的就沖淡。君子吃了，內心平和。君臣之間也是這樣。國君認為可行的，其中有不可行的地方，臣子指出不可行的地方，使可行的更加完善；國君認為不可行的，其中有可行的地方，臣子指出可行的地方，去掉不可行的，因此政事平和而不違背禮，百姓沒有爭奪之心。所以《詩》說：『還有調和的羹湯，五味齊備又適中。神靈來到而無所指責，這時沒有爭執。』先王調配五味、調和五聲，是用來平和內心，成就政事的。
    english: When the Marquis of Qi returned from the hunt, Yanzi attended him on the Chuan Terrace, and Ziyou, that is, Liangqiu Ju, came galloping up. The marquis said, “Only Ju is in harmony with me!” Yanzi replied, “Ju is merely the same. How can that be harmony?” The marquis said, “Are harmony and sameness different?” He replied, “They are. Harmony is like a soup. Water, fire, vinegar, meat sauce, salt and plums are used to cook fish and meat. It is heated with firewood, and the cook blends it, balancing the flavors, adding what is lacking and reducing what is too strong. The gentleman eats it, and it calms his mind. So it is with ruler and minister. When there is something wrong in what the ruler approves, the minister points out the wrong to complete what is right. When there is something right in what the ruler rejects, the minister points out the right to remove what is wrong. Thus government is even and does not offend, and the people have no mind to contend. So the Songs say, ‘There is also a well-blended soup, fully seasoned and balanced. The spirits come without a word, and there is no contention.’ The former kings balanced the five flavors and harmonized the five tones to calm their minds and complete their government.
    readings:
      - {lemma: 夫, context: 夫晏, pinyin: fú}
      - {lemma: 齊, context: 齊之, pinyin: jì}
    variants:
      - lemma: 嘏
        kind: textual
        text: 假
        witness: shijing-302
        note:
          zh: 今本《詩經·烈祖》作「鬷假無言」，「假」「嘏」古音相同。
          en: The received Song “Illustrious Ancestor” has 假, anciently a homophone of 嘏.
  - first: 010-494a.39
    last: 010-495a.1
    opening: 聲亦如味
    vernacular: 「聲音也像味道一樣，由一氣、二體、三類、四物、五聲、六律、七音、八風、九歌互相配合而成；由清濁、小大、短長、快慢、哀樂、剛柔、遲速、高低、出入、疏密互相調劑。君子聽了，內心平和。內心平和，德行就和諧。所以《詩》說：『美好的聲音沒有瑕疵。』現在梁丘據不是這樣。國君認為可行的，他也說可行；國君認為不可行的，他也說不可行。如果用水給水調味，誰吃得下？如果琴瑟只彈一個音，誰聽得下去？相同之所以不可取，就是這個道理。」
    english: “Sound is like flavor. The one breath, two styles of dance, three kinds of song, materials of the four quarters, five tones, six pitches, seven notes, eight winds and nine songs complete one another. Clear and muddy, small and great, short and long, quick and slow, sad and joyful, firm and soft, lingering and brisk, high and low, outgoing and incoming, dense and sparse balance one another. The gentleman listens, and it calms his mind. When the mind is calm, virtue is harmonious. So the Songs say, ‘The sound of his virtue has no flaw.’ Now Ju is not like that. What you approve, Ju also approves. What you reject, Ju also rejects. If you season water with water, who can eat it? If a zither sounds only one note, who can listen to it? That is why sameness will not do.”
    readings:
      - {lemma: 長, pinyin: cháng}
    variants:
      - lemma: 專
        kind: textual
        text: 摶
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記董遇本作「摶壹」，「摶」是「專」的借字。
          en: The Shiwen says Dong Yu’s text had 摶, a loan for 專, “single.”
    famousLines:
      - {lemma: 若以水濟水誰能食之若琴瑟之專壹誰能聽之, english: 'If you season water with water, who can eat it? If a zither sounds only one note, who can listen to it?'}
  - first: 010-495a.2
    last: 010-496a.1
    opening: 飲酒樂公
    vernacular: 大家喝酒喝得很高興。齊侯說：「自古以來如果沒有死亡，那該多麼快樂啊！」晏子回答說：「自古以來如果沒有死亡，那就是古人的快樂了，國君能得到什麼呢？從前爽鳩氏最早住在這塊土地上，季萴接著住，有逢伯陵接著住，蒲姑氏接著住，然後太公接著住。自古以來如果沒有死亡，那是爽鳩氏的快樂，並不是國君所希望的。」
    english: They drank and were merry. The marquis said, “If there had never been death, what joy there would be!” Yanzi replied, “If there had never been death, the joy would be the ancients’. What would you get? The Shuangjiu first lived in this land. Ji Ce succeeded them, then Boling of Pang, then the Pugu, and only then Taigong. If there had never been death, the joy would be the Shuangjiu’s, and that is not what you wish.”
    readings:
      - {lemma: 樂, context: 樂公, pinyin: lè}
      - {lemma: 樂, context: 樂若, pinyin: lè}
      - {lemma: 樂, context: 樂也, pinyin: lè}
      - {lemma: 大, pinyin: tài}
      - {lemma: 樂, context: 樂非, pinyin: lè}
    variants:
      - lemma: 若
        context: 若無
        kind: textual
        text: 者
        witness: siku-zuo
        note:
          zh: 《四庫》本作「古者無死」，「者」字只作停頓，少了「若」字的假設語氣。
          en: The Siku edition has the particle 者 in place of 若, “if,” leaving the condition implicit.
