# Overrides of OpenCC's Traditional-to-Simplified conversion. Each group overrides the one before it.

# Everywhere.
characters:
  # OpenCC would merge these with a different word.
  乾: 乾
  蒐: 蒐
  蘋: 蘋
  旂: 旂
  # Variant forms that OpenCC leaves unchanged.
  鬭: 斗
  徧: 遍
  壻: 婿
  鴈: 雁
  煖: 暖
  犂: 犁
  暱: 昵
  緜: 绵
  闚: 窥
  姪: 侄
  衞: 卫
  涖: 莅
  澣: 浣
  斲: 斫
  缾: 瓶
  燿: 耀
  勦: 剿

# In classical text, where the character has this reading.
readings:
  乾 gān: 干
  徵 zhǐ: 徵
  於 wū: 於
  沈 chén: 沉
  彊 qiáng: 强
  彊 qiǎng: 强

# Everywhere. A longer phrase overrides a shorter one.
phrases:
  # Names.
  乾侯: 乾侯
  乾谿: 乾溪
  乾時: 乾时
  乾祭: 乾祭
  乾昔: 乾昔
  於菟: 於菟
  # 乾 as "dry".
  乾肉: 干肉
  乾胏: 干胏
  乾餱: 干糇
  乾糧: 干粮
  乾燥: 干燥
  乾旱: 干旱
  乾涸: 干涸
  乾枯: 干枯
  乾淨: 干净
  乾乾淨淨: 干干净净
  乾脆: 干脆
  乾杯: 干杯
  乾果: 干果
  乾魚: 干鱼
  乾菜: 干菜
  乾草: 干草
  乾柴: 干柴
  乾飯: 干饭
  乾豆: 干豆
  乾肝: 干肝
  乾梅: 干梅
  乾薑: 干姜
  乾透: 干透
  乾了: 干了
  乾裂: 干裂
  乾癟: 干瘪
  乾渴: 干渴
  乾硬: 干硬
  乾濕: 干湿
  乾縮: 干缩
  放乾: 放干
  榨乾: 榨干
  流乾: 流干
  吹乾: 吹干
  肉乾: 肉干
  魚乾: 鱼干
  曬乾: 晒干
  晒乾: 晒干
  晾乾: 晾干
  風乾: 风干
  烘乾: 烘干
  烤乾: 烤干
  擦乾: 擦干
  喝乾: 喝干
  枯乾: 枯干
  未乾: 未干
  沒乾: 没干
  不乾: 不干
  中乾: 中干
  桃乾: 桃干
  梅乾: 梅干
  吃乾: 吃干
  吸乾: 吸干
  拭乾: 拭干
  # 徵 as a note of the scale.
  其音徵: 其音徵
  徵音: 徵音
  徵聲: 徵声
  徵調式: 徵调式
  角、徵: 角、徵
  徵、角: 徵、角
  # 於 as an exclamation.
  於乎: 於乎
  於戲: 於戏
  # 脩 as dried meat.
  束脩: 束脩
  腶脩: 腶脩
  段脩: 段脩
  # 著 as a particle, where OpenCC joins it to the next character instead.
  穿著: 穿着
  戴著: 戴着
  帶著: 带着
  活著: 活着
  附著: 附着
  拿著: 拿着
  捧著: 捧着
  圍著: 围着
  連著: 连着
  包著: 包着
  合著: 合着
  盼著: 盼着
  跟著: 跟着
  垂著: 垂着
  繫著: 系着
  # Others.
  扞格: 扞格
  蒐集: 搜集
  「著」: 「著」
  《著》: 《著》
