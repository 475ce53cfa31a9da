<body>
  <div>
    <head>關雎</head>
    <seg xml:id="shijing_tls_001-1">關關雎鳩，在河之洲。</seg>
    <seg xml:id="shijing_tls_001-2">窈窕淑女，君子好逑。</seg>
    <seg xml:id="shijing_tls_001-3">參差荇菜，左右流之。</seg>
    <seg xml:id="shijing_tls_001-4">窈窕淑女，寤寐求之。</seg>
    <seg xml:id="shijing_tls_001-5">求之不得，寤寐思服。</seg>
    <seg xml:id="shijing_tls_001-6">悠哉悠哉，輾轉反側。</seg>
    <seg xml:id="shijing_tls_001-7">參差荇菜，左右采之。</seg>
    <seg xml:id="shijing_tls_001-8">窈窕淑女，琴瑟友之。</seg>
    <seg xml:id="shijing_tls_001-9">參差荇菜，左右芼之。</seg>
    <seg xml:id="shijing_tls_001-10">窈窕淑女，鐘鼓樂之。</seg>
  </div>
  <div>
    <head>桃夭</head>
    <seg xml:id="shijing_tls_006-1">桃之夭夭，灼灼其華。</seg>
    <seg xml:id="shijing_tls_006-2">之子于歸，宜其室家。</seg>
    <seg xml:id="shijing_tls_006-3">桃之夭夭，有蕡其實。</seg>
    <seg xml:id="shijing_tls_006-4">之子于歸，宜其家室。</seg>
  </div>
  <div>
    <head>淇奧</head>
    <seg xml:id="shijing_tls_055-1">瞻彼淇奧，綠竹猗猗。</seg>
    <seg xml:id="shijing_tls_055-2">有匪君子，如切如磋，如琢如磨。</seg>
  </div>
  <div>
    <head>氓</head>
    <seg xml:id="shijing_tls_058-1">桑之落矣，其黃而隕。</seg>
    <seg xml:id="shijing_tls_058-2">自我徂爾，三歲食貧。</seg>
    <seg xml:id="shijing_tls_058-3">淇水湯湯，漸車帷裳。</seg>
    <seg xml:id="shijing_tls_058-4">女也不爽，士貳其行。</seg>
    <seg xml:id="shijing_tls_058-5">士也罔極，二三其德。</seg>
  </div>
  <div>
    <head>河廣</head>
    <seg xml:id="shijing_tls_061-1">誰謂河廣？一葦杭之。</seg>
    <seg xml:id="shijing_tls_061-2">誰謂宋遠？跂予望之。</seg>
  </div>
  <div>
    <head>揚之水</head>
    <seg xml:id="shijing_tls_068-1">揚之水，不流束薪。</seg>
    <seg xml:id="shijing_tls_068-2">彼其之子，不與我戍申。</seg>
    <seg xml:id="shijing_tls_068-3">懷哉懷哉！曷月予還歸哉？</seg>
  </div>
  <div>
    <head>將仲子</head>
    <seg xml:id="shijing_tls_076-1">將仲子兮，無踰我里，無折我樹杞。</seg>
    <seg xml:id="shijing_tls_076-2">豈敢愛之？畏我父母。</seg>
    <seg xml:id="shijing_tls_076-3">仲可懷也，父母之言，亦可畏也。</seg>
  </div>
  <div>
    <head>風雨</head>
    <seg xml:id="shijing_tls_090-1">風雨如晦，雞鳴不已。</seg>
    <seg xml:id="shijing_tls_090-2">既見君子，云胡不喜？</seg>
  </div>
  <div>
    <head>子衿</head>
    <seg xml:id="shijing_tls_091-1">青青子衿，悠悠我心。</seg>
    <seg xml:id="shijing_tls_091-2">縱我不往，子寧不嗣音？</seg>
    <seg xml:id="shijing_tls_091-3">青青子佩，悠悠我思。</seg>
    <seg xml:id="shijing_tls_091-4">縱我不往，子寧不來？</seg>
    <seg xml:id="shijing_tls_091-5">挑兮達兮，在城闕兮。</seg>
    <seg xml:id="shijing_tls_091-6">一日不見，如三月兮。</seg>
  </div>
  <div>
    <head>揚之水</head>
    <seg xml:id="shijing_tls_092-1">揚之水，不流束楚。</seg>
    <seg xml:id="shijing_tls_092-2">終鮮兄弟，維予與女。</seg>
    <seg xml:id="shijing_tls_092-3">無信人之言，人實迋女。</seg>
  </div>
  <div>
    <head>蒹葭</head>
    <seg xml:id="shijing_tls_129-1">蒹葭蒼蒼，白露為霜。</seg>
    <seg xml:id="shijing_tls_129-2">所謂伊人，在水一方。</seg>
    <seg xml:id="shijing_tls_129-3">遡洄從之，道阻且長。</seg>
    <seg xml:id="shijing_tls_129-4">遡游從之，宛在水中央。</seg>
  </div>
  <div>
    <head>大明</head>
    <seg xml:id="shijing_tls_236-1">牧野洋洋，檀車煌煌，駟騵彭彭。</seg>
    <seg xml:id="shijing_tls_236-2">維師尚父，時維鷹揚。</seg>
    <seg xml:id="shijing_tls_236-3">涼彼武王，肆伐大商，會朝清明。</seg>
  </div>
</body>
