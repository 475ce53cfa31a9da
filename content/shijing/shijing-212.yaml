section: shijing-xiao-ya-fu-tian
title: {zh: 大田, en: The Great Fields}
aliases: [不稂不莠, 雨我公田, 遺秉滯穗, Da Tian]
translationSource: corpus/shijing/shijing217.txt
introduction:
  zh: 從選種、播種、除蟲寫到收割和祭神，與《甫田》是姊妹篇。《毛詩序》的傳統說法認為諷刺幽王時鰥寡不能自存。第三章最著名：「雨我公田，遂及我私」被孟子引來說明井田，而豐收只從留給寡婦的遺穗寫出。
  en: A farming year runs from choosing seed to the harvest offering. The Mao preface traditionally hears a reproach for King You’s neglect of widows. Mencius cites its public and private fields, and the size of the crop is shown only by what is left for gleaners.
anthology: 選好種子，磨快犁頭，一開春就下了田。禾苗抽穗灌漿，農人拔去雜草，又點起火堆誘殺害蟲。烏雲慢慢聚攏，大家說：先下在公田，再下到我們的私田吧。收割的時候，這裡留著幾棵沒割，那裡落下幾把沒捆，誰也不回頭去撿，因為那是留給寡婦的。
corrections:
  - {segment: 021-10a.1, old: 稼：, new: 稼，, reason: Verse punctuation.}
  - {segment: 021-10a.3, old: 事，, new: 事。, reason: Verse punctuation.}
  - {segment: 021-11a.6, old: 賊。, new: 賊，, reason: Verse punctuation.}
  - {segment: 021-12a.7, old: 穧；, new: 穧。, reason: Verse punctuation.}
  - {segment: 021-12a.9, old: 穗：, new: 穗，, reason: Verse punctuation.}
  - {segment: 021-13a.2, old: 止。, new: 止，, reason: Verse punctuation.}
  - {segment: 021-13a.3, old: 子，, new: 子。, reason: Verse punctuation.}
  - {segment: 021-13a.6, old: 祀：, new: 祀，, reason: Verse punctuation.}
  - {segment: 021-13a.8, old: 稷，, new: 稷。, reason: Verse punctuation.}
paragraphs:
  - first: 021-10a.1
    last: 021-10a.8
    opening: 大田多稼
    lines:
      - {last: 021-10a.3, translation: 8-10}
      - {last: 021-10a.5, translation: 11-12}
      - {last: 021-10a.8, translation: 13-15}
    vernacular: 廣大的田裡要種很多莊稼，已經選好種子，修好農具，這些事都已齊備。用我鋒利的犁頭，開始在南邊的田裡耕作。播下各種穀物，長得又直又大，正合曾孫的心意。
    readings:
      - {lemma: 覃, pinyin: yǎn, reason: {zh: 通「剡」, en: 'For 剡: sharp'}}
    variants:
      - lemma: 覃
        kind: textual
        text: 剡
        witness: shi-kao
        note:
          zh: 《詩攷》記《爾雅》注引作「以我剡耜」，「剡」是銳利，「覃」是它的借字。
          en: The Shikao records 剡, “sharp,” from the Erya commentary; 覃 is a loan for it.
  - first: 021-11a.2
    last: 021-12a.1
    opening: 既方既皁
    lines:
      - {last: 021-11a.4, translation: 21-23}
      - {last: 021-11a.7, translation: 24-26}
      - {last: 021-12a.1, translation: 27-28}
    vernacular: 穀粒已經含苞，已經灌漿，已經堅實，已經飽滿，沒有空穗，沒有雜草。除去吃苗心和吃葉的蟲，還有吃根和吃節的蟲，不讓牠們傷害我田裡的幼苗。農神有靈，把牠們捉來投進烈火。
    readings:
      - {lemma: 螣, pinyin: tè}
    variants:
      - lemma: 秉
        kind: textual
        text: 卜
        witness: jingdian-shiwen
        note:
          zh: 《韓詩》作「卜」，解作報；毛詩的「秉」是捉拿。
          en: The Han text has 卜, glossed “to requite.” Mao’s 秉 is “to seize.”
  - first: 021-12a.2
    last: 021-13a.1
    opening: 有渰萋萋
    lines:
      - {last: 021-12a.3, translation: 33-34}
      - {last: 021-12a.5, translation: 35-36}
      - {last: 021-12a.7, translation: 37-38}
      - {last: 021-13a.1, translation: 39-41}
    vernacular: 烏雲密密地興起，雨緩緩地落下。雨落在我們的公田，接著也落到我們的私田。那邊有沒割的嫩穀，這邊有沒收的禾束。那邊有遺落的禾把，這邊有留下的穀穗，這都是寡婦的收益。
    readings:
      - {lemma: 雨, context: 雨我, pinyin: yù}
    variants:
      - lemma: 雨
        context: 雨祁
        kind: textual
        text: 雲
        witness: shi-kao
        note:
          zh: 《韓詩外傳》《漢書》引作「興雲」，與下句的「雨」不重複；《釋文》則認為作「雲」不對。
          en: The Hanshi waizhuan and the Hanshu have 雲, “clouds,” avoiding repetition with the next line. The Shiwen rejects it.
  - first: 021-13a.2
    last: 021-14a.1
    opening: 曾孫來止
    lines:
      - {last: 021-13a.3, translation: 46-47}
      - {last: 021-13a.5, translation: 48-49}
      - {last: 021-13a.8, translation: 50-52}
      - {last: 021-14a.1, translation: 53-54}
    vernacular: 曾孫來到了，農夫帶著他們的妻子兒女。把飯送到南邊的田裡，管農事的官來了很高興。曾孫來祭祀四方的神，用他紅色和黑色的牲畜，還有他的黍和稷。用來獻神，用來祭祀，來祈求大福。
