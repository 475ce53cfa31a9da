<body>
  <div>
    <head>乾</head>
    <seg xml:id="zhouyi_tls_001-1">乾：元亨利貞。</seg>
    <seg xml:id="zhouyi_tls_001-2">初九：潛龍勿用。</seg>
    <seg xml:id="zhouyi_tls_001-3">九二：見龍在田，利見大人。</seg>
    <seg xml:id="zhouyi_tls_001-4">九三：君子終日乾乾，夕惕若，厲无咎。</seg>
    <seg xml:id="zhouyi_tls_001-5">九四：或躍在淵，无咎。</seg>
    <seg xml:id="zhouyi_tls_001-6">九五：飛龍在天，利見大人。</seg>
    <seg xml:id="zhouyi_tls_001-7">上九：亢龍有悔。</seg>
    <seg xml:id="zhouyi_tls_001-8">《象》曰：天行健，君子以自強不息。</seg>
  </div>
  <div>
    <head>坤</head>
    <seg xml:id="zhouyi_tls_002-1">《象》曰：地勢坤，君子以厚德載物。</seg>
    <seg xml:id="zhouyi_tls_002-2">初六：履霜，堅冰至。</seg>
  </div>
  <div>
    <head>噬嗑</head>
    <seg xml:id="zhouyi_tls_021-1">噬嗑：亨。利用獄。</seg>
    <seg xml:id="zhouyi_tls_021-2">六五：噬乾肉，得黃金。貞厲，无咎。</seg>
  </div>
  <div>
    <head>繫辭上</head>
    <seg xml:id="zhouyi_tls_065-1">一陰一陽之謂道。仁者見之謂之仁，知者見之謂之知，百姓日用而不知。</seg>
    <seg xml:id="zhouyi_tls_065-2">二人同心，其利斷金。同心之言，其臭如蘭。</seg>
  </div>
</body>
