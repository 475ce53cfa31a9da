section: liji-mourning
title: {zh: 間傳, en: Commentary on the Degrees of Grief, pinyin: jiàn zhuàn}
aliases: [Jian Zhuan]
translationSource: corpus/liji/liji037.txt
introduction:
  zh: 本篇說明五等喪服之間輕重的差別。哀痛從容貌、哭聲、言語、飲食、住處、衣服六個方面流露出來，關係越親，表現越重；隨著卒哭、小祥、大祥、禫祭，又一步步減輕。前半排比整齊，是了解五服制度的簡明綱要。
  en: 'Grief shows itself in six ways: face, wailing, speech, food, lodging and clothing. This chapter grades each by the five degrees of mourning, then traces how the restrictions ease as time passes. Its orderly first half is the clearest short guide to the system.'
anthology: 從一個人的樣子，就看得出他失去的是多親的人。死了父親，他臉色枯黑，哭起來一口氣像再也回不來，別人問話只應一聲，三天不吃東西，睡在草墊上。關係遠一層，哭聲就緩一些，話也多一些。哀痛又隨著時間慢慢減輕：滿一年，可以吃蔬果、睡席子；滿兩年，可以用醬醋、回寢室；最後才重新喝酒，睡回床上。
corrections:
  - {segment: 038-1a.117, old: 何？, new: 何, reason: 何為 is one interrogative; the question mark splits it.}
  - {segment: 038-1a.118, old: 也。, new: 也？, reason: The question ends after 易輕者也.}
translationCorrections:
  - {line: 13, old: not drink. prepared, new: not drink prepared, reason: Transcription error.}
paragraphs:
  - first: 038-1a.3
    last: 038-1a.11
    opening: 斬衰何以
    translation: '4'
    vernacular: 服斬衰為什麼要用結子的雌麻做絰帶？因為雌麻顏色粗黑難看，是用來把內心的哀痛表現在外面的。服斬衰的人臉色像雌麻一樣黧黑，服齊衰的人臉色像雄麻一樣蒼白，服大功的人神情呆滯，服小功、緦麻的人保持平常的容貌就可以了，這是哀痛表現在容貌體態上的差別。
    readings:
      - {lemma: 見, pinyin: xiàn}
  - first: 038-1a.12
    last: 038-1a.20
    opening: 斬衰之哭
    translation: '7'
    vernacular: 服斬衰的人哭起來，好像一口氣出去就回不來；服齊衰的人哭起來，好像氣出去了還能回來；服大功的人哭起來，一聲轉折三次，還帶著餘音；服小功、緦麻的人，有哀傷的樣子就可以了。這是哀痛表現在聲音上的差別。
    variants:
      - lemma: 偯
        kind: textual
        text: 㥋
        witness: jingdian-shiwen
        note:
          zh: 《釋文》指出《說文》作「㥋」，解作痛苦的聲音；這裡指哭聲的餘音。
          en: The Shiwen notes that the Shuowen writes 㥋, “a sound of pain”; here it is the trailing end of a wail.
  - first: 038-1a.21
    last: 038-1a.29
    opening: 斬衰唯而
    translation: '10'
    vernacular: 服斬衰的人，只應聲而不答話；服齊衰的人，只答話而不主動說話；服大功的人，可以說話而不議論；服小功、緦麻的人，可以議論而不談到娛樂的事。這是哀痛表現在言語上的差別。
    readings:
      - {lemma: 唯, pinyin: wěi}
      - {lemma: 樂, pinyin: lè}
  - first: 038-1a.30
    last: 038-1a.51
    opening: 斬衰三日
    translation: '13'
    vernacular: 服斬衰的，三天不吃東西；服齊衰的，兩天不吃；服大功的，三頓不吃；服小功、緦麻的，兩頓不吃；士參加了別人的入斂，就一頓不吃。所以父母的喪事，入殯以後才喝粥，早上一把米，傍晚一把米；齊衰的喪事，吃粗飯，喝清水，不吃蔬菜水果；大功的喪事，不吃醋和醬；小功、緦麻的喪事，不喝甜酒。這是哀痛表現在飲食上的差別。
    readings:
      - {lemma: 與, pinyin: yù}
      - {lemma: 朝, pinyin: zhāo}
      - {lemma: 莫, pinyin: mù}
  - first: 038-1a.52
    last: 038-1a.63
    opening: 父母之喪
    translation: '16'
    vernacular: 父母的喪事，虞祭、卒哭以後，可以吃粗飯，喝清水，但不吃蔬菜水果；滿一年舉行小祥祭，可以吃蔬菜水果；再滿一年舉行大祥祭，可以用醋和醬；隔一個月舉行禫祭，禫祭以後可以喝甜酒。開始喝酒的人，先喝甜酒。開始吃肉的人，先吃乾肉。
    readings:
      - {lemma: 期, context: 果期, pinyin: jī}
      - {lemma: 期, context: 又期, pinyin: jī}
  - first: 038-1a.64
    last: 038-1a.75
    opening: 父母之喪
    translation: '19'
    vernacular: 父母的喪事，住在靠牆搭的草棚裡，睡草墊，枕土塊，不解下首絰和腰帶；齊衰的喪事，住在不加塗飾的堊室裡，睡剪齊了邊而不收編的蒲席；大功的喪事，睡覺可以有席子；小功、緦麻的喪事，可以睡床。這是哀痛表現在住處上的差別。
    readings:
      - {lemma: 枕, pinyin: zhèn}
      - {lemma: 說, pinyin: tuō}
      - {lemma: 芐, pinyin: xià}
  - first: 038-1a.76
    last: 038-1a.86
    opening: 父母之喪
    translation: '22'
    vernacular: 父母的喪事，虞祭、卒哭以後，把草棚的簷用柱子撐高，修剪遮蔽的茅草，改睡剪齊了邊而不收編的蒲席；滿一年舉行小祥祭，搬進堊室，睡覺有席子；再滿一年舉行大祥祭，回到寢室居住；隔一個月舉行禫祭，禫祭以後才睡床。
    readings:
      - {lemma: 柱, pinyin: zhǔ, reason: {zh: 通「拄」, en: 'For 拄: to prop up'}}
      - {lemma: 芐, pinyin: xià}
      - {lemma: 期, context: 納期, pinyin: jī}
      - {lemma: 期, context: 又期, pinyin: jī}
  - first: 038-1a.87
    last: 038-1a.93
    opening: 斬衰三升
    translation: '25'
    vernacular: 斬衰用三升的麻布，齊衰用四升、五升、六升的，大功用七升、八升、九升的，小功用十升、十一升、十二升的，緦麻用十五升而抽去一半經線的；線經過加工，織成的布不再加工，就叫做緦。這是哀痛表現在衣服上的差別。
  - first: 038-1a.94
    last: 038-1a.116
    opening: 斬衰三升
    translation: '28'
    vernacular: 斬衰起初用三升的布，虞祭、卒哭以後，改穿六升的布，冠用七升的；為母親服的齊衰起初用四升的布，以後改穿七升的布，冠用八升的。這時除去麻帶，改用葛帶，葛帶由三重絞成。滿一年舉行小祥祭，戴練冠，中衣鑲淺紅色的邊，腰絰還不除去；男子先除去頭上的絰，婦人先除去腰間的帶。男子為什麼先除頭上的？婦人為什麼先除腰間的？因為男子以首絰為重，婦人以腰帶為重。除服時先除重的，因新喪而換服時只換輕的。再滿一年舉行大祥祭，戴白絹冠，穿白麻布的深衣。隔一個月舉行禫祭，禫祭以後戴黑經白緯的冠，各種飾物都可以佩帶了。
    readings:
      - {lemma: 為, context: 為母, pinyin: wèi}
      - {lemma: 重, context: 重期, pinyin: chóng}
      - {lemma: 期, context: 重期, pinyin: jī}
      - {lemma: 緣, pinyin: yuàn}
      - {lemma: 要, pinyin: yāo}
      - {lemma: 為, context: 子何為, pinyin: wèi}
      - {lemma: 為, context: 人何為, pinyin: wèi}
      - {lemma: 期, context: 又期, pinyin: jī}
  - first: 038-1a.117
    last: 038-3a.12
    opening: 易服者何
    translation: '31'
    vernacular: 因新喪而換服，為什麼只換輕的呢？服斬衰之喪，虞祭、卒哭以後，又遇到齊衰之喪，輕的部位換上新喪的麻，兼包前喪；重的部位單獨保留前喪的葛。小祥以後，又遇到大功之喪，就先頭上腰間都用麻，以後再都換成葛。服齊衰之喪，虞祭、卒哭以後，又遇到大功之喪，就麻和葛同時服用。斬衰改服後的葛，和齊衰初喪的麻粗細相同；齊衰的葛，和大功的麻相同；大功的葛，和小功的麻相同；小功的葛，和緦麻的麻相同；粗細相同，就可以同時服用。同時服用時，重的部位仍服前喪的葛，所以只換輕的部位。
    readings:
      - {lemma: 為, pinyin: wèi}
      - {lemma: 重, context: 重齊, pinyin: chóng}
