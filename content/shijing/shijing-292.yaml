section: shijing-zhou-song
title: {zh: 絲衣, en: The Silk Robe}
aliases: [Si Yi]
translationSource: corpus/shijing/shijing297.txt
introduction:
  zh: 《毛詩序》的傳統說法是「繹賓尸」，即正祭次日再祭，並設宴款待扮作神靈的尸；序中又引高子之說，認為是祭靈星的尸。詩隨著助祭者的腳步，由堂上到門邊，由羊牛到鼎器，最後寫飲酒時的安靜有禮。
  en: The Mao preface traditionally places this on the day after a sacrifice, when the impersonator of the dead was feasted; it also cites a view linking it to a star cult. We follow an officer inspecting animals and cauldrons, then see a company that drinks without growing loud.
anthology: 祭祀的第二天，一位助祭的士人穿上潔白的絲衣，端端正正戴好禮帽。他從堂上走到門邊，看過了羊，又去看牛，大鼎小鼎也一一察看，確定樣樣乾淨齊備。宴飲開始，彎彎的角杯擺在席上，酒味柔和甘美。滿座沒有人喧嘩，也沒有人傲慢，這樣的恭敬，正該得到長壽的福氣。
corrections:
  - {segment: 028-27a.2, old: 紑。, new: 紑，, reason: Verse punctuation.}
paragraphs:
  - first: 028-27a.2
    last: 028-28a.1
    opening: 絲衣其紑
    lines:
      - {last: 028-27a.3, translation: 8-9}
      - {last: 028-27a.6, translation: 10-12}
      - {last: 028-27a.8, translation: 13-14}
      - {last: 028-28a.1, translation: 15-16}
    vernacular: 絲製的祭服潔白鮮明，頭戴禮帽，神態恭順。從堂上走到門邊的臺基，從羊看到牛，又察看大鼎和小鼎。犀角酒杯彎彎的，美酒味道柔和。沒有人喧嘩，沒有人傲慢，因而得到長壽的福氣。
    readings:
      - {lemma: 敖, pinyin: ào}
    variants:
      - lemma: 載
        kind: textual
        text: 戴
        witness: shi-kao
        note:
          zh: 《詩攷》據《爾雅》注錄作「戴弁」，直接寫出「載」在此作頭戴解。
          en: The Shikao cites 戴 from the Erya commentary, spelling out that 載 here means “to wear on the head.”
      - lemma: 吳
        kind: textual
        text: 㕦
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記《說文》作「㕦」，意為大聲說話；何承天認為「吳」是誤字。
          en: The Shiwen notes 㕦, “to talk loudly,” in the Shuowen. He Chengtian held that 吳 was a mistake for it.
      - lemma: 敖
        kind: textual
        text: 傲
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「傲」，可知「敖」指傲慢，不是遨遊。
          en: The Shiwen records 傲 in another copy, so 敖 means “arrogant” here, not “to roam.”
