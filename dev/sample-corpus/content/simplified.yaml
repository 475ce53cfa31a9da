characters:
  乾: 乾
  鴈: 雁
  暱: 昵
readings:
  乾 gān: 干
  徵 zhǐ: 徵
  於 wū: 於
phrases:
  乾肉: 干肉
  乾燥: 干燥
  風乾: 风干
  其音徵: 其音徵
  徵音: 徵音
