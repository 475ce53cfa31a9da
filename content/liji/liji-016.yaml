section: liji-household
title: {zh: 喪服小記, en: Short Notes on Mourning Dress}
aliases: [親親尊尊, Sang Fu Xiao Ji]
translationSource: corpus/liji/liji015.txt
introduction:
  zh: 這是對喪服制度的補充札記，逐條處理出母、繼父、庶子、遲葬、奔喪等特殊情形，也講到大宗小宗的分別。條文瑣細，卻有一條主線：喪服的輕重由「親親、尊尊、長長、男女有別」決定，親緣每遠一層，喪服就減一等。
  en: 'These notes supplement the rules of mourning with special cases: divorced mothers, stepfathers, concubines’ sons, delayed burials and late news of a death. They also define the major and minor lineages. Behind the detail lies one scheme, in which mourning diminishes with each step of kinship and is adjusted for rank, age and sex.'
anthology: 一個人的親屬有多少？從自己算起，上有父親，下有兒子，這是三代；再往上到祖父，往下到孫子，成了五代；再推到高祖和玄孫，便是九代。越往上，越往下，越往旁支，感情越淡，喪服也一層層減輕，減到不必再穿，親屬關係就到了盡頭。古人用麻布的粗細和日子的長短，把心裡的親疏明明白白地穿在了身上。
corrections:
  - {segment: 015-14a.1, old: 禮、不, new: 禮，不, reason: 'Clause break, not an enumeration.'}
retained:
  - {segment: 015-17a.29, text: 己則否, reason: 'Received order of the text, as in siku-liji; the lead follows a commentator’s rearrangement.'}
  - {segment: 015-17a.33, text: 降而在緦小功者, reason: 'Received order of the text, as in siku-liji; the lead follows a commentator’s rearrangement.'}
  - {segment: 015-52a.5, text: 妻卒而后夫為大夫, reason: The source agrees with siku-liji.}
translationCorrections:
  - {line: 10, old: that paired and, new: that pared and, reason: Transcription error.}
  - {line: 136, old: the than ceremony, new: the dan ceremony, reason: Transcription error.}
  - {line: 196, old: who' was, new: who was, reason: Transcription error.}
  - {line: 202, old: his fathers successor, new: his father's successor, reason: Transcription error.}
paragraphs:
  - first: 015-1a.3
    last: 015-1a.9
    opening: 斬衰括髮
    translation: '4'
    vernacular: 為父親服斬衰，小斂後用麻束髮；為母親，起初也用麻束髮，隨後改用麻布條的「免」。婦人服齊衰，用粗劣的木簪，一直戴到喪期結束。
    readings:
      - {lemma: 為, pinyin: wèi}
      - {lemma: 免, pinyin: wèn}
  - first: 015-1a.10
    last: 015-2a.1
    opening: 男子冠而
    translation: '7'
    vernacular: 平時男子戴冠，婦人插簪；居喪時男子用麻布條束髮，叫做「免」，婦人露著用麻束的髮髻，叫做「髽」。它的用意是：是男子就用免，是婦人就用髽，以示分別。
    readings:
      - {lemma: 冠, pinyin: guàn}
      - {lemma: 免, context: 免而, pinyin: wèn}
      - {lemma: 免, context: 免為, pinyin: wèn}
  - first: 015-2a.2
    last: 015-3a.1
    opening: 苴杖竹也
    translation: '10'
    vernacular: 為父親用的粗黑的苴杖，是竹做的；為母親用的削杖，是桐木做的。
  - first: 015-3a.2
    last: 015-4a.1
    opening: 祖父卒而
    translation: '13'
    vernacular: 祖父先已去世，此後祖母去世，作為繼承人的嫡孫要為她服喪三年。
  - first: 015-4a.2
    last: 015-5a.1
    opening: 為父母長
    translation: '16'
    vernacular: 為父母、長子服喪，拜賓客時要以額觸地。大夫來弔唁，即使自己只服緦麻，也一定以額觸地。婦人為丈夫和長子以額觸地，為其餘的人就不這樣。
    readings:
      - {lemma: 為, context: 為父, pinyin: wèi}
      - {lemma: 為, context: 為夫, pinyin: wèi}
  - first: 015-5a.2
    last: 015-6a.1
    opening: 男主必使
    translation: '19'
    vernacular: 代理喪主時，男主人一定用同姓的人，女主人一定用異姓嫁來的婦人。
  - first: 015-6a.2
    last: 015-7a.1
    opening: 為父後者
    translation: '22'
    vernacular: 作為父親繼承人的兒子，不為被休棄的母親服喪。
    readings:
      - {lemma: 為, context: 為出, pinyin: wèi}
  - first: 015-7a.2
    last: 015-8a.1
    opening: 親親以三
    translation: '25'
    vernacular: 親愛親屬，從父、己、子三代，推到祖、孫成為五代，再從五代推到高祖、玄孫成為九代。往上逐代減輕，往下逐代減輕，往旁支逐層減輕，親屬關係就到了盡頭。
    readings:
      - {lemma: 殺, context: 殺下, pinyin: shài}
      - {lemma: 殺, context: 殺旁, pinyin: shài}
      - {lemma: 殺, context: 殺而, pinyin: shài}
  - first: 015-8a.2
    last: 015-9a.1
    opening: 王者禘其
    translation: '28'
    vernacular: 君王用禘禮祭祀始祖所由出生的帝，以始祖配享，並為高祖以下立四座親廟。庶子繼位為王，也是這樣。
    readings:
      - {lemma: 王, context: 王亦, pinyin: wàng}
  - first: 015-9a.2
    last: 015-9a.11
    opening: 別子為祖
    translation: '31'
    vernacular: 諸侯嫡長子以外的別子成為一支的始祖，繼承別子的世代嫡長子是大宗，只繼承父親的是小宗。有傳到五代就要遷易的宗，那就是繼承高祖的小宗。所以祖廟在上面遷移，宗在下面變換。尊崇祖先，所以敬重宗子；敬重宗子，正是為了尊崇祖先和父親。
  - first: 015-9a.12
    last: 015-11a.1
    opening: 庶子不祭
    translation: '34'
    vernacular: 庶子不主祭祖父，是為了表明有宗子在。庶子不為自己的長子服斬衰，是因為他不是祖父和父親的繼承人。庶子不祭夭折的和沒有後代的人，這些人附在祖先那裡一同受祭。庶子不主祭父親，也是為了表明有宗子在。
    readings:
      - {lemma: 為, pinyin: wèi}
  - first: 015-11a.2
    last: 015-12a.1
    opening: 親親尊尊
    translation: '37'
    vernacular: 親愛親人，尊敬尊者，敬重長者，男女有分別，這些是做人之道中最重大的。
  - first: 015-12a.2
    last: 015-13a.1
    opening: 從服者所
    translation: '40'
    vernacular: 只因跟從某人而服的喪，所跟從的人死了，就不再服。因親屬關係而跟從著服的，所跟從的人即使死了，也仍然要服。隨嫁的妾跟著正妻一同被休，就不再為正妻的兒子服喪。
    readings:
      - {lemma: 屬, pinyin: zhǔ}
      - {lemma: 為, pinyin: wèi}
  - first: 015-14a.1
    last: 015-14a.1
    opening: 禮不王不
    translation: '43'
    vernacular: 按照禮，不是君王就不舉行禘祭。
    readings:
      - {lemma: 王, pinyin: wàng}
  - first: 015-14a.2
    last: 015-15a.1
    opening: 世子不降
    translation: '46'
    vernacular: 太子不因地位尊貴而降低為岳父母的喪服；他為妻子服喪，同大夫的嫡子一樣。
    readings:
      - {lemma: 為, pinyin: wèi}
  - first: 015-15a.2
    last: 015-16a.1
    opening: 父為士子
    translation: '49'
    vernacular: 父親是士，兒子做了天子或諸侯，就用天子、諸侯的禮來祭，但尸穿士的服裝。父親是天子或諸侯，兒子降為士，就用士的禮來祭，尸也穿士的服裝。
  - first: 015-16a.2
    last: 015-17a.1
    opening: 婦當喪而
    translation: '52'
    vernacular: 婦人正為公婆服喪而被休，就除去喪服。她為自己的父母服喪，不到週年練祭就被休，便服滿三年。練祭以後才被休，就不再服。不到練祭又被接回夫家，就只服一年；練祭以後才被接回，就把三年服完。
    readings:
      - {lemma: 為, pinyin: wèi}
      - {lemma: 期, pinyin: jī}
  - first: 015-17a.2
    last: 015-17a.16
    opening: 再期之喪
    translation: '55'
    vernacular: 滿兩週年的喪，算作三年；滿一週年的喪，算作兩年。九個月、七個月的喪，算作三個季節；五個月的喪，算作兩個季節；三個月的喪，算作一個季節。所以滿一週年舉行祭祀，是禮的規定；滿一週年而減除喪服，是順應天道的變化。祭祀並不是為了除喪才舉行的。
    readings:
      - {lemma: 期, context: 故期, pinyin: jī}
      - {lemma: 期, context: 期而除, pinyin: jī}
      - {lemma: 為, pinyin: wèi}
  - first: 015-17a.17
    last: 015-17a.18
    opening: 三年而后
    translation: '58'
    vernacular: 過了三年才下葬的，也一定要舉行小祥、大祥兩次祭祀，兩次之間要隔開，不在同一個月，然後除喪。
  - first: 015-17a.19
    last: 015-17a.23
    opening: 大功者主
    translation: '61'
    vernacular: 服大功的親屬替人主持喪事，如果死者有應服三年喪的妻子或幼子，就一定要替他們舉行小祥、大祥兩次祭祀。如果是朋友主喪，做到虞祭和附廟就可以了。
    readings:
      - {lemma: 為, pinyin: wèi}
  - first: 015-17a.24
    last: 015-17a.26
    opening: 士妾有子
    translation: '64'
    vernacular: 士的妾生了兒子，士就為她服緦麻；沒有兒子就不服。
    readings:
      - {lemma: 為, pinyin: wèi}
  - first: 015-17a.27
    last: 015-17a.34
    opening: 生不及祖
    translation: '67'
    vernacular: 出生在外地，沒有見過祖父母、伯叔父和堂兄弟，過了喪期才得知他們的死訊，父親追補服喪，自己就不必。對國君的父母、妻子、長子，如果國君已經除喪，自己才聽到消息，就不追服。本來是較重的親屬，因故降到緦麻、小功的，就要追服。
    readings:
      - {lemma: 稅, context: 稅喪, pinyin: tuì}
      - {lemma: 為, pinyin: wèi}
      - {lemma: 稅, context: 稅降, pinyin: tuì}
      - {lemma: 稅, context: 稅之, pinyin: tuì}
  - first: 015-17a.35
    last: 015-18a.1
    opening: 近臣君服
    translation: '70'
    vernacular: 隨國君在外的近臣，國君追服，他們也就跟著服。其餘的臣子，在喪期以內就跟著服，過了喪期就不跟著追服。國君在外即使還不知道有喪事，留在國內的臣子也照常服喪。
    readings:
      - {lemma: 稅, pinyin: tuì}
  - first: 015-18a.2
    last: 015-19a.1
    opening: 虞杖不入
    translation: '73'
    vernacular: 虞祭以後，喪杖不帶進室內；附廟以後，喪杖不帶上堂。
  - first: 015-19a.2
    last: 015-20a.1
    opening: 為君母後
    translation: '76'
    vernacular: 庶子做了嫡母的後嗣，嫡母去世以後，就不再為嫡母的娘家人服喪。
    readings:
      - {lemma: 為, context: 不為, pinyin: wèi}
  - first: 015-20a.2
    last: 015-21a.1
    opening: 絰殺五分
    translation: '79'
    vernacular: 腰絰比首絰細，減去五分之一；喪杖的粗細同腰絰一樣。
    readings:
      - {lemma: 殺, pinyin: shài}
  - first: 015-21a.2
    last: 015-21a.3
    opening: 妾為君之
    translation: '82'
    vernacular: 妾為丈夫的長子服喪，同正妻一樣。
    readings:
      - {lemma: 為, pinyin: wèi}
  - first: 015-21a.4
    last: 015-21a.7
    opening: 除喪者先
    translation: '85'
    vernacular: 除喪時，先除去最重要的部分；遇到新喪而改換喪服時，改換較輕的部分。
  - first: 015-21a.8
    last: 015-22a.1
    opening: 無事不辟
    translation: '88'
    vernacular: 沒有事不打開殯宮的門。平時哭泣都在自己守喪的地方。
    readings:
      - {lemma: 辟, pinyin: pì}
  - first: 015-22a.2
    last: 015-23a.1
    opening: 復與書銘
    translation: '91'
    vernacular: 招魂和書寫銘旌，從天子直到士，用的言辭都一樣。男子稱名，婦人寫姓和排行；如果不知道姓，就寫氏。
    variants:
      - lemma: 如不知姓
        kind: textual
        text: 如不
        witness: jingdian-shiwen
        note:
          zh: 一本沒有「知姓」二字，句意便成了「否則就寫氏」。
          en: One copy lacks “know the surname,” leaving “otherwise, write the lineage name.”
  - first: 015-23a.2
    last: 015-24a.1
    opening: 斬衰之葛
    translation: '94'
    vernacular: 斬衰在卒哭後改用的葛絰，同齊衰初喪的麻絰一樣粗細。齊衰改用的葛絰，同大功初喪的麻絰一樣粗細。粗細相同，所以連遭兩喪時就麻葛兼服。
  - first: 015-24a.2
    last: 015-25a.1
    opening: 報葬者報
    translation: '97'
    vernacular: 提前下葬的，就提前舉行虞祭，但仍要滿三個月才行卒哭祭。
    readings:
      - {lemma: 報, context: 報葬, pinyin: fù, reason: {zh: 通「赴」, en: 'For 赴: promptly'}}
      - {lemma: 報, context: 報虞, pinyin: fù, reason: {zh: 通「赴」, en: 'For 赴: promptly'}}
  - first: 015-25a.2
    last: 015-26a.1
    opening: 父母之喪
    translation: '100'
    vernacular: 父母同時去世，先葬的母親不舉行虞祭和附廟，要等後葬的父親的事辦完。葬母親的時候，仍穿為父親服的斬衰。
  - first: 015-26a.2
    last: 015-27a.1
    opening: 大夫降其
    translation: '103'
    vernacular: 大夫為庶子降低喪服，但庶子的兒子不為自己的父親降低。大夫不主持士的喪事。
  - first: 015-28a.1
    last: 015-28a.1
    opening: 為慈母之
    translation: '106'
    vernacular: 對撫育自己的慈母的父母，不服喪。
    readings:
      - {lemma: 為, pinyin: wèi}
  - first: 015-28a.2
    last: 015-29a.1
    opening: 夫為人後
    translation: '109'
    vernacular: 丈夫過繼給別人做後嗣，他的妻子為丈夫的親生父母服大功。
    readings:
      - {lemma: 為, context: 為舅, pinyin: wèi}
  - first: 015-30a.1
    last: 015-30a.1
    opening: 士祔於大
    translation: '112'
    vernacular: 士的神主附入做過大夫的祖父的廟，就改用大夫規格的犧牲。
  - first: 015-30a.2
    last: 015-31a.1
    opening: 繼父不同
    translation: '115'
    vernacular: 所謂不同住的繼父，一定是曾經同住過的。雙方都沒有別的親人可以主喪繼嗣，共用財產，繼父又讓他祭祀自己的祖父和父親，這算是同住；有了可以主喪繼嗣的人，就算是分住。
  - first: 015-31a.2
    last: 015-32a.1
    opening: 哭朋友者
    translation: '118'
    vernacular: 哭朋友，在寢門外的右邊，面朝南。
  - first: 015-33a.1
    last: 015-33a.1
    opening: 祔葬者不
    translation: '121'
    vernacular: 合葬的，不再占筮墓地。
  - first: 015-33a.2
    last: 015-34a.1
    opening: 士大夫不
    translation: '124'
    vernacular: 士和大夫的神主不能附入做過諸侯的祖父的廟，要附於祖父的兄弟中做過士、大夫的人，他們的妻子附於那位祖父輩的妻子。妾附於祖父的妾。祖父沒有妾，就隔一代往上附。附廟一定要依照昭穆的次序。諸侯不能附於天子，天子、諸侯、大夫卻可以附於做士的祖父。
    readings:
      - {lemma: 亡, pinyin: wú}
  - first: 015-34a.2
    last: 015-35a.1
    opening: 為母之君
    translation: '127'
    vernacular: 對母親的嫡母，母親去世以後就不再服喪。
    readings:
      - {lemma: 為, pinyin: wèi}
  - first: 015-35a.2
    last: 015-36a.1
    opening: 宗子母在
    translation: '130'
    vernacular: 宗子即使母親還在，也為妻子舉行除服的禫祭。
    readings:
      - {lemma: 為, pinyin: wèi}
  - first: 015-36a.2
    last: 015-37a.1
    opening: 為慈母後
    translation: '133'
    vernacular: 妾的兒子既可以做慈母的後嗣，也可以做父親別的妾的後嗣，還可以做祖父的妾的後嗣。
  - first: 015-38a.1
    last: 015-38a.1
    opening: 為父母妻
    translation: '136'
    vernacular: 為父母、妻子、長子服喪，都要舉行禫祭。
    readings:
      - {lemma: 為, pinyin: wèi}
  - first: 015-38a.2
    last: 015-39a.1
    opening: 慈母與妾
    translation: '139'
    vernacular: 對慈母和身為妾的生母，只由兒子祭祀，不世代相傳。
  - first: 015-39a.2
    last: 015-41a.1
    opening: 丈夫冠而
    translation: '142'
    vernacular: 男子行過冠禮而死，就不算夭折；女子行過笄禮而死，就不算夭折。接替夭折者做繼承人的，按原有的親屬關係為他服喪。
    readings:
      - {lemma: 冠, pinyin: guàn}
  - first: 015-41a.2
    last: 015-42a.1
    opening: 久而不葬
    translation: '145'
    vernacular: 過了很久還不能下葬的，只有喪主不除服；其餘的親屬繫著麻絰服滿各自的月數，除喪就算結束。
  - first: 015-42a.2
    last: 015-42a.2
    opening: 箭笄終喪
    translation: '148'
    vernacular: 未嫁的女兒為父親服喪，用小竹做的簪，一直戴到三年喪期結束。
  - first: 015-42a.3
    last: 015-43a.1
    opening: 齊衰三月
    translation: '151'
    vernacular: 服齊衰三個月的同服大功的，相同的地方是都穿麻繩編的鞋。
  - first: 015-43a.2
    last: 015-44a.1
    opening: 練筮日筮
    translation: '154'
    vernacular: 舉行週年的練祭，占筮日期、占筮尸的人選、察看祭器的洗滌，都繫著腰絰，拄著喪杖，穿著麻繩鞋。執事的人報告準備齊全，然後放下喪杖。占筮日期和尸的時候，執事的人報告事情完畢，然後再拄杖，拜送賓客。到大祥祭，就穿吉服來占筮尸的人選。
    readings:
      - {lemma: 要, pinyin: yāo}
  - first: 015-44a.2
    last: 015-45a.1
    opening: 庶子在父
    translation: '157'
    vernacular: 庶子同父親住在一起，就不為自己的生母舉行禫祭。庶子不拄著喪杖就哭位。父親不主持庶子的喪事，那麼庶子的兒子拄杖就位是可以的。父親在世，庶子為妻子服喪，拄杖就位也是可以的。
    readings:
      - {lemma: 為, context: 為其, pinyin: wèi}
      - {lemma: 為, context: 為妻, pinyin: wèi}
  - first: 015-45a.2
    last: 015-46a.1
    opening: 諸侯弔於
    translation: '160'
    vernacular: 諸侯弔唁別國的臣子，就由那一國的國君做喪主。
  - first: 015-46a.2
    last: 015-47a.1
    opening: 諸侯弔必
    translation: '163'
    vernacular: 諸侯弔喪，一定戴皮弁，穿細麻布的錫衰。所弔的人即使已經下葬，喪主也一定要去冠，用麻布束髮。喪主還沒有正式穿上喪服，國君也就不穿錫衰。
    readings:
      - {lemma: 免, pinyin: wèn}
  - first: 015-47a.2
    last: 015-48a.1
    opening: 養有疾者
    translation: '166'
    vernacular: 侍候病人的人不穿自己原有的喪服，病人死了，就接著替他主持喪事。沒有侍候過病人而來替人主持喪事的，就不改換自己原有的喪服。侍候尊長一定要換下喪服，侍候晚輩就不必。
  - first: 015-48a.2
    last: 015-49a.1
    opening: 妾無妾祖
    translation: '169'
    vernacular: 妾死後，如果丈夫的祖父沒有妾可以讓她依附，改換犧牲的規格，附於正妻一系的祖母，也是可以的。
  - first: 015-49a.2
    last: 015-49a.5
    opening: 婦之喪虞
    translation: '172'
    vernacular: 媳婦的喪事，虞祭和卒哭祭由她的丈夫或兒子主持。附廟的祭祀，就由公公主持。
  - first: 015-49a.6
    last: 015-49a.8
    opening: 士不攝大
    translation: '175'
    vernacular: 士不能請大夫來代理喪主。士而可以請大夫代理的，只有宗子。
  - first: 015-49a.9
    last: 015-49a.11
    opening: 主人未除
    translation: '178'
    vernacular: 喪主還沒有除喪，有兄弟從別國趕來，喪主不必再用麻布束髮，就以主人的身分接待。
    readings:
      - {lemma: 免, pinyin: wèn}
  - first: 015-49a.12
    last: 015-50a.1
    opening: 陳器之道
    translation: '181'
    vernacular: 陳列隨葬器物的原則是：賓客所送的，可以多多陳列而少放進墓穴；主人自備的，可以少陳列而全部放進去。
    readings:
      - {lemma: 省, context: 省納, pinyin: shěng}
      - {lemma: 省, context: 省陳, pinyin: shěng}
  - first: 015-50a.2
    last: 015-51a.1
    opening: 奔兄弟之
    translation: '184'
    vernacular: 為已葬的兄弟奔喪，先到墓地，然後到家裡，排定位置哭泣；為相識的人奔喪，就先在殯宮哭，然後再到墓地。
  - first: 015-51a.2
    last: 015-51a.2
    opening: 父不為眾
    translation: '187'
    vernacular: 父親不為嫡長子以外的兒子在門外設守喪的住處。
    readings:
      - {lemma: 為, pinyin: wèi}
  - first: 015-51a.3
    last: 015-51a.3
    opening: 與諸侯為
    translation: '190'
    vernacular: 同諸侯是兄弟的，為他服斬衰。
  - first: 015-51a.4
    last: 015-51a.7
    opening: 下殤小功
    translation: '193'
    vernacular: 為八到十一歲夭折而降服小功的親屬，腰帶用漂洗過的麻，不去掉根部，把垂下的部分折回來，纏在腰間。
    variants:
      - lemma: 澡
        kind: textual
        text: 藻
        witness: jingdian-shiwen
        note:
          zh: 別本作「藻」，是同音借字；「澡麻」指漂洗過的麻，與水草無關。
          en: Another copy has the homophone 藻, “waterweed”; the text means hemp that has been washed.
      - lemma: 澡麻
        kind: textual
        text: 澡
        witness: jingdian-shiwen
        note:
          zh: 一本沒有「麻」字，只說腰帶經過漂洗。
          en: One copy lacks 麻, “hemp,” and says only that the sash is washed.
  - first: 015-51a.8
    last: 015-52a.1
    opening: 婦祔於祖
    translation: '196'
    vernacular: 媳婦的神主附於丈夫的祖母；祖母如果有三位，就附於親生的那一位。
  - first: 015-52a.2
    last: 015-53a.1
    opening: 其妻為大
    translation: '199'
    vernacular: 妻子在丈夫做大夫的時候去世，後來丈夫不做大夫了，他死後與妻子一同附祭，就不改用大夫的犧牲。妻子去世以後丈夫才做大夫，他死後與妻子一同附祭，就用大夫的犧牲。
  - first: 015-53a.2
    last: 015-54a.1
    opening: 為父後者
    translation: '202'
    vernacular: 作為父親繼承人的兒子，不為被休棄的母親服喪。所以不服，是因為服喪的人不能主持祭祀。
    readings:
      - {lemma: 為, context: 為出, pinyin: wèi}
  - first: 015-54a.2
    last: 015-55a.1
    opening: 婦人不為
    translation: '205'
    vernacular: 婦人不做喪主卻拄喪杖的情形是：婆婆還在，妻子為丈夫拄杖；母親為長子拄桐木的削杖。未出嫁的女兒為父母服喪，如果代理喪主的人不拄杖，就由長女一人拄杖。
    readings:
      - {lemma: 為, context: 為夫, pinyin: wèi}
      - {lemma: 為, context: 為長, pinyin: wèi}
      - {lemma: 為, context: 為父, pinyin: wèi}
  - first: 015-55a.2
    last: 015-55a.14
    opening: 緦小功虞
    translation: '208'
    vernacular: 服緦麻、小功的人，到虞祭和卒哭祭時要去冠，用麻布束髮。下葬以後不隨即舉行虞祭，那麼即使喪主也都戴冠，到虞祭時再都用麻布束髮。為兄弟服喪，已經除服了，到他下葬的時候，要重新穿上原來的喪服。隨即舉行虞祭、卒哭祭，就用麻布束髮；如果不隨即舉行虞祭，葬後就除服。葬地遠的，在回去哭祭的路上都戴冠，到了城郊再改用麻布束髮，回到廟中哭祭。
    readings:
      - {lemma: 免, context: 免既, pinyin: wèn}
      - {lemma: 報, context: 而不報, pinyin: fù, reason: {zh: 通「赴」, en: 'For 赴: promptly'}}
      - {lemma: 免, context: 免為, pinyin: wèn}
      - {lemma: 為, pinyin: wèi}
      - {lemma: 報, context: 服報, pinyin: fù, reason: {zh: 通「赴」, en: 'For 赴: promptly'}}
      - {lemma: 免, context: 免如, pinyin: wèn}
      - {lemma: 報, context: 如不報, pinyin: fù, reason: {zh: 通「赴」, en: 'For 赴: promptly'}}
      - {lemma: 比, pinyin: bì}
      - {lemma: 免, context: 免反, pinyin: wèn}
  - first: 015-55a.15
    last: 015-55a.21
    opening: 君弔雖不
    translation: '211'
    vernacular: 國君來弔唁，即使不在該用麻布束髮的時候，喪主也一定要這樣束髮，腰間的麻帶不散垂。即使是別國的國君來，也要這樣束髮。近親也都這樣做。
    readings:
      - {lemma: 免, context: 免時, pinyin: wèn}
      - {lemma: 免, context: 免不, pinyin: wèn}
      - {lemma: 散, pinyin: sǎn}
      - {lemma: 免, context: 免也, pinyin: wèn}
      - {lemma: 免, context: 皆免, pinyin: wèn}
  - first: 015-55a.22
    last: 015-57a.1
    opening: 除殤之喪
    translation: '214'
    vernacular: 為夭折的人除喪，祭祀時一定穿戴黑色的衣冠。為成年的死者除喪，祭祀時穿朝服，戴白絹冠。
  - first: 015-57a.2
    last: 015-58a.1
    opening: 奔父之喪
    translation: '217'
    vernacular: 為父親奔喪，到家後在堂上用麻束髮，袒露左臂，下堂頓足，再到東邊穿好衣服，繫上麻絰。為母親奔喪，不用麻束髮，在堂上袒露左臂，下堂頓足，再到東邊穿好衣服，用麻布束髮，繫上麻絰就位，頓足完畢，出了殯宮的門，哭聲停止。三天之內，共哭五次，袒臂三次。
    readings:
      - {lemma: 免, pinyin: wèn}
  - first: 015-58a.2
    last: 015-58a.3
    opening: 適婦不為
    translation: '220'
    vernacular: 嫡長子不能做父親的繼承人，他的妻子死了，婆婆就只為她服小功。
    readings:
      - {lemma: 為, context: 為之, pinyin: wèi}
