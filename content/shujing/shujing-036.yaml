section: shujing-zhou
title: {zh: 微子之命, en: The Charge to the Viscount of Wei}
aliases: [崇德象賢, Wei Zi Zhi Ming]
introduction:
  zh: 武庚的叛亂平定以後，成王封微子於宋，讓他接續商朝的祭祀，這是冊命之辭，屬晚出古文。命辭不提紂和武庚的罪，只稱頌成湯與微子的德行。留意「作賓于王家」：前朝的後裔被當作賓客，而不是普通的臣子。
  en: After the Shang rebellion is crushed, King Cheng installs the Viscount of Wei in Song to continue the Shang sacrifices. This late Old Text charge passes over the dynasty’s crimes and praises only its founder and the new lord. Notice that the heir of a fallen house is called the king’s guest.
anthology: 叛亂的武庚死了，商朝祖先的香火卻不該就此斷絕。成王找來紂的哥哥微子，對他說：你的祖先成湯寬厚愛民，你自己也一向有好名聲，我封你為上公，到東方去治理你的族人。你們可以照舊用商朝的禮樂，來到周的朝廷，就是我們的客人。去吧，做各國的榜樣，與周室同享太平。
corrections:
  - {segment: 036-2a.3, old: 猷。, new: 猷！, reason: Punctuation follows the sentence structure.}
  - {segment: 036-2a.3, old: 猷！, new: 「猷！, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 036-2a.13, old: 乃祖成湯克「齊聖廣淵」。, new: 乃祖成湯克齊聖廣淵。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 036-2a.15, old: 「誕受厥命」。, new: 誕受厥命。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 036-2a.24, old: 「予嘉乃德，, new: 予嘉乃德，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 036-2a.25, old: 曰篤不忘。」, new: 曰篤不忘。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 036-2a.26, old: 「上帝時歆」，, new: 上帝時歆，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 036-2a.32, old: 「慎乃服命」；, new: 慎乃服命；, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 036-2a.37, old: 「永綏厥位」，, new: 永綏厥位，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 036-2a.44, old: 「無替朕命」。, new: 無替朕命。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
paragraphs:
  - first: 036-2a.2
    last: 036-2a.23
    opening: 王若曰猷殷
    vernacular: 王這樣說：「啊！殷王的長子！考察古代的做法，要尊崇有德的人，讓能效法先賢的後代繼承先王的統緒，修明他們的禮儀文物，做王室的賓客；與國家同享福澤，世世代代沒有窮盡。啊！你的祖先成湯能夠莊敬、聖明、廣大、深遠。上天眷顧保佑他，他於是承受了天命。他用寬厚安撫人民，除去邪惡暴虐的人，功績施於當時，恩德留給後代。你能實踐他的治道，早就有美好的名聲。你恭謹慎重，能盡孝道，對神對人都嚴肅恭敬。
    english: 'The king spoke thus: “Ah! Eldest son of the king of Yin! We look to antiquity, which honored virtue and had heirs who resembled their worthy forebears continue the line of former kings, maintain their rituals and insignia, and be guests of the royal house, sharing the state’s good fortune for endless generations. Ah! Your ancestor Tang the Victorious was reverent and sagely, broad and deep. August Heaven favored and helped him, and he received its mandate. He cared for the people with leniency and removed their wicked oppressors. His achievements benefited his own time, and his virtue has come down to his descendants. You have practiced his ways and have long had a good name. You are careful and filial, and respectful toward spirits and men.'
    readings:
      - {lemma: 聞, pinyin: wèn}
  - first: 036-2a.24
    last: 036-2a.44
    opening: 予嘉乃德曰
    vernacular: 我讚賞你的德行，認為它深厚而不可忘懷。上帝時時享用你的祭祀，下民恭敬和睦，因此立你為上公，治理這東方的華夏之地。要恭敬啊！去那裡傳布你的教化，慎守你的職位和使命；遵循常法，做王室的屏障。光大你顯赫祖先的功業，用法度約束你的人民，永遠安居你的君位，輔助我。世世代代享有德澤，做萬邦的榜樣。使我們周室對你永不厭棄。啊！去吧，好好地做，不要廢棄我的命令。」
    english: I admire your virtue and call it solid and not to be forgotten. The Lord on High always enjoys your offerings, and the people below are reverent and in harmony. I therefore make you a high duke, to govern this eastern part of the central lands. Be reverent! Go and spread your teaching, and be careful of your office and charge. Follow the regular statutes, and be a screen to the royal house. Enlarge the work of your illustrious ancestor, give law to your people, hold your position in lasting peace, and assist me, the One Man. Enjoy the fruits of virtue for generations and be a model to all the states, so that our Zhou never tires of you. Ah! Go, do well, and do not set aside my charge.”
    readings:
      - {lemma: 蕃, pinyin: fān, reason: {zh: 通「藩」, en: 'For 藩: screen, protect'}}
    variants:
      - lemma: 篤
        kind: textual
        text: 竺
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「竺」，是表示篤厚的古字，與天竺無關。
          en: The Shiwen records 竺, an old spelling of “solid,” unrelated to its later use in a name for India.
      - lemma: 蕃
        kind: textual
        text: 藩
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「藩」，本指籬笆，正是「屏障王室」的本字。
          en: The Shiwen records 藩, “fence,” the proper character for a state that shields the royal house.
