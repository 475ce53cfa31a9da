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
</body>
