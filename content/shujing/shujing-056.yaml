section: shujing-zhou
title: {zh: 文侯之命, en: The Charge to Marquis Wen}
aliases: [彤弓盧矢, 柔遠能邇, Wen Hou Zhi Ming]
introduction:
  zh: 據《書序》，西周覆亡後，晉文侯護送平王東遷有功，平王作此冊命，賜給他香酒、弓矢和馬匹；《史記》則以為是襄王命晉文公之辭。與周初誥命的自信相比，這裡的天子自歎孤弱，處處流露出對諸侯的依賴。
  en: 'According to the old preface, King Ping thanks Marquis Wen of Jin for protecting him after the fall of the western capital; the Shiji instead assigns the speech to King Xiang and Duke Wen. Compare its tone with the confident early Zhou announcements: this king laments his weakness and leans on a lord.'
anthology: 鎬京陷落以後，周平王靠晉文侯的護衛才坐穩王位。他對這位同族的長輩說：先王有賢臣輔佐，所以能安居天下；可憐我一繼位就遇上大禍，身邊連一位老成的人也沒有，是您在危難中保衛了我。如今賜給您一壺香酒、紅黑兩張弓、兩百支箭和四匹馬。請回去安定您的國家，愛護百姓，不要貪圖安逸。
corrections:
  - {segment: 056-2a.8, old: 惟時，上帝, new: 惟時上帝, reason: Punctuation follows the sentence structure.}
  - {segment: 056-2a.18, old: 侵戎，我國家純。, new: 侵戎我國家純。, reason: Punctuation follows the sentence structure.}
  - {segment: 056-2a.25, old: 嗚呼！有績，, new: 嗚呼！有績, reason: Punctuation follows the sentence structure.}
paragraphs:
  - first: 056-2a.2
    last: 056-2a.26
    opening: 王若曰父義
    vernacular: 王這樣說：「伯父義和！偉大光明的文王、武王，能夠謹慎地修明德行；他們的光輝升到天上，名聲傳遍人間；於是上帝把天命降在文王身上。也因為先代的賢臣能夠輔佐、勤勉地事奉他們的君主，對大大小小的謀劃沒有不遵從的，所以先祖能夠安居王位。啊！可憐我這年輕人繼位，就遭到上天的大懲罰；百姓的財用和恩澤斷絕了，侵犯我們國家的戰禍十分深重。就連我身邊辦事的臣子，也沒有年高而傑出的人在職位上，我實在不能勝任。我說：『祖輩和父輩的諸侯們，請為我分憂吧。』啊！有人為我立下功績，我才能長久地安居王位。
    english: 'The king spoke thus: “Uncle Yihe! The greatly illustrious Wen and Wu were careful to make their virtue bright. Its light rose on high, and its fame spread below, and so the Lord on High settled his mandate on King Wen. Their ministers, too, were able to assist and serve their sovereigns with distinction, following every plan, great or small, and so my ancestors were secure on the throne. Ah! Pity me, a little child, who on succeeding met with Heaven’s great punishment. The people’s means and blessings were cut off, and the invasion of our state was severe. Among those who manage my affairs there were no aged and outstanding men in office, and I was not equal to the task. I said, ‘You who are grandfathers and fathers to me, have a care for my person.’ Ah! With such service, I, the One Man, may long be secure on the throne.'
    readings:
      - {lemma: 聞, pinyin: wèn}
    variants:
      - lemma: 義
        kind: textual
        text: 誼
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記「義」字也作「誼」。孔傳以「義和」為文侯的字，馬融則解作能以義和諸侯。
          en: The Shiwen records 誼 for 義. The Kong commentary takes Yihe as the marquis’s style name; Ma Rong reads it as “uniting the lords by rightness.”
  - first: 056-2a.27
    last: 056-2a.49
    opening: 父義和汝克
    vernacular: 伯父義和！您能夠光大您顯赫的祖先。您開始效法文王、武王，因而會合諸侯，使您的君主得以延續王業，向有文德的先人追行孝道。您的功勞很多，在艱難中捍衛了我，像您這樣的人，我十分讚美。」王說：「伯父義和！回去照管您的民眾，安定您的國家吧。因此賜給您黑黍香酒一卣；紅色的弓一張，紅色的箭一百支；黑色的弓一張，黑色的箭一百支，馬四匹。伯父，去吧！安撫遠方，親善近鄰，愛護百姓，使他們安康，不要荒廢政事、貪圖安逸，專心照料您的都邑，從而成就您光明的德行。」
    english: “Uncle Yihe! You have brought glory to your illustrious ancestor. You have taken Wen and Wu as your model, gathering the lords to continue your sovereign’s line, and shown filial devotion to your cultured forebears. You have done much, defending me in my hardship. A man like you I commend.” The king said, “Uncle Yihe! Go home, look to your people, and bring peace to your state. I reward you with one jar of fragrant black-millet wine, one red bow and a hundred red arrows, one black bow and a hundred black arrows, and four horses. Go, uncle! Be gentle to the distant and kind to the near. Cherish the common people and give them ease. Do not sink into idleness. Attend with care to your capital, and so perfect your illustrious virtue.”
    variants:
      - lemma: 盧
        context: 盧弓
        kind: textual
        text: 玈
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「玈」，是表示黑色的專字，與《左傳》所記賜弓矢的寫法相同。
          en: The Kaowen’s old copy has 玈, a character specifically meaning “black,” as in the Zuo Tradition’s accounts of such gifts.
