- head: 君子
  reading: jūn zǐ
  zh: 貴族男子；有德的人；女子對丈夫或情人的稱呼。
  en: A nobleman; a person of virtue; a woman’s word for her husband or lover.
  usage:
  - {passage: shijing-001, lemma: 君子好逑}
  - {passage: zhouyi-001, lemma: 君子以自強}
  - {passage: shijing-090, lemma: 既見君子}
- head: 君
  reading: jūn
  zh: 國君；對人的尊稱。
  en: A ruler; a respectful “you”.
  usage:
  - {passage: zuo-001, lemma: 君將不堪}
- head: 窈窕
  reading: yǎo tiǎo
  zh: 文靜而美好。
  en: Graceful and demure.
  usage:
  - {passage: shijing-001, lemma: 窈窕淑女}
- head: 雎鳩
  reading: jū jiū
  zh: 一種水鳥，舊說即魚鷹。
  en: A water bird, traditionally the osprey.
  usage:
  - {passage: shijing-001, lemma: 關關雎鳩}
- head: 逑
  reading: qiú
  zh: 配偶。
  en: A mate.
  usage:
  - {passage: shijing-001, lemma: 君子好逑}
- head: 河
  reading: hé
  zh: 黃河。
  en: The Yellow River.
  usage:
  - {passage: shijing-001, lemma: 在河之洲}
  - {passage: shijing-061, lemma: 誰謂河廣}
  - {passage: shujing-006, lemma: 導河積石}
- head: 芼
  reading: mào
  zh: 挑選、擇取。
  en: To pick out.
  usage:
  - {passage: shijing-001, lemma: 左右芼之}
- head: 之
  reading: zhī
  zh: 的；代詞，他、她、它；這個。
  en: Of; him, her or it; this.
  usage:
  - {passage: shijing-001, lemma: 在河之洲}
  - {passage: shijing-001, lemma: 寤寐求之}
  - {passage: shijing-006, lemma: 之子于歸}
- head: 樂
  reading: lè
  zh: 快樂；使人快樂。
  en: Joy; to delight.
  usage:
  - {passage: shijing-001, lemma: 鐘鼓樂之}
  - {passage: zuo-001, lemma: 其樂也融融}
- head: 樂
  reading: yuè
  zh: 音樂。
  en: Music.
  usage:
  - {passage: liji-020, lemma: 樂者}
- head: 見
  reading: jiàn
  zh: 看見；會見。
  en: To see; to meet.
  usage:
  - {passage: shijing-090, lemma: 既見君子}
  - {passage: zhouyi-001, lemma: 利見大人}
- head: 見
  reading: xiàn
  zh: 同「現」，出現。
  en: 'For 現: to appear.'
  usage:
  - {passage: zhouyi-001, lemma: 見龍在田}
- head: 乾
  reading: qián
  zh: 卦名，象徵天與剛健。
  en: 'The first hexagram: heaven and strength.'
  usage:
  - {passage: zhouyi-001, lemma: 乾元亨}
- head: 乾
  reading: gān
  zh: 乾燥的。
  en: Dried.
  usage:
  - {passage: zhouyi-021, lemma: 噬乾肉}
- head: 仁
  reading: rén
  zh: 愛人之德，儒家最重視的德行。
  en: Humaneness, the chief Confucian virtue.
  usage:
  - {passage: liji-032, lemma: 仁者人也}
  - {passage: zhouyi-065, lemma: 謂之仁}
- head: 道
  reading: dào
  zh: 道路；道理、法則。
  en: A road; the Way.
  usage:
  - {passage: shijing-129, lemma: 道阻且長}
  - {passage: liji-043, lemma: 大學之道}
- head: 德
  reading: dé
  zh: 德行；心意。
  en: Virtue; disposition.
  usage:
  - {passage: liji-043, lemma: 在明明德}
  - {passage: shijing-058, lemma: 二三其德}
- head: 湯湯
  reading: shāng shāng
  zh: 水勢盛大的樣子。
  en: 'Of water: high and surging.'
  usage:
  - {passage: shijing-058, lemma: 淇水湯湯}
- head: 蒹葭
  reading: jiān jiā
  zh: 蘆葦。
  en: Reeds.
  usage:
  - {passage: shijing-129, lemma: 蒹葭蒼蒼}
- head: 衿
  reading: jīn
  zh: 衣領。
  en: A collar.
  usage:
  - {passage: shijing-091, lemma: 青青子衿}
- head: 克
  reading: kè
  zh: 能夠；戰勝。
  en: To be able; to defeat.
  usage:
  - {passage: shujing-001, lemma: 克明俊德}
  - {passage: zuo-001, lemma: 鄭伯克段}
- head: 曰
  reading: yuē
  zh: 說；叫作。
  en: To say; to be called.
  usage:
  - {passage: zuo-001, lemma: 祭仲曰}
  - {passage: shujing-001, lemma: 曰放勳}
