section: shijing-qin-feng
title: {zh: 無衣, en: 'Who Says You Have No Clothes?'}
aliases: [與子同袍, 袍澤, 同仇敵愾, Wu Yi]
translationSource: corpus/shijing/shijing134.txt
introduction:
  zh: 秦地的軍歌：衣服可以同穿，敵人一起去打。《毛詩序》的傳統說法認為諷刺秦君好戰而不與民同欲，後人多讀作慷慨從軍之辭。《左傳》記申包胥哭秦庭，秦哀公賦此詩而出兵；稱戰友為「袍澤」即出於此。
  en: Soldiers share their clothes, ready their weapons and march together. The Mao preface traditionally criticizes a warlike ruler of Qin, but most readers hear pure comradeship. In the Zuo Tradition, Duke Ai of Qin recites it to signal that he will send an army to rescue Chu.
anthology: 徵兵的命令下來了，有個人為難地說自己連件像樣的衣服都沒有。旁邊的漢子一拍他的肩：誰說沒有？我的戰袍就是你的，貼身的衣裳也分你一半。君王要發兵了，快把戈矛磨利，把鎧甲補好。你的敵人就是我的敵人，我們一同起身，一同上路。
paragraphs:
  - first: 011-44a.2
    last: 011-45a.1
    opening: 豈曰無衣
    lines:
      - {last: 011-44a.3, translation: 6-7}
      - {last: 011-45a.1, translation: 8-10}
    vernacular: 誰說沒有衣裳？我和你同穿一件戰袍。君王要起兵，修好我的戈和矛，和你對付共同的仇敵。
    famousLines:
      - {lemma: 豈曰無衣與子同袍, english: 'Who says you have no clothes? I will share my coat with you.'}
  - first: 011-45a.2
    last: 011-46a.1
    opening: 豈曰無衣
    lines:
      - {last: 011-45a.3, translation: 14-15}
      - {last: 011-46a.1, translation: 16-18}
    vernacular: 誰說沒有衣裳？我和你同穿一件內衣。君王要起兵，修好我的矛和戟，和你一同奮起。
    variants:
      - lemma: 澤
        kind: textual
        text: 襗
        witness: jingdian-shiwen
        note:
          zh: 《釋文》說《說文》作「襗」，是貼身的衣褲；毛傳則照「澤」字解作潤澤。
          en: The Shiwen reports the Shuowen’s 襗, an undergarment. Mao takes 澤 literally, as moisture or grace.
  - first: 011-46a.2
    last: 011-47a.1
    opening: 豈曰無衣
    lines:
      - {last: 011-46a.3, translation: 22-23}
      - {last: 011-47a.1, translation: 24-26}
    vernacular: 誰說沒有衣裳？我和你同穿一件下裳。君王要起兵，修好我的鎧甲和兵器，和你一同前進。
    variants:
      - lemma: 偕
        kind: textual
        text: 皆
        witness: shi-kao
        note:
          zh: 《詩攷》記《漢書》引作「與子皆行」，「皆」同樣是一起的意思。
          en: The Shikao records 皆 from the Han History, likewise “together.”
