<body>
  <div>
    <head>堯典</head>
    <seg xml:id="shujing_tls_001-1">曰若稽古帝堯，曰放勳。欽明文思安安，允恭克讓，光被四表，格于上下。</seg>
    <seg xml:id="shujing_tls_001-2">克明俊德，以親九族。九族既睦，平章百姓。百姓昭明，協和萬邦。黎民於變時雍。</seg>
  </div>
  <div>
    <head>大禹謨</head>
    <seg xml:id="shujing_tls_003-1">人心惟危，道心惟微，惟精惟一，允執厥中。</seg>
    <seg xml:id="shujing_tls_003-2">滿招損，謙受益，時乃天道。</seg>
  </div>
  <div>
    <head>皋陶謨</head>
    <seg xml:id="shujing_tls_004-1">皋陶曰：「都！在知人，在安民。」</seg>
    <seg xml:id="shujing_tls_004-2">天聰明，自我民聰明。天明畏，自我民明威。</seg>
  </div>
  <div>
    <head>禹貢</head>
    <seg xml:id="shujing_tls_006-1">導河積石，至于龍門，南至于華陰，東至于厎柱，又東至于孟津。</seg>
  </div>
  <div>
    <head>說命上</head>
    <seg xml:id="shujing_tls_021-1">說復于王曰：「惟木從繩則正，后從諫則聖。」</seg>
  </div>
</body>
