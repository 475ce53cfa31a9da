characters:
  乾: 乾
  暱: 昵
readings:
  乾 gān: 干
  徵 zhǐ: 徵
  於 wū: 於
phrases: {}
