hours/psalm/4:
  - { id: verse-1, style: hymn, text: psalm-4 }

hours/psalm/8:
  - { id: verse-1, style: hymn, text: psalm-8 }

hours/psalm/18:
  - { id: verse-1, style: hymn, text: psalm-18 }

hours/psalm/23:
  - { id: verse-1, style: hymn, text: psalm-23 }

hours/psalm/44:
  - { id: verse-1, style: hymn, text: psalm-44 }

hours/psalm/45:
  - { id: verse-1, style: hymn, text: psalm-45 }

hours/psalm/50:
  - { id: verse-1, style: hymn, text: psalm-50 }

hours/psalm/53:
  - { id: verse-1, style: hymn, text: psalm-53 }

hours/psalm/62:
  - { id: verse-1, style: hymn, text: psalm-62 }

hours/psalm/84:
  - { id: verse-1, style: hymn, text: psalm-84 }

hours/psalm/86:
  - { id: verse-1, style: hymn, text: psalm-86 }

hours/psalm/90:
  - { id: verse-1, style: hymn, text: psalm-90 }

hours/psalm/92:
  - { id: verse-1, style: hymn, text: psalm-92 }

hours/psalm/95:
  - { id: verse-1, style: hymn, text: psalm-95 }

hours/psalm/96:
  - { id: verse-1, style: hymn, text: psalm-96 }

hours/psalm/97:
  - { id: verse-1, style: hymn, text: psalm-97 }

hours/psalm/99:
  - { id: verse-1, style: hymn, text: psalm-99 }

hours/psalm/109:
  - { id: verse-1, style: hymn, text: psalm-109 }

hours/psalm/110:
  - { id: verse-1, style: hymn, text: psalm-110 }

hours/psalm/111:
  - { id: verse-1, style: hymn, text: psalm-111 }

hours/psalm/112:
  - { id: verse-1, style: hymn, text: psalm-112 }

hours/psalm/113:
  - { id: verse-1, style: hymn, text: psalm-113 }

hours/psalm/115:
  - { id: verse-1, style: hymn, text: psalm-115 }

hours/psalm/116:
  - { id: verse-1, style: hymn, text: psalm-116 }

hours/psalm/117:
  - { id: verse-1, style: hymn, text: psalm-117 }

hours/psalm/119:
  - { id: verse-1, style: hymn, text: psalm-119 }

hours/psalm/120:
  - { id: verse-1, style: hymn, text: psalm-120 }

hours/psalm/121:
  - { id: verse-1, style: hymn, text: psalm-121 }

hours/psalm/122:
  - { id: verse-1, style: hymn, text: psalm-122 }

hours/psalm/123:
  - { id: verse-1, style: hymn, text: psalm-123 }

hours/psalm/124:
  - { id: verse-1, style: hymn, text: psalm-124 }

hours/psalm/125:
  - { id: verse-1, style: hymn, text: psalm-125 }

hours/psalm/126:
  - { id: verse-1, style: hymn, text: psalm-126 }

hours/psalm/127:
  - { id: verse-1, style: hymn, text: psalm-127 }

hours/psalm/128:
  - { id: verse-1, style: hymn, text: psalm-128 }

hours/psalm/129:
  - { id: verse-1, style: hymn, text: psalm-129 }

hours/psalm/130:
  - { id: verse-1, style: hymn, text: psalm-130 }

hours/psalm/131:
  - { id: verse-1, style: hymn, text: psalm-131 }

hours/psalm/133:
  - { id: verse-1, style: hymn, text: psalm-133 }

hours/psalm/137:
  - { id: verse-1, style: hymn, text: psalm-137 }

hours/psalm/138:
  - { id: verse-1, style: hymn, text: psalm-138 }

hours/psalm/147:
  - { id: verse-1, style: hymn, text: psalm-147 }

hours/psalm/148:
  - { id: verse-1, style: hymn, text: psalm-148 }

hours/psalm/benedicite:
  - { id: citation, style: citation, la: 'Dan 3:57-88, 56' }
  - { id: verse-1, style: hymn, text: canticle-benedicite }

hours/psalm/benedictus:
  - { id: citation, style: citation, la: Luc 1:68-79 }
  - { id: verse-1, style: hymn, text: canticle-benedictus }

hours/psalm/benedictus-es:
  - { id: citation, style: citation, la: Dan 3:52-57 }
  - { id: verse-1, style: hymn, text: canticle-benedictus-es }

hours/psalm/magnificat:
  - { id: citation, style: citation, la: Luc 1:46-55 }
  - { id: verse-1, style: hymn, text: canticle-magnificat }

hours/psalm/nunc-dimittis:
  - { id: citation, style: citation, la: Luc 2:29-32 }
  - { id: verse-1, style: hymn, text: canticle-nunc-dimittis }
