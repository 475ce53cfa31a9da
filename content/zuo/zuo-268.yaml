section: zuo-zhao
title: {zh: 子產論政寬猛, en: Zichan on Leniency and Severity}
subtitle: {zh: 昭公二十年, en: 'Duke Zhao, year 20 (522 BCE)'}
aliases: [寬猛相濟, 古之遺愛, 水懦民翫, Zi Chan Lun Zheng Kuan Meng]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 子產臨終囑咐繼任的子太叔：火猛烈，人們躲著它，很少被燒死；水柔弱，人們戲弄它，反而多被淹死，所以施政從寬最難。太叔不忍用猛，終於釀成更大的殺戮。孔子由此總結出寬猛相濟，並含淚稱子產為「古之遺愛」。
  en: 'Dying, Zichan tells his successor that fire kills few because people fear it, while gentle water drowns many: leniency is the harder way to govern. The advice is ignored, and more blood is shed in the end. Confucius draws the lesson that each must temper the other, and weeps for Zichan.'
anthology: 子產病重時對子太叔說：只有德行很高的人才能用寬厚服人，其次不如嚴厲。火看著可怕，燒死的人很少；水看著柔弱，淹死的人卻多。太叔執政後不忍心嚴厲，結果盜賊四起，他只好出兵把他們全部殺掉，後悔沒有早聽子產的話。孔子得知子產去世，流著淚說：他的仁愛，是古人留下的風範啊。
corrections:
  - {segment: 010-497a.5, old: 雚, new: 萑, reason: sbck-zuo and siku-zuo agree on this reading.}
  - {segment: 010-497a.10, old: 雚, new: 萑, reason: sbck-zuo and siku-zuo agree on this reading.}
paragraphs:
  - first: 010-496a.2
    last: 010-498a.1
    opening: 鄭子產有
    vernacular: 鄭國的子產有病，對子太叔說：「我死了，您一定會執政。只有有德行的人才能用寬厚使百姓服從，其次就不如嚴厲。火猛烈，百姓望見就害怕，所以很少有人死在火裡；水柔弱，百姓親近而玩弄它，就有很多人死在水裡，所以寬厚很難。」他病了幾個月就去世了。太叔執政，不忍心嚴厲而施行寬政。鄭國盜賊多起來，在萑苻澤中劫掠行人。太叔後悔了，說：「我早聽他老人家的話，就不會到這個地步。」於是出動步兵攻打萑苻的盜賊，把他們全部殺死，盜賊才稍稍平息。
    english: Zichan of Zheng was ill and told Zitaishu, “When I die, you are sure to head the government. Only the virtuous can make the people submit by leniency. The next best thing is severity. Fire is fierce, and people fear it on sight, so few die in it. Water is soft and weak, and people grow familiar and play with it, so many die in it. That is why leniency is hard.” After several months of illness he died. When Taishu governed, he could not bear to be severe and was lenient. Robbers multiplied in Zheng and preyed on people in the Huanfu marshes. Taishu was sorry and said, “If I had followed the master’s advice sooner, it would not have come to this.” He raised foot soldiers, attacked the Huanfu robbers, and killed them all, and robbery abated somewhat.
    readings:
      - {lemma: 夫, context: 夫火, pinyin: fú}
      - {lemma: 少, pinyin: shǎo}
  - first: 010-498a.2
    last: 010-500a.1
    opening: 仲尼曰善
    vernacular: 孔子說：「好啊！政令寬厚，百姓就怠慢，怠慢了就用嚴厲來糾正。嚴厲了，百姓就受傷害，受了傷害就施以寬厚。用寬厚調劑嚴厲，用嚴厲調劑寬厚，政事因此和諧。《詩》說：『百姓也夠勞苦了，該讓他們稍得安康；加惠於這王畿，來安撫四方』，這是施以寬厚。『不要縱容詭詐盲從的人，來約束不良之徒；要制止掠奪殘暴的人，他們竟不怕嚴明的法度』，這是用嚴厲來糾正。『安撫遠方，親善近處，來安定我們的君王』，這是用和諧來使國家平定。又說：『不爭強，不急躁，不剛猛，不柔弱，施政從容寬和，各種福祿都來聚集』，這是和諧的極致。」到子產去世，孔子聽到消息，流著眼淚說：「他的仁愛，是古人留下的風範啊。」
    english: Confucius said, “Excellent! When government is lenient, the people grow slack; when they are slack, correct them with severity. When it is severe, the people are hurt; when they are hurt, treat them with leniency. Leniency tempers severity, and severity tempers leniency, and so government is harmonious. The Songs say, ‘The people are weary; let them have a little ease. Be kind to this central land, to give peace to the four quarters.’ That is treating them with leniency. ‘Do not indulge the wily and servile, so as to restrain the wicked. Stop the robbers and oppressors, who have no fear of the clear law.’ That is correcting them with severity. ‘Be gentle to the far and good to the near, to make our king secure.’ That is settling them with harmony. They also say, ‘Neither forceful nor hasty, neither hard nor soft, he spread his government with ease, and all blessings gathered.’ That is the perfection of harmony.” When Zichan died and Confucius heard of it, he wept and said, “His was a love handed down from the ancients.”
    readings:
      - {lemma: 從, pinyin: zòng}
    variants:
      - lemma: 毋從
        kind: textual
        text: 無從
        witness: jingdian-shiwen
        note:
          zh: 《釋文》所據本作「無從」，並記別本作「毋」，都是禁止之詞。
          en: The Shiwen’s own text has 無, noting 毋 in other copies; both mean “do not.”
      - lemma: 布
        kind: textual
        text: 敷
        witness: shijing-304
        note:
          zh: 今本《詩經·長發》作「敷政優優」，「敷」「布」音近義同。
          en: The received Song has 敷, close in sound to 布 and the same in sense, “to spread.”
    famousLines:
      - {lemma: 寬以濟猛猛以濟寬政是以和, english: 'Leniency tempers severity, and severity tempers leniency, and so government is harmonious.'}
