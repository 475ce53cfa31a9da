section: shijing-xiao-ya-nan-you-jia-yu
title: {zh: 采芑, en: Gathering Bitter Greens}
aliases: [方叔元老, 克壯其猶, Cai Qi]
translationSource: corpus/shijing/shijing183.txt
introduction:
  zh: 記老將方叔率兵南征荊蠻。《毛詩序》的傳統說法認為寫宣王的南征。前三章鋪寫車馬、旗幟、命服與鉦鼓，幾乎全是軍容；真正的戰事只在末章帶過，重點在於他曾伐玁狁的威名，已足以使對方畏服。
  en: The veteran Fang Shu leads three thousand chariots against the southern Jing. The Mao preface traditionally assigns the campaign to King Xuan. Three stanzas display his equipment and drill; the fighting takes a few words, since his reputation from the north does most of the work.
anthology: 田裡的人正在採野菜，方叔的大軍到了，戰車足有三千輛。老將軍坐著紅漆的大車，身穿天子賜的禮服，佩玉叮噹。鉦聲一響，全軍立定；鼓聲一起，全軍前進，車輪滾動如同打雷。他年紀雖大，謀略卻一點不老。荊蠻聽說來的就是打敗玁狁的那個人，便都畏服了。
paragraphs:
  - first: 017-56a.2
    last: 017-56a.13
    opening: 薄言采芑
    lines:
      - {last: 017-56a.4, translation: 10-12}
      - {last: 017-56a.7, translation: 13-15}
      - {last: 017-56a.10, translation: 16-18}
      - {last: 017-56a.13, translation: 19-21}
    vernacular: 去採苦菜，在那開墾了兩年的新田，在這剛開墾一年的田裡。方叔來到了，他的戰車有三千輛，士兵都操練過禦敵的本領。方叔率領著他們，駕著四匹青黑色的馬，四匹馬步伐整齊。大車漆得通紅，有竹蓆車簾和魚皮箭袋，馬胸前有帶鉤的皮帶，頭上有帶飾的籠頭。
  - first: 017-57a.2
    last: 017-58a.1
    opening: 薄言采芑
    lines:
      - {last: 017-57a.4, translation: 28-30}
      - {last: 017-57a.7, translation: 31-33}
      - {last: 017-57a.10, translation: 34-36}
      - {last: 017-58a.1, translation: 37-39}
    vernacular: 去採苦菜，在那開墾了兩年的新田，在這鄉野之中。方叔來到了，他的戰車有三千輛，蛟龍旗和龜蛇旗鮮明耀眼。方叔率領著他們，車轂纏著皮革，車衡繪著花紋，八個鸞鈴鏘鏘作響。他穿著天子賜的禮服，朱紅的蔽膝多麼輝煌，青色的佩玉叮噹有聲。
    readings:
      - {lemma: 央央, pinyin: yīng yīng, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
    variants:
      - lemma: 瑲
        context: 瑲蔥
        kind: textual
        text: 鎗
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「鎗」，與「瑲」同音，都是摹寫玉石相碰的聲音。
          en: The Shiwen records 鎗, a homophone likewise imitating the clink of jade.
  - first: 017-58a.2
    last: 017-58a.13
    opening: 鴥彼飛隼
    lines:
      - {last: 017-58a.4, translation: 46-48}
      - {last: 017-58a.7, translation: 49-51}
      - {last: 017-58a.10, translation: 52-54}
      - {last: 017-58a.13, translation: 55-57}
    vernacular: 那疾飛的鷹隼，一飛直上高天，又落在該停的地方。方叔來到了，他的戰車有三千輛，士兵都操練過禦敵的本領。方叔率領著他們，鉦人敲鉦，鼓人擊鼓，擺開隊伍，向全軍宣誓。英明誠信的方叔，進軍時鼓聲深沉，收兵時鼓聲隆隆。
  - first: 017-59a.2
    last: 017-60a.1
    opening: 蠢爾蠻荊
    lines:
      - {last: 017-59a.3, translation: 65-66}
      - {last: 017-59a.5, translation: 67-68}
      - {last: 017-59a.7, translation: 69-70}
      - {last: 017-59a.10, translation: 71-73}
      - {last: 017-60a.1, translation: 74-76}
    vernacular: 你們這些蠢動的荊蠻，竟與大國為敵。方叔是位元老，他的謀略卻很雄壯。方叔率領著軍隊，捉住要審問的敵人，俘獲大批徒眾。兵車眾多，又眾多又盛大，聲勢像霹靂，像雷鳴。英明誠信的方叔，曾經征伐玁狁，荊蠻因此前來歸服。
    readings:
      - {lemma: 焞焞, pinyin: tuī tuī, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
    variants:
      - lemma: 蠻荊
        context: 蠻荊來
        kind: textual
        text: 荆蠻
        witness: shi-kao
        note:
          zh: 《詩攷》記《漢書》引作「荊蠻來威」，兩字的次序與今本相反。
          en: The Shikao records the Han History’s quotation with the two names reversed, “the Man of Jing.”
