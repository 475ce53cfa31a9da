section: shijing-zheng-feng
title: {zh: 大叔于田, en: Shu in the Great Hunt}
aliases: [襢裼暴虎, 執轡如組, Tai Shu Yu Tian]
translationSource: corpus/shijing/shijing079.txt
introduction:
  zh: 鋪寫一場圍獵：駕車、舉火、搏虎、射箭，直到收弓。《毛詩序》的傳統說法認為共叔段多才好勇，不義而得眾，詩意在諷刺莊公。首章在喝采中夾了一句勸誡，末章馬慢箭稀，從容收場；句末的「忌」是語助詞。
  en: 'A hunt is followed from the lighting of the fires to the casing of the bow. The Mao preface traditionally sees the dangerously popular Gongshu Duan. Amid the applause for a man who fights a tiger barehanded comes one anxious warning: do not make a habit of it.'
anthology: 叔駕著四匹馬衝進草澤，韁繩在他手裡像絲帶，兩邊的馬跑得像在跳舞。四面的火一齊點起，他竟脫去上衣，空手打倒一隻老虎，獻到國君面前。看的人又是佩服又是害怕，連喊下回可別這樣。火勢正旺時，他的馬慢了下來，箭也射得少了，蓋上箭筒，把弓收進袋裡。
corrections:
  - {segment: 007-21a.2, old: 大叔, new: 叔, reason: Intrusion from the title; stanzas 2 and 3 and the received text open with 叔于田.}
paragraphs:
  - first: 007-21a.2
    last: 007-22a.1
    opening: 叔于田乘
    lines:
      - {last: 007-21a.3, translation: 7-8}
      - {last: 007-21a.5, translation: 9-10}
      - {last: 007-21a.7, translation: 11-12}
      - {last: 007-21a.9, translation: 13-14}
      - {last: 007-22a.1, translation: 15-16}
    vernacular: 叔出去打獵，駕著四匹馬拉的車。手握韁繩像握著絲帶，兩旁的驂馬像在跳舞。叔在草澤裡，一排排獵火同時燒起。他赤膊空手打虎，獻到國君那裡。請叔不要習以為常，當心牠傷了你。
    readings:
      - {lemma: 乘, context: 乘馬, pinyin: shèng}
      - {lemma: 襢, pinyin: tǎn}
      - {lemma: 將, pinyin: qiāng}
      - {lemma: 女, pinyin: rǔ}
    variants:
      - lemma: 烈
        kind: textual
        text: 列
        witness: shi-kao
        note:
          zh: 《詩攷》據《文選》注引作「火列」，指持火的人排成行列；毛傳也把「烈」解作列。
          en: The Shikao cites 列, “in rows,” for the line of fires. Mao too explains 烈 in this sense.
      - lemma: 襢
        kind: textual
        text: 袒
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「袒」，即脫衣露出上身。
          en: The Shiwen records the familiar 袒, “to bare the upper body.”
  - first: 007-22a.2
    last: 007-22a.11
    opening: 叔于田乘
    lines:
      - {last: 007-22a.3, translation: 20-21}
      - {last: 007-22a.5, translation: 22-23}
      - {last: 007-22a.7, translation: 24-25}
      - {last: 007-22a.9, translation: 26-27}
      - {last: 007-22a.11, translation: 28-29}
    vernacular: 叔出去打獵，駕著四匹黃馬。中間的兩匹服馬昂首在前，兩旁的驂馬像雁行一樣跟隨。叔在草澤裡，一排排獵火同時揚起。叔擅長射箭啊，又精於駕車啊。時而縱馬，時而勒馬啊，時而放箭，時而追獸啊。
    readings:
      - {lemma: 行, pinyin: háng}
  - first: 007-23a.2
    last: 007-23a.11
    opening: 叔于田乘
    lines:
      - {last: 007-23a.3, translation: 33-34}
      - {last: 007-23a.5, translation: 35-36}
      - {last: 007-23a.7, translation: 37-38}
      - {last: 007-23a.9, translation: 39-40}
      - {last: 007-23a.11, translation: 41-42}
    vernacular: 叔出去打獵，駕著四匹黑白雜色的馬。中間的兩匹服馬齊頭並進，兩旁的驂馬像左右兩手。叔在草澤裡，一排排獵火燒得正旺。叔的馬慢下來了啊，叔的箭發得少了啊。他解下箭筒的蓋子啊，把弓收進弓袋啊。
    readings:
      - {lemma: 乘, context: 乘鴇, pinyin: shèng}
