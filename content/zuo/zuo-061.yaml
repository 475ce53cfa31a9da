section: zuo-zhuang
title: {zh: 新作延廄, en: The Yan Stables Are Rebuilt}
subtitle: {zh: 莊公二十九年, en: 'Duke Zhuang, year 29 (665 BCE)'}
aliases: [伐侵襲之別, Xin Zuo Yan Jiu]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 短短一年，傳文一連給出四條「凡例」：馬何時放牧入廄，「伐」「侵」「襲」有何分別，什麼才算值得記載的災，土木工程該在何時進行。最後一條全憑星象定工期，可以看到古人怎樣把天文、農時和政令連在一起。
  en: 'In one short year the commentary gives four general rules: when horses go out and come in, how an attack differs from an invasion and a surprise attack, when a pest is recorded, and when to build. The last sets the work schedule by the stars, tying together sky, farming and government.'
anthology: 古人動工築城，要先抬頭看天。秋末清晨，蒼龍星出現在東方，農活做完了，就通知大家準備；大火星出現，把工具運到工地；黃昏時營室星到了正南方，便豎起夾板開始夯土；一到冬至，必須收工。魯國這年冬天修了兩座城，正合時節；春天翻蓋馬廄，馬剛要出去吃草，就不是時候了。
paragraphs:
  - first: 003-332a.2
    last: 003-336a.2
    opening: 二十有九
    kind: annals
    vernacular: 二十九年春季，新修延廄。夏季，鄭國人侵襲許國。秋季，出現蜚蟲。冬季十二月，紀國的叔姬去世。在諸邑和防邑築城。
    english: In the twenty-ninth year, in spring, we renewed the Yan stables. In summer, the men of Zheng invaded Xu. In autumn, there were fei insects. In winter, in the twelfth month, Shu Ji of Ji died. We walled Zhu and Fang.
  - first: 003-338a.2
    last: 003-343a.1
    opening: 二十九年
    vernacular: 二十九年春季，新建延廄，記下來是因為不合時令。凡是馬，春分時放出去，秋分時收進廄。夏季，鄭國人侵襲許國。凡是出兵，有鐘鼓的叫「伐」，沒有的叫「侵」，輕裝突擊的叫「襲」。秋季，出現蜚蟲，造成了災害。凡是事物，不成災就不記載。冬季十二月，在諸邑和防邑築城，記下來是因為合乎時令。凡是土木工程，蒼龍星出現而農事完畢，就要作好準備；大火星出現，就把用具運到工地；營室星黃昏時在正南方，就立板築牆；冬至時完工。樊皮背叛了周王。
    english: In the twenty-ninth year, in spring, the Yan stables were rebuilt; it is recorded because it was unseasonable. As a rule, horses go out at the spring equinox and come in at the autumn equinox. In summer, the men of Zheng invaded Xu. A campaign with bells and drums is called an attack, one without them an invasion, and one with light forces a surprise attack. In autumn, there were fei insects, which caused a disaster. Creatures that cause no disaster are not recorded. In winter, in the twelfth month, we walled Zhu and Fang; it is recorded as timely. For earthworks, when the Dragon appears and farm work ends, give notice of the task; when the Fire Star appears, bring the tools; when the Water Star culminates at dusk, set up the frames; and finish at the solstice. Fan Pi rebelled against the king.
    readings:
      - {lemma: 見, context: 龍見, pinyin: xiàn}
      - {lemma: 見, context: 火見, pinyin: xiàn}
    variants:
      - lemma: 鍾
        kind: loan
        text: 鐘
        note:
          zh: 「鍾」本是酒器，古書常借來寫樂器的「鐘」。
          en: 鍾, properly a wine vessel, is often borrowed for 鐘, “bell.”
