section: shijing-wey-feng
title: {zh: 碩人, en: The Stately Lady}
aliases: [巧笑倩兮, 美目盼兮, 膚如凝脂, 螓首蛾眉, Shuo Ren]
translationSource: corpus/shijing/shijing058.txt
introduction:
  zh: 寫齊國的莊姜嫁到衛國時的家世、容貌與儀仗。《左傳》說她美而無子，《毛詩序》的傳統說法也認為是國人憐惜她。第二章連用比喻，逐一描畫，最後兩句不再比喻，只寫一笑一盼，整個人頓時有了神采。
  en: Zhuang Jiang of Qi arrives as the bride of Wey’s ruler. The Mao preface traditionally says the people pitied her, beautiful but neglected and childless. The second stanza lists her features in similes, then abandons comparison for a smile and a glance that bring her to life.
anthology: 齊侯的女兒嫁到衛國來了。她身材修長，錦衣外罩著單衫，手像初生的茅芽，皮膚像凝結的油脂，一笑露出酒窩，眼睛黑白分明。四匹駿馬拉著飾有雉羽的車駛向朝堂，大夫們識趣地早早告退。那一天黃河浩浩蕩蕩，魚在網裡跳，連岸邊的蘆荻都長得格外高。
corrections:
  - {segment: 005-16a.7, old: 兮。, new: 兮，, reason: Verse punctuation.}
  - {segment: 005-17a.7, old: 退。, new: 退，, reason: Verse punctuation.}
translationCorrections:
  - {line: 21, old: antenne, new: antennae, reason: Misspelling.}
paragraphs:
  - first: 005-15a.2
    last: 005-15a.8
    opening: 碩人其頎
    lines:
      - {last: 005-15a.3, translation: 7-8}
      - {last: 005-15a.5, translation: 9-10}
      - {last: 005-15a.8, translation: 11-13}
    vernacular: 那高貴的人身材修長，穿著錦衣，外罩麻紗單衫。她是齊侯的女兒，衛侯的妻子。是齊國太子的妹妹，邢侯的小姨，譚公是她的姊妹夫。
    readings:
      - {lemma: 衣, context: 衣錦, pinyin: yì}
  - first: 005-16a.2
    last: 005-17a.1
    opening: 手如柔荑
    lines:
      - {last: 005-16a.3, translation: 17-18}
      - {last: 005-16a.6, translation: 19-21}
      - {last: 005-17a.1, translation: 22-23}
    vernacular: 手指像柔嫩的茅芽，皮膚像凝結的油脂。脖頸像白而長的蝤蠐，牙齒像整齊的瓠瓜子，前額方正像螓，眉毛細彎像蠶蛾的觸鬚。輕巧地一笑，酒窩多麼動人；美麗的眼睛，黑白多麼分明。
    readings:
      - {lemma: 蛾, pinyin: é}
    variants:
      - lemma: 犀
        kind: textual
        text: 棲
        witness: shi-kao
        note:
          zh: 《詩攷》記《爾雅》注引作「齒如瓠棲」，「瓠棲」就是葫蘆裡排列整齊的籽。
          en: The Shikao records 瓠棲 from the Erya commentary, the term for the even rows of seeds in a gourd.
    famousLines:
      - {lemma: 手如柔荑膚如凝脂, english: 'Her hands are like soft young shoots, her skin like smooth cream.'}
      - {lemma: 巧笑倩兮美目盼兮, english: 'Her winning smile, how it dimples; her lovely eyes, how clear they shine.'}
  - first: 005-17a.2
    last: 005-18a.1
    opening: 碩人敖敖
    lines:
      - {last: 005-17a.3, translation: 27-28}
      - {last: 005-17a.6, translation: 29-32}
      - {last: 005-18a.1, translation: 33-34}
    vernacular: 那高貴的人身材高大，在近郊停車休息。四匹公馬多麼雄壯，馬嚼兩旁的紅綢多麼鮮盛，她乘著雉羽遮蔽的車來朝見。大夫們早些退朝吧，不要讓國君太勞累。
    readings:
      - {lemma: 說, pinyin: shuì}
    variants:
      - lemma: 說
        kind: textual
        text: 襚
        witness: jingdian-shiwen
        note:
          zh: 鄭玄認為「說」當作「襚」，指在近郊更換禮服；毛傳則解為停車休息。
          en: Zheng Xuan emends to 襚, so that she changes into formal dress outside the city. Mao understands that she halts there.
      - lemma: 茀
        kind: textual
        text: 蔽
        witness: shi-kao
        note:
          zh: 《詩攷》記《周禮》注引作「翟蔽以朝」，毛傳也以「蔽」釋「茀」，即車子的遮蔽。
          en: The Shikao records 蔽, “screen,” from the Zhouli commentary, the word with which Mao glosses 茀.
  - first: 005-18a.2
    last: 005-19a.1
    opening: 河水洋洋
    lines:
      - {last: 005-18a.3, translation: 38-39}
      - {last: 005-18a.6, translation: 40-42}
      - {last: 005-19a.1, translation: 43-44}
    vernacular: 黃河的水浩浩蕩蕩，嘩嘩地向北流去。撒下魚網呼呼作響，鱣魚鮪魚潑剌剌地跳，蘆葦和荻草高高挺立。陪嫁的姜家女子個個盛裝，護送的武士個個威武。
    readings:
      - {lemma: 活活, pinyin: guō guō, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
    variants:
      - lemma: 朅
        kind: textual
        text: 桀
        witness: jingdian-shiwen
        note:
          zh: 《韓詩》作「桀」，意為強健；毛詩的「朅」形容威武。
          en: The Han text has 桀, “sturdy,” where Mao has “martial.”
