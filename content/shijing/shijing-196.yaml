section: shijing-xiao-ya-jie-nan-shan
title: {zh: 小宛, en: The Little Dove}
aliases: [螟蛉之子, 無忝所生, Xiao Wan]
translationSource: corpus/shijing/shijing201.txt
introduction:
  zh: 生逢亂世的人懷念父母，告誡兄弟節制飲酒、教養孩子、小心避禍。《毛詩序》的傳統說法認為是大夫諷刺幽王，朱熹則看作兄弟相戒之詩。古人誤以為蜾蠃把螟蛉抱去當孩子養，後世因此稱養子為「螟蛉」。
  en: In dangerous times, a man remembers his parents and urges his brother to drink less, teach the children and be careful. The Mao preface traditionally makes it a criticism of King You. The wasp that carries off a caterpillar was thought to adopt it, giving Chinese a word for a foster son.
anthology: 天快亮了，他還沒睡著，想的是去世的父母。他對弟弟說：明白人喝了酒也能自持，你別一天比一天醉得厲害。孩子要好好教，讓他們像樣。你我各自奔波，都要起早睡晚，別給爹娘丟臉。如今窮人動不動就吃官司，我們得像站在樹梢上、走在薄冰上那樣小心才好。
corrections:
  - {segment: 019-64a.2, old: 令。, new: 令，, reason: Verse punctuation.}
  - {segment: 019-65a.3, old: 粟，, new: 粟。, reason: Verse punctuation.}
  - {segment: 019-65a.5, old: 獄？, new: 獄。, reason: Verse punctuation.}
paragraphs:
  - first: 019-61a.2
    last: 019-61a.7
    opening: 宛彼鳴鳩
    lines:
      - {last: 019-61a.3, translation: 6-7}
      - {last: 019-61a.5, translation: 8-9}
      - {last: 019-61a.7, translation: 10-11}
    vernacular: 那小小的斑鳩，高高地飛上天空。我的心裡憂傷，想念從前的先人。直到天亮都睡不著，懷念著父母二人。
    variants:
      - lemma: 戾
        kind: textual
        text: 厲
        witness: shi-kao
        note:
          zh: 《詩攷》記韓詩作「翰飛厲天」；毛詩的「戾」解為到達。
          en: The Shikao gives 厲 for the Han school; Mao’s 戾 is glossed as “to reach” the sky.
  - first: 019-62a.2
    last: 019-62a.7
    opening: 人之齊聖
    lines:
      - {last: 019-62a.3, translation: 15-16}
      - {last: 019-62a.5, translation: 17-18}
      - {last: 019-62a.7, translation: 19-20}
    vernacular: 那些聰明正直的人，喝了酒也能溫和自持。那些昏庸無知的人，一味沉醉，一天比一天厲害。各自謹慎你們的儀態吧，天命一去就不會再來。
  - first: 019-63a.2
    last: 019-64a.1
    opening: 中原有菽
    lines:
      - {last: 019-63a.3, translation: 24-25}
      - {last: 019-63a.5, translation: 26-27}
      - {last: 019-64a.1, translation: 28-29}
    vernacular: 原野上有豆葉，百姓都去採摘。螟蛉有了幼蟲，蜾蠃把牠背去撫養。教導你的孩子，用善道使他像你一樣。
  - first: 019-64a.2
    last: 019-65a.1
    opening: 題彼脊令
    lines:
      - {last: 019-64a.3, translation: 33-34}
      - {last: 019-64a.5, translation: 35-36}
      - {last: 019-65a.1, translation: 37-38}
    vernacular: 看那鶺鴒，一邊飛一邊叫。我天天在奔走，你月月在遠行。要早起晚睡，不要辱沒了生養你的父母。
    readings:
      - {lemma: 題, pinyin: dì, reason: {zh: 通「睇」, en: 'For 睇: to look'}}
    variants:
      - lemma: 脊令
        kind: textual
        text: 鶺鴒
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「鶺鴒」，加鳥旁，即《常棣》中比喻兄弟的那種鳥。
          en: The Kaowen’s old copy adds bird radicals. It is the wagtail that stands for brothers in Song 164.
  - first: 019-65a.2
    last: 019-66a.1
    opening: 交交桑扈
    lines:
      - {last: 019-65a.3, translation: 42-43}
      - {last: 019-65a.5, translation: 44-45}
      - {last: 019-66a.1, translation: 46-47}
    vernacular: 桑扈鳥飛來飛去，沿著穀場啄食小米。可憐我們窮苦孤單的人，竟還要吃官司、坐監牢。抓一把小米出去問卜，怎樣才能得到好結果？
    readings:
      - {lemma: 場, pinyin: cháng}
      - {lemma: 填, pinyin: tiǎn, reason: {zh: 通「殄」, en: 'For 殄: distressed'}}
    variants:
      - lemma: 填
        kind: textual
        text: 疹
        witness: shi-kao
        note:
          zh: 《詩攷》記韓詩作「哀我疹寡」，解「疹」為苦；毛傳解「填」為盡。
          en: The Shikao gives 疹, “suffering,” for the Han school; Mao glosses 填 as “exhausted.”
      - lemma: 岸
        kind: textual
        text: 豻
        witness: shi-kao
        note:
          zh: 《詩攷》錄有「宜豻宜獄」，「豻」即「犴」，是鄉亭的拘留所；可見「岸」不是河岸。
          en: The Shikao records 豻, a local lockup, showing that 岸 does not mean “riverbank” here.
  - first: 019-66a.2
    last: 019-67a.1
    opening: 溫溫恭人
    lines:
      - {last: 019-66a.3, translation: 51-52}
      - {last: 019-66a.5, translation: 53-54}
      - {last: 019-67a.1, translation: 55-56}
    vernacular: 溫和恭謹的人，像鳥停在樹上。惴惴不安，小心翼翼，像面臨深谷。戰戰兢兢，像踩著薄冰。
