section: liji-institutions
title: {zh: 曾子問, en: The Questions of Zengzi}
aliases: [天無二日, 孔子問禮於老聃, Zeng Zi Wen]
translationSource: corpus/liji/liji007.txt
introduction:
  zh: 曾子向孔子接連提出假設的難題：迎親途中父母去世怎麼辦？送葬時遇上日食怎麼辦？君喪與親喪同時發生又怎麼辦？所問都是常禮照顧不到的「變禮」，答案顯示公與私、吉與凶之間如何權衡。篇中孔子四次轉述老聃的話，是孔老關係的重要材料。
  en: 'Zengzi puts hard cases to Confucius: a parent dies while the bride is on the road, an eclipse interrupts a funeral, ruler and father die together. The answers show how competing duties are weighed when the ordinary rules run out. Four times Confucius cites Lao Dan, traditionally identified with Laozi, as his authority.'
anthology: 孔子曾跟著老聃替人送葬，走到半路，忽然日食。老聃叫他把柩車停在路旁，等天亮了再走。事後孔子問：誰知道日食要多久，何不繼續趕路？老聃說，只有罪人和奔父母喪的人，才披著星光趕路；日食時天色昏暗，難保不見星星。君子替人行禮，不能讓別人的親人冒這樣的險，受這樣的委屈。
corrections:
  - {segment: 007-1a.62, old: 亦, new: 奠, reason: 'Received reading, as in siku-liji.'}
  - {segment: 007-3a.7, old: 于, new: 于社稷, reason: Omission; supplied from siku-liji.}
  - {segment: 007-33a.3, old: 既, new: '', reason: Intrusion; absent from siku-liji.}
  - {segment: 007-33a.3, old: 引，, new: 引, reason: Punctuation.}
  - {segment: 007-35a.13, old: 』, new: '', reason: Punctuation.}
  - {segment: 007-35a.20, old: 『, new: '', reason: Punctuation.}
  - {segment: 007-4a.7, old: 葬、, new: 葬，, reason: 'Clause break, not an enumeration.'}
translationCorrections:
  - {line: 26, old: Coufucius, new: Confucius, reason: Transcription error.}
  - {line: 234, old: 'the, funeral', new: the funeral, reason: Transcription error.}
  - {line: 294, old: three years I mourning, new: three years' mourning, reason: Transcription error.}
  - {line: 303, old: 'I do, not know', new: I do not know, reason: Transcription error.}
  - {line: 56, old: At the mourner of, new: At the mourning of, reason: Transcription error.}
  - {line: 149, old: should these be, new: should there be, reason: Transcription error.}
  - {line: 243, old: 'eldest son., The', new: eldest son. The, reason: Transcription error.}
  - {line: 38, old: home- will, new: home will, reason: Transcription error.}
  - {line: 167, old: 'Confucius, said', new: Confucius said, reason: Transcription error.}
  - {line: 255, old: 'some one, must', new: some one must, reason: Transcription error.}
paragraphs:
  - first: 007-1a.3
    last: 007-1a.5
    opening: 曾子問曰
    translation: '4'
    vernacular: 曾子問道：「國君去世以後太子才出生，該怎麼辦？」
  - first: 007-1a.6
    last: 007-2a.1
    opening: 孔子曰卿
    translation: '7'
    vernacular: 孔子說：「卿、大夫、士跟著代理喪主的人，面朝北站在西階的南邊。太祝穿戴禮服禮冠，拿著一束帛，從西階走上去，走完臺階而不登堂，叫大家不要哭。太祝長聲呼喚三次，向靈柩稟告說：『夫人某氏的兒子出生了，謹此稟告。』然後登堂，把帛放在靈柩東邊的几上，哭泣，再下來。眾親屬、卿、大夫、士和房中的婦女都哭，但不頓足。盡情哭過一陣，各回原位。接著舉行早上的奠祭。小宰登堂把帛取走。第三天，眾親屬、卿、大夫、士站在先前的位置，面朝北。太宰、太宗、太祝都穿戴禮服禮冠。少師用喪服托著太子；太祝在前，太子隨後，太宰、宗人跟在後面。進門時，哭的人停止哭泣，太子由人抱著從西階登堂。到靈柩前，面朝北。太祝站在靈柩的東南角。太祝長聲呼喚三次，說：『夫人某氏的兒子某，隨同執事的人前來拜見。』抱太子的人代他下拜叩頭，哭泣。太祝、太宰、宗人、眾親屬、卿、大夫、士都哭，頓足三次為一節，共三節，然後下堂，向東回到原位，都袒露左臂；太子頓足，房中的婦女也頓足三節，每節三次。再給太子披上喪服，拿上喪杖，設奠以後退出。太宰命令祝和史把太子的名字遍告五祀和山川的神。」
    readings:
      - {lemma: 大, context: 南大, pinyin: tài}
      - {lemma: 朝, pinyin: zhāo}
      - {lemma: 大, context: 大宗, pinyin: tài}
      - {lemma: 大, context: 宗大, pinyin: tài}
      - {lemma: 從, context: 從宰, pinyin: zòng}
      - {lemma: 從, context: 從入, pinyin: zòng}
      - {lemma: 見, pinyin: xiàn}
  - first: 007-2a.2
    last: 007-2a.4
    opening: 曾子問曰
    translation: '10'
    vernacular: 曾子問道：「如果國君已經下葬，太子才出生，那該怎麼辦？」
  - first: 007-2a.5
    last: 007-3a.1
    opening: 孔子曰大
    translation: '13'
    vernacular: 孔子說：「太宰、太宗跟著太祝，向先君的神主稟告。過三個月，才在先君的神主前給太子取名，把名字遍告眾神，一直到社稷、宗廟和山川。」
    readings:
      - {lemma: 大, context: 大宗, pinyin: tài}
      - {lemma: 大, context: 大祝, pinyin: tài}
  - first: 007-3a.2
    last: 007-4a.1
    opening: 孔子曰諸
    translation: '17'
    vernacular: 孔子說：「諸侯去朝見天子，一定要向祖廟稟告，在父廟設奠。穿戴冕服出來上朝，命令祝和史向社稷、宗廟、山川稟告。又把國事交代給五位主管的大夫，然後動身，祭過路神再出發。稟告的事要在五天內全部完成，超過五天就不合禮。凡是稟告，都用犧牲和束帛。回來時也是這樣。諸侯之間相見，一定要向父廟稟告，穿著朝服出來上朝。命令祝和史向五廟以及將要經過的山川稟告。也把國事交代給五位主管的大夫，祭過路神再出發。回來一定要親自向祖廟、父廟稟告。再命令祝和史向先前稟告過的神報告已經回來，然後上朝聽政，再回到內寢。」
  - first: 007-4a.2
    last: 007-4a.5
    opening: 曾子問曰
    translation: '20'
    vernacular: 曾子問道：「兩位親人同時有喪事，該怎麼辦？哪個在先，哪個在後？」
  - first: 007-4a.6
    last: 007-5a.1
    opening: 孔子曰葬
    translation: '23'
    vernacular: 孔子說：「下葬，是恩情較輕的在先，較重的在後；設奠，是較重的在先，較輕的在後。這是禮的規定。從先葬者起柩到下葬，不為後葬者設奠，出葬時也不在門外停留舉哀；葬畢回來設奠，然後向賓客告知後葬者起柩的日期，接著辦理他的葬事。至於虞祭，是較重的在先，較輕的在後，這是禮的規定。」
  - first: 007-5a.2
    last: 007-6a.1
    opening: 孔子曰宗
    translation: '26'
    vernacular: 孔子說：「宗子即使到了七十歲，也不能沒有主婦；如果不是宗子，沒有主婦也可以。」
  - first: 007-6a.2
    last: 007-6a.7
    opening: 曾子問曰
    translation: '29'
    vernacular: 曾子問道：「將要給兒子行冠禮，來加冠的賓客已經到了，作揖謙讓著進了門，這時聽到該服齊衰、大功的親屬的死訊，該怎麼辦？」
    readings:
      - {lemma: 冠, context: 冠子, pinyin: guàn}
  - first: 007-6a.8
    last: 007-6a.17
    opening: 孔子曰內
    translation: '32'
    vernacular: 孔子說：「如果是同門親屬的喪事，就停止冠禮；如果是門外親屬的喪事，就加冠而不行敬醴酒的禮，撤去食物，打掃乾淨，就位哭泣。如果加冠的賓客還沒到，就停止冠禮。如果將要給兒子行冠禮，還沒到日期，就有了齊衰、大功、小功的喪事，那就趁著穿喪服時給他加上喪冠。」
    readings:
      - {lemma: 冠, context: 冠而, pinyin: guàn}
      - {lemma: 冠, context: 冠子, pinyin: guàn}
      - {lemma: 冠, context: 而冠, pinyin: guàn}
  - first: 007-6a.18
    last: 007-6a.18
    opening: 除喪不改
    translation: '35'
    vernacular: 曾子又問：「除喪以後，不再另行冠禮嗎？」
    readings:
      - {lemma: 冠, pinyin: guàn}
  - first: 007-6a.19
    last: 007-7a.1
    opening: 孔子曰天
    translation: '38'
    vernacular: 孔子說：「天子在太廟裡把冕服、弁服賜給未行冠禮的諸侯、大夫，他們回去設奠告祖，就穿上所賜的禮服，這時只有酌酒相慶的醮禮，沒有正式冠禮的醴禮。父親去世以後才行冠禮的，加冠以後就掃地祭父廟；祭過以後拜見伯父、叔父，然後宴請來加冠的賓客。」
    readings:
      - {lemma: 冠, context: 冠醮, pinyin: guàn}
      - {lemma: 冠, context: 冠醴, pinyin: guàn}
      - {lemma: 冠, context: 冠則, pinyin: guàn}
      - {lemma: 冠, context: 冠埽, pinyin: guàn}
      - {lemma: 見, pinyin: xiàn}
  - first: 007-7a.2
    last: 007-7a.4
    opening: 曾子問曰
    translation: '41'
    vernacular: 曾子問道：「祭祀在什麼情況下，不舉行眾人依次敬酒的旅酬呢？」
  - first: 007-7a.5
    last: 007-8a.1
    opening: 孔子曰聞
    translation: '44'
    vernacular: 孔子說：「我聽說，週年的小祥祭，主人戴練冠致祭而不行旅酬，把回敬的酒放在賓客面前，賓客不舉起來轉敬別人，這是合禮的。從前魯昭公在練祭時就舉杯行旅酬，不合禮；魯孝公到了兩週年的大祥祭，回敬的酒還放著不舉，也不合禮。」
  - first: 007-8a.2
    last: 007-8a.4
    opening: 曾子問曰
    translation: '47'
    vernacular: 曾子問道：「身服大功之喪，可以參加進獻奠品的事嗎？」
    readings:
      - {lemma: 與, pinyin: yù}
  - first: 007-8a.5
    last: 007-8a.8
    opening: 孔子曰豈
    translation: '50'
    vernacular: 孔子說：「豈止大功呢！從服斬衰的以下都可以，這是合禮的。」
  - first: 007-8a.9
    last: 007-8a.11
    opening: 曾子曰不
    translation: '53'
    vernacular: 曾子說：「這不是看輕自己的喪服，而看重替別人幫忙嗎？」
    readings:
      - {lemma: 為, pinyin: wèi}
  - first: 007-8a.12
    last: 007-8a.23
    opening: 孔子曰非
    translation: '56'
    vernacular: 孔子說：「我說的不是那個意思，是指為自己所服喪的人設奠。天子、諸侯的喪事，由服斬衰的臣子設奠；大夫的喪事，由服齊衰的人設奠；士的喪事，由朋友設奠。人手不夠，就從服大功以下的人中選取；還不夠，就讓他們往返多做一次。」
  - first: 007-8a.24
    last: 007-8a.25
    opening: 曾子問曰
    translation: '59'
    vernacular: 曾子問道：「身服小功之喪，可以參加葬後的祭祀嗎？」
    readings:
      - {lemma: 與, pinyin: yù}
  - first: 007-8a.26
    last: 007-8a.29
    opening: 孔子曰何
    translation: '62'
    vernacular: 孔子說：「何止小功呢！從服斬衰的以下都參加祭祀，這是合禮的。」
    readings:
      - {lemma: 與, pinyin: yù}
  - first: 007-8a.30
    last: 007-8a.31
    opening: 曾子曰不
    translation: '65'
    vernacular: 曾子說：「這不是看輕喪事而看重祭祀嗎？」
  - first: 007-8a.32
    last: 007-9a.1
    opening: 孔子曰天
    translation: '68'
    vernacular: 孔子說：「天子、諸侯的喪祭，不服斬衰的人不能參加；大夫的喪祭，服齊衰的人參加；士的喪祭，人手不夠，就從服大功以下的兄弟中選取。」
    readings:
      - {lemma: 與, context: 不與, pinyin: yù}
      - {lemma: 與, context: 者與, pinyin: yù}
  - first: 007-9a.2
    last: 007-9a.4
    opening: 曾子問曰
    translation: '71'
    vernacular: 曾子問道：「對於相識的人，自己有喪服在身，可以去參加他家的祭祀嗎？」
    readings:
      - {lemma: 與, pinyin: yù}
  - first: 007-9a.5
    last: 007-10a.1
    opening: 孔子曰緦
    translation: '74'
    vernacular: 孔子說：「即使只服緦麻，連自家的宗廟也不祭，又怎能去幫別人祭呢？」
  - first: 007-10a.2
    last: 007-10a.4
    opening: 曾子問曰
    translation: '77'
    vernacular: 曾子問道：「剛除去喪服，可以參加別人家進獻奠品的事嗎？」
    readings:
      - {lemma: 與, pinyin: yù}
  - first: 007-10a.5
    last: 007-11a.1
    opening: 孔子曰說
    translation: '80'
    vernacular: 孔子說：「剛脫下喪服就去參加設奠，不合禮；幫著接待賓客、贊禮，是可以的。」
    readings:
      - {lemma: 說, pinyin: tuō}
      - {lemma: 與, pinyin: yù}
      - {lemma: 相, pinyin: xiàng}
  - first: 007-11a.2
    last: 007-11a.6
    opening: 曾子問曰
    translation: '83'
    vernacular: 曾子問道：「婚禮已經送過聘禮，定了吉日，女方的父親或母親死了，該怎麼辦？」
  - first: 007-11a.7
    last: 007-12a.1
    opening: 孔子曰壻
    translation: '86'
    vernacular: 孔子說：「男方派人去弔唁。如果是男方的父親或母親死了，女家也派人去弔唁。對方死的是父親，就用自己父親的名義；死的是母親，就用自己母親的名義。父母不在了，就用伯父、伯母的名義。男方葬了親人以後，由他的伯父向女家致意說：『某人的兒子有父母的喪事，不能同府上結為姻親，派我來告知。』女家答應了，卻不敢把女兒另嫁，這是合禮的。男方服喪期滿，女方的父母派人請他成婚，他不娶，然後才把女兒另嫁，這是合禮的。女方的父母死了，男方也照這樣做。」
    variants:
      - lemma: 取
        kind: textual
        text: 娶
        witness: jingdian-shiwen
        note:
          zh: 別本作「娶」，是後起的專字，可見「弗取」是不迎娶。
          en: Another copy has the later character 娶, confirming that the man declines to marry.
  - first: 007-12a.2
    last: 007-12a.6
    opening: 曾子問曰
    translation: '89'
    vernacular: 曾子問道：「新郎親自去迎娶，新娘已在路上，新郎的父親或母親死了，該怎麼辦？」
    readings:
      - {lemma: 迎, pinyin: yìng}
  - first: 007-12a.7
    last: 007-12a.12
    opening: 孔子曰女
    translation: '92'
    vernacular: 孔子說：「新娘換掉嫁衣，穿上布做的深衣，用白絹束髮，趕去奔喪。新娘在路上，如果是她自己的父親或母親死了，她就返回娘家。」
  - first: 007-12a.13
    last: 007-12a.17
    opening: 如壻親迎
    translation: '95'
    vernacular: 曾子又問：「如果新郎親自去迎娶，新娘還沒到，男家就有了該服齊衰、大功的喪事，該怎麼辦？」
    readings:
      - {lemma: 迎, pinyin: yìng}
  - first: 007-12a.18
    last: 007-12a.23
    opening: 孔子曰男
    translation: '98'
    vernacular: 孔子說：「新郎不進門，在門外的帳幕裡換衣服；新娘進門，在門內的帳幕裡換衣服；然後各就哭位哭泣。」
  - first: 007-12a.24
    last: 007-12a.25
    opening: 曾子問曰
    translation: '101'
    vernacular: 曾子問道：「除喪以後，就不再補行婚禮了嗎？」
  - first: 007-12a.26
    last: 007-13a.1
    opening: 孔子曰祭
    translation: '104'
    vernacular: 孔子說：「連祭祀，過了時間也不再補祭，這是禮的規定；婚禮又何必回頭重辦呢？」
  - first: 007-13a.2
    last: 007-14a.1
    opening: 孔子曰嫁
    translation: '107'
    vernacular: 孔子說：「嫁女兒的人家，一連三夜不熄燈燭，是想到骨肉就要分離。娶媳婦的人家，一連三天不奏樂，是想到兒子將要接替父母，父母已經老了。公婆已故的，新娘過門三個月到廟中拜見，稱為『來婦』。再選日子到公公的廟裡祭祀，這是表示她正式成為這家的媳婦。」
    readings:
      - {lemma: 見, pinyin: xiàn}
  - first: 007-14a.2
    last: 007-14a.4
    opening: 曾子問曰
    translation: '110'
    vernacular: 曾子問道：「新娘還沒有到廟中拜見就死了，該怎麼辦？」
    readings:
      - {lemma: 見, pinyin: xiàn}
  - first: 007-14a.5
    last: 007-15a.1
    opening: 孔子曰不
    translation: '113'
    vernacular: 孔子說：「她的靈柩不移到祖廟去朝辭，神主不附在已故婆婆的旁邊；丈夫不拄喪杖，不穿草鞋，不另住守喪的屋子；把她送回娘家的墓地安葬，表示她還沒有正式成為媳婦。」
    readings:
      - {lemma: 菲, pinyin: fèi, reason: {zh: 通「屝」, en: 'For 屝: straw sandals'}}
    variants:
      - lemma: 菲
        kind: textual
        text: 屝
        witness: jingdian-shiwen
        note:
          zh: 一本作「屝」，是草鞋的本字；今本的「菲」是借字，與菲薄無關。
          en: One copy has 屝, the proper character for straw sandals. The received 菲 is a loan and has nothing to do with “meager.”
  - first: 007-15a.2
    last: 007-15a.5
    opening: 曾子問曰
    translation: '116'
    vernacular: 曾子問道：「娶妻已經定了吉日，女方卻死了，該怎麼辦？」
  - first: 007-15a.6
    last: 007-15a.10
    opening: 孔子曰壻
    translation: '119'
    vernacular: 孔子說：「未婚夫穿著齊衰去弔唁，下葬以後就除服。如果是未婚夫死了，女方也這樣做。」
  - first: 007-15a.11
    last: 007-15a.14
    opening: 曾子問曰
    translation: '122'
    vernacular: 曾子問道：「喪事有兩個喪主，一座廟裡有兩個神主，合禮嗎？」
    readings:
      - {lemma: 與, pinyin: yú}
  - first: 007-15a.15
    last: 007-16a.1
    opening: 孔子曰天
    translation: '125'
    vernacular: 孔子說：「天上沒有兩個太陽，地上沒有兩個君王，嘗、禘、郊、社各種祭祀，最尊貴的對象也沒有兩個。我不知道那樣做算是合禮的。從前齊桓公屢次出兵，做了假的神主帶著出征。回來以後，又把它藏在祖廟裡。一廟有兩個神主，是從桓公開始的。至於喪事有兩個喪主，是從前衛靈公到魯國來，正遇上季桓子的喪事。衛君請求弔唁，魯哀公推辭，對方不同意，哀公就做了喪主，客人進來弔唁。季康子站在門的右邊，面朝北；哀公作揖謙讓，從東階登堂，面朝西；客人從西階登堂弔唁。哀公拜謝，起身哭泣；康子也在自己的位置上下拜叩頭，主管禮儀的人沒有糾正。如今有兩個喪主，是從季康子的過失開始的。」
    readings:
      - {lemma: 亟, pinyin: qì}
    famousLines:
      - {lemma: 天無二日土無二王, english: 'Heaven has not two suns, nor the land two kings.'}
  - first: 007-16a.2
    last: 007-16a.4
    opening: 曾子問曰
    translation: '128'
    vernacular: 曾子問道：「古時軍隊出征，一定要帶著已遷入太祖廟的神主同行嗎？」
  - first: 007-16a.5
    last: 007-17a.1
    opening: 孔子曰天
    translation: '131'
    vernacular: 孔子說：「天子巡視天下，帶著已遷廟的神主同行，載在齋車上，表示一定有所尊奉。如今卻取出七廟中的神主同行，那就錯了。天子的七廟、諸侯的五廟，都不能空著沒有神主；廟中沒有神主，只有在天子去世、諸侯去世、國君離開本國，以及在太祖廟合祭的時候。我聽老聃說：『天子去世，國君去世，祝就把各廟的神主取來藏在太祖廟裡，這是禮的規定。卒哭祭完成以後，神主各自回到本廟。國君離開本國，太宰取出各廟的神主跟隨著，這是禮的規定。在太祖廟合祭，祝就去迎接四座親廟的神主。神主出廟進廟，一定要清道，禁止行人。』老聃是這樣說的。」
    readings:
      - {lemma: 守, pinyin: shòu}
      - {lemma: 齊, pinyin: zhāi}
      - {lemma: 從, pinyin: zòng}
    variants:
      - lemma: 齊
        kind: textual
        text: 齋
        witness: jingdian-shiwen
        note:
          zh: 別本作「齋車」，即祭祀時所乘的車，不是齊國的車。
          en: 'Another copy has 齋: the carriage used for sacred occasions, not a carriage of Qi.'
  - first: 007-17a.2
    last: 007-17a.5
    opening: 曾子問曰
    translation: '134'
    vernacular: 曾子問道：「古時軍隊出征，如果沒有已遷廟的神主，那麼尊奉什麼呢？」
  - first: 007-17a.6
    last: 007-17a.7
    opening: 孔子曰主
    translation: '137'
    vernacular: 孔子說：「尊奉祖先的命令。」
  - first: 007-17a.8
    last: 007-17a.9
    opening: 問曰何謂
    translation: '140'
    vernacular: 曾子問：「這是什麼意思呢？」
  - first: 007-17a.10
    last: 007-18a.1
    opening: 孔子曰天
    translation: '143'
    vernacular: 孔子說：「天子、諸侯將要出行，一定用束帛、獸皮和玉圭向祖廟、父廟稟告，然後就捧著這些東西出來，載在齋車上同行。每到一處歇宿，先向它們設奠，然後才去休息。回來一定要稟告，設奠，完畢以後，收起帛和玉，埋在東西兩階之間，這才出廟。這就是尊重祖先的命令。」
    readings:
      - {lemma: 齊, pinyin: zhāi}
  - first: 007-18a.2
    last: 007-18a.4
    opening: 子游問曰
    translation: '146'
    vernacular: 子游問道：「為撫育自己的慈母服喪，像為生母一樣，合禮嗎？」
    readings:
      - {lemma: 與, pinyin: yú}
  - first: 007-18a.5
    last: 007-19a.1
    opening: 孔子曰非
    translation: '149'
    vernacular: 孔子說：「不合禮。古時候，國君的兒子在外有師傅，在內有慈母，他們是奉國君的命令來教育孩子的，哪裡有為他們服喪的道理？從前魯昭公年幼喪母，有位慈母待他很好，她死的時候，昭公不忍心，想為她服喪。主管官員稟告說：『按古禮，對慈母不服喪。如今您為她服喪，是違背古禮而擾亂國法；如果您終究要這樣做，主管官員就要記下來留給後世。這恐怕不可以吧？』昭公說：『古時天子也有在閒居時戴練冠服喪的。』他還是不忍心，就戴著練冠為慈母服喪。為慈母服喪，是從魯昭公開始的。」
    readings:
      - {lemma: 為, pinyin: wèi}
  - first: 007-19a.2
    last: 007-19a.6
    opening: 曾子問曰
    translation: '152'
    vernacular: 曾子問道：「眾諸侯一同朝見天子，已經進了門，卻不能行完禮而中途停止的，有幾種情況？」
    readings:
      - {lemma: 見, pinyin: xiàn}
      - {lemma: 幾, pinyin: jǐ}
  - first: 007-19a.7
    last: 007-20a.1
    opening: 孔子曰四
    translation: '155'
    vernacular: 孔子說：「四種。」曾子請問是哪四種。孔子說：「太廟失火，發生日食，王后去世，大雨淋濕衣服而有失儀容，就停止。如果諸侯都在場而發生日食，就跟著天子去救太陽，各自穿本國方位顏色的衣服，拿相應的兵器。太廟失火，就跟著天子去救火，不講究方位的顏色和兵器。」
  - first: 007-20a.2
    last: 007-20a.6
    opening: 曾子問曰
    translation: '158'
    vernacular: 曾子問道：「諸侯相見，已經作揖謙讓著進了門，卻不能行完禮而中途停止的，有幾種情況？」
    readings:
      - {lemma: 幾, pinyin: jǐ}
  - first: 007-20a.7
    last: 007-21a.1
    opening: 孔子曰六
    translation: '161'
    vernacular: 孔子說：「六種。」曾子請問是哪六種。孔子說：「天子去世，太廟失火，發生日食，王后去世，國君夫人去世，大雨淋濕衣服而有失儀容，就停止。」
  - first: 007-21a.2
    last: 007-21a.7
    opening: 曾子問曰
    translation: '164'
    vernacular: 曾子問道：「天子舉行嘗、禘、郊、社和五祀的祭祀，盛黍稷的簠簋已經擺好，這時天子去世，或者王后去世，該怎麼辦？」
  - first: 007-21a.8
    last: 007-24a.1
    opening: 孔子曰廢
    translation: '167'
    vernacular: 孔子說：「停止。」曾子問道：「正在祭祀時發生日食，或者太廟失火，祭祀該怎麼辦？」孔子說：「簡捷地祭完就是了。如果犧牲牽來了還沒有宰殺，就停止。」天子去世，還沒有停殯，五祀的祭祀不舉行；停殯以後可以祭，祭的時候，尸進來，吃三口飯，不再勸他多吃，獻酒給他漱口，他不回敬，就結束了。從起柩到葬後回來哭泣，五祀的祭祀不舉行；下葬以後可以祭，到向祝獻完酒就結束。
  - first: 007-24a.2
    last: 007-24a.9
    opening: 曾子問曰
    translation: '170'
    vernacular: 曾子問道：「諸侯祭祀社稷，俎和豆已經擺好，這時聽到天子去世、王后去世，或者國君去世、夫人去世，該怎麼辦？」
  - first: 007-24a.10
    last: 007-25a.1
    opening: 孔子曰廢
    translation: '173'
    vernacular: 孔子說：「停止。從去世到停殯，從起柩到葬後回來哭泣，都遵照天子的做法。」
    readings:
      - {lemma: 比, pinyin: bì}
  - first: 007-25a.2
    last: 007-25a.7
    opening: 曾子問曰
    translation: '176'
    vernacular: 曾子問道：「大夫舉行祭祀，鼎和俎已經擺好，籩和豆已經陳設，卻不能完成祭禮而中途停止的，有幾種情況？」
    readings:
      - {lemma: 幾, pinyin: jǐ}
  - first: 007-25a.8
    last: 007-25a.34
    opening: 孔子曰九
    translation: '179'
    vernacular: 孔子說：「九種。」曾子請問是哪九種。孔子說：「天子去世，王后去世，國君去世，夫人去世，國君的太廟失火，發生日食，遇到三年之喪、齊衰之喪、大功之喪，都停止。如果是門外親屬的喪事，從齊衰以下，祭祀仍可進行。遇齊衰之喪而祭，尸進來，吃三口飯，不再勸他多吃，獻酒給他漱口，他不回敬，就結束；遇大功之喪，到尸回敬主人就結束；遇小功、緦麻之喪，把室中的禮節行完就結束。士不同的地方是，即使只遇緦麻之喪也不祭；但如果受祭的祖先同死者沒有服喪的關係，就照常祭祀。」
  - first: 007-25a.35
    last: 007-25a.37
    opening: 曾子問曰
    translation: '182'
    vernacular: 曾子問道：「身服三年之喪，可以去別人家弔唁嗎？」
  - first: 007-25a.38
    last: 007-25a.44
    opening: 孔子曰三
    translation: '185'
    vernacular: 孔子說：「服三年之喪，即使過了週年的練祭，也不同眾人站在一起，不同眾人結伴走路。君子用禮來表達感情，自己身服三年之喪，卻去為別人弔唁哭泣，不是虛假嗎？」
  - first: 007-25a.45
    last: 007-25a.49
    opening: 曾子問曰
    translation: '188'
    vernacular: 曾子問道：「大夫、士有自家的喪事，到了可以除服的時候，卻又要為國君服喪，他該怎樣除去自家的喪服呢？」
  - first: 007-25a.50
    last: 007-26a.1
    opening: 孔子曰有
    translation: '191'
    vernacular: 孔子說：「有國君的喪服在身，就不敢再穿自家的喪服，又有什麼可除的呢？於是就有過了期限而不行除服之禮的情形。等國君的喪服除去以後，再為親人舉行小祥、大祥的盛祭，這是合禮的。」
  - first: 007-26a.2
    last: 007-26a.4
    opening: 曾子問曰
    translation: '194'
    vernacular: 曾子問道：「父母的喪事，不行除服之禮，可以嗎？」
  - first: 007-26a.5
    last: 007-27a.1
    opening: 孔子曰先
    translation: '197'
    vernacular: 孔子說：「先王制定禮，過了時間就不再舉行，這是禮的規定。並不是不能一直不除服，而是怕超過了制度。所以君子過了時間就不補祭，這是合禮的。」
  - first: 007-27a.2
    last: 007-27a.6
    opening: 曾子問曰
    translation: '200'
    vernacular: 曾子問道：「國君去世，已經停殯，臣子又遇到父母的喪事，該怎麼辦？」
  - first: 007-27a.7
    last: 007-27a.11
    opening: 孔子曰歸
    translation: '203'
    vernacular: 孔子說：「回到家裡守喪，遇到初一、十五的盛奠，就到國君那裡去，每天早晚的哭奠就不去了。」
  - first: 007-27a.12
    last: 007-27a.15
    opening: 曰君既啟
    translation: '206'
    vernacular: 曾子問：「國君的靈柩已經起出準備下葬，臣子又遇到父母的喪事，該怎麼辦？」
  - first: 007-27a.16
    last: 007-27a.17
    opening: 孔子曰歸
    translation: '209'
    vernacular: 孔子說：「先回家哭過，再回來為國君送葬。」
  - first: 007-27a.18
    last: 007-27a.21
    opening: 曰君未殯
    translation: '212'
    vernacular: 曾子問：「國君還沒有停殯，臣子又遇到父母的喪事，該怎麼辦？」
  - first: 007-27a.22
    last: 007-28a.1
    opening: 孔子曰歸
    translation: '215'
    vernacular: 孔子說：「回家把父母殯殮好，再返回國君那裡，遇到初一、十五的盛奠就回家，每天早晚的哭奠就不回去了。大夫家由老家臣代行，士家就由子孫代行。大夫的嫡妻，遇到盛奠，也要到國君那裡去，每天早晚的哭奠就不去了。」
  - first: 007-28a.2
    last: 007-29a.1
    opening: 賤不誄貴
    translation: '217'
    vernacular: 地位低的不為地位高的作誄，年輕的不為年長的作誄，這是禮的規定。只有天子，要用上天的名義來為他作誄。諸侯互相作誄，是不合禮的。
  - first: 007-29a.2
    last: 007-29a.7
    opening: 曾子問曰
    translation: '222'
    vernacular: 曾子問道：「國君出國境，要預備好身後三年之喪所需的東西，帶著內棺同行。如果他在外去世，靈柩回來時該怎麼辦？」
  - first: 007-29a.8
    last: 007-29a.21
    opening: 孔子曰共
    translation: '225'
    vernacular: 孔子說：「如果已經大斂，就供應停殯時穿的喪服，嗣君戴麻布的弁，加上麻絰，穿粗麻的喪服和草鞋，拄著喪杖。靈柩從牆上拆開的缺口進去，從西階登堂。如果只行了小斂，嗣君就用麻布束髮，跟著靈柩，從門進去，從東階登堂。國君、大夫、士都是同樣的禮節。」
    readings:
      - {lemma: 菲, pinyin: fèi, reason: {zh: 通「屝」, en: 'For 屝: straw sandals'}}
      - {lemma: 免, pinyin: wèn}
  - first: 007-29a.22
    last: 007-29a.25
    opening: 曾子問曰
    translation: '228'
    vernacular: 曾子問道：「國君的柩車已經拉動，這時聽到父母的死訊，該怎麼辦？」
  - first: 007-29a.26
    last: 007-29a.29
    opening: 孔子曰遂
    translation: '231'
    vernacular: 孔子說：「把葬送完。棺木下到墓穴就回家，不必等嗣君一同回去。」
    readings:
      - {lemma: 封, pinyin: biǎn, reason: {zh: 通「窆」, en: 'For 窆: to lower a coffin'}}
  - first: 007-29a.30
    last: 007-29a.34
    opening: 曾子問曰
    translation: '234'
    vernacular: 曾子問道：「父母的柩車已經拉動，上了路，這時聽到國君去世，該怎麼辦？」
  - first: 007-29a.35
    last: 007-30a.1
    opening: 孔子曰遂
    translation: '237'
    vernacular: 孔子說：「把葬送完。棺木下到墓穴以後，換了衣服趕到國君那裡去。」
    readings:
      - {lemma: 封, pinyin: biǎn, reason: {zh: 通「窆」, en: 'For 窆: to lower a coffin'}}
  - first: 007-30a.2
    last: 007-30a.5
    opening: 曾子問曰
    translation: '240'
    vernacular: 曾子問道：「宗子是士，庶子卻是大夫，祭祀該怎麼辦？」
  - first: 007-30a.6
    last: 007-31a.1
    opening: 孔子曰以
    translation: '243'
    vernacular: 孔子說：「用大夫規格的犧牲，在宗子家裡祭祀，祝辭說：『孝子某替副子某進獻按時的祭品。』如果宗子有罪，住在別國，庶子是大夫，祭祀時祝辭就說：『孝子某讓副子某主持按時的祭祀。』代理主祭的人，不行沒有尸而直接供神的厭祭，不行旅酬，不接受尸的祝福，不行食前取少許祭品的綏祭，祝辭中不提配享的先妣。把酒放在賓客面前，賓客放下而不舉起轉敬，祭後也不分送祭肉。他對賓客說：『宗兄、宗弟或宗子在別國，讓我來告知。』」
    readings:
      - {lemma: 為, context: 為介, pinyin: wèi}
      - {lemma: 假, pinyin: gǔ, reason: {zh: 通「嘏」, en: 'For 嘏: blessing'}}
      - {lemma: 綏, pinyin: huī, reason: {zh: 通「墮」, en: 'For 墮: food offering'}}
      - {lemma: 歸, pinyin: kuì}
    variants:
      - lemma: 厭
        kind: textual
        text: 懕
        witness: jingdian-shiwen
        note:
          zh: 別本作「懕」，意為安足；厭祭的「厭」是讓神飽足，不是厭惡。
          en: Another copy has 懕, “contented.” In this offering 厭 means satisfying the spirit, not disliking.
  - first: 007-31a.2
    last: 007-31a.5
    opening: 曾子問曰
    translation: '246'
    vernacular: 曾子問道：「宗子離開本國住在別國，沒有爵位而留在國內的庶子，可以祭祀嗎？」
  - first: 007-31a.6
    last: 007-32a.1
    opening: 孔子曰祭
    translation: '249'
    vernacular: 孔子說：「可以祭啊！」曾子請問：「怎樣祭呢？」孔子說：「朝著祖先的墳墓築壇，按時祭祀。如果宗子死了，就到墓前稟告，然後在家裡祭祀。宗子死後，祝辭只稱名，不稱『孝』，這樣直到庶子本人去世為止。子游的門徒中，有以庶子身分祭祀的，就是依照這個道理。如今祭祀的人，不推究其中的道理，所以是胡亂祭祀。」
  - first: 007-32a.2
    last: 007-32a.4
    opening: 曾子問曰
    translation: '252'
    vernacular: 曾子問道：「祭祀一定要有尸嗎？像厭祭那樣不用尸，也可以嗎？」
  - first: 007-32a.5
    last: 007-32a.15
    opening: 孔子曰祭
    translation: '255'
    vernacular: 孔子說：「祭祀成年的死者一定要有尸，尸一定由孫輩擔任。孫子年幼，就讓人抱著他。沒有孫子，從同姓的孫輩中選取也可以。祭祀夭折的人一定用厭祭，因為他還沒有成年。祭祀成年的死者而沒有尸，就是把他當作夭折的人了。」
  - first: 007-32a.16
    last: 007-32a.18
    opening: 孔子曰有
    translation: '258'
    vernacular: 孔子說：「厭祭有在室中暗處舉行的陰厭，有在明處舉行的陽厭。」
  - first: 007-32a.19
    last: 007-32a.21
    opening: 曾子問曰
    translation: '261'
    vernacular: 曾子問道：「對夭折的人不舉行完備的祭禮，怎麼還有陰厭、陽厭的說法呢？」
    readings:
      - {lemma: 祔, pinyin: bèi, reason: {zh: 通「備」, en: 'For 備: complete'}}
  - first: 007-32a.22
    last: 007-33a.1
    opening: 孔子曰宗
    translation: '264'
    vernacular: 孔子說：「宗子未成年就死了，庶子不能做他的後嗣。為他舉行卒哭以後的吉祭，用一頭牲。祭夭折的人不用尸，所以不舉肺，沒有敬尸的肵俎，不設玄酒，也不宣告供養完畢，這叫做陰厭。凡是其他夭折的人，以及沒有後代的人，都在宗子家裡祭祀，祭品擺在室內透光的西北角，酒樽設在東房，這叫做陽厭。」
  - first: 007-33a.2
    last: 007-33a.6
    opening: 曾子問曰
    translation: '267'
    vernacular: 曾子問道：「出葬的柩車已經拉到路上，發生了日食，要改變做法呢，還是不改變？」
    readings:
      - {lemma: 不, pinyin: fǒu}
  - first: 007-33a.7
    last: 007-34a.1
    opening: 孔子曰昔
    translation: '270'
    vernacular: 孔子說：「從前我跟著老聃在巷黨幫人送葬，柩車上了路，發生了日食。老聃說：『孔丘！把柩車停下，靠在路的右邊，停止哭泣，等天象變化。』陽光恢復以後才繼續前進。他說：『這是合禮的。』送葬回來，我問他：『靈柩是不能往回走的，發生日食，不知道它結束得是慢是快，哪裡比得上繼續走呢？』老聃說：『諸侯去朝見天子，見到太陽才上路，趁太陽未落就住下設奠；大夫出使，見到太陽才上路，趁太陽未落就住下。靈柩不在天亮前出發，不到天黑才停宿。看得見星星還趕路的，恐怕只有罪人和為父母奔喪的人吧？發生日食，怎麼知道不會看見星星呢？況且君子行禮，不能讓別人的親人遭受禍患。』我聽老聃是這樣說的。」
    readings:
      - {lemma: 夫, context: 曰夫, pinyin: fú}
      - {lemma: 數, pinyin: sù, reason: {zh: 通「速」, en: 'For 速: quick'}}
      - {lemma: 舍, context: 舍奠, pinyin: shì}
      - {lemma: 夫, context: 舍夫, pinyin: fú}
      - {lemma: 蚤, pinyin: zǎo, reason: {zh: 通「早」, en: 'For 早: early'}}
      - {lemma: 莫, pinyin: mù}
  - first: 007-34a.2
    last: 007-34a.10
    opening: 曾子問曰
    translation: '273'
    vernacular: 曾子問道：「為國君出使而死在館舍裡，禮書上說：『死在公家的館舍就招魂，死在私人的館舍就不招魂。』凡是到所出使的國家，由主管官員安排的住處，就都是公家的館舍了，為什麼說死在私人的館舍不招魂呢？」
    readings:
      - {lemma: 為, pinyin: wèi}
  - first: 007-34a.11
    last: 007-35a.1
    opening: 孔子曰善
    translation: '276'
    vernacular: 孔子說：「問得好啊！自己投宿在卿、大夫、士的家裡，叫做私人的館舍；公家建的賓館以及國君指定的住處，叫做公家的館舍。死在公家的館舍就招魂，說的就是這個。」
  - first: 007-35a.2
    last: 007-35a.8
    opening: 曾子問曰
    translation: '279'
    vernacular: 曾子問道：「八到十一歲夭折的孩子，用磚圍砌，葬在園子裡，就用屍床抬著去，這是因為路近。如今如果墓地遠，該怎樣下葬呢？」
  - first: 007-35a.9
    last: 007-36a.1
    opening: 孔子曰吾
    translation: '282'
    vernacular: 孔子說：「我聽老聃說：『從前史佚有個兒子死了，是八到十一歲的孩子。墓地遠，召公對他說：「為什麼不在家裡裝殮入棺呢？」史佚說：「我怎麼敢呢？」召公告訴周公，周公說：「難道不可以嗎？」史佚就這樣做了。』這個年紀夭折的孩子在家中穿衣入棺，是從史佚開始的。」
    readings:
      - {lemma: 棺, context: 棺斂, pinyin: guàn, reason: {zh: 動詞，裝殮入棺, en: 'as a verb, to lay in a coffin'}}
      - {lemma: 衣, pinyin: yì}
      - {lemma: 棺, context: 棺自, pinyin: guàn, reason: {zh: 動詞，裝殮入棺, en: 'as a verb, to lay in a coffin'}}
    variants:
      - lemma: 召
        context: 哉召
        kind: textual
        text: 邵
        witness: jingdian-shiwen
        note:
          zh: 別本作「邵公」，「召」「邵」是同一封邑的兩種寫法。
          en: Another copy writes the duke’s fief as 邵, a later spelling of the same name, Shao.
  - first: 007-36a.2
    last: 007-36a.6
    opening: 曾子問曰
    translation: '285'
    vernacular: 曾子問道：「卿大夫將要為國君的祭祀充當尸，已經接受邀請並且齋戒了，這時家中有了該服齊衰的喪事，該怎麼辦？」
  - first: 007-36a.7
    last: 007-36a.10
    opening: 孔子曰出
    translation: '288'
    vernacular: 孔子說：「離家住到公家的館舍去，等候祭祀，這是合禮的。」
  - first: 007-36a.11
    last: 007-37a.1
    opening: 孔子曰尸
    translation: '291'
    vernacular: 孔子說：「尸戴著弁或冕出門，卿、大夫、士遇見他都要下車，尸一定扶軾答禮，出行時一定有人在前面開道。」
  - first: 007-37a.2
    last: 007-37a.6
    opening: 子夏問曰
    translation: '294'
    vernacular: 子夏問道：「服三年之喪，卒哭以後，遇到戰事就不迴避，這是禮的規定呢，還是當初主管官員要求這樣的？」
    readings:
      - {lemma: 與, context: 與初, pinyin: yú}
      - {lemma: 與, context: 司與, pinyin: yú}
  - first: 007-37a.7
    last: 007-37a.14
    opening: 孔子曰夏
    translation: '297'
    vernacular: 孔子說：「夏后氏遇到三年之喪，停殯以後就交還職事，殷人下葬以後就交還職事。古書上說：『君子不剝奪別人哀悼父母的親情，自己的親情也不可被剝奪。』說的就是這個吧？」
  - first: 007-37a.15
    last: 007-37a.17
    opening: 子夏曰金
    translation: '300'
    vernacular: 子夏說：「那麼服喪而不迴避戰事，是不對的嗎？」
    readings:
      - {lemma: 與, pinyin: yú}
  - first: 007-37a.18
    last: 007-37a.23
    opening: 孔子曰吾
    translation: '303'
    vernacular: 孔子說：「我聽老聃說：『從前魯公伯禽是有特殊的緣故才這樣做的；如今身服三年之喪而為了貪圖利益去打仗，我就不知道是什麼道理了！』」
    readings:
      - {lemma: 為, context: 有為, pinyin: wèi}
