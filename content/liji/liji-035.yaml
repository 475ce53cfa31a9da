section: liji-mourning
title: {zh: 奔喪, en: Hurrying to a Funeral}
aliases: [Ben Sang]
translationSource: corpus/liji/liji034.txt
introduction:
  zh: 身在外地而聽到親人的死訊，該怎樣趕回去？本篇按親疏遠近，分別規定趕上停殯、已經下葬、喪期已過，以及根本無法回去時的禮節。鄭玄認為它本是《儀禮》一類的逸禮，所以行文也像儀節單，一步一步，不厭重複。
  en: What should someone do who hears of a death while far from home? The rules vary with kinship and with whether he arrives before the burial, after it, or not at all. Zheng Xuan considered this a stray ritual manual, and it reads like one, step by repeated step.
anthology: 遠行在外的人聽到父母去世，先用哭聲回答報信的人，問明緣故，再哭一場，隨即動身。他天沒亮就上路，星星出來才歇腳，望見故國的邊境就一路哭著走。到了家，從西階上堂，跪在靈柩旁痛哭。要是回來晚了，親人已經下葬，就先到墳前去；即使喪期早過，也要在墳前束髮袒臂，把該哭的哭完。
paragraphs:
  - first: 035-1a.3
    last: 035-2a.13
    opening: 奔喪之禮
    translation: '4'
    vernacular: 奔喪的禮節：剛聽到親人的死訊，用哭來回答報喪的人，盡情地哭；問明死因，又盡情地哭。隨即上路，一天走一百里，夜裡不趕路。只有父母的喪事，清早星星還在就動身，晚上星星出來才住下。如果不能立刻動身，就穿好喪服以後再走。經過別的國家，每到國境就哭，盡哀才停。哭要避開市集和朝廷。望見本國的國境，就一路哭著走。
    variants:
      - lemma: 竟
        context: 至竟
        kind: loan
        text: 境
        note:
          zh: 「竟」通「境」，指國界；《釋文》注明讀作「境」。
          en: 竟 stands for 境, a state’s border, as the Shiwen’s reading shows.
      - lemma: 辟
        kind: loan
        text: 避
        note:
          zh: 「辟」通「避」，哭要避開市集和朝廷，以免驚動眾人。
          en: '辟 stands for 避: the mourner avoids wailing near a market or court, where it would alarm people.'
  - first: 035-2a.14
    last: 035-2a.35
    opening: 至於家入
    translation: '7'
    vernacular: 到了家，從門的左邊進去，從西階登堂，在殯的東邊面向西跪坐，盡情地哭；用麻束髮，袒露左臂，下堂到東邊就位，面向西哭，按禮數頓足；再到東牆的東邊穿好衣袖，繫上麻絰和絞成的麻帶。回到原位，拜謝賓客，頓足，送走賓客，再回原位；有後到的賓客，就向他下拜，頓足、送客都和先前一樣。眾兄弟和族中兄弟都走出殯宮的門，出了門就停止哭；關上門，贊禮的人請奔喪的人到守喪的住處去。
    readings:
      - {lemma: 相, pinyin: xiàng}
  - first: 035-2a.36
    last: 035-3a.1
    opening: 於又哭括
    translation: '10'
    vernacular: 第二天早上再哭時，仍用麻束髮，袒露左臂，頓足；第三天早上哭時，還是束髮、袒臂、頓足。過了這三天，穿上正式的喪服，拜謝賓客、送走賓客都和先前一樣。
  - first: 035-3a.2
    last: 035-3a.3
    opening: 奔喪者非
    translation: '13'
    vernacular: 奔喪的人如果不是喪主，就由喪主替他拜謝賓客、送走賓客。
    readings:
      - {lemma: 為, pinyin: wèi}
  - first: 035-3a.4
    last: 035-4a.1
    opening: 奔喪者自
    translation: '16'
    vernacular: 奔喪的人服齊衰以下的，從門的左邊進去，在庭院中央面向北，盡情地哭；到東牆的東邊束上喪巾，繫上麻帶，就位後袒露左臂，和喪主一起哭，頓足。第二天、第三天哭時，都束喪巾、袒左臂；有賓客來，就由喪主拜謝、送客。家中的男女等候他時，都站在早晚哭奠的位置上，不作改變。
    readings:
      - {lemma: 免, context: 免麻, pinyin: wèn}
      - {lemma: 免, context: 免袒, pinyin: wèn}
  - first: 035-4a.2
    last: 035-5a.1
    opening: 奔母之喪
    translation: '19'
    vernacular: 奔母親的喪，面向西盡情地哭，用麻束髮，袒露左臂，下堂到東邊就位，面向西哭，頓足；到東牆的東邊穿好衣袖，換上喪巾，繫上麻絰；拜謝賓客、送走賓客，都和奔父喪的禮節一樣，只是第二天再哭時，不再用麻束髮。
    readings:
      - {lemma: 免, pinyin: wèn}
  - first: 035-5a.2
    last: 035-6a.1
    opening: 婦人奔喪
    translation: '22'
    vernacular: 婦人奔喪，從東邊的側階登堂，在殯的東邊面向西跪坐，盡情地哭；到東邊梳起喪髻，然後就位，和喪主輪流頓足。
    readings:
      - {lemma: 拾, pinyin: jié}
  - first: 035-6a.2
    last: 035-6a.39
    opening: 奔喪者不
    translation: '25'
    vernacular: 奔喪的人沒有趕上停殯，就先到墓地去，面向北跪坐，盡情地哭。在家代為主喪的人等候他，在墓的左邊就位，婦人在墓的右邊；奔喪的人頓足，盡哀，用麻束髮，到東邊站上喪主的位置，繫上麻絰和絞帶，邊哭邊頓足，拜謝賓客，回到原位，再頓足，贊禮的人宣告墓地的事完畢。於是戴上冠回家，從門的左邊進去，面向北，盡情地哭，束髮，袒臂，頓足，到東邊就位，拜謝賓客，頓足。賓客出去，喪主拜送；有後到的賓客，就向他下拜，頓足、送客和先前一樣。眾兄弟和族中兄弟都走出門，出了門就停止哭，贊禮的人請他到守喪的住處去。第二天再哭時，束髮，頓足；第三天哭時，還是束髮、頓足。過了三天穿上正式的喪服，到第五次哭過，贊禮的人宣告奔喪的禮節完畢。
    readings:
      - {lemma: 相, context: 踊相, pinyin: xiàng}
      - {lemma: 相, context: 止相, pinyin: xiàng}
      - {lemma: 相, context: 哭相, pinyin: xiàng}
  - first: 035-6a.40
    last: 035-7a.1
    opening: 為母所以
    translation: '28'
    vernacular: 為母親奔喪和為父親不同的地方，是只用麻束髮一次，其餘的時候都束喪巾，直到禮畢；別的都和奔父喪的禮節一樣。
    readings:
      - {lemma: 為, pinyin: wèi}
      - {lemma: 免, pinyin: wèn}
  - first: 035-7a.2
    last: 035-8a.1
    opening: 齊衰以下
    translation: '31'
    vernacular: 服齊衰以下的人奔喪，沒有趕上停殯：先到墓地去，面向西盡情地哭，到東邊束上喪巾，繫上麻帶，就位，和喪主一起哭，頓足，然後穿好衣袖。有賓客來，就由喪主拜謝、送客；有後到的賓客，也像先前一樣拜謝。贊禮的人宣告墓地的事完畢。於是戴上冠回家，從門的左邊進去，面向北，盡情地哭，束喪巾，袒左臂，頓足，到東邊就位，喪主拜謝賓客，他就頓足；賓客出去，喪主拜送。第二天再哭時，束喪巾，袒臂，頓足；第三天哭時，還是束喪巾、袒臂、頓足。過了三天穿上正式的喪服，到第五次哭過，贊禮的人宣告禮節完畢。
    readings:
      - {lemma: 免, context: 免麻, pinyin: wèn}
      - {lemma: 相, context: 初相, pinyin: xiàng}
      - {lemma: 免, context: 哀免袒, pinyin: wèn}
      - {lemma: 免, context: 哭免, pinyin: wèn}
      - {lemma: 免, context: 猶免, pinyin: wèn}
      - {lemma: 相, context: 哭相, pinyin: xiàng}
  - first: 035-8a.2
    last: 035-9a.1
    opening: 聞喪不得
    translation: '34'
    vernacular: 聽到父母的死訊而不能奔喪，就盡情地哭；問明死因，又盡情地哭。於是在當地設立哭位，用麻束髮，袒露左臂，頓足，然後穿好衣袖，繫上麻絰和絞帶，就位，拜謝賓客，回到原位頓足。賓客出去，喪主在門外拜送，再回原位；如果有後到的賓客，就向他下拜，頓足，送客和先前一樣。第二天再哭時，束髮、袒臂、頓足；第三天哭時，還是束髮、袒臂、頓足；過了三天穿上正式的喪服，到第五次哭時，拜謝賓客、送走賓客都和先前一樣。
  - first: 035-9a.2
    last: 035-10a.1
    opening: 若除喪而
    translation: '37'
    vernacular: 如果喪期過了才回家，就到墓地去，哭，頓足，到東邊用麻束髮，袒露左臂，繫上麻絰，拜謝賓客，頓足，送走賓客，回到原位，又盡情地哭，隨即除去喪服，回到家裡就不再哭。在家代為主喪的人接待他時，不改換平常的衣服，陪他一起哭，但不頓足。
  - first: 035-10a.2
    last: 035-11a.1
    opening: 自齊衰以
    translation: '40'
    vernacular: 服齊衰以下的人遇到這種情形，不同的地方只是束喪巾、繫麻帶，不用麻束髮。
    readings:
      - {lemma: 免, pinyin: wèn}
  - first: 035-11a.2
    last: 035-11a.19
    opening: 凡為位非
    translation: '43'
    vernacular: 凡是在外地設立哭位，不是父母的喪事，而是齊衰以下的，都先就位，盡情地哭，再到東邊束上喪巾，繫上麻絰，回來就位，袒露左臂，頓足，穿好衣袖，拜謝賓客，回到原位，邊哭邊頓足，送走賓客，再回原位，贊禮的人請他到守喪的住處去。三天之內哭五次，結束後，主人出門送客；眾兄弟和族中兄弟都走出門，停止哭。贊禮的人宣告禮節完畢。穿上正式的喪服以後，有賓客來也要拜謝。
    readings:
      - {lemma: 免, pinyin: wèn}
      - {lemma: 相, context: 位相, pinyin: xiàng}
      - {lemma: 相, context: 止相, pinyin: xiàng}
  - first: 035-11a.20
    last: 035-12a.1
    opening: 若所為位
    translation: '46'
    vernacular: 如果設立哭位的地方離喪家很遠，就穿好正式的喪服再前往。
  - first: 035-12a.2
    last: 035-13a.1
    opening: 齊衰望鄉
    translation: '49'
    vernacular: 奔喪的人，服齊衰的，望見家鄉就哭；服大功的，望見家門就哭；服小功的，到了門口才哭；服緦麻的，站到哭位上才哭。
  - first: 035-13a.2
    last: 035-13a.6
    opening: 哭父之黨
    translation: '52'
    vernacular: 聽到沒有喪服關係的人的死訊，父親的族人，在祖廟裡哭；母親和妻子的族人，在寢室裡哭；老師，在廟門外哭；朋友，在寢門外哭；一般相識的人，在郊野張起帷幕來哭。
  - first: 035-13a.7
    last: 035-13a.7
    opening: 凡為位不
    translation: '55'
    vernacular: 凡是在外地設立哭位，都不陳設祭奠的物品。
  - first: 035-13a.8
    last: 035-13a.11
    opening: 哭天子九
    translation: '58'
    vernacular: 在外地哭天子要哭九次，哭諸侯七次，哭卿大夫五次，哭士三次。
  - first: 035-13a.12
    last: 035-13a.13
    opening: 大夫哭諸
    translation: '61'
    vernacular: 大夫在外地哭他舊日的國君，不敢以喪主的身分拜謝賓客。
  - first: 035-13a.14
    last: 035-13a.16
    opening: 諸臣在他
    translation: '64'
    vernacular: 眾臣出使在別國，設立哭位哭自己的國君，也不敢以喪主的身分拜謝賓客。
  - first: 035-13a.17
    last: 035-13a.18
    opening: 與諸侯為
    translation: '67'
    vernacular: 和諸侯是同族兄弟而身在別國的人，也設立哭位來哭他。
  - first: 035-14a.1
    last: 035-14a.1
    opening: 凡為位者
    translation: '70'
    vernacular: 凡是在外地設立哭位的，只在初聞死訊時袒露左臂一次。
  - first: 035-14a.2
    last: 035-14a.5
    opening: 所識者弔
    translation: '73'
    vernacular: 相識的人在葬後來弔唁，先到喪家去哭，然後到墓地去，兩處都要為死者頓足，跟著喪主面向北頓足。
    readings:
      - {lemma: 為, pinyin: wèi}
  - first: 035-14a.6
    last: 035-15a.1
    opening: 凡喪父在
    translation: '76'
    vernacular: 凡是家中有喪事，父親在世，就由父親主喪；父親去世了，兄弟即使同住，也各自主持自己妻兒的喪事。和死者的親疏相同，就由年長的主喪；親疏不同，就由關係最親的主喪。
  - first: 035-15a.2
    last: 035-16a.1
    opening: 聞遠兄弟
    translation: '79'
    vernacular: 聽到遠房兄弟的死訊，如果是喪期過了才聽到的，仍要束喪巾，袒露左臂，頓足；拜謝賓客時則用左手在上的吉拜。
    readings:
      - {lemma: 免, pinyin: wèn}
  - first: 035-16a.2
    last: 035-17a.1
    opening: 無服而為
    translation: '82'
    vernacular: 沒有喪服卻要設立哭位的，只有嫂子和小叔之間，以及因出嫁而降到沒有喪服的婦人，都要加上麻絰。
  - first: 035-17a.2
    last: 035-17a.8
    opening: 凡奔喪有
    translation: '85'
    vernacular: 凡是奔喪的人正在行禮，有大夫來弔唁，就袒著左臂去拜謝他，頓足之後才穿好衣袖；如果來的是士，就先穿好衣袖再去拜謝。
