section: shujing-zhou
title: {zh: 秦誓, en: The Oath of Qin}
aliases: [休休有容, 日月逾邁, 詢茲黃髮, 杌隉, Qin Shi]
author: {zh: 秦穆公, en: Duke Mu of Qin}
introduction:
  zh: 《尚書》的最後一篇。據《書序》，秦穆公不聽老臣勸阻，出兵襲鄭，在崤山被晉軍殲滅，事後作此誓自責。名為誓詞，實是悔過書；末段對比能容人與嫉賢兩種大臣，後來被《大學》整段引用。
  en: The last of the Documents is a confession. According to the old preface, Duke Mu of Qin spoke it after ignoring his aged advisers and losing an army at Xiao in 627 BCE. Its closing contrast between a generous minister and a jealous one is quoted at length in the Great Learning.
anthology: 秦軍在崤山全軍覆沒，穆公當眾認錯：責備別人不難，受人責備而能像流水一樣順從，才真是難。我嫌老臣不順我的意，卻親近能說會道的人，如今後悔，日子已經追不回來。我靜靜地想，最好的大臣不必有別的本領，只要心胸寬廣，看見別人有才能，就像自己有一樣高興。國家的安危，往往就繫在這一個人身上。
corrections:
  - {segment: 058-2a.7, old: 『民訖自若, new: 『民訖自若，, reason: Punctuation follows the sentence structure.}
  - {segment: 058-2a.8, old: 是多盤。, new: 是多盤。』, reason: Punctuation follows the sentence structure.}
  - {segment: 058-2a.9, old: 責人斯無難；, new: 責人斯無難，, reason: Punctuation follows the sentence structure.}
  - {segment: 058-2a.11, old: 是惟艱哉。』, new: 是惟艱哉！, reason: Punctuation follows the sentence structure.}
retained:
  - {segment: 058-2a.40, text: 不啻若, reason: 'Edition difference: the witnesses have 如; the Great Learning quotes 若.'}
paragraphs:
  - first: 058-2a.2
    last: 058-2a.21
    opening: 公曰嗟我士
    vernacular: 穆公說：「喂！我的將士們！聽著，不要喧嘩！我要向你們宣告千言萬語中最要緊的話。古人有句話說：『人總是順著自己的心意，這樣就多耽於安樂。』責備別人並不難，受到別人責備而能像流水一樣順從，這才艱難啊！我心裡憂慮的是，日子一天天過去，好像不會再回來。對從前那些謀臣，我說他們不順從我，就忌恨他們；對如今這些謀臣，我卻一時把他們當作親信。雖說過去是這樣，今後我還是要向這些白髮轉黃的老人請教，才不會有過失。
    english: The duke said, “Ah, my officers! Listen, and make no noise! I solemnly tell you the chief of all sayings. The ancients said, ‘People all follow their own bent, and so are much given to pleasure.’ To reprove others is not hard. To take reproof and let it flow like water, that is hard! What grieves my heart is that the days and months pass on, as if never to return. Of my old counselors I said that they did not fall in with me, and I resented them. My new counselors I took, for the moment, as my friends. Though that was so, I will now seek the advice of these gray heads, and then I shall not go wrong.
    variants:
      - lemma: 艱
        kind: textual
        text: 難
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本和宋本作「是惟難哉」，與上句「責人斯無難」用字相應。
          en: The Kaowen’s old copy and Song edition have 難, repeating the word from “to blame others is not hard.”
      - lemma: 云
        context: 云來
        kind: textual
        text: 員
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「若弗員來」，「員」「云」古音相近，在此都是語助詞，不作說話解。
          en: The Kaowen’s old copy has 員. It and 云 were close in sound and serve here as a particle, not the verb “to say.”
  - first: 058-2a.22
    last: 058-2a.30
    opening: 番番良士旅
    vernacular: 白髮蒼蒼的賢良之士，體力雖然已經衰退，我還是要親近任用他們。強壯勇猛的武夫，射箭駕車雖然沒有差錯，我還是不願任用。至於那些淺薄而善於花言巧語、能使君子改變主意的人，我哪有工夫多留他們！
    english: “Good white-haired officers, though their strength is spent, I would rather keep. Bold, strapping warriors, though faultless in archery and driving, I would rather do without. As for those who are glib and skilled in artful speech, who make a gentleman change his word, what time have I for many of them?
    readings:
      - {lemma: 番番, pinyin: pó pó, reason: {zh: 通「皤」, en: 'For 皤: white-haired'}}
    variants:
      - lemma: 仡仡
        kind: textual
        text: 訖訖
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記馬融本作「訖訖」，解作不知省察的樣子；今本「仡仡」則形容強壯。
          en: The Shiwen reports 訖訖, “unreflecting,” in Ma Rong’s text. The received 仡仡 describes the warriors as strong.
      - lemma: 諞
        kind: textual
        text: 偏
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記馬融本作「偏」，解作言辭簡少而善辯；今本「諞」指花言巧語。
          en: The Shiwen reports 偏 in Ma Rong’s text, explained as spare but persuasive speech. The received 諞 means artful talk.
  - first: 058-2a.31
    last: 058-2a.53
    opening: 昧昧我思之
    vernacular: 我默默地思考：如果有一位臣子，誠實專一，沒有別的本領；他的心胸寬厚，能夠容納別人。別人有本領，就像他自己有一樣；別人才德出眾，他由衷地喜愛，不只是像他口頭上稱讚的那樣。這樣能夠容人的人，用來保護我的子孫和百姓，該是很有利的啊！別人有本領，就妒忌而厭惡他；別人才德出眾，就加以阻撓，使他不能上達。這樣不能容人的人，是不能保護我的子孫和百姓的，也可以說很危險啊！國家動盪不安，是由於一個人；國家繁榮安寧，也往往是由於一個人的善。」
    english: “In silence I have thought about it. Suppose there is one minister, plain and sincere, with no other skill, but with a generous heart that has room for others. When another has a skill, it is as though he had it himself. When another is accomplished and wise, he loves him in his heart, more than his mouth can say. Such a man can make room for others, and in protecting my descendants and my people he will surely be of benefit! But suppose that when another has a skill, he is jealous and hates him, and when another is accomplished and wise, he thwarts him and keeps him from advancing. Such a man cannot make room for others. He cannot protect my descendants and my people, and he is a danger indeed! A state’s unsteadiness may come from one man, and its glory and peace may likewise be the blessing of one man.”
    variants:
      - lemma: 介
        kind: textual
        text: 个
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「个」，「一个臣」就是一位臣子；馬融則把「介」解作耿介。
          en: Another copy in the Shiwen has the counting word 个, “a single minister.” Ma Rong takes 介 as “steadfast.”
      - lemma: 猗
        kind: textual
        text: 兮
        witness: liji-043
        note:
          zh: 《大學》引作「斷斷兮」，可知「猗」在此是語氣詞，相當於「兮」。
          en: The Great Learning quotes the phrase with 兮, showing that 猗 is simply an exclamatory particle here.
      - lemma: 技
        context: 技若
        kind: textual
        text: 伎
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「伎」，古書常用它表示技能。
          en: Another copy in the Shiwen has 伎, often used in early books for “skill.”
