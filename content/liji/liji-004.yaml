section: liji-conduct
title: {zh: 檀弓下}
translationSource: corpus/liji/liji004.txt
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
      - {lemma: 為, pinyin: wèi}
      - {lemma: 飲, context: 飲之, pinyin: yìn}
  - first: 004-31a.45
    last: 004-31a.50
    opening: 爾飲何也
    translation: '153'
    vernacular: 平公問：「你自己喝酒，又是為什麼？」杜蕢說：「我是個廚師，不去供應刀匙，卻敢參與勸諫防範的事，所以罰自己喝酒。」
    readings:
      - {lemma: 蕢, pinyin: kuài, reason: {zh: 人名, en: A personal name}}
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
  - first: 004-37a.2
    last: 004-38a.1
    opening: 衛有大史
    translation: '174'
  - first: 004-38a.2
    last: 004-39a.1
    opening: 陳乾昔寢
    translation: '177'
  - first: 004-39a.2
    last: 004-40a.1
    opening: 仲遂卒于
    translation: '180'
  - first: 004-40a.2
    last: 004-41a.1
    opening: 季康子之
    translation: '183'
  - first: 004-41a.2
    last: 004-42a.1
    opening: 戰于郎公
    translation: '186'
  - first: 004-42a.2
    last: 004-43a.1
    opening: 子路去魯
    translation: '189'
  - first: 004-43a.2
    last: 004-44a.1
    opening: 工尹商陽
    translation: '192'
  - first: 004-44a.2
    last: 004-45a.1
    opening: 諸侯伐秦
    translation: '195'
  - first: 004-45a.2
    last: 004-46a.1
    opening: 襄公朝于
    translation: '198'
  - first: 004-46a.2
    last: 004-47a.1
    opening: 滕成公之
    translation: '201'
  - first: 004-47a.2
    last: 004-48a.1
    opening: 哀公使人
    translation: '204'
  - first: 004-48a.2
    last: 004-49a.1
    opening: 孺子䵍之
    translation: '207'
  - first: 004-49a.2
    last: 004-50a.1
    opening: 悼公之母
    translation: '210'
  - first: 004-50a.2
    last: 004-51a.1
    opening: 季子皋葬
    translation: '213'
  - first: 004-51a.2
    last: 004-52a.1
    opening: 仕而未有
    translation: '216'
  - first: 004-52a.2
    last: 004-53a.1
    opening: 虞而立尸
    translation: '219'
  - first: 004-53a.2
    last: 004-54a.1
    opening: 二名不偏
    translation: '222'
  - first: 004-54a.2
    last: 004-55a.1
    opening: 軍有憂則
    translation: '225'
  - first: 004-55a.2
    last: 004-56a.1
    opening: 有焚其先
    translation: '228'
  - first: 004-56a.2
    last: 004-56a.20
    opening: 孔子過泰
    translation: '231'
  - first: 004-57a.2
    last: 004-58a.1
    opening: 魯人有周
    translation: '234'
  - first: 004-58a.2
    last: 004-59a.1
    opening: 喪不慮居
    translation: '237'
  - first: 004-59a.2
    last: 004-60a.1
    opening: 延陵季子
    translation: '240'
  - first: 004-60a.2
    last: 004-60a.20
    opening: 邾婁考公
    translation: '243'
  - first: 004-60a.21
    last: 004-61a.1
    opening: 子思之母
    translation: '246'
  - first: 004-61a.2
    last: 004-62a.1
    opening: 天子崩三
    translation: '249'
  - first: 004-62a.2
    last: 004-63a.1
    opening: 齊大饑黔
    translation: '252'
  - first: 004-63a.2
    last: 004-64a.1
    opening: 邾婁定公
    translation: '255'
  - first: 004-64a.2
    last: 004-65a.1
    opening: 晉獻文子
    translation: '258'
  - first: 004-65a.2
    last: 004-66a.1
    opening: 仲尼之畜
    translation: '261'
  - first: 004-66a.2
    last: 004-67a.1
    opening: 季孫之母
    translation: '264'
  - first: 004-67a.2
    last: 004-68a.1
    opening: 陽門之介
    translation: '267'
  - first: 004-68a.2
    last: 004-69a.1
    opening: 魯莊公之
    translation: '270'
  - first: 004-69a.2
    last: 004-70a.1
    opening: 孔子之故
    translation: '273'
  - first: 004-70a.2
    last: 004-71a.1
    opening: 趙文子與
    translation: '277'
  - first: 004-71a.2
    last: 004-72a.1
    opening: 叔仲皮學
    translation: '280'
  - first: 004-72a.2
    last: 004-73a.1
    opening: 成人有其
    translation: '283'
  - first: 004-73a.2
    last: 004-74a.1
    opening: 樂正子春
    translation: '286'
  - first: 004-74a.2
    last: 004-75a.1
    opening: 歲旱穆公
    translation: '289'
  - first: 004-75a.2
    last: 004-75a.7
    opening: 孔子曰衛
    translation: '292'
