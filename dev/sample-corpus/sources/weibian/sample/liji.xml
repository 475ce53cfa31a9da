<body>
  <div>
    <head>曲禮上</head>
    <seg xml:id="liji_tls_001-1">敖不可長，欲不可從，志不可滿，樂不可極。</seg>
    <seg xml:id="liji_tls_001-2">禮尚往來。往而不來，非禮也；來而不往，亦非禮也。</seg>
  </div>
  <div>
    <head>月令</head>
    <seg xml:id="liji_tls_006-1">東風解凍，蟄蟲始振，魚上冰，獺祭魚，鴻雁來。</seg>
    <seg xml:id="liji_tls_006-2">其蟲羽，其音徵，律中中呂。</seg>
    <seg xml:id="liji_tls_006-3">涼風至，白露降，寒蟬鳴。</seg>
  </div>
  <div>
    <head>禮運·大同</head>
    <seg xml:id="liji_tls_009-1">大道之行也，天下為公。選賢與能，講信脩睦。故人不獨親其親，不獨子其子，使老有所終，壯有所用，幼有所長，矜寡孤獨廢疾者皆有所養。</seg>
  </div>
  <div>
    <head>學記</head>
    <seg xml:id="liji_tls_019-1">玉不琢，不成器；人不學，不知道。</seg>
    <seg xml:id="liji_tls_019-2">雖有嘉肴，弗食，不知其旨也；雖有至道，弗學，不知其善也。是故學然後知不足，教然後知困。知不足，然後能自反也；知困，然後能自強也。故曰：教學相長也。</seg>
  </div>
  <div>
    <head>樂記</head>
    <seg xml:id="liji_tls_020-1">凡音之起，由人心生也。人心之動，物使之然也。感於物而動，故形於聲。</seg>
    <seg xml:id="liji_tls_020-2">樂者，天地之和也；禮者，天地之序也。</seg>
  </div>
  <div>
    <head>中庸</head>
    <seg xml:id="liji_tls_032-1">仁者人也，親親為大。義者宜也，尊賢為大。</seg>
    <seg xml:id="liji_tls_032-2">子曰：「好學近乎知，力行近乎仁，知恥近乎勇。」</seg>
  </div>
  <div>
    <head>大學</head>
    <seg xml:id="liji_tls_043-1">大學之道，在明明德，在親民，在止於至善。知止而后有定，定而后能靜，靜而后能安，安而后能慮，慮而后能得。</seg>
    <seg xml:id="liji_tls_043-2">《詩》云：「瞻彼淇澳，菉竹猗猗。有斐君子，如切如磋，如琢如磨。」如切如磋者，道學也。如琢如磨者，自修也。</seg>
  </div>
</body>
