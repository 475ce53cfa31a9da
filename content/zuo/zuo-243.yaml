section: zuo-zhao
title: {zh: 豎牛亂叔孫氏, en: The Page Niu Ruins the Shusun House}
subtitle: {zh: 昭公四年, en: 'Duke Zhao, year 4 (538 BCE)'}
aliases: [豎牛之亂, 叔孫豹之死, Shu Niu Luan Shu Sun Shi]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 以明智著稱的叔孫豹，因為一個夢而寵信私生子豎牛。豎牛把持內外傳話的門戶，害死一個嫡子，逐走另一個，最後把病中的父親活活餓死。季札當年說他「好善而不能擇人」，至此應驗。
  en: The wise Shusun Bao trusts his illegitimate son Niu because the boy matches a rescuer seen in a dream. By controlling every message that goes in or out, Niu destroys both legitimate heirs and starves his sick father to death. Jizha’s warning that Shusun could not choose men comes true.
anthology: 叔孫豹曾夢見天塌下來壓住自己，一個黑臉駝背的人救了他。後來他見到流落在外的兒子，長得正像夢中人，便叫他「牛」，把家事都交給他。豎牛兩頭傳假話，使父親殺了長子，趕走次子。叔孫豹病倒後，他又不許別人探視，把送來的飯菜倒掉，再把空碗端出去。三天之後，一代名臣就這樣餓死在自己家裡。
paragraphs:
  - first: 010-114a.2
    last: 010-115a.9
    opening: 初穆子去
    vernacular: 當初，穆子離開叔孫氏，走到庚宗，遇見一個婦人，讓她私下給自己弄些吃的，並在她那裡過夜。婦人問他要去哪裡，他把緣故告訴了她，婦人哭著送他走。他到了齊國，娶國氏的女兒，生了孟丙、仲壬。他夢見天壓著自己，頂不住，回頭看見一個人，皮膚黑，肩背駝，眼睛深陷，嘴巴像公豬，就喊道：「牛！來幫我！」這才頂住了。早晨把手下人都叫來，沒有這個人。他就說：「記下來！」等到哥哥宣伯逃到齊國，穆子送食物給他。宣伯說：「魯國因為我們先人的緣故，會保存我們的宗族，一定會召你回去。要是召你，你怎麼樣？」回答說：「我盼望很久了。」魯國人來召他，他不告訴宣伯就回去了。他被立為卿以後，在庚宗同宿的那個婦人來獻野雞。穆子問她有沒有兒子，她回答說：「我的兒子長大了，能捧著野雞跟我來了。」
    english: Earlier, when Muzi left the Shusun house, he met a woman at Gengzong, had her secretly prepare him food, and spent the night with her. She asked about his journey, he told her the reason, and she wept as she saw him off. He went to Qi and married into the Guo family, and had Meng Bing and Zhong Ren. He dreamed that the sky was pressing down on him and he could not hold it up. Looking round, he saw a man, dark and hunched, with deep-set eyes and a boar’s snout. He shouted to him, “Niu! Help me!” Then he could hold it. In the morning he summoned all his followers, but there was no such man. He said, “Make a note of it!” When his brother Xuanbo fled to Qi, he sent him food. Xuanbo said, “For our forebears’ sake Lu will preserve our lineage and is sure to summon you. If it does, what then?” He replied, “I have long wished for it.” Lu summoned him, and he went home without telling his brother. After he was established, the woman with whom he had stayed at Gengzong presented him with a pheasant. He asked whether she had a child. She replied, “My son is grown. He can carry the pheasant and follow me.”
    readings:
      - {lemma: 勝, context: 勝顧, pinyin: shēng}
      - {lemma: 號, pinyin: háo}
      - {lemma: 勝, context: 勝之, pinyin: shēng}
      - {lemma: 女, context: 女召, pinyin: rǔ}
      - {lemma: 女, context: 女何, pinyin: rǔ}
      - {lemma: 奉, pinyin: pěng}
  - first: 010-115a.10
    last: 010-116a.20
    opening: 召而見之
    vernacular: 穆子把孩子叫來一看，正是夢中的那個人。還沒有問他的名字，就喊他：「牛！」孩子答應：「是。」穆子把手下人都叫來看他，於是讓他做了僮僕。他很受寵愛，長大後就讓他主管家政。公孫明在齊國和叔孫交好，叔孫回國後沒有去接妻子國姜，公孫明就娶了她，所以叔孫很生氣，等她的兩個兒子長大後才派人接來。叔孫在丘蕕打獵，就在那裡得了病。豎牛想攪亂叔孫的家而據為己有，強迫孟丙和他盟誓，孟丙不肯。叔孫為孟丙鑄了一口鐘，說：「你還沒有和大夫們交際，就宴請他們來舉行鐘的落成禮吧。」準備好以後，孟丙讓豎牛去請父親定日子。豎牛進去，並不稟報；出來，卻假傳命令定了日子。等到賓客來了，叔孫聽到鐘聲。豎牛說：「孟丙那裡有北邊那個女人的客人。」
    english: He sent for the boy and saw that he was the one in the dream. Without asking his name, he called to him, “Niu!” The boy said, “Yes.” He summoned all his followers to look at him, and made him a page. He became a favorite, and when grown was put in charge of the household. Gongsun Ming had been Shusun’s friend in Qi. When Shusun went home and did not send for his wife Guo Jiang, Ming took her. Shusun was therefore angry and sent for her sons only after they were grown. While hunting at Qiuyou he fell ill. The page Niu wanted to throw the house into disorder and possess it. He tried to force Meng into a covenant, but Meng refused. Shusun had a bell cast for Meng and said, “You have not yet been introduced to society. Feast the grandees to dedicate it.” When all was ready, Meng had Niu ask for a date. Niu went in but did not mention it, came out, and named a day. When the guests arrived, Shusun heard the bell. Niu said, “Meng has that northern woman’s guest with him.”
    readings:
      - {lemma: 號, pinyin: háo}
      - {lemma: 唯, pinyin: wěi}
      - {lemma: 強, pinyin: qiǎng}
      - {lemma: 為, context: 為孟, pinyin: wèi}
  - first: 010-116a.21
    last: 010-116a.59
    opening: 怒將往牛
    vernacular: 叔孫發怒，要過去，豎牛攔住了他。賓客走後，叔孫派人抓住孟丙，在外面殺了他。豎牛又強迫仲壬和他盟誓，仲壬不肯。仲壬和昭公的車夫萊書到宮中遊玩，昭公送給他一個玉環，他讓豎牛拿進去給父親看。豎牛進去，並不給看；出來，卻假傳命令讓他佩戴。豎牛對叔孫說：「讓仲壬去見國君，怎麼樣？」叔孫問：「為什麼？」豎牛說：「您不讓他見，他已經自己去見了，國君給他的玉環都戴上了。」叔孫於是趕走仲壬，仲壬逃到齊國。叔孫病危，命令召仲壬回來，豎牛答應了卻不去召。杜洩來見，叔孫告訴他自己又餓又渴，把戈交給他，要他殺豎牛。杜洩回答說：「是您自己找他來的，又為什麼要除掉他？」豎牛說：「他老人家病得很重，不想見人。」讓送飯的人把食物放在廂房就退下。豎牛不把食物送進去，倒空了器皿，就叫人撤走。
    english: Shusun was furious and was about to go there, but Niu stopped him. When the guests had left, he had Meng seized and killed outside. Niu then tried to force Zhong into a covenant, but he refused. Zhong went sightseeing in the palace with the duke’s driver Lai Shu, and the duke gave him a jade ring. He had Niu take it in to show his father. Niu went in but did not show it, came out, and told him to wear it. Niu asked Shusun, “How about presenting Zhong to the duke?” Shusun said, “Why?” He said, “You have not presented him, but he has presented himself. The duke gave him a ring, and he is wearing it.” So Shusun drove him out, and he fled to Qi. When the illness became critical, he ordered Zhong recalled. Niu agreed but did not send for him. Du Xie came to see him. Shusun told him that he was hungry and thirsty, and handed him a halberd. He replied, “You sought him and he came. Why get rid of him now?” Niu said, “The master is very ill and does not want to see anyone.” He had the food left in a side room and the bearers withdraw. He did not take it in, but put back the dishes empty and ordered them cleared.
    readings:
      - {lemma: 強, pinyin: qiǎng}
      - {lemma: 見, context: 見仲, pinyin: xiàn}
      - {lemma: 見, context: 見既, pinyin: xiàn}
      - {lemma: 見, context: 見矣, pinyin: xiàn}
      - {lemma: 見, context: 見告, pinyin: xiàn}
    variants:
      - lemma: 寘
        kind: textual
        text: 奠
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「奠饋」，「奠」「寘」都是放置的意思。
          en: The Shiwen records 奠 in another copy; like 寘, it means “to set down.”
  - first: 010-116a.60
    last: 010-117a.12
    opening: 十二月癸
    vernacular: 十二月癸丑日，叔孫吃不到東西；乙卯日，死了。豎牛立了昭子，自己輔佐他。昭公派杜洩安葬叔孫，豎牛賄賂叔仲昭子和南遺，讓他們在季孫面前說杜洩的壞話，好除掉他。杜洩準備用周王賜的路車隨葬，並且完全按照卿的禮儀。南遺對季孫說：「叔孫沒有坐過路車，安葬為什麼用它？況且正卿沒有路車，次卿卻用來隨葬，不是不合適嗎？」
    english: In the twelfth month, from the day guichou, Shusun had nothing to eat. On the day yimao he died. Niu established Zhaozi and served as his steward. The duke had Du Xie bury Shusun. Niu bribed Shuzhong Zhaozi and Nan Yi to malign Du Xie to Jisun and get rid of him. Du Xie was going to use the royal carriage in the burial, with the full rites of a minister. Nan Yi told Jisun, “Shusun never rode in that carriage. Why use it at his burial? Besides, when the chief minister has no such carriage, is it not improper for the second minister to be buried with one?”
    readings:
      - {lemma: 相, pinyin: xiàng}
      - {lemma: 惡, pinyin: wù}
  - first: 010-117a.13
    last: 010-119a.1
    opening: 季孫曰然
    vernacular: 季孫說：「對。」讓杜洩不要用路車。杜洩不答應，說：「他老人家在朝廷上接受命令去聘問天子，天子想到他家舊日的功勳而賜給路車，他回來覆命時把車交給國君。國君不敢違背天子的命令，又把車賜給他，讓三位官員記載下來。您是司徒，記載姓名；他老人家是司馬，和工正一起記載車服；孟孫是司空，記載功勳。現在他死了卻不用，這是拋棄國君的命令。記載藏在公家的府庫裡卻不用，這是廢棄三位官員的職守。如果國君賜的車服，生前不敢用，死後又不用，那還有什麼用處？」季孫這才讓他用路車隨葬。季孫打算撤銷中軍，豎牛說：「他老人家本來就想撤銷它。」
    english: 'Jisun said, “True,” and told Du Xie to leave the carriage out. He refused: “The master received his commission at court and went on a mission to the king. The king, mindful of his family’s old merit, gave him the carriage. On reporting back, he handed it over to our ruler. The ruler dared not go against the king’s command and gave it to him again, having the three officers record it. You, as minister of the people, recorded the name. The master, as marshal, with the director of works, recorded the equipage. Mengsun, as minister of works, recorded the merit. Not to use it now that he is dead is to cast aside the ruler’s command. Not to use it when the record lies in the ducal archive is to nullify the three officers. If he dared not use what was bestowed on him in life and does not use it in death, what is it for?” So he was allowed to use it. Jisun was planning to abolish the central army. The page Niu said, “The master always wanted to abolish it.”'
    readings:
      - {lemma: 舍, pinyin: shě}
    variants:
      - lemma: 復
        context: 復賜
        kind: textual
        text: 後
        witness: sbck-zuo
        note:
          zh: 《四部叢刊》本作「而後賜之」，只說隨後賜給，沒有「再次」的意思。
          en: The Sibu congkan edition has 後, “afterward gave it,” losing the sense of giving it a second time.
