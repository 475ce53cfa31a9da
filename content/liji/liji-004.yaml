section: liji-conduct
title: {zh: 檀弓下, en: 'Tan Gong, Part Two: Stories of Mourning'}
aliases: [苛政猛於虎, 嗟來之食, 杜蕢揚觶, 美輪美奐, 晉獻文子成室, 公子重耳對秦客, Tan Gong Xia]
translationSource: corpus/liji/liji004.txt
introduction:
  zh: 下篇繼續記喪葬的故事，又有一組文字逐項解釋招魂、頓足、明器背後的心意。視野也從家門擴展到國事：反對殉葬，譏刺暴政，稱許為國戰死的少年。「苛政猛於虎」「嗟來之食」都出在這裡，往往幾句對話便收束，判斷留給讀者。
  en: 'More anecdotes surround a sequence explaining the feeling behind each funeral rite. The view widens to public life: people talk their way out of human sacrifice, a cook rebukes his duke, and a starving man refuses an insulting meal. The famous saying that harsh government is fiercer than a tiger comes from here.'
anthology: 孔子路過泰山腳下，聽見一位婦人在墳前痛哭，便停車叫子路去問。婦人說，她的公公被老虎咬死了，丈夫也是，如今又輪到了兒子。孔子問她，既然這樣，為什麼還不搬走？她只答了一句：「這裡沒有苛刻的政令。」孔子回頭對學生們說：「你們記住，苛刻的政令，比老虎還要兇猛啊。」
corrections:
  - {segment: 004-6a.3, old: 「, new: '', reason: Punctuation.}
  - {segment: 004-15a.25, old: 識識, new: 識, reason: Intrusion; absent from siku-liji.}
  - {segment: 004-15a.89, old: 月, new: 日, reason: 'Received reading, as in siku-liji.'}
  - {segment: 004-18a.1, old: 以, new: '', reason: Intrusion; absent from siku-liji.}
  - {segment: 004-20a.15, old: 之, new: 之禮之, reason: Omission; supplied from siku-liji.}
  - {segment: 004-20a.15, old: 。, new: ？, reason: Punctuation.}
  - {segment: 004-31a.43, old: 亡, new: 忘, reason: 'Received reading, as in siku-liji.'}
  - {segment: 004-38a.4, old: 已, new: 己, reason: 'Received reading, as in siku-liji.'}
  - {segment: 004-40a.15, old: 毋, new: 母, reason: 'Received reading, as in siku-liji.'}
  - {segment: 004-48a.2, old: 𪏆, new: 䵍, reason: 'Received reading, as in siku-liji.'}
  - {segment: 004-56a.5, old: 貢, new: 路, reason: 'Received reading, as in siku-liji.'}
  - {segment: 004-59a.5, old: 贏, new: 嬴, reason: 'Received reading, as in siku-liji.'}
  - {segment: 004-59a.9, old: 住, new: 往, reason: 'Received reading, as in siku-liji.'}
  - {segment: 004-62a.11, old: 餓者, new: '', reason: Intrusion; absent from siku-liji.}
  - {segment: 004-69a.8, old: 班, new: 斑, reason: 'Received reading, as in siku-liji.'}
  - {segment: 004-31a.13, old: 寢」，, new: 寢。」, reason: The reply ends the sentence.}
retained:
  - {segment: 004-35a.9, text: 斂手足形, reason: Edition difference; both 手 and 首 give good sense.}
  - {segment: 004-42a.8, text: 則哭于墓而后行, reason: 后 is a regular loan for 後 in this classic.}
translationCorrections:
  - {line: 10, old: afterwhich, new: after which, reason: Transcription error.}
  - {line: 7, old: their appointments. directly, new: their appointments directly, reason: Transcription error.}
  - {line: 246, old: to him. and, new: to him and, reason: Transcription error.}
  - {line: 159, old: this a roof of, new: this a proof of, reason: Transcription error.}
  - {line: 156, old: feasts in Sin, new: feasts in Jin, reason: Transcription error.}
  - {line: 145, old: three-years did, new: three years did, reason: Transcription error.}
  - {line: 58, old: forehead in the ground, new: forehead on the ground, reason: Transcription error.}
  - {line: 121, old: propriety;-he, new: propriety; he, reason: Transcription error.}
  - {line: 162, old: Shi Tai-gong, new: Shi Tai-zhong, reason: Transcription error.}
  - {line: 171, old: will -it not, new: will it not, reason: Transcription error.}
  - {line: 177, old: Chan Gan-xi, new: Chen Gan-xi, reason: Transcription error.}
  - {line: 180, old: Gong Sui died, new: Zhong Sui died, reason: Transcription error.}
  - {line: 192, old: king's' business, new: king's business, reason: Transcription error.}
  - {line: 210, old: 'she, was my', new: she was my, reason: Transcription error.}
  - {line: 201, old: 'death, of Yi-bo', new: death of Yi-bo, reason: Transcription error.}
  - {line: 273, old: It is(smooth), new: It is (smooth), reason: Transcription error.}
  - {line: 243, old: The officers of Ju replied, new: The officers of Zhu replied, reason: Transcription error.}
paragraphs:
  - first: 004-1a.3
    last: 004-2a.1
    opening: 君之適長
    translation: '4'
    vernacular: 國君的嫡子在十六到十九歲夭折，送葬時用三輛載祭肉的遣車；國君的庶子在這個年紀夭折，用一輛；大夫的嫡子在這個年紀夭折，也用一輛。
    readings:
      - {lemma: 適, context: 君之適, pinyin: dí}
      - {lemma: 乘, context: 乘公, pinyin: shèng}
      - {lemma: 乘, context: 乘大, pinyin: shèng}
      - {lemma: 適, context: 夫之適, pinyin: dí}
      - {lemma: 乘, occurrence: 3, pinyin: shèng}
  - first: 004-2a.2
    last: 004-3a.1
    opening: 公之喪諸
    translation: '7'
    vernacular: 國君去世，凡是由國君直接任命的各部門長官，都要拄喪杖。
  - first: 004-3a.2
    last: 004-4a.1
    opening: 君於大夫
    translation: '10'
    vernacular: 國君對於大夫，在將要下葬時，到停柩的地方弔唁。等柩車出來，就命人拉車，走三步便停下，這樣做三次，國君才離開。如果是在靈柩朝辭祖廟時來弔，也是這樣；在靈柩經過門外舉哀的地方時來弔，也是這樣。
  - first: 004-4a.2
    last: 004-5a.1
    opening: 五十無車
    translation: '13'
    vernacular: 年滿五十而沒有車的人，不必越過國境去弔喪。
  - first: 004-5a.2
    last: 004-6a.1
    opening: 季武子寢
    translation: '16'
    vernacular: 季武子臥病，蟜固不脫齊衰就進去見他，說：「這個規矩快要失傳了：士只有進國君的門才脫齊衰。」武子說：「這不是很好嗎，君子就該把衰微的禮表彰出來。」到武子死的時候，曾點倚著他家的門唱歌。
    readings:
      - {lemma: 說, context: 不說, pinyin: tuō}
      - {lemma: 見, pinyin: xiàn}
      - {lemma: 說, context: 門說, pinyin: tuō}
    variants:
      - lemma: 說
        context: 不說
        kind: textual
        text: 稅
        witness: jingdian-shiwen
        note:
          zh: 別本作「稅」。「說」「稅」在這裡都借作「脫」，指脫下喪服。
          en: Another copy has 稅. Both it and 說 stand here for 脫, taking off the mourning dress.
  - first: 004-6a.2
    last: 004-7a.11
    opening: 大夫弔當
    translation: '19'
    vernacular: 大夫來弔唁士，如果到的時候主人正忙於殮殯，就派人說明不能出迎的緣故。去人家弔喪，這一天不奏樂。婦人不越過國境去弔喪。弔喪的那天不飲酒吃肉。在出葬時去弔唁的人，一定要幫著拉柩車的繩子；如果跟著靈柩到了墓穴，都要拉住下棺的繩子。有喪事，國君來弔唁，一定要有人出來拜謝，即使是死者的朋友、同鄉或同住的人也可以。弔辭說：「敝國國君前來幫助料理喪事。」主人說：「承蒙光臨。」國君在路上遇到靈柩，一定要派人去弔唁。
  - first: 004-7a.12
    last: 004-8a.1
    opening: 大夫之喪
    translation: '22'
    vernacular: 大夫的喪事，庶子不能以喪主的身分接受弔唁。
  - first: 004-8a.2
    last: 004-9a.1
    opening: 妻之昆弟
    translation: '25'
    vernacular: 妻子的兄弟中作為岳父繼承人的死了，就在自己的正寢哭他，由自己的兒子做喪主，袒臂、以麻布束髮，哭泣頓足；丈夫進門站在右邊，派人站在門外向來人說明，與死者親近的就進來哭。如果自己的父親還在，就在妻子的房裡哭；死者如果不是岳父的繼承人，就在別的房間哭。
  - first: 004-9a.2
    last: 004-10a.1
    opening: 有殯聞遠
    translation: '28'
    vernacular: 家中有靈柩未葬，聽到遠房兄弟的喪事，就在側室哭他；沒有側室，就在大門內的右邊哭；如果死者同在一國，就前去哭他。
  - first: 004-10a.2
    last: 004-11a.1
    opening: 子張死曾
    translation: '31'
    vernacular: 子張死的時候，曾子正為母親服喪，就穿著齊衰去哭他。有人說：「穿著齊衰是不去弔喪的。」曾子說：「我難道是去弔喪嗎？我是去哭朋友。」
  - first: 004-11a.2
    last: 004-12a.1
    opening: 有若之喪
    translation: '34'
    vernacular: 有若的喪事，魯悼公來弔唁，子游擔任贊禮，從左邊引導。
  - first: 004-12a.2
    last: 004-13a.1
    opening: 齊穀王姬
    translation: '37'
    vernacular: 齊國來通報王姬的喪事，魯莊公為她服大功。有人說：「王姬是由魯國主婚出嫁的，所以為她服姐妹的喪服。」也有人說：「她是莊公的外祖母，所以為她服喪。」
    readings:
      - {lemma: 穀, pinyin: gào, reason: {zh: 通「告」, en: 'For 告: to announce'}}
      - {lemma: 為, context: 公為, pinyin: wèi}
      - {lemma: 為, context: 嫁故為, pinyin: wèi}
      - {lemma: 為, context: 也故為, pinyin: wèi}
  - first: 004-13a.2
    last: 004-13a.20
    opening: 晉獻公之
    translation: '40'
    vernacular: 晉獻公去世，秦穆公派人向公子重耳弔唁，並且說：「我聽說，失去國家常在這種時候，得到國家也常在這種時候。雖然您正莊重地處在哀傷服喪之中，但流亡不可以太久，時機也不可以錯過。年輕人，請考慮一下吧。」重耳把這話告訴舅舅子犯。子犯說：「你還是辭謝了吧。流亡的人沒有什麼可寶貴的，只有對親人的愛才可寶貴。父親去世是何等的事？還要趁機謀利，天下有誰能替你辯解？你還是辭謝了吧。」
    readings:
      - {lemma: 喪, context: 喪亦, pinyin: sàng}
      - {lemma: 喪, context: 喪人, pinyin: sàng}
      - {lemma: 說, pinyin: shuō}
  - first: 004-13a.21
    last: 004-13a.31
    opening: 公子重耳
    translation: '43'
    vernacular: 公子重耳答覆來客說：「承蒙貴國國君來慰問流亡的臣子重耳。我流亡在外，父親去世，不能到靈前同大家一起哭泣，還讓貴國國君為我擔憂。父親去世是何等的事？我怎敢有別的念頭，來辱沒貴國國君的情義。」他以額觸地而不拜謝，哭著站起來，起來以後不同使者私下交談。
    readings:
      - {lemma: 喪, pinyin: sàng}
      - {lemma: 與, pinyin: yù}
  - first: 004-13a.32
    last: 004-14a.1
    opening: 子顯以致
    translation: '46'
    vernacular: 使者子顯向穆公覆命。穆公說：「公子重耳真是仁厚啊！他以額觸地而不拜謝，是因為還沒有成為繼承人，所以不行完整的拜禮。哭著站起來，是愛他的父親；起來以後不私下交談，是遠離私利。」
    readings:
      - {lemma: 夫, context: 夫公, pinyin: fú}
      - {lemma: 夫, context: 夫稽, pinyin: fú}
      - {lemma: 遠, pinyin: yuàn}
  - first: 004-14a.2
    last: 004-15a.1
    opening: 帷殯非古
    translation: '49'
    vernacular: 哭靈時仍用帷幕遮著靈柩，不是古制，是從敬姜哭丈夫穆伯開始的。
  - first: 004-15a.2
    last: 004-15a.6
    opening: 喪禮哀戚
    translation: '52'
    vernacular: 父母的喪禮，是悲哀到了極點的事。節制悲哀，是順著哀情使它逐漸變化；這是因為君子顧念生養自己的父母，不願毀傷他們給的身體。
  - first: 004-15a.7
    last: 004-15a.13
    opening: 復盡愛之
    translation: '55'
    vernacular: 招魂，是竭盡愛心的方式，懷有祈禱的心意；盼望死者從幽暗中回來，是向鬼神祈求的方式；面朝北方，是向幽暗處尋求的意思。
  - first: 004-15a.14
    last: 004-15a.17
    opening: 拜稽顙哀
    translation: '58'
    vernacular: 下拜和以額觸地，是悲哀中最沉痛的表示；其中以額觸地，尤其沉痛。
  - first: 004-15a.18
    last: 004-15a.21
    opening: 飯用米貝
    translation: '61'
    vernacular: 在死者口中放米和貝，是不忍心讓他的口空著；不用活人吃的熟食，是取這些天然之物的美好。
  - first: 004-15a.22
    last: 004-15a.33
    opening: 銘明旌也
    translation: '64'
    vernacular: 銘，是神明的旗幟。因為死者的形貌已無法辨認，所以用這面旗來作標誌。愛他，就記下他的名字；敬他，就要盡到侍奉他的道理。「重」這根木架，作用相當於神主。殷人做了神主以後，把重連在一起懸掛起來；周人做了神主，就把重撤去埋掉。
    readings:
      - {lemma: 識, pinyin: zhì}
      - {lemma: 重, context: 重主, pinyin: chóng}
      - {lemma: 重, context: 重焉, pinyin: chóng}
      - {lemma: 重, context: 重徹, pinyin: chóng}
  - first: 004-15a.34
    last: 004-15a.39
    opening: 奠以素器
    translation: '67'
    vernacular: 奠祭用樸素的器皿，因為活著的人心中哀痛，無意修飾；只有葬後的祭祀，主人才盡心備辦。哪裡知道神靈一定會享用呢，也只是因為主人有莊敬的心。
    readings:
      - {lemma: 齊, pinyin: zhāi}
  - first: 004-15a.40
    last: 004-15a.43
    opening: 辟踊哀之
    translation: '70'
    vernacular: 捶胸頓足，是悲哀到了極點；而規定次數，是給它加上節制和條理。
    readings:
      - {lemma: 辟, pinyin: pì}
  - first: 004-15a.44
    last: 004-15a.53
    opening: 袒括髮變
    translation: '73'
    vernacular: 袒露左臂、用麻束髮，是形貌的改變；鬱結憤懣，是悲哀時心情的改變。除去服飾，就是除去華美；袒臂、束髮，是除去服飾中最徹底的。有時袒露，有時掩上，是對悲哀的節制。
  - first: 004-15a.54
    last: 004-15a.58
    opening: 弁絰葛而
    translation: '76'
    vernacular: 戴著白絹的弁、繫著葛絰去下葬，是同神明交接的方式，其中含有恭敬的心。周人戴弁行葬禮，殷人戴冔行葬禮。
  - first: 004-15a.59
    last: 004-15a.61
    opening: 歠主人主
    translation: '79'
    vernacular: 讓喪主、主婦和老家臣喝粥，是因為怕他們哀傷病倒，由國君下令要他們進食。
    readings:
      - {lemma: 為, pinyin: wèi}
      - {lemma: 食, pinyin: sì}
  - first: 004-15a.62
    last: 004-15a.65
    opening: 反哭升堂
    translation: '82'
    vernacular: 葬後回到祖廟哭泣，主人登上廳堂，是回到親人生前行禮的地方；主婦進入內室，是回到親人生前進奉飲食的地方。
  - first: 004-15a.66
    last: 004-15a.75
    opening: 反哭之弔
    translation: '85'
    vernacular: 葬後回來哭泣時，親友要來慰問，因為這是最悲哀的時刻：回來一看，親人不在了，真的失去他了，悲痛在這時最深。殷人在下葬以後就慰問，周人在回來哭泣時才慰問。孔子說：「殷人太質樸了，我贊同周人。」
    readings:
      - {lemma: 封, pinyin: biǎn, reason: {zh: 通「窆」, en: 'For 窆: to lower a coffin'}}
  - first: 004-15a.76
    last: 004-15a.78
    opening: 葬於北方
    translation: '88'
    vernacular: 葬在城的北方，頭朝北，是夏商周三代通行的禮，因為死者要到幽暗的地方去。
  - first: 004-15a.79
    last: 004-15a.81
    opening: 既封主人
    translation: '91'
    vernacular: 棺木下到墓穴以後，主人把束帛送入墓中，祝就先回去，邀請虞祭時充當尸的人。
    readings:
      - {lemma: 封, pinyin: biǎn, reason: {zh: 通「窆」, en: 'For 窆: to lower a coffin'}}
  - first: 004-15a.82
    last: 004-15a.86
    opening: 既反哭主
    translation: '94'
    vernacular: 回來哭過以後，主人和執事的人察看虞祭用的犧牲；另有執事在墓的左邊擺設几席，放置祭品。等他回來，到正午便舉行安魂的虞祭。
    readings:
      - {lemma: 舍, pinyin: shì, reason: {zh: 通「釋」, en: 'For 釋: to set down'}}
  - first: 004-15a.87
    last: 004-15a.99
    opening: 葬日虞弗
    translation: '97'
    vernacular: 下葬當天就舉行虞祭，是不忍心同親人有一天的分離。就在這一天，用虞祭代替奠。到卒哭祭，祝辭說「祭事已成」；就在這一天，用吉祭代替喪祭，第二天，把死者的神主附入祖父的廟。如果情況有變，提前下葬，從喪祭轉入吉祭，一直到附廟，一定要按日接連致祭，是不忍心親人有一天無所歸依。
    readings:
      - {lemma: 比, pinyin: bì}
  - first: 004-15a.100
    last: 004-16a.1
    opening: 殷練而祔
    translation: '100'
    vernacular: 殷人在週年練祭以後才把神主附入祖廟，周人在卒哭以後就附入。孔子認為殷人的做法好。
  - first: 004-16a.2
    last: 004-18a.1
    opening: 君臨臣喪
    translation: '103'
    vernacular: 國君親臨臣子的喪事，帶著巫和祝，拿著桃枝、笤帚，還有人持戈，是因為厭忌凶邪之氣；這是和對待活人不同的地方。喪禮中有對待死亡的一套道理，這是先王所難以明說的。
  - first: 004-18a.2
    last: 004-19a.1
    opening: 喪之朝也
    translation: '106'
    vernacular: 出葬前靈柩要朝辭祖廟，是順著死者的孝心：他為離開自己的居室而悲哀，所以先到祖父、父親的廟裡告辭，然後才上路。殷人朝廟以後就在祖廟停殯，周人朝廟以後就下葬。
  - first: 004-19a.2
    last: 004-20a.1
    opening: 孔子謂為
    translation: '109'
    vernacular: 孔子認為，製作明器的人是懂得喪禮的道理的：器物齊備，卻不能實用。可悲啊！死者如果用活人的器物，不就近於用活人殉葬了嗎？稱它為明器，是把死者當作神明。泥做的車，草紮的人馬，自古就有，這就是明器的道理。孔子認為，做草人草馬的人是好的，做逼真木偶的人不仁，那不就近於用真人了嗎？
  - first: 004-20a.2
    last: 004-20a.15
    opening: 穆公問於
    translation: '112'
    vernacular: 魯穆公問子思：「已經離去的臣子回來為從前的國君服喪，是古制嗎？」子思說：「古時的國君，任用人依禮，辭退人也依禮，所以有回來為舊君服喪的禮。如今的國君，任用人時像要把他抱到膝上，辭退人時像要把他推下深淵。被辭退的人不帶頭領兵來攻打，不就很好了嗎！又哪裡還有回來服喪的禮呢？」
    readings:
      - {lemma: 為, context: 為舊, pinyin: wèi}
      - {lemma: 與, pinyin: yú}
    variants:
      - lemma: 隊
        kind: textual
        text: 墜
        witness: jingdian-shiwen
        note:
          zh: 別本作「墜」，是後起的專字；「隊」本來就是墜落的意思。
          en: Another copy has 墜, the later character for “fall”; 隊 itself first had that meaning.
  - first: 004-20a.16
    last: 004-22a.1
    opening: 悼公之喪
    translation: '115'
    vernacular: 魯悼公去世，季昭子問孟敬子：「為國君服喪該吃什麼？」敬子說：「喝粥，這是天下通行的禮。可是我們三家不能以臣禮事奉公室，四方沒有人不知道。勉強把自己弄得消瘦，我倒是做得到，但豈不是讓人懷疑我的消瘦並非出於真情嗎？我還是照常吃飯。」
    readings:
      - {lemma: 為, context: 為君, pinyin: wèi}
      - {lemma: 夫, pinyin: fú}
      - {lemma: 食, occurrence: 4, pinyin: sì}
  - first: 004-22a.2
    last: 004-23a.1
    opening: 衛司徒敬
    translation: '118'
    vernacular: 衛國的司徒敬子死了，子夏去弔唁，主人還沒有行小斂，他就繫著麻絰去了。子游去弔唁，等主人行過小斂，才出去繫上麻絰，回來哭泣。子夏問：「你聽說過這種做法嗎？」子游說：「我聽夫子說過，主人還沒有改換服裝，弔客就不繫絰。」
    readings:
      - {lemma: 與, pinyin: yú}
  - first: 004-23a.2
    last: 004-24a.1
    opening: 曾子曰晏
    translation: '121'
    vernacular: 曾子說：「晏子可以說是懂得禮了，他有恭敬的心。」有若說：「晏子一件狐皮袍穿了三十年，葬父親只用一輛遣車，到墓地葬完就回來。國君隨葬的祭肉是七包，遣車七輛；大夫是五包，遣車五輛。晏子哪裡懂得禮？」曾子說：「國家無道，君子以把禮數做足為恥。國人奢侈，就做出節儉的樣子給他們看；國人過於節儉，就做出合禮的樣子給他們看。」
    readings:
      - {lemma: 乘, context: 乘及, pinyin: shèng}
      - {lemma: 乘, context: 乘大, pinyin: shèng}
      - {lemma: 乘, context: 乘晏, pinyin: shèng}
  - first: 004-24a.2
    last: 004-25a.1
    opening: 國昭子之
    translation: '124'
    vernacular: 國昭子的母親死了，他問子張：「送葬到了墓地，男子和婦人該站在什麼位置？」子張說：「司徒敬子的喪事，由夫子贊禮，男子面朝西，婦人面朝東。」國昭子說：「唉！不要那樣。」又說：「我家辦喪事，大家都會來看。你來專管這件事，賓客就站在賓客一邊，主人就站在主人一邊，婦人跟著男子都面朝西。」
    readings:
      - {lemma: 相, pinyin: xiàng}
      - {lemma: 沾, pinyin: chān, reason: {zh: 通「覘」, en: 'For 覘: to watch'}}
  - first: 004-25a.2
    last: 004-25a.7
    opening: 穆伯之喪
    translation: '127'
    vernacular: 丈夫穆伯去世，敬姜只在白天哭；兒子文伯去世，她白天夜裡都哭。孔子說：「她是懂得禮的。」
  - first: 004-25a.8
    last: 004-26a.1
    opening: 文伯之喪
    translation: '130'
    vernacular: 文伯去世，敬姜靠著他的床卻不哭，說：「從前我有了這個兒子，以為他會成為賢人，所以從沒有跟他到朝廷去看看。如今他死了，朋友和眾臣沒有一個流淚的，妻妾們卻都哭得失了聲。這孩子，一定在禮上多有荒疏吧。」
    variants:
      - lemma: 矣夫
        kind: textual
        text: 矣
        witness: jingdian-shiwen
        note:
          zh: 有的本子句末沒有「夫」字，敬姜的話便是斷語，少了感歎。
          en: Some copies lack the final 夫, so that Jing Jiang delivers a verdict rather than a sigh.
  - first: 004-26a.2
    last: 004-27a.1
    opening: 季康子之
    translation: '133'
    vernacular: 季康子的母親死了，陳列殮衣時把內衣也擺了出來。敬姜說：「婦人不整飾好，不敢見公婆。馬上有四方的賓客要來，內衣為什麼擺在這裡？」叫人撤了下去。
  - first: 004-27a.2
    last: 004-28a.1
    opening: 有子與子
    translation: '136'
    vernacular: 有子和子游站在一起，看見一個小孩哭著找父母。有子對子游說：「我一點也不明白喪禮中為什麼要規定頓足，早就想廢掉它了。真情就在這孩子的哭號裡，這樣就對了吧？」子游說：「禮，有的是用來抑制感情的，有的是特意設置事物來引發感情的。任憑感情直接發洩，那是戎狄的做法。禮的做法卻不是這樣。人高興了就興奮，興奮了就歌詠，歌詠了就搖擺，搖擺了就起舞；舞到極點便生惱恨，惱恨了就悲戚，悲戚了就歎息，歎息了就捶胸，捶胸了就頓足。把這些分出等次，加以節制，這就叫做禮。人死了，別人就會厭惡他；他什麼也不能做了，別人就會背棄他。所以製作束帶和被子裹屍，設置棺罩和翣扇飾柩，為的是使人不厭惡他。剛死時，用乾肉、肉醬祭奠；將要出葬，設遣奠為他送行；葬後又供上食物。從沒有人見過死者來享用，可是從上古以來，從沒有廢棄過，為的是使人不背棄他。所以你對禮的指摘，其實並不是禮的毛病。」
    readings:
      - {lemma: 夫, context: 夫喪, pinyin: fú}
      - {lemma: 猶, context: 斯猶, pinyin: yáo, reason: {zh: 通「搖」, en: 'For 搖: to sway'}}
      - {lemma: 猶, context: 猶斯, pinyin: yáo, reason: {zh: 通「搖」, en: 'For 搖: to sway'}}
      - {lemma: 辟, context: 斯辟, pinyin: pì}
      - {lemma: 辟, context: 辟斯, pinyin: pì}
      - {lemma: 絞, pinyin: xiáo}
      - {lemma: 蔞, pinyin: liǔ, reason: {zh: 通「柳」, en: 'For 柳: coffin canopy'}}
      - {lemma: 為, context: 翣為, pinyin: wèi}
      - {lemma: 惡, context: 惡也, pinyin: wù}
      - {lemma: 食, pinyin: sì}
      - {lemma: 舍, pinyin: shě}
      - {lemma: 為, context: 也為, pinyin: wèi}
      - {lemma: 訾, pinyin: cī}
  - first: 004-28a.2
    last: 004-29a.1
    opening: 吳侵陳斬
    translation: '139'
    vernacular: 吳國侵犯陳國，砍伐神祠的樹木，殺害患疫病的人。吳軍撤回，出了國境，陳國的太宰嚭出使到吳軍中。夫差對行人儀說：「這個人很會說話，何不試著問問他：出兵一定有個名目，人們提到我們這支軍隊，會怎麼稱呼它？」太宰嚭說：「古時攻伐別國的人，不砍神祠的樹，不殺病人，不俘虜頭髮花白的人。如今這支軍隊，不是殺了病人嗎？豈不是要叫做殺病人的軍隊嗎？」吳人又問：「歸還你們的土地，放回你們的子民，又怎麼稱呼？」回答說：「君王討伐敝國的罪過，又憐憫而赦免我們，這樣的軍隊，還會沒有好名聲嗎？」
    readings:
      - {lemma: 還, pinyin: xuán}
      - {lemma: 與, context: 與其, pinyin: yú}
      - {lemma: 與, context: 與曰, pinyin: yú}
      - {lemma: 與, context: 與有, pinyin: yú}
  - first: 004-29a.2
    last: 004-30a.1
    opening: 顏丁善居
    translation: '142'
    vernacular: 顏丁很懂得怎樣居喪：親人剛死，他彷徨不安，像在尋找什麼而找不到；到停殯時，他眼巴巴地望著，像在追隨誰而追不上；下葬以後，他悵然若失，像怕親人趕不上一同回家，走走停停地等著。
  - first: 004-30a.2
    last: 004-31a.1
    opening: 子張問曰
    translation: '145'
    vernacular: 子張問：「《書》上說：『殷高宗居喪三年不發話，一旦發話，人們就很歡喜。』有這回事嗎？」仲尼說：「怎麼會不是這樣呢？古時天子去世，太子三年之內都把政事交給冢宰處理。」
    readings:
      - {lemma: 為, pinyin: wéi}
  - first: 004-31a.2
    last: 004-31a.38
    opening: 知悼子卒
    translation: '148'
    vernacular: 知悼子去世，還沒有下葬，晉平公卻在飲酒，師曠、李調陪著，還敲鐘奏樂。杜蕢從外面進來，聽到鐘聲，問：「在哪裡？」有人說：「在寢宮。」杜蕢走進寢宮，一步一級地登上臺階，斟了酒，說：「師曠喝了這杯。」又斟一杯，說：「李調喝了這杯。」再斟一杯，在堂上面朝北跪坐著自己喝了。然後下堂，快步走出去。平公喊他進來，說：「蕢，剛才我想你或許有意開導我，所以沒同你說話。你罰師曠喝酒，是為什麼？」杜蕢說：「甲子、乙卯是忌日，不奏樂。知悼子的靈柩還在堂上，這比甲子、乙卯重大得多了。師曠是太師，卻不把這道理告訴您，所以罰他喝酒。」
    readings:
      - {lemma: 知, context: 知悼子卒, pinyin: zhì}
      - {lemma: 蕢, context: 蕢自, pinyin: kuài, reason: {zh: 人名, en: A personal name}}
      - {lemma: 蕢, context: 蕢入, pinyin: kuài, reason: {zh: 人名, en: A personal name}}
      - {lemma: 蕢, context: 蕢曩, pinyin: kuài, reason: {zh: 人名, en: A personal name}}
      - {lemma: 飲, context: 飲曠, pinyin: yìn}
      - {lemma: 知, context: 樂知, pinyin: zhì}
      - {lemma: 飲, context: 以飲, pinyin: yìn}
  - first: 004-31a.39
    last: 004-31a.44
    opening: 爾飲調何
    translation: '151'
    vernacular: 平公問：「你罰李調喝酒，是為什麼？」杜蕢說：「李調是您的近臣，為了一點吃喝，就忘了您的過失，所以罰他喝酒。」
    readings:
      - {lemma: 飲, context: 飲調, pinyin: yìn}
      - {lemma: 為, pinyin: wèi}
      - {lemma: 飲, context: 飲之, pinyin: yìn}
  - first: 004-31a.45
    last: 004-31a.50
    opening: 爾飲何也
    translation: '153'
    vernacular: 平公問：「你自己喝酒，又是為什麼？」杜蕢說：「我是個廚師，不去供應刀匙，卻敢參與勸諫防範的事，所以罰自己喝酒。」
    readings:
      - {lemma: 蕢, pinyin: kuài, reason: {zh: 人名, en: A personal name}}
      - {lemma: 飲, context: 飲之, pinyin: yìn}
  - first: 004-31a.51
    last: 004-32a.1
    opening: 平公曰寡
    translation: '156'
    vernacular: 平公說：「我也有過錯，斟酒來罰我喝。」杜蕢洗淨酒杯，高高舉起。平公對侍從說：「即使我死了，也一定不要丟棄這隻酒杯。」直到今天，宴會上獻酒完畢，就要舉起酒杯，叫做「杜舉」。
    readings:
      - {lemma: 飲, pinyin: yìn}
      - {lemma: 蕢, pinyin: kuài, reason: {zh: 人名, en: A personal name}}
  - first: 004-32a.2
    last: 004-33a.1
    opening: 公叔文子
    translation: '159'
    vernacular: 公叔文子去世，他的兒子戍向國君請求謚號，說：「葬期有定，快要下葬了。請賜給一個用來代替他名字的稱號。」國君說：「從前衛國鬧饑荒，夫子煮粥給國中挨餓的人，這不是『惠』嗎？從前衛國有禍亂，夫子拼死保衛我，這不是『貞』嗎？夫子主持衛國的政事，整頓尊卑的制度，同四鄰交往，使衛國的社稷不受侮辱，這不是『文』嗎？所以稱夫子為貞惠文子。」
    readings:
      - {lemma: 難, pinyin: nàn}
  - first: 004-33a.2
    last: 004-34a.1
    opening: 石駘仲卒
    translation: '162'
    vernacular: 石駘仲去世，沒有嫡子，有六個庶子，要占卜決定誰做繼承人。卜人說：「洗頭洗澡，佩上玉，就能得到吉兆。」五個人都洗沐佩玉。石祁子說：「哪有為父親守喪卻洗沐佩玉的呢？」他不洗沐，也不佩玉。結果是石祁子得了吉兆。衛國人因此認為龜甲是有靈知的。
  - first: 004-34a.2
    last: 004-35a.1
    opening: 陳子車死
    translation: '165'
    vernacular: 陳子車死在衛國，他的妻子和家宰商量用活人殉葬。商定以後，他的弟弟陳子亢來了，兩人告訴他說：「夫子有病，在地下沒有人侍候，請用人殉葬。」子亢說：「用人殉葬，不合禮。雖然如此，他有病要人侍候，誰比得上妻子和家宰呢？能不這樣做，我願意不做；如果非做不可，我想就用你們兩位來殉葬。」於是終究沒有用人殉葬。
    readings:
      - {lemma: 亢, context: 亢至, pinyin: gāng, reason: {zh: 人名, en: A personal name}}
      - {lemma: 亢, context: 亢曰, pinyin: gāng, reason: {zh: 人名, en: A personal name}}
  - first: 004-35a.2
    last: 004-36a.1
    opening: 子路曰傷
    translation: '168'
    vernacular: 子路說：「貧窮真叫人傷心啊！父母活著沒有什麼可以奉養，死了沒有什麼可以辦喪禮。」孔子說：「吃豆粥、喝清水，而能讓父母盡情歡喜，這就叫做孝；衣被僅能遮住手腳身體，斂後就葬，沒有外椁，只要同自己的財力相稱，這就叫做禮。」
    readings:
      - {lemma: 還, pinyin: xuán}
      - {lemma: 稱, pinyin: chèn}
    famousLines:
      - {lemma: 啜菽飲水盡其歡斯之謂孝, english: 'To make parents happy on bean gruel and water: that is filial devotion.'}
  - first: 004-36a.2
    last: 004-37a.1
    opening: 衛獻公出
    translation: '171'
    vernacular: 衛獻公逃亡在外，後來返回衛國，到了城郊，打算先把封邑分賞給隨他出亡的人，然後進城。柳莊說：「如果大家都留守社稷，那麼誰牽著馬跟隨您？如果都跟隨您，那麼誰來守護社稷？您剛回國就有偏私，恐怕不可以吧？」結果沒有分賞。
    readings:
      - {lemma: 從, context: 從者, pinyin: zòng}
      - {lemma: 從, context: 從如, pinyin: zòng}
      - {lemma: 從, context: 從則, pinyin: zòng}
  - first: 004-37a.2
    last: 004-38a.1
    opening: 衛有大史
    translation: '174'
    vernacular: 衛國有位太史叫柳莊，臥病在床。衛君說：「如果他病危，即使我正在祭祀，也一定要報告。」柳莊果然在祭祀時死了，衛君再拜叩頭，向尸請求說：「有個臣子叫柳莊，他不只是我的臣子，而是社稷的臣子。聽說他死了，請允許我前去。」他不脫祭服就去了，隨即把祭服贈給死者。又封給他裘氏和縣潘氏兩個邑，寫成文書放進棺中，說：「世世代代，直到萬代子孫，都不改變。」
    readings:
      - {lemma: 革, pinyin: jí}
      - {lemma: 縣, pinyin: xuán}
    variants:
      - lemma: 革
        kind: textual
        text: 亟
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「亟」，是危急，可見「革」在這裡應讀如「急」。
          en: The Shiwen records 亟, “critical,” which shows why 革 is read jí here.
  - first: 004-38a.2
    last: 004-39a.1
    opening: 陳乾昔寢
    translation: '177'
    vernacular: 陳乾昔臥病，囑託他的兄弟，又命令兒子尊己說：「如果我死了，一定要把我的棺材做大些，讓我的兩個婢妾躺在我的兩邊。」陳乾昔死後，他的兒子說：「用人殉葬，已經不合禮，何況還要同在一口棺材裡呢？」結果沒有殺她們。
    readings:
      - {lemma: 乾, context: 乾昔寢, pinyin: gān, reason: {zh: 人名, en: A personal name}}
      - {lemma: 屬, pinyin: zhǔ}
      - {lemma: 乾, context: 乾昔死, pinyin: gān, reason: {zh: 人名, en: A personal name}}
  - first: 004-39a.2
    last: 004-40a.1
    opening: 仲遂卒于
    translation: '180'
    vernacular: 魯國的卿仲遂死在垂地；壬午那天，魯國仍然舉行正祭次日的繹祭，只是在表演《萬》舞時撤去了吹籥的部分。仲尼說：「這不合禮，卿去世了就不應舉行繹祭。」
  - first: 004-40a.2
    last: 004-41a.1
    opening: 季康子之
    translation: '183'
    vernacular: 季康子的母親死了，負責下葬的匠師公輸若年紀還小。將要下棺時，公輸般請求用機械來放下棺木，主人正要同意，公肩假說：「不行！魯國有舊例：公室比照天子，用豐碑下棺；三家比照諸侯，用四根大柱下棺。般，你拿別人的母親來試驗你的巧技，難道是不得已嗎？你肯拿自己的母親來試驗巧技嗎？那樣你不難受嗎？唉！」結果沒有聽從公輸般。
    readings:
      - {lemma: 封, pinyin: biǎn, reason: {zh: 通「窆」, en: 'For 窆: to lower a coffin'}}
      - {lemma: 夫, pinyin: fú}
  - first: 004-41a.2
    last: 004-42a.1
    opening: 戰于郎公
    translation: '186'
    vernacular: 魯國同齊國在郎地交戰，公叔禺人遇見一個扛著兵杖躲進城堡休息的人，說：「徭役雖然使百姓困苦，賦稅雖然使百姓負擔沉重，但在上位的不能為國謀劃，做士的不能為國效死，這是不行的！我既然這樣說了，就該做到。」他和鄰家的少年汪踦一同衝向敵陣，都戰死了。魯國人想不按未成年人的喪禮來葬少年汪踦，去問仲尼。仲尼說：「他能拿起武器保衛社稷，你們想不用未成年人的喪禮葬他，不也是可以的嗎！」
    readings:
      - {lemma: 禺, pinyin: yù, reason: {zh: 人名, en: A personal name}}
      - {lemma: 為, pinyin: wèi}
      - {lemma: 重, context: 鄰重, pinyin: tóng, reason: {zh: 通「童」, en: 'For 童: boy'}}
      - {lemma: 踦, context: 踦往, pinyin: yǐ, reason: {zh: 人名, en: A personal name}}
      - {lemma: 重, context: 殤重, pinyin: tóng, reason: {zh: 通「童」, en: 'For 童: boy'}}
      - {lemma: 踦, context: 踦問, pinyin: yǐ, reason: {zh: 人名, en: A personal name}}
  - first: 004-42a.2
    last: 004-43a.1
    opening: 子路去魯
    translation: '189'
    vernacular: 子路要離開魯國，對顏淵說：「你有什麼話送給我？」顏淵說：「我聽說，離開故國，要先到祖墳哭過再動身；回到故國不必哭，察看了墳墓再進城。」他又對子路說：「你有什麼話留給我，讓我安處呢？」子路說：「我聽說，經過墳墓要扶軾致敬，經過神祠要下車。」
  - first: 004-43a.2
    last: 004-44a.1
    opening: 工尹商陽
    translation: '192'
    vernacular: 楚國的工尹商陽和陳棄疾追擊吳軍，追上了。陳棄疾對工尹商陽說：「這是君王的差事，您可以把弓拿起來了。」商陽拿起了弓。棄疾說：「您射呀。」他射了一箭，射死一人，就把弓收進弓袋。又追上了，棄疾又催他，他又射死兩人。每射死一人，他都遮住自己的眼睛。他叫駕車的停下，說：「我上朝沒有座位，宴會輪不到參加，殺了三個人，也足夠回去覆命了。」孔子說：「在殺人這種事裡，也還有禮在。」
    readings:
      - {lemma: 與, context: 與殺, pinyin: yù}
  - first: 004-44a.2
    last: 004-45a.1
    opening: 諸侯伐秦
    translation: '195'
    vernacular: 諸侯攻打秦國，曹桓公死在會師的地方。諸侯請求為他行飯含的禮，曹國人卻讓他們為死者穿衣。
    readings:
      - {lemma: 桓, pinyin: xuān, reason: {zh: 人名, en: A personal name}}
      - {lemma: 含, pinyin: hàn}
  - first: 004-45a.2
    last: 004-46a.1
    opening: 襄公朝于
    translation: '198'
    vernacular: 魯襄公到楚國朝見，正遇上楚康王去世。楚國人說：「一定要請您為康王穿衣。」魯國人說：「這不合禮。」楚國人硬要他做。襄公就讓巫先拂掃靈柩，用的是國君親臨臣喪的禮。楚國人後悔了。
  - first: 004-46a.2
    last: 004-47a.1
    opening: 滕成公之
    translation: '201'
    vernacular: 滕成公去世，魯國派子叔敬叔去弔唁，並呈遞國書，子服惠伯做副使。到了滕國郊外，因為正逢懿伯的忌日，敬叔不想進城。惠伯說：「這是國家的政事，不可以因為我叔父的私忌就不辦公事。」於是進了城。
    readings:
      - {lemma: 為, context: 為懿, pinyin: wèi}
  - first: 004-47a.2
    last: 004-48a.1
    opening: 哀公使人
    translation: '204'
    vernacular: 魯哀公派人去弔唁蕢尚，在路上遇到他正在送葬。蕢尚讓開道路，在地上畫出殯宮的位置，就在那裡接受弔唁。曾子說：「蕢尚還不如杞梁的妻子懂得禮。齊莊公從狹道襲擊莒國，杞梁戰死在那裡。他的妻子在路上迎接靈柩，哭得很悲哀。莊公派人向她弔唁。她回答說：『國君的臣子如果有罪，就該陳屍於市朝，妻妾也該被拘捕；國君的臣子如果沒有罪，那麼還有先人留下的破屋在。不敢勞國君在這裡屈尊賜命。』」
    readings:
      - {lemma: 蕢, context: 弔蕢, pinyin: kuài, reason: {zh: 人名, en: A personal name}}
      - {lemma: 辟, pinyin: pì}
      - {lemma: 蕢, context: 曰蕢, pinyin: kuài, reason: {zh: 人名, en: A personal name}}
      - {lemma: 奪, pinyin: duì, reason: {zh: 通「隧」, en: 'For 隧: narrow pass'}}
  - first: 004-48a.2
    last: 004-49a.1
    opening: 孺子䵍之
    translation: '207'
    vernacular: 魯哀公的幼子䵍死了，哀公想在殯車上裝設名叫「撥」的拉繩，問有若。有若說：「大概可以吧，您的三位大臣家尚且裝設呢。」顏柳說：「天子用畫龍的殯車，加上椁和覆蓋的帷幕；諸侯用殯車，加帷幕。因為車重，要灑榆皮汁使地面滑潤來拖動，所以才設撥。三位大臣不用殯車卻設撥，是竊用禮而又用得不對，您何必學他們呢？」
    readings:
      - {lemma: 為, pinyin: wèi}
      - {lemma: 中, pinyin: zhòng}
    variants:
      - lemma: 沈
        kind: textual
        text: 潘
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「潘」，與「沈」同指汁液，即榆皮泡出的黏汁。
          en: The Shiwen records 潘 in another copy; both words mean a liquid, here the slippery juice of elm bark.
  - first: 004-49a.2
    last: 004-50a.1
    opening: 悼公之母
    translation: '210'
    vernacular: 悼公的母親死了，哀公為她服齊衰。有若說：「為妾服齊衰，合禮嗎？」哀公說：「我能不這樣嗎？魯國人都把她當作我的妻子。」
    readings:
      - {lemma: 為, context: 為之, pinyin: wèi}
      - {lemma: 為, context: 為妾, pinyin: wèi}
      - {lemma: 與, pinyin: yú}
  - first: 004-50a.2
    last: 004-51a.1
    opening: 季子皋葬
    translation: '213'
    vernacular: 季子皋安葬他的妻子，踩壞了人家的莊稼。申祥把這事告訴他，說：「請賠償人家吧。」子皋說：「孟氏不會因此怪罪我，朋友不會因此拋棄我。因為我是這裡的邑長，如果我花錢買路來送葬，以後的人就難以照辦了。」
  - first: 004-51a.2
    last: 004-52a.1
    opening: 仕而未有
    translation: '216'
    vernacular: 做了官而還沒有領俸祿的人，國君送東西給他，稱為「獻」；派使者到他那裡，使者稱國君為「寡君」。他離開以後國君去世，就不必為國君服喪。
    readings:
      - {lemma: 為, pinyin: wèi}
  - first: 004-52a.2
    last: 004-53a.1
    opening: 虞而立尸
    translation: '219'
    vernacular: 到虞祭時才設立尸，擺設几和席。卒哭以後才避諱死者的名，因為以生人之禮侍奉他已經結束，以鬼神之禮侍奉他從此開始。卒哭以後，宰夫搖著木舌的鈴在宮中宣布：「停止舊的避諱，開始新的避諱。」從寢門一直宣布到庫門。
    readings:
      - {lemma: 舍, pinyin: shě}
  - first: 004-53a.2
    last: 004-54a.1
    opening: 二名不偏
    translation: '222'
    vernacular: 兩個字的名，不必每個字都避諱。夫子的母親名叫徵在，夫子說「在」時就不說「徵」，說「徵」時就不說「在」。
  - first: 004-54a.2
    last: 004-55a.1
    opening: 軍有憂則
    translation: '225'
    vernacular: 軍隊打了敗仗，國君就穿著白衣在庫門外哭泣；回來報告的車上，鎧甲和弓都不裝進套子。
  - first: 004-55a.2
    last: 004-56a.1
    opening: 有焚其先
    translation: '228'
    vernacular: 祖先的宗廟被燒毀，要哭三天。所以《春秋》說：「新宮失火，國君也哭了三天。」
  - first: 004-56a.2
    last: 004-56a.20
    opening: 孔子過泰
    translation: '231'
    vernacular: 孔子從泰山旁邊經過，有個婦人在墳前哭得很悲傷，夫子扶著車軾聽她哭。他讓子路去問她：「您這樣哭，真像是接連遭到了不幸。」婦人就說：「是啊，從前我的公公死於虎口，我的丈夫又死於虎口，如今我的兒子又死於虎口。」夫子問：「為什麼不離開這裡呢？」婦人說：「這裡沒有苛刻的政令。」夫子說：「你們記住，苛刻的政令比老虎還要兇猛。」
    readings:
      - {lemma: 重, pinyin: chóng}
      - {lemma: 識, pinyin: zhì}
    variants:
      - lemma: 苛
        context: 無苛
        kind: textual
        text: 荷
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「荷政」，借「荷」為苛刻的「苛」。
          en: The Shiwen records 荷 in another copy, borrowed for 苛, “harsh.”
    famousLines:
      - {lemma: 苛政猛於虎也, english: Harsh government is fiercer than a tiger.}
  - first: 004-57a.2
    last: 004-58a.1
    opening: 魯人有周
    translation: '234'
    vernacular: 魯國有個叫周豐的人，哀公帶著見面禮請求見他。他卻說：「不行。」哀公說：「那我就不勉強了吧。」於是派人去請教，說：「有虞氏沒有向人民宣示誠信，人民卻信任他；夏后氏沒有向人民宣示恭敬，人民卻敬重他。他們做了什麼，才從人民那裡得到這些呢？」周豐回答說：「在廢墟墳墓之間，沒有人教人民悲哀，人民自然悲哀；在社稷宗廟之中，沒有人教人民恭敬，人民自然恭敬。殷人興起誓約，人民才開始背叛；周人興起會盟，人民才開始猜疑。如果不用禮義、忠信、誠實的心來對待人民，即使牢牢地把他們捆在一起，人民難道就不會離散嗎？」
    readings:
      - {lemma: 夫, pinyin: fú}
  - first: 004-58a.2
    last: 004-59a.1
    opening: 喪不慮居
    translation: '237'
    vernacular: 辦喪事不可變賣住宅，哀傷消瘦不可危及生命。辦喪事不變賣住宅，是怕祖先沒有了宗廟；哀傷不危及生命，是怕祖先沒有了後代。
    readings:
      - {lemma: 為, context: 居為, pinyin: wèi}
      - {lemma: 為, context: 身為, pinyin: wèi}
  - first: 004-59a.2
    last: 004-60a.1
    opening: 延陵季子
    translation: '240'
    vernacular: 延陵季子到齊國去，在回來的路上，他的長子死了，就葬在嬴、博兩地之間。孔子說：「延陵季子是吳國熟習禮的人。」便前去看他辦葬事。墓穴的深度不到泉水，入殮用的是當季平常的衣服。下葬後堆土成墳，長寬剛好蓋住墓穴，高度可以讓人用手按著。墳堆好後，季子袒露左臂，向右繞著墳邊走邊哭喊了三遍，說：「骨肉重新回到泥土裡，這是命。至於魂氣，卻沒有不能去的地方，沒有不能去的地方。」然後就上路了。孔子說：「延陵季子的做法，該是合於禮的吧。」
    readings:
      - {lemma: 隱, pinyin: yìn}
      - {lemma: 還, pinyin: xuán}
      - {lemma: 號, pinyin: háo}
  - first: 004-60a.2
    last: 004-60a.20
    opening: 邾婁考公
    translation: '243'
    vernacular: 邾婁考公去世，徐國國君派容居來弔唁並致送飯含的玉，容居說：「敝國國君派我來跪著行含禮，進獻給諸侯用的玉，請讓我來行含禮。」邾婁的官員說：「諸侯屈尊來到敝國，派臣子來就用簡略的禮，國君親自來就用隆重的禮，把簡略和隆重混在一起，是從來沒有的。」容居回答說：「我聽說，事奉國君就不敢忘記國君，也不敢遺忘祖先。從前我們的先君駒王向西征討，渡過黃河，無論到哪裡都是用這種口氣說話的。我是個魯鈍的人，不敢忘記祖先。」
    readings:
      - {lemma: 婁, pinyin: lǘ, reason: {zh: 國名、族名, en: The name of a state or people}}
      - {lemma: 含, context: 含曰, pinyin: hàn}
      - {lemma: 含, context: 含進, pinyin: hàn}
      - {lemma: 含, context: 含有, pinyin: hàn}
  - first: 004-60a.21
    last: 004-61a.1
    opening: 子思之母
    translation: '246'
    vernacular: 子思那改嫁的母親死在衛國，有人向子思報喪，子思就在家廟裡哭。門人來了，說：「庶家的母親死了，為什麼在孔家的廟裡哭呢？」子思說：「我錯了，我錯了。」就到別的房間去哭。
  - first: 004-61a.2
    last: 004-62a.1
    opening: 天子崩三
    translation: '249'
    vernacular: 天子去世，第三天祝先服喪，第五天各官長服喪，第七天王畿內的男女服喪，三個月時天下都服喪。掌管山林的虞人徵集各地神祠的樹木，可以做棺椁的就砍下來；不送來的，就廢除那裡的祭祀，殺掉主管的人。
  - first: 004-62a.2
    last: 004-63a.1
    opening: 齊大饑黔
    translation: '252'
    vernacular: 齊國發生大饑荒，黔敖在路邊備好飯食，等飢餓的人來了給他們吃。有個飢餓的人用袖子蒙著臉，拖著鞋子，昏昏沉沉地走來。黔敖左手端著飯，右手拿著湯，說：「喂！來吃吧。」那人抬起眼睛看著他，說：「我正因為不吃這種吆喝著施捨的飯，才落到這個地步。」黔敖跟上去道歉，他終究不肯吃，餓死了。曾子聽到後說：「不必這樣吧？人家吆喝的時候，可以走開；人家道了歉，就可以吃了。」
    readings:
      - {lemma: 食, context: 食之, pinyin: sì}
      - {lemma: 奉, pinyin: pěng}
      - {lemma: 與, pinyin: yú}
    famousLines:
      - {lemma: 予唯不食嗟來之食以至於斯也, english: 'It is because I will not eat food offered with a “Hey, you!” that I have come to this.'}
  - first: 004-63a.2
    last: 004-64a.1
    opening: 邾婁定公
    translation: '255'
    vernacular: 邾婁定公的時候，有人殺了自己的父親。官員來報告，定公驚得離開了坐席，說：「這是我的罪過。」又說：「我曾學過怎樣判這種案子：臣子殺國君，凡在官府的人都可以殺他，決不寬赦；兒子殺父親，凡在家中的人都可以殺他，決不寬赦。要處死這個人，拆毀他的房屋，把宅基挖成坑，灌上水。國君要過一個月才能舉杯飲酒。」
    readings:
      - {lemma: 婁, pinyin: lǘ, reason: {zh: 國名、族名, en: The name of a state or people}}
    variants:
      - lemma: 瞿
        kind: textual
        text: 懼
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「懼然」，把定公的吃驚寫成了恐懼。
          en: The Shiwen records 懼 in another copy, making the duke afraid rather than startled.
  - first: 004-64a.2
    last: 004-65a.1
    opening: 晉獻文子
    translation: '258'
    vernacular: 晉國的獻文子趙武建成了新居，晉國的大夫都前去送禮祝賀。張老說：「多美啊，這樣高大！多美啊，這樣華麗！可以在這裡祭祀歌唱，在這裡居喪哭泣，在這裡聚會國賓和宗族。」文子說：「我趙武能夠在這裡歌唱，在這裡哭泣，在這裡聚會國賓和宗族，那就是能保全身首，不遭刑戮，到九原去追隨先人了。」他面朝北再拜叩頭。君子說，一位善於祝頌，一位善於祈禱。
    readings:
      - {lemma: 要, pinyin: yāo}
      - {lemma: 京, pinyin: yuán, reason: {zh: 通「原」, en: 'For 原: the Nine Plains cemetery'}}
    variants:
      - lemma: 奐
        kind: textual
        text: 煥
        witness: jingdian-shiwen
        note:
          zh: 別本作「煥」，光彩鮮明；鄭玄則把「奐」解作眾多。
          en: Another copy has 煥, “radiant”; Zheng Xuan takes 奐 to describe the great number of rooms.
  - first: 004-65a.2
    last: 004-66a.1
    opening: 仲尼之畜
    translation: '261'
    vernacular: 仲尼養的狗死了，他叫子貢去埋，說：「我聽說，破舊的帷幔不丟掉，是為了埋馬；破舊的車蓋不丟掉，是為了埋狗。我窮，沒有車蓋，埋牠的時候，也給牠一張席子，不要讓牠的頭陷在泥土裡。」國君駕車的馬死了，是用帷幔裹著埋的。
    readings:
      - {lemma: 為, context: 為埋馬, pinyin: wèi}
      - {lemma: 為, context: 為埋狗, pinyin: wèi}
      - {lemma: 封, pinyin: biǎn, reason: {zh: 通「窆」, en: 'For 窆: to lower a coffin'}}
      - {lemma: 予, pinyin: yǔ}
  - first: 004-66a.2
    last: 004-67a.1
    opening: 季孫之母
    translation: '264'
    vernacular: 季孫的母親死了，哀公來弔唁。曾子和子貢也來弔唁，守門人因為國君在裡面，不讓他們進去。曾子和子貢到馬房裡整理了儀容。子貢先進去，守門人說：「剛才已經通報過了。」曾子隨後進去，守門人給他讓路。他們走到內門的屋檐下，卿大夫都離位避讓，哀公走下一級臺階向他們作揖。君子談起這件事說：「盡心修整儀容，它的作用是很深遠的。」
    readings:
      - {lemma: 為, pinyin: wèi}
      - {lemma: 內, context: 內也, pinyin: nà}
      - {lemma: 鄉, pinyin: xiàng}
  - first: 004-67a.2
    last: 004-68a.1
    opening: 陽門之介
    translation: '267'
    vernacular: 宋國陽門的一個衛士死了，司城子罕到他家裡哭得很悲傷。晉國派到宋國的探子回去報告晉侯說：「陽門的衛士死了，子罕哭得很悲傷，人民都很感動，恐怕不能去攻打宋國。」孔子聽到後說：「這個探子真會觀察國情啊！《詩》說：『凡是人家有喪亡，我就是爬著也要去救助。』不只是晉國，天下有誰能同這樣的國家為敵呢？」
    variants:
      - lemma: 扶
        kind: textual
        text: 匍
        witness: jingdian-shiwen
        note:
          zh: 別本「扶服」作「匍匐」，與今本《詩經·谷風》相同，都是伏地爬行的意思。
          en: Another copy writes 扶服 as 匍匐, as the received Song “Gu Feng” does. Both spell the word for crawling.
  - first: 004-68a.2
    last: 004-69a.1
    opening: 魯莊公之
    translation: '270'
    vernacular: 魯莊公的喪事，下葬以後，繼位的國君就不再繫著絰進入庫門。士和大夫在卒哭以後，也不再繫著麻絰進去。
  - first: 004-69a.2
    last: 004-70a.1
    opening: 孔子之故
    translation: '273'
    vernacular: 孔子有個老朋友叫原壤，他的母親死了，夫子幫他修治外椁。原壤登上椁木說：「我很久沒有用歌聲寄託心情了。」就唱道：「木紋像貍貓的頭一樣斑斕，握著你的手，是那樣柔軟。」夫子裝作沒聽見，走了過去。隨從的人說：「您還不能同他絕交嗎？」夫子說：「我聽說，親人不要失去他之所以為親人的情分，老朋友不要失去他之所以為老朋友的情分。」
    readings:
      - {lemma: 女, pinyin: rǔ}
      - {lemma: 卷, pinyin: quán}
      - {lemma: 從, pinyin: zòng}
    variants:
      - lemma: 卷
        kind: textual
        text: 拳
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「拳」，與「卷」在這裡的讀音相同。
          en: The Shiwen records 拳 in another copy, which gives the pronunciation of 卷 here, quán.
  - first: 004-70a.2
    last: 004-71a.1
    opening: 趙文子與
    translation: '277'
    vernacular: 趙文子和叔譽在九原墓地遊觀。文子說：「死去的人如果能夠復生，我該追隨誰呢？」叔譽說：「大概是陽處父吧？」文子說：「他在晉國行事專權而剛直，不得善終，他的智慧不值得稱道。」叔譽說：「那麼是舅犯吧？」文子說：「他見到利益就不顧國君，他的仁德不值得稱道。我還是追隨隨武子吧，他為國君謀利而不忘自身，為自身打算而不遺棄朋友。」晉國人都說文子能識人。文子身體柔弱，好像連衣服都撐不起；說話遲緩，好像說不出口。他為晉國舉薦的管庫房的士有七十多家，生前不同他們有利益往來，臨死也不把兒子託付給他們。
    readings:
      - {lemma: 知, context: 知不, pinyin: zhì}
      - {lemma: 勝, pinyin: shēng}
      - {lemma: 屬, pinyin: zhǔ}
  - first: 004-71a.2
    last: 004-72a.1
    opening: 叔仲皮學
    translation: '280'
    vernacular: 叔仲皮教導兒子子柳。叔仲皮死了，子柳的妻子是個樸鈍的人，卻按禮穿了齊衰，繫上絞結的麻絰。叔仲衍把這事告訴子柳，要她改穿細疏麻布的繐衰，繫單股的環絰，說：「從前我為姑母、姐妹服喪也是這樣，沒有人阻止我。」子柳回去，就讓妻子改穿繐衰，繫上環絰。
    readings:
      - {lemma: 學, pinyin: xiào}
      - {lemma: 衣, pinyin: zī, reason: {zh: 通「齊」, en: 'For 齊: hemmed sackcloth'}}
      - {lemma: 繆, pinyin: jiū, reason: {zh: 通「樛」, en: 'For 樛: twisted'}}
  - first: 004-72a.2
    last: 004-73a.1
    opening: 成人有其
    translation: '283'
    vernacular: 成邑有個人，哥哥死了卻不為他穿喪服，聽說子皋要來做成邑的長官，才穿起喪服。成邑的人說：「蠶兒吐絲，筐子卻長在螃蟹身上；蜂兒戴冠，冠帶卻長在蟬的身上；哥哥死了，喪服卻是為子皋穿的。」
    readings:
      - {lemma: 為, context: 不為, pinyin: wèi}
      - {lemma: 為, context: 遂為, pinyin: wèi}
      - {lemma: 為, context: 為之, pinyin: wèi}
    variants:
      - lemma: 成
        context: 衰成
        kind: textual
        text: 郕
        witness: jingdian-shiwen
        note:
          zh: 別本作「郕」，可見「成人」是成邑的人，不是成年人。
          en: Another copy has the place name 郕, showing that 成人 is a man of Cheng and not “an adult.”
  - first: 004-73a.2
    last: 004-74a.1
    opening: 樂正子春
    translation: '286'
    vernacular: 樂正子春的母親死了，他勉強自己五天不吃東西。後來說：「我後悔這樣做。連對我的母親都不能表達真實的感情，我還在哪裡用我的真情呢？」
    readings:
      - {lemma: 惡, pinyin: wū}
  - first: 004-74a.2
    last: 004-75a.1
    opening: 歲旱穆公
    translation: '289'
    vernacular: 天旱，魯穆公召見縣子問道：「天很久不下雨，我想把患殘疾、仰面朝天的人放在太陽下曝曬，怎麼樣？」縣子說：「天久不下雨，卻去曬人家有病的孩子，太殘虐了，恐怕不可以吧？」穆公說：「那麼我想曬女巫，怎麼樣？」縣子說：「天不下雨，卻指望一個愚昧的婦人，靠她去求雨，不是太不切實際了嗎？」穆公說：「那麼罷市怎麼樣？」縣子說：「天子去世，罷市七天，買賣改在巷中進行；諸侯去世，這樣做三天。為旱災而罷市，不也可以嗎？」
    readings:
      - {lemma: 縣, pinyin: xuán}
      - {lemma: 雨, context: 雨吾, pinyin: yù}
      - {lemma: 暴, context: 暴尩, pinyin: pù}
      - {lemma: 雨, context: 雨而暴, pinyin: yù}
      - {lemma: 暴, context: 暴人, pinyin: pù}
      - {lemma: 與, pinyin: yú}
      - {lemma: 暴, context: 暴巫, pinyin: pù}
      - {lemma: 雨, context: 雨而望, pinyin: yù}
      - {lemma: 為, pinyin: wèi}
    variants:
      - lemma: 可
        context: 可乎
        kind: textual
        text: 善
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「不亦善乎」，對遷移集市的辦法由許可變成了稱讚。
          en: The Shiwen records 善 in another copy, so that moving the market is praised rather than merely allowed.
  - first: 004-75a.2
    last: 004-75a.7
    opening: 孔子曰衛
    translation: '292'
    vernacular: 孔子說：「衛國人夫婦合葬，兩棺之間是隔開的；魯國人合葬，兩棺是併在一起的。魯國的做法好啊。」
    readings:
      - {lemma: 夫, pinyin: fú}
