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
</body>
